package datasync

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
	"fretless/internal/postgres/queries"
)

// writeChangeSet stores the changed rows and what follows from them. Each changed row takes its own counter value.
func (m *memberTx) writeChangeSet(ctx context.Context, changes *changeSet) error {
	if len(changes.changed) == 0 {
		return nil
	}
	m.state.RowCount = changes.rowCount
	versions := queries.UpsertRowVersionsParams{UserID: m.userID}
	records := map[*table][]any{}
	deletedIDs := map[*table][]uuid.UUID{}
	for _, changed := range changes.changed {
		table := changed.key.table
		m.markXPStale(changed.key)
		if changed.isDeleted {
			deletedIDs[table] = append(deletedIDs[table], changed.key.id)
			m.appendVersion(&versions, changed, 0)
			continue
		}
		changed.row["id"], changed.row["updated_at"] = changed.key.id.String(), changed.updatedAt.Format(timestampLayout)
		record, freeTextBytes, err := m.encodeRecord(changed.key, changed.row)
		if err != nil {
			return err
		}
		records[table] = append(records[table], record)
		m.appendVersion(&versions, changed, freeTextBytes)
		if !changed.isStored {
			m.insertedRows[changed.key] = changed.row
		}
	}

	if err := m.writeRecords(ctx, records, deletedIDs); err != nil {
		return err
	}
	if err := m.tx.UpsertRowVersions(ctx, versions); err != nil {
		return fmt.Errorf("upsert row versions: %w", err)
	}
	if err := m.cascadeDeletes(ctx, deletedIDs); err != nil {
		return err
	}
	if err := m.recomputeXP(ctx); err != nil {
		return err
	}
	return m.tx.UpdateSyncCounter(ctx, queries.UpdateSyncCounterParams{
		UserID: m.userID, Counter: m.state.Counter, RowCount: m.state.RowCount,
	})
}

func (m *memberTx) appendVersion(params *queries.UpsertRowVersionsParams, changed *version, freeTextBytes int32) {
	m.state.Counter++
	_, utcOffsetSeconds := changed.updatedAt.Zone()
	naturalID := changed.naturalID
	if naturalID == changed.key.id {
		naturalID = uuid.Nil
	}
	params.TableNames = append(params.TableNames, string(changed.key.table.name))
	params.Ids = append(params.Ids, changed.key.id)
	params.Counters = append(params.Counters, m.state.Counter)
	params.UpdatedAts = append(params.UpdatedAts, changed.updatedAt)
	params.UtcOffsetsSeconds = append(params.UtcOffsetsSeconds, int32(utcOffsetSeconds))
	params.FreeTextBytes = append(params.FreeTextBytes, freeTextBytes)
	params.IsDeleted = append(params.IsDeleted, changed.isDeleted)
	params.NaturalIds = append(params.NaturalIds, naturalID)
}

// writeRecords sends at most two statements for each table, in one round trip.
func (m *memberTx) writeRecords(ctx context.Context, records map[*table][]any, deletedIDs map[*table][]uuid.UUID) error {
	var batch pgx.Batch
	// Deletes come first, because a replaced row holds its natural key until it is gone.
	for table, ids := range deletedIDs {
		batch.Queue(table.statements.deleteByID, m.userID, ids)
	}
	for table, tableRecords := range records {
		encodedRecords, err := encodeRows(tableRecords, len(tableRecords))
		if err != nil {
			return fmt.Errorf("encode records of %s: %w", table.name, err)
		}
		batch.Queue(table.statements.upsert, m.userID, encodedRecords)
	}
	if err := m.tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("write rows: %w", err)
	}
	return nil
}

// cascadeDeletes deletes or unlinks the children of deleted rows.
func (m *memberTx) cascadeDeletes(ctx context.Context, deletedIDs map[*table][]uuid.UUID) error {
	for _, child := range m.tables {
		if child.parent == nil {
			continue
		}
		parentIDs := deletedIDs[m.tablesByName[child.parent.table]]
		if len(parentIDs) == 0 {
			continue
		}
		results, _ := m.tx.Query(ctx, child.statements.cascade, m.userID, parentIDs)
		childIDs, err := pgx.CollectRows(results, pgx.RowTo[uuid.UUID])
		if err != nil {
			return fmt.Errorf("cascade to %s: %w", child.name, err)
		}
		for _, id := range childIDs {
			delete(m.insertedRows, rowKey{child, id})
			m.markXPStale(rowKey{child, id})
		}
		if err := m.advanceVersions(ctx, child.name, childIDs, !child.parent.isNullable); err != nil {
			return err
		}
	}
	return nil
}

// advanceVersions publishes a change that the server made. It leaves updated_at alone, so that the change never beats
// an edit still queued on a device.
func (m *memberTx) advanceVersions(ctx context.Context, tableName api.TableName, ids []uuid.UUID, isDeleted bool) error {
	if len(ids) == 0 {
		return nil
	}
	err := m.tx.AdvanceRowVersions(ctx, queries.AdvanceRowVersionsParams{
		UserID: m.userID, TableName: string(tableName), Ids: ids, PreviousCounter: m.state.Counter, IsDeleted: isDeleted,
	})
	if err != nil {
		return fmt.Errorf("advance versions of %s: %w", tableName, err)
	}
	m.state.Counter += int64(len(ids))
	if isDeleted {
		m.state.RowCount -= int32(len(ids))
	}
	return nil
}
