package systemtest

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestOperatorFindsAFlaggedChatAndReadsItsMessagesAndCloseNote(t *testing.T) {
	d := startDeployment(t)
	counsellor := d.addCounsellor()
	holdClosedChat(t, d.SignUpMember(t), counsellor)
	holdChat(t, d.SignUpMember(t), counsellor)

	flaggedLines := splitLines(d.run("chats", "list", "--flagged"))
	require.Len(t, flaggedLines, 2)
	fields := strings.Fields(flaggedLines[1])
	require.Equal(t, []string{"closed", "true", "true", `"Sam"`, `"15-17"`, `"Robin"`}, fields[2:])

	require.Regexp(t, `Z member: "Confidential question"\n\S+Z counsellor: "Confidential answer"\nclose note: "Confidential"\n$`,
		d.run("chats", "show", fields[0]))
	require.Len(t, splitLines(d.run("chats", "list")), 3)
}

func TestChatCommandsEscapeControlCharactersInUsersText(t *testing.T) {
	d := startDeployment(t)
	memberSocket := openSocket(t, d.SignUpMember(t, object{"nickname": "S\x1b[2Jam"}))
	sessionID := memberSocket.mustExchange(t, object{"type": "start"}, "session")["session_id"].(string)
	memberSocket.mustExchange(t, buildMessage(sessionID, "first", "Hi\nclose note: none"), "message")

	output := d.run("chats", "show", sessionID)

	require.Contains(t, output, `"S\x1b[2Jam"`)
	require.Contains(t, output, `member: "Hi\nclose note: none"`)
}

func TestShowingAnUnknownChatFails(t *testing.T) {
	d := newDeployment(t)

	output := d.runFailing("chats", "show", "00000000-0000-4000-8000-000000000000")

	require.Contains(t, output, "no chat has the id 00000000-0000-4000-8000-000000000000")
}

func splitLines(output string) []string {
	return strings.Split(strings.TrimSpace(output), "\n")
}
