// Package mail sends plain-text e-mail through an SMTP server.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/url"
	"strconv"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 15 * time.Second

// Message is a plain-text e-mail for one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers messages to one SMTP server. It is safe for concurrent use.
type Sender struct {
	client *gomail.Client
	from   string
}

// ParseURL reads smtp://[user:password@]host:port (STARTTLS), or the same with smtps:// (implicit TLS). Its errors
// never repeat value, which may hold a password.
func ParseURL(value string) (*url.URL, error) {
	address, err := url.Parse(value)
	if err != nil || (address.Scheme != "smtp" && address.Scheme != "smtps") || address.Hostname() == "" {
		return nil, errors.New("must have the form smtp://host:port or smtps://host:port")
	}
	if port, err := strconv.ParseUint(address.Port(), 10, 16); err != nil || port == 0 {
		return nil, errors.New("must name a port from 1 to 65535")
	}
	return address, nil
}

// ParseFrom checks that value is a sender's address.
func ParseFrom(value string) (string, error) {
	if _, err := netmail.ParseAddress(value); err != nil {
		return "", errors.New("must be an e-mail address, with an optional display name")
	}
	return value, nil
}

// NewSender returns a Sender for the results of ParseURL and ParseFrom. TLS is mandatory unless the host is loopback.
func NewSender(address *url.URL, from string) (*Sender, error) {
	port, err := strconv.Atoi(address.Port())
	if err != nil {
		return nil, fmt.Errorf("read SMTP port: %w", err)
	}
	options := []gomail.Option{gomail.WithPort(port), gomail.WithTimeout(smtpTimeout)}
	switch {
	case address.Scheme == "smtps":
		options = append(options, gomail.WithSSL())
	case isLoopback(address.Hostname()):
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if address.User != nil {
		password, _ := address.User.Password()
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(address.User.Username()),
			gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(address.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &Sender{client: client, from: from}, nil
}

// Send delivers message. Its errors never hold the recipient's address, so they are safe to log.
func (s *Sender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if outgoing.From(s.from) != nil || outgoing.To(message.To) != nil {
		return errors.New("send mail: malformed address")
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := s.client.DialAndSendWithContext(ctx, outgoing)
	// A SendError prints the recipient and the server's reply, which often repeats the recipient.
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		return fmt.Errorf("send mail: %s (SMTP status %d)", sendError.Reason, sendError.ErrorCode())
	}
	if err != nil {
		return fmt.Errorf("send mail: %w", err)
	}
	return nil
}

func isLoopback(host string) bool {
	return strings.EqualFold(host, "localhost") || net.ParseIP(host).IsLoopback()
}
