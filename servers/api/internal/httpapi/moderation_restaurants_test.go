package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/test/testserver"
)

func TestReportRestaurant_KeepsOneOpenReportPerUserAndProblem(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)

	for _, problem := range []string{"closed", "closed", "wrong_pin"} {
		fixture.reportRestaurant(fixture.survivorID, problem)
	}

	assert.Equal(t, 2, fixture.getQueue().RestaurantReportCount)
}

func TestReportRestaurant_ProposesSideWithMoreRankersAsSurvivor(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankRestaurants(fixture.survivorID)

	fixture.reportPair(fixture.duplicateID, fixture.survivorID).RequireSuccess()

	actual := fixture.getQueue().DuplicateCandidates
	require.Len(t, actual, 1)
	assert.Equal(t, fixture.survivorID, actual[0].Restaurant.ID)
	assert.Equal(t, fixture.duplicateID, actual[0].Duplicate.ID)
}

func TestReportRestaurant_RejectsItselfOrPrivateRestaurantAsDuplicate(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.makePrivate(fixture.duplicateID, fixture.diner, "Near my home")

	fixture.reportPair(fixture.survivorID, fixture.survivorID).AssertError(http.StatusBadRequest, "invalid_request")
	fixture.reportPair(fixture.survivorID, fixture.duplicateID).AssertError(http.StatusNotFound, "restaurant_not_found")
}

func TestDismissRestaurantReport_AlsoDismissesItsPair(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.reportPair(fixture.duplicateID, fixture.survivorID).RequireSuccess()
	reportID := fixture.getQueue().RestaurantReports[0].ID

	fixture.moderator.Post("/moderation/restaurant-reports/"+reportID.String()+"/dismiss", nil).RequireSuccess()

	queue := fixture.getQueue()
	assert.Empty(t, queue.RestaurantReports)
	assert.Empty(t, queue.DuplicateCandidates)
	assert.Equal(t, []string{"dismiss_restaurant_report"}, fixture.listActionTypes())
}

func TestFindDuplicateCandidates_PairsOnlySimilarPublicNamesWithin50Metres(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	matchID := fixture.createRestaurant("Golmok-House", 45)
	fixture.createRestaurant("Golmok House", -60)
	fixture.makePrivate(fixture.createRestaurant("Golmok House", 5), fixture.diner, "Golmok House")

	actual := fixture.findCandidates()

	require.Len(t, actual, 1)
	assert.ElementsMatch(t, []uuid.UUID{fixture.survivorID, matchID}, []uuid.UUID{actual[0].Restaurant.ID, actual[0].Duplicate.ID})
}

func TestFindDuplicateCandidates_RechecksOnlyChangedRestaurants(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	require.Empty(t, fixture.findCandidates())

	fixture.correct(fixture.duplicateID, testserver.JSON{"name": "Golmok House"}).RequireSuccess()
	fixture.correct(fixture.otherID, testserver.JSON{"category": "cafe"}).RequireSuccess()

	assert.Equal(t, 1, fixture.countRows("duplicate_checks"))
	assert.Len(t, fixture.findCandidates(), 1)
}

func TestFindDuplicateCandidates_ChecksImportOnceItIsRanked(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	importedID := fixture.createRestaurant("Golmok House", 5)
	fixture.makePrivate(importedID, fixture.diner, "Golmok House")
	fixture.ExecuteSQL("DELETE FROM duplicate_checks")

	fixture.diner.RankRestaurants(importedID)

	assert.Len(t, fixture.findCandidates(), 1)
}

func TestDismissDuplicateCandidate_PairStaysDismissed(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.reportPair(fixture.duplicateID, fixture.survivorID).RequireSuccess()
	fixture.dismissFirstCandidate()

	fixture.correct(fixture.duplicateID, testserver.JSON{"name": "Golmok House"}).RequireSuccess()
	fixture.reportPair(fixture.survivorID, fixture.duplicateID).RequireSuccess()

	assert.Empty(t, fixture.findCandidates())
}

func TestCorrectRestaurant_ResolvesOnlyAnsweredReports(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.reportRestaurant(fixture.survivorID, "closed")
	fixture.reportRestaurant(fixture.survivorID, "wrong_pin")

	fixture.correct(fixture.survivorID, testserver.JSON{"position": testserver.JSON{"lat": 37.567, "lng": 126.992}}).RequireSuccess()

	actual := fixture.getQueue().RestaurantReports
	require.Len(t, actual, 1)
	assert.EqualValues(t, "closed", actual[0].Problem)
	assert.InDelta(t, 37.567, actual[0].Restaurant.Lat, 1e-9)
}

func TestCorrectRestaurant_ClosesAndReopens(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.SetRating(fixture.survivorID, 1600, 3)

	fixture.correct(fixture.survivorID, testserver.JSON{"isClosed": true}).RequireSuccess()
	assert.Equal(t, 0, fixture.countRows("restaurants WHERE is_eligible"))

	fixture.correct(fixture.survivorID, testserver.JSON{"isClosed": false}).RequireSuccess()
	assert.Equal(t, 1, fixture.countRows("restaurants WHERE is_eligible"))
}

func TestCorrectRestaurant_RecordsNewValues(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)

	fixture.correct(fixture.survivorID, testserver.JSON{"name": "Golmok Kitchen"}).RequireSuccess()

	assert.Equal(t, []string{"correct_restaurant"}, fixture.listActionTypes())
	assert.Equal(t, "Golmok Kitchen", testserver.QuerySQL[string](fixture.Server, "SELECT correction->>'Name' FROM moderation_actions"))
}

func TestCorrectRestaurant_RejectsInvalidCorrections(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)

	fixture.correct(fixture.survivorID, testserver.JSON{}).AssertError(http.StatusBadRequest, "invalid_request")
	fixture.correct(fixture.survivorID, testserver.JSON{"name": "!"}).AssertError(http.StatusBadRequest, "invalid_restaurant_name")
	fixture.correct(uuid.New(), testserver.JSON{"isClosed": true}).AssertError(http.StatusNotFound, "restaurant_not_found")

	assert.Empty(t, fixture.listActionTypes())
}
