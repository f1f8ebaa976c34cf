package importer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/database"
)

// linkRepository records which restaurant an item is. Every item passed to it has a match.
type linkRepository struct {
	db *database.DB
}

// saveProviderIDs keeps the first restaurant of each provider id. The insertion order avoids deadlocks.
func (repository linkRepository) saveProviderIDs(ctx context.Context, items []*Item) error {
	err := repository.db.Session(ctx).Exec(`
		INSERT INTO restaurant_provider_ids (provider, provider_id, restaurant_id)
		SELECT * FROM unnest(CAST(? AS text[]), CAST(? AS text[]), CAST(? AS uuid[])) item(provider, provider_id, restaurant_id)
		WHERE provider_id <> '' ORDER BY provider, provider_id
		ON CONFLICT DO NOTHING`,
		toColumn(items, func(item *Item) string { return string(item.Source) }),
		toColumn(items, func(item *Item) string { return item.ProviderID }),
		toColumn(items, formatMatchID)).Error
	if err != nil {
		return fmt.Errorf("save provider ids of %d items: %w", len(items), err)
	}
	return nil
}

func (repository linkRepository) saveUserLinks(ctx context.Context, userID uuid.UUID, items []*Item) error {
	err := repository.db.Session(ctx).Exec(`
		INSERT INTO import_links (user_id, link_key, restaurant_id)
		SELECT DISTINCT ON (link_key) CAST(? AS uuid), link_key, restaurant_id
		FROM unnest(CAST(? AS text[]), CAST(? AS uuid[])) item(link_key, restaurant_id)
		ON CONFLICT (user_id, link_key) DO UPDATE SET restaurant_id = excluded.restaurant_id`,
		userID, toColumn(items, func(item *Item) string { return item.LinkKey }), toColumn(items, formatMatchID)).Error
	if err != nil {
		return fmt.Errorf("save links of %d items: %w", len(items), err)
	}
	return nil
}

// savePrivateNames lets the user see each matched restaurant that is not public, under the item's name.
func (repository linkRepository) savePrivateNames(ctx context.Context, userID uuid.UUID, items []*Item) error {
	err := repository.db.Session(ctx).Exec(`
		INSERT INTO private_restaurant_names (user_id, restaurant_id, name)
		SELECT CAST(? AS uuid), item.restaurant_id, item.name
		FROM unnest(CAST(? AS uuid[]), CAST(? AS text[])) WITH ORDINALITY item(restaurant_id, name, ordinal)
		JOIN restaurants restaurant ON restaurant.id = item.restaurant_id
		WHERE NOT restaurant.is_public ORDER BY item.ordinal
		ON CONFLICT DO NOTHING`,
		userID, toColumn(items, formatMatchID), toColumn(items, func(item *Item) string { return item.Name })).Error
	if err != nil {
		return fmt.Errorf("save private names of %d items: %w", len(items), err)
	}
	return nil
}

// listDeferredRestaurantIDs returns the user's favourites that an earlier import resolved. Without
// an active visit, they are the ones that the user answered with "Haven't been".
func (repository linkRepository) listDeferredRestaurantIDs(ctx context.Context, userID uuid.UUID) (restaurantIDs []uuid.UUID, err error) {
	err = repository.db.Session(ctx).Raw(`
		SELECT restaurant_id FROM favourites WHERE user_id = @userID AND restaurant_id IN (
			SELECT coalesce(matched.merged_into, matched.id)
			FROM import_jobs job JOIN import_items item ON item.job_id = job.id JOIN restaurants matched ON matched.id = item.match_id
			WHERE job.user_id = @userID AND item.state = 'resolved'
		)`, map[string]any{"userID": userID}).Scan(&restaurantIDs).Error
	return restaurantIDs, err
}

func (repository linkRepository) findActiveVisitID(ctx context.Context, userID, restaurantID uuid.UUID) (*uuid.UUID, error) {
	var visitIDs []uuid.UUID
	err := repository.db.Session(ctx).Raw(
		"SELECT id FROM visits WHERE user_id = ? AND restaurant_id = ? AND status <> 'removed'", userID, restaurantID).Scan(&visitIDs).Error
	if err != nil || len(visitIDs) == 0 {
		return nil, err
	}
	return &visitIDs[0], nil
}

func toColumn(items []*Item, getValue func(*Item) string) pq.StringArray {
	values := make(pq.StringArray, len(items))
	for offset, item := range items {
		values[offset] = getValue(item)
	}
	return values
}

func formatMatchID(item *Item) string { return item.MatchID.String() }
