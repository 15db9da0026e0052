package account_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fretless/internal/testserver"
)

func TestCodeWorksOnce(t *testing.T) {
	f := startFixture(t)
	request := object{"email": email, "code": f.RequestCode(t, email)}

	statusCounts := countStatuses(5, func(int) testserver.Response { return f.logIn(request) })

	require.Equal(t, map[int]int{200: 1, 401: 4}, statusCounts)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	f := startFixture(t)
	code := f.RequestCode(t, email)
	f.Clock.Advance(10*time.Minute - time.Second)
	requireStatus(t, f.logIn(object{"email": email, "code": code}), 200)

	code = f.RequestCode(t, email)
	f.Clock.Advance(10 * time.Minute)

	requireError(t, f.logIn(object{"email": email, "code": code}), 401, "invalid_code")
}

func TestNoNewCodeIsSentWhileAnUnusedOneIsUnderAMinuteOld(t *testing.T) {
	f := startFixture(t)
	code := f.RequestCode(t, email)
	f.Clock.Advance(59 * time.Second)

	requireStatus(t, f.post("/auth/code", object{"email": email}), 202)

	f.requireNoMail(email)
	requireStatus(t, f.logIn(object{"email": email, "code": code}), 200)
}

func TestNewCodeReplacesTheOldOne(t *testing.T) {
	f := startFixture(t)
	oldCode := f.RequestCode(t, email)
	f.Clock.Advance(time.Minute)

	newCode := f.RequestCode(t, email)

	requireError(t, f.logIn(object{"email": email, "code": oldCode}), 401, "invalid_code")
	requireStatus(t, f.logIn(object{"email": email, "code": newCode}), 200)
}

func TestCodeSurvivesFourWrongGuessesButNotFive(t *testing.T) {
	f := startFixture(t)
	guessThenLogIn := func(wrongGuessCount int) testserver.Response {
		code := f.RequestCode(t, email)
		for range wrongGuessCount {
			requireError(t, f.logIn(object{"email": email, "code": makeWrongCode(code)}), 401, "invalid_code")
		}
		return f.logIn(object{"email": email, "code": code})
	}

	requireStatus(t, guessThenLogIn(4), 200)
	requireError(t, guessThenLogIn(5), 401, "invalid_code")
	requireStatus(t, guessThenLogIn(0), 200)
}

func TestAddressGetsTwentyWrongCodesADayAcrossInstances(t *testing.T) {
	f := startFixture(t)
	instances := []*testserver.Server{f.Server, f.StartReplica(t)}

	statusCounts := countStatuses(30, func(index int) testserver.Response {
		return instances[index%2].NewClient().Send(t, "POST", "/auth/login", object{"email": email, "code": "000000"})
	})

	require.Equal(t, map[int]int{401: 20, 429: 10}, statusCounts)
	requireError(t, f.logIn(object{"email": email, "code": f.RequestCode(t, email)}), 429, "too_many_attempts")
	f.Clock.Advance(day)
	f.SignIn(t, email)
}

func TestAddressGetsTwentyWrongPasswordsADay(t *testing.T) {
	f := startFixture(t)
	f.setFirstPassword()
	f.LogIn(t, object{"email": email, "password": password})

	statusCounts := countStatuses(23, func(int) testserver.Response {
		return f.logIn(object{"email": email, "password": "not the password"})
	})

	require.Equal(t, map[int]int{401: 20, 429: 3}, statusCounts)
	requireError(t, f.logIn(object{"email": email, "password": password}), 429, "too_many_attempts")
	f.SignIn(t, email)
}

func TestWrongCodesDoNotBlockThePassword(t *testing.T) {
	f := startFixture(t)
	f.setFirstPassword()

	for range 21 {
		f.logIn(object{"email": email, "code": "000000"})
	}

	requireStatus(t, f.logIn(object{"email": email, "password": password}), 200)
}

func TestConfirmationCodeDoesNotSignIn(t *testing.T) {
	f := startFixture(t)

	requireError(t, f.logIn(object{"email": email, "code": f.requestConfirmationCode()}), 401, "invalid_code")
}

func TestCodeIsSentOnceTheMailServerRecovers(t *testing.T) {
	f := startEmptyFixture(t)
	f.Mail.IsRefusing.Store(true)
	requireStatus(t, f.register(email), 202)
	f.waitForCount(1, "river_job WHERE kind = 'send_code' AND errors IS NOT NULL")

	f.Mail.IsRefusing.Store(false)

	code := f.Mail.ReceiveCode(t, email)
	requireStatus(t, f.logIn(object{"email": email, "code": code}), 200)
	var jobText string
	query := "SELECT args::text || errors::text FROM river_job WHERE kind = 'send_code'"
	require.NoError(t, f.DB.Pool.QueryRow(t.Context(), query).Scan(&jobText))
	require.NotContains(t, jobText+f.ReadLogs(), email)
	require.NotRegexp(t, `[" ]`+code+`\b`, jobText)
}

func TestCredentialRoutesAreLimitedForEachIPAddress(t *testing.T) {
	f := startEmptyFixture(t, testserver.Settings{"TRUSTED_PROXIES": "127.0.0.1"})
	sendFrom := func(address string) testserver.Response {
		client := f.NewClient()
		client.Header.Set("X-Forwarded-For", address)
		return client.Send(t, "POST", "/auth/code", object{})
	}

	acceptedCount := 0
	for acceptedCount < 2000 && sendFrom("192.0.2.1").Status != 429 {
		acceptedCount++
	}

	require.GreaterOrEqual(t, acceptedCount, 600)
	require.Less(t, acceptedCount, 2000)
	requireError(t, sendFrom("192.0.2.2"), 422, "validation_failed")
}

func TestCleanUpDeletesOnlyExpiredRows(t *testing.T) {
	f := startFixture(t)
	f.register("unverified@example.com")
	f.logIn(object{"email": email, "code": "000000"})
	f.Clock.Advance(90 * day)
	current := f.SignIn(t, email)
	f.Stop()

	// An instance runs the clean-up when it becomes the leader.
	current.URL = f.StartReplica(t).URL

	f.waitForCount(0, "registrations")
	f.waitForCount(0, "one_time_codes")
	f.waitForCount(0, "wrong_guesses")
	f.waitForCount(1, "sign_in_sessions")
	requireStatus(t, f.getAccount(current), 200)
}

// countStatuses sends requestCount requests concurrently and counts the responses by status.
func countStatuses(requestCount int, send func(index int) testserver.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	counts := map[int]int{}
	for _, status := range statuses {
		counts[status]++
	}
	return counts
}
