package httpapi_test

import (
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func processSimilarityJobs(t *testing.T, server *testserver.Server) {
	t.Helper()
	require.NoError(t, server.Services.Similarity.ProcessJobs(t.Context()))
}

// createSimilarUsers returns a viewer whose stored match has score 1, with the viewer's restaurant and visit ids.
func createSimilarUsers(t *testing.T, server *testserver.Server) (viewer *testserver.Client, restaurantIDs, visitIDs []uuid.UUID) {
	t.Helper()
	viewer = server.CreateUser()
	restaurantIDs = createSharedRestaurants(viewer, 5)
	createRankingUser(server, restaurantIDs...)
	visitIDs = viewer.RankRestaurants(restaurantIDs...)
	processSimilarityJobs(t, server)
	return viewer, restaurantIDs, visitIDs
}

func repeatComparison(client *testserver.Client, winnerID, loserID uuid.UUID, count int) {
	for range count {
		client.CompareRestaurants(winnerID, loserID)
	}
}

func moveVisitToTop(client *testserver.Client, visitID uuid.UUID) {
	client.Put("/visits/"+visitID.String()+"/position", openapi.PositionUpdate{MutationID: uuid.New()}).RequireSuccess()
}

func TestProcessJobs_ComputesSimilarityAtFifthRankedRestaurant(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 5)
	similarUser := createRankingUser(server, ids...)
	viewer := createRankingUser(server, ids...)
	require.Empty(t, listSimilarUserIDs(viewer), "the request itself computes nothing")

	processSimilarityJobs(t, server)

	assert.Equal(t, []uuid.UUID{similarUser.UserID}, listSimilarUserIDs(viewer))
}

func TestProcessJobs_KeepsScoreAfterFourComparisons(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	viewer, restaurantIDs, visitIDs := createSimilarUsers(t, server)

	repeatComparison(viewer, restaurantIDs[1], restaurantIDs[0], 4)
	moveVisitToTop(viewer, visitIDs[1])
	processSimilarityJobs(t, server)

	assert.Equal(t, 1.0, fetchSimilarityOverview(viewer).SimilarUsers[0].Score)
}

func TestProcessJobs_RecomputesAfterFiveComparisons(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	viewer, restaurantIDs, visitIDs := createSimilarUsers(t, server)
	moveVisitToTop(viewer, visitIDs[1])

	repeatComparison(viewer, restaurantIDs[1], restaurantIDs[0], 5)
	processSimilarityJobs(t, server)

	assert.Equal(t, 0.9, fetchSimilarityOverview(viewer).SimilarUsers[0].Score)
}

func TestProcessJobs_IncludesPositionThatArrivesAfterItsComparisons(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	viewer, restaurantIDs, visitIDs := createSimilarUsers(t, server)
	repeatComparison(viewer, restaurantIDs[1], restaurantIDs[0], 5)
	processSimilarityJobs(t, server)

	moveVisitToTop(viewer, visitIDs[1])
	processSimilarityJobs(t, server)

	assert.Equal(t, 0.9, fetchSimilarityOverview(viewer).SimilarUsers[0].Score)
}

func TestProcessJobs_KeepsJobAfterFailure(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 5)
	viewer := createRankingUser(server, ids...)
	createRankingUser(server, ids...)
	server.ExecuteSQL("ALTER TABLE similarities ADD CONSTRAINT always_fails CHECK (false)")
	require.Error(t, server.Services.Similarity.ProcessJobs(t.Context()))

	server.ExecuteSQL("ALTER TABLE similarities DROP CONSTRAINT always_fails")
	processSimilarityJobs(t, server)

	assert.Len(t, listSimilarUserIDs(viewer), 1)
}

func TestProcessJobs_RunsBesideSecondReplicaAndNightlyJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	replica := testserver.NewWithDatabase(t, server.DB)
	ids := createSharedRestaurants(server.CreateUser(), 5)
	for range 4 {
		repeatComparison(createRankingUser(server, ids...), ids[0], ids[1], 5)
	}

	var group sync.WaitGroup
	group.Go(func() { assert.NoError(t, server.Services.Similarity.ProcessJobs(t.Context())) })
	group.Go(func() { assert.NoError(t, replica.Services.Similarity.ProcessJobs(t.Context())) })
	group.Go(func() { assert.NoError(t, replica.Services.Similarity.RecomputeAll(t.Context())) })
	group.Wait()

	assert.Zero(t, testserver.QuerySQL[int](server, "SELECT count(*) FROM similarity_jobs"))
	assert.Equal(t, 4*3, testserver.QuerySQL[int](server, "SELECT count(*) FROM similarities"))
}

func TestRecomputeAll_RemovesMatchThatNoLongerQualifies(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	viewer, _, visitIDs := createSimilarUsers(t, server)
	viewer.Delete("/visits/" + visitIDs[0].String()).RequireSuccess()

	recomputeSimilarity(t, server)

	assert.Zero(t, testserver.QuerySQL[int](server, "SELECT count(*) FROM similarities"))
}

func TestRecomputeAll_KeepsNewerResultOfWorker(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	viewer, _, _ := createSimilarUsers(t, server)
	server.ExecuteSQL("UPDATE similarities SET score = 0.7, computed_at = ?", testserver.StartTime.Add(time.Minute))

	recomputeSimilarity(t, server)

	assert.Equal(t, 0.7, fetchSimilarityOverview(viewer).SimilarUsers[0].Score)
}

func TestRecomputeAll_CoversEveryBatchAndKeepsFiftyMatchesEach(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createRankingUser(server, createSharedRestaurants(server.CreateUser(), 5)...)
	server.ExecuteSQL(`
		WITH copies AS (
			INSERT INTO users (email, nickname, created_at)
			SELECT number || '@example.com', 'copy', now() FROM generate_series(1, 249) number RETURNING id
		)
		INSERT INTO visits (user_id, restaurant_id, status, position, created_at)
		SELECT copies.id, restaurant_id, status, position, created_at FROM copies, visits`)

	recomputeSimilarity(t, server)

	assert.Equal(t, 250*50, testserver.QuerySQL[int](server, "SELECT count(*) FROM similarities"))
}
