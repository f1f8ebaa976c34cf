package importer

import (
	"context"
	"slices"
	"sync/atomic"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/internal/matching"
)

const (
	// matchBatchSize is the number of items that share one query.
	matchBatchSize = 125
	// maxConcurrentBatchCount bounds the connections that all of a replica's workers use for matching.
	maxConcurrentBatchCount = 3
)

// searchScope selects the restaurants that an item can match.
type searchScope struct {
	userID uuid.UUID
	// includesHidden adds restaurants that other users imported and nobody has ranked. It is set
	// only just before creating a restaurant, so that review never reveals one.
	includesHidden bool
}

// matchItems sets the match or the suggestions of items that have no match.
func (service *Service) matchItems(ctx context.Context, scope searchScope, items []*Item) error {
	for batch := range slices.Chunk(items, matchBatchSize) {
		if err := service.matchByIdentity(ctx, scope, batch); err != nil {
			return err
		}
		if err := service.matchByName(ctx, scope, filterItems(batch, hasNoMatch)); err != nil {
			return err
		}
	}
	return nil
}

// matchItemsConcurrently is matchItems on several connections. ctx must carry no transaction.
func (service *Service) matchItemsConcurrently(ctx context.Context, scope searchScope, items []*Item, reportProgress savedlist.ProgressFunc) error {
	group, ctx := errgroup.WithContext(ctx)
	group.SetLimit(maxConcurrentBatchCount)
	var processedCount atomic.Int64
	for batch := range slices.Chunk(items, matchBatchSize) {
		group.Go(func() error {
			if err := service.batchSemaphore.Acquire(ctx, 1); err != nil {
				return err
			}
			defer service.batchSemaphore.Release(1)
			if err := service.matchItems(ctx, scope, batch); err != nil {
				return err
			}
			reportProgress(int(processedCount.Add(int64(len(batch)))), len(items))
			return nil
		})
	}
	return group.Wait()
}

func hasNoMatch(item *Item) bool { return item.MatchID == nil }

// matchByIdentity applies the user's earlier link, or else the provider id.
func (service *Service) matchByIdentity(ctx context.Context, scope searchScope, items []*Item) error {
	rows, err := service.candidates.listByIdentity(ctx, scope, items)
	if err != nil {
		return err
	}
	for _, row := range rows {
		item := items[row.ItemOffset]
		if item.MatchID != nil || slices.Contains(item.RejectedIDs, row.ID) {
			continue
		}
		if row.IsUserLink || item.toSubject().AcceptsProviderMatch(row.Position) {
			item.setMatch(row.ID)
			item.IsManual = item.IsManual || row.IsUserLink
		}
	}
	return nil
}

// matchByName looks within the match radius first. Only items without a match there need the name index.
func (service *Service) matchByName(ctx context.Context, scope searchScope, items []*Item) error {
	nearbyCandidates, err := service.candidates.listNearby(ctx, scope, items)
	if err != nil {
		return err
	}
	for _, item := range items {
		item.applyCandidates(nearbyCandidates[item])
	}
	if scope.includesHidden {
		// Suggestions no longer matter for an item that is about to be created.
		return nil
	}

	similarCandidates, err := service.candidates.listBySimilarName(ctx, scope, filterItems(items, hasNoMatch))
	if err != nil {
		return err
	}
	for item, candidates := range similarCandidates {
		item.applyCandidates(append(candidates, nearbyCandidates[item]...))
	}
	return nil
}

// applyCandidates sets the item's match or suggestions. candidates may hold a restaurant twice.
func (item *Item) applyCandidates(candidates []matching.Candidate) {
	isExcluded := map[string]bool{}
	for _, rejectedID := range item.RejectedIDs {
		isExcluded[rejectedID.String()] = true
	}
	var distinctCandidates []matching.Candidate
	for _, candidate := range candidates {
		if !isExcluded[candidate.ID] {
			isExcluded[candidate.ID] = true
			distinctCandidates = append(distinctCandidates, candidate)
		}
	}

	item.SuggestionIDs = nil
	for _, duplicate := range matching.FindProbableDuplicates(item.toSubject(), distinctCandidates) {
		if duplicate.IsMatch {
			item.setMatch(uuid.MustParse(duplicate.ID))
			return
		}
		item.SuggestionIDs = append(item.SuggestionIDs, uuid.MustParse(duplicate.ID))
	}
}
