// Package faketransport provides an http.RoundTripper that answers from memory and records requests.
package faketransport

import (
	"io"
	"net/http"
	"strings"
	"sync"
)

// Response is a scripted answer. A zero StatusCode means 200.
type Response struct {
	StatusCode int
	Location   string
	Body       string
}

// FakeTransport opens no connection.
type FakeTransport struct {
	mutex     sync.Mutex
	responses []Response
	requests  []*http.Request
}

// New returns a FakeTransport that gives responses in order, and then repeats the last one.
// Without responses it answers 404.
func New(responses ...Response) *FakeTransport {
	if len(responses) == 0 {
		responses = []Response{{StatusCode: http.StatusNotFound}}
	}
	return &FakeTransport{responses: responses}
}

// NewRedirect returns a Response with status 307.
func NewRedirect(location string) Response {
	return Response{StatusCode: http.StatusTemporaryRedirect, Location: location}
}

// Client returns an http.Client that uses the transport.
func (transport *FakeTransport) Client() *http.Client {
	return &http.Client{Transport: transport}
}

// RoundTrip implements http.RoundTripper.
func (transport *FakeTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	transport.mutex.Lock()
	defer transport.mutex.Unlock()
	scripted := transport.responses[min(len(transport.requests), len(transport.responses)-1)]
	transport.requests = append(transport.requests, request)

	response := &http.Response{StatusCode: scripted.StatusCode, Header: http.Header{}, Body: io.NopCloser(strings.NewReader(scripted.Body))}
	if response.StatusCode == 0 {
		response.StatusCode = http.StatusOK
	}
	if scripted.Location != "" {
		response.Header.Set("Location", scripted.Location)
	}
	return response, nil
}

// ListRequestURLs returns the URL of each request so far, in order.
func (transport *FakeTransport) ListRequestURLs() []string {
	transport.mutex.Lock()
	defer transport.mutex.Unlock()
	var requestURLs []string
	for _, request := range transport.requests {
		requestURLs = append(requestURLs, request.URL.String())
	}
	return requestURLs
}

// GetRequestHeader returns the header of the request with the given index.
func (transport *FakeTransport) GetRequestHeader(index int) http.Header {
	transport.mutex.Lock()
	defer transport.mutex.Unlock()
	return transport.requests[index].Header
}
