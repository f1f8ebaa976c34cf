package httpapi

import (
	"context"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/restaurant"
	"matjjang.app/api/internal/similarity"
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

func (h handlers) GetRestaurant(ctx context.Context, request openapi.GetRestaurantRequestObject) (openapi.GetRestaurantResponseObject, error) {
	detail, err := h.Restaurants.GetDetail(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetRestaurant200JSONResponse{
		ID:                  detail.Summary.ID,
		Summary:             toRestaurantSummary(detail.Summary),
		Elo:                 detail.Statistics.Elo,
		ComparisonCount:     detail.Statistics.ComparisonCount,
		RankerCount:         detail.Summary.RankerCount,
		MissingRankerCount:  detail.CountMissingRankers(),
		CategoryRank:        detail.Statistics.CategoryRank,
		IsFavourite:         detail.Statistics.IsFavourite,
		DishTags:            mapSlice(detail.DishTags, toDishTag),
		SimilarUserRankings: mapSlice(detail.SimilarUserRankings, toSimilarUserRanking),
		PostCount:           detail.PostCount,
	}, nil
}

func (h handlers) ListProbableDuplicates(ctx context.Context, request openapi.ListProbableDuplicatesRequestObject) (openapi.ListProbableDuplicatesResponseObject, error) {
	point := geo.Point{Lat: request.Params.Lat, Lng: request.Params.Lng}
	duplicates, err := h.Restaurants.ListProbableDuplicates(ctx, getUserID(ctx), request.Params.Name, point)
	if err != nil {
		return nil, err
	}
	return openapi.ListProbableDuplicates200JSONResponse{Restaurants: mapSlice(duplicates, toRestaurantSummary)}, nil
}

func toDishTag(tag dish.Tag) openapi.DishTag {
	return openapi.DishTag{Dish: toDishSummary(tag.Dish), Count: tag.Count}
}

func toSimilarUserRanking(ranking similarity.SimilarUserRanking) openapi.SimilarUserRanking {
	return openapi.SimilarUserRanking{User: toUserSummary(ranking.User), Score: ranking.Score, Overlap: ranking.Overlap, Position: ranking.Position}
}
