package httpapi_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/moderation"
	"matjjang.app/api/test/testserver"
)

func TestConfirmImport_CreatesRestaurantWhenMatchWasPurged(t *testing.T) {
	session := newImportSession(t)
	creator := session.newOtherUser()
	creator.addRestaurant(lanternPub.name, lanternPub.position)
	job := session.importGeoJSON(lanternPub)
	creator.Delete("/me").RequireSuccess()
	require.NoError(t, session.server.Services.Deletion.PurgeDeletedUsers(t.Context()))

	assert.Equal(t, openapi.ImportResult{AddedCount: 1, CreatedRestaurantCount: 1}, session.confirmJob(job))
}

func TestDeleteImport_KeepsPendingItemThatAnotherImportConfirmed(t *testing.T) {
	session := newImportSession(t)
	firstJob := session.importListRow(lanternPub)
	session.confirmJob(firstJob)
	session.confirmJob(session.importListRow(lanternPub))
	session.confirmJob(session.importListRow(lanternPub))

	session.Delete(formatImportPath(firstJob.ID)).RequireSuccess()

	assert.Len(t, session.listPendingItems(), 1)
}

func TestConfirmImport_DoesNotDeadlockWithMergeOfItsMatch(t *testing.T) {
	session := newImportSession(t)
	server, moderatorID := session.server, session.server.CreateModerator().UserID
	merge := moderation.Merge{
		DuplicateID: session.addRestaurant(lanternPub.name, lanternPub.position),
		SurvivorID:  session.addRestaurant("Lantern Pub", lanternPub.position),
	}
	session.CreateVisit(merge.DuplicateID)
	job := session.importGeoJSON(lanternPub)
	var confirmation sync.WaitGroup
	var confirmErr error

	// The confirmation starts after the merge has locked the visitors, and before it locks the restaurants.
	mergeErr := server.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		require.NoError(t, server.Services.Ranking.LockUsers(ctx, session.UserID))
		confirmation.Go(func() { _, confirmErr = server.Services.Imports.ConfirmJob(t.Context(), session.UserID, job.ID) })
		waitUntilLockIsAwaited(t, server)
		return server.Services.Moderation.MergeRestaurants(ctx, moderatorID, merge)
	})
	confirmation.Wait()

	require.NoError(t, mergeErr)
	require.NoError(t, confirmErr)
	assert.Equal(t, []uuid.UUID{merge.SurvivorID}, session.listVisitedRestaurantIDs("unranked"))
}

func waitUntilLockIsAwaited(t *testing.T, server *testserver.Server) {
	t.Helper()
	require.Eventually(t, func() bool {
		return testserver.QuerySQL[int](server, "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
	}, time.Minute, 10*time.Millisecond)
}
