package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func (fixture *homeFixture) getTagCounts(restaurantID uuid.UUID) map[string]int {
	counts := map[string]int{}
	for _, tag := range testserver.Decode[openapi.RestaurantDetail](fixture.user.Get("/restaurants/" + restaurantID.String())).DishTags {
		counts[tag.Dish.ID] = tag.Count
	}
	return counts
}

func TestListDishes_HasBothNamesAndAliases(t *testing.T) {
	actual := testserver.Decode[openapi.ListDishes200JSONResponse](newHomeFixture(t).NewGuest().Get("/dishes"))

	assert.Contains(t, actual.Dishes, openapi.Dish{
		ID:       "sujebi",
		Name:     openapi.LocalizedName{En: "Sujebi", Ko: "수제비"},
		Category: "noodles",
		Aliases:  []string{"들깨수제비", "soojebi"},
	})
}

func TestDishTags_CountUsersPlusOneForName(t *testing.T) {
	fixture := newHomeFixture(t)
	restaurantID := fixture.addRestaurant("골목칼국수")

	fixture.user.CreateVisit(restaurantID, "kalguksu", "mandu")
	fixture.CreateUser().CreateVisit(restaurantID, "kalguksu")

	assert.Equal(t, map[string]int{"kalguksu": 3, "mandu": 1}, fixture.getTagCounts(restaurantID))
}

func TestDishTags_CountUserOnceAcrossVisits(t *testing.T) {
	fixture := newHomeFixture(t)
	restaurantID := fixture.addRestaurant("골목집")

	fixture.user.Delete("/visits/" + fixture.user.CreateVisit(restaurantID, "mandu").String()).RequireSuccess()
	fixture.user.CreateVisit(restaurantID, "mandu")

	assert.Equal(t, map[string]int{"mandu": 1}, fixture.getTagCounts(restaurantID))
}

func TestDishTags_EditReplacesUsersChoice(t *testing.T) {
	fixture := newHomeFixture(t)
	restaurantID := fixture.addRestaurant("골목집")
	visitID := fixture.user.CreateVisit(restaurantID, "mandu")

	fixture.user.Patch("/visits/"+visitID.String(), testserver.JSON{"dishIds": []string{"sujebi"}}).RequireSuccess()

	assert.Equal(t, map[string]int{"sujebi": 1}, fixture.getTagCounts(restaurantID))
}

func TestDishTags_ParallelVisitsAreAllCounted(t *testing.T) {
	fixture := newHomeFixture(t)
	restaurantID := fixture.addRestaurant("골목집")

	var group sync.WaitGroup
	for range 8 {
		user := fixture.CreateUser()
		group.Go(func() { user.CreateVisit(restaurantID, "mandu") })
	}
	group.Wait()

	assert.Equal(t, map[string]int{"mandu": 8}, fixture.getTagCounts(restaurantID))
}

func TestDishTags_UserTagMakesRestaurantRecommendable(t *testing.T) {
	fixture := newHomeFixture(t)

	fixture.user.CreateVisit(fixture.addRestaurant("골목집"), "baekban")

	assert.Equal(t, []string{"baekban"}, listRecommendedDishIDs(fixture.getHome("timeBand=lunch").Recommendations))
}

func TestDishTags_RejectUnknownDish(t *testing.T) {
	fixture := newHomeFixture(t)
	body := testserver.JSON{"restaurantId": fixture.addRestaurant("골목집"), "dishIds": []string{"ambrosia"}}

	fixture.user.Post("/visits", body).AssertError(http.StatusNotFound, "dish_not_found")
}
