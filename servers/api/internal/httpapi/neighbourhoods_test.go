package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

// sokcho is more than 15 km from every curated neighbourhood.
var sokcho = geo.Point{Lat: 38.2040, Lng: 128.5910}

func buildRestaurantCreation(point geo.Point, address string) openapi.RestaurantCreation {
	return openapi.RestaurantCreation{Name: "바다식당", Category: "seafood", Lat: point.Lat, Lng: point.Lng, Address: address}
}

func listNeighbourhoods(client *testserver.Client, query string) []openapi.Neighbourhood {
	response := client.Get("/neighbourhoods?q=" + url.QueryEscape(query))
	return testserver.Decode[openapi.ListNeighbourhoods200JSONResponse](response).Neighbourhoods
}

func queryNeighbourhoodName(server *testserver.Server, restaurantID uuid.UUID) string {
	return testserver.QuerySQL[string](server, `
		SELECT name_en FROM neighbourhoods WHERE id = (SELECT neighbourhood_id FROM restaurants WHERE id = ?)`, restaurantID)
}

func countGeneratedNeighbourhoods(server *testserver.Server) int {
	return testserver.QuerySQL[int](server, "SELECT count(*) FROM neighbourhoods WHERE origin = 'generated'")
}

func TestListNeighbourhoods_MatchesEitherLanguageIgnoringCaseAndSpaces(t *testing.T) {
	t.Parallel()
	guest := testserver.New(t).NewGuest()

	for _, query := range []string{"GANGNAMstation", "gangnam sta", "강남 역"} {
		actual := listNeighbourhoods(guest, query)

		require.Len(t, actual, 1, query)
		assert.Equal(t, "gangnam-station", actual[0].ID)
	}
}

func TestListNeighbourhoods_ListsGeneratedOneOnceItHasRankedRestaurant(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	created := testserver.Decode[openapi.CreatedResource](diner.Post("/restaurants", buildRestaurantCreation(sokcho, "강원 속초시 중앙동 471")))
	require.Empty(t, listNeighbourhoods(diner, "속초"))

	server.SetRating(created.ID, 1500, 1)

	actual := listNeighbourhoods(diner, "속초")
	require.Len(t, actual, 1)
	assert.Equal(t, "중앙동", actual[0].Name.Ko)
}

func TestCreateRestaurant_TakesNearestNeighbourhood(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	restaurantID := server.CreateUser().CreateRestaurant("을지국수", "noodles", testserver.MoveNorth(testserver.Euljiro, 100))

	assert.Equal(t, "Euljiro", queryNeighbourhoodName(server, restaurantID))
}

func TestCreateRestaurant_CreatesNeighbourhoodBeyond1500Metres(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	diner.CreateRestaurant("first", "other", sokcho)

	diner.CreateRestaurant("inside", "other", testserver.MoveNorth(sokcho, 1490))
	assert.Equal(t, 1, countGeneratedNeighbourhoods(server))

	diner.CreateRestaurant("outside", "other", testserver.MoveNorth(sokcho, 1510))
	assert.Equal(t, 2, countGeneratedNeighbourhoods(server))
}

func TestCreateRestaurant_AsksForNeighbourhoodNameWithoutLocality(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	creation := buildRestaurantCreation(sokcho, "")
	diner.Post("/restaurants", creation).AssertError(http.StatusBadRequest, "neighbourhood_name_required")

	creation.NeighbourhoodName = new("Harbour")
	created := testserver.Decode[openapi.CreatedResource](diner.Post("/restaurants", creation))

	assert.Equal(t, "Harbour", queryNeighbourhoodName(server, created.ID))
}

func TestCreateRestaurant_ConcurrentRequestsCreateOneNeighbourhood(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	var requests sync.WaitGroup
	for index := range 10 {
		diner := server.CreateUser()
		requests.Go(func() {
			diner.CreateRestaurant(fmt.Sprintf("restaurant %d", index), "other", testserver.MoveNorth(sokcho, float64(index*50)))
		})
	}
	requests.Wait()

	assert.Equal(t, 1, countGeneratedNeighbourhoods(server))
}
