// Package deletion deletes accounts.
package deletion

import (
	"context"

	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/media"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/internal/restaurant"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB          *database.DB
	Clock       clock.Clock
	Media       *media.Service
	Dishes      *dish.Service
	Ranking     *ranking.Service
	Restaurants *restaurant.Service
}

// Service implements the use cases of this package.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// PurgeDeletedUsers is the nightly job.
func (service *Service) PurgeDeletedUsers(ctx context.Context) error {
	return ctx.Err()
}
