package deletion

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/database"
)

type repository struct {
	db *database.DB
}

type privateName struct {
	RestaurantID uuid.UUID
	Name         string
}

// markDeleted also deletes the user's sessions. Its row lock waits for a ranking change in progress.
func (repository repository) markDeleted(ctx context.Context, userID uuid.UUID, now time.Time) error {
	err := repository.db.Session(ctx).Exec(`
		WITH revoked AS (DELETE FROM sessions WHERE user_id = @userID)
		UPDATE users SET deleted_at = @now WHERE id = @userID AND deleted_at IS NULL`,
		map[string]any{"userID": userID, "now": now}).Error
	if err != nil {
		return fmt.Errorf("mark user %s deleted: %w", userID, err)
	}
	return nil
}

func (repository repository) listDeletedUserIDs(ctx context.Context) ([]uuid.UUID, error) {
	return repository.listIDs(ctx, "deleted users", "SELECT id FROM users WHERE deleted_at IS NOT NULL ORDER BY deleted_at")
}

func (repository repository) listRankedRestaurantIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	return repository.listIDs(ctx, "ranked restaurants", "SELECT restaurant_id FROM visits WHERE user_id = ? AND status = 'ranked'", userID)
}

func (repository repository) listTaggedRestaurantIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	return repository.listIDs(ctx, "tagged restaurants", `
		SELECT DISTINCT restaurant_id FROM visits JOIN visit_dishes ON visit_id = visits.id WHERE user_id = ?`, userID)
}

// listAddedUnrankedRestaurantIDs includes the private restaurants that the user shared with an already purged creator.
func (repository repository) listAddedUnrankedRestaurantIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	return repository.listIDs(ctx, "added restaurants", `
		SELECT id FROM restaurants
		WHERE created_by = @userID AND NOT EXISTS (SELECT FROM visits WHERE restaurant_id = restaurants.id AND status = 'ranked')
		UNION
		SELECT id FROM restaurants JOIN private_restaurant_names private ON private.restaurant_id = restaurants.id
		WHERE private.user_id = @userID AND created_by IS NULL AND NOT is_public`, map[string]any{"userID": userID})
}

func (repository repository) listIDs(ctx context.Context, description, query string, arguments ...any) ([]uuid.UUID, error) {
	var ids []uuid.UUID
	if err := repository.db.Session(ctx).Raw(query, arguments...).Scan(&ids).Error; err != nil {
		return nil, fmt.Errorf("list %s: %w", description, err)
	}
	return ids, nil
}

// lockRestaurants uses FOR UPDATE, so that no new row refers to a restaurant between its check and its deletion.
func (repository repository) lockRestaurants(ctx context.Context, restaurantIDs []uuid.UUID) error {
	err := repository.db.Session(ctx).Exec("SELECT FROM restaurants WHERE id = ANY(?) ORDER BY id FOR UPDATE", pq.Array(restaurantIDs)).Error
	if err != nil {
		return fmt.Errorf("lock %d restaurants: %w", len(restaurantIDs), err)
	}
	return nil
}

// deleteUser relies on foreign keys, which delete the user's other rows and clear the user on
// comparisons, restaurants and moderation actions.
func (repository repository) deleteUser(ctx context.Context, userID uuid.UUID) error {
	statements := []string{
		"UPDATE posts SET like_count = like_count - 1 WHERE id IN (SELECT post_id FROM post_likes WHERE user_id = ?) AND status <> 'deleted'",
		// A later code belongs to a new registration with the same address.
		"DELETE FROM sign_in_codes code USING users WHERE users.id = ? AND code.email = users.email AND code.created_at <= users.deleted_at",
		"DELETE FROM users WHERE id = ?",
	}
	for _, statement := range statements {
		if err := repository.db.Session(ctx).Exec(statement, userID).Error; err != nil {
			return fmt.Errorf("delete user rows: %w", err)
		}
	}
	return nil
}

// deleteUnreferencedRestaurants keeps a restaurant that a remaining user, a comparison or a merge refers to.
func (repository repository) deleteUnreferencedRestaurants(ctx context.Context, restaurantIDs []uuid.UUID) error {
	err := repository.db.Session(ctx).Exec(`
		DELETE FROM restaurants added
		WHERE id = ANY(?) AND merged_into IS NULL
			AND NOT EXISTS (SELECT FROM restaurants WHERE merged_into = added.id)
			AND NOT EXISTS (SELECT FROM visits WHERE restaurant_id = added.id)
			AND NOT EXISTS (SELECT FROM favourites WHERE restaurant_id = added.id)
			AND NOT EXISTS (SELECT FROM private_restaurant_names WHERE restaurant_id = added.id)
			AND NOT EXISTS (SELECT FROM comparisons WHERE winner_id = added.id)
			AND NOT EXISTS (SELECT FROM comparisons WHERE loser_id = added.id)`, pq.Array(restaurantIDs)).Error
	if err != nil {
		return fmt.Errorf("delete unreferenced restaurants: %w", err)
	}
	return nil
}

// listReplacementNames returns one private name for each restaurant that is not public and whose name no user holds.
func (repository repository) listReplacementNames(ctx context.Context, restaurantIDs []uuid.UUID) ([]privateName, error) {
	var names []privateName
	err := repository.db.Session(ctx).Raw(`
		SELECT private.restaurant_id, min(private.name) AS name
		FROM private_restaurant_names private JOIN restaurants ON restaurants.id = private.restaurant_id
		WHERE restaurants.id = ANY(?) AND NOT restaurants.is_public
		GROUP BY private.restaurant_id HAVING NOT bool_or(private.name = restaurants.name)`, pq.Array(restaurantIDs)).Scan(&names).Error
	if err != nil {
		return nil, fmt.Errorf("list replacement names: %w", err)
	}
	return names, nil
}
