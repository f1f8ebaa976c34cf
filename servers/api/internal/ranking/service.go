// Package ranking keeps personal rankings and the community's ratings.
//
// Every write locks the user's row first and restaurant rows second, each in id order.
package ranking

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/badge"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/feed"
	"matjjang.app/api/internal/media"
	"matjjang.app/api/internal/restaurant"
	"matjjang.app/api/internal/similarity"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB          *database.DB
	Clock       clock.Clock
	Catalog     *catalog.Repository
	Media       *media.Service
	Dishes      *dish.Service
	Restaurants *restaurant.Service
	Badges      *badge.Service
	Feed        *feed.Service
	Similarity  *similarity.Service
}

// Service registers visits, positions them and records comparisons.
type Service struct {
	Dependencies
	repository repository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, repository: repository{db: dependencies.DB}}
}

// LockUsers blocks changes to the rankings of userIDs until the caller's transaction ends.
// Call it before locking any restaurant.
func (service *Service) LockUsers(ctx context.Context, userIDs ...uuid.UUID) error {
	return service.repository.lockUsers(ctx, userIDs)
}

// RenumberRankings closes the gaps in the positions of userIDs, whom the caller has locked.
func (service *Service) RenumberRankings(ctx context.Context, userIDs ...uuid.UUID) error {
	return service.repository.renumberRankings(ctx, userIDs)
}

// RecountRankers sets the ranker count of restaurantIDs from the ranked visits of users who are not deleted.
func (service *Service) RecountRankers(ctx context.Context, restaurantIDs ...uuid.UUID) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if _, err := service.repository.lockRatings(ctx, restaurantIDs...); err != nil {
			return err
		}
		return service.repository.recountRankers(ctx, restaurantIDs)
	})
}

// runWithUserLock runs operation in a transaction that excludes every other write to the user's ranking.
func (service *Service) runWithUserLock(ctx context.Context, userID uuid.UUID, operation func(ctx context.Context) error) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		isActive, err := service.repository.lockActiveUser(ctx, userID)
		if err != nil {
			return err
		}
		if !isActive {
			return apperror.New(apperror.KindUnauthenticated, "unauthenticated", "user %s is deleted", userID)
		}
		return operation(ctx)
	})
}
