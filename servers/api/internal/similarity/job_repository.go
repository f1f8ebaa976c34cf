package similarity

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

// counters decide when a user's matches are due.
type counters struct {
	ComparisonCount   int
	HasMinimumRanking bool
}

func (repository repository) lockCounters(ctx context.Context, userID uuid.UUID) (counters, error) {
	var userCounters counters
	// The no-op update locks and returns an existing row.
	err := repository.db.Session(ctx).Raw(`
		INSERT INTO similarity_counters (user_id) VALUES (?)
		ON CONFLICT (user_id) DO UPDATE SET user_id = excluded.user_id
		RETURNING comparison_count, has_minimum_ranking`, userID).Find(&userCounters).Error
	if err != nil {
		return counters{}, fmt.Errorf("lock similarity counters of user %s: %w", userID, err)
	}
	return userCounters, nil
}

func (repository repository) saveCounters(ctx context.Context, userID uuid.UUID, userCounters counters) error {
	err := repository.db.Session(ctx).Exec(
		"UPDATE similarity_counters SET comparison_count = ?, has_minimum_ranking = ? WHERE user_id = ?",
		userCounters.ComparisonCount, userCounters.HasMinimumRanking, userID).Error
	if err != nil {
		return fmt.Errorf("save similarity counters of user %s: %w", userID, err)
	}
	return nil
}

func (repository repository) enqueueJob(ctx context.Context, userID uuid.UUID) error {
	if err := repository.db.Session(ctx).Exec("INSERT INTO similarity_jobs (user_id) VALUES (?)", userID).Error; err != nil {
		return fmt.Errorf("enqueue similarity job of user %s: %w", userID, err)
	}
	return nil
}

// claimJobs deletes the oldest unclaimed job and the same user's other ones. A rollback restores them.
func (repository repository) claimJobs(ctx context.Context) (userID uuid.UUID, isFound bool, err error) {
	var userIDs []uuid.UUID
	err = repository.db.Session(ctx).Raw(`
		DELETE FROM similarity_jobs WHERE id IN (
			SELECT id FROM similarity_jobs
			WHERE user_id = (SELECT user_id FROM similarity_jobs ORDER BY id LIMIT 1 FOR UPDATE SKIP LOCKED)
			FOR UPDATE SKIP LOCKED
		)
		RETURNING user_id`).Find(&userIDs).Error
	if err != nil {
		return uuid.Nil, false, fmt.Errorf("claim similarity jobs: %w", err)
	}
	if len(userIDs) == 0 {
		return uuid.Nil, false, nil
	}
	return userIDs[0], true, nil
}
