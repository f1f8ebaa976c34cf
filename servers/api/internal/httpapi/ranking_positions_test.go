package httpapi_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func TestUpdatePosition_InsertsAfterPreviousVisit(t *testing.T) {
	t.Parallel()
	server, client, _, visitIDs := newRankingFixture(t, 2)
	visitID := client.CreateVisit(insertNoodleRestaurants(server, 1)[0])

	actual := testserver.Decode[openapi.PositionResult](putPosition(client, visitID, openapi.PositionUpdate{PreviousVisitID: &visitIDs[0]}))

	assert.Equal(t, 2, actual.Position)
	requireRanking(t, client, visitIDs[0], visitID, visitIDs[1])
}

func TestUpdatePosition_RepeatReturnsFirstResultAndMovesNothing(t *testing.T) {
	t.Parallel()
	_, client, _, visitIDs := newRankingFixture(t, 2)
	update := openapi.PositionUpdate{MutationID: uuid.New()}
	expected := testserver.Decode[openapi.PositionResult](putPosition(client, visitIDs[1], update))
	putPosition(client, visitIDs[0], openapi.PositionUpdate{}).RequireSuccess()

	actual := testserver.Decode[openapi.PositionResult](putPosition(client, visitIDs[1], update))

	assert.Equal(t, expected, actual)
	requireRanking(t, client, visitIDs...)
}

func TestUpdatePosition_CountsEachRankerOnce(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, visitIDs := newRankingFixture(t, 2)
	server.CreateUser().RankRestaurants(restaurantIDs[1])
	server.CreateUser().CreateVisit(restaurantIDs[1])

	putPosition(client, visitIDs[1], openapi.PositionUpdate{}).RequireSuccess()

	assert.Equal(t, 2, queryRankerCount(server, restaurantIDs[1]))
}

func TestUpdatePosition_NeverRevivesRemovedVisit(t *testing.T) {
	t.Parallel()
	_, client, _, visitIDs := newRankingFixture(t, 1)
	client.Delete(buildVisitPath(visitIDs[0])).RequireSuccess()

	putPosition(client, visitIDs[0], openapi.PositionUpdate{}).AssertError(http.StatusConflict, "visit_removed")

	assert.Empty(t, listOwnVisits(client))
}

func TestUpdatePosition_RefusesVisitOfAnotherUser(t *testing.T) {
	t.Parallel()
	server, _, _, visitIDs := newRankingFixture(t, 1)

	putPosition(server.CreateUser(), visitIDs[0], openapi.PositionUpdate{}).AssertError(http.StatusNotFound, "visit_not_found")
}

func TestUpdatePosition_ResolvesMergedVisitID(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, visitIDs := newRankingFixture(t, 3)
	markRestaurantMerged(t, server, client, restaurantIDs[2], restaurantIDs[1])

	putPosition(client, visitIDs[2], openapi.PositionUpdate{}).RequireSuccess()

	requireRanking(t, client, visitIDs[1], visitIDs[0])
}

func TestUpdatePosition_ResolvesMergedPreviousVisitID(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, visitIDs := newRankingFixture(t, 4)
	markRestaurantMerged(t, server, client, restaurantIDs[2], restaurantIDs[0])

	putPosition(client, visitIDs[3], openapi.PositionUpdate{PreviousVisitID: &visitIDs[2], FallbackIndex: 3}).RequireSuccess()

	requireRanking(t, client, visitIDs[0], visitIDs[3], visitIDs[1])
}

func TestUpdatePosition_TwoOfflineDevicesSyncInEitherOrder(t *testing.T) {
	t.Parallel()
	for testName, syncOrder := range map[string][2]int{"first device first": {0, 1}, "second device first": {1, 0}} {
		t.Run(testName, func(t *testing.T) {
			t.Parallel()
			server, client, _, visitIDs := newRankingFixture(t, 3)
			restaurantIDs := insertNoodleRestaurants(server, 2)
			newVisitIDs := []uuid.UUID{client.CreateVisit(restaurantIDs[0]), client.CreateVisit(restaurantIDs[1])}

			for _, device := range syncOrder {
				update := openapi.PositionUpdate{PreviousVisitID: &visitIDs[device], NextVisitID: &visitIDs[device+1], FallbackIndex: device + 1}
				putPosition(client, newVisitIDs[device], update).RequireSuccess()
			}

			requireRanking(t, client, visitIDs[0], newVisitIDs[0], visitIDs[1], newVisitIDs[1], visitIDs[2])
		})
	}
}

