// Package feed stores and lists posts and likes.
package feed

import (
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB      *database.DB
	Clock   clock.Clock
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
