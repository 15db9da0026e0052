package chat_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fretless/internal/testserver"
)

func TestBothSidesSeeMessagesLiveAndEndClosesTheSession(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.storeMessage(t, chat.sessionID, "I can't sleep")
	assert.Equal(t, object{
		"type": "message", "session_id": chat.sessionID, "sequence": 1.0, "sender_role": "member",
		"client_id": "I can't sleep", "body": "I can't sleep", "sent_at": "2027-01-13T12:00:00Z",
	}, chat.counsellor.expectMessage(t, "I can't sleep"))
	chat.counsellor.storeMessage(t, chat.sessionID, "Tell me more")
	chat.member.Expect(t, object{"body": "Tell me more", "sequence": 2, "sender_role": "counsellor"})

	chat.member.sendFor(t, "end", chat.sessionID)
	chat.member.Expect(t, object{"type": "closed", "reason": "member_ended"})
	chat.counsellor.Expect(t, object{"type": "closed", "reason": "member_ended"})
	assert.Equal(t, "closed", queryValue[string](t, chat.server, "SELECT state FROM chat_sessions"))
}

func TestTheCounsellorLearnsOnlyTheNicknameAndAgeBand(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	assert.Equal(t, object{
		"type": "session", "session_id": chat.sessionID, "state": "active", "risk_flag": false,
		"is_member_present": true, "member_nickname": "Sam", "member_age_band": "15-17", "counsellor_nickname": "Robin",
		"opened_at": "2027-01-13T12:00:00Z", "return_reason": nil, "close_reason": nil, "needs_close_note": false,
	}, chat.counsellor.Expect(t, object{"type": "session"}))
}

func TestSimultaneousStartsFromTwoDevicesShareOneSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	phone := connectMember(t, server)
	tablet := connect(t, server.StartReplica(t), phone.client)
	phone.Send(t, object{"type": "start"})
	assert.Equal(t, tablet.start(t), phone.Expect(t, object{"type": "queued"})["session_id"])
	assert.Equal(t, 1, queryValue[int](t, server, "SELECT count(*) FROM chat_sessions"))
}

func TestLimitsStartsToSixAnHour(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := connectMember(t, server)
	for range 6 {
		member.sendFor(t, "end", member.start(t))
		member.Expect(t, object{"type": "closed"})
	}
	server.Clock.Advance(10 * time.Second)
	member.Send(t, object{"type": "start"})
	assert.EqualValues(t, 3590, member.expectErrorCode(t, "rate_limited")["retry_after_s"])

	member.disconnect(t)
	server.Clock.Advance(3590 * time.Second)
	connect(t, server, member.client).start(t)
}

