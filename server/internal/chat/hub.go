package chat

import (
	"slices"
	"sync"

	"github.com/coder/websocket"
	"github.com/google/uuid"

	"fretless/internal/api"
)

const maxSocketsPerUser = 8

// hub indexes the instance's connections by user. Its callbacks must not block.
type hub struct {
	mutex       sync.RWMutex
	byUser      map[uuid.UUID][]*connection
	counsellors map[*connection]struct{}
	isShutDown  bool
	open        sync.WaitGroup
}

func newHub() *hub {
	return &hub{byUser: map[uuid.UUID][]*connection{}, counsellors: map[*connection]struct{}{}}
}

// add registers c, unless the instance is shutting down. Over the limit it closes the user's oldest socket, not the
// new one: on a weak connection the old ones are dead sockets that have yet to time out.
func (h *hub) add(c *connection) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isShutDown {
		return false
	}
	connections := append(h.byUser[c.user.UserID], c)
	for _, oldest := range connections[:max(0, len(connections)-maxSocketsPerUser)] {
		oldest.close(statusTooManySockets)
	}
	h.byUser[c.user.UserID] = connections
	if c.user.Role == api.RoleCounsellor {
		h.counsellors[c] = struct{}{}
	}
	h.open.Add(1)
	return true
}

func (h *hub) remove(c *connection) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	connections := h.byUser[c.user.UserID]
	index := slices.Index(connections, c)
	if index < 0 {
		return
	}
	if len(connections) == 1 {
		delete(h.byUser, c.user.UserID)
	} else {
		h.byUser[c.user.UserID] = slices.Delete(connections, index, index+1)
	}
	delete(h.counsellors, c)
	h.open.Done()
}

func (h *hub) notifyUser(userID uuid.UUID, next notice) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, c := range h.byUser[userID] {
		c.notify(next)
	}
}

func (h *hub) notifyCounsellors(next notice) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for c := range h.counsellors {
		c.notify(next)
	}
}

func (h *hub) visitAll(visit func(*connection)) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, connections := range h.byUser {
		for _, c := range connections {
			visit(c)
		}
	}
}

// shutDown closes every socket and waits for the events that are being handled.
func (h *hub) shutDown() {
	h.mutex.Lock()
	h.isShutDown = true
	h.mutex.Unlock()
	h.visitAll(func(c *connection) { c.close(websocket.StatusGoingAway) })
	h.open.Wait()
}
