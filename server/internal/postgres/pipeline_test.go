package postgres_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fretless/internal/postgres"
	"fretless/internal/testdb"
)

func queryPipeline(pipeline *postgres.Pipeline, userID uuid.UUID, sql string, args ...any) (value string, err error) {
	err = pipeline.Run(postgres.Statement{UserID: userID, SQL: sql, Args: args, Scan: func(rows pgx.Rows) (err error) {
		value, err = pgx.CollectOneRow(rows, pgx.RowTo[string])
		return err
	}})
	return value, err
}

func TestPipelineRunsEachConcurrentStatementAsItsOwnUser(t *testing.T) {
	t.Parallel()
	pipeline := postgres.NewPipeline(testdb.Open(t, testdb.CreateURL(t)), 0)
	var group sync.WaitGroup
	for range 300 {
		group.Go(func() {
			userID := uuid.New()
			identity, err := queryPipeline(pipeline, userID, "SELECT current_user || ' ' || current_user_id()")
			assert.NoError(t, err)
			assert.Equal(t, "fretless_user "+userID.String(), identity)
		})
	}
	group.Wait()
}

func TestPipelineFailsOnlyTheStatementThatIsAtFault(t *testing.T) {
	t.Parallel()
	pipeline := postgres.NewPipeline(testdb.Open(t, testdb.CreateURL(t)), 0)
	var group sync.WaitGroup
	for index := range 40 {
		group.Go(func() {
			divisor := index % 2
			quotient, err := queryPipeline(pipeline, uuid.New(), "SELECT (7 / $1::integer)::text", divisor)
			if divisor == 0 {
				assert.ErrorContains(t, err, "division by zero")
			} else if assert.NoError(t, err) {
				assert.Equal(t, "7", quotient)
			}
		})
	}
	group.Wait()
}

func TestPipelineLeavesNoUserOnItsConnection(t *testing.T) {
	t.Parallel()
	db := testdb.Open(t, testdb.CreateURL(t))
	usedBackend, err := queryPipeline(postgres.NewPipeline(db, 0), uuid.New(), "SELECT pg_backend_pid()::text")
	require.NoError(t, err)

	var backend string
	var isReset bool
	require.NoError(t, db.Pool.QueryRow(t.Context(),
		"SELECT pg_backend_pid()::text, current_user = session_user AND current_user_id() IS NULL").Scan(&backend, &isReset))
	assert.Equal(t, usedBackend, backend)
	assert.True(t, isReset)
}
