package neighbourhood

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/searchtext"
)

const (
	// cityRadiusM is the distance within which a new neighbourhood whose address has no city takes that of another.
	cityRadiusM = 15_000
	// creationLockKey serialises creation, so that two restaurants side by side create one neighbourhood.
	creationLockKey = "neighbourhood_creation"
)

// Assign returns the neighbourhood of each site, in order: the nearest within AssignmentRadiusM, or else a new one.
// It fails with neighbourhood_name_required if a new one has no name. It joins the caller's transaction.
func (service *Service) Assign(ctx context.Context, sites []Site) ([]Neighbourhood, error) {
	points := make([]geo.Point, len(sites))
	for index, site := range sites {
		points[index] = site.Point
	}
	nearestByIndex, err := service.repository.findNearestByIndex(ctx, points, AssignmentRadiusM)
	if err != nil {
		return nil, err
	}
	placeholder, err := service.Get(ctx, placeholderID)
	if err != nil {
		return nil, err
	}

	assigned := make([]Neighbourhood, len(sites))
	for index, site := range sites {
		nearest, isInRange := nearestByIndex[index]
		switch {
		case isInRange:
			assigned[index] = nearest
		case site.IsPrivate:
			assigned[index] = placeholder
		default:
			if assigned[index], err = service.findOrCreate(ctx, site); err != nil {
				return nil, err
			}
		}
	}
	return assigned, nil
}

func (service *Service) findOrCreate(ctx context.Context, site Site) (result Neighbourhood, err error) {
	err = service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := service.DB.LockKey(ctx, creationLockKey); err != nil {
			return err
		}
		nearestByIndex, err := service.repository.findNearestByIndex(ctx, []geo.Point{site.Point}, cityRadiusM)
		if err != nil {
			return err
		}
		nearest, isFound := nearestByIndex[0]
		if isFound && geo.DistanceM(nearest.Center, site.Point) <= AssignmentRadiusM {
			result = nearest
			return nil
		}
		result, err = service.create(ctx, site, nearest.City)
		return err
	})
	return result, err
}

// create inserts a neighbourhood centred on site. nearbyCity is the zero value if no other is within cityRadiusM.
func (service *Service) create(ctx context.Context, site Site, nearbyCity catalog.LocalizedName) (Neighbourhood, error) {
	addressLocality := parseLocality(site.Address)
	created := Neighbourhood{
		NeighbourhoodSummary: catalog.NeighbourhoodSummary{ID: uuid.NewString(), Name: site.FallbackName},
		Center:               site.Point,
	}
	if addressLocality.name != "" {
		created.Name = catalog.LocalizedName{En: addressLocality.name, Ko: addressLocality.name}
	}
	if searchtext.Normalize(created.Name.En) == "" {
		return Neighbourhood{}, apperror.New(apperror.KindInvalid, "neighbourhood_name_required",
			"no neighbourhood is within %d m and address has no locality: neighbourhoodName is required", AssignmentRadiusM)
	}

	sameCity, err := service.repository.findInCity(ctx, addressLocality.city)
	switch {
	case err != nil:
		return Neighbourhood{}, err
	case sameCity != nil:
		created.City = sameCity.City
	case addressLocality.city != "":
		created.City = catalog.LocalizedName{En: addressLocality.city, Ko: addressLocality.city}
	case nearbyCity.En != "":
		created.City = nearbyCity
	default:
		created.City = created.Name
	}
	return created, service.repository.insertGenerated(ctx, created, buildSearchText(created))
}

// buildSearchText joins the normalised names with spaces, which a normalised query never contains.
func buildSearchText(neighbourhood Neighbourhood) string {
	names := []string{neighbourhood.Name.En, neighbourhood.Name.Ko, neighbourhood.City.En, neighbourhood.City.Ko}
	for index, name := range names {
		names[index] = searchtext.Normalize(name)
	}
	return strings.Join(names, " ")
}
