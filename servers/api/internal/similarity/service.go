// Package similarity finds users whose rankings agree.
package similarity

import (
	"context"
	"log/slog"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB      *database.DB
	Clock   clock.Clock
	Logger  *slog.Logger
	Catalog *catalog.Repository
}

// Service implements the use cases of this package.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// RunWorker processes background work until ctx is cancelled.
func (service *Service) RunWorker(ctx context.Context) {
	<-ctx.Done()
}

// RecomputeAll is the nightly job.
func (service *Service) RecomputeAll(ctx context.Context) error {
	return ctx.Err()
}
