package httpapi_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"matjjang.app/api/internal/application"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func (fixture *homeFixture) setSeoulHour(hour int) {
	fixture.Clock.Set(time.Date(2026, time.May, 14, hour-9, 0, 0, 0, time.UTC))
}

func listRecommendedDishIDs(recommendations []openapi.Recommendation) []string {
	var dishIDs []string
	for _, recommendation := range recommendations {
		dishIDs = append(dishIDs, recommendation.DishID)
	}
	return dishIDs
}

func TestGetHome_RainPutsWeatherMatchBeforeTimeBandMatch(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.addRestaurant("Dalbit Izakaya")
	fixture.addRestaurant("Bitsori Pajeon")
	fixture.setSeoulHour(22)
	require.NoError(t, fixture.Weather.SetCondition("rain"))

	actual := fixture.getHome("").Recommendations

	require.Equal(t, []string{"pajeon", "izakaya"}, listRecommendedDishIDs(actual))
	assert.Equal(t, openapi.Reason{TimeBand: "late", WeatherCondition: new(openapi.WeatherCondition("rain"))}, actual[0].Reason)
	assert.Equal(t, openapi.Reason{TimeBand: "late"}, actual[1].Reason)
}

func TestGetHome_WeatherFailureUsesTimeBandAlone(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.addRestaurant("Bitsori Pajeon")
	fixture.addRestaurant("Dalbit Izakaya")
	fixture.setSeoulHour(22)
	require.NoError(t, fixture.Weather.SetCondition("error"))

	actual := fixture.getHome("")

	assert.Equal(t, []string{"izakaya"}, listRecommendedDishIDs(actual.Recommendations))
	assert.Nil(t, actual.Situation.WeatherCondition)
}

func TestGetHome_OverridesReplaceWeatherAndTimeBand(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.addRestaurant("Golmok Baekban")
	fixture.addRestaurant("Bitsori Makgeolli")
	fixture.setSeoulHour(12)

	actual := fixture.getHome("weatherCondition=rain&timeBand=dinner")

	assert.Equal(t, []string{"makgeolli"}, listRecommendedDishIDs(actual.Recommendations))
	assert.EqualValues(t, "lunch", actual.Situation.CurrentTimeBand)
	assert.EqualValues(t, "clear", *actual.Situation.ObservedWeatherCondition)
}

func TestGetHome_TimeBandFollowsUTCOffset(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.setSeoulHour(12)

	actual := fixture.getHome("utcOffsetMinutes=-240").Situation

	assert.EqualValues(t, "late", actual.TimeBand)
	assert.Equal(t, 3*time.Hour, actual.ExpiresAt.Sub(actual.Time))
}

func TestGetHome_FourInTheMorningOffersOnlyOvernightDishes(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.addRestaurant("Motungi Coffee")
	fixture.addRestaurant("Halmae Gukbap")
	fixture.setSeoulHour(4)

	actual := fixture.getHome("")

	assert.Equal(t, []string{"gukbap"}, listRecommendedDishIDs(actual.Recommendations))
	assert.True(t, actual.Situation.IsOvernight)
}

func TestGetHome_SendsWeatherAttribution(t *testing.T) {
	fixture := newHomeFixture(t, func(dependencies *application.Dependencies) { dependencies.WeatherAttribution = "Data by Example" })

	assert.Equal(t, new("Data by Example"), fixture.getHome("").Situation.WeatherAttribution)
}

func TestGetHome_OtherRecommendationsHoldNextRestaurants(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.addRestaurant("First Baekban")
	secondID := fixture.addRestaurant("Second Baekban")

	actual := fixture.getHome("timeBand=lunch").OtherRecommendations

	require.Len(t, actual, 1)
	assert.Equal(t, secondID, actual[0][0].Restaurant.ID)
}

func TestGetHome_FindsMatchBehindManyBetterRestaurants(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.addUntaggedRestaurants(500)
	fixture.addRestaurant("Golmok Baekban")

	assert.Equal(t, []string{"baekban"}, listRecommendedDishIDs(fixture.getHome("timeBand=lunch").Recommendations))
}

func TestGetHome_AnnotationsKeepOrder(t *testing.T) {
	fixture := newHomeFixture(t)
	baekbanID, bibimbapID := fixture.addRestaurant("Golmok Baekban"), fixture.addRestaurant("Jeonju Bibimbap")
	similarUser := fixture.CreateUser()
	similarUser.RankRestaurants(baekbanID)
	fixture.user.RankRestaurants(bibimbapID)
	fixture.ExecuteSQL("INSERT INTO similarities (user_id, other_id, score, overlap, rank, computed_at) VALUES (?, ?, 1, 5, 1, now())",
		fixture.user.UserID, similarUser.UserID)
	fixture.ExecuteSQL("UPDATE restaurants SET ranker_count = 3")

	actual := fixture.getHome("timeBand=lunch").Recommendations

	require.Equal(t, []string{"baekban", "bibimbap"}, listRecommendedDishIDs(actual))
	assert.Equal(t, 1, actual[0].SimilarUserCount)
	assert.Equal(t, new(1), actual[1].ViewerPosition)
}

