package datasync

import (
	"context"
	"fmt"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

// rejectUnderageChanges rejects each operation that moves the profile to an age band under the service's minimum age.
// Keeping the stored band is allowed, so that raising the minimum does not block an existing member's other edits.
func (m *memberTx) rejectUnderageChanges(ctx context.Context, operations []operation) error {
	for index, op := range operations {
		if op.rejection != nil || !op.key.table.isProfile {
			continue
		}
		band, _ := op.row["age_band"].(string)
		refusal := m.serviceConfig.CheckAgeBand(api.AgeBand(band))
		if refusal == nil {
			continue
		}
		profile, err := m.tx.GetProfile(ctx, m.userID)
		if err != nil {
			return fmt.Errorf("get profile: %w", err)
		}
		if profile.AgeBand != band {
			operations[index].rejection = apperror.From(refusal)
		}
	}
	return nil
}