func TestUpdatePosition_ParallelUpdatesToOnePositionLeaveNoGap(t *testing.T) {
	t.Parallel()
	server, client, _, visitIDs := newRankingFixture(t, 1)

	var requests sync.WaitGroup
	for _, restaurantID := range insertNoodleRestaurants(server, 7) {
		visitID := client.CreateVisit(restaurantID)
		requests.Go(func() {
			assert.Equal(t, http.StatusOK, putPosition(client, visitID, openapi.PositionUpdate{PreviousVisitID: &visitIDs[0]}).Code)
		})
	}
	requests.Wait()

	assert.Equal(t, []int{1, 2, 3, 4, 5, 6, 7, 8}, testserver.QuerySQL[[]int](server, "SELECT position FROM visits ORDER BY position"))
}

func TestUpdatePosition_CreatesPostOnlyWhenAsked(t *testing.T) {
	t.Parallel()
	_, client, _, visitIDs := newRankingFixture(t, 2)

	putPosition(client, visitIDs[0], openapi.PositionUpdate{ShouldCreatePost: true}).RequireSuccess()

	visits := listOwnVisits(client)
	assert.True(t, visits[0].HasPost)
	assert.False(t, visits[1].HasPost)
}

func TestUpdatePosition_PublishesImportedRestaurantUnderConfirmedName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser()
	restaurantID := insertNoodleRestaurants(server, 1)[0]
	server.ExecuteSQL("UPDATE restaurants SET is_public = false, is_imported = true")
	server.ExecuteSQL("INSERT INTO private_restaurant_names (user_id, restaurant_id, name) VALUES (?, ?, 'first date')", client.UserID, restaurantID)
	update := openapi.PositionUpdate{RestaurantName: new("골목 국수"), RestaurantCategory: new(openapi.Category("korean")), DishIds: &[]string{"bossam"}}

	putPosition(client, client.CreateVisit(restaurantID), update).RequireSuccess()

	actual := listOwnVisits(client)[0]
	assert.True(t, actual.Restaurant.IsPublic)
	assert.Equal(t, "골목 국수", actual.Restaurant.Name)
	assert.Equal(t, openapi.Category("korean"), actual.Restaurant.Category)
	assert.Equal(t, []string{"bossam"}, actual.DishIds)
}

func TestUpdatePosition_AnySequenceOfMovesAndRemovalsMatchesAList(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser()
	restaurantIDs := insertNoodleRestaurants(server, 8)
	// The ranking carries over between checks, which keeps the number of requests small.
	var expected []uuid.UUID

	rapid.Check(t, func(t *rapid.T) {
		restaurantID := rapid.SampledFrom(restaurantIDs).Draw(t, "restaurantID")
		shouldRemove := rapid.IntRange(0, 4).Draw(t, "operation") == 4
		index := rapid.IntRange(0, len(restaurantIDs)).Draw(t, "index")
		visitID := client.CreateVisit(restaurantID)
		expected = slices.DeleteFunc(expected, func(rankedID uuid.UUID) bool { return rankedID == visitID })

		if shouldRemove {
			require.Equal(t, http.StatusNoContent, client.Delete(buildVisitPath(visitID)).Code)
		} else {
			index = min(index, len(expected))
			var update openapi.PositionUpdate
			if index > 0 {
				update.PreviousVisitID = &expected[index-1]
			}
			require.Equal(t, http.StatusOK, putPosition(client, visitID, update).Code)
			expected = slices.Insert(expected, index, visitID)
		}

		requireRanking(t, client, expected...)
		require.Equal(t, len(expected), testserver.QuerySQL[int](server, "SELECT sum(ranker_count) FROM restaurants"))
	})
}
