package keyring_test

import (
	"encoding/base64"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"fretless/internal/keyring"
)

var (
	oldKey = base64.StdEncoding.EncodeToString([]byte(strings.Repeat("o", 32)))
	newKey = base64.StdEncoding.EncodeToString([]byte(strings.Repeat("n", 32)))
)

func parseKeys(t *testing.T, keys string) *keyring.Keyring {
	t.Helper()
	parsed, err := keyring.Parse(keys)
	require.NoError(t, err)
	return parsed
}

func TestOnlyTheFirstKeyEncrypts(t *testing.T) {
	ciphertext := parseKeys(t, newKey+","+oldKey).Encrypt([]byte("text"), nil)

	plaintext, err := parseKeys(t, newKey).Decrypt(ciphertext, nil)
	require.NoError(t, err)
	require.Equal(t, "text", string(plaintext))
	_, err = parseKeys(t, oldKey).Decrypt(ciphertext, nil)
	require.EqualError(t, err, "no key in ENCRYPTION_KEYS decrypts the ciphertext")
}

func TestEqualPlaintextsHaveDifferentCiphertexts(t *testing.T) {
	keys := parseKeys(t, oldKey)

	require.NotEqual(t, keys.Encrypt([]byte("text"), nil), keys.Encrypt([]byte("text"), nil))
}

func TestInvalidKeyIsNamedByItsPosition(t *testing.T) {
	_, err := keyring.Parse(oldKey + ",c2hvcnQ=")

	require.EqualError(t, err, "key 2: must be 32 bytes in base64, as from `openssl rand -base64 32`")
}
