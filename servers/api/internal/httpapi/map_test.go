package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

const (
	euljiroBbox = "126.98,37.56,127.00,37.57"
	koreaBbox   = "124,33,132,39"
	worldBbox   = "-180,-90,180,90"
)

func listMapPins(server *testserver.Server, query string) []openapi.MapPin {
	return testserver.Decode[openapi.ListMapPins200JSONResponse](server.NewGuest().Get("/map?bbox=" + query)).Pins
}

func listMapPinNames(server *testserver.Server, query string) []string {
	var names []string
	for _, pin := range listMapPins(server, query) {
		names = append(names, pin.Name)
	}
	return names
}

// fillNeighbourhoods puts restaurantCount eligible restaurants, rated from 1501 upwards, at the centre
// of each neighbourhood whose id is LIKE idPattern.
func fillNeighbourhoods(server *testserver.Server, idPattern string, restaurantCount int) {
	server.ExecuteSQL(`
		INSERT INTO restaurants (name, search_name, match_name, category, lat, lng, address, neighbourhood_id, city,
			elo, ranker_count, is_public, created_at)
		SELECT id || ' ' || number, '', '', 'other', lat, lng, '', id, city_en, 1500 + number, 3, true, now()
		FROM neighbourhoods, generate_series(1, ?) number
		WHERE id LIKE ?`, restaurantCount, idPattern)
}

func TestListMapPins_ReturnsEligibleRestaurantsInBoxBestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	server.SetRating(diner.CreateRestaurant("second", "other", testserver.Euljiro), 1500, 3)
	server.SetRating(diner.CreateRestaurant("first", "other", testserver.Euljiro), 1600, 3)
	server.SetRating(diner.CreateRestaurant("ineligible", "other", testserver.Euljiro), 1700, 2)
	server.SetRating(diner.CreateRestaurant("outside", "other", seongsuCenter), 1700, 3)

	assert.Equal(t, []string{"first", "second"}, listMapPinNames(server, euljiroBbox))
}

func TestListMapPins_CategoryFilterKeepsOverallRank(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	server.SetRating(diner.CreateRestaurant("first", "meat", testserver.Euljiro), 1600, 3)
	server.SetRating(diner.CreateRestaurant("second", "cafe", testserver.Euljiro), 1500, 3)

	actual := listMapPins(server, euljiroBbox+"&category=cafe")

	require.Len(t, actual, 1)
	assert.Equal(t, 2, actual[0].NeighbourhoodRank)
}

func TestListMapPins_IncludesRestaurantWhoseNeighbourhoodCentreIsOutsideBox(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	diner.CreateRestaurant("centre", "other", sokcho)
	server.SetRating(diner.CreateRestaurant("edge", "other", testserver.MoveNorth(sokcho, 1490)), 1500, 3)

	assert.Equal(t, []string{"edge"}, listMapPinNames(server, "128.590,38.217,128.592,38.218"))
}

func TestListMapPins_FillsLimitFromDenseNeighbourhoodAndKeepsSparseOne(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	fillNeighbourhoods(server, "euljiro", 600)
	fillNeighbourhoods(server, "aewol", 1)

	actual := listMapPinNames(server, worldBbox)

	require.Len(t, actual, 500)
	assert.Equal(t, "euljiro 600", actual[0])
	assert.Equal(t, "aewol 1", actual[499])
}

func TestListMapPins_SamplesBestAndRemoteAmongManyNeighbourhoods(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.ExecuteSQL(`
		INSERT INTO neighbourhoods (id, name_en, name_ko, city_en, city_ko, lat, lng, origin)
		SELECT 'grid-' || y || '-' || x, 'Grid', 'Grid', 'Grid', 'Grid', 36 + y * 0.02, 127 + x * 0.02, 'generated'
		FROM generate_series(1, 30) y, generate_series(1, 30) x`)
	fillNeighbourhoods(server, "grid-%", 2)
	fillNeighbourhoods(server, "euljiro", 3)
	fillNeighbourhoods(server, "aewol", 1)

	actual := listMapPinNames(server, koreaBbox)

	assert.LessOrEqual(t, len(actual), 500)
	assert.Equal(t, "euljiro 3", actual[0])
	assert.Contains(t, actual, "aewol 1")
}

func TestListMapPins_CrossesAntimeridian(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	server.SetRating(diner.CreateRestaurant("west", "other", geo.Point{Lat: -16.8, Lng: 179.5}), 1600, 3)
	server.SetRating(diner.CreateRestaurant("east", "other", geo.Point{Lat: -16.8, Lng: -179.5}), 1500, 3)
	server.SetRating(diner.CreateRestaurant("outside", "other", geo.Point{Lat: -16.8, Lng: 0}), 1500, 3)

	assert.Equal(t, []string{"west", "east"}, listMapPinNames(server, "179,-17,-179,-16"))
}

func TestListMapPins_RejectsInvalidBox(t *testing.T) {
	t.Parallel()
	guest := testserver.New(t).NewGuest()

	for _, bbox := range []string{"126,38,127,37", "126,37,127,91", "126,37,127", "NaN,37,127,38"} {
		guest.Get("/map?bbox="+bbox).AssertError(http.StatusBadRequest, "invalid_request")
	}
}
