package chat

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgconn/ctxwatch"

	"fretless/internal/postgres/queries"
)

const (
	listenRetryInterval = 500 * time.Millisecond
	// listenPingInterval bounds how long a connection that died silently goes unnoticed.
	listenPingInterval = 5 * time.Second
)

// listen passes PostgreSQL's notifications to the connections, until its own database connection fails.
func (s *Service) listen(ctx context.Context) error {
	listener, err := s.connectListener(ctx)
	if err != nil {
		return fmt.Errorf("connect listener: %w", err)
	}
	defer listener.Close(ctx)

	// Notifications sent while nothing was listening are lost, so every socket rereads its sessions.
	s.hub.visitAll(func(c *connection) { c.notify(notice{kind: noticeUser}) })
	for {
		if err := s.dispatchNotifications(ctx, listener); !errors.Is(err, context.DeadlineExceeded) {
			return err
		}
		pingContext, cancel := context.WithTimeout(ctx, listenPingInterval)
		err := listener.Ping(pingContext)
		cancel()
		if err != nil {
			return err
		}
	}
}

func (s *Service) connectListener(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, databaseTimeout)
	defer cancel()
	config := s.db.Pool.Config().ConnConfig
	config.RuntimeParams["application_name"] = "fretless chat listener"
	listener, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return nil, err
	}
	if _, err := listener.Exec(ctx, "LISTEN chat"); err != nil {
		return nil, errors.Join(err, listener.Close(ctx))
	}
	return listener, nil
}

// dispatchNotifications returns context.DeadlineExceeded after listenPingInterval.
func (s *Service) dispatchNotifications(ctx context.Context, listener *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(ctx, listenPingInterval)
	defer cancel()
	// Given ctx, pgx would register and remove a cancellation callback for every notification. This one serves them all.
	watcher := ctxwatch.NewContextWatcher(&pgconn.DeadlineContextWatcherHandler{Conn: listener.PgConn().Conn()})
	watcher.Watch(ctx)
	defer watcher.Unwatch()
	for {
		notification, err := listener.WaitForNotification(context.Background())
		if err != nil {
			return cmp.Or(ctx.Err(), err)
		}
		next, userIDs, err := parseNotification(notification)
		if err != nil {
			return fmt.Errorf("parse notification: %w", err)
		}
		if next.kind == noticeSession || next.kind == noticeUser {
			s.queue.requestRefresh()
		}
		for _, userID := range userIDs {
			s.hub.notifyUser(userID, next)
		}
	}
}

// parseNotification reads the payload of notify_chat: "<kind> <session id> <sequence> <user id>...".
func parseNotification(notification *pgconn.Notification) (notice, []uuid.UUID, error) {
	fields := strings.Fields(notification.Payload)
	if len(fields) < 3 {
		return notice{}, nil, fmt.Errorf("the payload has %d fields, expected at least 3", len(fields))
	}
	sessionID, err := uuid.Parse(fields[1])
	if err != nil {
		return notice{}, nil, err
	}
	sequence, err := strconv.ParseInt(fields[2], 10, 32)
	if err != nil {
		return notice{}, nil, err
	}
	userIDs := make([]uuid.UUID, len(fields)-3)
	for index, field := range fields[3:] {
		if userIDs[index], err = uuid.Parse(field); err != nil {
			return notice{}, nil, err
		}
	}
	return notice{kind: noticeKind(fields[0]), sessionID: sessionID, sequence: int32(sequence)}, userIDs, nil
}

// notifyUserChange makes every instance refresh the queue, and the user's sockets recheck everything.
func notifyUserChange(ctx context.Context, tx *queries.Queries, userID uuid.UUID) error {
	return tx.NotifyChat(ctx, queries.NotifyChatParams{Kind: string(noticeUser), UserIds: []uuid.UUID{userID}})
}
