package httpapi

import (
	"context"
	"net/http"
	"path"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"

	"fretless/internal/api"
	"fretless/internal/identity"
)

// The host's MIME table may lack these extensions.
var mediaTypeByExtension = map[string]string{".m4a": "audio/mp4", ".mp4": "video/mp4"}

// ListContentItems handles GET /content-items.
func (h *Handlers) ListContentItems(ctx context.Context, request api.ListContentItemsRequestObject) (api.ListContentItemsResponseObject, error) {
	principal, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	list, err := h.Content.ListItems(ctx, principal.UserID)
	if isKnownVersion(request.Params.KnownVersion, list.Version) {
		return api.ListContentItems204Response{}, err
	}
	return api.ListContentItems200JSONResponse(list), err
}

// GetContentItem handles GET /content-items/{id}.
func (h *Handlers) GetContentItem(ctx context.Context, request api.GetContentItemRequestObject) (api.GetContentItemResponseObject, error) {
	principal, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	item, err := h.Content.GetItem(ctx, principal.UserID, request.ID)
	return api.GetContentItem200JSONResponse(item), err
}

// ListQuestTemplates handles GET /quest-templates.
func (h *Handlers) ListQuestTemplates(ctx context.Context, request api.ListQuestTemplatesRequestObject) (api.ListQuestTemplatesResponseObject, error) {
	principal, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	list, err := h.Content.ListQuestTemplates(ctx, principal.UserID)
	if isKnownVersion(request.Params.KnownVersion, list.Version) {
		return api.ListQuestTemplates204Response{}, err
	}
	return api.ListQuestTemplates200JSONResponse(list), err
}

func isKnownVersion(knownVersion *string, version string) bool {
	return knownVersion != nil && *knownVersion == version
}

// serveMedia handles GET and HEAD /media/{name}. The name is a hash of the bytes, so a response never goes stale.
func (h *Handlers) serveMedia(w http.ResponseWriter, r *http.Request) {
	name := chi.URLParam(r, "name")
	file, err := h.Content.OpenMedia(name)
	if err != nil {
		h.writeError(w, r, err)
		return
	}
	defer file.Close()
	w.Header().Set("Content-Type", mediaTypeByExtension[path.Ext(name)])
	w.Header().Set("Cache-Control", "public, max-age=31536000, immutable")
	w.Header().Set("ETag", strconv.Quote(name))
	http.ServeContent(w, r, name, time.Time{}, file)
}
