package datasync

import (
	"context"
	"maps"
	"time"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

// ListRows returns up to pageSize rows in id order, starting at firstID.
func (s *Service) ListRows(
	ctx context.Context, userID uuid.UUID, tableName api.TableName, firstID uuid.UUID, pageSize int,
) (page api.RowPage, err error) {
	err = s.withSnapshot(ctx, userID, func(m *memberTx) error {
		page.Items, err = m.readPage(ctx, s.tablesByName[tableName], firstID, pageSize+1)
		return err
	})
	if len(page.Items) > pageSize {
		nextID, _ := page.Items[pageSize]["id"].(string)
		page = api.RowPage{Items: page.Items[:pageSize], NextCursor: &nextID}
	}
	return page, err
}

// VisitRows calls visit for each row of a table. Each page has its own transaction, so a slow visit holds neither a
// database connection nor more than a page of rows.
func (s *Service) VisitRows(ctx context.Context, userID uuid.UUID, tableName api.TableName, visit func(api.Row) error) error {
	for firstID := uuid.Nil; ; {
		page, err := s.ListRows(ctx, userID, tableName, firstID, MaxPageSize)
		if err != nil {
			return err
		}
		for _, row := range page.Items {
			if err := visit(row); err != nil {
				return err
			}
		}
		if page.NextCursor == nil {
			return nil
		}
		firstID = uuid.MustParse(*page.NextCursor)
	}
}

// GetRow returns one row, or a not_found error.
func (s *Service) GetRow(ctx context.Context, userID uuid.UUID, tableName api.TableName, id uuid.UUID) (row api.Row, err error) {
	err = s.withSnapshot(ctx, userID, func(m *memberTx) error {
		row, err = m.readRow(ctx, rowKey{s.tablesByName[tableName], id})
		return err
	})
	return row, err
}

// CreateRow writes payload as an insert op does, supplying id and updated_at if it lacks them.
func (s *Service) CreateRow(ctx context.Context, userID uuid.UUID, tableName api.TableName, payload api.Row) (row api.Row, err error) {
	table := s.tablesByName[tableName]
	isIDOmitted := payload["id"] == nil
	if isIDOmitted {
		payload["id"] = uuid.NewString()
	}
	op := s.parseRequest(userID, table, api.SyncOpOpInsert, payload, time.UTC)
	if isIDOmitted && table.hasNaturalKey() {
		op.key.id = op.naturalID
	}
	err = s.withLock(ctx, userID, func(m *memberTx) error {
		row, err = m.applyRequest(ctx, op)
		return err
	})
	return row, err
}

// ReplaceRow writes payload over an existing row.
func (s *Service) ReplaceRow(ctx context.Context, userID uuid.UUID, tableName api.TableName, id uuid.UUID, payload api.Row) (api.Row, error) {
	return s.changeRow(ctx, userID, tableName, id, api.SyncOpOpUpdate, func(api.Row) api.Row { return payload })
}

// UpdateRow changes the fields of an existing row that patch holds.
func (s *Service) UpdateRow(ctx context.Context, userID uuid.UUID, tableName api.TableName, id uuid.UUID, patch api.Row) (api.Row, error) {
	return s.changeRow(ctx, userID, tableName, id, api.SyncOpOpUpdate, func(current api.Row) api.Row {
		delete(current, "updated_at")
		maps.Copy(current, patch)
		return current
	})
}

// DeleteRow deletes an existing row.
func (s *Service) DeleteRow(ctx context.Context, userID uuid.UUID, tableName api.TableName, id uuid.UUID) error {
	_, err := s.changeRow(ctx, userID, tableName, id, api.SyncOpOpDelete, func(api.Row) api.Row { return api.Row{} })
	return err
}

func (s *Service) changeRow(
	ctx context.Context, userID uuid.UUID, tableName api.TableName, id uuid.UUID, kind api.SyncOpOp,
	buildPayload func(current api.Row) api.Row,
) (row api.Row, err error) {
	key := rowKey{s.tablesByName[tableName], id}
	err = s.withLock(ctx, userID, func(m *memberTx) error {
		current, err := m.readRow(ctx, key)
		if err != nil {
			return err
		}
		previousTime, invalid := parseTime("updated_at", current["updated_at"], time.RFC3339)
		if invalid != nil {
			return invalid
		}
		payload := buildPayload(current)
		payload["id"] = id.String()
		row, err = m.applyRequest(ctx, s.parseRequest(userID, key.table, kind, payload, previousTime.Location()))
		return err
	})
	return row, err
}

// parseRequest builds the operation for a REST request. An omitted updated_at is the current time in defaultZone.
func (s *Service) parseRequest(userID uuid.UUID, table *table, kind api.SyncOpOp, payload api.Row, defaultZone *time.Location) operation {
	now := s.readClock()
	if payload["updated_at"] == nil {
		payload["updated_at"] = now.In(defaultZone).Format(timestampLayout)
	}
	var op operation
	op.rejection = s.parsePayload(&op, userID, table, kind, payload, now)
	return op
}

// applyRequest applies op and returns the stored row, which is nil after a delete.
func (m *memberTx) applyRequest(ctx context.Context, op operation) (api.Row, error) {
	changes, err := m.loadChangeSet(ctx, []operation{op})
	if err != nil {
		return nil, err
	}
	status, rejection := changes.resolve(op)
	if rejection != nil {
		return nil, rejection
	}
	if status == api.OpStatusSuperseded {
		return nil, apperror.New(api.ErrorCodeConflict, "the row has a newer updated_at, or it or its parent is deleted")
	}
	if err := m.writeChangeSet(ctx, changes); err != nil {
		return nil, err
	}
	rows, err := m.readRows(ctx, []rowKey{op.key})
	return rows[op.key], err
}
