package importer

import (
	"context"
	"log/slog"
	"net/http"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/internal/restaurant"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB          *database.DB
	Clock       clock.Clock
	Logger      *slog.Logger
	HTTPClient  *http.Client
	Catalog     *catalog.Repository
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

// RunWorker processes background work until ctx is cancelled.
func (service *Service) RunWorker(ctx context.Context) {
	<-ctx.Done()
}
