package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/coder/websocket"

	"fretless/internal/api"
	"fretless/internal/identity"
)

// bearerSubprotocol precedes the token in the subprotocols of a browser, which cannot set the Authorization header.
const bearerSubprotocol = "bearer"

// describeService handles GET /service, outside authenticate, because the token is optional.
func (h *Handlers) describeService(w http.ResponseWriter, r *http.Request) {
	var caller identity.Principal
	var err error
	if token := readBearerToken(r); token != "" {
		if caller, err = h.Accounts.Authenticate(r.Context(), token); err != nil {
			h.writeError(w, r, err)
			return
		}
	}
	service, err := h.Chat.DescribeService(r.Context(), caller.Role == api.RoleCounsellor)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	writeJSON(w, http.StatusOK, service)
}

// serveChatSocket handles GET /chat/socket, and returns when the socket closes.
func (h *Handlers) serveChatSocket(w http.ResponseWriter, r *http.Request) {
	token := readSocketToken(r)
	caller, err := h.Accounts.Authenticate(r.Context(), token)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	socket, err := websocket.Accept(w, r, &websocket.AcceptOptions{
		Subprotocols:   []string{bearerSubprotocol},
		OriginPatterns: h.AllowedOrigins,
	})
	if err != nil {
		// Accept has already written the refusal.
		return
	}
	h.Chat.ServeSocket(socket, caller, func(ctx context.Context) error {
		_, err := h.Accounts.Authenticate(ctx, token)
		return err
	})
}

func readSocketToken(r *http.Request) string {
	protocol, token, _ := strings.Cut(strings.Join(r.Header.Values("Sec-WebSocket-Protocol"), ","), ",")
	if strings.TrimSpace(protocol) == bearerSubprotocol {
		return strings.TrimSpace(token)
	}
	return readBearerToken(r)
}
