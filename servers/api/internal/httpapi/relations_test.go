package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/profile"
	"matjjang.app/api/test/testserver"
)

func fetchFollows(viewer, subject *testserver.Client, query string) openapi.UserPage {
	return testserver.Decode[openapi.UserPage](viewer.Get("/users/" + subject.UserID.String() + "/follows?" + query))
}

func TestFollowUser_CountsRepeatOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	follower, followee := server.CreateUser(), server.CreateUser()

	followUser(follower, followee)
	followUser(follower, followee)

	actual := fetchProfile(follower, followee)
	assert.Equal(t, []int{1, 0}, []int{actual.FollowerCount, actual.FollowingCount})
	assert.True(t, actual.IsFollowing)
}

func TestChangeRelation_RejectsOwnID(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser()

	for _, prefix := range []string{"/follows/", "/blocks/"} {
		client.Put(prefix+client.UserID.String(), nil).AssertError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
	}
}

func TestChangeRelation_RejectsUnknownUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.CreateUser()

	for _, prefix := range []string{"/follows/", "/blocks/"} {
		client.Put(prefix+uuid.NewString(), nil).AssertError(http.StatusNotFound, openapi.ErrorCodeUserNotFound)
	}
}

func TestUnfollowUser_RemovesPostsFromFeed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	follower, followee := server.CreateUser(), server.CreateUser()
	followUser(follower, followee)
	createAuthorPost(followee)

	follower.Delete("/follows/" + followee.UserID.String()).RequireSuccess()

	assert.Empty(t, fetchFeed(follower))
}

func TestListFollows_SelectsRelation(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	subject, follower, followee := server.CreateUser(), server.CreateUser(), server.CreateUser()
	followUser(follower, subject)
	followUser(subject, followee)

	assert.Equal(t, []uuid.UUID{follower.UserID}, listUserIDs(fetchFollows(subject, subject, "relation=followers")))
	assert.Equal(t, []uuid.UUID{followee.UserID}, listUserIDs(fetchFollows(subject, subject, "relation=following")))
}

func TestListFollows_PagesWithoutGapOrRepeat(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	subject := server.CreateUser()
	var expected []uuid.UUID
	for range profile.FollowPageSize + 1 {
		follower := server.CreateUser()
		followUser(follower, subject)
		expected = append(expected, follower.UserID)
	}

	firstPage := fetchFollows(subject, subject, "relation=followers")
	lastPage := fetchFollows(subject, subject, "relation=followers&cursor="+*firstPage.NextCursor)

	assert.ElementsMatch(t, expected, slices.Concat(listUserIDs(firstPage), listUserIDs(lastPage)))
}

func TestListFollowSuggestions_ListsSimilarUsersThenUnfollowedAuthors(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 5)
	viewer, similarUser := createRankingUser(server, ids...), createRankingUser(server, ids...)
	author, followee := server.CreateUser(), server.CreateUser()
	for _, client := range []*testserver.Client{viewer, author, followee} {
		createAuthorPost(client)
	}
	followUser(viewer, followee)
	recomputeSimilarity(t, server)

	actual := testserver.Decode[openapi.UserPage](viewer.Get("/follow-suggestions"))

	assert.Equal(t, []uuid.UUID{similarUser.UserID, author.UserID}, listUserIDs(actual))
}

func TestBlockUser_EndsFollowsInBothDirections(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	blocker, blocked := server.CreateUser(), server.CreateUser()
	followUser(blocker, blocked)
	followUser(blocked, blocker)

	blockUser(blocker, blocked)
	blocker.Delete("/blocks/" + blocked.UserID.String()).RequireSuccess()

	actual := fetchProfile(blocker, blocked)
	assert.Equal(t, []int{0, 0}, []int{actual.FollowerCount, actual.FollowingCount})
}

func TestUnblockUser_KeepsOtherUsersBlock(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	first, second := server.CreateUser(), server.CreateUser()
	blockUser(first, second)
	blockUser(second, first)

	second.Delete("/blocks/" + first.UserID.String()).RequireSuccess()

	second.Get("/users/"+first.UserID.String()).AssertError(http.StatusNotFound, openapi.ErrorCodeUserNotFound)
}

func TestListBlockedUsers_ListsOnlyOwnBlocks(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	viewer, blocked := server.CreateUser(), server.CreateUser()
	blockUser(viewer, blocked)
	blockUser(server.CreateUser(), viewer)

	actual := testserver.Decode[openapi.ListBlockedUsers200JSONResponse](viewer.Get("/blocks")).Users

	assert.Equal(t, []uuid.UUID{blocked.UserID}, collectIDs(actual, func(user openapi.UserSummary) uuid.UUID { return user.ID }))
}
