package systemtest

import (
	"bytes"
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"fretless/internal/api"
	"fretless/internal/testserver"
)

var faultRoundCount = flag.Int("fault-rounds", 3, "number of times that each fault is injected")

const (
	writerCountPerKind = 3
	writesPerRound     = 3
	signUpCount        = 10
	// writePause bounds the load.
	writePause = 5 * time.Millisecond
)

func TestKillingTheServerLosesNothingAcknowledged(t *testing.T) {
	d := startDeployment(t)

	requireNoLossUnderFault(t, d, d.kill, d.start)
}

func TestInterruptingPostgreSQLLosesNothingAcknowledged(t *testing.T) {
	d := newDeployment(t)
	config, err := pgconn.ParseConfig(d.Settings["DATABASE_URL"])
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	databaseProxy := startProxy(t, network, address)
	databaseURL, err := url.Parse(d.Settings["DATABASE_URL"])
	require.NoError(t, err)
	databaseURL.Host = databaseProxy.address
	d.Settings["DATABASE_URL"] = databaseURL.String()
	d.start()

	requireNoLossUnderFault(t, d, func() {
		databaseProxy.setTarget("")
		requireError(t, d.NewClient().Send(t, "GET", "/readyz", nil), 503, "unavailable")
	}, func() { databaseProxy.setTarget(address) })
}

func TestSignUpsAcceptedWithoutSMTPGetTheirCodesLaterEvenAfterARestart(t *testing.T) {
	d := newDeployment(t)
	mailProxy := startProxy(t, "tcp", "")
	d.Settings["SMTP_URL"] = "smtp://" + mailProxy.address
	d.start()
	emails := make([]string, signUpCount)
	for index := range emails {
		emails[index] = testserver.NewEmail()
		request := object{"nickname": "Sam", "age_band": "15-17", "email": emails[index]}
		requireStatus(t, d.NewClient().Send(t, "POST", "/auth/register", request), 202)
	}
	waitUntil(t, "the deliveries have failed", func() bool { return mailProxy.refusalCount.Load() >= signUpCount })

	d.stop()
	d.start()
	mailProxy.setTarget(d.Mail.Address)

	for _, email := range emails {
		d.LogIn(t, object{"email": email, "code": d.Mail.ReceiveCode(t, email)})
	}
}

// requireNoLossUnderFault injects a fault repeatedly while members sync and chat. Every acknowledged write must then
// be stored exactly once, on the sessions that the members already had, and sign-up, which needs the jobs, must work.
func requireNoLossUnderFault(t *testing.T, d *deployment, injectFault, repairFault func()) {
	t.Helper()
	var writers []*writer
	for range writerCountPerKind {
		writers = append(writers,
			&writer{member: d.SignUpMember(t), prepare: prepareJournalWrite},
			&writer{member: d.SignUpMember(t), prepare: prepareChatWrite})
	}
	var isFinishing atomic.Bool
	var group sync.WaitGroup
	t.Cleanup(group.Wait)
	for _, w := range writers {
		group.Go(func() { w.run(t, &isFinishing) })
	}
	countAcknowledgements := func(w *writer) int64 { return w.acknowledgedCount.Load() }

	for range *faultRoundCount {
		waitForIncrease(t, writers, countAcknowledgements, writesPerRound)
		injectFault()
		waitForIncrease(t, writers, func(w *writer) int64 { return w.failureCount.Load() }, 1)
		repairFault()
	}
	waitForIncrease(t, writers, countAcknowledgements, writesPerRound)
	isFinishing.Store(true)
	group.Wait()

	for _, w := range writers {
		stored := listExportedBodies(t, w.member)
		slices.Sort(stored)
		require.Equal(t, w.acknowledgedBodies, stored)
	}
	d.SignUpMember(t)
}

func waitForIncrease(t *testing.T, writers []*writer, readCount func(*writer) int64, increase int64) {
	t.Helper()
	targetCounts := make([]int64, len(writers))
	for index, w := range writers {
		targetCounts[index] = readCount(w) + increase
	}
	for index, w := range writers {
		waitUntil(t, "every writer makes progress", func() bool { return readCount(w) >= targetCounts[index] })
	}
}

// writer does what the app does: it repeats a write until it is acknowledged, and never sends it again afterwards.
type writer struct {
	member *testserver.Client
	// prepare returns a function that makes one attempt to store body.
	prepare            func(t *testing.T, member *testserver.Client, body string) func(context.Context) error
	acknowledgedBodies []string
	acknowledgedCount  atomic.Int64
	failureCount       atomic.Int64
}

func (w *writer) run(t *testing.T, isFinishing *atomic.Bool) {
	for !isFinishing.Load() {
		body := fmt.Sprintf("write-%08d", len(w.acknowledgedBodies))
		attempt := w.prepare(t, w.member, body)
		for attempt(t.Context()) != nil {
			if t.Context().Err() != nil {
				return
			}
			w.failureCount.Add(1)
			time.Sleep(pollPeriod)
		}
		w.acknowledgedBodies = append(w.acknowledgedBodies, body)
		w.acknowledgedCount.Add(1)
		time.Sleep(writePause)
	}
}

func prepareJournalWrite(t *testing.T, member *testserver.Client, body string) func(context.Context) error {
	content, _ := json.Marshal(object{"ops": []object{buildJournalOp(body)}})
	return func(ctx context.Context) error {
		request, _ := http.NewRequestWithContext(ctx, http.MethodPost, member.URL+"/sync", bytes.NewReader(content))
		request.Header.Set("Authorization", "Bearer "+member.Token)
		response, err := http.DefaultClient.Do(request)
		if err != nil {
			return err
		}
		defer response.Body.Close()
		if response.StatusCode >= http.StatusInternalServerError {
			return fmt.Errorf("status %d", response.StatusCode)
		}
		var answer api.SyncResponse
		if err := json.NewDecoder(response.Body).Decode(&answer); err != nil {
			return err
		}
		// The app would sign out on a 401 and drop a rejected op, so an outage must cause neither.
		if response.StatusCode != http.StatusOK || answer.Results[0].Status != "applied" {
			t.Errorf("expected the op to be applied, got status %d and %+v", response.StatusCode, answer.Results)
		}
		return nil
	}
}

func prepareChatWrite(_ *testing.T, member *testserver.Client, body string) func(context.Context) error {
	return func(ctx context.Context) error {
		s, err := dialSocket(ctx, member)
		if err != nil {
			return err
		}
		defer func() { _ = s.CloseNow() }()
		session, err := s.exchange(ctx, object{"type": "start"}, "session")
		if err != nil {
			return err
		}
		_, err = s.exchange(ctx, buildMessage(session["session_id"], body, body), "message")
		return err
	}
}
