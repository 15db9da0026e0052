package account

import (
	"bytes"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"crypto/subtle"
	"errors"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

// A recovery code has 100 random bits, so it needs neither a slow hash nor a guess limit.
const (
	recoveryCodeLength      = 20
	recoveryCodeGroupLength = 4
)

var (
	errInvalidPassword     = apperror.New(api.ErrorCodeInvalidCredentials, "the e-mail address or password is wrong")
	errInvalidRecoveryCode = apperror.New(api.ErrorCodeInvalidRecoveryCode, "recovery_code is wrong")
	errPasswordRequired    = apperror.New(api.ErrorCodePasswordRequired, "password is required")
	errCodeRequired        = apperror.New(api.ErrorCodeCodeRequired, "code is required")
)

// Credentials holds what a caller offers as proof. An empty string is an absent value.
type Credentials struct {
	Code         string
	Password     string
	RecoveryCode string
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(password), s.deps.PasswordHashCost)
}

func matchesPassword(hash []byte, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil
}

// verifyPassword returns the stored hash that password matches. bcrypt is too slow to run while holding a
// connection, so the guess is counted beforehand, which bounds concurrent guesses too, and uncounted if it is right.
func (s *Service) verifyPassword(ctx context.Context, email, password string) ([]byte, error) {
	var account queries.Account
	err := s.withAddressLock(ctx, email, func(tx postgres.Tx) (err error) {
		if err := s.checkGuessLimit(ctx, tx, email, guessKindPassword); err != nil {
			return err
		}
		if account, _, err = findAccount(ctx, tx, email); err != nil {
			return err
		}
		return s.countWrongGuess(ctx, tx, email, guessKindPassword)
	})
	if err != nil {
		return nil, err
	}
	hash := account.PasswordHash
	if hash == nil {
		if hash, err = s.getDecoyHash(); err != nil {
			return nil, err
		}
	}
	if !matchesPassword(hash, password) {
		return nil, errInvalidPassword
	}
	// A right password is uncounted even if the client has disconnected.
	return hash, s.store.DecrementWrongGuesses(context.WithoutCancel(ctx), queries.DecrementWrongGuessesParams{
		AddressDigest: s.signer.digestAddress(email), Kind: guessKindPassword,
	})
}

// withPasswordCheck verifies password, unless it is empty, and then runs work inside withAddressLock. It passes work
// the address's account, or nil if there is none.
func (s *Service) withPasswordCheck(
	ctx context.Context, email, password string, work func(postgres.Tx, *queries.Account) error,
) (err error) {
	var verifiedHash []byte
	if password != "" {
		if verifiedHash, err = s.verifyPassword(ctx, email, password); err != nil {
			return err
		}
	}
	return s.withAddressLock(ctx, email, func(tx postgres.Tx) error {
		account, isFound, err := findAccount(ctx, tx, email)
		switch {
		case err != nil:
			return err
		case password != "" && !bytes.Equal(account.PasswordHash, verifiedHash):
			// The password was changed while bcrypt ran.
			return errInvalidPassword
		case !isFound:
			return work(tx, nil)
		default:
			return work(tx, &account)
		}
	})
}

func findAccount(ctx context.Context, tx postgres.Tx, email string) (queries.Account, bool, error) {
	account, err := tx.GetAccountByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return queries.Account{}, false, nil
	}
	return account, err == nil, err
}

// checkTwoStep requires two of code, password and recovery code if account has two-step sign-in. The caller has
// already verified the code and password that credentials holds.
func checkTwoStep(account *queries.Account, credentials Credentials) error {
	hasCode, hasPassword := credentials.Code != "", credentials.Password != ""
	switch {
	case account.RecoveryCodeHash == nil || (hasCode && hasPassword):
		return nil
	case credentials.RecoveryCode != "" && (hasCode || hasPassword):
		if subtle.ConstantTimeCompare(hashRecoveryCode(credentials.RecoveryCode), account.RecoveryCodeHash) != 1 {
			return errInvalidRecoveryCode
		}
		return nil
	case hasCode:
		return errPasswordRequired
	default:
		return errCodeRequired
	}
}

func generateRecoveryCode() string {
	groups := slices.Chunk([]byte(rand.Text()[:recoveryCodeLength]), recoveryCodeGroupLength)
	return string(bytes.Join(slices.Collect(groups), []byte("-")))
}

// recoveryCodeReplacer also maps the digits that base32 lacks to the letters that they resemble on paper.
var recoveryCodeReplacer = strings.NewReplacer("-", "", "0", "O", "1", "I", "8", "B")

func hashRecoveryCode(recoveryCode string) []byte {
	compact := strings.Join(strings.Fields(strings.ToUpper(recoveryCode)), "")
	hash := sha256.Sum256([]byte(recoveryCodeReplacer.Replace(compact)))
	return hash[:]
}
