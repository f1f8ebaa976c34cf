// Package fetch sends GET requests to a list provider, with a timeout, a size limit and retries.
package fetch

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"maps"
	"net/http"
	"net/url"
	"time"

	"github.com/cenkalti/backoff/v5"

	"matjjang.app/api/internal/importer/savedlist"
)

const (
	userAgent        = "Mozilla/5.0 (compatible; Matjjang/1.0)"
	requestTimeout   = 10 * time.Second
	maxResponseBytes = 8 << 20
	maxAttemptCount  = 4
)

// Client never follows a redirect. Its errors never contain a URL, since URLs identify private lists.
type Client struct {
	httpClient *http.Client
}

// Response is a complete HTTP response.
type Response struct {
	StatusCode int
	Location   string
	Body       []byte
}

// NewClient returns a Client that uses the transport of httpClient.
func NewClient(httpClient *http.Client) *Client {
	return &Client{httpClient: &http.Client{
		Transport:     httpClient.Transport,
		Timeout:       requestTimeout,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// Get retries, with exponential backoff, a network error, status 429 or 5xx, and status 200 with
// an empty body. Status 401 and 403 fail at once with savedlist.ErrProviderRefused.
func (client *Client) Get(ctx context.Context, requestURL string, header http.Header) (Response, error) {
	return backoff.Retry(ctx, func() (Response, error) {
		response, err := client.sendRequest(ctx, requestURL, header)
		if err != nil {
			return Response{}, fmt.Errorf("request provider: %w: %w", removeURL(err), savedlist.ErrProviderUnavailable)
		}
		return response, checkResponse(response)
	}, backoff.WithMaxTries(maxAttemptCount))
}

// DecodeJSON decodes the body of a response with status 200 into target. Any other response, such
// as a redirect to a sign-in page or an HTML challenge, is a refusal.
func (response Response) DecodeJSON(target any) error {
	if response.StatusCode != http.StatusOK {
		return newStatusError(response.StatusCode, savedlist.ErrProviderRefused)
	}
	if err := json.Unmarshal(response.Body, target); err != nil {
		return fmt.Errorf("decode provider response: %w: %w", err, savedlist.ErrProviderRefused)
	}
	return nil
}

func (client *Client) sendRequest(ctx context.Context, requestURL string, header http.Header) (Response, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, requestURL, nil)
	if err != nil {
		return Response{}, err
	}
	maps.Copy(request.Header, header)
	request.Header.Set("User-Agent", userAgent)

	response, err := client.httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	return Response{StatusCode: response.StatusCode, Location: response.Header.Get("Location"), Body: body}, err
}

func checkResponse(response Response) error {
	switch statusCode := response.StatusCode; {
	case len(response.Body) > maxResponseBytes:
		return backoff.Permanent(fmt.Errorf("provider response exceeds %d bytes: %w", maxResponseBytes, savedlist.ErrTooLarge))
	case statusCode == http.StatusUnauthorized, statusCode == http.StatusForbidden:
		return backoff.Permanent(newStatusError(statusCode, savedlist.ErrProviderRefused))
	case statusCode == http.StatusTooManyRequests:
		return newStatusError(statusCode, savedlist.ErrProviderRefused)
	case statusCode >= http.StatusInternalServerError, statusCode == http.StatusOK && len(response.Body) == 0:
		return newStatusError(statusCode, savedlist.ErrProviderUnavailable)
	default:
		return nil
	}
}

func newStatusError(statusCode int, code savedlist.ErrorCode) error {
	return fmt.Errorf("provider answered with status %d: %w", statusCode, code)
}

func removeURL(err error) error {
	if urlError, isURLError := errors.AsType[*url.Error](err); isURLError {
		return urlError.Err
	}
	return err
}
