package fakeproviders

import (
	"net/http"

	"matjjang.app/api/internal/catalog"
)

const (
	naverSampleID  = "00000000000000000000000000000001"
	naverLargeID   = "00000000000000000000000000000002"
	naverPrivateID = "00000000000000000000000000000003"
	naverListURL   = "https://map.naver.com/p/favorite/sharedPlace/folder/"
)

var naverCategoryPaths = map[catalog.Category][]string{
	catalog.CategoryKorean:   {"220036", "220037"},
	catalog.CategoryNoodles:  {"220036", "220037", "220063"},
	catalog.CategoryMeat:     {"220036", "220037", "220075"},
	catalog.CategorySeafood:  {"220036", "220037", "220076"},
	catalog.CategoryJapanese: {"220036", "220038"},
	catalog.CategoryChinese:  {"220036", "220039"},
	catalog.CategoryWestern:  {"220036", "220044"},
	catalog.CategoryCafe:     {"220036", "220052"},
	catalog.CategoryBar:      {"220036", "220051"},
	catalog.CategoryIzakaya:  {"220036,220051,220556"},
}

func registerNaverRoutes(mux *http.ServeMux) {
	registerShortLink(mux, "GET naver.me/sample", naverListURL+naverSampleID)
	registerShortLink(mux, "GET naver.me/large", naverListURL+naverLargeID)
	registerShortLink(mux, "GET naver.me/private", naverListURL+naverPrivateID)
	registerShortLink(mux, "GET naver.me/place", "https://map.naver.com/p/entry/place/1900000002")

	mux.HandleFunc("GET pages.map.naver.com/save-pages/api/maps-bookmark/v3/shares/{id}/bookmarks", func(writer http.ResponseWriter, request *http.Request) {
		switch request.PathValue("id") {
		case naverSampleID:
			writeNaverPage(writer, request, "서울 맛집", naverEntries)
		case naverLargeID:
			writeNaverPage(writer, request, "십 년 치 맛집", buildLargeList())
		default:
			writeJSON(writer, http.StatusBadRequest, jsonObject{"statusCode": "400", "apiErrorCode": 1603})
		}
	})
}

func writeNaverPage(writer http.ResponseWriter, request *http.Request, title string, entries []Entry) {
	bookmarks, _ := getPage(entries, request.URL.Query().Get("start"), toNaverBookmark)
	writeJSON(writer, http.StatusOK, jsonObject{"folder": jsonObject{"name": title, "bookmarkCount": len(entries)}, "bookmarkList": bookmarks})
}

func toNaverBookmark(entry Entry) jsonObject {
	bookmark := jsonObject{
		"name": entry.Name, "px": entry.Position.Lng, "py": entry.Position.Lat, "address": entry.getAddress(), "memo": entry.memo,
		"type": "address", "mcid": "ADDRESS",
	}
	if entry.isAddress {
		return bookmark
	}
	bookmark["type"], bookmark["mcid"], bookmark["sid"] = "place", "DINING", entry.getProviderID()
	bookmark["cidPath"], bookmark["available"] = naverCategoryPaths[entry.Category], !entry.isClosed
	if entry.isShop {
		bookmark["mcid"] = "SHOPPING"
	}
	return bookmark
}
