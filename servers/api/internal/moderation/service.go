// Package moderation handles reports, merges and suspensions.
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

// Service implements the use cases of this package.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// FindDuplicateCandidates is the nightly job.
func (service *Service) FindDuplicateCandidates(ctx context.Context) error {
	return ctx.Err()
}
