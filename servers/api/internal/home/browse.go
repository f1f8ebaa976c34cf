package home

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/dish"
)

// BrowsePageSize is the number of restaurants in a full Page.
const BrowsePageSize = 30

// Filter narrows the ranking in range. An empty field matches every restaurant.
type Filter struct {
	Category catalog.Category
	DishID   string
}

// Page is a part of the ranking in range.
type Page struct {
	Restaurants []catalog.Summary
	// NextOffset is nil on the last page.
	NextOffset *int
}

// BrowseRestaurants returns the eligible restaurants in scope that match filter, best first, from offset.
func (service *Service) BrowseRestaurants(ctx context.Context, viewerID uuid.UUID, scope Scope, filter Filter, offset int) (Page, error) {
	if err := service.validateFilter(ctx, filter); err != nil {
		return Page{}, err
	}
	area, _, err := service.resolveScope(ctx, scope)
	if err != nil {
		return Page{}, err
	}
	restaurantIDs, err := service.repository.listRankedIDs(ctx, area, filter, offset, BrowsePageSize+1)
	if err != nil {
		return Page{}, err
	}

	var page Page
	if len(restaurantIDs) > BrowsePageSize {
		restaurantIDs = restaurantIDs[:BrowsePageSize]
		page.NextOffset = new(offset + BrowsePageSize)
	}
	summaries, err := service.Catalog.LoadRankedSummaries(ctx, viewerID, restaurantIDs)
	if err != nil {
		return Page{}, err
	}
	page.Restaurants = summaries.InOrder(restaurantIDs)
	return page, nil
}

func (service *Service) validateFilter(ctx context.Context, filter Filter) error {
	if filter.DishID == "" {
		return nil
	}
	dishes, err := service.Dishes.GetTable(ctx)
	if err != nil {
		return err
	}
	if _, ok := dishes.Find(filter.DishID); !ok {
		return dish.NewNotFoundError(filter.DishID)
	}
	return nil
}
