package postgres

import (
	"bytes"
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	maxPipelineBatchSize = 128
	pipelineTimeout      = 10 * time.Second
	// batchLockTimeout bounds how long one locked row can delay the other statements of a batch.
	batchLockTimeout = "250ms"
)

// Statement is one query that runs under the row-level policies of UserID.
type Statement struct {
	UserID uuid.UUID
	// LockKey identifies the row that the statement locks, if any. A batch runs in LockKey order, so that two
	// batches cannot deadlock.
	LockKey uuid.UUID
	SQL     string
	Args    []any
	// Scan reads the result. It is called again if the statement is retried.
	Scan func(pgx.Rows) error
}

// Pipeline runs a user's statement in one round trip, where WithUserTx needs three. Statements that arrive while a
// round trip is in flight share the next one and its commit, so the cost of each falls as the load rises.
type Pipeline struct {
	db *DB
	// minBatchInterval is the least time from one batch to the next, unless the first was full.
	minBatchInterval time.Duration
	// nextBatchAt belongs to the goroutine that is draining.
	nextBatchAt time.Time

	mutex      sync.Mutex
	pending    []*pendingStatement
	isDraining bool
}

type pendingStatement struct {
	Statement
	result chan error
}

// NewPipeline returns a Pipeline that uses one of db's connections at a time. A statement waits up to
// minBatchInterval for others to join it, and not at all if the pipeline has been idle for that long.
func NewPipeline(db *DB, minBatchInterval time.Duration) *Pipeline {
	return &Pipeline{db: db, minBatchInterval: minBatchInterval}
}

// Run executes statement and returns after the commit. The statement must be idempotent: if its batch fails, it runs
// again alone, so that one user's failure is not another's.
func (p *Pipeline) Run(statement Statement) error {
	pending := &pendingStatement{Statement: statement, result: make(chan error, 1)}
	p.mutex.Lock()
	p.pending = append(p.pending, pending)
	isLeader := !p.isDraining
	p.isDraining = true
	p.mutex.Unlock()

	// An idle pipeline's caller sends its own batch, which saves two goroutine switches at low load.
	if isLeader && p.sendNextBatch() {
		go p.drain()
	}
	if err := <-pending.result; err == nil {
		return nil
	}
	return p.send([]*pendingStatement{pending}, "0")
}

func (p *Pipeline) drain() {
	for hasMore := true; hasMore; {
		hasMore = p.sendNextBatch()
	}
}

// sendNextBatch reports whether statements remain, in which case the caller must arrange for the next batch.
func (p *Pipeline) sendNextBatch() bool {
	time.Sleep(time.Until(p.nextBatchAt))
	p.mutex.Lock()
	size := min(len(p.pending), maxPipelineBatchSize)
	batch := p.pending[:size]
	p.pending = p.pending[size:]
	p.mutex.Unlock()

	if size < maxPipelineBatchSize {
		p.nextBatchAt = time.Now().Add(p.minBatchInterval)
	}
	slices.SortFunc(batch, func(a, b *pendingStatement) int { return bytes.Compare(a.LockKey[:], b.LockKey[:]) })
	err := p.send(batch, batchLockTimeout)
	for _, pending := range batch {
		pending.result <- err
	}

	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDraining = len(p.pending) > 0
	return p.isDraining
}

// send relies on a pgx batch being one implicit transaction, at whose end the local settings revert.
func (p *Pipeline) send(statements []*pendingStatement, lockTimeout string) error {
	batch := &pgx.Batch{QueuedQueries: make([]*pgx.QueuedQuery, 0, 1+2*len(statements))}
	batch.Queue("SELECT set_config('role', 'fretless_user', true), set_config('lock_timeout', $1, true)", lockTimeout)
	for _, statement := range statements {
		batch.Queue("SELECT set_config('fretless.user_id', $1, true)", statement.UserID.String())
		batch.Queue(statement.SQL, statement.Args...).Query(statement.Scan)
	}
	ctx, cancel := context.WithTimeout(context.Background(), pipelineTimeout)
	defer cancel()
	return p.db.Pool.SendBatch(ctx, batch).Close()
}
