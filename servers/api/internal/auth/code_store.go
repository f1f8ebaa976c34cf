package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"matjjang.app/api/internal/database"
)

// SignInCode is an issued code, stored as a hash.
type SignInCode struct {
	ID            uuid.UUID
	Email         string
	ClientAddress string
	CodeHash      []byte
	AttemptCount  int
	IsUsed        bool
	CreatedAt     time.Time
}

// CodeStore persists sign-in codes.
type CodeStore interface {
	// RunLocked runs operation while no other operation for email runs.
	RunLocked(ctx context.Context, email string, operation func(ctx context.Context) error) error
	Insert(ctx context.Context, code SignInCode) error
	// ListByEmail returns the codes created in the interval (after, until], newest first.
	ListByEmail(ctx context.Context, email string, after, until time.Time) ([]SignInCode, error)
	CountByAddress(ctx context.Context, clientAddress string, after time.Time) (int, error)
	// RecordAttempt counts an attempt, and marks the code used if it was correct.
	RecordAttempt(ctx context.Context, codeID uuid.UUID, isCorrect bool) error
	DeleteIfUnattempted(ctx context.Context, codeID uuid.UUID) error
	DeleteBefore(ctx context.Context, cutoff time.Time) error
}

type postgresCodeStore struct {
	db *database.DB
}

// NewPostgresCodeStore returns a CodeStore that every replica shares.
func NewPostgresCodeStore(db *database.DB) CodeStore {
	return postgresCodeStore{db: db}
}

func (store postgresCodeStore) RunLocked(ctx context.Context, email string, operation func(ctx context.Context) error) error {
	return store.db.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := store.db.LockKey(ctx, "sign-in:"+email); err != nil {
			return err
		}
		return operation(ctx)
	})
}

func (store postgresCodeStore) Insert(ctx context.Context, code SignInCode) error {
	return store.db.Session(ctx).Create(&code).Error
}

func (store postgresCodeStore) ListByEmail(ctx context.Context, email string, after, until time.Time) ([]SignInCode, error) {
	var codes []SignInCode
	err := store.db.Session(ctx).Where("email = ? AND created_at > ? AND created_at <= ?", email, after, until).
		Order("created_at DESC").Find(&codes).Error
	return codes, err
}

func (store postgresCodeStore) CountByAddress(ctx context.Context, clientAddress string, after time.Time) (int, error) {
	var codeCount int64
	err := store.db.Session(ctx).Model(&SignInCode{}).Where("client_address = ? AND created_at > ?", clientAddress, after).
		Count(&codeCount).Error
	return int(codeCount), err
}

func (store postgresCodeStore) RecordAttempt(ctx context.Context, codeID uuid.UUID, isCorrect bool) error {
	return store.db.Session(ctx).Model(&SignInCode{}).Where("id = ?", codeID).
		Updates(map[string]any{"attempt_count": gorm.Expr("attempt_count + 1"), "is_used": isCorrect}).Error
}

func (store postgresCodeStore) DeleteIfUnattempted(ctx context.Context, codeID uuid.UUID) error {
	return store.db.Session(ctx).Delete(&SignInCode{}, "id = ? AND attempt_count = 0", codeID).Error
}

func (store postgresCodeStore) DeleteBefore(ctx context.Context, cutoff time.Time) error {
	return store.db.Session(ctx).Delete(&SignInCode{}, "created_at < ?", cutoff).Error
}
