package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"time"

	"github.com/gin-gonic/gin"

	"matjjang.app/api/internal/application"
	"matjjang.app/api/internal/auth"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/config"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/weather"
)

const (
	// maxCodesPerAddress allows for the many phones behind one carrier's address.
	maxCodesPerAddress = 60
	// smtpTimeout is shorter than the app's 10 s request timeout, so that the app can report the cause.
	smtpTimeout = 8 * time.Second
)

// runWithApplication checks the settings, migrates the database and passes the assembled application to operation.
func runWithApplication(ctx context.Context, settings config.Server, logger *slog.Logger, operation func(app *application.Application) error) error {
	gin.SetMode(gin.ReleaseMode)
	mailer, err := auth.NewSMTPMailer(auth.SMTPSettings{
		Host: settings.SMTPHost, Port: int(settings.SMTPPort), Username: settings.SMTPUsername, Password: settings.SMTPPassword,
		From: settings.SMTPFrom, Timeout: smtpTimeout,
	})
	if err != nil {
		return fmt.Errorf("SMTP_HOST and SMTP_PORT: %w", err)
	}
	weatherSource, err := weather.NewSource(settings.WeatherURL)
	if err != nil {
		return fmt.Errorf("WEATHER_URL: %w", err)
	}
	if err := ensureWritableDirectory(settings.MediaDirectory); err != nil {
		return fmt.Errorf("MEDIA_DIRECTORY: %w", err)
	}
	if err := ensureWritableDirectory(os.TempDir()); err != nil {
		return fmt.Errorf("TMPDIR: %w", err)
	}

	return runWithDatabase(func(db *database.DB) error {
		if err := db.Migrate(ctx); err != nil {
			return err
		}
		app, err := application.New(application.Dependencies{
			DB:                 db,
			Clock:              clock.System{},
			Logger:             logger,
			Mailer:             mailer,
			CodeStore:          auth.NewPostgresCodeStore(db),
			WeatherSource:      weatherSource,
			ImportHTTPClient:   &http.Client{},
			JWTSecret:          []byte(settings.JWTSecret),
			MaxCodesPerAddress: maxCodesPerAddress,
			MediaDirectory:     settings.MediaDirectory,
			TrustedProxies:     settings.TrustedProxies,
			WeatherAttribution: settings.WeatherAttribution,
		})
		if err != nil {
			return err
		}
		return operation(app)
	})
}

func ensureWritableDirectory(directory string) error {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return err
	}
	file, err := os.CreateTemp(directory, ".write-check-")
	if err != nil {
		return err
	}
	return errors.Join(file.Close(), os.Remove(file.Name()))
}
