package datasync_test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestDeleteErasesTheContentAndReachesOtherDevices(t *testing.T) {
	server, phone := startMember(t)
	tablet := phone.addSecondDevice()
	phone.apply(buildWrite("journal_entries", rowID, at1000))
	tablet.sync()

	phone.apply(buildDelete("journal_entries", rowID, at1100))

	tablet.sync()
	require.Empty(t, tablet.rows["journal_entries"])
	require.Equal(t, 0, queryCount(t, server, "SELECT count(*) FROM journal_entries"))
}

func TestDeletingARowWithARandomIDIsFinalWhateverTheTimestamps(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, at1000))

	phone.apply(buildDelete("worries", worryID, at0900))

	require.Equal(t, []string{"superseded"}, phone.syncStatuses(buildWrite("worries", worryID, at1100)))
	require.Empty(t, phone.rows["worries"])
}

func TestDeleteThatArrivesBeforeItsRowIsFinal(t *testing.T) {
	_, phone := startMember(t)

	phone.apply(buildDelete("worries", worryID, at1000))

	require.Equal(t, []string{"superseded"}, phone.syncStatuses(buildWrite("worries", worryID, at0900)))
}

func TestNaturalKeyRowFollowsTheNewestOfWritesAndDeletes(t *testing.T) {
	_, phone := startMember(t)
	id := phone.computeNaturalID("favourites:" + itemID)
	phone.apply(buildWrite("favourites", id, at1000))

	require.Equal(t, []string{"superseded"}, phone.syncStatuses(buildDelete("favourites", id, at0900)))
	require.Equal(t, []string{"applied"}, phone.syncStatuses(buildDelete("favourites", id, at1100)))
	require.Equal(t, []string{"superseded"}, phone.syncStatuses(buildWrite("favourites", id, at1000)))
	require.Equal(t, []string{"applied"}, phone.syncStatuses(buildWrite("favourites", id, at1200)))
	require.Len(t, phone.rows["favourites"], 1)
}

func TestDeletingAWorryDeletesItsRatingsAndUnlinksTheRestWithoutEditingThem(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, at0900), buildWrite("worry_ratings", otherID, at0900, object{"worry_id": rowID}))
	phone.apply(buildWriteForEveryTable()...)

	phone.apply(buildDelete("worries", worryID, at1100))

	require.NotContains(t, phone.rows["worry_ratings"], rowID)
	require.Contains(t, phone.rows["worry_ratings"], otherID)
	for _, table := range []string{"mood_entries", "strategy_ratings"} {
		require.Equal(t, buildRow(table, rowID, at1000, object{"worry_id": nil}), phone.rows[table][rowID])
	}
}

func TestChildrenWrittenEarlierInTheRequestAreDeletedWithTheirParent(t *testing.T) {
	_, phone := startMember(t)

	phone.apply(buildWrite("goals", goalID, at0900), buildWrite("goal_checks", rowID, at1000), buildDelete("goals", goalID, at1100))

	require.Empty(t, phone.rows["goal_checks"])
	require.Equal(t, 0.0, phone.getProfile()["xp"])
}

func TestChildOfAParentThatHasNotArrivedIsStored(t *testing.T) {
	_, phone := startMember(t)

	phone.apply(buildWrite("worry_ratings", rowID, at1000), buildWrite("mood_entries", rowID, at1000))

	require.Equal(t, worryID, phone.rows["worry_ratings"][rowID]["worry_id"])
	require.Equal(t, worryID, phone.rows["mood_entries"][rowID]["worry_id"])
}

func TestRatingOfADeletedWorryIsDroppedAndItsMoodIsKeptUnlinked(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildDelete("worries", worryID, at0900))

	statuses := phone.syncStatuses(buildWrite("worry_ratings", rowID, at1000), buildWrite("mood_entries", rowID, at1000))

	require.Equal(t, []string{"superseded", "applied"}, statuses)
	require.Empty(t, phone.rows["worry_ratings"])
	require.Equal(t, buildRow("mood_entries", rowID, at1000, object{"worry_id": nil}), phone.rows["mood_entries"][rowID])
}
