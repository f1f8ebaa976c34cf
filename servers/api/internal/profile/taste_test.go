package profile

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

// createShared gives the viewer positions 1..n, and the profile's user userPositions.
func createShared(userPositions ...int) []SharedRestaurant {
	shared := make([]SharedRestaurant, len(userPositions))
	for index, userPosition := range userPositions {
		shared[index] = SharedRestaurant{ViewerPosition: index + 1, UserPosition: userPosition}
	}
	return shared
}

func TestCompareTastes_HasNoScoreBelowMinimumOverlap(t *testing.T) {
	assert.Nil(t, compareTastes(createShared(1, 2, 3, 4)).Score)
}

func TestCompareTastes_ListsWidestGapFirst(t *testing.T) {
	shared := createShared(6, 2, 3, 20, 4, 5)

	assert.Equal(t, []SharedRestaurant{shared[3], shared[0]}, compareTastes(shared).Differences)
}

func TestCompareTastes_ListsHighestAgreementsFirst(t *testing.T) {
	shared := createShared(6, 2, 3, 1, 4, 5)

	assert.Equal(t, []SharedRestaurant{shared[1], shared[3], shared[2]}, compareTastes(shared).Agreements)
}

func TestIsAgreement_AllowsWiderGapLowerInRanking(t *testing.T) {
	assert.False(t, SharedRestaurant{ViewerPosition: 1, UserPosition: 11}.isAgreement())
	assert.True(t, SharedRestaurant{ViewerPosition: 40, UserPosition: 50}.isAgreement())
}

func TestCompareTastes_NeverListsRestaurantTwice(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		userPositions := rapid.SliceOfDistinct(rapid.IntRange(1, 100), rapid.ID).Draw(t, "userPositions")

		actual := compareTastes(createShared(userPositions...))

		for _, agreement := range actual.Agreements {
			assert.NotContains(t, actual.Differences, agreement)
		}
	})
}
