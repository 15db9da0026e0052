// Package jobs runs background work on River, a job queue in PostgreSQL.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
)

const (
	maxWorkerCount = 20
	// jobTimeout is short because a job whose instance was killed runs again only after rescueTimeout.
	jobTimeout      = 45 * time.Second
	rescueTimeout   = time.Minute
	stopTimeout     = 10 * time.Second
	startRetryDelay = time.Second
	retentionPeriod = time.Hour
	// fetchCooldown is short because River sends no notification for a job inserted within it of the previous one,
	// and someone is waiting for the e-mail.
	fetchCooldown = 5 * time.Millisecond
)

// Runner inserts and works jobs. Add every worker before calling Run.
type Runner struct {
	client       *river.Client[pgx.Tx]
	workers      *river.Workers
	logger       *slog.Logger
	periodicWork map[string]func(context.Context) error
}

// NewRunner returns a Runner that can insert jobs at once and works them while Run is running.
func NewRunner(pool *pgxpool.Pool, logger *slog.Logger) (*Runner, error) {
	workers := river.NewWorkers()
	client, err := river.NewClient(riverpgxv5.New(pool), &river.Config{
		Queues:                      map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: maxWorkerCount}},
		Workers:                     workers,
		Logger:                      logger,
		FetchCooldown:               fetchCooldown,
		JobTimeout:                  jobTimeout,
		RescueStuckJobsAfter:        rescueTimeout,
		SoftStopTimeout:             stopTimeout,
		CancelledJobRetentionPeriod: retentionPeriod,
		CompletedJobRetentionPeriod: retentionPeriod,
		DiscardedJobRetentionPeriod: retentionPeriod,
	})
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	runner := &Runner{client: client, workers: workers, logger: logger, periodicWork: map[string]func(context.Context) error{}}
	AddWorker(runner, river.WorkFunc(runner.workPeriodic))
	return runner, nil
}

// AddWorker makes runner work jobs whose arguments have type T. Arguments are stored as JSON, so they must hold no
// free text, e-mail address, code or token.
func AddWorker[T river.JobArgs](runner *Runner, worker river.Worker[T]) {
	river.AddWorker(runner.workers, worker)
}

// AddPeriodic makes one instance call work at every interval. River keeps schedules in memory, so work also runs
// whenever an instance becomes the leader; otherwise frequent restarts would postpone it for ever.
func (r *Runner) AddPeriodic(name string, interval time.Duration, work func(context.Context) error) {
	r.periodicWork[name] = work
	r.client.PeriodicJobs().Add(river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return periodicArgs{Name: name}, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}

// Insert queues a job that becomes visible when tx commits.
func (r *Runner) Insert(ctx context.Context, tx pgx.Tx, args river.JobArgs) error {
	_, err := r.client.InsertTx(ctx, tx, args, nil)
	return err
}

// Run works jobs until ctx is cancelled, then waits up to stopTimeout for the running ones.
func (r *Runner) Run(ctx context.Context) error {
	// River reconnects by itself once it has started, but fails to start while the database is unreachable.
	for {
		err := r.client.Start(ctx)
		if err == nil {
			<-r.client.Stopped()
			return nil
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(startRetryDelay):
			r.logger.WarnContext(ctx, "retrying the job client's start", "error", err)
		}
	}
}

type periodicArgs struct {
	Name string `json:"name"`
}

func (periodicArgs) Kind() string { return "periodic" }

// InsertOpts disables retries, because the next interval repeats the work.
func (periodicArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

func (r *Runner) workPeriodic(ctx context.Context, job *river.Job[periodicArgs]) error {
	work, isKnown := r.periodicWork[job.Args.Name]
	if !isKnown {
		return fmt.Errorf("unknown periodic job %q", job.Args.Name)
	}
	if err := work(ctx); err != nil {
		return fmt.Errorf("%s: %w", job.Args.Name, err)
	}
	return nil
}
