package fetch

import (
	"net/http"
	"strings"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/importer/savedlist"
	"matjjang.app/api/test/faketransport"
)

const requestURL = "https://provider.invalid/private-list-id"

// getWithFakeTime runs Get under a fake clock, so that backoff and timeouts take no real time.
func getWithFakeTime(t *testing.T, transport http.RoundTripper) (response Response, err error) {
	t.Helper()
	synctest.Test(t, func(t *testing.T) {
		response, err = NewClient(&http.Client{Transport: transport}).Get(t.Context(), requestURL, nil)
	})
	return response, err
}

type stalledTransport struct{}

func (stalledTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	<-request.Context().Done()
	return nil, request.Context().Err()
}

func TestGet_RetriesTransientFailures(t *testing.T) {
	transport := faketransport.New(
		faketransport.Response{StatusCode: http.StatusTooManyRequests},
		faketransport.Response{StatusCode: http.StatusBadGateway},
		faketransport.Response{Body: ""},
		faketransport.Response{Body: "{}"},
	)

	actual, err := getWithFakeTime(t, transport)

	require.NoError(t, err)
	assert.Equal(t, "{}", string(actual.Body))
}

func TestGet_ClassifiesLastingFailures(t *testing.T) {
	cases := map[string]struct {
		response             faketransport.Response
		expectedError        error
		expectedRequestCount int
	}{
		"forbidden":      {faketransport.Response{StatusCode: http.StatusForbidden}, savedlist.ErrProviderRefused, 1},
		"rate limited":   {faketransport.Response{StatusCode: http.StatusTooManyRequests}, savedlist.ErrProviderRefused, maxAttemptCount},
		"server error":   {faketransport.Response{StatusCode: http.StatusInternalServerError}, savedlist.ErrProviderUnavailable, maxAttemptCount},
		"oversized body": {faketransport.Response{Body: strings.Repeat("x", maxResponseBytes+1)}, savedlist.ErrTooLarge, 1},
	}
	for description, testCase := range cases {
		t.Run(description, func(t *testing.T) {
			transport := faketransport.New(testCase.response)

			_, err := getWithFakeTime(t, transport)

			require.ErrorIs(t, err, testCase.expectedError)
			assert.Len(t, transport.ListRequestURLs(), testCase.expectedRequestCount)
		})
	}
}

func TestGet_TimesOutWithoutNamingURL(t *testing.T) {
	_, err := getWithFakeTime(t, stalledTransport{})

	require.ErrorIs(t, err, savedlist.ErrProviderUnavailable)
	assert.NotContains(t, err.Error(), "private-list-id")
}

func TestGet_DoesNotFollowRedirect(t *testing.T) {
	transport := faketransport.New(faketransport.NewRedirect("https://other.invalid/"))

	actual, err := getWithFakeTime(t, transport)

	require.NoError(t, err)
	assert.Equal(t, "https://other.invalid/", actual.Location)
	assert.Equal(t, []string{requestURL}, transport.ListRequestURLs())
}

func TestGet_IdentifiesApp(t *testing.T) {
	transport := faketransport.New(faketransport.Response{Body: "{}"})

	_, err := getWithFakeTime(t, transport)

	require.NoError(t, err)
	assert.Regexp(t, `^Mozilla/5\.0 \(compatible; Matjjang/[\d.]+\)$`, transport.GetRequestHeader(0).Get("User-Agent"))
}

func TestDecodeJSON_ReportsHTMLAsRefusal(t *testing.T) {
	response := Response{StatusCode: http.StatusOK, Body: []byte("<html>Verify that you are human</html>")}

	assert.ErrorIs(t, response.DecodeJSON(&struct{}{}), savedlist.ErrProviderRefused)
}
