package profile

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/pagination"
	"matjjang.app/api/internal/user"
)

func (repository repository) requireVisible(ctx context.Context, viewerID, userID uuid.UUID) error {
	var isVisible bool
	err := repository.db.Session(ctx).
		Raw("SELECT EXISTS (SELECT FROM visible_users(?) WHERE id = ?)", viewerID, userID).Find(&isVisible).Error
	if err != nil {
		return fmt.Errorf("check visibility of user %s: %w", userID, err)
	}
	if !isVisible {
		return user.NewNotFoundError(userID)
	}
	return nil
}

func (repository repository) listFollows(ctx context.Context, viewerID, userID uuid.UUID, relation Relation, cursor pagination.Cursor, limit int) ([]ListedUser, error) {
	follows := "SELECT follower_id AS id, created_at FROM follows WHERE followee_id = @userID"
	if relation == RelationFollowing {
		follows = "SELECT followee_id AS id, created_at FROM follows WHERE follower_id = @userID"
	}
	arguments := map[string]any{
		"viewerID": viewerID, "userID": userID, "cursorTime": cursor.CreatedAt, "cursorID": cursor.ID, "limit": limit,
	}
	var users []ListedUser
	err := repository.db.Session(ctx).Raw(selectUserColumns+`, follow.created_at AS followed_at
		FROM (`+follows+`) follow JOIN visible_users(@viewerID) subject ON subject.id = follow.id
		WHERE (follow.created_at, follow.id) < (@cursorTime, @cursorID)
		ORDER BY follow.created_at DESC, follow.id DESC LIMIT @limit`, arguments).Find(&users).Error
	if err != nil {
		return nil, fmt.Errorf("list %s of user %s: %w", relation, userID, err)
	}
	return users, nil
}

// suggestionsQuery looks for authors among the newest 300 posts only, so its cost is constant.
const suggestionsQuery = selectUserColumns + `
	FROM (
		SELECT id, min(rank) AS rank, sum(post_count) AS post_count
		FROM (
			SELECT other_id AS id, rank, 0 AS post_count FROM similarities WHERE user_id = @viewerID
			UNION ALL
			(SELECT user_id, NULL, 1 FROM posts WHERE status = 'visible' ORDER BY created_at DESC LIMIT 300)
		) evidence
		GROUP BY id
	) candidate
	JOIN visible_users(@viewerID) subject ON subject.id = candidate.id
	WHERE subject.id <> @viewerID AND NOT EXISTS (SELECT FROM follows WHERE follower_id = @viewerID AND followee_id = subject.id)
	ORDER BY candidate.rank NULLS LAST, candidate.post_count DESC, subject.id
	LIMIT @limit`

func (repository repository) listSuggestions(ctx context.Context, viewerID uuid.UUID, limit int) ([]ListedUser, error) {
	var users []ListedUser
	err := repository.db.Session(ctx).Raw(suggestionsQuery, map[string]any{"viewerID": viewerID, "limit": limit}).Find(&users).Error
	if err != nil {
		return nil, fmt.Errorf("list follow suggestions of user %s: %w", viewerID, err)
	}
	return users, nil
}

func (repository repository) insertFollow(ctx context.Context, followerID, followeeID uuid.UUID, now time.Time) error {
	err := repository.db.Session(ctx).Exec(
		"INSERT INTO follows (follower_id, followee_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		followerID, followeeID, now).Error
	if err != nil {
		return fmt.Errorf("insert follow of user %s: %w", followeeID, err)
	}
	return nil
}

func (repository repository) deleteFollow(ctx context.Context, followerID, followeeID uuid.UUID) error {
	err := repository.db.Session(ctx).Exec("DELETE FROM follows WHERE follower_id = ? AND followee_id = ?", followerID, followeeID).Error
	if err != nil {
		return fmt.Errorf("delete follow of user %s: %w", followeeID, err)
	}
	return nil
}

func (repository repository) insertBlock(ctx context.Context, blockerID, blockedID uuid.UUID, now time.Time) error {
	err := repository.db.Session(ctx).Exec(
		"INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING",
		blockerID, blockedID, now).Error
	if err != nil {
		return fmt.Errorf("insert block of user %s: %w", blockedID, err)
	}
	return nil
}

func (repository repository) deleteBlock(ctx context.Context, blockerID, blockedID uuid.UUID) error {
	err := repository.db.Session(ctx).Exec("DELETE FROM blocks WHERE blocker_id = ? AND blocked_id = ?", blockerID, blockedID).Error
	if err != nil {
		return fmt.Errorf("delete block of user %s: %w", blockedID, err)
	}
	return nil
}

func (repository repository) listBlockedUsers(ctx context.Context, blockerID uuid.UUID) ([]user.Summary, error) {
	var users []user.Summary
	err := repository.db.Session(ctx).Raw(`
		SELECT id, nickname, avatar_url FROM blocks JOIN visible_users(?) blocked ON blocked.id = blocked_id
		WHERE blocker_id = ? ORDER BY blocks.created_at DESC, id`, uuid.Nil, blockerID).Find(&users).Error
	if err != nil {
		return nil, fmt.Errorf("list users blocked by user %s: %w", blockerID, err)
	}
	return users, nil
}
