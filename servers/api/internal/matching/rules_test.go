package matching

import (
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/geo"
)

const metresPerLatitudeDegree = 111_195

var origin = geo.Point{Lat: 37.5663, Lng: 126.991}

func newCandidate(id, name string, distanceM float64) Candidate {
	return Candidate{ID: id, Name: name, Position: geo.Point{Lat: origin.Lat + distanceM/metresPerLatitudeDegree, Lng: origin.Lng}}
}

func TestFindProbableDuplicates_AppliesRules(t *testing.T) {
	exact := Subject{Name: "보슬비칼국수 본점", Position: &origin}
	approximate := Subject{Name: exact.Name, Position: &origin, IsApproximate: true}
	nameOnly := Subject{Name: exact.Name}
	cases := map[string]struct {
		subject       Subject
		candidateName string
		distanceM     float64
		expected      string
	}{
		"same name at 49 m":                     {exact, "보슬비 칼국수", 49, "match"},
		"similarity 0.8 at 49 m":                {exact, "보슬비칼국시", 49, "match"},
		"same name at 51 m":                     {exact, "보슬비칼국수", 51, "suggestion"},
		"same name at 249 m":                    {exact, "보슬비칼국수", 249, "suggestion"},
		"same name at 251 m":                    {exact, "보슬비칼국수", 251, "none"},
		"conflicting outlet number":             {exact, "보슬비칼국수 2호점", 10, "suggestion"},
		"contained name at 49 m":                {exact, "보슬", 49, "suggestion"},
		"contained name at 51 m":                {exact, "보슬", 51, "none"},
		"similarity 0.6 at 49 m":                {exact, "보슬비손국수", 49, "suggestion"},
		"similarity 0.4 at 10 m":                {exact, "소나기칼국수", 10, "none"},
		"name without letters at 10 m":          {exact, "🍜", 10, "none"},
		"approximate position at 49 m":          {approximate, "보슬비칼국수", 49, "match"},
		"approximate position at 14.9 km":       {approximate, "보슬비칼국수", 14_900, "suggestion"},
		"approximate position at 15.1 km":       {approximate, "보슬비칼국수", 15_100, "none"},
		"no position, same name":                {nameOnly, "보슬비칼국수", 300_000, "suggestion"},
		"no position, similarity less than 0.8": {nameOnly, "보슬비손국수", 0, "none"},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			duplicates := FindProbableDuplicates(testCase.subject, []Candidate{newCandidate("a", testCase.candidateName, testCase.distanceM)})

			actual := "none"
			if len(duplicates) > 0 {
				actual = map[bool]string{true: "match", false: "suggestion"}[duplicates[0].IsMatch]
			}
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestFindProbableDuplicates_ReturnsFiveNearestOutlets(t *testing.T) {
	var candidates []Candidate
	for distanceKm := 8; distanceKm > 0; distanceKm-- {
		candidates = append(candidates, newCandidate(strconv.Itoa(distanceKm), "등불주점", float64(distanceKm)*1000))
	}

	duplicates := FindProbableDuplicates(Subject{Name: "등불주점", Position: &origin, IsApproximate: true}, candidates)

	var actualIDs []string
	for _, duplicate := range duplicates {
		actualIDs = append(actualIDs, duplicate.ID)
	}
	assert.Equal(t, []string{"1", "2", "3", "4", "5"}, actualIDs)
}

func TestFindMatch_PrefersSimilarityThenDistance(t *testing.T) {
	match, isFound := FindMatch(Subject{Name: "보슬비칼국수", Position: &origin}, []Candidate{
		newCandidate("nearest", "보슬비칼국시", 1),
		newCandidate("equal-far", "보슬비칼국수", 40),
		newCandidate("equal-near", "보슬비칼국수", 20),
	})

	require.True(t, isFound)
	assert.Equal(t, "equal-near", match.ID)
}

func TestFindMatch_PrefersMatchToMoreSimilarSuggestion(t *testing.T) {
	match, isFound := FindMatch(Subject{Name: "보슬비칼국수", Position: &origin}, []Candidate{
		newCandidate("suggestion", "보슬비칼국수", 100),
		newCandidate("match", "보슬비칼국시", 40),
	})

	require.True(t, isFound)
	assert.Equal(t, "match", match.ID)
}

func TestAcceptsProviderMatch_RequiresFifteenKilometresWhenPositionIsKnown(t *testing.T) {
	near, far := newCandidate("", "", 14_900).Position, newCandidate("", "", 15_100).Position

	assert.True(t, Subject{Position: &origin}.AcceptsProviderMatch(near))
	assert.False(t, Subject{Position: &origin}.AcceptsProviderMatch(far))
	assert.True(t, Subject{}.AcceptsProviderMatch(far))
}
