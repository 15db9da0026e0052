package datasync_test

import (
	"encoding/json"
	"io"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fretless/internal/testserver"
)

// familyEmoji is one glyph of seven code points.
const familyEmoji = "👨\u200d👩\u200d👧\u200d👦"

func TestFieldsAreAcceptedUpToTheirLimitsAndRejectedPastThem(t *testing.T) {
	_, phone := startMember(t)
	repeat := func(count int) string { return strings.Repeat("é", count) }
	for _, limit := range []struct {
		table, field       string
		accepted, rejected any
	}{
		{"worries", "title", repeat(53) + familyEmoji, repeat(54) + familyEmoji},
		{"worries", "title", "\uFEFF\u00a0 " + repeat(60) + " \r\n", " \r\n\t"},
		{"worries", "title", "null byte", "null\x00byte"},
		{"worries", "notes", repeat(2000), repeat(2001)},
		{"worries", "tags", []any{"other"}, []any{}},
		{"worries", "tags", []any{"anger"}, []any{"joy"}},
		{"worries", "tags", []any{"anger"}, []any{nil}},
		{"worries", "intensity", 10, 11},
		{"worries", "intensity", 1, 0},
		{"worries", "intensity", 2, 2.5},
		{"worries", "intensity", 2, "2"},
		{"worries", "avatar", sampleRows["worries"]["avatar"], object{"shape": "blob"}},
		{"worries", "status", "resolved", nil},
		{"worries", "updated_at", "2027-01-13T10:00:00+14:00", "2027-01-13 10:00"},
		{"worry_ratings", "worry_id", strings.ToUpper(uuid.NewString()), "not-a-uuid"},
		{"worry_ratings", "at", "1970-01-01T00:00:00Z", "0000-01-01T00:00:00Z"},
		{"mood_entries", "mood", 5, 6},
		{"mood_entries", "emotions", []any{"a", "b", repeat(30)}, []any{"a", "b", "c", "d"}},
		{"mood_entries", "note", repeat(500), repeat(501)},
		{"goals", "title", repeat(80), repeat(81)},
		{"goals", "target_per_week", 7, 8},
		{"goals", "end_date", "2028-02-29", "2027-02-29"},
		{"quests", "slot_index", 2, 3},
		{"quests", "xp", 50, 51},
		{"journal_entries", "body", repeat(20_000), repeat(20_001)},
		{"strategy_ratings", "is_helpful", true, nil},
		{"safety_plans", "reasons", slices.Repeat([]any{repeat(300)}, 20), slices.Repeat([]any{"a"}, 21)},
		{"safety_plans", "contacts", []any{object{"name": repeat(60), "phone": ""}}, []any{object{"name": "a\x00", "phone": ""}}},
	} {
		phone.apply(buildWrite(limit.table, uuid.NewString(), at1000, object{limit.field: limit.accepted}))

		rejection := phone.syncRejection(buildWrite(limit.table, uuid.NewString(), at1000, object{limit.field: limit.rejected}))
		require.Equal(t, "validation_failed "+limit.field, rejection)
	}
}

func TestTextIsTrimmedUnknownFieldsAreDroppedAndOmittedOnesGetDefaults(t *testing.T) {
	_, phone := startMember(t)
	avatar := object{"shape": "blob", "colour": "sky", "eyes": "wide", "mouth": "wavy", "hat": "cap"}

	phone.apply(
		buildWrite("worries", rowID, at1000, object{"title": " Exams\r\n", "avatar": avatar, "user_id": otherID}),
		buildOp("mood_entries", "insert", object{"id": rowID, "updated_at": at1000, "mood": 2, "logged_for": today}),
	)

	require.Equal(t, buildRow("worries", rowID, at1000, object{"title": "Exams"}), phone.rows["worries"][rowID])
	require.Equal(t, object{
		"id": rowID, "updated_at": at1000, "created_at": at1000, "mood": 2.0, "logged_for": today,
		"emotions": []any{}, "note": nil, "worry_id": nil,
	}, phone.rows["mood_entries"][rowID])
}

