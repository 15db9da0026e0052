package systemtest

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/testdb"
)

// backUp returns the path of a backup of the running deployment.
func (d *deployment) backUp() string {
	d.t.Helper()
	path := filepath.Join(d.directory, "fretless.dump")
	runCommand(d.t, exec.Command("pg_dump", "--format=custom", "--file", path, d.Settings["DATABASE_URL"]))
	return path
}

// restore follows docs/operations.md, and returns the output of `fretless finish-restore`.
func (d *deployment) restore(backupPath, deletionsPath string) string {
	d.t.Helper()
	d.stop()
	databaseURL := testdb.CreateEmptyURL(d.t)
	runCommand(d.t, exec.Command("pg_restore", "--single-transaction", "--no-owner", "--dbname", databaseURL, backupPath))
	d.Settings["DATABASE_URL"] = databaseURL
	d.run("migrate")
	output := d.run("finish-restore", "--deletions", deletionsPath)
	d.start()
	return output
}

func TestRestoreEndsEverySessionAndCode(t *testing.T) {
	d := startDeployment(t)
	member, counsellor := d.SignUpMember(t), d.addCounsellor()
	login := object{"email": member.Email, "code": d.RequestCode(t, member.Email)}
	backupPath := d.backUp()
	d.LogIn(t, login)
	laterMember := d.SignUpMember(t)

	d.restore(backupPath, d.getLogPath())

	requireError(t, member.Send(t, "GET", "/account", nil), 401, "unauthorized")
	requireError(t, counsellor.Send(t, "GET", "/account", nil), 401, "unauthorized")
	requireError(t, d.NewClient().Send(t, "POST", "/auth/login", login), 401, "invalid_code")
	// account_deleted would make this device wipe the only copy of its data.
	requireError(t, laterMember.Send(t, "GET", "/account", nil), 401, "unauthorized")
}

func TestDeviceIsToldToUploadWhatTheBackupLacks(t *testing.T) {
	d := startDeployment(t)
	member := d.SignUpMember(t)
	earlierOp, laterOp := buildJournalOp("Before the backup"), buildJournalOp("After the backup")
	cursor := syncOps(t, member, nil, earlierOp).SyncCursor
	backupPath := d.backUp()
	cursor = syncOps(t, member, cursor, laterOp).SyncCursor

	d.restore(backupPath, d.getLogPath())

	member = d.SignIn(t, member.Email)
	// Another device's write brings the counter back to the cursor's value, so only the epoch shows the restore.
	syncOps(t, member, nil, buildJournalOp("After the restore"))
	response := syncOps(t, member, cursor)
	require.True(t, response.IsReset)
	syncOps(t, member, response.SyncCursor, earlierOp, laterOp)
	require.ElementsMatch(t, []string{"Before the backup", "After the backup", "After the restore"},
		listExportedBodies(t, member))
}

func TestRestoreReappliesTheDeletionsInTheLogs(t *testing.T) {
	d := startDeployment(t)
	member := d.SignUpMember(t)
	writeEveryTable(t, member)
	holdChat(t, member, d.addCounsellor())
	backupPath := d.backUp()
	laterMember := d.SignUpMember(t)
	requireStatus(t, member.Send(t, "DELETE", "/account", nil), 204)
	requireStatus(t, laterMember.Send(t, "DELETE", "/account", nil), 204)

	output := d.restore(backupPath, d.getLogPath())

	require.Contains(t, output, "Deletion receipts read: 2. Accounts deleted: 1.")
	require.Empty(t, d.listTablesContaining(member.UserID.String(), member.Email))
	requireError(t, member.Send(t, "GET", "/account", nil), 401, "account_deleted")
	requireError(t, laterMember.Send(t, "GET", "/account", nil), 401, "account_deleted")
}

func TestRestoreReappliesTheDeletionsInTheOldDatabase(t *testing.T) {
	d := startDeployment(t)
	member := d.SignUpMember(t)
	backupPath := d.backUp()
	requireStatus(t, member.Send(t, "DELETE", "/account", nil), 204)
	receipts := runCommand(t, exec.Command("psql", "--no-psqlrc", "--tuples-only", d.Settings["DATABASE_URL"],
		"--command", "SELECT encode(digest, 'hex') FROM deletion_receipts"))
	deletionsPath := filepath.Join(d.directory, "deletions.txt")
	require.NoError(t, os.WriteFile(deletionsPath, []byte(receipts), 0o600))

	d.restore(backupPath, deletionsPath)

	require.Empty(t, d.listTablesContaining(member.UserID.String(), member.Email))
}
