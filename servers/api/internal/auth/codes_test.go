package auth_test

import (
	"errors"
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/application"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/fakes"
	"matjjang.app/api/test/testserver"
)

const (
	email     = "diner@example.com"
	wrongCode = "wrong"
)

func requestCode(server *testserver.Server, email string) *testserver.Response {
	return server.NewGuest().Post("/auth/request-code", testserver.JSON{"email": email})
}

func verifyCode(server *testserver.Server, code string) *testserver.Response {
	return server.NewGuest().Post("/auth/verify", testserver.JSON{"email": email, "code": code})
}

func receiveCode(server *testserver.Server) string {
	requestCode(server, email).RequireSuccess()
	return server.Mailer.GetLastCode(email)
}

func signIn(server *testserver.Server) openapi.SignInResult {
	return testserver.Decode[openapi.SignInResult](verifyCode(server, receiveCode(server)))
}

func TestVerifyCode_CreatesUserAtFirstSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t, func(dependencies *application.Dependencies) {
		dependencies.CodeStore = &fakes.InMemoryCodeStore{}
	})

	result := signIn(server)

	actual := testserver.Decode[openapi.Account](server.NewTokenClient(result.AccessToken).Get("/me"))
	assert.Equal(t, email, actual.Email)
	assert.Regexp(t, `^diner_\d{5}$`, actual.Nickname)
	assert.False(t, actual.HasAcceptedRules)
}

func TestVerifyCode_IgnoresCaseAndSpacesOfEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	expected := signIn(server).User.ID
	server.Clock.Advance(time.Minute)

	requestCode(server, " Diner@Example.COM ").RequireSuccess()

	assert.Equal(t, expected, testserver.Decode[openapi.SignInResult](verifyCode(server, server.Mailer.GetLastCode(email))).User.ID)
}

func TestVerifyCode_RejectsUsedCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := receiveCode(server)
	verifyCode(server, code).RequireSuccess()

	verifyCode(server, code).AssertError(http.StatusBadRequest, openapi.ErrorCodeCodeExpired)
}

func TestVerifyCode_RejectsCodeAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := receiveCode(server)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).AssertError(http.StatusBadRequest, openapi.ErrorCodeCodeExpired)
}

func TestVerifyCode_AcceptsFifthAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := receiveCode(server)
	for range 4 {
		verifyCode(server, wrongCode).AssertError(http.StatusBadRequest, openapi.ErrorCodeCodeIncorrect)
	}

	verifyCode(server, code).RequireSuccess()
}

func TestVerifyCode_CountsOnlyFiveOfParallelAttempts(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := receiveCode(server)

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() { verifyCode(server, wrongCode) })
	}
	group.Wait()

	assert.Equal(t, 5, testserver.QuerySQL[int](server, "SELECT attempt_count FROM sign_in_codes"))
	verifyCode(server, code).AssertError(http.StatusTooManyRequests, openapi.ErrorCodeTooManyCodeAttempts)
}

func TestVerifyCode_RejectsSuspendedUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	signIn(server)
	server.ExecuteSQL("UPDATE users SET suspended_at = now()")
	server.Clock.Advance(time.Minute)

	verifyCode(server, receiveCode(server)).AssertError(http.StatusForbidden, openapi.ErrorCodeAccountSuspended)
}

func TestRequestCode_StoresOnlyAHash(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	code := receiveCode(server)

	require.Regexp(t, `^\d{6}$`, code)
	assert.NotContains(t, testserver.QuerySQL[string](server, "SELECT encode(code_hash, 'escape') FROM sign_in_codes"), code)
}

func TestRequestCode_AllowsResendAfterThirtySeconds(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	receiveCode(server)

	server.Clock.Advance(29 * time.Second)
	requestCode(server, email).AssertError(http.StatusTooManyRequests, openapi.ErrorCodeCodeRequestedTooSoon)
	server.Clock.Advance(time.Second)
	requestCode(server, email).RequireSuccess()
}

func TestRequestCode_LimitsEmailToFivePerHour(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for range 5 {
		receiveCode(server)
		server.Clock.Advance(time.Minute)
	}

	requestCode(server, email).AssertError(http.StatusTooManyRequests, openapi.ErrorCodeTooManyCodeRequests)
}

func TestRequestCode_LimitsClientAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for index := range testserver.MaxCodesPerAddress {
		requestCode(server, fmt.Sprintf("diner%d@example.com", index)).RequireSuccess()
	}

	requestCode(server, email).AssertError(http.StatusTooManyRequests, openapi.ErrorCodeTooManyCodeRequests)
}

func TestRequestCode_RejectsInvalidEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, input := range []string{"", "diner", "diner@example", "a@example.com, b@example.com", "A <a@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		requestCode(server, input).AssertError(http.StatusBadRequest, openapi.ErrorCodeInvalidEmail)
	}
}

func TestRequestCode_FailedMailAllowsImmediateRetry(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mailer.SendError = errors.New("connection refused")
	requestCode(server, email).AssertError(http.StatusServiceUnavailable, openapi.ErrorCodeMailUnavailable)

	server.Mailer.SendError = nil

	requestCode(server, email).RequireSuccess()
}
