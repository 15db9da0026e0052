package chat

import (
	"errors"
	"strings"

	// This package behaves like encoding/json, and decodes a frame in less than half the time.
	json "github.com/go-json-experiment/json/v1"
	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/serviceconfig"
	"fretless/internal/text"
)

const (
	maxClientIDLength  = 64
	maxCloseNoteLength = 2000
)

// clientEvent has the fields of every member of api.ChatClientEvent, so that a frame is decoded once.
type clientEvent struct {
	Type         string `json:"type"`
	RawSessionID string `json:"session_id"`
	ClientID     string `json:"client_id"`
	Body         string `json:"body"`
	Note         string `json:"note"`
	LastSequence int32  `json:"last_sequence"`
	IsAvailable  *bool  `json:"is_available"`
	RiskFlag     *bool  `json:"risk_flag"`
	sessionID    uuid.UUID
}

type eventRule struct {
	// role is the only role that may send the event, or "" for both.
	role         api.Role
	hasSessionID bool
	handle       func(*connection, clientEvent) error
}

var eventRules = map[string]eventRule{
	"heartbeat":    {handle: (*connection).handleHeartbeat},
	"message":      {hasSessionID: true, handle: (*connection).handleMessage},
	"typing":       {hasSessionID: true, handle: (*connection).handleTyping},
	"resume":       {hasSessionID: true, handle: (*connection).handleResume},
	"start":        {role: api.RoleMember, handle: (*connection).handleStart},
	"end":          {role: api.RoleMember, hasSessionID: true, handle: (*connection).handleEnd},
	"availability": {role: api.RoleCounsellor, handle: (*connection).handleAvailability},
	"accept":       {role: api.RoleCounsellor, hasSessionID: true, handle: (*connection).handleAccept},
	"risk_flag":    {role: api.RoleCounsellor, hasSessionID: true, handle: (*connection).handleRiskFlag},
	"requeue":      {role: api.RoleCounsellor, hasSessionID: true, handle: (*connection).handleRequeue},
	"close":        {role: api.RoleCounsellor, hasSessionID: true, handle: (*connection).handleClose},
}

var errMalformedEvent = &refusal{code: api.ChatErrorCodeInvalidEvent, message: "an event must be a JSON object in a text frame"}

// parseEvent decodes and validates a frame from a user with role. With an error, the event holds whichever
// identifiers could be read.
func parseEvent(frame []byte, role api.Role) (clientEvent, error) {
	var event clientEvent
	err := json.Unmarshal(frame, &event)
	if sessionID, err := uuid.Parse(strings.TrimSpace(event.RawSessionID)); err == nil {
		event.sessionID = sessionID
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return event, newInvalidField(typeError.Field, "has the wrong type or is out of range")
	}
	if err != nil {
		return event, errMalformedEvent
	}
	rule, isKnown := eventRules[event.Type]
	switch {
	case !isKnown:
		return event, newInvalidField("type", "must name a client event")
	case rule.role != "" && rule.role != role:
		return event, errForbidden
	case rule.hasSessionID && event.sessionID == uuid.Nil:
		return event, newInvalidField("session_id", "must be a UUID")
	}
	err = event.cleanFields()
	return event, err
}

func (e *clientEvent) cleanFields() (err error) {
	switch {
	case e.Type == "message" && !isValidClientID(e.ClientID):
		err = newInvalidField("client_id", "must be 1 to 64 printable ASCII characters")
	case e.Type == "message":
		e.Body, err = cleanText("body", e.Body, 1, serviceconfig.MaxMessageLength)
	case e.Type == "close":
		e.Note, err = cleanText("note", e.Note, 0, maxCloseNoteLength)
	case e.Type == "resume" && e.LastSequence < 0:
		err = newInvalidField("last_sequence", "must not be negative")
	case e.Type == "availability" && e.IsAvailable == nil:
		err = newInvalidField("is_available", "is required")
	case e.Type == "risk_flag" && e.RiskFlag == nil:
		err = newInvalidField("risk_flag", "is required")
	}
	return err
}

func cleanText(field, value string, minLength, maxLength int) (string, error) {
	cleaned, err := text.Clean(field, value, minLength, maxLength)
	if err != nil {
		return "", &refusal{code: api.ChatErrorCodeInvalidEvent, message: apperror.From(err).Message, field: field}
	}
	return cleaned, nil
}

func isValidClientID(clientID string) bool {
	isUnprintable := func(character rune) bool { return character < ' ' || character > '~' }
	return clientID != "" && len(clientID) <= maxClientIDLength && !strings.ContainsFunc(clientID, isUnprintable)
}
