package user

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"matjjang.app/api/internal/database"
)

type repository struct {
	db *database.DB
}

func (repository repository) get(ctx context.Context, userID uuid.UUID) (User, error) {
	var found User
	err := repository.db.Session(ctx).Take(&found, "id = ? AND deleted_at IS NULL", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, NewNotFoundError(userID)
	}
	if err != nil {
		return User{}, fmt.Errorf("get user %s: %w", userID, err)
	}
	return found, nil
}

func (repository repository) findOrCreate(ctx context.Context, email, nickname string, now time.Time) (User, error) {
	var found User
	// The no-op update makes RETURNING yield the existing row.
	err := repository.db.Session(ctx).Raw(`
		INSERT INTO users (email, nickname, created_at) VALUES (?, ?, ?)
		ON CONFLICT (email) WHERE deleted_at IS NULL DO UPDATE SET email = excluded.email
		RETURNING *`, email, nickname, now).Scan(&found).Error
	if err != nil {
		return User{}, fmt.Errorf("find or create user: %w", err)
	}
	return found, nil
}

func (repository repository) update(ctx context.Context, userID uuid.UUID, columns map[string]any) error {
	if err := repository.db.Session(ctx).Model(&User{}).Where("id = ?", userID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update user %s: %w", userID, err)
	}
	return nil
}

func (repository repository) setRoleByEmail(ctx context.Context, email string, role Role) (isFound bool, err error) {
	result := repository.db.Session(ctx).Model(&User{}).Where("email = ? AND deleted_at IS NULL", email).Update("role", role)
	if result.Error != nil {
		return false, fmt.Errorf("set role %q: %w", role, result.Error)
	}
	return result.RowsAffected > 0, nil
}
