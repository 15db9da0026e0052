package datasync

import (
	"fmt"
	"time"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

const maxRowsPerAccount = 200_000

var errRowLimit = apperror.New(api.ErrorCodeRowLimitReached, fmt.Sprintf("an account holds at most %d rows", maxRowsPerAccount))

// version is the state of one row: as stored, or as the ops resolved so far leave it.
type version struct {
	key       rowKey
	updatedAt time.Time
	isDeleted bool
	// naturalID is the id derived from the row's natural key, or key.id if there is none.
	naturalID uuid.UUID
	// row is the content to write. It is nil if the row is deleted or unchanged.
	row       api.Row
	isChanged bool
	// isStored is set if the row existed before these ops.
	isStored bool
}

// changeSet decides the outcome of each op in memory, so that a whole batch can be written with a few statements.
type changeSet struct {
	versions map[rowKey]*version
	// changed lists each changed version once.
	changed  []*version
	rowCount int32
	ageRule  ageRule
}

// resolve applies op to the change set if it wins. The error is set if the status is rejected.
func (c *changeSet) resolve(op operation) (api.OpStatus, *apperror.Error) {
	switch {
	case op.rejection != nil:
		return api.OpStatusRejected, op.rejection
	case op.row == nil:
		return c.resolveDelete(op), nil
	default:
		return c.resolveWrite(op)
	}
}

func (c *changeSet) resolveDelete(op operation) api.OpStatus {
	current := c.versions[op.key]
	// Deleting a row with a random id is final, so timestamps matter only for natural keys.
	if op.key.table.hasNaturalKey() && current != nil && current.updatedAt.After(op.updatedAt) {
		return api.OpStatusSuperseded
	}
	c.setVersion(op.key, op.updatedAt, nil)
	return api.OpStatusApplied
}

func (c *changeSet) resolveWrite(op operation) (api.OpStatus, *apperror.Error) {
	table := op.key.table
	if !table.hasNaturalKey() && c.isDeleted(op.key) {
		return api.OpStatusSuperseded, nil
	}
	if c.isDeleted(op.parent) {
		if !table.parent.isNullable {
			return api.OpStatusSuperseded, nil
		}
		op.row[table.parent.field] = nil
	}

	conflicts := c.listConflicts(op)
	isReplacement := false
	for _, conflict := range conflicts {
		if conflict.updatedAt.After(op.updatedAt) {
			return api.OpStatusSuperseded, nil
		}
		isReplacement = isReplacement || !conflict.isDeleted
	}
	if !isReplacement && c.rowCount >= maxRowsPerAccount {
		return api.OpStatusRejected, errRowLimit
	}
	if rejection := c.ageRule.checkWrite(op); rejection != nil {
		return api.OpStatusRejected, rejection
	}

	for _, conflict := range conflicts {
		if conflict.key != op.key && !conflict.isDeleted {
			c.setVersion(conflict.key, op.updatedAt, nil)
		}
	}
	written := c.setVersion(op.key, op.updatedAt, op.row)
	if table.hasNaturalKey() {
		written.naturalID = op.naturalID
	}
	return api.OpStatusApplied, nil
}

// listConflicts returns the versions, tombstones included, that have op's id or its natural key.
func (c *changeSet) listConflicts(op operation) []*version {
	var conflicts []*version
	if current := c.versions[op.key]; current != nil {
		conflicts = append(conflicts, current)
	}
	if op.key.table.hasNaturalKey() {
		for key, other := range c.versions {
			if key.table == op.key.table && key != op.key && other.naturalID == op.naturalID {
				conflicts = append(conflicts, other)
			}
		}
	}
	return conflicts
}

// isDeleted reports whether key has a tombstone. A row that has not arrived yet is not deleted.
func (c *changeSet) isDeleted(key rowKey) bool {
	current := c.versions[key]
	return current != nil && current.isDeleted
}

// setVersion records a write of row, or a delete if row is nil.
func (c *changeSet) setVersion(key rowKey, updatedAt time.Time, row api.Row) *version {
	current := c.versions[key]
	if current == nil {
		current = &version{key: key, naturalID: key.id, isDeleted: true}
		c.versions[key] = current
	}
	if !current.isChanged {
		current.isChanged = true
		c.changed = append(c.changed, current)
	}
	switch {
	case current.isDeleted && row != nil:
		c.rowCount++
	case !current.isDeleted && row == nil:
		c.rowCount--
	}
	// As in the upsert statement, the first write of a row fixes its created_at.
	if createdAt, ok := current.row["created_at"]; ok && row != nil {
		row["created_at"] = createdAt
	}
	current.updatedAt, current.row, current.isDeleted = updatedAt, row, row == nil
	return current
}
