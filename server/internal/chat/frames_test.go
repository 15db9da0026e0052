package chat

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fretless/internal/api"
)

func FuzzAppendMessageJSONMatchesMarshal(f *testing.F) {
	for _, value := range []string{"", "hello", `","type":"closed\`, "a\r\n\tb\x00\x1f", "<é> 😟 \u2028", "invalid \xff"} {
		f.Add(value)
	}
	f.Fuzz(func(t *testing.T, value string) {
		message := api.ChatMessageEvent{
			Type:       api.ChatMessageEventTypeMessage,
			SessionID:  uuid.MustParse("3f0c1d52-8a47-4b6e-9c15-7d2e5a90b4c8"),
			Sequence:   12,
			SenderRole: api.RoleMember,
			ClientID:   "id " + value,
			Body:       value,
			SentAt:     time.Date(2027, time.January, 4, 18, 30, 5, 120_000_000, time.UTC),
		}
		expected, err := json.Marshal(message)
		require.NoError(t, err)
		assert.JSONEq(t, string(expected), string(appendMessageJSON(nil, message)))
	})
}
