package dish

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/refdata"
)

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB *database.DB
}

// Service reads dishes and maintains their tags. Its writes join the caller's transaction.
type Service struct {
	db         *database.DB
	repository repository
	table      *refdata.Cache[Table]
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	dishRepository := repository{db: dependencies.DB}
	return &Service{db: dependencies.DB, repository: dishRepository, table: refdata.NewCache(dishRepository.loadTable)}
}

// GetTable returns every dish.
func (service *Service) GetTable(ctx context.Context) (Table, error) {
	return service.table.Get(ctx)
}

// ListTags returns a restaurant's tags by descending count.
func (service *Service) ListTags(ctx context.Context, restaurantID uuid.UUID) ([]Tag, error) {
	return service.repository.listTags(ctx, restaurantID)
}

// SetVisitDishes replaces the dishes of a visit to restaurantID, and updates that restaurant's tags.
func (service *Service) SetVisitDishes(ctx context.Context, visitID, restaurantID uuid.UUID, dishIDs []string) error {
	table, err := service.GetTable(ctx)
	if err != nil {
		return err
	}
	for _, dishID := range dishIDs {
		if _, ok := table.Find(dishID); !ok {
			return NewNotFoundError(dishID)
		}
	}
	return service.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if _, err := service.repository.lockRestaurants(ctx, []uuid.UUID{restaurantID}); err != nil {
			return err
		}
		return service.repository.replaceVisitDishes(ctx, visitID, restaurantID, dishIDs)
	})
}

// RecountTags rebuilds the tags of restaurantIDs, with a fixed number of queries.
// Call it after creating, renaming or merging a restaurant, and after deleting visits.
func (service *Service) RecountTags(ctx context.Context, restaurantIDs ...uuid.UUID) error {
	if len(restaurantIDs) == 0 {
		return nil
	}
	table, err := service.GetTable(ctx)
	if err != nil {
		return err
	}
	return service.db.RunInTransaction(ctx, func(ctx context.Context) error {
		restaurants, err := service.repository.lockRestaurants(ctx, restaurantIDs)
		if err != nil {
			return err
		}
		impliedDishIDs := make(map[uuid.UUID][]string, len(restaurants))
		for _, restaurant := range restaurants {
			impliedDishIDs[restaurant.ID] = table.matcher.InferDishIDs(restaurant.Name, restaurant.Category)
		}
		return service.repository.replaceTags(ctx, restaurantIDs, impliedDishIDs)
	})
}

// NewNotFoundError returns the error for an id that is not in the dishes table.
func NewNotFoundError(dishID string) error {
	return apperror.New(apperror.KindNotFound, "dish_not_found", "dish %q does not exist", dishID)
}
