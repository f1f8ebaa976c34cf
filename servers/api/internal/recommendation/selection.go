package recommendation

import (
	"slices"

	"github.com/google/uuid"
)

// PageSize is the largest number of recommendations shown at once.
const PageSize = 4

// Candidate is a restaurant that may be recommended.
type Candidate struct {
	RestaurantID uuid.UUID
	// DishIDs are the restaurant's tags, by descending count.
	DishIDs []string
}

// Recommendation pairs a dish with a restaurant.
type Recommendation struct {
	RestaurantID   uuid.UUID
	DishID         string
	IsWeatherMatch bool
}

// Selection is the result of SelectPages.
type Selection struct {
	// Pages has no empty page.
	Pages [][]Recommendation
	// IsFinal reports that appending candidates could not change Pages,
	// so a caller that loaded only the best candidates need not load the rest.
	IsFinal bool
}

// SelectPages returns up to pageCount pages from candidates, which are ordered best first.
// No restaurant appears twice, and no dish twice on one page.
func SelectPages(candidates []Candidate, matches Matches, pageCount int) Selection {
	selection := selector{matches: matches, remaining: slices.Clone(candidates), isFinal: true}
	var pages [][]Recommendation
	for range pageCount {
		selection.selectNextPage()
		if len(selection.page) == 0 {
			break
		}
		pages = append(pages, selection.page)
	}
	return Selection{Pages: pages, IsFinal: selection.isFinal}
}

func isWeatherMatch(match Match) bool      { return match.ByWeather }
func isTimeBandMatch(match Match) bool     { return match.ByTimeBand }
func isTimeBandOnlyMatch(match Match) bool { return match.ByTimeBand && !match.ByWeather }

type selector struct {
	matches   Matches
	remaining []Candidate
	page      []Recommendation
	isFinal   bool
}

func (selection *selector) selectNextPage() {
	selection.page = nil
	selection.fillPage(PageSize-1, isWeatherMatch)

	// One slot is reserved for the time band, preferably for a dish that the weather did not also suggest.
	reservedLength := len(selection.page) + 1
	selection.fillPage(reservedLength, isTimeBandOnlyMatch)
	selection.fillPage(reservedLength, isTimeBandMatch)

	selection.fillPage(PageSize, isWeatherMatch)
	selection.fillPage(PageSize, isTimeBandMatch)
}

// fillPage moves the best candidates with an accepted dish to the page, until it has length entries.
func (selection *selector) fillPage(length int, accept func(Match) bool) {
	isAvailable := func(dishID string) bool {
		isOnPage := slices.ContainsFunc(selection.page, func(entry Recommendation) bool { return entry.DishID == dishID })
		return accept(selection.matches[dishID]) && !isOnPage
	}

	for len(selection.page) < length {
		if !selection.takeCandidate(isAvailable) {
			for dishID := range selection.matches {
				if isAvailable(dishID) {
					selection.isFinal = false
				}
			}
			return
		}
	}
}

func (selection *selector) takeCandidate(isAvailable func(dishID string) bool) bool {
	for candidateIndex, candidate := range selection.remaining {
		dishIndex := slices.IndexFunc(candidate.DishIDs, isAvailable)
		if dishIndex < 0 {
			continue
		}
		dishID := candidate.DishIDs[dishIndex]
		selection.page = append(selection.page, Recommendation{
			RestaurantID:   candidate.RestaurantID,
			DishID:         dishID,
			IsWeatherMatch: selection.matches[dishID].ByWeather,
		})
		selection.remaining = slices.Delete(selection.remaining, candidateIndex, candidateIndex+1)
		return true
	}
	return false
}
