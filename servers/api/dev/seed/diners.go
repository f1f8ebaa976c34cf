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
	dinerCount     = 60
	visitsPerDiner = 30
)

// The test logins. NewcomerEmail has no account until it signs in.
const (
	DinerEmail     = "diner@example.com"
	ModeratorEmail = "moderator@example.com"
	NewcomerEmail  = "newcomer@example.com"
)

// taste is a diner's preference for some categories, in units of a restaurant's quality.
type taste struct {
	nicknamePrefixes []string
	categoryBonuses  map[catalog.Category]float64
}

var tastes = []taste{
	{[]string{"noodle", "mandu", "broth"}, map[catalog.Category]float64{catalog.CategoryNoodles: 1.8, catalog.CategoryChinese: 1, catalog.CategoryCafe: -1}},
	{[]string{"galbi", "grill", "ssam"}, map[catalog.Category]float64{catalog.CategoryMeat: 2, catalog.CategoryBar: 1, catalog.CategorySeafood: -1}},
	{[]string{"latte", "pasta", "brunch"}, map[catalog.Category]float64{catalog.CategoryCafe: 2, catalog.CategoryWestern: 1.5, catalog.CategoryKorean: -1}},
	{[]string{"sake", "sushi", "midnight"}, map[catalog.Category]float64{catalog.CategoryIzakaya: 2, catalog.CategoryJapanese: 1.5, catalog.CategorySeafood: 1}},
	{[]string{"gukbap", "kimchi", "banchan"}, map[catalog.Category]float64{catalog.CategoryKorean: 1.5, catalog.CategoryWestern: -1.5}},
}

var nicknameSuffixes = []string{"walker", "fan", "diary", "scout"}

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
	dinerTaste, variant := tastes[index%len(tastes)], index/len(tastes)
	diner := &fictionalDiner{
		email:    fmt.Sprintf("diner%d@example.com", index),
		nickname: dinerTaste.nicknamePrefixes[variant%3] + "_" + nicknameSuffixes[variant%len(nicknameSuffixes)],
	}
	for _, restaurant := range selectVisitedRestaurants(random, index%len(areas), restaurants) {
		enjoyment := restaurant.quality + dinerTaste.categoryBonuses[restaurant.kind.category] + 0.5*random.NormFloat64()
		diner.visits = append(diner.visits, &fictionalVisit{id: uuid.New(), diner: diner, restaurant: restaurant, enjoyment: enjoyment})
	}
	return diner
}

// selectVisitedRestaurants samples by weight, favouring good restaurants, the diner's own area and Euljiro.
func selectVisitedRestaurants(random *rand.Rand, homeAreaIndex int, restaurants []fictionalRestaurant) []*fictionalRestaurant {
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
	return candidates[:visitsPerDiner]
}
