package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"fretless/migrations"
)

// Migrate applies the pending migrations. Concurrent callers take turns.
func (db *DB) Migrate(ctx context.Context) error {
	provider, err := db.newMigrationProvider()
	if err != nil {
		return err
	}
	defer provider.Close()
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return db.migrateJobTables(ctx)
}

// CheckMigrations returns an error if the database lacks a migration that this build needs.
func (db *DB) CheckMigrations(ctx context.Context) error {
	provider, err := db.newMigrationProvider()
	if err != nil {
		return err
	}
	defer provider.Close()
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read migration status: %w", err)
	}
	hasPendingJobMigrations, err := db.hasPendingJobMigrations(ctx)
	if err != nil {
		return err
	}
	if hasPending || hasPendingJobMigrations {
		return errors.New("the database has pending migrations: run `fretless migrate`")
	}
	return nil
}

func (db *DB) newMigrationProvider() (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(db.Pool), migrations.Files,
		goose.WithSessionLocker(locker))
	if err != nil {
		return nil, fmt.Errorf("load migrations: %w", err)
	}
	return provider, nil
}
