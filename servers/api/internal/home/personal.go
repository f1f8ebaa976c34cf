package home

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/recommendation"
)

// ownRestaurant is a ranked, unranked or favourite restaurant of the viewer.
type ownRestaurant struct {
	ID        uuid.UUID
	Category  catalog.Category
	DishIDs   []string
	DistanceM float64
	Relation  Relation
	Position  *int
}

// selectPersonal applies the community's selection to own, which is in ranking order.
// If no dish matches, it returns the nearest restaurants of a known category, each with an empty DishID.
func selectPersonal(own []ownRestaurant, matches recommendation.Matches) []recommendation.Recommendation {
	candidates := make([]recommendation.Candidate, len(own))
	for index, restaurant := range own {
		candidates[index] = recommendation.Candidate{RestaurantID: restaurant.ID, DishIDs: restaurant.DishIDs}
	}
	if pages := recommendation.SelectPages(candidates, matches, 1).Pages; len(pages) > 0 {
		return pages[0]
	}

	byDistance := slices.SortedStableFunc(slices.Values(own), func(first, second ownRestaurant) int {
		return cmp.Compare(first.DistanceM, second.DistanceM)
	})
	var nearest []recommendation.Recommendation
	for _, restaurant := range byDistance {
		if restaurant.Category != catalog.CategoryOther && len(nearest) < recommendation.PageSize {
			nearest = append(nearest, recommendation.Recommendation{RestaurantID: restaurant.ID})
		}
	}
	return nearest
}

// omitFirstPage removes the restaurants that Home already shows as community recommendations.
func omitFirstPage(own []ownRestaurant, pages [][]recommendation.Recommendation) []ownRestaurant {
	if len(pages) == 0 {
		return own
	}
	shownIDs := listRestaurantIDs(pages[0])
	return slices.DeleteFunc(slices.Clone(own), func(restaurant ownRestaurant) bool {
		return slices.Contains(shownIDs, restaurant.ID)
	})
}
