package datasync_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testserver"
)

func formatCollectionPath(table string) string {
	return "/" + strings.ReplaceAll(table, "_", "-")
}

func (d *device) requestRow(method, path string, body any, expectedStatus int) object {
	d.t.Helper()
	return testserver.Decode[object](d.t, d.Send(d.t, method, path, body), expectedStatus)
}

func (d *device) listRows(path string) api.RowPage {
	d.t.Helper()
	return testserver.Decode[api.RowPage](d.t, d.Send(d.t, "GET", path, nil), 200)
}

func TestEveryTableCanBeCreatedReadReplacedAndDeleted(t *testing.T) {
	_, phone := startMember(t)
	for table := range sampleRows {
		path := formatCollectionPath(table)
		created, replaced := buildRow(table, rowID, at1000), buildRow(table, rowID, at1100)

		require.Equal(t, created, phone.requestRow("POST", path, created, 201))
		require.Equal(t, created, phone.requestRow("GET", path+"/"+rowID, nil, 200))
		require.Equal(t, replaced, phone.requestRow("PUT", path+"/"+rowID, replaced, 200))
		require.Equal(t, api.RowPage{Items: []api.Row{replaced}}, phone.listRows(path))
		require.Equal(t, 204, phone.Send(t, "DELETE", path+"/"+rowID, nil).Status)
		require.Equal(t, api.RowPage{Items: []api.Row{}}, phone.listRows(path))
	}
}

func TestRESTWriteReachesSyncingDevices(t *testing.T) {
	_, phone := startMember(t)
	phone.sync()

	phone.requestRow("POST", "/goal-checks", buildRow("goal_checks", rowID, at1000), 201)

	phone.sync()
	require.Contains(t, phone.rows["goal_checks"], rowID)
	require.Equal(t, 10.0, phone.getProfile()["xp"])
}

func TestCreateSuppliesTheNaturalIDAndTheTimestamp(t *testing.T) {
	_, phone := startMember(t)

	row := phone.requestRow("POST", "/mood-entries", object{"mood": 2, "logged_for": today}, 201)

	require.Subset(t, row, object{"id": phone.computeNaturalID("mood_entries:2027-01-13"), "updated_at": at1200})
}

func TestPatchChangesOnlyTheGivenFields(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, at1000))
	patch := object{"intensity": 4.0, "notes": nil}

	row := phone.requestRow("PATCH", "/worries/"+worryID, patch, 200)

	require.Equal(t, buildRow("worries", worryID, at1200, patch), row)
}

func TestOlderRESTWriteIsAConflict(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, at1100))

	response := phone.Send(t, "PUT", "/worries/"+worryID, buildRow("worries", worryID, at1000))

	testserver.RequireError(t, response, 409, "conflict")
}

func TestInvalidRESTWriteNamesItsField(t *testing.T) {
	_, phone := startMember(t)

	response := phone.Send(t, "POST", "/mood-entries", object{"mood": 2, "logged_for": "2027-01-14"})

	require.Equal(t, "logged_for", *testserver.RequireError(t, response, 422, "date_in_future").Field)
}

func TestListFollowsNextCursorThroughEveryRow(t *testing.T) {
	_, phone := startMember(t)
	phone.apply(buildWrite("goals", otherID, at1000), buildWrite("goals", goalID, at1000), buildWrite("goals", rowID, at1000))

	first := phone.listRows("/goals?limit=2")
	second := phone.listRows("/goals?limit=2&cursor=" + *first.NextCursor)

	require.Equal(t, []api.Row{buildRow("goals", goalID, at1000), buildRow("goals", rowID, at1000)}, first.Items)
	require.Equal(t, api.RowPage{Items: []api.Row{buildRow("goals", otherID, at1000)}}, second)
}

func TestListRefusesAnInvalidLimitOrCursor(t *testing.T) {
	_, phone := startMember(t)

	for _, query := range []string{"limit=0", "limit=501", "limit=ten", "cursor=start"} {
		testserver.RequireError(t, phone.Send(t, "GET", "/goals?"+query, nil), 422, "validation_failed")
	}
}
