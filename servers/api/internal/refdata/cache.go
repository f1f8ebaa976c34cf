// Package refdata caches small tables that only an operator edits.
package refdata

import (
	"context"
	"sync/atomic"
	"time"
)

// ttl is how long an edit can take to reach a running server.
const ttl = time.Minute

// Cache holds the result of a load function for ttl.
type Cache[Value any] struct {
	load  func(ctx context.Context) (Value, error)
	entry atomic.Pointer[entry[Value]]
}

type entry[Value any] struct {
	value     Value
	expiresAt time.Time
}

// NewCache returns an empty Cache that calls load when it needs a value.
func NewCache[Value any](load func(ctx context.Context) (Value, error)) *Cache[Value] {
	return &Cache[Value]{load: load}
}

// Get returns the cached value, and loads it first if it is missing or expired.
// Concurrent callers may each load it: one that holds a pooled connection must not wait for one that needs it.
func (cache *Cache[Value]) Get(ctx context.Context) (Value, error) {
	if current := cache.entry.Load(); current != nil && time.Now().Before(current.expiresAt) {
		return current.value, nil
	}
	value, err := cache.load(ctx)
	if err != nil {
		return value, err
	}
	cache.entry.Store(&entry[Value]{value: value, expiresAt: time.Now().Add(ttl)})
	return value, nil
}
