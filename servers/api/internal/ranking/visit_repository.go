package ranking

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/database"
)

type repository struct {
	db *database.DB
}

// visitRow holds the columns of a visit that the rules read.
type visitRow struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	RestaurantID uuid.UUID
	Status       Status
	Position     *int
	MergedInto   *uuid.UUID
}

// visitDetailRow is a row of visitDetailsQuery.
type visitDetailRow struct {
	ID           uuid.UUID
	RestaurantID uuid.UUID
	Status       Status
	Position     *int
	Note         string
	PhotoURL     *string
	Memo         string
	DishIDs      pq.StringArray `gorm:"column:dish_ids;type:text[]"`
	HasPost      bool
	CreatedAt    time.Time
}

func (row visitDetailRow) toVisit(restaurant catalog.Summary) Visit {
	// Sorting here costs far less than one ORDER BY per row in the query.
	slices.Sort(row.DishIDs)
	return Visit{
		ID:         row.ID,
		Restaurant: restaurant,
		Status:     row.Status,
		Position:   row.Position,
		Note:       row.Note,
		PhotoURL:   row.PhotoURL,
		Memo:       row.Memo,
		DishIDs:    row.DishIDs,
		HasPost:    row.HasPost,
		CreatedAt:  row.CreatedAt,
	}
}

const visitDetailsQuery = `
	SELECT id, restaurant_id, status, position, note, photo_url, memo, created_at,
		ARRAY(SELECT dish_id FROM visit_dishes WHERE visit_id = visits.id) AS dish_ids,
		id IN (SELECT visit_id FROM posts WHERE user_id = @userID AND status <> 'deleted') AS has_post
	FROM visits WHERE user_id = @userID `

func (repository repository) listVisitDetails(ctx context.Context, userID uuid.UUID) ([]visitDetailRow, error) {
	var rows []visitDetailRow
	query := visitDetailsQuery + "AND status <> 'removed' ORDER BY position NULLS LAST, created_at DESC, id"
	if err := repository.db.Session(ctx).Raw(query, map[string]any{"userID": userID}).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list visits of user %s: %w", userID, err)
	}
	return rows, nil
}

func (repository repository) getVisitDetail(ctx context.Context, userID, visitID uuid.UUID) (visitDetailRow, error) {
	var row visitDetailRow
	arguments := map[string]any{"userID": userID, "visitID": visitID}
	if err := repository.db.Session(ctx).Raw(visitDetailsQuery+"AND id = @visitID", arguments).Find(&row).Error; err != nil {
		return visitDetailRow{}, fmt.Errorf("get visit %s: %w", visitID, err)
	}
	return row, nil
}

func (repository repository) findVisit(ctx context.Context, userID, visitID uuid.UUID) (visit visitRow, isFound bool, err error) {
	result := repository.db.Session(ctx).Raw(`
		SELECT id, user_id, restaurant_id, status, position, merged_into FROM visits
		WHERE id = ? AND user_id = ?`, visitID, userID).Find(&visit)
	if result.Error != nil {
		return visitRow{}, false, fmt.Errorf("find visit %s: %w", visitID, result.Error)
	}
	return visit, result.RowsAffected > 0, nil
}

// listMergedVisitIDs returns the user's visits to restaurantID that a merge replaced.
func (repository repository) listMergedVisitIDs(ctx context.Context, userID, restaurantID uuid.UUID) ([]uuid.UUID, error) {
	var visitIDs []uuid.UUID
	err := repository.db.Session(ctx).
		Raw("SELECT id FROM visits WHERE restaurant_id = ? AND user_id = ? AND merged_into IS NOT NULL", restaurantID, userID).Find(&visitIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list merged visits to restaurant %s: %w", restaurantID, err)
	}
	return visitIDs, nil
}

func (repository repository) hasAnyVisit(ctx context.Context, userID, restaurantID uuid.UUID) (bool, error) {
	var hasVisit bool
	err := repository.db.Session(ctx).
		Raw("SELECT EXISTS (SELECT FROM visits WHERE restaurant_id = ? AND user_id = ?)", restaurantID, userID).Find(&hasVisit).Error
	if err != nil {
		return false, fmt.Errorf("look up visit to restaurant %s: %w", restaurantID, err)
	}
	return hasVisit, nil
}

func (repository repository) findOrCreateVisit(ctx context.Context, userID, restaurantID uuid.UUID, now time.Time) (visitRow, error) {
	var visit visitRow
	// The no-op update makes RETURNING yield the existing row.
	err := repository.db.Session(ctx).Raw(`
		INSERT INTO visits (user_id, restaurant_id, status, created_at) VALUES (?, ?, 'unranked', ?)
		ON CONFLICT (user_id, restaurant_id) WHERE status <> 'removed' DO UPDATE SET status = visits.status
		RETURNING id, user_id, restaurant_id, status, position, merged_into`, userID, restaurantID, now).Find(&visit).Error
	if err != nil {
		return visitRow{}, fmt.Errorf("find or create visit to restaurant %s: %w", restaurantID, err)
	}
	return visit, nil
}

func (repository repository) insertUnrankedVisits(ctx context.Context, userID uuid.UUID, visits []UnrankedVisit, now time.Time) (int, error) {
	restaurantIDs, memos := make([]uuid.UUID, len(visits)), make([]string, len(visits))
	for index, visit := range visits {
		restaurantIDs[index], memos[index] = visit.RestaurantID, visit.Memo
	}
	var createdCount int
	err := repository.db.Session(ctx).Raw(`
		WITH resolved AS (
			SELECT coalesce(restaurant.merged_into, restaurant.id) AS restaurant_id, max(requested.memo) AS memo
			FROM unnest(CAST(@restaurantIDs AS uuid[]), CAST(@memos AS text[])) AS requested (restaurant_id, memo)
			JOIN restaurants restaurant ON restaurant.id = requested.restaurant_id
			GROUP BY 1
		), filled AS (
			UPDATE visits SET memo = resolved.memo FROM resolved
			WHERE visits.user_id = @userID AND visits.restaurant_id = resolved.restaurant_id
				AND visits.status <> 'removed' AND visits.memo = '' AND resolved.memo <> ''
		), created AS (
			INSERT INTO visits (user_id, restaurant_id, status, memo, created_at)
			SELECT @userID, restaurant_id, 'unranked', memo, @now FROM resolved
			ON CONFLICT (user_id, restaurant_id) WHERE status <> 'removed' DO NOTHING
			RETURNING id
		)
		SELECT count(*) FROM created`,
		map[string]any{"userID": userID, "restaurantIDs": pq.Array(restaurantIDs), "memos": pq.Array(memos), "now": now},
	).Find(&createdCount).Error
	if err != nil {
		return 0, fmt.Errorf("insert %d unranked visits: %w", len(visits), err)
	}
	return createdCount, nil
}

func (repository repository) updateVisit(ctx context.Context, visitID uuid.UUID, columns map[string]any) error {
	if err := repository.db.Session(ctx).Table("visits").Where("id = ?", visitID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update visit %s: %w", visitID, err)
	}
	return nil
}

// markVisitRemoved also erases the text and the photo reference, which the user can no longer reach.
func (repository repository) markVisitRemoved(ctx context.Context, visitID uuid.UUID) error {
	return repository.updateVisit(ctx, visitID, map[string]any{"status": StatusRemoved, "position": nil, "note": "", "memo": "", "photo_url": nil})
}
