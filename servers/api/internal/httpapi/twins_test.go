package httpapi_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func TestGetTwins_ReportsProgressBelowFiveRankedRestaurants(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	viewer := server.CreateUser()
	viewer.RankRestaurants(createSharedRestaurants(viewer, 4)...)

	expected := openapi.SimilarityOverview{RankedCount: 4, RequiredRankedCount: 5, SimilarUsers: []openapi.SimilarUser{}, PreferredRestaurants: []openapi.PreferredRestaurant{}}
	assert.Equal(t, expected, fetchSimilarityOverview(viewer))
}

func TestGetTwins_ShowsRawScoreAndOverlap(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 5)
	viewer := createRankingUser(server, ids...)
	followUser(viewer, createRankingUser(server, ids[1], ids[0], ids[2], ids[3], ids[4]))
	recomputeSimilarity(t, server)

	actual := fetchSimilarityOverview(viewer).SimilarUsers

	require.Len(t, actual, 1)
	expected := openapi.SimilarUser{User: actual[0].User, Score: 0.9, Overlap: 5, TopRestaurantName: new("Restaurant 1"), IsFollowing: true}
	assert.Equal(t, expected, actual[0])
}

func TestGetTwins_SortsByScoreWeightedByOverlap(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 8)
	viewer := createRankingUser(server, ids...)
	perfectOnFive := createRankingUser(server, ids[:5]...)
	closeOnEight := createRankingUser(server, slices.Concat([]uuid.UUID{ids[1], ids[0]}, ids[2:])...)
	recomputeSimilarity(t, server)

	assert.Equal(t, []uuid.UUID{closeOnEight.UserID, perfectOnFive.UserID}, listSimilarUserIDs(viewer))
}

func TestGetTwins_OmitsSmallOverlapAndDisagreement(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 6)
	viewer := createRankingUser(server, ids[:5]...)
	createRankingUser(server, ids[1:]...)
	createRankingUser(server, ids[4], ids[3], ids[2], ids[1], ids[0])
	recomputeSimilarity(t, server)

	assert.Empty(t, listSimilarUserIDs(viewer))
}

func TestGetTwins_PoolsUnvisitedRestaurantsFromUpperHalfOfRankings(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 8)
	shared, preferredByBoth, preferredByOne, rankedLast := ids[:5], ids[5], ids[6], ids[7]
	viewer := createRankingUser(server, shared...)
	createRankingUser(server, slices.Concat([]uuid.UUID{preferredByOne, preferredByBoth}, shared)...)
	createRankingUser(server, slices.Concat([]uuid.UUID{preferredByBoth}, shared, []uuid.UUID{rankedLast})...)
	recomputeSimilarity(t, server)

	actual := fetchSimilarityOverview(viewer).PreferredRestaurants

	require.Len(t, actual, 2)
	assert.Equal(t, []uuid.UUID{preferredByBoth, preferredByOne}, []uuid.UUID{actual[0].Restaurant.ID, actual[1].Restaurant.ID})
	assert.Equal(t, []int{2, 1}, []int{actual[0].SimilarUserCount, actual[1].SimilarUserCount})
}

func TestGetTwins_OmitsClosedRestaurant(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 6)
	viewer := createRankingUser(server, ids[1:]...)
	createRankingUser(server, ids...)
	recomputeSimilarity(t, server)
	require.Len(t, fetchSimilarityOverview(viewer).PreferredRestaurants, 1)

	server.ExecuteSQL("UPDATE restaurants SET is_closed = true WHERE id = ?", ids[0])

	assert.Empty(t, fetchSimilarityOverview(viewer).PreferredRestaurants)
}

func TestCountPreferringUsers_CountsOnlyUpperHalfOfRanking(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 5)
	viewer := createRankingUser(server, ids...)
	createRankingUser(server, ids...)
	recomputeSimilarity(t, server)

	actual, err := server.Services.Similarity.CountPreferringUsers(t.Context(), viewer.UserID, ids[2:])

	require.NoError(t, err)
	assert.Equal(t, map[uuid.UUID]int{ids[2]: 1}, actual)
}
