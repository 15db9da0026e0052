package systemtest

import (
	"context"
	"fmt"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testserver"
)

// privateText is in every piece of text that these tests write.
const privateText = "Confidential"

func buildOp(table string, fields object) object {
	now := time.Now().UTC().Format(time.RFC3339Nano)
	payload := object{"id": uuid.NewString(), "updated_at": now}
	maps.Copy(payload, fields)
	return object{"id": uuid.NewString(), "table": table, "op": "insert", "payload": payload, "queued_at": now}
}

func buildJournalOp(body string) object {
	return buildOp("journal_entries", object{"body": body})
}

// syncOps requires every op to be applied.
func syncOps(t *testing.T, member *testserver.Client, cursor any, ops ...object) api.SyncResponse {
	t.Helper()
	request := object{"sync_cursor": cursor, "ops": append([]object{}, ops...)}
	response := testserver.Decode[api.SyncResponse](t, member.Send(t, "POST", "/sync", request), 200)
	for _, result := range response.Results {
		require.EqualValues(t, "applied", result.Status, "error: %+v", result.Error)
	}
	return response
}

// writeEveryTable gives member a row in each synced table.
func writeEveryTable(t *testing.T, member *testserver.Client) {
	t.Helper()
	worryID, goalID, itemID := uuid.NewString(), uuid.NewString(), uuid.NewString()
	now := time.Now().UTC()
	today := now.Format(time.DateOnly)
	syncOps(t, member, nil,
		buildOp("worries", object{
			"id": worryID, "title": privateText, "tags": []string{"anxiety"}, "intensity": 7, "status": "active",
			"avatar": object{"shape": "blob", "colour": "sky", "eyes": "wide", "mouth": "wavy"},
		}),
		buildOp("worry_ratings", object{"worry_id": worryID, "intensity": 4, "at": now}),
		buildOp("mood_entries", object{"mood": 3, "note": privateText, "logged_for": today}),
		buildOp("goals", object{"id": goalID, "title": privateText, "area": "sleep", "target_per_week": 3, "status": "active"}),
		buildOp("goal_checks", object{"goal_id": goalID, "day": today}),
		buildOp("quests", object{"day": today, "slot_index": 0, "template_id": itemID, "status": "done", "xp": 10}),
		buildJournalOp(privateText),
		buildOp("favourites", object{"item_id": itemID}),
		buildOp("strategy_ratings", object{"item_id": itemID, "is_helpful": true, "rated_at": now}),
		buildOp("safety_plans", object{"reasons": []string{privateText}}),
	)
}

// holdChat has member and counsellor exchange a message each. It returns the counsellor's socket and the open
// session's id.
func holdChat(t *testing.T, member, counsellor *testserver.Client) (*socket, any) {
	t.Helper()
	memberSocket, counsellorSocket := openSocket(t, member), openSocket(t, counsellor)
	sessionID := memberSocket.mustExchange(t, object{"type": "start"}, "session")["session_id"]
	counsellorSocket.mustExchange(t, object{"type": "accept", "session_id": sessionID}, "accepted")
	memberSocket.mustExchange(t, buildMessage(sessionID, "question", privateText+" question"), "message")
	counsellorSocket.mustExchange(t, buildMessage(sessionID, "answer", privateText+" answer"), "message")
	return counsellorSocket, sessionID
}

// holdClosedChat is holdChat followed by a risk flag and a close note.
func holdClosedChat(t *testing.T, member, counsellor *testserver.Client) {
	t.Helper()
	counsellorSocket, sessionID := holdChat(t, member, counsellor)
	counsellorSocket.mustExchange(t, object{"type": "risk_flag", "session_id": sessionID, "risk_flag": true}, "session")
	counsellorSocket.mustExchange(t, object{"type": "close", "session_id": sessionID, "note": privateText}, "closed")
}

func buildMessage(sessionID any, clientID, body string) object {
	return object{"type": "message", "session_id": sessionID, "client_id": clientID, "body": body}
}

// export is the part of GET /export that holds text which these tests write in bulk.
type export struct {
	JournalEntries []struct{ Body string } `json:"journal_entries"`
	Chats          []api.ExportedChat      `json:"chats"`
}

// listExportedBodies returns the bodies of member's journal entries and chat messages.
func listExportedBodies(t *testing.T, member *testserver.Client) (bodies []string) {
	t.Helper()
	exported := testserver.Decode[export](t, member.Send(t, "GET", "/export", nil), 200)
	for _, entry := range exported.JournalEntries {
		bodies = append(bodies, entry.Body)
	}
	for _, chat := range exported.Chats {
		for _, message := range chat.Messages {
			bodies = append(bodies, message.Body)
		}
	}
	return bodies
}

// socket is a chat socket whose methods return errors, because the fault tests expect some.
type socket struct{ *websocket.Conn }

func dialSocket(ctx context.Context, client *testserver.Client) (*socket, error) {
	options := &websocket.DialOptions{HTTPHeader: http.Header{"Authorization": {"Bearer " + client.Token}}}
	connection, _, err := websocket.Dial(ctx, client.URL+"/chat/socket", options) //nolint:bodyclose // Dial closes it.
	return &socket{connection}, err
}

func openSocket(t *testing.T, client *testserver.Client) *socket {
	t.Helper()
	s, err := dialSocket(t.Context(), client)
	require.NoError(t, err)
	t.Cleanup(func() { _ = s.CloseNow() })
	return s
}

// exchange sends event, unless it is nil, and returns the next event of answerType with the same client_id, if any.
func (s *socket) exchange(ctx context.Context, event object, answerType string) (object, error) {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	if event != nil {
		if err := wsjson.Write(ctx, s.Conn, event); err != nil {
			return nil, err
		}
	}
	for {
		var answer object
		if err := wsjson.Read(ctx, s.Conn, &answer); err != nil {
			return nil, err
		}
		if answer["type"] == answerType && (answerType == "error" || answer["client_id"] == event["client_id"]) {
			return answer, nil
		}
		if answer["type"] == "error" {
			return nil, fmt.Errorf("error event: %v", answer)
		}
	}
}

func (s *socket) mustExchange(t *testing.T, event object, answerType string) object {
	t.Helper()
	answer, err := s.exchange(t.Context(), event, answerType)
	require.NoError(t, err)
	return answer
}
