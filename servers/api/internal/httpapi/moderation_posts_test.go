package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func TestReportPost_CountsOncePerUser(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	postID, reporter := fixture.createReportedPost(), fixture.CreateUser()
	fixture.Clock.Advance(time.Minute)

	sendPostReport(reporter, postID, "offensive").RequireSuccess()
	sendPostReport(reporter, postID, "privacy").RequireSuccess()

	queue := fixture.getQueue()
	require.Len(t, queue.ReportedPosts, 1)
	assert.Equal(t, 1, queue.ReportedPostCount)
	assert.Equal(t, 2, queue.ReportedPosts[0].ReportCount)
	assert.Equal(t, []string{"spam", "offensive"}, queue.ReportedPosts[0].Reasons)
}

func TestReportPost_RejectsInvalidReports(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	postID := fixture.createPost()

	sendPostReport(fixture.diner, postID, "spam").AssertError(http.StatusBadRequest, "invalid_request")
	sendPostReport(fixture.moderator, postID, " ").AssertError(http.StatusBadRequest, "invalid_request")
	sendPostReport(fixture.moderator, uuid.New(), "spam").AssertError(http.StatusNotFound, "post_not_found")
}

func TestGetModerationQueue_IncludesAuthorWhoBlockedModerator(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.createReportedPost()

	fixture.ExecuteSQL("INSERT INTO blocks VALUES (?, ?, now())", fixture.diner.UserID, fixture.moderator.UserID)

	assert.Len(t, fixture.getQueue().ReportedPosts, 1)
}

func TestHidePost_RemovesPostFromEveryFeed(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	postID, follower, similarUser := fixture.createReportedPost(), fixture.CreateUser(), fixture.CreateUser()
	fixture.ExecuteSQL("INSERT INTO follows VALUES (?, ?, now())", follower.UserID, fixture.diner.UserID)
	fixture.ExecuteSQL("INSERT INTO similarities VALUES (?, ?, 0.9, 5, 1, now())", similarUser.UserID, fixture.diner.UserID)
	countPosts := func() (postCounts []int) {
		for _, viewer := range []*testserver.Client{fixture.diner, follower, similarUser} {
			postCounts = append(postCounts, len(testserver.Decode[openapi.PostPage](viewer.Get("/feed")).Posts))
		}
		return append(postCounts, len(fixture.listRestaurantPosts(fixture.NewGuest())), len(fixture.getQueue().ReportedPosts))
	}
	require.Equal(t, []int{1, 1, 1, 1, 1}, countPosts())

	fixture.moderator.Post("/moderation/posts/"+postID.String()+"/hide", nil).RequireSuccess()

	assert.Equal(t, []int{0, 0, 0, 0, 0}, countPosts())
}

func TestHidePost_RemovesPhotoFromRestaurant(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	postID := fixture.diner.RankWithPost(openapi.VisitCreation{RestaurantID: fixture.survivorID, PhotoURL: new(fixture.diner.UploadPhoto())})
	getPhotoURL := func() *string {
		return testserver.Decode[openapi.RestaurantDetail](fixture.NewGuest().Get("/restaurants/" + fixture.survivorID.String())).Summary.PhotoURL
	}
	require.NotNil(t, getPhotoURL())

	fixture.moderator.Post("/moderation/posts/"+postID.String()+"/hide", nil).RequireSuccess()

	assert.Nil(t, getPhotoURL())
}

func TestHidePost_RecordsOneActionForRepeatedCalls(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	postID := fixture.createReportedPost()

	for range 2 {
		fixture.moderator.Post("/moderation/posts/"+postID.String()+"/hide", nil).RequireSuccess()
	}

	assert.Equal(t, []string{"hide_post"}, fixture.listActionTypes())
	assert.Equal(t, 1, fixture.countRows("moderation_actions WHERE post_id = ?", postID))
}

func TestDismissPostReports_KeepsPost(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	postID := fixture.createReportedPost()

	fixture.moderator.Post("/moderation/posts/"+postID.String()+"/dismiss", nil).RequireSuccess()

	assert.Empty(t, fixture.getQueue().ReportedPosts)
	assert.Len(t, fixture.listRestaurantPosts(fixture.NewGuest()), 1)
	assert.Equal(t, []string{"dismiss_post_reports"}, fixture.listActionTypes())
}

func TestSuspendUser_LocksUserOutAndHidesPosts(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.createReportedPost()

	fixture.moderator.Put("/moderation/suspensions/"+fixture.diner.UserID.String(), nil).RequireSuccess()

	fixture.diner.Get("/me").AssertError(http.StatusUnauthorized, "unauthenticated")
	assert.Empty(t, fixture.listRestaurantPosts(fixture.NewGuest()))
	suspensions := testserver.Decode[openapi.ListSuspensions200JSONResponse](fixture.moderator.Get("/moderation/suspensions")).Suspensions
	require.Len(t, suspensions, 1)
	assert.Equal(t, fixture.diner.UserID, suspensions[0].User.ID)
}

func TestSuspendUser_RefusesModerator(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)

	response := fixture.moderator.Put("/moderation/suspensions/"+fixture.CreateModerator().UserID.String(), nil)

	response.AssertError(http.StatusForbidden, "forbidden")
}

func TestReinstateUser_RestoresAccessPostsAndReports(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.createReportedPost()
	path := "/moderation/suspensions/" + fixture.diner.UserID.String()
	fixture.moderator.Put(path, nil).RequireSuccess()

	fixture.moderator.Delete(path).RequireSuccess()

	assert.Len(t, fixture.listRestaurantPosts(fixture.diner), 1)
	assert.Len(t, fixture.getQueue().ReportedPosts, 1)
	assert.Equal(t, []string{"suspend_user", "reinstate_user"}, fixture.listActionTypes())
}
