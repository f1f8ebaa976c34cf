// Package contract_test checks rules that hold for every operation in openapi.yaml.
package contract_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

// fixture has one of each resource, owned by owner.
type fixture struct {
	owner, otherUser, moderator     *testserver.Client
	restaurantID, otherRestaurantID uuid.UUID
	visitID, postID, importID       uuid.UUID
	photoURL, refreshToken          string
}

func newFixture(t *testing.T, server *testserver.Server) fixture {
	owner := server.CreateUser()
	created := fixture{
		owner:             owner,
		otherUser:         server.CreateUser(),
		moderator:         server.CreateModerator(),
		restaurantID:      owner.CreateRestaurant("Golmok Kalguksu", openapi.CategoryNoodles, testserver.Euljiro),
		otherRestaurantID: owner.CreateRestaurant("Dalbit", openapi.CategoryIzakaya, testserver.Euljiro),
		photoURL:          owner.UploadPhoto(),
	}
	created.visitID = owner.RankRestaurants(created.otherRestaurantID)[0]
	created.postID = owner.RankWithPost(openapi.VisitCreation{RestaurantID: created.restaurantID})

	tokens, err := server.Services.Auth.StartSession(t.Context(), owner.UserID)
	require.NoError(t, err)
	created.refreshToken = tokens.RefreshToken

	importForm := map[string]string{"source": "google", "names": "Harbour Milmyeon"}
	created.importID = testserver.Decode[openapi.CreatedResource](owner.PostForm("/imports", importForm, nil)).ID
	processImportJobs(t, server)
	owner.Patch("/imports/"+created.importID.String()+"/items", testserver.JSON{"decisions": []any{testserver.JSON{"index": 0, "action": "select"}}}).RequireSuccess()
	owner.Post("/imports/"+created.importID.String()+"/confirm", nil).RequireSuccess()
	return created
}

func processImportJobs(t *testing.T, server *testserver.Server) {
	for isClaimed := true; isClaimed; {
		var err error
		isClaimed, err = server.Services.Imports.ProcessNextJob(t.Context())
		require.NoError(t, err)
	}
}
