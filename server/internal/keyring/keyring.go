// Package keyring encrypts free text with AES-256-GCM before it reaches the database.
package keyring

import (
	"crypto/aes"
	"crypto/cipher"
	"encoding/base64"
	"errors"
	"fmt"
	"strings"
)

// KeySize is the length of a key in bytes.
const KeySize = 32

// Keyring encrypts with its first key and decrypts with any of them, so that a key can be rotated.
type Keyring struct {
	ciphers []cipher.AEAD
}

// Parse reads comma-separated base64 keys.
func Parse(encodedKeys string) (*Keyring, error) {
	keyring := &Keyring{}
	for index, encodedKey := range strings.Split(encodedKeys, ",") {
		key, err := DecodeKey(encodedKey)
		if err != nil {
			return nil, fmt.Errorf("key %d: %w", index+1, err)
		}
		block, err := aes.NewCipher(key)
		if err != nil {
			return nil, err
		}
		aead, err := cipher.NewGCMWithRandomNonce(block)
		if err != nil {
			return nil, err
		}
		keyring.ciphers = append(keyring.ciphers, aead)
	}
	return keyring, nil
}

// DecodeKey reads one base64 key of KeySize bytes.
func DecodeKey(encodedKey string) ([]byte, error) {
	key, err := base64.StdEncoding.DecodeString(strings.TrimSpace(encodedKey))
	if err != nil || len(key) != KeySize {
		return nil, fmt.Errorf("must be %d bytes in base64, as from `openssl rand -base64 %d`", KeySize, KeySize)
	}
	return key, nil
}

// Encrypt binds plaintext to associatedData, such as its owner's id, so that the ciphertext fails to decrypt if it
// is copied to another row.
func (k *Keyring) Encrypt(plaintext, associatedData []byte) []byte {
	return k.ciphers[0].Seal(nil, nil, plaintext, associatedData)
}

// Decrypt reverses Encrypt, given the same associatedData.
func (k *Keyring) Decrypt(ciphertext, associatedData []byte) ([]byte, error) {
	for _, aead := range k.ciphers {
		if plaintext, err := aead.Open(nil, nil, ciphertext, associatedData); err == nil {
			return plaintext, nil
		}
	}
	return nil, errors.New("no key in ENCRYPTION_KEYS decrypts the ciphertext")
}

// Reencrypt returns ciphertext encrypted with the first key, or nil if it already is.
func (k *Keyring) Reencrypt(ciphertext, associatedData []byte) ([]byte, error) {
	if _, err := k.ciphers[0].Open(nil, nil, ciphertext, associatedData); err == nil {
		return nil, nil
	}
	plaintext, err := k.Decrypt(ciphertext, associatedData)
	if err != nil {
		return nil, err
	}
	return k.Encrypt(plaintext, associatedData), nil
}
