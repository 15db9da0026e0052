package datasync_test

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/postgres/queries"
	"fretless/internal/testserver"
)

// FuzzSyncPayload checks that no op can fail a request, and that the rows it stores can be read and encoded.
// It calls the service directly, so that a payload need not be valid JSON.
func FuzzSyncPayload(f *testing.F) {
	for table := range sampleRows {
		payload, err := json.Marshal(buildRow(table, rowID, at1000))
		require.NoError(f, err)
		f.Add(table, "insert", payload)
	}
	f.Add("worries", "delete", []byte(`{"id":"`+worryID+`","updated_at":"9999-12-31T23:59:59+14:00"}`))
	f.Add("goals", "delete", []byte(`{"id":"`+goalID+`","updated_at":"0000-01-01T00:00:00+24:00"}`))
	f.Add("journal_entries", "update", []byte(`{"id":"`+otherID+`","updated_at":"`+at1000+`","body":"\ud800\u0000"}`))
	f.Add("quests", "insert", []byte(`{"xp":1e999}`))
	f.Add("profiles", "\x00", []byte(`null`))

	server := testserver.Start(f)
	service := newService(f, server)
	profile, err := queries.New(server.DB.Pool).CreateProfile(f.Context(), queries.CreateProfileParams{
		ID: uuid.New(), Role: "member", Nickname: "Sam", AgeBand: "15-17", CreatedAt: testserver.StartTime,
	})
	require.NoError(f, err)

	var cursor *string
	f.Fuzz(func(t *testing.T, table, kind string, payload []byte) {
		op := api.SyncOp{ID: uuid.NewString(), Table: table, Op: api.SyncOpOp(kind), Payload: payload}

		response, err := service.Sync(t.Context(), profile.ID, api.SyncRequest{SyncCursor: cursor, Ops: []api.SyncOp{op}})

		require.NoError(t, err)
		require.Equal(t, response.Results[0].Status == "rejected", response.Results[0].Error != nil)
		_, err = json.Marshal(response)
		require.NoError(t, err)
		cursor = &response.SyncCursor
	})
}
