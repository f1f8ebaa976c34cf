package naver

import (
	"cmp"
	"encoding/json"
	"strings"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/importer/savedlist"
)

type bookmark struct {
	Name         string   `json:"name"`
	Lng          float64  `json:"px"`
	Lat          float64  `json:"py"`
	Type         string   `json:"type"`
	ProviderID   string   `json:"sid"`
	Address      string   `json:"address"`
	Memo         string   `json:"memo"`
	MainCategory string   `json:"mcid"`
	CategoryPath []string `json:"cidPath"`
	IsAvailable  *bool    `json:"available"`
}

// foodMainCategories maps each mcid of a food business to its category when cidPath gives none.
var foodMainCategories = map[string]catalog.Category{
	"DINING": "",
	"CAFE":   catalog.CategoryCafe,
	"BAR":    catalog.CategoryBar,
}

// categoryByCodes is keyed by cidPath[1], and by cidPath[1]/cidPath[2] where that refines it.
var categoryByCodes = map[string]catalog.Category{
	"220037":        catalog.CategoryKorean,
	"220037/220075": catalog.CategoryMeat,
	"220037/220076": catalog.CategorySeafood,
	"220037/220062": catalog.CategoryNoodles,
	"220037/220063": catalog.CategoryNoodles,
	"220037/220064": catalog.CategoryNoodles,
	"220037/220073": catalog.CategoryNoodles,
	"220038":        catalog.CategoryJapanese,
	"220039":        catalog.CategoryChinese,
	"220044":        catalog.CategoryWestern,
	"220052":        catalog.CategoryCafe,
	"220051":        catalog.CategoryBar,
	"220051/220556": catalog.CategoryIzakaya,
}

func parseBookmark(rawBookmark json.RawMessage) (item savedlist.Item, isItem bool) {
	var decoded bookmark
	if err := json.Unmarshal(rawBookmark, &decoded); err != nil {
		return item, false
	}
	item = savedlist.Item{
		Name:            decoded.Name,
		Address:         decoded.Address,
		Memo:            decoded.Memo,
		Category:        decoded.getCategory(),
		Position:        savedlist.NewPosition(decoded.Lat, decoded.Lng),
		ExclusionReason: decoded.getExclusionReason(),
	}
	if decoded.Type == "place" {
		item.ProviderID = decoded.ProviderID
	}
	return item, true
}

func (decoded bookmark) getCategory() catalog.Category {
	// One element of cidPath can hold several codes. The padding makes indexes 1 and 2 valid.
	codes := append(strings.Split(strings.Join(decoded.CategoryPath, ","), ","), "", "")
	return cmp.Or(categoryByCodes[codes[1]+"/"+codes[2]], categoryByCodes[codes[1]], foodMainCategories[decoded.MainCategory])
}

func (decoded bookmark) getExclusionReason() savedlist.ExclusionReason {
	_, isFood := foodMainCategories[decoded.MainCategory]
	switch {
	case decoded.Type == "address":
		return savedlist.ExclusionAddressOnly
	case decoded.IsAvailable != nil && !*decoded.IsAvailable:
		return savedlist.ExclusionClosed
	case !isFood:
		return savedlist.ExclusionNonFood
	default:
		return ""
	}
}
