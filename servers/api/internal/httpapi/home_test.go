package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

// homeFixture creates restaurants around Euljiro, each eligible and rated below the one before.
type homeFixture struct {
	*testserver.Server
	user    *testserver.Client
	nextElo float64
}

func newHomeFixture(t *testing.T, options ...testserver.Option) *homeFixture {
	t.Helper()
	t.Parallel()
	server := testserver.New(t, options...)
	return &homeFixture{Server: server, user: server.CreateUser(), nextElo: 1900}
}

func (fixture *homeFixture) addRestaurantAt(name string, point geo.Point) uuid.UUID {
	restaurantID := fixture.user.CreateRestaurant(name, "korean", point)
	fixture.SetRating(restaurantID, fixture.nextElo, 3)
	fixture.nextElo--
	return restaurantID
}

func (fixture *homeFixture) addRestaurant(name string) uuid.UUID {
	return fixture.addRestaurantAt(name, testserver.Euljiro)
}

// addUntaggedRestaurants inserts count eligible restaurants that outrank all others.
func (fixture *homeFixture) addUntaggedRestaurants(count int) {
	fixture.ExecuteSQL(`
		INSERT INTO restaurants (name, search_name, match_name, category, lat, lng, address, neighbourhood_id, city,
			elo, ranker_count, is_public, created_at)
		SELECT number::text, '', '', 'other', ?, ?, '', 'euljiro', 'Seoul', 3000 - number, 3, true, now()
		FROM generate_series(1, ?::integer) number`, testserver.Euljiro.Lat, testserver.Euljiro.Lng, count)
}

func (fixture *homeFixture) getHome(query string) openapi.Home {
	return testserver.Decode[openapi.Home](fixture.user.Get("/home?lat=37.5663&lng=126.9910&" + query))
}

func listHomeNames(restaurants []openapi.RestaurantSummary) []string {
	var names []string
	for _, restaurant := range restaurants {
		names = append(names, restaurant.Name)
	}
	return names
}

func TestGetHome_GuestGetsTopThreeWithNeighbourhoodRanks(t *testing.T) {
	fixture := newHomeFixture(t)
	for _, name := range []string{"A", "B", "C", "D"} {
		fixture.addRestaurant(name)
	}

	actual := testserver.Decode[openapi.Home](fixture.NewGuest().Get("/home?lat=37.5663&lng=126.9910"))

	require.Equal(t, []string{"A", "B", "C"}, listHomeNames(actual.TopRestaurants))
	assert.Equal(t, new(2), actual.TopRestaurants[1].NeighbourhoodRank)
	assert.Equal(t, "euljiro", actual.Neighbourhood.ID)
	assert.EqualValues(t, 800, actual.RangeM)
}

func TestGetHome_RankerCountBreaksEloTie(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.SetRating(fixture.addRestaurant("Fewer"), 1500, 3)
	fixture.SetRating(fixture.addRestaurant("More"), 1500, 4)

	assert.Equal(t, []string{"More", "Fewer"}, listHomeNames(fixture.getHome("").TopRestaurants))
}

func TestGetHome_OmitsIneligibleAndClosedRestaurants(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.SetRating(fixture.addRestaurant("Golmok Baekban"), 2000, 2)
	fixture.ExecuteSQL("UPDATE restaurants SET is_closed = true WHERE id = ?", fixture.addRestaurant("Jeonju Bibimbap"))

	actual := fixture.getHome("")

	assert.Empty(t, actual.TopRestaurants)
	assert.Empty(t, actual.Recommendations)
}

func TestGetHome_RangeIsACircle(t *testing.T) {
	fixture := newHomeFixture(t)
	corner := testserver.MoveNorth(testserver.Euljiro, 700)
	corner.Lng += 0.008 // 700 m east: inside the bounding box, 990 m away.
	fixture.addRestaurantAt("Corner", corner)
	fixture.addRestaurantAt("Outside", testserver.MoveNorth(testserver.Euljiro, 801))
	fixture.addRestaurantAt("North", testserver.MoveNorth(testserver.Euljiro, 799))
	fixture.addRestaurantAt("South", testserver.MoveNorth(testserver.Euljiro, -799))

	assert.Equal(t, []string{"North", "South"}, listHomeNames(fixture.getHome("range=800").TopRestaurants))
}

func TestGetHome_ShowsRatingChangeAtOnce(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.addRestaurant("A")
	challengerID := fixture.addRestaurant("B")
	fixture.getHome("")

	fixture.SetRating(challengerID, 2000, 3)

	assert.Equal(t, []string{"B", "A"}, listHomeNames(fixture.getHome("").TopRestaurants))
}

func TestGetHome_NeighbourhoodReplacesCoordinates(t *testing.T) {
	fixture := newHomeFixture(t)

	actual := testserver.Decode[openapi.Home](fixture.user.Get("/home?lat=0&lng=0&neighbourhood=euljiro"))

	assert.Equal(t, openapi.Coordinate{Lat: testserver.Euljiro.Lat, Lng: testserver.Euljiro.Lng}, actual.Origin)
}

func TestGetHome_RemoteLocationHasNoNeighbourhood(t *testing.T) {
	fixture := newHomeFixture(t)

	for _, query := range []string{"lat=0&lng=0", "lat=90&lng=0", "lat=-16.8&lng=180"} {
		actual := testserver.Decode[openapi.Home](fixture.user.Get("/home?" + query))
		assert.Nil(t, actual.Neighbourhood, query)
	}
}

func TestGetHome_RejectsInvalidParameters(t *testing.T) {
	fixture := newHomeFixture(t)

	for _, query := range []string{"", "lat=37", "lat=91&lng=0", "lat=NaN&lng=0", "lat=0&lng=0&range=900", "lat=0&lng=0&timeBand=brunch"} {
		fixture.user.Get("/home?"+query).AssertError(http.StatusBadRequest, "invalid_request")
	}
}

func TestGetHome_RejectsUnknownNeighbourhood(t *testing.T) {
	newHomeFixture(t).user.Get("/home?neighbourhood=atlantis").AssertError(http.StatusNotFound, "neighbourhood_not_found")
}

func listNeighbourhoodDishIDs(result openapi.Home) []string {
	var dishIDs []string
	for _, dish := range result.NeighbourhoodDishes {
		dishIDs = append(dishIDs, dish.ID)
	}
	return dishIDs
}

func TestGetHome_NeighbourhoodDishesAreTopFiveBySummedCount(t *testing.T) {
	fixture := newHomeFixture(t)
	for index, name := range []string{"Udon Pizza", "Udon Pizza Pho", "Udon Cake Curry Ramen"} {
		fixture.addRestaurant(fmt.Sprintf("%s %d", name, index))
	}

	assert.Equal(t, []string{"udon", "pizza", "cake", "curry", "pho"}, listNeighbourhoodDishIDs(fixture.getHome("")))
}

func TestGetHome_NeighbourhoodDishesCountOnlyTopThirtyRestaurants(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.addUntaggedRestaurants(29)
	fixture.addRestaurant("Thirtieth Udon")
	fixture.addRestaurant("Excluded Pizza")

	assert.Equal(t, []string{"udon"}, listNeighbourhoodDishIDs(fixture.getHome("")))
}
