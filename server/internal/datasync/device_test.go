package datasync_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testserver"
)

// device is a sync client that keeps a cursor and the rows that it has pulled.
type device struct {
	*testserver.Client
	t      *testing.T
	cursor *string
	// rows maps a table name and a row id to the row.
	rows map[string]map[string]object
}

// startMember marks the test as parallel, and returns a new server and a member's device.
func startMember(t *testing.T) (*testserver.Server, *device) {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	return server, newDevice(t, server.SignUpMember(t))
}

func newDevice(t *testing.T, client *testserver.Client) *device {
	return &device{Client: client, t: t, rows: map[string]map[string]object{}}
}

func (d *device) addSecondDevice() *device {
	return newDevice(d.t, d.Client)
}

// sync sends one request and stores its changes.
func (d *device) sync(ops ...object) api.SyncResponse {
	d.t.Helper()
	httpResponse := d.Send(d.t, "POST", "/sync", object{"sync_cursor": d.cursor, "ops": ops})
	response := testserver.Decode[api.SyncResponse](d.t, httpResponse, 200)
	for _, change := range response.Changes {
		table := string(change.Table)
		if d.rows[table] == nil {
			d.rows[table] = map[string]object{}
		}
		delete(d.rows[table], change.ID.String())
		if change.Row != nil {
			d.rows[table][change.ID.String()] = change.Row.(object)
		}
	}
	d.cursor = &response.SyncCursor
	return response
}

// apply syncs ops and requires that each is applied.
func (d *device) apply(ops ...object) {
	d.t.Helper()
	for _, result := range d.sync(ops...).Results {
		require.EqualValues(d.t, "applied", result.Status, "error: %+v", result.Error)
	}
}

// syncStatuses syncs ops and returns the status of each.
func (d *device) syncStatuses(ops ...object) []string {
	d.t.Helper()
	var statuses []string
	for _, result := range d.sync(ops...).Results {
		statuses = append(statuses, string(result.Status))
	}
	return statuses
}

// syncRejection syncs op, requires that it is rejected, and returns its error as "code field".
func (d *device) syncRejection(op object) string {
	d.t.Helper()
	result := d.sync(op).Results[0]
	require.EqualValues(d.t, "rejected", result.Status)
	if result.Error.Field == nil {
		return string(result.Error.Code)
	}
	return string(result.Error.Code) + " " + *result.Error.Field
}

func (d *device) getProfile() object {
	return d.rows["profiles"][d.UserID.String()]
}

func (d *device) computeNaturalID(key string) string {
	return uuid.NewSHA1(d.UserID, []byte(key)).String()
}

func buildOp(table, kind string, payload any) object {
	return object{"id": uuid.NewString(), "table": table, "op": kind, "payload": payload, "queued_at": at0900}
}

func buildWrite(table, id, updatedAt string, overrides ...object) object {
	return buildOp(table, "insert", buildRow(table, id, updatedAt, overrides...))
}

func buildDelete(table, id, updatedAt string) object {
	return buildOp(table, "delete", object{"id": id, "updated_at": updatedAt})
}

// buildWrites returns count writes of rows with random ids.
func buildWrites(table string, count int, overrides ...object) []object {
	ops := make([]object, count)
	for index := range ops {
		ops[index] = buildWrite(table, uuid.NewString(), at1000, overrides...)
	}
	return ops
}

func buildWriteForEveryTable() []object {
	var ops []object
	for table := range sampleRows {
		ops = append(ops, buildWrite(table, rowID, at1000))
	}
	return ops
}

func queryCount(t *testing.T, server *testserver.Server, query string) int {
	t.Helper()
	var count int
	require.NoError(t, server.DB.Pool.QueryRow(t.Context(), query).Scan(&count))
	return count
}

func execute(t *testing.T, server *testserver.Server, statement string) {
	t.Helper()
	_, err := server.DB.Pool.Exec(t.Context(), statement)
	require.NoError(t, err)
}
