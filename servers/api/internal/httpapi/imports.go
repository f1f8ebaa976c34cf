package httpapi

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/importer"
	"matjjang.app/api/internal/spool"
)

func (h handlers) CreateImport(ctx context.Context, request openapi.CreateImportRequestObject) (openapi.CreateImportResponseObject, error) {
	// The body is spooled first, so that a slow upload holds no database connection.
	content, err := spool.Create()
	if err != nil {
		return nil, err
	}
	defer content.Discard()
	source, input, err := readImportForm(request.Body, content)
	if err != nil {
		return nil, err
	}
	jobID, err := h.Imports.CreateJob(ctx, getUserID(ctx), source, input)
	if err != nil {
		return nil, err
	}
	return openapi.CreateImport201JSONResponse{ID: jobID}, nil
}

func (h handlers) ListImports(ctx context.Context, _ openapi.ListImportsRequestObject) (openapi.ListImportsResponseObject, error) {
	summaries, err := h.Imports.ListJobs(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListImports200JSONResponse{Imports: mapSlice(summaries, toImportSummary)}, nil
}

func (h handlers) GetImport(ctx context.Context, request openapi.GetImportRequestObject) (openapi.GetImportResponseObject, error) {
	job, itemSet, err := h.Imports.GetJob(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.GetImport200JSONResponse{
		ID:             job.ID,
		Source:         openapi.ImportSource(job.Source),
		Status:         openapi.ImportStatus(job.Status),
		ErrorCode:      toOptionalEnum[openapi.ImportErrorCode](job.ErrorCode),
		Title:          job.Title,
		ProcessedCount: job.ProcessedCount,
		TotalCount:     job.TotalCount,
		SkippedCount:   job.SkippedCount,
		Items:          mapSlice(itemSet.Items, toImportItem),
		Restaurants:    mapSlice(itemSet.Restaurants, toRestaurantSummary),
	}, nil
}

func (h handlers) DeleteImport(ctx context.Context, request openapi.DeleteImportRequestObject) (openapi.DeleteImportResponseObject, error) {
	return openapi.DeleteImport204Response{}, h.Imports.DeleteJob(ctx, getUserID(ctx), request.ID)
}

func (h handlers) DecideImportItems(ctx context.Context, request openapi.DecideImportItemsRequestObject) (openapi.DecideImportItemsResponseObject, error) {
	itemSet, err := h.Imports.ApplyDecisions(ctx, getUserID(ctx), request.ID, mapSlice(request.Body.Decisions, fromImportDecision))
	if err != nil {
		return nil, err
	}
	return openapi.DecideImportItems200JSONResponse(toImportChanges(itemSet)), nil
}

func (h handlers) AcceptImportSuggestions(
	ctx context.Context, request openapi.AcceptImportSuggestionsRequestObject,
) (openapi.AcceptImportSuggestionsResponseObject, error) {
	itemSet, err := h.Imports.AcceptSuggestions(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.AcceptImportSuggestions200JSONResponse(toImportChanges(itemSet)), nil
}

func (h handlers) ConfirmImport(ctx context.Context, request openapi.ConfirmImportRequestObject) (openapi.ConfirmImportResponseObject, error) {
	result, err := h.Imports.ConfirmJob(ctx, getUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return openapi.ConfirmImport200JSONResponse{
		AddedCount:             result.AddedCount,
		AlreadyPresentCount:    result.AlreadyPresentCount,
		CreatedRestaurantCount: result.CreatedRestaurantCount,
		PendingCount:           result.PendingCount,
	}, nil
}

func (h handlers) ResolveImportItem(ctx context.Context, request openapi.ResolveImportItemRequestObject) (openapi.ResolveImportItemResponseObject, error) {
	resolved, err := h.Imports.ResolveItem(ctx, getUserID(ctx), request.ID, request.Index, importer.Resolution{
		RestaurantID:      request.Body.RestaurantID,
		Position:          mapPointer(request.Body.Position, fromCoordinate),
		NeighbourhoodName: getOrDefault(request.Body.NeighbourhoodName, ""),
		IsFavouriteOnly:   getOrDefault(request.Body.IsFavouriteOnly, false),
	})
	if err != nil {
		return nil, err
	}
	return openapi.ResolveImportItem200JSONResponse{RestaurantID: resolved.RestaurantID, VisitID: resolved.VisitID}, nil
}

func (h handlers) ListPendingImportItems(
	ctx context.Context, _ openapi.ListPendingImportItemsRequestObject,
) (openapi.ListPendingImportItemsResponseObject, error) {
	itemSet, err := h.Imports.ListPendingItems(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.ListPendingImportItems200JSONResponse(toPendingImportItems(itemSet)), nil
}

func (h handlers) RematchPendingImportItems(
	ctx context.Context, _ openapi.RematchPendingImportItemsRequestObject,
) (openapi.RematchPendingImportItemsResponseObject, error) {
	itemSet, err := h.Imports.RematchPendingItems(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.RematchPendingImportItems200JSONResponse(toPendingImportItems(itemSet)), nil
}

func fromImportDecision(decision openapi.ImportDecision) importer.Decision {
	return importer.Decision{
		Index:        decision.Index,
		Action:       importer.Action(decision.Action),
		RestaurantID: decision.RestaurantID,
		Position:     mapPointer(decision.Position, fromCoordinate),
	}
}

func toImportSummary(summary importer.JobSummary) openapi.ImportSummary {
	return openapi.ImportSummary{
		ID:              summary.ID,
		Source:          openapi.ImportSource(summary.Source),
		Status:          openapi.ImportStatus(summary.Status),
		ErrorCode:       toOptionalEnum[openapi.ImportErrorCode](summary.ErrorCode),
		Title:           summary.Title,
		ItemCount:       summary.ItemCount,
		UnresolvedCount: summary.UnresolvedCount,
		CreatedAt:       summary.CreatedAt,
	}
}

func toImportItem(item *importer.Item) openapi.ImportItem {
	converted := openapi.ImportItem{
		Index:           item.Index,
		Name:            item.Name,
		Address:         item.Address,
		Category:        toOptionalEnum[openapi.Category](item.Category),
		MatchStatus:     openapi.ImportItemMatchStatus(item.GetMatchStatus()),
		MatchID:         item.MatchID,
		SuggestionIds:   append([]uuid.UUID{}, item.SuggestionIDs...),
		IsSelected:      item.IsSelected,
		ExclusionReason: toOptionalEnum[openapi.ImportItemExclusionReason](item.ExclusionReason),
		IsConfirmed:     item.State != importer.StateUnconfirmed,
	}
	if item.Position != nil {
		converted.Lat, converted.Lng = &item.Position.Lat, &item.Position.Lng
	} else {
		converted.ApproximatePosition = mapPointer(item.ApproximatePosition, toCoordinate)
	}
	return converted
}

func toImportChanges(itemSet importer.ItemSet) openapi.ImportChanges {
	return openapi.ImportChanges{Items: mapSlice(itemSet.Items, toImportItem), Restaurants: mapSlice(itemSet.Restaurants, toRestaurantSummary)}
}

func toPendingImportItems(itemSet importer.ItemSet) openapi.PendingImportItems {
	return openapi.PendingImportItems{
		Items: mapSlice(itemSet.Items, func(item *importer.Item) openapi.PendingImportItem {
			return openapi.PendingImportItem{ImportID: item.JobID, Item: toImportItem(item)}
		}),
		Restaurants: mapSlice(itemSet.Restaurants, toRestaurantSummary),
	}
}

// toOptionalEnum returns nil for an empty value.
func toOptionalEnum[Target, Source ~string](value Source) *Target {
	if value == "" {
		return nil
	}
	return new(Target(value))
}
