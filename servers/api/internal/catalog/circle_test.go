package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/geo"
	"matjjang.app/api/test/testdatabase"
)

func TestInCircleCondition_AgreesWithGreatCircleDistance(t *testing.T) {
	db := testdatabase.Open(t)
	centers := map[string]geo.Point{
		"Seoul": {Lat: 37.5663, Lng: 126.991}, "equator": {Lat: 0.01, Lng: 0}, "southern": {Lat: -54.8, Lng: -68.3},
		"antimeridian": {Lat: -16.8, Lng: 179.99}, "pole": {Lat: 89.99, Lng: 10},
	}
	for name, center := range centers {
		var counts struct{ InsideCount, MismatchCount int }
		err := db.Session(t.Context()).Raw(`
			WITH grid AS (
				SELECT least(90, CAST(@lat AS float8) + row_index * 0.0005) AS lat,
					CAST(@lng AS float8) + column_index * 0.0005 AS unwrapped_lng
				FROM generate_series(-60, 60) row_index, generate_series(-100, 100) column_index
			), points AS (
				SELECT lat, unwrapped_lng - 360 * round(unwrapped_lng / 360) AS lng FROM grid
			), results AS (
				SELECT (`+catalog.InCircleCondition+`) AS actual, distance_m(lat, lng, @lat, @lng) <= @radiusM AS expected FROM points
			)
			SELECT count(*) FILTER (WHERE expected) AS inside_count, count(*) FILTER (WHERE actual <> expected) AS mismatch_count
			FROM results`, catalog.ToCircleArguments(center, 3000)).Scan(&counts).Error

		require.NoError(t, err)
		assert.Positive(t, counts.InsideCount, name)
		assert.Zero(t, counts.MismatchCount, name)
	}
}
