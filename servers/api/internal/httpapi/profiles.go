package httpapi

import (
	"context"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/profile"
)

func (h handlers) GetProfile(ctx context.Context, request openapi.GetProfileRequestObject) (openapi.GetProfileResponseObject, error) {
	userProfile, err := h.Profiles.GetProfile(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetProfile200JSONResponse{
		User:            toUserSummary(userProfile.User),
		RankedCount:     userProfile.RankedCount,
		FollowerCount:   userProfile.FollowerCount,
		FollowingCount:  userProfile.FollowingCount,
		IsFollowing:     userProfile.IsFollowing,
		Badges:          mapSlice(userProfile.Badges, toBadge),
		TopRestaurants:  mapSlice(userProfile.TopRestaurants, toRankedRestaurant),
		TasteComparison: mapPointer(userProfile.TasteComparison, toTasteComparison),
	}, nil
}

func toRankedRestaurant(ranked profile.RankedRestaurant) openapi.RankedRestaurant {
	return openapi.RankedRestaurant{Restaurant: toRestaurantSummary(ranked.Restaurant), Position: ranked.Position}
}

func toTasteComparison(comparison profile.TasteComparison) openapi.TasteComparison {
	return openapi.TasteComparison{
		Overlap:     comparison.Overlap,
		Score:       comparison.Score,
		Agreements:  mapSlice(comparison.Agreements, toSharedRestaurant),
		Differences: mapSlice(comparison.Differences, toSharedRestaurant),
	}
}

func toSharedRestaurant(shared profile.SharedRestaurant) openapi.SharedRestaurant {
	return openapi.SharedRestaurant{
		Restaurant:     toRestaurantSummary(shared.Restaurant),
		ViewerPosition: shared.ViewerPosition,
		UserPosition:   shared.UserPosition,
	}
}
