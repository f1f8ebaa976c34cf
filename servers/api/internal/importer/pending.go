package importer

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/ranking"
)

// Resolution gives an item either a restaurant or a position. An item that already has one needs neither.
type Resolution struct {
	RestaurantID *uuid.UUID
	Position     *geo.Point
	// NeighbourhoodName names a new neighbourhood, if Position is in none.
	NeighbourhoodName string
	// IsFavouriteOnly saves a favourite instead of a visit.
	IsFavouriteOnly bool
}

// ResolvedItem is the outcome of a Resolution. VisitID is nil for a favourite.
type ResolvedItem struct {
	RestaurantID uuid.UUID
	VisitID      *uuid.UUID
}

// ListPendingItems returns the user's confirmed items that have no restaurant yet.
func (service *Service) ListPendingItems(ctx context.Context, userID uuid.UUID) (ItemSet, error) {
	items, err := service.items.listPending(ctx, userID)
	if err != nil {
		return ItemSet{}, err
	}
	return service.buildItemSet(ctx, userID, items)
}

// RematchPendingItems adds a visit for each pending item that now has a restaurant, and returns the others.
func (service *Service) RematchPendingItems(ctx context.Context, userID uuid.UUID) (ItemSet, error) {
	var items []*Item
	err := service.runWithUserLock(ctx, userID, func(ctx context.Context) (err error) {
		if items, err = service.items.listPending(ctx, userID); err != nil {
			return err
		}
		previousSuggestionIDs := make(map[*Item][]uuid.UUID, len(items))
		for _, item := range items {
			previousSuggestionIDs[item] = item.SuggestionIDs
		}

		if err := service.matchItems(ctx, searchScope{userID: userID}, filterItems(items, hasNoMatch)); err != nil {
			return err
		}
		if _, err := service.assignRestaurants(ctx, userID, items, ""); err != nil {
			return err
		}
		if _, err := service.addVisits(ctx, userID, filterItems(items, hasMatch)); err != nil {
			return err
		}
		return service.items.save(ctx, filterItems(items, func(item *Item) bool {
			return hasMatch(item) || !slices.Equal(item.SuggestionIDs, previousSuggestionIDs[item])
		}))
	})
	if err != nil {
		return ItemSet{}, err
	}
	return service.buildItemSet(ctx, userID, filterItems(items, hasNoMatch))
}

// ResolveItem gives one item its restaurant, and adds the visit or the favourite. A repeat returns the same restaurant.
func (service *Service) ResolveItem(ctx context.Context, userID, jobID uuid.UUID, index int, resolution Resolution) (ResolvedItem, error) {
	var resolved ResolvedItem
	err := service.runOnParsedJob(ctx, userID, jobID, func(ctx context.Context) error {
		items, err := service.items.listByIndex(ctx, jobID, []int{index})
		if err != nil {
			return err
		}
		if len(items) == 0 {
			return newItemNotFoundError(index)
		}
		item := items[0]
		if item.State != StateResolved || item.MatchID == nil {
			if err := service.applyResolution(ctx, userID, item, resolution); err != nil {
				return err
			}
		}

		resolved.RestaurantID = *item.MatchID
		if resolution.IsFavouriteOnly {
			return service.Restaurants.AddFavourite(ctx, userID, resolved.RestaurantID)
		}
		visits := []ranking.UnrankedVisit{{RestaurantID: resolved.RestaurantID, Memo: item.Memo}}
		if _, err := service.Ranking.AddUnrankedVisits(ctx, userID, visits); err != nil {
			return err
		}
		resolved.VisitID, err = service.links.findActiveVisitID(ctx, userID, resolved.RestaurantID)
		return err
	})
	return resolved, err
}

func (service *Service) applyResolution(ctx context.Context, userID uuid.UUID, item *Item, resolution Resolution) error {
	switch {
	case resolution.RestaurantID != nil && resolution.Position != nil:
		return apperror.NewInvalidRequest("restaurantId and position are mutually exclusive")
	case resolution.RestaurantID != nil:
		restaurantID, err := service.Catalog.ResolveID(ctx, userID, *resolution.RestaurantID)
		if err != nil {
			return err
		}
		item.link(restaurantID)
	case resolution.Position != nil:
		item.pin(*resolution.Position)
	case item.MatchID == nil && item.Position == nil:
		return apperror.New(apperror.KindInvalid, "import_position_required", "item %d needs restaurantId or position", item.Index)
	}

	items := []*Item{item}
	if _, err := service.assignRestaurants(ctx, userID, items, resolution.NeighbourhoodName); err != nil {
		return err
	}
	item.IsSelected, item.State = true, StateResolved
	return service.items.save(ctx, items)
}
