package feed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/pagination"
)

type repository struct {
	db *database.DB
}

type postOwnership struct {
	UserID  uuid.UUID
	VisitID uuid.UUID
}

// insert reuses the row of a deleted post, so that deleting and posting again does not discard reports.
func (repository repository) insert(ctx context.Context, visitID uuid.UUID, now time.Time) error {
	err := repository.db.Session(ctx).Exec(`
		INSERT INTO posts (user_id, visit_id, restaurant_id, position, text, photo_url, created_at)
		SELECT user_id, id, restaurant_id, position, note, photo_url, ? FROM visits WHERE id = ? AND status = 'ranked'
		ON CONFLICT (visit_id) DO UPDATE
		SET status = 'visible', position = excluded.position, text = excluded.text,
			photo_url = excluded.photo_url, created_at = excluded.created_at
		WHERE posts.status = 'deleted'`, now, visitID).Error
	if err != nil {
		return fmt.Errorf("insert post of visit %s: %w", visitID, err)
	}
	return nil
}

func (repository repository) copyVisitContent(ctx context.Context, visitID uuid.UUID, edit VisitEdit) error {
	err := repository.db.Session(ctx).Exec(`
		UPDATE posts SET
			text = CASE WHEN ? THEN visits.note ELSE posts.text END,
			photo_url = CASE WHEN ? THEN visits.photo_url ELSE posts.photo_url END
		FROM visits
		WHERE posts.visit_id = ? AND posts.status = 'visible' AND visits.id = posts.visit_id`, edit.HasNote, edit.HasPhoto, visitID).Error
	if err != nil {
		return fmt.Errorf("update post of visit %s: %w", visitID, err)
	}
	return nil
}

func (repository repository) markDeleted(ctx context.Context, visitID uuid.UUID) error {
	err := repository.db.Session(ctx).Exec(`
		UPDATE posts SET status = 'deleted', text = '', photo_url = NULL, like_count = 0
		WHERE visit_id = ? AND status = 'visible'`, visitID).Error
	if err != nil {
		return fmt.Errorf("delete post of visit %s: %w", visitID, err)
	}
	// A separate statement also sees a like that committed while the update waited for the row lock.
	err = repository.db.Session(ctx).Exec(`
		DELETE FROM post_likes WHERE post_id = (SELECT id FROM posts WHERE visit_id = ? AND status = 'deleted')`, visitID).Error
	if err != nil {
		return fmt.Errorf("delete likes of visit %s: %w", visitID, err)
	}
	return nil
}

func (repository repository) lockVisible(ctx context.Context, viewerID, postID uuid.UUID) (postOwnership, error) {
	var rows []postOwnership
	// The status is repeated because PostgreSQL rechecks only the locked row after waiting for its lock.
	err := repository.db.Session(ctx).Raw(`
		SELECT user_id, visit_id FROM posts
		WHERE id = ? AND status = 'visible' AND id IN (SELECT id FROM visible_posts(?))
		FOR NO KEY UPDATE`, postID, viewerID).Find(&rows).Error
	if err != nil {
		return postOwnership{}, fmt.Errorf("lock post %s: %w", postID, err)
	}
	if len(rows) == 0 {
		return postOwnership{}, NewNotFoundError(postID)
	}
	return rows[0], nil
}

func (repository repository) insertLike(ctx context.Context, userID, postID uuid.UUID) error {
	err := repository.db.Session(ctx).Exec(`
		WITH inserted AS (INSERT INTO post_likes (post_id, user_id) VALUES (?, ?) ON CONFLICT DO NOTHING RETURNING post_id)
		UPDATE posts SET like_count = like_count + 1 WHERE id = (SELECT post_id FROM inserted)`, postID, userID).Error
	if err != nil {
		return fmt.Errorf("insert like of post %s: %w", postID, err)
	}
	return nil
}

