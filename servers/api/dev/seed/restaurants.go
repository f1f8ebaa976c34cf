package seed

import (
	"fmt"
	"math"
	"math/rand/v2"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/ranking"
)

// area is a seeded neighbourhood.
type area struct {
	neighbourhoodID string
	streetEn        string
	streetKo        string
	restaurantCount int
}

var areas = []area{
	{"euljiro", "Supyo-ro, Jung-gu", "서울 중구 수표로", 58},
	{"jongno", "Samil-daero, Jongno-gu", "서울 종로구 삼일대로", 48},
	{"seongsu", "Yeonmujang-gil, Seongdong-gu", "서울 성동구 연무장길", 48},
	{"yeonnam", "Donggyo-ro, Mapo-gu", "서울 마포구 동교로", 48},
	{"mangwon", "Poeun-ro, Mapo-gu", "서울 마포구 포은로", 48},
	{"itaewon", "Bogwang-ro, Yongsan-gu", "서울 용산구 보광로", 48},
	{"gangnam-station", "Teheran-ro, Gangnam-gu", "서울 강남구 테헤란로", 48},
	{"yeouido", "Uisadang-daero, Yeongdeungpo-gu", "서울 영등포구 의사당대로", 48},
}

// fictionalRestaurant has a hidden quality, which only its diners' comparisons reveal.
type fictionalRestaurant struct {
	id        uuid.UUID
	name      string
	address   string
	point     geo.Point
	kind      restaurantKind
	areaIndex int
	quality   float64
	rating    ranking.Rating
}

const (
	maxDistanceFromCenterM = 620
	metresPerDegree        = 111_195
	koreanNameShare        = 0.25
)

// generateRestaurants gives each area the first kinds in order, so that every area covers every hour and weather.
func generateRestaurants(random *rand.Rand, areaIndex int, center geo.Point) []fictionalRestaurant {
	area := areas[areaIndex]
	restaurants := make([]fictionalRestaurant, area.restaurantCount)
	for index := range restaurants {
		kind := restaurantKinds[index%len(restaurantKinds)]
		prefix := namePrefixes[(index+areaIndex*7)%len(namePrefixes)]
		streetNumber := 1 + random.IntN(120)
		name, address := prefix.En+" "+kind.name.En, fmt.Sprintf("%d %s", streetNumber, area.streetEn)
		if random.Float64() < koreanNameShare {
			name, address = prefix.Ko+" "+kind.name.Ko, fmt.Sprintf("%s %d", area.streetKo, streetNumber)
		}
		restaurants[index] = fictionalRestaurant{
			name: name, address: address, point: generatePoint(random, center), kind: kind, areaIndex: areaIndex, quality: random.NormFloat64(),
		}
	}
	return restaurants
}

func generatePoint(random *rand.Rand, center geo.Point) geo.Point {
	offsetDegrees := (0.1 + 0.9*random.Float64()) * maxDistanceFromCenterM / metresPerDegree
	sine, cosine := math.Sincos(random.Float64() * 2 * math.Pi)
	return geo.Point{Lat: center.Lat + offsetDegrees*sine, Lng: center.Lng + offsetDegrees*cosine/math.Cos(center.Lat*math.Pi/180)}
}

// namePrefixes has a prime length, so that no prefix meets the same kind twice.
var namePrefixes = []catalog.LocalizedName{
	{En: "Golmok", Ko: "골목"}, {En: "Bitsori", Ko: "빗소리"}, {En: "Dalbit", Ko: "달빛"}, {En: "Halmae", Ko: "할매"},
	{En: "Motungi", Ko: "모퉁이"}, {En: "Eondeok", Ko: "언덕"}, {En: "Doldam", Ko: "돌담"}, {En: "Saebyeok", Ko: "새벽"},
	{En: "Noeul", Ko: "노을"}, {En: "Baram", Ko: "바람"}, {En: "Sodam", Ko: "소담"}, {En: "Ongi", Ko: "온기"},
	{En: "Madang", Ko: "마당"}, {En: "Haetsal", Ko: "햇살"}, {En: "Byeolbam", Ko: "별밤"}, {En: "Darak", Ko: "다락"},
	{En: "Neuti", Ko: "느티"}, {En: "Yeoul", Ko: "여울"}, {En: "Gureum", Ko: "구름"}, {En: "Namu", Ko: "나무"},
	{En: "Iseul", Ko: "이슬"}, {En: "Sanho", Ko: "산호"}, {En: "Bomnal", Ko: "봄날"}, {En: "Gamnamu", Ko: "감나무"},
	{En: "Cheoma", Ko: "처마"}, {En: "Maru", Ko: "마루"}, {En: "Deungbul", Ko: "등불"}, {En: "Sarang", Ko: "사랑"},
	{En: "Umul", Ko: "우물"}, {En: "Solip", Ko: "솔잎"}, {En: "Danbi", Ko: "단비"}, {En: "Miri", Ko: "미리"},
	{En: "Onui", Ko: "오누이"}, {En: "Bori", Ko: "보리"}, {En: "Hanul", Ko: "한울"}, {En: "Jandi", Ko: "잔디"},
	{En: "Podo", Ko: "포도"},
}
