package neighbourhood

import (
	"context"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/searchtext"
)

const maxListedCount = 400

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB *database.DB
}

// Service reads and assigns neighbourhoods.
type Service struct {
	Dependencies
	repository repository
}

// NewService returns a Service.
func NewService(dependencies Dependencies) *Service {
	return &Service{Dependencies: dependencies, repository: repository{db: dependencies.DB}}
}

// Get returns the neighbourhood with neighbourhoodID.
func (service *Service) Get(ctx context.Context, neighbourhoodID string) (Neighbourhood, error) {
	found, err := service.repository.find(ctx, neighbourhoodID)
	if err != nil {
		return Neighbourhood{}, err
	}
	if found == nil {
		return Neighbourhood{}, apperror.New(apperror.KindNotFound, "neighbourhood_not_found", "neighbourhood %q does not exist", neighbourhoodID)
	}
	return *found, nil
}

// FindNearestListed returns the listed neighbourhood whose centre is nearest to point, or nil if none is within radiusM.
func (service *Service) FindNearestListed(ctx context.Context, point geo.Point, radiusM float64) (*Neighbourhood, error) {
	return service.repository.findNearestListed(ctx, point, radiusM)
}

// List returns up to maxListedCount listed neighbourhoods whose name or city contains query, curated ones first.
func (service *Service) List(ctx context.Context, query string) ([]Neighbourhood, error) {
	return service.repository.list(ctx, searchtext.Normalize(query), maxListedCount)
}
