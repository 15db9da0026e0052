package account

import (
	"context"
	"crypto/subtle"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

const (
	codeLifetime = 10 * time.Minute
	// resendInterval makes a retried request harmless: it does not replace the code that is already on its way.
	resendInterval         = time.Minute
	maxWrongGuessesPerCode = 5
)

// A code is accepted only for the purpose that its e-mail states.
const (
	purposeSignIn       = "sign_in"
	purposeConfirmation = "confirmation"
	purposeNewEmail     = "new_email"
	purposeDeletion     = "deletion"
)

var (
	errInvalidCode         = apperror.New(api.ErrorCodeInvalidCode, "code is wrong, expired or already used")
	errInvalidNewEmailCode = apperror.New(api.ErrorCodeInvalidCode, "new_email_code is wrong, expired or already used")
)

type codeRequest struct {
	email   string
	purpose string
	// isDeliverable is false when the address must get no mail, which the caller's response must not reveal.
	isDeliverable bool
	// userID makes the code's row be deleted with that account.
	userID *uuid.UUID
}

// issueCode replaces the code for request's address and purpose and queues its e-mail, unless a usable one is newer
// than resendInterval.
func (s *Service) issueCode(ctx context.Context, tx postgres.Tx, request codeRequest) error {
	now := s.deps.Clock.Now()
	code := queries.ReplaceCodeParams{
		ID:                 uuid.New(),
		AddressDigest:      s.signer.digestAddress(request.email),
		Purpose:            request.purpose,
		UserID:             request.userID,
		CreatedAt:          now,
		ResendCutoff:       now.Add(-resendInterval),
		MaxWrongGuessCount: maxWrongGuessesPerCode,
	}
	if request.isDeliverable {
		code.Recipient = &request.email
	}
	replacedCount, err := tx.ReplaceCode(ctx, code)
	if err != nil || replacedCount == 0 {
		return err
	}
	return s.deps.Jobs.Insert(ctx, tx.Tx, sendCodeArgs{CodeID: code.ID})
}

// verifyCode returns the expiry time of the code if guess matches it, and leaves it valid. Otherwise it counts the
// guess and returns errInvalidCode. The caller must be inside withAddressLock and hold the lock on email.
func (s *Service) verifyCode(ctx context.Context, tx postgres.Tx, email, purpose, guess string) (time.Time, error) {
	if err := s.checkGuessLimit(ctx, tx, email, guessKindCode); err != nil {
		return time.Time{}, err
	}
	key := queries.GetCodeParams{AddressDigest: s.signer.digestAddress(email), Purpose: purpose}
	code, err := tx.GetCode(ctx, key)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return time.Time{}, err
	}
	if s.isCodeUsable(code) && subtle.ConstantTimeCompare([]byte(guess), []byte(s.signer.deriveCode(code.ID))) == 1 {
		return code.CreatedAt.Add(codeLifetime), nil
	}

	if err := tx.IncrementCodeWrongGuesses(ctx, queries.IncrementCodeWrongGuessesParams(key)); err != nil {
		return time.Time{}, err
	}
	if err := s.countWrongGuess(ctx, tx, email, guessKindCode); err != nil {
		return time.Time{}, err
	}
	return time.Time{}, errInvalidCode
}

func (s *Service) isCodeUsable(code queries.OneTimeCode) bool {
	return code.Recipient != nil &&
		code.WrongGuessCount < maxWrongGuessesPerCode &&
		s.deps.Clock.Since(code.CreatedAt) < codeLifetime
}

func (s *Service) consumeCode(ctx context.Context, tx postgres.Tx, email, purpose string) error {
	return tx.DeleteCode(ctx, queries.DeleteCodeParams{AddressDigest: s.signer.digestAddress(email), Purpose: purpose})
}

// withAddressLock runs work in a system transaction that holds the lock on email. If work fails with invalid_code
// the transaction still commits, so that the guess stays counted; work must therefore verify codes before it writes.
func (s *Service) withAddressLock(ctx context.Context, email string, work func(postgres.Tx) error) error {
	var refusal error
	err := s.deps.DB.WithSystemTx(ctx, func(tx postgres.Tx) error {
		if err := tx.LockAddress(ctx, email); err != nil {
			return err
		}
		err := work(tx)
		if apperror.From(err).Code == api.ErrorCodeInvalidCode {
			refusal = err
			return nil
		}
		return err
	})
	if err != nil {
		return err
	}
	return refusal
}
