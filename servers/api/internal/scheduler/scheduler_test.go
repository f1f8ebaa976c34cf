package scheduler_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/scheduler"
	"matjjang.app/api/test/fakes"
	"matjjang.app/api/test/testdatabase"
)

func newScheduler(t *testing.T, run func(context.Context) error) (scheduler.Scheduler, *fakes.FakeClock) {
	clock := fakes.NewFakeClock(time.Now())
	jobs := []scheduler.Job{{Name: "job", Run: run}}
	return scheduler.Scheduler{DB: testdatabase.Open(t), Clock: clock, Logger: slog.New(slog.DiscardHandler), Jobs: jobs}, clock
}

func TestRunDueJobs_RunsOncePerNight(t *testing.T) {
	t.Parallel()
	runCount := 0
	replica, clock := newScheduler(t, func(context.Context) error { runCount++; return nil })

	for _, interval := range []time.Duration{0, time.Hour, time.Hour, 22 * time.Hour} {
		clock.Advance(interval)
		require.NoError(t, replica.RunDueJobs(t.Context()))
	}

	assert.Equal(t, 2, runCount)
}

func TestRunDueJobs_SkipsJobRunningOnAnotherReplica(t *testing.T) {
	t.Parallel()
	runCount := 0
	var secondReplica scheduler.Scheduler
	firstReplica, _ := newScheduler(t, func(ctx context.Context) error {
		runCount++
		return secondReplica.RunDueJobs(ctx)
	})
	secondReplica = firstReplica

	require.NoError(t, firstReplica.RunDueJobs(t.Context()))

	assert.Equal(t, 1, runCount)
}

func TestRunDueJobs_RetriesFailedJob(t *testing.T) {
	t.Parallel()
	runCount := 0
	replica, _ := newScheduler(t, func(context.Context) error { runCount++; return errors.New("failure") })

	require.Error(t, replica.RunDueJobs(t.Context()))
	require.Error(t, replica.RunDueJobs(t.Context()))

	assert.Equal(t, 2, runCount)
}

func TestRunDueJobs_RunsLaterJobAfterPanic(t *testing.T) {
	t.Parallel()
	runCount := 0
	replica, _ := newScheduler(t, func(context.Context) error { panic("failure") })
	replica.Jobs = append(replica.Jobs, scheduler.Job{Name: "later", Run: func(context.Context) error { runCount++; return nil }})

	err := replica.RunDueJobs(t.Context())

	assert.ErrorContains(t, err, "panic: failure")
	assert.Equal(t, 1, runCount)
}
