package similarity

import (
	"context"
	"time"

	"github.com/google/uuid"
)

const (
	// comparisonsPerRecompute new comparisons make a user's matches due.
	comparisonsPerRecompute = 5
	pollInterval            = time.Second
)

// RecordComparison counts a new comparison, and enqueues a job at every comparisonsPerRecompute.
// Call it in the transaction that stores the comparison.
func (service *Service) RecordComparison(ctx context.Context, userID uuid.UUID) error {
	userCounters, err := service.repository.lockCounters(ctx, userID)
	if err != nil {
		return err
	}
	userCounters.ComparisonCount++
	if err := service.repository.saveCounters(ctx, userID, userCounters); err != nil {
		return err
	}
	if userCounters.ComparisonCount%comparisonsPerRecompute != 0 {
		return nil
	}
	return service.repository.enqueueJob(ctx, userID)
}

// RecordRankingChange enqueues a job if the ranking crossed MinOverlap restaurants, or if enough comparisons
// preceded the change. A job that RecordComparison enqueued may have read the ranking before this change,
// so only this call resets the count. Call it in the transaction that changes the ranking, after the change.
func (service *Service) RecordRankingChange(ctx context.Context, userID uuid.UUID) error {
	userCounters, err := service.repository.lockCounters(ctx, userID)
	if err != nil {
		return err
	}
	rankedCount, err := service.repository.countRanked(ctx, userID)
	if err != nil {
		return err
	}
	hasMinimumRanking := rankedCount >= MinOverlap
	if hasMinimumRanking == userCounters.HasMinimumRanking && userCounters.ComparisonCount < comparisonsPerRecompute {
		return nil
	}
	if err := service.repository.saveCounters(ctx, userID, counters{HasMinimumRanking: hasMinimumRanking}); err != nil {
		return err
	}
	return service.repository.enqueueJob(ctx, userID)
}

// RunWorker processes jobs until ctx is cancelled. A failed job stays in the queue.
func (service *Service) RunWorker(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			if err := service.ProcessJobs(ctx); err != nil && ctx.Err() == nil {
				service.Logger.Error("similarity job failed", "error", err)
			}
		}
	}
}

// ProcessJobs returns when every job is done or claimed by another replica.
func (service *Service) ProcessJobs(ctx context.Context) error {
	for {
		isFound, err := service.processNextJob(ctx)
		if err != nil || !isFound {
			return err
		}
	}
}

func (service *Service) processNextJob(ctx context.Context) (isFound bool, err error) {
	err = service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		var userID uuid.UUID
		var claimErr error
		userID, isFound, claimErr = service.repository.claimJobs(ctx)
		if claimErr != nil || !isFound {
			return claimErr
		}
		return service.recomputeUser(ctx, userID)
	})
	return isFound, err
}

// recomputeUser locks before it reads, so that of two replicas the one with the newer ranking writes last.
func (service *Service) recomputeUser(ctx context.Context, userID uuid.UUID) error {
	if err := service.repository.lockMatches(ctx, []uuid.UUID{userID}); err != nil {
		return err
	}
	computedAt := service.Clock.Now()
	candidates, err := service.repository.listCandidates(ctx, userID)
	if err != nil {
		return err
	}
	var bestMatches []Match
	for _, candidate := range candidates {
		bestMatches = addCandidate(bestMatches, candidate.OtherID, candidate.Positions)
	}
	return service.repository.replaceMatches(ctx, map[uuid.UUID][]Match{userID: bestMatches}, computedAt)
}
