package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fretless/internal/testserver"
)

type object = testserver.Object

// participant is a signed-in user with an open socket.
type participant struct {
	*testserver.Socket
	client *testserver.Client
}

// activeChat is an accepted session whose member and counsellor are connected to different instances.
type activeChat struct {
	server, replica    *testserver.Server
	member, counsellor participant
	sessionID          string
}

func connect(t *testing.T, server *testserver.Server, client *testserver.Client) participant {
	t.Helper()
	routed := *client
	routed.URL = server.URL
	return participant{Socket: routed.OpenSocket(t), client: &routed}
}

func connectMember(t *testing.T, server *testserver.Server) participant {
	t.Helper()
	return connect(t, server, server.SignUpMember(t))
}

func connectCounsellor(t *testing.T, server *testserver.Server) participant {
	t.Helper()
	return connect(t, server, server.SignUpCounsellor(t))
}

func startActiveChat(t *testing.T) activeChat {
	t.Helper()
	server := testserver.Start(t)
	member, counsellor := server.SignUpMember(t), server.SignUpCounsellor(t)
	chat := activeChat{server: server, replica: server.StartReplica(t)}
	chat.member, chat.counsellor = connect(t, server, member), connect(t, chat.replica, counsellor)
	chat.sessionID = chat.member.start(t)
	chat.counsellor.accept(t, chat.sessionID)
	chat.member.Expect(t, object{"type": "accepted"})
	return chat
}

func (p participant) start(t *testing.T) string {
	t.Helper()
	p.Send(t, object{"type": "start"})
	return p.Expect(t, object{"type": "session", "state": "waiting"})["session_id"].(string)
}

func (p participant) sendFor(t *testing.T, eventType, sessionID string) {
	t.Helper()
	p.Send(t, object{"type": eventType, "session_id": sessionID})
}

func (p participant) accept(t *testing.T, sessionID string) {
	t.Helper()
	p.sendFor(t, "accept", sessionID)
	p.Expect(t, object{"type": "accepted", "session_id": sessionID})
}

func (p participant) becomeAvailable(t *testing.T) {
	t.Helper()
	p.Send(t, object{"type": "availability", "is_available": true})
	p.Expect(t, object{"type": "queue", "is_available": true})
}

func (p participant) flagRisk(t *testing.T, sessionID string) {
	t.Helper()
	p.Send(t, object{"type": "risk_flag", "session_id": sessionID, "risk_flag": true})
	p.Expect(t, object{"type": "session", "risk_flag": true})
}

func (p participant) resume(t *testing.T, sessionID string, lastSequence int) {
	t.Helper()
	p.Send(t, object{"type": "resume", "session_id": sessionID, "last_sequence": lastSequence})
}

// sendMessage uses body as the client_id too.
func (p participant) sendMessage(t *testing.T, sessionID, body string) {
	t.Helper()
	p.Send(t, object{"type": "message", "session_id": sessionID, "client_id": body, "body": body})
}

func (p participant) expectMessage(t *testing.T, body string) object {
	t.Helper()
	return p.Expect(t, object{"type": "message", "body": body})
}

// storeMessage sends a message and returns its acknowledgement.
func (p participant) storeMessage(t *testing.T, sessionID, body string) object {
	t.Helper()
	p.sendMessage(t, sessionID, body)
	return p.expectMessage(t, body)
}

func (p participant) expectErrorCode(t *testing.T, expectedCode string) object {
	t.Helper()
	event := p.Expect(t, object{"type": "error"})
	require.Equal(t, expectedCode, event["code"])
	return event
}

func (p participant) disconnect(t *testing.T) {
	t.Helper()
	require.NoError(t, p.Conn.CloseNow())
}

// listBodies returns the bodies of the messages that the socket has received, in order.
func (p participant) listBodies() []string {
	var bodies []string
	for _, event := range p.History {
		if event["type"] == "message" {
			bodies = append(bodies, event["body"].(string))
		}
	}
	return bodies
}

// dropAfterRenewal disconnects p with no renewal pending, so that its presence dates from before any clock change.
func (p participant) dropAfterRenewal(t *testing.T) {
	t.Helper()
	p.SendHeartbeat(t)
	p.disconnect(t)
}

// advanceClock moves the clock in steps shorter than the presence timeout, while the present users send heartbeats.
func advanceClock(t *testing.T, server *testserver.Server, duration time.Duration, present ...participant) {
	t.Helper()
	for remaining := duration; remaining > 0; remaining -= 10 * time.Second {
		server.Clock.Advance(min(remaining, 10*time.Second))
		for _, user := range present {
			user.SendHeartbeat(t)
		}
	}
}

func queryValue[T any](t *testing.T, server *testserver.Server, sql string, args ...any) T {
	t.Helper()
	var value T
	require.NoError(t, server.DB.Pool.QueryRow(t.Context(), sql, args...).Scan(&value))
	return value
}

// waitUntil polls a query until it returns true.
func waitUntil(t *testing.T, server *testserver.Server, sql string, args ...any) {
	t.Helper()
	require.Eventually(t, func() bool {
		var isTrue bool
		return server.DB.Pool.QueryRow(t.Context(), sql, args...).Scan(&isTrue) == nil && isTrue
	}, time.Minute, 20*time.Millisecond, sql)
}
