package moderation

import (
	"context"
	"fmt"

	"matjjang.app/api/internal/database"
)

type repository struct {
	db *database.DB
}

func (repository repository) insertAction(ctx context.Context, performed action) error {
	if err := repository.db.Session(ctx).Table("moderation_actions").Create(&performed).Error; err != nil {
		return fmt.Errorf("insert %s action: %w", performed.Type, err)
	}
	return nil
}
