package importer

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/importer/savedlist"
)

const saveBatchSize = 2000

type itemRepository struct {
	db *database.DB
}

func (repository itemRepository) listByJob(ctx context.Context, jobID uuid.UUID) ([]*Item, error) {
	return repository.query(ctx, "SELECT * FROM import_items WHERE job_id = ? ORDER BY index", jobID)
}

func (repository itemRepository) listByIndex(ctx context.Context, jobID uuid.UUID, indexes []int) ([]*Item, error) {
	return repository.query(ctx, "SELECT * FROM import_items WHERE job_id = ? AND index = ANY(CAST(? AS bigint[])) ORDER BY index", jobID, pq.Array(indexes))
}

// listPending returns the oldest pending items of all the user's jobs, at most one full list's worth.
func (repository itemRepository) listPending(ctx context.Context, userID uuid.UUID) ([]*Item, error) {
	return repository.query(ctx, `
		SELECT item.* FROM import_jobs job JOIN import_items item ON item.job_id = job.id
		WHERE job.user_id = ? AND item.state = 'pending'
		ORDER BY job.sequence_number, item.index LIMIT ?`, userID, savedlist.MaxItemCount)
}

// listPendingLinkKeys returns the link keys that are pending in the user's jobs other than jobID.
func (repository itemRepository) listPendingLinkKeys(ctx context.Context, userID, jobID uuid.UUID) (linkKeys []string, err error) {
	err = repository.db.Session(ctx).Raw(`
		SELECT item.link_key FROM import_jobs job JOIN import_items item ON item.job_id = job.id
		WHERE job.user_id = ? AND job.id <> ? AND item.state = 'pending'`, userID, jobID).Scan(&linkKeys).Error
	return linkKeys, err
}

// transferPending makes each pending item of jobID pending in the oldest other job that confirmed the same item.
func (repository itemRepository) transferPending(ctx context.Context, userID, jobID uuid.UUID) error {
	err := repository.db.Session(ctx).Exec(`
		UPDATE import_items SET state = 'pending' WHERE (job_id, index) IN (
			SELECT DISTINCT ON (item.link_key) item.job_id, item.index
			FROM import_jobs job JOIN import_items item ON item.job_id = job.id
			WHERE job.user_id = @userID AND job.id <> @jobID AND item.state = 'resolved' AND item.match_id IS NULL
				AND item.link_key IN (SELECT link_key FROM import_items WHERE job_id = @jobID AND state = 'pending')
			ORDER BY item.link_key, job.sequence_number
		)`, map[string]any{"userID": userID, "jobID": jobID}).Error
	if err != nil {
		return fmt.Errorf("transfer pending items of import %s: %w", jobID, err)
	}
	return nil
}

// save inserts items, or updates the columns that review and matching change.
func (repository itemRepository) save(ctx context.Context, items []*Item) error {
	for batch := range slices.Chunk(items, saveBatchSize) {
		rows := make([]itemRow, len(batch))
		for offset, item := range batch {
			rows[offset] = toItemRow(item)
		}
		rowsJSON, err := json.Marshal(rows)
		if err != nil {
			return fmt.Errorf("encode %d import items: %w", len(rows), err)
		}
		err = repository.db.Session(ctx).Exec(`
			INSERT INTO import_items SELECT * FROM json_populate_recordset(NULL::import_items, ?)
			ON CONFLICT (job_id, index) DO UPDATE SET
				lat = excluded.lat, lng = excluded.lng, match_id = excluded.match_id,
				suggestion_ids = excluded.suggestion_ids, rejected_ids = excluded.rejected_ids,
				is_manual = excluded.is_manual, is_selected = excluded.is_selected, state = excluded.state`, string(rowsJSON)).Error
		if err != nil {
			return fmt.Errorf("save %d import items: %w", len(rows), err)
		}
	}
	return nil
}

// query returns items whose restaurant ids are current, whatever was merged or purged since they were saved.
func (repository itemRepository) query(ctx context.Context, query string, arguments ...any) ([]*Item, error) {
	var rows []itemRow
	if err := repository.db.Session(ctx).Raw(query, arguments...).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load import items: %w", err)
	}
	items := make([]*Item, len(rows))
	var restaurantIDs []uuid.UUID
	for offset, row := range rows {
		items[offset] = row.toItem()
		restaurantIDs = append(append(restaurantIDs, items[offset].listRestaurantIDs()...), items[offset].RejectedIDs...)
	}

	currentIDs, err := repository.loadCurrentIDs(ctx, restaurantIDs)
	if err != nil {
		return nil, err
	}
	for _, item := range items {
		item.replaceStaleIDs(currentIDs)
	}
	return items, nil
}

// loadCurrentIDs maps each of restaurantIDs to itself or to its survivor. A purged restaurant has no entry.
func (repository itemRepository) loadCurrentIDs(ctx context.Context, restaurantIDs []uuid.UUID) (map[uuid.UUID]uuid.UUID, error) {
	var rows []struct{ ID, CurrentID uuid.UUID }
	err := repository.db.Session(ctx).Raw(
		"SELECT id, coalesce(merged_into, id) AS current_id FROM restaurants WHERE id = ANY(?)", pq.Array(restaurantIDs)).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load current ids of %d restaurants: %w", len(restaurantIDs), err)
	}
	currentIDs := make(map[uuid.UUID]uuid.UUID, len(rows))
	for _, row := range rows {
		currentIDs[row.ID] = row.CurrentID
	}
	return currentIDs, nil
}
