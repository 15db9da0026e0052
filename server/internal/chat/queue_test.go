package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fretless/internal/api"
	"fretless/internal/testserver"
)

func getService(t *testing.T, client *testserver.Client) object {
	t.Helper()
	return testserver.Decode[object](t, client.Send(t, http.MethodGet, "/service", nil), http.StatusOK)
}

// startWithWednesdayHours starts an instance whose clock reads 12:00 on a Wednesday.
func startWithWednesdayHours(t *testing.T, hours string) *testserver.Server {
	t.Helper()
	return testserver.Start(t, testserver.Settings{"SERVICE_CONFIG_PATH": testserver.WriteServiceConfig(t, object{
		"opening_hours": object{"wednesday": []string{hours}},
		"closed_dates":  []string{"2027-01-20", "2027-01-27", "2027-02-03"},
	})})
}

func TestDescribesTheServiceToASignedOutApp(t *testing.T) {
	t.Parallel()
	assert.Equal(t, object{
		"name": "Harbour Line", "phone_number": "0808 157 0192", "time_zone": "UTC", "minimum_age": 12.0,
		"confidentiality_limits": "We tell someone only if you are in danger.", "transcript_retention_days": 90.0,
		"is_open": false, "is_counsellor_available": false, "wait_estimate_s": nil, "server_time": "2027-01-13T12:00:00Z",
		"opening_intervals": []any{
			object{"opens_at": "2027-01-13T18:00:00Z", "closes_at": "2027-01-14T02:00:00Z"},
			object{"opens_at": "2027-02-10T18:00:00Z", "closes_at": "2027-02-11T02:00:00Z"},
		},
	}, getService(t, startWithWednesdayHours(t, "18:00-02:00").NewClient()))
}

func TestOnlyACounsellorGetsEscalationStepsAndSavedReplies(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	forCounsellor, forMember := getService(t, server.SignUpCounsellor(t)), getService(t, server.SignUpMember(t))
	assert.Equal(t, []any{"Tell the supervisor."}, forCounsellor["escalation_steps"])
	assert.Equal(t, []any{object{"title": "Welcome", "body": "Hello."}}, forCounsellor["saved_replies"])
	assert.NotContains(t, forMember, "escalation_steps")
	assert.NotContains(t, forMember, "saved_replies")
}

func TestTheServiceRouteRefusesAnInvalidToken(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).NewClient()
	client.Token = "invalid"
	testserver.RequireError(t, client.Send(t, http.MethodGet, "/service", nil), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestRefusesToStartOutsideOpeningHours(t *testing.T) {
	t.Parallel()
	member := connectMember(t, startWithWednesdayHours(t, "18:00-02:00"))
	member.Send(t, object{"type": "start"})
	member.expectErrorCode(t, "service_closed")
}

func TestTellsAWaitingMemberWhenOpeningHoursEnd(t *testing.T) {
	t.Parallel()
	server := startWithWednesdayHours(t, "09:00-12:01")
	member := connectMember(t, server)
	member.start(t)
	member.Expect(t, object{"type": "queued", "is_open": true})
	advanceClock(t, server, time.Minute, member)
	member.Expect(t, object{"type": "queued", "is_open": false, "position": 1})
}

func TestOrdersTheQueueByWaitAndMovesMembersUp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	first, counsellor := connectMember(t, server), connectCounsellor(t, server)
	second := connect(t, server, server.SignUpMember(t, object{"nickname": "Jay", "age_band": "12-14"}))
	firstID := first.start(t)
	server.Clock.Advance(5 * time.Second)
	secondID := second.start(t)
	second.Expect(t, object{"type": "queued", "position": 2})
	assert.Equal(t, []any{
		object{
			"session_id": firstID, "state": "waiting", "member_nickname": "Sam", "member_age_band": "15-17",
			"opened_at": "2027-01-13T12:00:00Z", "risk_flag": false, "is_member_present": true,
		},
		object{
			"session_id": secondID, "state": "waiting", "member_nickname": "Jay", "member_age_band": "12-14",
			"opened_at": "2027-01-13T12:00:05Z", "risk_flag": false, "is_member_present": true,
		},
	}, counsellor.Expect(t, object{"type": "queue", "item_count": 2})["items"])

	first.sendFor(t, "end", firstID)
	second.Expect(t, object{"type": "queued", "position": 1})
}

func TestEstimatesTheWaitFromFreeSlotsAndTheQueue(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	counsellor := connectCounsellor(t, server)
	counsellor.becomeAvailable(t)
	counsellor.accept(t, connectMember(t, server).start(t))
	counsellor.accept(t, connectMember(t, server).start(t))

	// One slot is free, and with 20-minute chats one of the three frees every 6 min 40 s.
	for _, expectedSeconds := range []int{60, 420, 840} {
		assert.EqualValues(t, expectedSeconds, getService(t, server.NewClient())["wait_estimate_s"])
		member := connectMember(t, server)
		member.start(t)
		assert.EqualValues(t, expectedSeconds, member.Expect(t, object{"type": "queued"})["wait_estimate_s"])
	}
}

func TestWithdrawsTheEstimateWhenTheLastCounsellorLeaves(t *testing.T) {
	t.Parallel()
	for name, leave := range map[string]func(*testing.T, *testserver.Server, participant){
		"switches off": func(t *testing.T, _ *testserver.Server, counsellor participant) {
			counsellor.Send(t, object{"type": "availability", "is_available": false})
		},
		"disconnects": func(t *testing.T, server *testserver.Server, counsellor participant) {
			counsellor.dropAfterRenewal(t)
			server.Clock.Advance(20 * time.Second)
		},
	} {
		t.Run(name, func(t *testing.T) {
			server := testserver.Start(t)
			member, counsellor := connectMember(t, server), connectCounsellor(t, server)
			counsellor.becomeAvailable(t)
			member.start(t)
			member.Expect(t, object{"type": "queued", "wait_estimate_s": 60})
			leave(t, server, counsellor)
			member.Expect(t, object{"type": "queued", "wait_estimate_s": nil})
			assert.Equal(t, false, getService(t, server.NewClient())["is_counsellor_available"])
		})
	}
}
