package home

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/recommendation"
)

// stripsPerDegree must equal the factor in the index restaurants_nearby.
const stripsPerDegree = 200

// queryRanking selects the eligible restaurants in area, in ranking order.
// It reads only the index restaurants_nearby, one longitude interval per latitude strip.
func (repository repository) queryRanking(ctx context.Context, area circle) *gorm.DB {
	box := geo.BoundingBox(area.center, area.radiusM)
	var strips pq.Float64Array
	for strip := math.Floor(box.South * stripsPerDegree); strip <= box.North*stripsPerDegree; strip++ {
		strips = append(strips, strip)
	}
	return repository.db.Session(ctx).Table("restaurants").
		Where("is_eligible AND floor(lat * 200) = ANY(?) AND lng BETWEEN ? AND ?", strips, box.West, box.East).
		Where("distance_m(?, ?, lat, lng) <= ?", area.center.Lat, area.center.Lng, area.radiusM).
		Order("elo DESC, ranker_count DESC, id")
}

func (repository repository) listBestCandidates(ctx context.Context, area circle, limit int) ([]recommendation.Candidate, error) {
	return scanCandidates(repository.queryRanking(ctx, area).Limit(limit))
}

func (repository repository) listCandidatesWithDishes(ctx context.Context, area circle, dishIDs []string) ([]recommendation.Candidate, error) {
	return scanCandidates(repository.queryRanking(ctx, area).Where("dish_ids && ?", pq.StringArray(dishIDs)))
}

func scanCandidates(query *gorm.DB) ([]recommendation.Candidate, error) {
	var rows []struct {
		ID      uuid.UUID
		DishIDs pq.StringArray `gorm:"column:dish_ids;type:text[]"`
	}
	if err := query.Select("id, dish_ids").Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list candidates in range: %w", err)
	}
	candidates := make([]recommendation.Candidate, len(rows))
	for index, row := range rows {
		candidates[index] = recommendation.Candidate{RestaurantID: row.ID, DishIDs: row.DishIDs}
	}
	return candidates, nil
}

func (repository repository) listRankedIDs(ctx context.Context, area circle, filter Filter, offset, limit int) ([]uuid.UUID, error) {
	query := repository.queryRanking(ctx, area)
	if filter.Category != "" {
		query = query.Where("category = ?", filter.Category)
	}
	if filter.DishID != "" {
		query = query.Where("? = ANY(dish_ids)", filter.DishID)
	}
	var restaurantIDs []uuid.UUID
	if err := query.Offset(offset).Limit(limit).Pluck("id", &restaurantIDs).Error; err != nil {
		return nil, fmt.Errorf("list ranking in range from offset %d: %w", offset, err)
	}
	return restaurantIDs, nil
}
