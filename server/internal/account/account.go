// Package account implements sign-up, sign-in, sessions, account settings and deletion.
//
// Every transaction that checks or changes an account's credentials first takes the lock on its e-mail address.
package account

import (
	"context"
	"crypto/rand"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"
	"github.com/riverqueue/river"

	"fretless/internal/jobs"
	"fretless/internal/mail"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
	"fretless/internal/serviceconfig"
)

const cleanUpInterval = 10 * time.Minute

// EndChatsFunc ends and detaches a user's chats inside the system transaction that removes the user or their role.
type EndChatsFunc func(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error

// Dependencies holds what a Service needs.
type Dependencies struct {
	DB            *postgres.DB
	Clock         clockwork.Clock
	Logger        *slog.Logger
	Jobs          *jobs.Runner
	Mail          *mail.Sender
	ServiceConfig *serviceconfig.Config
	TokenSecret   []byte
	EndChats      EndChatsFunc
	// PasswordHashCost is bcrypt's cost.
	PasswordHashCost int
}

// Service implements the account operations.
type Service struct {
	deps   Dependencies
	signer signer
	// store runs single statements without a transaction, and so without row-level policies.
	store *queries.Queries
	// getDecoyHash is compared when an address has no password, so that the response takes as long as for one that has.
	getDecoyHash func() ([]byte, error)
}

// NewService returns a Service and adds its jobs to deps.Jobs.
func NewService(deps Dependencies) *Service {
	service := &Service{deps: deps, signer: signer{secret: deps.TokenSecret}, store: queries.New(deps.DB.Pool)}
	service.getDecoyHash = sync.OnceValues(func() ([]byte, error) { return service.hashPassword(rand.Text()) })
	jobs.AddWorker(deps.Jobs, river.Worker[sendCodeArgs](&sendCodeWorker{service: service}))
	deps.Jobs.AddPeriodic("delete_expired_sign_in_rows", cleanUpInterval, service.deleteExpiredRows)
	return service
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	now := s.deps.Clock.Now()
	return s.store.DeleteExpiredSignInRows(ctx, queries.DeleteExpiredSignInRowsParams{
		Now: now, CodeCutoff: now.Add(-codeLifetime),
	})
}
