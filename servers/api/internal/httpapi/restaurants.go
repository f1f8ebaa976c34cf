package httpapi

import (
	"context"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/restaurant"
)

func (h handlers) CreateRestaurant(ctx context.Context, request openapi.CreateRestaurantRequestObject) (openapi.CreateRestaurantResponseObject, error) {
	restaurantID, err := h.Restaurants.Create(ctx, restaurant.Draft{
		Name:              request.Body.Name,
		Category:          catalog.Category(request.Body.Category),
		Point:             geo.Point{Lat: request.Body.Lat, Lng: request.Body.Lng},
		Address:           request.Body.Address,
		NeighbourhoodName: getOrDefault(request.Body.NeighbourhoodName, ""),
		CreatedBy:         getUserID(ctx),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateRestaurant201JSONResponse{ID: restaurantID}, nil
}
