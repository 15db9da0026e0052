// Package rekey encrypts stored text again with the first key of the keyring, so that the other keys can be retired.
// It is safe to run while instances serve, and to interrupt.
package rekey

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"fretless/internal/keyring"
	"fretless/internal/postgres"
)

const pageSize = 200

// column is a column of ciphertext in a table whose primary key is keyColumns.
type column struct {
	table      string
	name       string
	keyColumns []string
	// associatedData is the SQL for the value that the column's owner passes to Keyring.Encrypt.
	associatedData string
}

var chatColumns = []column{
	{"chat_messages", "body", []string{"session_id", "sequence"}, "uuid_send(session_id)"},
	{"chat_sessions", "close_note", []string{"id"}, "uuid_send(id)"},
}

// Run returns the number of values that it rewrote. It repeats until a pass over every column finds none under an
// old key, which shows that the old keys are no longer needed.
func Run(ctx context.Context, db *postgres.DB, keys *keyring.Keyring) (rewrittenCount int64, err error) {
	columns, err := listColumns(ctx, db)
	if err != nil {
		return 0, err
	}
	for hasStaleValues := true; hasStaleValues; {
		pass := &pass{db: db, keys: keys}
		for _, column := range columns {
			if err := pass.rewriteColumn(ctx, column); err != nil {
				return rewrittenCount, fmt.Errorf("%s.%s: %w", column.table, column.name, err)
			}
		}
		rewrittenCount += pass.rewrittenCount
		hasStaleValues = pass.staleCount > 0
	}
	return rewrittenCount, nil
}

// listColumns finds the synced tables in the catalogue, so that a new one needs no entry here.
func listColumns(ctx context.Context, db *postgres.DB) ([]column, error) {
	rows, _ := db.Pool.Query(ctx, `SELECT table_name FROM information_schema.columns
		WHERE table_schema = current_schema() AND column_name = 'free_text' ORDER BY table_name`)
	syncedColumns, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (column, error) {
		var table string
		err := row.Scan(&table)
		associatedData := "uuid_send(user_id) || uuid_send(id) || '" + table + "'::bytea"
		return column{table, "free_text", []string{"user_id", "id"}, associatedData}, err
	})
	return slices.Concat(syncedColumns, chatColumns), err
}

type pass struct {
	db             *postgres.DB
	keys           *keyring.Keyring
	staleCount     int
	rewrittenCount int64
}

func (p *pass) rewriteColumn(ctx context.Context, column column) error {
	var lastKey []any
	for {
		rows, _ := p.db.Pool.Query(ctx, column.formatSelect(lastKey != nil), lastKey...)
		page, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) ([]any, error) { return row.Values() })
		if err != nil || len(page) == 0 {
			return err
		}
		updates := &pgx.Batch{}
		for _, values := range page {
			ciphertext, associatedData := values[0].([]byte), values[1].([]byte)
			lastKey = values[2:]
			replacement, err := p.keys.Reencrypt(ciphertext, associatedData)
			if err != nil {
				return err
			}
			if replacement != nil {
				p.queueUpdate(updates, column, append(slices.Clone(lastKey), ciphertext, replacement))
			}
		}
		if err := p.db.Pool.SendBatch(ctx, updates).Close(); err != nil {
			return err
		}
	}
}

func (p *pass) queueUpdate(updates *pgx.Batch, column column, arguments []any) {
	p.staleCount++
	updates.Queue(column.formatUpdate(), arguments...).Exec(func(tag pgconn.CommandTag) error {
		p.rewrittenCount += tag.RowsAffected()
		return nil
	})
}

// formatSelect returns the query for a page. If isAfterKey, its parameters are the previous page's last key.
func (c column) formatSelect(isAfterKey bool) string {
	key, parameters := c.formatKey()
	condition := c.name + " IS NOT NULL"
	if isAfterKey {
		condition += fmt.Sprintf(" AND (%s) > (%s)", key, parameters)
	}
	return fmt.Sprintf("SELECT %s, %s, %s FROM %s WHERE %s ORDER BY %s LIMIT %d",
		c.name, c.associatedData, key, c.table, condition, key, pageSize)
}

// formatUpdate returns a statement whose parameters are a key, the old ciphertext and the new one. It skips a row that
// has changed or is locked, so it can neither overwrite an edit nor deadlock with one; the next pass reads it again.
func (c column) formatUpdate() string {
	key, parameters := c.formatKey()
	return fmt.Sprintf(`UPDATE %[1]s SET %[2]s = $%[6]d WHERE (%[3]s) IN (
		SELECT %[3]s FROM %[1]s WHERE (%[3]s) = (%[4]s) AND %[2]s = $%[5]d FOR NO KEY UPDATE SKIP LOCKED)`,
		c.table, c.name, key, parameters, len(c.keyColumns)+1, len(c.keyColumns)+2)
}

func (c column) formatKey() (columns, parameters string) {
	placeholders := make([]string, len(c.keyColumns))
	for index := range placeholders {
		placeholders[index] = fmt.Sprintf("$%d", index+1)
	}
	return strings.Join(c.keyColumns, ", "), strings.Join(placeholders, ", ")
}
