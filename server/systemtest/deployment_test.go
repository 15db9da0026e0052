package systemtest

import (
	"context"
	"crypto/rand"
	"net/url"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testdb"
	"fretless/internal/testserver"
)

func TestBinaryServesASignUpAndASyncWithTheDocumentedPrivileges(t *testing.T) {
	d := newDeployment(t)
	d.Settings["DATABASE_URL"] = createDatabaseWithUnprivilegedOwner(t, d.Settings["DATABASE_URL"])
	require.Contains(t, d.runFailing("serve"), "run `fretless migrate`")
	contentDirectory, err := filepath.Abs("../content")
	require.NoError(t, err)
	d.run("migrate")
	d.run("content", "import", contentDirectory)
	d.start()
	member := d.SignUpMember(t)

	syncOps(t, member, nil, buildJournalOp("First entry"))

	require.Equal(t, []string{"First entry"}, listExportedBodies(t, d.SignIn(t, member.Email)))
	require.Empty(t, listExportedBodies(t, d.SignUpMember(t)))
	holdClosedChat(t, member, d.addCounsellor())
	requireStatus(t, member.Send(t, "DELETE", "/account", nil), 204)
	d.stop()
}

// createDatabaseWithUnprivilegedOwner returns the URL of an empty database for a role that has no attribute but LOGIN.
func createDatabaseWithUnprivilegedOwner(t *testing.T, administratorURL string) string {
	t.Helper()
	administrator := testdb.Open(t, administratorURL)
	execute := func(statement string) {
		_, err := administrator.Pool.Exec(context.Background(), statement)
		require.NoError(t, err)
	}
	name, password := "fretless_test_"+strings.ToLower(rand.Text()), rand.Text()
	execute("CREATE ROLE " + name + " LOGIN PASSWORD '" + password + "' IN ROLE fretless_user")
	t.Cleanup(func() { execute("DROP ROLE " + name) })
	execute("GRANT " + name + " TO CURRENT_USER")
	execute("CREATE DATABASE " + name + " OWNER " + name + " TEMPLATE template0")
	t.Cleanup(func() { execute("DROP DATABASE " + name + " WITH (FORCE)") })

	ownerURL, err := url.Parse(administratorURL)
	require.NoError(t, err)
	ownerURL.User, ownerURL.Path = url.UserPassword(name, password), "/"+name
	return ownerURL.String()
}

func TestServeNamesEachInvalidMailOrTokenSettingWithoutItsValue(t *testing.T) {
	d := newDeployment(t)
	d.Settings["SMTP_URL"] = "smtp://user:" + privateText + "@127.0.0.1"
	d.Settings["MAIL_FROM"] = ""
	d.Settings["TOKEN_SECRET"] = privateText

	output := d.runFailing("serve")

	for _, name := range []string{"SMTP_URL", "MAIL_FROM", "TOKEN_SECRET"} {
		require.Contains(t, output, name)
	}
	require.NotContains(t, output, privateText)
}

func TestCounsellorAddAndRemoveChangeTheRoleAndEndSessions(t *testing.T) {
	d := startDeployment(t)
	member := d.SignUpMember(t, object{"age_band": "18-25"})
	logIn := func() (*testserver.Client, api.Profile) {
		client := d.NewClient()
		request := object{"email": member.Email, "code": d.RequestCode(t, member.Email)}
		session := testserver.Decode[api.LoginResponse](t, client.Send(t, "POST", "/auth/login", request), 200)
		client.Token = session.Token
		return client, session.Profile
	}

	d.run("counsellor", "add", "--email", " "+strings.ToUpper(member.Email), "--nickname", "Robin")

	requireError(t, member.Send(t, "GET", "/account", nil), 401, "unauthorized")
	counsellor, profile := logIn()
	require.EqualValues(t, "counsellor", *profile.Role)
	require.Equal(t, "Robin", profile.Nickname)

	d.run("counsellor", "remove", "--email", member.Email)

	requireError(t, counsellor.Send(t, "GET", "/account", nil), 401, "unauthorized")
	_, profile = logIn()
	require.EqualValues(t, "member", *profile.Role)
}

func TestCounsellorCommandsRefuseAChildsAddress(t *testing.T) {
	d := startDeployment(t)
	member := d.SignUpMember(t)

	require.Contains(t, d.runFailing("counsellor", "add", "--email", member.Email, "--nickname", "Robin"), "age band 15-17")
	require.Contains(t, d.runFailing("counsellor", "remove", "--email", member.Email), "no counsellor has this address")

	requireStatus(t, member.Send(t, "GET", "/export", nil), 200)
}

func TestMistypedSubcommandFails(t *testing.T) {
	d := newDeployment(t)

	require.Contains(t, d.runFailing("keys", "rotate"), `unknown command "rotate"`)
}
