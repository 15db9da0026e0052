package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/testserver"
)

func TestReadinessFollowsTheDatabaseWhileHealthDoesNot(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	client := server.NewClient()
	require.Equal(t, 200, client.Send(t, "GET", "/readyz", nil).Status)

	server.DB.Close()

	testserver.RequireError(t, client.Send(t, "GET", "/readyz", nil), 503, "unavailable")
	require.Equal(t, 200, client.Send(t, "GET", "/healthz", nil).Status)
}

func TestUnknownRouteIsNotFoundAndItsPathIsNotLogged(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	testserver.RequireError(t, server.NewClient().Send(t, "GET", "/private-path?q=private-query", nil), 404, "not_found")

	server.Stop()
	require.Contains(t, server.ReadLogs(), `"status":404`)
	require.NotContains(t, server.ReadLogs(), "private")
}

func TestOnlyAllowedOriginsGetCORSHeaders(t *testing.T) {
	t.Parallel()
	defaultServer := testserver.Start(t)
	configuredServer := defaultServer.StartReplica(t, testserver.Settings{"ALLOWED_ORIGINS": "https://app.example"})
	getAllowedOrigin := func(server *testserver.Server, origin string) string {
		client := server.NewClient()
		client.Header = http.Header{"Origin": {origin}}
		return client.Send(t, "GET", "/healthz", nil).Header.Get("Access-Control-Allow-Origin")
	}

	require.Equal(t, "https://app.example", getAllowedOrigin(configuredServer, "https://app.example"))
	require.Empty(t, getAllowedOrigin(configuredServer, "https://other.example"))
	require.Empty(t, getAllowedOrigin(defaultServer, "https://app.example"))
}
