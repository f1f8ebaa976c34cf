package fakes

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"matjjang.app/api/internal/auth"
)

// InMemoryCodeStore implements auth.CodeStore without a database.
type InMemoryCodeStore struct {
	operationMutex sync.Mutex
	codesMutex     sync.Mutex
	codes          []auth.SignInCode
}

// RunLocked implements auth.CodeStore, with one lock for all addresses.
func (store *InMemoryCodeStore) RunLocked(ctx context.Context, _ string, operation func(ctx context.Context) error) error {
	store.operationMutex.Lock()
	defer store.operationMutex.Unlock()
	return operation(ctx)
}

// Insert implements auth.CodeStore.
func (store *InMemoryCodeStore) Insert(_ context.Context, code auth.SignInCode) error {
	store.codesMutex.Lock()
	defer store.codesMutex.Unlock()
	store.codes = slices.Insert(store.codes, 0, code)
	return nil
}

// ListByEmail implements auth.CodeStore.
func (store *InMemoryCodeStore) ListByEmail(_ context.Context, email string, after, until time.Time) ([]auth.SignInCode, error) {
	return store.filterCodes(func(code auth.SignInCode) bool {
		return code.Email == email && code.CreatedAt.After(after) && !code.CreatedAt.After(until)
	}), nil
}

// CountByAddress implements auth.CodeStore.
func (store *InMemoryCodeStore) CountByAddress(_ context.Context, clientAddress string, after time.Time) (int, error) {
	return len(store.filterCodes(func(code auth.SignInCode) bool {
		return code.ClientAddress == clientAddress && code.CreatedAt.After(after)
	})), nil
}

// RecordAttempt implements auth.CodeStore.
func (store *InMemoryCodeStore) RecordAttempt(_ context.Context, codeID uuid.UUID, isCorrect bool) error {
	store.codesMutex.Lock()
	defer store.codesMutex.Unlock()
	for index := range store.codes {
		if store.codes[index].ID == codeID {
			store.codes[index].AttemptCount++
			store.codes[index].IsUsed = isCorrect
		}
	}
	return nil
}

// DeleteIfUnattempted implements auth.CodeStore.
func (store *InMemoryCodeStore) DeleteIfUnattempted(_ context.Context, codeID uuid.UUID) error {
	store.deleteCodes(func(code auth.SignInCode) bool { return code.ID == codeID && code.AttemptCount == 0 })
	return nil
}

// DeleteBefore implements auth.CodeStore.
func (store *InMemoryCodeStore) DeleteBefore(_ context.Context, cutoff time.Time) error {
	store.deleteCodes(func(code auth.SignInCode) bool { return code.CreatedAt.Before(cutoff) })
	return nil
}

func (store *InMemoryCodeStore) filterCodes(isMatch func(auth.SignInCode) bool) []auth.SignInCode {
	store.codesMutex.Lock()
	defer store.codesMutex.Unlock()
	return slices.DeleteFunc(slices.Clone(store.codes), func(code auth.SignInCode) bool { return !isMatch(code) })
}

func (store *InMemoryCodeStore) deleteCodes(isMatch func(auth.SignInCode) bool) {
	store.codesMutex.Lock()
	defer store.codesMutex.Unlock()
	store.codes = slices.DeleteFunc(store.codes, isMatch)
}
