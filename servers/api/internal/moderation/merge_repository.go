package moderation

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/ranking"
)

func (merge Merge) toArguments() map[string]any {
	return map[string]any{"survivorID": merge.SurvivorID, "duplicateID": merge.DuplicateID}
}

const mergeEffectsQuery = `
	WITH ranker AS (
		SELECT count(*) AS visit_count FROM visits JOIN users ON users.id = visits.user_id
		WHERE restaurant_id IN (@survivorID, @duplicateID) AND status = 'ranked' AND users.deleted_at IS NULL
		GROUP BY user_id
	), comparison AS (
		SELECT @survivorID IN (winner_id, loser_id) AS is_between_both FROM comparisons
		WHERE is_counted AND (winner_id = @duplicateID OR loser_id = @duplicateID)
	)
	SELECT
		(SELECT count(*) FROM visits WHERE restaurant_id = @duplicateID AND status <> 'removed') AS moved_visit_count,
		(SELECT count(*) FROM favourites WHERE restaurant_id = @duplicateID) AS moved_favourite_count,
		(SELECT count(*) FROM comparison WHERE NOT is_between_both) AS moved_comparison_count,
		(SELECT count(*) FROM comparison WHERE is_between_both) AS voided_comparison_count,
		(SELECT count(*) FROM ranker WHERE visit_count = 2) AS shared_ranker_count,
		(SELECT count(*) FROM ranker) AS resulting_ranker_count`

func (repository repository) countMergeEffects(ctx context.Context, merge Merge) (MergeCounts, error) {
	var counts MergeCounts
	if err := repository.db.Session(ctx).Raw(mergeEffectsQuery, merge.toArguments()).Scan(&counts).Error; err != nil {
		return MergeCounts{}, fmt.Errorf("count effects of merging restaurant %s: %w", merge.DuplicateID, err)
	}
	return counts, nil
}

// listVisitorIDs includes users with a removed visit, who can still send a queued comparison.
func (repository repository) listVisitorIDs(ctx context.Context, restaurantID uuid.UUID) ([]uuid.UUID, error) {
	var visitorIDs []uuid.UUID
	err := repository.db.Session(ctx).Raw("SELECT DISTINCT user_id FROM visits WHERE restaurant_id = ?", restaurantID).Scan(&visitorIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list visitors of restaurant %s: %w", restaurantID, err)
	}
	return visitorIDs, nil
}

func (repository repository) hasVisitorOutside(ctx context.Context, restaurantID uuid.UUID, visitorIDs []uuid.UUID) (bool, error) {
	var hasVisitor bool
	err := repository.db.Session(ctx).Raw(`
		SELECT EXISTS (SELECT user_id FROM visits WHERE restaurant_id = ? EXCEPT SELECT unnest(CAST(? AS uuid[])))`,
		restaurantID, pq.Array(visitorIDs)).Scan(&hasVisitor).Error
	if err != nil {
		return false, fmt.Errorf("look up new visitors of restaurant %s: %w", restaurantID, err)
	}
	return hasVisitor, nil
}

// lockMergedRestaurants uses FOR UPDATE, which also blocks the insertion of any row that refers to either restaurant.
func (repository repository) lockMergedRestaurants(ctx context.Context, merge Merge) error {
	err := repository.db.Session(ctx).
		Exec("SELECT FROM restaurants WHERE id IN (@survivorID, @duplicateID) ORDER BY id FOR UPDATE", merge.toArguments()).Error
	if err != nil {
		return fmt.Errorf("lock restaurants %s and %s: %w", merge.SurvivorID, merge.DuplicateID, err)
	}
	return nil
}

func (repository repository) listCountedComparisons(ctx context.Context, restaurantID uuid.UUID) ([]replayedComparison, error) {
	var comparisons []replayedComparison
	err := repository.db.Session(ctx).Raw(`
		SELECT id, user_id, tie AS is_tie, created_at, winner_id = @restaurantID AS is_winner,
			CASE WHEN winner_id = @restaurantID THEN loser_id ELSE winner_id END AS opponent_id,
			CASE WHEN winner_id = @restaurantID THEN loser_elo_before ELSE winner_elo_before END AS opponent_elo
		FROM comparisons WHERE is_counted AND (winner_id = @restaurantID OR loser_id = @restaurantID)
		ORDER BY sequence_number`, map[string]any{"restaurantID": restaurantID}).Scan(&comparisons).Error
	if err != nil {
		return nil, fmt.Errorf("list counted comparisons of restaurant %s: %w", restaurantID, err)
	}
	return comparisons, nil
}

func (repository repository) saveReplay(ctx context.Context, restaurantID uuid.UUID, rating ranking.Rating, repeatedIDs []uuid.UUID) error {
	err := repository.db.Session(ctx).Exec(`
		WITH repeated AS (UPDATE comparisons SET is_counted = false WHERE id = ANY(?))
		UPDATE restaurants SET elo = ?, comparison_count = ? WHERE id = ?`,
		pq.Array(repeatedIDs), rating.Elo, rating.ComparisonCount, restaurantID).Error
	if err != nil {
		return fmt.Errorf("save replayed rating of restaurant %s: %w", restaurantID, err)
	}
	return nil
}
