package chat_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fretless/internal/testserver"
)

func TestResendingAClientIDAcknowledgesTheStoredMessage(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	acknowledgement := chat.member.storeMessage(t, chat.sessionID, "A")
	chat.member.disconnect(t)
	chat.server.Clock.Advance(time.Second)

	member := connect(t, chat.replica, chat.member.client)
	member.Send(t, object{"type": "message", "session_id": chat.sessionID, "client_id": "A", "body": "edited"})
	assert.Equal(t, acknowledgement, member.Expect(t, object{"type": "message"}))
	member.storeMessage(t, chat.sessionID, "B")
	chat.counsellor.expectMessage(t, "B")
	assert.Equal(t, []string{"A", "B"}, chat.counsellor.listBodies())
}

func TestBothSidesCanUseTheSameClientID(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.storeMessage(t, chat.sessionID, "1")
	chat.counsellor.sendMessage(t, chat.sessionID, "1")
	chat.member.Expect(t, object{"client_id": "1", "sender_role": "counsellor", "sequence": 2})
}

func TestAClosedSessionAcknowledgesAStoredMessageAndRefusesANewOne(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.storeMessage(t, chat.sessionID, "A")
	chat.counsellor.sendFor(t, "close", chat.sessionID)
	chat.member.Expect(t, object{"type": "closed", "reason": "counsellor_closed"})

	assert.EqualValues(t, 1, chat.member.storeMessage(t, chat.sessionID, "A")["sequence"])
	chat.member.sendMessage(t, chat.sessionID, "B")
	assert.Equal(t, "B", chat.member.expectErrorCode(t, "session_closed")["client_id"])
}

func TestMessagesQueuedWhileReconnectingKeepTheirOrder(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.disconnect(t)
	member := connect(t, chat.server, chat.member.client)
	member.resume(t, chat.sessionID, 0)
	for _, body := range []string{"A", "B", "C"} {
		member.sendMessage(t, chat.sessionID, body)
	}
	for _, side := range []participant{member, chat.counsellor} {
		side.expectMessage(t, "C")
		assert.Equal(t, []string{"A", "B", "C"}, side.listBodies())
	}
}

func TestAMemberWhoDropsForAMinuteGetsTheMissedRepliesOnce(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.storeMessage(t, chat.sessionID, "A")
	chat.member.dropAfterRenewal(t)
	chat.counsellor.storeMessage(t, chat.sessionID, "B")
	advanceClock(t, chat.server, time.Minute, chat.counsellor)

	member := connect(t, chat.server, chat.member.client)
	chat.counsellor.storeMessage(t, chat.sessionID, "C")
	member.resume(t, chat.sessionID, 1)
	member.storeMessage(t, chat.sessionID, "D")
	assert.Equal(t, []string{"B", "C", "D"}, member.listBodies())
}

func TestARestartedAppLearnsItsSessionAndAWholeLongTranscript(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	var expected []string
	for index := range 60 {
		expected = append(expected, fmt.Sprint(index))
		[]participant{chat.member, chat.counsellor}[index%2].storeMessage(t, chat.sessionID, expected[index])
	}
	restarted := connect(t, chat.replica, chat.member.client)
	assert.Equal(t, []any{chat.sessionID}, restarted.Ready["session_ids"])
	restarted.resume(t, chat.sessionID, 0)
	restarted.expectMessage(t, "59")
	assert.Equal(t, expected, restarted.listBodies())
}

func TestResumeDeliversTheLastMessagesBeforeAMissedClose(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.disconnect(t)
	chat.counsellor.storeMessage(t, chat.sessionID, "take care")
	chat.counsellor.sendFor(t, "close", chat.sessionID)
	chat.counsellor.Expect(t, object{"type": "closed"})

	member := connect(t, chat.server, chat.member.client)
	assert.Empty(t, member.Ready["session_ids"])
	member.resume(t, chat.sessionID, 0)
	member.Expect(t, object{"type": "closed", "reason": "counsellor_closed"})
	assert.Equal(t, []string{"take care"}, member.listBodies())
}

func TestSimultaneousMessagesHaveTheSameOrderOnBothSides(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	for index := range 25 {
		chat.member.sendMessage(t, chat.sessionID, fmt.Sprint("member ", index))
		chat.counsellor.sendMessage(t, chat.sessionID, fmt.Sprint("counsellor ", index))
	}
	chat.member.Expect(t, object{"sequence": 50})
	chat.counsellor.Expect(t, object{"sequence": 50})
	assert.Len(t, chat.member.listBodies(), 50)
	assert.Equal(t, chat.member.listBodies(), chat.counsellor.listBodies())
}

func TestTrimsABodyAndCountsItsCodePoints(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := connectMember(t, server)
	longest := strings.Repeat("😀", 2000)
	member.Send(t, object{"type": "message", "session_id": member.start(t), "client_id": "1", "body": " " + longest + "\r\n"})
	assert.Equal(t, longest, member.Expect(t, object{"type": "message"})["body"])
}

func TestLimitsEachSideToABurstOfThirtyMessagesAndThenOneASecond(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	for index := range 30 {
		chat.member.storeMessage(t, chat.sessionID, fmt.Sprint(index))
	}
	member := connect(t, chat.replica, chat.member.client)
	member.sendMessage(t, chat.sessionID, "next")
	member.Expect(t, object{"code": "rate_limited", "client_id": "next", "retry_after_s": 1})
	chat.counsellor.storeMessage(t, chat.sessionID, "slow down")

	chat.server.Clock.Advance(time.Second)
	assert.EqualValues(t, 32, member.storeMessage(t, chat.sessionID, "next")["sequence"])
}

func TestStoresBodiesAndCloseNotesEncrypted(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.Send(t, object{"type": "message", "session_id": chat.sessionID, "client_id": "1", "body": "secret body"})
	chat.counsellor.expectMessage(t, "secret body")
	chat.counsellor.Send(t, object{"type": "close", "session_id": chat.sessionID, "note": "secret note"})
	chat.member.Expect(t, object{"type": "closed"})

	for _, sql := range []string{"SELECT body FROM chat_messages", "SELECT close_note FROM chat_sessions"} {
		stored := queryValue[[]byte](t, chat.server, sql)
		require.NotEmpty(t, stored)
		assert.NotContains(t, string(stored), "secret")
	}
	assert.NotContains(t, fmt.Sprint(chat.member.History), "secret note")
	assert.NotContains(t, chat.server.ReadLogs()+chat.replica.ReadLogs(), "secret")
}
