package seed

import (
	"cmp"
	"context"
	"slices"

	"matjjang.app/api/internal/ranking"
)

const (
	// testLoginCount is the number of test logins, which are the first entries of seeder.diners.
	testLoginCount          = 2
	unrankedVisitCount      = 3
	rankedFavouriteCount    = 2
	unvisitedFavouriteCount = 4
)

// fillTestLogins adds the private lists that only the signed-in user sees: Unranked, favourites and blocks.
func (seeder *seeder) fillTestLogins(ctx context.Context) error {
	blockedDiner := seeder.diners[dinerCount-1]
	for _, diner := range seeder.diners[:testLoginCount] {
		unvisited := seeder.listUnvisitedRestaurants(diner)
		for _, restaurant := range unvisited[:unrankedVisitCount] {
			if _, err := seeder.services.Ranking.CreateVisit(ctx, diner.id, restaurant.id, ranking.VisitUpdate{}); err != nil {
				return err
			}
		}
		if err := seeder.addFavourites(ctx, diner, unvisited[unrankedVisitCount:][:unvisitedFavouriteCount]); err != nil {
			return err
		}
		if err := seeder.services.Profiles.Block(ctx, diner.id, blockedDiner.id); err != nil {
			return err
		}
	}
	return nil
}

// addFavourites saves the diner's best ranked restaurants and unvisited.
func (seeder *seeder) addFavourites(ctx context.Context, diner *fictionalDiner, unvisited []fictionalRestaurant) error {
	favourites := slices.Clone(unvisited)
	for _, visit := range diner.ranking[:rankedFavouriteCount] {
		favourites = append(favourites, *visit.restaurant)
	}
	for _, restaurant := range favourites {
		if err := seeder.services.Restaurants.AddFavourite(ctx, diner.id, restaurant.id); err != nil {
			return err
		}
	}
	return nil
}

// listUnvisitedRestaurants returns the restaurants that diner has no visit to, by descending rating.
func (seeder *seeder) listUnvisitedRestaurants(diner *fictionalDiner) []fictionalRestaurant {
	unvisited := slices.DeleteFunc(slices.Clone(seeder.restaurants), func(restaurant fictionalRestaurant) bool {
		return slices.ContainsFunc(diner.visits, func(visit *fictionalVisit) bool { return visit.restaurant.id == restaurant.id })
	})
	slices.SortStableFunc(unvisited, func(left, right fictionalRestaurant) int { return cmp.Compare(right.rating.Elo, left.rating.Elo) })
	return unvisited
}
