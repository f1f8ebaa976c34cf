package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/badge"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func TestAwardBadges_TenthVisitEarnsOnlyCompletedScopes(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 9)
	server.ExecuteSQL("UPDATE restaurants SET category = 'cafe' WHERE id = ?", restaurantIDs[0])
	visitID := client.CreateVisit(insertNoodleRestaurants(server, 1)[0])

	actual := testserver.Decode[openapi.PositionResult](putPosition(client, visitID, openapi.PositionUpdate{})).EarnedBadges

	require.Len(t, actual, 2)
	assert.Equal(t, openapi.BadgeType("first_ten"), actual[0].Type)
	assert.Equal(t, openapi.BadgeType("neighbourhood_master"), actual[1].Type)
	assert.Equal(t, openapi.LocalizedName{En: "Euljiro", Ko: "을지로"}, actual[1].Neighbourhood.Name)
}

func TestAwardBadges_RepeatedMutationReturnsSameBadges(t *testing.T) {
	t.Parallel()
	server, client, _, _ := newRankingFixture(t, 9)
	visitID := client.CreateVisit(insertNoodleRestaurants(server, 1)[0])
	update := openapi.PositionUpdate{MutationID: uuid.New()}
	expected := testserver.Decode[openapi.PositionResult](putPosition(client, visitID, update)).EarnedBadges

	actual := testserver.Decode[openapi.PositionResult](putPosition(client, visitID, update)).EarnedBadges

	require.Len(t, actual, 3)
	assert.Equal(t, expected, actual)
}

func TestAwardBadges_ReachingTenAgainAwardsNothing(t *testing.T) {
	t.Parallel()
	_, client, restaurantIDs, visitIDs := newRankingFixture(t, 10)
	client.Delete(buildVisitPath(visitIDs[0])).RequireSuccess()

	actual := testserver.Decode[openapi.PositionResult](putPosition(client, client.CreateVisit(restaurantIDs[0]), openapi.PositionUpdate{}))

	assert.Empty(t, actual.EarnedBadges)
}

func TestListBadges_RemovalRevokesNothing(t *testing.T) {
	t.Parallel()
	server, client, _, visitIDs := newRankingFixture(t, 10)
	for _, visitID := range visitIDs {
		client.Delete(buildVisitPath(visitID)).RequireSuccess()
	}

	actual, err := server.Services.Ranking.Badges.ListBadges(t.Context(), client.UserID)

	require.NoError(t, err)
	require.Len(t, actual, 3)
	for _, earnedBadge := range actual {
		assert.NotNil(t, earnedBadge.EarnedAt)
		assert.Equal(t, badge.RequiredCount, earnedBadge.RankedCount)
	}
}

func TestListBadges_OrdersLockedBadgesByProgressOfRankedVisits(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 3)
	server.ExecuteSQL("UPDATE restaurants SET category = 'cafe' WHERE id = ?", restaurantIDs[0])
	client.CreateVisit(insertNoodleRestaurants(server, 1)[0])

	actual, err := server.Services.Ranking.Badges.ListBadges(t.Context(), client.UserID)

	require.NoError(t, err)
	euljiro := catalog.NeighbourhoodSummary{ID: "euljiro", Name: catalog.LocalizedName{En: "Euljiro", Ko: "을지로"}}
	assert.Equal(t, []badge.Badge{
		{Type: badge.TypeFirstTen, RankedCount: 3},
		{Type: badge.TypeNeighbourhoodMaster, Neighbourhood: &euljiro, RankedCount: 3},
		{Type: badge.TypeCategoryAmbassador, Category: new(catalog.CategoryNoodles), RankedCount: 2},
		{Type: badge.TypeCategoryAmbassador, Category: new(catalog.CategoryCafe), RankedCount: 1},
	}, actual)
}

func TestListBadges_NewUserHasOneLockedBadgeOfEachType(t *testing.T) {
	t.Parallel()
	server, client, _, _ := newRankingFixture(t, 0)

	actual, err := server.Services.Ranking.Badges.ListBadges(t.Context(), client.UserID)

	require.NoError(t, err)
	assert.Equal(t, []badge.Badge{{Type: badge.TypeFirstTen}, {Type: badge.TypeNeighbourhoodMaster}, {Type: badge.TypeCategoryAmbassador}}, actual)
}
