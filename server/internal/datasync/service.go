// Package datasync stores members' rows. /sync and the REST routes share one path through it:
//
//	operation.go  validates a payload against the contract
//	conflicts.go  decides, in memory, which write wins
//	write.go      stores the winners and cascades deletes
//	xp.go         recomputes XP
//	read.go       reads rows back
//
// registry.go lists the tables.
package datasync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/keyring"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
	"fretless/internal/serviceconfig"
)

// Service reads and writes the synced tables.
type Service struct {
	db            *postgres.DB
	keyring       *keyring.Keyring
	clock         clockwork.Clock
	serviceConfig *serviceconfig.Config
	tables        []*table
	tablesByName  map[api.TableName]*table
}

// memberTx is a transaction on one member's rows.
type memberTx struct {
	*Service
	tx     postgres.Tx
	userID uuid.UUID
	state  queries.GetSyncStateRow
	// insertedRows holds the rows that this transaction inserted, so that they need not be read back.
	insertedRows map[rowKey]api.Row
	// staleXPPrefixes holds the first id byte of each changed row that counts toward XP.
	staleXPPrefixes map[int16]struct{}
}

// NewService returns a Service for every table in the registry.
func NewService(
	db *postgres.DB, keys *keyring.Keyring, clock clockwork.Clock, serviceConfig *serviceconfig.Config,
) (*Service, error) {
	tables, err := loadTables()
	if err != nil {
		return nil, err
	}
	tablesByName := make(map[api.TableName]*table, len(tables))
	for _, table := range tables {
		tablesByName[table.name] = table
	}
	return &Service{
		db: db, keyring: keys, clock: clock, serviceConfig: serviceConfig, tables: tables, tablesByName: tablesByName,
	}, nil
}

// ListTableNames returns the names that the row methods accept.
func (s *Service) ListTableNames() []api.TableName {
	names := make([]api.TableName, len(s.tables))
	for index, table := range s.tables {
		names[index] = table.name
	}
	return names
}

// withLock runs work while no other transaction can write the member's rows. Counter values therefore commit in
// order, and a cursor never skips one.
func (s *Service) withLock(ctx context.Context, userID uuid.UUID, work func(*memberTx) error) error {
	return s.db.WithUserTx(ctx, userID, func(tx postgres.Tx) error {
		if err := tx.LockProfile(ctx, userID); err != nil {
			return fmt.Errorf("lock profile: %w", err)
		}
		return s.runMemberTx(ctx, tx, userID, work)
	})
}

// withSnapshot runs work on a consistent, read-only view, without a lock.
func (s *Service) withSnapshot(ctx context.Context, userID uuid.UUID, work func(*memberTx) error) error {
	return s.db.WithUserSnapshot(ctx, userID, func(tx postgres.Tx) error {
		return s.runMemberTx(ctx, tx, userID, work)
	})
}

func (s *Service) runMemberTx(ctx context.Context, tx postgres.Tx, userID uuid.UUID, work func(*memberTx) error) error {
	state, err := tx.GetSyncState(ctx, userID)
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.New(api.ErrorCodeAccountDeleted, "the account was deleted")
	}
	if err != nil {
		return fmt.Errorf("get sync state: %w", err)
	}
	return work(&memberTx{
		Service: s, tx: tx, userID: userID, state: state,
		insertedRows: map[rowKey]api.Row{}, staleXPPrefixes: map[int16]struct{}{},
	})
}

func (s *Service) readClock() time.Time {
	return s.clock.Now().UTC().Truncate(time.Millisecond)
}

func (m *memberTx) getLatestCursor() cursor {
	return cursor{m.state.Epoch, m.state.Counter}
}
