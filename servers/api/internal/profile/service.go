// Package profile serves profiles, follows and blocks.
package profile

import (
	"matjjang.app/api/internal/badge"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/similarity"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB         *database.DB
	Clock      clock.Clock
	Catalog    *catalog.Repository
	Badges     *badge.Service
	Similarity *similarity.Service
}

// Service implements the use cases of this package.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
