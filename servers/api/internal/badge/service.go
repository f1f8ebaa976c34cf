// Package badge awards badges and reports progress towards them.
package badge

import (
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB    *database.DB
	Clock clock.Clock
}

// Service implements the use cases of this package.
type Service struct {
	Dependencies
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}
