package chat

import (
	"errors"
	"math"
	"time"

	"fretless/internal/api"
	"fretless/internal/identity"
)

// errSignedOut closes the socket with statusSignedOut.
var errSignedOut = errors.New("the sign-in session was revoked or has expired")

// refusal becomes an error event, and the socket stays open. Any other error closes the socket, so that the client
// has one way to recover: reconnect and resume.
type refusal struct {
	code       api.ChatErrorCode
	message    string
	field      string
	retryAfter time.Duration
}

var (
	errNotFound      = &refusal{code: api.ChatErrorCodeNotFound, message: "session_id names no session of this member"}
	errNotAssigned   = &refusal{code: api.ChatErrorCodeNotAssigned, message: "the session is not assigned to this counsellor"}
	errForbidden     = &refusal{code: api.ChatErrorCodeForbidden, message: "this event belongs to the other role"}
	errAlreadyTaken  = &refusal{code: api.ChatErrorCodeAlreadyTaken, message: "the session is not in the queue"}
	errAtCapacity    = &refusal{code: api.ChatErrorCodeAtCapacity, message: "the counsellor has 3 active sessions"}
	errSessionClosed = &refusal{code: api.ChatErrorCodeSessionClosed, message: "the session is closed"}
	errServiceClosed = &refusal{code: api.ChatErrorCodeServiceClosed, message: "the service is outside its opening hours"}
	errNoteRequired  = &refusal{code: api.ChatErrorCodeNoteRequired, message: "a flagged session needs a note", field: "note"}
)

func newInvalidField(field, requirement string) *refusal {
	return &refusal{code: api.ChatErrorCodeInvalidEvent, message: field + " " + requirement, field: field}
}

func newRateLimited(retryAfter time.Duration) *refusal {
	return &refusal{code: api.ChatErrorCodeRateLimited, message: "too many events of this type", retryAfter: retryAfter}
}

// refuseNonParticipant does not reveal whether the session exists.
func refuseNonParticipant(user identity.Principal) *refusal {
	if user.Role == api.RoleCounsellor {
		return errNotAssigned
	}
	return errNotFound
}

func (r *refusal) Error() string {
	return string(r.code) + ": " + r.message
}

// toEvent echoes the valid identifiers of cause, so that the client can tell which event was refused.
func (r *refusal) toEvent(cause clientEvent) api.ChatErrorEvent {
	event := api.ChatErrorEvent{
		Type:        api.ChatErrorEventTypeError,
		Code:        r.code,
		Message:     r.message,
		Field:       nilIfZero(r.field),
		RetryAfterS: nilIfZero(int(math.Ceil(r.retryAfter.Seconds()))),
		SessionID:   nilIfZero(cause.sessionID),
	}
	if _, isKnown := eventRules[cause.Type]; isKnown {
		event.EventType = &cause.Type
	}
	if isValidClientID(cause.ClientID) {
		event.ClientID = &cause.ClientID
	}
	return event
}

func nilIfZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}
