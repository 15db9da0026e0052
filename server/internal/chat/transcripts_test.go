package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fretless/internal/account"
	"fretless/internal/chat"
	"fretless/internal/testserver"
)

func TestExportsTheMembersChatsWithoutCloseNotes(t *testing.T) {
	t.Parallel()
	own := startActiveChat(t)
	own.member.storeMessage(t, own.sessionID, "A")
	own.counsellor.storeMessage(t, own.sessionID, "B")
	own.counsellor.Send(t, object{"type": "close", "session_id": own.sessionID, "note": "private note"})
	own.counsellor.Expect(t, object{"type": "closed"})
	other := connectMember(t, own.server)
	other.storeMessage(t, other.start(t), "C")

	export := testserver.Decode[object](t, own.member.client.Send(t, http.MethodGet, "/export", nil), http.StatusOK)
	assert.Equal(t, []any{object{
		"id": own.sessionID, "state": "closed", "risk_flag": false,
		"opened_at": "2027-01-13T12:00:00Z", "closed_at": "2027-01-13T12:00:00Z",
		"messages": []any{
			object{"sender_role": "member", "body": "A", "sent_at": "2027-01-13T12:00:00Z"},
			object{"sender_role": "counsellor", "body": "B", "sent_at": "2027-01-13T12:00:00Z"},
		},
	}}, export["chats"])
}

func TestDeletingAnAccountEndsItsChatAndDetachesTheTranscript(t *testing.T) {
	t.Parallel()
	live := startActiveChat(t)
	live.member.storeMessage(t, live.sessionID, "A")
	testserver.RequireStatus(t, live.member.client.Send(t, http.MethodDelete, "/account", nil), http.StatusNoContent)

	assert.EqualValues(t, 4401, live.member.ExpectClose(t))
	live.counsellor.Expect(t, object{"close_reason": "account_deleted", "member_nickname": nil, "member_age_band": nil})
	stored := queryValue[string](t, live.server,
		"SELECT s::text || m::text FROM chat_sessions s JOIN chat_messages m ON m.session_id = s.id")
	assert.NotContains(t, stored, live.member.client.UserID.String())
	assert.NotContains(t, stored, "Sam")
}

func TestRemovingACounsellorReturnsTheirChatToWaitingAndEndsTheirAccess(t *testing.T) {
	t.Parallel()
	live := startActiveChat(t)
	live.member.storeMessage(t, live.sessionID, "A")
	detacher := chat.Detacher{Clock: live.server.Clock}
	require.NoError(t, account.RemoveCounsellor(t.Context(), live.server.DB, live.counsellor.client.Email, detacher.EndChats))

	live.member.Expect(t, object{"type": "returned_to_waiting", "reason": "counsellor_disconnected"})
	assert.EqualValues(t, 4401, live.counsellor.ExpectClose(t))
	assert.Equal(t, 0, countRowsAs(t, live.server, live.counsellor, "chat_sessions"))
	assert.Equal(t, 0, countRowsAs(t, live.server, live.counsellor, "chat_messages"))
}

func TestTheRetentionJobDeletesOnlyTranscriptsPastThePeriod(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := connectMember(t, server)
	for _, body := range []string{"expired", "retained"} {
		sessionID := member.start(t)
		member.storeMessage(t, sessionID, body)
		member.sendFor(t, "end", sessionID)
		member.Expect(t, object{"type": "closed"})
		server.Clock.Advance(time.Second)
	}
	server.Stop()
	server.Clock.Advance(90*24*time.Hour - 2*time.Second)

	// The job runs when an instance starts.
	restarted := server.StartReplica(t)
	waitUntil(t, restarted, "SELECT count(*) < 2 FROM chat_sessions")
	assert.Equal(t, []string{"retained"}, queryValue[[]string](t, restarted, "SELECT array_agg(client_id) FROM chat_messages"))
}
