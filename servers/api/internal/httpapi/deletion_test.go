package httpapi_test

import (
	"io/fs"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/internal/ranking"
	"matjjang.app/api/test/testserver"
)

func (fixture moderationFixture) deleteAndPurge(client *testserver.Client) {
	client.Delete("/me").RequireSuccess()
	require.NoError(fixture.t, fixture.Services.Deletion.PurgeDeletedUsers(fixture.t.Context()))
}

// listTablesContaining searches the text of every row of every table.
func (fixture moderationFixture) listTablesContaining(text string) (tables []string) {
	for _, table := range testserver.QuerySQL[[]string](fixture.Server, "SELECT tablename FROM pg_tables WHERE schemaname = 'public'") {
		if fixture.countRows(table+" stored WHERE strpos(CAST(stored AS text), ?) > 0", text) > 0 {
			tables = append(tables, table)
		}
	}
	return tables
}

func (fixture moderationFixture) countMediaFiles() (fileCount int) {
	require.NoError(fixture.t, filepath.WalkDir(fixture.MediaDirectory, func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileCount++
		}
		return err
	}))
	return fileCount
}

// createRowsInEveryTable gives the diner a row in each table that has a foreign key to users.
func (fixture moderationFixture) createRowsInEveryTable() {
	diner, friend := fixture.diner, fixture.CreateUser()
	fixture.NewGuest().Post("/auth/request-code", testserver.JSON{"email": diner.Email}).RequireSuccess()
	postID := diner.RankWithPost(openapi.VisitCreation{RestaurantID: fixture.survivorID, Note: new("Secret note"), PhotoURL: new(diner.UploadPhoto())})
	fixture.moderator.Post("/moderation/posts/"+postID.String()+"/hide", nil).RequireSuccess()
	fixture.moderator.Put("/moderation/suspensions/"+diner.UserID.String(), nil).RequireSuccess()
	fixture.moderator.Delete("/moderation/suspensions/" + diner.UserID.String()).RequireSuccess()
	addedID := diner.CreateRestaurant("Added", "other", testserver.Euljiro)
	diner.RankRestaurants(addedID)
	diner.CompareRestaurants(addedID, fixture.survivorID)
	fixture.reportRestaurant(fixture.otherID, "closed")
	friendPostID := friend.RankWithPost(openapi.VisitCreation{RestaurantID: fixture.otherID})
	sendPostReport(diner, friendPostID, "spam").RequireSuccess()
	require.NoError(fixture.t, fixture.Services.Feed.SetLike(fixture.t.Context(), diner.UserID, friendPostID, true))
	diner.PostForm("/imports", map[string]string{"source": "naver", "text": "Secret list"}, nil).RequireSuccess()
	for _, statement := range []string{
		"INSERT INTO follows VALUES (@diner, @friend, now()), (@friend, @diner, now())",
		"INSERT INTO blocks VALUES (@diner, @friend, now()), (@friend, @diner, now())",
		"INSERT INTO similarities VALUES (@diner, @friend, 0.9, 5, 1, now()), (@friend, @diner, 0.9, 5, 1, now())",
		"INSERT INTO similarity_jobs (user_id) VALUES (@diner)",
		"INSERT INTO badges (user_id, type, scope, mutation_id, earned_at) VALUES (@diner, 'first_ten', '', gen_random_uuid(), now())",
		"INSERT INTO favourites VALUES (@diner, @restaurant, now())",
		"INSERT INTO import_links VALUES (@diner, 'key', @restaurant)",
		"INSERT INTO private_restaurant_names VALUES (@diner, @restaurant, 'Secret name')",
	} {
		fixture.ExecuteSQL(statement, map[string]any{"diner": diner.UserID, "friend": friend.UserID, "restaurant": fixture.otherID})
	}
}

func TestDeleteAccount_RevokesTokensAndHidesUserAtOnce(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.createPost()
	fixture.CreateUser().RankRestaurants(fixture.survivorID)

	fixture.diner.Delete("/me").RequireSuccess()

	fixture.diner.Get("/me").AssertError(http.StatusUnauthorized, "unauthenticated")
	fixture.moderator.Get("/users/"+fixture.diner.UserID.String()).AssertError(http.StatusNotFound, "user_not_found")
	assert.Empty(t, fixture.listRestaurantPosts(fixture.NewGuest()))
	assert.Equal(t, 1, queryRankerCount(fixture.Server, fixture.survivorID))
}

