// Package fakeproviders serves invented Naver and Kakao lists from memory, in the providers' response formats.
package fakeproviders

import (
	"encoding/json"
	"fmt"
	"hash/crc32"
	"net/http"
	"net/http/httptest"
	"strconv"
	"time"
)

// The share texts that the fake providers answer.
const (
	NaverShareText            = "[네이버지도]\n서울 맛집\nhttps://naver.me/sample"
	NaverLargeShareText       = "[네이버지도]\n십 년 치 맛집\nhttps://naver.me/large"
	NaverPrivateShareText     = "[네이버지도]\n비공개 목록\nhttps://naver.me/private"
	NaverSingleEntryShareText = "[네이버지도]\n등불주점\nhttps://naver.me/place"
	KakaoShareText            = "[카카오맵] 가 볼 곳\nhttps://kko.to/sample"
	KakaoRefusedShareText     = "[카카오맵] 야식 지도\nhttps://kko.to/refused"
)

// Usage lists the sample links, for the development server to print.
const Usage = `Links to try in Import:
  https://naver.me/sample   12 places
  https://naver.me/large    1,212 places
  https://naver.me/private  a private list
  https://naver.me/place    a single place
  https://kko.to/sample     7 places
  https://kko.to/refused    a refusal`

// pageCount is the number of pages of every list, so that even a short one exercises paging.
const pageCount = 3

// NewClient returns a client that opens no connection. Each response takes latency, and an
// unknown URL gets status 404.
func NewClient(latency time.Duration) *http.Client {
	mux := http.NewServeMux()
	registerNaverRoutes(mux)
	registerKakaoRoutes(mux)
	return &http.Client{Transport: handlerTransport{handler: mux, latency: latency}}
}

type handlerTransport struct {
	handler http.Handler
	latency time.Duration
}

func (transport handlerTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	select {
	case <-request.Context().Done():
		return nil, request.Context().Err()
	case <-time.After(transport.latency):
	}
	recorder := httptest.NewRecorder()
	transport.handler.ServeHTTP(recorder, request.Clone(request.Context()))
	return recorder.Result(), nil
}

type jsonObject = map[string]any

func registerShortLink(mux *http.ServeMux, pattern, target string) {
	mux.Handle(pattern, http.RedirectHandler(target, http.StatusTemporaryRedirect))
}

func writeJSON(writer http.ResponseWriter, statusCode int, body jsonObject) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(statusCode)
	_ = json.NewEncoder(writer).Encode(body)
}

// getPage returns the entries of the page that starts at offsetText, and the offset of the next page.
func getPage(entries []Entry, offsetText string, convert func(Entry) jsonObject) (page []jsonObject, nextOffset int) {
	offset, _ := strconv.Atoi(offsetText)
	offset = min(max(offset, 0), len(entries))
	nextOffset = min(offset+(len(entries)+pageCount-1)/pageCount, len(entries))
	page = []jsonObject{}
	for _, entry := range entries[offset:nextOffset] {
		page = append(page, convert(entry))
	}
	return page, nextOffset
}

// getProviderID is the same for an entry in every list.
func (entry Entry) getProviderID() string {
	return strconv.FormatUint(uint64(crc32.ChecksumIEEE(fmt.Append(nil, entry.Name, entry.Position))), 10)
}
