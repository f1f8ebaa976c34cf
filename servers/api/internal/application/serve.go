package application

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const shutdownTimeout = 20 * time.Second

// Serve runs the HTTP server, the workers and the scheduler until ctx is cancelled.
// It then lets the requests in progress finish, for at most shutdownTimeout.
func (application *Application) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           application.Handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       5 * time.Minute,
		WriteTimeout:      6 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
		ErrorLog:          slog.NewLogLogger(application.logger.Handler(), slog.LevelError),
	}

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		return application.shutDown(server)
	})
	group.Go(func() error { return application.Scheduler.Run(ctx) })
	for _, runWorker := range []func(context.Context){application.Services.Imports.RunWorker, application.Services.Similarity.RunWorker} {
		group.Go(func() error {
			runWorker(ctx)
			return nil
		})
	}
	return group.Wait()
}

// shutDown treats a request that outlasts shutdownTimeout as no failure, since any slow upload does.
func (application *Application) shutDown(server *http.Server) error {
	application.logger.Info("server stopping")
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	err := server.Shutdown(ctx)
	if errors.Is(err, context.DeadlineExceeded) {
		application.logger.Warn("closing requests that outlasted the shutdown timeout")
		return server.Close()
	}
	return err
}
