package httpapi

import (
	"context"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/moderation"
)

func (h handlers) ReportPost(ctx context.Context, request openapi.ReportPostRequestObject) (openapi.ReportPostResponseObject, error) {
	if err := h.Moderation.ReportPost(ctx, getUserID(ctx), request.ID, request.Body.Reason); err != nil {
		return nil, err
	}
	return openapi.ReportPost204Response{}, nil
}

func (h handlers) ReportRestaurant(ctx context.Context, request openapi.ReportRestaurantRequestObject) (openapi.ReportRestaurantResponseObject, error) {
	draft := moderation.ReportDraft{
		RestaurantID: request.ID,
		Problem:      moderation.Problem(request.Body.Problem),
		DuplicateID:  request.Body.DuplicateID,
		Comment:      getOrDefault(request.Body.Comment, ""),
	}
	if err := h.Moderation.ReportRestaurant(ctx, getUserID(ctx), draft); err != nil {
		return nil, err
	}
	return openapi.ReportRestaurant204Response{}, nil
}
