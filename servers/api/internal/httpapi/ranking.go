package httpapi

import (
	"context"

	"matjjang.app/api/internal/badge"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/ranking"
)

func (h handlers) ListVisits(ctx context.Context, _ openapi.ListVisitsRequestObject) (openapi.ListVisitsResponseObject, error) {
	visits, err := h.Ranking.ListVisits(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListVisits200JSONResponse{Visits: mapSlice(visits, toVisit)}, nil
}

func (h handlers) CreateVisit(ctx context.Context, request openapi.CreateVisitRequestObject) (openapi.CreateVisitResponseObject, error) {
	update := ranking.VisitUpdate{Note: request.Body.Note, PhotoURL: request.Body.PhotoURL, DishIDs: request.Body.DishIds}
	visit, err := h.Ranking.CreateVisit(ctx, getUserID(ctx), request.Body.RestaurantID, update)
	if err != nil {
		return nil, err
	}
	return openapi.CreateVisit201JSONResponse(toVisit(visit)), nil
}

func (h handlers) UpdateVisit(ctx context.Context, request openapi.UpdateVisitRequestObject) (openapi.UpdateVisitResponseObject, error) {
	update := ranking.VisitUpdate{Note: request.Body.Note, PhotoURL: request.Body.PhotoURL, DishIDs: request.Body.DishIds}
	visit, err := h.Ranking.UpdateVisit(ctx, getUserID(ctx), request.ID, update)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateVisit200JSONResponse(toVisit(visit)), nil
}

func (h handlers) RemoveVisit(ctx context.Context, request openapi.RemoveVisitRequestObject) (openapi.RemoveVisitResponseObject, error) {
	if err := h.Ranking.RemoveVisit(ctx, getUserID(ctx), request.ID, getOrDefault(request.Params.ShouldAddFavourite, false)); err != nil {
		return nil, err
	}
	return openapi.RemoveVisit204Response{}, nil
}

func (h handlers) UpdatePosition(ctx context.Context, request openapi.UpdatePositionRequestObject) (openapi.UpdatePositionResponseObject, error) {
	body := request.Body
	result, err := h.Ranking.UpdatePosition(ctx, getUserID(ctx), ranking.PositionUpdate{
		MutationID:         body.MutationID,
		VisitID:            request.ID,
		Adjacency:          ranking.Adjacency{PreviousVisitID: body.PreviousVisitID, NextVisitID: body.NextVisitID, FallbackIndex: body.FallbackIndex},
		ShouldCreatePost:   body.ShouldCreatePost,
		DishIDs:            body.DishIds,
		RestaurantName:     body.RestaurantName,
		RestaurantCategory: (*catalog.Category)(body.RestaurantCategory),
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdatePosition200JSONResponse{Position: result.Position, EarnedBadges: mapSlice(result.EarnedBadges, toBadge)}, nil
}

func (h handlers) CreateComparison(ctx context.Context, request openapi.CreateComparisonRequestObject) (openapi.CreateComparisonResponseObject, error) {
	body := request.Body
	comparison := ranking.Comparison{ID: body.ID, WinnerID: body.WinnerID, LoserID: body.LoserID, IsTie: body.Tie}
	if err := h.Ranking.RecordComparison(ctx, getUserID(ctx), comparison); err != nil {
		return nil, err
	}
	return openapi.CreateComparison204Response{}, nil
}

func toVisit(visit ranking.Visit) openapi.Visit {
	return openapi.Visit{
		ID:         visit.ID,
		Restaurant: toRestaurantSummary(visit.Restaurant),
		Status:     openapi.VisitStatus(visit.Status),
		Position:   visit.Position,
		Note:       visit.Note,
		PhotoURL:   visit.PhotoURL,
		Memo:       visit.Memo,
		DishIds:    visit.DishIDs,
		HasPost:    visit.HasPost,
		CreatedAt:  visit.CreatedAt,
	}
}

func toBadge(source badge.Badge) openapi.Badge {
	return openapi.Badge{
		Type:          openapi.BadgeType(source.Type),
		Neighbourhood: mapPointer(source.Neighbourhood, toNeighbourhoodSummary),
		Category:      (*openapi.Category)(source.Category),
		RankedCount:   source.RankedCount,
		RequiredCount: badge.RequiredCount,
		EarnedAt:      source.EarnedAt,
	}
}
