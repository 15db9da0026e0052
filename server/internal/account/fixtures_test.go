package account_test

import (
	"fmt"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testserver"
)

type object = testserver.Object

const (
	email       = "sam@example.com"
	password    = "correct horse battery"
	newPassword = "a different password"
	day         = 24 * time.Hour
	waitTimeout = time.Minute
	pollPeriod  = 10 * time.Millisecond
)

var (
	requireError  = testserver.RequireError
	requireStatus = testserver.RequireStatus
)

// fixture is a server on which `email` has signed up as member.
type fixture struct {
	*testserver.Server
	t      *testing.T
	member *testserver.Client
}

func startEmptyFixture(t *testing.T, settings ...testserver.Settings) fixture {
	t.Helper()
	t.Parallel()
	return fixture{Server: testserver.Start(t, settings...), t: t}
}

func startFixture(t *testing.T) fixture {
	t.Helper()
	f := startEmptyFixture(t)
	f.member = f.SignUpMember(t, object{"email": email})
	return f
}

func (f fixture) post(path string, body object) testserver.Response {
	f.t.Helper()
	return f.NewClient().Send(f.t, "POST", path, body)
}

func (f fixture) register(address string) testserver.Response {
	f.t.Helper()
	return f.post("/auth/register", object{"nickname": "Sam", "age_band": "15-17", "email": address})
}

func (f fixture) logIn(body object) testserver.Response {
	f.t.Helper()
	return f.post("/auth/login", body)
}

func (f fixture) getAccount(client *testserver.Client) testserver.Response {
	f.t.Helper()
	return client.Send(f.t, "GET", "/account", nil)
}

func (f fixture) setFirstPassword() {
	f.t.Helper()
	requireStatus(f.t, f.member.Send(f.t, "PUT", "/account/password", object{"new_password": password}), 204)
}

// enableTwoStep returns the recovery code.
func (f fixture) enableTwoStep() string {
	f.t.Helper()
	f.setFirstPassword()
	response := f.member.Send(f.t, "PUT", "/account/two-step", object{"password": password})
	return testserver.Decode[api.RecoveryCode](f.t, response, 200).RecoveryCode
}

func (f fixture) requestConfirmationCode() string {
	f.t.Helper()
	requireStatus(f.t, f.member.Send(f.t, "POST", "/account/code", nil), 202)
	return f.Mail.ReceiveCode(f.t, email)
}

// requireNoMail waits for every queued e-mail to be handled, and requires that address has none unread.
func (f fixture) requireNoMail(address string) {
	f.t.Helper()
	f.waitForCount(0, "river_job WHERE kind = 'send_code' AND state <> 'completed'")
	require.Zero(f.t, f.Mail.CountUnread(address))
}

func (f fixture) waitForCount(expectedCount int, source string) {
	f.t.Helper()
	require.Eventually(f.t, func() bool {
		var count int
		err := f.DB.Pool.QueryRow(f.t.Context(), "SELECT count(*) FROM "+source).Scan(&count)
		return err == nil && count == expectedCount
	}, waitTimeout, pollPeriod, "expected %d rows in %s", expectedCount, source)
}

func requireFieldError(t *testing.T, response testserver.Response, status int, code api.ErrorCode, field string) {
	t.Helper()
	require.Equal(t, &field, requireError(t, response, status, code).Field)
}

func makeWrongCode(code string) string {
	number, _ := strconv.Atoi(code)
	return fmt.Sprintf("%06d", (number+1)%1_000_000)
}
