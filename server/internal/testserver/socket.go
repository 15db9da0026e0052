package testserver

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fretless"
)

// eventTimeout only ends a test that would otherwise hang.
const eventTimeout = 30 * time.Second

var loadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(fretless.OpenAPI)
})

// Socket is a chat client. It fails the test if the server sends an event that breaks the contract.
type Socket struct {
	Conn *websocket.Conn
	// Ready is the connection's ready event.
	Ready   Object
	events  chan Object
	readErr error
	// History holds every event read so far, in order.
	History   []Object
	unmatched []Object
}

// DialSocket opens a chat socket and reads nothing from it.
func (c *Client) DialSocket(t testing.TB) *websocket.Conn {
	t.Helper()
	//nolint:bodyclose // The library closes the body of a handshake response.
	conn, _, err := websocket.Dial(t.Context(), c.URL+"/chat/socket", &websocket.DialOptions{
		HTTPHeader: http.Header{"Authorization": {"Bearer " + c.Token}},
	})
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.CloseNow() })
	return conn
}

// OpenSocket opens a chat socket and waits for its ready event.
func (c *Client) OpenSocket(t testing.TB) *Socket {
	t.Helper()
	socket := &Socket{Conn: c.DialSocket(t), events: make(chan Object, 10000)}
	go socket.readEvents()
	socket.Ready = socket.Expect(t, Object{"type": "ready"})
	return socket
}

// Send sends event as JSON.
func (s *Socket) Send(t testing.TB, event Object) {
	t.Helper()
	frame, err := json.Marshal(event)
	require.NoError(t, err)
	require.NoError(t, s.Conn.Write(t.Context(), websocket.MessageText, frame))
}

// Expect returns the oldest event that has all the given fields and that no earlier call returned, waiting if needed.
func (s *Socket) Expect(t testing.TB, fields Object) Object {
	t.Helper()
	isMatch := func(event Object) bool {
		for name, expected := range fields {
			if actual, isPresent := event[name]; !isPresent || !assert.ObjectsAreEqualValues(expected, actual) {
				return false
			}
		}
		return true
	}
	for {
		if index := slices.IndexFunc(s.unmatched, isMatch); index >= 0 {
			event := s.unmatched[index]
			s.unmatched = slices.Delete(s.unmatched, index, index+1)
			return event
		}
		if !s.receiveEvent(t, fmt.Sprint(fields)) {
			require.FailNow(t, "the socket closed", "expected %v after %v: %v", fields, s.History, s.readErr)
		}
	}
}

// ExpectClose reads the remaining events and returns the close code, or -1 if the connection broke without one.
func (s *Socket) ExpectClose(t testing.TB) websocket.StatusCode {
	t.Helper()
	for isOpen := true; isOpen; {
		isOpen = s.receiveEvent(t, "a close")
	}
	return websocket.CloseStatus(s.readErr)
}

// SendHeartbeat returns once the server has handled every earlier event and renewed the user's presence.
func (s *Socket) SendHeartbeat(t testing.TB) {
	t.Helper()
	s.Send(t, Object{"type": "heartbeat"})
	s.Expect(t, Object{"type": "heartbeat"})
}

func (s *Socket) receiveEvent(t testing.TB, expectation string) bool {
	t.Helper()
	select {
	case event, isOpen := <-s.events:
		if isOpen {
			contract, err := loadContract()
			require.NoError(t, err)
			require.NoError(t, contract.Components.Schemas["ChatServerEvent"].Value.VisitJSON(event))
			s.History = append(s.History, event)
			s.unmatched = append(s.unmatched, event)
		}
		return isOpen
	case <-time.After(eventTimeout):
		require.FailNow(t, "no event arrived", "expected %s after %v", expectation, s.History)
		return false
	}
}

func (s *Socket) readEvents() {
	defer close(s.events)
	for {
		var event Object
		_, frame, err := s.Conn.Read(context.Background())
		if err == nil {
			err = json.Unmarshal(frame, &event)
		}
		if err != nil {
			s.readErr = err
			return
		}
		s.events <- event
	}
}