func TestPurgeDeletedUsers_LeavesNoRowOrFileOfUser(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.createRowsInEveryTable()
	referringTables := testserver.QuerySQL[[]string](fixture.Server,
		"SELECT DISTINCT CAST(CAST(conrelid AS regclass) AS text) FROM pg_constraint WHERE confrelid = CAST('users' AS regclass)")
	require.Subset(t, fixture.listTablesContaining(fixture.diner.UserID.String()), referringTables)
	require.Equal(t, 2, fixture.countMediaFiles())

	fixture.deleteAndPurge(fixture.diner)

	for _, text := range []string{fixture.diner.UserID.String(), fixture.diner.Email, "Secret"} {
		assert.Empty(t, fixture.listTablesContaining(text), text)
	}
	assert.Zero(t, fixture.countMediaFiles())
}

func TestPurgeDeletedUsers_KeepsRatingsAndAnonymisedComparisons(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.RankRestaurants(fixture.survivorID, fixture.otherID)
	fixture.diner.CompareRestaurants(fixture.survivorID, fixture.otherID)

	fixture.deleteAndPurge(fixture.diner)

	assert.Equal(t, ranking.Rating{Elo: 1516, ComparisonCount: 1}, queryRating(fixture.Server, fixture.survivorID))
	assert.Equal(t, ranking.Rating{Elo: 1484, ComparisonCount: 1}, queryRating(fixture.Server, fixture.otherID))
	assert.Equal(t, 1, fixture.countRows("comparisons WHERE user_id IS NULL AND is_counted"))
}

func TestPurgeDeletedUsers_KeepsOnlyAddedRestaurantsThatAreRankedOrInUse(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	addRestaurant := func(name string) uuid.UUID { return fixture.diner.CreateRestaurant(name, "other", testserver.Euljiro) }
	fixture.diner.RankRestaurants(addRestaurant("Ranked"))
	fixture.diner.CreateVisit(addRestaurant("Unranked"))
	fixture.CreateUser().CreateVisit(addRestaurant("Visited by another user"))
	fixture.makePrivate(addRestaurant("Imported"), fixture.diner, "Imported")

	fixture.deleteAndPurge(fixture.diner)

	actual := testserver.QuerySQL[[]string](fixture.Server, "SELECT name FROM restaurants WHERE created_by IS NULL")
	assert.ElementsMatch(t, []string{"Ranked", "Visited by another user"}, actual)
}

func TestPurgeDeletedUsers_SharedImportLastsUntilItsLastUser(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	importedID, secondImporter := fixture.diner.CreateRestaurant("Secret name", "other", testserver.Euljiro), fixture.CreateUser()
	fixture.makePrivate(importedID, fixture.diner, "Secret name")
	fixture.makePrivate(importedID, secondImporter, "Corner shop")

	fixture.deleteAndPurge(fixture.diner)
	assert.Equal(t, "Corner shop", testserver.QuerySQL[string](fixture.Server, "SELECT name FROM restaurants WHERE id = ?", importedID))

	fixture.deleteAndPurge(secondImporter)
	assert.Zero(t, fixture.countRows("restaurants WHERE id = ?", importedID))
}

func TestPurgeDeletedUsers_WithdrawsLikesAndDishTags(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	postID, leaver := fixture.createPost(), fixture.CreateUser()
	leaver.CreateVisit(fixture.survivorID, "kalguksu")
	require.NoError(t, fixture.Services.Feed.SetLike(t.Context(), leaver.UserID, postID, true))

	fixture.deleteAndPurge(leaver)

	assert.Zero(t, fixture.listRestaurantPosts(fixture.diner)[0].LikeCount)
	assert.Zero(t, fixture.countRows("dish_tags"))
}

func TestPurgeDeletedUsers_KeepsNewAccountWithSameEmail(t *testing.T) {
	t.Parallel()
	fixture := newModerationFixture(t)
	fixture.diner.Delete("/me").RequireSuccess()
	expected, err := fixture.Services.Users.FindOrCreate(t.Context(), fixture.diner.Email)
	require.NoError(t, err)

	require.NoError(t, fixture.Services.Deletion.PurgeDeletedUsers(t.Context()))

	assert.Equal(t, []uuid.UUID{expected.ID}, testserver.QuerySQL[[]uuid.UUID](fixture.Server, "SELECT id FROM users WHERE email = ?", fixture.diner.Email))
}
