package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fretless/internal/testserver"
)

func TestAnUnreachableCounsellorReturnsTheSessionToItsOriginalPosition(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	later := connectMember(t, chat.server)
	later.start(t)
	chat.counsellor.storeMessage(t, chat.sessionID, "A")
	chat.counsellor.dropAfterRenewal(t)
	advanceClock(t, chat.server, 20*time.Second, chat.member, later)

	chat.member.Expect(t, object{"type": "returned_to_waiting", "reason": "counsellor_disconnected"})
	later.Expect(t, object{"type": "queued", "position": 2})
	counsellor := connect(t, chat.server, chat.counsellor.client)
	assert.Empty(t, counsellor.Ready["session_ids"])
	counsellor.accept(t, chat.sessionID)
	counsellor.expectMessage(t, "A")
}

func TestACounsellorWhoIsGoneForUnderTwentySecondsKeepsTheSession(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.dropAfterRenewal(t)
	advanceClock(t, chat.server, time.Second, chat.counsellor)
	chat.counsellor.disconnect(t)
	chat.server.Clock.Advance(19 * time.Second)

	// The member's earlier lease has lapsed, which shows that a sweep has run at this time.
	waitUntil(t, chat.server, "SELECT NOT is_member_present FROM chat_sessions")
	assert.Equal(t, []any{chat.sessionID}, connect(t, chat.server, chat.counsellor.client).Ready["session_ids"])
}

func TestAMemberWhoDropsShowsAsAwayUntilTheyReturn(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.counsellor.Expect(t, object{"type": "session", "is_member_present": true})
	chat.member.dropAfterRenewal(t)
	advanceClock(t, chat.server, 20*time.Second, chat.counsellor)
	chat.counsellor.Expect(t, object{"type": "session", "state": "active", "is_member_present": false})
	connect(t, chat.server, chat.member.client)
	chat.counsellor.Expect(t, object{"type": "session", "state": "active", "is_member_present": true})
}

func TestAMemberWhoDropsKeepsTheirQueuePosition(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, second := connectMember(t, server), connectMember(t, server)
	firstID := first.start(t)
	second.start(t)
	first.dropAfterRenewal(t)
	server.Clock.Advance(29 * time.Minute)
	waitUntil(t, server, "SELECT NOT is_member_present FROM chat_sessions WHERE id = $1", firstID)
	assert.EqualValues(t, 1, connect(t, server, first.client).Expect(t, object{"type": "queued"})["position"])
}

func TestClosesASessionAfterThirtyMinutesAwayUnlessItIsFlagged(t *testing.T) {
	t.Parallel()
	flagged := startActiveChat(t)
	flagged.counsellor.flagRisk(t, flagged.sessionID)
	flagged.member.dropAfterRenewal(t)
	member := connectMember(t, flagged.server)
	sessionID := member.start(t)
	member.dropAfterRenewal(t)
	flagged.server.Clock.Advance(30 * time.Minute)

	waitUntil(t, flagged.server, "SELECT close_reason = 'member_away' FROM chat_sessions WHERE id = $1", sessionID)
	assert.Equal(t, []any{flagged.sessionID}, connect(t, flagged.server, flagged.member.client).Ready["session_ids"])
}

func TestClosesASocketThatIsSilentForAMinute(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := connectMember(t, server)
	server.Clock.Advance(time.Minute)
	assert.EqualValues(t, 4408, member.ExpectClose(t))
}

func TestHeartbeatsExtendACounsellorsSignInSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	counsellor := connectCounsellor(t, server)
	for range 36 {
		server.Clock.Advance(50 * time.Second)
		counsellor.SendHeartbeat(t)
	}
	counsellor.disconnect(t)
	server.Clock.Advance(12*time.Hour - time.Minute)
	testserver.RequireStatus(t, counsellor.client.Send(t, http.MethodGet, "/service", nil), http.StatusOK)
}
