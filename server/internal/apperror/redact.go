package apperror

import (
	"errors"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// dataExceptionClass is the SQLSTATE class whose messages quote the offending value.
const dataExceptionClass = "22"

// Redact returns err's message in a form that is safe to log.
func Redact(err error) string {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && strings.HasPrefix(pgError.Code, dataExceptionClass) {
		return strings.Replace(err.Error(), pgError.Message, "invalid data", 1)
	}
	return err.Error()
}
