package home

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/recommendation"
)

// cardBuilder holds what turns a chosen restaurant id into a card.
type cardBuilder struct {
	dishes            dish.Table
	summaries         catalog.Summaries
	ownByID           map[uuid.UUID]ownRestaurant
	similarUserCounts map[uuid.UUID]int
}

func (service *Service) fillCards(ctx context.Context, viewerID uuid.UUID, chosen choices, result *Home) error {
	builder, err := service.loadCardBuilder(ctx, viewerID, chosen)
	if err != nil {
		return err
	}
	result.TopRestaurants = builder.summaries.InOrder(chosen.topIDs)
	for _, page := range chosen.pages {
		if cards := builder.buildRecommendations(page); len(cards) > 0 {
			result.RecommendationPages = append(result.RecommendationPages, cards)
		}
	}
	result.PersonalRecommendations = builder.buildPersonalRecommendations(chosen.personal)
	return nil
}

func (service *Service) loadCardBuilder(ctx context.Context, viewerID uuid.UUID, chosen choices) (cardBuilder, error) {
	dishes, err := service.Dishes.GetTable(ctx)
	if err != nil {
		return cardBuilder{}, err
	}
	builder := cardBuilder{dishes: dishes, ownByID: make(map[uuid.UUID]ownRestaurant, len(chosen.own))}
	for _, restaurant := range chosen.own {
		builder.ownByID[restaurant.ID] = restaurant
	}

	recommendedIDs := listRestaurantIDs(slices.Concat(chosen.pages...))
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		restaurantIDs := slices.Concat(chosen.topIDs, recommendedIDs, listRestaurantIDs(chosen.personal))
		builder.summaries, err = service.Catalog.LoadRankedSummaries(ctx, viewerID, restaurantIDs)
		return err
	})
	if viewerID != uuid.Nil && len(recommendedIDs) > 0 {
		group.Go(func() (err error) {
			builder.similarUserCounts, err = service.Similarity.CountPreferringUsers(ctx, viewerID, recommendedIDs)
			return err
		})
	}
	err = group.Wait()
	return builder, err
}

// buildRecommendations omits an entry whose dish or restaurant was deleted since it was chosen.
func (builder cardBuilder) buildRecommendations(page []recommendation.Recommendation) []Recommendation {
	var cards []Recommendation
	for _, entry := range page {
		restaurant, hasRestaurant := builder.summaries[entry.RestaurantID]
		matchedDish, hasDish := builder.dishes.Find(entry.DishID)
		if !hasRestaurant || !hasDish {
			continue
		}
		cards = append(cards, Recommendation{
			Dish:             matchedDish.DishSummary,
			Restaurant:       restaurant,
			IsWeatherMatch:   entry.IsWeatherMatch,
			ViewerPosition:   builder.ownByID[entry.RestaurantID].Position,
			SimilarUserCount: builder.similarUserCounts[entry.RestaurantID],
		})
	}
	return cards
}

func (builder cardBuilder) buildPersonalRecommendations(page []recommendation.Recommendation) []PersonalRecommendation {
	var cards []PersonalRecommendation
	for _, entry := range page {
		restaurant, hasRestaurant := builder.summaries[entry.RestaurantID]
		if !hasRestaurant {
			continue
		}
		own := builder.ownByID[entry.RestaurantID]
		card := PersonalRecommendation{
			Restaurant:     restaurant,
			IsWeatherMatch: entry.IsWeatherMatch,
			Relation:       own.Relation,
			ViewerPosition: own.Position,
		}
		if matchedDish, hasDish := builder.dishes.Find(entry.DishID); hasDish {
			card.Dish = &matchedDish.DishSummary
		}
		cards = append(cards, card)
	}
	return cards
}

func listRestaurantIDs(entries []recommendation.Recommendation) []uuid.UUID {
	restaurantIDs := make([]uuid.UUID, len(entries))
	for index, entry := range entries {
		restaurantIDs[index] = entry.RestaurantID
	}
	return restaurantIDs
}
