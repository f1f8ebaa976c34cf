package moderation

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/user"
)

// Suspension is a user who cannot sign in and whose content is hidden.
type Suspension struct {
	User        user.Summary `gorm:"embedded"`
	SuspendedAt time.Time
}

// ListSuspensions returns the current suspensions, most recent first.
func (service *Service) ListSuspensions(ctx context.Context) ([]Suspension, error) {
	return service.repository.listSuspensions(ctx)
}

// SuspendUser suspends a diner. It deletes nothing, so ReinstateUser undoes it. A repeat changes nothing.
func (service *Service) SuspendUser(ctx context.Context, moderatorID, userID uuid.UUID) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		account, err := service.repository.lockUser(ctx, userID)
		if err != nil || account.SuspendedAt != nil {
			return err
		}
		if account.Role == user.RoleModerator {
			return apperror.New(apperror.KindForbidden, "forbidden", "user %s is a moderator and cannot be suspended", userID)
		}
		if err := service.repository.setSuspendedAt(ctx, userID, new(service.Clock.Now())); err != nil {
			return err
		}
		return service.recordAction(ctx, action{ModeratorID: moderatorID, Type: actionSuspendUser, UserID: &userID})
	})
}

// ReinstateUser ends a suspension. A repeat changes nothing.
func (service *Service) ReinstateUser(ctx context.Context, moderatorID, userID uuid.UUID) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		account, err := service.repository.lockUser(ctx, userID)
		if err != nil || account.SuspendedAt == nil {
			return err
		}
		if err := service.repository.setSuspendedAt(ctx, userID, nil); err != nil {
			return err
		}
		return service.recordAction(ctx, action{ModeratorID: moderatorID, Type: actionReinstateUser, UserID: &userID})
	})
}
