package datasync_test

import (
	"encoding/hex"
	"maps"
	"os/exec"
	"slices"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"fretless/internal/postgres"
	"fretless/internal/testserver"
)

// memberTables lists every table that holds a member's synced data.
var memberTables = append(slices.Collect(maps.Keys(sampleRows)), "profiles", "row_versions", "op_results", "sync_counters")

func TestAnotherMembersRowIsNotFound(t *testing.T) {
	server, owner := startMember(t)
	owner.apply(buildWriteForEveryTable()...)
	other := newDevice(t, server.SignUpMember(t))

	for table := range sampleRows {
		path := formatCollectionPath(table)
		require.Empty(t, other.listRows(path).Items)
		for _, method := range []string{"GET", "PUT", "PATCH", "DELETE"} {
			testserver.RequireError(t, other.Send(t, method, path+"/"+rowID, buildRow(table, rowID, at1100)), 404, "not_found")
		}
	}
	testserver.RequireError(t, other.Send(t, "GET", "/profiles/"+owner.UserID.String(), nil), 404, "not_found")
}

func TestOpsWithAnotherMembersIDsLeaveThatMembersRowsAlone(t *testing.T) {
	server, owner := startMember(t)
	op := buildWrite("worries", worryID, at1000)
	owner.apply(op, buildWrite("worry_ratings", rowID, at1000))
	other := newDevice(t, server.SignUpMember(t))
	op["payload"] = buildRow("worries", worryID, at1100, object{"title": "Other", "user_id": owner.UserID})

	other.apply(op)
	require.Equal(t, "Other", other.rows["worries"][worryID]["title"])
	other.apply(buildDelete("worries", worryID, at1100))

	require.Empty(t, owner.sync().Changes)
	require.Equal(t, buildRow("worries", worryID, at1000), owner.requestRow("GET", "/worries/"+worryID, nil, 200))
	require.Len(t, owner.listRows("/worry-ratings").Items, 1)
}

func TestMemberRoutesRefuseCounsellorsAndSignedOutCallers(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	counsellor, signedOut := server.SignUpCounsellor(t), server.NewClient()
	routes := [][2]string{{"POST", "/sync"}, {"GET", "/profiles"}}
	for table := range sampleRows {
		path := formatCollectionPath(table)
		routes = append(routes, [2]string{"GET", path}, [2]string{"POST", path})
		for _, method := range []string{"GET", "PUT", "PATCH", "DELETE"} {
			routes = append(routes, [2]string{method, path + "/" + rowID})
		}
	}

	for _, route := range routes {
		testserver.RequireError(t, counsellor.Send(t, route[0], route[1], object{}), 403, "forbidden")
		testserver.RequireError(t, signedOut.Send(t, route[0], route[1], object{}), 401, "unauthorized")
	}
}

func TestDatabaseConfinesAMemberToTheirOwnRows(t *testing.T) {
	server, owner := startMember(t)
	owner.apply(buildWriteForEveryTable()...)
	other := server.SignUpMember(t)
	executeAsOther := func(statement string) (rowCount int64, err error) {
		err = server.DB.WithUserTx(t.Context(), other.UserID, func(tx postgres.Tx) error {
			tag, err := tx.Exec(t.Context(), statement, owner.UserID)
			rowCount = tag.RowsAffected()
			return err
		})
		return rowCount, err
	}

	for _, table := range memberTables {
		statements := []string{"SELECT FROM " + table, "UPDATE " + table + " SET user_id = user_id", "DELETE FROM " + table}
		if table == "profiles" {
			statements = []string{"SELECT FROM profiles", "UPDATE profiles SET nickname = 'Other'"}
		}
		for _, statement := range statements {
			rowCount, err := executeAsOther(statement + " WHERE user_id = $1")
			require.NoError(t, err)
			require.Zero(t, rowCount, statement)
		}
		if table != "profiles" {
			_, err := executeAsOther("INSERT INTO " + table + " (user_id) VALUES ($1)")
			require.ErrorContains(t, err, "violates row-level security policy", table)
		}
	}
	_, err := executeAsOther("UPDATE profiles SET role = 'counsellor' WHERE id <> $1")
	require.ErrorContains(t, err, "permission denied")
}

func TestUnprivilegedRoleWithoutAUserIDSeesNoRows(t *testing.T) {
	server, owner := startMember(t)
	owner.apply(buildWriteForEveryTable()...)

	err := server.DB.WithSystemTx(t.Context(), func(tx postgres.Tx) error {
		_, err := tx.Exec(t.Context(), "SET LOCAL ROLE fretless_user")
		require.NoError(t, err)
		for _, table := range memberTables {
			require.ErrorIs(t, tx.QueryRow(t.Context(), "SELECT FROM "+table).Scan(), pgx.ErrNoRows, table)
		}
		return nil
	})

	require.NoError(t, err)
}

func TestDumpAndLogsHoldNoFreeText(t *testing.T) {
	server, phone := startMember(t)
	phone.apply(buildWriteForEveryTable()...)
	phone.syncRejection(buildWrite("worries", otherID, at1000, object{"status": secret}))
	phone.requestRow("GET", "/favourites/"+rowID, nil, 200)

	dump, err := exec.CommandContext(t.Context(), "pg_dump", "--data-only", server.Settings["DATABASE_URL"]).Output()

	require.NoError(t, err, "this test needs pg_dump, no older than the server")
	require.Contains(t, string(dump), "{anxiety,stress}")
	require.NotContains(t, string(dump), secret)
	require.NotContains(t, string(dump), hex.EncodeToString([]byte(secret)))
	server.Stop()
	require.NotContains(t, server.ReadLogs(), secret)
	require.NotContains(t, server.ReadLogs(), rowID)
}

func TestCiphertextCopiedToAnotherMembersRowDoesNotDecrypt(t *testing.T) {
	server, owner := startMember(t)
	other := newDevice(t, server.SignUpMember(t))
	owner.apply(buildWrite("journal_entries", rowID, at1000))
	other.apply(buildWrite("journal_entries", rowID, at1000, object{"body": "Other"}))

	execute(t, server, "UPDATE journal_entries SET free_text = (SELECT free_text FROM journal_entries WHERE user_id = '"+owner.UserID.String()+"')")

	testserver.RequireError(t, other.Send(t, "GET", "/journal-entries/"+rowID, nil), 500, "internal_error")
}

func TestDeletingAProfileRemovesAllItsRows(t *testing.T) {
	server, phone := startMember(t)
	phone.apply(buildWriteForEveryTable()...)

	execute(t, server, "DELETE FROM profiles")

	for _, table := range memberTables {
		require.Equal(t, 0, queryCount(t, server, "SELECT count(*) FROM "+table), table)
	}
}
