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
		RankedCount:          overview.RankedCount,
		RequiredRankedCount:  similarity.MinOverlap,
		SimilarUsers:         mapSlice(overview.SimilarUsers, toSimilarUser),
		PreferredRestaurants: mapSlice(overview.PreferredRestaurants, toPreferredRestaurant),
	}, nil
}

func toSimilarUser(similarUser similarity.SimilarUser) openapi.SimilarUser {
	return openapi.SimilarUser{
		User:              toUserSummary(similarUser.User),
		Score:             similarUser.Score,
		Overlap:           similarUser.Overlap,
		TopRestaurantName: similarUser.TopRestaurantName,
		IsFollowing:       similarUser.IsFollowing,
	}
}

func toPreferredRestaurant(preferred similarity.PreferredRestaurant) openapi.PreferredRestaurant {
	return openapi.PreferredRestaurant{Restaurant: toRestaurantSummary(preferred.Restaurant), SimilarUserCount: preferred.SimilarUserCount}
}
