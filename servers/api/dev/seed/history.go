package seed

import (
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/ranking"
)

const historyDuration = 120 * 24 * time.Hour

// comparison is a row of the comparisons table.
type comparison struct {
	ID              uuid.UUID
	UserID          uuid.UUID
	WinnerID        uuid.UUID
	LoserID         uuid.UUID
	Tie             bool
	WinnerEloBefore float64
	LoserEloBefore  float64
	IsCounted       bool
	CreatedAt       time.Time
}

// simulateHistory ranks every diner's visits in a random order that ends at endTime.
// It fills each diner's ranking and each restaurant's rating, and returns the visits and comparisons in order.
func simulateHistory(random *rand.Rand, diners []*fictionalDiner, endTime time.Time) ([]*fictionalVisit, []comparison) {
	var visits []*fictionalVisit
	for _, diner := range diners {
		visits = append(visits, diner.visits...)
	}
	random.Shuffle(len(visits), func(left, right int) { visits[left], visits[right] = visits[right], visits[left] })

	var comparisons []comparison
	interval := historyDuration / time.Duration(len(visits))
	for index, visit := range visits {
		visit.createdAt = endTime.Add(-time.Duration(len(visits)-index) * interval)
		comparisons = append(comparisons, insertIntoRanking(visit)...)
	}
	return visits, comparisons
}

// insertIntoRanking answers the pairs of a binary insertion by enjoyment, as the diner would in the app.
// Every comparison counts, since a diner meets each pair at most once.
func insertIntoRanking(visit *fictionalVisit) []comparison {
	var comparisons []comparison
	diner := visit.diner
	lowerBound, upperBound := 0, len(diner.ranking)
	for lowerBound < upperBound {
		pivotIndex := (lowerBound + upperBound) / 2
		pivot := diner.ranking[pivotIndex]
		winner, loser := visit.restaurant, pivot.restaurant
		if visit.enjoyment > pivot.enjoyment {
			upperBound = pivotIndex
		} else {
			winner, loser, lowerBound = loser, winner, pivotIndex+1
		}
		comparisons = append(comparisons, comparison{
			ID: uuid.New(), UserID: diner.id, WinnerID: winner.id, LoserID: loser.id,
			WinnerEloBefore: winner.rating.Elo, LoserEloBefore: loser.rating.Elo, IsCounted: true, CreatedAt: visit.createdAt,
		})
		winner.rating, loser.rating = ranking.UpdateRatings(winner.rating, loser.rating, false)
	}
	diner.ranking = slices.Insert(diner.ranking, lowerBound, visit)
	return comparisons
}
