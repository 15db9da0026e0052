package datasync

import (
	"fmt"
	"strings"
)

const freeTextColumn = "free_text"

// statements is the SQL for one table. Every identifier in it comes from the registry or the contract, and $1 is
// always the user id.
type statements struct {
	// upsert writes the JSON array of records $2.
	upsert string
	// deleteByID deletes the rows whose ids are in $2.
	deleteByID string
	// cascade deletes or unlinks the children of the parents in $2, and returns their ids.
	cascade string
	// selectByID reads the rows whose ids are in $2.
	selectByID string
	// selectPage reads up to $3 rows in id order, starting at id $2.
	selectPage string
}

func buildStatements(t *table) statements {
	var readColumns, writeColumns []string
	for _, field := range t.fields {
		if field.isEncrypted {
			continue
		}
		readColumns = append(readColumns, field.name)
		if !field.isReadOnly {
			writeColumns = append(writeColumns, field.name)
		}
	}
	if t.hasFreeText() {
		readColumns = append(readColumns, freeTextColumn)
		writeColumns = append(writeColumns, freeTextColumn)
	}
	selectRows := fmt.Sprintf(`SELECT t.id, v.updated_at, v.utc_offset_seconds, t.%[2]s FROM %[1]s AS t
		JOIN row_versions AS v ON v.user_id = t.user_id AND v.id = t.id AND v.table_name = '%[1]s'
		WHERE t.user_id = $1`, t.name, strings.Join(readColumns, ", t."))
	return statements{
		upsert:     buildUpsert(t, writeColumns),
		deleteByID: fmt.Sprintf("DELETE FROM %s WHERE user_id = $1 AND id = ANY($2)", t.name),
		cascade:    buildCascade(t),
		selectByID: selectRows + " AND t.id = ANY($2)",
		selectPage: selectRows + " AND t.id >= $2 ORDER BY t.id LIMIT $3",
	}
}

func buildUpsert(t *table, columns []string) string {
	var assignments []string
	for _, column := range columns {
		if column != "created_at" {
			assignments = append(assignments, column+" = excluded."+column)
		}
	}
	records := fmt.Sprintf("json_populate_recordset(NULL::%s, $2)", t.name)
	if t.isProfile {
		return fmt.Sprintf("UPDATE %[1]s SET %[2]s FROM %[3]s AS excluded WHERE %[1]s.id = $1",
			t.name, strings.Join(assignments, ", "), records)
	}
	return fmt.Sprintf(`INSERT INTO %[1]s (user_id, id, %[2]s) SELECT $1, id, %[2]s FROM %[3]s
		ON CONFLICT (user_id, id) DO UPDATE SET %[4]s`,
		t.name, strings.Join(columns, ", "), records, strings.Join(assignments, ", "))
}

func buildCascade(t *table) string {
	if t.parent == nil {
		return ""
	}
	action := fmt.Sprintf("DELETE FROM %s", t.name)
	if t.parent.isNullable {
		action = fmt.Sprintf("UPDATE %s SET %s = NULL", t.name, t.parent.field)
	}
	return fmt.Sprintf("%s WHERE user_id = $1 AND %s = ANY($2) RETURNING id", action, t.parent.field)
}
