package weather

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strconv"

	"matjjang.app/api/internal/geo"
)

const maxResponseBytes = 1 << 20

// HTTPWeatherSource reads the weather from any service that follows the contract in docs/recommendations.md.
type HTTPWeatherSource struct {
	endpoint url.URL
	client   *http.Client
}

// NewHTTPWeatherSource returns a source for weatherURL, which must be an absolute http or https URL.
func NewHTTPWeatherSource(weatherURL string, client *http.Client) (*HTTPWeatherSource, error) {
	endpoint, err := url.Parse(weatherURL)
	if err != nil || endpoint.Host == "" || (endpoint.Scheme != "http" && endpoint.Scheme != "https") {
		// The value is omitted because its query may hold an API key.
		return nil, errors.New("WEATHER_URL must be an absolute http or https URL")
	}
	return &HTTPWeatherSource{endpoint: *endpoint, client: client}, nil
}

// GetObservation implements WeatherSource.
func (source *HTTPWeatherSource) GetObservation(ctx context.Context, location geo.Point) (Observation, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, source.buildURL(location), nil)
	if err != nil {
		return Observation{}, fmt.Errorf("build weather request: %w", stripURL(err))
	}
	response, err := source.client.Do(request)
	if err != nil {
		return Observation{}, fmt.Errorf("request weather: %w", stripURL(err))
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode != http.StatusOK {
		return Observation{}, fmt.Errorf("request weather: status %d", response.StatusCode)
	}
	return decodeObservation(io.LimitReader(response.Body, maxResponseBytes))
}

func (source *HTTPWeatherSource) buildURL(location geo.Point) string {
	endpoint := source.endpoint
	query := endpoint.Query()
	query.Set("latitude", strconv.FormatFloat(location.Lat, 'f', 2, 64))
	query.Set("longitude", strconv.FormatFloat(location.Lng, 'f', 2, 64))
	endpoint.RawQuery = query.Encode()
	return endpoint.String()
}

func decodeObservation(body io.Reader) (Observation, error) {
	// Pointers distinguish null from 0 °C and from code 0, a clear sky.
	var payload struct {
		Current struct {
			TemperatureC *float64 `json:"temperature_2m"`
			WeatherCode  *int     `json:"weather_code"`
		} `json:"current"`
	}
	if err := json.NewDecoder(body).Decode(&payload); err != nil {
		return Observation{}, fmt.Errorf("decode weather: %w", err)
	}
	current := payload.Current
	if current.TemperatureC == nil || current.WeatherCode == nil {
		return Observation{}, errors.New("decode weather: temperature_2m or weather_code is null or missing")
	}
	return Observation{
		Condition:    ClassifyCondition(*current.WeatherCode, *current.TemperatureC),
		TemperatureC: *current.TemperatureC,
	}, nil
}

// stripURL keeps the request's coordinates and API key out of logs.
func stripURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
