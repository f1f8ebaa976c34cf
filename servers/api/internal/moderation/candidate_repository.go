package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/geo"
)

type candidateRow struct {
	ID          uuid.UUID
	Pair        restaurantPair `gorm:"embedded"`
	DismissedAt *time.Time
}

// claimDuplicateChecks deletes up to limit pending checks and returns their restaurants. A rollback restores them.
func (repository repository) claimDuplicateChecks(ctx context.Context, limit int) ([]locatedRestaurant, error) {
	var subjects []locatedRestaurant
	err := repository.db.Session(ctx).Raw(`
		WITH claimed AS (
			DELETE FROM duplicate_checks
			WHERE restaurant_id = ANY(ARRAY(SELECT restaurant_id FROM duplicate_checks ORDER BY restaurant_id LIMIT ?))
			RETURNING restaurant_id
		)
		SELECT id, name, lat, lng FROM restaurants WHERE id = ANY(ARRAY(SELECT restaurant_id FROM claimed))`, limit).Scan(&subjects).Error
	if err != nil {
		return nil, fmt.Errorf("claim duplicate checks: %w", err)
	}
	return subjects, nil
}

// OFFSET 0 keeps the subquery a separate index scan for each subject.
const nearbyRestaurantsQuery = `
	SELECT subject.id AS subject_id, nearby.*
	FROM unnest(CAST(? AS uuid[]), CAST(? AS float8[]), CAST(? AS float8[]), CAST(? AS float8[]), CAST(? AS float8[]))
		subject (id, south, north, west, east)
	JOIN restaurants stored ON stored.id = subject.id AND stored.is_public
	CROSS JOIN LATERAL (
		SELECT id, name, lat, lng FROM restaurants
		WHERE lat BETWEEN subject.south AND subject.north AND lng BETWEEN subject.west AND subject.east
			AND is_public AND merged_into IS NULL AND id <> subject.id
		OFFSET 0
	) nearby`

// listNearbyRestaurants returns, for each public subject, the other public restaurants in the bounding box of radiusM.
func (repository repository) listNearbyRestaurants(ctx context.Context, subjects []locatedRestaurant, radiusM float64) (map[uuid.UUID][]locatedRestaurant, error) {
	var subjectIDs []uuid.UUID
	var souths, norths, wests, easts pq.Float64Array
	for _, subject := range subjects {
		box := geo.BoundingBox(subject.Point, radiusM)
		subjectIDs = append(subjectIDs, subject.ID)
		souths, norths = append(souths, box.South), append(norths, box.North)
		wests, easts = append(wests, box.West), append(easts, box.East)
	}
	var rows []struct {
		SubjectID uuid.UUID
		Nearby    locatedRestaurant `gorm:"embedded"`
	}
	err := repository.db.Session(ctx).Raw(nearbyRestaurantsQuery, pq.Array(subjectIDs), souths, norths, wests, easts).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list restaurants near %d subjects: %w", len(subjects), err)
	}
	nearbyBySubject := make(map[uuid.UUID][]locatedRestaurant, len(subjects))
	for _, row := range rows {
		nearbyBySubject[row.SubjectID] = append(nearbyBySubject[row.SubjectID], row.Nearby)
	}
	return nearbyBySubject, nil
}

// insertCandidates skips a pair that is already open or dismissed.
func (repository repository) insertCandidates(ctx context.Context, pairs []restaurantPair, now time.Time) error {
	firstIDs, secondIDs := make([]uuid.UUID, len(pairs)), make([]uuid.UUID, len(pairs))
	for index, pair := range pairs {
		firstIDs[index], secondIDs[index] = pair.FirstID, pair.SecondID
	}
	err := repository.db.Session(ctx).Exec(`
		INSERT INTO duplicate_candidates (first_id, second_id, created_at)
		SELECT least(first_id, second_id), greatest(first_id, second_id), ?
		FROM unnest(CAST(? AS uuid[]), CAST(? AS uuid[])) pair (first_id, second_id)
		ON CONFLICT DO NOTHING`, now, pq.Array(firstIDs), pq.Array(secondIDs)).Error
	if err != nil {
		return fmt.Errorf("insert %d duplicate candidates: %w", len(pairs), err)
	}
	return nil
}

func (repository repository) getCandidate(ctx context.Context, candidateID uuid.UUID) (candidateRow, error) {
	var candidate candidateRow
	result := repository.db.Session(ctx).Raw("SELECT * FROM duplicate_candidates WHERE id = ?", candidateID).Scan(&candidate)
	if result.Error != nil {
		return candidateRow{}, fmt.Errorf("get duplicate candidate %s: %w", candidateID, result.Error)
	}
	if result.RowsAffected == 0 {
		return candidateRow{}, newReportNotFoundError(candidateID)
	}
	return candidate, nil
}

// dismissPair dismisses the pair's candidate and resolves the reports that name the pair.
func (repository repository) dismissPair(ctx context.Context, pair restaurantPair, now time.Time) error {
	err := repository.db.Session(ctx).Exec(`
		WITH dismissed AS (
			UPDATE duplicate_candidates SET dismissed_at = @now
			WHERE first_id = ANY(@pairIDs) AND second_id = ANY(@pairIDs) AND dismissed_at IS NULL
		)
		UPDATE restaurant_reports SET resolved_at = @now
		WHERE restaurant_id = ANY(@pairIDs) AND duplicate_id = ANY(@pairIDs) AND resolved_at IS NULL`,
		map[string]any{"pairIDs": pq.Array([]uuid.UUID{pair.FirstID, pair.SecondID}), "now": now}).Error
	if err != nil {
		return fmt.Errorf("dismiss pair of restaurants %s and %s: %w", pair.FirstID, pair.SecondID, err)
	}
	return nil
}
