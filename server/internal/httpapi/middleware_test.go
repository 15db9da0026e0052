package httpapi

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/stretchr/testify/require"
)

func TestPanicIsAnInternalErrorAndItsValueIsNotLogged(t *testing.T) {
	var logs bytes.Buffer
	handlers := &Handlers{Logger: slog.New(slog.NewJSONHandler(&logs, nil))}
	router := chi.NewRouter()
	router.With(handlers.recoverPanics).Get("/", func(http.ResponseWriter, *http.Request) { panic("Confidential") })
	response := httptest.NewRecorder()

	router.ServeHTTP(response, httptest.NewRequest(http.MethodGet, "/", nil))

	require.Equal(t, 500, response.Code)
	require.Contains(t, response.Body.String(), `"code":"internal_error"`)
	require.Contains(t, logs.String(), "panic of type string")
	require.NotContains(t, logs.String()+response.Body.String(), "Confidential")
}

func TestForwardedAddressIsBelievedOnlyFromATrustedProxy(t *testing.T) {
	for name, testCase := range map[string]struct {
		trustedProxies []string
		expectedIP     string
	}{
		"no proxy is trusted":      {nil, "192.0.2.1"},
		"another proxy is trusted": {[]string{"192.0.2.2/32"}, "192.0.2.1"},
		"the peer is trusted":      {[]string{"192.0.2.1/32"}, "198.51.100.2"},
	} {
		t.Run(name, func(t *testing.T) {
			request := httptest.NewRequest(http.MethodGet, "/", nil)
			request.RemoteAddr = "192.0.2.1:1234"
			// The client supplied the first address, and the proxy appended the second.
			request.Header.Set("X-Forwarded-For", "198.51.100.1, 198.51.100.2")
			var clientIP string
			readIP := func(_ http.ResponseWriter, r *http.Request) { clientIP = middleware.GetClientIP(r.Context()) }

			(&Handlers{TrustedProxies: testCase.trustedProxies}).resolveClientIP(http.HandlerFunc(readIP)).
				ServeHTTP(httptest.NewRecorder(), request)

			require.Equal(t, testCase.expectedIP, clientIP)
		})
	}
}
