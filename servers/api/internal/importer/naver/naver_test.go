package naver

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/importer/fetch"
	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/test/faketransport"
)

const shareID = "0123456789abcdef0123456789abcdef"

func readSample(t testing.TB, fileName string) faketransport.Response {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("testdata", fileName))
	require.NoError(t, err)
	return faketransport.Response{Body: string(content)}
}

func newSampleTransport(t *testing.T) *faketransport.FakeTransport {
	t.Helper()
	return faketransport.New(readSample(t, "page_1.json"), readSample(t, "page_2.json"))
}

// fetchList runs FetchList under a fake clock, so that backoff takes no real time.
func fetchList(t *testing.T, transport *faketransport.FakeTransport) (list savedlist.List, err error) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		list, err = FetchList(t.Context(), fetch.NewClient(transport.Client()), shareID, func(int, int) {})
	})
	return list, err
}

func TestFetchList_ReadsEveryPage(t *testing.T) {
	actual, err := fetchList(t, newSampleTransport(t))

	require.NoError(t, err)
	assert.Equal(t, savedlist.List{Title: "서울 맛집", Items: []savedlist.Item{
		{
			Name: "보슬비칼국수 을지로본점", Address: "서울 중구 예시로 1", ProviderID: "1900000001",
			Position: &geo.Point{Lat: 37.56683, Lng: 126.99215}, Category: catalog.CategoryNoodles,
		},
		{
			Name: "등불주점", Address: "서울 중구 예시로 2", ProviderID: "1900000002",
			Position: &geo.Point{Lat: 37.5659, Lng: 126.9932}, Category: catalog.CategoryIzakaya,
		},
		{
			Name: "옛날노가리", Address: "서울 중구 예시로 3", ProviderID: "1900000003",
			Position: &geo.Point{Lat: 37.5671, Lng: 126.9901}, Category: catalog.CategoryBar, ExclusionReason: savedlist.ExclusionClosed,
		},
		{
			Name: "예시문구", Address: "서울 중구 예시로 4", ProviderID: "1900000004",
			Position: &geo.Point{Lat: 37.5655, Lng: 126.9888}, ExclusionReason: savedlist.ExclusionNonFood,
		},
		{
			Name: "서울 마포구 예시길 5", Address: "서울 마포구 예시길 5", Memo: "친구 집",
			Position: &geo.Point{Lat: 37.55, Lng: 126.92}, ExclusionReason: savedlist.ExclusionAddressOnly,
		},
	}}, actual)
}

func TestFetchList_AdvancesStartByItemsReceived(t *testing.T) {
	transport := newSampleTransport(t)

	_, err := fetchList(t, transport)

	require.NoError(t, err)
	endpoint := "https://pages.map.naver.com/save-pages/api/maps-bookmark/v3/shares/" + shareID + "/bookmarks"
	assert.Equal(t, []string{endpoint + "?start=0&limit=500", endpoint + "?start=3&limit=500"}, transport.ListRequestURLs())
}

func TestFetchList_AsksForKoreanNamesWithoutOrigin(t *testing.T) {
	transport := newSampleTransport(t)

	_, err := fetchList(t, transport)

	require.NoError(t, err)
	assert.Equal(t, "ko-KR", transport.GetRequestHeader(0).Get("Accept-Language"))
	assert.NotContains(t, transport.GetRequestHeader(0), "Origin")
}

func TestFetchList_ReportsProgressAfterEachPage(t *testing.T) {
	var actual [][2]int

	_, err := FetchList(t.Context(), fetch.NewClient(newSampleTransport(t).Client()), shareID, func(processedCount, totalCount int) {
		actual = append(actual, [2]int{processedCount, totalCount})
	})

	require.NoError(t, err)
	assert.Equal(t, [][2]int{{3, 5}, {5, 5}}, actual)
}

func TestFetchList_StopsAtEmptyPage(t *testing.T) {
	emptyPage := faketransport.Response{Body: `{"folder": {"bookmarkCount": 5}, "bookmarkList": []}`}

	actual, err := fetchList(t, faketransport.New(readSample(t, "page_1.json"), emptyPage))

	require.NoError(t, err)
	assert.Len(t, actual.Items, 3)
}

func TestFetchList_SkipsAndCountsMalformedItems(t *testing.T) {
	body := `{"folder": {"bookmarkCount": 3}, "bookmarkList": [{"name": "A", "px": "east"}, null, {"name": "B", "mcid": "CAFE"}]}`

	actual, err := fetchList(t, faketransport.New(faketransport.Response{Body: body}))

	require.NoError(t, err)
	assert.Equal(t, savedlist.List{Items: []savedlist.Item{{Name: "B", Category: catalog.CategoryCafe}}, SkippedCount: 2}, actual)
}

func TestFetchList_FailsWithCause(t *testing.T) {
	privateList := readSample(t, "private_list_400.json")
	privateList.StatusCode = http.StatusBadRequest
	cases := map[string]struct {
		responses []faketransport.Response
		expected  error
	}{
		"private list":       {[]faketransport.Response{privateList}, savedlist.ErrPrivateList},
		"removed list":       {[]faketransport.Response{{Body: `{"removed": true}`}}, savedlist.ErrPrivateList},
		"unknown shape":      {[]faketransport.Response{{Body: `{"result": []}`}}, savedlist.ErrProviderRefused},
		"too many items":     {[]faketransport.Response{{Body: `{"folder": {"bookmarkCount": 10001}, "bookmarkList": []}`}}, savedlist.ErrTooManyItems},
		"failed second page": {[]faketransport.Response{readSample(t, "page_1.json"), {StatusCode: http.StatusBadGateway}}, savedlist.ErrProviderUnavailable},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			actual, err := fetchList(t, faketransport.New(testCase.responses...))

			require.ErrorIs(t, err, testCase.expected)
			assert.Empty(t, actual.Items)
		})
	}
}

func TestGetCategory(t *testing.T) {
	cases := []struct {
		categoryPath []string
		expected     catalog.Category
	}{
		{[]string{"220036", "220037", "999999"}, catalog.CategoryKorean},
		{[]string{"220036", "220037,220075"}, catalog.CategoryMeat},
		{[]string{"220036", "220037", "220076"}, catalog.CategorySeafood},
		{[]string{"220036", "220038", "220075"}, catalog.CategoryJapanese},
		{[]string{"220036", "220039"}, catalog.CategoryChinese},
		{[]string{"220036", "220044"}, catalog.CategoryWestern},
		{[]string{"220036", "220052"}, catalog.CategoryCafe},
		{[]string{"220036", "999999"}, ""},
		{nil, ""},
	}
	for _, testCase := range cases {
		actual := bookmark{MainCategory: "DINING", CategoryPath: testCase.categoryPath}.getCategory()
		assert.Equal(t, testCase.expected, actual, "%v", testCase.categoryPath)
	}
}

func FuzzFetchList(f *testing.F) {
	f.Add(readSample(f, "page_1.json").Body)
	f.Add(readSample(f, "page_2.json").Body)
	f.Fuzz(func(t *testing.T, body string) {
		list, err := fetchList(t, faketransport.New(faketransport.Response{Body: body}, readSample(t, "page_2.json")))
		if err != nil {
			require.ErrorAs(t, err, new(savedlist.ErrorCode))
		}
		for _, item := range list.Items {
			assert.True(t, item.Name != "" && (item.Position == nil || item.Position.IsValid()), "%+v", item)
		}
	})
}
