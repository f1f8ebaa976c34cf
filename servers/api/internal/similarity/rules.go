// Package similarity finds users whose rankings agree.
package similarity

import (
	"bytes"
	"cmp"
	"slices"

	"github.com/google/uuid"
)

const (
	// MinOverlap is the number of restaurants that two users must both have ranked to get a score.
	MinOverlap = 5
	// MaxMatchCount is the number of similar users that are kept for each user.
	MaxMatchCount = 50
	// chanceScore is the expected agreement rate of two unrelated rankings.
	chanceScore = 0.5
	// priorOverlap is the overlap at which half of a score's distance from chanceScore counts.
	priorOverlap = 5
)

// Match is another user's similarity to one user.
type Match struct {
	OtherID uuid.UUID
	Score   float64
	Overlap int
}

// ComputeAgreementRate returns the share of restaurant pairs that two users put in the same order.
// positions holds one user's positions of at least two shared restaurants, in the other user's order.
func ComputeAgreementRate(positions []int32) float64 {
	agreeingPairCount := 0
	for index, position := range positions {
		for _, laterPosition := range positions[index+1:] {
			if position < laterPosition {
				agreeingPairCount++
			}
		}
	}
	pairCount := len(positions) * (len(positions) - 1) / 2
	return float64(agreeingPairCount) / float64(pairCount)
}

// computeSortScore shrinks Score towards chanceScore, so that 5 of 5 does not outrank 28 of 30.
func (match Match) computeSortScore() float64 {
	overlap := float64(match.Overlap)
	return chanceScore + (match.Score-chanceScore)*overlap/(overlap+priorOverlap)
}

// compareMatches orders the better match first, and equal ones by id.
func compareMatches(first, second Match) int {
	if order := cmp.Compare(second.computeSortScore(), first.computeSortScore()); order != 0 {
		return order
	}
	return bytes.Compare(first.OtherID[:], second.OtherID[:])
}

// addCandidate returns bestMatches, which is sorted, with the user otherID if that user qualifies.
// positions is the argument of ComputeAgreementRate.
func addCandidate(bestMatches []Match, otherID uuid.UUID, positions []int32) []Match {
	if len(positions) < MinOverlap {
		return bestMatches
	}
	match := Match{OtherID: otherID, Score: ComputeAgreementRate(positions), Overlap: len(positions)}
	if match.Score <= chanceScore {
		return bestMatches
	}
	if len(bestMatches) == MaxMatchCount {
		if compareMatches(match, bestMatches[MaxMatchCount-1]) > 0 {
			return bestMatches
		}
		bestMatches = bestMatches[:MaxMatchCount-1]
	}
	index, _ := slices.BinarySearchFunc(bestMatches, match, compareMatches)
	return slices.Insert(bestMatches, index, match)
}
