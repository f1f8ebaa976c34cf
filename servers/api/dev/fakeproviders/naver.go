package fakeproviders

import (
	"net/http"

	"matjjang.app/api/internal/catalog"
)

const (
	naverSampleID  = "00000000000000000000000000000001"
	naverLargeID   = "00000000000000000000000000000002"
	naverPrivateID = "00000000000000000000000000000003"
	naverFolderURL = "https://map.naver.com/p/favorite/sharedPlace/folder/"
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
	registerShortLink(mux, "GET naver.me/sample", naverFolderURL+naverSampleID)
	registerShortLink(mux, "GET naver.me/large", naverFolderURL+naverLargeID)
	registerShortLink(mux, "GET naver.me/private", naverFolderURL+naverPrivateID)
	registerShortLink(mux, "GET naver.me/place", "https://map.naver.com/p/entry/place/1900000002")

	mux.HandleFunc("GET pages.map.naver.com/save-pages/api/maps-bookmark/v3/shares/{id}/bookmarks", func(writer http.ResponseWriter, request *http.Request) {
		switch request.PathValue("id") {
		case naverSampleID:
			writeNaverPage(writer, request, "서울 맛집", naverPlaces)
		case naverLargeID:
			writeNaverPage(writer, request, "십 년 치 맛집", buildLargeList())
		default:
			writeJSON(writer, http.StatusBadRequest, jsonObject{"statusCode": "400", "apiErrorCode": 1603})
		}
	})
}

func writeNaverPage(writer http.ResponseWriter, request *http.Request, title string, places []Place) {
	bookmarks, _ := getPage(places, request.URL.Query().Get("start"), toNaverBookmark)
	writeJSON(writer, http.StatusOK, jsonObject{"folder": jsonObject{"name": title, "bookmarkCount": len(places)}, "bookmarkList": bookmarks})
}

func toNaverBookmark(place Place) jsonObject {
	bookmark := jsonObject{
		"name": place.Name, "px": place.Position.Lng, "py": place.Position.Lat, "address": place.getAddress(), "memo": place.memo,
		"type": "address", "mcid": "ADDRESS",
	}
	if place.isAddress {
		return bookmark
	}
	bookmark["type"], bookmark["mcid"], bookmark["sid"] = "place", "DINING", place.getProviderID()
	bookmark["cidPath"], bookmark["available"] = naverCategoryPaths[place.Category], !place.isClosed
	if place.isShop {
		bookmark["mcid"] = "SHOPPING"
	}
	return bookmark
}
