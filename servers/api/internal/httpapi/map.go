package httpapi

import (
	"context"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/restaurant"
)

func (h handlers) ListMapPins(ctx context.Context, request openapi.ListMapPinsRequestObject) (openapi.ListMapPinsResponseObject, error) {
	bbox := request.Params.Bbox
	pins, err := h.Restaurants.ListPins(ctx, restaurant.MapFilter{
		Viewport: restaurant.Viewport{West: bbox[0], South: bbox[1], East: bbox[2], North: bbox[3]},
		Category: catalog.Category(getOrDefault(request.Params.Category, "")),
	})
	if err != nil {
		return nil, err
	}
	return openapi.ListMapPins200JSONResponse{Pins: mapSlice(pins, toMapPin)}, nil
}

func toMapPin(pin restaurant.Pin) openapi.MapPin {
	return openapi.MapPin{
		ID:                pin.ID,
		Name:              pin.Name,
		Category:          openapi.Category(pin.Category),
		Lat:               pin.Point.Lat,
		Lng:               pin.Point.Lng,
		Neighbourhood:     toNeighbourhoodSummary(pin.Neighbourhood),
		NeighbourhoodRank: pin.NeighbourhoodRank,
		RankerCount:       pin.RankerCount,
	}
}
