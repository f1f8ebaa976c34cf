// Command dev runs the API on loopback with fakes, seed data and test logins.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"math"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/gin-gonic/gin"

	"matjjang.app/api/dev/devdatabase"
	"matjjang.app/api/dev/fakeproviders"
	"matjjang.app/api/dev/fakeweather"
	"matjjang.app/api/dev/seed"
	"matjjang.app/api/internal/application"
	"matjjang.app/api/internal/auth"
	"matjjang.app/api/internal/database"
)

const (
	persistentMediaDirectory = ".dev-media"
	maxConnections           = 10
	fakeProviderLatency      = 250 * time.Millisecond
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use a new database and media directory, and delete both on exit")
	shouldSeed := flag.Bool("seed", true, "fill an empty database with fictional data")
	flag.Parse()
	if err := runWithStorage(*isTemporary, *shouldSeed); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithStorage(isTemporary, shouldSeed bool) (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	location, err := devdatabase.LoadLocation()
	if err != nil {
		return err
	}
	if isTemporary {
		location = location.WithRandomName("matjjang_temporary")
	}
	if err := location.CreateIfMissing(ctx); err != nil {
		return err
	}
	mediaDirectory := persistentMediaDirectory
	if isTemporary {
		defer func() { err = errors.Join(err, location.Drop(context.Background())) }()
		if mediaDirectory, err = os.MkdirTemp("", "matjjang-media-"); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, os.RemoveAll(mediaDirectory)) }()
	}

	db, err := database.Open(location.URL(), maxConnections)
	if err != nil {
		return err
	}
	return errors.Join(runServer(ctx, db, mediaDirectory, shouldSeed), db.Close())
}

func runServer(ctx context.Context, db *database.DB, mediaDirectory string, shouldSeed bool) error {
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	gin.SetMode(gin.ReleaseMode)
	controls := controls{clock: &offsetClock{}, mailer: &consoleMailer{}, weather: fakeweather.NewFakeWeatherSource()}
	app, err := application.New(application.Dependencies{
		DB:                 db,
		Clock:              controls.clock,
		Logger:             slog.New(slog.NewTextHandler(os.Stdout, nil)),
		Mailer:             controls.mailer,
		CodeStore:          auth.NewPostgresCodeStore(db),
		WeatherSource:      controls.weather,
		ImportHTTPClient:   fakeproviders.NewClient(fakeProviderLatency),
		JWTSecret:          []byte("development-only-secret"),
		MaxCodesPerAddress: math.MaxInt,
		MediaDirectory:     mediaDirectory,
	})
	if err != nil {
		return err
	}
	if shouldSeed {
		if err := seed.FillIfEmpty(ctx, db, app.Services, controls.clock.setTime); err != nil {
			return err
		}
		fmt.Printf("Test logins (each code is printed here):\n  %s, with a ranking\n  %s\n  %s, a new user\n",
			seed.DinerEmail, seed.ModeratorEmail, seed.NewcomerEmail)
	}
	fmt.Println(fakeproviders.Usage)

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:"+cmp.Or(os.Getenv("PORT"), "4000"))
	if err != nil {
		return err
	}
	fmt.Printf("API: http://%s\n", listener.Addr())
	app.Handler = controls.wrapHandler(app.Handler)
	return app.Serve(ctx, listener)
}
