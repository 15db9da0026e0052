package testserver

import (
	"maps"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"
)

// WriteServiceConfig returns a value for SERVICE_CONFIG_PATH. The service is open at all hours, unless overrides
// replaces that key.
func WriteServiceConfig(t testing.TB, overrides Object) string {
	t.Helper()
	allDay := []string{"00:00-24:00"}
	config := Object{
		"name":         "Harbour Line",
		"phone_number": "0808 157 0192",
		"time_zone":    "UTC",
		"opening_hours": Object{
			"monday": allDay, "tuesday": allDay, "wednesday": allDay, "thursday": allDay,
			"friday": allDay, "saturday": allDay, "sunday": allDay,
		},
		"minimum_age":               12,
		"transcript_retention_days": 90,
		"confidentiality_limits":    "We tell someone only if you are in danger.",
		"escalation_steps":          []string{"Tell the supervisor."},
		"saved_replies":             []Object{{"title": "Welcome", "body": "Hello."}},
	}
	maps.Copy(config, overrides)
	content, err := yaml.Marshal(config)
	require.NoError(t, err)
	path := filepath.Join(t.TempDir(), "service.yaml")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}
