// Package deletion deletes an account in two steps: it hides the user at once, and purges the user's data at night.
package deletion

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/media"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/internal/restaurant"
)

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB          *database.DB
	Clock       clock.Clock
	Media       *media.Service
	Dishes      *dish.Service
	Restaurants *restaurant.Service
	Ranking     *ranking.Service
}

// Service deletes accounts.
type Service struct {
	Dependencies
	repository repository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, repository: repository{db: dependencies.DB}}
}

// DeleteAccount revokes the user's tokens, hides the user and removes the user from every ranker count.
func (service *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := service.repository.markDeleted(ctx, userID, service.Clock.Now()); err != nil {
			return err
		}
		restaurantIDs, err := service.repository.listRankedRestaurantIDs(ctx, userID)
		if err != nil {
			return err
		}
		return service.Ranking.RecountRankers(ctx, restaurantIDs...)
	})
}

// PurgeDeletedUsers removes the rows and files of every deleted user. One failure does not stop the others.
func (service *Service) PurgeDeletedUsers(ctx context.Context) error {
	userIDs, err := service.repository.listDeletedUserIDs(ctx)
	if err != nil {
		return err
	}
	var failures []error
	for _, userID := range userIDs {
		if err := service.purgeUser(ctx, userID); err != nil {
			failures = append(failures, fmt.Errorf("purge user %s: %w", userID, err))
		}
	}
	return errors.Join(failures...)
}

func (service *Service) purgeUser(ctx context.Context, userID uuid.UUID) error {
	// Files go first: while the user's row exists, the next run retries a failure.
	if err := service.Media.DeleteUserPhotos(ctx, userID); err != nil {
		return err
	}
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := service.Ranking.LockUsers(ctx, userID); err != nil {
			return err
		}
		taggedIDs, err := service.repository.listTaggedRestaurantIDs(ctx, userID)
		if err != nil {
			return err
		}
		unrankedIDs, err := service.repository.listAddedUnrankedRestaurantIDs(ctx, userID)
		if err != nil {
			return err
		}
		if err := service.repository.lockRestaurants(ctx, slices.Concat(taggedIDs, unrankedIDs)); err != nil {
			return err
		}
		if err := service.repository.deleteUser(ctx, userID); err != nil {
			return err
		}
		if err := service.repository.deleteUnreferencedRestaurants(ctx, unrankedIDs); err != nil {
			return err
		}
		if err := service.replacePrivateNames(ctx, unrankedIDs); err != nil {
			return err
		}
		return service.Dishes.RecountTags(ctx, taggedIDs...)
	})
}

// replacePrivateNames renames each restaurant that is not public to a remaining user's wording,
// because its stored name can be the purged user's.
func (service *Service) replacePrivateNames(ctx context.Context, restaurantIDs []uuid.UUID) error {
	privateNames, err := service.repository.listReplacementNames(ctx, restaurantIDs)
	if err != nil {
		return err
	}
	for _, private := range privateNames {
		if err := service.Restaurants.Correct(ctx, private.RestaurantID, restaurant.Correction{Name: &private.Name}); err != nil {
			return err
		}
	}
	return nil
}
