//go:build databasecrash

package systemtest

import (
	"flag"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

var (
	crashCommand   = flag.String("crash-command", "", "shell command that crashes the PostgreSQL server at DATABASE_URL")
	restartCommand = flag.String("restart-command", "", "shell command that starts that server and waits until it answers")
)

// This test needs a PostgreSQL server of its own, so it is built only with -tags databasecrash.
func TestCrashingPostgreSQLLosesNothingAcknowledged(t *testing.T) {
	require.NotEmpty(t, *crashCommand, "-crash-command is required")
	require.NotEmpty(t, *restartCommand, "-restart-command is required")
	d := startDeployment(t)

	requireNoLossUnderFault(t, d,
		func() { runCommand(t, exec.Command("sh", "-c", *crashCommand)) },
		func() { runCommand(t, exec.Command("sh", "-c", *restartCommand)) })
}
