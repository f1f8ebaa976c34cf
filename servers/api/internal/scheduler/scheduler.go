// Package scheduler runs the nightly jobs, each once however many replicas there are.
package scheduler

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"time"

	"github.com/robfig/cron/v3"

	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
)

const (
	// nightlySchedule starts at 04:00 in Korea. The later runs retry a job that failed or was interrupted.
	nightlySchedule = "CRON_TZ=UTC 0 19-21 * * *"
	// minJobInterval is longer than the retry window and shorter than a day.
	minJobInterval = 12 * time.Hour
)

// Job is a named nightly task. Run must be safe to repeat after an interruption.
type Job struct {
	Name string
	Run  func(ctx context.Context) error
}

// Scheduler runs Jobs in order.
type Scheduler struct {
	DB     *database.DB
	Clock  clock.Clock
	Logger *slog.Logger
	Jobs   []Job
}

// Run blocks until ctx is cancelled and the running job has returned.
func (scheduler Scheduler) Run(ctx context.Context) error {
	runner := cron.New()
	// RunDueJobs has logged each failure, and the next run retries it.
	if _, err := runner.AddFunc(nightlySchedule, func() { _ = scheduler.RunDueJobs(ctx) }); err != nil {
		return fmt.Errorf("parse schedule %q: %w", nightlySchedule, err)
	}
	runner.Start()
	<-ctx.Done()
	<-runner.Stop().Done()
	return nil
}

// RunDueJobs runs every job that is not running elsewhere and has not completed within minJobInterval.
// A failure or panic is logged and returned, and does not stop the later jobs.
func (scheduler Scheduler) RunDueJobs(ctx context.Context) error {
	var failures []error
	for _, job := range scheduler.Jobs {
		if ctx.Err() != nil {
			return ctx.Err()
		}
		if err := scheduler.runIfDue(ctx, job); err != nil {
			scheduler.Logger.Error("scheduled job failed", "job", job.Name, "error", err)
			failures = append(failures, fmt.Errorf("run job %s: %w", job.Name, err))
		}
	}
	return errors.Join(failures...)
}

func (scheduler Scheduler) runIfDue(ctx context.Context, job Job) error {
	jobs := repository{db: scheduler.DB}
	// The transaction only holds the lock. The job gets ctx, so that it commits its own work in steps.
	return scheduler.DB.RunInTransaction(ctx, func(lockCtx context.Context) error {
		isLocked, err := jobs.tryLock(lockCtx, job.Name)
		if err != nil || !isLocked {
			return err
		}
		isCompleted, err := jobs.isCompletedSince(lockCtx, job.Name, scheduler.Clock.Now().Add(-minJobInterval))
		if err != nil || isCompleted {
			return err
		}
		startTime := time.Now()
		if err := runWithRecovery(ctx, job); err != nil {
			return err
		}
		scheduler.Logger.Info("scheduled job completed", "job", job.Name, "durationMs", time.Since(startTime).Milliseconds())
		return jobs.recordCompletion(lockCtx, job.Name, scheduler.Clock.Now())
	})
}

func runWithRecovery(ctx context.Context, job Job) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	return job.Run(ctx)
}
