package restaurant

import (
	"context"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/searchtext"
)

const (
	walkingRadiusM = 800
	nearbyRadiusM  = 3000
	// maxSectionSize limits each query: within walking distance, nearby, elsewhere and private.
	maxSectionSize = 20
	// A name with more than maxRareWalkingHitCount matches within walkingRadiusM is taken to be common.
	maxRareWalkingHitCount = 2
	// minPartialDishBytes lets a dish match on part of a spelling from two Hangul syllables or four Latin letters.
	minPartialDishBytes = 4
)

// SearchResult is a restaurant whose name or one of whose dishes matches a query.
type SearchResult struct {
	Restaurant  catalog.Summary
	IsNearby    bool
	MatchedDish *catalog.DishSummary
}

// searchTerms are a normalised query and the dishes that it names.
type searchTerms struct {
	text    string
	dishIDs []string
}

type searchHit struct {
	ID uuid.UUID
	// MatchedDishID is empty if only the name matches.
	MatchedDishID string
}

// Search returns the matches within nearbyRadiusM of center, then the best of the rest. center may be nil.
func (service *Service) Search(ctx context.Context, viewerID uuid.UUID, query string, center *geo.Point) ([]SearchResult, error) {
	text := searchtext.Normalize(query)
	if text == "" {
		return nil, nil
	}
	dishes, err := service.Dishes.GetTable(ctx)
	if err != nil {
		return nil, err
	}
	hits, err := service.listHits(ctx, viewerID, searchTerms{text: text, dishIDs: matchDishIDs(dishes.Dishes, text)}, center)
	if err != nil {
		return nil, err
	}
	restaurantIDs := make([]uuid.UUID, len(hits))
	for index, hit := range hits {
		restaurantIDs[index] = hit.ID
	}
	summaries, err := service.Catalog.LoadRankedSummaries(ctx, viewerID, restaurantIDs)
	if err != nil {
		return nil, err
	}

	var nearbyResults, otherResults []SearchResult
	for _, hit := range hits {
		summary, isPending := summaries[hit.ID]
		if !isPending {
			continue
		}
		// Several queries can hit the same restaurant.
		delete(summaries, hit.ID)
		result := SearchResult{Restaurant: summary, IsNearby: center != nil && geo.DistanceM(*center, summary.Point) <= nearbyRadiusM}
		if matchedDish, ok := dishes.Find(hit.MatchedDishID); ok {
			result.MatchedDish = &matchedDish.DishSummary
		}
		if result.IsNearby {
			nearbyResults = append(nearbyResults, result)
		} else {
			otherResults = append(otherResults, result)
		}
	}
	return append(nearbyResults, otherResults...), nil
}

func (service *Service) listHits(ctx context.Context, viewerID uuid.UUID, terms searchTerms, center *geo.Point) ([]searchHit, error) {
	walkingHits, err := service.searchNearby(ctx, terms, center, walkingRadiusM)
	if err != nil {
		return nil, err
	}
	fartherHits, err := service.searchFarther(ctx, terms, center, len(walkingHits))
	if err != nil {
		return nil, err
	}
	privateHits, err := service.searchPrivateNames(ctx, viewerID, terms.text)
	if err != nil {
		return nil, err
	}
	return slices.Concat(walkingHits, fartherHits, privateHits), nil
}

// searchFarther returns the matches elsewhere, after those within nearbyRadiusM unless the nearby section is full.
// It tries the name index first for a name that may be rare, because the other sources are slowest for one.
func (service *Service) searchFarther(ctx context.Context, terms searchTerms, center *geo.Point, walkingHitCount int) ([]searchHit, error) {
	if walkingHitCount == maxSectionSize {
		return service.repository.searchElsewhere(ctx, terms, center)
	}
	mayBeRareName := walkingHitCount <= maxRareWalkingHitCount && len(terms.dishIDs) == 0 && utf8.RuneCountInString(terms.text) > 1
	if mayBeRareName {
		if hits, isRare, err := service.repository.searchRareName(ctx, terms, center); err != nil || isRare {
			return hits, err
		}
	}
	nearbyHits, err := service.searchNearby(ctx, terms, center, nearbyRadiusM)
	if err != nil {
		return nil, err
	}
	otherHits, err := service.repository.searchElsewhere(ctx, terms, center)
	return append(nearbyHits, otherHits...), err
}

func (service *Service) searchNearby(ctx context.Context, terms searchTerms, center *geo.Point, radiusM float64) ([]searchHit, error) {
	if center == nil {
		return nil, nil
	}
	return service.repository.searchNearby(ctx, terms, *center, radiusM)
}

// searchPrivateNames matches the viewer's own wording of the restaurants that they imported.
func (service *Service) searchPrivateNames(ctx context.Context, viewerID uuid.UUID, text string) ([]searchHit, error) {
	if viewerID == uuid.Nil {
		return nil, nil
	}
	privateNames, err := service.repository.listPrivateNames(ctx, viewerID)
	if err != nil {
		return nil, err
	}
	var hits []searchHit
	for _, privateName := range privateNames {
		if len(hits) < maxSectionSize && strings.Contains(searchtext.Normalize(privateName.Name), text) {
			hits = append(hits, searchHit{ID: privateName.RestaurantID})
		}
	}
	return hits, nil
}

// matchDishIDs returns the dishes with a spelling that equals text or, if text is long enough, contains it.
// Exact matches come first.
func matchDishIDs(dishes []dish.Dish, text string) []string {
	var exactIDs, partialIDs []string
	for _, candidate := range dishes {
		spellings := append([]string{candidate.Name.Ko, candidate.Name.En}, candidate.Aliases...)
		for index, spelling := range spellings {
			spellings[index] = searchtext.Normalize(spelling)
		}
		if slices.Contains(spellings, text) {
			exactIDs = append(exactIDs, candidate.ID)
		} else if len(text) >= minPartialDishBytes && strings.Contains(strings.Join(spellings, " "), text) {
			partialIDs = append(partialIDs, candidate.ID)
		}
	}
	return append(exactIDs, partialIDs...)
}
