package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/dev/fakeproviders"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/importer"
	"matjjang.app/api/test/faketransport"
	"matjjang.app/api/test/testserver"
)

func (session importSession) addKnownRestaurants() {
	for _, entry := range fakeproviders.KnownRestaurants {
		session.addRestaurant(entry.Name, entry.Position)
	}
}

func TestImport_ReadsNaverSampleAndMatchesGoogleSample(t *testing.T) {
	transport := faketransport.New(
		faketransport.Response{Body: string(readImportSample(t, "naver", "page_1.json"))},
		faketransport.Response{Body: string(readImportSample(t, "naver", "page_2.json"))},
	)
	session := newImportSession(t, withImportHTTPClient(transport.Client()))
	session.confirmJob(session.importFile(readImportSample(t, "google", "saved_places_new.json")))

	job := session.importLink("https://map.naver.com/p/favorite/myPlace/folder/0123456789abcdef0123456789abcdef")

	assert.Equal(t, []string{
		"보슬비칼국수 을지로본점: matched",
		"등불주점: new",
		"옛날노가리: new unselected closed",
		"예시문구: new unselected non_food",
		"서울 마포구 예시길 5: new unselected address_only",
	}, describeImportItems(job.Items))
}

func TestImport_ReadsGoogleListWithoutCoordinates(t *testing.T) {
	job := newImportSession(t).importFile(readImportSample(t, "google", "list_korean.csv"))

	expected := []string{"보슬비칼국수: unmatched", "Lantern Gukbap: unmatched", "Dropped pin: new unselected address_only"}
	assert.Equal(t, expected, describeImportItems(job.Items))
	assert.Nil(t, job.Items[0].Lat)
	assert.NotNil(t, job.Items[0].ApproximatePosition)
}

func TestImport_ReadsUploadOfSeveralChunks(t *testing.T) {
	padding := []byte(strings.Repeat("\n", 3<<20))

	job := newImportSession(t).importFile(append(padding, readImportSample(t, "google", "list_chinese_header.csv")...))

	assert.Equal(t, []string{"小雨牛肉麵: unmatched"}, describeImportItems(job.Items))
}

func TestImport_AcceptsEmptyList(t *testing.T) {
	job := newImportSession(t).importFile(readImportSample(t, "google", "list_empty.csv"))

	assert.Equal(t, openapi.ImportStatusReview, job.Status)
	assert.Empty(t, job.Items)
}

func TestImport_ReadsFakeNaverList(t *testing.T) {
	session := newImportSession(t)
	session.addKnownRestaurants()

	job := session.importLink(fakeproviders.NaverShareText)

	assert.Equal(t, "서울 맛집", job.Title)
	assert.Equal(t, []string{
		"보슬비칼국수 을지로본점: matched", "등불주점: matched", "모퉁이커피: new", "스시 하루나기: unmatched unselected",
		"바닷길횟집: new", "옛날노가리: new unselected closed", "솔밭 숯불갈비: matched", "새벽별 순대국밥: unmatched unselected",
		"가마터피자: new", "달무리냉면: new", "예시문구: new unselected non_food", "서울 마포구 예시길 5: new unselected address_only",
	}, describeImportItems(job.Items))
}

func TestImport_ReadsKakaoLinkWhicheverSourceWasChosen(t *testing.T) {
	session := newImportSession(t)
	session.addKnownRestaurants()

	job := session.importLink(fakeproviders.KakaoShareText)

	assert.Equal(t, openapi.ImportSourceKakao, job.Source)
	assert.Equal(t, []string{
		"홍등반점 본점: matched", "새벽별국밥: matched", "솔밭숯불갈비 2호점: unmatched unselected",
		"언덕돈가스: new", "물레방아전집: new", "구름다리만두: new", "서울 마포구 예시길 3: new unselected address_only",
	}, describeImportItems(job.Items))
}

func TestImport_ConfirmsListOfSeveralBatches(t *testing.T) {
	session := newImportSession(t)

	result := session.confirmJob(session.importLink(fakeproviders.NaverLargeShareText))

	assert.Equal(t, openapi.ImportResult{AddedCount: 1209, CreatedRestaurantCount: 1209}, result)
}

func TestImport_FailsWithErrorCodeAndNoItems(t *testing.T) {
	session := newImportSession(t)
	jobs := map[openapi.ImportErrorCode]openapi.ImportJob{
		"private_list":       session.importLink(fakeproviders.NaverPrivateShareText),
		"single_place_link":  session.importLink(fakeproviders.NaverSingleEntryShareText),
		"provider_refused":   session.importLink(fakeproviders.KakaoRefusedShareText),
		"unsupported_link":   session.importLink("https://example.invalid/list\x00"),
		"labeled_places":     session.importFile(readImportSample(t, "google", "labeled_places.json")),
		"unsupported_format": session.importFile([]byte{}),
	}

	for expected, job := range jobs {
		assert.Equal(t, openapi.ImportStatusFailed, job.Status, expected)
		assert.Equal(t, &expected, job.ErrorCode)
		assert.Empty(t, job.Items, expected)
	}
}

