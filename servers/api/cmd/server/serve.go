package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"strconv"

	"matjjang.app/api/internal/application"
	"matjjang.app/api/internal/config"
)

func runServer(ctx context.Context) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	logger := newLogger()
	return runWithApplication(ctx, settings, logger, func(app *application.Application) error {
		address := net.JoinHostPort(settings.ListenHost, strconv.Itoa(int(settings.Port)))
		listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
		if err != nil {
			return fmt.Errorf("LISTEN_HOST and PORT: %w", err)
		}
		logger.Info("server started", "address", listener.Addr().String())
		return app.Serve(ctx, listener)
	})
}

func runScheduledJobs(ctx context.Context) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	return runWithApplication(ctx, settings, newLogger(), func(app *application.Application) error {
		return app.Scheduler.RunDueJobs(ctx)
	})
}

func newLogger() *slog.Logger {
	return slog.New(slog.NewJSONHandler(os.Stdout, nil))
}
