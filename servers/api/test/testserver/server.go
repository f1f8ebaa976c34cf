// Package testserver runs the whole API in a test, on its own database and with fakes.
package testserver

import (
	"errors"
	"log/slog"
	"net/http"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/dev/fakeweather"
	"matjjang.app/api/internal/application"
	"matjjang.app/api/internal/auth"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/test/fakes"
	"matjjang.app/api/test/testdatabase"
)

// StartTime is where the clock starts: 12:00 in Korea, on a Wednesday in May.
var StartTime = time.Date(2026, time.May, 13, 3, 0, 0, 0, time.UTC)

// MaxCodesPerAddress is the hourly limit of sign-in codes for one client address.
const MaxCodesPerAddress = 10

func init() {
	gin.SetMode(gin.TestMode)
}

// Server is an application whose workers and scheduler are not running. Tests call their steps directly.
type Server struct {
	*application.Application
	DB             *database.DB
	Clock          *fakes.FakeClock
	Mailer         *fakes.FakeMailer
	Weather        *fakeweather.FakeWeatherSource
	MediaDirectory string
	t              testing.TB
}

// Option replaces a dependency.
type Option func(dependencies *application.Dependencies)

// New returns a Server on a new database.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	return NewWithDatabase(t, testdatabase.Open(t), options...)
}

// NewWithDatabase returns a Server on db, as a restart or a second replica would be.
func NewWithDatabase(t testing.TB, db *database.DB, options ...Option) *Server {
	t.Helper()
	server := &Server{
		DB:             db,
		Clock:          fakes.NewFakeClock(StartTime),
		Mailer:         &fakes.FakeMailer{},
		Weather:        fakeweather.NewFakeWeatherSource(),
		MediaDirectory: t.TempDir(),
		t:              t,
	}
	dependencies := application.Dependencies{
		DB:                 db,
		Clock:              server.Clock,
		Logger:             slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Mailer:             server.Mailer,
		CodeStore:          auth.NewPostgresCodeStore(db),
		WeatherSource:      server.Weather,
		ImportHTTPClient:   &http.Client{Transport: offlineTransport{}},
		JWTSecret:          []byte("test-secret"),
		MaxCodesPerAddress: MaxCodesPerAddress,
		MediaDirectory:     server.MediaDirectory,
	}
	for _, option := range options {
		option(&dependencies)
	}
	var err error
	server.Application, err = application.New(dependencies)
	require.NoError(t, err)
	return server
}

// ExecuteSQL runs a statement that arranges a state for which the API has no operation.
func (server *Server) ExecuteSQL(statement string, arguments ...any) {
	server.t.Helper()
	require.NoError(server.t, server.DB.Session(server.t.Context()).Exec(statement, arguments...).Error)
}

// QuerySQL scans the result of a query into a Result: a value, a struct or a slice of either.
func QuerySQL[Result any](server *Server, query string, arguments ...any) Result {
	server.t.Helper()
	var result Result
	require.NoError(server.t, server.DB.Session(server.t.Context()).Raw(query, arguments...).Scan(&result).Error)
	return result
}

type offlineTransport struct{}

func (offlineTransport) RoundTrip(*http.Request) (*http.Response, error) {
	return nil, errors.New("tests have no network: set ImportHTTPClient through an Option")
}
