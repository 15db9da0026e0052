package account

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"fmt"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// The JWT audience separates the two kinds of token, so a revocation token cannot authenticate a request.
const (
	audienceSession    = "session"
	audienceRevocation = "revocation"
)

// signer derives tokens, codes and digests from TOKEN_SECRET, so the database stores none of them in a usable form.
type signer struct{ secret []byte }

// signTokens returns a session's two tokens. They carry no expiry, because the session row holds it. The revocation
// token stays on a device after logout, so it does not name the user.
func (s signer) signTokens(userID, sessionID uuid.UUID) (token, revocationToken string, err error) {
	token, err = s.signToken(jwt.RegisteredClaims{
		ID: sessionID.String(), Subject: userID.String(), Audience: jwt.ClaimStrings{audienceSession},
	})
	if err != nil {
		return "", "", err
	}
	revocationToken, err = s.signToken(jwt.RegisteredClaims{
		ID: sessionID.String(), Subject: userID.String(), Audience: jwt.ClaimStrings{audienceRevocation},
	})
	return token, revocationToken, err
}

func (s signer) signToken(claims jwt.RegisteredClaims) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.secret)
}

// parseToken verifies that token was signed for one of audiences and returns its session id and subject.
func (s signer) parseToken(token string, audiences ...string) (sessionID uuid.UUID, subject string, err error) {
	var claims jwt.RegisteredClaims
	_, err = jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return s.secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}), jwt.WithAudience(audiences...))
	if err != nil {
		return uuid.Nil, "", err
	}
	sessionID, err = uuid.Parse(claims.ID)
	return sessionID, claims.Subject, err
}

// deriveCode returns the six digits for a code row's random id.
func (s signer) deriveCode(codeID uuid.UUID) string {
	return fmt.Sprintf("%06d", binary.BigEndian.Uint64(s.computeDigest("code", codeID.String()))%1_000_000)
}

// computeDigest returns the HMAC of parts, each prefixed with its length so that different splits differ.
func (s signer) computeDigest(parts ...string) []byte {
	digest := hmac.New(sha256.New, s.secret)
	for _, part := range parts {
		digest.Write(binary.BigEndian.AppendUint64(nil, uint64(len(part))))
		digest.Write([]byte(part))
	}
	return digest.Sum(nil)
}

// digestAddress identifies an e-mail address in tables that must not store it.
func (s signer) digestAddress(email string) []byte {
	return s.computeDigest("address", email)
}
