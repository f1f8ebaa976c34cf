package ranking

import (
	"math"
	"time"
)

// InitialElo is the rating of a restaurant without counted comparisons.
const InitialElo = 1500

// PairCooldown is the time after a user's counted comparison during which the same pair does not count again.
const PairCooldown = 30 * 24 * time.Hour

const (
	provisionalKFactor            = 32
	establishedKFactor            = 16
	maxProvisionalComparisonCount = 50
	// eloScale is the rating difference at which the expected odds are 10 to 1.
	eloScale = 400
)

// Rating is a restaurant's Elo and the number of counted comparisons behind it.
type Rating struct {
	Elo             float64
	ComparisonCount int
}

// UpdateRatings returns both ratings after one counted comparison. In a tie the order of the arguments is irrelevant.
func UpdateRatings(winner, loser Rating, isTie bool) (updatedWinner, updatedLoser Rating) {
	winnerScore := 1.0
	if isTie {
		winnerScore = 0.5
	}
	return winner.applyScore(winnerScore, loser.Elo), loser.applyScore(1-winnerScore, winner.Elo)
}

func (rating Rating) applyScore(score, opponentElo float64) Rating {
	expectedScore := 1 / (1 + math.Pow(10, (opponentElo-rating.Elo)/eloScale))
	return Rating{Elo: rating.Elo + rating.getKFactor()*(score-expectedScore), ComparisonCount: rating.ComparisonCount + 1}
}

func (rating Rating) getKFactor() float64 {
	if rating.ComparisonCount > maxProvisionalComparisonCount {
		return establishedKFactor
	}
	return provisionalKFactor
}
