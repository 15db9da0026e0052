package apperror_test

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"

	"fretless/internal/apperror"
)

func TestRedactRemovesTheValueFromADataException(t *testing.T) {
	cause := &pgconn.PgError{Severity: "ERROR", Code: "22P02", Message: `invalid input syntax for type uuid: "private"`}

	require.Equal(t, "write rows: ERROR: invalid data (SQLSTATE 22P02)", apperror.Redact(fmt.Errorf("write rows: %w", cause)))
}
