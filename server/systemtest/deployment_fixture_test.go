package systemtest

import (
	"crypto/rand"
	"encoding/base64"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"fretless/internal/mail/mailtest"
	"fretless/internal/testdb"
	"fretless/internal/testserver"
)

type object = testserver.Object

const (
	waitTimeout = 2 * time.Minute
	pollPeriod  = 10 * time.Millisecond
)

var (
	binaryPath       string
	listeningPattern = regexp.MustCompile(`"msg":"listening","address":"([^"]+)"`)
	requireError     = testserver.RequireError
	requireStatus    = testserver.RequireStatus
)

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "fretless-systemtest")
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "fretless")
	build := exec.Command("go", "build", "-o", binaryPath, "fretless/cmd/fretless")
	if output, err := build.CombinedOutput(); err != nil {
		log.Panicf("go build: %v\n%s", err, output)
	}
	m.Run()
}

// deployment is one instance of the binary with its own database, mail server and working directory.
type deployment struct {
	// Server provides the sign-up helpers. Only its URL, Mail and Settings are set.
	*testserver.Server
	t         *testing.T
	directory string
	process   *exec.Cmd
	// frontProxy is what clients connect to.
	frontProxy *proxy
}

// newDeployment returns a deployment whose database is migrated and whose server is not started.
func newDeployment(t *testing.T) *deployment {
	t.Helper()
	t.Parallel()
	mailServer := mailtest.NewServer(t)
	settings := testserver.Settings{
		"DATABASE_URL":        testdb.CreateURL(t),
		"HTTP_ADDRESS":        "127.0.0.1:0",
		"SMTP_URL":            mailServer.URL(),
		"MAIL_FROM":           "Fretless <hello@example.com>",
		"TOKEN_SECRET":        generateKey(),
		"ENCRYPTION_KEYS":     generateKey(),
		"MEDIA_DIRECTORY":     t.TempDir(),
		"SERVICE_CONFIG_PATH": testserver.WriteServiceConfig(t, nil),
	}
	d := &deployment{Server: &testserver.Server{Mail: mailServer, Settings: settings}, t: t, directory: t.TempDir()}
	t.Cleanup(func() {
		if d.process != nil {
			d.kill()
		}
		if t.Failed() {
			logs := d.readLogs()
			t.Log("end of the server's logs:\n" + logs[max(0, len(logs)-5000):])
		}
	})
	return d
}

func startDeployment(t *testing.T) *deployment {
	t.Helper()
	d := newDeployment(t)
	d.start()
	return d
}

func (d *deployment) newCommand(arguments ...string) *exec.Cmd {
	command := exec.Command(binaryPath, arguments...)
	command.Dir = d.directory
	for name, value := range d.Settings {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}

// run requires an operator command to succeed, and returns its output.
func (d *deployment) run(arguments ...string) string {
	d.t.Helper()
	return runCommand(d.t, d.newCommand(arguments...))
}

// runFailing requires an operator command to fail, and returns its output.
func (d *deployment) runFailing(arguments ...string) string {
	d.t.Helper()
	output, err := d.newCommand(arguments...).CombinedOutput()
	require.Error(d.t, err, "output: %s", output)
	return string(output)
}

// start runs `fretless serve`. A restart keeps the same URL and appends to the same log.
func (d *deployment) start() {
	d.t.Helper()
	logFile, err := os.OpenFile(d.getLogPath(), os.O_APPEND|os.O_CREATE|os.O_WRONLY, 0o600)
	require.NoError(d.t, err)
	defer logFile.Close()
	offset := len(d.readLogs())
	d.process = d.newCommand("serve")
	d.process.Stdout, d.process.Stderr = logFile, logFile
	require.NoError(d.t, d.process.Start())

	var match []string
	waitUntil(d.t, "the server listens", func() bool {
		match = listeningPattern.FindStringSubmatch(d.readLogs()[offset:])
		return match != nil
	})
	// The proxy keeps the address fixed without racing other tests for a port.
	if d.frontProxy == nil {
		d.frontProxy = startProxy(d.t, "tcp", match[1])
		d.URL = "http://" + d.frontProxy.address
	}
	d.frontProxy.setTarget(match[1])
}

// stop requires the server to exit cleanly on SIGTERM.
func (d *deployment) stop() {
	d.t.Helper()
	d.frontProxy.setTarget("")
	require.NoError(d.t, d.process.Process.Signal(syscall.SIGTERM))
	require.NoError(d.t, d.process.Wait())
	d.process = nil
}

func (d *deployment) kill() {
	d.t.Helper()
	require.NoError(d.t, d.process.Process.Kill())
	require.Error(d.t, d.process.Wait())
	d.process = nil
	if d.frontProxy != nil {
		d.frontProxy.setTarget("")
	}
}

func (d *deployment) getLogPath() string {
	return filepath.Join(d.directory, "server.log")
}

func (d *deployment) readLogs() string {
	logs, _ := os.ReadFile(d.getLogPath())
	return string(logs)
}

func (d *deployment) addCounsellor() *testserver.Client {
	d.t.Helper()
	email := testserver.NewEmail()
	d.run("counsellor", "add", "--email", email, "--nickname", "Robin")
	return d.SignIn(d.t, email)
}

func runCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	output, err := command.CombinedOutput()
	require.NoError(t, err, "%s: %s", command.Args[0], output)
	return string(output)
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollPeriod, "expected that "+description)
}

func generateKey() string {
	key := make([]byte, 32)
	rand.Read(key)
	return base64.StdEncoding.EncodeToString(key)
}
