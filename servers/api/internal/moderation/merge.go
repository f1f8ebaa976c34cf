package moderation

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/catalog"
)

const maxMergeAttemptCount = 5

var errVisitorsChanged = apperror.New(apperror.KindUnavailable, "unavailable", "the duplicate gained a visitor during the merge")

// Merge names the restaurant that stays and the one that is merged into it.
type Merge struct {
	SurvivorID  uuid.UUID
	DuplicateID uuid.UUID
}

// MergeCounts describe the effect of a Merge.
type MergeCounts struct {
	MovedVisitCount      int
	MovedComparisonCount int
	MovedFavouriteCount  int
	// SharedRankerCount is the number of users who ranked both restaurants.
	SharedRankerCount int
	// VoidedComparisonCount is the number of counted comparisons between the two restaurants.
	VoidedComparisonCount int
	ResultingRankerCount  int
}

// MergePreview is both sides of a Merge and its effect.
type MergePreview struct {
	Survivor  catalog.Summary
	Duplicate catalog.Summary
	Counts    MergeCounts
}

// PreviewMerge changes nothing.
func (service *Service) PreviewMerge(ctx context.Context, merge Merge) (MergePreview, error) {
	resolved, err := service.resolveMerge(ctx, merge)
	if err != nil {
		return MergePreview{}, err
	}
	if resolved != merge {
		return MergePreview{}, newStaleMergeError(merge)
	}
	summaries, err := service.Catalog.LoadRankedSummaries(ctx, uuid.Nil, []uuid.UUID{merge.SurvivorID, merge.DuplicateID})
	if err != nil {
		return MergePreview{}, err
	}
	counts, err := service.repository.countMergeEffects(ctx, merge)
	return MergePreview{Survivor: summaries[merge.SurvivorID], Duplicate: summaries[merge.DuplicateID], Counts: counts}, err
}

// MergeRestaurants moves everything from the duplicate to the survivor and recomputes the survivor's rating,
// in one transaction. A repeat changes nothing.
func (service *Service) MergeRestaurants(ctx context.Context, moderatorID uuid.UUID, merge Merge) (err error) {
	for range maxMergeAttemptCount {
		err = service.runWithMergeLock(ctx, func(ctx context.Context) error {
			return service.attemptMerge(ctx, moderatorID, merge)
		})
		if !errors.Is(err, errVisitorsChanged) {
			return err
		}
	}
	return err
}

func (service *Service) attemptMerge(ctx context.Context, moderatorID uuid.UUID, merge Merge) error {
	resolved, err := service.resolveMerge(ctx, merge)
	isRepeat := resolved.DuplicateID == merge.SurvivorID && resolved.SurvivorID == merge.SurvivorID
	if err != nil || isRepeat {
		return err
	}
	if resolved != merge {
		return newStaleMergeError(merge)
	}
	if err := service.lockMerge(ctx, merge); err != nil {
		return err
	}
	if err := service.moveRows(ctx, merge); err != nil {
		return err
	}
	if err := service.recomputeSurvivor(ctx, merge.SurvivorID); err != nil {
		return err
	}
	return service.recordAction(ctx, action{
		ModeratorID: moderatorID, Type: actionMergeRestaurants, RestaurantID: &merge.SurvivorID, OtherRestaurantID: &merge.DuplicateID,
	})
}

// resolveMerge follows earlier merges on both sides, which must be different public restaurants.
func (service *Service) resolveMerge(ctx context.Context, merge Merge) (resolved Merge, err error) {
	if merge.SurvivorID == merge.DuplicateID {
		return Merge{}, apperror.New(apperror.KindInvalid, "invalid_merge", "survivorId and duplicateId are both %s", merge.SurvivorID)
	}
	if resolved.SurvivorID, err = service.resolvePublicID(ctx, merge.SurvivorID); err != nil {
		return Merge{}, err
	}
	resolved.DuplicateID, err = service.resolvePublicID(ctx, merge.DuplicateID)
	return resolved, err
}

// lockMerge locks the duplicate's visitors, then both restaurants: the order that ranking uses.
// It returns errVisitorsChanged if a visitor arrived in between, since locking that user now could deadlock.
func (service *Service) lockMerge(ctx context.Context, merge Merge) error {
	visitorIDs, err := service.repository.listVisitorIDs(ctx, merge.DuplicateID)
	if err != nil {
		return err
	}
	if err := service.Ranking.LockUsers(ctx, visitorIDs...); err != nil {
		return err
	}
	if err := service.repository.lockMergedRestaurants(ctx, merge); err != nil {
		return err
	}
	hasOtherVisitor, err := service.repository.hasVisitorOutside(ctx, merge.DuplicateID, visitorIDs)
	if err == nil && hasOtherVisitor {
		return errVisitorsChanged
	}
	return err
}

func (service *Service) moveRows(ctx context.Context, merge Merge) error {
	sharedVisitorIDs, err := service.repository.combineSharedVisits(ctx, merge)
	if err != nil {
		return err
	}
	if err := service.Ranking.RenumberRankings(ctx, sharedVisitorIDs...); err != nil {
		return err
	}
	return service.repository.moveReferences(ctx, merge, service.Clock.Now())
}

func (service *Service) recomputeSurvivor(ctx context.Context, survivorID uuid.UUID) error {
	comparisons, err := service.repository.listCountedComparisons(ctx, survivorID)
	if err != nil {
		return err
	}
	rating, repeatedIDs := replayRating(comparisons)
	if err := service.repository.saveReplay(ctx, survivorID, rating, repeatedIDs); err != nil {
		return err
	}
	if err := service.Ranking.RecountRankers(ctx, survivorID); err != nil {
		return err
	}
	return service.Dishes.RecountTags(ctx, survivorID)
}

// newStaleMergeError refuses to follow an earlier merge, because the moderator previewed other restaurants.
func newStaleMergeError(merge Merge) error {
	return apperror.New(apperror.KindConflict, "invalid_merge", "restaurant %s or %s is already merged", merge.SurvivorID, merge.DuplicateID)
}
