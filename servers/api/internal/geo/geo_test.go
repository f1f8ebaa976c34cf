package geo_test

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"matjjang.app/api/internal/geo"
)

func TestDistanceM_OneDegreeOfLatitude(t *testing.T) {
	actual := geo.DistanceM(geo.Point{Lat: 37, Lng: 127}, geo.Point{Lat: 38, Lng: 127})

	assert.InDelta(t, 111195, actual, 1)
}

func TestBoundingBox_ContainsEveryPointInRadius(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		center := geo.Point{Lat: rapid.Float64Range(-89, 89).Draw(t, "lat"), Lng: rapid.Float64Range(-180, 180).Draw(t, "lng")}
		point := geo.Point{
			Lat: center.Lat + rapid.Float64Range(-0.1, 0.1).Draw(t, "latOffset"),
			Lng: math.Remainder(center.Lng+rapid.Float64Range(-0.1, 0.1).Draw(t, "lngOffset"), 360),
		}

		box := geo.BoundingBox(center, geo.DistanceM(center, point)+0.01)

		assert.True(t, box.South <= point.Lat && point.Lat <= box.North && box.West <= point.Lng && point.Lng <= box.East)
	})
}

func TestIsValid_RejectsNaN(t *testing.T) {
	assert.False(t, geo.Point{Lat: math.NaN()}.IsValid())
}
