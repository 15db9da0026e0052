package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testserver"
)

func TestTwoStepLoginNeedsBothCodeAndPassword(t *testing.T) {
	f := startFixture(t)
	f.enableTwoStep()
	code := f.RequestCode(t, email)

	requireError(t, f.logIn(object{"email": email, "code": code}), 401, "password_required")
	requireError(t, f.logIn(object{"email": email, "password": password}), 401, "code_required")
	requireError(t, f.logIn(object{"email": email, "code": code, "password": newPassword}), 401, "invalid_credentials")
	requireError(t, f.logIn(object{"email": email, "code": makeWrongCode(code), "password": password}), 401, "invalid_code")

	f.LogIn(t, object{"email": email, "code": code, "password": password})
}

func TestRecoveryCodeReplacesEitherFactorButNotBoth(t *testing.T) {
	f := startFixture(t)
	recoveryCode := f.enableTwoStep()
	require.Regexp(t, `^([A-Z2-7]{4}-){4}[A-Z2-7]{4}$`, recoveryCode)

	f.LogIn(t, object{"email": email, "code": f.RequestCode(t, email), "recovery_code": recoveryCode})
	f.LogIn(t, object{"email": email, "password": password, "recovery_code": recoveryCode})

	requireError(t, f.logIn(object{"email": email, "recovery_code": recoveryCode}), 422, "validation_failed")
}

func TestRecoveryCodeIgnoresCaseAndSeparators(t *testing.T) {
	f := startFixture(t)
	typed := " " + strings.ToLower(strings.ReplaceAll(f.enableTwoStep(), "-", " ")) + "\r\n"

	f.LogIn(t, object{"email": email, "password": password, "recovery_code": typed})
}

func TestInboxAloneOpensNothingWithTwoStep(t *testing.T) {
	f := startFixture(t)
	f.enableTwoStep()
	f.register(email)
	signInCode := f.Mail.ReceiveCode(t, email)
	confirmation := object{"code": f.requestConfirmationCode()}

	requireError(t, f.logIn(object{"email": email, "code": signInCode}), 401, "password_required")
	requireError(t, f.logIn(object{"email": email, "code": signInCode, "recovery_code": "-"}), 401, "invalid_recovery_code")
	for _, response := range []testserver.Response{
		f.putPassword(newPassword, confirmation),
		f.putEmail(f.requestNewEmailCode(), confirmation),
		f.member.Send(t, "PUT", "/account/two-step", confirmation),
		f.member.Send(t, "POST", "/account/two-step/disable", confirmation),
	} {
		requireFieldError(t, response, 403, "confirmation_required", "password")
	}
}

func TestTwoStepLoginIsNotReplayedWithoutThePassword(t *testing.T) {
	f := startFixture(t)
	f.enableTwoStep()
	code := f.RequestCode(t, email)
	f.LogIn(t, object{"email": email, "code": code, "password": password, "idempotency_key": "key"})

	requireError(t, f.logIn(object{"email": email, "code": code, "idempotency_key": "key"}), 401, "invalid_code")
}

func TestEnablingTwoStepEndsTheOtherSessions(t *testing.T) {
	f := startFixture(t)
	other := f.SignIn(t, email)

	f.enableTwoStep()

	requireError(t, f.getAccount(other), 401, "unauthorized")
}

func TestEnablingTwoStepNeedsTheAccountToHaveAPassword(t *testing.T) {
	f := startFixture(t)

	requireError(t, f.member.Send(t, "PUT", "/account/two-step", object{"password": password}), 409, "conflict")
}

func TestEnablingTwoStepNeedsThePasswordAndARecentCode(t *testing.T) {
	f := startFixture(t)
	f.setFirstPassword()
	enable := func(client *testserver.Client, confirmation object) testserver.Response {
		return client.Send(t, "PUT", "/account/two-step", confirmation)
	}
	passwordSession := f.LogIn(t, object{"email": email, "password": password})

	requireFieldError(t, enable(passwordSession, object{"password": password}), 403, "confirmation_required", "code")
	requireFieldError(t, enable(f.member, object{"password": newPassword}), 403, "confirmation_failed", "password")
	f.Clock.Advance(30 * time.Minute)
	requireFieldError(t, enable(f.member, object{"password": password}), 403, "confirmation_required", "code")

	requireStatus(t, enable(f.member, object{"password": password, "code": f.requestConfirmationCode()}), 200)
}

func TestRetryOfEnablingTwoStepReplacesTheRecoveryCode(t *testing.T) {
	f := startFixture(t)
	f.setFirstPassword()
	f.Clock.Advance(day)
	confirmation := object{"password": password, "code": f.requestConfirmationCode()}
	enable := func() object {
		response := f.member.Send(t, "PUT", "/account/two-step", confirmation)
		recoveryCode := testserver.Decode[api.RecoveryCode](t, response, 200).RecoveryCode
		return object{"email": email, "password": password, "recovery_code": recoveryCode}
	}

	firstLogin, secondLogin := enable(), enable()

	requireError(t, f.logIn(firstLogin), 401, "invalid_recovery_code")
	f.LogIn(t, secondLogin)
}

func TestRecoveryCodeResetsAForgottenPassword(t *testing.T) {
	f := startFixture(t)
	recoveryCode := f.enableTwoStep()

	response := f.putPassword(newPassword, object{"code": f.requestConfirmationCode(), "recovery_code": recoveryCode})

	requireStatus(t, response, 204)
	f.LogIn(t, object{"email": email, "code": f.RequestCode(t, email), "password": newPassword})
}

func TestRecoveryCodeReplacesALostInbox(t *testing.T) {
	f := startFixture(t)
	recoveryCode := f.enableTwoStep()

	response := f.putEmail(f.requestNewEmailCode(), object{"password": password, "recovery_code": recoveryCode})

	requireStatus(t, response, 204)
	f.LogIn(t, object{"email": newEmail, "code": f.RequestCode(t, newEmail), "password": password})
}

func TestDisablingTwoStepLetsACodeSignInAgain(t *testing.T) {
	f := startFixture(t)
	f.enableTwoStep()
	confirmation := object{"password": password, "code": f.requestConfirmationCode()}

	requireStatus(t, f.member.Send(t, "POST", "/account/two-step/disable", confirmation), 204)

	f.SignIn(t, email)
}
