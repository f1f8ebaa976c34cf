package fakeproviders

import "net/http"

const (
	kakaoSampleID  = "10000001"
	kakaoRefusedID = "10000002"
	kakaoFolderURL = "https://applink.map.kakao.com/open?page=bookmark&folderid="
)

func registerKakaoRoutes(mux *http.ServeMux) {
	registerShortLink(mux, "GET kko.to/sample", kakaoFolderURL+kakaoSampleID)
	registerShortLink(mux, "GET kko.to/refused", kakaoFolderURL+kakaoRefusedID)

	mux.HandleFunc("GET map.kakao.com/folder/info", requireReferer(func(writer http.ResponseWriter, request *http.Request) {
		switch request.URL.Query().Get("folderId") {
		case kakaoSampleID:
			writeJSON(writer, http.StatusOK, jsonObject{"folders": []jsonObject{{"title": "가 볼 곳", "favorite_cnt": len(kakaoPlaces), "status": "O"}}})
		case kakaoRefusedID:
			writer.WriteHeader(http.StatusForbidden)
		default:
			writeJSON(writer, http.StatusOK, jsonObject{"status": jsonObject{"code": "SUCCESS"}})
		}
	}))

	mux.HandleFunc("GET map.kakao.com/favorite/list", requireReferer(func(writer http.ResponseWriter, request *http.Request) {
		favorites, nextOffset := getPage(kakaoPlaces, request.URL.Query().Get("next_id"), toKakaoFavorite)
		body := jsonObject{"favorites": favorites}
		if nextOffset < len(kakaoPlaces) {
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

func toKakaoFavorite(place Place) jsonObject {
	favorite := jsonObject{
		"type": "PLACE", "key": place.getProviderID(), "display1": place.Name, "display2": place.getAddress(),
		"memo": place.memo, "lat": place.Position.Lat, "lon": place.Position.Lng,
	}
	if place.isAddress {
		favorite["type"] = "ADDRESS"
	}
	return favorite
}
