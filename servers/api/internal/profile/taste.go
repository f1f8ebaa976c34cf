package profile

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/similarity"
)

const (
	maxExampleCount = 3
	// minDifferenceGap excludes two neighbours that are merely swapped.
	minDifferenceGap = 2
	// An agreement's gap is at most 1, or the overlap divided by agreementGapDivisor if that is more.
	agreementGapDivisor = 5
)

// SharedRestaurant is a restaurant that the viewer and the profile's user both ranked.
type SharedRestaurant struct {
	RestaurantID   uuid.UUID
	Restaurant     catalog.Summary `gorm:"-"`
	ViewerPosition int
	UserPosition   int
}

// TasteComparison compares the viewer's ranking with the profile's. Score is nil below similarity.MinOverlap.
type TasteComparison struct {
	Overlap     int
	Score       *float64
	Agreements  []SharedRestaurant
	Differences []SharedRestaurant
}

// orderedRestaurant has indexes among the shared restaurants only, so that a long and a short ranking are comparable.
type orderedRestaurant struct {
	SharedRestaurant
	viewerIndex int
	userIndex   int
}

func (restaurant orderedRestaurant) computeGap() int {
	return max(restaurant.viewerIndex-restaurant.userIndex, restaurant.userIndex-restaurant.viewerIndex)
}

// compareTastes takes the shared restaurants in the viewer's order. Differences have the widest gaps between the
// two orders. Agreements have a small gap, and those that both users rank highest come first.
func compareTastes(shared []SharedRestaurant) TasteComparison {
	comparison := TasteComparison{Overlap: len(shared)}
	userPositions := make([]int32, len(shared))
	for index, restaurant := range shared {
		userPositions[index] = int32(restaurant.UserPosition)
	}
	if len(shared) >= similarity.MinOverlap {
		comparison.Score = new(similarity.ComputeAgreementRate(userPositions))
	}

	sortedUserPositions := slices.Sorted(slices.Values(userPositions))
	restaurants := make([]orderedRestaurant, len(shared))
	for viewerIndex, restaurant := range shared {
		userIndex, _ := slices.BinarySearch(sortedUserPositions, userPositions[viewerIndex])
		restaurants[viewerIndex] = orderedRestaurant{SharedRestaurant: restaurant, viewerIndex: viewerIndex, userIndex: userIndex}
	}

	slices.SortStableFunc(restaurants, func(first, second orderedRestaurant) int {
		return cmp.Compare(second.computeGap(), first.computeGap())
	})
	comparison.Differences = selectExamples(restaurants, func(gap int) bool { return gap >= minDifferenceGap })

	remaining := restaurants[len(comparison.Differences):]
	slices.SortStableFunc(remaining, func(first, second orderedRestaurant) int {
		return cmp.Compare(first.viewerIndex+first.userIndex, second.viewerIndex+second.userIndex)
	})
	maxAgreementGap := max(1, len(shared)/agreementGapDivisor)
	comparison.Agreements = selectExamples(remaining, func(gap int) bool { return gap <= maxAgreementGap })
	return comparison
}

func selectExamples(restaurants []orderedRestaurant, isGapAccepted func(gap int) bool) []SharedRestaurant {
	var examples []SharedRestaurant
	for _, restaurant := range restaurants {
		if len(examples) < maxExampleCount && isGapAccepted(restaurant.computeGap()) {
			examples = append(examples, restaurant.SharedRestaurant)
		}
	}
	return examples
}
