package httpapi_test

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/dev/fakeproviders"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

// interruptingTransport serves the fake providers, and calls interrupt before the sample list's second page.
type interruptingTransport struct {
	interrupt func()
}

func (transport interruptingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	if strings.HasPrefix(request.URL.RawQuery, "start=4&") {
		transport.interrupt()
	}
	return fakeproviders.NewClient(0).Transport.RoundTrip(request)
}

// processOnReplica processes one job on a second server, which calls interrupt in the middle of it.
func (session importSession) processOnReplica(ctx context.Context, interrupt func()) error {
	httpClient := &http.Client{Transport: interruptingTransport{interrupt}}
	replica := testserver.NewWithDatabase(session.t, session.server.DB, withImportHTTPClient(httpClient))
	_, err := replica.Services.Imports.ProcessNextJob(ctx)
	return err
}

func (session importSession) createNaverJob() uuid.UUID {
	return session.createJob(map[string]string{"source": "naver", "text": fakeproviders.NaverShareText}, nil)
}

func (session importSession) expireLeases() {
	session.server.ExecuteSQL("UPDATE import_jobs SET lease_expires_at = now()")
}

func TestImportWorker_ReportsProgressWithoutPartialList(t *testing.T) {
	session := newImportSession(t)
	jobID := session.createNaverJob()
	var actual openapi.ImportJob

	require.NoError(t, session.processOnReplica(t.Context(), func() { actual = session.getJob(jobID) }))

	assert.Equal(t, openapi.ImportJob{
		ID: jobID, Source: "naver", Status: "parsing", ProcessedCount: 4, TotalCount: 12,
		Items: []openapi.ImportItem{}, Restaurants: []openapi.RestaurantSummary{},
	}, actual)
}

func TestImportWorker_LeavesLeasedJobToItsReplica(t *testing.T) {
	session := newImportSession(t)
	session.createNaverJob()
	isClaimedTwice := true

	require.NoError(t, session.processOnReplica(t.Context(), func() { isClaimedTwice = session.processNextJob() }))

	assert.False(t, isClaimedTwice)
}

func TestImportWorker_ResumesJobOfStoppedReplica(t *testing.T) {
	session := newImportSession(t)
	jobID := session.createNaverJob()
	ctx, stopReplica := context.WithCancel(t.Context())
	require.ErrorIs(t, session.processOnReplica(ctx, stopReplica), context.Canceled)
	session.expireLeases()

	job := session.processJob(jobID)

	assert.Equal(t, openapi.ImportStatusReview, job.Status)
	assert.Len(t, job.Items, 12)
}

func TestImportWorker_DiscardsResultAfterLosingLease(t *testing.T) {
	session := newImportSession(t)
	jobID := session.createNaverJob()

	require.NoError(t, session.processOnReplica(t.Context(), func() {
		session.expireLeases()
		session.confirmJob(session.processJob(jobID))
	}))

	job := session.getJob(jobID)
	assert.Equal(t, openapi.ImportStatusDone, job.Status)
	assert.True(t, job.Items[0].IsConfirmed)
}

func TestImportWorker_StoresNothingForJobDeletedMeanwhile(t *testing.T) {
	session := newImportSession(t)
	jobID := session.createNaverJob()

	require.NoError(t, session.processOnReplica(t.Context(), func() { session.Delete(formatImportPath(jobID)).RequireSuccess() }))

	assert.Zero(t, session.countRows("import_items"))
}

func TestImportWorker_FailsJobAfterThreeCrashes(t *testing.T) {
	session := newImportSession(t)
	jobID := session.createNaverJob()
	for range 3 {
		require.ErrorContains(t, session.processOnReplica(t.Context(), func() { panic("injected fault") }), "injected fault")
		session.expireLeases()
	}

	job := session.processJob(jobID)

	assert.Equal(t, openapi.ImportStatusFailed, job.Status)
	assert.EqualValues(t, "interrupted", *job.ErrorCode)
}

func TestImportWorker_ProcessesEachJobOnceWithTwoReplicas(t *testing.T) {
	session := newImportSession(t)
	const jobCount = 12
	for range jobCount {
		session.createNamesJob("등불주점")
	}
	ctx, stopWorkers := context.WithCancel(t.Context())
	var workers sync.WaitGroup
	defer workers.Wait()
	defer stopWorkers()

	for _, server := range []*testserver.Server{session.server, testserver.NewWithDatabase(t, session.server.DB)} {
		workers.Go(func() { server.Services.Imports.RunWorker(ctx) })
	}

	require.Eventually(t, func() bool { return session.countRows("import_jobs WHERE status = 'review'") == jobCount }, time.Minute, 20*time.Millisecond)
	assert.Equal(t, jobCount, session.countRows("import_jobs WHERE attempt_count = 1"))
}
