package httpapi

import (
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/identity"
)

// maxCredentialRequestsPerMinute applies to each IP address and route on each instance. It is generous because a whole
// school can share one address; the limits for each e-mail address are what stop guessing.
const maxCredentialRequestsPerMinute = 600

// publicRoutes lists the generated routes that openapi.yaml marks `security: []`. Any other needs a session.
var publicRoutes = []string{"/healthz", "/readyz", "/auth/register", "/auth/code", "/auth/login"}

// credentialRoutes lists the routes that send mail or check a code or password.
var credentialRoutes = []string{
	"/auth/register", "/auth/code", "/auth/login", "/account/code", "/account/password", "/account/email",
	"/account/email/code", "/account/two-step", "/account/two-step/disable", deletionPagePath,
}

// authenticate puts the caller in the request context, or answers 401 before the body is read. It must be an inline
// middleware, because the route pattern is known only after routing.
func (h *Handlers) authenticate(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if slices.Contains(publicRoutes, getRoutePattern(r)) {
			next.ServeHTTP(w, r)
			return
		}
		caller, err := h.Accounts.Authenticate(r.Context(), readBearerToken(r))
		if err != nil {
			h.writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(identity.NewContext(r.Context(), caller)))
	})
}

// readBearerToken returns the token in the Authorization header, or "".
func readBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

// limitCredentialRequests applies maxCredentialRequestsPerMinute to credentialRoutes.
func (h *Handlers) limitCredentialRequests(next http.Handler) http.Handler {
	getClientKey := func(r *http.Request) (string, error) {
		return httprate.CanonicalizeIP(middleware.GetClientIP(r.Context())) + r.URL.Path, nil
	}
	refusal := apperror.New(api.ErrorCodeRateLimited, "too many requests from this IP address")
	limited := httprate.LimitBy(maxCredentialRequestsPerMinute, time.Minute, getClientKey,
		httprate.WithLimitHandler(h.refuse(refusal)))(next)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if slices.Contains(credentialRoutes, r.URL.Path) {
			limited.ServeHTTP(w, r)
			return
		}
		next.ServeHTTP(w, r)
	})
}
