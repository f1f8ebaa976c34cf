package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

// moderationFixture has a moderator, a diner and three public restaurants with different names.
type moderationFixture struct {
	*testserver.Server
	t                                *testing.T
	moderator, diner                 *testserver.Client
	survivorID, duplicateID, otherID uuid.UUID
}

func newModerationFixture(t *testing.T) moderationFixture {
	t.Helper()
	server := testserver.New(t)
	fixture := moderationFixture{Server: server, t: t, moderator: server.CreateModerator(), diner: server.CreateUser()}
	fixture.survivorID = fixture.createRestaurant("Golmok House", 0)
	fixture.duplicateID = fixture.createRestaurant("골목집", 10)
	fixture.otherID = fixture.createRestaurant("Dalbit Table", 500)
	return fixture
}

func (fixture moderationFixture) createRestaurant(name string, distanceM float64) uuid.UUID {
	return fixture.moderator.CreateRestaurant(name, "other", testserver.MoveNorth(testserver.Euljiro, distanceM))
}

func (fixture moderationFixture) createPost() uuid.UUID {
	return fixture.diner.RankWithPost(openapi.VisitCreation{RestaurantID: fixture.survivorID, Note: new("Buy followers")})
}

// createReportedPost returns a post of the diner that a new user has reported as spam.
func (fixture moderationFixture) createReportedPost() uuid.UUID {
	postID := fixture.createPost()
	sendPostReport(fixture.CreateUser(), postID, "spam").RequireSuccess()
	return postID
}

func (fixture moderationFixture) reportRestaurant(restaurantID uuid.UUID, problem string) {
	fixture.diner.Post("/restaurants/"+restaurantID.String()+"/report", testserver.JSON{"problem": problem}).RequireSuccess()
}

func (fixture moderationFixture) reportPair(restaurantID, duplicateID uuid.UUID) *testserver.Response {
	return fixture.diner.Post("/restaurants/"+restaurantID.String()+"/report", testserver.JSON{"problem": "duplicate", "duplicateId": duplicateID})
}

func (fixture moderationFixture) getQueue() openapi.ModerationQueue {
	return testserver.Decode[openapi.ModerationQueue](fixture.moderator.Get("/moderation/queue"))
}

func (fixture moderationFixture) dismissFirstCandidate() {
	candidateID := fixture.getQueue().DuplicateCandidates[0].ID
	fixture.moderator.Post("/moderation/duplicate-candidates/"+candidateID.String()+"/dismiss", nil).RequireSuccess()
}

func (fixture moderationFixture) findCandidates() []openapi.DuplicateCandidate {
	require.NoError(fixture.t, fixture.Services.Moderation.FindDuplicateCandidates(fixture.t.Context()))
	return fixture.getQueue().DuplicateCandidates
}

func (fixture moderationFixture) correct(restaurantID uuid.UUID, correction testserver.JSON) *testserver.Response {
	return fixture.moderator.Patch("/moderation/restaurants/"+restaurantID.String(), correction)
}

func (fixture moderationFixture) sendMerge(survivorID, duplicateID uuid.UUID) *testserver.Response {
	return fixture.moderator.Post("/moderation/merge", openapi.MergeRequest{SurvivorID: survivorID, DuplicateID: duplicateID})
}

func (fixture moderationFixture) merge() {
	fixture.t.Helper()
	fixture.sendMerge(fixture.survivorID, fixture.duplicateID).RequireSuccess()
}

// makePrivate turns a restaurant into an import that only importer sees, under privateName.
func (fixture moderationFixture) makePrivate(restaurantID uuid.UUID, importer *testserver.Client, privateName string) {
	fixture.ExecuteSQL("UPDATE restaurants SET is_public = false, is_imported = true WHERE id = ?", restaurantID)
	fixture.ExecuteSQL("INSERT INTO private_restaurant_names (user_id, restaurant_id, name) VALUES (?, ?, ?)", importer.UserID, restaurantID, privateName)
}

func (fixture moderationFixture) countRows(source string, arguments ...any) int {
	return testserver.QuerySQL[int](fixture.Server, "SELECT count(*) FROM "+source, arguments...)
}

func (fixture moderationFixture) listActionTypes() []string {
	return testserver.QuerySQL[[]string](fixture.Server, "SELECT type FROM moderation_actions WHERE moderator_id = ? ORDER BY id", fixture.moderator.UserID)
}

func (fixture moderationFixture) listRestaurantPosts(viewer *testserver.Client) []openapi.Post {
	return testserver.Decode[openapi.PostPage](viewer.Get("/restaurants/" + fixture.survivorID.String() + "/posts")).Posts
}

func sendPostReport(reporter *testserver.Client, postID uuid.UUID, reason string) *testserver.Response {
	return reporter.Post("/posts/"+postID.String()+"/report", testserver.JSON{"reason": reason})
}
