package moderation

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// statement is one step of a merge. Its description completes an error message.
type statement struct {
	description string
	sql         string
}

// A better position is kept before a worse one, a ranked visit before an unranked one, and else the survivor's.
const sharedVisitsQuery = `
	SELECT user_id, visit_ids[1] AS kept_id, visit_ids[2] AS removed_id
	FROM (
		SELECT user_id, array_agg(id ORDER BY position NULLS LAST, restaurant_id = @duplicateID) AS visit_ids
		FROM visits WHERE restaurant_id IN (@survivorID, @duplicateID) AND status <> 'removed'
		GROUP BY user_id HAVING count(*) = 2
	) shared`

const visitPairs = "unnest(CAST(@keptIDs AS uuid[]), CAST(@removedIDs AS uuid[])) pair (kept_id, removed_id)"

var sharedVisitStatements = []statement{
	{"fill kept visits", `
		UPDATE visits kept SET
			note = coalesce(nullif(kept.note, ''), removed.note),
			memo = coalesce(nullif(kept.memo, ''), removed.memo),
			photo_url = coalesce(kept.photo_url, removed.photo_url)
		FROM ` + visitPairs + ` JOIN visits removed ON removed.id = pair.removed_id
		WHERE kept.id = pair.kept_id`},
	// A visit with more dishes than the 10 that openapi.yaml accepts could not be saved again.
	{"add dishes to kept visits", `
		INSERT INTO visit_dishes (visit_id, dish_id)
		SELECT pair.kept_id, dish_id FROM ` + visitPairs + `, LATERAL (
			SELECT dish_id FROM visit_dishes WHERE visit_id IN (pair.kept_id, pair.removed_id)
			GROUP BY dish_id ORDER BY bool_or(visit_id = pair.kept_id) DESC, dish_id LIMIT 10
		) combined
		ON CONFLICT DO NOTHING`},
	{"drop deleted posts of kept visits", `
		DELETE FROM posts USING ` + visitPairs + `
		WHERE posts.visit_id = pair.kept_id AND posts.status = 'deleted'
			AND EXISTS (SELECT FROM posts WHERE visit_id = pair.removed_id AND status <> 'deleted')`},
	{"fill posts of kept visits", `
		UPDATE posts SET visit_id = pair.kept_id FROM ` + visitPairs + `
		WHERE posts.visit_id = pair.removed_id AND posts.status <> 'deleted'
			AND NOT EXISTS (SELECT FROM posts WHERE visit_id = pair.kept_id)`},
	{"remove other visits", `
		UPDATE visits SET status = 'removed', position = NULL, merged_into = pair.kept_id
		FROM ` + visitPairs + ` WHERE visits.id = pair.removed_id`},
}

// combineSharedVisits leaves one active visit to each user who has one at both restaurants, and returns those users.
func (repository repository) combineSharedVisits(ctx context.Context, merge Merge) ([]uuid.UUID, error) {
	var rows []struct{ UserID, KeptID, RemovedID uuid.UUID }
	if err := repository.db.Session(ctx).Raw(sharedVisitsQuery, merge.toArguments()).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list visits shared with restaurant %s: %w", merge.DuplicateID, err)
	}
	var userIDs, keptIDs, removedIDs []uuid.UUID
	for _, row := range rows {
		userIDs, keptIDs, removedIDs = append(userIDs, row.UserID), append(keptIDs, row.KeptID), append(removedIDs, row.RemovedID)
	}
	arguments := map[string]any{"keptIDs": pq.Array(keptIDs), "removedIDs": pq.Array(removedIDs)}
	return userIDs, repository.executeStatements(ctx, sharedVisitStatements, arguments)
}

