package ranking

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

const eloTolerance = 1e-9

var ratingGenerator = rapid.Custom(func(t *rapid.T) Rating {
	return Rating{Elo: rapid.Float64Range(500, 2500).Draw(t, "elo"), ComparisonCount: rapid.IntRange(0, 100).Draw(t, "comparisonCount")}
})

func TestUpdateRatings_WinBetweenEqualRatingsMovesSixteenPoints(t *testing.T) {
	winner, loser := UpdateRatings(Rating{Elo: InitialElo}, Rating{Elo: InitialElo}, false)

	assert.Equal(t, Rating{Elo: 1516, ComparisonCount: 1}, winner)
	assert.Equal(t, Rating{Elo: 1484, ComparisonCount: 1}, loser)
}

func TestUpdateRatings_TieKeepsEqualRatings(t *testing.T) {
	first, second := UpdateRatings(Rating{Elo: InitialElo}, Rating{Elo: InitialElo}, true)

	assert.Equal(t, Rating{Elo: InitialElo, ComparisonCount: 1}, first)
	assert.Equal(t, first, second)
}

func TestUpdateRatings_WinnerRated400LowerGainsTenElevenths(t *testing.T) {
	winner, _ := UpdateRatings(Rating{Elo: 1300}, Rating{Elo: 1700}, false)

	assert.InDelta(t, 1300+32*10.0/11, winner.Elo, eloTolerance)
}

func TestUpdateRatings_EachSideHalvesItsKFactorAbove50Comparisons(t *testing.T) {
	winner, loser := UpdateRatings(Rating{Elo: InitialElo, ComparisonCount: 50}, Rating{Elo: InitialElo, ComparisonCount: 51}, false)

	assert.Equal(t, Rating{Elo: 1516, ComparisonCount: 51}, winner)
	assert.Equal(t, Rating{Elo: 1492, ComparisonCount: 52}, loser)
}

func TestUpdateRatings_WinnerGainsAndLoserLosesLessThanKFactor(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		winner, loser := ratingGenerator.Draw(t, "winner"), ratingGenerator.Draw(t, "loser")

		updatedWinner, updatedLoser := UpdateRatings(winner, loser, false)

		assert.Greater(t, updatedWinner.Elo, winner.Elo)
		assert.Less(t, updatedWinner.Elo, winner.Elo+winner.getKFactor())
		assert.Less(t, updatedLoser.Elo, loser.Elo)
		assert.Greater(t, updatedLoser.Elo, loser.Elo-loser.getKFactor())
	})
}

func TestUpdateRatings_EqualKFactorsConserveTheSum(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		winner, loser := ratingGenerator.Draw(t, "winner"), ratingGenerator.Draw(t, "loser")
		loser.ComparisonCount = winner.ComparisonCount

		updatedWinner, updatedLoser := UpdateRatings(winner, loser, rapid.Bool().Draw(t, "isTie"))

		assert.InDelta(t, winner.Elo+loser.Elo, updatedWinner.Elo+updatedLoser.Elo, eloTolerance)
	})
}

func TestUpdateRatings_TieIgnoresArgumentOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		first, second := ratingGenerator.Draw(t, "first"), ratingGenerator.Draw(t, "second")

		expected, _ := UpdateRatings(first, second, true)
		_, actual := UpdateRatings(second, first, true)

		assert.Equal(t, expected, actual)
	})
}

func TestUpdateRatings_TieNeverWidensTheGap(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		first, second := ratingGenerator.Draw(t, "first"), ratingGenerator.Draw(t, "second")

		updatedFirst, updatedSecond := UpdateRatings(first, second, true)

		assert.LessOrEqual(t, math.Abs(updatedFirst.Elo-updatedSecond.Elo), math.Abs(first.Elo-second.Elo)+eloTolerance)
	})
}
