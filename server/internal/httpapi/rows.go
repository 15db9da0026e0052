package httpapi

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/datasync"
	"fretless/internal/identity"
)

// rowRequest is a member's request to a table's REST route, with whichever of id and payload the route takes.
type rowRequest struct {
	*http.Request
	userID  uuid.UUID
	id      uuid.UUID
	payload api.Row
}

// mountRows adds the REST routes of every synced table.
func (h *Handlers) mountRows(router chi.Router) {
	for _, table := range h.Rows.ListTableNames() {
		collectionPath := "/" + strings.ReplaceAll(string(table), "_", "-")
		rowPath := collectionPath + "/{id}"
		router.Get(collectionPath, h.handleRows(http.StatusOK, func(r rowRequest) (any, error) {
			firstID, pageSize, err := parsePageQuery(r.Request)
			if err != nil {
				return nil, err
			}
			return h.Rows.ListRows(r.Context(), r.userID, table, firstID, pageSize)
		}))
		router.Post(collectionPath, h.handleRows(http.StatusCreated, func(r rowRequest) (any, error) {
			return h.Rows.CreateRow(r.Context(), r.userID, table, r.payload)
		}))
		router.Get(rowPath, h.handleRows(http.StatusOK, func(r rowRequest) (any, error) {
			return h.Rows.GetRow(r.Context(), r.userID, table, r.id)
		}))
		router.Put(rowPath, h.handleRows(http.StatusOK, func(r rowRequest) (any, error) {
			return h.Rows.ReplaceRow(r.Context(), r.userID, table, r.id, r.payload)
		}))
		router.Patch(rowPath, h.handleRows(http.StatusOK, func(r rowRequest) (any, error) {
			return h.Rows.UpdateRow(r.Context(), r.userID, table, r.id, r.payload)
		}))
		router.Delete(rowPath, h.handleRows(http.StatusNoContent, func(r rowRequest) (any, error) {
			return nil, h.Rows.DeleteRow(r.Context(), r.userID, table, r.id)
		}))
	}
}

func (h *Handlers) handleRows(successStatus int, handle func(rowRequest) (any, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		request, err := parseRowRequest(r)
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		switch body, err := handle(request); {
		case err != nil:
			h.writeError(w, r, err)
		case successStatus == http.StatusNoContent:
			w.WriteHeader(successStatus)
		default:
			writeJSON(w, successStatus, body)
		}
	}
}

func parseRowRequest(r *http.Request) (rowRequest, error) {
	member, err := identity.RequireMember(r.Context())
	if err != nil {
		return rowRequest{}, err
	}
	request := rowRequest{Request: r, userID: member.UserID}
	if encodedID := chi.URLParam(r, "id"); encodedID != "" {
		if request.id, err = uuid.Parse(encodedID); err != nil {
			return rowRequest{}, apperror.New(api.ErrorCodeNotFound, "no such row: id is not a UUID")
		}
	}
	if r.Method == http.MethodGet || r.Method == http.MethodDelete {
		return request, nil
	}
	if err := json.NewDecoder(r.Body).Decode(&request.payload); err != nil || request.payload == nil {
		return rowRequest{}, convertRequestError(err)
	}
	return request, nil
}

func parsePageQuery(r *http.Request) (firstID uuid.UUID, pageSize int, err error) {
	query := r.URL.Query()
	if cursor := query.Get("cursor"); cursor != "" {
		if firstID, err = uuid.Parse(cursor); err != nil {
			return uuid.Nil, 0, apperror.NewValidation("cursor", "must be the next_cursor of an earlier page")
		}
	}
	if query.Get("limit") == "" {
		return firstID, datasync.MaxPageSize, nil
	}
	if pageSize, err = strconv.Atoi(query.Get("limit")); err != nil || pageSize < 1 || pageSize > datasync.MaxPageSize {
		return uuid.Nil, 0, apperror.NewValidation("limit", fmt.Sprintf("must be 1 to %d", datasync.MaxPageSize))
	}
	return firstID, pageSize, nil
}
