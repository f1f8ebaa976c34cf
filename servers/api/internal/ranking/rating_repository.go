package ranking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm/clause"
)

type comparisonRow struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	WinnerID        uuid.UUID
	LoserID         uuid.UUID
	Tie             bool
	WinnerEloBefore float64
	LoserEloBefore  float64
	IsCounted       bool
	CreatedAt       time.Time
}

// insertComparison returns false if a comparison with that id exists.
func (repository repository) insertComparison(ctx context.Context, row comparisonRow) (isInserted bool, err error) {
	result := repository.db.Session(ctx).Table("comparisons").Clauses(clause.OnConflict{DoNothing: true}).Create(&row)
	if result.Error != nil {
		return false, fmt.Errorf("insert comparison %s: %w", row.ID, result.Error)
	}
	return result.RowsAffected > 0, nil
}

// hasCountedComparisonAfter matches the restaurants of comparison in either order.
func (repository repository) hasCountedComparisonAfter(ctx context.Context, userID uuid.UUID, comparison Comparison, startTime time.Time) (bool, error) {
	var hasComparison bool
	err := repository.db.Session(ctx).Raw(`
		SELECT EXISTS (
			SELECT FROM comparisons
			WHERE user_id = @userID AND is_counted AND created_at > @startTime
				AND least(winner_id, loser_id) = least(CAST(@winnerID AS uuid), CAST(@loserID AS uuid))
				AND greatest(winner_id, loser_id) = greatest(CAST(@winnerID AS uuid), CAST(@loserID AS uuid))
		)`, map[string]any{"userID": userID, "winnerID": comparison.WinnerID, "loserID": comparison.LoserID, "startTime": startTime},
	).Find(&hasComparison).Error
	if err != nil {
		return false, fmt.Errorf("look up earlier comparisons of the pair in %s: %w", comparison.ID, err)
	}
	return hasComparison, nil
}

// lockRatings locks the restaurants' rows in id order and returns their ratings by restaurant id.
func (repository repository) lockRatings(ctx context.Context, restaurantIDs ...uuid.UUID) (map[uuid.UUID]Rating, error) {
	var rows []struct {
		ID     uuid.UUID
		Rating Rating `gorm:"embedded"`
	}
	err := repository.db.Session(ctx).Raw(
		"SELECT id, elo, comparison_count FROM restaurants WHERE id = ANY(?) ORDER BY id FOR NO KEY UPDATE", pq.Array(restaurantIDs),
	).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("lock %d restaurants: %w", len(restaurantIDs), err)
	}
	ratings := make(map[uuid.UUID]Rating, len(rows))
	for _, row := range rows {
		ratings[row.ID] = row.Rating
	}
	return ratings, nil
}

func (repository repository) updateRating(ctx context.Context, restaurantID uuid.UUID, rating Rating) error {
	err := repository.db.Session(ctx).
		Exec("UPDATE restaurants SET elo = ?, comparison_count = ? WHERE id = ?", rating.Elo, rating.ComparisonCount, restaurantID).Error
	if err != nil {
		return fmt.Errorf("update rating of restaurant %s: %w", restaurantID, err)
	}
	return nil
}

func (repository repository) addToRankerCount(ctx context.Context, restaurantID uuid.UUID, delta int) error {
	err := repository.db.Session(ctx).Exec("UPDATE restaurants SET ranker_count = ranker_count + ? WHERE id = ?", delta, restaurantID).Error
	if err != nil {
		return fmt.Errorf("add %d to ranker count of restaurant %s: %w", delta, restaurantID, err)
	}
	return nil
}

func (repository repository) recountRankers(ctx context.Context, restaurantIDs []uuid.UUID) error {
	err := repository.db.Session(ctx).Exec(`
		UPDATE restaurants SET ranker_count = (
			SELECT count(*) FROM visits JOIN users ON users.id = visits.user_id
			WHERE visits.restaurant_id = restaurants.id AND visits.status = 'ranked' AND users.deleted_at IS NULL
		)
		WHERE id = ANY(?)`, pq.Array(restaurantIDs)).Error
	if err != nil {
		return fmt.Errorf("recount rankers of %d restaurants: %w", len(restaurantIDs), err)
	}
	return nil
}
