// Package chat runs live chat between members and counsellors. PostgreSQL holds all shared state; an instance holds
// only what it has already sent on each of its sockets. docs/chat.md describes the protocol.
package chat

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"fretless/internal/apperror"
	"fretless/internal/keyring"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
	"fretless/internal/serviceconfig"
)

const (
	databaseTimeout = 10 * time.Second
	// minCommitInterval is too short for a person to notice. It makes messages share a commit, a notification and the
	// recipients' read, whose wake-ups cost more than the messages themselves.
	minCommitInterval = 20 * time.Millisecond
)

// Service is the chat feature of one instance.
type Service struct {
	db     *postgres.DB
	keys   *keyring.Keyring
	config *serviceconfig.Config
	clock  clockwork.Clock
	logger *slog.Logger
	// system runs single statements without the row-level policies.
	system *queries.Queries
	// Reads have their own pipeline, so that they do not wait for a commit to reach the disk.
	writes, reads *postgres.Pipeline
	hub           *hub
	queue         queueCache
	activity      activitySet
}

// NewService returns a Service that delivers events while Run is running.
func NewService(
	db *postgres.DB, keys *keyring.Keyring, config *serviceconfig.Config, clock clockwork.Clock, logger *slog.Logger,
) *Service {
	return &Service{
		db:     db,
		keys:   keys,
		config: config,
		clock:  clock,
		logger: logger,
		system: queries.New(db.Pool),
		writes: postgres.NewPipeline(db, minCommitInterval),
		reads:  postgres.NewPipeline(db, 0),
		hub:    newHub(),
	}
}

// Run does the instance's background work until ctx is cancelled, then closes every socket and waits for them.
func (s *Service) Run(ctx context.Context) error {
	var group sync.WaitGroup
	group.Go(func() { s.repeat(ctx, "listen", listenRetryInterval, s.listen) })
	group.Go(func() { s.repeat(ctx, "refresh queue", queueRefreshInterval, s.refreshQueue) })
	group.Go(func() { s.repeat(ctx, "renew presence", presenceRenewalInterval, s.renewPresence) })
	group.Go(func() { s.repeat(ctx, "sweep", sweepInterval, s.sweep) })
	group.Wait()
	s.hub.shutDown()
	return nil
}

// repeat calls work now and at every interval of real time, and logs only the first of consecutive failures.
func (s *Service) repeat(ctx context.Context, name string, interval time.Duration, work func(context.Context) error) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for isFailing := false; ctx.Err() == nil; {
		err := work(ctx)
		if err != nil && !isFailing && ctx.Err() == nil {
			s.logger.Error("chat task failed", "task", name, "error", apperror.Redact(err))
		}
		isFailing = err != nil
		select {
		case <-ctx.Done():
		case <-ticker.C:
		}
	}
}

// readClock returns the time at the contract's precision, so that a stored time equals the one first sent.
func (s *Service) readClock() time.Time {
	return s.clock.Now().UTC().Truncate(time.Millisecond)
}
