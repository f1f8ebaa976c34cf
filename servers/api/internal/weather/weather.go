// Package weather reports the current weather at a location.
package weather

import (
	"context"

	"matjjang.app/api/internal/geo"
)

// Condition is the one kind of weather that holds at a time.
type Condition string

// The conditions, in order of precedence.
const (
	ConditionSnow  Condition = "snow"
	ConditionRain  Condition = "rain"
	ConditionCold  Condition = "cold"
	ConditionHot   Condition = "hot"
	ConditionClear Condition = "clear"
)

const (
	coldBelowC = 5
	hotAboveC  = 28
)

// Observation is the weather at one location and time.
type Observation struct {
	Condition    Condition
	TemperatureC float64
}

// WeatherSource returns the current weather. Any error means that the weather is unavailable.
//
//nolint:revive // The specification fixes this name.
type WeatherSource interface {
	GetObservation(ctx context.Context, location geo.Point) (Observation, error)
}

// ClassifyCondition maps a WMO weather code and a temperature to a Condition.
func ClassifyCondition(weatherCode int, temperatureC float64) Condition {
	switch {
	case isSnowCode(weatherCode):
		return ConditionSnow
	case isRainCode(weatherCode):
		return ConditionRain
	case temperatureC < coldBelowC:
		return ConditionCold
	case temperatureC > hotAboveC:
		return ConditionHot
	default:
		return ConditionClear
	}
}

func isSnowCode(code int) bool {
	return (code >= 71 && code <= 77) || code == 85 || code == 86
}

func isRainCode(code int) bool {
	return (code >= 51 && code <= 67) || (code >= 80 && code <= 82) || (code >= 95 && code <= 99)
}
