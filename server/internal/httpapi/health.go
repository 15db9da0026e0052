package httpapi

import (
	"context"
	"time"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

const readinessTimeout = 2 * time.Second

// GetHealth handles GET /healthz.
func (h *Handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness handles GET /readyz.
func (h *Handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.DB.Pool.Ping(ctx); err != nil {
		return nil, apperror.New(api.ErrorCodeUnavailable, "the database is unreachable")
	}
	return api.GetReadiness200JSONResponse{Status: "ok"}, nil
}
