package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/database"
)

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

type sessionRepository struct {
	db *database.DB
}

func (repository sessionRepository) insert(ctx context.Context, row session) error {
	return repository.db.Session(ctx).Create(&row).Error
}

// getCaller fails for the session of a suspended or deleted user.
func (repository sessionRepository) getCaller(ctx context.Context, sessionID uuid.UUID) (Caller, error) {
	var caller Caller
	result := repository.db.Session(ctx).Raw(`
		SELECT sessions.user_id, users.role FROM sessions JOIN users ON users.id = sessions.user_id
		WHERE sessions.id = ? AND users.deleted_at IS NULL AND users.suspended_at IS NULL`, sessionID).Find(&caller)
	if result.Error != nil {
		return Caller{}, fmt.Errorf("get session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Caller{}, apperror.New(apperror.KindUnauthenticated, "unauthenticated", "session is revoked")
	}
	return caller, nil
}

func (repository sessionRepository) extend(ctx context.Context, sessionID uuid.UUID, expiresAt time.Time) error {
	return repository.db.Session(ctx).Model(&session{}).Where("id = ?", sessionID).Update("expires_at", expiresAt).Error
}

func (repository sessionRepository) delete(ctx context.Context, sessionID uuid.UUID) error {
	return repository.db.Session(ctx).Delete(&session{}, "id = ?", sessionID).Error
}

func (repository sessionRepository) deleteExpired(ctx context.Context, now time.Time) error {
	return repository.db.Session(ctx).Delete(&session{}, "expires_at < ?", now).Error
}
