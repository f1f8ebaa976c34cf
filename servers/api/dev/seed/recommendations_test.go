package seed_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/dev/seed"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

// With -v, this prints the table of recommendations. An asterisk marks a weather match.
func TestSeed_EuljiroHasTwoToFourRecommendationsInEverySituation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	require.NoError(t, seed.FillIfEmpty(t.Context(), server.DB, server.Services, server.Clock.Set))
	seoul := time.FixedZone("KST", 9*60*60)

	for _, month := range []time.Month{time.January, time.April, time.July, time.October} {
		for _, condition := range []string{"clear", "rain", "snow", "cold", "hot", "error"} {
			require.NoError(t, server.Weather.SetCondition(condition))
			for hour := range 24 {
				server.Clock.Set(time.Date(2027, month, 15, hour, 0, 0, 0, seoul))
				situation := fmt.Sprintf("%.3s %-5s %02d:00", month, condition, hour)

				actual := testserver.Decode[openapi.Home](server.NewGuest().Get("/home?neighbourhood=euljiro&range=800")).Recommendations

				t.Log(situation, formatRecommendations(actual))
				assertTwoToFourDistinct(t, actual, situation)
			}
		}
	}
}

func assertTwoToFourDistinct(t *testing.T, recommendations []openapi.Recommendation, situation string) {
	t.Helper()
	dishIDs, restaurantIDs := map[string]bool{}, map[string]bool{}
	for _, recommendation := range recommendations {
		dishIDs[recommendation.DishID] = true
		restaurantIDs[recommendation.Restaurant.ID.String()] = true
	}
	assert.Contains(t, []int{2, 3, 4}, len(recommendations), situation)
	assert.Len(t, dishIDs, len(recommendations), situation)
	assert.Len(t, restaurantIDs, len(recommendations), situation)
}

func formatRecommendations(recommendations []openapi.Recommendation) string {
	entries := make([]string, len(recommendations))
	for index, recommendation := range recommendations {
		marker := ""
		if recommendation.Reason.WeatherCondition != nil {
			marker = "*"
		}
		entries[index] = fmt.Sprintf("%s%s (%s)", recommendation.DishID, marker, recommendation.Restaurant.Name)
	}
	return strings.Join(entries, ", ")
}
