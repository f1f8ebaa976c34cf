package ranking

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"matjjang.app/api/internal/badge"
	"matjjang.app/api/internal/catalog"
)

// PositionUpdate ranks an unranked visit, or moves a ranked one.
type PositionUpdate struct {
	MutationID       uuid.UUID
	VisitID          uuid.UUID
	Adjacency        Adjacency
	ShouldCreatePost bool
	// DishIDs replaces the visit's dishes unless it is nil.
	DishIDs *[]string
	// RestaurantName and RestaurantCategory apply only to a restaurant that is not public yet.
	RestaurantName     *string
	RestaurantCategory *catalog.Category
}

// PositionResult is the outcome of a PositionUpdate.
type PositionResult struct {
	Position     int
	EarnedBadges []badge.Badge
}

// UpdatePosition applies update once. A repeated MutationID returns the first result.
func (service *Service) UpdatePosition(ctx context.Context, userID uuid.UUID, update PositionUpdate) (PositionResult, error) {
	var result PositionResult
	err := service.runWithUserLock(ctx, userID, func(ctx context.Context) error {
		position, isApplied, err := service.repository.findAppliedPosition(ctx, userID, update.MutationID)
		if err != nil {
			return err
		}
		if !isApplied {
			if position, err = service.applyPositionUpdate(ctx, userID, update); err != nil {
				return err
			}
		}
		result.Position = position
		result.EarnedBadges, err = service.Badges.ListMutationBadges(ctx, userID, update.MutationID)
		return err
	})
	return result, err
}

func (service *Service) applyPositionUpdate(ctx context.Context, userID uuid.UUID, update PositionUpdate) (position int, err error) {
	visit, err := service.getActiveVisit(ctx, userID, update.VisitID)
	if err != nil {
		return 0, err
	}
	if position, err = service.findPosition(ctx, visit, update.Adjacency); err != nil {
		return 0, err
	}
	if err := service.repository.moveVisit(ctx, visit, position); err != nil {
		return 0, err
	}
	if visit.Status == StatusUnranked {
		if err := service.countFirstRanking(ctx, visit, update); err != nil {
			return 0, err
		}
	}
	if update.DishIDs != nil {
		if err := service.Dishes.SetVisitDishes(ctx, visit.ID, visit.RestaurantID, *update.DishIDs); err != nil {
			return 0, err
		}
	}
	if update.ShouldCreatePost {
		if err := service.Feed.CreatePost(ctx, visit.ID); err != nil {
			return 0, err
		}
	}
	if err := service.Similarity.RecordRankingChange(ctx, userID); err != nil {
		return 0, err
	}
	return position, service.repository.insertAppliedPosition(ctx, userID, update.MutationID, position, service.Clock.Now())
}

// countFirstRanking updates what depends on the set of ranked restaurants, which a move leaves unchanged.
func (service *Service) countFirstRanking(ctx context.Context, visit visitRow, update PositionUpdate) error {
	if err := service.Restaurants.Publish(ctx, visit.UserID, visit.RestaurantID, update.RestaurantName, update.RestaurantCategory); err != nil {
		return err
	}
	if err := service.repository.addToRankerCount(ctx, visit.RestaurantID, 1); err != nil {
		return err
	}
	return service.Badges.AwardBadges(ctx, visit.UserID, update.MutationID)
}

func (service *Service) findPosition(ctx context.Context, visit visitRow, adjacency Adjacency) (int, error) {
	rankedVisitIDs, err := service.repository.listRankedVisitIDs(ctx, visit.UserID)
	if err != nil {
		return 0, err
	}
	if adjacency.PreviousVisitID, err = service.resolveAdjacentVisitID(ctx, visit.UserID, adjacency.PreviousVisitID); err != nil {
		return 0, err
	}
	if adjacency.NextVisitID, err = service.resolveAdjacentVisitID(ctx, visit.UserID, adjacency.NextVisitID); err != nil {
		return 0, err
	}
	otherVisitIDs := slices.DeleteFunc(rankedVisitIDs, func(visitID uuid.UUID) bool { return visitID == visit.ID })
	return adjacency.findInsertionIndex(otherVisitIDs) + 1, nil
}

// resolveAdjacentVisitID follows merges, and returns a nil or unknown visitID unchanged.
func (service *Service) resolveAdjacentVisitID(ctx context.Context, userID uuid.UUID, visitID *uuid.UUID) (*uuid.UUID, error) {
	if visitID == nil {
		return nil, nil
	}
	visit, isFound, err := service.findSurvivingVisit(ctx, userID, *visitID)
	if err != nil || !isFound {
		return visitID, err
	}
	return &visit.ID, nil
}
