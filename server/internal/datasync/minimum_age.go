package datasync

import (
	"context"
	"fmt"
	"slices"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/serviceconfig"
)

// ageRule refuses a change to an age band under the service's minimum age. Keeping the stored band is allowed, so
// that raising the minimum does not block an existing member's other edits.
type ageRule struct {
	serviceConfig *serviceconfig.Config
	storedBand    string
}

// loadAgeRule reads the stored band only if one of operations writes the profile.
func (m *memberTx) loadAgeRule(ctx context.Context, operations []operation) (ageRule, error) {
	rule := ageRule{serviceConfig: m.serviceConfig}
	if !slices.ContainsFunc(operations, func(op operation) bool { return op.rejection == nil && op.key.table.isProfile }) {
		return rule, nil
	}
	profile, err := m.tx.GetProfile(ctx, m.userID)
	if err != nil {
		return rule, fmt.Errorf("get profile: %w", err)
	}
	rule.storedBand = profile.AgeBand
	return rule, nil
}

func (r ageRule) checkWrite(op operation) *apperror.Error {
	band, _ := op.row["age_band"].(string)
	if !op.key.table.isProfile || band == r.storedBand {
		return nil
	}
	if err := r.serviceConfig.CheckAgeBand(api.AgeBand(band)); err != nil {
		return apperror.From(err)
	}
	return nil
}
