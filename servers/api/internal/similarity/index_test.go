package similarity

import (
	"encoding/binary"
	"math/rand/v2"
	"runtime"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

func createID(number int) uuid.UUID {
	var id uuid.UUID
	binary.BigEndian.PutUint64(id[8:], uint64(number))
	return id
}

// findMatchesOfAllPairs compares one ranking with every other, without an index.
func findMatchesOfAllPairs(rankings [][]uuid.UUID, userIndex int) []Match {
	var bestMatches []Match
	for otherIndex, otherRanking := range rankings {
		var positions []int32
		for _, restaurantID := range otherRanking {
			if offset := slices.Index(rankings[userIndex], restaurantID); offset >= 0 {
				positions = append(positions, int32(offset+1))
			}
		}
		if otherIndex != userIndex {
			bestMatches = addCandidate(bestMatches, createID(otherIndex), positions)
		}
	}
	return bestMatches
}

func TestFindMatches_EqualsComparingAllPairs(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		restaurantIDs := rapid.Map(rapid.IntRange(1, 14), createID)
		rankings := rapid.SliceOfN(rapid.SliceOfNDistinct(restaurantIDs, 3, 10, rapid.ID), 5, 30).Draw(t, "rankings")
		index := newRankingIndex()
		for userIndex, ranking := range rankings {
			index.addUser(createID(userIndex), ranking)
		}

		indexMatcher := newMatcher(index)
		for userIndex := range rankings {
			assert.Equal(t, findMatchesOfAllPairs(rankings, userIndex), indexMatcher.findMatches(userIndex))
		}
	})
}

// createNationalIndex draws 100,000 rankings, with 30 of 1,000,000 restaurants each on average.
// Ranking lengths are exponential, and popularity follows Zipf's law.
func createNationalIndex() *rankingIndex {
	random := rand.New(rand.NewPCG(1, 1))
	popularity := rand.NewZipf(random, 1.01, 5, 1_000_000-1)
	index := newRankingIndex()
	for userIndex := range 100_000 {
		var ranking []uuid.UUID
		for rankedCount := 1 + int(random.ExpFloat64()*29.5); len(ranking) < rankedCount; {
			if restaurantID := createID(int(popularity.Uint64())); !slices.Contains(ranking, restaurantID) {
				ranking = append(ranking, restaurantID)
			}
		}
		index.addUser(createID(userIndex), ranking)
	}
	return index
}

// BenchmarkFindMatches_AllUsers measures the nightly job without its reads and writes.
func BenchmarkFindMatches_AllUsers(b *testing.B) {
	index := createNationalIndex()
	indexMatcher := newMatcher(index)
	matchCount := 0

	for b.Loop() {
		for userIndex := range index.userIDs {
			matchCount += len(indexMatcher.findMatches(userIndex))
		}
	}

	var memory runtime.MemStats
	runtime.ReadMemStats(&memory)
	b.ReportMetric(float64(memory.Sys)/1e6, "process-MB")
	b.ReportMetric(float64(matchCount)/float64(b.N), "matches/op")
}
