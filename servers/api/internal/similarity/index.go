package similarity

import "github.com/google/uuid"

// rankingIndex holds every ranking and its inverse. Users and restaurants are dense int32 indexes,
// so a visit takes 8 bytes.
type rankingIndex struct {
	userIDs           []uuid.UUID
	restaurantIndexes map[uuid.UUID]int32
	// rankings lists each user's restaurants, best first.
	rankings [][]int32
	// rankers lists each restaurant's users.
	rankers [][]int32
}

func newRankingIndex() *rankingIndex {
	return &rankingIndex{restaurantIndexes: map[uuid.UUID]int32{}}
}

// addUser appends a user whose ranking is restaurantIDs, best first.
func (index *rankingIndex) addUser(userID uuid.UUID, restaurantIDs []uuid.UUID) {
	userIndex := int32(len(index.userIDs))
	ranking := make([]int32, len(restaurantIDs))
	for offset, restaurantID := range restaurantIDs {
		restaurantIndex, isIndexed := index.restaurantIndexes[restaurantID]
		if !isIndexed {
			restaurantIndex = int32(len(index.rankers))
			index.restaurantIndexes[restaurantID] = restaurantIndex
			index.rankers = append(index.rankers, nil)
		}
		ranking[offset] = restaurantIndex
		index.rankers[restaurantIndex] = append(index.rankers[restaurantIndex], userIndex)
	}
	index.userIDs = append(index.userIDs, userID)
	index.rankings = append(index.rankings, ranking)
}

// matcher searches a complete rankingIndex. It reuses its buffers, so each goroutine needs its own.
type matcher struct {
	index *rankingIndex
	// overlaps counts, by user, the restaurants shared with the current user.
	overlaps []int32
	// positions holds, by restaurant, the current user's position, or 0.
	positions []int32
}

func newMatcher(index *rankingIndex) *matcher {
	return &matcher{index: index, overlaps: make([]int32, len(index.userIDs)), positions: make([]int32, len(index.rankers))}
}

// findMatches returns the best matches of the user at userIndex, best first.
func (matcher *matcher) findMatches(userIndex int) []Match {
	ranking := matcher.index.rankings[userIndex]
	for offset, restaurantIndex := range ranking {
		matcher.positions[restaurantIndex] = int32(offset + 1)
	}

	var bestMatches []Match
	var sharedPositions []int32
	for _, otherIndex := range matcher.findCandidates(userIndex) {
		sharedPositions = sharedPositions[:0]
		for _, restaurantIndex := range matcher.index.rankings[otherIndex] {
			if position := matcher.positions[restaurantIndex]; position != 0 {
				sharedPositions = append(sharedPositions, position)
			}
		}
		bestMatches = addCandidate(bestMatches, matcher.index.userIDs[otherIndex], sharedPositions)
	}

	for _, restaurantIndex := range ranking {
		matcher.positions[restaurantIndex] = 0
	}
	return bestMatches
}

// findCandidates returns the other users who share at least MinOverlap restaurants with the user at userIndex.
func (matcher *matcher) findCandidates(userIndex int) []int32 {
	ranking := matcher.index.rankings[userIndex]
	if len(ranking) < MinOverlap {
		return nil
	}
	overlaps := matcher.overlaps
	clear(overlaps)
	var candidates []int32
	for _, restaurantIndex := range ranking {
		for _, otherIndex := range matcher.index.rankers[restaurantIndex] {
			overlaps[otherIndex]++
			if overlaps[otherIndex] == MinOverlap && int(otherIndex) != userIndex {
				candidates = append(candidates, otherIndex)
			}
		}
	}
	return candidates
}
