package datasync

import (
	"encoding/hex"
	"fmt"
	"slices"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
)

func (t *table) hasFreeText() bool {
	return slices.ContainsFunc(t.fields, func(f field) bool { return f.isEncrypted })
}

// encodeRecord converts row to the JSON object that the upsert statement reads, with its free text encrypted.
func (m *memberTx) encodeRecord(key rowKey, row api.Row) (record map[string]any, freeTextBytes int32, err error) {
	record = map[string]any{"id": row["id"]}
	freeText := map[string]any{}
	for _, field := range key.table.fields {
		if field.isEncrypted {
			freeText[field.name] = row[field.name]
		} else if !field.isReadOnly {
			record[field.name] = row[field.name]
		}
	}
	if len(freeText) == 0 {
		return record, 0, nil
	}
	plaintext, err := json.Marshal(freeText)
	if err != nil {
		return nil, 0, fmt.Errorf("encode free text of %s: %w", key.table.name, err)
	}
	// PostgreSQL reads a bytea from JSON in its hex format.
	record[freeTextColumn] = `\x` + hex.EncodeToString(m.keyring.Encrypt(plaintext, m.formatAssociatedData(key)))
	return record, int32(len(plaintext)), nil
}

// scanRow reads one result of selectByID or selectPage, and decrypts its free text.
func (m *memberTx) scanRow(table *table, result pgx.CollectableRow) (rowKey, api.Row, error) {
	key := rowKey{table: table}
	var updatedAt time.Time
	var utcOffsetSeconds int
	var ciphertext []byte
	values := make([]any, len(table.fields))
	targets := []any{(*[16]byte)(&key.id), &updatedAt, &utcOffsetSeconds}
	for index, field := range table.fields {
		if !field.isEncrypted {
			targets = append(targets, &values[index])
		}
	}
	if table.hasFreeText() {
		targets = append(targets, &ciphertext)
	}
	if err := result.Scan(targets...); err != nil {
		return key, nil, fmt.Errorf("scan %s: %w", table.name, err)
	}

	row := make(api.Row, len(table.fields)+2)
	row["id"] = key.id.String()
	row["updated_at"] = updatedAt.In(time.FixedZone("", utcOffsetSeconds)).Format(timestampLayout)
	for index, field := range table.fields {
		row[field.name] = formatColumn(field, values[index])
	}
	if ciphertext == nil {
		return key, row, nil
	}
	plaintext, err := m.keyring.Decrypt(ciphertext, m.formatAssociatedData(key))
	if err != nil {
		return key, nil, fmt.Errorf("decrypt %s: %w", table.name, err)
	}
	return key, row, json.Unmarshal(plaintext, &row)
}

// formatColumn converts a value from pgx to its form in the contract.
func formatColumn(field field, value any) any {
	switch value := value.(type) {
	case [16]byte:
		return uuid.UUID(value).String()
	case time.Time:
		if field.schema.Format == "date" {
			return value.Format(time.DateOnly)
		}
		return value.UTC().Format(timestampLayout)
	default:
		return value
	}
}

// formatAssociatedData ties a ciphertext to its member, row and table.
func (m *memberTx) formatAssociatedData(key rowKey) []byte {
	return slices.Concat(m.userID[:], key.id[:], []byte(key.table.name))
}