func listPersonalEntries(result openapi.Home) []string {
	var entries []string
	for _, entry := range result.PersonalRecommendations {
		entries = append(entries, fmt.Sprintf("%s: %s", entry.Relation, entry.Restaurant.Name))
	}
	return entries
}

func TestGetHome_PersonalRecommendationsIncludeIneligibleRestaurantsInRange(t *testing.T) {
	fixture := newHomeFixture(t)
	user, point := fixture.user, testserver.Euljiro
	user.RankRestaurants(user.CreateRestaurant("Baekban", "korean", point))
	user.CreateVisit(user.CreateRestaurant("Bibimbap", "korean", point))
	user.Put("/favourites/"+user.CreateRestaurant("Curry", "japanese", point).String(), nil).RequireSuccess()
	user.CreateVisit(user.CreateRestaurant("Distant Burger", "western", testserver.MoveNorth(point, 900)))
	fixture.CreateUser().CreateVisit(user.CreateRestaurant("Unvisited Pho", "noodles", point))

	actual := listPersonalEntries(fixture.getHome("timeBand=lunch"))

	assert.ElementsMatch(t, []string{"ranked: Baekban", "unranked: Bibimbap", "favourite: Curry"}, actual)
}

func TestGetHome_PersonalRecommendationsDoNotRepeatCommunityOnes(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.user.CreateVisit(fixture.addRestaurant("Shown Baekban"))
	fixture.user.CreateVisit(fixture.addRestaurant("Second Baekban"))

	assert.Equal(t, []string{"unranked: Second Baekban"}, listPersonalEntries(fixture.getHome("timeBand=lunch")))
}

func TestGetHome_PersonalRecommendationsFallBackToNearestOfKnownCategory(t *testing.T) {
	fixture := newHomeFixture(t)
	user, point := fixture.user, testserver.Euljiro
	user.CreateVisit(user.CreateRestaurant("Far", "korean", testserver.MoveNorth(point, 500)))
	user.CreateVisit(user.CreateRestaurant("Near", "korean", testserver.MoveNorth(point, 100)))
	user.CreateVisit(user.CreateRestaurant("Museum", "other", point))

	assert.Equal(t, []string{"unranked: Near", "unranked: Far"}, listPersonalEntries(fixture.getHome("")))
}

func TestGetHome_RecommendationIsNeverIneligibleOutOfRangeOrRepeated(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.ExecuteSQL(`
		INSERT INTO restaurants (name, search_name, match_name, category, lat, lng, address, neighbourhood_id, city,
			elo, ranker_count, is_closed, dish_ids, is_public, created_at)
		SELECT dish.id, '', '', dish.category, 37.5663 + hashtext(dish.id || number) % 200 / 1e4,
			126.991 + hashtext(number || dish.id) % 250 / 1e4, '', 'euljiro', 'Seoul',
			1500 + hashtext(dish.id) % 200, number % 6, number = 10, ARRAY[dish.id], true, now()
		FROM dishes dish, generate_series(1, 11) number`)

	rapid.Check(t, func(t *rapid.T) {
		fixture.setSeoulHour(rapid.IntRange(0, 23).Draw(t, "hour"))
		rangeM := rapid.SampledFrom([]int{400, 800, 1500, 3000}).Draw(t, "rangeM")
		condition := rapid.SampledFrom([]string{"snow", "rain", "cold", "hot", "clear"}).Draw(t, "weatherCondition")

		result := fixture.getHome(fmt.Sprintf("range=%d&weatherCondition=%s", rangeM, condition))

		seen := map[uuid.UUID]bool{}
		for _, entry := range slices.Concat(append(result.OtherRecommendations, result.Recommendations)...) {
			restaurant := entry.Restaurant
			assert.GreaterOrEqual(t, restaurant.RankerCount, 3)
			assert.False(t, restaurant.IsClosed)
			assert.LessOrEqual(t, geo.DistanceM(testserver.Euljiro, geo.Point{Lat: restaurant.Lat, Lng: restaurant.Lng}), float64(rangeM))
			assert.NotContains(t, seen, restaurant.ID)
			seen[restaurant.ID] = true
		}
		if rangeM == 3000 {
			assert.NotEmpty(t, seen)
		}
	})
}
