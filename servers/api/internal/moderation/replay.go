package moderation

import (
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/ranking"
)

// replayedComparison is a counted comparison from the survivor's side.
type replayedComparison struct {
	ID uuid.UUID
	// UserID is nil once the user is purged.
	UserID     *uuid.UUID
	OpponentID uuid.UUID
	// OpponentElo is the opponent's stored rating before the comparison.
	OpponentElo float64
	IsWinner    bool
	IsTie       bool
	CreatedAt   time.Time
}

// replayRating applies comparisons in order, from the initial rating. It skips, and returns the id of, each one
// that follows the same user's counted comparison with the same opponent by less than ranking.PairCooldown.
func replayRating(comparisons []replayedComparison) (rating ranking.Rating, repeatedIDs []uuid.UUID) {
	type userPair struct{ userID, opponentID uuid.UUID }
	lastCountedAt := map[userPair]time.Time{}
	rating = ranking.Rating{Elo: ranking.InitialElo}
	for _, comparison := range comparisons {
		if comparison.UserID != nil {
			pair := userPair{userID: *comparison.UserID, opponentID: comparison.OpponentID}
			if countedAt, ok := lastCountedAt[pair]; ok && comparison.CreatedAt.Sub(countedAt) < ranking.PairCooldown {
				repeatedIDs = append(repeatedIDs, comparison.ID)
				continue
			}
			lastCountedAt[pair] = comparison.CreatedAt
		}
		rating = comparison.applyTo(rating)
	}
	return rating, repeatedIDs
}

func (comparison replayedComparison) applyTo(rating ranking.Rating) ranking.Rating {
	opponent := ranking.Rating{Elo: comparison.OpponentElo}
	if comparison.IsWinner {
		rating, _ = ranking.UpdateRatings(rating, opponent, comparison.IsTie)
	} else {
		_, rating = ranking.UpdateRatings(opponent, rating, comparison.IsTie)
	}
	return rating
}
