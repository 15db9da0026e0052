package datasync_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func buildProfileWrite(id string, overrides ...object) object {
	fields := object{"nickname": "Sam", "age_band": "15-17"}
	return buildWrite("profiles", id, at1200, append([]object{fields}, overrides...)...)
}

func TestMemberEditsTheProfileButNotItsRoleXPOrLevel(t *testing.T) {
	_, phone := startMember(t)
	editable := object{
		"nickname": "Robin", "age_band": "18-25", "stage": "action", "stage_assessed_at": at1100, "reminder_time": "20:00",
	}

	phone.apply(buildProfileWrite(phone.UserID.String(), editable, object{"role": "counsellor", "xp": 900, "level": 10}))

	require.Subset(t, phone.getProfile(), editable)
	require.Subset(t, phone.getProfile(), object{"role": "member", "xp": 0.0, "level": 1.0})
}

func TestProfileCannotBeDeletedOrWrittenUnderAnotherID(t *testing.T) {
	_, phone := startMember(t)

	require.Equal(t, "validation_failed op", phone.syncRejection(buildDelete("profiles", phone.UserID.String(), at1200)))
	require.Equal(t, "validation_failed id", phone.syncRejection(buildProfileWrite(otherID)))
}

func TestTickUntickAndTickThenAReplayAwardXPOnce(t *testing.T) {
	_, phone := startMember(t)
	ops := []object{
		buildWrite("quests", rowID, at0900, object{"status": "done"}),
		buildWrite("quests", rowID, at1000, object{"status": "open"}),
		buildWrite("quests", rowID, at1100, object{"status": "done"}),
	}

	phone.apply(ops...)
	phone.apply(ops...)

	require.Equal(t, 10.0, phone.getProfile()["xp"])
}

func TestLevelRisesAt100XP(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(
		buildWrite("quests", rowID, at0900, object{"status": "done", "xp": 50}),
		buildWrite("quests", otherID, at0900, object{"status": "done", "xp": 39, "slot_index": 1}),
		buildWrite("quests", itemID, at0900, object{"status": "skipped", "xp": 50, "slot_index": 2}),
		buildWrite("goal_checks", rowID, at0900),
	)
	require.Subset(t, phone.getProfile(), object{"xp": 99.0, "level": 1.0})

	phone.apply(buildWrite("quests", otherID, at1000, object{"status": "done", "xp": 40, "slot_index": 1}))

	require.Subset(t, phone.getProfile(), object{"xp": 100.0, "level": 2.0})
}

func TestXPCountsEachRowOnceWhateverItsID(t *testing.T) {
	_, phone := startMember(t)
	ids := []string{
		"00000000-0000-4000-8000-000000000000", "00ffffff-ffff-ffff-ffff-ffffffffffff",
		"01000000-0000-0000-0000-000000000000", "ffffffff-ffff-ffff-ffff-ffffffffffff",
	}
	for index, id := range ids {
		phone.apply(buildWrite("goal_checks", id, at0900, object{"day": fmt.Sprintf("2027-01-0%d", index+1)}))
	}
	require.Equal(t, 40.0, phone.getProfile()["xp"])

	// Replaces the last check, whose id has another prefix.
	phone.apply(buildWrite("goal_checks", "80000000-0000-4000-8000-000000000000", at1000, object{"day": "2027-01-04"}))

	require.Equal(t, 40.0, phone.getProfile()["xp"])
}

func TestArchivingAGoalKeepsItsXPAndDeletingItDoesNot(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrite("goals", goalID, at0900), buildWrite("goal_checks", rowID, at0900))

	phone.apply(buildWrite("goals", goalID, at1000, object{"status": "archived"}))
	require.Equal(t, 10.0, phone.getProfile()["xp"])

	phone.apply(buildDelete("goals", goalID, at1100))
	require.Equal(t, 0.0, phone.getProfile()["xp"])
}

func TestXPChangeLeavesTheProfileTimestampAlone(t *testing.T) {
	server, phone := startMember(t)
	server.Clock.Advance(time.Hour)

	phone.apply(buildWrite("goal_checks", rowID, "2027-01-13T13:00:00.000Z"))

	require.Subset(t, phone.getProfile(), object{"xp": 10.0, "updated_at": at1200})
}
