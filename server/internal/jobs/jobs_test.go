package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"

	"fretless/internal/jobs"
	"fretless/internal/testdb"
)

func TestRunnerStartsOnceAnUnreachableDatabaseReturns(t *testing.T) {
	config, err := pgxpool.ParseConfig(testdb.CreateURL(t))
	require.NoError(t, err)
	var attemptCount atomic.Int64
	config.BeforeConnect = func(context.Context, *pgx.ConnConfig) error {
		if attemptCount.Add(1) == 1 {
			return errors.New("connection refused")
		}
		return nil
	}
	pool, err := pgxpool.NewWithConfig(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	runner, err := jobs.NewRunner(pool, slog.New(slog.DiscardHandler))
	require.NoError(t, err)
	var hasRun atomic.Bool
	runner.AddPeriodic("record_run", time.Hour, func(context.Context) error {
		hasRun.Store(true)
		return nil
	})

	var group sync.WaitGroup
	t.Cleanup(group.Wait)
	group.Go(func() {
		if err := runner.Run(t.Context()); err != nil {
			t.Errorf("Run returned %v", err)
		}
	})

	require.Eventually(t, hasRun.Load, time.Minute, 10*time.Millisecond)
}
