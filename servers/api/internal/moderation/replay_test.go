package moderation

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"matjjang.app/api/internal/ranking"
)

var (
	startTime   = time.Date(2026, time.May, 1, 0, 0, 0, 0, time.UTC)
	userIDs     = []*uuid.UUID{{1}, {2}, {3}}
	opponentIDs = []uuid.UUID{{11}, {12}, {13}}
)

func newWin(userID *uuid.UUID, elapsed time.Duration) replayedComparison {
	return replayedComparison{
		ID: uuid.New(), UserID: userID, OpponentID: opponentIDs[0], OpponentElo: 1500, IsWinner: true, CreatedAt: startTime.Add(elapsed),
	}
}

func drawComparisons(t *rapid.T) []replayedComparison {
	comparisons := make([]replayedComparison, rapid.IntRange(0, 120).Draw(t, "comparisonCount"))
	createdAt := startTime
	for index := range comparisons {
		createdAt = createdAt.AddDate(0, 0, rapid.IntRange(0, 10).Draw(t, "elapsedDays"))
		comparisons[index] = replayedComparison{
			ID:          uuid.New(),
			UserID:      rapid.SampledFrom(userIDs).Draw(t, "userID"),
			OpponentID:  rapid.SampledFrom(opponentIDs).Draw(t, "opponentID"),
			OpponentElo: rapid.Float64Range(1000, 2000).Draw(t, "opponentElo"),
			IsWinner:    rapid.Bool().Draw(t, "isWinner"),
			IsTie:       rapid.Bool().Draw(t, "isTie"),
			CreatedAt:   createdAt,
		}
	}
	return comparisons
}

func TestReplayRating_NoComparisonsGiveInitialRating(t *testing.T) {
	actual, _ := replayRating(nil)

	assert.Equal(t, ranking.Rating{Elo: 1500}, actual)
}

func TestReplayRating_UsesStoredOpponentRating(t *testing.T) {
	loss := replayedComparison{OpponentElo: 1900, CreatedAt: startTime}

	actual, _ := replayRating([]replayedComparison{loss})

	assert.InDelta(t, 1500-32.0/11, actual.Elo, 1e-9)
}

func TestReplayRating_MeasuresCooldownFromLastCountedComparison(t *testing.T) {
	repeat := newWin(userIDs[0], ranking.PairCooldown-time.Second)

	_, actual := replayRating([]replayedComparison{newWin(userIDs[0], 0), repeat, newWin(userIDs[0], ranking.PairCooldown)})

	assert.Equal(t, []uuid.UUID{repeat.ID}, actual)
}

func TestReplayRating_CountsEveryAnonymisedComparison(t *testing.T) {
	actual, _ := replayRating([]replayedComparison{newWin(nil, 0), newWin(nil, 0)})

	assert.Equal(t, 2, actual.ComparisonCount)
}

func TestReplayRating_SkipsExactlyTheComparisonsInCooldown(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		comparisons := drawComparisons(t)

		rating, repeatedIDs := replayRating(comparisons)

		require.Equal(t, len(comparisons)-len(repeatedIDs), rating.ComparisonCount)
		for index, later := range comparisons {
			isInCooldown := slices.ContainsFunc(comparisons[:index], func(earlier replayedComparison) bool {
				return earlier.UserID == later.UserID && earlier.OpponentID == later.OpponentID &&
					later.CreatedAt.Sub(earlier.CreatedAt) < ranking.PairCooldown && !slices.Contains(repeatedIDs, earlier.ID)
			})
			require.Equal(t, isInCooldown, slices.Contains(repeatedIDs, later.ID), "comparison at index %d", index)
		}
	})
}

func TestReplayRating_SecondReplayChangesNothing(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		comparisons := drawComparisons(t)
		expected, repeatedIDs := replayRating(comparisons)
		counted := slices.DeleteFunc(comparisons, func(comparison replayedComparison) bool { return slices.Contains(repeatedIDs, comparison.ID) })

		actual, repeatedIDs := replayRating(counted)

		require.Equal(t, expected, actual)
		require.Empty(t, repeatedIDs)
	})
}

func TestReplayRating_ReproducesLiveRating(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		ratings := slices.Repeat([]ranking.Rating{{Elo: ranking.InitialElo}}, 4)
		var history []replayedComparison
		for range rapid.IntRange(0, 200).Draw(t, "comparisonCount") {
			order := rapid.Permutation([]int{0, 1, 2, 3}).Draw(t, "order")
			winner, loser, isTie := order[0], order[1], rapid.Bool().Draw(t, "isTie")
			if winner == 0 || loser == 0 {
				history = append(history, replayedComparison{OpponentElo: ratings[max(winner, loser)].Elo, IsWinner: winner == 0, IsTie: isTie})
			}
			ratings[winner], ratings[loser] = ranking.UpdateRatings(ratings[winner], ratings[loser], isTie)
		}

		actual, _ := replayRating(history)

		require.Equal(t, ratings[0], actual)
	})
}
