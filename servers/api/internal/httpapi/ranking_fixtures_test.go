package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/test/testserver"
)

// insertNoodleRestaurants adds public restaurants in Euljiro without the API's daily limit.
func insertNoodleRestaurants(server *testserver.Server, restaurantCount int) []uuid.UUID {
	return testserver.QuerySQL[[]uuid.UUID](server, `
		INSERT INTO restaurants (name, search_name, match_name, category, lat, lng, address, neighbourhood_id, city, is_public, created_at)
		SELECT 'Restaurant ' || number, 'restaurant' || number, 'restaurant' || number, 'noodles', ?, ?, '', 'euljiro', 'Seoul', true, ?
		FROM generate_series(1, ?) number
		RETURNING id`, testserver.Euljiro.Lat, testserver.Euljiro.Lng, testserver.StartTime, restaurantCount)
}

// newRankingFixture returns a user who has ranked restaurantCount restaurants, and the ids in ranking order.
func newRankingFixture(t *testing.T, restaurantCount int) (server *testserver.Server, client *testserver.Client, restaurantIDs, visitIDs []uuid.UUID) {
	t.Helper()
	server = testserver.New(t)
	client = server.CreateUser()
	restaurantIDs = insertNoodleRestaurants(server, restaurantCount)
	return server, client, restaurantIDs, client.RankRestaurants(restaurantIDs...)
}

// markRestaurantMerged arranges the rows that a merge leaves when one user has visited both restaurants.
func markRestaurantMerged(t *testing.T, server *testserver.Server, client *testserver.Client, duplicateID, survivorID uuid.UUID) {
	t.Helper()
	server.ExecuteSQL("UPDATE restaurants SET merged_into = ? WHERE id = ?", survivorID, duplicateID)
	server.ExecuteSQL(`
		UPDATE visits SET status = 'removed', position = NULL, restaurant_id = survivor.restaurant_id, merged_into = survivor.id
		FROM visits survivor WHERE visits.restaurant_id = ? AND survivor.restaurant_id = ?`, duplicateID, survivorID)
	require.NoError(t, server.Services.Ranking.RenumberRankings(t.Context(), client.UserID))
}

func buildVisitPath(visitID uuid.UUID) string {
	return "/visits/" + visitID.String()
}

func putPosition(client *testserver.Client, visitID uuid.UUID, update openapi.PositionUpdate) *testserver.Response {
	if update.MutationID == uuid.Nil {
		update.MutationID = uuid.New()
	}
	return client.Put(buildVisitPath(visitID)+"/position", update)
}

func listOwnVisits(client *testserver.Client) []openapi.Visit {
	return testserver.Decode[openapi.ListVisits200JSONResponse](client.Get("/visits")).Visits
}

// requireRanking checks the order of the ranked visits, and that their positions are 1..n.
func requireRanking(t require.TestingT, client *testserver.Client, expected ...uuid.UUID) {
	actual := []uuid.UUID{}
	for _, visit := range listOwnVisits(client) {
		if visit.Position != nil {
			actual = append(actual, visit.ID)
			require.Equal(t, len(actual), *visit.Position)
		}
	}
	require.Equal(t, append([]uuid.UUID{}, expected...), actual)
}

func queryRating(server *testserver.Server, restaurantID uuid.UUID) ranking.Rating {
	return testserver.QuerySQL[ranking.Rating](server, "SELECT elo, comparison_count FROM restaurants WHERE id = ?", restaurantID)
}

func queryRankerCount(server *testserver.Server, restaurantID uuid.UUID) int {
	return testserver.QuerySQL[int](server, "SELECT ranker_count FROM restaurants WHERE id = ?", restaurantID)
}
