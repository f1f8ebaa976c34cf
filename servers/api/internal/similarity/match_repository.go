package similarity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

type userRanking struct {
	UserID        uuid.UUID
	RestaurantIDs []uuid.UUID
}

// listRankings returns up to limit users after afterUserID. A deleted or suspended user's ranking is empty.
func (repository repository) listRankings(ctx context.Context, afterUserID uuid.UUID, limit int) ([]userRanking, error) {
	rows, err := repository.db.Session(ctx).Raw(`
		SELECT id, ARRAY(
			SELECT restaurant_id FROM visits
			WHERE user_id = users.id AND status = 'ranked' AND users.deleted_at IS NULL AND users.suspended_at IS NULL
			ORDER BY position
		)
		FROM users WHERE id > ? ORDER BY id LIMIT ?`, afterUserID, limit).Rows()
	if err != nil {
		return nil, fmt.Errorf("list rankings after user %s: %w", afterUserID, err)
	}
	defer rows.Close()

	var rankings []userRanking
	for rows.Next() {
		var ranking userRanking
		if err := rows.Scan(&ranking.UserID, pq.Array(&ranking.RestaurantIDs)); err != nil {
			return nil, fmt.Errorf("scan ranking: %w", err)
		}
		rankings = append(rankings, ranking)
	}
	return rankings, rows.Err()
}

type candidate struct {
	OtherID   uuid.UUID
	Positions pq.Int32Array `gorm:"type:integer[]"`
}

// listCandidates returns the active users who share at least MinOverlap restaurants with userID.
func (repository repository) listCandidates(ctx context.Context, userID uuid.UUID) ([]candidate, error) {
	var candidates []candidate
	// The subquery reads only an index, so the table is read only for the few users with enough overlap.
	// Its count includes visits that are not ranked, and DISTINCT drops the repeats that removed ones cause.
	err := repository.db.Session(ctx).Raw(`
		SELECT shared.other_id, array_agg(shared.own_position ORDER BY other.position) AS positions
		FROM (
			SELECT DISTINCT other_id, restaurant_id, own_position FROM (
				SELECT other.user_id AS other_id, own.restaurant_id, own.position AS own_position,
					count(*) OVER (PARTITION BY other.user_id) AS visit_count
				FROM visits own JOIN visits other ON other.restaurant_id = own.restaurant_id AND other.user_id <> own.user_id
				WHERE own.user_id = @userID AND own.status = 'ranked'
			) visited
			WHERE visit_count >= @minOverlap
		) shared
		JOIN visits other ON other.user_id = shared.other_id AND other.restaurant_id = shared.restaurant_id AND other.status = 'ranked'
		WHERE NOT EXISTS (SELECT FROM hidden_users(@guestID) WHERE hidden_id = shared.other_id)
		GROUP BY shared.other_id HAVING count(*) >= @minOverlap`,
		map[string]any{"userID": userID, "guestID": uuid.Nil, "minOverlap": MinOverlap}).Find(&candidates).Error
	if err != nil {
		return nil, fmt.Errorf("list similarity candidates of user %s: %w", userID, err)
	}
	return candidates, nil
}

// lockMatches excludes other writers of these users' matches until the transaction ends.
func (repository repository) lockMatches(ctx context.Context, userIDs []uuid.UUID) error {
	err := repository.db.Session(ctx).Exec(`
		SELECT pg_advisory_xact_lock(hashtextextended('similarity:' || user_id, 0))
		FROM unnest(CAST(? AS uuid[])) user_id`, pq.Array(userIDs)).Error
	if err != nil {
		return fmt.Errorf("lock matches of %d users: %w", len(userIDs), err)
	}
	return nil
}

func (repository repository) listUsersComputedAfter(ctx context.Context, userIDs []uuid.UUID, since time.Time) ([]uuid.UUID, error) {
	var newerUserIDs []uuid.UUID
	err := repository.db.Session(ctx).Raw(
		"SELECT DISTINCT user_id FROM similarities WHERE user_id = ANY(?) AND computed_at > ?", pq.Array(userIDs), since,
	).Find(&newerUserIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list users with newer matches: %w", err)
	}
	return newerUserIDs, nil
}

// replaceMatches stores each user's matches, which are sorted best first. It omits users who were purged meanwhile.
func (repository repository) replaceMatches(ctx context.Context, matchesByUser map[uuid.UUID][]Match, computedAt time.Time) error {
	var replacedUserIDs, userIDs, otherIDs []uuid.UUID
	var scores []float64
	var overlaps, ranks []int64
	for userID, matches := range matchesByUser {
		replacedUserIDs = append(replacedUserIDs, userID)
		for index, match := range matches {
			userIDs, otherIDs = append(userIDs, userID), append(otherIDs, match.OtherID)
			scores, overlaps, ranks = append(scores, match.Score), append(overlaps, int64(match.Overlap)), append(ranks, int64(index+1))
		}
	}

	session := repository.db.Session(ctx)
	if err := session.Exec("DELETE FROM similarities WHERE user_id = ANY(?)", pq.Array(replacedUserIDs)).Error; err != nil {
		return fmt.Errorf("delete matches of %d users: %w", len(replacedUserIDs), err)
	}
	err := session.Exec(`
		INSERT INTO similarities (user_id, other_id, score, overlap, rank, computed_at)
		SELECT match.*, ?
		FROM unnest(CAST(? AS uuid[]), CAST(? AS uuid[]), CAST(? AS float8[]), CAST(? AS integer[]), CAST(? AS integer[]))
			AS match (user_id, other_id, score, overlap, rank)
		WHERE user_id IN (SELECT id FROM users) AND other_id IN (SELECT id FROM users)`,
		computedAt, pq.Array(userIDs), pq.Array(otherIDs), pq.Array(scores), pq.Array(overlaps), pq.Array(ranks)).Error
	if err != nil {
		return fmt.Errorf("insert %d matches: %w", len(userIDs), err)
	}
	return nil
}
