package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/test/testserver"
)

func TestPreviewMerge_CountsEffectsAndChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankRestaurants(fixture.survivorID, fixture.duplicateID, fixture.otherID)
	fixture.diner.CompareRestaurants(fixture.survivorID, fixture.duplicateID)
	fixture.diner.CompareRestaurants(fixture.duplicateID, fixture.otherID)
	fixture.CreateUser().RankRestaurants(fixture.duplicateID)
	fixture.CreateUser().CreateVisit(fixture.duplicateID)
	require.NoError(t, fixture.Services.Restaurants.AddFavourite(t.Context(), fixture.diner.UserID, fixture.duplicateID))

	actual := testserver.Decode[openapi.MergePreview](
		fixture.moderator.Get("/moderation/merge?survivorId=" + fixture.survivorID.String() + "&duplicateId=" + fixture.duplicateID.String()))

	expected := openapi.MergePreview{
		Survivor: actual.Survivor, Duplicate: actual.Duplicate,
		MovedVisitCount: 3, MovedComparisonCount: 1, MovedFavouriteCount: 1,
		SharedRankerCount: 1, VoidedComparisonCount: 1, ResultingRankerCount: 2,
	}
	assert.Equal(t, expected, actual)
	assert.Equal(t, fixture.survivorID, actual.Survivor.ID)
	assert.Zero(t, fixture.countRows("restaurants WHERE merged_into IS NOT NULL"))
}

func TestMerge_ReplaysWithoutVoidedAndRepeatedComparisons(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankRestaurants(fixture.survivorID, fixture.duplicateID, fixture.otherID)
	fixture.diner.CompareRestaurants(fixture.duplicateID, fixture.otherID)
	fixture.diner.CompareRestaurants(fixture.survivorID, fixture.duplicateID)
	fixture.diner.CompareRestaurants(fixture.otherID, fixture.survivorID)
	expectedOpponent := queryRating(fixture.Server, fixture.otherID)

	fixture.merge()

	assert.Equal(t, ranking.Rating{Elo: 1516, ComparisonCount: 1}, queryRating(fixture.Server, fixture.survivorID))
	assert.Equal(t, expectedOpponent, queryRating(fixture.Server, fixture.otherID))
	assert.Equal(t, []bool{true, false, false}, testserver.QuerySQL[[]bool](fixture.Server, "SELECT is_counted FROM comparisons ORDER BY sequence_number"))
}

func TestMerge_MovesEveryReferenceToSurvivor(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankWithPost(openapi.VisitCreation{RestaurantID: fixture.duplicateID, DishIds: &[]string{"kalguksu"}})
	fixture.reportRestaurant(fixture.duplicateID, "closed")
	for _, restaurantID := range []uuid.UUID{fixture.survivorID, fixture.duplicateID} {
		require.NoError(t, fixture.Services.Restaurants.AddFavourite(t.Context(), fixture.diner.UserID, restaurantID))
	}
	fixture.ExecuteSQL("INSERT INTO restaurant_provider_ids VALUES ('naver', '1', ?)", fixture.duplicateID)
	fixture.ExecuteSQL("INSERT INTO import_links VALUES (?, 'key', ?)", fixture.diner.UserID, fixture.duplicateID)
	fixture.ExecuteSQL("INSERT INTO private_restaurant_names VALUES (?, ?, 'Mine')", fixture.diner.UserID, fixture.duplicateID)

	fixture.merge()

	for _, table := range []string{
		"visits", "posts", "dish_tags", "favourites", "restaurant_provider_ids", "import_links", "private_restaurant_names", "restaurant_reports",
	} {
		actual := testserver.QuerySQL[[]uuid.UUID](fixture.Server, "SELECT restaurant_id FROM "+table)
		assert.Equal(t, []uuid.UUID{fixture.survivorID}, actual, table)
	}
}

func TestMerge_ClearsItsCandidateAndReports(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.reportPair(fixture.duplicateID, fixture.survivorID).RequireSuccess()
	fixture.reportRestaurant(fixture.duplicateID, "closed")
	fixture.reportRestaurant(fixture.survivorID, "closed")

	fixture.merge()

	queue := fixture.getQueue()
	assert.Empty(t, queue.DuplicateCandidates)
	require.Len(t, queue.RestaurantReports, 1)
	assert.EqualValues(t, "closed", queue.RestaurantReports[0].Problem)
}

func TestMerge_SurvivorInheritsDismissedPair(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.reportPair(fixture.duplicateID, fixture.otherID).RequireSuccess()
	fixture.dismissFirstCandidate()
	fixture.merge()

	fixture.reportPair(fixture.survivorID, fixture.otherID).RequireSuccess()

	assert.Empty(t, fixture.getQueue().DuplicateCandidates)
}

func TestMerge_RepeatRecordsOneAction(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)

	fixture.merge()
	fixture.merge()

	assert.Equal(t, []string{"merge_restaurants"}, fixture.listActionTypes())
}

func TestMerge_RejectsInvalidPairs(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	privateID := fixture.createRestaurant("Private", 20)
	fixture.makePrivate(privateID, fixture.moderator, "Private")
	fixture.merge()

	fixture.sendMerge(fixture.otherID, fixture.otherID).AssertError(http.StatusBadRequest, "invalid_merge")
	fixture.sendMerge(fixture.duplicateID, fixture.survivorID).AssertError(http.StatusConflict, "invalid_merge")
	fixture.sendMerge(fixture.otherID, fixture.duplicateID).AssertError(http.StatusConflict, "invalid_merge")
	fixture.sendMerge(fixture.otherID, privateID).AssertError(http.StatusNotFound, "restaurant_not_found")
}
