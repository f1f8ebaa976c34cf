package faults_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
	"matjjang.app/api/test/tcpproxy"
	"matjjang.app/api/test/testserver"
)

// listLogRecords returns the records with message, and fails the test if any line of the log is not JSON.
func (d *deployment) listLogRecords(message string) (records []testserver.JSON) {
	for line := range strings.Lines(d.readLog()) {
		var record testserver.JSON
		require.NoError(d.t, json.Unmarshal([]byte(line), &record), line)
		if record["msg"] == message {
			records = append(records, record)
		}
	}
	return records
}

func TestLog_HasIDAndDurationOfRequest(t *testing.T) {
	t.Parallel()
	d, replica := startDeployment(t)

	response := d.NewGuest().Get("/dishes")
	require.NoError(t, replica.Stop(syscall.SIGTERM))

	records := d.listLogRecords("request")
	actual := records[len(records)-1]
	assert.Subset(t, actual, testserver.JSON{"requestId": response.Header().Get("X-Request-Id"), "method": "GET", "route": "/dishes", "status": 200.0})
	assert.Contains(t, actual, "durationMs")
}

func TestLog_HoldsNoCoordinatesCodesTokensOrLinks(t *testing.T) {
	t.Parallel()
	const (
		lat, lng = "37.566312", "126.991045"
		homePath = "/home?lat=" + lat + "&lng=" + lng
		// The importer refuses this host without requesting it.
		shareLink = "https://lists.invalid/private-list"
	)
	d, replica := startDeployment(t)
	code := d.receiveCode(email)
	tokens := testserver.Decode[openapi.SignInResult](d.verifyCode(email, code))
	diner := d.NewTokenClient(tokens.AccessToken)
	importForm := map[string]string{"source": "naver", "text": shareLink}
	sendRequests := func() []int {
		return []int{
			diner.Get(homePath).Code,
			diner.Get(homePath + "x").Code,
			diner.Post("/auth/refresh", testserver.JSON{"refreshToken": tokens.RefreshToken}).Code,
			diner.PostForm("/imports", importForm, nil).Code,
			d.verifyCode(email, code).Code,
		}
	}

	require.Contains(t, sendRequests(), http.StatusOK)
	waitUntil(t, "the import has failed", func() bool { return strings.Contains(d.readLog(), "import failed") })
	d.databaseProxy.SetMode(tcpproxy.ModeDrop)
	require.Contains(t, sendRequests(), http.StatusServiceUnavailable)
	require.NoError(t, replica.Stop(syscall.SIGTERM))

	for _, secret := range []string{lat, lng, tokens.AccessToken, tokens.RefreshToken, "private-list", email} {
		assert.NotContains(t, d.readLog(), secret)
	}
	// A timestamp's fraction can contain the same six digits.
	assert.NotRegexp(t, `[^\w.]`+code+`\b`, d.readLog())
}
