package datasync_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testserver"
)

func TestNewAccountHoldsOnlyItsProfile(t *testing.T) {
	_, phone := startMember(t)

	response := phone.sync()

	require.Len(t, response.Changes, 1)
	require.Subset(t, phone.getProfile(), object{"role": "member", "xp": 0.0, "level": 1.0, "stage": nil, "updated_at": at1200})
	require.False(t, response.HasMore)
	require.False(t, response.IsReset)
	require.Equal(t, testserver.StartTime, response.ServerTime)
}

func TestEveryTableReturnsRowsAsTheyWereWritten(t *testing.T) {
	_, phone := startMember(t)
	tablet := phone.addSecondDevice()

	phone.apply(buildWriteForEveryTable()...)

	tablet.sync()
	require.Equal(t, tablet.rows, phone.rows)
	for table := range sampleRows {
		require.Equal(t, buildRow(table, rowID, at1000), tablet.rows[table][rowID], table)
	}
}

func TestPollReturnsNothingWhenNothingChanged(t *testing.T) {
	_, phone := startMember(t)
	first := phone.sync(buildWrite("worries", worryID, at1000))

	second := phone.sync()

	require.Equal(t, []api.Change{}, second.Changes)
	require.Equal(t, first.SyncCursor, second.SyncCursor)
}

func TestPollDoesNotWaitForTheWriteLock(t *testing.T) {
	server, phone := startMember(t)
	writer, err := server.DB.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = writer.Exec(t.Context(), "SELECT FROM profiles, sync_counters FOR NO KEY UPDATE")
	require.NoError(t, err)

	response := phone.sync()

	require.NoError(t, writer.Rollback(t.Context()))
	require.Len(t, response.Changes, 1)
}

func TestEntryUploadedAfterAPullIsDeliveredDespiteItsEarlierTimestamp(t *testing.T) {
	_, phone := startMember(t)
	tablet := phone.addSecondDevice()
	tablet.apply(buildWrite("journal_entries", otherID, at1000))

	phone.apply(buildWrite("journal_entries", rowID, at0900))

	tablet.sync()
	require.Contains(t, tablet.rows["journal_entries"], rowID)
}

func TestChangesArriveInPagesOf500(t *testing.T) {
	_, phone := startMember(t)
	for range 3 {
		phone.apply(buildWrites("worry_ratings", 200)...)
	}
	tablet := phone.addSecondDevice()

	first, second := tablet.sync(), tablet.sync()

	require.Len(t, first.Changes, 500)
	require.True(t, first.HasMore)
	require.Len(t, second.Changes, 101)
	require.False(t, second.HasMore)
}

func TestFullPageStillHoldsTheRowOfEveryOp(t *testing.T) {
	_, phone := startMember(t)
	for range 3 {
		phone.apply(buildWrites("worry_ratings", 200)...)
	}
	tablet := phone.addSecondDevice()

	response := tablet.sync(buildWrites("worries", 200)...)

	require.Len(t, response.Changes, 500)
	require.Len(t, tablet.rows["worries"], 200)
}

func TestPageOfLongEntriesEndsAfterAMegabyte(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrites("journal_entries", 60, object{"body": strings.Repeat("a", 20_000)})...)
	tablet := phone.addSecondDevice()

	require.True(t, tablet.sync().HasMore)
	require.Len(t, tablet.rows["journal_entries"], 53)
	require.False(t, tablet.sync().HasMore)
	require.Len(t, tablet.rows["journal_entries"], 60)
}

func TestCursorSkipsNoRowWhileDevicesWriteConcurrently(t *testing.T) {
	server, reader := startMember(t)
	replica := server.StartReplica(t)
	const writerCount = 4
	finished := make(chan struct{}, writerCount)
	for range writerCount {
		client := *reader.Client
		client.URL = replica.URL
		go func() {
			defer func() { finished <- struct{}{} }()
			writer := newDevice(t, &client)
			for range 10 {
				writer.apply(buildWrites("worry_ratings", 5)...)
			}
		}()
	}

	for len(finished) < writerCount {
		reader.sync()
	}

	reader.sync()
	require.Len(t, reader.rows["worry_ratings"], 200)
}

func TestCursorAheadOfTheDatabaseRestartsThePull(t *testing.T) {
	server, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, at1000))
	execute(t, server, "DELETE FROM worries; DELETE FROM row_versions WHERE counter > 1; UPDATE sync_counters SET counter = 1")

	require.True(t, phone.sync().IsReset)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	_, phone := startMember(t)

	response := phone.Send(t, "POST", "/sync", object{"sync_cursor": "yesterday"})

	require.Equal(t, "sync_cursor", *testserver.RequireError(t, response, 400, "invalid_request").Field)
}
