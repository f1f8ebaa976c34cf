package httpapi

import (
	"context"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/restaurant"
)

func (h handlers) SearchRestaurants(ctx context.Context, request openapi.SearchRestaurantsRequestObject) (openapi.SearchRestaurantsResponseObject, error) {
	lat, lng := request.Params.Lat, request.Params.Lng
	if (lat == nil) != (lng == nil) {
		return nil, apperror.NewInvalidRequest("lat and lng must be given together")
	}
	var center *geo.Point
	if lat != nil {
		center = &geo.Point{Lat: *lat, Lng: *lng}
	}
	results, err := h.Restaurants.Search(ctx, getUserID(ctx), request.Params.Q, center)
	if err != nil {
		return nil, err
	}
	return openapi.SearchRestaurants200JSONResponse{Results: mapSlice(results, toSearchResult)}, nil
}

func toSearchResult(result restaurant.SearchResult) openapi.SearchResult {
	return openapi.SearchResult{
		Restaurant:  toRestaurantSummary(result.Restaurant),
		IsNearby:    result.IsNearby,
		MatchedDish: mapPointer(result.MatchedDish, toDishSummary),
	}
}
