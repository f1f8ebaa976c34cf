package httpapi_test

import (
	"context"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/moderation"
	"matjjang.app/api/internal/ranking"
)

// runDuringTransaction starts request while operation's transaction is open, and commits once request waits for a lock.
func (fixture moderationFixture) runDuringTransaction(operation func(ctx context.Context) error, request func()) {
	var group sync.WaitGroup
	defer group.Wait()
	require.NoError(fixture.t, fixture.DB.RunInTransaction(fixture.t.Context(), func(ctx context.Context) error {
		if err := operation(ctx); err != nil {
			return err
		}
		group.Go(request)
		waitUntilLockIsAwaited(fixture.t, fixture.Server)
		return nil
	}))
}

func (fixture moderationFixture) mergeInTransaction(ctx context.Context) error {
	merge := moderation.Merge{SurvivorID: fixture.survivorID, DuplicateID: fixture.duplicateID}
	return fixture.Services.Moderation.MergeRestaurants(ctx, fixture.moderator.UserID, merge)
}

func TestMerge_ConcurrentComparisonCountsForSurvivor(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankRestaurants(fixture.duplicateID, fixture.otherID)

	fixture.runDuringTransaction(fixture.mergeInTransaction, func() { fixture.diner.CompareRestaurants(fixture.duplicateID, fixture.otherID) })

	assert.Equal(t, ranking.Rating{Elo: 1516, ComparisonCount: 1}, queryRating(fixture.Server, fixture.survivorID))
}

func TestMerge_ConcurrentFirstRankingCountsForSurvivor(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)

	fixture.runDuringTransaction(fixture.mergeInTransaction, func() { fixture.diner.RankRestaurants(fixture.duplicateID) })

	assert.Equal(t, 1, queryRankerCount(fixture.Server, fixture.survivorID))
}

func TestMerge_ConcurrentImportVisitsSurvivor(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)

	fixture.runDuringTransaction(fixture.mergeInTransaction, func() {
		_, err := fixture.Services.Ranking.AddUnrankedVisits(t.Context(), fixture.diner.UserID, []ranking.UnrankedVisit{{RestaurantID: fixture.duplicateID}})
		assert.NoError(t, err)
	})

	assert.Equal(t, fixture.survivorID, listOwnVisits(fixture.diner)[0].Restaurant.ID)
}

func TestMerge_IncludesVisitThatCommitsWhileItWaits(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	createVisit := func(ctx context.Context) error {
		_, err := fixture.Services.Ranking.CreateVisit(ctx, fixture.diner.UserID, fixture.duplicateID, ranking.VisitUpdate{})
		return err
	}

	fixture.runDuringTransaction(createVisit, fixture.merge)

	assert.Equal(t, fixture.survivorID, listOwnVisits(fixture.diner)[0].Restaurant.ID)
}
