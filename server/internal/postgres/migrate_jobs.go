package postgres

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
)

// migrateJobTables applies River's migrations, which goose does not manage. River takes no lock of its own.
func (db *DB) migrateJobTables(ctx context.Context) error {
	migrator, err := db.newJobMigrator()
	if err != nil {
		return err
	}
	// The lock has its own connection, so that the migrator can use a pool of any size. Closing it releases the lock.
	connection, err := pgx.ConnectConfig(ctx, db.Pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the job migration lock: %w", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext('river_migration'))"); err != nil {
		return fmt.Errorf("lock job migrations: %w", err)
	}
	if _, err := migrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply job migrations: %w", err)
	}
	return nil
}

func (db *DB) hasPendingJobMigrations(ctx context.Context) (bool, error) {
	migrator, err := db.newJobMigrator()
	if err != nil {
		return false, err
	}
	result, err := migrator.Validate(ctx, nil)
	if err != nil {
		return false, fmt.Errorf("read job migration status: %w", err)
	}
	return !result.OK, nil
}

func (db *DB) newJobMigrator() (*rivermigrate.Migrator[pgx.Tx], error) {
	return rivermigrate.New(riverpgxv5.New(db.Pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
}
