package systemtest

import (
	"cmp"
	"encoding/hex"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testdb"
	"fretless/internal/testserver"
)

// memberTablesQuery lists the tables that reach profiles through foreign keys, or have a column for a user's id.
const memberTablesQuery = `
	WITH RECURSIVE member_tables (id) AS (
		SELECT 'profiles'::regclass::oid
		UNION SELECT conrelid FROM pg_constraint JOIN member_tables ON confrelid = member_tables.id
	)
	SELECT id::regclass::text FROM member_tables
	UNION SELECT table_name::text FROM information_schema.columns
	WHERE table_schema = 'public' AND column_name IN ('user_id', 'member_id')`

// exportKeyByTable lists the tables that are exported under another name.
var exportKeyByTable = map[string]string{
	"accounts": "account", "sign_in_sessions": "devices", "chat_sessions": "chats", "chat_messages": "chats",
}

// bookkeepingTables hold nothing that a member wrote: sync versions, XP subtotals, a presence lease and short-lived codes.
var bookkeepingTables = []string{
	"sync_counters", "row_versions", "op_results", "xp_subtotals", "chat_presence", "one_time_codes",
}

// signUpMemberWithEverything returns a member with a row in every member table, a closed chat and an open one.
func (d *deployment) signUpMemberWithEverything() (member *testserver.Client, counsellorSocket *socket) {
	t := d.t
	t.Helper()
	member = d.SignUpMember(t, object{"nickname": privateText})
	counsellor := d.addCounsellor()
	writeEveryTable(t, member)
	holdClosedChat(t, member, counsellor)
	counsellorSocket, _ = holdChat(t, member, counsellor)
	requireStatus(t, member.Send(t, "POST", "/auth/code", object{"email": member.Email}), 202)
	requireStatus(t, member.Send(t, "POST", "/account/code", nil), 202)
	requireStatus(t, member.Send(t, "POST", "/account/email/code", object{"email": "new." + member.Email}), 202)
	require.ElementsMatch(t, d.queryStrings(memberTablesQuery), d.listTablesContaining(member.UserID.String()),
		"this function must write to every table of member data")
	return member, counsellorSocket
}

func TestNoTableHoldsADeletedMembersIDAddressOrNickname(t *testing.T) {
	d := startDeployment(t)
	member, _ := d.signUpMemberWithEverything()
	otherMember := d.SignUpMember(t)
	writeEveryTable(t, otherMember)
	expectedOtherData := readStoredData(t, otherMember)

	requireStatus(t, member.Send(t, "DELETE", "/account", nil), 204)

	require.Empty(t, d.listTablesContaining(
		member.UserID.String(), hex.EncodeToString(member.UserID[:]), member.Email, privateText))
	require.Equal(t, expectedOtherData, readStoredData(t, otherMember))
}

func TestDeletionEndsTheOpenChatAndKeepsTheTranscripts(t *testing.T) {
	d := startDeployment(t)
	member, counsellorSocket := d.signUpMemberWithEverything()

	requireStatus(t, member.Send(t, "DELETE", "/account", nil), 204)

	require.Equal(t, "account_deleted", counsellorSocket.mustExchange(t, nil, "closed")["reason"])
	require.Equal(t, []string{"4"}, d.queryStrings("SELECT count(*)::text FROM chat_messages"))
}

func TestExportCoversEveryTableOfMemberData(t *testing.T) {
	d := startDeployment(t)
	member, _ := d.signUpMemberWithEverything()

	exported := testserver.Decode[object](t, member.Send(t, "GET", "/export", nil), 200)

	for _, table := range d.queryStrings(memberTablesQuery) {
		if !slices.Contains(bookkeepingTables, table) {
			require.NotEmpty(t, exported[cmp.Or(exportKeyByTable[table], table)], "the export lacks %s", table)
		}
	}
	require.Equal(t, []string{
		"Confidential", "Confidential question", "Confidential answer", "Confidential question", "Confidential answer",
	}, listExportedBodies(t, member))
}

