package account

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/identity"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

// recentCodeWindow is how long a code that a session entered lets it add protection without another code.
const recentCodeWindow = 30 * time.Minute

// The app signs out on any 401, so a signed-in caller's wrong or missing proof is reported with these 403 codes.
var confirmationErrors = map[*apperror.Error]struct {
	code  api.ErrorCode
	field string
}{
	errCodeRequired:        {api.ErrorCodeConfirmationRequired, "code"},
	errPasswordRequired:    {api.ErrorCodeConfirmationRequired, "password"},
	errInvalidCode:         {api.ErrorCodeConfirmationFailed, "code"},
	errInvalidPassword:     {api.ErrorCodeConfirmationFailed, "password"},
	errInvalidRecoveryCode: {api.ErrorCodeConfirmationFailed, "recovery_code"},
	errInvalidNewEmailCode: {api.ErrorCodeConfirmationFailed, "new_email_code"},
}

// change is a change to an account that needs more proof than a session.
type change struct {
	caller      identity.Principal
	email       string
	credentials Credentials
	// isCodeWaived makes the caller's recent code count instead of credentials.Code.
	isCodeWaived bool
	apply        func(postgres.Tx) error
}

// RequestConfirmationCode e-mails the caller the code that a change to their account needs.
func (s *Service) RequestConfirmationCode(ctx context.Context, caller identity.Principal) error {
	account, err := s.loadAccount(ctx, caller)
	if err != nil {
		return err
	}
	return s.withAddressLock(ctx, account.Email, func(tx postgres.Tx) error {
		return s.issueCode(ctx, tx, codeRequest{
			email: account.Email, purpose: purposeConfirmation, isDeliverable: true, userID: &caller.UserID,
		})
	})
}

// confirmChange applies request if its credentials prove ownership of the account.
func (s *Service) confirmChange(ctx context.Context, request change) (err error) {
	if request.credentials.Code, err = cleanCode("code", request.credentials.Code); err != nil {
		return err
	}
	err = s.withPasswordCheck(ctx, request.email, request.credentials.Password,
		func(tx postgres.Tx, account *queries.Account) error {
			// Another change may have ended this session, or moved the account, while this one waited for the lock.
			if _, err := s.loadSession(ctx, tx.Queries, request.caller); err != nil {
				return err
			}
			if account == nil || account.UserID != request.caller.UserID {
				return apperror.New(api.ErrorCodeConflict, "the e-mail address changed during the request")
			}
			if !request.isCodeWaived {
				if err := s.verifyOwnership(ctx, tx, account, purposeConfirmation, request.credentials); err != nil {
					return err
				}
			}
			if err := request.apply(tx); err != nil {
				return err
			}
			return s.recordEnteredCode(ctx, tx, request)
		})
	return convertToConfirmationError(err)
}

func convertToConfirmationError(err error) error {
	coded := apperror.From(err)
	if replacement, isFound := confirmationErrors[coded]; isFound {
		return &apperror.Error{Code: replacement.code, Message: coded.Message, Field: replacement.field}
	}
	return err
}

// verifyOwnership requires a code for purpose or, with two-step sign-in, what checkTwoStep requires. The caller has
// already verified the password that credentials holds.
func (s *Service) verifyOwnership(
	ctx context.Context, tx postgres.Tx, account *queries.Account, purpose string, credentials Credentials,
) error {
	if credentials.Code != "" {
		if _, err := s.verifyCode(ctx, tx, account.Email, purpose, credentials.Code); err != nil {
			return err
		}
	} else if account.RecoveryCodeHash == nil {
		return errCodeRequired
	}
	return checkTwoStep(account, credentials)
}

func (s *Service) recordEnteredCode(ctx context.Context, tx postgres.Tx, request change) error {
	if request.credentials.Code == "" {
		return nil
	}
	if err := s.consumeCode(ctx, tx, request.email, purposeConfirmation); err != nil || request.isCodeWaived {
		return err
	}
	return tx.SetCodeEnteredAt(ctx, queries.SetCodeEnteredAtParams{
		ID: request.caller.SessionID, CodeEnteredAt: new(s.deps.Clock.Now()),
	})
}

func (s *Service) hasRecentCode(ctx context.Context, caller identity.Principal) (bool, error) {
	session, err := s.loadSession(ctx, s.store, caller)
	return session.CodeEnteredAt != nil && s.deps.Clock.Since(*session.CodeEnteredAt) < recentCodeWindow, err
}

func (s *Service) loadSession(
	ctx context.Context, store *queries.Queries, caller identity.Principal,
) (queries.GetSignInSessionRow, error) {
	session, err := store.GetSignInSession(ctx, queries.GetSignInSessionParams{
		ID: caller.SessionID, Now: s.deps.Clock.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return session, errUnauthorized
	}
	return session, err
}

func (s *Service) loadAccount(ctx context.Context, caller identity.Principal) (queries.Account, error) {
	account, err := s.store.GetAccount(ctx, caller.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return account, errAccountDeleted
	}
	return account, err
}

func endOtherSessions(ctx context.Context, tx postgres.Tx, caller identity.Principal) error {
	return tx.DeleteOtherSignInSessions(ctx, queries.DeleteOtherSignInSessionsParams{
		UserID: caller.UserID, KeptID: caller.SessionID,
	})
}
