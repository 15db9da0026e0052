// Package httpapi translates between HTTP and the feature packages. Each feature's handlers are in its own file.
package httpapi

import (
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/jonboulle/clockwork"

	"fretless/internal/account"
	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/chat"
	"fretless/internal/content"
	"fretless/internal/datasync"
	"fretless/internal/postgres"
	"fretless/internal/serviceconfig"
)

// Handlers holds the handlers' dependencies and implements api.StrictServerInterface.
type Handlers struct {
	DB            *postgres.DB
	Clock         clockwork.Clock
	Logger        *slog.Logger
	Accounts      *account.Service
	ServiceConfig *serviceconfig.Config
	Chat          *chat.Service
	Content       *content.Service
	Rows          *datasync.Service
	// TrustedProxies lists the CIDR prefixes whose X-Forwarded-For header is believed.
	TrustedProxies []string
	AllowedOrigins []string
}

// NewRouter returns the handler for every route.
func NewRouter(h *Handlers) http.Handler {
	router := chi.NewRouter()
	router.Use(h.logRequests, h.recoverPanics, setSecurityHeaders, h.allowOrigins, h.resolveClientIP, h.limitBody)
	router.Use(h.limitCredentialRequests)
	router.NotFound(h.refuse(apperror.New(api.ErrorCodeNotFound, "no such route")))
	router.MethodNotAllowed(h.refuse(apperror.New(api.ErrorCodeMethodNotAllowed, "the route does not allow this method")))

	strictHandler := api.NewStrictHandlerWithOptions(h, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  h.writeRequestError,
		ResponseErrorHandlerFunc: h.writeError,
	})
	authenticated := router.With(h.authenticate)
	api.HandlerWithOptions(strictHandler, api.ChiServerOptions{BaseRouter: authenticated, ErrorHandlerFunc: h.writeRequestError})
	h.mountRows(authenticated)
	authenticated.Post("/sync", h.syncRows)
	authenticated.Get("/export", h.exportAccount)
	router.Post("/auth/logout", h.logout)
	router.Get(deletionPagePath, h.showDeletionPage)
	router.Post(deletionPagePath, h.submitDeletionPage)
	router.Get("/service", h.describeService)
	router.Get("/chat/socket", h.serveChatSocket)
	router.Get("/media/{name}", h.serveMedia)
	router.Head("/media/{name}", h.serveMedia)
	return router
}
