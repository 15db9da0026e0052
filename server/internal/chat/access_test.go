package chat_test

import (
	"net/http"
	"testing"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/postgres"
	"fretless/internal/testserver"
)

// executeAs runs a statement under the row-level policies, and returns how many rows it read or changed.
func executeAs(t *testing.T, server *testserver.Server, userID uuid.UUID, sql string, args ...any) (rowCount int, err error) {
	t.Helper()
	err = server.DB.WithUserTx(t.Context(), userID, func(tx postgres.Tx) error {
		tag, err := tx.Exec(t.Context(), sql, args...)
		rowCount = int(tag.RowsAffected())
		return err
	})
	return rowCount, err
}

func countRowsAs(t *testing.T, server *testserver.Server, user participant, table string) int {
	t.Helper()
	rowCount, err := executeAs(t, server, user.client.UserID, "SELECT FROM "+table)
	require.NoError(t, err)
	return rowCount
}

func TestACounsellorCannotReadTheMoodDataOfTheirOwnChatsMember(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	mood := object{"mood": 2, "emotions": []string{}, "logged_for": "2027-01-13"}
	testserver.RequireStatus(t, chat.member.client.Send(t, http.MethodPost, "/mood-entries", mood), http.StatusCreated)

	response := chat.counsellor.client.Send(t, http.MethodGet, "/mood-entries", nil)
	testserver.RequireError(t, response, http.StatusForbidden, api.ErrorCodeForbidden)
	assert.Equal(t, 1, countRowsAs(t, chat.server, chat.member, "mood_entries"))
	assert.Equal(t, 0, countRowsAs(t, chat.server, chat.counsellor, "mood_entries"))
	assert.Equal(t, 0, countRowsAs(t, chat.server, chat.counsellor, "profiles WHERE role = 'member'"))
}

func TestThePoliciesShowAnActiveChatOnlyToItsParticipants(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.storeMessage(t, chat.sessionID, "A")
	otherMember, otherCounsellor := connectMember(t, chat.server), connectCounsellor(t, chat.server)
	for _, table := range []string{"chat_sessions", "chat_messages"} {
		assert.Equal(t, 1, countRowsAs(t, chat.server, chat.member, table), table)
		assert.Equal(t, 1, countRowsAs(t, chat.server, chat.counsellor, table), table)
		assert.Equal(t, 0, countRowsAs(t, chat.server, otherMember, table), table)
		assert.Equal(t, 0, countRowsAs(t, chat.server, otherCounsellor, table), table)
	}
}

func TestThePoliciesShowAWaitingSessionToCounsellorsWithoutItsMessages(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.counsellor.storeMessage(t, chat.sessionID, "A")
	chat.counsellor.sendFor(t, "requeue", chat.sessionID)
	chat.counsellor.Expect(t, object{"type": "returned_to_waiting"})
	assert.Equal(t, 1, countRowsAs(t, chat.server, chat.counsellor, "chat_sessions"))
	assert.Equal(t, 0, countRowsAs(t, chat.server, chat.counsellor, "chat_messages"))
	assert.Equal(t, 0, countRowsAs(t, chat.server, connectMember(t, chat.server), "chat_sessions"))
}

func TestThePoliciesRefuseForgedAndRewrittenMessages(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	const insert = `INSERT INTO chat_messages (session_id, sequence, sender_id, sender_role, client_id, body, sent_at)
		VALUES ($1, 1, $2, 'member', 'x', 'x', now())`
	outsiderID := chat.server.SignUpCounsellor(t).UserID
	_, err := executeAs(t, chat.server, outsiderID, insert, chat.sessionID, outsiderID)
	require.ErrorContains(t, err, "row-level security")
	_, err = executeAs(t, chat.server, chat.counsellor.client.UserID, insert, chat.sessionID, chat.member.client.UserID)
	require.ErrorContains(t, err, "row-level security")
	_, err = executeAs(t, chat.server, chat.counsellor.client.UserID, "UPDATE chat_messages SET body = 'x'")
	require.ErrorContains(t, err, "permission denied")
}

func TestRefusesEventsAboutSomeoneElsesSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner, member, counsellor := connectMember(t, server), connectMember(t, server), connectCounsellor(t, server)
	sessionID := owner.start(t)
	expectCode := func(sender participant, expectedCode string, eventTypes ...string) {
		for _, eventType := range eventTypes {
			sender.Send(t, object{
				"type": eventType, "session_id": sessionID, "client_id": "1", "body": "x", "risk_flag": true, "is_available": true,
			})
			assert.Equal(t, eventType, sender.expectErrorCode(t, expectedCode)["event_type"])
		}
	}
	expectCode(member, "not_found", "message", "resume", "end")
	expectCode(counsellor, "not_assigned", "message", "resume", "risk_flag", "requeue", "close")
	expectCode(owner, "forbidden", "accept", "risk_flag", "requeue", "close", "availability")
	expectCode(counsellor, "forbidden", "start", "end")
}

func TestAnyEventAfterLoggingOutClosesTheSocketWith4401(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, eventType := range []string{"heartbeat", "message", "typing", "resume", "end", "start"} {
		member := connectMember(t, server)
		sessionID := member.start(t)
		member.SendHeartbeat(t)
		testserver.RequireStatus(t, member.client.Send(t, http.MethodPost, "/auth/logout", nil), http.StatusNoContent)
		member.Send(t, object{"type": eventType, "session_id": sessionID, "client_id": "1", "body": "x"})
		assert.EqualValues(t, 4401, member.ExpectClose(t), eventType)
	}
	assert.Equal(t, 0, queryValue[int](t, server, "SELECT count(*) FROM chat_messages"))
}

func TestDeliversNoMessageToASocketWhoseUserHasLoggedOut(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.counsellor.SendHeartbeat(t)
	testserver.RequireStatus(t, chat.counsellor.client.Send(t, http.MethodPost, "/auth/logout", nil), http.StatusNoContent)
	chat.member.storeMessage(t, chat.sessionID, "A")
	assert.EqualValues(t, 4401, chat.counsellor.ExpectClose(t))
	assert.Empty(t, chat.counsellor.listBodies())
}

func TestTheHandshakeChecksTheTokenAndTheOrigin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t, testserver.Settings{"ALLOWED_ORIGINS": "https://app.example.org"})
	token := server.SignUpMember(t).Token
	for name, testCase := range map[string]struct {
		query, origin  string
		subprotocols   []string
		expectedStatus int
	}{
		"browser":       {origin: "https://app.example.org", subprotocols: []string{"bearer", token}, expectedStatus: 101},
		"other origin":  {origin: "https://other.example.org", subprotocols: []string{"bearer", token}, expectedStatus: 403},
		"invalid token": {subprotocols: []string{"bearer", "invalid"}, expectedStatus: 401},
		"token in URL":  {query: "?token=" + token, expectedStatus: 401},
	} {
		//nolint:bodyclose // The library closes the body of a handshake response.
		conn, response, err := websocket.Dial(t.Context(), server.URL+"/chat/socket"+testCase.query, &websocket.DialOptions{
			Subprotocols: testCase.subprotocols, HTTPHeader: http.Header{"Origin": {testCase.origin}},
		})
		assert.Equal(t, testCase.expectedStatus, response.StatusCode, name)
		if err == nil {
			assert.Equal(t, "bearer", conn.Subprotocol())
			require.NoError(t, conn.CloseNow())
		}
	}
}
