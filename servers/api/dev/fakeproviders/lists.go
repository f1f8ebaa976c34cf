package fakeproviders

import (
	"cmp"
	"fmt"
	"slices"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
)

// Place is an invented saved place.
type Place struct {
	Name     string
	Category catalog.Category
	Position geo.Point
	Address  string

	memo      string
	isClosed  bool
	isShop    bool
	isAddress bool
}

// KnownRestaurants are in Euljiro. The lists match or nearly match them, so the seed adds them.
var KnownRestaurants = []Place{
	newPlace("보슬비칼국수", catalog.CategoryNoodles, 37.5668, 126.9921),
	newPlace("등불주점", catalog.CategoryIzakaya, 37.5659, 126.9932),
	newPlace("솔밭숯불갈비", catalog.CategoryMeat, 37.5651, 126.9897),
	newPlace("새벽별국밥", catalog.CategoryKorean, 37.5677, 126.9905),
	newPlace("스시 하루나기", catalog.CategoryJapanese, 37.5646, 126.9918),
	newPlace("홍등반점", catalog.CategoryChinese, 37.5672, 126.9884),
}

// naverPlaces has three matches, two suggestions, four new places and three excluded ones.
var naverPlaces = []Place{
	{Name: "보슬비칼국수 을지로본점", Category: catalog.CategoryNoodles, Position: geo.Point{Lat: 37.56688, Lng: 126.99217}, memo: "비 오는 날, 겉절이 추가"},
	newPlace("등불주점", catalog.CategoryIzakaya, 37.56593, 126.99322),
	newPlace("모퉁이커피", catalog.CategoryCafe, 37.5441, 127.0552),
	newPlace("스시 하루나기", catalog.CategoryJapanese, 37.5653, 126.9920),
	newPlace("바닷길횟집", catalog.CategorySeafood, 37.5561, 126.9066),
	{Name: "옛날노가리", Category: catalog.CategoryBar, Position: geo.Point{Lat: 37.5671, Lng: 126.9901}, isClosed: true},
	newPlace("솔밭 숯불갈비", catalog.CategoryMeat, 37.56515, 126.98965),
	newPlace("새벽별 순대국밥", catalog.CategoryKorean, 37.56775, 126.99060),
	newPlace("가마터피자", catalog.CategoryWestern, 37.5641, 126.9941),
	newPlace("달무리냉면", catalog.CategoryNoodles, 37.5684, 126.9938),
	{Name: "예시문구", Position: geo.Point{Lat: 37.5655, Lng: 126.9888}, isShop: true},
	{Name: "서울 마포구 예시길 5", Position: geo.Point{Lat: 37.5500, Lng: 126.9200}, isAddress: true, memo: "친구 집"},
}

// kakaoPlaces has two matches, one suggestion, three new places and one address.
var kakaoPlaces = []Place{
	newPlace("홍등반점 본점", "", 37.56724, 126.98846),
	newPlace("새벽별국밥", "", 37.56768, 126.99052),
	newPlace("솔밭숯불갈비 2호점", "", 37.5660, 126.9892),
	newPlace("언덕돈가스", "", 37.5637, 126.9902),
	newPlace("물레방아전집", "", 37.5688, 126.9915),
	newPlace("구름다리만두", "", 37.5664, 126.9952),
	{Name: "서울 마포구 예시길 3", Position: geo.Point{Lat: 37.5495, Lng: 126.9185}, isAddress: true},
}

func newPlace(name string, category catalog.Category, lat, lng float64) Place {
	return Place{Name: name, Category: category, Position: geo.Point{Lat: lat, Lng: lng}, Address: defaultAddress}
}

const defaultAddress = "서울 중구 예시로 1"

func (place Place) getAddress() string {
	if place.isAddress {
		return place.Name
	}
	return cmp.Or(place.Address, defaultAddress)
}

// buildLargeList returns naverPlaces followed by 1,200 new places on a grid across central Seoul.
func buildLargeList() []Place {
	prefixes := []string{"노을", "들꽃", "샛강", "은행나무", "기와집", "첫눈", "갈대밭", "우물가", "종이배", "나루터", "별빛"}
	dishes := []Place{
		{Name: "막국수", Category: catalog.CategoryNoodles},
		{Name: "백반", Category: catalog.CategoryKorean},
		{Name: "삼겹살", Category: catalog.CategoryMeat},
		{Name: "조개구이", Category: catalog.CategorySeafood},
		{Name: "짬뽕", Category: catalog.CategoryChinese},
		{Name: "파스타", Category: catalog.CategoryWestern},
		{Name: "커피", Category: catalog.CategoryCafe},
	}
	const columnCount, rowCount, spacingDegrees = 40, 30, 0.003
	places := slices.Clone(naverPlaces)
	for index := range columnCount * rowCount {
		dish, row, column := dishes[index%len(dishes)], index/columnCount, index%columnCount
		place := newPlace(prefixes[index%len(prefixes)]+dish.Name, dish.Category, 37.5+float64(row)*spacingDegrees, 126.93+float64(column)*spacingDegrees)
		place.Address = fmt.Sprintf("서울 예시로 %d", index+1)
		places = append(places, place)
	}
	return places
}
