package pagination

import (
	"encoding/base64"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseCursor_ReversesEncode(t *testing.T) {
	expected := Cursor{CreatedAt: time.Date(2026, time.May, 13, 3, 0, 0, 123456000, time.UTC), ID: uuid.New()}

	actual, err := ParseCursor(expected.Encode())

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestParseCursor_RejectsMalformedInput(t *testing.T) {
	for _, encoded := range []string{"!", "abc", base64.RawURLEncoding.EncodeToString([]byte("2026-05-13T03:00:00Z 7"))} {
		_, err := ParseCursor(encoded)
		assert.ErrorContains(t, err, "invalid_request", encoded)
	}
}

func TestNewPage_ExactlyFullPageIsLast(t *testing.T) {
	actual := NewPage([]int{1, 2}, 2, func(int) Cursor { return Cursor{} })

	assert.Equal(t, Page[int]{Items: []int{1, 2}}, actual)
}
