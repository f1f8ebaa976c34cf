package httpapi

import (
	"context"

	"matjjang.app/api/internal/httpapi/openapi"
)

func (h handlers) ListFavourites(ctx context.Context, _ openapi.ListFavouritesRequestObject) (openapi.ListFavouritesResponseObject, error) {
	favourites, err := h.Restaurants.ListFavourites(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListFavourites200JSONResponse{Restaurants: mapSlice(favourites, toRestaurantSummary)}, nil
}

func (h handlers) AddFavourite(ctx context.Context, request openapi.AddFavouriteRequestObject) (openapi.AddFavouriteResponseObject, error) {
	if err := h.Restaurants.AddFavourite(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.AddFavourite204Response{}, nil
}

func (h handlers) RemoveFavourite(ctx context.Context, request openapi.RemoveFavouriteRequestObject) (openapi.RemoveFavouriteResponseObject, error) {
	if err := h.Restaurants.RemoveFavourite(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	return openapi.RemoveFavourite204Response{}, nil
}
