package faults_test

import (
	"context"
	"net/http"
	"os"
	"slices"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
)

func TestSIGTERM_FinishesRequestInProgressAndExitsWithZero(t *testing.T) {
	t.Parallel()
	d, replica := startDeployment(t)
	sendComparison, _ := d.prepareComparison()
	unblock := d.blockWrites("restaurants")
	response := startAsync(t, sendComparison)
	d.waitUntilWriteIsBlocked()

	require.NoError(t, replica.SendSignal(syscall.SIGTERM))
	waitUntil(t, "new requests are refused", func() bool { return d.NewGuest().Get("/healthz").Code == http.StatusBadGateway })
	unblock()

	(<-response).RequireSuccess()
	assert.NoError(t, replica.WaitForExit())
}

func TestServe_ExitsWithNameOfInvalidSetting(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	invalidSettings := []string{
		"DATABASE_URL=", "DATABASE_URL=not a URL", "DATABASE_MAX_CONNECTIONS=1", "PORT=70000", "JWT_SECRET=", "JWT_SECRET=secret",
		"SMTP_HOST=", "SMTP_PORT=0", "SMTP_FROM=nobody", "SMTP_USERNAME=matjjang", "MEDIA_DIRECTORY=",
		"MEDIA_DIRECTORY=" + os.DevNull, "TMPDIR=" + os.DevNull, "TRUSTED_PROXIES=proxy", "WEATHER_URL=weather",
	}

	for _, setting := range invalidSettings {
		var output strings.Builder
		settings := d.settings
		settings.Log, settings.Environment = &output, slices.Concat(d.settings.Environment, []string{"PORT=0", setting})
		ctx, cancel := context.WithTimeout(t.Context(), waitTimeout)

		err := settings.NewCommand(ctx, "serve").Run()
		cancel()

		expectedName, _, _ := strings.Cut(setting, "=")
		assert.EqualError(t, err, "exit status 1", setting)
		assert.Contains(t, output.String(), expectedName)
	}
}

func TestGrantModerator_TakesEffectInExistingSession(t *testing.T) {
	t.Parallel()
	d, _ := startDeployment(t)
	diner := d.CreateUser()
	diner.Get("/moderation/queue").AssertError(http.StatusForbidden, openapi.ErrorCodeForbidden)

	require.NoError(t, d.runSubcommand("grant-moderator", diner.Email))

	diner.Get("/moderation/queue").RequireSuccess()
}

func TestGrantModerator_FailsForUnknownEmail(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)

	assert.EqualError(t, d.runSubcommand("grant-moderator", email), "exit status 1")
	assert.Contains(t, d.readLog(), "must sign in once")
}
