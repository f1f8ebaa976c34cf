package restaurant

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
)

func (repository repository) insertFavourite(ctx context.Context, userID, restaurantID uuid.UUID, createdAt time.Time) error {
	err := repository.db.Session(ctx).Exec(`
		INSERT INTO favourites (user_id, restaurant_id, created_at) VALUES (?, ?, ?) ON CONFLICT DO NOTHING`,
		userID, restaurantID, createdAt).Error
	if err != nil {
		return fmt.Errorf("insert favourite %s: %w", restaurantID, err)
	}
	return nil
}

func (repository repository) deleteFavourite(ctx context.Context, userID, restaurantID uuid.UUID) error {
	err := repository.db.Session(ctx).Exec("DELETE FROM favourites WHERE user_id = ? AND restaurant_id = ?", userID, restaurantID).Error
	if err != nil {
		return fmt.Errorf("delete favourite %s: %w", restaurantID, err)
	}
	return nil
}

func (repository repository) listFavouriteIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	var restaurantIDs []uuid.UUID
	err := repository.db.Session(ctx).Raw(`
		SELECT restaurant_id FROM favourites WHERE user_id = ? ORDER BY created_at DESC, restaurant_id`,
		userID).Find(&restaurantIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list favourites of user %s: %w", userID, err)
	}
	return restaurantIDs, nil
}
