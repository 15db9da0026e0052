package datasync

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/postgres/queries"
)

const (
	// MaxPageSize is the most rows in a sync response or a REST list.
	MaxPageSize = 500
	// maxPageTextBytes ends a page of long journal entries early, so that it can arrive over a weak connection.
	maxPageTextBytes = 1 << 20
)

// Sync applies the ops of a request from DecodeSyncRequest in order, in one transaction, and returns the next page of
// changes.
func (s *Service) Sync(ctx context.Context, userID uuid.UUID, request api.SyncRequest) (api.SyncResponse, error) {
	since, err := parseCursor(request.SyncCursor)
	if err != nil {
		return api.SyncResponse{}, err
	}
	now := s.readClock()
	operations := make([]operation, len(request.Ops))
	for index, op := range request.Ops {
		operations[index] = s.parseSyncOp(userID, op, now)
	}

	response := api.SyncResponse{Results: []api.OpResult{}, Changes: []api.Change{}, ServerTime: now}
	runTx := s.withLock
	if len(operations) == 0 {
		runTx = s.withSnapshot
	}
	err = runTx(ctx, userID, func(m *memberTx) error {
		if response.IsReset = since.isStale(m.getLatestCursor()); response.IsReset {
			since = cursor{}
		}
		if len(operations) > 0 {
			if response.Results, err = m.applyOperations(ctx, operations); err != nil {
				return err
			}
		}
		return m.pullChanges(ctx, since, operations, &response)
	})
	if err != nil {
		return api.SyncResponse{}, err
	}
	for index, op := range request.Ops {
		response.Results[index].ID = op.ID
	}
	return response, nil
}

// pullChanges adds to response a page of the rows changed after since, and the current row of each operation.
func (m *memberTx) pullChanges(ctx context.Context, since cursor, operations []operation, response *api.SyncResponse) error {
	latest := m.getLatestCursor()
	keys, next, err := m.listChangedKeys(ctx, since, MaxPageSize-len(operations))
	if err != nil {
		return err
	}
	response.SyncCursor, response.HasMore = next.String(), next != latest
	for _, op := range operations {
		if op.key.table != nil {
			keys = append(keys, op.key)
		}
	}
	keys = removeDuplicates(keys)
	rows, err := m.readRows(ctx, keys)
	if err != nil {
		return err
	}
	for _, key := range keys {
		change := api.Change{Table: key.table.name, ID: key.id}
		if row, exists := rows[key]; exists {
			change.Row = row
		}
		response.Changes = append(response.Changes, change)
	}
	return nil
}

// listChangedKeys returns up to rowLimit rows changed after since, oldest first, and the cursor that follows them.
func (m *memberTx) listChangedKeys(ctx context.Context, since cursor, rowLimit int) ([]rowKey, cursor, error) {
	next := m.getLatestCursor()
	if since == next {
		return nil, next, nil
	}
	changedRows, err := m.tx.ListChangedRows(ctx, queries.ListChangedRowsParams{
		UserID: m.userID, AfterCounter: since.counter, RowLimit: int32(rowLimit),
	})
	if err != nil {
		return nil, next, fmt.Errorf("list changed rows: %w", err)
	}
	keys := make([]rowKey, 0, len(changedRows))
	var textBytes int32
	for _, changed := range changedRows {
		keys = append(keys, rowKey{m.tablesByName[api.TableName(changed.TableName)], changed.ID})
		next.counter = changed.Counter
		if textBytes += changed.FreeTextBytes; textBytes >= maxPageTextBytes {
			break
		}
	}
	return keys, next, nil
}

func removeDuplicates(keys []rowKey) []rowKey {
	isSeen := make(map[rowKey]bool, len(keys))
	unique := keys[:0]
	for _, key := range keys {
		if !isSeen[key] {
			isSeen[key] = true
			unique = append(unique, key)
		}
	}
	return unique
}
