package httpapi

import (
	"context"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/moderation"
	"matjjang.app/api/internal/restaurant"
)

func (h handlers) PreviewMerge(ctx context.Context, request openapi.PreviewMergeRequestObject) (openapi.PreviewMergeResponseObject, error) {
	preview, err := h.Moderation.PreviewMerge(ctx, moderation.Merge{SurvivorID: request.Params.SurvivorID, DuplicateID: request.Params.DuplicateID})
	if err != nil {
		return nil, err
	}
	return openapi.PreviewMerge200JSONResponse{
		Survivor:              toRestaurantSummary(preview.Survivor),
		Duplicate:             toRestaurantSummary(preview.Duplicate),
		MovedVisitCount:       preview.Counts.MovedVisitCount,
		MovedComparisonCount:  preview.Counts.MovedComparisonCount,
		MovedFavouriteCount:   preview.Counts.MovedFavouriteCount,
		SharedRankerCount:     preview.Counts.SharedRankerCount,
		VoidedComparisonCount: preview.Counts.VoidedComparisonCount,
		ResultingRankerCount:  preview.Counts.ResultingRankerCount,
	}, nil
}

func (h handlers) MergeRestaurants(ctx context.Context, request openapi.MergeRestaurantsRequestObject) (openapi.MergeRestaurantsResponseObject, error) {
	merge := moderation.Merge{SurvivorID: request.Body.SurvivorID, DuplicateID: request.Body.DuplicateID}
	if err := h.Moderation.MergeRestaurants(ctx, getUserID(ctx), merge); err != nil {
		return nil, err
	}
	return openapi.MergeRestaurants204Response{}, nil
}

func (h handlers) CorrectRestaurant(ctx context.Context, request openapi.CorrectRestaurantRequestObject) (openapi.CorrectRestaurantResponseObject, error) {
	correction := restaurant.Correction{
		Name:     request.Body.Name,
		Category: (*catalog.Category)(request.Body.Category),
		Address:  request.Body.Address,
		Point:    mapPointer(request.Body.Position, fromCoordinate),
		IsClosed: request.Body.IsClosed,
	}
	if err := h.Moderation.CorrectRestaurant(ctx, getUserID(ctx), request.ID, correction); err != nil {
		return nil, err
	}
	return openapi.CorrectRestaurant204Response{}, nil
}
