package httpapi

import (
	"net/http"
	"strconv"

	"fretless/internal/datasync"
	"fretless/internal/identity"
)

// syncRows handles POST /sync.
func (h *Handlers) syncRows(w http.ResponseWriter, r *http.Request) {
	member, err := identity.RequireMember(r.Context())
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	request, err := datasync.DecodeSyncRequest(r.Body)
	if err != nil {
		h.writeRequestError(w, r, err)
		return
	}
	response, err := h.Rows.Sync(r.Context(), member.UserID, request)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	body, err := datasync.EncodeSyncResponse(response)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	// A write fails only when the client has gone.
	_, _ = w.Write(body)
}
