package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

// visibilityScenario has a viewer and an author who are similar users and follow each other.
// The author's first restaurant has a post with a photo, and the viewer has not visited it.
type visibilityScenario struct {
	server         *testserver.Server
	viewer         *testserver.Client
	author         *testserver.Client
	restaurantPath string
	postID         uuid.UUID
	photoURL       string
}

func newVisibilityScenario(t *testing.T) visibilityScenario {
	t.Helper()
	server := testserver.New(t)
	ids := createSharedRestaurants(server.CreateUser(), 6)
	viewer, author := createRankingUser(server, ids[1:]...), createRankingUser(server, ids[1:]...)
	photoURL := author.UploadPhoto()
	postID := author.RankWithPost(openapi.VisitCreation{RestaurantID: ids[0], PhotoURL: &photoURL})
	followUser(viewer, author)
	followUser(author, viewer)
	recomputeSimilarity(t, server)
	return visibilityScenario{
		server: server, viewer: viewer, author: author, restaurantPath: "/restaurants/" + ids[0].String(), postID: postID, photoURL: photoURL,
	}
}

// findPaths returns those of paths whose response to the viewer contains text.
func (scenario visibilityScenario) findPaths(paths []string, text string) []string {
	var matchingPaths []string
	for _, path := range paths {
		response := scenario.viewer.Get(path)
		response.RequireSuccess()
		if strings.Contains(response.Body.String(), text) {
			matchingPaths = append(matchingPaths, path)
		}
	}
	return matchingPaths
}

var hideAuthorByReason = map[string]func(scenario visibilityScenario){
	"blocked by viewer": func(scenario visibilityScenario) { blockUser(scenario.viewer, scenario.author) },
	"blocks viewer":     func(scenario visibilityScenario) { blockUser(scenario.author, scenario.viewer) },
	"suspended": func(scenario visibilityScenario) {
		scenario.server.ExecuteSQL("UPDATE users SET suspended_at = now() WHERE id = ?", scenario.author.UserID)
	},
	"deleted": func(scenario visibilityScenario) { scenario.author.Delete("/me").RequireSuccess() },
}

func runForEachHidingReason(t *testing.T, test func(t *testing.T, scenario visibilityScenario, hideAuthor func())) {
	for reason, hideAuthor := range hideAuthorByReason {
		t.Run(reason, func(t *testing.T) {
			t.Parallel()
			scenario := newVisibilityScenario(t)
			test(t, scenario, func() { hideAuthor(scenario) })
		})
	}
}

func TestHiddenUser_LeavesEveryList(t *testing.T) {
	t.Parallel()
	runForEachHidingReason(t, func(t *testing.T, scenario visibilityScenario, hideAuthor func()) {
		followsPath := "/users/" + scenario.viewer.UserID.String() + "/follows?relation="
		paths := []string{
			"/feed", "/twins", scenario.restaurantPath, scenario.restaurantPath + "/posts", followsPath + "followers", followsPath + "following",
		}
		authorID := scenario.author.UserID.String()
		require.Equal(t, paths, scenario.findPaths(paths, authorID))

		hideAuthor()

		assert.Empty(t, scenario.findPaths(append(paths, "/follow-suggestions"), authorID))
	})
}

func TestHiddenUser_LeavesCountsAndPictures(t *testing.T) {
	t.Parallel()
	runForEachHidingReason(t, func(t *testing.T, scenario visibilityScenario, hideAuthor func()) {
		hideAuthor()

		ownProfile := fetchProfile(scenario.viewer, scenario.viewer)
		assert.Equal(t, []int{0, 0}, []int{ownProfile.FollowerCount, ownProfile.FollowingCount})
		assert.Zero(t, testserver.Decode[openapi.RestaurantDetail](scenario.viewer.Get(scenario.restaurantPath)).PostCount)
		assert.Empty(t, fetchSimilarityOverview(scenario.viewer).PreferredRestaurants)
		assert.Empty(t, scenario.findPaths([]string{scenario.restaurantPath}, scenario.photoURL))
	})
}

func TestHiddenUser_IsNotFound(t *testing.T) {
	t.Parallel()
	runForEachHidingReason(t, func(_ *testing.T, scenario visibilityScenario, hideAuthor func()) {
		hideAuthor()

		viewer, authorID := scenario.viewer, scenario.author.UserID.String()
		viewer.Get("/users/"+authorID).AssertError(http.StatusNotFound, openapi.ErrorCodeUserNotFound)
		viewer.Get("/users/"+authorID+"/follows?relation=followers").AssertError(http.StatusNotFound, openapi.ErrorCodeUserNotFound)
		viewer.Put("/follows/"+authorID, nil).AssertError(http.StatusNotFound, openapi.ErrorCodeUserNotFound)
		viewer.Put(getPostPath(scenario.postID)+"/like", nil).AssertError(http.StatusNotFound, openapi.ErrorCodePostNotFound)
	})
}

func TestHiddenPost_LeavesFeedAndRestaurant(t *testing.T) {
	t.Parallel()
	scenario := newVisibilityScenario(t)
	paths := []string{"/feed", scenario.restaurantPath + "/posts"}
	require.Equal(t, paths, scenario.findPaths(paths, scenario.postID.String()))

	scenario.server.ExecuteSQL("UPDATE posts SET status = 'hidden'")

	assert.Empty(t, scenario.findPaths(paths, scenario.postID.String()))
	assert.Empty(t, fetchFeed(scenario.author))
}

func TestRestaurantPicture_OmitsPhotoOfHiddenOrDeletedPost(t *testing.T) {
	t.Parallel()
	removePostByReason := map[string]func(scenario visibilityScenario){
		"hidden": func(scenario visibilityScenario) { scenario.server.ExecuteSQL("UPDATE posts SET status = 'hidden'") },
		"deleted": func(scenario visibilityScenario) {
			scenario.author.Delete(getPostPath(scenario.postID)).RequireSuccess()
		},
	}
	for reason, removePost := range removePostByReason {
		scenario := newVisibilityScenario(t)
		paths := []string{"/feed", "/twins", scenario.restaurantPath, "/users/" + scenario.author.UserID.String()}
		require.Equal(t, paths, scenario.findPaths(paths, scenario.photoURL))

		removePost(scenario)

		assert.Empty(t, scenario.findPaths(paths, scenario.photoURL), reason)
	}
}

func TestSocialResponses_OmitEmailAndUnpostedNoteAndPhoto(t *testing.T) {
	t.Parallel()
	scenario := newVisibilityScenario(t)
	author, note := scenario.author, "private note"
	photoURL, restaurantID := author.UploadPhoto(), createSharedRestaurants(author, 1)[0]
	visit := testserver.Decode[openapi.Visit](author.Post("/visits", openapi.VisitCreation{RestaurantID: restaurantID, Note: &note, PhotoURL: &photoURL}))
	moveVisitToTop(author, visit.ID)
	scenario.viewer.Delete("/follows/" + author.UserID.String()).RequireSuccess()
	restaurantPath := "/restaurants/" + restaurantID.String()
	paths := []string{
		"/feed", "/twins", "/follow-suggestions", restaurantPath, restaurantPath + "/posts",
		"/users/" + author.UserID.String(), "/users/" + scenario.viewer.UserID.String() + "/follows?relation=followers",
	}

	for _, privateText := range []string{author.Email, note, photoURL} {
		assert.Empty(t, scenario.findPaths(paths, privateText), privateText)
	}
}
