package moderation

import (
	"context"

	"github.com/google/uuid"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/matching"
)

// duplicateCheckBatchSize bounds the time for which the nightly search holds the merge lock.
const duplicateCheckBatchSize = 200

// restaurantPair is unordered.
type restaurantPair struct {
	FirstID  uuid.UUID
	SecondID uuid.UUID
}

type locatedRestaurant struct {
	ID    uuid.UUID
	Name  string
	Point geo.Point `gorm:"embedded"`
}

// FindDuplicateCandidates applies the import match rule to each public restaurant that was added, published,
// renamed or moved since the last run. It commits in batches, so an interrupted run resumes.
func (service *Service) FindDuplicateCandidates(ctx context.Context) error {
	for {
		var subjects []locatedRestaurant
		err := service.runWithMergeLock(ctx, func(ctx context.Context) (err error) {
			if subjects, err = service.repository.claimDuplicateChecks(ctx, duplicateCheckBatchSize); err != nil {
				return err
			}
			return service.saveMatchingPairs(ctx, subjects)
		})
		if err != nil || len(subjects) == 0 {
			return err
		}
	}
}

func (service *Service) saveMatchingPairs(ctx context.Context, subjects []locatedRestaurant) error {
	nearbyBySubject, err := service.repository.listNearbyRestaurants(ctx, subjects, matching.MatchRadiusM)
	if err != nil {
		return err
	}
	var pairs []restaurantPair
	for _, subject := range subjects {
		pairs = append(pairs, findMatchingPairs(subject, nearbyBySubject[subject.ID])...)
	}
	return service.repository.insertCandidates(ctx, pairs, service.Clock.Now())
}

func findMatchingPairs(subject locatedRestaurant, nearbyRestaurants []locatedRestaurant) []restaurantPair {
	candidates := make([]matching.Candidate, len(nearbyRestaurants))
	for index, nearby := range nearbyRestaurants {
		candidates[index] = matching.Candidate{ID: nearby.ID.String(), Name: nearby.Name, Position: nearby.Point}
	}
	var pairs []restaurantPair
	for _, scored := range matching.FindProbableDuplicates(matching.Subject{Name: subject.Name, Position: &subject.Point}, candidates) {
		if scored.IsMatch {
			pairs = append(pairs, restaurantPair{FirstID: subject.ID, SecondID: uuid.MustParse(scored.ID)})
		}
	}
	return pairs
}

// DismissDuplicateCandidate marks a pair as distinct for good, and resolves the reports that name it.
func (service *Service) DismissDuplicateCandidate(ctx context.Context, moderatorID, candidateID uuid.UUID) error {
	return service.runWithMergeLock(ctx, func(ctx context.Context) error {
		candidate, err := service.repository.getCandidate(ctx, candidateID)
		if err != nil || candidate.DismissedAt != nil {
			return err
		}
		if err := service.repository.dismissPair(ctx, candidate.Pair, service.Clock.Now()); err != nil {
			return err
		}
		return service.recordAction(ctx, action{
			ModeratorID:       moderatorID,
			Type:              actionDismissDuplicateCandidate,
			RestaurantID:      &candidate.Pair.FirstID,
			OtherRestaurantID: &candidate.Pair.SecondID,
		})
	})
}
