// Package badge awards badges and reports progress towards them.
package badge

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB    *database.DB
	Clock clock.Clock
}

// Service awards and lists badges. Nothing revokes one.
type Service struct {
	Dependencies
	repository repository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, repository: repository{db: dependencies.DB}}
}

// AwardBadges stores, under mutationID, each badge that the user qualifies for and does not have.
// Call it in the transaction that changes the ranking.
func (service *Service) AwardBadges(ctx context.Context, userID, mutationID uuid.UUID) error {
	return service.repository.insertQualifiedBadges(ctx, userID, mutationID, service.Clock.Now())
}

// ListMutationBadges returns the badges that were awarded under mutationID.
func (service *Service) ListMutationBadges(ctx context.Context, userID, mutationID uuid.UUID) ([]Badge, error) {
	badges, err := service.repository.listMutationBadges(ctx, userID, mutationID)
	if err != nil {
		return nil, err
	}
	slices.SortStableFunc(badges, compareBadges)
	return badges, nil
}

// ListBadges returns the earned badges from newest to oldest, then the locked ones by descending progress.
// The result has at least one badge of each type.
func (service *Service) ListBadges(ctx context.Context, userID uuid.UUID) ([]Badge, error) {
	badges, err := service.repository.listBadges(ctx, userID)
	if err != nil {
		return nil, err
	}
	badges = addMissingTypes(badges)
	slices.SortStableFunc(badges, compareBadges)
	return badges, nil
}
