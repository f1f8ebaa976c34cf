package fakeproviders

import (
	"cmp"
	"fmt"
	"slices"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
)

// Entry is an invented entry of a saved list.
type Entry struct {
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
var KnownRestaurants = []Entry{
	newEntry("보슬비칼국수", catalog.CategoryNoodles, 37.5668, 126.9921),
	newEntry("등불주점", catalog.CategoryIzakaya, 37.5659, 126.9932),
	newEntry("솔밭숯불갈비", catalog.CategoryMeat, 37.5651, 126.9897),
	newEntry("새벽별국밥", catalog.CategoryKorean, 37.5677, 126.9905),
	newEntry("스시 하루나기", catalog.CategoryJapanese, 37.5646, 126.9918),
	newEntry("홍등반점", catalog.CategoryChinese, 37.5672, 126.9884),
}

// naverEntries has three matches, two suggestions, four new entries and three excluded ones.
var naverEntries = []Entry{
	{Name: "보슬비칼국수 을지로본점", Category: catalog.CategoryNoodles, Position: geo.Point{Lat: 37.56688, Lng: 126.99217}, memo: "비 오는 날, 겉절이 추가"},
	newEntry("등불주점", catalog.CategoryIzakaya, 37.56593, 126.99322),
	newEntry("모퉁이커피", catalog.CategoryCafe, 37.5441, 127.0552),
	newEntry("스시 하루나기", catalog.CategoryJapanese, 37.5653, 126.9920),
	newEntry("바닷길횟집", catalog.CategorySeafood, 37.5561, 126.9066),
	{Name: "옛날노가리", Category: catalog.CategoryBar, Position: geo.Point{Lat: 37.5671, Lng: 126.9901}, isClosed: true},
	newEntry("솔밭 숯불갈비", catalog.CategoryMeat, 37.56515, 126.98965),
	newEntry("새벽별 순대국밥", catalog.CategoryKorean, 37.56775, 126.99060),
	newEntry("가마터피자", catalog.CategoryWestern, 37.5641, 126.9941),
	newEntry("달무리냉면", catalog.CategoryNoodles, 37.5684, 126.9938),
	{Name: "예시문구", Position: geo.Point{Lat: 37.5655, Lng: 126.9888}, isShop: true},
	{Name: "서울 마포구 예시길 5", Position: geo.Point{Lat: 37.5500, Lng: 126.9200}, isAddress: true, memo: "친구 집"},
}

// kakaoEntries has two matches, one suggestion, three new entries and one address.
var kakaoEntries = []Entry{
	newEntry("홍등반점 본점", "", 37.56724, 126.98846),
	newEntry("새벽별국밥", "", 37.56768, 126.99052),
	newEntry("솔밭숯불갈비 2호점", "", 37.5660, 126.9892),
	newEntry("언덕돈가스", "", 37.5637, 126.9902),
	newEntry("물레방아전집", "", 37.5688, 126.9915),
	newEntry("구름다리만두", "", 37.5664, 126.9952),
	{Name: "서울 마포구 예시길 3", Position: geo.Point{Lat: 37.5495, Lng: 126.9185}, isAddress: true},
}

func newEntry(name string, category catalog.Category, lat, lng float64) Entry {
	return Entry{Name: name, Category: category, Position: geo.Point{Lat: lat, Lng: lng}, Address: defaultAddress}
}

const defaultAddress = "서울 중구 예시로 1"

func (entry Entry) getAddress() string {
	if entry.isAddress {
		return entry.Name
	}
	return cmp.Or(entry.Address, defaultAddress)
}

// buildLargeList returns naverEntries followed by 1,200 new entries on a grid across central Seoul.
func buildLargeList() []Entry {
	prefixes := []string{"노을", "들꽃", "샛강", "은행나무", "기와집", "첫눈", "갈대밭", "우물가", "종이배", "나루터", "별빛"}
	dishes := []Entry{
		{Name: "막국수", Category: catalog.CategoryNoodles},
		{Name: "백반", Category: catalog.CategoryKorean},
		{Name: "삼겹살", Category: catalog.CategoryMeat},
		{Name: "조개구이", Category: catalog.CategorySeafood},
		{Name: "짬뽕", Category: catalog.CategoryChinese},
		{Name: "파스타", Category: catalog.CategoryWestern},
		{Name: "커피", Category: catalog.CategoryCafe},
	}
	const columnCount, rowCount, spacingDegrees = 40, 30, 0.003
	entries := slices.Clone(naverEntries)
	for index := range columnCount * rowCount {
		dish, row, column := dishes[index%len(dishes)], index/columnCount, index%columnCount
		entry := newEntry(prefixes[index%len(prefixes)]+dish.Name, dish.Category, 37.5+float64(row)*spacingDegrees, 126.93+float64(column)*spacingDegrees)
		entry.Address = fmt.Sprintf("서울 예시로 %d", index+1)
		entries = append(entries, entry)
	}
	return entries
}
