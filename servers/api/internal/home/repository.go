package home

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/recommendation"
	"matjjang.app/api/internal/weather"
)

type repository struct {
	db *database.DB
}

func (repository repository) listRules(ctx context.Context) ([]recommendation.Rule, error) {
	var rows []struct {
		DishID             string
		WeatherCondition   weather.Condition
		TimeBands          []recommendation.TimeBand `gorm:"serializer:json"`
		AppliesOvernight   bool
		Months             []time.Month        `gorm:"serializer:json"`
		ExcludedConditions []weather.Condition `gorm:"serializer:json"`
	}
	err := repository.db.Session(ctx).Raw(`
		SELECT dish_id, coalesce(weather_condition, '') AS weather_condition, to_json(time_bands) AS time_bands,
			applies_overnight, to_json(months) AS months, to_json(excluded_conditions) AS excluded_conditions
		FROM dish_rules`).Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list dish rules: %w", err)
	}
	rules := make([]recommendation.Rule, len(rows))
	for index, row := range rows {
		rules[index] = recommendation.Rule(row)
	}
	return rules, nil
}

// listNeighbourhoodDishes returns the 5 dishes with the highest summed tag count among the 30 best restaurants.
func (repository repository) listNeighbourhoodDishes(ctx context.Context, neighbourhoodID string) ([]catalog.DishSummary, error) {
	var dishes []catalog.DishSummary
	err := repository.db.Session(ctx).Raw(`
		SELECT dish.id, dish.name_en, dish.name_ko, dish.category
		FROM (
			SELECT dish_id, sum(count) AS total_count FROM dish_tags
			WHERE restaurant_id = ANY(ARRAY(
				SELECT id FROM restaurants WHERE is_eligible AND neighbourhood_id = ?
				ORDER BY elo DESC, ranker_count DESC, id LIMIT 30
			))
			GROUP BY dish_id ORDER BY total_count DESC, dish_id LIMIT 5
		) best
		JOIN dishes dish ON dish.id = best.dish_id
		ORDER BY total_count DESC, dish.id`, neighbourhoodID).Find(&dishes).Error
	if err != nil {
		return nil, fmt.Errorf("list dishes of neighbourhood %q: %w", neighbourhoodID, err)
	}
	return dishes, nil
}

const ownRestaurantsQuery = `
	SELECT restaurant.id, restaurant.category, restaurant.dish_ids, own.relation, own.position,
		distance_m(@lat, @lng, restaurant.lat, restaurant.lng) AS distance_m
	FROM (
		SELECT restaurant_id, coalesce(visit.status, 'favourite') AS relation, visit.position
		FROM (SELECT restaurant_id, status, position FROM visits WHERE user_id = @viewerID AND status <> 'removed') visit
		FULL JOIN (SELECT restaurant_id FROM favourites WHERE user_id = @viewerID) favourite USING (restaurant_id)
	) own
	JOIN restaurants restaurant ON restaurant.id = own.restaurant_id
	WHERE NOT restaurant.is_closed AND distance_m(@lat, @lng, restaurant.lat, restaurant.lng) <= @radiusM
	ORDER BY restaurant.elo DESC, restaurant.ranker_count DESC, restaurant.id`

// listOwnRestaurants returns the viewer's open restaurants in area, eligible or not, in ranking order.
func (repository repository) listOwnRestaurants(ctx context.Context, viewerID uuid.UUID, area circle) ([]ownRestaurant, error) {
	var rows []struct {
		ID        uuid.UUID
		Category  catalog.Category
		DishIDs   pq.StringArray `gorm:"column:dish_ids;type:text[]"`
		DistanceM float64
		Relation  Relation
		Position  *int
	}
	arguments := map[string]any{"viewerID": viewerID, "lat": area.center.Lat, "lng": area.center.Lng, "radiusM": area.radiusM}
	if err := repository.db.Session(ctx).Raw(ownRestaurantsQuery, arguments).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list restaurants of user %s in range: %w", viewerID, err)
	}
	own := make([]ownRestaurant, len(rows))
	for index, row := range rows {
		own[index] = ownRestaurant{
			ID: row.ID, Category: row.Category, DishIDs: row.DishIDs,
			DistanceM: row.DistanceM, Relation: row.Relation, Position: row.Position,
		}
	}
	return own, nil
}
