package importer

import (
	"crypto/sha256"
	"encoding/hex"
	"slices"

	"github.com/google/uuid"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/internal/matching"
)

// ItemState is how far an Item has come.
type ItemState string

// A confirmed item is StatePending until it has a restaurant, and StateResolved afterwards.
const (
	StateUnconfirmed ItemState = "unconfirmed"
	StatePending     ItemState = "pending"
	StateResolved    ItemState = "resolved"
)

// MatchStatus is what confirming an Item would do.
type MatchStatus string

// The match statuses of the API.
const (
	MatchStatusMatched   MatchStatus = "matched"
	MatchStatusNew       MatchStatus = "new"
	MatchStatusUnmatched MatchStatus = "unmatched"
)

// Item is an entry of a saved list with its matching and review state.
type Item struct {
	savedlist.Item
	JobID  uuid.UUID
	Index  int
	Source savedlist.Provider
	// LinkKey identifies the same entry in a later import.
	LinkKey       string
	MatchID       *uuid.UUID
	SuggestionIDs []uuid.UUID
	// RejectedIDs are restaurants that the user said this item is not.
	RejectedIDs []uuid.UUID
	// IsManual is true once the user has linked, unlinked or pinned the item.
	IsManual   bool
	IsSelected bool
	State      ItemState
}

func newItems(job Job, savedItems []savedlist.Item) []*Item {
	items := make([]*Item, len(savedItems))
	for index, savedItem := range savedItems {
		digest := sha256.Sum256([]byte(string(job.Source) + ":" + savedItem.Key()))
		items[index] = &Item{
			Item: savedItem, JobID: job.ID, Index: index, Source: job.Source,
			LinkKey: hex.EncodeToString(digest[:]), State: StateUnconfirmed,
		}
	}
	return items
}

// GetMatchStatus derives the status from the match, the suggestions and the position.
func (item *Item) GetMatchStatus() MatchStatus {
	switch {
	case item.MatchID != nil:
		return MatchStatusMatched
	case item.Position != nil && len(item.SuggestionIDs) == 0:
		return MatchStatusNew
	default:
		return MatchStatusUnmatched
	}
}

// isSelectedByDefault is false for an excluded item, and where confirming would create a probable
// duplicate. An item without a position creates nothing, so it is selected whatever its suggestions.
func (item *Item) isSelectedByDefault() bool {
	return item.ExclusionReason == "" && (item.Position == nil || len(item.SuggestionIDs) == 0)
}

// hasAcceptableSuggestion reports whether "Accept all" applies. Without exact coordinates, a
// chain's name does not identify the outlet.
func (item *Item) hasAcceptableSuggestion() bool {
	return item.State == StateUnconfirmed && item.Position != nil && len(item.SuggestionIDs) == 1
}

func (item *Item) needsRestaurant() bool {
	return item.MatchID == nil && item.Position != nil
}

func (item *Item) toSubject() matching.Subject {
	if item.Position != nil {
		return matching.Subject{Name: item.Name, Position: item.Position}
	}
	return matching.Subject{Name: item.Name, Position: item.ApproximatePosition, IsApproximate: true}
}

func (item *Item) setMatch(restaurantID uuid.UUID) {
	item.MatchID, item.SuggestionIDs = &restaurantID, nil
}

func (item *Item) link(restaurantID uuid.UUID) {
	item.setMatch(restaurantID)
	item.RejectedIDs = slices.DeleteFunc(item.RejectedIDs, func(rejectedID uuid.UUID) bool { return rejectedID == restaurantID })
	item.IsManual, item.IsSelected = true, true
}

// unlink undoes the match or rejects the suggestions.
func (item *Item) unlink() {
	if item.MatchID == nil && len(item.SuggestionIDs) == 0 {
		return
	}
	wasAwaitingAnswer := item.MatchID == nil && item.Position != nil
	item.RejectedIDs = append(item.RejectedIDs, item.listRestaurantIDs()...)
	item.MatchID, item.SuggestionIDs, item.IsManual = nil, nil, true
	item.IsSelected = item.IsSelected || (wasAwaitingAnswer && item.isSelectedByDefault())
}

func (item *Item) pin(position geo.Point) {
	if item.MatchID != nil {
		item.unlink()
	}
	item.Position, item.SuggestionIDs = &position, nil
	item.IsManual, item.IsSelected = true, true
}

// deselect also takes a pending item out of the Unranked queue.
func (item *Item) deselect() {
	item.IsSelected, item.State = false, StateUnconfirmed
}

// listRestaurantIDs returns the match, or else the suggestions.
func (item *Item) listRestaurantIDs() []uuid.UUID {
	if item.MatchID != nil {
		return []uuid.UUID{*item.MatchID}
	}
	return item.SuggestionIDs
}

// replaceStaleIDs replaces each restaurant id with its value in currentIDs, and drops those that have none.
func (item *Item) replaceStaleIDs(currentIDs map[uuid.UUID]uuid.UUID) {
	replaceIDs := func(restaurantIDs []uuid.UUID) (replacedIDs []uuid.UUID) {
		for _, restaurantID := range restaurantIDs {
			if currentID, isFound := currentIDs[restaurantID]; isFound && !slices.Contains(replacedIDs, currentID) {
				replacedIDs = append(replacedIDs, currentID)
			}
		}
		return replacedIDs
	}
	item.SuggestionIDs, item.RejectedIDs = replaceIDs(item.SuggestionIDs), replaceIDs(item.RejectedIDs)
	if item.MatchID == nil {
		return
	}
	if currentID, isFound := currentIDs[*item.MatchID]; isFound {
		item.setMatch(currentID)
	} else {
		item.MatchID = nil
	}
}

// filterItems returns a new slice of the items for which isKept is true.
func filterItems(items []*Item, isKept func(*Item) bool) []*Item {
	return slices.DeleteFunc(slices.Clone(items), func(item *Item) bool { return !isKept(item) })
}
