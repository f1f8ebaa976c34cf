package importer

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"matjjang.app/api/internal/apperror"
	"matjjang.app/api/internal/database"
)

const maxListedJobCount = 100

// errLeaseLost means that the job was deleted, or that a later attempt has claimed it.
var errLeaseLost = errors.New("import lease was lost")

type jobRepository struct {
	db *database.DB
}

func (repository jobRepository) selectJobs(ctx context.Context) *gorm.DB {
	return repository.db.Session(ctx).Table("import_jobs")
}

func (repository jobRepository) insert(ctx context.Context, job Job) error {
	return repository.selectJobs(ctx).Create(&job).Error
}

func (repository jobRepository) countCreatedAfter(ctx context.Context, userID uuid.UUID, after time.Time) (jobCount int64, err error) {
	err = repository.selectJobs(ctx).Where("user_id = ? AND created_at > ?", userID, after).Count(&jobCount).Error
	return jobCount, err
}

func (repository jobRepository) get(ctx context.Context, userID, jobID uuid.UUID) (Job, error) {
	var job Job
	err := repository.selectJobs(ctx).Take(&job, "id = ? AND user_id = ? AND NOT is_deleted", jobID, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return job, apperror.New(apperror.KindNotFound, "import_not_found", "import %s does not exist", jobID)
	}
	return job, err
}

func (repository jobRepository) listSummaries(ctx context.Context, userID uuid.UUID) (summaries []JobSummary, err error) {
	err = repository.db.Session(ctx).Raw(`
		SELECT job.*, job.total_count AS item_count, (
			SELECT count(*) FROM import_items
			WHERE job_id = job.id AND state <> 'resolved' AND (is_selected OR exclusion_reason = '')
		) AS unresolved_count
		FROM import_jobs job
		WHERE user_id = ? AND NOT is_deleted
		ORDER BY sequence_number DESC LIMIT ?`, userID, maxListedJobCount).Scan(&summaries).Error
	return summaries, err
}

func (repository jobRepository) markDone(ctx context.Context, jobID uuid.UUID) error {
	return repository.selectJobs(ctx).Where("id = ?", jobID).Update("status", StatusDone).Error
}

// delete updates the job first, so that it waits for a worker that is storing items.
func (repository jobRepository) delete(ctx context.Context, jobID uuid.UUID) error {
	changes := map[string]any{"is_deleted": true, "status": StatusDone, "title": "", "file_name": ""}
	if err := repository.selectJobs(ctx).Where("id = ?", jobID).Updates(changes).Error; err != nil {
		return err
	}
	return repository.db.Session(ctx).Exec("DELETE FROM import_items WHERE job_id = ?", jobID).Error
}

// claimNext takes leases from the database's clock, which all replicas share.
func (repository jobRepository) claimNext(ctx context.Context, leaseDuration time.Duration) (job Job, isClaimed bool, err error) {
	result := repository.db.Session(ctx).Raw(`
		UPDATE import_jobs
		SET attempt_count = attempt_count + 1, lease_expires_at = now() + make_interval(secs => ?)
		WHERE id = (
			SELECT id FROM import_jobs
			WHERE status = 'parsing' AND (lease_expires_at IS NULL OR lease_expires_at <= now())
			ORDER BY sequence_number LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
		)
		RETURNING *`, leaseDuration.Seconds()).Scan(&job)
	if result.Error != nil {
		return job, false, fmt.Errorf("claim import: %w", result.Error)
	}
	return job, result.RowsAffected == 1, nil
}

func (repository jobRepository) renewLease(ctx context.Context, job Job, leaseDuration time.Duration) error {
	return repository.updateClaimed(ctx, job, map[string]any{
		"lease_expires_at": gorm.Expr("now() + make_interval(secs => ?)", leaseDuration.Seconds()),
	})
}

// updateProgress does not move backwards when matching follows fetching.
func (repository jobRepository) updateProgress(ctx context.Context, job Job, processedCount, totalCount int) error {
	return repository.updateClaimed(ctx, job, map[string]any{
		"processed_count": gorm.Expr("least(greatest(processed_count, ?), ?)", processedCount, totalCount),
		"total_count":     totalCount,
	})
}

func (repository jobRepository) finish(ctx context.Context, job Job) error {
	return repository.updateClaimed(ctx, job, map[string]any{
		"source": job.Source, "status": job.Status, "error_code": job.ErrorCode, "title": job.Title, "lease_expires_at": nil,
		"processed_count": job.ProcessedCount, "total_count": job.TotalCount, "skipped_count": job.SkippedCount,
	})
}

// updateClaimed returns errLeaseLost unless job is the latest attempt at a job that is still parsing.
func (repository jobRepository) updateClaimed(ctx context.Context, job Job, changes map[string]any) error {
	result := repository.selectJobs(ctx).Where("id = ? AND attempt_count = ? AND status = 'parsing'", job.ID, job.AttemptCount).Updates(changes)
	if result.Error == nil && result.RowsAffected == 0 {
		return errLeaseLost
	}
	return result.Error
}
