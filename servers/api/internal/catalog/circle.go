package catalog

import (
	"math"

	"github.com/lib/pq"

	"matjjang.app/api/internal/geo"
)

// stripsPerDegree must equal the factor in InCircleCondition and in the indexes that it uses.
const stripsPerDegree = 200

// InCircleCondition selects the restaurants in a circle, and takes the arguments of ToCircleArguments.
// It reads one longitude interval per latitude strip of restaurants_nearby or restaurants_nearby_search.
// The planar distance is cheap and never less than the true one, so it accepts most rows without distance_m.
const InCircleCondition = `floor(lat * 200) = ANY(@strips) AND lng BETWEEN @west AND @east AND (
	point(lat - @lat, (lng - @lng) * @lngScale) <-> point(0, 0) < @radiusDegrees OR distance_m(lat, lng, @lat, @lng) <= @radiusM
)`

// ToCircleArguments returns the named arguments of InCircleCondition.
func ToCircleArguments(center geo.Point, radiusM float64) map[string]any {
	box := geo.BoundingBox(center, radiusM)
	var strips pq.Float64Array
	for strip := math.Floor(box.South * stripsPerDegree); strip <= box.North*stripsPerDegree; strip++ {
		strips = append(strips, strip)
	}
	// A degree of longitude is longest at the latitude nearest to the equator.
	equatorwardLat := min(max(0, box.South), box.North)
	return map[string]any{
		"strips": strips, "west": box.West, "east": box.East, "lat": center.Lat, "lng": center.Lng, "radiusM": radiusM,
		"lngScale": math.Cos(equatorwardLat * math.Pi / 180), "radiusDegrees": (box.North - box.South) / 2,
	}
}
