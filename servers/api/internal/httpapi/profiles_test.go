package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func TestGetProfile_ListsTopTenInOrder(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	subject := server.CreateUser()
	ids := createSharedRestaurants(subject, 11)
	subject.RankRestaurants(ids...)

	actual := fetchProfile(server.NewGuest(), subject)

	assert.Equal(t, 11, actual.RankedCount)
	assert.Equal(t, ids[:10], collectIDs(actual.TopRestaurants, func(ranked openapi.RankedRestaurant) uuid.UUID { return ranked.Restaurant.ID }))
}

func TestGetProfile_ShowsBadgeProgress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	subject := server.CreateUser()
	subject.RankRestaurants(createSharedRestaurants(subject, 2)...)

	assert.Contains(t, fetchProfile(subject, subject).Badges, openapi.Badge{Type: "first_ten", RankedCount: 2, RequiredCount: 10})
}

func TestGetProfile_ComparesTastes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 5)
	viewer, subject := createRankingUser(server, ids...), createRankingUser(server, ids[1], ids[2], ids[3], ids[4], ids[0])

	actual := fetchProfile(viewer, subject).TasteComparison

	assert.Equal(t, new(0.6), actual.Score)
	assert.Equal(t, ids[1], actual.Agreements[0].Restaurant.ID)
	assert.Equal(t, ids[0], actual.Differences[0].Restaurant.ID)
	assert.Equal(t, []int{1, 5}, []int{actual.Differences[0].ViewerPosition, actual.Differences[0].UserPosition})
}

func TestGetProfile_HasNoComparisonForGuestOrOwner(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	subject := server.CreateUser()

	assert.Nil(t, fetchProfile(server.NewGuest(), subject).TasteComparison)
	assert.Nil(t, fetchProfile(subject, subject).TasteComparison)
}

func TestGetProfile_RejectsUnknownUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.NewGuest().Get("/users/"+uuid.NewString()).AssertError(http.StatusNotFound, openapi.ErrorCodeUserNotFound)
}
