package importer

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/geo"
)

// Action is what a Decision does to an item.
type Action string

// The review actions.
const (
	ActionSelect   Action = "select"
	ActionDeselect Action = "deselect"
	ActionLink     Action = "link"
	ActionUnlink   Action = "unlink"
	ActionPin      Action = "pin"
)

// Decision is one review action. ActionLink needs RestaurantID, and ActionPin needs Position.
type Decision struct {
	Index        int
	Action       Action
	RestaurantID *uuid.UUID
	Position     *geo.Point
}

// ApplyDecisions applies all of decisions, in order, or none, and returns the items that they name.
// A decision does not change a resolved item. A pinned item is matched again at its pin.
func (service *Service) ApplyDecisions(ctx context.Context, userID, jobID uuid.UUID, decisions []Decision) (ItemSet, error) {
	indexes := make([]int, len(decisions))
	for offset, decision := range decisions {
		indexes[offset] = decision.Index
	}
	var items []*Item
	err := service.runOnParsedJob(ctx, userID, jobID, func(ctx context.Context) (err error) {
		if items, err = service.items.listByIndex(ctx, jobID, indexes); err != nil {
			return err
		}
		itemsByIndex := make(map[int]*Item, len(items))
		for _, item := range items {
			itemsByIndex[item.Index] = item
		}

		isPinned := map[*Item]bool{}
		for _, decision := range decisions {
			item, isFound := itemsByIndex[decision.Index]
			if !isFound {
				return newItemNotFoundError(decision.Index)
			}
			if err := service.applyDecision(ctx, userID, item, decision); err != nil {
				return err
			}
			isPinned[item] = isPinned[item] || decision.Action == ActionPin
		}

		pinnedItems := filterItems(items, func(item *Item) bool { return isPinned[item] && item.needsRestaurant() })
		if err := service.matchItems(ctx, searchScope{userID: userID}, pinnedItems); err != nil {
			return err
		}
		return service.items.save(ctx, items)
	})
	if err != nil {
		return ItemSet{}, err
	}
	return service.buildItemSet(ctx, userID, items)
}

// AcceptSuggestions links every item that has exact coordinates and one suggestion, and returns those items.
// An excluded item keeps its selection.
func (service *Service) AcceptSuggestions(ctx context.Context, userID, jobID uuid.UUID) (ItemSet, error) {
	var acceptedItems []*Item
	err := service.runOnParsedJob(ctx, userID, jobID, func(ctx context.Context) error {
		items, err := service.items.listByJob(ctx, jobID)
		if err != nil {
			return err
		}
		acceptedItems = filterItems(items, (*Item).hasAcceptableSuggestion)
		for _, item := range acceptedItems {
			wasSelected := item.IsSelected
			item.link(item.SuggestionIDs[0])
			item.IsSelected = wasSelected || item.isSelectedByDefault()
		}
		return service.items.save(ctx, acceptedItems)
	})
	if err != nil {
		return ItemSet{}, err
	}
	return service.buildItemSet(ctx, userID, acceptedItems)
}

func (service *Service) applyDecision(ctx context.Context, userID uuid.UUID, item *Item, decision Decision) error {
	if item.State == StateResolved {
		return nil
	}
	switch decision.Action {
	case ActionSelect:
		item.IsSelected = true
	case ActionDeselect:
		item.deselect()
	case ActionUnlink:
		item.unlink()
	case ActionPin:
		if decision.Position == nil {
			return apperror.New(apperror.KindInvalid, "import_position_required", "item %d needs a position", item.Index)
		}
		item.pin(*decision.Position)
	case ActionLink:
		if decision.RestaurantID == nil {
			return apperror.NewInvalidRequest("link of item %d needs restaurantId", item.Index)
		}
		restaurantID, err := service.Catalog.ResolveID(ctx, userID, *decision.RestaurantID)
		if err != nil {
			return err
		}
		item.link(restaurantID)
	}
	return nil
}

func newItemNotFoundError(index int) error {
	return apperror.New(apperror.KindNotFound, "import_item_not_found", "import has no item with index %d", index)
}
