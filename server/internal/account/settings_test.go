package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fretless/internal/testserver"
)

const newEmail = "new@example.com"

func (f fixture) putPassword(value string, confirmation object) testserver.Response {
	f.t.Helper()
	return f.member.Send(f.t, "PUT", "/account/password", object{"new_password": value, "confirmation": confirmation})
}

func (f fixture) requestNewEmailCode() string {
	f.t.Helper()
	requireStatus(f.t, f.member.Send(f.t, "POST", "/account/email/code", object{"email": newEmail}), 202)
	return f.Mail.ReceiveCode(f.t, newEmail)
}

func (f fixture) putEmail(newEmailCode string, confirmation object) testserver.Response {
	f.t.Helper()
	return f.member.Send(f.t, "PUT", "/account/email", object{
		"new_email": newEmail, "new_email_code": newEmailCode, "confirmation": confirmation,
	})
}

func TestAccountReportsItsSignInSettings(t *testing.T) {
	f := startFixture(t)
	require.JSONEq(t, `{"email": "sam@example.com", "has_password": false, "is_two_step_enabled": false}`,
		string(f.getAccount(f.member).Body))

	f.enableTwoStep()

	require.JSONEq(t, `{"email": "sam@example.com", "has_password": true, "is_two_step_enabled": true}`,
		string(f.getAccount(f.member).Body))
}

func TestFirstPasswordNeedsACodeOnceTheSignInIsHalfAnHourOld(t *testing.T) {
	f := startFixture(t)
	f.Clock.Advance(30 * time.Minute)

	requireFieldError(t, f.putPassword(password, nil), 403, "confirmation_required", "code")

	requireStatus(t, f.putPassword(password, object{"code": f.requestConfirmationCode()}), 204)
	f.LogIn(t, object{"email": email, "password": password})
}

func TestPasswordIsTenCharactersToSeventyTwoBytes(t *testing.T) {
	f := startFixture(t)
	longest := strings.Repeat("é", 36)

	requireFieldError(t, f.putPassword(strings.Repeat("é", 9), nil), 422, "validation_failed", "new_password")
	requireFieldError(t, f.putPassword(longest+"a", nil), 422, "validation_failed", "new_password")
	requireStatus(t, f.putPassword(longest, nil), 204)

	f.LogIn(t, object{"email": email, "password": longest})
	requireError(t, f.logIn(object{"email": email, "password": longest + "a"}), 401, "invalid_credentials")
}

func TestChangingThePasswordNeedsACode(t *testing.T) {
	f := startFixture(t)
	f.setFirstPassword()
	wrongCode := makeWrongCode(f.requestConfirmationCode())

	requireFieldError(t, f.putPassword(newPassword, object{"password": password}), 403, "confirmation_required", "code")
	requireFieldError(t, f.putPassword(newPassword, object{"code": wrongCode}), 403, "confirmation_failed", "code")

	f.LogIn(t, object{"email": email, "password": password})
}

func TestChangingThePasswordEndsTheOtherSessions(t *testing.T) {
	f := startFixture(t)
	f.setFirstPassword()
	other := f.SignIn(t, email)

	requireStatus(t, f.putPassword(newPassword, object{"code": f.requestConfirmationCode()}), 204)

	requireStatus(t, f.getAccount(f.member), 200)
	requireError(t, f.getAccount(other), 401, "unauthorized")
	requireError(t, f.logIn(object{"email": email, "password": password}), 401, "invalid_credentials")
	f.LogIn(t, object{"email": email, "password": newPassword})
}

func TestUsedConfirmationCodeAllowsARetryButNoOtherChange(t *testing.T) {
	f := startFixture(t)
	f.setFirstPassword()
	f.Clock.Advance(day)
	confirmation := object{"code": f.requestConfirmationCode()}
	requireStatus(t, f.putPassword(newPassword, confirmation), 204)

	requireStatus(t, f.putPassword(newPassword, confirmation), 204)
	requireFieldError(t, f.putPassword("a third password", confirmation), 403, "confirmation_failed", "code")
}

func TestChangingTheEmailMovesSignInAndEndsTheOtherSessions(t *testing.T) {
	f := startFixture(t)
	other := f.SignIn(t, email)
	oldSignInCode := f.RequestCode(t, email)
	newEmailCode, confirmation := f.requestNewEmailCode(), object{"code": f.requestConfirmationCode()}

	requireStatus(t, f.putEmail(newEmailCode, confirmation), 204)

	require.Equal(t, f.member.UserID, f.SignIn(t, newEmail).UserID)
	requireError(t, f.getAccount(other), 401, "unauthorized")
	requireError(t, f.logIn(object{"email": email, "code": oldSignInCode}), 401, "invalid_code")
	requireStatus(t, f.putEmail(newEmailCode, confirmation), 204)
}

func TestChangingTheEmailNeedsBothCodesAndKeepsARightOneValid(t *testing.T) {
	f := startFixture(t)
	newEmailCode, code := f.requestNewEmailCode(), f.requestConfirmationCode()

	requireFieldError(t, f.putEmail(newEmailCode, object{}), 403, "confirmation_required", "code")
	requireFieldError(t, f.putEmail("", object{"code": code}), 403, "confirmation_failed", "new_email_code")
	requireFieldError(t, f.putEmail(makeWrongCode(newEmailCode), object{"code": code}), 403, "confirmation_failed", "new_email_code")

	requireStatus(t, f.putEmail(newEmailCode, object{"code": code}), 204)
}

func TestNewEmailCodeIsNotSentToAnotherAccountsAddress(t *testing.T) {
	f := startFixture(t)
	f.SignUpMember(t, object{"email": newEmail})

	requireStatus(t, f.member.Send(t, "POST", "/account/email/code", object{"email": newEmail}), 202)

	f.requireNoMail(newEmail)
}

func TestEmailCannotChangeToAnAddressThatHasSinceSignedUp(t *testing.T) {
	f := startFixture(t)
	newEmailCode := f.requestNewEmailCode()
	f.SignUpMember(t, object{"email": newEmail})

	response := f.putEmail(newEmailCode, object{"code": f.requestConfirmationCode()})

	requireFieldError(t, response, 403, "confirmation_failed", "new_email_code")
}
