// Package matching decides whether two named positions are the same restaurant.
package matching

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"golang.org/x/text/unicode/norm"

	"matjjang.app/api/internal/searchtext"
)

const (
	unknownOutletNumber = 0
	mainOutletNumber    = 1
)

var (
	bracketedTextPattern = regexp.MustCompile(`\([^()]*\)|\[[^\[\]]*\]|\{[^{}]*\}|【[^【】]*】|〈[^〈〉]*〉|《[^《》]*》|「[^「」]*」`)
	outletNumberPattern  = regexp.MustCompile(`(\d{1,4}) ?호점`)

	buildingWords        = []string{"본관", "별관", "신관"}
	businessTypeSuffixes = []string{"반점", "주점", "전문점", "음식점", "제과점", "분식점", "정육점", "요리점", "상점", "매점"}
	// cityBranchSuffixes are branches in cities whose name ends in 주, and not the business type 주점.
	cityBranchSuffixes = strings.Fields("광주점 제주점 전주점 청주점 경주점 파주점 원주점 진주점 충주점 양주점 여주점 나주점 공주점 상주점 영주점")
)

// NormalizeName removes bracketed text and trailing branch words from name, then applies
// searchtext.Normalize. A name that is entirely in brackets keeps its text.
func NormalizeName(name string) string {
	words := strings.Fields(removeBracketedText(norm.NFKC.String(name)))
	for len(words) > 1 && isBranchWord(words[len(words)-1]) {
		words = words[:len(words)-1]
	}
	if normalized := searchtext.Normalize(strings.Join(words, "")); normalized != "" {
		return normalized
	}
	return searchtext.Normalize(name)
}

// ComputeSimilarity returns the Dice coefficient, from 0 to 1, of the character bigrams of two
// normalised names. It is 1 for names that differ only in spacing, case or punctuation.
func ComputeSimilarity(firstName, secondName string) float64 {
	return parseName(firstName).computeSimilarity(parseName(secondName))
}

// HasOutletConflict reports whether both names state an outlet number and the numbers differ.
// 본점 is outlet 1.
func HasOutletConflict(firstName, secondName string) bool {
	first, second := parseOutletNumber(firstName), parseOutletNumber(secondName)
	return first != unknownOutletNumber && second != unknownOutletNumber && first != second
}

func removeBracketedText(name string) string {
	// Most names have no bracket, and the pattern is the slowest step of a comparison.
	if !strings.ContainsAny(name, "([{【〈《「") {
		return name
	}
	return bracketedTextPattern.ReplaceAllString(name, " ")
}

func isBranchWord(word string) bool {
	if word == "점" || !strings.HasSuffix(word, "점") {
		return slices.Contains(buildingWords, word)
	}
	isSuffix := func(suffix string) bool { return strings.HasSuffix(word, suffix) }
	return slices.ContainsFunc(cityBranchSuffixes, isSuffix) || !slices.ContainsFunc(businessTypeSuffixes, isSuffix)
}

func parseOutletNumber(name string) int {
	name = norm.NFKC.String(name)
	if groups := outletNumberPattern.FindStringSubmatch(name); groups != nil {
		if outletNumber, err := strconv.Atoi(groups[1]); err == nil {
			return outletNumber
		}
	}
	if strings.Contains(name, "본점") {
		return mainOutletNumber
	}
	return unknownOutletNumber
}

// parsedName holds the forms of a name that a comparison needs.
type parsedName struct {
	// compact keeps bracketed text and branch words; normalized does not.
	compact       string
	normalized    string
	sortedBigrams []string
}

func parseName(name string) parsedName {
	normalized := NormalizeName(name)
	bigrams := listBigrams(normalized)
	slices.Sort(bigrams)
	return parsedName{compact: searchtext.Normalize(name), normalized: normalized, sortedBigrams: bigrams}
}

func (name parsedName) computeSimilarity(other parsedName) float64 {
	if name.normalized == "" || other.normalized == "" {
		return 0
	}
	if name.normalized == other.normalized || name.compact == other.compact {
		return 1
	}
	commonCount := countCommonElements(name.sortedBigrams, other.sortedBigrams)
	if commonCount == 0 {
		return 0
	}
	return float64(2*commonCount) / float64(len(name.sortedBigrams)+len(other.sortedBigrams))
}

// hasContainment reports whether either normalised name is a substring of the other.
func (name parsedName) hasContainment(other parsedName) bool {
	if name.normalized == "" || other.normalized == "" {
		return false
	}
	return strings.Contains(name.normalized, other.normalized) || strings.Contains(other.normalized, name.normalized)
}

func listBigrams(text string) []string {
	characters := []rune(text)
	var bigrams []string
	for index := 1; index < len(characters); index++ {
		bigrams = append(bigrams, string(characters[index-1:index+1]))
	}
	return bigrams
}

// countCommonElements returns the size of the multiset intersection of two sorted slices.
func countCommonElements(first, second []string) int {
	commonCount := 0
	for len(first) > 0 && len(second) > 0 {
		switch {
		case first[0] < second[0]:
			first = first[1:]
		case first[0] > second[0]:
			second = second[1:]
		default:
			commonCount++
			first, second = first[1:], second[1:]
		}
	}
	return commonCount
}
