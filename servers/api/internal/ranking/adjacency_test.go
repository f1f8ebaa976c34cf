package ranking

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestFindInsertionIndex_AppliesAdjacencyRules(t *testing.T) {
	first, second, third, missing := uuid.New(), uuid.New(), uuid.New(), uuid.New()
	for testName, testCase := range map[string]struct {
		adjacency Adjacency
		expected  int
	}{
		"no previous visit":               {Adjacency{NextVisitID: &third, FallbackIndex: 2}, 0},
		"previous takes precedence":       {Adjacency{PreviousVisitID: &first, NextVisitID: &third}, 1},
		"previous is last":                {Adjacency{PreviousVisitID: &third}, 3},
		"previous is missing":             {Adjacency{PreviousVisitID: &missing, NextVisitID: &third}, 2},
		"both are missing":                {Adjacency{PreviousVisitID: &missing, NextVisitID: &missing, FallbackIndex: 1}, 1},
		"fallback index is above the end": {Adjacency{PreviousVisitID: &missing, FallbackIndex: 99}, 3},
	} {
		t.Run(testName, func(t *testing.T) {
			assert.Equal(t, testCase.expected, testCase.adjacency.findInsertionIndex([]uuid.UUID{first, second, third}))
		})
	}
}
