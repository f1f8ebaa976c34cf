package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func (fixture *homeFixture) browseRestaurants(query string) openapi.RestaurantPage {
	return testserver.Decode[openapi.RestaurantPage](fixture.NewGuest().Get("/restaurants?neighbourhood=euljiro&" + query))
}

func TestBrowseRestaurants_PagesThroughRanking(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.addUntaggedRestaurants(32)

	first, second := fixture.browseRestaurants(""), fixture.browseRestaurants("offset=30")

	require.Equal(t, new(30), first.NextOffset)
	assert.Equal(t, []string{"31", "32"}, listHomeNames(second.Restaurants))
	assert.Nil(t, second.NextOffset)
}

func TestBrowseRestaurants_FiltersByDish(t *testing.T) {
	fixture := newHomeFixture(t)
	for _, name := range []string{"First Udon", "Pizza", "Second Udon"} {
		fixture.addRestaurant(name)
	}

	assert.Equal(t, []string{"First Udon", "Second Udon"}, listHomeNames(fixture.browseRestaurants("dishId=udon").Restaurants))
}

func TestBrowseRestaurants_FiltersByCategory(t *testing.T) {
	fixture := newHomeFixture(t)
	fixture.addUntaggedRestaurants(2)
	fixture.addRestaurant("Korean")

	assert.Equal(t, []string{"Korean"}, listHomeNames(fixture.browseRestaurants("category=korean").Restaurants))
}

func TestBrowseRestaurants_RejectsUnknownDish(t *testing.T) {
	newHomeFixture(t).user.Get("/restaurants?neighbourhood=euljiro&dishId=ambrosia").AssertError(http.StatusNotFound, "dish_not_found")
}
