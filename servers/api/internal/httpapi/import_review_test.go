package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

var lanternPub = exportEntry{name: "등불주점", position: testserver.Euljiro, providerID: 7}

func TestDecideImportItems_UndoneMatchCreatesSeparateRestaurant(t *testing.T) {
	session := newImportSession(t)
	rejectedID := session.addRestaurant(lanternPub.name, moveNorthOfEuljiro(20))
	job := session.importGeoJSON(lanternPub)

	item := session.decideFirstItem(job, testserver.JSON{"action": "unlink"})

	assert.EqualValues(t, "new", item.MatchStatus)
	assert.Equal(t, 1, session.confirmJob(job).CreatedRestaurantCount)
	assert.NotContains(t, session.listVisitedRestaurantIDs("unranked"), rejectedID)
}

func TestDecideImportItems_RejectedSuggestionLeavesSelectedNewItem(t *testing.T) {
	session := newImportSession(t)
	session.addRestaurant(lanternPub.name, moveNorthOfEuljiro(80))
	job := session.importGeoJSON(lanternPub)

	session.decideFirstItem(job, testserver.JSON{"action": "unlink"})

	assert.Equal(t, []string{"등불주점: new"}, describeImportItems(session.getJob(job.ID).Items))
}

func TestDecideImportItems_PinMatchesRestaurantAtPin(t *testing.T) {
	session := newImportSession(t)
	restaurantID := session.addRestaurant(lanternPub.name, testserver.Euljiro)

	item := session.decideFirstItem(session.importNames(lanternPub.name), testserver.JSON{"action": "pin", "position": toCoordinateJSON(moveNorthOfEuljiro(30))})

	assert.Equal(t, &restaurantID, item.MatchID)
}

func TestDecideImportItems_PinMakesItemNew(t *testing.T) {
	session := newImportSession(t)

	item := session.decideFirstItem(session.importNames(lanternPub.name), testserver.JSON{"action": "pin", "position": toCoordinateJSON(testserver.Euljiro)})

	assert.EqualValues(t, "new", item.MatchStatus)
	assert.Equal(t, &testserver.Euljiro.Lat, item.Lat)
}

func TestDecideImportItems_AppliesNothingWhenOneDecisionIsInvalid(t *testing.T) {
	session := newImportSession(t)
	job := session.importGeoJSON(lanternPub)
	deselect := testserver.JSON{"index": 0, "action": "deselect"}

	session.sendDecisions(job, deselect, testserver.JSON{"index": 1 << 40, "action": "select"}).
		AssertError(http.StatusNotFound, openapi.ErrorCodeImportItemNotFound)
	session.sendDecisions(job, deselect, testserver.JSON{"index": 0, "action": "pin"}).
		AssertError(http.StatusBadRequest, openapi.ErrorCodeImportPositionRequired)
	session.sendDecisions(job, deselect, testserver.JSON{"index": 0, "action": "link"}).
		AssertError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)

	assert.True(t, session.getJob(job.ID).Items[0].IsSelected)
}

func TestDecideImportItems_RefusesLinkToHiddenRestaurant(t *testing.T) {
	session := newImportSession(t)
	session.confirmJob(session.importGeoJSON(lanternPub))
	hiddenID, other := session.listVisitedRestaurantIDs("unranked")[0], session.newOtherUser()

	response := other.sendDecisions(other.importNames("돌담국수"), testserver.JSON{"index": 0, "action": "link", "restaurantId": hiddenID})

	response.AssertError(http.StatusNotFound, openapi.ErrorCodeRestaurantNotFound)
}

func TestDecideImportItems_LeavesItemWithVisitUnchanged(t *testing.T) {
	session := newImportSession(t)
	job := session.importGeoJSON(lanternPub)
	session.confirmJob(job)
	expected := session.getJob(job.ID).Items[0]

	assert.Equal(t, expected, session.decideFirstItem(job, testserver.JSON{"action": "unlink"}))
}

func TestAcceptImportSuggestions_TakesOnlyExactItemsWithOneSuggestion(t *testing.T) {
	session := newImportSession(t)
	session.addRestaurant("등불주점", moveNorthOfEuljiro(80))
	session.addRestaurant("돌담국수", moveNorthOfEuljiro(100))
	session.addRestaurant("돌담국수", moveNorthOfEuljiro(-100))
	session.addRestaurant("가마터피자", testserver.Euljiro)
	job := session.importGeoJSON(lanternPub, exportEntry{name: "돌담국수", position: testserver.Euljiro}, exportEntry{name: "가마터피자"})

	changes := testserver.Decode[openapi.ImportChanges](session.Post(formatImportPath(job.ID)+"/accept-suggestions", nil))

	assert.Equal(t, []string{"등불주점: matched"}, describeImportItems(changes.Items))
	expected := []string{"등불주점: matched", "돌담국수: unmatched unselected", "가마터피자: unmatched"}
	assert.Equal(t, expected, describeImportItems(session.getJob(job.ID).Items))
}

