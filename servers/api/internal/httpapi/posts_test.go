package httpapi_test

import (
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/feed"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func getPostPath(postID uuid.UUID) string {
	return "/posts/" + postID.String()
}

func getPostVisitPath(server *testserver.Server, postID uuid.UUID) string {
	return "/visits/" + testserver.QuerySQL[string](server, "SELECT visit_id FROM posts WHERE id = ?", postID)
}

func repostVisit(author *testserver.Client, visitPath string) {
	author.Put(visitPath+"/position", openapi.PositionUpdate{MutationID: uuid.New(), ShouldCreatePost: true}).RequireSuccess()
}

func TestGetFeed_ListsPostsOfSelfFolloweesAndSimilarUsersNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 5)
	viewer, similarUser, followee := createRankingUser(server, ids...), createRankingUser(server, ids...), server.CreateUser()
	followUser(viewer, followee)
	recomputeSimilarity(t, server)
	var expected []uuid.UUID
	for _, author := range []*testserver.Client{similarUser, viewer, followee} {
		server.Clock.Advance(time.Minute)
		expected = slices.Insert(expected, 0, createAuthorPost(author))
	}
	createAuthorPost(server.CreateUser())

	assert.Equal(t, expected, listPostIDs(fetchFeed(viewer)))
}

func TestGetFeed_ShowsNotePhotoAndPosition(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser()
	note, photoURL := "<b>국물</b>'; --", author.UploadPhoto()
	author.RankWithPost(openapi.VisitCreation{RestaurantID: createSharedRestaurants(author, 1)[0], Note: &note, PhotoURL: &photoURL})

	actual := fetchFeed(author)[0]

	assert.Equal(t, note, actual.Text)
	assert.Equal(t, &photoURL, actual.PhotoURL)
	assert.Equal(t, 1, actual.Position)
	assert.Equal(t, "Restaurant 0", actual.Restaurant.Name)
}

func TestGetFeed_PagesThroughEqualTimesWhileNewPostArrives(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser()
	var expected []uuid.UUID
	for range feed.PageSize + 2 {
		expected = append(expected, createAuthorPost(author))
	}

	firstPage := testserver.Decode[openapi.PostPage](author.Get("/feed"))
	server.Clock.Advance(time.Minute)
	createAuthorPost(author)
	lastPage := testserver.Decode[openapi.PostPage](author.Get("/feed?cursor=" + *firstPage.NextCursor))

	assert.ElementsMatch(t, expected, listPostIDs(slices.Concat(firstPage.Posts, lastPage.Posts)))
	assert.Nil(t, lastPage.NextCursor)
}

func TestGetFeed_RejectsMalformedCursor(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUser().Get("/feed?cursor=abc").AssertError(http.StatusBadRequest, openapi.ErrorCodeInvalidRequest)
}

func TestGetFeed_ShowsEditedNote(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser()

	author.Patch(getPostVisitPath(server, createAuthorPost(author)), testserver.JSON{"note": "Edited"}).RequireSuccess()

	assert.Equal(t, "Edited", fetchFeed(author)[0].Text)
}

func TestGetFeed_OmitsPostOfRemovedVisit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser()

	author.Delete(getPostVisitPath(server, createAuthorPost(author))).RequireSuccess()

	assert.Empty(t, fetchFeed(author))
}

func TestListRestaurantPosts_ShowsGuestOnlyThatRestaurant(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser()
	restaurantID := createSharedRestaurants(author, 1)[0]
	postID := author.RankWithPost(openapi.VisitCreation{RestaurantID: restaurantID})
	createAuthorPost(author)

	actual := testserver.Decode[openapi.PostPage](server.NewGuest().Get("/restaurants/" + restaurantID.String() + "/posts"))

	assert.Equal(t, []uuid.UUID{postID}, listPostIDs(actual.Posts))
}

func TestListRestaurantPosts_RejectsUnknownRestaurant(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	response := server.NewGuest().Get("/restaurants/" + uuid.NewString() + "/posts")

	response.AssertError(http.StatusNotFound, openapi.ErrorCodeRestaurantNotFound)
}

func TestLikePost_CountsEachUserOnceUnderConcurrentRepeats(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author, reader := server.CreateUser(), server.CreateUser()
	likePath := getPostPath(createAuthorPost(author)) + "/like"

	var group sync.WaitGroup
	for _, client := range []*testserver.Client{author, reader, author, reader, reader} {
		group.Go(func() { assert.Equal(t, http.StatusNoContent, client.Put(likePath, nil).Code) })
	}
	group.Wait()

	actual := fetchFeed(author)[0]
	assert.Equal(t, 2, actual.LikeCount)
	assert.True(t, actual.IsLiked)
}

func TestUnlikePost_WithdrawsOnlyOwnLike(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser()
	likePath := getPostPath(createAuthorPost(author)) + "/like"
	author.Put(likePath, nil).RequireSuccess()
	server.CreateUser().Put(likePath, nil).RequireSuccess()

	author.Delete(likePath).RequireSuccess()
	author.Delete(likePath).RequireSuccess()

	actual := fetchFeed(author)[0]
	assert.Equal(t, 1, actual.LikeCount)
	assert.False(t, actual.IsLiked)
}

func TestDeletePost_RemovesPostAndKeepsVisit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser()

	author.Delete(getPostPath(createAuthorPost(author))).RequireSuccess()

	assert.Empty(t, fetchFeed(author))
	assert.Equal(t, 1, fetchProfile(author, author).RankedCount)
}

func TestDeletePost_LeavesVisitWithoutPost(t *testing.T) {
	t.Parallel()
	author := testserver.New(t).CreateUser()

	author.Delete(getPostPath(createAuthorPost(author))).RequireSuccess()

	assert.False(t, listOwnVisits(author)[0].HasPost)
}

func TestDeletePost_RejectsAnotherUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	postID := createAuthorPost(server.CreateUser())

	server.CreateUser().Delete(getPostPath(postID)).AssertError(http.StatusForbidden, openapi.ErrorCodeForbidden)
}

func TestDeletePost_KeepsReports(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser()
	postPath := getPostPath(createAuthorPost(author))
	server.CreateUser().Post(postPath+"/report", testserver.JSON{"reason": "spam"}).RequireSuccess()

	author.Delete(postPath).RequireSuccess()

	assert.Equal(t, 1, testserver.QuerySQL[int](server, "SELECT count(*) FROM post_reports"))
}

func TestCreatePost_RepublishesDeletedPostWithoutLikes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser()
	postID := createAuthorPost(author)
	author.Put(getPostPath(postID)+"/like", nil).RequireSuccess()
	author.Delete(getPostPath(postID)).RequireSuccess()

	repostVisit(author, getPostVisitPath(server, postID))

	actual := fetchFeed(author)[0]
	assert.Zero(t, actual.LikeCount)
	assert.False(t, actual.IsLiked)
}

func TestCreatePost_DoesNotRepublishHiddenPost(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	author := server.CreateUser()
	postID := createAuthorPost(author)
	server.ExecuteSQL("UPDATE posts SET status = 'hidden'")

	author.Delete(getPostPath(postID)).AssertError(http.StatusNotFound, openapi.ErrorCodePostNotFound)
	repostVisit(author, getPostVisitPath(server, postID))

	assert.Empty(t, fetchFeed(author))
}
