package importer

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/matching"
	"matjjang.app/api/internal/restaurant"
)

const (
	// creationLockKey serialises restaurant creation, so that two users who confirm the same item get one restaurant.
	creationLockKey = "imports:create-restaurants"
	// latitudeBandDegrees is slightly more than matching.MatchRadiusM.
	latitudeBandDegrees = 0.0005
)

// assignRestaurants gives a restaurant to each item that has only a position, and records the
// provider ids, links and private names of all items that then have one.
func (service *Service) assignRestaurants(ctx context.Context, userID uuid.UUID, items []*Item, neighbourhoodName string) (createdCount int, err error) {
	createdItems, err := service.matchOrCreate(ctx, userID, filterItems(items, (*Item).needsRestaurant), neighbourhoodName)
	if err != nil {
		return 0, err
	}
	matchedItems := filterItems(items, hasMatch)
	if len(matchedItems) == 0 {
		return 0, nil
	}

	automaticItems := filterItems(matchedItems, func(item *Item) bool { return !item.IsManual })
	if err := service.links.saveProviderIDs(ctx, append(automaticItems, createdItems...)); err != nil {
		return 0, err
	}
	if err := service.links.saveUserLinks(ctx, userID, filterItems(matchedItems, func(item *Item) bool { return item.IsManual })); err != nil {
		return 0, err
	}
	return len(createdItems), service.links.savePrivateNames(ctx, userID, matchedItems)
}

// matchOrCreate matches items again, since restaurants may have appeared during review, and
// creates the rest. It returns the items that created a restaurant.
func (service *Service) matchOrCreate(ctx context.Context, userID uuid.UUID, items []*Item, neighbourhoodName string) ([]*Item, error) {
	if len(items) == 0 {
		return nil, nil
	}
	if err := service.DB.LockKey(ctx, creationLockKey); err != nil {
		return nil, fmt.Errorf("lock restaurant creation: %w", err)
	}
	if err := service.matchItems(ctx, searchScope{userID: userID, includesHidden: true}, items); err != nil {
		return nil, err
	}

	groups := groupMatchingItems(filterItems(items, hasNoMatch))
	createdItems := make([]*Item, len(groups))
	drafts := make([]restaurant.Draft, len(groups))
	for offset, group := range groups {
		item := group[0]
		createdItems[offset] = item
		drafts[offset] = restaurant.Draft{
			Name: item.Name, Category: cmp.Or(item.Category, catalog.CategoryOther), Point: *item.Position, Address: item.Address,
			NeighbourhoodName: neighbourhoodName, CreatedBy: userID, IsImported: true,
		}
	}
	restaurantIDs, err := service.Restaurants.InsertRestaurants(ctx, drafts)
	if err != nil {
		return nil, err
	}
	for offset, group := range groups {
		for _, item := range group {
			item.setMatch(restaurantIDs[offset])
		}
	}
	return createdItems, nil
}

// groupMatchingItems puts each item, which has a position, in the group of an earlier item that it matches.
func groupMatchingItems(items []*Item) [][]*Item {
	var groups [][]*Item
	// A candidate's ID is the offset of its group.
	candidatesByBand := map[int][]matching.Candidate{}
	for _, item := range items {
		band := int(math.Floor(item.Position.Lat / latitudeBandDegrees))
		candidates := slices.Concat(candidatesByBand[band-1], candidatesByBand[band], candidatesByBand[band+1])
		if match, isFound := matching.FindMatch(item.toSubject(), candidates); isFound {
			offset, _ := strconv.Atoi(match.ID)
			groups[offset] = append(groups[offset], item)
			continue
		}
		candidate := matching.Candidate{ID: strconv.Itoa(len(groups)), Name: item.Name, Position: *item.Position}
		candidatesByBand[band] = append(candidatesByBand[band], candidate)
		groups = append(groups, []*Item{item})
	}
	return groups
}
