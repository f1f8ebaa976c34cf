package recommendation

import (
	"maps"
	"slices"
	"strconv"
	"strings"
	"testing"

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

// createCandidates returns one candidate per space-separated list of dish ids, with its index as RestaurantID.
func createCandidates(dishLists ...string) []Candidate {
	candidates := make([]Candidate, len(dishLists))
	for index, dishList := range dishLists {
		candidates[index] = Candidate{RestaurantID: strconv.Itoa(index), DishIDs: strings.Fields(dishList)}
	}
	return candidates
}

func formatPage(page Page) []string {
	var entries []string
	for _, entry := range page.Recommendations {
		entries = append(entries, entry.RestaurantID+" "+entry.DishID)
	}
	return entries
}

func TestSelectPage_Examples(t *testing.T) {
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
			actual := SelectPage(createCandidates(testCase.dishLists...), rainyNightMatches, 0)
			assert.Equal(t, testCase.expected, formatPage(actual))
		})
	}
}

func TestSelectPage_NextPageOffersNextRestaurants(t *testing.T) {
	candidates := createCandidates("pajeon", "pajeon", "izakaya", "izakaya")

	assert.Equal(t, []string{"1 pajeon", "3 izakaya"}, formatPage(SelectPage(candidates, rainyNightMatches, 1)))
}

func drawCandidates(t *rapid.T) []Candidate {
	dishIDs := append(slices.Sorted(maps.Keys(rainyNightMatches)), "cake", "pasta")
	dishList := rapid.Map(rapid.SliceOfNDistinct(rapid.SampledFrom(dishIDs), 0, 3, rapid.ID),
		func(ids []string) string { return strings.Join(ids, " ") })
	return createCandidates(rapid.SliceOfN(dishList, 0, 40).Draw(t, "dishLists")...)
}

func TestSelectPage_PagesShowEveryMatchingRestaurantOnce(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		candidates := drawCandidates(t)
		var expected, actual []string
		for _, candidate := range candidates {
			if slices.ContainsFunc(candidate.DishIDs, rainyNightMatches.containsDish) {
				expected = append(expected, candidate.RestaurantID)
			}
		}

		for pageIndex, hasNext := 0, true; hasNext; pageIndex++ {
			page := SelectPage(candidates, rainyNightMatches, pageIndex)
			for _, entry := range page.Recommendations {
				actual = append(actual, entry.RestaurantID)
			}
			hasNext = page.HasNext
		}

		assert.ElementsMatch(t, expected, actual)
	})
}

func TestSelectPage_HasAtMostFourDistinctMatchingDishes(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		page := SelectPage(drawCandidates(t), rainyNightMatches, rapid.IntRange(0, 3).Draw(t, "pageIndex"))

		assert.LessOrEqual(t, len(page.Recommendations), PageSize)
		seen := map[string]bool{}
		for _, entry := range page.Recommendations {
			assert.Contains(t, rainyNightMatches, entry.DishID)
			assert.NotContains(t, seen, entry.DishID)
			seen[entry.DishID] = true
		}
	})
}

func TestSelectPage_WeatherMatchesPrecedeTimeBandMatches(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		entries := SelectPage(drawCandidates(t), rainyNightMatches, 0).Recommendations

		for index := 1; index < len(entries); index++ {
			assert.False(t, entries[index].IsWeatherMatch && !entries[index-1].IsWeatherMatch, "index %d", index)
		}
	})
}

func TestSelectPage_FinalPageIsUnchangedByMoreCandidates(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		candidates := drawCandidates(t)
		prefix := candidates[:rapid.IntRange(0, len(candidates)).Draw(t, "prefixLength")]
		pageIndex := rapid.IntRange(0, 2).Draw(t, "pageIndex")

		if actual := SelectPage(prefix, rainyNightMatches, pageIndex); actual.IsFinal {
			assert.Equal(t, SelectPage(candidates, rainyNightMatches, pageIndex), actual)
		}
	})
}