func TestImport_ReturnsTextUnchanged(t *testing.T) {
	name := `<b>O'Neil</b> "&" \ %s @userID ?'); DROP TABLE restaurants; -- 🍜`
	session := newImportSession(t)
	job := session.importGeoJSON(exportEntry{name: name, position: testserver.Euljiro})
	session.confirmJob(job)

	actual := session.getJob(job.ID)

	assert.Equal(t, name, actual.Items[0].Name)
	assert.Equal(t, name, actual.Restaurants[0].Name)
}

func TestImport_DiscardsInputOnceParsed(t *testing.T) {
	session := newImportSession(t)

	session.importFile(readImportSample(t, "google", "labeled_places.json"))
	session.importNames("등불주점")

	assert.Zero(t, session.countRows("import_input_chunks"))
}

func TestCreateImport_RejectsIncompleteOrAmbiguousForm(t *testing.T) {
	session := newImportSession(t)

	for _, fields := range []map[string]string{
		{"source": "naver"},
		{"names": "등불주점"},
		{"source": "yelp", "names": "등불주점"},
		{"source": "naver", "names": "등불주점", "text": fakeproviders.NaverShareText},
	} {
		session.PostForm("/imports", fields, nil).AssertError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	}
}

func TestCreateImport_RefusesOversizedInput(t *testing.T) {
	session := newImportSession(t)

	session.PostForm("/imports", map[string]string{"source": "google"}, make([]byte, importer.MaxFileBytes+1)).
		AssertError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeImportTooLarge)
	session.PostForm("/imports", map[string]string{"source": "naver", "names": strings.Repeat("a", importer.MaxTextBytes+1)}, nil).
		AssertError(http.StatusRequestEntityTooLarge, openapi.ErrorCodeImportTooLarge)
}

func TestCreateImport_LimitsJobsPerDayIncludingDeletedOnes(t *testing.T) {
	session := newImportSession(t)
	fields := map[string]string{"source": "kakao", "names": "등불주점"}
	for range 30 {
		session.Delete(formatImportPath(session.createJob(fields, nil))).RequireSuccess()
	}

	session.PostForm("/imports", fields, nil).AssertError(http.StatusTooManyRequests, openapi.ErrorCodeImportLimitReached)

	session.server.Clock.Advance(24 * time.Hour)
	session.PostForm("/imports", fields, nil).RequireSuccess()
}

func TestImport_IsHiddenFromOtherUsers(t *testing.T) {
	session := newImportSession(t)
	job := session.importNames("등불주점")
	session.confirmJob(job)
	other, path := session.newOtherUser(), formatImportPath(job.ID)

	for _, response := range []*testserver.Response{
		other.Get(path),
		other.Delete(path),
		other.sendDecisions(job, testserver.JSON{"index": 0, "action": "deselect"}),
		other.Post(path+"/accept-suggestions", nil),
		other.Post(path+"/confirm", nil),
		other.Post(path+"/items/0/resolve", testserver.JSON{"position": toCoordinateJSON(testserver.Euljiro)}),
	} {
		response.AssertError(http.StatusNotFound, openapi.ErrorCodeImportNotFound)
	}
	assert.Empty(t, other.listPendingItems())
	assert.Empty(t, testserver.Decode[openapi.ListImports200JSONResponse](other.Get("/imports")).Imports)
}

func TestListImports_ListsNewestFirstWithUnresolvedCount(t *testing.T) {
	session := newImportSession(t)
	session.addKnownRestaurants()
	olderJob := session.importLink(fakeproviders.NaverShareText)
	session.confirmJob(olderJob)
	newerJobID := session.createNamesJob("등불주점")

	actual := testserver.Decode[openapi.ListImports200JSONResponse](session.Get("/imports")).Imports

	require.Len(t, actual, 2)
	assert.Equal(t, newerJobID, actual[0].ID)
	assert.Equal(t, openapi.ImportSummary{
		ID: olderJob.ID, Source: "naver", Status: "done", Title: "서울 맛집", ItemCount: 12, UnresolvedCount: 2, CreatedAt: actual[1].CreatedAt,
	}, actual[1])
}

func TestDeleteImport_RemovesPendingItemsAndKeepsVisits(t *testing.T) {
	session := newImportSession(t)
	job := session.importGeoJSON(exportEntry{name: "등불주점", position: testserver.Euljiro}, exportEntry{name: "돌담국수", position: geo.Point{}})
	require.Equal(t, 1, session.confirmJob(job).PendingCount)

	session.Delete(formatImportPath(job.ID)).RequireSuccess()

	session.Get(formatImportPath(job.ID)).AssertError(http.StatusNotFound, openapi.ErrorCodeImportNotFound)
	assert.Empty(t, session.listPendingItems())
	assert.Len(t, session.listVisitedRestaurantIDs("unranked"), 1)
}
