package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"fretless/internal/api"
	"fretless/internal/postgres/queries"
)

// Detacher ends the chats of users who are being removed. It needs no running Service, so commands can use it.
type Detacher struct {
	Clock clockwork.Clock
}

// EndChats detaches a user from every chat, in the system transaction that deletes them or removes their role.
// A member's open chat closes, and their transcripts stay without id, nickname or age band until the retention period
// ends. A counsellor's active chats, and those that need a close note, return to the queue.
func (d Detacher) EndChats(ctx context.Context, systemTx pgx.Tx, userID uuid.UUID) error {
	tx := queries.New(systemTx)
	// Locks are taken in the order that start and accept take them: lease, profile, sessions.
	if err := tx.DeleteChatPresence(ctx, userID); err != nil {
		return fmt.Errorf("delete chat presence: %w", err)
	}
	if err := tx.LockChatParticipant(ctx, userID); err != nil {
		return fmt.Errorf("lock profile: %w", err)
	}
	if err := detachMember(ctx, tx, userID, d.Clock.Now()); err != nil {
		return fmt.Errorf("detach member from chats: %w", err)
	}
	if err := detachCounsellor(ctx, tx, userID); err != nil {
		return fmt.Errorf("detach counsellor from chats: %w", err)
	}
	return notifyUserChange(ctx, tx, userID)
}

func detachMember(ctx context.Context, tx *queries.Queries, memberID uuid.UUID, now time.Time) error {
	sessionIDs, err := tx.LockChatSessionsOfMember(ctx, memberID)
	if err != nil {
		return err
	}
	_, err = tx.CloseChatSessions(ctx, queries.CloseChatSessionsParams{
		Ids: sessionIDs, Reason: string(api.ChatCloseReasonAccountDeleted), Now: now,
	})
	if err != nil {
		return err
	}
	return tx.DetachChatMember(ctx, sessionIDs)
}

func detachCounsellor(ctx context.Context, tx *queries.Queries, counsellorID uuid.UUID) error {
	sessionIDs, err := tx.LockChatSessionsOfCounsellor(ctx, counsellorID)
	if err != nil {
		return err
	}
	if err := returnUnattendedSessions(ctx, tx, sessionIDs); err != nil {
		return err
	}
	return tx.DetachChatCounsellor(ctx, counsellorID)
}
