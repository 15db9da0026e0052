package chat

import (
	"context"
	"time"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

// signInExtensionInterval keeps a counsellor signed in through a long shift, at little cost a socket.
const signInExtensionInterval = 30 * time.Minute

func (c *connection) sendInitialState() error {
	rows, err := c.service.listCurrentSessions(c.user)
	if err != nil {
		return err
	}
	ready := api.ChatReadyEvent{
		Type: api.ChatReadyEventTypeReady, SessionIds: []uuid.UUID{}, ServerTime: c.service.readClock(),
	}
	for _, row := range rows {
		// The stream stays paused until resume says which messages the client already has.
		c.streams[row.ID] = &stream{row: row, isPaused: true}
		if err := c.sendSession(row, true); err != nil {
			return err
		}
		ready.SessionIds = append(ready.SessionIds, row.ID)
	}
	if len(rows) > 0 || c.user.Role == api.RoleCounsellor {
		c.requestQueueEvent()
	}
	return c.send(ready)
}

// handleHeartbeat leaves the check of the sign-in session, and the answer, to the next renewPresence.
func (c *connection) handleHeartbeat(clientEvent) error {
	c.hasNewHeartbeat.Store(true)
	if c.service.clock.Since(c.signInExtendedAt) < signInExtensionInterval {
		return nil
	}
	c.signInExtendedAt = c.service.clock.Now()
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()
	err := c.extendSignIn(ctx)
	if err != nil && apperror.From(err).Code != api.ErrorCodeInternalError {
		return errSignedOut
	}
	return err
}

func (c *connection) handleMessage(event clientEvent) error {
	message, err := c.service.appendMessage(c.user, event)
	if err != nil {
		return err
	}
	current := c.streams[event.sessionID]
	switch {
	case current == nil || current.isPaused || message.Sequence <= current.sentSequence:
		return c.sendMessage(message)
	case message.Sequence == current.sentSequence+1:
		current.sentSequence++
		return c.sendMessage(message)
	default:
		// The other side's messages come first, and this one follows them from the database.
		return c.deliverMessages(event.sessionID, message.Sequence)
	}
}

func (c *connection) handleTyping(event clientEvent) error {
	return c.service.notifyTyping(c.user, event.sessionID)
}

func (c *connection) handleResume(event clientEvent) error {
	row, err := c.service.findSession(c.user, event.sessionID)
	if err != nil {
		return err
	}
	if !isParticipant(c.user, row) {
		return refuseNonParticipant(c.user)
	}
	current := c.streams[row.ID]
	if current == nil {
		current = &stream{row: row}
		c.streams[row.ID] = current
	}
	current.isPaused = false
	current.sentSequence = min(event.LastSequence, row.LastSequence)
	return c.sendSession(row, true)
}

func (c *connection) handleStart(clientEvent) error {
	row, err := c.service.startSession(c.user)
	if err != nil {
		return err
	}
	c.requestQueueEvent()
	return c.answerWithSession(row, nil)
}

func (c *connection) handleAccept(event clientEvent) error {
	row, err := c.service.acceptSession(c.user, event.sessionID)
	if err != nil {
		return err
	}
	if c.streams[row.ID] == nil {
		c.streams[row.ID] = &stream{}
	}
	// Forgetting the previous row makes a repeated accept send accepted again.
	c.streams[row.ID].row = session{}
	return c.sendSession(row, true)
}

func (c *connection) handleEnd(event clientEvent) error {
	return c.answerWithSession(c.service.endSession(c.user, event.sessionID))
}

func (c *connection) handleRiskFlag(event clientEvent) error {
	return c.answerWithSession(c.service.setRiskFlag(c.user, event.sessionID, *event.RiskFlag))
}

func (c *connection) handleRequeue(event clientEvent) error {
	return c.answerWithSession(c.service.requeueSession(c.user, event.sessionID))
}

func (c *connection) handleClose(event clientEvent) error {
	return c.answerWithSession(c.service.closeSession(c.user, event.sessionID, event.Note))
}

func (c *connection) handleAvailability(event clientEvent) error {
	if err := c.service.setAvailability(c.user, *event.IsAvailable); err != nil {
		return err
	}
	c.requestQueueEvent()
	return nil
}

// answerWithSession sends the result of a change, even if it changed nothing.
func (c *connection) answerWithSession(row session, err error) error {
	if err != nil {
		return err
	}
	if c.streams[row.ID] == nil {
		// An event repeated on a closed session does not replay its transcript.
		c.streams[row.ID] = &stream{isPaused: row.State == stateClosed}
	}
	return c.sendSession(row, true)
}
