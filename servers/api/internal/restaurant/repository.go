package restaurant

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/matching"
)

const insertBatchSize = 500

type repository struct {
	db *database.DB
}

func (repository repository) insert(ctx context.Context, records []record, createdAt time.Time) error {
	type row struct {
		Record    record `gorm:"embedded"`
		CreatedAt time.Time
	}
	rows := make([]row, len(records))
	for index, created := range records {
		rows[index] = row{Record: created, CreatedAt: createdAt}
	}
	if err := repository.db.Session(ctx).Table("restaurants").CreateInBatches(rows, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %d restaurants: %w", len(rows), err)
	}
	return nil
}

func (repository repository) countCreatedByHand(ctx context.Context, userID uuid.UUID, since time.Time) (int, error) {
	var createdCount int
	err := repository.db.Session(ctx).Raw(`
		SELECT count(*) FROM restaurants WHERE created_by = ? AND created_at > ? AND NOT is_imported`,
		userID, since).Find(&createdCount).Error
	if err != nil {
		return 0, fmt.Errorf("count restaurants created by user %s: %w", userID, err)
	}
	return createdCount, nil
}

func (repository repository) lock(ctx context.Context, restaurantID uuid.UUID) (record, error) {
	var stored record
	err := repository.db.Session(ctx).Table("restaurants").Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Take(&stored, "id = ?", restaurantID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return record{}, catalog.NewNotFoundError(restaurantID)
	}
	if err != nil {
		return record{}, fmt.Errorf("lock restaurant %s: %w", restaurantID, err)
	}
	return stored, nil
}

func (repository repository) update(ctx context.Context, stored record) error {
	// Select("*") makes GORM write false and empty values too.
	err := repository.db.Session(ctx).Table("restaurants").Select("*").Omit("id", "created_by").
		Where("id = ?", stored.ID).Updates(stored).Error
	if err != nil {
		return fmt.Errorf("update restaurant %s: %w", stored.ID, err)
	}
	return nil
}

// findPrivateName returns nil if the user has no name for the restaurant.
func (repository repository) findPrivateName(ctx context.Context, userID, restaurantID uuid.UUID) (*string, error) {
	var names []string
	err := repository.db.Session(ctx).Raw(`
		SELECT name FROM private_restaurant_names WHERE user_id = ? AND restaurant_id = ?`,
		userID, restaurantID).Find(&names).Error
	if err != nil {
		return nil, fmt.Errorf("find private name of restaurant %s: %w", restaurantID, err)
	}
	if len(names) == 0 {
		return nil, nil
	}
	return &names[0], nil
}

func (repository repository) getStatistics(ctx context.Context, viewerID, restaurantID uuid.UUID) (Statistics, error) {
	var statistics Statistics
	err := repository.db.Session(ctx).Raw(`
		SELECT elo, comparison_count,
			CASE WHEN is_eligible THEN (
				SELECT count(*) + 1 FROM restaurants rival
				WHERE rival.is_eligible AND rival.city = restaurant.city AND rival.category = restaurant.category
					AND rival.elo >= restaurant.elo
					AND (rival.elo, rival.ranker_count, restaurant.id) > (restaurant.elo, restaurant.ranker_count, rival.id)
			) END AS category_rank,
			EXISTS (SELECT FROM favourites WHERE user_id = ? AND restaurant_id = restaurant.id) AS is_favourite
		FROM restaurants restaurant
		WHERE id = ?`, viewerID, restaurantID).Find(&statistics).Error
	if err != nil {
		return Statistics{}, fmt.Errorf("get statistics of restaurant %s: %w", restaurantID, err)
	}
	return statistics, nil
}

// listCandidates returns the restaurants in box that the viewer may see, under the names that the viewer sees.
func (repository repository) listCandidates(ctx context.Context, viewerID uuid.UUID, box geo.Box) ([]matching.Candidate, error) {
	var rows []struct {
		ID    string
		Name  *string
		Point geo.Point `gorm:"embedded"`
	}
	arguments := toBoxArguments(box)
	arguments["viewerID"] = viewerID
	err := repository.db.Session(ctx).Raw(`
		SELECT id, lat, lng, CASE WHEN is_public THEN name ELSE (
			SELECT name FROM private_restaurant_names WHERE restaurant_id = restaurants.id AND user_id = @viewerID
		) END AS name
		FROM restaurants
		WHERE lat BETWEEN @south AND @north AND lng BETWEEN @west AND @east AND merged_into IS NULL`, arguments).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list duplicate candidates: %w", err)
	}
	var candidates []matching.Candidate
	for _, row := range rows {
		if row.Name != nil {
			candidates = append(candidates, matching.Candidate{ID: row.ID, Name: *row.Name, Position: row.Point})
		}
	}
	return candidates, nil
}

// toBoxArguments returns the named query arguments south, west, north and east.
func toBoxArguments(box geo.Box) map[string]any {
	return map[string]any{"south": box.South, "west": box.West, "north": box.North, "east": box.East}
}
