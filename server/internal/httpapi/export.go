package httpapi

import (
	"context"
	"net/http"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"
	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/identity"
)

// exportSection is a member of the export's JSON object.
type exportSection struct {
	name  string
	value any
}

// exportAccount handles GET /export. It streams the synced tables, which can hold gigabytes of text.
func (h *Handlers) exportAccount(w http.ResponseWriter, r *http.Request) {
	caller, err := identity.RequireMember(r.Context())
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	sections, err := h.collectExportSections(r.Context(), caller)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Content-Disposition", `attachment; filename="fretless-export.json"`)
	encoder := jsontext.NewEncoder(w, json.Deterministic(true))
	if err := h.writeExport(r.Context(), encoder, caller.UserID, sections); err != nil {
		h.logInternalError(r, err)
		// The status may have been sent. A broken connection keeps the client from saving a partial export.
		panic(http.ErrAbortHandler)
	}
}

func (h *Handlers) collectExportSections(ctx context.Context, caller identity.Principal) ([]exportSection, error) {
	account, err := h.Accounts.GetAccount(ctx, caller)
	if err != nil {
		return nil, err
	}
	deviceList, err := h.Accounts.ListDevices(ctx, caller)
	if err != nil {
		return nil, err
	}
	chats, err := h.Chat.ExportChats(ctx, caller.UserID)
	return []exportSection{
		{"exported_at", h.Clock.Now().UTC()}, {"account", account}, {"chats", chats},
		{"devices", deviceList.Items}, {"last_sign_in_at", deviceList.LastSignInAt},
	}, err
}

func (h *Handlers) writeExport(ctx context.Context, encoder *jsontext.Encoder, userID uuid.UUID, sections []exportSection) error {
	if err := encoder.WriteToken(jsontext.BeginObject); err != nil {
		return err
	}
	for _, section := range sections {
		if err := encoder.WriteToken(jsontext.String(section.name)); err != nil {
			return err
		}
		if err := json.MarshalEncode(encoder, section.value); err != nil {
			return err
		}
	}
	for _, table := range h.Rows.ListTableNames() {
		if err := h.writeExportTable(ctx, encoder, userID, table); err != nil {
			return err
		}
	}
	return encoder.WriteToken(jsontext.EndObject)
}

func (h *Handlers) writeExportTable(ctx context.Context, encoder *jsontext.Encoder, userID uuid.UUID, table api.TableName) error {
	if err := encoder.WriteToken(jsontext.String(string(table))); err != nil {
		return err
	}
	if err := encoder.WriteToken(jsontext.BeginArray); err != nil {
		return err
	}
	if err := h.Rows.VisitRows(ctx, userID, table, func(row api.Row) error { return json.MarshalEncode(encoder, row) }); err != nil {
		return err
	}
	return encoder.WriteToken(jsontext.EndArray)
}
