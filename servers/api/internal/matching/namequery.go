package matching

import (
	"fmt"
	"math"
	"slices"
	"strings"

	"matjjang.app/api/internal/searchtext"
)

// These values also appear in the SQL function name_index_terms.
const (
	maxIndexedLength   = 12
	maxWholeNameLength = 100
)

// BuildNameQueries returns PostgreSQL tsquery values over name_index_terms. Every name whose
// similarity to name is at least 0.8 satisfies one of them, as do some others.
//
// A name of a given length can lack only so many of the bigrams. Split the bigrams into one group
// more than that number, and it must have all of some group.
func BuildNameQueries(name string) []string {
	normalized := NormalizeName(name)
	queries := slices.Compact([]string{formatWholeNameTerm(normalized), formatWholeNameTerm(searchtext.Normalize(name))})

	bigrams := listBigrams(normalized)
	for candidateLength := 3; ; candidateLength++ {
		candidateBigramCount := candidateLength - 1
		requiredCount := getRequiredBigramCount(len(bigrams) + candidateBigramCount)
		if requiredCount > len(bigrams) {
			break
		}
		if requiredCount > candidateBigramCount {
			continue
		}
		groupCount := len(bigrams) - requiredCount + 1
		queries = append(queries, formatGroups(bigrams, groupCount, min(candidateLength, maxIndexedLength))...)
		// Longer names share this length's terms, and can lack no more bigrams.
		if candidateLength >= maxIndexedLength {
			break
		}
	}
	return queries
}

// getRequiredBigramCount returns how many bigrams two names with totalCount between them must share.
func getRequiredBigramCount(totalCount int) int {
	const roundingTolerance = 1e-9
	return int(math.Ceil(highSimilarity*float64(totalCount)/2 - roundingTolerance))
}

// formatGroups interleaves the bigrams, so that a common word such as 칼국수 is never a group by itself.
func formatGroups(bigrams []string, groupCount, indexedLength int) []string {
	groups := make([]string, groupCount)
	for groupIndex := range groups {
		var terms []string
		for index := groupIndex; index < len(bigrams); index += groupCount {
			terms = append(terms, fmt.Sprintf("'%d/%s'", indexedLength, bigrams[index]))
		}
		groups[groupIndex] = strings.Join(terms, " & ")
	}
	return groups
}

// formatWholeNameTerm needs no escaping, since a normalised name has only letters and digits.
func formatWholeNameTerm(normalizedName string) string {
	return fmt.Sprintf("'=%.*s'", maxWholeNameLength, normalizedName)
}
