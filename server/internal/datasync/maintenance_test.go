package datasync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fretless/internal/datasync"
	"fretless/internal/keyring"
	"fretless/internal/serviceconfig"
	"fretless/internal/testserver"
)

func newService(t testing.TB, server *testserver.Server) *datasync.Service {
	t.Helper()
	keys, err := keyring.Parse(server.Settings["ENCRYPTION_KEYS"])
	require.NoError(t, err)
	serviceConfig, err := serviceconfig.Load(server.Settings["SERVICE_CONFIG_PATH"])
	require.NoError(t, err)
	service, err := datasync.NewService(server.DB, keys, server.Clock, serviceConfig)
	require.NoError(t, err)
	return service
}

func TestFinishingARestoreEndsSessionsAndRestartsThePull(t *testing.T) {
	server, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, at1000))

	require.NoError(t, datasync.FinishRestore(t.Context(), server.DB))

	testserver.RequireError(t, phone.Send(t, "POST", "/sync", object{}), 401, "unauthorized")
	phone.Client = server.SignIn(t, phone.Email)
	response := phone.sync()
	require.True(t, response.IsReset)
	require.Len(t, response.Changes, 2)
	require.False(t, phone.sync().IsReset)
}

func TestOpIDsAreRememberedFor180Days(t *testing.T) {
	server, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, at1000))
	service := newService(t, server)
	countAfter := func(duration time.Duration) int {
		server.Clock.Advance(duration)
		require.NoError(t, service.DeleteExpiredOpResults(t.Context()))
		return queryCount(t, server, "SELECT count(*) FROM op_results")
	}

	require.Equal(t, 1, countAfter(180*24*time.Hour))
	require.Equal(t, 0, countAfter(time.Second))
}

func TestRowsStayReadableAfterANewKeyIsPutFirst(t *testing.T) {
	server, phone := startMember(t)
	phone.apply(buildWrite("worries", worryID, at1000))
	const newKey = "bmV3LWVuY3J5cHRpb24ta2V5LTAxMjM0NTY3ODlhYmM="

	phone.URL = server.StartReplica(t, testserver.Settings{"ENCRYPTION_KEYS": newKey + ", " + server.Settings["ENCRYPTION_KEYS"]}).URL

	require.Equal(t, buildRow("worries", worryID, at1000), phone.requestRow("GET", "/worries/"+worryID, nil, 200))
}
