// Package migration_test checks that migrations keep the data that earlier releases stored.
package migration_test

import (
	"database/sql"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/migrations"
	"matjjang.app/api/test/testdatabase"
	"matjjang.app/api/test/testserver"
)

// These name rows of testdata/version_9.sql.
const (
	authorEmail   = "minji@example.com"
	followerEmail = "jun@example.com"
	photoURL      = "/media/00000000-0000-4000-8000-0000000000f1.jpg"
)

var storedComparison = openapi.Comparison{
	ID:       uuid.MustParse("00000000-0000-4000-8000-0000000000d1"),
	WinnerID: uuid.MustParse("00000000-0000-4000-8000-0000000000b1"),
	LoserID:  uuid.MustParse("00000000-0000-4000-8000-0000000000b2"),
}

// upgradeVersion9 fills a database at schema version 9, and then applies every later migration.
func upgradeVersion9(t *testing.T) *testserver.Server {
	databaseURL := testdatabase.CreateEmpty(t)
	pool, err := sql.Open("pgx", databaseURL)
	require.NoError(t, err)
	defer pool.Close()
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), 9)
	require.NoError(t, err)

	statements, err := os.ReadFile("testdata/version_9.sql")
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), string(statements))
	require.NoError(t, err)
	return testserver.NewWithDatabase(t, testdatabase.OpenURL(t, databaseURL))
}

func signIn(server *testserver.Server, email string) *testserver.Client {
	guest := server.NewGuest()
	guest.Post("/auth/request-code", testserver.JSON{"email": email}).RequireSuccess()
	response := guest.Post("/auth/verify", testserver.JSON{"email": email, "code": server.Mailer.GetLastCode(email)})
	return server.NewTokenClient(testserver.Decode[openapi.SignInResult](response).AccessToken)
}

func readAllRows(server *testserver.Server) map[string][]string {
	rowsByTable := map[string][]string{}
	for _, tableName := range testserver.QuerySQL[[]string](server, "SELECT tablename FROM pg_tables WHERE schemaname = current_schema()") {
		query := "SELECT CAST(stored AS text) FROM " + pgx.Identifier{tableName}.Sanitize() + " stored ORDER BY 1"
		rowsByTable[tableName] = testserver.QuerySQL[[]string](server, query)
	}
	return rowsByTable
}

func TestMigrate_SecondRunChangesNoRow(t *testing.T) {
	t.Parallel()
	server := upgradeVersion9(t)
	expected := readAllRows(server)
	require.NotEmpty(t, expected["visits"])

	require.NoError(t, server.DB.Migrate(t.Context()))

	assert.Equal(t, expected, readAllRows(server))
}

func TestMigrate_KeepsDataOfVersion9(t *testing.T) {
	t.Parallel()
	server := upgradeVersion9(t)
	author, follower := signIn(server, authorEmail), signIn(server, followerEmail)
	getWinner := func() openapi.RestaurantDetail {
		return testserver.Decode[openapi.RestaurantDetail](author.Get("/restaurants/" + storedComparison.WinnerID.String()))
	}

	t.Run("account", func(t *testing.T) {
		actual := testserver.Decode[openapi.Account](author.Get("/me"))

		assert.Equal(t, "민지", actual.Nickname)
		assert.EqualValues(t, 1500, actual.DefaultRangeM)
		assert.True(t, actual.HasAcceptedRules)
	})

	t.Run("ranking", func(t *testing.T) {
		actual := testserver.Decode[openapi.ListVisits200JSONResponse](author.Get("/visits")).Visits

		require.Len(t, actual, 3)
		assert.Equal(t, []string{"골목칼국수", "Dalbit", "Haneul"}, []string{actual[0].Restaurant.Name, actual[1].Restaurant.Name, actual[2].Restaurant.Name})
		assert.Equal(t, []*int{new(1), new(2), nil}, []*int{actual[0].Position, actual[1].Position, actual[2].Position})
		assert.Equal(t, "국물이 진해요", actual[0].Note)
		assert.Equal(t, new(photoURL), actual[0].PhotoURL)
		assert.Equal(t, []string{"kalguksu"}, actual[0].DishIds)
		assert.Equal(t, "Try the latte", actual[2].Memo)
	})

	t.Run("restaurant", func(t *testing.T) {
		actual := getWinner()

		assert.Equal(t, 1516.0, actual.Elo)
		assert.Equal(t, 1, actual.RankerCount)
		assert.Len(t, actual.DishTags, 1)
		assert.True(t, actual.IsFavourite)
	})

	t.Run("feed", func(t *testing.T) {
		actual := testserver.Decode[openapi.PostPage](follower.Get("/feed")).Posts

		require.Len(t, actual, 1)
		assert.Equal(t, "국물이 진해요", actual[0].Text)
		assert.Equal(t, 1, actual[0].LikeCount)
		assert.True(t, actual[0].IsLiked)
	})

	t.Run("repeated comparison", func(t *testing.T) {
		author.Post("/comparisons", storedComparison).RequireSuccess()

		assert.Equal(t, 1, getWinner().ComparisonCount)
	})
}
