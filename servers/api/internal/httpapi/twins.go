package httpapi

import (
	"context"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/similarity"
)

func (h handlers) GetTwins(ctx context.Context, _ openapi.GetTwinsRequestObject) (openapi.GetTwinsResponseObject, error) {
	overview, err := h.Similarity.GetOverview(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetTwins200JSONResponse{
		RankedCount:         overview.RankedCount,
		RequiredRankedCount: similarity.MinOverlap,
		Twins:               mapSlice(overview.SimilarUsers, toTwin),
		LovedRestaurants:    mapSlice(overview.LovedRestaurants, toLovedRestaurant),
	}, nil
}

func toTwin(similarUser similarity.SimilarUser) openapi.Twin {
	return openapi.Twin{
		User:              toUserSummary(similarUser.User),
		Score:             similarUser.Score,
		Overlap:           similarUser.Overlap,
		TopRestaurantName: similarUser.TopRestaurantName,
		IsFollowing:       similarUser.IsFollowing,
	}
}

func toLovedRestaurant(loved similarity.LovedRestaurant) openapi.LovedRestaurant {
	return openapi.LovedRestaurant{Restaurant: toRestaurantSummary(loved.Restaurant), TwinCount: loved.TwinCount}
}
