// Package devdatabase creates and drops databases for development, tests and benchmarks.
package devdatabase

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL            = "postgres://localhost:5432/matjjang_dev"
	duplicateDatabaseCode = "42P04"
)

// Location is the URL of one database on a PostgreSQL server.
type Location struct {
	url url.URL
}

// LoadLocation reads DATABASE_URL, or else returns the local development database.
func LoadLocation() (Location, error) {
	parsed, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || !strings.HasPrefix(parsed.Scheme, "postgres") || len(parsed.Path) < 2 {
		return Location{}, fmt.Errorf("DATABASE_URL must have the form %s", defaultURL)
	}
	return Location{url: *parsed}, nil
}

// URL returns the connection string.
func (location Location) URL() string {
	return location.url.String()
}

// WithName returns the location of another database on the same server.
func (location Location) WithName(name string) Location {
	location.url.Path = "/" + name
	return location
}

// WithRandomName returns the location of a database on the same server that does not exist yet.
func (location Location) WithRandomName(prefix string) Location {
	return location.WithName(prefix + "_" + strings.ToLower(rand.Text()[:12]))
}

// CreateIfMissing creates the database, with any further CREATE DATABASE options.
func (location Location) CreateIfMissing(ctx context.Context, options ...string) error {
	err := location.runOnServer(ctx, "CREATE DATABASE "+location.quoteName()+" "+strings.Join(options, " "))
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code == duplicateDatabaseCode {
		return nil
	}
	return err
}

// Drop disconnects the database's clients and drops it.
func (location Location) Drop(ctx context.Context) error {
	return location.runOnServer(ctx, "DROP DATABASE IF EXISTS "+location.quoteName()+" WITH (FORCE)")
}

func (location Location) quoteName() string {
	return pgx.Identifier{strings.TrimPrefix(location.url.Path, "/")}.Sanitize()
}

func (location Location) runOnServer(ctx context.Context, statement string) error {
	connection, err := pgx.Connect(ctx, location.WithName("postgres").URL())
	if err != nil {
		return fmt.Errorf("cannot reach PostgreSQL for %s. Start PostgreSQL, or set DATABASE_URL to its address, with a user who may create databases.\n%w",
			location.url.Redacted(), err)
	}
	_, err = connection.Exec(ctx, statement)
	return errors.Join(err, connection.Close(ctx))
}