func TestPendingImportItems_HoldsConfirmedItemWithoutCreatingRestaurant(t *testing.T) {
	session := newImportSession(t)

	result := session.confirmJob(session.importListRow(lanternPub))

	assert.Equal(t, openapi.ImportResult{PendingCount: 1}, result)
	assert.Len(t, session.listPendingItems(), 1)
	assert.Zero(t, session.countRows("restaurants"))
}

func TestPendingImportItems_AreNotDoubledBySecondImport(t *testing.T) {
	session := newImportSession(t)
	session.confirmJob(session.importListRow(lanternPub))

	result := session.confirmJob(session.importListRow(lanternPub))

	assert.Equal(t, openapi.ImportResult{AlreadyPresentCount: 1}, result)
	assert.Len(t, session.listPendingItems(), 1)
}

func TestPendingImportItems_OmitsDeselectedItem(t *testing.T) {
	session := newImportSession(t)
	job := session.importNames(lanternPub.name)
	session.confirmJob(job)

	session.decideFirstItem(job, testserver.JSON{"action": "deselect"})

	assert.Empty(t, session.listPendingItems())
}

func TestRematchPendingImportItems_QueuesRestaurantAddedSince(t *testing.T) {
	session := newImportSession(t)
	session.confirmJob(session.importListRow(lanternPub))
	restaurantID := session.newOtherUser().addRestaurant(lanternPub.name, moveNorthOfEuljiro(20))

	remaining := testserver.Decode[openapi.PendingImportItems](session.Post("/pending-import-items/rematch", nil))

	assert.Empty(t, remaining.Items)
	assert.Empty(t, session.listPendingItems())
	assert.Equal(t, []uuid.UUID{restaurantID}, session.listVisitedRestaurantIDs("unranked"))
}

func TestRematchPendingImportItems_StoresNewSuggestion(t *testing.T) {
	session := newImportSession(t)
	session.confirmJob(session.importNames(lanternPub.name))
	restaurantID := session.addRestaurant(lanternPub.name, testserver.Euljiro)

	session.Post("/pending-import-items/rematch", nil).RequireSuccess()

	assert.Equal(t, []uuid.UUID{restaurantID}, session.listPendingItems()[0].Item.SuggestionIds)
}

func TestResolveImportItem_CreatesRestaurantAtPinOnce(t *testing.T) {
	session := newImportSession(t)
	job := session.importListRow(lanternPub)
	session.confirmJob(job)
	pin := moveNorthOfEuljiro(400)

	first := session.resolveFirstItem(job, testserver.JSON{"position": toCoordinateJSON(pin)})
	repeated := session.resolveFirstItem(job, testserver.JSON{"position": toCoordinateJSON(moveNorthOfEuljiro(900))})

	assert.NotNil(t, first.VisitID)
	assert.Equal(t, first, repeated)
	assert.Equal(t, []float64{pin.Lat}, testserver.QuerySQL[[]float64](session.server, "SELECT lat FROM restaurants"))
	assert.Empty(t, session.listPendingItems())
}

func TestResolveImportItem_SavesFavouriteInsteadOfVisit(t *testing.T) {
	session := newImportSession(t)
	restaurantID := session.addRestaurant(lanternPub.name, testserver.Euljiro)
	job := session.importNames(lanternPub.name)
	session.confirmJob(job)

	actual := session.resolveFirstItem(job, testserver.JSON{"restaurantId": restaurantID, "isFavouriteOnly": true})

	assert.Equal(t, openapi.ResolveImportItem200JSONResponse{RestaurantID: restaurantID}, actual)
	assert.Equal(t, 1, session.countRows("favourites"))
	assert.Zero(t, session.countRows("visits"))
}

func TestResolveImportItem_NeverUsesApproximatePosition(t *testing.T) {
	session := newImportSession(t)
	job := session.importListRow(lanternPub)

	response := session.Post(formatImportPath(job.ID)+"/items/0/resolve", testserver.JSON{})

	response.AssertError(http.StatusBadRequest, openapi.ErrorCodeImportPositionRequired)
}
