package ranking

import (
	"slices"

	"github.com/google/uuid"
)

// Adjacency locates a visit by the visits around it, so that it stays valid when another device changes the ranking.
type Adjacency struct {
	// PreviousVisitID is nil for the first position.
	PreviousVisitID *uuid.UUID
	NextVisitID     *uuid.UUID
	// FallbackIndex is zero-based. It applies when neither adjacent visit is ranked any more.
	FallbackIndex int
}

// findInsertionIndex returns an index from 0 to len(rankedVisitIDs), which must not contain the inserted visit.
func (adjacency Adjacency) findInsertionIndex(rankedVisitIDs []uuid.UUID) int {
	if adjacency.PreviousVisitID == nil {
		return 0
	}
	if previousIndex := slices.Index(rankedVisitIDs, *adjacency.PreviousVisitID); previousIndex >= 0 {
		return previousIndex + 1
	}
	if adjacency.NextVisitID != nil {
		if nextIndex := slices.Index(rankedVisitIDs, *adjacency.NextVisitID); nextIndex >= 0 {
			return nextIndex
		}
	}
	return min(max(adjacency.FallbackIndex, 0), len(rankedVisitIDs))
}
