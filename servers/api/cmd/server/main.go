// Command server is the production entry point of the Matjjang API.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"

	"matjjang.app/api/internal/config"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/user"
)

const usage = "usage: server serve | migrate | run-jobs | grant-moderator EMAIL"

func main() {
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	switch {
	case len(arguments) == 1 && arguments[0] == "serve":
		return runServer(ctx)
	case len(arguments) == 1 && arguments[0] == "migrate":
		return runWithDatabase(func(db *database.DB) error { return db.Migrate(ctx) })
	case len(arguments) == 1 && arguments[0] == "run-jobs":
		return runScheduledJobs(ctx)
	case len(arguments) == 2 && arguments[0] == "grant-moderator":
		return runWithDatabase(func(db *database.DB) error {
			return user.NewService(user.Dependencies{DB: db}).GrantModerator(ctx, arguments[1])
		})
	default:
		return errors.New(usage)
	}
}

func runWithDatabase(operation func(db *database.DB) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	db, err := database.Open(settings.URL, settings.MaxConnections)
	if err != nil {
		return fmt.Errorf("DATABASE_URL: %w", err)
	}
	return errors.Join(operation(db), db.Close())
}
