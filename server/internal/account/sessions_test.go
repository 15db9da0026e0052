package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testserver"
)

func TestRepeatedLoginWithTheSameKeyReturnsTheSameSession(t *testing.T) {
	f := startFixture(t)
	f.setFirstPassword()
	for _, request := range []object{
		{"email": email, "code": f.RequestCode(t, email), "idempotency_key": "first"},
		{"email": email, "password": password, "idempotency_key": "second"},
	} {
		first := f.LogIn(t, request)
		f.Clock.Advance(time.Minute)

		require.Equal(t, first.Token, f.LogIn(t, request).Token)
	}
}

func TestUsedCodeNeedsBothItsDigitsAndItsKey(t *testing.T) {
	f := startFixture(t)
	code := f.RequestCode(t, email)
	f.LogIn(t, object{"email": email, "code": code, "idempotency_key": "key"})

	requireError(t, f.logIn(object{"email": email, "code": code, "idempotency_key": "other"}), 401, "invalid_code")
	requireError(t, f.logIn(object{"email": email, "code": makeWrongCode(code), "idempotency_key": "key"}), 401, "invalid_code")
}

func TestLoginIsNotReplayedAfterTheCodeExpires(t *testing.T) {
	f := startFixture(t)
	request := object{"email": email, "code": f.RequestCode(t, email), "idempotency_key": "key"}
	f.Clock.Advance(9 * time.Minute)
	f.LogIn(t, request)

	f.Clock.Advance(time.Minute)

	requireError(t, f.logIn(request), 401, "invalid_code")
}

func TestLoginIsNotReplayedAfterLogout(t *testing.T) {
	f := startFixture(t)
	request := object{"email": email, "code": f.RequestCode(t, email), "idempotency_key": "key"}

	requireStatus(t, f.LogIn(t, request).Send(t, "POST", "/auth/logout", nil), 204)

	requireError(t, f.logIn(request), 401, "invalid_code")
}

func TestLoginNeedsACodeOrAPassword(t *testing.T) {
	f := startFixture(t)

	requireFieldError(t, f.logIn(object{"email": email, "password": ""}), 422, "validation_failed", "code")
}

func TestLogoutEndsOnlyItsOwnSessionAndCanBeRepeated(t *testing.T) {
	f := startFixture(t)
	other := f.SignIn(t, email)

	requireStatus(t, f.member.Send(t, "POST", "/auth/logout", nil), 204)

	requireError(t, f.getAccount(f.member), 401, "unauthorized")
	requireStatus(t, f.getAccount(other), 200)
	requireStatus(t, f.member.Send(t, "POST", "/auth/logout", nil), 204)
}

func TestRevocationTokenCanOnlyEndItsSession(t *testing.T) {
	f := startFixture(t)
	revoker := f.NewClient()
	revoker.Token = f.member.RevocationToken
	requireError(t, f.getAccount(revoker), 401, "unauthorized")

	requireStatus(t, revoker.Send(t, "POST", "/auth/logout", nil), 204)

	requireError(t, f.getAccount(f.member), 401, "unauthorized")
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	f := startFixture(t)
	replica := f.StartReplica(t, testserver.Settings{"TOKEN_SECRET": "YW5vdGhlci10b2tlbi1zZWNyZXQtMDEyMzQ1Njc4OWE="})

	f.member.URL = replica.URL

	requireError(t, f.getAccount(f.member), 401, "unauthorized")
	requireError(t, f.member.Send(t, "POST", "/auth/logout", nil), 401, "unauthorized")
}

func TestMissingTokenIsRefusedBeforeTheBodyIsRead(t *testing.T) {
	f := startEmptyFixture(t)

	for _, path := range []string{"/sync", "/worries", "/account/email/code"} {
		requireError(t, f.NewClient().Send(t, "POST", path, []byte("{")), 401, "unauthorized")
	}
}

func TestSessionLastsItsRolesLifetimeFromLastUse(t *testing.T) {
	f := startFixture(t)
	requireLifetime := func(client *testserver.Client, lifetime time.Duration) {
		for range 2 {
			f.Clock.Advance(lifetime - time.Second)
			requireStatus(t, f.getAccount(client), 200)
		}
		f.Clock.Advance(lifetime)
		requireError(t, f.getAccount(client), 401, "unauthorized")
	}

	requireLifetime(f.member, 90*day)
	requireLifetime(f.SignUpCounsellor(t), 12*time.Hour)
}

func TestDevicesAreListedNewestFirst(t *testing.T) {
	f := startFixture(t)
	f.SignUpMember(t)
	f.Clock.Advance(time.Hour)
	f.LogIn(t, object{"email": email, "code": f.RequestCode(t, email), "device_name": " " + strings.Repeat("é", 70)})

	devices := listDevices(t, f.member)

	require.Len(t, devices, 2)
	require.Equal(t, strings.Repeat("é", 60), devices[0].Name)
	require.Equal(t, "2027-01-13T13:00:00Z", devices[0].CreatedAt.Format(time.RFC3339))
	require.Equal(t, []bool{false, true}, []bool{devices[0].IsCurrent, devices[1].IsCurrent})
}

func TestLastSignInTimeRemainsAfterThatSessionLogsOut(t *testing.T) {
	f := startFixture(t)
	f.Clock.Advance(time.Hour)
	requireStatus(t, f.SignIn(t, email).Send(t, "POST", "/auth/logout", nil), 204)

	list := testserver.Decode[api.DeviceList](t, f.member.Send(t, "GET", "/account/devices", nil), 200)

	require.Len(t, list.Items, 1)
	require.Equal(t, "2027-01-13T13:00:00Z", list.LastSignInAt.Format(time.RFC3339))
}

func TestRemoteSignOutEndsOnlyTheCallersOwnSessions(t *testing.T) {
	f := startFixture(t)
	path := "/account/devices/" + listDevices(t, f.member)[0].ID.String()

	requireStatus(t, f.SignUpMember(t).Send(t, "DELETE", path, nil), 204)
	requireStatus(t, f.getAccount(f.member), 200)

	requireStatus(t, f.SignIn(t, email).Send(t, "DELETE", path, nil), 204)
	requireError(t, f.getAccount(f.member), 401, "unauthorized")
}

func listDevices(t *testing.T, client *testserver.Client) []api.Device {
	t.Helper()
	return testserver.Decode[api.DeviceList](t, client.Send(t, "GET", "/account/devices", nil), 200).Items
}
