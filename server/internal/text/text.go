// Package text holds the rules for user-supplied strings. They match the app's, so both sides give the same verdict.
package text

import (
	"fmt"
	"strings"
	"unicode"
	"unicode/utf8"

	"fretless/internal/apperror"
)

// Trim removes the same leading and trailing characters as JavaScript's String.prototype.trim.
func Trim(value string) string {
	return strings.TrimFunc(value, func(character rune) bool {
		return character == '\uFEFF' || (unicode.IsSpace(character) && character != '\u0085')
	})
}

// IsStorable reports whether a PostgreSQL text column can hold value.
func IsStorable(value string) bool {
	return utf8.ValidString(value) && !strings.ContainsRune(value, 0)
}

// Clean trims value and checks that it is storable and minLength to maxLength code points long.
// Its validation error names field.
func Clean(field, value string, minLength, maxLength int) (string, error) {
	value = Trim(value)
	if !IsStorable(value) {
		return "", apperror.NewValidation(field, "must be UTF-8 without U+0000")
	}
	if length := utf8.RuneCountInString(value); length < minLength || length > maxLength {
		return "", apperror.NewValidation(field, fmt.Sprintf("must be %d to %d characters", minLength, maxLength))
	}
	return value, nil
}
