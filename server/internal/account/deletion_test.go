package account_test

import (
	"io"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// submitDeletionForm posts the web page's form and returns the page that follows.
func (f fixture) submitDeletionForm(form url.Values) string {
	f.t.Helper()
	response, err := http.PostForm(f.URL+"/delete-account", form)
	require.NoError(f.t, err)
	defer response.Body.Close()
	page, err := io.ReadAll(response.Body)
	require.NoError(f.t, err)
	return string(page)
}

func (f fixture) requestDeletionCode(address string) string {
	f.t.Helper()
	f.submitDeletionForm(url.Values{"step": {"email"}, "email": {address}})
	return f.Mail.ReceiveCode(f.t, address)
}

func TestEveryDeviceOfADeletedAccountIsToldSo(t *testing.T) {
	f := startFixture(t)
	other := f.SignIn(t, email)

	requireStatus(t, f.member.Send(t, "DELETE", "/account", nil), 204)

	requireError(t, other.Send(t, "POST", "/sync", object{"ops": []any{}}), 401, "account_deleted")
	requireError(t, f.member.Send(t, "DELETE", "/account", nil), 401, "account_deleted")
}

func TestRevocationTokenOfAnEndedSessionIsToldOfTheDeletion(t *testing.T) {
	f := startFixture(t)
	other := f.SignIn(t, email)
	other.Token = other.RevocationToken
	requireStatus(t, other.Send(t, "POST", "/auth/logout", nil), 204)

	requireStatus(t, f.member.Send(t, "DELETE", "/account", nil), 204)

	requireError(t, other.Send(t, "POST", "/auth/logout", nil), 401, "account_deleted")
}

func TestDeletedAccountCannotSignIn(t *testing.T) {
	f := startFixture(t)
	f.setFirstPassword()
	code := f.RequestCode(t, email)

	requireStatus(t, f.member.Send(t, "DELETE", "/account", nil), 204)

	requireError(t, f.logIn(object{"email": email, "code": code}), 401, "invalid_code")
	requireError(t, f.logIn(object{"email": email, "password": password}), 401, "invalid_credentials")
	requireStatus(t, f.post("/auth/code", object{"email": email}), 202)
	f.requireNoMail(email)
}

func TestDeletedAddressCanSignUpAsANewAccount(t *testing.T) {
	f := startFixture(t)
	requireStatus(t, f.member.Send(t, "DELETE", "/account", nil), 204)

	require.NotEqual(t, f.member.UserID, f.SignUpMember(t, object{"email": email}).UserID)

	requireError(t, f.getAccount(f.member), 401, "account_deleted")
}

func TestCounsellorCannotExportOrDelete(t *testing.T) {
	f := startEmptyFixture(t)
	counsellor := f.SignUpCounsellor(t)

	requireError(t, counsellor.Send(t, "GET", "/export", nil), 403, "forbidden")
	requireError(t, counsellor.Send(t, "DELETE", "/account", nil), 403, "forbidden")
	form := url.Values{"step": {"code"}, "email": {counsellor.Email}, "code": {f.requestDeletionCode(counsellor.Email)}}
	require.Contains(t, f.submitDeletionForm(form), "Ask the service to remove the role first.")
	requireStatus(t, f.getAccount(counsellor), 200)
}

func TestDeletionPageStatesTheTranscriptPolicy(t *testing.T) {
	f := startEmptyFixture(t)

	response := f.NewClient().Send(t, "GET", "/delete-account", nil)

	require.Contains(t, string(response.Body), "Harbour Line keeps each chat for 90 days")
}

func TestDeletionPageDeletesWithTheRightCodeOnly(t *testing.T) {
	f := startFixture(t)
	code := f.requestDeletionCode(email)
	submitCode := func(value string) string {
		return f.submitDeletionForm(url.Values{"step": {"code"}, "email": {email}, "code": {value}})
	}

	require.Contains(t, submitCode(""), "Enter the six-digit code")
	require.Contains(t, submitCode(makeWrongCode(code)), "That code is wrong or too old.")
	require.Contains(t, submitCode(f.RequestCode(t, email)), "That code is wrong or too old.")
	requireStatus(t, f.getAccount(f.member), 200)

	require.Contains(t, submitCode(code), "Your account has been deleted")
	requireError(t, f.getAccount(f.member), 401, "account_deleted")
}

func TestDeletionPageHonoursTwoStep(t *testing.T) {
	for _, field := range []string{"password", "recovery_code"} {
		t.Run(field, func(t *testing.T) {
			f := startFixture(t)
			secretByField := map[string]string{"password": password, "recovery_code": f.enableTwoStep()}
			form := url.Values{"step": {"code"}, "email": {email}, "code": {f.requestDeletionCode(email)}}

			require.Contains(t, f.submitDeletionForm(form), `name="`+field+`"`)
			form.Set("step", "two_step")
			form.Set(field, "not the secret")
			require.Contains(t, f.submitDeletionForm(form), "isn&#39;t right.")
			requireStatus(t, f.getAccount(f.member), 200)

			form.Set(field, secretByField[field])
			require.Contains(t, f.submitDeletionForm(form), "Your account has been deleted")
		})
	}
}

func TestDeletionPageDoesNotRevealWhetherAnAddressHasAnAccount(t *testing.T) {
	f := startFixture(t)
	const unknown = "kim@example.com"

	knownPage := f.submitDeletionForm(url.Values{"email": {email}})
	unknownPage := f.submitDeletionForm(url.Values{"email": {unknown}})

	require.Equal(t, strings.ReplaceAll(knownPage, email, unknown), unknownPage)
	f.requireNoMail(unknown)
}

func TestDeletionPageEscapesTheAddress(t *testing.T) {
	f := startEmptyFixture(t)

	page := f.submitDeletionForm(url.Values{"email": {`"><b>sam`}})

	require.Contains(t, page, "That doesn&#39;t look like an e-mail address.")
	require.Contains(t, page, `value="&#34;&gt;&lt;b&gt;sam"`)
}
