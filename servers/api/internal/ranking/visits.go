package ranking

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"matjjang.app/api/internal/feed"
)

// ListVisits returns the user's ranked visits by position, then the unranked ones from newest to oldest.
func (service *Service) ListVisits(ctx context.Context, userID uuid.UUID) ([]Visit, error) {
	rows, err := service.repository.listVisitDetails(ctx, userID)
	if err != nil {
		return nil, err
	}
	return service.attachRestaurants(ctx, userID, rows)
}

// CreateVisit registers an unranked visit, or applies update to the user's active visit to that restaurant.
func (service *Service) CreateVisit(ctx context.Context, userID, restaurantID uuid.UUID, update VisitUpdate) (Visit, error) {
	var visit Visit
	err := service.runWithUserLock(ctx, userID, func(ctx context.Context) error {
		resolvedID, err := service.resolveRestaurantIDWithLock(ctx, userID, restaurantID)
		if err != nil {
			return err
		}
		row, err := service.repository.findOrCreateVisit(ctx, userID, resolvedID, service.Clock.Now())
		if err != nil {
			return err
		}
		visit, err = service.applyVisitUpdate(ctx, row, update)
		return err
	})
	return visit, err
}

// UpdateVisit edits a visit, and its post if it has one.
func (service *Service) UpdateVisit(ctx context.Context, userID, visitID uuid.UUID, update VisitUpdate) (Visit, error) {
	var visit Visit
	err := service.runWithUserLock(ctx, userID, func(ctx context.Context) error {
		row, err := service.getActiveVisit(ctx, userID, visitID)
		if err != nil {
			return err
		}
		visit, err = service.applyVisitUpdate(ctx, row, update)
		return err
	})
	return visit, err
}

// AddUnrankedVisits returns the number of visits created. An existing visit keeps its status, and its memo unless that is empty.
func (service *Service) AddUnrankedVisits(ctx context.Context, userID uuid.UUID, visits []UnrankedVisit) (createdCount int, err error) {
	err = service.runWithUserLock(ctx, userID, func(ctx context.Context) error {
		createdCount, err = service.repository.insertUnrankedVisits(ctx, userID, visits, service.Clock.Now())
		return err
	})
	return createdCount, err
}

// resolveRestaurantIDWithLock resolves twice, because the first result is stale if the lock waited for a merge.
func (service *Service) resolveRestaurantIDWithLock(ctx context.Context, userID, restaurantID uuid.UUID) (uuid.UUID, error) {
	resolvedID, err := service.Catalog.ResolveID(ctx, userID, restaurantID)
	if err != nil {
		return uuid.Nil, err
	}
	if _, err := service.repository.lockRatings(ctx, resolvedID); err != nil {
		return uuid.Nil, err
	}
	return service.Catalog.ResolveID(ctx, userID, resolvedID)
}

func (service *Service) applyVisitUpdate(ctx context.Context, row visitRow, update VisitUpdate) (Visit, error) {
	columns := map[string]any{}
	if update.Note != nil {
		columns["note"] = strings.TrimSpace(*update.Note)
	}
	if update.PhotoURL != nil {
		photoURL, err := service.Media.ParsePhotoURL(ctx, row.UserID, *update.PhotoURL)
		if err != nil {
			return Visit{}, err
		}
		columns["photo_url"] = photoURL
	}
	if update.DishIDs != nil {
		if err := service.Dishes.SetVisitDishes(ctx, row.ID, row.RestaurantID, *update.DishIDs); err != nil {
			return Visit{}, err
		}
	}
	if len(columns) > 0 {
		if err := service.repository.updateVisit(ctx, row.ID, columns); err != nil {
			return Visit{}, err
		}
		edit := feed.VisitEdit{HasNote: update.Note != nil, HasPhoto: update.PhotoURL != nil}
		if err := service.Feed.SyncPost(ctx, row.ID, edit); err != nil {
			return Visit{}, err
		}
	}
	return service.loadVisit(ctx, row.UserID, row.ID)
}

func (service *Service) loadVisit(ctx context.Context, userID, visitID uuid.UUID) (Visit, error) {
	row, err := service.repository.getVisitDetail(ctx, userID, visitID)
	if err != nil {
		return Visit{}, err
	}
	summaries, err := service.Catalog.LoadSummaries(ctx, userID, []uuid.UUID{row.RestaurantID})
	if err != nil {
		return Visit{}, err
	}
	return row.toVisit(summaries[row.RestaurantID]), nil
}

func (service *Service) attachRestaurants(ctx context.Context, userID uuid.UUID, rows []visitDetailRow) ([]Visit, error) {
	restaurantIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		restaurantIDs[index] = row.RestaurantID
	}
	summaries, err := service.Catalog.LoadSummaries(ctx, userID, restaurantIDs)
	if err != nil {
		return nil, err
	}
	visits := make([]Visit, 0, len(rows))
	for _, row := range rows {
		if summary, ok := summaries[row.RestaurantID]; ok {
			visits = append(visits, row.toVisit(summary))
		}
	}
	return visits, nil
}

// getActiveVisit follows merges, and returns an error for an unknown or removed visit.
func (service *Service) getActiveVisit(ctx context.Context, userID, visitID uuid.UUID) (visitRow, error) {
	visit, isFound, err := service.findSurvivingVisit(ctx, userID, visitID)
	switch {
	case err != nil:
		return visitRow{}, err
	case !isFound:
		return visitRow{}, newVisitNotFoundError(visitID)
	case visit.Status == StatusRemoved:
		return visitRow{}, newVisitRemovedError(visitID)
	default:
		return visit, nil
	}
}

func (service *Service) findSurvivingVisit(ctx context.Context, userID, visitID uuid.UUID) (visit visitRow, isFound bool, err error) {
	for {
		visit, isFound, err = service.repository.findVisit(ctx, userID, visitID)
		if err != nil || !isFound || visit.MergedInto == nil {
			return visit, isFound, err
		}
		visitID = *visit.MergedInto
	}
}
