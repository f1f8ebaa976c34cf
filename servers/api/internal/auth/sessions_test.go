package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

const day = 24 * time.Hour

func refreshTokens(server *testserver.Server, refreshToken string) *testserver.Response {
	return server.NewGuest().Post("/auth/refresh", testserver.JSON{"refreshToken": refreshToken})
}

func assertUnauthenticated(response *testserver.Response) {
	response.AssertError(http.StatusUnauthorized, openapi.ErrorCodeUnauthenticated)
}

func TestAuthenticate_RejectsAccessTokenAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	result := signIn(server)

	server.Clock.Advance(15 * time.Minute)

	assertUnauthenticated(server.NewTokenClient(result.AccessToken).Get("/me"))
}

func TestAuthenticate_RejectsRefreshToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	assertUnauthenticated(server.NewTokenClient(signIn(server).RefreshToken).Get("/me"))
}

func TestRefresh_RejectsAccessToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	assertUnauthenticated(refreshTokens(server, signIn(server).AccessToken))
}

func TestRefresh_RejectsTokenAfterNinetyDays(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	result := signIn(server)

	server.Clock.Advance(90 * day)

	assertUnauthenticated(refreshTokens(server, result.RefreshToken))
}

func TestRefresh_ExtendsSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	result := signIn(server)
	server.Clock.Advance(80 * day)
	tokens := testserver.Decode[openapi.TokenPair](refreshTokens(server, result.RefreshToken))
	server.Clock.Advance(80 * day)

	require.NoError(t, server.Services.Auth.PurgeExpired(t.Context()))

	refreshTokens(server, tokens.RefreshToken).RequireSuccess()
}

func TestRefresh_CanBeRepeatedAfterLostResponse(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	result := signIn(server)
	refreshTokens(server, result.RefreshToken).RequireSuccess()

	refreshTokens(server, result.RefreshToken).RequireSuccess()
}

func TestEndSession_RevokesBothTokens(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	result := signIn(server)

	server.NewGuest().Post("/auth/sign-out", testserver.JSON{"refreshToken": result.RefreshToken}).RequireSuccess()

	assertUnauthenticated(server.NewTokenClient(result.AccessToken).Get("/me"))
	assertUnauthenticated(refreshTokens(server, result.RefreshToken))
}

func TestPurgeExpired_DeletesOldSessionsAndCodes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signIn(server)
	server.Clock.Advance(91 * day)

	require.NoError(t, server.Services.Auth.PurgeExpired(t.Context()))

	assert.Zero(t, testserver.QuerySQL[int](server, "SELECT (SELECT count(*) FROM sessions) + (SELECT count(*) FROM sign_in_codes)"))
}
