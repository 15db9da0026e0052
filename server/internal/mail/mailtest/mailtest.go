// Package mailtest runs an SMTP server on loopback that keeps the messages it receives, for tests.
package mailtest

import (
	"io"
	"log"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"regexp"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"

	"fretless/internal/mail"
)

const (
	receiveTimeout = 60 * time.Second
	inboxCapacity  = 100
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Server is an SMTP server with one inbox for each recipient.
type Server struct {
	// Address is the host:port that the server listens on.
	Address string
	// IsRefusing makes the server refuse every recipient with a temporary failure.
	IsRefusing atomic.Bool
	// RefusalCount is the number of recipients refused so far.
	RefusalCount atomic.Int64

	inboxes sync.Map
}

// NewServer starts a Server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	server := &Server{Address: listener.Addr().String()}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// URL returns the value for SMTP_URL.
func (s *Server) URL() string { return "smtp://" + s.Address }

// ReceiveMessage waits for the oldest unread message to recipient.
func (s *Server) ReceiveMessage(t testing.TB, recipient string) mail.Message {
	t.Helper()
	select {
	case message := <-s.getInbox(recipient):
		return message
	case <-time.After(receiveTimeout):
		t.Fatalf("no message for %s within %s", recipient, receiveTimeout)
		return mail.Message{}
	}
}

// ReceiveCode waits for the oldest unread message to recipient and returns its six-digit code.
func (s *Server) ReceiveCode(t testing.TB, recipient string) string {
	t.Helper()
	body := s.ReceiveMessage(t, recipient).Body
	code := codePattern.FindString(body)
	if code == "" {
		t.Fatalf("no six-digit code in %q", body)
	}
	return code
}

// CountUnread returns the number of unread messages to recipient.
func (s *Server) CountUnread(recipient string) int {
	return len(s.getInbox(recipient))
}

func (s *Server) getInbox(recipient string) chan mail.Message {
	inbox, _ := s.inboxes.LoadOrStore(recipient, make(chan mail.Message, inboxCapacity))
	return inbox.(chan mail.Message)
}

type session struct {
	server    *Server
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.IsRefusing.Load() {
		s.server.RefusalCount.Add(1)
		return &smtp.SMTPError{Code: 450, Message: "mailbox <" + recipient + "> is unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.server.getInbox(s.recipient) <- mail.Message{
		To:      s.recipient,
		Subject: parsed.Header.Get("Subject"),
		Body:    string(body),
	}
	return nil
}
