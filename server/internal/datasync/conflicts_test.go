package datasync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestNewestWriteWinsWhateverTheArrivalOrder(t *testing.T) {
	_, phone := startMember(t)
	tablet := phone.addSecondDevice()
	phone.apply(buildWrite("worries", worryID, at1100, object{"title": "Newer"}))
	tablet.sync()

	response := tablet.sync(buildWrite("worries", worryID, at1000, object{"title": "Older"}))

	require.EqualValues(t, "superseded", response.Results[0].Status)
	require.Len(t, response.Changes, 1)
	require.Equal(t, "Newer", response.Changes[0].Row.(object)["title"])
}

func TestLaterArrivalWinsATieBetweenEqualInstants(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, at1000, object{"title": "First"}))

	phone.apply(buildWrite("worries", worryID, "2027-01-13T02:00:00.000-08:00", object{"title": "Second"}))

	require.Equal(t, "Second", phone.rows["worries"][worryID]["title"])
}

func TestEditTimestampedAYearAheadLosesToTheNextEdit(t *testing.T) {
	server, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, nextYear, object{"title": "Fast clock"}))
	require.Equal(t, at1200, phone.rows["worries"][worryID]["updated_at"])
	server.Clock.Advance(time.Minute)

	phone.addSecondDevice().apply(buildWrite("worries", worryID, "2027-01-13T12:01:00.000Z", object{"title": "Normal"}))

	phone.sync()
	require.Equal(t, "Normal", phone.rows["worries"][worryID]["title"])
}

func TestEditKeepsCreatedAtFromTheFirstWrite(t *testing.T) {
	_, phone := startMember(t)
	omitted := object{"created_at": nil}

	phone.apply(buildWrite("worries", worryID, at0900, omitted), buildWrite("worries", worryID, at1000, omitted))
	phone.apply(buildWrite("worries", worryID, at1100, omitted))

	require.Equal(t, at0900, phone.rows["worries"][worryID]["created_at"])
}

func TestReplayedOpsChangeNothingAndReturnTheirOriginalResults(t *testing.T) {
	_, phone := startMember(t)
	ops := []object{
		buildWrite("worries", worryID, at1000, object{"title": "Original"}),
		buildWrite("worries", worryID, at0900),
		buildWrite("worries", otherID, at1000, object{"intensity": 11}),
	}
	original := phone.sync(ops...)
	phone.apply(buildWrite("worries", worryID, at1000, object{"title": "Edited"}))
	cursorBeforeReplay := *phone.cursor

	replay := phone.sync(ops...)

	require.Equal(t, original.Results, replay.Results)
	require.Equal(t, cursorBeforeReplay, replay.SyncCursor)
	require.Equal(t, "Edited", phone.rows["worries"][worryID]["title"])
}

func TestOpRepeatedWithinARequestIsAppliedOnce(t *testing.T) {
	_, phone := startMember(t)
	first := buildWrite("worries", worryID, at1000, object{"title": "First"})

	phone.apply(first, buildWrite("worries", worryID, at1000, object{"title": "Second"}), first)

	require.Equal(t, "Second", phone.rows["worries"][worryID]["title"])
}

func TestTwoOfflineDevicesEndWithOneMoodAndOneXPAward(t *testing.T) {
	_, phone := startMember(t)
	tablet := phone.addSecondDevice()
	moodID, questID := phone.computeNaturalID("mood_entries:2027-01-13"), phone.computeNaturalID("quests:2027-01-13:0")
	done := object{"status": "done"}

	phone.apply(buildWrite("mood_entries", moodID, at1000, object{"mood": 4}), buildWrite("quests", questID, at1000, done))
	tablet.apply(buildWrite("mood_entries", moodID, at1100, object{"mood": 2}), buildWrite("quests", questID, at1100, done))
	phone.sync()

	require.Equal(t, tablet.rows, phone.rows)
	require.Len(t, phone.rows["mood_entries"], 1)
	require.Equal(t, 2.0, phone.rows["mood_entries"][moodID]["mood"])
	require.Equal(t, 10.0, phone.getProfile()["xp"])
}

func TestSameNaturalKeyUnderAnotherIDReplacesTheStoredRow(t *testing.T) {
	_, phone := startMember(t)
	for table, key := range map[string]string{
		"mood_entries": "mood_entries:2027-01-13",
		"goal_checks":  "goal_checks:" + goalID + ":2027-01-13",
		"quests":       "quests:2027-01-13:0",
		"favourites":   "favourites:" + itemID,
		"safety_plans": "safety_plans",
	} {
		for _, id := range []string{rowID, phone.computeNaturalID(key), otherID, rowID} {
			phone.apply(buildWrite(table, id, at1000))

			require.Len(t, phone.rows[table], 1, table)
			require.Contains(t, phone.rows[table], id, table)
		}
	}
}

func TestOlderWriteUnderAnotherIDIsSuperseded(t *testing.T) {
	_, phone := startMember(t)

	statuses := phone.syncStatuses(buildWrite("mood_entries", rowID, at1100), buildWrite("mood_entries", otherID, at1000))

	require.Equal(t, []string{"applied", "superseded"}, statuses)
	require.Len(t, phone.rows["mood_entries"], 1)
}

func TestRowCanTakeANaturalKeyThatAnotherRowLeavesInTheSameRequest(t *testing.T) {
	_, phone := startMember(t)
	monday, tuesday := object{"logged_for": "2027-01-11"}, object{"logged_for": "2027-01-12"}
	phone.apply(buildWrite("mood_entries", rowID, at0900, monday), buildWrite("mood_entries", otherID, at0900, tuesday))

	phone.apply(
		buildWrite("mood_entries", rowID, at1000, object{"logged_for": today}),
		buildWrite("mood_entries", otherID, at1000, monday),
		buildWrite("mood_entries", rowID, at1000, tuesday),
	)

	require.Equal(t, "2027-01-12", phone.rows["mood_entries"][rowID]["logged_for"])
	require.Equal(t, "2027-01-11", phone.rows["mood_entries"][otherID]["logged_for"])
}

func TestGeneratedQuestDoesNotOverwriteADoneOne(t *testing.T) {
	_, phone := startMember(t)
	questID := phone.computeNaturalID("quests:2027-01-13:0")
	phone.apply(buildWrite("quests", questID, at1000, object{"status": "done"}))

	statuses := phone.syncStatuses(buildWrite("quests", questID, "1970-01-01T00:00:00.000Z"))

	require.Equal(t, []string{"superseded"}, statuses)
	require.Equal(t, "done", phone.rows["quests"][questID]["status"])
}
