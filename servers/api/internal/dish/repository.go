package dish

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/database"
)

// maxIndexedTagCount bounds restaurants.dish_ids, which must fit in an index entry.
const maxIndexedTagCount = 64

type repository struct {
	db *database.DB
}

type restaurantRow struct {
	ID       uuid.UUID
	Name     string
	Category catalog.Category
}

func (repository repository) loadTable(ctx context.Context) (Table, error) {
	var rows []struct {
		Summary catalog.DishSummary `gorm:"embedded"`
		Aliases pq.StringArray      `gorm:"type:text[]"`
	}
	if err := repository.db.Session(ctx).Table("dishes").Order("id").Find(&rows).Error; err != nil {
		return Table{}, fmt.Errorf("load dishes: %w", err)
	}
	dishes := make([]Dish, len(rows))
	for index, row := range rows {
		dishes[index] = Dish{DishSummary: row.Summary, Aliases: row.Aliases}
	}
	return newTable(dishes), nil
}

func (repository repository) listTags(ctx context.Context, restaurantID uuid.UUID) ([]Tag, error) {
	var tags []Tag
	err := repository.db.Session(ctx).Raw(`
		SELECT dish.id, dish.name_en, dish.name_ko, dish.category, tag.count
		FROM dish_tags tag JOIN dishes dish ON dish.id = tag.dish_id
		WHERE tag.restaurant_id = ?
		ORDER BY tag.count DESC, dish.id`, restaurantID).Find(&tags).Error
	if err != nil {
		return nil, fmt.Errorf("list tags of restaurant %s: %w", restaurantID, err)
	}
	return tags, nil
}

// replaceVisitDishesQuery changes each count by one, since a recount would read every visit to the restaurant.
const replaceVisitDishesQuery = `
	WITH added AS (
		INSERT INTO visit_dishes (visit_id, dish_id) SELECT @visitID, unnest(CAST(@dishIDs AS text[]))
		ON CONFLICT DO NOTHING RETURNING dish_id
	), removed AS (
		DELETE FROM visit_dishes WHERE visit_id = @visitID AND dish_id <> ALL(@dishIDs) RETURNING dish_id
	), incremented AS (
		INSERT INTO dish_tags (restaurant_id, dish_id, count) SELECT @restaurantID, dish_id, 1 FROM added
		ON CONFLICT (restaurant_id, dish_id) DO UPDATE SET count = dish_tags.count + 1
	), decremented AS (
		UPDATE dish_tags SET count = count - 1
		WHERE restaurant_id = @restaurantID AND dish_id IN (SELECT dish_id FROM removed) AND count > 1
	)
	DELETE FROM dish_tags WHERE restaurant_id = @restaurantID AND dish_id IN (SELECT dish_id FROM removed) AND count = 1`

func (repository repository) replaceVisitDishes(ctx context.Context, visitID, restaurantID uuid.UUID, dishIDs []string) error {
	// A nil array would be NULL.
	arguments := map[string]any{"visitID": visitID, "restaurantID": restaurantID, "dishIDs": append(pq.StringArray{}, dishIDs...)}
	if err := repository.db.Session(ctx).Exec(replaceVisitDishesQuery, arguments).Error; err != nil {
		return fmt.Errorf("replace dishes of visit %s: %w", visitID, err)
	}
	return repository.copyTags(ctx, restaurantID)
}

// lockRestaurants serialises changes of tags, so that each one sees those before it.
func (repository repository) lockRestaurants(ctx context.Context, restaurantIDs []uuid.UUID) ([]restaurantRow, error) {
	var rows []restaurantRow
	err := repository.db.Session(ctx).Raw(`
		SELECT id, name, category FROM restaurants WHERE id = ANY(?) AND merged_into IS NULL
		ORDER BY id FOR NO KEY UPDATE`, pq.Array(restaurantIDs)).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("lock %d restaurants: %w", len(restaurantIDs), err)
	}
	return rows, nil
}

const insertTagsQuery = `
	INSERT INTO dish_tags (restaurant_id, dish_id, count)
	SELECT restaurant_id, dish_id, count(*) FROM (
		SELECT DISTINCT visit.restaurant_id, choice.dish_id, visit.user_id
		FROM visits visit JOIN visit_dishes choice ON choice.visit_id = visit.id
		WHERE visit.restaurant_id = ANY(@restaurantIDs) AND visit.status <> 'removed'
		UNION ALL
		SELECT restaurant_id, dish_id, NULL
		FROM unnest(CAST(@impliedRestaurantIDs AS uuid[]), CAST(@impliedDishIDs AS text[])) implied (restaurant_id, dish_id)
		WHERE dish_id IN (SELECT id FROM dishes)
	) vote
	GROUP BY restaurant_id, dish_id`

const copyTagsQuery = `
	UPDATE restaurants SET dish_ids = tagged.dish_ids
	FROM (
		SELECT id, ARRAY(
			SELECT dish_id FROM dish_tags WHERE restaurant_id = target.id ORDER BY count DESC, dish_id LIMIT @maxTagCount
		) AS dish_ids
		FROM unnest(CAST(@restaurantIDs AS uuid[])) target (id)
	) tagged
	WHERE restaurants.id = tagged.id AND restaurants.dish_ids <> tagged.dish_ids`

func (repository repository) replaceTags(ctx context.Context, restaurantIDs []uuid.UUID, implied map[uuid.UUID][]string) error {
	var impliedRestaurantIDs []uuid.UUID
	var impliedDishIDs []string
	for restaurantID, dishIDs := range implied {
		for _, dishID := range dishIDs {
			impliedRestaurantIDs = append(impliedRestaurantIDs, restaurantID)
			impliedDishIDs = append(impliedDishIDs, dishID)
		}
	}
	arguments := map[string]any{
		"restaurantIDs":        pq.Array(restaurantIDs),
		"impliedRestaurantIDs": pq.Array(impliedRestaurantIDs),
		"impliedDishIDs":       pq.Array(impliedDishIDs),
	}
	const deleteTagsQuery = "DELETE FROM dish_tags WHERE restaurant_id = ANY(@restaurantIDs)"
	for _, query := range []string{deleteTagsQuery, insertTagsQuery} {
		if err := repository.db.Session(ctx).Exec(query, arguments).Error; err != nil {
			return fmt.Errorf("replace tags of %d restaurants: %w", len(restaurantIDs), err)
		}
	}
	return repository.copyTags(ctx, restaurantIDs...)
}

// copyTags updates restaurants.dish_ids from dish_tags.
func (repository repository) copyTags(ctx context.Context, restaurantIDs ...uuid.UUID) error {
	arguments := map[string]any{"restaurantIDs": pq.Array(restaurantIDs), "maxTagCount": maxIndexedTagCount}
	if err := repository.db.Session(ctx).Exec(copyTagsQuery, arguments).Error; err != nil {
		return fmt.Errorf("copy tags of %d restaurants: %w", len(restaurantIDs), err)
	}
	return nil
}
