package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// JSON is a request body.
type JSON = map[string]any

// Client calls the API as one user, or as a guest. It is safe for concurrent use.
type Client struct {
	UserID uuid.UUID
	Email  string
	server *Server

	tokenMutex    sync.Mutex
	accessToken   string
	tokenIssuedAt time.Time
}

// NewGuest returns a client that sends no token.
func (server *Server) NewGuest() *Client {
	return &Client{server: server}
}

// NewTokenClient returns a client that always sends accessToken.
func (server *Server) NewTokenClient(accessToken string) *Client {
	return &Client{server: server, accessToken: accessToken}
}

// CreateUser returns the client of a new diner. Its token stays valid when the clock moves.
func (server *Server) CreateUser() *Client {
	server.t.Helper()
	account, err := server.Services.Users.FindOrCreate(server.t.Context(), uuid.NewString()+"@example.com")
	require.NoError(server.t, err)
	client := &Client{UserID: account.ID, Email: account.Email, server: server}
	client.getAccessToken()
	return client
}

// CreateModerator returns the client of a new moderator.
func (server *Server) CreateModerator() *Client {
	server.t.Helper()
	client := server.CreateUser()
	require.NoError(server.t, server.Services.Users.GrantModerator(server.t.Context(), client.Email))
	return client
}

func (client *Client) getAccessToken() string {
	client.tokenMutex.Lock()
	defer client.tokenMutex.Unlock()
	if now := client.server.Clock.Now(); client.UserID != uuid.Nil && !now.Equal(client.tokenIssuedAt) {
		tokens, err := client.server.Services.Auth.StartSession(client.server.t.Context(), client.UserID)
		require.NoError(client.server.t, err)
		client.accessToken, client.tokenIssuedAt = tokens.AccessToken, now
	}
	return client.accessToken
}

// Get sends a GET request.
func (client *Client) Get(path string) *Response {
	return client.SendJSON(http.MethodGet, path, nil)
}

// Post sends a POST request. body may be nil.
func (client *Client) Post(path string, body any) *Response {
	return client.SendJSON(http.MethodPost, path, body)
}

// Put sends a PUT request. body may be nil.
func (client *Client) Put(path string, body any) *Response {
	return client.SendJSON(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (client *Client) Patch(path string, body any) *Response {
	return client.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (client *Client) Delete(path string) *Response {
	return client.SendJSON(http.MethodDelete, path, nil)
}

// SendJSON sends body as JSON, or no body if it is nil.
func (client *Client) SendJSON(method, path string, body any) *Response {
	if body == nil {
		return client.Send(method, path, "", nil)
	}
	content, err := json.Marshal(body)
	require.NoError(client.server.t, err)
	return client.Send(method, path, "application/json", bytes.NewReader(content))
}

// PostForm sends multipart fields, followed by a part named "file" unless fileContent is nil.
func (client *Client) PostForm(path string, fields map[string]string, fileContent []byte) *Response {
	t := client.server.t
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	for name, value := range fields {
		require.NoError(t, form.WriteField(name, value))
	}
	if fileContent != nil {
		part, err := form.CreateFormFile("file", "upload")
		require.NoError(t, err)
		_, err = part.Write(fileContent)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return client.Send(http.MethodPost, path, form.FormDataContentType(), &body)
}

// Send sends a request, and fails the test if the response does not conform to openapi.yaml.
func (client *Client) Send(method, path, contentType string, body io.Reader) *Response {
	t := client.server.t
	request := httptest.NewRequestWithContext(t.Context(), method, path, body)
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if accessToken := client.getAccessToken(); accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	response := &Response{ResponseRecorder: httptest.NewRecorder(), t: t}
	client.server.Handler.ServeHTTP(response, request)
	response.assertConformsToSpec(request)
	return response
}
