package profile

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/user"
)

type repository struct {
	db *database.DB
}

// selectUserColumns describes the users row whose alias is "subject" to the viewer.
const selectUserColumns = `
	SELECT subject.id, subject.nickname, subject.avatar_url,
		(SELECT count(*) FROM visits WHERE user_id = subject.id AND status = 'ranked') AS ranked_count,
		EXISTS (SELECT FROM follows WHERE follower_id = @viewerID AND followee_id = subject.id) AS is_following`

func (repository repository) getHeader(ctx context.Context, viewerID, userID uuid.UUID) (Header, error) {
	var headers []Header
	err := repository.db.Session(ctx).Raw(selectUserColumns+`,
			(SELECT count(*) FROM follows WHERE followee_id = subject.id
				AND NOT EXISTS (SELECT FROM hidden_users(@viewerID) WHERE hidden_id = follower_id)) AS follower_count,
			(SELECT count(*) FROM follows WHERE follower_id = subject.id
				AND NOT EXISTS (SELECT FROM hidden_users(@viewerID) WHERE hidden_id = followee_id)) AS following_count
		FROM visible_users(@viewerID) subject
		WHERE subject.id = @userID`, map[string]any{"viewerID": viewerID, "userID": userID}).Find(&headers).Error
	if err != nil {
		return Header{}, fmt.Errorf("get profile of user %s: %w", userID, err)
	}
	if len(headers) == 0 {
		return Header{}, user.NewNotFoundError(userID)
	}
	return headers[0], nil
}

// listTopRestaurants returns the first ten restaurants of the user's ranking.
func (repository repository) listTopRestaurants(ctx context.Context, userID uuid.UUID) ([]RankedRestaurant, error) {
	var restaurants []RankedRestaurant
	err := repository.db.Session(ctx).Raw(
		"SELECT restaurant_id, top_position AS position FROM visits WHERE user_id = ? AND top_position IS NOT NULL ORDER BY top_position", userID,
	).Find(&restaurants).Error
	if err != nil {
		return nil, fmt.Errorf("list top restaurants of user %s: %w", userID, err)
	}
	return restaurants, nil
}

func (repository repository) listSharedRestaurants(ctx context.Context, viewerID, userID uuid.UUID) ([]SharedRestaurant, error) {
	var shared []SharedRestaurant
	err := repository.db.Session(ctx).Raw(`
		SELECT own.restaurant_id, own.position AS viewer_position, other.position AS user_position
		FROM visits own JOIN visits other ON other.restaurant_id = own.restaurant_id
		WHERE own.user_id = ? AND own.status = 'ranked' AND other.user_id = ? AND other.status = 'ranked'
		ORDER BY own.position`, viewerID, userID).Find(&shared).Error
	if err != nil {
		return nil, fmt.Errorf("list restaurants shared with user %s: %w", userID, err)
	}
	return shared, nil
}
