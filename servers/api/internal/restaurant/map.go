package restaurant

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/neighbourhood"
)

const (
	maxPinCount = 500
	// A viewport with more than maxPinCount neighbourhoods is sampled: one for each cell of a grid with
	// gridSize rows and columns, and those of its topRatedSampleSize best restaurants.
	gridSize           = 16
	topRatedSampleSize = maxPinCount - gridSize*gridSize
	// While there are fewer than sufficientPinCount pins, the quota per neighbourhood grows by at least quotaGrowthFactor.
	sufficientPinCount = maxPinCount / 2
	quotaGrowthFactor  = 4
)

// Pin is an eligible restaurant on the map.
type Pin struct {
	ID                uuid.UUID
	Name              string
	Category          catalog.Category
	Point             geo.Point                    `gorm:"embedded"`
	Neighbourhood     catalog.NeighbourhoodSummary `gorm:"embedded;embeddedPrefix:neighbourhood_"`
	NeighbourhoodRank int
	RankerCount       int
	Elo               float64
}

// MapFilter selects eligible restaurants. An empty Category selects every category.
type MapFilter struct {
	Viewport Viewport
	Category catalog.Category
}

// ListPins returns at most maxPinCount pins, best first. They are spread over the viewport by taking
// each neighbourhood's best restaurant, then each one's second best, and so on.
func (service *Service) ListPins(ctx context.Context, filter MapFilter) ([]Pin, error) {
	if err := filter.Viewport.validate(); err != nil {
		return nil, err
	}
	neighbourhoodIDs, err := service.selectNeighbourhoodIDs(ctx, filter)
	if err != nil || len(neighbourhoodIDs) == 0 {
		return nil, err
	}

	quota := maxPinCount/len(neighbourhoodIDs) + 1
	for {
		pins, err := service.repository.listPins(ctx, filter, neighbourhoodIDs, quota)
		if err != nil {
			return nil, err
		}
		var largestPinCount int
		neighbourhoodIDs, largestPinCount = groupPins(pins)
		if len(pins) >= sufficientPinCount || largestPinCount < quota {
			slices.SortFunc(pins, comparePins)
			return pins, nil
		}
		quota = max(quota*quotaGrowthFactor, 2*maxPinCount/len(neighbourhoodIDs))
	}
}

// selectNeighbourhoodIDs returns at most maxPinCount neighbourhoods that may have a restaurant in the viewport.
func (service *Service) selectNeighbourhoodIDs(ctx context.Context, filter MapFilter) ([]string, error) {
	centerArea := filter.Viewport.expand(neighbourhood.AssignmentRadiusM)
	neighbourhoodIDs, err := service.repository.listNeighbourhoodIDs(ctx, centerArea, maxPinCount+1)
	if err != nil || len(neighbourhoodIDs) <= maxPinCount {
		return neighbourhoodIDs, err
	}
	return service.repository.sampleNeighbourhoodIDs(ctx, filter)
}

// groupPins returns the neighbourhoods that have a pin, and the most pins that one of them has.
func groupPins(pins []Pin) (neighbourhoodIDs []string, largestPinCount int) {
	pinCounts := map[string]int{}
	for _, pin := range pins {
		if pinCounts[pin.Neighbourhood.ID] == 0 {
			neighbourhoodIDs = append(neighbourhoodIDs, pin.Neighbourhood.ID)
		}
		pinCounts[pin.Neighbourhood.ID]++
		largestPinCount = max(largestPinCount, pinCounts[pin.Neighbourhood.ID])
	}
	return neighbourhoodIDs, largestPinCount
}

func comparePins(first, second Pin) int {
	return cmp.Or(
		cmp.Compare(second.Elo, first.Elo),
		cmp.Compare(second.RankerCount, first.RankerCount),
		slices.Compare(first.ID[:], second.ID[:]),
	)
}
