package ranking

import (
	"context"

	"github.com/google/uuid"
)

// RemoveVisit removes a visit and its post, and keeps its comparisons. A repeat changes nothing.
// It does not follow merges: removing a duplicate from a stale list must not remove the survivor.
func (service *Service) RemoveVisit(ctx context.Context, userID, visitID uuid.UUID, shouldAddFavourite bool) error {
	return service.runWithUserLock(ctx, userID, func(ctx context.Context) error {
		visit, isFound, err := service.repository.findVisit(ctx, userID, visitID)
		if err != nil {
			return err
		}
		if !isFound {
			return newVisitNotFoundError(visitID)
		}
		if visit.Status != StatusRemoved {
			if err := service.removeActiveVisit(ctx, visit); err != nil {
				return err
			}
		}
		if shouldAddFavourite {
			return service.Restaurants.AddFavourite(ctx, userID, visit.RestaurantID)
		}
		return nil
	})
}

func (service *Service) removeActiveVisit(ctx context.Context, visit visitRow) error {
	if err := service.repository.markVisitRemoved(ctx, visit.ID); err != nil {
		return err
	}
	if err := service.Dishes.SetVisitDishes(ctx, visit.ID, visit.RestaurantID, nil); err != nil {
		return err
	}
	if err := service.deletePosts(ctx, visit); err != nil {
		return err
	}
	if visit.Status != StatusRanked {
		return nil
	}
	if err := service.RenumberRankings(ctx, visit.UserID); err != nil {
		return err
	}
	if err := service.repository.addToRankerCount(ctx, visit.RestaurantID, -1); err != nil {
		return err
	}
	return service.Similarity.RecordRankingChange(ctx, visit.UserID)
}

// deletePosts deletes the post of visit, and those of the visits that a merge combined with it.
func (service *Service) deletePosts(ctx context.Context, visit visitRow) error {
	mergedVisitIDs, err := service.repository.listMergedVisitIDs(ctx, visit.UserID, visit.RestaurantID)
	if err != nil {
		return err
	}
	for _, visitID := range append(mergedVisitIDs, visit.ID) {
		if err := service.Feed.DeleteVisitPost(ctx, visitID); err != nil {
			return err
		}
	}
	return nil
}
