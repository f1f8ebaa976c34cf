// Package testdatabase gives each test its own PostgreSQL database.
package testdatabase

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/dev/devdatabase"
	"matjjang.app/api/internal/database"
)

// maxConnections is small, so that parallel tests stay under PostgreSQL's default limit of 100.
const maxConnections = 5

// CreateEmpty creates a database without tables, drops it after the test, and returns its URL.
// options are appended to CREATE DATABASE.
func CreateEmpty(t testing.TB, options ...string) string {
	t.Helper()
	location, err := devdatabase.LoadLocation()
	require.NoError(t, err)
	location = location.WithRandomName("matjjang_test")
	require.NoError(t, location.CreateIfMissing(t.Context(), options...))
	t.Cleanup(func() { assert.NoError(t, location.Drop(context.Background())) })
	return location.URL()
}

// Open returns a migrated database that is dropped after the test.
func Open(t testing.TB, options ...string) *database.DB {
	t.Helper()
	return OpenURL(t, CreateEmpty(t, options...))
}

// OpenURL migrates the database at databaseURL, and closes the connections after the test.
func OpenURL(t testing.TB, databaseURL string) *database.DB {
	t.Helper()
	db, err := database.Open(databaseURL, maxConnections)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, db.Close()) })
	require.NoError(t, db.Migrate(t.Context()))
	return db
}
