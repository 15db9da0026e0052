package chat

import (
	"reflect"

	"github.com/google/uuid"

	"fretless/internal/api"
)

// stream records what one socket has been sent about one session.
type stream struct {
	row          session
	sentSequence int32
	// isPaused holds back messages until the client sends resume.
	isPaused bool
}

// refreshSession rereads a session that may have changed.
func (c *connection) refreshSession(sessionID uuid.UUID) error {
	row, err := c.service.findSession(c.user, sessionID)
	if err != nil {
		return err
	}
	return c.applySession(row)
}

// refreshAllSessions recovers whatever missed notifications would have announced.
func (c *connection) refreshAllSessions() error {
	rows, err := c.service.listCurrentSessions(c.user)
	if err != nil {
		return err
	}
	isCurrent := map[uuid.UUID]bool{}
	for _, row := range rows {
		isCurrent[row.ID] = true
	}
	for sessionID := range c.streams {
		if !isCurrent[sessionID] {
			if err := c.refreshSession(sessionID); err != nil {
				return err
			}
		}
	}
	for _, row := range rows {
		if err := c.applySession(row); err != nil {
			return err
		}
	}
	return nil
}

// applySession sends what has changed in row, opening a stream if the session was started or accepted elsewhere.
func (c *connection) applySession(row session) error {
	if c.streams[row.ID] == nil {
		if !c.isTracking(row) {
			return nil
		}
		c.streams[row.ID] = &stream{}
	}
	return c.sendSession(row, false)
}

// isTracking reports whether the user still needs updates about row.
func (c *connection) isTracking(row session) bool {
	return isParticipant(c.user, row) && (row.State != stateClosed || c.needsCloseNote(row))
}

func (c *connection) needsCloseNote(row session) bool {
	return c.user.Role == api.RoleCounsellor && row.State == stateClosed && row.IsCurrent
}

// sendSession sends the events that take the session's stream to row. With isAnswer, session and closed are sent even
// if they repeat earlier ones.
func (c *connection) sendSession(row session, isAnswer bool) error {
	current := c.streams[row.ID]
	previous := current.row
	current.row = row
	if !c.isTracking(row) {
		delete(c.streams, row.ID)
	}
	if row.State != previous.State {
		c.skipStaleQueue()
	}
	if !isParticipant(c.user, row) {
		if c.user.Role == api.RoleCounsellor && previous.State != stateClosed {
			return c.send(newReturnedEvent(row))
		}
		return nil
	}

	var events []any
	if event := c.newSessionEvent(row); isAnswer || !reflect.DeepEqual(event, c.newSessionEvent(previous)) {
		events = append(events, event)
	}
	if row.State == stateActive && !reflect.DeepEqual(row.CounsellorID, previous.CounsellorID) {
		events = append(events, api.ChatAcceptedEvent{
			Type: api.ChatAcceptedEventTypeAccepted, SessionID: row.ID, CounsellorNickname: *row.CounsellorNickname,
		})
	}
	if row.State == stateWaiting && previous.State == stateActive {
		events = append(events, newReturnedEvent(row))
	}
	for _, event := range events {
		if err := c.send(event); err != nil {
			return err
		}
	}
	if _, err := c.sendMessages(current, row.LastSequence); err != nil {
		return err
	}
	if row.State == stateClosed && (isAnswer || previous.State != stateClosed) {
		return c.send(api.ChatClosedEvent{
			Type: api.ChatClosedEventTypeClosed, SessionID: row.ID, Reason: api.ChatCloseReason(*row.CloseReason),
		})
	}
	return nil
}

// deliverMessages sends a session's messages through lastSequence. If they cannot be read, the user has lost the
// session or been signed out, and refreshSession finds out which.
func (c *connection) deliverMessages(sessionID uuid.UUID, lastSequence int32) error {
	current := c.streams[sessionID]
	if current == nil {
		return nil
	}
	isReadable, err := c.sendMessages(current, lastSequence)
	if err != nil || isReadable {
		return err
	}
	return c.refreshSession(sessionID)
}

func (c *connection) sendMessages(current *stream, lastSequence int32) (isReadable bool, err error) {
	for !current.isPaused && current.sentSequence < lastSequence {
		messages, err := c.service.listMessages(c.user, current.row.ID, current.sentSequence, lastSequence)
		if err != nil || len(messages) == 0 {
			return false, err
		}
		for _, message := range messages {
			if err := c.sendMessage(message); err != nil {
				return false, err
			}
			current.sentSequence = message.Sequence
		}
	}
	return true, nil
}

func (c *connection) newSessionEvent(row session) api.ChatSessionEvent {
	return api.ChatSessionEvent{
		Type:               api.ChatSessionEventTypeSession,
		SessionID:          row.ID,
		State:              api.ChatState(row.State),
		RiskFlag:           row.RiskFlag,
		IsMemberPresent:    row.IsMemberPresent,
		MemberNickname:     row.MemberNickname,
		MemberAgeBand:      (*api.AgeBand)(row.MemberAgeBand),
		CounsellorNickname: row.CounsellorNickname,
		OpenedAt:           row.OpenedAt.UTC(),
		ReturnReason:       (*api.ChatReturnReason)(row.ReturnReason),
		CloseReason:        (*api.ChatCloseReason)(row.CloseReason),
		NeedsCloseNote:     c.needsCloseNote(row),
	}
}

func newReturnedEvent(row session) api.ChatReturnedToWaitingEvent {
	// The row has no reason if it is hidden because another counsellor has already accepted it.
	reason := api.ChatReturnReasonCounsellorDisconnected
	if row.ReturnReason != nil {
		reason = api.ChatReturnReason(*row.ReturnReason)
	}
	return api.ChatReturnedToWaitingEvent{
		Type: api.ChatReturnedToWaitingEventTypeReturnedToWaiting, SessionID: row.ID, Reason: reason,
	}
}
