package httpapi_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/unicode/norm"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/restaurant"
	"matjjang.app/api/test/testdatabase"
	"matjjang.app/api/test/testserver"
)

func searchFromEuljiro(client *testserver.Client, query string) []openapi.SearchResult {
	path := fmt.Sprintf("/search?q=%s&lat=%f&lng=%f", url.QueryEscape(query), testserver.Euljiro.Lat, testserver.Euljiro.Lng)
	return testserver.Decode[openapi.SearchRestaurants200JSONResponse](client.Get(path)).Results
}

func searchNames(client *testserver.Client, query string) []string {
	var names []string
	for _, result := range searchFromEuljiro(client, query) {
		names = append(names, result.Restaurant.Name)
	}
	return names
}

func TestSearchRestaurants_MatchesAnyPartOfNameUnderCLocale(t *testing.T) {
	t.Parallel()
	db := testdatabase.Open(t, "TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'")
	diner := testserver.NewWithDatabase(t, db).CreateUser()
	const name = "을지 골목식당 Café"
	diner.CreateRestaurant(name, "other", testserver.Euljiro)
	diner.CreateRestaurant(name, "other", seomyeonCenter)
	diner.CreateRestaurant("다른 가게", "other", testserver.Euljiro)

	for _, query := range []string{"골목", "당", "을지골목", "골목 식당", norm.NFD.String("골목"), "CAFÉ", "ｃａｆ"} {
		assert.Equal(t, []string{name, name}, searchNames(diner, query), query)
	}
}

func TestSearchRestaurants_MatchesDishInEitherLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	diner.CreateVisit(diner.CreateRestaurant("우래옥", "noodles", testserver.Euljiro), "kalguksu")
	diner.CreateVisit(diner.CreateRestaurant("내호", "noodles", seomyeonCenter), "kalguksu")

	for _, query := range []string{"칼국수", "국수", "Kalguksu", "kalgooksoo"} {
		actual := searchFromEuljiro(diner, query)

		require.Len(t, actual, 2, query)
		assert.Equal(t, "kalguksu", actual[0].MatchedDish.ID)
		assert.Equal(t, "kalguksu", actual[1].MatchedDish.ID)
	}
}

func TestSearchRestaurants_ListsNearbyBeforeBetterOnesElsewhere(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	server.SetRating(diner.CreateRestaurant("식당 far", "other", testserver.MoveNorth(testserver.Euljiro, 3100)), 1700, 3)
	diner.CreateRestaurant("식당 near", "other", testserver.MoveNorth(testserver.Euljiro, 2900))

	actual := searchFromEuljiro(diner, "식당")

	require.Len(t, actual, 2)
	assert.Equal(t, "식당 near", actual[0].Restaurant.Name)
	assert.Equal(t, []bool{true, false}, []bool{actual[0].IsNearby, actual[1].IsNearby})
}

func TestSearchRestaurants_OrdersByExactNameThenRankWithClosedLast(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	server.SetRating(diner.CreateRestaurant("dalbit closed", "other", testserver.Euljiro), 1900, 3)
	server.ExecuteSQL("UPDATE restaurants SET is_closed = true")
	server.SetRating(diner.CreateRestaurant("dalbit ineligible", "other", testserver.Euljiro), 1800, 2)
	server.SetRating(diner.CreateRestaurant("dalbit second", "other", testserver.Euljiro), 1500, 3)
	server.SetRating(diner.CreateRestaurant("dalbit first", "other", testserver.Euljiro), 1600, 3)
	diner.CreateRestaurant("Dalbit", "other", testserver.Euljiro)

	expected := []string{"Dalbit", "dalbit first", "dalbit second", "dalbit ineligible", "dalbit closed"}
	assert.Equal(t, expected, searchNames(diner, "dalbit"))
}

func TestSearchRestaurants_WithoutPositionMarksNothingNearby(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUser().CreateRestaurant("dalbit", "other", testserver.Euljiro)

	actual := testserver.Decode[openapi.SearchRestaurants200JSONResponse](server.NewGuest().Get("/search?q=dalbit")).Results

	require.Len(t, actual, 1)
	assert.False(t, actual[0].IsNearby)
}

func TestSearchRestaurants_GivesWildcardsNoMeaning(t *testing.T) {
	t.Parallel()
	diner := testserver.New(t).CreateUser()
	diner.CreateRestaurant("dalbit", "other", testserver.Euljiro)

	for _, query := range []string{"%", "_", "d%t", "d_lbit", `\`, "' OR 1=1 --", "<script>"} {
		assert.Empty(t, searchNames(diner, query), query)
	}
}

func TestSearchRestaurants_ShowsImportOnlyToItsOwner(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateUser()
	insertImportedDraft(t, server, owner, restaurant.Draft{Name: "엄마 칼국수", Point: testserver.Euljiro})
	insertImportedDraft(t, server, owner, restaurant.Draft{Name: "아빠 칼국수", Point: seomyeonCenter})

	assert.Equal(t, []string{"엄마 칼국수", "아빠 칼국수"}, searchNames(owner, "칼국수"))
	assert.Empty(t, searchNames(server.CreateUser(), "칼국수"))
	assert.Empty(t, searchNames(server.NewGuest(), "칼국수"))
}

func TestSearchRestaurants_OmitsMergedDuplicate(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	survivorID := diner.CreateRestaurant("dalbit", "other", testserver.Euljiro)
	duplicateID := insertImportedDraft(t, server, diner, restaurant.Draft{Name: "dalbit 2", Point: testserver.Euljiro})
	server.ExecuteSQL("UPDATE restaurants SET is_public = true, merged_into = ? WHERE id = ?", survivorID, duplicateID)

	assert.Equal(t, []string{"dalbit"}, searchNames(diner, "dalbit"))
}

func TestSearchRestaurants_RejectsLatWithoutLng(t *testing.T) {
	t.Parallel()
	testserver.New(t).NewGuest().Get("/search?q=a&lat=37").AssertError(http.StatusBadRequest, "invalid_request")
}
