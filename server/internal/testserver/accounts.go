package testserver

import (
	"crypto/rand"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/account"
	"fretless/internal/api"
)

// NewEmail returns an address that no other test uses.
func NewEmail() string {
	return strings.ToLower(rand.Text()) + "@example.com"
}

// SignUpMember registers and signs in a member with nickname "Sam" and age band 15-17. Each of overrides replaces
// fields of the register request.
func (s *Server) SignUpMember(t testing.TB, overrides ...Object) *Client {
	t.Helper()
	request := Object{"nickname": "Sam", "age_band": "15-17", "email": NewEmail()}
	for _, override := range overrides {
		maps.Copy(request, override)
	}
	RequireStatus(t, s.NewClient().Send(t, http.MethodPost, "/auth/register", request), http.StatusAccepted)
	email := request["email"].(string)
	return s.LogIn(t, Object{"email": email, "code": s.Mail.ReceiveCode(t, email)})
}

// SignUpCounsellor adds and signs in a counsellor with nickname "Robin".
func (s *Server) SignUpCounsellor(t testing.TB) *Client {
	t.Helper()
	email := NewEmail()
	require.NoError(t, account.AddCounsellor(t.Context(), s.DB, email, "Robin", s.Clock.Now()))
	return s.SignIn(t, email)
}

// SignIn starts another session for an account, as on a second device.
func (s *Server) SignIn(t testing.TB, email string) *Client {
	t.Helper()
	return s.LogIn(t, Object{"email": email, "code": s.RequestCode(t, email)})
}

// RequestCode asks for a sign-in code and returns it from the e-mail.
func (s *Server) RequestCode(t testing.TB, email string) string {
	t.Helper()
	RequireStatus(t, s.NewClient().Send(t, http.MethodPost, "/auth/code", Object{"email": email}), http.StatusAccepted)
	return s.Mail.ReceiveCode(t, email)
}

// LogIn sends request to /auth/login, requires it to succeed, and returns a client for the session.
func (s *Server) LogIn(t testing.TB, request Object) *Client {
	t.Helper()
	client := s.NewClient()
	session := Decode[api.LoginResponse](t, client.Send(t, http.MethodPost, "/auth/login", request), http.StatusOK)
	client.Token, client.RevocationToken = session.Token, session.RevocationToken
	client.UserID, client.Email = session.Profile.ID, request["email"].(string)
	return client
}

// RequireStatus requires response to have expectedStatus.
func RequireStatus(t testing.TB, response Response, expectedStatus int) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %s", response.Body)
}