func TestInvalidOpsAreRejectedWithoutFailingTheRest(t *testing.T) {
	_, phone := startMember(t)
	opWithoutID := buildWrite("worries", otherID, at1000)
	delete(opWithoutID, "id")

	statuses := phone.syncStatuses(
		buildOp("chat_messages", "insert", object{}),
		buildOp("worries", "merge", buildRow("worries", otherID, at1000)),
		buildOp("worries", "insert", "text"),
		buildOp("worries", "delete", object{"id": 7}),
		opWithoutID,
		buildWrite("worries", worryID, at1000),
	)

	require.Equal(t, []string{"rejected", "rejected", "rejected", "rejected", "rejected", "applied"}, statuses)
	require.Len(t, phone.rows["worries"], 1)
}

func TestRejectedOpIsAnsweredWithTheStoredRowOrNull(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, at0900))
	invalid := object{"title": ""}

	changes := phone.sync(buildWrite("worries", worryID, at1000, invalid), buildWrite("worries", otherID, at1000, invalid)).Changes

	require.Len(t, changes, 2)
	require.Equal(t, buildRow("worries", worryID, at0900), changes[0].Row)
	require.Nil(t, changes[1].Row)
}

func TestMoodDateIsJudgedAgainstTheLocalDateOfTheWrite(t *testing.T) {
	_, phone := startMember(t)
	buildMood := func(loggedFor, updatedAt string) object {
		return buildWrite("mood_entries", uuid.NewString(), updatedAt, object{"logged_for": loggedFor})
	}
	const sydney, losAngeles = "2027-01-10T00:30:00.000+11:00", "2027-01-09T23:30:00.000-08:00"

	phone.apply(buildMood("2027-01-10", sydney), buildMood("2027-01-03", sydney), buildMood("2027-01-02", losAngeles))

	require.Equal(t, "date_in_future logged_for", phone.syncRejection(buildMood("2027-01-11", sydney)))
	require.Equal(t, "date_too_old logged_for", phone.syncRejection(buildMood("2027-01-02", sydney)))
	require.Equal(t, "date_in_future logged_for", phone.syncRejection(buildMood("2027-01-10", losAngeles)))
	require.Equal(t, "date_in_future logged_for", phone.syncRejection(buildMood("2028-01-13", nextYear)))
}

func TestMoodSyncedTenDaysLateIsKept(t *testing.T) {
	_, phone := startMember(t)

	phone.apply(buildWrite("mood_entries", rowID, "2027-01-03T08:00:00.000Z", object{"logged_for": "2027-01-03"}))

	require.Equal(t, "2027-01-03", phone.rows["mood_entries"][rowID]["logged_for"])
}

func TestMoodWrittenAfterMidnightOnASlightlyFastClockIsKept(t *testing.T) {
	server, phone := startMember(t)
	server.Clock.Advance(-time.Second)

	phone.apply(buildWrite("mood_entries", rowID, "2027-01-14T00:00:01.000+12:00", object{"logged_for": "2027-01-14"}))

	require.Equal(t, "2027-01-14", phone.rows["mood_entries"][rowID]["logged_for"])
}

func TestPulledMoodCanBeQueuedAgainUnchanged(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrite("mood_entries", rowID, "2027-01-10T00:30:00.000+11:00", object{"logged_for": "2027-01-10"}))

	statuses := phone.syncStatuses(buildOp("mood_entries", "update", phone.rows["mood_entries"][rowID]))

	require.Equal(t, []string{"applied"}, statuses)
}

func TestMoreThan200OpsAreRefusedAndNoneIsApplied(t *testing.T) {
	_, phone := startMember(t)

	response := phone.Send(t, "POST", "/sync", object{"ops": buildWrites("worries", 201)})

	testserver.RequireError(t, response, 400, "too_many_ops")
	phone.sync()
	require.Empty(t, phone.rows["worries"])
}

