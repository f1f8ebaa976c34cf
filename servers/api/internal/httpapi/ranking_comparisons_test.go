package httpapi_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/test/testserver"
)

var (
	ratingAfterFirstWin  = ranking.Rating{Elo: 1516, ComparisonCount: 1}
	ratingAfterFirstLoss = ranking.Rating{Elo: 1484, ComparisonCount: 1}
)

func TestCreateComparison_UpdatesBothRatings(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 2)

	client.CompareRestaurants(restaurantIDs[0], restaurantIDs[1])

	assert.Equal(t, ratingAfterFirstWin, queryRating(server, restaurantIDs[0]))
	assert.Equal(t, ratingAfterFirstLoss, queryRating(server, restaurantIDs[1]))
}

func TestCreateComparison_TieCountsWithoutMovingEqualRatings(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 2)

	client.Post("/comparisons", openapi.Comparison{ID: uuid.New(), WinnerID: restaurantIDs[0], LoserID: restaurantIDs[1], Tie: true}).RequireSuccess()

	assert.Equal(t, ranking.Rating{Elo: 1500, ComparisonCount: 1}, queryRating(server, restaurantIDs[0]))
}

func TestCreateComparison_ReversedRepeatWithin30DaysIsStoredAndIgnored(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 2)
	client.CompareRestaurants(restaurantIDs[0], restaurantIDs[1])
	server.Clock.Advance(ranking.PairCooldown - time.Second)

	client.CompareRestaurants(restaurantIDs[1], restaurantIDs[0])

	assert.Equal(t, ratingAfterFirstWin, queryRating(server, restaurantIDs[0]))
	assert.Equal(t, []bool{true, false}, testserver.QuerySQL[[]bool](server, "SELECT is_counted FROM comparisons ORDER BY sequence_number"))
}

func TestCreateComparison_CooldownRunsFromLastCountedComparison(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 2)

	for range 3 {
		client.CompareRestaurants(restaurantIDs[0], restaurantIDs[1])
		server.Clock.Advance(ranking.PairCooldown / 2)
	}

	assert.Equal(t, []bool{true, false, true}, testserver.QuerySQL[[]bool](server, "SELECT is_counted FROM comparisons ORDER BY sequence_number"))
}

func TestCreateComparison_RefusesRestaurantThatUserNeverVisited(t *testing.T) {
	t.Parallel()
	server, _, restaurantIDs, _ := newRankingFixture(t, 2)
	otherClient := server.CreateUser()
	otherClient.CreateVisit(restaurantIDs[0])

	response := otherClient.Post("/comparisons", openapi.Comparison{ID: uuid.New(), WinnerID: restaurantIDs[0], LoserID: restaurantIDs[1]})

	response.AssertError(http.StatusNotFound, "visit_not_found")
}

func TestCreateComparison_RefusesSameRestaurantOnBothSides(t *testing.T) {
	t.Parallel()
	_, client, restaurantIDs, _ := newRankingFixture(t, 1)

	response := client.Post("/comparisons", openapi.Comparison{ID: uuid.New(), WinnerID: restaurantIDs[0], LoserID: restaurantIDs[0]})

	response.AssertError(http.StatusBadRequest, "invalid_request")
}

func TestCreateComparison_CountsAfterAnotherDeviceRemovedTheVisit(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, visitIDs := newRankingFixture(t, 2)
	client.Delete(buildVisitPath(visitIDs[1])).RequireSuccess()

	client.CompareRestaurants(restaurantIDs[0], restaurantIDs[1])

	assert.Equal(t, ratingAfterFirstLoss, queryRating(server, restaurantIDs[1]))
}

func TestCreateComparison_ResolvesMergedRestaurantID(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 3)
	markRestaurantMerged(t, server, client, restaurantIDs[1], restaurantIDs[0])

	client.CompareRestaurants(restaurantIDs[1], restaurantIDs[2])

	assert.Equal(t, ratingAfterFirstWin, queryRating(server, restaurantIDs[0]))
}

func TestCreateComparison_SidesMergedIntoEachOtherAreNotCounted(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 2)
	markRestaurantMerged(t, server, client, restaurantIDs[1], restaurantIDs[0])

	client.CompareRestaurants(restaurantIDs[0], restaurantIDs[1])

	assert.Equal(t, ranking.Rating{Elo: ranking.InitialElo}, queryRating(server, restaurantIDs[0]))
}

func TestCreateComparison_OneIDSent20TimesCountsOnce(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 2)
	comparison := openapi.Comparison{ID: uuid.New(), WinnerID: restaurantIDs[0], LoserID: restaurantIDs[1]}

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() { assert.Equal(t, http.StatusNoContent, client.Post("/comparisons", comparison).Code) })
	}
	requests.Wait()

	assert.Equal(t, ratingAfterFirstWin, queryRating(server, restaurantIDs[0]))
	assert.Equal(t, 1, testserver.QuerySQL[int](server, "SELECT count(*) FROM comparisons"))
}

func TestCreateComparison_IDRepeatedAfterCooldownIsIgnored(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 2)
	comparison := openapi.Comparison{ID: uuid.New(), WinnerID: restaurantIDs[0], LoserID: restaurantIDs[1]}
	client.Post("/comparisons", comparison).RequireSuccess()
	server.Clock.Advance(ranking.PairCooldown)

	client.Post("/comparisons", comparison).RequireSuccess()

	assert.Equal(t, ratingAfterFirstWin, queryRating(server, restaurantIDs[0]))
}

func TestCreateComparison_100ParallelComparisonsEqualTheirReplay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	restaurantIDs := insertNoodleRestaurants(server, 2)
	clients := make([]*testserver.Client, 100)
	for index := range clients {
		clients[index] = server.CreateUser()
		clients[index].CreateVisit(restaurantIDs[0])
		clients[index].CreateVisit(restaurantIDs[1])
	}

	var requests sync.WaitGroup
	for index, client := range clients {
		comparison := openapi.Comparison{ID: uuid.New(), WinnerID: restaurantIDs[index%2], LoserID: restaurantIDs[1-index%2]}
		requests.Go(func() { assert.Equal(t, http.StatusNoContent, client.Post("/comparisons", comparison).Code) })
	}
	requests.Wait()

	type storedComparison struct {
		WinnerID, LoserID               uuid.UUID
		WinnerEloBefore, LoserEloBefore float64
	}
	stored := testserver.QuerySQL[[]storedComparison](server, "SELECT * FROM comparisons ORDER BY sequence_number")
	require.Len(t, stored, len(clients))
	expected := map[uuid.UUID]ranking.Rating{restaurantIDs[0]: {Elo: ranking.InitialElo}, restaurantIDs[1]: {Elo: ranking.InitialElo}}
	for _, comparison := range stored {
		winner, loser := expected[comparison.WinnerID], expected[comparison.LoserID]
		require.Equal(t, []float64{winner.Elo, loser.Elo}, []float64{comparison.WinnerEloBefore, comparison.LoserEloBefore})
		expected[comparison.WinnerID], expected[comparison.LoserID] = ranking.UpdateRatings(winner, loser, false)
	}
	for _, restaurantID := range restaurantIDs {
		assert.Equal(t, expected[restaurantID], queryRating(server, restaurantID))
	}
}
