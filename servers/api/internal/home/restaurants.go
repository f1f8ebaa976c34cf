package home

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"matjjang.app/api/internal/recommendation"
)

const (
	topRestaurantCount      = 3
	recommendationPageCount = 3
	// candidateLimit is how many of the best restaurants in range the first query loads.
	candidateLimit = 200
)

// choices are the restaurants of Home, chosen but not yet loaded.
type choices struct {
	topIDs   []uuid.UUID
	pages    [][]recommendation.Recommendation
	own      []ownRestaurant
	personal []recommendation.Recommendation
}

func (service *Service) fillRestaurants(ctx context.Context, viewerID uuid.UUID, request Request, area circle, result *Home) error {
	var best []recommendation.Candidate
	var own []ownRestaurant
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() (err error) {
		best, err = service.repository.listBestCandidates(groupCtx, area, candidateLimit)
		return err
	})
	if viewerID != uuid.Nil {
		group.Go(func() (err error) {
			own, err = service.repository.listOwnRestaurants(groupCtx, viewerID, area)
			return err
		})
	}
	result.Conditions = service.getConditions(groupCtx, request, area.center)
	if err := group.Wait(); err != nil {
		return err
	}

	rules, err := service.rules.Get(ctx)
	if err != nil {
		return err
	}
	matches := recommendation.MatchDishes(rules, result.Conditions.Situation)
	pages, err := service.selectPages(ctx, area, best, matches)
	if err != nil {
		return err
	}
	chosen := choices{pages: pages, own: own, personal: selectPersonal(omitFirstPage(own, pages), matches)}
	for _, candidate := range best[:min(topRestaurantCount, len(best))] {
		chosen.topIDs = append(chosen.topIDs, candidate.RestaurantID)
	}
	return service.fillCards(ctx, viewerID, chosen, result)
}

// selectPages selects from best, unless a restaurant beyond candidateLimit could belong on the first page.
func (service *Service) selectPages(
	ctx context.Context, area circle, best []recommendation.Candidate, matches recommendation.Matches,
) ([][]recommendation.Recommendation, error) {
	candidates := best
	if len(best) == candidateLimit && !recommendation.SelectPages(best, matches, 1).IsFinal {
		var err error
		candidates, err = service.repository.listCandidatesWithDishes(ctx, area, slices.Collect(maps.Keys(matches)))
		if err != nil {
			return nil, err
		}
	}
	return recommendation.SelectPages(candidates, matches, recommendationPageCount).Pages, nil
}
