package content

import (
	"fmt"
	"reflect"
	"slices"
	"strings"
	"sync"

	"go.yaml.in/yaml/v3"

	"fretless"
)

type enumSchema struct{ Enum []string }

// getContractSchemas reads the enums from the contract, since the generated types do not list their values.
var getContractSchemas = sync.OnceValue(func() map[string]enumSchema {
	var contract struct {
		Components struct{ Schemas map[string]enumSchema }
	}
	if err := yaml.Unmarshal(fretless.OpenAPI, &contract); err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	return contract.Components.Schemas
})

var separatorReplacer = strings.NewReplacer(" ", "_", "-", "_", "–", "_")

// listEnumValues returns the values of the contract's schema that has the name of T.
func listEnumValues[T ~string]() []T {
	var values []T
	for _, value := range getContractSchemas()[reflect.TypeFor[T]().Name()].Enum {
		values = append(values, T(value))
	}
	return values
}

// normaliseName makes "Low mood", "low-mood" and "low_mood" compare equal.
func normaliseName(name string) string {
	return separatorReplacer.Replace(strings.ToLower(strings.TrimSpace(name)))
}

func parseEnum[T ~string](name string) (T, error) {
	values := listEnumValues[T]()
	for _, value := range values {
		if normaliseName(string(value)) == normaliseName(name) {
			return value, nil
		}
	}
	return "", fmt.Errorf("must be one of %v, got %q", values, name)
}

func readEnum[T ~string](f field) T {
	text, ok := f.readScalar()
	value, err := parseEnum[T](text)
	if ok && err != nil {
		f.report("%v", err)
	}
	return value
}

// readEnumList reads a list without duplicates. A single value counts as a list of one.
func readEnumList[T ~string](f field, minCount int) []T {
	values := []T{}
	if !f.isPresent() && minCount == 0 {
		return values
	}
	if f.isPresent() && f.node.Kind == yaml.ScalarNode {
		return append(values, readEnum[T](f))
	}
	for _, element := range f.readList(minCount, maxListLength) {
		if value := readEnum[T](element); !slices.Contains(values, value) {
			values = append(values, value)
		}
	}
	return values
}