func (repository repository) deleteLike(ctx context.Context, userID, postID uuid.UUID) error {
	err := repository.db.Session(ctx).Exec(`
		WITH deleted AS (DELETE FROM post_likes WHERE post_id = ? AND user_id = ? RETURNING post_id)
		UPDATE posts SET like_count = like_count - 1 WHERE id = (SELECT post_id FROM deleted)`, postID, userID).Error
	if err != nil {
		return fmt.Errorf("delete like of post %s: %w", postID, err)
	}
	return nil
}

// selectPageContent completes a query whose common table expression "page" holds post ids.
const selectPageContent = `
	SELECT post.id, post.restaurant_id, post.position, post.text, post.photo_url, post.like_count, post.created_at,
		author.id AS author_id, author.nickname AS author_nickname, author.avatar_url AS author_avatar_url,
		EXISTS (SELECT FROM post_likes WHERE post_id = post.id AND user_id = @viewerID) AS is_liked
	FROM page
	JOIN posts post ON post.id = page.id
	JOIN users author ON author.id = post.user_id
	ORDER BY post.created_at DESC, post.id DESC`

// feedQuery reads at most one page per author, so its cost does not grow with the total number of posts.
// It filters the authors itself, because with visible_posts the planner may sort all posts of each.
const feedQuery = `
	WITH page AS (
		SELECT recent.id
		FROM (
			SELECT CAST(@viewerID AS uuid) AS id
			UNION SELECT followee_id FROM follows WHERE follower_id = @viewerID
			UNION SELECT other_id FROM similarities WHERE user_id = @viewerID
		) author
		CROSS JOIN LATERAL (
			SELECT id, created_at FROM posts
			WHERE user_id = author.id AND status = 'visible' AND (created_at, id) < (@cursorTime, @cursorID)
			ORDER BY created_at DESC, id DESC LIMIT @limit
		) recent
		WHERE NOT EXISTS (SELECT FROM hidden_users(@viewerID) WHERE hidden_id = author.id)
		ORDER BY recent.created_at DESC, recent.id DESC LIMIT @limit
	)` + selectPageContent

func (repository repository) listFeed(ctx context.Context, viewerID uuid.UUID, cursor pagination.Cursor, limit int) ([]Post, error) {
	var posts []Post
	arguments := map[string]any{"viewerID": viewerID, "cursorTime": cursor.CreatedAt, "cursorID": cursor.ID, "limit": limit}
	if err := repository.db.Session(ctx).Raw(feedQuery, arguments).Find(&posts).Error; err != nil {
		return nil, fmt.Errorf("list feed of user %s: %w", viewerID, err)
	}
	return posts, nil
}

const restaurantPostsQuery = `
	WITH page AS (
		SELECT id FROM visible_posts(@viewerID)
		WHERE restaurant_id = @restaurantID AND (created_at, id) < (@cursorTime, @cursorID)
		ORDER BY created_at DESC, id DESC LIMIT @limit
	)` + selectPageContent

func (repository repository) listByRestaurant(ctx context.Context, viewerID, restaurantID uuid.UUID, cursor pagination.Cursor, limit int) ([]Post, error) {
	var posts []Post
	arguments := map[string]any{
		"viewerID": viewerID, "restaurantID": restaurantID, "cursorTime": cursor.CreatedAt, "cursorID": cursor.ID, "limit": limit,
	}
	if err := repository.db.Session(ctx).Raw(restaurantPostsQuery, arguments).Find(&posts).Error; err != nil {
		return nil, fmt.Errorf("list posts of restaurant %s: %w", restaurantID, err)
	}
	return posts, nil
}

func (repository repository) countByRestaurant(ctx context.Context, viewerID, restaurantID uuid.UUID) (int, error) {
	var postCount int
	err := repository.db.Session(ctx).
		Raw("SELECT count(*) FROM visible_posts(?) WHERE restaurant_id = ?", viewerID, restaurantID).Find(&postCount).Error
	if err != nil {
		return 0, fmt.Errorf("count posts of restaurant %s: %w", restaurantID, err)
	}
	return postCount, nil
}
