package similarity

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/database"
)

type repository struct {
	db *database.DB
}

func (repository repository) countRanked(ctx context.Context, userID uuid.UUID) (int, error) {
	var rankedCount int
	err := repository.db.Session(ctx).
		Raw("SELECT count(*) FROM visits WHERE user_id = ? AND status = 'ranked'", userID).Find(&rankedCount).Error
	if err != nil {
		return 0, fmt.Errorf("count ranked visits of user %s: %w", userID, err)
	}
	return rankedCount, nil
}

func (repository repository) listSimilarUsers(ctx context.Context, viewerID uuid.UUID) ([]SimilarUser, error) {
	var similarUsers []SimilarUser
	err := repository.db.Session(ctx).Raw(`
		SELECT other.id AS user_id, other.nickname AS user_nickname, other.avatar_url AS user_avatar_url, score, overlap,
			(SELECT name FROM restaurants WHERE id = (
				SELECT restaurant_id FROM visits WHERE user_id = other.id AND top_position = 1 LIMIT 1
			)) AS top_restaurant_name,
			EXISTS (SELECT FROM follows WHERE follower_id = @viewerID AND followee_id = other.id) AS is_following
		FROM similarities JOIN visible_users(@viewerID) other ON other.id = other_id
		WHERE similarities.user_id = @viewerID
		ORDER BY rank`, map[string]any{"viewerID": viewerID}).Find(&similarUsers).Error
	if err != nil {
		return nil, fmt.Errorf("list similar users of user %s: %w", viewerID, err)
	}
	return similarUsers, nil
}

func (repository repository) listPreferredRestaurants(ctx context.Context, viewerID uuid.UUID, limit int) ([]PreferredRestaurant, error) {
	var preferredRestaurants []PreferredRestaurant
	err := repository.db.Session(ctx).Raw(`
		SELECT preferred.restaurant_id, count(*) AS similar_user_count
		FROM preferred_visits(@viewerID) preferred
		JOIN restaurants restaurant ON restaurant.id = preferred.restaurant_id
		WHERE NOT restaurant.is_closed AND NOT EXISTS (
			SELECT FROM visits WHERE user_id = @viewerID AND restaurant_id = preferred.restaurant_id AND status <> 'removed'
		)
		GROUP BY preferred.restaurant_id
		ORDER BY similar_user_count DESC, sum(preferred.top_position), preferred.restaurant_id
		LIMIT @limit`, map[string]any{"viewerID": viewerID, "limit": limit}).Find(&preferredRestaurants).Error
	if err != nil {
		return nil, fmt.Errorf("list preferred restaurants of user %s: %w", viewerID, err)
	}
	return preferredRestaurants, nil
}

func (repository repository) countPreferringUsers(ctx context.Context, viewerID uuid.UUID, restaurantIDs []uuid.UUID) ([]PreferredRestaurant, error) {
	var preferredRestaurants []PreferredRestaurant
	err := repository.db.Session(ctx).Raw(`
		SELECT restaurant_id, count(*) AS similar_user_count FROM preferred_visits(?) WHERE restaurant_id = ANY(?) GROUP BY restaurant_id`,
		viewerID, pq.Array(restaurantIDs)).Find(&preferredRestaurants).Error
	if err != nil {
		return nil, fmt.Errorf("count preferring similar users of user %s: %w", viewerID, err)
	}
	return preferredRestaurants, nil
}

func (repository repository) listSimilarUserRankings(ctx context.Context, viewerID, restaurantID uuid.UUID) ([]SimilarUserRanking, error) {
	var rankings []SimilarUserRanking
	// LIMIT 1 keeps the lookup per similar user. A plain join may scan every visit of a popular restaurant.
	err := repository.db.Session(ctx).Raw(`
		SELECT other.id AS user_id, other.nickname AS user_nickname, other.avatar_url AS user_avatar_url,
			score, overlap, visit.position
		FROM similarities
		CROSS JOIN LATERAL (
			SELECT position FROM visits WHERE restaurant_id = @restaurantID AND user_id = other_id AND status = 'ranked' LIMIT 1
		) visit
		JOIN visible_users(@viewerID) other ON other.id = other_id
		WHERE similarities.user_id = @viewerID
		ORDER BY rank`, map[string]any{"viewerID": viewerID, "restaurantID": restaurantID}).Find(&rankings).Error
	if err != nil {
		return nil, fmt.Errorf("list similar users who ranked restaurant %s: %w", restaurantID, err)
	}
	return rankings, nil
}
