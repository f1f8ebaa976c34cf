// Package moderation handles reports, duplicate candidates, merges, corrections and suspensions.
//
// Callers check the moderator role. Each action that changes something is recorded in the same transaction.
package moderation

import (
	"context"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/internal/restaurant"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB          *database.DB
	Clock       clock.Clock
	Catalog     *catalog.Repository
	Dishes      *dish.Service
	Restaurants *restaurant.Service
	Ranking     *ranking.Service
}

// Service takes users' reports and applies moderators' decisions.
type Service struct {
	Dependencies
	repository repository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, repository: repository{db: dependencies.DB}}
}

// runWithMergeLock runs operation in a transaction during which no other transaction merges restaurants.
func (service *Service) runWithMergeLock(ctx context.Context, operation func(ctx context.Context) error) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := service.DB.LockKey(ctx, "restaurant-merge"); err != nil {
			return err
		}
		return operation(ctx)
	})
}

func (service *Service) recordAction(ctx context.Context, performed action) error {
	performed.CreatedAt = service.Clock.Now()
	return service.repository.insertAction(ctx, performed)
}
