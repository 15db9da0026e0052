package chat

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"sync"
	"sync/atomic"
	"time"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"fretless/internal/apperror"
	"fretless/internal/identity"
)

const (
	maxFrameBytes = 32 << 10
	// A client that exceeds this frame rate is read more slowly. It bounds the load that one socket can cause.
	maxFramesPerSecond = 20
	frameBurst         = 200

	statusSignedOut      websocket.StatusCode = 4401
	statusIdle           websocket.StatusCode = 4408
	statusTooManySockets websocket.StatusCode = 4429
)

var errSocketClosed = errors.New("the socket is closed")

// connection is one socket. It buffers no events: it records how far it has got, and reads the rest from the database
// when the client can take it. A client that stops reading therefore blocks only its own goroutines, until the idle
// timeout closes the socket.
type connection struct {
	service *Service
	socket  *websocket.Conn
	user    identity.Principal
	// extendSignIn counts the socket as a use of the sign-in session.
	extendSignIn func(context.Context) error

	lastFrameAt     atomic.Int64 // Unix milliseconds
	hasNewHeartbeat atomic.Bool
	isClosed        atomic.Bool
	inbox           inbox

	// mutex is held while a client event or the inbox is handled. It orders the writes and guards the fields below.
	mutex            sync.Mutex
	streams          map[uuid.UUID]*stream
	queue            queueCursor
	signInExtendedAt time.Time
}

// ServeSocket speaks the chat protocol with user until the socket closes.
func (s *Service) ServeSocket(socket *websocket.Conn, user identity.Principal, extendSignIn func(context.Context) error) {
	defer func() { _ = socket.CloseNow() }()
	socket.SetReadLimit(maxFrameBytes)
	now := s.clock.Now()
	c := &connection{
		service:          s,
		socket:           socket,
		user:             user,
		extendSignIn:     extendSignIn,
		streams:          map[uuid.UUID]*stream{},
		signInExtendedAt: now,
	}
	c.lastFrameAt.Store(now.UnixMilli())

	defer s.hub.remove(c)
	c.runExclusively(func() error {
		// Registering before the first read means that no change is missed, and the lock that none is sent early.
		if !s.hub.add(c) {
			c.close(websocket.StatusGoingAway)
			return nil
		}
		return c.sendInitialState()
	})
	c.readEvents()
	c.isClosed.Store(true)
}

// readEvents returns when the socket fails or its close handshake ends.
func (c *connection) readEvents() {
	limiter := rate.NewLimiter(maxFramesPerSecond, frameBurst)
	var renewedAt time.Time
	for {
		frameType, frame, err := c.readFrame()
		if err != nil {
			return
		}
		now := c.service.clock.Now()
		c.lastFrameAt.Store(now.UnixMilli())
		c.runExclusively(func() error { return c.handleFrame(frameType, frame.Bytes()) })
		releaseFrameBuffer(frame)
		// Any event shows presence, but a busy socket needs no more renewals than an idle one.
		if c.hasNewHeartbeat.Load() || now.Sub(renewedAt) >= heartbeatInterval {
			renewedAt = now
			c.service.activity.add(c)
		}
		if !c.isClosed.Load() {
			time.Sleep(limiter.Reserve().Delay())
		}
	}
}

func (c *connection) handleFrame(frameType websocket.MessageType, frame []byte) error {
	if frameType != websocket.MessageText {
		return c.send(errMalformedEvent.toEvent(clientEvent{}))
	}
	event, err := parseEvent(frame, c.user.Role)
	if err == nil {
		err = eventRules[event.Type].handle(c, event)
	}
	if refused, ok := errors.AsType[*refusal](err); ok {
		return c.send(refused.toEvent(event))
	}
	return err
}

// runExclusively runs work under the mutex, unless the socket is closed, and closes the socket if work fails.
func (c *connection) runExclusively(work func() error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	defer func() {
		// The value can hold a user's text, so only its type is logged.
		if value := recover(); value != nil {
			c.fail(fmt.Errorf("panic of type %T\n%s", value, debug.Stack()))
		}
	}()
	if c.isClosed.Load() {
		return
	}
	if err := work(); err != nil {
		c.fail(err)
	}
}

func (c *connection) fail(err error) {
	switch {
	case errors.Is(err, errSignedOut):
		c.close(statusSignedOut)
	case errors.Is(err, errSocketClosed):
		c.close(websocket.StatusGoingAway)
	default:
		c.service.logger.Error("chat socket failed", "error", apperror.Redact(err))
		c.close(websocket.StatusTryAgainLater)
	}
}

// close starts the close handshake and returns at once. The library gives up on an unresponsive client after 10 s.
func (c *connection) close(status websocket.StatusCode) {
	if c.isClosed.CompareAndSwap(false, true) {
		go c.socket.Close(status, "")
	}
}
