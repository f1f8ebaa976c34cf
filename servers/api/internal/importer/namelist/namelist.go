// Package namelist parses restaurant names that the user pasted, one per line.
package namelist

import (
	"regexp"
	"strings"

	"matjjang.app/api/internal/importer/savedlist"
)

var (
	listMarkerPattern = regexp.MustCompile(`^(?:[-*•·]|\d{1,4}[.)])\s+`)
	urlPattern        = regexp.MustCompile(`(?i)https?://\S+`)
)

// Parse returns one item without coordinates for each distinct line of text. It removes bullets,
// numbering and URLs; a line with nothing else is skipped.
func Parse(text string) (savedlist.List, error) {
	var builder savedlist.Builder
	for line := range strings.FieldsFuncSeq(text, isLineBreak) {
		line = strings.TrimSpace(line)
		if line == "" {
			continue
		}
		name := urlPattern.ReplaceAllString(listMarkerPattern.ReplaceAllString(line, ""), "")
		if err := builder.AddItem(savedlist.Item{Name: name}); err != nil {
			return savedlist.List{}, err
		}
	}
	return builder.BuildList(""), nil
}

func isLineBreak(character rune) bool {
	return character == '\n' || character == '\r' || character == '\u2028'
}
