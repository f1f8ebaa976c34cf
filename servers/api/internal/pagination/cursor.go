// Package pagination pages through lists that are ordered newest first.
package pagination

import (
	"encoding/base64"
	"strings"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
)

// Cursor is the sort key of the last row of a page. The next page holds the rows with a lower key.
type Cursor struct {
	CreatedAt time.Time
	ID        uuid.UUID
}

var firstPageCursor = Cursor{CreatedAt: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

// ParseCursor decodes the result of Cursor.Encode. An empty string selects the first page.
func ParseCursor(encoded string) (Cursor, error) {
	if encoded == "" {
		return firstPageCursor, nil
	}
	decoded, decodeErr := base64.RawURLEncoding.DecodeString(encoded)
	timeText, idText, _ := strings.Cut(string(decoded), " ")
	createdAt, timeErr := time.Parse(time.RFC3339Nano, timeText)
	id, idErr := uuid.Parse(idText)
	if decodeErr != nil || timeErr != nil || idErr != nil {
		return Cursor{}, apperror.NewInvalidRequest("cursor must be the nextCursor of an earlier page")
	}
	return Cursor{CreatedAt: createdAt, ID: id}, nil
}

// Encode returns the opaque form that clients send back.
func (cursor Cursor) Encode() string {
	text := cursor.CreatedAt.UTC().Format(time.RFC3339Nano) + " " + cursor.ID.String()
	return base64.RawURLEncoding.EncodeToString([]byte(text))
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// NewPage builds a page from the result of a query for pageSize+1 rows. The extra row shows that more follow.
func NewPage[Item any](rows []Item, pageSize int, getCursor func(Item) Cursor) Page[Item] {
	if len(rows) <= pageSize {
		return Page[Item]{Items: rows}
	}
	return Page[Item]{Items: rows[:pageSize], NextCursor: new(getCursor(rows[pageSize-1]).Encode())}
}
