package weather

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/geo"
)

// These tests run on synctest's virtual clock, so their durations are exact.

var rainObservation = Observation{Condition: ConditionRain, TemperatureC: 12}

type stubSource struct {
	latency   time.Duration
	err       error
	callCount atomic.Int32
}

func (source *stubSource) GetObservation(ctx context.Context, _ geo.Point) (Observation, error) {
	source.callCount.Add(1)
	select {
	case <-time.After(source.latency):
		return rainObservation, source.err
	case <-ctx.Done():
		return Observation{}, ctx.Err()
	}
}

func runWithCache(t *testing.T, source *stubSource, test func(t *testing.T, cache *CachedSource)) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		test(t, NewCachedSource(source))
		time.Sleep(fetchTimeout) // Background fetches must end before the test does.
	})
}

func measureWait(t *testing.T, cache *CachedSource) time.Duration {
	start := time.Now()
	_, _ = cache.GetObservation(t.Context(), euljiro)
	return time.Since(start)
}

func TestCachedSource_HangDelaysOnlyFirstRequestBy300ms(t *testing.T) {
	runWithCache(t, &stubSource{latency: time.Hour}, func(t *testing.T, cache *CachedSource) {
		assert.Equal(t, 300*time.Millisecond, measureWait(t, cache))
		assert.Zero(t, measureWait(t, cache))
	})
}

func TestCachedSource_SlowFetchServesLaterRequests(t *testing.T) {
	runWithCache(t, &stubSource{latency: 2 * time.Second}, func(t *testing.T, cache *CachedSource) {
		ctx, cancel := context.WithCancel(t.Context())
		_, err := cache.GetObservation(ctx, euljiro)
		require.ErrorIs(t, err, ErrPending)
		cancel()
		time.Sleep(2 * time.Second)

		actual, err := cache.GetObservation(t.Context(), euljiro)

		require.NoError(t, err)
		assert.Equal(t, rainObservation, actual)
	})
}

func TestCachedSource_ExpiresResults(t *testing.T) {
	for name, testCase := range map[string]struct {
		err error
		ttl time.Duration
	}{
		"observation": {ttl: 15 * time.Minute},
		"failure":     {err: errors.New("status 500"), ttl: time.Minute},
	} {
		t.Run(name, func(t *testing.T) {
			source := &stubSource{err: testCase.err}
			runWithCache(t, source, func(t *testing.T, cache *CachedSource) {
				measureWait(t, cache)
				time.Sleep(testCase.ttl - time.Second)
				measureWait(t, cache)
				assert.EqualValues(t, 1, source.callCount.Load())

				time.Sleep(2 * time.Second)
				measureWait(t, cache)
				assert.EqualValues(t, 2, source.callCount.Load())
			})
		})
	}
}

func TestCachedSource_FetchesEachCellSeparately(t *testing.T) {
	source := &stubSource{}
	runWithCache(t, source, func(t *testing.T, cache *CachedSource) {
		_, _ = cache.GetObservation(t.Context(), euljiro)
		_, _ = cache.GetObservation(t.Context(), geo.Point{Lat: 35.1578, Lng: 129.0600})

		assert.EqualValues(t, 2, source.callCount.Load())
	})
}
