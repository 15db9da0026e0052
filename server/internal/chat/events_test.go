package chat_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/coder/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fretless/internal/testserver"
)

// sessionPlaceholder stands for the id of the test's session in a frame.
const sessionPlaceholder = "$SESSION"

// invalidFrames maps each frame to the field that its error names.
var invalidFrames = map[string]any{
	``:                                  nil,
	`hello`:                             nil,
	`[]`:                                nil,
	`{"type":"heartbeat"} trailing`:     nil,
	strings.Repeat("[", 30000):          nil,
	`null`:                              "type",
	`{"type":7}`:                        "type",
	`{"type":"shout"}`:                  "type",
	`{"type":"accept"}`:                 "session_id",
	`{"type":"accept","session_id":""}`: "session_id",
	`{"type":"availability"}`:           "is_available",

	`{"type":"risk_flag","session_id":"$SESSION"}`:                                                          "risk_flag",
	`{"type":"resume","session_id":"$SESSION","last_sequence":-1}`:                                          "last_sequence",
	`{"type":"resume","session_id":"$SESSION","last_sequence":1e20}`:                                        "last_sequence",
	`{"type":"message","session_id":"$SESSION","body":"x"}`:                                                 "client_id",
	`{"type":"message","session_id":"$SESSION","client_id":"\u0000","body":"x"}`:                            "client_id",
	`{"type":"message","session_id":"$SESSION","client_id":"1","body":" \n "}`:                              "body",
	`{"type":"message","session_id":"$SESSION","client_id":"1","body":"a\u0000"}`:                           "body",
	`{"type":"close","session_id":"$SESSION","note":"` + strings.Repeat("a", 2001) + `"}`:                   "note",
	`{"type":"message","session_id":"$SESSION","client_id":"` + strings.Repeat("a", 65) + `"}`:              "client_id",
	`{"type":"message","session_id":"$SESSION","client_id":"1","body":"` + strings.Repeat("a", 2001) + `"}`: "body",
}

func (p participant) sendFrame(t *testing.T, frame, sessionID string) {
	t.Helper()
	frame = strings.ReplaceAll(frame, sessionPlaceholder, sessionID)
	require.NoError(t, p.Conn.Write(t.Context(), websocket.MessageText, []byte(frame)))
}

func TestAMalformedEventGetsAnErrorAndLeavesTheSocketUsable(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	for frame, expectedField := range invalidFrames {
		chat.counsellor.sendFrame(t, frame, chat.sessionID)
		assert.Equal(t, expectedField, chat.counsellor.expectErrorCode(t, "invalid_event")["field"], "%.80s", frame)
	}
	assert.EqualValues(t, 1, chat.counsellor.storeMessage(t, chat.sessionID, "A")["sequence"])
}

func TestABinaryFrameGetsAnError(t *testing.T) {
	t.Parallel()
	member := connectMember(t, testserver.Start(t))
	require.NoError(t, member.Conn.Write(t.Context(), websocket.MessageBinary, []byte(`{"type":"start"}`)))
	member.expectErrorCode(t, "invalid_event")
}

func TestAFrameOver32KiBClosesTheSocketWith1009(t *testing.T) {
	t.Parallel()
	member := connectMember(t, testserver.Start(t))
	member.sendFrame(t, fmt.Sprintf("%-32768s", `{"type":"heartbeat"}`), "")
	member.Expect(t, object{"type": "heartbeat"})
	member.sendFrame(t, fmt.Sprintf("%-32769s", `{"type":"heartbeat"}`), "")
	assert.Equal(t, websocket.StatusMessageTooBig, member.ExpectClose(t))
}

func TestANinthSocketClosesTheOldest(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	oldest := connectMember(t, server)
	for range 8 {
		connect(t, server, oldest.client)
	}
	assert.EqualValues(t, 4429, oldest.ExpectClose(t))
}

// FuzzSocketEvents sends a frame from each side of a live chat. An internal error or a panic would close the socket.
func FuzzSocketEvents(f *testing.F) {
	for frame := range invalidFrames {
		f.Add(frame)
	}
	for _, eventType := range []string{
		"start", "end", "message", "typing", "resume", "heartbeat", "availability", "accept", "risk_flag", "requeue", "close",
	} {
		frame, err := json.Marshal(object{
			"type": eventType, "session_id": sessionPlaceholder, "client_id": "1", "body": "é", "note": "n",
			"last_sequence": 2147483647, "is_available": true, "risk_flag": true,
		})
		require.NoError(f, err)
		f.Add(string(frame))
	}
	server := testserver.Start(f)
	memberClient, counsellorClient := server.SignUpMember(f), server.SignUpCounsellor(f)

	f.Fuzz(func(t *testing.T, frame string) {
		_, err := server.DB.Pool.Exec(t.Context(), "DELETE FROM chat_sessions")
		require.NoError(t, err)
		member, counsellor := connect(t, server, memberClient), connect(t, server, counsellorClient)
		sessionID := member.start(t)
		counsellor.accept(t, sessionID)
		frame = strings.ReplaceAll(frame, sessionPlaceholder, sessionID)
		for _, sender := range []participant{counsellor, member} {
			sender.sendFrame(t, frame[:min(len(frame), 32768)], sessionID)
			// Events are handled in order, so this answer shows that the socket survived the frame.
			sender.Send(t, object{"type": "probe", "client_id": sessionID})
			sender.Expect(t, object{"type": "error", "client_id": sessionID})
		}
		assert.NotContains(t, server.ReadLogs(), `"level":"ERROR"`)
	})
}
