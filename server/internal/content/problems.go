package content

import (
	"fmt"
	"strings"
)

// Problem is one validation failure. Line is 0 and Field is empty when the failure concerns the whole file.
type Problem struct {
	File    string
	Line    int
	Field   string
	Message string
}

// String formats the problem as "file:line: field: message".
func (p Problem) String() string {
	location := p.File
	if p.Line > 0 {
		location = fmt.Sprintf("%s:%d", p.File, p.Line)
	}
	if p.Field == "" {
		return location + ": " + p.Message
	}
	return location + ": " + p.Field + ": " + p.Message
}

// ValidationError lists every problem in a content directory, so that one run reports them all.
type ValidationError struct {
	Problems []Problem
}

func (e *ValidationError) Error() string {
	lines := []string{fmt.Sprintf("content directory has %d problem(s); nothing was changed", len(e.Problems))}
	for _, problem := range e.Problems {
		lines = append(lines, "  "+problem.String())
	}
	return strings.Join(lines, "\n")
}
