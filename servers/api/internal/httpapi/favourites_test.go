package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/restaurant"
	"matjjang.app/api/test/testserver"
)

func listFavouriteNames(client *testserver.Client) []string {
	var names []string
	for _, favourite := range testserver.Decode[openapi.ListFavourites200JSONResponse](client.Get("/favourites")).Restaurants {
		names = append(names, favourite.Name)
	}
	return names
}

func TestListFavourites_ListsEachOnceNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	firstPath := "/favourites/" + diner.CreateRestaurant("first", "other", testserver.Euljiro).String()
	secondPath := "/favourites/" + diner.CreateRestaurant("second", "other", testserver.Euljiro).String()

	for _, path := range []string{firstPath, secondPath, firstPath} {
		diner.Put(path, nil).RequireSuccess()
		server.Clock.Advance(time.Minute)
	}

	assert.Equal(t, []string{"second", "first"}, listFavouriteNames(diner))
}

func TestRemoveFavourite_KeepsOtherUsersFavourite(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner, otherDiner := server.CreateUser(), server.CreateUser()
	restaurantID := diner.CreateRestaurant("subject", "other", testserver.Euljiro)
	path := "/favourites/" + restaurantID.String()
	diner.Put(path, nil).RequireSuccess()
	otherDiner.Put(path, nil).RequireSuccess()

	diner.Delete(path).RequireSuccess()

	assert.False(t, fetchRestaurantDetail(diner, restaurantID).IsFavourite)
	assert.True(t, fetchRestaurantDetail(otherDiner, restaurantID).IsFavourite)
}

func TestAddFavourite_RejectsAnotherUsersImport(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	restaurantID := insertImportedDraft(t, server, server.CreateUser(), restaurant.Draft{Name: "private", Point: testserver.Euljiro})

	server.CreateUser().Put("/favourites/"+restaurantID.String(), nil).AssertError(http.StatusNotFound, "restaurant_not_found")
}
