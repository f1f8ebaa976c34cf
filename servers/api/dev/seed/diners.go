package seed

import (
	"cmp"
	"fmt"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
)

const (
	dinerCount = 60
	// A diner has minVisitCount visits, plus fewer than visitCountRange more.
	minVisitCount   = 21
	visitCountRange = 23
)

// The test logins. NewcomerEmail has no account until it signs in.
const (
	DinerEmail     = "diner@example.com"
	ModeratorEmail = "moderator@example.com"
	NewcomerEmail  = "newcomer@example.com"
)

// taste is a diner's preference for some categories, in units of a restaurant's quality.
type taste struct {
	// nicknames has one entry for each diner with this taste.
	nicknames       []string
	categoryBonuses map[catalog.Category]float64
}

var tastes = []taste{
	{
		nicknames: []string{
			"noodle_walker", "mandu_fan", "면치기장인", "broth_diary", "slurp.seoul", "평냉러버",
			"hana_eats", "wok_and_roll", "곱빼기요정", "extra_noodles", "jun_lunchlog", "후루룩일기",
		},
		categoryBonuses: map[catalog.Category]float64{catalog.CategoryNoodles: 1.8, catalog.CategoryChinese: 1, catalog.CategoryCafe: -1},
	},
	{
		nicknames: []string{
			"galbi_scout", "고기굽는곰", "ssam_sam", "charcoal_kim", "삼겹살연구소", "tongs_please",
			"dohyun.eats", "불판지기", "medium_rare_min", "one_more_round", "회식반장", "smoky_sleeves",
		},
		categoryBonuses: map[catalog.Category]float64{catalog.CategoryMeat: 2, catalog.CategoryBar: 1, catalog.CategorySeafood: -1},
	},
	{
		nicknames: []string{
			"latte_log", "seongsu_eats", "빵순이지도", "aldente_ari", "sunday_brunch", "디저트배따로",
			"crumb_trail", "yuna.tables", "카페유목민", "window_seat", "flat_white_fox", "크림파스타",
		},
		categoryBonuses: map[catalog.Category]float64{catalog.CategoryCafe: 2, catalog.CategoryWestern: 1.5, catalog.CategoryKorean: -1},
	},
	{
		nicknames: []string{
			"midnight_bites", "혼술일기", "sushi_sora", "last_train_leo", "하이볼한잔", "counter_seat",
			"skewer_notes", "초밥왕초보", "lantern_alley", "jiho.after.dark", "야식탐험대", "sake_and_salt",
		},
		categoryBonuses: map[catalog.Category]float64{catalog.CategoryIzakaya: 2, catalog.CategoryJapanese: 1.5, catalog.CategorySeafood: 1},
	},
	{
		nicknames: []string{
			"국밥부장관", "banchan_club", "kimchi_notes", "집밥이그리워", "rice_first", "grandmas_pick",
			"뚝배기순례", "stew_season", "minseo_eats", "공깃밥추가", "old_alley_joon", "든든한점심",
		},
		categoryBonuses: map[catalog.Category]float64{catalog.CategoryKorean: 1.5, catalog.CategoryWestern: -1.5},
	},
}

type fictionalDiner struct {
	id       uuid.UUID
	email    string
	nickname string
	visits   []*fictionalVisit
	// ranking holds the visits that are ranked so far, best first.
	ranking []*fictionalVisit
}

type fictionalVisit struct {
	id         uuid.UUID
	diner      *fictionalDiner
	restaurant *fictionalRestaurant
	enjoyment  float64
	createdAt  time.Time
}

func generateDiner(random *rand.Rand, index int, restaurants []fictionalRestaurant) *fictionalDiner {
	dinerTaste := tastes[index%len(tastes)]
	diner := &fictionalDiner{email: fmt.Sprintf("diner%d@example.com", index), nickname: dinerTaste.nicknames[index/len(tastes)]}
	visitCount := minVisitCount + (13+7*index)%visitCountRange
	for _, restaurant := range selectVisitedRestaurants(random, index%len(areas), visitCount, restaurants) {
		enjoyment := restaurant.quality + dinerTaste.categoryBonuses[restaurant.kind.category] + 0.5*random.NormFloat64()
		diner.visits = append(diner.visits, &fictionalVisit{id: uuid.New(), diner: diner, restaurant: restaurant, enjoyment: enjoyment})
	}
	return diner
}

// selectVisitedRestaurants samples by weight, favouring good restaurants, the diner's own area and Euljiro.
func selectVisitedRestaurants(random *rand.Rand, homeAreaIndex, visitCount int, restaurants []fictionalRestaurant) []*fictionalRestaurant {
	candidates := make([]*fictionalRestaurant, len(restaurants))
	sortKeys := make(map[*fictionalRestaurant]float64, len(restaurants))
	for index := range restaurants {
		restaurant := &restaurants[index]
		weight := 1.0
		switch restaurant.areaIndex {
		case homeAreaIndex:
			weight = 16
		case 0:
			weight = 7
		}
		candidates[index] = restaurant
		sortKeys[restaurant] = random.ExpFloat64() / (weight * max(0.7, 1+0.8*restaurant.quality))
	}
	slices.SortFunc(candidates, func(left, right *fictionalRestaurant) int { return cmp.Compare(sortKeys[left], sortKeys[right]) })
	return candidates[:visitCount]
}
