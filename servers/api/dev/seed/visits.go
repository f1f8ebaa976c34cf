package seed

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
)

const insertBatchSize = 1000

type visitRow struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	RestaurantID uuid.UUID
	Status       string
	Position     int
	Note         string
	CreatedAt    time.Time
}

type visitDishRow struct {
	VisitID uuid.UUID
	DishID  string
}

// storeHistory inserts the simulated visits and comparisons in bulk: one request each would take over a minute.
func (seeder *seeder) storeHistory(ctx context.Context) error {
	var comparisons []comparison
	seeder.visits, comparisons = simulateHistory(seeder.random, seeder.diners, time.Now())

	var visitRows []visitRow
	var dishRows []visitDishRow
	for _, visit := range seeder.visits {
		visitRows = append(visitRows, visitRow{
			ID: visit.id, UserID: visit.diner.id, RestaurantID: visit.restaurant.id, Status: "ranked",
			Position: slices.Index(visit.diner.ranking, visit) + 1, Note: selectNote(seeder.random, visit), CreatedAt: visit.createdAt,
		})
		menu := visit.restaurant.kind.dishIDs
		for _, dishID := range menu[:1+seeder.random.IntN(len(menu))] {
			dishRows = append(dishRows, visitDishRow{VisitID: visit.id, DishID: dishID})
		}
	}

	if err := seeder.db.Session(ctx).Table("visits").CreateInBatches(visitRows, insertBatchSize).Error; err != nil {
		return err
	}
	if err := seeder.db.Session(ctx).Table("visit_dishes").CreateInBatches(dishRows, insertBatchSize).Error; err != nil {
		return err
	}
	return seeder.db.Session(ctx).CreateInBatches(comparisons, insertBatchSize).Error
}

func (seeder *seeder) storeRatings(ctx context.Context) error {
	var restaurantIDs []uuid.UUID
	for _, restaurant := range seeder.restaurants {
		restaurantIDs = append(restaurantIDs, restaurant.id)
		err := seeder.db.Session(ctx).Exec("UPDATE restaurants SET elo = ?, comparison_count = ? WHERE id = ?",
			restaurant.rating.Elo, restaurant.rating.ComparisonCount, restaurant.id).Error
		if err != nil {
			return err
		}
	}
	if err := seeder.services.Ranking.RecountRankers(ctx, restaurantIDs...); err != nil {
		return err
	}
	return seeder.services.Dishes.RecountTags(ctx, restaurantIDs...)
}
