package restaurant

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/matching"
)

// ListProbableDuplicates returns the restaurants visible to the viewer that name at point may duplicate, likeliest first.
func (service *Service) ListProbableDuplicates(ctx context.Context, viewerID uuid.UUID, name string, point geo.Point) ([]catalog.Summary, error) {
	candidates, err := service.repository.listCandidates(ctx, viewerID, geo.BoundingBox(point, matching.SuggestionRadiusM))
	if err != nil {
		return nil, err
	}
	var restaurantIDs []uuid.UUID
	for _, duplicate := range matching.FindProbableDuplicates(matching.Subject{Name: name, Position: &point}, candidates) {
		restaurantIDs = append(restaurantIDs, uuid.MustParse(duplicate.ID))
	}
	summaries, err := service.Catalog.LoadRankedSummaries(ctx, viewerID, restaurantIDs)
	return summaries.InOrder(restaurantIDs), err
}
