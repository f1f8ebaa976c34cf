package weather

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/geo"
)

const rainBody = `{"current":{"temperature_2m":3.4,"weather_code":61}}`

var euljiro = geo.Point{Lat: 37.5663, Lng: 126.9910}

func startServer(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return server
}

func createSource(t *testing.T, weatherURL string) WeatherSource {
	t.Helper()
	source, err := NewSource(weatherURL)
	require.NoError(t, err)
	return source
}

func fetchResponse(t *testing.T, status int, body string) (Observation, error) {
	t.Helper()
	server := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	})
	source, err := NewHTTPWeatherSource(server.URL, server.Client())
	require.NoError(t, err)
	return source.GetObservation(t.Context(), euljiro)
}

func TestHTTPWeatherSource_DecodesObservation(t *testing.T) {
	actual, err := fetchResponse(t, http.StatusOK, rainBody)

	require.NoError(t, err)
	assert.Equal(t, Observation{Condition: ConditionRain, TemperatureC: 3.4}, actual)
}

func TestHTTPWeatherSource_AcceptsZeroValues(t *testing.T) {
	actual, err := fetchResponse(t, http.StatusOK, `{"current":{"temperature_2m":0,"weather_code":0}}`)

	require.NoError(t, err)
	assert.Equal(t, Observation{Condition: ConditionCold}, actual)
}

func TestHTTPWeatherSource_RejectsUnusableBodies(t *testing.T) {
	for _, body := range []string{
		`{"current":{"temperature_2m":null,"weather_code":0}}`,
		`{"current":{"temperature_2m":12,"weather_code":null}}`,
		`{"current":null}`,
		`{}`,
		`<html>Service unavailable</html>`,
		``,
	} {
		_, err := fetchResponse(t, http.StatusOK, body)
		assert.ErrorContains(t, err, "decode weather", "body %q", body)
	}
}

func TestHTTPWeatherSource_RejectsStatusOtherThan200(t *testing.T) {
	_, err := fetchResponse(t, http.StatusAccepted, rainBody)

	assert.ErrorContains(t, err, "status 202")
}

func TestHTTPWeatherSource_ErrorOmitsKeyAndCoordinates(t *testing.T) {
	server := startServer(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })
	source, err := NewHTTPWeatherSource(server.URL+"?key=secret", server.Client())
	require.NoError(t, err)

	_, err = source.GetObservation(t.Context(), euljiro)

	require.Error(t, err)
	assert.NotRegexp(t, "secret|latitude", err.Error())
}

func TestNewSource_RejectsInvalidURL(t *testing.T) {
	for _, weatherURL := range []string{"weather", "/forecast", "file:///forecast.json", "http://"} {
		_, err := NewSource(weatherURL)
		assert.ErrorContains(t, err, "WEATHER_URL", "weatherURL %q", weatherURL)
	}
}

func TestNewSource_WithoutURLIsUnavailable(t *testing.T) {
	_, err := createSource(t, "").GetObservation(t.Context(), euljiro)

	assert.ErrorIs(t, err, ErrNotConfigured)
}

func TestNewSource_AddsRoundedCoordinatesToQuery(t *testing.T) {
	queries := make(chan url.Values, 1)
	server := startServer(t, func(_ http.ResponseWriter, request *http.Request) { queries <- request.URL.Query() })

	_, _ = createSource(t, server.URL+"?key=secret").GetObservation(t.Context(), euljiro)

	assert.Equal(t, url.Values{"key": {"secret"}, "latitude": {"37.55"}, "longitude": {"127.00"}}, <-queries)
}

func TestNewSource_ThousandRequestsFromOneAreaMakeOneCall(t *testing.T) {
	var callCount atomic.Int32
	server := startServer(t, func(writer http.ResponseWriter, _ *http.Request) {
		callCount.Add(1)
		_, _ = io.WriteString(writer, rainBody)
	})
	cache := createSource(t, server.URL).(*CachedSource)

	var group sync.WaitGroup
	for index := range 1000 {
		location := geo.Point{Lat: euljiro.Lat - float64(index)*1e-5, Lng: euljiro.Lng}
		group.Go(func() { _, _ = cache.GetObservation(t.Context(), location) })
	}
	group.Wait()
	for _, started := range cache.fetches {
		<-started.done
	}

	assert.EqualValues(t, 1, callCount.Load())
}

func TestNewSource_ReturnsWhileServerHangs(t *testing.T) {
	release := make(chan struct{})
	server := startServer(t, func(http.ResponseWriter, *http.Request) { <-release })
	defer close(release)

	_, err := createSource(t, server.URL).GetObservation(t.Context(), euljiro)

	assert.ErrorIs(t, err, ErrPending)
}
