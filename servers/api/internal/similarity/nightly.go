package similarity

import (
	"context"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
)

const (
	loadBatchSize = 2000
	// saveBatchSize is also the number of advisory locks that a transaction takes.
	saveBatchSize = 100
	// nightlyConcurrency lets one goroutine compute while the other waits for the database.
	nightlyConcurrency = 2
)

// RecomputeAll replaces every user's matches. It commits in batches and is safe to repeat.
func (service *Service) RecomputeAll(ctx context.Context) error {
	computedAt := service.Clock.Now()
	index, err := service.loadIndex(ctx)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	for shard := range nightlyConcurrency {
		group.Go(func() error {
			shardMatcher := newMatcher(index)
			for start := shard * saveBatchSize; start < len(index.userIDs); start += nightlyConcurrency * saveBatchSize {
				if err := service.recomputeBatch(ctx, shardMatcher, start, computedAt); err != nil {
					return err
				}
			}
			return nil
		})
	}
	return group.Wait()
}

func (service *Service) loadIndex(ctx context.Context) (*rankingIndex, error) {
	index := newRankingIndex()
	lastUserID := uuid.Nil
	for {
		rankings, err := service.repository.listRankings(ctx, lastUserID, loadBatchSize)
		if err != nil {
			return nil, err
		}
		if len(rankings) == 0 {
			return index, nil
		}
		for _, ranking := range rankings {
			index.addUser(ranking.UserID, ranking.RestaurantIDs)
			lastUserID = ranking.UserID
		}
	}
}

func (service *Service) recomputeBatch(ctx context.Context, shardMatcher *matcher, start int, computedAt time.Time) error {
	allUserIDs := shardMatcher.index.userIDs
	userIDs := allUserIDs[start:min(start+saveBatchSize, len(allUserIDs))]
	matchesByUser := make(map[uuid.UUID][]Match, len(userIDs))
	for offset, userID := range userIDs {
		matchesByUser[userID] = shardMatcher.findMatches(start + offset)
	}

	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := service.repository.lockMatches(ctx, userIDs); err != nil {
			return err
		}
		// The worker has computed these users from newer rankings than the index holds.
		newerUserIDs, err := service.repository.listUsersComputedAfter(ctx, userIDs, computedAt)
		if err != nil {
			return err
		}
		for _, userID := range newerUserIDs {
			delete(matchesByUser, userID)
		}
		return service.repository.replaceMatches(ctx, matchesByUser, computedAt)
	})
}
