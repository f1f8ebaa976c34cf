package testserver

import (
	"bytes"
	"image"
	"image/png"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/geo"
	"matjjang.app/api/internal/httpapi/openapi"
)

// Euljiro is the centre of the neighbourhood "euljiro".
var Euljiro = geo.Point{Lat: 37.5663, Lng: 126.9910}

const metresPerLatitudeDegree = 111_195

// MoveNorth returns the point distanceM north of point.
func MoveNorth(point geo.Point, distanceM float64) geo.Point {
	return geo.Point{Lat: point.Lat + distanceM/metresPerLatitudeDegree, Lng: point.Lng}
}

// CreateRestaurant adds a restaurant through the API and returns its id.
func (client *Client) CreateRestaurant(name string, category openapi.Category, point geo.Point) uuid.UUID {
	client.server.t.Helper()
	body := openapi.RestaurantCreation{Name: name, Category: category, Lat: point.Lat, Lng: point.Lng, Address: "서울 중구 을지로3가 1"}
	return Decode[openapi.CreatedResource](client.Post("/restaurants", body)).ID
}

// CreateVisit registers an unranked visit and returns its id.
func (client *Client) CreateVisit(restaurantID uuid.UUID, dishIDs ...string) uuid.UUID {
	client.server.t.Helper()
	body := openapi.VisitCreation{RestaurantID: restaurantID}
	if len(dishIDs) > 0 {
		body.DishIds = &dishIDs
	}
	return Decode[openapi.Visit](client.Post("/visits", body)).ID
}

// RankRestaurants puts restaurantIDs, in that order, at the top of the user's ranking and returns the visit ids.
// It makes no comparison and no post.
func (client *Client) RankRestaurants(restaurantIDs ...uuid.UUID) []uuid.UUID {
	client.server.t.Helper()
	var visitIDs []uuid.UUID
	var previousVisitID *uuid.UUID
	for _, restaurantID := range restaurantIDs {
		visitID := client.CreateVisit(restaurantID)
		update := openapi.PositionUpdate{MutationID: uuid.New(), PreviousVisitID: previousVisitID}
		client.Put("/visits/"+visitID.String()+"/position", update).RequireSuccess()
		visitIDs, previousVisitID = append(visitIDs, visitID), &visitID
	}
	return visitIDs
}

// RankWithPost registers visit, ranks it first with a post, and returns the post's id.
func (client *Client) RankWithPost(visit openapi.VisitCreation) uuid.UUID {
	client.server.t.Helper()
	visitID := Decode[openapi.Visit](client.Post("/visits", visit)).ID
	client.Put("/visits/"+visitID.String()+"/position", openapi.PositionUpdate{MutationID: uuid.New(), ShouldCreatePost: true}).RequireSuccess()
	return QuerySQL[[]uuid.UUID](client.server, "SELECT id FROM posts WHERE visit_id = ?", visitID)[0]
}

// CompareRestaurants records that winnerID was better than loserID.
func (client *Client) CompareRestaurants(winnerID, loserID uuid.UUID) {
	client.server.t.Helper()
	client.Post("/comparisons", openapi.Comparison{ID: uuid.New(), WinnerID: winnerID, LoserID: loserID}).RequireSuccess()
}

// SetRating overwrites a restaurant's Elo and ranker count, for tests of what reads them.
func (server *Server) SetRating(restaurantID uuid.UUID, elo float64, rankerCount int) {
	server.t.Helper()
	server.ExecuteSQL("UPDATE restaurants SET elo = ?, ranker_count = ? WHERE id = ?", elo, rankerCount, restaurantID)
}

// UploadPhoto uploads a small image and returns its URL.
func (client *Client) UploadPhoto() string {
	client.server.t.Helper()
	var content bytes.Buffer
	require.NoError(client.server.t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return Decode[openapi.Media](client.PostForm("/media", nil, content.Bytes())).URL
}
