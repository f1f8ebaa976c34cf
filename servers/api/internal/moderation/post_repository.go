package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/feed"
)

func (repository repository) getVisiblePostAuthorID(ctx context.Context, viewerID, postID uuid.UUID) (uuid.UUID, error) {
	var authorIDs []uuid.UUID
	err := repository.db.Session(ctx).Raw("SELECT user_id FROM visible_posts(?) WHERE id = ?", viewerID, postID).Scan(&authorIDs).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("get author of post %s: %w", postID, err)
	}
	if len(authorIDs) == 0 {
		return uuid.Nil, feed.NewNotFoundError(postID)
	}
	return authorIDs[0], nil
}

func (repository repository) insertPostReport(ctx context.Context, userID, postID uuid.UUID, reason string, now time.Time) error {
	err := repository.db.Session(ctx).Exec(`
		INSERT INTO post_reports (post_id, user_id, reason, created_at) VALUES (?, ?, ?, ?)
		ON CONFLICT DO NOTHING`, postID, userID, reason, now).Error
	if err != nil {
		return fmt.Errorf("insert report of post %s: %w", postID, err)
	}
	return nil
}

func (repository repository) lockPost(ctx context.Context, postID uuid.UUID) (isHidden bool, err error) {
	result := repository.db.Session(ctx).Raw("SELECT status = 'hidden' FROM posts WHERE id = ? FOR NO KEY UPDATE", postID).Scan(&isHidden)
	if result.Error != nil {
		return false, fmt.Errorf("lock post %s: %w", postID, result.Error)
	}
	if result.RowsAffected == 0 {
		return false, feed.NewNotFoundError(postID)
	}
	return isHidden, nil
}

func (repository repository) markPostHidden(ctx context.Context, postID uuid.UUID) error {
	if err := repository.db.Session(ctx).Exec("UPDATE posts SET status = 'hidden' WHERE id = ?", postID).Error; err != nil {
		return fmt.Errorf("hide post %s: %w", postID, err)
	}
	return nil
}

func (repository repository) resolvePostReports(ctx context.Context, postID uuid.UUID, now time.Time) (resolvedCount int64, err error) {
	result := repository.db.Session(ctx).Exec("UPDATE post_reports SET resolved_at = ? WHERE post_id = ? AND resolved_at IS NULL", now, postID)
	if result.Error != nil {
		return 0, fmt.Errorf("resolve reports of post %s: %w", postID, result.Error)
	}
	return result.RowsAffected, nil
}
