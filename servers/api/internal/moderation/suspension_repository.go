package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/user"
)

func (repository repository) listSuspensions(ctx context.Context) ([]Suspension, error) {
	var suspensions []Suspension
	err := repository.db.Session(ctx).Raw(`
		SELECT id, nickname, avatar_url, suspended_at FROM users
		WHERE suspended_at IS NOT NULL AND deleted_at IS NULL ORDER BY suspended_at DESC, id`).Scan(&suspensions).Error
	if err != nil {
		return nil, fmt.Errorf("list suspensions: %w", err)
	}
	return suspensions, nil
}

func (repository repository) lockUser(ctx context.Context, userID uuid.UUID) (user.User, error) {
	var account user.User
	result := repository.db.Session(ctx).Raw("SELECT * FROM users WHERE id = ? AND deleted_at IS NULL FOR NO KEY UPDATE", userID).Scan(&account)
	if result.Error != nil {
		return user.User{}, fmt.Errorf("lock user %s: %w", userID, result.Error)
	}
	if result.RowsAffected == 0 {
		return user.User{}, user.NewNotFoundError(userID)
	}
	return account, nil
}

func (repository repository) setSuspendedAt(ctx context.Context, userID uuid.UUID, suspendedAt *time.Time) error {
	if err := repository.db.Session(ctx).Exec("UPDATE users SET suspended_at = ? WHERE id = ?", suspendedAt, userID).Error; err != nil {
		return fmt.Errorf("set suspended_at of user %s: %w", userID, err)
	}
	return nil
}
