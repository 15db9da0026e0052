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
	// A lateral subquery with a LIMIT is always one index lookup for each outer row. Given a plain join and stale
	// statistics, the planner scans all of the member's rows.
	selectWithVersions := func(rowSource string) string {
		return fmt.Sprintf(`SELECT t.id, v.updated_at, v.utc_offset_seconds, t.%s FROM %s AS t, LATERAL (
			SELECT * FROM row_versions WHERE user_id = $1 AND id = t.id AND table_name = '%s' LIMIT 1
		) AS v`, strings.Join(readColumns, ", t."), rowSource, t.name)
	}
	ownRows := fmt.Sprintf("SELECT * FROM %s WHERE user_id = $1", t.name)
	return statements{
		upsert:     buildUpsert(t, writeColumns),
		deleteByID: fmt.Sprintf("DELETE FROM %s WHERE user_id = $1 AND id = ANY($2)", t.name),
		cascade:    buildCascade(t),
		selectByID: selectWithVersions("unnest($2::uuid[]) AS key, LATERAL (" + ownRows + " AND id = key LIMIT 1)"),
		selectPage: selectWithVersions("("+ownRows+" AND id >= $2 ORDER BY id LIMIT $3)") + " ORDER BY t.id",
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
