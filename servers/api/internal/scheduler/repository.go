package scheduler

import (
	"context"
	"time"

	"matjjang.app/api/internal/database"
)

type repository struct {
	db *database.DB
}

func (repository repository) tryLock(ctx context.Context, jobName string) (isLocked bool, err error) {
	err = repository.db.Session(ctx).Raw("SELECT pg_try_advisory_xact_lock(hashtextextended(?, 0))", "job:"+jobName).Scan(&isLocked).Error
	return isLocked, err
}

func (repository repository) isCompletedSince(ctx context.Context, jobName string, since time.Time) (isCompleted bool, err error) {
	err = repository.db.Session(ctx).
		Raw("SELECT EXISTS (SELECT FROM scheduled_jobs WHERE name = ? AND completed_at > ?)", jobName, since).Scan(&isCompleted).Error
	return isCompleted, err
}

func (repository repository) recordCompletion(ctx context.Context, jobName string, completedAt time.Time) error {
	return repository.db.Session(ctx).Exec(`
		INSERT INTO scheduled_jobs (name, completed_at) VALUES (?, ?)
		ON CONFLICT (name) DO UPDATE SET completed_at = excluded.completed_at`, jobName, completedAt).Error
}
