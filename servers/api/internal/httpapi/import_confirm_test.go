package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matjjang.app/api/dev/fakeproviders"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func TestConfirmImport_AddsOnlySelectedItems(t *testing.T) {
	session := newImportSession(t)
	session.addKnownRestaurants()
	job := session.importLink(fakeproviders.NaverShareText)

	assert.Equal(t, openapi.ImportResult{AddedCount: 7, CreatedRestaurantCount: 4}, session.confirmJob(job))
	assert.Equal(t, openapi.ImportStatusDone, session.getJob(job.ID).Status)
}

func TestConfirmImport_AddsNothingWhenRepeated(t *testing.T) {
	session := newImportSession(t)
	job := session.importGeoJSON(lanternPub)
	session.confirmJob(job)

	assert.Equal(t, openapi.ImportResult{}, session.confirmJob(job))
	assert.Equal(t, 1, session.countRows("visits"))
}

func TestConfirmImport_AddsItemSelectedAfterFirstConfirmation(t *testing.T) {
	session := newImportSession(t)
	job := session.importGeoJSON(lanternPub)
	session.decideFirstItem(job, testserver.JSON{"action": "deselect"})
	session.confirmJob(job)
	session.decideFirstItem(job, testserver.JSON{"action": "select"})

	assert.Equal(t, openapi.ImportResult{AddedCount: 1, CreatedRestaurantCount: 1}, session.confirmJob(job))
}

func TestConfirmImport_AddsNothingForSecondImportOfList(t *testing.T) {
	session := newImportSession(t)
	first := session.confirmJob(session.importLink(fakeproviders.KakaoShareText))

	second := session.confirmJob(session.importLink(fakeproviders.KakaoShareText))

	assert.Equal(t, openapi.ImportResult{AlreadyPresentCount: first.AddedCount}, second)
}

func TestConfirmImport_KeepsRankedVisit(t *testing.T) {
	session := newImportSession(t)
	restaurantID := session.addRestaurant(lanternPub.name, lanternPub.position)
	session.RankRestaurants(restaurantID)

	assert.Equal(t, openapi.ImportResult{AlreadyPresentCount: 1}, session.confirmJob(session.importGeoJSON(lanternPub)))
	assert.Equal(t, []uuid.UUID{restaurantID}, session.listVisitedRestaurantIDs("ranked"))
}

func TestConfirmImport_DoesNotRequeueRestaurantMovedToFavourites(t *testing.T) {
	session := newImportSession(t)
	session.resolveFirstItem(session.importGeoJSON(lanternPub), testserver.JSON{"isFavouriteOnly": true})

	assert.Equal(t, openapi.ImportResult{AlreadyPresentCount: 1}, session.confirmJob(session.importGeoJSON(lanternPub)))
}

func TestConfirmImport_CreatesOneRestaurantForTwoMatchingEntries(t *testing.T) {
	session := newImportSession(t)

	result := session.confirmJob(session.importGeoJSON(lanternPub, exportEntry{name: "등불 주점 본점", position: moveNorthOfEuljiro(45)}))

	assert.Equal(t, openapi.ImportResult{AddedCount: 1, CreatedRestaurantCount: 1, AlreadyPresentCount: 1}, result)
}

func TestConfirmImport_CreatesOneRestaurantForConcurrentUsers(t *testing.T) {
	session := newImportSession(t)
	var confirmations []func()
	for range 4 {
		user := session.newOtherUser()
		job := user.importGeoJSON(exportEntry{name: lanternPub.name, position: lanternPub.position})
		confirmations = append(confirmations, func() { user.Post(formatImportPath(job.ID)+"/confirm", nil) })
	}

	var requests sync.WaitGroup
	for _, confirm := range confirmations {
		requests.Go(confirm)
	}
	requests.Wait()

	assert.Equal(t, 1, session.countRows("restaurants"))
	assert.Equal(t, 4, session.countRows("visits"))
}

func TestConfirmImport_ShowsEachUserOwnNameForSharedHiddenRestaurant(t *testing.T) {
	session := newImportSession(t)
	session.confirmJob(session.importGeoJSON(exportEntry{name: "엄마랑 갔던 곳", position: lanternPub.position, providerID: lanternPub.providerID}))
	other := session.newOtherUser()
	job := other.importGeoJSON(lanternPub)

	other.confirmJob(job)

	actual := other.getJob(job.ID).Restaurants[0]
	assert.Equal(t, session.listVisitedRestaurantIDs("unranked")[0], actual.ID)
	assert.Equal(t, lanternPub.name, actual.Name)
}

func TestConfirmImport_HidesCreatedRestaurantUntilRanked(t *testing.T) {
	session := newImportSession(t)
	session.confirmJob(session.importGeoJSON(lanternPub))
	restaurantID, guest := session.listVisitedRestaurantIDs("unranked")[0], session.server.NewGuest()

	guest.Get("/restaurants/"+restaurantID.String()).AssertError(http.StatusNotFound, openapi.ErrorCodeRestaurantNotFound)
	session.RankRestaurants(restaurantID)
	guest.Get("/restaurants/" + restaurantID.String()).RequireSuccess()
}

func TestConfirmImport_CreatesRestaurantOutsideEveryNeighbourhood(t *testing.T) {
	session := newImportSession(t)

	result := session.confirmJob(session.importGeoJSON(exportEntry{name: "Kiln Pizza", position: geo.Point{Lat: -33.86, Lng: 151.2}}))

	assert.Equal(t, openapi.ImportResult{AddedCount: 1, CreatedRestaurantCount: 1}, result)
}

func TestConfirmImport_KeepsMemoOutOfNote(t *testing.T) {
	session := newImportSession(t)

	session.confirmJob(session.importFile([]byte("등불주점,비밀 메모,https://www.google.com/maps/place/x/data=!3d37.5663!4d126.991")))

	type visitText struct{ Memo, Note string }
	assert.Equal(t, visitText{Memo: "비밀 메모"}, testserver.QuerySQL[visitText](session.server, "SELECT memo, note FROM visits"))
}

func TestConfirmImport_RefusesJobThatIsParsing(t *testing.T) {
	session := newImportSession(t)

	response := session.Post(formatImportPath(session.createNamesJob("등불주점"))+"/confirm", nil)

	response.AssertError(http.StatusConflict, openapi.ErrorCodeImportNotInReview)
}

func TestConfirmImport_DoesNotRequeueFavouriteAfterMerge(t *testing.T) {
	session := newImportSession(t)
	merge := openapi.MergeRequest{
		DuplicateID: session.addRestaurant(lanternPub.name, lanternPub.position),
		SurvivorID:  session.addRestaurant("Lantern Pub", lanternPub.position),
	}
	session.resolveFirstItem(session.importGeoJSON(lanternPub), testserver.JSON{"isFavouriteOnly": true})
	session.server.CreateModerator().Post("/moderation/merge", merge).RequireSuccess()

	assert.Equal(t, openapi.ImportResult{AlreadyPresentCount: 1}, session.confirmJob(session.importGeoJSON(lanternPub)))
}