func TestTooManyOpsAreRefusedBeforeTheRestIsDecoded(t *testing.T) {
	_, phone := startMember(t)

	response := phone.Send(t, "POST", "/sync", []byte(`{"ops":[`+strings.Repeat("{},", 201)+"malformed"))

	testserver.RequireError(t, response, 400, "too_many_ops")
}

func TestPayloadWithARepeatedNameRejectsOnlyItsOp(t *testing.T) {
	_, phone := startMember(t)

	statuses := phone.syncStatuses(
		buildOp("goals", "delete", json.RawMessage(`{"id":"`+goalID+`","id":"`+rowID+`","updated_at":"`+at1000+`"}`)),
		buildWrite("worries", worryID, at1000))

	require.Equal(t, []string{"rejected", "applied"}, statuses)
}

func TestSlotIndexOfNegativeZeroIsTheSameQuestAsZero(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrite("quests", rowID, at0900, object{"slot_index": 0}))

	phone.apply(buildWrite("quests", otherID, at1000, object{"slot_index": json.RawMessage("-0.0")}))

	require.Len(t, phone.rows["quests"], 1)
}

func TestEnumValuesMayHaveSpacesAndCapitals(t *testing.T) {
	_, phone := startMember(t)

	phone.apply(buildWrite("worries", worryID, at1000, object{"tags": []string{" Anxiety "}, "status": "RESOLVED"}))

	require.Subset(t, phone.rows["worries"][worryID], object{"tags": []any{"anxiety"}, "status": "resolved"})
}

func TestHalfOfASurrogatePairBecomesAReplacementCharacter(t *testing.T) {
	_, phone := startMember(t)

	phone.apply(buildWrite("journal_entries", rowID, at1000, object{"body": json.RawMessage(`"Hi \ud83d"`)}))

	require.Equal(t, "Hi \uFFFD", phone.rows["journal_entries"][rowID]["body"])
}

func TestBodyOver2MBIsRefused(t *testing.T) {
	_, phone := startMember(t)
	buildBody := func(size int) []byte { return []byte("{" + strings.Repeat(" ", size-2) + "}") }

	require.Equal(t, 200, phone.Send(t, "POST", "/sync", buildBody(2_097_152)).Status)
	testserver.RequireError(t, phone.Send(t, "POST", "/sync", buildBody(2_097_153)), 413, "body_too_large")
}

func TestBodyOver2MBIsRefusedWithoutAContentLength(t *testing.T) {
	_, phone := startMember(t)
	body := io.MultiReader(strings.NewReader("{" + strings.Repeat(" ", 2_097_152) + "}"))
	request, err := http.NewRequestWithContext(t.Context(), http.MethodPost, phone.URL+"/sync", body)
	require.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + phone.Token}, "Content-Type": {"application/json"}}

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	require.Equal(t, 413, response.StatusCode)
}

func TestMalformedBodyIsRefused(t *testing.T) {
	_, phone := startMember(t)

	for _, path := range []string{"/sync", "/worries"} {
		for _, body := range []string{"", "<html>", "[]", `{"ops":`} {
			testserver.RequireError(t, phone.Send(t, "POST", path, []byte(body)), 400, "invalid_request")
		}
	}
}

func TestFullAccountRefusesNewRowsButAllowsEditsAndDeletes(t *testing.T) {
	server, phone := startMember(t)
	execute(t, server, "UPDATE sync_counters SET row_count = 199998")
	phone.apply(buildWrite("worries", worryID, at0900), buildWrite("worry_ratings", rowID, at0900))

	require.Equal(t, "row_limit_reached", phone.syncRejection(buildWrite("goals", goalID, at1000)))

	phone.apply(buildWrite("worries", worryID, at1000), buildDelete("worries", worryID, at1100))
	require.Equal(t, []string{"applied", "applied", "rejected"}, phone.syncStatuses(buildWrites("goals", 3)...))
}
