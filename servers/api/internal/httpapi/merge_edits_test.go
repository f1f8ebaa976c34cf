package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func TestUpdateVisit_NoteEditKeepsPhotoFromMergedVisitPrivate(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.Post("/visits", openapi.VisitCreation{RestaurantID: fixture.duplicateID, PhotoURL: new(fixture.diner.UploadPhoto())}).RequireSuccess()
	fixture.createPost()
	fixture.merge()

	fixture.diner.Patch(buildVisitPath(listOwnVisits(fixture.diner)[0].ID), testserver.JSON{"note": "Edited"}).RequireSuccess()

	assert.Nil(t, fixture.listRestaurantPosts(fixture.NewGuest())[0].PhotoURL)
}

func TestUpdateVisit_PhotoEditKeepsNotePrivateUnderPostFromMergedVisit(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankWithPost(openapi.VisitCreation{RestaurantID: fixture.duplicateID, Note: new("Public note")})
	fixture.diner.Post("/visits", openapi.VisitCreation{RestaurantID: fixture.survivorID, Note: new("Private note")}).RequireSuccess()
	visitIDs := fixture.diner.RankRestaurants(fixture.survivorID)
	fixture.merge()

	fixture.diner.Patch(buildVisitPath(visitIDs[0]), testserver.JSON{"photoUrl": fixture.diner.UploadPhoto()}).RequireSuccess()

	assert.Equal(t, "Public note", fixture.listRestaurantPosts(fixture.NewGuest())[0].Text)
}

func TestRemoveVisit_DeletesPostOfMergedVisit(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankWithPost(openapi.VisitCreation{RestaurantID: fixture.duplicateID})
	fixture.createPost()
	fixture.merge()

	fixture.diner.Delete(buildVisitPath(listOwnVisits(fixture.diner)[0].ID)).RequireSuccess()

	assert.Empty(t, fixture.listRestaurantPosts(fixture.NewGuest()))
}

func TestRemoveVisit_WithdrawsDishesOfMergedVisit(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.CreateVisit(fixture.duplicateID, "kalguksu")
	visitID := fixture.diner.CreateVisit(fixture.survivorID, "mandu")
	fixture.merge()

	fixture.diner.Delete(buildVisitPath(visitID)).RequireSuccess()

	assert.Zero(t, fixture.countRows("dish_tags WHERE restaurant_id = ?", fixture.survivorID))
}
