package contract_test

import (
	"context"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"matjjang.app/api/internal/application"
	"matjjang.app/api/internal/auth"
	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/testserver"
)

type panickingMailer struct{}

func (panickingMailer) SendSignInCode(context.Context, string, string, auth.Language) error {
	panic("mailer failure")
}

func TestPanic_IsLoggedAndAnsweredAsServerError(t *testing.T) {
	t.Parallel()
	var log strings.Builder
	server := testserver.New(t, func(dependencies *application.Dependencies) {
		dependencies.Mailer, dependencies.Logger = panickingMailer{}, slog.New(slog.NewTextHandler(&log, nil))
	})

	response := server.NewGuest().Post("/auth/request-code", testserver.JSON{"email": "diner@example.com"})

	response.AssertError(http.StatusInternalServerError, openapi.ErrorCodeInternalError)
	assert.Contains(t, log.String(), "mailer failure")
}
