package datasync

import (
	"context"
	"encoding/json"
	"fmt"

	"fretless/internal/api"
	"fretless/internal/postgres/queries"
)

// applyOperations resolves operations in order, writes the outcome, and returns a result for each, without its ID.
// The member must be locked.
func (m *memberTx) applyOperations(ctx context.Context, operations []operation) ([]api.OpResult, error) {
	knownResults, err := m.loadOpResults(ctx, operations)
	if err != nil {
		return nil, err
	}
	changes, err := m.loadChangeSet(ctx, operations)
	if err != nil {
		return nil, err
	}

	results := make([]api.OpResult, len(operations))
	newResults := map[string]api.OpResult{}
	for index, op := range operations {
		result, isReplay := knownResults[op.opID]
		if !isReplay {
			status, rejection := changes.resolve(op)
			result = api.OpResult{Status: status}
			if rejection != nil {
				result.Error = new(rejection.ToAPI())
			}
			if op.opID != "" {
				knownResults[op.opID], newResults[op.opID] = result, result
			}
		}
		results[index] = result
	}

	if err := m.writeChangeSet(ctx, changes); err != nil {
		return nil, err
	}
	return results, m.saveOpResults(ctx, newResults)
}

// loadChangeSet reads the stored version of every row that can decide the outcome of operations.
func (m *memberTx) loadChangeSet(ctx context.Context, operations []operation) (*changeSet, error) {
	params := queries.ListRowVersionsParams{UserID: m.userID}
	for _, op := range operations {
		if op.rejection != nil {
			continue
		}
		params.Ids = append(params.Ids, op.key.id)
		if op.parent.table != nil {
			params.Ids = append(params.Ids, op.parent.id)
		}
		if op.row != nil && op.key.table.hasNaturalKey() {
			params.Ids = append(params.Ids, op.naturalID)
			params.NaturalIds = append(params.NaturalIds, op.naturalID)
		}
	}
	storedVersions, err := m.tx.ListRowVersions(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list row versions: %w", err)
	}
	changes := &changeSet{versions: make(map[rowKey]*version, len(operations)), rowCount: m.state.RowCount}
	if changes.ageRule, err = m.loadAgeRule(ctx, operations); err != nil {
		return nil, err
	}
	for _, stored := range storedVersions {
		key := rowKey{m.tablesByName[api.TableName(stored.TableName)], stored.ID}
		naturalID := stored.ID
		if stored.NaturalID != nil {
			naturalID = *stored.NaturalID
		}
		changes.versions[key] = &version{
			key: key, updatedAt: stored.UpdatedAt, naturalID: naturalID, isDeleted: stored.IsDeleted, isStored: !stored.IsDeleted,
		}
	}
	return changes, nil
}

func (m *memberTx) loadOpResults(ctx context.Context, operations []operation) (map[string]api.OpResult, error) {
	opIDs := make([]string, len(operations))
	for index, op := range operations {
		opIDs[index] = op.opID
	}
	storedResults, err := m.tx.ListOpResults(ctx, queries.ListOpResultsParams{UserID: m.userID, OpIds: opIDs})
	if err != nil {
		return nil, fmt.Errorf("list op results: %w", err)
	}
	results := make(map[string]api.OpResult, len(operations))
	for _, stored := range storedResults {
		result := api.OpResult{Status: api.OpStatus(stored.Status)}
		if stored.Error != nil {
			if err := json.Unmarshal(stored.Error, &result.Error); err != nil {
				return nil, fmt.Errorf("decode op result: %w", err)
			}
		}
		results[stored.OpID] = result
	}
	return results, nil
}

func (m *memberTx) saveOpResults(ctx context.Context, results map[string]api.OpResult) error {
	if len(results) == 0 {
		return nil
	}
	params := queries.InsertOpResultsParams{UserID: m.userID, ReceivedAt: m.readClock()}
	for opID, result := range results {
		var encodedError []byte
		if result.Error != nil {
			var err error
			if encodedError, err = json.Marshal(result.Error); err != nil {
				return fmt.Errorf("encode op result: %w", err)
			}
		}
		params.OpIds = append(params.OpIds, opID)
		params.Statuses = append(params.Statuses, string(result.Status))
		params.Errors = append(params.Errors, encodedError)
	}
	if err := m.tx.InsertOpResults(ctx, params); err != nil {
		return fmt.Errorf("insert op results: %w", err)
	}
	return nil
}
