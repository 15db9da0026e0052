package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"

	"fretless/internal/api"
	"fretless/internal/jobs"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

const (
	retentionJobInterval = time.Hour
	retentionBatchSize   = 200
)

// RegisterJobs schedules the deletion of transcripts that are past the retention period.
func (s *Service) RegisterJobs(runner *jobs.Runner) {
	runner.AddPeriodic("delete_expired_transcripts", retentionJobInterval, s.deleteExpiredTranscripts)
}

// deleteExpiredTranscripts commits in batches, so that a backlog shrinks even if the job times out.
func (s *Service) deleteExpiredTranscripts(ctx context.Context) error {
	params := queries.DeleteExpiredChatSessionsParams{
		ClosedBefore: s.readClock().AddDate(0, 0, -s.config.TranscriptRetentionDays),
		MaxCount:     retentionBatchSize,
	}
	for {
		deletedCount, err := s.system.DeleteExpiredChatSessions(ctx, params)
		if err != nil || deletedCount < retentionBatchSize {
			return err
		}
	}
}

// ExportChats returns a member's chats, oldest first. Close notes are the service's records and are left out.
func (s *Service) ExportChats(ctx context.Context, memberID uuid.UUID) ([]api.ExportedChat, error) {
	var rows []session
	var messages []queries.ListChatMessagesOfMemberRow
	err := s.db.WithUserSnapshot(ctx, memberID, func(tx postgres.Tx) (err error) {
		if rows, err = tx.ListMemberChatSessions(ctx, queries.ListMemberChatSessionsParams{MemberID: memberID}); err != nil {
			return err
		}
		messages, err = tx.ListChatMessagesOfMember(ctx, memberID)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("export chats: %w", err)
	}
	messagesBySession := map[uuid.UUID][]api.ExportedChatMessage{}
	for _, message := range messages {
		body, err := s.decryptBody(message.SessionID, message.Body)
		if err != nil {
			return nil, err
		}
		messagesBySession[message.SessionID] = append(messagesBySession[message.SessionID],
			api.ExportedChatMessage{SenderRole: api.Role(message.SenderRole), Body: body, SentAt: message.SentAt.UTC()})
	}
	chats := make([]api.ExportedChat, len(rows))
	for index, row := range rows {
		chats[index] = api.ExportedChat{
			ID:       row.ID,
			State:    api.ChatState(row.State),
			RiskFlag: row.RiskFlag,
			OpenedAt: row.OpenedAt.UTC(),
			Messages: append([]api.ExportedChatMessage{}, messagesBySession[row.ID]...),
		}
		if row.ClosedAt != nil {
			chats[index].ClosedAt = new(row.ClosedAt.UTC())
		}
	}
	return chats, nil
}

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
