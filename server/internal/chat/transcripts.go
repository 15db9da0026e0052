package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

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
		body, err := decryptText(s.keys, message.SessionID, message.Body)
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
