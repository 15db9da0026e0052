package chat_test

import (
	"context"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fretless/internal/testserver"
)

// lockSession holds the session's row lock until release is called.
func lockSession(t *testing.T, server *testserver.Server, sessionID string) (release func()) {
	t.Helper()
	tx, err := server.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	release = func() { _ = tx.Rollback(context.Background()) }
	t.Cleanup(release)
	_, err = tx.Exec(t.Context(), "SELECT FROM chat_sessions WHERE id = $1 FOR UPDATE", sessionID)
	require.NoError(t, err)
	return release
}

func TestKillingAnInstanceMidChatLosesAndRepeatsNoMessage(t *testing.T) {
	t.Parallel()
	for killedRole, otherRole := range map[string]string{"member": "counsellor", "counsellor": "member"} {
		t.Run(killedRole, func(t *testing.T) {
			server := testserver.Start(t)
			member, counsellor := server.SignUpMember(t), server.SignUpCounsellor(t)
			process, kill := startProcess(t, server)
			instances := map[string]*testserver.Server{killedRole: process, otherRole: server}
			sides := map[string]participant{
				"member":     connect(t, instances["member"], member),
				"counsellor": connect(t, instances["counsellor"], counsellor),
			}
			sessionID := sides["member"].start(t)
			sides["counsellor"].accept(t, sessionID)
			affected, unaffected := sides[killedRole], sides[otherRole]

			var expectedOwn, expectedOther []string
			for index := range 25 {
				expectedOwn = append(expectedOwn, fmt.Sprint("own ", index))
				expectedOther = append(expectedOther, fmt.Sprint("other ", index))
				affected.sendMessage(t, sessionID, expectedOwn[index])
			}
			affected.expectMessage(t, "own 2")
			for _, body := range expectedOther {
				unaffected.sendMessage(t, sessionID, body)
			}
			kill()
			affected.ExpectClose(t)
			unaffected.storeMessage(t, sessionID, "after the kill")

			receivedBodies := affected.listBodies()
			resumed := connect(t, server, affected.client)
			resumed.resume(t, sessionID, len(receivedBodies))
			// Like the app, the client resends what is still unacknowledged after the replay.
			resumed.SendHeartbeat(t)
			for _, body := range expectedOwn[len(filterByPrefix(append(receivedBodies, resumed.listBodies()...), "own")):] {
				resumed.sendMessage(t, sessionID, body)
			}
			resumed.storeMessage(t, sessionID, "last")
			unaffected.expectMessage(t, "last")

			transcript := unaffected.listBodies()
			assert.Equal(t, transcript, append(receivedBodies, resumed.listBodies()...))
			assert.Equal(t, expectedOwn, filterByPrefix(transcript, "own"))
			assert.Equal(t, expectedOther, filterByPrefix(transcript, "other"))
			resumed.Expect(t, object{"type": "session", "state": "active"})
		})
	}
}

func filterByPrefix(bodies []string, prefix string) []string {
	var matching []string
	for _, body := range bodies {
		if strings.HasPrefix(body, prefix) {
			matching = append(matching, body)
		}
	}
	return matching
}

func TestASurvivingInstanceExpiresTheLeaseOfAKilledInstancesCounsellor(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member, counsellorClient := connectMember(t, server), server.SignUpCounsellor(t)
	process, kill := startProcess(t, server)
	connect(t, process, counsellorClient).accept(t, member.start(t))
	member.Expect(t, object{"type": "accepted"})
	kill()
	advanceClock(t, server, 20*time.Second, member)
	member.Expect(t, object{"type": "returned_to_waiting", "reason": "counsellor_disconnected"})
}

func TestAListenerThatReconnectsDeliversWhatItMissed(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.SendHeartbeat(t)
	// Dropping the notifications has the same effect as a listener that is disconnected when they are sent.
	_, err := chat.server.DB.Pool.Exec(t.Context(), `
		CREATE OR REPLACE FUNCTION notify_chat(kind text, session_id uuid, sequence integer, user_ids uuid[])
		RETURNS void LANGUAGE sql AS ''`)
	require.NoError(t, err)
	chat.counsellor.storeMessage(t, chat.sessionID, "A")
	chat.counsellor.sendFor(t, "close", chat.sessionID)
	chat.counsellor.Expect(t, object{"type": "closed"})

	assert.Positive(t, queryValue[int](t, chat.server, `
		SELECT count(pg_terminate_backend(pid)) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'fretless chat listener'`))
	chat.member.Expect(t, object{"type": "closed"})
	assert.Equal(t, []string{"A"}, chat.member.listBodies())
}

func TestAClientThatStopsReadingStallsNobodyElse(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	for index := range 25 {
		chat.member.Send(t, object{
			"type": "message", "session_id": chat.sessionID, "client_id": fmt.Sprint(index), "body": strings.Repeat("😀", 2000),
		})
	}
	chat.counsellor.Expect(t, object{"sequence": 25})
	// These replays total 30 MB, several times what the kernel buffers, so the server's writes to this socket block.
	stalled := participant{Socket: &testserver.Socket{Conn: chat.member.client.DialSocket(t)}}
	for range 150 {
		stalled.resume(t, chat.sessionID, 0)
	}
	stalled.sendMessage(t, chat.sessionID, "behind the replays")

	for index := range 20 {
		chat.counsellor.storeMessage(t, chat.sessionID, fmt.Sprint("live ", index))
		chat.member.expectMessage(t, fmt.Sprint("live ", index))
		chat.member.SendHeartbeat(t)
	}
	assert.Equal(t, 45, queryValue[int](t, chat.server, "SELECT count(*) FROM chat_messages"))
}

func TestALockedSessionDelaysNoOtherSessionIndefinitely(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	blocked, other := connectMember(t, server), connectMember(t, server)
	blockedID, otherID := blocked.start(t), other.start(t)
	release := lockSession(t, server, blockedID)
	blocked.sendMessage(t, blockedID, "A")
	waitUntil(t, server, "SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")

	other.storeMessage(t, otherID, "B")
	release()
	blocked.expectMessage(t, "A")
}

func TestShutdownClosesSocketsWith1001AndKeepsTheSession(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.replica.Stop()
	assert.Equal(t, websocket.StatusGoingAway, chat.counsellor.ExpectClose(t))
	assert.Equal(t, []any{chat.sessionID}, connect(t, chat.server, chat.counsellor.client).Ready["session_ids"])
}

func TestAMessageThatCannotBeStoredIsNotAcknowledgedAndCanBeResent(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	_, err := chat.server.DB.Pool.Exec(t.Context(), "ALTER TABLE chat_messages ADD CONSTRAINT outage CHECK (false)")
	require.NoError(t, err)
	chat.member.sendMessage(t, chat.sessionID, "private text")
	assert.Equal(t, websocket.StatusTryAgainLater, chat.member.ExpectClose(t))
	assert.Empty(t, chat.member.listBodies())
	assert.NotContains(t, chat.server.ReadLogs(), "private text")

	_, err = chat.server.DB.Pool.Exec(t.Context(), "ALTER TABLE chat_messages DROP CONSTRAINT outage")
	require.NoError(t, err)
	connect(t, chat.server, chat.member.client).sendMessage(t, chat.sessionID, "private text")
	assert.EqualValues(t, 1, chat.counsellor.expectMessage(t, "private text")["sequence"])
}
