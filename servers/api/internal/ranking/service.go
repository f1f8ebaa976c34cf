// Package ranking keeps personal rankings and the community's ratings.
package ranking

import (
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

// Service implements the use cases of this package.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
