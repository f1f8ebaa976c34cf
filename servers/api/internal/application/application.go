// Package application connects the services and runs them as one server.
package application

import (
	"log/slog"
	"net/http"

	"matjjang.app/api/internal/auth"
	"matjjang.app/api/internal/badge"
	"matjjang.app/api/internal/catalog"
	"matjjang.app/api/internal/clock"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/deletion"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/feed"
	"matjjang.app/api/internal/home"
	"matjjang.app/api/internal/httpapi"
	"matjjang.app/api/internal/importer"
	"matjjang.app/api/internal/media"
	"matjjang.app/api/internal/moderation"
	"matjjang.app/api/internal/neighbourhood"
	"matjjang.app/api/internal/profile"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/internal/restaurant"
	"matjjang.app/api/internal/scheduler"
	"matjjang.app/api/internal/similarity"
	"matjjang.app/api/internal/user"
	"matjjang.app/api/internal/weather"
)

// Dependencies are everything that differs between production, development and tests.
type Dependencies struct {
	DB                 *database.DB
	Clock              clock.Clock
	Logger             *slog.Logger
	Mailer             auth.Mailer
	CodeStore          auth.CodeStore
	WeatherSource      weather.WeatherSource
	ImportHTTPClient   *http.Client
	JWTSecret          []byte
	MaxCodesPerAddress int
	MediaDirectory     string
	TrustedProxies     []string
	WeatherAttribution string
}

// Application is the assembled server.
type Application struct {
	Services  httpapi.Services
	Handler   http.Handler
	Scheduler scheduler.Scheduler
	logger    *slog.Logger
}

// New assembles an Application. It starts nothing.
func New(dependencies Dependencies) (*Application, error) {
	services := newServices(dependencies)
	handler, err := httpapi.NewRouter(httpapi.Options{
		Services: services, DB: dependencies.DB, Logger: dependencies.Logger, TrustedProxies: dependencies.TrustedProxies,
	})
	if err != nil {
		return nil, err
	}
	nightlyJobs := []scheduler.Job{
		{Name: "purge_deleted_users", Run: services.Deletion.PurgeDeletedUsers},
		{Name: "purge_unused_photos", Run: services.Media.PurgeUnusedPhotos},
		{Name: "purge_expired_sessions", Run: services.Auth.PurgeExpired},
		{Name: "find_duplicate_candidates", Run: services.Moderation.FindDuplicateCandidates},
		{Name: "recompute_similarity", Run: services.Similarity.RecomputeAll},
	}
	return &Application{
		Services:  services,
		Handler:   handler,
		Scheduler: scheduler.Scheduler{DB: dependencies.DB, Clock: dependencies.Clock, Logger: dependencies.Logger, Jobs: nightlyJobs},
		logger:    dependencies.Logger,
	}, nil
}

func newServices(dependencies Dependencies) httpapi.Services {
	db, serverClock, logger := dependencies.DB, dependencies.Clock, dependencies.Logger
	restaurantCatalog := catalog.NewRepository(db)
	badges := badge.NewService(badge.Dependencies{DB: db, Clock: serverClock})

	var services httpapi.Services
	services.Media = media.NewService(media.Dependencies{DB: db, Clock: serverClock, Directory: dependencies.MediaDirectory})
	services.Users = user.NewService(user.Dependencies{DB: db, Clock: serverClock, Media: services.Media})
	services.Auth = auth.NewService(auth.Dependencies{
		DB: db, Clock: serverClock, Mailer: dependencies.Mailer, CodeStore: dependencies.CodeStore, Users: services.Users,
		Secret: dependencies.JWTSecret, MaxCodesPerAddress: dependencies.MaxCodesPerAddress,
	})
	services.Neighbourhoods = neighbourhood.NewService(neighbourhood.Dependencies{DB: db})
	services.Dishes = dish.NewService(dish.Dependencies{DB: db})
	services.Similarity = similarity.NewService(similarity.Dependencies{DB: db, Clock: serverClock, Logger: logger, Catalog: restaurantCatalog})
	services.Feed = feed.NewService(feed.Dependencies{DB: db, Clock: serverClock, Catalog: restaurantCatalog})
	services.Profiles = profile.NewService(profile.Dependencies{
		DB: db, Clock: serverClock, Catalog: restaurantCatalog, Badges: badges,
	})
	services.Restaurants = restaurant.NewService(restaurant.Dependencies{
		DB: db, Clock: serverClock, Catalog: restaurantCatalog, Neighbourhoods: services.Neighbourhoods,
		Dishes: services.Dishes, Similarity: services.Similarity, Feed: services.Feed,
	})
	services.Ranking = ranking.NewService(ranking.Dependencies{
		DB: db, Clock: serverClock, Catalog: restaurantCatalog, Media: services.Media, Dishes: services.Dishes,
		Restaurants: services.Restaurants, Badges: badges, Feed: services.Feed, Similarity: services.Similarity,
	})
	services.Home = home.NewService(home.Dependencies{
		DB: db, Clock: serverClock, Catalog: restaurantCatalog, Neighbourhoods: services.Neighbourhoods, Dishes: services.Dishes,
		Similarity: services.Similarity, WeatherSource: dependencies.WeatherSource, WeatherAttribution: dependencies.WeatherAttribution,
	})
	services.Imports = importer.NewService(importer.Dependencies{
		DB: db, Clock: serverClock, Logger: logger, HTTPClient: dependencies.ImportHTTPClient, Catalog: restaurantCatalog,
		Dishes: services.Dishes, Restaurants: services.Restaurants, Ranking: services.Ranking,
	})
	services.Moderation = moderation.NewService(moderation.Dependencies{
		DB: db, Clock: serverClock, Catalog: restaurantCatalog, Dishes: services.Dishes, Restaurants: services.Restaurants, Ranking: services.Ranking,
	})
	services.Deletion = deletion.NewService(deletion.Dependencies{
		DB: db, Clock: serverClock, Media: services.Media, Dishes: services.Dishes, Restaurants: services.Restaurants, Ranking: services.Ranking,
	})
	return services
}
