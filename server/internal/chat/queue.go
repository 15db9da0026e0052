package chat

import (
	"bytes"
	"context"
	"encoding/json"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"fretless/internal/api"
)

const (
	// queueRefreshInterval bounds how often the queue is read and sent, however often it changes.
	queueRefreshInterval = 100 * time.Millisecond
	maxQueueItems        = 100
)

// queueCache holds the instance's latest reading of the queue, which all its sockets share.
type queueCache struct {
	isStale atomic.Bool
	// readCount is the number of reads that have begun.
	readCount atomic.Int64
	latest    atomic.Pointer[queueSnapshot]
}

// queueSnapshot is immutable.
type queueSnapshot struct {
	version        int64
	items          []api.ChatQueueItem
	itemCount      int
	isAvailable    map[uuid.UUID]bool
	queuedByMember map[uuid.UUID]api.ChatQueuedEvent
}

// queueCursor records what one socket has been sent about the queue.
type queueCursor struct {
	minVersion int64
	sentFrame  []byte
}

// requestRefresh returns the version of the first snapshot that includes every change committed so far.
func (q *queueCache) requestRefresh() int64 {
	version := q.readCount.Load() + 1
	q.isStale.Store(true)
	return version
}

func (s *Service) refreshQueue(ctx context.Context) error {
	if !s.queue.isStale.Swap(false) {
		return nil
	}
	snapshot, err := s.readQueue(ctx, s.queue.readCount.Add(1))
	if err != nil {
		s.queue.isStale.Store(true)
		return err
	}
	s.queue.latest.Store(snapshot)
	s.hub.notifyCounsellors(notice{kind: noticeQueue})
	for memberID := range snapshot.queuedByMember {
		s.hub.notifyUser(memberID, notice{kind: noticeQueue})
	}
	return nil
}

func (s *Service) readQueue(ctx context.Context, version int64) (*queueSnapshot, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	now := s.readClock()
	rows, err := s.system.ListChatQueue(ctx)
	if err != nil {
		return nil, err
	}
	capacity, err := s.readCapacity(ctx, now)
	if err != nil {
		return nil, err
	}
	snapshot := &queueSnapshot{
		version:        version,
		items:          []api.ChatQueueItem{},
		itemCount:      len(rows),
		isAvailable:    map[uuid.UUID]bool{},
		queuedByMember: map[uuid.UUID]api.ChatQueuedEvent{},
	}
	for _, counsellorID := range capacity.AvailableCounsellorIds {
		snapshot.isAvailable[counsellorID] = true
	}
	isOpen := s.config.Schedule.IsOpen(now)
	for index, row := range rows {
		if index < maxQueueItems {
			snapshot.items = append(snapshot.items, api.ChatQueueItem{
				SessionID:       row.ID,
				State:           api.ChatState(row.State),
				MemberNickname:  row.MemberNickname,
				MemberAgeBand:   (*api.AgeBand)(row.MemberAgeBand),
				OpenedAt:        row.OpenedAt.UTC(),
				RiskFlag:        row.RiskFlag,
				IsMemberPresent: row.IsMemberPresent,
			})
		}
		if row.State == stateWaiting {
			position := len(snapshot.queuedByMember) + 1
			snapshot.queuedByMember[*row.MemberID] = api.ChatQueuedEvent{
				Type:          api.ChatQueuedEventTypeQueued,
				SessionID:     row.ID,
				Position:      position,
				WaitEstimateS: capacity.estimateWaitSeconds(position),
				IsOpen:        isOpen,
			}
		}
	}
	return snapshot, nil
}

// skipStaleQueue keeps a snapshot that predates a change from contradicting the events just sent about it.
func (c *connection) skipStaleQueue() {
	c.queue.minVersion = c.service.queue.requestRefresh()
	if c.user.Role == api.RoleMember {
		// A member who returns to waiting needs queued again, even with the same position.
		c.queue.sentFrame = nil
	}
}

// requestQueueEvent has queue or queued sent from the next snapshot, even if it repeats the last one.
func (c *connection) requestQueueEvent() {
	c.queue = queueCursor{minVersion: c.service.queue.requestRefresh()}
}

func (c *connection) sendQueueEvent() error {
	snapshot := c.service.queue.latest.Load()
	if snapshot.version < c.queue.minVersion {
		return nil
	}
	var event any
	if c.user.Role == api.RoleCounsellor {
		event = api.ChatQueueEvent{
			Type:        api.ChatQueueEventTypeQueue,
			IsAvailable: snapshot.isAvailable[c.user.UserID],
			Items:       snapshot.items,
			ItemCount:   snapshot.itemCount,
		}
	} else {
		queued := snapshot.queuedByMember[c.user.UserID]
		if current := c.streams[queued.SessionID]; current == nil || current.row.State != stateWaiting {
			return nil
		}
		event = queued
	}
	frame, err := json.Marshal(event)
	if err != nil || bytes.Equal(frame, c.queue.sentFrame) {
		return err
	}
	c.queue.sentFrame = frame
	return c.sendFrame(frame)
}
