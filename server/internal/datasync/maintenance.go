package datasync

import (
	"context"
	"fmt"
	"time"

	"fretless/internal/postgres"
)

// opResultRetention is twice the longest time that a device can stay offline and signed in. An op replayed later
// than that is resolved again by its timestamp.
const opResultRetention = 180 * 24 * time.Hour

// DeleteExpiredOpResults forgets the op ids received more than opResultRetention ago.
func (s *Service) DeleteExpiredOpResults(ctx context.Context) error {
	return s.db.WithSystemTx(ctx, func(tx postgres.Tx) error {
		return tx.DeleteOpResultsBefore(ctx, s.clock.Now().Add(-opResultRetention))
	})
}

// FinishRestore prepares a database restored from a backup. The new epoch makes devices upload what the backup
// lacks, and all sign-in sessions and codes end because the backup may hold some that were revoked or used since.
func FinishRestore(ctx context.Context, db *postgres.DB) error {
	return db.WithSystemTx(ctx, func(tx postgres.Tx) error {
		if err := tx.ResetSyncEpoch(ctx); err != nil {
			return fmt.Errorf("reset sync epoch: %w", err)
		}
		if err := tx.DeleteAllCodes(ctx); err != nil {
			return fmt.Errorf("delete one-time codes: %w", err)
		}
		return tx.DeleteAllSignInSessions(ctx)
	})
}
