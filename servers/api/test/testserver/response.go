package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matjjang.app/api/internal/httpapi/openapi"
)

// Response is a recorded HTTP response.
type Response struct {
	*httptest.ResponseRecorder
	t testing.TB
}

// RequireSuccess stops the test unless the status is 2xx.
func (response *Response) RequireSuccess() {
	response.t.Helper()
	require.Less(response.t, response.Code, http.StatusMultipleChoices, response.Body.String())
}

// AssertError checks the status and the error code.
func (response *Response) AssertError(expectedStatus int, expectedCode openapi.ErrorCode) {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Code, response.Body.String())
	var actual openapi.Error
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &actual))
	assert.Equal(response.t, expectedCode, actual.Code, actual.Message)
}

// Decode requires success and returns the JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

var loadSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

func (response *Response) assertConformsToSpec(request *http.Request) {
	router, err := loadSpecRouter()
	require.NoError(response.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		assert.GreaterOrEqual(response.t, response.Code, http.StatusMultipleChoices, "%s %s is not in openapi.yaml", request.Method, request.URL)
		return
	}
	assert.NoError(response.t, openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Code,
		Header:                 response.Header(),
		Body:                   io.NopCloser(bytes.NewReader(response.Body.Bytes())),
		Options:                &openapi3filter.Options{ExcludeResponseBody: response.Header().Get("Content-Type") == "image/jpeg"},
	}))
}
