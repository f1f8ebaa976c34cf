package kakao

import (
	"math"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/importer/savedlist"
)

// Kakao's grid is EPSG:5181, a transverse Mercator projection of GRS 80, scaled by gridUnitsPerMetre.
const (
	gridUnitsPerMetre      = 2.5
	falseEastingM          = 200_000
	falseNorthingM         = 500_000
	centralMeridianDegrees = 127
	rectifyingRadiusM      = 6367449.145771
	// originMeridianArcM is the distance from the equator to the latitude of origin, 38° N.
	originMeridianArcM = 4207498.019
	degreesPerRadian   = 180 / math.Pi
)

// The coefficients of Krüger's inverse series.
var (
	betaCoefficients  = [...]float64{8.37732168e-4, 5.90611e-8, 1.677e-10}
	deltaCoefficients = [...]float64{3.356551465e-3, 6.571913e-6, 1.7677e-8}
)

// convertGridPosition returns the WGS 84 position of Kakao's x and y, or nil for (0, 0).
func convertGridPosition(x, y float64) *geo.Point {
	if x == 0 && y == 0 {
		return nil
	}
	xi := (y/gridUnitsPerMetre - falseNorthingM + originMeridianArcM) / rectifyingRadiusM
	eta := (x/gridUnitsPerMetre - falseEastingM) / rectifyingRadiusM

	xiPrime, etaPrime := xi, eta
	for index, beta := range betaCoefficients {
		harmonic := float64(2 * (index + 1))
		xiPrime -= beta * math.Sin(harmonic*xi) * math.Cosh(harmonic*eta)
		etaPrime -= beta * math.Cos(harmonic*xi) * math.Sinh(harmonic*eta)
	}

	conformalLat := math.Asin(math.Sin(xiPrime) / math.Cosh(etaPrime))
	lat := conformalLat
	for index, delta := range deltaCoefficients {
		lat += delta * math.Sin(float64(2*(index+1))*conformalLat)
	}
	lngOffset := math.Atan2(math.Sinh(etaPrime), math.Cos(xiPrime))
	return savedlist.NewPosition(lat*degreesPerRadian, centralMeridianDegrees+lngOffset*degreesPerRadian)
}
