package httpapi

import (
	"context"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/home"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/recommendation"
	"matjjang.app/api/internal/weather"
)

const (
	defaultRangeM           openapi.RangeM = 800
	defaultUTCOffsetMinutes int            = 540
)

func (h handlers) GetHome(ctx context.Context, request openapi.GetHomeRequestObject) (openapi.GetHomeResponseObject, error) {
	params := request.Params
	scope := toScope(params.Lat, params.Lng, params.Neighbourhood, params.Range)
	result, err := h.Home.GetHome(ctx, getUserID(ctx), home.Request{
		Scope:                    scope,
		UTCOffsetMinutes:         getOrDefault(params.UtcOffsetMinutes, defaultUTCOffsetMinutes),
		WeatherConditionOverride: weather.Condition(getOrDefault(params.WeatherCondition, "")),
		TimeBandOverride:         recommendation.TimeBand(getOrDefault(params.TimeBand, "")),
	})
	if err != nil {
		return nil, err
	}
	return openapi.GetHome200JSONResponse(toHome(result, scope.RangeM)), nil
}

func (h handlers) BrowseRestaurants(ctx context.Context, request openapi.BrowseRestaurantsRequestObject) (openapi.BrowseRestaurantsResponseObject, error) {
	params := request.Params
	scope := toScope(params.Lat, params.Lng, params.Neighbourhood, params.Range)
	filter := home.Filter{Category: catalog.Category(getOrDefault(params.Category, "")), DishID: getOrDefault(params.DishID, "")}
	page, err := h.Home.BrowseRestaurants(ctx, getUserID(ctx), scope, filter, getOrDefault(params.Offset, 0))
	if err != nil {
		return nil, err
	}
	return openapi.BrowseRestaurants200JSONResponse{Restaurants: mapSlice(page.Restaurants, toRestaurantSummary), NextOffset: page.NextOffset}, nil
}

func (h handlers) ListDishes(ctx context.Context, _ openapi.ListDishesRequestObject) (openapi.ListDishesResponseObject, error) {
	table, err := h.Dishes.GetTable(ctx)
	if err != nil {
		return nil, err
	}
	return openapi.ListDishes200JSONResponse{Dishes: mapSlice(table.Dishes, toDish)}, nil
}

func toScope(lat, lng *float64, neighbourhoodID *string, rangeM *openapi.RangeM) home.Scope {
	scope := home.Scope{NeighbourhoodID: getOrDefault(neighbourhoodID, ""), RangeM: int(getOrDefault(rangeM, defaultRangeM))}
	if lat != nil && lng != nil {
		scope.Point = &geo.Point{Lat: *lat, Lng: *lng}
	}
	return scope
}

func toDish(source dish.Dish) openapi.Dish {
	return openapi.Dish{
		ID:       source.ID,
		Name:     toLocalizedName(source.Name),
		Category: openapi.Category(source.Category),
		Aliases:  append([]string{}, source.Aliases...),
	}
}
