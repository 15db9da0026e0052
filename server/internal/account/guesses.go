package account

import (
	"context"
	"time"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

// An address gets maxWrongGuesses of each kind in the guessWindow that starts with the first.
const (
	maxWrongGuesses = 20
	guessWindow     = 24 * time.Hour

	guessKindCode     = "code"
	guessKindPassword = "password"
)

func (s *Service) checkGuessLimit(ctx context.Context, tx postgres.Tx, email, kind string) error {
	guessCount, err := tx.CountWrongGuesses(ctx, queries.CountWrongGuessesParams{
		AddressDigest: s.signer.digestAddress(email), Kind: kind, Now: s.deps.Clock.Now(),
	})
	if err != nil {
		return err
	}
	if guessCount >= maxWrongGuesses {
		return &apperror.Error{
			Code:    api.ErrorCodeTooManyAttempts,
			Message: "the address has reached its daily limit of wrong " + kind + "s",
			Field:   kind,
		}
	}
	return nil
}

func (s *Service) countWrongGuess(ctx context.Context, tx postgres.Tx, email, kind string) error {
	now := s.deps.Clock.Now()
	return tx.IncrementWrongGuesses(ctx, queries.IncrementWrongGuessesParams{
		AddressDigest: s.signer.digestAddress(email), Kind: kind, Now: now, ExpiresAt: now.Add(guessWindow),
	})
}
