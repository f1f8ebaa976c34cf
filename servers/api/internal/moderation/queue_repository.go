package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

func (repository repository) countOpenItems(ctx context.Context) (QueueCounts, error) {
	var counts QueueCounts
	err := repository.db.Session(ctx).Raw(`
		SELECT
			(SELECT count(*) FROM visible_posts(?) WHERE id IN (SELECT post_id FROM post_reports WHERE resolved_at IS NULL))
				AS reported_post_count,
			(SELECT count(*) FROM restaurant_reports WHERE resolved_at IS NULL) AS restaurant_report_count,
			(SELECT count(*) FROM duplicate_candidates WHERE dismissed_at IS NULL) AS duplicate_candidate_count`,
		uuid.Nil).Scan(&counts).Error
	if err != nil {
		return QueueCounts{}, fmt.Errorf("count open moderation items: %w", err)
	}
	return counts, nil
}

const reportedPostsQuery = `
	SELECT post.id AS post_id, post.text, post.photo_url, restaurant.name AS restaurant_name,
		author.id AS author_id, author.nickname AS author_nickname, author.avatar_url AS author_avatar_url,
		reported.report_count, reported.first_reported_at,
		ARRAY(
			SELECT reason FROM post_reports WHERE post_id = post.id AND resolved_at IS NULL
			GROUP BY reason ORDER BY count(*) DESC, min(created_at), reason LIMIT 10
		) AS reasons
	FROM (
		SELECT post_id, count(*) AS report_count, min(created_at) AS first_reported_at
		FROM post_reports WHERE resolved_at IS NULL GROUP BY post_id
	) reported
	JOIN visible_posts(?) post ON post.id = reported.post_id
	JOIN users author ON author.id = post.user_id
	JOIN restaurants restaurant ON restaurant.id = post.restaurant_id
	ORDER BY reported.first_reported_at, post.id LIMIT ?`

func (repository repository) listReportedPosts(ctx context.Context, limit int) ([]ReportedPost, error) {
	var posts []ReportedPost
	if err := repository.db.Session(ctx).Raw(reportedPostsQuery, uuid.Nil, limit).Scan(&posts).Error; err != nil {
		return nil, fmt.Errorf("list reported posts: %w", err)
	}
	return posts, nil
}

func (repository repository) listOpenRestaurantReports(ctx context.Context, limit int) ([]restaurantReportRow, error) {
	var rows []restaurantReportRow
	err := repository.db.Session(ctx).
		Raw("SELECT * FROM restaurant_reports WHERE resolved_at IS NULL ORDER BY created_at, id LIMIT ?", limit).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list open restaurant reports: %w", err)
	}
	return rows, nil
}

func (repository repository) listOpenCandidates(ctx context.Context, limit int) ([]candidateRow, error) {
	var rows []candidateRow
	err := repository.db.Session(ctx).
		Raw("SELECT * FROM duplicate_candidates WHERE dismissed_at IS NULL ORDER BY created_at, id LIMIT ?", limit).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list open duplicate candidates: %w", err)
	}
	return rows, nil
}
