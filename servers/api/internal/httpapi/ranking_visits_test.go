package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/test/testserver"
)

func TestCreateVisit_StoresNotePhotoAndDishesAsUnranked(t *testing.T) {
	t.Parallel()
	server, client, _, _ := newRankingFixture(t, 0)
	creation := openapi.VisitCreation{
		RestaurantID: insertNoodleRestaurants(server, 1)[0],
		Note:         new("<b>국물</b>'; --"),
		PhotoURL:     new(client.UploadPhoto()),
		DishIds:      &[]string{"kalguksu"},
	}

	actual := testserver.Decode[openapi.Visit](client.Post("/visits", creation))

	assert.Equal(t, openapi.VisitStatus("unranked"), actual.Status)
	assert.Equal(t, *creation.Note, actual.Note)
	assert.Equal(t, creation.PhotoURL, actual.PhotoURL)
	assert.Equal(t, *creation.DishIds, actual.DishIds)
	assert.Equal(t, []openapi.Visit{actual}, listOwnVisits(client))
}

func TestCreateVisit_ReturnsExistingVisitWithItsPosition(t *testing.T) {
	t.Parallel()
	_, client, restaurantIDs, visitIDs := newRankingFixture(t, 1)

	assert.Equal(t, visitIDs[0], client.CreateVisit(restaurantIDs[0]))

	requireRanking(t, client, visitIDs...)
}

func TestCreateVisit_RefusesBadInputAndStoresNothing(t *testing.T) {
	t.Parallel()
	server, client, _, _ := newRankingFixture(t, 0)
	restaurantID := insertNoodleRestaurants(server, 1)[0]
	for _, testCase := range []struct {
		creation       openapi.VisitCreation
		expectedStatus int
		expectedCode   openapi.ErrorCode
	}{
		{openapi.VisitCreation{RestaurantID: uuid.New()}, http.StatusNotFound, "restaurant_not_found"},
		{openapi.VisitCreation{RestaurantID: restaurantID, Note: new(strings.Repeat("맛", 301))}, http.StatusBadRequest, "invalid_request"},
		{openapi.VisitCreation{RestaurantID: restaurantID, DishIds: &[]string{"unknown"}}, http.StatusNotFound, "dish_not_found"},
		{openapi.VisitCreation{RestaurantID: restaurantID, PhotoURL: new(server.CreateUser().UploadPhoto())}, http.StatusBadRequest, "photo_not_found"},
	} {
		client.Post("/visits", testCase.creation).AssertError(testCase.expectedStatus, testCase.expectedCode)
	}

	assert.Empty(t, listOwnVisits(client))
}

func TestListVisits_PutsUnrankedVisitsLast(t *testing.T) {
	t.Parallel()
	server, client, _, _ := newRankingFixture(t, 0)
	restaurantIDs := insertNoodleRestaurants(server, 2)
	unrankedVisitID := client.CreateVisit(restaurantIDs[0])
	rankedVisitID := client.RankRestaurants(restaurantIDs[1])[0]

	actual := listOwnVisits(client)

	assert.Equal(t, []uuid.UUID{rankedVisitID, unrankedVisitID}, []uuid.UUID{actual[0].ID, actual[1].ID})
}

func TestUpdateVisit_KeepsOmittedFieldsAndSyncsPost(t *testing.T) {
	t.Parallel()
	server, client, _, _ := newRankingFixture(t, 0)
	photoURL := client.UploadPhoto()
	client.RankWithPost(openapi.VisitCreation{RestaurantID: insertNoodleRestaurants(server, 1)[0], Note: new("old"), PhotoURL: &photoURL})

	actual := testserver.Decode[openapi.Visit](client.Patch(buildVisitPath(listOwnVisits(client)[0].ID), openapi.VisitUpdate{Note: new("new")}))

	assert.Equal(t, &photoURL, actual.PhotoURL)
	assert.Equal(t, "new", testserver.QuerySQL[string](server, "SELECT text FROM posts"))
}

