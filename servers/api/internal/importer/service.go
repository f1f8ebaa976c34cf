// Package importer turns saved lists from other map apps into unranked visits.
package importer

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/importer/fetch"
	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/internal/restaurant"
)

// The largest inputs, in bytes.
const (
	MaxFileBytes = 50 << 20
	MaxTextBytes = 1 << 20
)

const maxDailyJobCount = 30

// Dependencies are the collaborators of Service.
type Dependencies struct {
	DB          *database.DB
	Clock       clock.Clock
	Logger      *slog.Logger
	HTTPClient  *http.Client
	Catalog     *catalog.Repository
	Dishes      *dish.Service
	Restaurants *restaurant.Service
	Ranking     *ranking.Service
}

// Service creates, processes, reviews and confirms import jobs.
type Service struct {
	Dependencies
	providerClient *fetch.Client
	jobs           jobRepository
	inputs         inputRepository
	items          itemRepository
	candidates     candidateRepository
	links          linkRepository
	batchSemaphore *semaphore.Weighted
	// jobCreated wakes this replica's worker before its next poll.
	jobCreated chan struct{}
}

// NewService returns a Service. Jobs stay in StatusParsing until RunWorker or ProcessNextJob runs.
func NewService(dependencies Dependencies) *Service {
	return &Service{
		Dependencies:   dependencies,
		providerClient: fetch.NewClient(dependencies.HTTPClient),
		jobs:           jobRepository{dependencies.DB},
		inputs:         inputRepository{dependencies.DB},
		items:          itemRepository{dependencies.DB},
		candidates:     candidateRepository{dependencies.DB},
		links:          linkRepository{dependencies.DB},
		batchSemaphore: semaphore.NewWeighted(maxConcurrentBatchCount),
		jobCreated:     make(chan struct{}, 1),
	}
}

// CreateJob stores input for the worker and returns the job's id.
func (service *Service) CreateJob(ctx context.Context, userID uuid.UUID, source savedlist.Provider, input Input) (uuid.UUID, error) {
	job := Job{
		ID: uuid.New(), UserID: userID, Source: source, InputKind: input.Kind, FileName: input.FileName,
		Status: StatusParsing, CreatedAt: service.Clock.Now(),
	}
	err := service.runWithUserLock(ctx, userID, func(ctx context.Context) error {
		jobCount, err := service.jobs.countCreatedAfter(ctx, userID, job.CreatedAt.Add(-24*time.Hour))
		if err != nil {
			return err
		}
		if jobCount >= maxDailyJobCount {
			return apperror.New(apperror.KindRateLimited, "import_limit_reached", "limit is %d imports in 24 hours", maxDailyJobCount)
		}
		if err := service.jobs.insert(ctx, job); err != nil {
			return err
		}
		return service.inputs.insert(ctx, job.ID, input.Content)
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("create import: %w", err)
	}
	select {
	case service.jobCreated <- struct{}{}:
	default:
	}
	return job.ID, nil
}

// ListJobs returns the user's latest jobs, newest first.
func (service *Service) ListJobs(ctx context.Context, userID uuid.UUID) ([]JobSummary, error) {
	return service.jobs.listSummaries(ctx, userID)
}

// GetJob returns one of the user's jobs with all its items.
func (service *Service) GetJob(ctx context.Context, userID, jobID uuid.UUID) (Job, ItemSet, error) {
	job, err := service.jobs.get(ctx, userID, jobID)
	if err != nil || job.Status == StatusParsing {
		return job, ItemSet{}, err
	}
	items, err := service.items.listByJob(ctx, jobID)
	if err != nil {
		return job, ItemSet{}, err
	}
	itemSet, err := service.buildItemSet(ctx, userID, items)
	return job, itemSet, err
}

// DeleteJob cancels or deletes a job, with its input and items. Visits that it added stay,
// as do pending items that another job confirmed too.
func (service *Service) DeleteJob(ctx context.Context, userID, jobID uuid.UUID) error {
	return service.runWithUserLock(ctx, userID, func(ctx context.Context) error {
		if _, err := service.jobs.get(ctx, userID, jobID); err != nil {
			return err
		}
		if err := service.items.transferPending(ctx, userID, jobID); err != nil {
			return err
		}
		if err := service.jobs.delete(ctx, jobID); err != nil {
			return err
		}
		return service.inputs.delete(ctx, jobID)
	})
}

// runWithUserLock runs operation in a transaction that excludes the user's other import and ranking writes.
// It locks the user's row before any restaurant's, in the same order as a merge.
func (service *Service) runWithUserLock(ctx context.Context, userID uuid.UUID, operation func(ctx context.Context) error) error {
	return service.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := service.Ranking.LockUsers(ctx, userID); err != nil {
			return err
		}
		return operation(ctx)
	})
}

// runOnParsedJob is runWithUserLock for one of the user's jobs that has items.
func (service *Service) runOnParsedJob(ctx context.Context, userID, jobID uuid.UUID, operation func(ctx context.Context) error) error {
	return service.runWithUserLock(ctx, userID, func(ctx context.Context) error {
		job, err := service.jobs.get(ctx, userID, jobID)
		if err != nil {
			return err
		}
		if job.Status != StatusReview && job.Status != StatusDone {
			return apperror.New(apperror.KindConflict, "import_not_in_review", "import %s has status %q", jobID, job.Status)
		}
		return operation(ctx)
	})
}

func (service *Service) buildItemSet(ctx context.Context, userID uuid.UUID, items []*Item) (ItemSet, error) {
	var restaurantIDs []uuid.UUID
	isListed := map[uuid.UUID]bool{}
	for _, item := range items {
		for _, restaurantID := range item.listRestaurantIDs() {
			if !isListed[restaurantID] {
				isListed[restaurantID] = true
				restaurantIDs = append(restaurantIDs, restaurantID)
			}
		}
	}
	summaries, err := service.Catalog.LoadRankedSummaries(ctx, userID, restaurantIDs)
	return ItemSet{Items: items, Restaurants: summaries.InOrder(restaurantIDs)}, err
}
