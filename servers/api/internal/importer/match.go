package importer

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/internal/matching"
)

// matchBatchSize is the number of items that share one query.
const matchBatchSize = 250

// searchScope selects the restaurants that an item can match.
type searchScope struct {
	userID uuid.UUID
	// includesHidden adds restaurants that other users imported and nobody has ranked. It is set
	// only just before creating a restaurant, so that review never reveals one.
	includesHidden bool
}

// matchItems sets the match or the suggestions of items that have no match.
func (service *Service) matchItems(ctx context.Context, scope searchScope, items []*Item, reportProgress savedlist.ProgressFunc) error {
	processedCount := 0
	for batch := range slices.Chunk(items, matchBatchSize) {
		if err := service.matchByIdentity(ctx, scope, batch); err != nil {
			return err
		}
		if err := service.matchByName(ctx, scope, filterItems(batch, hasNoMatch)); err != nil {
			return err
		}
		processedCount += len(batch)
		reportProgress(processedCount, len(items))
	}
	return nil
}

func ignoreProgress(int, int) {}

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
