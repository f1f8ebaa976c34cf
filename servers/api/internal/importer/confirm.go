package importer

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"matjjang.app/api/internal/ranking"
)

// Result counts what one confirmation did. Each selected item that was not yet resolved is in
// exactly one of AddedCount, AlreadyPresentCount and PendingCount.
type Result struct {
	AddedCount             int
	AlreadyPresentCount    int
	PendingCount           int
	CreatedRestaurantCount int
}

// ConfirmJob adds the selected items to the user's unranked visits, and creates the restaurants
// that are new. An item without a match or a position becomes pending. Repeating it adds nothing.
func (service *Service) ConfirmJob(ctx context.Context, userID, jobID uuid.UUID) (Result, error) {
	var result Result
	err := service.runOnParsedJob(ctx, userID, jobID, func(ctx context.Context) error {
		items, err := service.items.listByJob(ctx, jobID)
		if err != nil {
			return err
		}
		items = filterItems(items, func(item *Item) bool { return item.IsSelected && item.State != StateResolved })

		if result.CreatedRestaurantCount, err = service.assignRestaurants(ctx, userID, items, ""); err != nil {
			return err
		}
		if result.AddedCount, err = service.addVisits(ctx, userID, filterItems(items, hasMatch)); err != nil {
			return err
		}
		if result.PendingCount, err = service.markPending(ctx, userID, jobID, filterItems(items, hasNoMatch)); err != nil {
			return err
		}
		result.AlreadyPresentCount = len(items) - result.AddedCount - result.PendingCount

		if err := service.items.save(ctx, items); err != nil {
			return err
		}
		return service.jobs.markDone(ctx, jobID)
	})
	return result, err
}

// addVisits resolves items, which all have a match. It does not bring back a restaurant that the
// user moved from an earlier import to favourites.
func (service *Service) addVisits(ctx context.Context, userID uuid.UUID, items []*Item) (addedCount int, err error) {
	if len(items) == 0 {
		return 0, nil
	}
	deferredIDs, err := service.links.listDeferredRestaurantIDs(ctx, userID)
	if err != nil {
		return 0, fmt.Errorf("list deferred restaurants: %w", err)
	}
	isDeferred := toSet(deferredIDs)
	var visits []ranking.UnrankedVisit
	for _, item := range items {
		item.State = StateResolved
		if !isDeferred[*item.MatchID] {
			visits = append(visits, ranking.UnrankedVisit{RestaurantID: *item.MatchID, Memo: item.Memo})
		}
	}
	return service.Ranking.AddUnrankedVisits(ctx, userID, visits)
}

// markPending makes items pending, except those that already wait in another of the user's jobs.
func (service *Service) markPending(ctx context.Context, userID, jobID uuid.UUID, items []*Item) (pendingCount int, err error) {
	linkKeys, err := service.items.listPendingLinkKeys(ctx, userID, jobID)
	if err != nil {
		return 0, fmt.Errorf("list pending items: %w", err)
	}
	isPendingElsewhere := toSet(linkKeys)
	for _, item := range items {
		item.State = StateResolved
		if !isPendingElsewhere[item.LinkKey] {
			item.State = StatePending
			pendingCount++
		}
	}
	return pendingCount, nil
}

func hasMatch(item *Item) bool { return item.MatchID != nil }

func toSet[Value comparable](values []Value) map[Value]bool {
	set := make(map[Value]bool, len(values))
	for _, value := range values {
		set[value] = true
	}
	return set
}
