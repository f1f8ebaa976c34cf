package fakeproviders

import "net/http"

const (
	kakaoSampleID  = "10000001"
	kakaoRefusedID = "10000002"
	kakaoListURL   = "https://applink.map.kakao.com/open?page=bookmark&folderid="
)

func registerKakaoRoutes(mux *http.ServeMux) {
	registerShortLink(mux, "GET kko.to/sample", kakaoListURL+kakaoSampleID)
	registerShortLink(mux, "GET kko.to/refused", kakaoListURL+kakaoRefusedID)

	mux.HandleFunc("GET map.kakao.com/folder/info", requireReferer(func(writer http.ResponseWriter, request *http.Request) {
		switch request.URL.Query().Get("folderId") {
		case kakaoSampleID:
			writeJSON(writer, http.StatusOK, jsonObject{"folders": []jsonObject{{"title": "가 볼 곳", "favorite_cnt": len(kakaoEntries), "status": "O"}}})
		case kakaoRefusedID:
			writer.WriteHeader(http.StatusForbidden)
		default:
			writeJSON(writer, http.StatusOK, jsonObject{"status": jsonObject{"code": "SUCCESS"}})
		}
	}))

	mux.HandleFunc("GET map.kakao.com/favorite/list", requireReferer(func(writer http.ResponseWriter, request *http.Request) {
		favorites, nextOffset := getPage(kakaoEntries, request.URL.Query().Get("next_id"), toKakaoFavorite)
		body := jsonObject{"favorites": favorites}
		if nextOffset < len(kakaoEntries) {
			body["next_id"] = nextOffset
		}
		writeJSON(writer, http.StatusOK, body)
	}))
}

func requireReferer(handler http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		if request.Referer() != "https://map.kakao.com/" {
			writer.WriteHeader(http.StatusForbidden)
			return
		}
		handler(writer, request)
	}
}

func toKakaoFavorite(entry Entry) jsonObject {
	favorite := jsonObject{
		"type": "PLACE", "key": entry.getProviderID(), "display1": entry.Name, "display2": entry.getAddress(),
		"memo": entry.memo, "lat": entry.Position.Lat, "lon": entry.Position.Lng,
	}
	if entry.isAddress {
		favorite["type"] = "ADDRESS"
	}
	return favorite
}
