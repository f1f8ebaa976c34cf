package refdata

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGet_ReloadsAfterOneMinute(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		loadCount := 0
		cache := NewCache(func(context.Context) (int, error) {
			loadCount++
			return loadCount, nil
		})

		var actual []int
		for range 3 {
			value, err := cache.Get(t.Context())
			require.NoError(t, err)
			actual = append(actual, value)
			time.Sleep(30 * time.Second)
		}

		assert.Equal(t, []int{1, 1, 2}, actual)
	})
}

func TestGet_DoesNotCacheFailure(t *testing.T) {
	cache := NewCache(func(ctx context.Context) (string, error) { return "loaded", ctx.Err() })
	cancelled, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := cache.Get(cancelled)
	require.ErrorIs(t, err, context.Canceled)
	actual, err := cache.Get(t.Context())

	require.NoError(t, err)
	assert.Equal(t, "loaded", actual)
}
