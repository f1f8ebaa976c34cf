package similarity

import "github.com/google/uuid"

// rankingIndex holds every ranking and its inverse. Users and restaurants are dense int32 indexes,
// so a visit takes 12 bytes.
type rankingIndex struct {
	userIDs           []uuid.UUID
	restaurantIndexes map[uuid.UUID]int32
	// rankings lists each user's restaurants, best first.
	rankings [][]int32
	// rankers lists each restaurant's users.
	rankers [][]ranker
}

type ranker struct {
	userIndex int32
	position  int32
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
		index.rankers[restaurantIndex] = append(index.rankers[restaurantIndex], ranker{userIndex: userIndex, position: int32(offset + 1)})
	}
	index.userIDs = append(index.userIDs, userID)
	index.rankings = append(index.rankings, ranking)
}

// matcher searches a complete rankingIndex. It reuses its buffers, so each goroutine needs its own.
type matcher struct {
	index *rankingIndex
	// overlaps counts, by user, the restaurants shared with the current user.
	overlaps []int32
	// sharedPositions holds, by user, that user's positions of the shared restaurants in the current user's order.
	sharedPositions [][]int32
}

func newMatcher(index *rankingIndex) *matcher {
	userCount := len(index.userIDs)
	return &matcher{index: index, overlaps: make([]int32, userCount), sharedPositions: make([][]int32, userCount)}
}

// findMatches returns the best matches of the user at userIndex, best first.
func (matcher *matcher) findMatches(userIndex int) []Match {
	ranking := matcher.index.rankings[userIndex]
	if len(ranking) < MinOverlap {
		return nil
	}
	candidates := matcher.findCandidates(ranking)
	matcher.collectSharedPositions(ranking)

	var bestMatches []Match
	for _, otherIndex := range candidates {
		positions := matcher.sharedPositions[otherIndex]
		if int(otherIndex) != userIndex {
			bestMatches = addCandidate(bestMatches, matcher.index.userIDs[otherIndex], positions)
		}
		matcher.sharedPositions[otherIndex] = positions[:0]
	}
	return bestMatches
}

// findCandidates fills overlaps, and returns the users who share at least MinOverlap restaurants with ranking.
func (matcher *matcher) findCandidates(ranking []int32) []int32 {
	overlaps := matcher.overlaps
	clear(overlaps)
	var candidates []int32
	for _, restaurantIndex := range ranking {
		for _, other := range matcher.index.rankers[restaurantIndex] {
			overlaps[other.userIndex]++
			if overlaps[other.userIndex] == MinOverlap {
				candidates = append(candidates, other.userIndex)
			}
		}
	}
	return candidates
}

// collectSharedPositions fills sharedPositions for the candidates. A second sequential pass over the inverse
// is faster than reading each candidate's ranking from a random address.
func (matcher *matcher) collectSharedPositions(ranking []int32) {
	overlaps, sharedPositions := matcher.overlaps, matcher.sharedPositions
	for _, restaurantIndex := range ranking {
		for _, other := range matcher.index.rankers[restaurantIndex] {
			if overlaps[other.userIndex] >= MinOverlap {
				sharedPositions[other.userIndex] = append(sharedPositions[other.userIndex], other.position)
			}
		}
	}
}
