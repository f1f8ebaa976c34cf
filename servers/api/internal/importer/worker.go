package importer

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"sync"
	"time"

	"matjjang.app/api/internal/importer/savedlist"
)

const (
	// workerCount lets one slow provider not delay every other import.
	workerCount       = 3
	pollInterval      = 2 * time.Second
	leaseDuration     = 20 * time.Second
	heartbeatInterval = 5 * time.Second
	attemptTimeout    = 3 * time.Minute
	maxAttemptCount   = 3
)

// RunWorker processes jobs until ctx is cancelled. Any number of replicas may run it.
func (service *Service) RunWorker(ctx context.Context) {
	var workers sync.WaitGroup
	for range workerCount {
		workers.Go(func() { service.pollJobs(ctx) })
	}
	workers.Wait()
}

func (service *Service) pollJobs(ctx context.Context) {
	for ctx.Err() == nil {
		isClaimed, err := service.ProcessNextJob(ctx)
		if err != nil && ctx.Err() == nil {
			service.Logger.ErrorContext(ctx, "import attempt failed", "error", err)
		}
		if !isClaimed {
			select {
			case <-ctx.Done():
			case <-service.jobCreated:
			case <-time.After(pollInterval):
			}
		}
	}
}

// ProcessNextJob claims the oldest job that has no valid lease and takes it to StatusReview or
// StatusFailed. After an error, the job is claimed again when its lease expires.
func (service *Service) ProcessNextJob(ctx context.Context) (isClaimed bool, err error) {
	job, isClaimed, err := service.jobs.claimNext(ctx, leaseDuration)
	if err != nil || !isClaimed {
		return false, err
	}

	err = fmt.Errorf("job exceeds %d attempts: %w", maxAttemptCount, savedlist.ErrInterrupted)
	if job.AttemptCount <= maxAttemptCount {
		err = service.runAttempt(ctx, job)
	}
	if errorCode, hasCode := errors.AsType[savedlist.ErrorCode](err); hasCode && ctx.Err() == nil {
		service.Logger.InfoContext(ctx, "import failed", "jobId", job.ID, "error", err)
		job.Status, job.ErrorCode = StatusFailed, errorCode
		err = service.finishJob(ctx, job, nil)
	}
	if err != nil && !errors.Is(err, errLeaseLost) {
		return true, fmt.Errorf("process import %s: %w", job.ID, err)
	}
	return true, nil
}

func (service *Service) runAttempt(ctx context.Context, job Job) (err error) {
	ctx, cancelTimeout := context.WithTimeoutCause(ctx, attemptTimeout, savedlist.ErrInterrupted)
	defer cancelTimeout()
	ctx, cancel := context.WithCancelCause(ctx)
	var heartbeat sync.WaitGroup
	heartbeat.Go(func() { cancel(service.renewLeaseUntilDone(ctx, job)) })
	defer heartbeat.Wait()
	defer cancel(nil)
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()

	if err = service.parseAndMatch(ctx, job); err != nil && ctx.Err() != nil {
		return context.Cause(ctx)
	}
	return err
}

// renewLeaseUntilDone returns errLeaseLost once the job is deleted or claimed by another worker.
func (service *Service) renewLeaseUntilDone(ctx context.Context, job Job) error {
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(heartbeatInterval):
		}
		// Any other error is transient: the next heartbeat precedes the lease's expiry.
		if err := service.jobs.renewLease(ctx, job, leaseDuration); errors.Is(err, errLeaseLost) {
			return err
		}
	}
}

func (service *Service) parseAndMatch(ctx context.Context, job Job) error {
	reportProgress := func(processedCount, totalCount int) {
		if err := service.jobs.updateProgress(ctx, job, processedCount, totalCount); err != nil {
			service.Logger.DebugContext(ctx, "import progress was not stored", "jobId", job.ID, "error", err)
		}
	}
	list, source, err := service.readList(ctx, job, reportProgress)
	if err != nil {
		return err
	}

	job.Source, job.Status, job.Title, job.SkippedCount = source, StatusReview, list.Title, list.SkippedCount
	items := newItems(job, list.Items)
	if err := service.matchItemsConcurrently(ctx, searchScope{userID: job.UserID}, items, reportProgress); err != nil {
		return err
	}
	dishes, err := service.Dishes.GetTable(ctx)
	if err != nil {
		return err
	}
	for _, item := range items {
		item.IsSelected = item.isSelectedByDefault()
		if item.Category == "" {
			item.Category = dishes.InferCategory(item.Name)
		}
	}
	return service.finishJob(ctx, job, items)
}

// finishJob stores the outcome and the items together, so that no reader sees part of a list.
func (service *Service) finishJob(ctx context.Context, job Job, items []*Item) error {
	job.ProcessedCount, job.TotalCount = len(items), len(items)
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := service.jobs.finish(ctx, job); err != nil {
			return err
		}
		if err := service.inputs.delete(ctx, job.ID); err != nil {
			return err
		}
		return service.items.save(ctx, items)
	})
}
