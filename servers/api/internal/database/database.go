// Package database opens PostgreSQL and carries transactions in contexts.
package database

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const connectTimeout = 5 * time.Second

// DB is a connection pool.
type DB struct {
	orm  *gorm.DB
	pool *sql.DB
}

type transactionKey struct{}

// Open connects to the PostgreSQL database at databaseURL.
func Open(databaseURL string, maxConnections int) (*DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse database URL: %w", err)
	}
	connectionConfig.ConnectTimeout = connectTimeout
	// JIT compilation takes longer than any query here.
	connectionConfig.RuntimeParams["jit"] = "off"
	// So does starting parallel workers.
	connectionConfig.RuntimeParams["max_parallel_workers_per_gather"] = "0"

	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(5 * time.Minute)

	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints bound values, which include coordinates and addresses.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to database: %w", err)
	}
	return &DB{orm: orm, pool: pool}, nil
}

// Session returns a GORM handle on the transaction that ctx carries, or else on the pool.
func (db *DB) Session(ctx context.Context) *gorm.DB {
	if transaction, ok := ctx.Value(transactionKey{}).(*gorm.DB); ok {
		return transaction.WithContext(ctx)
	}
	return db.orm.WithContext(ctx)
}

// RunInTransaction commits if operation returns nil, and rolls back otherwise.
// A nested call joins the outer transaction. operation must not query concurrently.
func (db *DB) RunInTransaction(ctx context.Context, operation func(ctx context.Context) error) error {
	if ctx.Value(transactionKey{}) != nil {
		return operation(ctx)
	}
	return db.orm.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
		return operation(context.WithValue(ctx, transactionKey{}, transaction))
	})
}

// LockKey takes an advisory lock on key until the transaction that ctx carries ends.
func (db *DB) LockKey(ctx context.Context, key string) error {
	return db.Session(ctx).Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error
}

// Ping returns an error if the database is unreachable.
func (db *DB) Ping(ctx context.Context) error {
	return db.pool.PingContext(ctx)
}

// Close closes every connection.
func (db *DB) Close() error {
	return db.pool.Close()
}
