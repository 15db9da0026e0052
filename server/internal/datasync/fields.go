package datasync

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"fretless"
	"fretless/internal/apperror"
	"fretless/internal/text"
)

const (
	timestampLayout = "2006-01-02T15:04:05.000Z07:00"
	minYear         = 1000
	maxYear         = 9999
	maxUTCOffset    = 14 * time.Hour
)

// field is a property of a row schema other than id and updated_at.
type field struct {
	name        string
	schema      *openapi3.Schema
	isNullable  bool
	isReadOnly  bool
	isEncrypted bool
}

// loadTables completes the registry from the contract. The tables are read-only afterwards.
var loadTables = sync.OnceValues(func() ([]*table, error) {
	contract, err := openapi3.NewLoader().LoadFromData(fretless.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	tables := newRegistry()
	for _, table := range tables {
		rowSchema, ok := contract.Components.Schemas[table.schemaName]
		if !ok {
			return nil, fmt.Errorf("openapi.yaml has no schema %s", table.schemaName)
		}
		table.fields = listFields(rowSchema.Value)
		table.statements = buildStatements(table)
	}
	return tables, nil
})

func listFields(rowSchema *openapi3.Schema) []field {
	var fields []field
	for _, name := range slices.Sorted(maps.Keys(rowSchema.Properties)) {
		if name == "id" || name == "updated_at" {
			continue
		}
		property := rowSchema.Properties[name].Value
		schema := property
		// OpenAPI 3.0 adds nullable or readOnly to a referenced schema by wrapping it in allOf.
		if len(property.AllOf) == 1 {
			schema = property.AllOf[0].Value
		}
		fields = append(fields, field{
			name:        name,
			schema:      schema,
			isNullable:  property.Nullable,
			isReadOnly:  property.ReadOnly,
			isEncrypted: schema.Extensions["x-encrypted"] == true,
		})
	}
	return fields
}

// parse validates a decoded JSON value and returns it in canonical form.
func (f field) parse(value any) (any, *apperror.Error) {
	if value == nil {
		if f.isNullable || f.schema.Default != nil {
			return f.schema.Default, nil
		}
		return nil, apperror.NewValidation(f.name, "is required")
	}
	switch f.schema.Format {
	case "uuid":
		id, err := parseID(f.name, value)
		return id.String(), err
	case "date":
		date, err := parseTime(f.name, value, time.DateOnly)
		return date.Format(time.DateOnly), err
	case "date-time":
		timestamp, err := parseTime(f.name, value, time.RFC3339)
		return timestamp.UTC().Format(timestampLayout), err
	}
	value, isStorable := cleanValue(f.schema, value)
	if !isStorable {
		return nil, apperror.NewValidation(f.name, "must not contain U+0000")
	}
	if err := f.schema.VisitJSON(value); err != nil {
		// Reason describes the rule. The error's full message would quote the value.
		if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
			return nil, apperror.NewValidation(f.name, "is invalid: "+schemaError.Reason)
		}
		return nil, apperror.NewValidation(f.name, "is invalid")
	}
	return value, nil
}

// cleanValue trims the strings in value, lower-cases enum values and drops properties that schema lacks. It modifies
// arrays and objects in place.
func cleanValue(schema *openapi3.Schema, value any) (cleaned any, isStorable bool) {
	switch value := value.(type) {
	case string:
		if len(schema.Enum) > 0 {
			value = strings.ToLower(value)
		}
		return text.Trim(value), text.IsStorable(value)
	case float64:
		// -0 would give a natural key that differs from 0's, for the same stored value.
		if value == 0 {
			return 0.0, true
		}
	case []any:
		for index := 0; schema.Items != nil && index < len(value); index++ {
			if value[index], isStorable = cleanValue(schema.Items.Value, value[index]); !isStorable {
				return nil, false
			}
		}
	case map[string]any:
		for name, property := range value {
			propertySchema, isKnown := schema.Properties[name]
			if !isKnown {
				delete(value, name)
			} else if value[name], isStorable = cleanValue(propertySchema.Value, property); !isStorable {
				return nil, false
			}
		}
	}
	return value, true
}

func parseID(fieldName string, value any) (uuid.UUID, *apperror.Error) {
	encoded, _ := value.(string)
	id, err := uuid.Parse(text.Trim(encoded))
	if err != nil {
		return uuid.Nil, apperror.NewValidation(fieldName, "must be a UUID")
	}
	return id, nil
}

// parseTime returns the time to the millisecond, at the fixed UTC offset that value states.
func parseTime(fieldName string, value any, layout string) (time.Time, *apperror.Error) {
	encoded, _ := value.(string)
	parsed, err := time.ParseInLocation(layout, text.Trim(encoded), time.UTC)
	_, offsetSeconds := parsed.Zone()
	isOffsetValid := (time.Duration(offsetSeconds) * time.Second).Abs() <= maxUTCOffset
	if year := parsed.UTC().Year(); err != nil || year < minYear || year > maxYear || !isOffsetValid {
		return time.Time{}, apperror.NewValidation(fieldName, "must be a real date in the format "+layout)
	}
	return parsed.Truncate(time.Millisecond), nil
}
