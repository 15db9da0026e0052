package content

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"go.yaml.in/yaml/v3"
)

// field is a YAML value with the location that a Problem needs. Decoding into structs would lose that location.
// Each read method reports an absent or invalid value and returns the zero value, so that parsing continues.
type field struct {
	loader *loader
	file   string
	path   string
	line   int
	node   *yaml.Node // nil when the field is absent
}

// mapping tracks which keys were read, so that a misspelt key is reported instead of ignored.
type mapping struct {
	field
	children   map[string]field
	unreadKeys []string
}

func (f field) report(format string, arguments ...any) {
	f.loader.report(Problem{File: f.file, Line: f.line, Field: f.path, Message: fmt.Sprintf(format, arguments...)})
}

func (f field) createChild(path string, node *yaml.Node) field {
	child := field{loader: f.loader, file: f.file, path: path, line: node.Line, node: node}
	if node.Kind == yaml.AliasNode {
		child.node = node.Alias
	}
	return child
}

func (f field) isPresent() bool {
	if f.node == nil {
		return false
	}
	return f.node.Kind != yaml.ScalarNode || (f.node.Tag != "!!null" && strings.TrimSpace(f.node.Value) != "")
}

func (f field) requireKind(kind yaml.Kind, description string) bool {
	switch {
	case !f.isPresent():
		f.report("is required")
	case f.node.Kind != kind:
		f.report("must be %s", description)
	default:
		return true
	}
	return false
}

func (f field) readScalar() (string, bool) {
	if !f.requireKind(yaml.ScalarNode, "a single value; put it in quotes if it has a colon or brackets") {
		return "", false
	}
	if strings.ContainsRune(f.node.Value, 0) {
		f.report("must not contain U+0000")
		return "", false
	}
	return strings.TrimSpace(f.node.Value), true
}

func (f field) readText(maxLength int) string {
	text, _ := f.readScalar()
	f.validateLength(text, maxLength)
	return text
}

func (f field) validateLength(text string, maxLength int) {
	if length := utf8.RuneCountInString(text); length > maxLength {
		f.report("has %d characters; the maximum is %d", length, maxLength)
	}
}

func (f field) readInteger(minimum, maximum int) int {
	text, ok := f.readScalar()
	if !ok {
		return 0
	}
	value, err := strconv.Atoi(text)
	if err != nil || value < minimum || value > maximum {
		f.report("must be a whole number from %d to %d, got %q", minimum, maximum, text)
		return 0
	}
	return value
}

func (f field) readList(minCount, maxCount int) []field {
	if !f.requireKind(yaml.SequenceNode, "a list") {
		return nil
	}
	if count := len(f.node.Content); count < minCount || count > maxCount {
		f.report("must have %d to %d entries, got %d", minCount, maxCount, count)
		return nil
	}
	elements := make([]field, len(f.node.Content))
	for index, node := range f.node.Content {
		elements[index] = f.createChild(fmt.Sprintf("%s[%d]", f.path, index), node)
	}
	return elements
}

// readMapping calls read with the field's keys, then reports each key that read did not use.
func (f field) readMapping(read func(*mapping)) {
	if !f.requireKind(yaml.MappingNode, `a set of "name: value" fields`) {
		return
	}
	fields := &mapping{field: f, children: map[string]field{}}
	for pair := range slices.Chunk(f.node.Content, 2) {
		key := normaliseName(pair[0].Value)
		child := f.createChild(fields.joinPath(key), pair[1])
		child.line = pair[0].Line
		if _, isDuplicate := fields.children[key]; isDuplicate {
			child.report("is given twice")
			continue
		}
		fields.children[key] = child
		fields.unreadKeys = append(fields.unreadKeys, key)
	}
	read(fields)
	for _, key := range fields.unreadKeys {
		fields.children[key].report("is not a known field here")
	}
}

func (m *mapping) joinPath(key string) string {
	return strings.TrimPrefix(m.path+"."+key, ".")
}

func (m *mapping) getField(key string) field {
	m.unreadKeys = slices.DeleteFunc(m.unreadKeys, func(unreadKey string) bool { return unreadKey == key })
	if child, ok := m.children[key]; ok {
		return child
	}
	return field{loader: m.loader, file: m.file, path: m.joinPath(key), line: m.line}
}