func TestLogsHoldNoFreeTextAddressCodeTokenOrItemID(t *testing.T) {
	d := startDeployment(t)
	email, itemID, password := testserver.NewEmail(), uuid.NewString(), privateText+" password"
	signedOut := d.NewClient()
	d.Mail.IsRefusing.Store(true)
	signedOut.Send(t, "POST", "/auth/register", object{"nickname": privateText, "age_band": "15-17", "email": email})
	waitUntil(t, "the failed delivery is logged", func() bool { return strings.Contains(d.readLogs(), "SMTP status 450") })
	d.Mail.IsRefusing.Store(false)
	code := d.Mail.ReceiveCode(t, email)
	member := d.LogIn(t, object{"email": email, "code": code, "device_name": privateText})
	counsellor := d.addCounsellor()

	requireStatus(t, member.Send(t, "PUT", "/account/password", object{"new_password": password}), 204)
	twoStepResponse := member.Send(t, "PUT", "/account/two-step", object{"password": password})
	recoveryCode := testserver.Decode[api.RecoveryCode](t, twoStepResponse, 200).RecoveryCode
	writeEveryTable(t, member)
	holdClosedChat(t, member, counsellor)
	sendInvalidRequests(t, member, itemID)
	requireStatus(t, member.Send(t, "GET", "/export", nil), 200)
	requireStatus(t, counsellor.Send(t, "POST", "/auth/logout", nil), 204)
	requireStatus(t, member.Send(t, "DELETE", "/account", nil), 204)
	d.stop()

	logs := d.readLogs()
	require.Contains(t, logs, `"route":"/export"`)
	for _, secret := range []string{
		privateText, email, counsellor.Email, recoveryCode, itemID, member.UserID.String(),
		member.Token, member.RevocationToken, counsellor.Token,
	} {
		require.NotContains(t, strings.ToLower(logs), strings.ToLower(secret))
	}
	// The same digits can occur by chance in the fraction of a timestamp.
	require.NotRegexp(t, `[^.\w]`+code+`\b`, logs)
}

// sendInvalidRequests covers the paths on which a library's error message quotes its input.
func sendInvalidRequests(t *testing.T, member *testserver.Client, itemID string) {
	t.Helper()
	requireStatus(t, member.Send(t, "POST", "/auth/login", object{"email": member.Email, "password": privateText}), 401)
	requireStatus(t, member.Send(t, "POST", "/auth/login", []byte(`{"email": `+privateText)), 400)
	requireStatus(t, member.Send(t, "POST", "/worries", object{"title": privateText, "intensity": privateText}), 422)
	requireStatus(t, member.Send(t, "POST", "/sync", object{"ops": []object{buildJournalOp(privateText + "\x00")}}), 200)
	requireStatus(t, member.Send(t, "GET", "/content-items/"+itemID+"?q="+privateText, nil), 404)
	requireStatus(t, member.Send(t, "GET", "/"+privateText, nil), 404)
	openSocket(t, member).mustExchange(t, object{"type": privateText}, "error")
}

// listTablesContaining returns the tables that have a row whose text form contains any of values.
func (d *deployment) listTablesContaining(values ...string) []string {
	d.t.Helper()
	var selects []string
	for _, table := range d.queryStrings("SELECT tablename::text FROM pg_tables WHERE schemaname = 'public'") {
		selects = append(selects, "SELECT '"+table+"' FROM "+table+" AS stored, unnest($1::text[]) AS needle"+
			" WHERE strpos(stored::text, needle) > 0")
	}
	return d.queryStrings(strings.Join(selects, " UNION "), values)
}

func (d *deployment) queryStrings(query string, arguments ...any) []string {
	d.t.Helper()
	db := testdb.Open(d.t, d.Settings["DATABASE_URL"])
	defer db.Close()
	rows, _ := db.Pool.Query(d.t.Context(), query, arguments...)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(d.t, err)
	return values
}
