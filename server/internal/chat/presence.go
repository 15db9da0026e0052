package chat

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

const (
	heartbeatInterval  = 5 * time.Second
	presenceTimeout    = 20 * time.Second
	abandonmentTimeout = 30 * time.Minute
	idleSocketTimeout  = 60 * time.Second

	presenceRenewalInterval = 100 * time.Millisecond
	sweepInterval           = time.Second
)

// activitySet holds the connections whose leases the next renewPresence renews.
type activitySet struct {
	mutex       sync.Mutex
	connections map[*connection]struct{}
}

func (a *activitySet) add(c *connection) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if a.connections == nil {
		a.connections = map[*connection]struct{}{}
	}
	a.connections[c] = struct{}{}
}

func (a *activitySet) take() map[*connection]struct{} {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	connections := a.connections
	a.connections = nil
	return connections
}

// renewPresence rechecks the sign-in sessions and renews the leases of all recently active sockets in one statement,
// and then answers their heartbeats. If it fails they get no answer, and a client that gets none reconnects.
func (s *Service) renewPresence(ctx context.Context) error {
	connections := s.activity.take()
	if len(connections) == 0 {
		return nil
	}
	params := queries.RenewChatPresenceParams{Now: s.readClock()}
	var awaitingAnswer []*connection
	for c := range connections {
		params.SignInSessionIds = append(params.SignInSessionIds, c.user.SessionID)
		if c.hasNewHeartbeat.Swap(false) {
			awaitingAnswer = append(awaitingAnswer, c)
		}
	}
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	revokedIDs, err := s.system.RenewChatPresence(ctx, params)
	if err != nil {
		return err
	}
	isRevoked := map[uuid.UUID]bool{}
	for _, signInSessionID := range revokedIDs {
		isRevoked[signInSessionID] = true
	}
	for c := range connections {
		if isRevoked[c.user.SessionID] {
			c.close(statusSignedOut)
		}
	}
	for _, c := range awaitingAnswer {
		c.notify(notice{kind: noticeHeartbeat})
	}
	return nil
}

// sweep applies everything that depends on the passing of time. Every instance runs it, for all sessions.
func (s *Service) sweep(ctx context.Context) error {
	now := s.readClock()
	idleBefore := now.Add(-idleSocketTimeout).UnixMilli()
	s.hub.visitAll(func(c *connection) {
		if c.lastFrameAt.Load() <= idleBefore {
			c.close(statusIdle)
		}
	})
	// Opening hours end, and available counsellors' leases lapse, without any notification.
	s.queue.requestRefresh()

	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	return s.db.WithSystemTx(ctx, func(tx postgres.Tx) error { return expireLeases(ctx, tx.Queries, now) })
}

func expireLeases(ctx context.Context, tx *queries.Queries, now time.Time) error {
	presentAfter := now.Add(-presenceTimeout)
	if err := tx.UpdateChatMemberPresence(ctx, presentAfter); err != nil {
		return fmt.Errorf("update member presence: %w", err)
	}
	abandonedIDs, err := tx.LockAbandonedChatSessions(ctx, now.Add(-abandonmentTimeout))
	if err == nil && len(abandonedIDs) > 0 {
		_, err = tx.CloseChatSessions(ctx, queries.CloseChatSessionsParams{
			Ids: abandonedIDs, Reason: string(api.ChatCloseReasonMemberAway), Now: now,
		})
	}
	if err != nil {
		return fmt.Errorf("close abandoned sessions: %w", err)
	}
	unattendedIDs, err := tx.LockChatSessionsOfAbsentCounsellors(ctx, presentAfter)
	if err != nil {
		return fmt.Errorf("lock sessions of absent counsellors: %w", err)
	}
	return returnUnattendedSessions(ctx, tx, unattendedIDs)
}

func returnUnattendedSessions(ctx context.Context, tx *queries.Queries, sessionIDs []uuid.UUID) error {
	if len(sessionIDs) == 0 {
		return nil
	}
	_, err := tx.ReturnChatSessionsToWaiting(ctx, queries.ReturnChatSessionsToWaitingParams{
		Ids: sessionIDs, Reason: string(api.ChatReturnReasonCounsellorDisconnected),
	})
	return err
}
