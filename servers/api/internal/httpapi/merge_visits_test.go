package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/ranking"
)

func TestMerge_UserWhoRankedBothKeepsBetterPosition(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	visitIDs := fixture.diner.RankRestaurants(fixture.duplicateID, fixture.survivorID, fixture.otherID)
	secondDiner := fixture.CreateUser()
	secondVisitIDs := secondDiner.RankRestaurants(fixture.otherID, fixture.survivorID, fixture.duplicateID)

	fixture.merge()

	requireRanking(t, fixture.diner, visitIDs[0], visitIDs[2])
	requireRanking(t, secondDiner, secondVisitIDs[0], secondVisitIDs[1])
	assert.Equal(t, fixture.survivorID, listOwnVisits(fixture.diner)[0].Restaurant.ID)
	assert.Equal(t, 2, queryRankerCount(fixture.Server, fixture.survivorID))
}

func TestMerge_KeepsRankedVisitOverUnrankedOne(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.CreateVisit(fixture.survivorID)
	visitIDs := fixture.diner.RankRestaurants(fixture.duplicateID)

	fixture.merge()

	requireRanking(t, fixture.diner, visitIDs...)
	assert.Len(t, listOwnVisits(fixture.diner), 1)
}

func TestMerge_RemovedVisitFillsWhatKeptVisitLacks(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	photoURL := fixture.diner.UploadPhoto()
	fixture.diner.RankWithPost(openapi.VisitCreation{
		RestaurantID: fixture.duplicateID, Note: new("Deep broth"), PhotoURL: &photoURL, DishIds: &[]string{"kalguksu"},
	})
	fixture.diner.RankRestaurants(fixture.survivorID)

	fixture.merge()

	actual := listOwnVisits(fixture.diner)[0]
	assert.Equal(t, "Deep broth", actual.Note)
	assert.Equal(t, &photoURL, actual.PhotoURL)
	assert.Equal(t, []string{"kalguksu"}, actual.DishIds)
	assert.True(t, actual.HasPost)
}

func TestMerge_KeepsBothNotesAndPosts(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankWithPost(openapi.VisitCreation{RestaurantID: fixture.duplicateID, Note: new("First")})
	fixture.diner.RankWithPost(openapi.VisitCreation{RestaurantID: fixture.survivorID, Note: new("Second")})

	fixture.merge()

	assert.Equal(t, "Second", listOwnVisits(fixture.diner)[0].Note)
	assert.Equal(t, 1, fixture.countRows("visits WHERE status = 'removed' AND note = 'First'"))
	assert.Len(t, fixture.listRestaurantPosts(fixture.diner), 2)
}

func TestMerge_ReplacesDeletedPostOfKeptVisit(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	expectedID := fixture.diner.RankWithPost(openapi.VisitCreation{RestaurantID: fixture.duplicateID})
	fixture.diner.Delete("/posts/" + fixture.createPost().String()).RequireSuccess()

	fixture.merge()

	assert.Equal(t, 1, fixture.countRows("posts WHERE id = ? AND visit_id = ?", expectedID, listOwnVisits(fixture.diner)[0].ID))
}

func TestMerge_ChainResolvesToLastSurvivor(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	visitIDs := fixture.diner.RankRestaurants(fixture.otherID, fixture.survivorID, fixture.duplicateID)
	fixture.CreateUser().RankRestaurants(fixture.duplicateID)

	fixture.merge()
	fixture.sendMerge(fixture.otherID, fixture.survivorID).RequireSuccess()

	assert.Equal(t, 2, fixture.countRows("restaurants WHERE merged_into = ?", fixture.otherID))
	assert.Equal(t, 2, queryRankerCount(fixture.Server, fixture.otherID))
	assert.Equal(t, visitIDs[0], fixture.diner.CreateVisit(fixture.duplicateID))
	putPosition(fixture.diner, visitIDs[2], openapi.PositionUpdate{}).RequireSuccess()
	requireRanking(t, fixture.diner, visitIDs[0])
}

func TestMerge_QueuedComparisonWithOldIDCountsForSurvivor(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankRestaurants(fixture.duplicateID, fixture.otherID)
	fixture.merge()

	fixture.diner.CompareRestaurants(fixture.duplicateID, fixture.otherID)

	assert.Equal(t, ranking.Rating{Elo: 1516, ComparisonCount: 1}, queryRating(fixture.Server, fixture.survivorID))
}

func TestMerge_QueuedComparisonBetweenBothSidesIsNotCounted(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankRestaurants(fixture.duplicateID, fixture.survivorID)
	fixture.merge()

	fixture.diner.CompareRestaurants(fixture.duplicateID, fixture.survivorID)

	assert.Equal(t, ranking.Rating{Elo: 1500}, queryRating(fixture.Server, fixture.survivorID))
}

func TestMerge_QueuedPositionUpdateOfRemovedVisitMovesKeptVisit(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	visitIDs := fixture.diner.RankRestaurants(fixture.survivorID, fixture.duplicateID, fixture.otherID)
	fixture.merge()

	putPosition(fixture.diner, visitIDs[1], openapi.PositionUpdate{PreviousVisitID: &visitIDs[2]}).RequireSuccess()

	requireRanking(t, fixture.diner, visitIDs[2], visitIDs[0])
}

func TestMerge_KeptVisitHasDishesOfBoth(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.CreateVisit(fixture.duplicateID, "kalguksu")
	fixture.diner.CreateVisit(fixture.survivorID, "mandu")

	fixture.merge()

	assert.Equal(t, []string{"kalguksu", "mandu"}, listOwnVisits(fixture.diner)[0].DishIds)
}

func TestMerge_KeptVisitStaysWithinDishLimit(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	keptDishIDs := []string{"gukbap", "jeon", "juk", "mandu", "pasta", "pho", "pizza", "ramen", "udon"}
	fixture.diner.CreateVisit(fixture.duplicateID, "beer", "cake")
	fixture.diner.CreateVisit(fixture.survivorID, keptDishIDs...)

	fixture.merge()

	assert.Equal(t, append([]string{"beer"}, keptDishIDs...), listOwnVisits(fixture.diner)[0].DishIds)
}
