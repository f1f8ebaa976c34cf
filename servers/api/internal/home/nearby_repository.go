package home

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/recommendation"
)

// queryRanking selects the eligible restaurants in area, in ranking order, from the index restaurants_nearby.
func (repository repository) queryRanking(ctx context.Context, area circle) *gorm.DB {
	return repository.db.Session(ctx).Table("restaurants").
		Where("is_eligible AND "+catalog.InCircleCondition, catalog.ToCircleArguments(area.center, area.radiusM)).
		Order("elo DESC, ranker_count DESC, id")
}

func (repository repository) listBestCandidates(ctx context.Context, area circle, limit int) ([]recommendation.Candidate, error) {
	return scanCandidates(repository.queryRanking(ctx, area).Limit(limit))
}

func (repository repository) listCandidatesWithDishes(ctx context.Context, area circle, dishIDs []string) ([]recommendation.Candidate, error) {
	return scanCandidates(repository.queryRanking(ctx, area).Where("dish_ids && ?", pq.StringArray(dishIDs)))
}

func scanCandidates(query *gorm.DB) ([]recommendation.Candidate, error) {
	rows, err := query.Select("id, dish_ids").Rows()
	if err != nil {
		return nil, fmt.Errorf("list candidates in range: %w", err)
	}
	defer rows.Close()

	var candidates []recommendation.Candidate
	for rows.Next() {
		var candidate recommendation.Candidate
		if err := rows.Scan(&candidate.RestaurantID, (*pq.StringArray)(&candidate.DishIDs)); err != nil {
			return nil, fmt.Errorf("scan candidate: %w", err)
		}
		candidates = append(candidates, candidate)
	}
	return candidates, rows.Err()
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
