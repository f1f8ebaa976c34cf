package namelist

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/importer/savedlist"
)

func TestParse(t *testing.T) {
	cases := map[string]struct {
		text     string
		expected []savedlist.Item
	}{
		"any line ending":         {"등불주점\r\n\r\nKiln Pizza\r돌담", []savedlist.Item{{Name: "등불주점"}, {Name: "Kiln Pizza"}, {Name: "돌담"}}},
		"bullets and numbering":   {"1. 등불주점\n• Kiln Pizza", []savedlist.Item{{Name: "등불주점"}, {Name: "Kiln Pizza"}}},
		"a name that is a number": {"7.5 국수\n1984", []savedlist.Item{{Name: "7.5 국수"}, {Name: "1984"}}},
		"a repeated name":         {"등불주점\n등불 주점", []savedlist.Item{{Name: "등불주점"}}},
		"URLs":                    {"등불주점 https://example.com/a\nhttps://example.com/b", []savedlist.Item{{Name: "등불주점"}}},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			actual, err := Parse(testCase.text)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual.Items)
		})
	}
}

func FuzzParse(f *testing.F) {
	f.Add("1. 등불주점\r\n- Kiln Pizza https://example.com\n\x00\xff")
	f.Fuzz(func(t *testing.T, text string) {
		list, err := Parse(text)
		if err != nil {
			require.ErrorIs(t, err, savedlist.ErrTooManyItems)
		}
		for _, item := range list.Items {
			assert.True(t, item.Name != "" && utf8.ValidString(item.Name) && !strings.ContainsAny(item.Name, "\x00\n"), "%q", item.Name)
		}
	})
}
