package ranking

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
)

// Comparison is one answer to "Which was better?". WinnerID and LoserID are restaurant ids, also in a tie.
type Comparison struct {
	ID       uuid.UUID
	WinnerID uuid.UUID
	LoserID  uuid.UUID
	IsTie    bool
}

// RecordComparison stores comparison and, if it counts, updates both ratings. A repeated ID changes nothing.
func (service *Service) RecordComparison(ctx context.Context, userID uuid.UUID, comparison Comparison) error {
	if comparison.WinnerID == comparison.LoserID {
		return apperror.NewInvalidRequest("winnerId and loserId are both %s", comparison.WinnerID)
	}
	return service.runWithUserLock(ctx, userID, func(ctx context.Context) error {
		winnerID, err := service.resolveVisitedRestaurantID(ctx, userID, comparison.WinnerID)
		if err != nil {
			return err
		}
		loserID, err := service.resolveVisitedRestaurantID(ctx, userID, comparison.LoserID)
		if err != nil {
			return err
		}
		comparison.WinnerID, comparison.LoserID = winnerID, loserID
		return service.applyComparison(ctx, userID, comparison)
	})
}

// resolveVisitedRestaurantID follows merges. It accepts a removed visit,
// because a comparison can wait in one device's queue while another device removes the visit.
func (service *Service) resolveVisitedRestaurantID(ctx context.Context, userID, restaurantID uuid.UUID) (uuid.UUID, error) {
	resolvedID, err := service.Catalog.ResolveID(ctx, userID, restaurantID)
	if err != nil {
		return uuid.Nil, err
	}
	hasVisit, err := service.repository.hasAnyVisit(ctx, userID, resolvedID)
	if err != nil {
		return uuid.Nil, err
	}
	if !hasVisit {
		return uuid.Nil, apperror.New(apperror.KindNotFound, "visit_not_found", "user has no visit to restaurant %s", restaurantID)
	}
	return resolvedID, nil
}

func (service *Service) applyComparison(ctx context.Context, userID uuid.UUID, comparison Comparison) error {
	now := service.Clock.Now()
	isInCooldown, err := service.repository.hasCountedComparisonAfter(ctx, userID, comparison, now.Add(-PairCooldown))
	if err != nil {
		return err
	}
	// The row locks also make sequence numbers follow the order in which each rating changed.
	ratings, err := service.repository.lockRatings(ctx, comparison.WinnerID, comparison.LoserID)
	if err != nil {
		return err
	}
	winner, loser := ratings[comparison.WinnerID], ratings[comparison.LoserID]
	areSidesMerged := comparison.WinnerID == comparison.LoserID
	isCounted := !isInCooldown && !areSidesMerged

	isInserted, err := service.repository.insertComparison(ctx, comparisonRow{
		ID:              comparison.ID,
		UserID:          userID,
		WinnerID:        comparison.WinnerID,
		LoserID:         comparison.LoserID,
		Tie:             comparison.IsTie,
		WinnerEloBefore: winner.Elo,
		LoserEloBefore:  loser.Elo,
		IsCounted:       isCounted,
		CreatedAt:       now,
	})
	if err != nil || !isInserted {
		return err
	}
	if isCounted {
		winner, loser = UpdateRatings(winner, loser, comparison.IsTie)
		if err := service.repository.updateRating(ctx, comparison.WinnerID, winner); err != nil {
			return err
		}
		if err := service.repository.updateRating(ctx, comparison.LoserID, loser); err != nil {
			return err
		}
	}
	return service.Similarity.RecordComparison(ctx, userID)
}
