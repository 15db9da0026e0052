package datasync

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

var errRowNotFound = apperror.New(api.ErrorCodeNotFound, "no such row")

// readRows returns those of keys that exist, with one statement for each table in one round trip.
func (m *memberTx) readRows(ctx context.Context, keys []rowKey) (map[rowKey]api.Row, error) {
	idsByTable := map[*table][]uuid.UUID{}
	rows := make(map[rowKey]api.Row, len(keys))
	for _, key := range keys {
		if row, isInserted := m.insertedRows[key]; isInserted {
			rows[key] = row
		} else {
			idsByTable[key.table] = append(idsByTable[key.table], key.id)
		}
	}
	if len(idsByTable) == 0 {
		return rows, nil
	}
	var batch pgx.Batch
	for table, ids := range idsByTable {
		batch.Queue(table.statements.selectByID, m.userID, ids).Query(func(results pgx.Rows) error {
			for results.Next() {
				key, row, err := m.scanRow(table, results)
				if err != nil {
					return err
				}
				rows[key] = row
			}
			return results.Err()
		})
	}
	if err := m.tx.SendBatch(ctx, &batch).Close(); err != nil {
		return nil, fmt.Errorf("read rows: %w", err)
	}
	return rows, nil
}

func (m *memberTx) readRow(ctx context.Context, key rowKey) (api.Row, error) {
	rows, err := m.readRows(ctx, []rowKey{key})
	if err != nil {
		return nil, err
	}
	if rows[key] == nil {
		return nil, errRowNotFound
	}
	return rows[key], nil
}

// readPage returns up to rowLimit rows in id order, starting at firstID.
func (m *memberTx) readPage(ctx context.Context, table *table, firstID uuid.UUID, rowLimit int) ([]api.Row, error) {
	results, _ := m.tx.Query(ctx, table.statements.selectPage, m.userID, firstID, rowLimit)
	rows, err := pgx.CollectRows(results, func(result pgx.CollectableRow) (api.Row, error) {
		_, row, err := m.scanRow(table, result)
		return row, err
	})
	if err != nil {
		return nil, fmt.Errorf("list %s: %w", table.name, err)
	}
	return rows, nil
}
