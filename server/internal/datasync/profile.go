package datasync

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"fretless/internal/api"
)

// GetProfile returns the profile of a member or a counsellor.
func (s *Service) GetProfile(ctx context.Context, userID uuid.UUID) (api.Profile, error) {
	var profile api.Profile
	row, err := s.GetRow(ctx, userID, api.TableNameProfiles, userID)
	if err != nil {
		return profile, err
	}
	encoded, err := json.Marshal(row)
	if err != nil {
		return profile, fmt.Errorf("encode profile: %w", err)
	}
	err = json.Unmarshal(encoded, &profile)
	return profile, err
}
