package ranking

import (
	"context"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

func (repository repository) lockUsers(ctx context.Context, userIDs []uuid.UUID) error {
	err := repository.db.Session(ctx).Exec("SELECT FROM users WHERE id = ANY(?) ORDER BY id FOR NO KEY UPDATE", pq.Array(userIDs)).Error
	if err != nil {
		return fmt.Errorf("lock %d users: %w", len(userIDs), err)
	}
	return nil
}

func (repository repository) lockActiveUser(ctx context.Context, userID uuid.UUID) (isActive bool, err error) {
	result := repository.db.Session(ctx).Exec("SELECT FROM users WHERE id = ? AND deleted_at IS NULL FOR NO KEY UPDATE", userID)
	if result.Error != nil {
		return false, fmt.Errorf("lock user %s: %w", userID, result.Error)
	}
	return result.RowsAffected > 0, nil
}

func (repository repository) listRankedVisitIDs(ctx context.Context, userID uuid.UUID) ([]uuid.UUID, error) {
	var visitIDs []uuid.UUID
	err := repository.db.Session(ctx).
		Raw("SELECT id FROM visits WHERE user_id = ? AND status = 'ranked' ORDER BY position", userID).Find(&visitIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list ranked visits of user %s: %w", userID, err)
	}
	return visitIDs, nil
}

// moveVisit ranks visit at position, and shifts the visits between its old and new position by one.
func (repository repository) moveVisit(ctx context.Context, visit visitRow, position int) error {
	// An unranked visit starts below every ranked one.
	oldPosition := math.MaxInt32
	if visit.Position != nil {
		oldPosition = *visit.Position
	}
	offset := 1
	if oldPosition < position {
		offset = -1
	}
	err := repository.db.Session(ctx).Exec(
		"UPDATE visits SET position = position + ? WHERE user_id = ? AND id <> ? AND position BETWEEN ? AND ?",
		offset, visit.UserID, visit.ID, min(oldPosition, position), max(oldPosition, position),
	).Error
	if err != nil {
		return fmt.Errorf("shift visits around position %d: %w", position, err)
	}
	return repository.updateVisit(ctx, visit.ID, map[string]any{"status": StatusRanked, "position": position})
}

func (repository repository) renumberRankings(ctx context.Context, userIDs []uuid.UUID) error {
	err := repository.db.Session(ctx).Exec(`
		UPDATE visits SET position = numbered.position
		FROM (
			SELECT id, row_number() OVER (PARTITION BY user_id ORDER BY position, id) AS position
			FROM visits WHERE user_id = ANY(?) AND status = 'ranked'
		) numbered
		WHERE visits.id = numbered.id AND visits.position <> numbered.position`, pq.Array(userIDs)).Error
	if err != nil {
		return fmt.Errorf("renumber %d rankings: %w", len(userIDs), err)
	}
	return nil
}

func (repository repository) findAppliedPosition(ctx context.Context, userID, mutationID uuid.UUID) (position int, isApplied bool, err error) {
	result := repository.db.Session(ctx).
		Raw("SELECT position FROM position_updates WHERE user_id = ? AND mutation_id = ?", userID, mutationID).Find(&position)
	if result.Error != nil {
		return 0, false, fmt.Errorf("find position update %s: %w", mutationID, result.Error)
	}
	return position, result.RowsAffected > 0, nil
}

func (repository repository) insertAppliedPosition(ctx context.Context, userID, mutationID uuid.UUID, position int, now time.Time) error {
	err := repository.db.Session(ctx).Exec(
		"INSERT INTO position_updates (user_id, mutation_id, position, created_at) VALUES (?, ?, ?, ?)",
		userID, mutationID, position, now,
	).Error
	if err != nil {
		return fmt.Errorf("insert position update %s: %w", mutationID, err)
	}
	return nil
}
