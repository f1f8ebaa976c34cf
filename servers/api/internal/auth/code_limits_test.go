package auth_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/application"
	"matjjang.app/api/internal/auth"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

type mailerFunc func() error

func (send mailerFunc) SendSignInCode(context.Context, string, string, auth.Language) error {
	return send()
}

func TestRequestCode_CountsFailedMailWhoseCodeWasAttempted(t *testing.T) {
	t.Parallel()
	var server *testserver.Server
	server = testserver.New(t, func(dependencies *application.Dependencies) {
		dependencies.Mailer = mailerFunc(func() error {
			verifyCode(server, wrongCode).AssertError(http.StatusBadRequest, openapi.ErrorCodeCodeIncorrect)
			return errors.New("timeout")
		})
	})
	requestCode(server, email).AssertError(http.StatusServiceUnavailable, openapi.ErrorCodeMailUnavailable)

	requestCode(server, email).AssertError(http.StatusTooManyRequests, openapi.ErrorCodeCodeRequestedTooSoon)
}

func TestRequestCode_LimitsIPv6ClientByPrefix(t *testing.T) {
	t.Parallel()
	service := testserver.New(t).Services.Auth
	for index := range testserver.MaxCodesPerAddress {
		clientAddress := fmt.Sprintf("2001:db8:0:1::%x", index)
		require.NoError(t, service.RequestCode(t.Context(), fmt.Sprintf("diner%d@example.com", index), clientAddress, auth.LanguageEnglish))
	}

	assert.ErrorContains(t, service.RequestCode(t.Context(), email, "2001:db8:0:1::ffff", auth.LanguageEnglish), "per client address")
	assert.NoError(t, service.RequestCode(t.Context(), email, "2001:db8:0:2::1", auth.LanguageEnglish))
}
