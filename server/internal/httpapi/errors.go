package httpapi

import (
	"encoding/json"
	"errors"
	"net/http"

	jsonv2 "github.com/go-json-experiment/json"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

var statusByErrorCode = map[api.ErrorCode]int{
	api.ErrorCodeInvalidRequest:       http.StatusBadRequest,
	api.ErrorCodeTooManyOps:           http.StatusBadRequest,
	api.ErrorCodeUnauthorized:         http.StatusUnauthorized,
	api.ErrorCodeAccountDeleted:       http.StatusUnauthorized,
	api.ErrorCodeInvalidCredentials:   http.StatusUnauthorized,
	api.ErrorCodeInvalidCode:          http.StatusUnauthorized,
	api.ErrorCodeInvalidRecoveryCode:  http.StatusUnauthorized,
	api.ErrorCodePasswordRequired:     http.StatusUnauthorized,
	api.ErrorCodeCodeRequired:         http.StatusUnauthorized,
	api.ErrorCodeConfirmationRequired: http.StatusForbidden,
	api.ErrorCodeConfirmationFailed:   http.StatusForbidden,
	api.ErrorCodeForbidden:            http.StatusForbidden,
	api.ErrorCodeNotFound:             http.StatusNotFound,
	api.ErrorCodeMethodNotAllowed:     http.StatusMethodNotAllowed,
	api.ErrorCodeConflict:             http.StatusConflict,
	api.ErrorCodeBodyTooLarge:         http.StatusRequestEntityTooLarge,
	api.ErrorCodeRateLimited:          http.StatusTooManyRequests,
	api.ErrorCodeTooManyAttempts:      http.StatusTooManyRequests,
	api.ErrorCodeInternalError:        http.StatusInternalServerError,
	api.ErrorCodeUnavailable:          http.StatusServiceUnavailable,
}

var errBodyTooLarge = apperror.New(api.ErrorCodeBodyTooLarge, "the request body exceeds 2 MB")

// writeError answers with err's code. It logs an uncoded error and hides it from the client.
func (h *Handlers) writeError(w http.ResponseWriter, r *http.Request, err error) {
	coded := apperror.From(err)
	if coded.Code == api.ErrorCodeInternalError {
		h.logInternalError(r, err)
	}
	status, ok := statusByErrorCode[coded.Code]
	if !ok {
		// Every other code is a kind of validation failure.
		status = http.StatusUnprocessableEntity
	}
	writeJSON(w, status, api.ErrorResponse{Error: coded.ToAPI()})
}

// logInternalError omits a failure that follows from the client's disconnection.
func (h *Handlers) logInternalError(r *http.Request, err error) {
	if r.Context().Err() == nil {
		h.Logger.ErrorContext(r.Context(), "request failed", "route", getRoutePattern(r), "error", apperror.Redact(err))
	}
}

// writeRequestError answers a request that could not be decoded. A decoder's message can quote the input, so only
// the field name is passed on.
func (h *Handlers) writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	h.writeError(w, r, convertRequestError(err))
}

func convertRequestError(err error) *apperror.Error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return errBodyTooLarge
	}
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	coded := apperror.New(api.ErrorCodeInvalidRequest, "the request is malformed")
	if typeError, ok := errors.AsType[*jsonv2.SemanticError](err); ok {
		coded.Field = typeError.JSONPointer.LastToken()
	}
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		coded.Field = typeError.Field
	}
	if parameterError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		coded.Field = parameterError.ParamName
	}
	return coded
}

// refuse returns a handler that always answers with err.
func (h *Handlers) refuse(err error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { h.writeError(w, r, err) }
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(status)
	// A write fails only when the client has gone, and then nobody is left to tell.
	_ = json.NewEncoder(w).Encode(body)
}
