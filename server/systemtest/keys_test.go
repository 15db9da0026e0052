package systemtest

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/testserver"
)

func TestOldKeyCanBeRemovedAfterReencrypting(t *testing.T) {
	d := startDeployment(t)
	member := d.SignUpMember(t)
	writeEveryTable(t, member)
	holdClosedChat(t, member, d.addCounsellor())
	// With the entry above, these need a second page.
	ops := make([]object, 200)
	for index := range ops {
		ops[index] = buildJournalOp(fmt.Sprint("Entry ", index))
	}
	syncOps(t, member, nil, ops...)
	newKey := generateKey()
	d.restartWithKeys(newKey + "," + d.Settings["ENCRYPTION_KEYS"])
	syncOps(t, member, nil, buildJournalOp("Under the new key"))
	expectedExport := readStoredData(t, member)

	// 5 rows with free text, 200 entries, 2 messages and a close note.
	require.Equal(t, "values re-encrypted: 208; all now use the first key\n", d.run("keys", "reencrypt"))

	d.restartWithKeys(newKey)
	require.Equal(t, expectedExport, readStoredData(t, member))
	require.Equal(t, "values re-encrypted: 0; all now use the first key\n", d.run("keys", "reencrypt"))
}

func TestReencryptWithoutTheOldKeyFailsAndDamagesNothing(t *testing.T) {
	d := startDeployment(t)
	member := d.SignUpMember(t)
	syncOps(t, member, nil, buildJournalOp("Under the old key"))
	d.Settings["ENCRYPTION_KEYS"] = generateKey()

	output := d.runFailing("keys", "reencrypt")

	require.Contains(t, output, "journal_entries.free_text: no key in ENCRYPTION_KEYS decrypts")
	require.Equal(t, []string{"Under the old key"}, listExportedBodies(t, member))
}

// A new column of ciphertext must be added to the rekey package and then to this list.
func TestEveryBinaryColumnIsReencryptedOrIsADigest(t *testing.T) {
	d := newDeployment(t)

	columns := d.queryStrings(`SELECT table_name || '.' || column_name FROM information_schema.columns
		WHERE table_schema = 'public' AND data_type = 'bytea' AND table_name NOT LIKE 'river%'
		AND column_name <> 'free_text' AND column_name !~ '(digest|hash)$'`)

	require.ElementsMatch(t, []string{"chat_messages.body", "chat_sessions.close_note"}, columns)
}

func (d *deployment) restartWithKeys(keys string) {
	d.t.Helper()
	d.stop()
	d.Settings["ENCRYPTION_KEYS"] = keys
	d.start()
}

// readStoredData returns the export without the values that change with time.
func readStoredData(t *testing.T, member *testserver.Client) object {
	t.Helper()
	exported := testserver.Decode[object](t, member.Send(t, "GET", "/export", nil), 200)
	delete(exported, "exported_at")
	delete(exported, "devices")
	delete(exported, "last_sign_in_at")
	return exported
}
