package similarity

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func createSequence(length int) []int32 {
	sequence := make([]int32, length)
	for index := range sequence {
		sequence[index] = int32(index + 1)
	}
	return sequence
}

func drawPositions(t *rapid.T) []int32 {
	return rapid.Permutation(createSequence(rapid.IntRange(2, 40).Draw(t, "length"))).Draw(t, "positions")
}

func TestComputeAgreementRate_CountsPairsInTheSameOrder(t *testing.T) {
	testCases := map[string]struct {
		positions []int32
		expected  float64
	}{
		"same order":         {[]int32{1, 2, 3, 4, 5}, 1},
		"same order, sparse": {[]int32{3, 10, 11, 40, 900}, 1},
		"one swapped pair":   {[]int32{2, 1, 3, 4, 5}, 0.9},
		"best becomes worst": {[]int32{5, 1, 2, 3, 4}, 0.6},
		"reversed":           {[]int32{5, 4, 3, 2, 1}, 0},
	}
	for name, testCase := range testCases {
		assert.InDelta(t, testCase.expected, ComputeAgreementRate(testCase.positions), 1e-12, name)
	}
}

func TestComputeAgreementRate_IsSymmetric(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		positions := drawPositions(t)
		otherPositions := make([]int32, len(positions))
		for index, position := range positions {
			otherPositions[position-1] = int32(index + 1)
		}

		assert.Equal(t, ComputeAgreementRate(positions), ComputeAgreementRate(otherPositions))
	})
}

func TestComputeAgreementRate_ReversalGivesComplement(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		positions := drawPositions(t)
		expected := 1 - ComputeAgreementRate(positions)

		slices.Reverse(positions)

		assert.InDelta(t, expected, ComputeAgreementRate(positions), 1e-12)
	})
}

func TestCompareMatches_LargeOverlapOutranksSmallPerfectScore(t *testing.T) {
	assert.Negative(t, compareMatches(Match{Score: 28.0 / 30, Overlap: 30}, Match{Score: 1, Overlap: 5}))
}

func TestAddCandidate_RequiresMinimumOverlap(t *testing.T) {
	assert.Empty(t, addCandidate(nil, uuid.New(), createSequence(MinOverlap-1)))
	assert.Len(t, addCandidate(nil, uuid.New(), createSequence(MinOverlap)), 1)
}

func TestAddCandidate_RejectsScoreOfOneHalf(t *testing.T) {
	positions := []int32{3, 4, 1, 5, 2}
	require.Equal(t, 0.5, ComputeAgreementRate(positions))

	assert.Empty(t, addCandidate(nil, uuid.New(), positions))
}

func TestAddCandidate_KeepsBestMatchesInOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		var actual, allMatches []Match
		for index := range rapid.IntRange(MaxMatchCount, 4*MaxMatchCount).Draw(t, "candidateCount") {
			otherID, positions := uuid.UUID{byte(index)}, drawPositions(t)
			actual = addCandidate(actual, otherID, positions)
			allMatches = append(allMatches, addCandidate(nil, otherID, positions)...)
		}

		slices.SortFunc(allMatches, compareMatches)
		assert.Equal(t, allMatches[:min(MaxMatchCount, len(allMatches))], actual)
	})
}
