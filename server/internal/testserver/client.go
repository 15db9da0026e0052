package testserver

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fretless/internal/api"
)

var httpClient = &http.Client{Transport: &http.Transport{}, Timeout: time.Minute}

// Object is a JSON object.
type Object = map[string]any

// Client calls one instance, as one user or signed out.
type Client struct {
	URL             string
	Token           string
	RevocationToken string
	UserID          uuid.UUID
	Email           string
	// Header is added to every request.
	Header http.Header
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a signed-out client.
func (s *Server) NewClient() *Client {
	return &Client{URL: s.URL, Header: http.Header{}}
}

// Send makes a request. A body of type []byte is sent as it is, nil is omitted, and anything else is sent as JSON.
func (c *Client) Send(t testing.TB, method, path string, body any) Response {
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request, err := http.NewRequestWithContext(t.Context(), method, c.URL+path, bytes.NewReader(content))
	require.NoError(t, err)
	request.Header = c.Header.Clone()
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody}
}

// Decode requires response to have expectedStatus, and returns its JSON body.
func Decode[T any](t testing.TB, response Response, expectedStatus int) T {
	t.Helper()
	RequireStatus(t, response, expectedStatus)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires response to be a failure with expectedStatus and expectedCode, and returns its error.
func RequireError(t testing.TB, response Response, expectedStatus int, expectedCode api.ErrorCode) api.Error {
	t.Helper()
	body := Decode[api.ErrorResponse](t, response, expectedStatus)
	require.Equal(t, expectedCode, body.Error.Code, "body: %s", response.Body)
	return body.Error
}
