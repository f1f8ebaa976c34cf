package weather

import (
	"context"
	"errors"
	"net/http"

	"matjjang.app/api/internal/geo"
)

// NewSource returns the production WeatherSource: a cached HTTPWeatherSource,
// or UnconfiguredSource when weatherURL is empty.
func NewSource(weatherURL string) (WeatherSource, error) {
	if weatherURL == "" {
		return UnconfiguredSource{}, nil
	}
	source, err := NewHTTPWeatherSource(weatherURL, http.DefaultClient)
	if err != nil {
		return nil, err
	}
	return NewCachedSource(source), nil
}

// ErrNotConfigured is the only result of UnconfiguredSource.
var ErrNotConfigured = errors.New("get weather: WEATHER_URL is not set")

// UnconfiguredSource is the WeatherSource of a deployment without WEATHER_URL.
type UnconfiguredSource struct{}

// GetObservation implements WeatherSource.
func (UnconfiguredSource) GetObservation(context.Context, geo.Point) (Observation, error) {
	return Observation{}, ErrNotConfigured
}
