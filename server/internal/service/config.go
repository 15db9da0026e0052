package service

import (
	"errors"
	"fmt"
	"net"
	"net/netip"
	"net/url"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"fretless/internal/keyring"
	"fretless/internal/mail"
	"fretless/internal/serviceconfig"
)

// Config holds the settings of `fretless serve`.
type Config struct {
	DatabaseURL    string
	HTTPAddress    string
	Keyring        *keyring.Keyring
	TokenSecret    []byte
	SMTPURL        *url.URL
	MailFrom       string
	MediaDirectory string
	Counselling    *serviceconfig.Config
	TrustedProxies []string
	AllowedOrigins []string
	// PasswordHashCost has no variable, so that a deployment cannot lower it.
	PasswordHashCost int
}

// Environment returns the value of a variable, or "" if it is unset, like os.Getenv.
type Environment func(name string) string

// LoadConfig reads every setting. Its error names each one that is missing or invalid.
func LoadConfig(environment Environment) (Config, error) {
	config := Config{PasswordHashCost: bcrypt.DefaultCost}
	err := errors.Join(
		ReadRequired(environment, "DATABASE_URL", &config.DatabaseURL, ParseString),
		ReadRequired(environment, "HTTP_ADDRESS", &config.HTTPAddress, parseAddress),
		ReadRequired(environment, "ENCRYPTION_KEYS", &config.Keyring, keyring.Parse),
		ReadRequired(environment, "TOKEN_SECRET", &config.TokenSecret, keyring.DecodeKey),
		ReadRequired(environment, "SMTP_URL", &config.SMTPURL, mail.ParseURL),
		ReadRequired(environment, "MAIL_FROM", &config.MailFrom, mail.ParseFrom),
		ReadRequired(environment, "MEDIA_DIRECTORY", &config.MediaDirectory, ParseString),
		ReadRequired(environment, "SERVICE_CONFIG_PATH", &config.Counselling, serviceconfig.Load),
		readList(environment, "TRUSTED_PROXIES", &config.TrustedProxies, parsePrefix),
		readList(environment, "ALLOWED_ORIGINS", &config.AllowedOrigins, parseOrigin),
	)
	return config, err
}

// ReadRequired parses the variable called name into target. The errors of parse must not quote a secret.
func ReadRequired[T any](environment Environment, name string, target *T, parse func(string) (T, error)) error {
	value := strings.TrimSpace(environment(name))
	if value == "" {
		return fmt.Errorf("%s is not set", name)
	}
	parsed, err := parse(value)
	if err != nil {
		return fmt.Errorf("%s: %w", name, err)
	}
	*target = parsed
	return nil
}

// ParseString is the parser for a setting that may be any string.
func ParseString(value string) (string, error) {
	return value, nil
}

// readList parses an optional comma-separated variable into target.
func readList(environment Environment, name string, target *[]string, parse func(string) (string, error)) error {
	for item := range strings.SplitSeq(environment(name), ",") {
		if item = strings.TrimSpace(item); item == "" {
			continue
		}
		parsed, err := parse(item)
		if err != nil {
			return fmt.Errorf("%s: %w", name, err)
		}
		*target = append(*target, parsed)
	}
	return nil
}

func parseAddress(value string) (string, error) {
	if _, _, err := net.SplitHostPort(value); err != nil {
		return "", fmt.Errorf("%q is not host:port", value)
	}
	return value, nil
}

func parsePrefix(value string) (string, error) {
	if address, err := netip.ParseAddr(value); err == nil {
		return netip.PrefixFrom(address, address.BitLen()).String(), nil
	}
	if _, err := netip.ParsePrefix(value); err != nil {
		return "", fmt.Errorf("%q is not an IP address or CIDR prefix", value)
	}
	return value, nil
}

func parseOrigin(value string) (string, error) {
	origin, err := url.Parse(strings.TrimSuffix(value, "/"))
	if err != nil || origin.Scheme == "" || origin.Host == "" || origin.Path != "" {
		return "", fmt.Errorf("%q is not an origin such as https://example.org", value)
	}
	return origin.String(), nil
}
