package chat_test

import (
	"bufio"
	"context"
	"fmt"
	"log"
	"log/slog"
	"net"
	"os"
	"os/exec"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"fretless/internal/postgres"
	"fretless/internal/service"
	"fretless/internal/testserver"
)

// instanceVariable makes the test binary serve instead of testing, so that the instance has the race detector too.
const instanceVariable = "FRETLESS_TEST_INSTANCE"

func TestMain(m *testing.M) {
	if os.Getenv(instanceVariable) != "" {
		log.Fatal(serveUntilKilled(context.Background()))
	}
	m.Run()
}

func serveUntilKilled(ctx context.Context) error {
	config, err := service.LoadConfig(os.Getenv)
	if err != nil {
		return err
	}
	db, err := postgres.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	instance, err := service.New(ctx, config, db, clockwork.NewFakeClockAt(testserver.StartTime), slog.New(slog.DiscardHandler))
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.HTTPAddress)
	if err != nil {
		return err
	}
	fmt.Println(listener.Addr())
	return instance.Serve(ctx, listener)
}

// startProcess runs a replica of server in its own process, which kill ends with SIGKILL. The result has only its URL.
func startProcess(t *testing.T, server *testserver.Server) (replica *testserver.Server, kill func()) {
	t.Helper()
	command := exec.Command(os.Args[0])
	command.Env = append(os.Environ(), instanceVariable+"=1", "GORACE=halt_on_error=1")
	for name, value := range server.Settings {
		command.Env = append(command.Env, name+"="+value)
	}
	command.Stderr = os.Stderr
	output, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	kill = sync.OnceFunc(func() {
		require.NoError(t, command.Process.Kill())
		require.EqualError(t, command.Wait(), "signal: killed")
	})
	t.Cleanup(kill)

	address, _, err := bufio.NewReader(output).ReadLine()
	require.NoError(t, err)
	return &testserver.Server{URL: "http://" + string(address)}, kill
}
