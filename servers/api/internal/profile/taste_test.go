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
	shared := createShared(6, 2, 3, 1, 4, 5)

	assert.Equal(t, []SharedRestaurant{shared[0], shared[3]}, compareTastes(shared).Differences)
}

func TestCompareTastes_ListsHighestAgreementsFirst(t *testing.T) {
	shared := createShared(6, 2, 3, 1, 4, 5)

	assert.Equal(t, []SharedRestaurant{shared[1], shared[2], shared[4]}, compareTastes(shared).Agreements)
}

func TestCompareTastes_IgnoresRestaurantsThatAreNotShared(t *testing.T) {
	assert.Empty(t, compareTastes(createShared(40, 90, 200, 350, 900)).Differences)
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
