// Package httpapi serves the operations of openapi.yaml.
package httpapi

import (
	"context"

	"matjjang.app/api/internal/auth"
	"matjjang.app/api/internal/database"
	"matjjang.app/api/internal/deletion"
	"matjjang.app/api/internal/dish"
	"matjjang.app/api/internal/feed"
	"matjjang.app/api/internal/home"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/importer"
	"matjjang.app/api/internal/media"
	"matjjang.app/api/internal/moderation"
	"matjjang.app/api/internal/neighbourhood"
	"matjjang.app/api/internal/profile"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/internal/restaurant"
	"matjjang.app/api/internal/similarity"
	"matjjang.app/api/internal/user"
)

// Services are the use cases that the handlers call.
type Services struct {
	Auth           *auth.Service
	Deletion       *deletion.Service
	Dishes         *dish.Service
	Feed           *feed.Service
	Home           *home.Service
	Imports        *importer.Service
	Media          *media.Service
	Moderation     *moderation.Service
	Neighbourhoods *neighbourhood.Service
	Profiles       *profile.Service
	Ranking        *ranking.Service
	Restaurants    *restaurant.Service
	Similarity     *similarity.Service
	Users          *user.Service
}

// handlers implements openapi.StrictServerInterface, in one file per resource.
type handlers struct {
	Services
	db *database.DB
}

func (h handlers) GetHealth(context.Context, openapi.GetHealthRequestObject) (openapi.GetHealthResponseObject, error) {
	return openapi.GetHealth200JSONResponse{Status: "ok"}, nil
}

func (h handlers) GetReadiness(ctx context.Context, _ openapi.GetReadinessRequestObject) (openapi.GetReadinessResponseObject, error) {
	if err := h.db.Ping(ctx); err != nil {
		return nil, err
	}
	return openapi.GetReadiness200JSONResponse{Status: "ok"}, nil
}
