package seed_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/dev/seed"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

func TestSeed_TestLoginsHaveContentInEveryList(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	require.NoError(t, seed.FillIfEmpty(t.Context(), server.DB, server.Services, server.Clock.Set))

	for _, email := range []string{seed.DinerEmail, seed.ModeratorEmail} {
		account, err := server.Services.Users.FindOrCreate(t.Context(), email)
		require.NoError(t, err)
		tokens, err := server.Services.Auth.StartSession(t.Context(), account.ID)
		require.NoError(t, err)
		client := server.NewTokenClient(tokens.AccessToken)

		for path, field := range map[string]string{"/feed": "posts", "/twins": "preferredRestaurants", "/favourites": "restaurants", "/blocks": "users"} {
			assert.NotEmpty(t, testserver.Decode[testserver.JSON](client.Get(path))[field], "%s of %s", path, email)
		}
		unrankedCount := testserver.QuerySQL[int](server, "SELECT count(*) FROM visits WHERE user_id = ? AND status = 'unranked'", account.ID)
		assert.Positive(t, unrankedCount, "unranked visits of %s", email)
		badges := testserver.Decode[openapi.Profile](client.Get("/users/" + account.ID.String())).Badges
		assert.True(t, slices.ContainsFunc(badges, func(badge openapi.Badge) bool { return badge.EarnedAt != nil }), "earned badge of %s", email)
		assert.True(t, slices.ContainsFunc(badges, func(badge openapi.Badge) bool { return badge.EarnedAt == nil }), "locked badge of %s", email)
	}
}
