package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/restaurant"
	"matjjang.app/api/test/testserver"
)

var (
	seongsuCenter  = geo.Point{Lat: 37.5446, Lng: 127.0559}
	seomyeonCenter = geo.Point{Lat: 35.1570, Lng: 129.0590}
)

func fetchRestaurantDetail(client *testserver.Client, restaurantID uuid.UUID) openapi.RestaurantDetail {
	return testserver.Decode[openapi.RestaurantDetail](client.Get("/restaurants/" + restaurantID.String()))
}

func listDuplicateNames(client *testserver.Client, name string, point geo.Point) []string {
	response := client.Get(fmt.Sprintf("/restaurant-duplicates?name=%s&lat=%f&lng=%f", url.QueryEscape(name), point.Lat, point.Lng))
	var names []string
	for _, duplicate := range testserver.Decode[openapi.ListProbableDuplicates200JSONResponse](response).Restaurants {
		names = append(names, duplicate.Name)
	}
	return names
}

// insertImportedDraft stores draft as owner's private import.
func insertImportedDraft(t *testing.T, server *testserver.Server, owner *testserver.Client, draft restaurant.Draft) uuid.UUID {
	t.Helper()
	draft.Category, draft.CreatedBy, draft.IsImported = "other", owner.UserID, true
	restaurantIDs, err := server.Services.Restaurants.InsertRestaurants(t.Context(), []restaurant.Draft{draft})
	require.NoError(t, err)
	server.ExecuteSQL("INSERT INTO private_restaurant_names (user_id, restaurant_id, name) VALUES (?, ?, ?)", owner.UserID, restaurantIDs[0], draft.Name)
	return restaurantIDs[0]
}

func TestCreateRestaurant_KeepsMarkupAndCollapsesWhitespace(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()

	restaurantID := diner.CreateRestaurant("  <b>Tom's</b>\n 100% ", "other", testserver.Euljiro)

	assert.Equal(t, "<b>Tom's</b> 100%", fetchRestaurantDetail(diner, restaurantID).Summary.Name)
}

func TestCreateRestaurant_RejectsNameWithoutLetterOrDigit(t *testing.T) {
	t.Parallel()
	creation := buildRestaurantCreation(testserver.Euljiro, "")
	creation.Name = " ?! "

	testserver.New(t).CreateUser().Post("/restaurants", creation).AssertError(http.StatusBadRequest, "invalid_restaurant_name")
}

func TestCreateRestaurant_AllowsFiftyIn24Hours(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	creation := buildRestaurantCreation(testserver.Euljiro, "")
	insertImportedDraft(t, server, diner, restaurant.Draft{Name: "not counted", Point: testserver.Euljiro})
	for range 50 {
		diner.Post("/restaurants", creation).RequireSuccess()
	}

	diner.Post("/restaurants", creation).AssertError(http.StatusTooManyRequests, "restaurant_limit_reached")

	server.Clock.Advance(24 * time.Hour)
	diner.Post("/restaurants", creation).RequireSuccess()
}

func TestGetRestaurant_RanksWithinNeighbourhoodAndCityCategory(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	restaurantID := diner.CreateRestaurant("subject", "noodles", testserver.Euljiro)
	server.SetRating(restaurantID, 1500, 3)
	server.SetRating(diner.CreateRestaurant("same neighbourhood", "meat", testserver.Euljiro), 1600, 3)
	server.SetRating(diner.CreateRestaurant("same category", "noodles", seongsuCenter), 1600, 3)
	server.SetRating(diner.CreateRestaurant("same category, more rankers", "noodles", seongsuCenter), 1500, 4)
	server.SetRating(diner.CreateRestaurant("other city", "noodles", seomyeonCenter), 1600, 3)
	server.SetRating(diner.CreateRestaurant("ineligible", "noodles", testserver.Euljiro), 1600, 2)

	actual := fetchRestaurantDetail(server.NewGuest(), restaurantID)

	assert.Equal(t, new(2), actual.Summary.NeighbourhoodRank)
	assert.Equal(t, new(3), actual.CategoryRank)
}

func TestGetRestaurant_IneligibleOneCountsMissingRankers(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	restaurantID := server.CreateUser().CreateRestaurant("subject", "noodles", testserver.Euljiro)
	server.SetRating(restaurantID, 1500, 1)

	actual := fetchRestaurantDetail(server.NewGuest(), restaurantID)

	assert.Equal(t, 2, actual.MissingRankerCount)
	assert.Nil(t, actual.CategoryRank)
}

