package recommendation

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

var rainyNightMatches = Matches{
	"pajeon":       {ByWeather: true},
	"kimchijeon":   {ByWeather: true},
	"bindaetteok":  {ByWeather: true},
	"makgeolli":    {ByWeather: true},
	"budae-jjigae": {ByWeather: true, ByTimeBand: true},
	"izakaya":      {ByTimeBand: true},
	"jokbal":       {ByTimeBand: true},
}

// createCandidates returns one candidate per space-separated list of dish ids, with its index as the first byte of its id.
func createCandidates(dishLists ...string) []Candidate {
	candidates := make([]Candidate, len(dishLists))
	for index, dishList := range dishLists {
		candidates[index] = Candidate{RestaurantID: uuid.UUID{byte(index)}, DishIDs: strings.Fields(dishList)}
	}
	return candidates
}

func formatPage(page []Recommendation) []string {
	var entries []string
	for _, entry := range page {
		entries = append(entries, fmt.Sprintf("%d %s", entry.RestaurantID[0], entry.DishID))
	}
	return entries
}

func TestSelectPages_Examples(t *testing.T) {
	for name, testCase := range map[string]struct{ dishLists, expected []string }{
		"weather matches come first": {
			[]string{"izakaya", "pajeon"}, []string{"1 pajeon", "0 izakaya"},
		},
		"a dish goes to its best restaurant": {
			[]string{"pajeon", "pajeon"}, []string{"0 pajeon"},
		},
		"a restaurant offers its most tagged available dish": {
			[]string{"pajeon", "pajeon makgeolli kimchijeon"}, []string{"0 pajeon", "1 makgeolli"},
		},
		"the last slot is reserved for the time band": {
			[]string{"pajeon", "kimchijeon", "bindaetteok", "makgeolli", "budae-jjigae", "izakaya"},
			[]string{"0 pajeon", "1 kimchijeon", "2 bindaetteok", "5 izakaya"},
		},
		"a dish that matches both can take the reserved slot": {
			[]string{"pajeon", "kimchijeon", "bindaetteok", "makgeolli", "budae-jjigae"},
			[]string{"0 pajeon", "1 kimchijeon", "2 bindaetteok", "4 budae-jjigae"},
		},
		"weather fills the page without a time-band match": {
			[]string{"pajeon", "kimchijeon", "bindaetteok", "makgeolli"},
			[]string{"0 pajeon", "1 kimchijeon", "2 bindaetteok", "3 makgeolli"},
		},
		"restaurants without a match never pad the page": {
			[]string{"cake", "", "jokbal"}, []string{"2 jokbal"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			actual := SelectPages(createCandidates(testCase.dishLists...), rainyNightMatches, 1)
			assert.Equal(t, testCase.expected, formatPage(actual.Pages[0]))
		})
	}
}

func TestSelectPages_NextPageOffersNextRestaurants(t *testing.T) {
	candidates := createCandidates("pajeon", "pajeon", "izakaya", "izakaya")

	assert.Equal(t, []string{"1 pajeon", "3 izakaya"}, formatPage(SelectPages(candidates, rainyNightMatches, 2).Pages[1]))
}

func drawCandidates(t *rapid.T) []Candidate {
	dishIDs := append(slices.Sorted(maps.Keys(rainyNightMatches)), "cake", "pasta")
	dishList := rapid.Map(rapid.SliceOfNDistinct(rapid.SampledFrom(dishIDs), 0, 3, rapid.ID),
		func(ids []string) string { return strings.Join(ids, " ") })
	return createCandidates(rapid.SliceOfN(dishList, 0, 40).Draw(t, "dishLists")...)
}

func TestSelectPages_ShowsEveryMatchingRestaurantOnce(t *testing.T) {
	isMatching := func(dishID string) bool { return rainyNightMatches[dishID] != Match{} }
	rapid.Check(t, func(t *rapid.T) {
		candidates := drawCandidates(t)
		var expected, actual []uuid.UUID
		for _, candidate := range candidates {
			if slices.ContainsFunc(candidate.DishIDs, isMatching) {
				expected = append(expected, candidate.RestaurantID)
			}
		}

		for _, entry := range slices.Concat(SelectPages(candidates, rainyNightMatches, len(candidates)).Pages...) {
			actual = append(actual, entry.RestaurantID)
		}

		assert.ElementsMatch(t, expected, actual)
	})
}

func TestSelectPages_PageHasAtMostFourDistinctMatchingDishes(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		for _, page := range SelectPages(drawCandidates(t), rainyNightMatches, 3).Pages {
			assert.LessOrEqual(t, len(page), PageSize)
			seen := map[string]bool{}
			for _, entry := range page {
				assert.Contains(t, rainyNightMatches, entry.DishID)
				assert.NotContains(t, seen, entry.DishID)
				seen[entry.DishID] = true
			}
		}
	})
}

func TestSelectPages_WeatherMatchesPrecedeTimeBandMatches(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		for _, page := range SelectPages(drawCandidates(t), rainyNightMatches, 3).Pages {
			for index := 1; index < len(page); index++ {
				assert.False(t, page[index].IsWeatherMatch && !page[index-1].IsWeatherMatch, "index %d", index)
			}
		}
	})
}

func TestSelectPages_FinalSelectionIsUnchangedByMoreCandidates(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		candidates := drawCandidates(t)
		prefix := candidates[:rapid.IntRange(0, len(candidates)).Draw(t, "prefixLength")]
		pageCount := rapid.IntRange(1, 3).Draw(t, "pageCount")

		if actual := SelectPages(prefix, rainyNightMatches, pageCount); actual.IsFinal {
			assert.Equal(t, SelectPages(candidates, rainyNightMatches, pageCount), actual)
		}
	})
}
