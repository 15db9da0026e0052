package account

import (
	"fmt"
	netmail "net/mail"
	"regexp"
	"strings"
	"unicode/utf8"

	"fretless/internal/apperror"
	"fretless/internal/text"
)

const (
	maxEmailLength          = 254
	maxNicknameLength       = 30
	maxDeviceNameLength     = 60
	maxIdempotencyKeyLength = 128
	minPasswordLength       = 10
	// maxPasswordBytes is the most that bcrypt reads.
	maxPasswordBytes = 72
)

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

// cleanEmail returns the address in the form that is stored and compared.
func cleanEmail(field, value string) (string, error) {
	email, err := text.Clean(field, strings.ToLower(value), 1, maxEmailLength)
	if err != nil {
		return "", err
	}
	// ParseAddress also accepts a display name or a comment, and a domain without a dot.
	parsed, err := netmail.ParseAddress(email)
	if err != nil || parsed.Address != email || !strings.Contains(email[strings.LastIndex(email, "@"):], ".") {
		return "", apperror.NewValidation(field, "must be an e-mail address")
	}
	return email, nil
}

func cleanNickname(value string) (string, error) {
	return text.Clean("nickname", value, 1, maxNicknameLength)
}

// cleanCode removes spaces from value, which may be empty.
func cleanCode(field, value string) (string, error) {
	code := strings.Join(strings.Fields(value), "")
	if code != "" && !codePattern.MatchString(code) {
		return "", apperror.NewValidation(field, "must be six digits")
	}
	return code, nil
}

// cleanDeviceName never refuses, because the name comes from the operating system and must not prevent a login.
func cleanDeviceName(value string) string {
	characters := []rune(text.Trim(strings.ReplaceAll(value, "\x00", "")))
	return string(characters[:min(len(characters), maxDeviceNameLength)])
}

func validateNewPassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordLength || len(password) > maxPasswordBytes {
		return apperror.NewValidation("new_password",
			fmt.Sprintf("must be %d characters to %d bytes", minPasswordLength, maxPasswordBytes))
	}
	return nil
}