var referenceStatements = []statement{
	{"move visits", "UPDATE visits SET restaurant_id = @survivorID WHERE restaurant_id = @duplicateID"},
	{"move posts", "UPDATE posts SET restaurant_id = @survivorID WHERE restaurant_id = @duplicateID"},
	{"move comparisons", `
		UPDATE comparisons SET
			winner_id = CASE WHEN winner_id = @duplicateID THEN @survivorID ELSE winner_id END,
			loser_id = CASE WHEN loser_id = @duplicateID THEN @survivorID ELSE loser_id END,
			is_counted = is_counted AND @survivorID NOT IN (winner_id, loser_id)
		WHERE winner_id = @duplicateID OR loser_id = @duplicateID`},
	{"move favourites", `
		WITH moved AS (DELETE FROM favourites WHERE restaurant_id = @duplicateID RETURNING *)
		INSERT INTO favourites (user_id, restaurant_id, created_at) SELECT user_id, @survivorID, created_at FROM moved
		ON CONFLICT DO NOTHING`},
	{"move private names", `
		WITH moved AS (DELETE FROM private_restaurant_names WHERE restaurant_id = @duplicateID RETURNING *)
		INSERT INTO private_restaurant_names (user_id, restaurant_id, name) SELECT user_id, @survivorID, name FROM moved
		ON CONFLICT DO NOTHING`},
	{"move provider ids", "UPDATE restaurant_provider_ids SET restaurant_id = @survivorID WHERE restaurant_id = @duplicateID"},
	{"move import links", "UPDATE import_links SET restaurant_id = @survivorID WHERE restaurant_id = @duplicateID"},
	{"delete tags", "DELETE FROM dish_tags WHERE restaurant_id = @duplicateID"},
	// The duplicate's pin is no longer shown, and a user has at most one open report for each problem.
	{"resolve answered reports", `
		UPDATE restaurant_reports report SET resolved_at = @now
		WHERE resolved_at IS NULL AND restaurant_id IN (@survivorID, @duplicateID) AND (
			problem = 'duplicate' AND (duplicate_id IS NULL OR duplicate_id IN (@survivorID, @duplicateID))
			OR restaurant_id = @duplicateID AND problem = 'wrong_pin'
		)`},
	{"resolve repeated reports", `
		UPDATE restaurant_reports report SET resolved_at = @now
		WHERE resolved_at IS NULL AND restaurant_id = @duplicateID AND EXISTS (
			SELECT FROM restaurant_reports
			WHERE resolved_at IS NULL AND restaurant_id = @survivorID AND user_id = report.user_id AND problem = report.problem
		)`},
	{"move reports", "UPDATE restaurant_reports SET restaurant_id = @survivorID WHERE restaurant_id = @duplicateID"},
	{"move reported duplicates", "UPDATE restaurant_reports SET duplicate_id = @survivorID WHERE duplicate_id = @duplicateID"},
	{"move duplicate candidates", `
		WITH moved AS (
			DELETE FROM duplicate_candidates WHERE first_id = @duplicateID OR second_id = @duplicateID
			RETURNING CASE WHEN first_id = @duplicateID THEN second_id ELSE first_id END AS other_id, created_at, dismissed_at
		)
		INSERT INTO duplicate_candidates (first_id, second_id, created_at, dismissed_at)
		SELECT least(other_id, @survivorID), greatest(other_id, @survivorID), created_at, dismissed_at
		FROM moved WHERE other_id <> @survivorID
		ON CONFLICT (first_id, second_id) DO UPDATE SET dismissed_at = coalesce(duplicate_candidates.dismissed_at, excluded.dismissed_at)`},
	{"delete pending duplicate check", "DELETE FROM duplicate_checks WHERE restaurant_id = @duplicateID"},
	{"mark restaurants merged", `
		UPDATE restaurants SET merged_into = @survivorID, ranker_count = 0, comparison_count = 0, dish_ids = '{}'
		WHERE id = @duplicateID OR merged_into = @duplicateID`},
}

// moveReferences points every row that refers to the duplicate at the survivor. It needs combineSharedVisits first.
func (repository repository) moveReferences(ctx context.Context, merge Merge, now time.Time) error {
	arguments := merge.toArguments()
	arguments["now"] = now
	return repository.executeStatements(ctx, referenceStatements, arguments)
}

func (repository repository) executeStatements(ctx context.Context, statements []statement, arguments map[string]any) error {
	for _, step := range statements {
		if err := repository.db.Session(ctx).Exec(step.sql, arguments).Error; err != nil {
			return fmt.Errorf("%s: %w", step.description, err)
		}
	}
	return nil
}
