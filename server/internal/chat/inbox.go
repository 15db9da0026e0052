package chat

import (
	"slices"
	"sync"

	"github.com/google/uuid"

	"fretless/internal/api"
)

type noticeKind string

const (
	// These kinds arrive from PostgreSQL.
	noticeSession noticeKind = "session"
	noticeMessage noticeKind = "message"
	noticeTyping  noticeKind = "typing"
	noticeUser    noticeKind = "user"
	// These kinds come from the instance itself.
	noticeQueue     noticeKind = "queue"
	noticeHeartbeat noticeKind = "heartbeat"
)

// notice tells a connection that it has something to read or send.
type notice struct {
	kind      noticeKind
	sessionID uuid.UUID
	sequence  int32
}

// inbox holds a connection's unhandled notices, at most one for each kind and session.
type inbox struct {
	mutex      sync.Mutex
	notices    []notice
	isDraining bool
}

// notify never blocks. It starts a goroutine only while there are notices, so an idle socket costs just its reader.
func (c *connection) notify(next notice) {
	c.inbox.mutex.Lock()
	defer c.inbox.mutex.Unlock()
	index := slices.IndexFunc(c.inbox.notices, func(queued notice) bool {
		return queued.kind == next.kind && queued.sessionID == next.sessionID
	})
	if index >= 0 {
		c.inbox.notices[index] = next
	} else {
		c.inbox.notices = append(c.inbox.notices, next)
	}
	if !c.inbox.isDraining {
		c.inbox.isDraining = true
		go c.drainInbox()
	}
}

func (c *connection) drainInbox() {
	for notices := c.inbox.take(); len(notices) > 0; notices = c.inbox.take() {
		for _, next := range notices {
			c.runExclusively(func() error { return c.handleNotice(next) })
		}
	}
}

func (i *inbox) take() []notice {
	i.mutex.Lock()
	defer i.mutex.Unlock()
	notices := i.notices
	i.notices = nil
	i.isDraining = len(notices) > 0
	return notices
}

func (c *connection) handleNotice(next notice) error {
	switch next.kind {
	case noticeMessage:
		return c.deliverMessages(next.sessionID, next.sequence)
	case noticeSession:
		return c.refreshSession(next.sessionID)
	case noticeUser:
		return c.refreshAllSessions()
	case noticeQueue:
		return c.sendQueueEvent()
	case noticeHeartbeat:
		return c.send(api.ChatHeartbeatEvent{Type: api.ChatHeartbeatEventTypeHeartbeat})
	case noticeTyping:
		if c.streams[next.sessionID] != nil {
			return c.send(api.ChatTypingEvent{Type: api.ChatTypingEventTypeTyping, SessionID: next.sessionID})
		}
	}
	return nil
}
