package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/test/testserver"
)

func TestSearchRestaurants_FindsNearbyMatchAmongManyDistantOnes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	diner := server.CreateUser()
	distantID := diner.CreateRestaurant("서면 골목집", "other", seomyeonCenter)
	server.ExecuteSQL(`
		INSERT INTO restaurants (name, search_name, match_name, category, lat, lng, address, neighbourhood_id, city, is_public, created_at)
		SELECT name, search_name, match_name, category, lat, lng, address, neighbourhood_id, city, is_public, created_at
		FROM restaurants, generate_series(1, 500) WHERE id = ?`, distantID)
	diner.CreateRestaurant("북촌 골목집", "other", testserver.MoveNorth(testserver.Euljiro, 2000))

	names := searchNames(diner, "골목")

	require.Len(t, names, 21)
	assert.Equal(t, "북촌 골목집", names[0])
}
