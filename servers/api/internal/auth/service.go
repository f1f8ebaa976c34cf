// Package auth signs users in with mailed codes and issues their tokens.
package auth

import (
	"context"
	"errors"

	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/user"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB        *database.DB
	Clock     clock.Clock
	Mailer    Mailer
	CodeStore CodeStore
	Users     *user.Service
	// Secret signs tokens and keys the hash of sign-in codes.
	Secret []byte
	// MaxCodesPerAddress is the hourly limit of sign-in codes for one client address.
	MaxCodesPerAddress int
}

// Service issues and checks sign-in codes and tokens.
type Service struct {
	Dependencies
	sessions sessionRepository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, sessions: sessionRepository{db: dependencies.DB}}
}

// PurgeExpired deletes expired sessions, and codes that no longer count towards a limit.
func (service *Service) PurgeExpired(ctx context.Context) error {
	now := service.Clock.Now()
	return errors.Join(service.CodeStore.DeleteBefore(ctx, now.Add(-codeLimitWindow)), service.sessions.deleteExpired(ctx, now))
}
