package chat

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
	"fretless/internal/identity"
	"fretless/internal/keyring"
	"fretless/internal/postgres"
)

const (
	// Each side of a session can send messageBurst messages at once, and then one every messageCost.
	messageBurst = 30
	messageCost  = time.Second

	messagePageSize = 50
)

// These statements run in a postgres.Pipeline, for which sqlc cannot generate code.
const (
	appendMessageSQL = `SELECT * FROM append_chat_message($1, $2, $3, $4, $5, $6, $7)`

	listMessagesSQL = `
		SELECT sequence, sender_role, client_id, body, sent_at FROM chat_messages
		WHERE session_id = $1 AND sequence > $2 AND sequence <= $3
			AND EXISTS (SELECT FROM sign_in_sessions WHERE id = $4 AND expires_at > $5)
		ORDER BY sequence`

	notifyTypingSQL = `
		SELECT (
			SELECT notify_chat('typing', id, 0, array_remove(ARRAY[member_id, counsellor_id], current_user_id()))::text
			FROM chat_sessions WHERE id = $1 AND state = 'active'
		)
		FROM sign_in_sessions WHERE id = $2 AND expires_at > $3`
)

// appendMessage stores a message, or finds the one with the same client_id, and returns it after the commit.
func (s *Service) appendMessage(sender identity.Principal, event clientEvent) (api.ChatMessageEvent, error) {
	message := api.ChatMessageEvent{
		Type:       api.ChatMessageEventTypeMessage,
		SessionID:  event.sessionID,
		SenderRole: sender.Role,
		ClientID:   event.ClientID,
		Body:       event.Body,
	}
	var outcome string
	var storedBody []byte
	err := s.writes.Run(postgres.Statement{
		UserID:  sender.UserID,
		LockKey: event.sessionID,
		SQL:     appendMessageSQL,
		Args: []any{
			sender.SessionID, event.sessionID, event.ClientID, s.keys.Encrypt([]byte(event.Body), event.sessionID[:]),
			s.readClock(), messageCost, messageBurst * messageCost,
		},
		Scan: func(rows pgx.Rows) error {
			_, err := pgx.ForEachRow(rows, []any{&outcome, &message.Sequence, &storedBody, &message.SentAt},
				func() error { return nil })
			return err
		},
	})
	if err != nil {
		return message, fmt.Errorf("append message: %w", err)
	}
	message.SentAt = message.SentAt.UTC()
	switch outcome {
	case "stored":
	case "duplicate":
		message.Body, err = decryptText(s.keys, event.sessionID, storedBody)
	case "signed_out":
		err = errSignedOut
	case "not_participant":
		err = refuseNonParticipant(sender)
	case "closed":
		err = errSessionClosed
	case "rate_limited":
		err = newRateLimited(messageCost)
	default:
		err = fmt.Errorf("append_chat_message returned the unknown outcome %q", outcome)
	}
	return message, err
}

// listMessages returns up to messagePageSize of the messages after afterSequence, through lastSequence. It returns
// none if reader is signed out or is not a participant.
func (s *Service) listMessages(
	reader identity.Principal, sessionID uuid.UUID, afterSequence, lastSequence int32,
) ([]api.ChatMessageEvent, error) {
	var messages []api.ChatMessageEvent
	scanMessage := func(row pgx.CollectableRow) (api.ChatMessageEvent, error) {
		message := api.ChatMessageEvent{Type: api.ChatMessageEventTypeMessage, SessionID: sessionID}
		var body []byte
		err := row.Scan(&message.Sequence, (*string)(&message.SenderRole), &message.ClientID, &body, &message.SentAt)
		if err == nil {
			message.SentAt = message.SentAt.UTC()
			message.Body, err = decryptText(s.keys, sessionID, body)
		}
		return message, err
	}
	err := s.reads.Run(postgres.Statement{
		UserID: reader.UserID,
		SQL:    listMessagesSQL,
		Args:   []any{sessionID, afterSequence, min(lastSequence, afterSequence+messagePageSize), reader.SessionID, s.readClock()},
		Scan: func(rows pgx.Rows) (err error) {
			messages, err = pgx.CollectRows(rows, scanMessage)
			return err
		},
	})
	if err != nil {
		return nil, fmt.Errorf("list messages: %w", err)
	}
	return messages, nil
}

// notifyTyping does nothing unless the session is active and the row-level policies show it to sender.
func (s *Service) notifyTyping(sender identity.Principal, sessionID uuid.UUID) error {
	var isSignedIn bool
	err := s.writes.Run(postgres.Statement{
		UserID: sender.UserID,
		SQL:    notifyTypingSQL,
		Args:   []any{sessionID, sender.SessionID, s.readClock()},
		Scan: func(rows pgx.Rows) error {
			isSignedIn = rows.Next()
			return rows.Err()
		},
	})
	if err == nil && !isSignedIn {
		return errSignedOut
	}
	return err
}

// decryptText returns a message body or a close note.
func decryptText(keys *keyring.Keyring, sessionID uuid.UUID, ciphertext []byte) (string, error) {
	body, err := keys.Decrypt(ciphertext, sessionID[:])
	return string(body), err
}
