package datasync

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"fretless/internal/api"
)

// Export returns all of a member's rows by table, from one snapshot.
func (s *Service) Export(ctx context.Context, userID uuid.UUID) (map[api.TableName][]api.Row, error) {
	rowsByTable := make(map[api.TableName][]api.Row, len(s.tables))
	err := s.withSnapshot(ctx, userID, func(m *memberTx) (err error) {
		for _, table := range s.tables {
			if rowsByTable[table.name], err = m.readPage(ctx, table, uuid.Nil, maxRowsPerAccount); err != nil {
				return err
			}
		}
		return nil
	})
	return rowsByTable, err
}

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
