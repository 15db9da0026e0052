package mail_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/mail"
	"fretless/internal/mail/mailtest"
)

var message = mail.Message{To: "sam@example.com", Subject: "Hello", Body: "Café at 10"}

func TestSendDeliversTheMessage(t *testing.T) {
	server := mailtest.NewServer(t)
	sender := newSender(t, server.URL())

	require.NoError(t, sender.Send(t.Context(), message))

	received := server.ReceiveMessage(t, "sam@example.com")
	require.Equal(t, "Hello", received.Subject)
	require.Equal(t, "Café at 10", strings.TrimSpace(received.Body))
}

func TestSendErrorOmitsTheRecipient(t *testing.T) {
	server := mailtest.NewServer(t)
	server.IsRefusing.Store(true)
	sender := newSender(t, server.URL())

	err := sender.Send(t.Context(), message)

	require.EqualError(t, err, "send mail: sending SMTP RCPT TO command (SMTP status 450)")
}

func TestSendRequiresTLSUnlessTheHostIsLoopback(t *testing.T) {
	server := mailtest.NewServer(t)
	// The unspecified address is not loopback, yet Go dials it on this machine, so it reaches the test's own server.
	sender := newSender(t, strings.Replace(server.URL(), "127.0.0.1", "0.0.0.0", 1))

	err := sender.Send(t.Context(), message)

	require.ErrorContains(t, err, "STARTTLS")
	require.Zero(t, server.CountUnread("sam@example.com"))
}

func TestParseURLRefusesAnInvalidURLWithoutRepeatingIt(t *testing.T) {
	for _, value := range []string{"http://127.0.0.1:25", "smtp://127.0.0.1", "smtp://user:secret@127.0.0.1:99999"} {
		_, err := mail.ParseURL(value)
		require.Error(t, err, value)
		require.NotContains(t, err.Error(), "secret")
	}
}

func newSender(t *testing.T, smtpURL string) *mail.Sender {
	t.Helper()
	address, err := mail.ParseURL(smtpURL)
	require.NoError(t, err)
	sender, err := mail.NewSender(address, "Fretless <hello@example.com>")
	require.NoError(t, err)
	return sender
}
