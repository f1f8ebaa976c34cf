// Package geo computes distances and bounding boxes on a spherical Earth.
package geo

import (
	"math"

	"github.com/golang/geo/s1"
	"github.com/golang/geo/s2"
)

// earthRadiusM is the mean radius. The SQL function distance_m uses the same value.
const earthRadiusM = 6371008.8

// Point is a WGS 84 coordinate in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// IsValid reports whether both coordinates are finite and in range.
func (point Point) IsValid() bool {
	return math.Abs(point.Lat) <= 90 && math.Abs(point.Lng) <= 180
}

// Box is an area between two parallels and two meridians, with West <= East.
type Box struct {
	South float64
	West  float64
	North float64
	East  float64
}

// DistanceM returns the great-circle distance between two points in metres.
func DistanceM(from, to Point) float64 {
	return toLatLng(from).Distance(toLatLng(to)).Radians() * earthRadiusM
}

// BoundingBox returns a box that contains the circle of radiusM around center.
// A circle that crosses the antimeridian gets the full longitude range.
func BoundingBox(center Point, radiusM float64) Box {
	circle := s2.CapFromCenterAngle(s2.PointFromLatLng(toLatLng(center)), s1.Angle(radiusM/earthRadiusM))
	bounds := circle.RectBound()
	box := Box{South: bounds.Lo().Lat.Degrees(), West: -180, North: bounds.Hi().Lat.Degrees(), East: 180}
	if !bounds.Lng.IsInverted() {
		box.West, box.East = bounds.Lo().Lng.Degrees(), bounds.Hi().Lng.Degrees()
	}
	return box
}

func toLatLng(point Point) s2.LatLng {
	return s2.LatLngFromDegrees(point.Lat, point.Lng)
}
