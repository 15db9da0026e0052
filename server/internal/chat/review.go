package chat

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
	"fretless/internal/keyring"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

// Transcript is a decrypted chat, for an operator's safeguarding follow-up. No route returns it.
type Transcript struct {
	Session   queries.ChatSession
	Messages  []api.ExportedChatMessage
	CloseNote string
}

// ListSessionsForReview returns up to maxCount sessions, newest first.
func ListSessionsForReview(ctx context.Context, db *postgres.DB, isFlaggedOnly bool, maxCount int32) ([]queries.ChatSession, error) {
	return queries.New(db.Pool).ListChatSessionsForReview(ctx,
		queries.ListChatSessionsForReviewParams{IsFlaggedOnly: isFlaggedOnly, MaxCount: maxCount})
}

// ReadTranscript returns a session with its messages and its close note.
func ReadTranscript(ctx context.Context, db *postgres.DB, keys *keyring.Keyring, sessionID uuid.UUID) (Transcript, error) {
	store := queries.New(db.Pool)
	row, err := store.GetChatSession(ctx, sessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Transcript{}, fmt.Errorf("no chat has the id %s; it may be past its retention period", sessionID)
	}
	if err != nil {
		return Transcript{}, err
	}
	transcript := Transcript{Session: row}
	if row.CloseNote != nil {
		if transcript.CloseNote, err = decryptText(keys, sessionID, row.CloseNote); err != nil {
			return Transcript{}, err
		}
	}
	messages, err := store.ListChatMessagesForReview(ctx, sessionID)
	if err != nil {
		return Transcript{}, err
	}
	for _, message := range messages {
		body, err := decryptText(keys, sessionID, message.Body)
		if err != nil {
			return Transcript{}, err
		}
		transcript.Messages = append(transcript.Messages,
			api.ExportedChatMessage{SenderRole: api.Role(message.SenderRole), Body: body, SentAt: message.SentAt.UTC()})
	}
	return transcript, nil
}
