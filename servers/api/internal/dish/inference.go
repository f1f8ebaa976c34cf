package dish

import (
	"cmp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/searchtext"
)

// minLatinPrefixLength is the length from which a Latin keyword may start a longer word, as in "Steakhouse".
const minLatinPrefixLength = 5

// keyword is one spelling of a dish. Its pattern has a space wherever it requires a word boundary.
type keyword struct {
	dishID  string
	pattern string
}

// Matcher finds the dishes that a restaurant's name or category implies.
type Matcher struct {
	// keywords are ordered longest first, so that 탕수육 is consumed before 수육 can match.
	keywords []keyword
	dishIDs  map[string]bool
}

// NewMatcher returns a Matcher for the names and aliases of dishes.
func NewMatcher(dishes []Dish) *Matcher {
	matcher := &Matcher{dishIDs: map[string]bool{}}
	for _, dish := range dishes {
		matcher.dishIDs[dish.ID] = true
		for _, spelling := range dish.listSpellings() {
			if words := splitWords(spelling); len(words) > 0 {
				matcher.keywords = append(matcher.keywords, keyword{dishID: dish.ID, pattern: buildPattern(words)})
			}
		}
	}
	slices.SortStableFunc(matcher.keywords, func(first, second keyword) int {
		return cmp.Compare(len(strings.TrimSpace(second.pattern)), len(strings.TrimSpace(first.pattern)))
	})
	return matcher
}

// InferDishIDs returns the sorted ids of the dishes that name or category implies.
func (matcher *Matcher) InferDishIDs(name string, category catalog.Category) []string {
	var dishIDs []string
	if matcher.dishIDs[string(category)] {
		dishIDs = append(dishIDs, string(category))
	}
	text := " " + strings.Join(removeBranchName(splitWords(name)), " ") + " "
	for _, keyword := range matcher.keywords {
		if strings.Contains(text, keyword.pattern) {
			dishIDs = append(dishIDs, keyword.dishID)
			text = strings.ReplaceAll(text, keyword.pattern, maskPattern(keyword.pattern))
		}
	}
	slices.Sort(dishIDs)
	return slices.Compact(dishIDs)
}

// buildPattern requires word boundaries around the keywords that also occur inside unrelated words:
// one Korean syllable (회 in 회관) and short Latin ones ("cake" in "pancake").
func buildPattern(words []string) string {
	text := strings.Join(words, " ")
	length := utf8.RuneCountInString(text)
	isLatin := length == len(text)
	switch {
	case length == 1, isLatin && length < minLatinPrefixLength:
		return " " + text + " "
	case isLatin:
		return " " + text
	default:
		return text
	}
}

// maskPattern hides a matched keyword from shorter ones without adding or removing word boundaries.
func maskPattern(pattern string) string {
	return strings.Replace(pattern, strings.TrimSpace(pattern), "_", 1)
}

// removeBranchName drops a final word such as 망우동점, whose locality may contain a dish (우동).
func removeBranchName(words []string) []string {
	if len(words) < 2 {
		return words
	}
	lastWord := words[len(words)-1]
	if strings.HasSuffix(lastWord, "점") && !strings.HasSuffix(lastWord, "전문점") {
		return words[:len(words)-1]
	}
	return words
}

func splitWords(text string) []string {
	words := strings.FieldsFunc(norm.NFKC.String(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	for index, word := range words {
		words[index] = searchtext.Normalize(word)
	}
	return words
}
