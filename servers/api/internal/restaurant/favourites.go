package restaurant

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
)

// AddFavourite is idempotent. It joins the caller's transaction.
func (service *Service) AddFavourite(ctx context.Context, userID, restaurantID uuid.UUID) error {
	resolvedID, err := service.Catalog.ResolveID(ctx, userID, restaurantID)
	if err != nil {
		return err
	}
	return service.repository.insertFavourite(ctx, userID, resolvedID, service.Clock.Now())
}

// RemoveFavourite is idempotent.
func (service *Service) RemoveFavourite(ctx context.Context, userID, restaurantID uuid.UUID) error {
	resolvedID, err := service.Catalog.ResolveID(ctx, userID, restaurantID)
	if err != nil {
		return err
	}
	return service.repository.deleteFavourite(ctx, userID, resolvedID)
}

// ListFavourites returns the user's favourites, newest first.
func (service *Service) ListFavourites(ctx context.Context, userID uuid.UUID) ([]catalog.Summary, error) {
	restaurantIDs, err := service.repository.listFavouriteIDs(ctx, userID)
	if err != nil {
		return nil, err
	}
	summaries, err := service.Catalog.LoadRankedSummaries(ctx, userID, restaurantIDs)
	return summaries.InOrder(restaurantIDs), err
}
