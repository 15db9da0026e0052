// Package testserver starts the whole service on loopback, with its own database and a fake clock, for black-box tests.
package testserver

import (
	"bytes"
	"context"
	"log/slog"
	"maps"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"fretless/internal/mail/mailtest"
	"fretless/internal/postgres"
	"fretless/internal/service"
	"fretless/internal/testdb"
)

// StartTime is the fake clock's first reading: a Wednesday.
var StartTime = time.Date(2027, time.January, 13, 12, 0, 0, 0, time.UTC)

// Settings maps environment variable names to values.
type Settings map[string]string

// Server is a running instance. It stops when the test ends.
type Server struct {
	URL      string
	DB       *postgres.DB
	Clock    *clockwork.FakeClock
	Settings Settings
	// Mail receives the instance's e-mail.
	Mail *mailtest.Server
	// Stop drains the instance and waits for it. It may be called more than once.
	Stop func()
	logs *logBuffer
}

// Start runs an instance on a new database. Each of overrides replaces default settings.
func Start(t testing.TB, overrides ...Settings) *Server {
	t.Helper()
	mailServer := mailtest.NewServer(t)
	defaults := Settings{
		"SMTP_URL":            mailServer.URL(),
		"MAIL_FROM":           "Fretless <hello@example.com>",
		"TOKEN_SECRET":        "dGVzdC10b2tlbi1zZWNyZXQtMDEyMzQ1Njc4OWFiY2Q=",
		"DATABASE_URL":        testdb.CreateURL(t),
		"SERVICE_CONFIG_PATH": WriteServiceConfig(t, nil),
		"HTTP_ADDRESS":        "127.0.0.1:0",
		"MEDIA_DIRECTORY":     t.TempDir(),
		"ENCRYPTION_KEYS":     "dGVzdC1lbmNyeXB0aW9uLWtleS0wMTIzNDU2Nzg5YWI=",
	}
	return start(t, clockwork.NewFakeClockAt(StartTime), mailServer, defaults, overrides)
}

// StartReplica runs another instance with the same database, clock and settings.
func (s *Server) StartReplica(t testing.TB, overrides ...Settings) *Server {
	t.Helper()
	return start(t, s.Clock, s.Mail, maps.Clone(s.Settings), overrides)
}

// ReadLogs returns everything that the instance has logged.
func (s *Server) ReadLogs() string {
	s.logs.mutex.Lock()
	defer s.logs.mutex.Unlock()
	return s.logs.buffer.String()
}

func start(t testing.TB, clock *clockwork.FakeClock, mailServer *mailtest.Server, settings Settings, overrides []Settings) *Server {
	t.Helper()
	for _, override := range overrides {
		maps.Copy(settings, override)
	}
	config, err := service.LoadConfig(func(name string) string { return settings[name] })
	require.NoError(t, err)
	// Under the race detector, one hash at the default cost takes about a second.
	config.PasswordHashCost = bcrypt.MinCost
	server := &Server{
		DB: testdb.Open(t, config.DatabaseURL), Clock: clock, Settings: settings, Mail: mailServer, logs: &logBuffer{},
	}

	ctx, cancel := context.WithCancel(context.Background())
	t.Cleanup(cancel)
	instance, err := service.New(ctx, config, server.DB, clock, slog.New(slog.NewJSONHandler(server.logs, nil)))
	require.NoError(t, err)
	listener, err := net.Listen("tcp", config.HTTPAddress)
	require.NoError(t, err)
	server.URL = "http://" + listener.Addr().String()

	result := make(chan error, 1)
	go func() { result <- instance.Serve(ctx, listener) }()
	server.Stop = sync.OnceFunc(func() {
		// Shutdown waits several seconds for a connection that was dialled but never used.
		httpClient.CloseIdleConnections()
		cancel()
		require.NoError(t, <-result)
	})
	t.Cleanup(func() {
		server.Stop()
		if t.Failed() {
			t.Log("server logs:\n" + server.ReadLogs())
		}
	})
	return server
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(data)
}
