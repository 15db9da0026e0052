// Package identity carries the authenticated caller in a request context.
package identity

import (
	"context"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

// Principal is the authenticated caller.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	Role      api.Role
}

type contextKey struct{}

// NewContext returns a context that carries principal.
func NewContext(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, contextKey{}, principal)
}

// RequireUser returns the caller, or an unauthorized error.
func RequireUser(ctx context.Context) (Principal, error) {
	principal, ok := ctx.Value(contextKey{}).(Principal)
	if !ok {
		return Principal{}, apperror.New(api.ErrorCodeUnauthorized, "a bearer token is required")
	}
	return principal, nil
}

// RequireMember is RequireUser for member-data routes: a counsellor gets a forbidden error.
func RequireMember(ctx context.Context) (Principal, error) {
	principal, err := RequireUser(ctx)
	if err != nil {
		return Principal{}, err
	}
	if principal.Role != api.RoleMember {
		return Principal{}, apperror.New(api.ErrorCodeForbidden, "this route requires the member role")
	}
	return principal, nil
}
