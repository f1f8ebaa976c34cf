package home

import (
	"context"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/neighbourhood"
	"matjjang.app/api/internal/recommendation"
	"matjjang.app/api/internal/refdata"
	"matjjang.app/api/internal/similarity"
	"matjjang.app/api/internal/weather"
)

// neighbourhoodRadiusM is the greatest distance at which a neighbourhood gives Home its title.
const neighbourhoodRadiusM = 3000

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB                 *database.DB
	Clock              clock.Clock
	Catalog            *catalog.Repository
	Dishes             *dish.Service
	Neighbourhoods     *neighbourhood.Service
	Similarity         *similarity.Service
	WeatherSource      weather.WeatherSource
	WeatherAttribution string
}

// Service answers "where to eat now". It caches no ranking.
type Service struct {
	Dependencies
	repository repository
	rules      *refdata.Cache[[]recommendation.Rule]
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	homeRepository := repository{db: dependencies.DB}
	return &Service{
		Dependencies: dependencies,
		repository:   homeRepository,
		rules:        refdata.NewCache(homeRepository.listRules),
	}
}

// GetHome returns the Now tab for viewerID, which is uuid.Nil for a guest.
func (service *Service) GetHome(ctx context.Context, viewerID uuid.UUID, request Request) (Home, error) {
	area, picked, err := service.resolveScope(ctx, request.Scope)
	if err != nil {
		return Home{}, err
	}
	result := Home{Origin: area.center, Neighbourhood: picked}

	// The two branches write different fields of result.
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() error { return service.fillNeighbourhood(groupCtx, &result) })
	group.Go(func() error { return service.fillRestaurants(groupCtx, viewerID, request, area, &result) })
	if err := group.Wait(); err != nil {
		return Home{}, err
	}
	return result, nil
}

// resolveScope also returns the neighbourhood that scope names, if it names one.
func (service *Service) resolveScope(ctx context.Context, scope Scope) (circle, *catalog.NeighbourhoodSummary, error) {
	radiusM := float64(scope.RangeM)
	if scope.NeighbourhoodID != "" {
		picked, err := service.Neighbourhoods.Get(ctx, scope.NeighbourhoodID)
		if err != nil {
			return circle{}, nil, err
		}
		return circle{center: picked.Center, radiusM: radiusM}, &picked.NeighbourhoodSummary, nil
	}
	if scope.Point == nil || !scope.Point.IsValid() {
		return circle{}, nil, apperror.NewInvalidRequest("either lat and lng, or neighbourhood, is required")
	}
	return circle{center: *scope.Point, radiusM: radiusM}, nil, nil
}

func (service *Service) fillNeighbourhood(ctx context.Context, result *Home) error {
	if result.Neighbourhood == nil {
		nearest, err := service.Neighbourhoods.FindNearestListed(ctx, result.Origin, neighbourhoodRadiusM)
		if err != nil || nearest == nil {
			return err
		}
		result.Neighbourhood = &nearest.NeighbourhoodSummary
	}
	var err error
	result.NeighbourhoodDishes, err = service.repository.listNeighbourhoodDishes(ctx, result.Neighbourhood.ID)
	return err
}

// getConditions never fails: without weather, the time band alone decides.
func (service *Service) getConditions(ctx context.Context, request Request, origin geo.Point) Conditions {
	conditions := Conditions{
		LocalTime:          recommendation.ToLocalTime(service.Clock.Now(), request.UTCOffsetMinutes),
		WeatherAttribution: service.WeatherAttribution,
	}
	situation := recommendation.NewSituation(conditions.LocalTime, request.WeatherConditionOverride)
	conditions.CurrentTimeBand = situation.TimeBand

	if observation, err := service.WeatherSource.GetObservation(ctx, origin); err == nil {
		conditions.Observation = &observation
		if request.WeatherConditionOverride == "" {
			situation.WeatherCondition = observation.Condition
		}
	}
	if request.TimeBandOverride != "" {
		situation = situation.WithTimeBand(request.TimeBandOverride)
	}
	conditions.Situation = situation
	return conditions
}
