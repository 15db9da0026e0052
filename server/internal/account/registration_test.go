package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testserver"
)

func TestFirstLoginCreatesAMemberFromTheSignUp(t *testing.T) {
	f := startEmptyFixture(t)
	request := object{"nickname": " Sam ", "age_band": "12-14", "email": email, "role": "counsellor"}
	requireStatus(t, f.post("/auth/register", request), 202)

	response := f.logIn(object{"email": email, "code": f.Mail.ReceiveCode(t, email)})

	profile := testserver.Decode[api.LoginResponse](t, response, 200).Profile
	require.Equal(t, "Sam", profile.Nickname)
	require.EqualValues(t, "12-14", profile.AgeBand)
	require.EqualValues(t, "member", *profile.Role)
	require.Nil(t, profile.Stage)
}

func TestCodeMailIsNeutral(t *testing.T) {
	f := startEmptyFixture(t)
	f.register(email)

	message := f.Mail.ReceiveMessage(t, email)

	require.Equal(t, "Your Fretless code", message.Subject)
	require.Regexp(t, `^Your code is \d{6}\s+Enter it to sign in\. It works once, for the next 10 minutes\.\s+`+
		`Keep it to yourself\. If you didn't ask for it, you can ignore this e-mail\.\s*$`, message.Body)
}

func TestAddressAndCodeIgnoreCaseAndSpaces(t *testing.T) {
	f := startEmptyFixture(t)
	f.register("  Sam@Example.COM\r\n")
	code := f.Mail.ReceiveCode(t, email)

	requireStatus(t, f.logIn(object{"email": "SAM@example.com ", "code": " " + code[:3] + " " + code[3:] + "\n"}), 200)
}

func TestRegisterNamesTheInvalidField(t *testing.T) {
	f := startEmptyFixture(t)
	for field, values := range map[string][]string{
		"nickname": {"", "  ", strings.Repeat("é", 31), "a\x00b"},
		"age_band": {"", "26-30"},
		"email": {
			"", "sam", "sam@example", "Sam <sam@example.com>", "a@example.com, b@example.com",
			"sam@example.com\r\nBcc: b@example.com", strings.Repeat("a", 250) + "@example.com",
		},
	} {
		for _, value := range values {
			request := object{"nickname": "Sam", "age_band": "15-17", "email": email}
			request[field] = value
			requireFieldError(t, f.post("/auth/register", request), 422, "validation_failed", field)
		}
	}
}

func TestRegisterRefusesOnlyBandsWhollyUnderTheMinimumAge(t *testing.T) {
	path := testserver.WriteServiceConfig(t, object{"minimum_age": 16})
	f := startEmptyFixture(t, testserver.Settings{"SERVICE_CONFIG_PATH": path})

	response := f.post("/auth/register", object{"nickname": "Sam", "age_band": "12-14", "email": email})

	requireFieldError(t, response, 422, "below_minimum_age", "age_band")
	requireStatus(t, f.post("/auth/register", object{"nickname": "Sam", "age_band": "15-17", "email": email}), 202)
}

func TestRegisteringAnExistingAddressSignsInWithoutChangingTheProfile(t *testing.T) {
	f := startFixture(t)

	requireStatus(t, f.post("/auth/register", object{"nickname": "Other", "age_band": "18-25", "email": email}), 202)

	response := f.logIn(object{"email": email, "code": f.Mail.ReceiveCode(t, email)})
	profile := testserver.Decode[api.LoginResponse](t, response, 200).Profile
	require.Equal(t, f.member.UserID, profile.ID)
	require.Equal(t, "Sam", profile.Nickname)
}

func TestUnverifiedSignUpDoesNotReserveTheAddress(t *testing.T) {
	f := startEmptyFixture(t)
	f.post("/auth/register", object{"nickname": "Stranger", "age_band": "18-25", "email": email})
	f.register(email)

	response := f.logIn(object{"email": email, "code": f.Mail.ReceiveCode(t, email)})

	require.Equal(t, "Sam", testserver.Decode[api.LoginResponse](t, response, 200).Profile.Nickname)
}

func TestUnverifiedSignUpCanRequestAnotherCode(t *testing.T) {
	f := startEmptyFixture(t)
	f.register(email)
	f.Mail.ReceiveCode(t, email)
	f.Clock.Advance(time.Hour)

	requireStatus(t, f.logIn(object{"email": email, "code": f.RequestCode(t, email)}), 200)
}

func TestRegisterSendsACodeRightAfterAFailedSignIn(t *testing.T) {
	f := startEmptyFixture(t)
	f.post("/auth/code", object{"email": email})

	f.register(email)

	requireStatus(t, f.logIn(object{"email": email, "code": f.Mail.ReceiveCode(t, email)}), 200)
}

func TestResponsesDoNotRevealWhetherAnAddressHasAnAccount(t *testing.T) {
	f := startFixture(t)
	f.setFirstPassword()
	const unknown = "nobody@example.com"
	wrongCode := makeWrongCode(f.RequestCode(t, email))
	requireSameResponse := func(path string, body object) {
		t.Helper()
		body["email"] = email
		known := f.post(path, body)
		body["email"] = unknown
		other := f.post(path, body)
		require.Equal(t, known.Status, other.Status)
		require.Equal(t, string(known.Body), string(other.Body))
	}

	requireSameResponse("/auth/code", object{})
	requireSameResponse("/auth/login", object{"password": "not the password"})
	for range 22 {
		requireSameResponse("/auth/login", object{"code": wrongCode})
	}
	f.requireNoMail(unknown)
	requireSameResponse("/auth/register", object{"nickname": "Sam", "age_band": "15-17"})
}

func TestMinimumAgeRefusesAChangeOfBandButNotAnExistingMembersOtherEdits(t *testing.T) {
	f := startFixture(t)
	path := testserver.WriteServiceConfig(t, object{"minimum_age": 18})
	f.member.URL = f.StartReplica(t, testserver.Settings{"SERVICE_CONFIG_PATH": path}).URL
	editProfile := func(fields object) testserver.Response {
		return f.member.Send(t, "PATCH", "/profiles/"+f.member.UserID.String(), fields)
	}

	requireFieldError(t, editProfile(object{"age_band": "12-14"}), 422, "below_minimum_age", "age_band")
	requireStatus(t, editProfile(object{"nickname": "Sammy"}), 200)
	requireStatus(t, editProfile(object{"age_band": "18-25"}), 200)
	requireFieldError(t, editProfile(object{"age_band": "15-17"}), 422, "below_minimum_age", "age_band")
}

func TestSyncRejectsAChangeToABandUnderTheMinimumAge(t *testing.T) {
	path := testserver.WriteServiceConfig(t, object{"minimum_age": 16})
	member := startEmptyFixture(t, testserver.Settings{"SERVICE_CONFIG_PATH": path}).SignUpMember(t)
	payload := object{"id": member.UserID, "updated_at": testserver.StartTime, "nickname": "Sam", "age_band": "12-14"}
	op := object{"id": "op", "table": "profiles", "op": "update", "payload": payload, "queued_at": testserver.StartTime}

	response := member.Send(t, "POST", "/sync", object{"ops": []object{op}})

	result := testserver.Decode[api.SyncResponse](t, response, 200).Results[0]
	require.EqualValues(t, "rejected", result.Status)
	require.EqualValues(t, "below_minimum_age", result.Error.Code)
}
