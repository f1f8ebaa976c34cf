package kakao

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/importer/fetch"
	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/test/faketransport"
)

var sampleReference = ListReference{ID: "12345678", ShareCode: "Ab-1"}

func readSample(t testing.TB, fileName string) faketransport.Response {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return faketransport.Response{Body: string(content)}
}

func newSampleTransport(t *testing.T) *faketransport.FakeTransport {
	t.Helper()
	return faketransport.New(readSample(t, "folder_info.json"), readSample(t, "page_1.json"), readSample(t, "page_2.json"))
}

// fetchList runs FetchList under a fake clock, so that backoff takes no real time.
func fetchList(t *testing.T, transport *faketransport.FakeTransport) (list savedlist.List, err error) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		list, err = FetchList(t.Context(), fetch.NewClient(transport.Client()), sampleReference, func(int, int) {})
	})
	return list, err
}

func TestFetchList_ReadsEveryPage(t *testing.T) {
	actual, err := fetchList(t, newSampleTransport(t))

	require.NoError(t, err)
	assert.Equal(t, savedlist.List{Title: "가 볼 곳", SkippedCount: 1, Items: []savedlist.Item{
		{Name: "언덕돈가스", Address: "서울 동작구 예시로 1 (상도동)", ProviderID: "700001", Position: &geo.Point{Lat: 37.49522981, Lng: 126.95608783}},
		{Name: "돌담고기국수", Address: "제주 서귀포시 예시로 2", ProviderID: "700002", Position: convertGridPosition(471350, -32433)},
		{Name: "서울 마포구 예시길 3", Position: convertGridPosition(482000, 1125000), ExclusionReason: savedlist.ExclusionAddressOnly},
	}}, actual)
}

func TestFetchList_SendsListIDShareCodeAndNextID(t *testing.T) {
	transport := newSampleTransport(t)

	_, err := fetchList(t, transport)

	require.NoError(t, err)
	assert.Equal(t, []string{
		"https://map.kakao.com/folder/info?folderId=12345678&share_code=Ab-1",
		"https://map.kakao.com/favorite/list?folderid=12345678&share_code=Ab-1",
		"https://map.kakao.com/favorite/list?folderid=12345678&next_id=9000000002&share_code=Ab-1",
	}, transport.ListRequestURLs())
}

func TestFetchList_SendsRefererToBothEndpoints(t *testing.T) {
	transport := newSampleTransport(t)

	_, err := fetchList(t, transport)

	require.NoError(t, err)
	assert.Equal(t, "https://map.kakao.com/", transport.GetRequestHeader(0).Get("Referer"))
	assert.Equal(t, "https://map.kakao.com/", transport.GetRequestHeader(1).Get("Referer"))
}

func TestFetchList_StopsAtRepeatedNextID(t *testing.T) {
	transport := faketransport.New(readSample(t, "folder_info.json"), readSample(t, "page_1.json"))

	actual, err := fetchList(t, transport)

	require.NoError(t, err)
	assert.Len(t, actual.Items, 2)
	assert.Len(t, transport.ListRequestURLs(), 3)
}

func TestFetchList_FailsWithCause(t *testing.T) {
	info, firstPage := readSample(t, "folder_info.json"), readSample(t, "page_1.json")
	cases := map[string]struct {
		responses []faketransport.Response
		expected  error
	}{
		"no folders":         {[]faketransport.Response{{Body: `{"status": {"code": "SUCCESS"}}`}}, savedlist.ErrPrivateList},
		"deleted list":       {[]faketransport.Response{{Body: `{"folders": [{"status": "D"}]}`}}, savedlist.ErrPrivateList},
		"too many items":     {[]faketransport.Response{{Body: `{"folders": [{"favorite_cnt": 10001}]}`}}, savedlist.ErrTooManyItems},
		"refusal":            {[]faketransport.Response{{StatusCode: http.StatusForbidden}}, savedlist.ErrProviderRefused},
		"page without items": {[]faketransport.Response{info, firstPage, {Body: `{"error": 1}`}}, savedlist.ErrProviderRefused},
		"failed second page": {[]faketransport.Response{info, firstPage, {StatusCode: http.StatusBadGateway}}, savedlist.ErrProviderUnavailable},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			actual, err := fetchList(t, faketransport.New(testCase.responses...))

			require.ErrorIs(t, err, testCase.expected)
			assert.Empty(t, actual.Items)
		})
	}
}

func TestConvertGridPosition_MatchesKnownPairs(t *testing.T) {
	cases := []struct{ x, y, expectedLat, expectedLng float64 }{
		{490292, 1109939, 37.49522981, 126.95608783},
		{471350, -32433, 33.37661909, 126.87684594},
		{608064, 1159067, 37.67127631, 127.48995646},
	}
	for _, testCase := range cases {
		actual := convertGridPosition(testCase.x, testCase.y)

		assert.InDelta(t, testCase.expectedLat, actual.Lat, 1e-5)
		assert.InDelta(t, testCase.expectedLng, actual.Lng, 1e-5)
	}
}

func TestConvertGridPosition_ReturnsNilForOrigin(t *testing.T) {
	assert.Nil(t, convertGridPosition(0, 0))
}

func FuzzFetchList(f *testing.F) {
	f.Add(readSample(f, "folder_info.json").Body, readSample(f, "page_1.json").Body)
	f.Add(readSample(f, "folder_info.json").Body, readSample(f, "page_2.json").Body)
	f.Fuzz(func(t *testing.T, infoBody, pageBody string) {
		list, err := fetchList(t, faketransport.New(faketransport.Response{Body: infoBody}, faketransport.Response{Body: pageBody}))
		if err != nil {
			require.ErrorAs(t, err, new(savedlist.ErrorCode))
		}
		for _, item := range list.Items {
			assert.True(t, item.Name != "" && (item.Position == nil || item.Position.IsValid()), "%+v", item)
		}
	})
}
