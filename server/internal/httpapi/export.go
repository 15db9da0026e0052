package httpapi

import (
	"context"
	"net/http"

	"fretless/internal/identity"
)

// exportAccount handles GET /export.
func (h *Handlers) exportAccount(w http.ResponseWriter, r *http.Request) {
	export, err := h.collectExport(r.Context())
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	w.Header().Set("Content-Disposition", `attachment; filename="fretless-export.json"`)
	writeJSON(w, http.StatusOK, export)
}

func (h *Handlers) collectExport(ctx context.Context) (map[string]any, error) {
	caller, err := identity.RequireMember(ctx)
	if err != nil {
		return nil, err
	}
	export := map[string]any{"exported_at": h.Clock.Now().UTC()}
	if export["account"], err = h.Accounts.GetAccount(ctx, caller); err != nil {
		return nil, err
	}
	if export["devices"], err = h.Accounts.ListDevices(ctx, caller); err != nil {
		return nil, err
	}
	if export["chats"], err = h.Chat.ExportChats(ctx, caller.UserID); err != nil {
		return nil, err
	}
	rowsByTable, err := h.Rows.Export(ctx, caller.UserID)
	for table, rows := range rowsByTable {
		export[string(table)] = rows
	}
	return export, err
}
