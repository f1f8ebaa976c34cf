package restaurant

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/neighbourhood"
)

const (
	maxCreationCount = 50
	creationWindow   = 24 * time.Hour
)

// Create stores a restaurant that a user added by hand, within that user's daily limit.
func (service *Service) Create(ctx context.Context, draft Draft) (restaurantID uuid.UUID, err error) {
	if err := validateName(draft.Name); err != nil {
		return uuid.Nil, err
	}
	err = service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := service.DB.LockKey(ctx, "restaurant_creation:"+draft.CreatedBy.String()); err != nil {
			return err
		}
		createdCount, err := service.repository.countCreatedByHand(ctx, draft.CreatedBy, service.Clock.Now().Add(-creationWindow))
		if err != nil {
			return err
		}
		if createdCount >= maxCreationCount {
			return apperror.New(apperror.KindRateLimited, "restaurant_limit_reached", "a user can add %d restaurants in 24 hours", maxCreationCount)
		}
		restaurantIDs, err := service.InsertRestaurants(ctx, []Draft{draft})
		if err != nil {
			return err
		}
		restaurantID = restaurantIDs[0]
		return nil
	})
	return restaurantID, err
}

// InsertRestaurants stores drafts with their neighbourhoods and implied tags, and returns their ids in order.
// It applies no limit, and truncates over-long text. It joins the caller's transaction.
func (service *Service) InsertRestaurants(ctx context.Context, drafts []Draft) ([]uuid.UUID, error) {
	if len(drafts) == 0 {
		return nil, nil
	}
	sites := make([]neighbourhood.Site, len(drafts))
	restaurantIDs := make([]uuid.UUID, len(drafts))
	for index, draft := range drafts {
		sites[index], restaurantIDs[index] = draft.toSite(), uuid.New()
	}
	err := service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		neighbourhoods, err := service.Neighbourhoods.Assign(ctx, sites)
		if err != nil {
			return err
		}
		records := make([]record, len(drafts))
		for index, draft := range drafts {
			records[index] = newRecord(restaurantIDs[index], draft, neighbourhoods[index])
		}
		if err := service.repository.insert(ctx, records, service.Clock.Now()); err != nil {
			return err
		}
		return service.Dishes.RecountTags(ctx, restaurantIDs...)
	})
	if err != nil {
		return nil, err
	}
	return restaurantIDs, nil
}
