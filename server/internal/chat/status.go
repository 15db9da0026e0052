package chat

import (
	"context"
	"fmt"
	"math"
	"time"

	"fretless/internal/api"
	"fretless/internal/postgres/queries"
)

const (
	openingIntervalDays = 31
	// The mean chat duration starts from assumedChatCount chats of assumedChatDuration, so that the first few real
	// chats cannot skew it.
	assumedChatDuration = 20 * time.Minute
	assumedChatCount    = 5
)

// capacity describes the available counsellors, their load and the length of recent chats.
type capacity queries.GetChatCapacityRow

// DescribeService returns the service's details and the wait that a new chat would have.
func (s *Service) DescribeService(ctx context.Context, isCounsellor bool) (api.Service, error) {
	now := s.readClock()
	capacity, err := s.readCapacity(ctx, now)
	if err != nil {
		return api.Service{}, err
	}
	service := api.Service{
		Name:                    s.config.Name,
		PhoneNumber:             s.config.PhoneNumber,
		TimeZone:                s.config.Schedule.TimeZone(),
		MinimumAge:              s.config.MinimumAge,
		ConfidentialityLimits:   s.config.ConfidentialityLimits,
		TranscriptRetentionDays: s.config.TranscriptRetentionDays,
		IsOpen:                  s.config.Schedule.IsOpen(now),
		OpeningIntervals:        []api.OpeningInterval{},
		IsCounsellorAvailable:   len(capacity.AvailableCounsellorIds) > 0,
		WaitEstimateS:           capacity.estimateWaitSeconds(int(capacity.WaitingCount) + 1),
		ServerTime:              now,
	}
	for _, interval := range s.config.Schedule.ListIntervals(now, openingIntervalDays) {
		service.OpeningIntervals = append(service.OpeningIntervals,
			api.OpeningInterval{OpensAt: interval.OpensAt, ClosesAt: interval.ClosesAt})
	}
	if isCounsellor {
		replies := []api.SavedReply{}
		for _, reply := range s.config.SavedReplies {
			replies = append(replies, api.SavedReply{Title: reply.Title, Body: reply.Body})
		}
		service.SavedReplies = &replies
		service.EscalationSteps = &s.config.EscalationSteps
	}
	return service, nil
}

func (s *Service) readCapacity(ctx context.Context, now time.Time) (capacity, error) {
	row, err := s.system.GetChatCapacity(ctx, now.Add(-presenceTimeout))
	if err != nil {
		return capacity{}, fmt.Errorf("read chat capacity: %w", err)
	}
	return capacity(row), nil
}

// estimateWaitSeconds returns nil if no counsellor is available. A position that a free slot covers waits a minute.
// Each position beyond those waits for one more chat to end, which happens once every mean duration / slot count.
func (c capacity) estimateWaitSeconds(position int) *int {
	slotCount := len(c.AvailableCounsellorIds) * maxActiveSessions
	if slotCount == 0 {
		return nil
	}
	meanSeconds := (c.RecentTotalSeconds + assumedChatCount*assumedChatDuration.Seconds()) /
		float64(c.RecentCount+assumedChatCount)
	chatsToEnd := position - (slotCount - int(c.ActiveCount))
	minutes := math.Ceil(float64(chatsToEnd) * meanSeconds / float64(slotCount) / 60)
	return new(max(1, int(minutes)) * 60)
}
