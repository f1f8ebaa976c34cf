package sharelink

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/importer/fetch"
	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/test/faketransport"
)

const (
	naverID      = "0123456789abcdef0123456789abcdef"
	naverListURL = "https://map.naver.com/p/favorite/sharedPlace/folder/" + naverID
)

var (
	naverReference = ListReference{Provider: savedlist.ProviderNaver, ID: naverID}
	kakaoReference = ListReference{Provider: savedlist.ProviderKakao, ID: "12345678"}
)

func resolveWithFakeTransport(t *testing.T, shareText string, responses ...faketransport.Response) (reference ListReference, requestURLs []string, err error) {
	t.Helper()
	transport := faketransport.New(responses...)
	reference, err = Resolve(t.Context(), fetch.NewClient(transport.Client()), shareText)
	return reference, transport.ListRequestURLs(), err
}

func TestResolve_ReadsFullLinkWithoutRequest(t *testing.T) {
	cases := []struct {
		shareText string
		expected  ListReference
	}{
		{naverListURL + "?c=15.00,0,0,0,dh", naverReference},
		{naverListURL + "/pc/place/1900000001", naverReference},
		{"https://m.map.naver.com/v5/favorite/myPlace/folder/" + naverID, naverReference},
		{"https://pages.map.naver.com/save-pages/web/detail-list/" + naverID, naverReference},
		{"https://m.map.naver.com/appLink.naver?menu=bookmark&id=" + naverID + "&app=Y", naverReference},
		{"see https://example.com/blog and (" + naverListURL + ").", naverReference},
		{"https://map.kakao.com/?map_type=TYPE_MAP&folderid=12345678&page=bookmark", kakaoReference},
		{"HTTP://APPLINK.MAP.KAKAO.COM/open?page=bookmark&folderId=12345678", kakaoReference},
		{"https://applink.map.kakao.com/open?kakaomapScheme=kakaomap%3A%2F%2Fopen%3Fpage%3Dbookmark%26folderid%3D12345678", kakaoReference},
		{"https://map.kakao.com/?folderid=12345678&share_code=Ab-1", ListReference{Provider: savedlist.ProviderKakao, ID: "12345678", ShareCode: "Ab-1"}},
	}
	for _, testCase := range cases {
		t.Run(testCase.shareText, func(t *testing.T) {
			actual, requestURLs, err := resolveWithFakeTransport(t, testCase.shareText)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
			assert.Empty(t, requestURLs)
		})
	}
}

func TestResolve_RequestsShortLinkOverHTTPSAndStopsAtListID(t *testing.T) {
	actual, requestURLs, err := resolveWithFakeTransport(t, "[네이버지도]\n서울 맛집\nhttp://naver.me/AbC123?from=app입니다", faketransport.NewRedirect(naverListURL))

	require.NoError(t, err)
	assert.Equal(t, naverReference, actual)
	assert.Equal(t, []string{"https://naver.me/AbC123"}, requestURLs)
}

func TestResolve_FollowsRedirectBetweenShortLinkHosts(t *testing.T) {
	actual, _, err := resolveWithFakeTransport(t, "https://kko.to/a_b-C",
		faketransport.NewRedirect("https://kko.kakao.com/a_b-C"),
		faketransport.NewRedirect("https://map.kakao.com/?folderid=12345678"))

	require.NoError(t, err)
	assert.Equal(t, kakaoReference, actual)
}

func TestResolve_RefusesOtherLinksWithoutRequest(t *testing.T) {
	for _, shareText := range []string{
		"no link at all",
		"https://example.invalid/folder/" + naverID,
		"https://naver.me.example.invalid/AbC123",
		"https://notnaver.me/AbC123",
		"https://sub.naver.me/AbC123",
		"https://n\u0430ver.me/AbC123",
		"https://naver.me@example.invalid/AbC123",
		"https://user@naver.me/AbC123",
		"https://naver.me:8443/AbC123",
		`https://example.invalid\@naver.me/AbC123`,
		"https://example.invalid/?next=https://naver.me/AbC123",
		"ftp://naver.me/AbC123",
		"https://naver.me/a/../b",
		"https://map.naver.com/p/favorite/myPlace/folder/" + naverID + "0",
		"https://map.kakao.com/?folderid=12x",
	} {
		t.Run(shareText, func(t *testing.T) {
			_, requestURLs, err := resolveWithFakeTransport(t, shareText)

			require.ErrorIs(t, err, savedlist.ErrUnsupportedLink)
			assert.Empty(t, requestURLs)
		})
	}
}

func TestResolve_DoesNotFollowRedirectOffAllowlist(t *testing.T) {
	for _, location := range []string{
		"https://example.invalid/folder/" + naverID,
		"//example.invalid/AbC123",
		"https://naver.me:8443/AbC123",
		"https://user@naver.me/AbC123",
		"https://map.naver.com/p/search/noodles",
	} {
		t.Run(location, func(t *testing.T) {
			_, requestURLs, err := resolveWithFakeTransport(t, "https://naver.me/AbC123", faketransport.NewRedirect(location))

			require.ErrorIs(t, err, savedlist.ErrUnsupportedLink)
			assert.Equal(t, []string{"https://naver.me/AbC123"}, requestURLs)
		})
	}
}

func TestResolve_RecognisesSingleEntryLink(t *testing.T) {
	for _, shareText := range []string{
		"https://map.naver.com/p/entry/place/1900000001",
		"https://m.place.naver.com/restaurant/1900000001/home",
		"https://m.map.naver.com/appLink.naver?pinId=1900000001",
		"https://place.map.kakao.com/700001",
		"https://applink.map.kakao.com/place?id=700001",
		"https://map.kakao.com/?itemId=700001",
	} {
		t.Run(shareText, func(t *testing.T) {
			_, _, err := resolveWithFakeTransport(t, shareText)

			assert.ErrorIs(t, err, savedlist.ErrSinglePlaceLink)
		})
	}
}

func TestResolve_StopsRedirectLoop(t *testing.T) {
	_, requestURLs, err := resolveWithFakeTransport(t, "https://naver.me/loop", faketransport.NewRedirect("/loop"))

	require.ErrorIs(t, err, savedlist.ErrUnsupportedLink)
	assert.Len(t, requestURLs, maxRedirectCount)
}

func TestResolve_ReportsUnknownShortLinkAsDeletedList(t *testing.T) {
	_, _, err := resolveWithFakeTransport(t, "https://naver.me/gone", faketransport.Response{StatusCode: http.StatusNotFound})

	assert.ErrorIs(t, err, savedlist.ErrPrivateList)
}

func FuzzResolve(f *testing.F) {
	f.Add("[네이버지도]\nhttps://naver.me/AbC123", naverListURL)
	f.Add("https://kko.to/AbC", "https://map.kakao.com/?folderid=1&share_code=a")
	f.Fuzz(func(t *testing.T, shareText, location string) {
		if _, err := http.NewRequestWithContext(t.Context(), http.MethodGet, location, nil); err != nil {
			t.Skip("net/http rejects this Location, and the retries would wait")
		}

		reference, requestURLs, err := resolveWithFakeTransport(t, shareText, faketransport.NewRedirect(location))

		for _, requestURL := range requestURLs {
			assert.Regexp(t, `^https://(naver\.me|kko\.to|kko\.kakao\.com)/[\w-]+/?$`, requestURL)
		}
		if err == nil {
			assert.Regexp(t, `^[0-9a-fA-F]{1,32}$`, reference.ID)
		}
	})
}