func TestUpdateVisit_EmptyPhotoURLRemovesPhoto(t *testing.T) {
	t.Parallel()
	_, client, _, visitIDs := newRankingFixture(t, 1)
	client.Patch(buildVisitPath(visitIDs[0]), openapi.VisitUpdate{PhotoURL: new(client.UploadPhoto())}).RequireSuccess()

	actual := testserver.Decode[openapi.Visit](client.Patch(buildVisitPath(visitIDs[0]), openapi.VisitUpdate{PhotoURL: new("")}))

	assert.Nil(t, actual.PhotoURL)
}

func TestRemoveVisit_RenumbersRankingAndKeepsRating(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, visitIDs := newRankingFixture(t, 3)
	client.CompareRestaurants(restaurantIDs[1], restaurantIDs[2])

	client.Delete(buildVisitPath(visitIDs[1])).RequireSuccess()

	requireRanking(t, client, visitIDs[0], visitIDs[2])
	assert.Equal(t, ratingAfterFirstWin, queryRating(server, restaurantIDs[1]))
}

func TestRemoveVisit_RepeatSubtractsOneRanker(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, visitIDs := newRankingFixture(t, 1)
	server.CreateUser().RankRestaurants(restaurantIDs...)

	client.Delete(buildVisitPath(visitIDs[0])).RequireSuccess()
	client.Delete(buildVisitPath(visitIDs[0])).RequireSuccess()

	assert.Equal(t, 1, queryRankerCount(server, restaurantIDs[0]))
}

func TestRemoveVisit_DeletesPostAndDishTag(t *testing.T) {
	t.Parallel()
	server, client, _, _ := newRankingFixture(t, 0)
	client.RankWithPost(openapi.VisitCreation{RestaurantID: insertNoodleRestaurants(server, 1)[0], DishIds: &[]string{"kalguksu"}})

	client.Delete(buildVisitPath(listOwnVisits(client)[0].ID)).RequireSuccess()

	assert.Zero(t, testserver.QuerySQL[int](server, "SELECT count(*) FROM visible_posts(?)", client.UserID))
	assert.Zero(t, testserver.QuerySQL[int](server, "SELECT count(*) FROM dish_tags"))
}

func TestRemoveVisit_AddsFavouriteWhenAsked(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, visitIDs := newRankingFixture(t, 2)

	client.Delete(buildVisitPath(visitIDs[0])).RequireSuccess()
	client.Delete(buildVisitPath(visitIDs[1]) + "?shouldAddFavourite=true").RequireSuccess()

	assert.Equal(t, restaurantIDs[1:], testserver.QuerySQL[[]uuid.UUID](server, "SELECT restaurant_id FROM favourites"))
}

func TestRemoveVisit_MergedDuplicateLeavesSurvivor(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, visitIDs := newRankingFixture(t, 2)
	markRestaurantMerged(t, server, client, restaurantIDs[1], restaurantIDs[0])

	client.Delete(buildVisitPath(visitIDs[1])).RequireSuccess()

	requireRanking(t, client, visitIDs[0])
}

func TestAddUnrankedVisits_AddsEachRestaurantOnceAndNeverDemotes(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, visitIDs := newRankingFixture(t, 1)
	newVisit := ranking.UnrankedVisit{RestaurantID: insertNoodleRestaurants(server, 1)[0], Memo: "new"}

	createdCount, err := server.Services.Ranking.AddUnrankedVisits(t.Context(), client.UserID,
		[]ranking.UnrankedVisit{{RestaurantID: restaurantIDs[0], Memo: "ranked"}, newVisit, newVisit})

	require.NoError(t, err)
	assert.Equal(t, 1, createdCount)
	requireRanking(t, client, visitIDs...)
	actual := listOwnVisits(client)
	assert.Equal(t, []string{"ranked", "new"}, []string{actual[0].Memo, actual[1].Memo})
}

func TestRecountRankers_OmitsDeletedUsers(t *testing.T) {
	t.Parallel()
	server, client, restaurantIDs, _ := newRankingFixture(t, 1)
	server.CreateUser().RankRestaurants(restaurantIDs...)
	server.ExecuteSQL("UPDATE users SET deleted_at = created_at WHERE id = ?", client.UserID)

	require.NoError(t, server.Services.Ranking.RecountRankers(t.Context(), restaurantIDs...))

	assert.Equal(t, 1, queryRankerCount(server, restaurantIDs[0]))
}
