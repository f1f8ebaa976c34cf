package httpapi

import (
	"context"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/neighbourhood"
)

func (h handlers) ListNeighbourhoods(ctx context.Context, request openapi.ListNeighbourhoodsRequestObject) (openapi.ListNeighbourhoodsResponseObject, error) {
	neighbourhoods, err := h.Neighbourhoods.List(ctx, getOrDefault(request.Params.Q, ""))
	if err != nil {
		return nil, err
	}
	return openapi.ListNeighbourhoods200JSONResponse{Neighbourhoods: mapSlice(neighbourhoods, toNeighbourhood)}, nil
}

func toNeighbourhood(source neighbourhood.Neighbourhood) openapi.Neighbourhood {
	return openapi.Neighbourhood{
		ID:   source.ID,
		Name: toLocalizedName(source.Name),
		City: toLocalizedName(source.City),
		Lat:  source.Center.Lat,
		Lng:  source.Center.Lng,
	}
}
