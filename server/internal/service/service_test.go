package service_test

import (
	"bufio"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"fretless/internal/service"
	"fretless/internal/testdb"
	"fretless/internal/testserver"
)

func TestEveryBadSettingIsNamedWithoutQuotingASecret(t *testing.T) {
	settings := map[string]string{
		"HTTP_ADDRESS":    "8080",
		"ENCRYPTION_KEYS": "mistyped-secret",
		"TRUSTED_PROXIES": "10.0.0.1, proxy",
		"ALLOWED_ORIGINS": "app.example",
	}

	_, err := service.LoadConfig(func(name string) string { return settings[name] })

	require.ErrorContains(t, err, "DATABASE_URL is not set")
	for name := range settings {
		require.ErrorContains(t, err, name+": ")
	}
	require.NotContains(t, err.Error(), "mistyped-secret")
}

func TestServiceRefusesToStartBeforeMigrations(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t, testdb.CreateEmptyURL(t))

	_, err := service.New(t.Context(), service.Config{}, db, clockwork.NewFakeClock(), slog.New(slog.DiscardHandler))

	require.EqualError(t, err, "the database has pending migrations: run `fretless migrate`")
}

func TestConcurrentMigrationsBothSucceed(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t, testdb.CreateEmptyURL(t))
	var group errgroup.Group

	for range 2 {
		group.Go(func() error { return db.Migrate(t.Context()) })
	}

	require.NoError(t, group.Wait())
	require.NoError(t, db.CheckMigrations(t.Context()))
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	member := server.SignUpMember(t)
	address := strings.TrimPrefix(server.URL, "http://")
	connection, err := net.Dial("tcp", address)
	require.NoError(t, err)
	defer connection.Close()
	reader := bufio.NewReader(connection)
	sendAndReadStatus := func(data string) int {
		_, err := fmt.Fprint(connection, data)
		require.NoError(t, err)
		response, err := http.ReadResponse(reader, nil)
		require.NoError(t, err)
		defer response.Body.Close()
		return response.StatusCode
	}
	// The server sends 100 Continue once the handler starts reading the body.
	require.Equal(t, 100, sendAndReadStatus("POST /sync HTTP/1.1\r\nHost: test\r\nAuthorization: Bearer "+member.Token+
		"\r\nContent-Type: application/json\r\nContent-Length: 2\r\nExpect: 100-continue\r\n\r\n"))

	go server.Stop()
	require.Eventually(t, func() bool {
		probe, err := net.Dial("tcp", address)
		if err == nil {
			probe.Close()
		}
		return err != nil
	}, time.Minute, time.Millisecond)

	require.Equal(t, 200, sendAndReadStatus("{}"))
}
