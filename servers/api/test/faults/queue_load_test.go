package faults_test

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/test/testserver"
)

const (
	userCount       = 6
	restaurantCount = 6
	// comparisonsPerUser compares every pair once, so that each comparison counts.
	comparisonsPerUser = restaurantCount * (restaurantCount - 1) / 2
)

type mutation func() *testserver.Response

// queueLoad has users flush their mutation queues as the app does: in order, repeating an item until it is acknowledged.
// Each user ranks the same restaurants, every new one first.
type queueLoad struct {
	*deployment
	restaurantIDs []uuid.UUID
	// statuses is unbuffered, so that the load advances only while the test receives from it.
	statuses     chan int
	statusCounts map[int]int
}

func (d *deployment) createRestaurants(creator *testserver.Client, count int) []uuid.UUID {
	restaurantIDs := make([]uuid.UUID, count)
	for index := range restaurantIDs {
		restaurantIDs[index] = creator.CreateRestaurant(fmt.Sprintf("Restaurant %d", index), openapi.CategoryKorean, testserver.Euljiro)
	}
	return restaurantIDs
}

// prepareComparison returns the first comparison of a new user between two new restaurants.
func (d *deployment) prepareComparison() (sendComparison mutation, winnerID uuid.UUID) {
	diner := d.CreateUser()
	restaurantIDs := d.createRestaurants(diner, 2)
	diner.RankRestaurants(restaurantIDs...)
	comparison := openapi.Comparison{ID: uuid.New(), WinnerID: restaurantIDs[0], LoserID: restaurantIDs[1]}
	return func() *testserver.Response { return diner.Post("/comparisons", comparison) }, comparison.WinnerID
}

func (d *deployment) getElo(restaurantID uuid.UUID) float64 {
	return testserver.QuerySQL[float64](d.Server, "SELECT elo FROM restaurants WHERE id = ?", restaurantID)
}

func (d *deployment) startQueueLoad() *queueLoad {
	load := &queueLoad{
		deployment: d, restaurantIDs: d.createRestaurants(d.CreateUser(), restaurantCount),
		statuses: make(chan int), statusCounts: map[int]int{},
	}
	ctx, cancel := context.WithTimeout(d.t.Context(), waitTimeout)
	var users sync.WaitGroup
	for range userCount {
		queue := load.buildQueue(d.CreateUser())
		users.Go(func() { load.flushQueue(ctx, queue) })
	}
	go func() {
		users.Wait()
		cancel()
		close(load.statuses)
	}()
	d.t.Cleanup(load.receiveRemainingStatuses)
	return load
}

func (load *queueLoad) buildQueue(diner *testserver.Client) (queue []mutation) {
	for index, winnerID := range load.restaurantIDs {
		for _, loserID := range load.restaurantIDs[:index] {
			comparison := openapi.Comparison{ID: uuid.New(), WinnerID: winnerID, LoserID: loserID}
			queue = append(queue, func() *testserver.Response { return diner.Post("/comparisons", comparison) })
		}
		path := "/visits/" + diner.CreateVisit(winnerID).String() + "/position"
		update := openapi.PositionUpdate{MutationID: uuid.New(), ShouldCreatePost: true}
		queue = append(queue, func() *testserver.Response { return diner.Put(path, update) })
	}
	return queue
}

func (load *queueLoad) flushQueue(ctx context.Context, queue []mutation) {
	for len(queue) > 0 && ctx.Err() == nil {
		status := queue[0]().Code
		load.statuses <- status
		if status < http.StatusInternalServerError {
			queue = queue[1:]
		} else {
			time.Sleep(pollInterval)
		}
	}
}

// waitForStatus lets the load advance until count more responses have had expectedStatus.
func (load *queueLoad) waitForStatus(expectedStatus, count int) {
	expectedCount := load.statusCounts[expectedStatus] + count
	for load.statusCounts[expectedStatus] < expectedCount {
		status, isOpen := <-load.statuses
		require.True(load.t, isOpen, "load ended before status %d, with %v", expectedStatus, load.statusCounts)
		load.statusCounts[status]++
	}
}

func (load *queueLoad) waitForComparisons(count int) {
	load.waitForStatus(http.StatusNoContent, count)
}

func (load *queueLoad) receiveRemainingStatuses() {
	for status := range load.statuses {
		load.statusCounts[status]++
	}
}

// assertAppliedOnce finishes the load, and checks that it met no error but allowedStatuses and that each mutation took effect once.
func (load *queueLoad) assertAppliedOnce(allowedStatuses ...int) {
	load.receiveRemainingStatuses()
	assert.Subset(load.t, append(allowedStatuses, http.StatusOK, http.StatusNoContent), slices.Collect(maps.Keys(load.statusCounts)))
	assert.Equal(load.t, userCount*restaurantCount, testserver.QuerySQL[int](load.Server, "SELECT count(*) FROM posts"))

	expectedRatings := load.replayComparisons()
	for index, restaurantID := range load.restaurantIDs {
		actual := testserver.Decode[openapi.RestaurantDetail](load.NewGuest().Get("/restaurants/" + restaurantID.String()))
		assert.InDelta(load.t, expectedRatings[restaurantID].Elo, actual.Elo, 1e-6)
		assert.Equal(load.t, userCount*(restaurantCount-1), actual.ComparisonCount)
		assert.Equal(load.t, userCount, actual.RankerCount)
		positions := testserver.QuerySQL[[]int](load.Server, "SELECT position FROM visits WHERE restaurant_id = ?", restaurantID)
		assert.Equal(load.t, slices.Repeat([]int{restaurantCount - index}, userCount), positions)
	}
}

func (load *queueLoad) replayComparisons() map[uuid.UUID]ranking.Rating {
	comparisons := testserver.QuerySQL[[]struct{ WinnerID, LoserID uuid.UUID }](load.Server,
		"SELECT winner_id, loser_id FROM comparisons ORDER BY sequence_number")
	require.Len(load.t, comparisons, userCount*comparisonsPerUser)
	ratings := map[uuid.UUID]ranking.Rating{}
	for _, restaurantID := range load.restaurantIDs {
		ratings[restaurantID] = ranking.Rating{Elo: 1500}
	}
	for _, comparison := range comparisons {
		winnerID, loserID := comparison.WinnerID, comparison.LoserID
		ratings[winnerID], ratings[loserID] = ranking.UpdateRatings(ratings[winnerID], ratings[loserID], false)
	}
	return ratings
}
