package seed

import (
	"slices"

	"matjjang.app/api/internal/catalog"
)

// restaurantKind is a type of restaurant: the end of its name, and its dishes with the speciality first.
type restaurantKind struct {
	name     catalog.LocalizedName
	category catalog.Category
	dishIDs  []string
}

func newKind(nameEn, nameKo string, category catalog.Category, dishIDs ...string) restaurantKind {
	return restaurantKind{name: catalog.LocalizedName{En: nameEn, Ko: nameKo}, category: category, dishIDs: dishIDs}
}

// findKind returns the first kind of category.
func findKind(category catalog.Category) restaurantKind {
	return restaurantKinds[slices.IndexFunc(restaurantKinds, func(kind restaurantKind) bool { return kind.category == category })]
}

var restaurantKinds = []restaurantKind{
	newKind("Kalguksu", "칼국수", catalog.CategoryNoodles, "kalguksu", "mandu", "sujebi"),
	newKind("Jeonjip", "전집", catalog.CategoryKorean, "pajeon", "jeon", "makgeolli"),
	newKind("Izakaya", "이자카야", catalog.CategoryIzakaya, "kkochi-gui", "eomuk-tang", "highball"),
	newKind("Gukbap", "국밥", catalog.CategoryKorean, "gukbap", "sundaetguk"),
	newKind("Coffee", "커피", catalog.CategoryCafe, "coffee", "cake"),
	newKind("Galbi House", "숯불갈비", catalog.CategoryMeat, "dwaeji-galbi", "galbi"),
	newKind("Naengmyeon", "냉면", catalog.CategoryNoodles, "naengmyeon", "mandu"),
	newKind("Haejangguk", "해장국", catalog.CategoryKorean, "haejangguk", "gamjatang"),
	newKind("Pasta", "파스타", catalog.CategoryWestern, "pasta", "steak"),
	newKind("Banjeom", "반점", catalog.CategoryChinese, "jjamppong", "jjajangmyeon", "tangsuyuk"),
	newKind("Hoetjip", "횟집", catalog.CategorySeafood, "hoe", "mulhoe", "bangeo-hoe"),
	newKind("Dongaseu", "돈가스", catalog.CategoryJapanese, "dongaseu", "udon"),
	newKind("Nogari Pub", "노가리호프", catalog.CategoryBar, "nogari", "beer", "golbaengi"),
	newKind("Bingsu", "빙수", catalog.CategoryCafe, "bingsu", "patjuk"),
	newKind("Samgyeopsal", "삼겹살", catalog.CategoryMeat, "samgyeopsal", "doenjang-jjigae"),
	newKind("Seolleongtang", "설렁탕", catalog.CategoryKorean, "seolleongtang", "gomtang"),
	newKind("Bunsik", "분식", catalog.CategoryKorean, "tteokbokki", "gimbap", "ramyeon"),
	newKind("Sushi", "스시", catalog.CategoryJapanese, "sushi"),
	newKind("Chicken", "치킨", catalog.CategoryBar, "fried-chicken", "beer"),
	newKind("Baekban", "백반", catalog.CategoryKorean, "baekban", "jeyuk-bokkeum", "kimchi-jjigae"),
	newKind("Bakery", "빵집", catalog.CategoryCafe, "bread", "coffee", "sandwich"),
	newKind("Jokbal", "족발", catalog.CategoryMeat, "jokbal", "bossam"),
	newKind("Makguksu", "막국수", catalog.CategoryNoodles, "makguksu", "memil-guksu"),
	newKind("Pizza", "피자", catalog.CategoryWestern, "pizza", "pasta"),
	newKind("Bindaetteok", "빈대떡", catalog.CategoryKorean, "bindaetteok", "makgeolli"),
	newKind("Ramen", "라멘", catalog.CategoryJapanese, "ramen"),
	newKind("Kongnamul Gukbap", "콩나물국밥", catalog.CategoryKorean, "kongnamul-gukbap"),
	newKind("Samgyetang", "삼계탕", catalog.CategoryKorean, "samgyetang"),
	newKind("Gopchang", "곱창", catalog.CategoryMeat, "gopchang"),
	newKind("Yakitori", "야키토리", catalog.CategoryIzakaya, "kkochi-gui", "sake"),
	newKind("Mandu", "만두", catalog.CategoryChinese, "mandu", "dim-sum"),
	newKind("Tea House", "찻집", catalog.CategoryCafe, "tea", "patjuk"),
	newKind("Guksu", "국수", catalog.CategoryNoodles, "janchi-guksu", "bibim-guksu", "kongguksu"),
	newKind("Sundubu", "순두부", catalog.CategoryKorean, "sundubu-jjigae", "bibimbap"),
	newKind("Toast", "토스트", catalog.CategoryCafe, "toast", "coffee"),
	newKind("Jukkumi", "주꾸미", catalog.CategorySeafood, "jukkumi", "nakji-bokkeum"),
	newKind("Burger", "버거", catalog.CategoryWestern, "burger"),
	newKind("Gamjatang", "감자탕", catalog.CategoryKorean, "gamjatang", "haejangguk"),
	newKind("Wine Bar", "와인바", catalog.CategoryBar, "wine"),
	newKind("Hotteok", "호떡", catalog.CategoryOther, "hotteok", "bungeoppang"),
	newKind("Budae Jjigae", "부대찌개", catalog.CategoryKorean, "budae-jjigae"),
	newKind("Malatang", "마라탕", catalog.CategoryChinese, "malatang", "huoguo"),
	newKind("Jogae Gui", "조개구이", catalog.CategorySeafood, "jogae-gui", "gul", "daeha-gui"),
	newKind("Pho", "쌀국수", catalog.CategoryNoodles, "pho"),
	newKind("Dakgalbi", "닭갈비", catalog.CategoryMeat, "dakgalbi"),
	newKind("Brunch", "브런치", catalog.CategoryWestern, "brunch", "salad", "coffee"),
	newKind("Makgeolli", "막걸리", catalog.CategoryBar, "makgeolli", "kimchijeon"),
	newKind("Juk", "죽집", catalog.CategoryKorean, "juk"),
}
