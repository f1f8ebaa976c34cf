package httpapi

import (
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/user"
)

// mapSlice never returns nil, which JSON would encode as null.
func mapSlice[Source, Target any](sources []Source, convert func(Source) Target) []Target {
	targets := make([]Target, len(sources))
	for index, source := range sources {
		targets[index] = convert(source)
	}
	return targets
}

// mapPointer converts an optional value.
func mapPointer[Source, Target any](source *Source, convert func(Source) Target) *Target {
	if source == nil {
		return nil
	}
	return new(convert(*source))
}

// getOrDefault dereferences an optional value.
func getOrDefault[Value any](optional *Value, defaultValue Value) Value {
	if optional == nil {
		return defaultValue
	}
	return *optional
}

func toCoordinate(point geo.Point) openapi.Coordinate {
	return openapi.Coordinate{Lat: point.Lat, Lng: point.Lng}
}

func fromCoordinate(coordinate openapi.Coordinate) geo.Point {
	return geo.Point{Lat: coordinate.Lat, Lng: coordinate.Lng}
}

func toLocalizedName(name catalog.LocalizedName) openapi.LocalizedName {
	return openapi.LocalizedName{En: name.En, Ko: name.Ko}
}

func toNeighbourhoodSummary(summary catalog.NeighbourhoodSummary) openapi.NeighbourhoodSummary {
	return openapi.NeighbourhoodSummary{ID: summary.ID, Name: toLocalizedName(summary.Name)}
}

func toDishSummary(summary catalog.DishSummary) openapi.DishSummary {
	return openapi.DishSummary{ID: summary.ID, Name: toLocalizedName(summary.Name), Category: openapi.Category(summary.Category)}
}

func toRestaurantSummary(summary catalog.Summary) openapi.RestaurantSummary {
	return openapi.RestaurantSummary{
		ID:                summary.ID,
		Name:              summary.Name,
		Category:          openapi.Category(summary.Category),
		Lat:               summary.Point.Lat,
		Lng:               summary.Point.Lng,
		Address:           summary.Address,
		Neighbourhood:     toNeighbourhoodSummary(summary.Neighbourhood),
		NeighbourhoodRank: summary.NeighbourhoodRank,
		RankerCount:       summary.RankerCount,
		IsClosed:          summary.IsClosed,
		IsPublic:          summary.IsPublic,
		PhotoURL:          summary.PhotoURL,
	}
}

func toUserSummary(summary user.Summary) openapi.UserSummary {
	return openapi.UserSummary{ID: summary.ID, Nickname: summary.Nickname, AvatarURL: summary.AvatarURL}
}
