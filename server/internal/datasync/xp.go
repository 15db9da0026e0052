package datasync

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"fretless/internal/api"
	"fretless/internal/postgres/queries"
)

const xpPerGoalCheck = 10

// markXPStale records that the subtotal which covers a changed row must be recomputed.
func (m *memberTx) markXPStale(key rowKey) {
	if key.table.affectsXP {
		m.staleXPPrefixes[int16(key.id[0])] = struct{}{}
	}
}

// recomputeXP derives each stale subtotal from its rows, and the profile's XP from the subtotals. Nothing is
// incremented, so no replay can count twice, and a write reads a 256th of the member's history.
func (m *memberTx) recomputeXP(ctx context.Context) error {
	if len(m.staleXPPrefixes) == 0 {
		return nil
	}
	err := m.tx.RecomputeXPSubtotals(ctx, queries.RecomputeXPSubtotalsParams{
		UserID: m.userID, IDPrefixes: slices.Collect(maps.Keys(m.staleXPPrefixes)), XPPerGoalCheck: xpPerGoalCheck,
	})
	if err != nil {
		return fmt.Errorf("recompute XP subtotals: %w", err)
	}
	changedIDs, err := m.tx.RecomputeXP(ctx, m.userID)
	if err != nil {
		return fmt.Errorf("recompute XP: %w", err)
	}
	return m.advanceVersions(ctx, api.TableNameProfiles, changedIDs, false)
}
