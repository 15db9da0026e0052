package datasync

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/text"
)

const (
	maxOpIDBytes = 128
	// clockSkewTolerance keeps a mood written just after midnight on a slightly fast clock from being a future one.
	clockSkewTolerance = 5 * time.Minute
)

// rowKey identifies one of a member's rows.
type rowKey struct {
	table *table
	id    uuid.UUID
}

// operation is a parsed write or delete.
type operation struct {
	// opID is empty if the result is not to be remembered, as for a REST request.
	opID string
	// key.table is nil if the payload names no row.
	key       rowKey
	updatedAt time.Time
	// row holds the writable fields, and is nil for a delete.
	row       api.Row
	naturalID uuid.UUID
	// parent.table is nil if the row links to no parent.
	parent    rowKey
	rejection *apperror.Error
}

// parseSyncOp never fails: an invalid op is an operation with a rejection.
func (s *Service) parseSyncOp(userID uuid.UUID, op api.SyncOp, now time.Time) operation {
	var parsed operation
	table, isKnownTable := s.tablesByName[api.TableName(op.Table)]
	payload, isObject := decodeObject(op.Payload)
	switch {
	case !isKnownTable:
		parsed.rejection = apperror.NewValidation("table", "is not a synced table")
	case !isObject:
		parsed.rejection = errPayloadNotObject
	default:
		parsed.rejection = s.parsePayload(&parsed, userID, table, op.Op, payload, now)
	}
	if op.ID == "" || len(op.ID) > maxOpIDBytes || !text.IsStorable(op.ID) {
		parsed.rejection = apperror.NewValidation("id", fmt.Sprintf("of an op must be 1 to %d bytes of text", maxOpIDBytes))
	} else {
		parsed.opID = op.ID
	}
	return parsed
}

var errPayloadNotObject = apperror.NewValidation("payload", "must be a JSON object with no repeated name")

// parsePayload fills in as much of op as is valid, so that even a rejected op is answered with its current row.
func (s *Service) parsePayload(
	op *operation, userID uuid.UUID, table *table, kind api.SyncOpOp, payload map[string]any, now time.Time,
) *apperror.Error {
	id, err := parseID("id", payload["id"])
	if err != nil {
		return err
	}
	op.key = rowKey{table, id}
	claimedTime, err := parseTime("updated_at", payload["updated_at"], time.RFC3339)
	if err != nil {
		return err
	}
	op.updatedAt = clampTime(claimedTime, now)
	switch {
	case !kind.Valid():
		return apperror.NewValidation("op", "must be insert, update or delete")
	case table.isProfile && id != userID:
		return apperror.NewValidation("id", "of a profile must be the user id")
	case table.isProfile && kind == api.SyncOpOpDelete:
		return apperror.NewValidation("op", "cannot delete a profile; use DELETE /account")
	case kind == api.SyncOpOpDelete:
		return nil
	}

	if payload["created_at"] == nil {
		payload["created_at"] = op.updatedAt.Format(timestampLayout)
	}
	row, err := table.parseRow(payload, clampTime(claimedTime, now.Add(clockSkewTolerance)))
	if err != nil {
		return err
	}
	op.row = row
	if table.hasNaturalKey() {
		op.naturalID = table.computeNaturalID(userID, row)
	}
	if table.parent != nil {
		if parentID, isLinked := row[table.parent.field].(string); isLinked {
			op.parent = rowKey{s.tablesByName[table.parent.table], uuid.MustParse(parentID)}
		}
	}
	return nil
}

func (t *table) parseRow(payload map[string]any, writtenAt time.Time) (api.Row, *apperror.Error) {
	row := make(api.Row, len(t.fields)+2)
	for _, field := range t.fields {
		if field.isReadOnly {
			continue
		}
		value, err := field.parse(payload[field.name])
		if err != nil {
			return nil, err
		}
		row[field.name] = value
	}
	if t.checkRow != nil {
		return row, t.checkRow(row, writtenAt)
	}
	return row, nil
}

// clampTime returns the earlier of timestamp and limit, at timestamp's UTC offset.
func clampTime(timestamp, limit time.Time) time.Time {
	if timestamp.After(limit) {
		return limit.In(timestamp.Location())
	}
	return timestamp
}
