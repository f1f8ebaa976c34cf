package restaurant

import (
	"math"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/geo"
)

// Viewport is a map's visible area. It crosses the antimeridian if West is greater than East.
type Viewport struct {
	West  float64
	South float64
	East  float64
	North float64
}

func (viewport Viewport) validate() error {
	southWest, northEast := geo.Point{Lat: viewport.South, Lng: viewport.West}, geo.Point{Lat: viewport.North, Lng: viewport.East}
	if !southWest.IsValid() || !northEast.IsValid() || viewport.South > viewport.North {
		return apperror.NewInvalidRequest("bbox must be west,south,east,north with -90 <= south <= north <= 90")
	}
	return nil
}

// computeWidth returns the degrees of longitude from West eastwards to East.
func (viewport Viewport) computeWidth() float64 {
	if viewport.West > viewport.East {
		return viewport.East - viewport.West + 360
	}
	return viewport.East - viewport.West
}

// expand returns a viewport that contains every point within marginM of this one.
func (viewport Viewport) expand(marginM float64) Viewport {
	// A degree of longitude is shortest at the latitude farthest from the equator.
	polarPoint := geo.Point{Lat: math.Max(math.Abs(viewport.South), math.Abs(viewport.North))}
	margins := geo.BoundingBox(polarPoint, marginM)
	latMargin, lngMargin := polarPoint.Lat-margins.South, margins.East

	expanded := Viewport{West: -180, South: viewport.South - latMargin, East: 180, North: viewport.North + latMargin}
	if viewport.computeWidth()+2*lngMargin < 360 {
		expanded.West, expanded.East = math.Remainder(viewport.West-lngMargin, 360), math.Remainder(viewport.East+lngMargin, 360)
	}
	return expanded
}
