package restaurant

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/similarity"
)

// Detail is a restaurant as one viewer sees it on its own screen.
type Detail struct {
	Summary             catalog.Summary
	Statistics          Statistics
	DishTags            []dish.Tag
	SimilarUserRankings []similarity.SimilarUserRanking
	PostCount           int
}

// Statistics are the values of a Detail that a Summary lacks.
type Statistics struct {
	Elo             float64
	ComparisonCount int
	// CategoryRank is within the city, and nil unless the restaurant is eligible.
	CategoryRank *int
	IsFavourite  bool
}

// CountMissingRankers returns how many more rankers the restaurant needs for a public rank.
func (detail Detail) CountMissingRankers() int {
	return max(0, catalog.MinRankerCount-detail.Summary.RankerCount)
}

// GetDetail returns the restaurant with requestedID, or its survivor after a merge.
func (service *Service) GetDetail(ctx context.Context, viewerID, requestedID uuid.UUID) (Detail, error) {
	restaurantID, err := service.Catalog.ResolveID(ctx, viewerID, requestedID)
	if err != nil {
		return Detail{}, err
	}
	summaries, err := service.Catalog.LoadRankedSummaries(ctx, viewerID, []uuid.UUID{restaurantID})
	if err != nil {
		return Detail{}, err
	}
	summary, isVisible := summaries[restaurantID]
	if !isVisible {
		return Detail{}, catalog.NewNotFoundError(requestedID)
	}

	detail := Detail{Summary: summary}
	if detail.Statistics, err = service.repository.getStatistics(ctx, viewerID, restaurantID); err != nil {
		return Detail{}, err
	}
	if detail.DishTags, err = service.listVisibleTags(ctx, summary); err != nil {
		return Detail{}, err
	}
	if detail.SimilarUserRankings, err = service.Similarity.ListSimilarUserRankings(ctx, viewerID, restaurantID); err != nil {
		return Detail{}, err
	}
	if detail.PostCount, err = service.Feed.CountRestaurantPosts(ctx, viewerID, restaurantID); err != nil {
		return Detail{}, err
	}
	return detail, nil
}

// listVisibleTags returns none for a private restaurant, whose tags may come from another user's wording.
func (service *Service) listVisibleTags(ctx context.Context, summary catalog.Summary) ([]dish.Tag, error) {
	if !summary.IsPublic {
		return nil, nil
	}
	return service.Dishes.ListTags(ctx, summary.ID)
}
