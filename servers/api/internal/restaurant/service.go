// Package restaurant adds, describes, searches and maps restaurants.
package restaurant

import (
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/feed"
	"matjjang.app/api/internal/neighbourhood"
	"matjjang.app/api/internal/similarity"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB             *database.DB
	Clock          clock.Clock
	Catalog        *catalog.Repository
	Neighbourhoods *neighbourhood.Service
	Dishes         *dish.Service
	Similarity     *similarity.Service
	Feed           *feed.Service
}

// Service creates and reads restaurants. A guest's viewerID is uuid.Nil.
type Service struct {
	Dependencies
	repository repository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, repository: repository{db: dependencies.DB}}
}