func TestOfTwoSimultaneousAcceptsOneWinsAndTheOtherCannotRead(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member, first, secondClient := connectMember(t, server), connectCounsellor(t, server), server.SignUpCounsellor(t)
	second := connect(t, server.StartReplica(t), secondClient)
	sessionID := member.start(t)
	member.storeMessage(t, sessionID, "private")

	// Both accepts wait for the row lock, so they contend when it is released.
	release := lockSession(t, server, sessionID)
	first.sendFor(t, "accept", sessionID)
	second.sendFor(t, "accept", sessionID)
	waitUntil(t, server, "SELECT count(*) = 2 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
	release()
	member.Expect(t, object{"type": "accepted"})
	winner, loser := first, second
	if queryValue[bool](t, server, "SELECT counsellor_id = $1 FROM chat_sessions", secondClient.UserID) {
		winner, loser = second, first
	}

	winner.expectMessage(t, "private")
	loser.expectErrorCode(t, "already_taken")
	loser.resume(t, sessionID, 0)
	loser.expectErrorCode(t, "not_assigned")
	assert.Empty(t, loser.listBodies())
}

func TestRepeatingAcceptSucceedsForTheWinner(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.counsellor.storeMessage(t, chat.sessionID, "A")
	chat.counsellor.accept(t, chat.sessionID)
	chat.counsellor.SendHeartbeat(t)
	assert.Equal(t, []string{"A"}, chat.counsellor.listBodies())
}

func TestRefusesAFourthActiveSession(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	counsellor := connectCounsellor(t, server)
	for range 3 {
		counsellor.accept(t, connectMember(t, server).start(t))
	}
	counsellor.sendFor(t, "accept", connectMember(t, server).start(t))
	counsellor.expectErrorCode(t, "at_capacity")
}

func TestTheNextCounsellorSeesTheHistoryOfAHandedBackSession(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.counsellor.storeMessage(t, chat.sessionID, "before")
	chat.counsellor.sendFor(t, "requeue", chat.sessionID)
	chat.counsellor.Expect(t, object{"type": "returned_to_waiting", "reason": "handed_back"})
	chat.member.Expect(t, object{"type": "returned_to_waiting", "reason": "handed_back"})
	chat.member.storeMessage(t, chat.sessionID, "after")

	next := connectCounsellor(t, chat.server)
	next.accept(t, chat.sessionID)
	next.expectMessage(t, "after")
	assert.Equal(t, []string{"before", "after"}, next.listBodies())
	chat.counsellor.sendMessage(t, chat.sessionID, "late")
	chat.counsellor.expectErrorCode(t, "not_assigned")
	assert.Equal(t, []string{"before"}, chat.counsellor.listBodies())
}

func TestTheRiskFlagIsSetNotToggledAndLeavesTheChatUsable(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.counsellor.flagRisk(t, chat.sessionID)
	chat.counsellor.flagRisk(t, chat.sessionID)
	chat.member.Expect(t, object{"type": "session", "risk_flag": true, "state": "active"})
	chat.member.storeMessage(t, chat.sessionID, "still here")
	assert.True(t, queryValue[bool](t, chat.server, "SELECT risk_flag FROM chat_sessions"))
}

func TestClosingAFlaggedSessionRequiresANote(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.counsellor.flagRisk(t, chat.sessionID)
	chat.counsellor.Send(t, object{"type": "close", "session_id": chat.sessionID, "note": "  "})
	chat.counsellor.expectErrorCode(t, "note_required")
	assert.Equal(t, "active", queryValue[string](t, chat.server, "SELECT state FROM chat_sessions"))
}

func TestAFlaggedSessionThatTheMemberEndsStaysListedUntilItHasANote(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.counsellor.flagRisk(t, chat.sessionID)
	chat.member.sendFor(t, "end", chat.sessionID)
	chat.member.Expect(t, object{"state": "closed", "needs_close_note": false})

	restarted := connect(t, chat.server, chat.counsellor.client)
	assert.Equal(t, []any{chat.sessionID}, restarted.Ready["session_ids"])
	restarted.Expect(t, object{"state": "closed", "needs_close_note": true})
	restarted.Send(t, object{"type": "close", "session_id": chat.sessionID, "note": "Told the supervisor"})
	restarted.Expect(t, object{"state": "closed", "needs_close_note": false, "close_reason": "member_ended"})
	assert.Empty(t, connect(t, chat.server, chat.counsellor.client).Ready["session_ids"])
}

func TestAFlaggedSessionThatEndsUnassignedStaysInTheQueueForANote(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.counsellor.flagRisk(t, chat.sessionID)
	chat.counsellor.sendFor(t, "requeue", chat.sessionID)
	chat.member.Expect(t, object{"type": "returned_to_waiting"})
	chat.member.storeMessage(t, chat.sessionID, "goodbye")
	chat.member.sendFor(t, "end", chat.sessionID)
	chat.member.Expect(t, object{"type": "closed"})

	next := connectCounsellor(t, chat.server)
	assert.Equal(t, "closed", next.Expect(t, object{"type": "queue"})["items"].([]any)[0].(object)["state"])
	next.sendFor(t, "accept", chat.sessionID)
	next.Expect(t, object{"type": "session", "state": "closed", "needs_close_note": true})
	next.expectMessage(t, "goodbye")
}

func TestTypingReachesOnlyTheOtherSide(t *testing.T) {
	t.Parallel()
	chat := startActiveChat(t)
	chat.member.sendFor(t, "typing", chat.sessionID)
	typing := chat.counsellor.Expect(t, object{"type": "typing", "session_id": chat.sessionID})
	chat.counsellor.sendMessage(t, chat.sessionID, "A")
	chat.member.expectMessage(t, "A")
	assert.NotContains(t, chat.member.History, typing)
}