func TestGetRestaurant_ListsTagImpliedByName(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()

	actual := fetchRestaurantDetail(diner, diner.CreateRestaurant("골목칼국수", "noodles", testserver.Euljiro))

	require.Len(t, actual.DishTags, 1)
	assert.Equal(t, "kalguksu", actual.DishTags[0].Dish.ID)
}

func TestGetRestaurant_ReturnsSurvivorOfMerge(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	survivorID := diner.CreateRestaurant("survivor", "other", testserver.Euljiro)
	duplicateID := diner.CreateRestaurant("duplicate", "other", testserver.Euljiro)
	server.ExecuteSQL("UPDATE restaurants SET merged_into = ? WHERE id = ?", survivorID, duplicateID)

	assert.Equal(t, survivorID, fetchRestaurantDetail(diner, duplicateID).ID)
}

func TestGetRestaurant_HidesAnotherUsersImport(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	restaurantID := insertImportedDraft(t, server, server.CreateUser(), restaurant.Draft{Name: "private", Point: testserver.Euljiro})

	server.CreateUser().Get("/restaurants/"+restaurantID.String()).AssertError(http.StatusNotFound, "restaurant_not_found")
}

func TestListProbableDuplicates_ReturnsSimilarNamesNearPin(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()
	diner.CreateRestaurant("명동교자 본점", "noodles", testserver.MoveNorth(testserver.Euljiro, 200))
	diner.CreateRestaurant("명동교자", "noodles", testserver.MoveNorth(testserver.Euljiro, 400))
	diner.CreateRestaurant("우래옥", "noodles", testserver.Euljiro)

	assert.Equal(t, []string{"명동교자 본점"}, listDuplicateNames(diner, "명동 교자", testserver.Euljiro))
}

func TestListProbableDuplicates_ShowsImportOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser()
	insertImportedDraft(t, server, owner, restaurant.Draft{Name: "명동교자", Point: testserver.Euljiro})

	assert.Len(t, listDuplicateNames(owner, "명동교자", testserver.Euljiro), 1)
	assert.Empty(t, listDuplicateNames(server.CreateUser(), "명동교자", testserver.Euljiro))
}

func TestInsertRestaurants_ImportCreatesNoNeighbourhood(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	insertImportedDraft(t, server, server.CreateUser(), restaurant.Draft{Name: "엄마 집", Point: sokcho, Address: "강원 속초시 중앙동 471"})

	assert.Zero(t, countGeneratedNeighbourhoods(server))
}

func TestPublish_NamesNeighbourhoodAfterConfirmedNameWithoutAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser()
	restaurantID := insertImportedDraft(t, server, owner, restaurant.Draft{Name: "first date", Point: sokcho})

	require.NoError(t, server.Services.Restaurants.Publish(t.Context(), owner.UserID, restaurantID, new("Bada"), nil))

	actual := fetchRestaurantDetail(server.NewGuest(), restaurantID).Summary
	assert.Equal(t, "Bada", actual.Name)
	assert.Equal(t, "Near Bada", actual.Neighbourhood.Name.En)
}

func TestPublish_DefaultsToPublishersOwnName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	restaurantID := insertImportedDraft(t, server, server.CreateUser(), restaurant.Draft{Name: "first wording", Point: testserver.Euljiro})
	publisher := server.CreateUser()
	server.ExecuteSQL("INSERT INTO private_restaurant_names (user_id, restaurant_id, name) VALUES (?, ?, 'second wording')", publisher.UserID, restaurantID)

	require.NoError(t, server.Services.Restaurants.Publish(t.Context(), publisher.UserID, restaurantID, nil, nil))

	assert.Equal(t, "second wording", fetchRestaurantDetail(server.NewGuest(), restaurantID).Summary.Name)
}

func TestPublish_LeavesPublicRestaurantUnchanged(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	restaurantID := diner.CreateRestaurant("original", "other", testserver.Euljiro)

	require.NoError(t, server.Services.Restaurants.Publish(t.Context(), diner.UserID, restaurantID, new("renamed"), nil))

	assert.Equal(t, "original", fetchRestaurantDetail(diner, restaurantID).Summary.Name)
}

func TestCorrect_NewPositionReassignsNeighbourhood(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	restaurantID := server.CreateUser().CreateRestaurant("subject", "other", testserver.Euljiro)

	require.NoError(t, server.Services.Restaurants.Correct(t.Context(), restaurantID, restaurant.Correction{Point: &seongsuCenter}))

	assert.Equal(t, "Seongsu", queryNeighbourhoodName(server, restaurantID))
}
