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
	// baseAgreementGap is the gap between two positions that always counts as an agreement.
	baseAgreementGap = 3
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

func (restaurant SharedRestaurant) computeGap() int {
	return max(restaurant.ViewerPosition-restaurant.UserPosition, restaurant.UserPosition-restaurant.ViewerPosition)
}

// isAgreement allows a wider gap lower in the rankings, where positions are less certain.
func (restaurant SharedRestaurant) isAgreement() bool {
	return restaurant.computeGap() <= max(baseAgreementGap, min(restaurant.ViewerPosition, restaurant.UserPosition)/2)
}

// compareTastes takes the shared restaurants in the viewer's order. It selects the agreements that both users
// rank highest, and the differences with the widest gaps.
func compareTastes(shared []SharedRestaurant) TasteComparison {
	var agreements, differences []SharedRestaurant
	userPositions := make([]int32, len(shared))
	for index, restaurant := range shared {
		userPositions[index] = int32(restaurant.UserPosition)
		if restaurant.isAgreement() {
			agreements = append(agreements, restaurant)
		} else {
			differences = append(differences, restaurant)
		}
	}
	slices.SortStableFunc(agreements, func(first, second SharedRestaurant) int {
		return cmp.Compare(first.ViewerPosition+first.UserPosition, second.ViewerPosition+second.UserPosition)
	})
	slices.SortStableFunc(differences, func(first, second SharedRestaurant) int {
		return cmp.Compare(second.computeGap(), first.computeGap())
	})

	comparison := TasteComparison{
		Overlap:     len(shared),
		Agreements:  agreements[:min(maxExampleCount, len(agreements))],
		Differences: differences[:min(maxExampleCount, len(differences))],
	}
	if len(shared) >= similarity.MinOverlap {
		comparison.Score = new(similarity.ComputeAgreementRate(userPositions))
	}
	return comparison
}
