package weather

import (
	"context"
	"errors"
	"log/slog"
	"math"
	"sync"
	"time"

	"matjjang.app/api/internal/geo"
)

const (
	cellSizeDegrees = 0.05
	observationTTL  = 15 * time.Minute
	failureTTL      = time.Minute
	maxWait         = 300 * time.Millisecond
	fetchTimeout    = 10 * time.Second
	maxCellCount    = 10_000
)

var (
	// ErrPending means that a fetch has run for longer than maxWait. It continues in the background.
	ErrPending = errors.New("get weather: fetch is still in progress")

	errCacheFull = errors.New("get weather: cache holds maxCellCount unexpired cells")
)

// CachedSource wraps a WeatherSource with a cache per grid cell, one fetch per cell at a time, and a bounded wait.
type CachedSource struct {
	source WeatherSource

	mutex   sync.Mutex
	fetches map[cell]*fetch
}

type cell struct {
	latIndex int
	lngIndex int
}

// fetch is one call to the wrapped source. Its result may be read once done is closed.
type fetch struct {
	// waitDeadline is shared by all callers, so a stalled fetch delays only the requests of its first maxWait.
	waitDeadline time.Time
	done         chan struct{}
	observation  Observation
	err          error
}

// NewCachedSource returns a CachedSource around source.
func NewCachedSource(source WeatherSource) *CachedSource {
	return &CachedSource{source: source, fetches: map[cell]*fetch{}}
}

// GetObservation implements WeatherSource. It returns within maxWait.
func (cache *CachedSource) GetObservation(ctx context.Context, location geo.Point) (Observation, error) {
	current, err := cache.findOrStartFetch(ctx, toCell(location))
	if err != nil {
		return Observation{}, err
	}

	ctx, cancel := context.WithDeadline(ctx, current.waitDeadline)
	defer cancel()
	select {
	case <-current.done:
	case <-ctx.Done():
	}

	// Both channels are ready for a cached result, so the first select does not tell whether there is one.
	select {
	case <-current.done:
		return current.observation, current.err
	default:
		return Observation{}, ErrPending
	}
}

func (cache *CachedSource) findOrStartFetch(ctx context.Context, key cell) (*fetch, error) {
	cache.mutex.Lock()
	defer cache.mutex.Unlock()

	if existing, ok := cache.fetches[key]; ok {
		return existing, nil
	}
	if len(cache.fetches) >= maxCellCount {
		return nil, errCacheFull
	}
	started := &fetch{waitDeadline: time.Now().Add(maxWait), done: make(chan struct{})}
	cache.fetches[key] = started
	go cache.runFetch(context.WithoutCancel(ctx), key, started)
	return started, nil
}

func (cache *CachedSource) runFetch(ctx context.Context, key cell, started *fetch) {
	ctx, cancel := context.WithTimeout(ctx, fetchTimeout)
	defer cancel()

	started.observation, started.err = cache.source.GetObservation(ctx, key.getCenter())
	ttl := observationTTL
	if started.err != nil {
		slog.WarnContext(ctx, "weather is unavailable", "error", started.err)
		ttl = failureTTL
	}
	time.AfterFunc(ttl, func() { cache.evictCell(key) })
	close(started.done)
}

func (cache *CachedSource) evictCell(key cell) {
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	delete(cache.fetches, key)
}

func toCell(location geo.Point) cell {
	return cell{
		latIndex: int(math.Round(location.Lat / cellSizeDegrees)),
		lngIndex: int(math.Round(location.Lng / cellSizeDegrees)),
	}
}

func (key cell) getCenter() geo.Point {
	return geo.Point{Lat: float64(key.latIndex) * cellSizeDegrees, Lng: float64(key.lngIndex) * cellSizeDegrees}
}
