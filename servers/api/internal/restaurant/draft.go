package restaurant

import (
	"strings"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/unicode/norm"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/neighbourhood"
	"matjjang.app/api/internal/searchtext"
)

const (
	maxNameLength    = 100
	maxAddressLength = 200
)

// Draft is a restaurant that is not stored yet.
type Draft struct {
	Name     string
	Category catalog.Category
	Point    geo.Point
	Address  string
	// NeighbourhoodName names a new neighbourhood when Address has no locality.
	NeighbourhoodName string
	CreatedBy         uuid.UUID
	// IsImported keeps the restaurant private until Publish.
	IsImported bool
}

// Correction holds the fields that a moderator changes. A nil field is left as it is.
type Correction struct {
	Name     *string
	Category *catalog.Category
	Address  *string
	Point    *geo.Point
	IsClosed *bool
}

func (draft Draft) toSite() neighbourhood.Site {
	name := cleanText(draft.NeighbourhoodName, maxNameLength)
	return neighbourhood.Site{
		Point:        draft.Point,
		Address:      cleanText(draft.Address, maxAddressLength),
		FallbackName: catalog.LocalizedName{En: name, Ko: name},
		IsPrivate:    draft.IsImported,
	}
}

// cleanText composes text, replaces each run of spaces and control characters with one space,
// and truncates it to maxLength characters.
func cleanText(text string, maxLength int) string {
	words := strings.FieldsFunc(norm.NFC.String(text), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character)
	})
	characters := []rune(strings.Join(words, " "))
	return string(characters[:min(len(characters), maxLength)])
}

func validateName(name string) error {
	if searchtext.Normalize(name) == "" {
		return apperror.New(apperror.KindInvalid, "invalid_restaurant_name", "name must contain a letter or a digit")
	}
	return nil
}
