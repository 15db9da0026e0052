// Package apperror defines the one error type whose details a client may see. Any other error is an internal error.
package apperror

import (
	"errors"

	"fretless/internal/api"
)

// Error is a refusal with a code from the contract. Message never includes a value that a user supplied.
type Error struct {
	Code    api.ErrorCode
	Message string
	// Field names the invalid request field, if there is one.
	Field string
}

// New returns an error that concerns no particular field.
func New(code api.ErrorCode, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewValidation returns a validation_failed error. The message is field followed by requirement, as in
// "title must be 1 to 60 characters".
func NewValidation(field, requirement string) *Error {
	return &Error{Code: api.ErrorCodeValidationFailed, Message: field + " " + requirement, Field: field}
}

// From returns the Error in err's chain, or an internal_error that reveals nothing about err.
func From(err error) *Error {
	if coded, ok := errors.AsType[*Error](err); ok {
		return coded
	}
	return New(api.ErrorCodeInternalError, "internal error")
}

func (e *Error) Error() string {
	return string(e.Code) + ": " + e.Message
}

// ToAPI returns the error as the contract represents it.
func (e *Error) ToAPI() api.Error {
	body := api.Error{Code: e.Code, Message: e.Message}
	if e.Field != "" {
		body.Field = &e.Field
	}
	return body
}
