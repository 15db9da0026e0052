package account

import (
	"context"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/identity"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

// GetAccount returns the caller's sign-in settings.
func (s *Service) GetAccount(ctx context.Context, caller identity.Principal) (api.Account, error) {
	account, err := s.loadAccount(ctx, caller)
	return api.Account{
		Email:            account.Email,
		HasPassword:      account.PasswordHash != nil,
		IsTwoStepEnabled: account.RecoveryCodeHash != nil,
	}, err
}

// SetPassword sets the caller's password. Changing an existing one ends their other sessions.
func (s *Service) SetPassword(ctx context.Context, caller identity.Principal, password string, proof Credentials) error {
	if err := validateNewPassword(password); err != nil {
		return err
	}
	account, err := s.loadAccount(ctx, caller)
	if err != nil {
		return err
	}
	hasRecentCode, err := s.hasRecentCode(ctx, caller)
	if err != nil {
		return err
	}
	isFirstPassword := account.PasswordHash == nil
	if hasRecentCode && !isFirstPassword && matchesPassword(account.PasswordHash, password) {
		// A retry after a lost response, whose code has been used.
		return nil
	}
	hash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	return s.confirmChange(ctx, change{
		caller: caller, email: account.Email, credentials: proof, isCodeWaived: isFirstPassword && hasRecentCode,
		apply: func(tx postgres.Tx) error {
			err := tx.SetPasswordHash(ctx, queries.SetPasswordHashParams{UserID: caller.UserID, PasswordHash: hash})
			if err != nil || isFirstPassword {
				return err
			}
			return endOtherSessions(ctx, tx, caller)
		},
	})
}

// EnableTwoStep turns two-step sign-in on, or replaces its recovery code, and ends the caller's other sessions. It
// does not accept the old recovery code as proof: if the response were lost, a caller who lacks the password or the
// inbox would be left with one factor.
func (s *Service) EnableTwoStep(ctx context.Context, caller identity.Principal, proof Credentials) (string, error) {
	account, err := s.loadAccount(ctx, caller)
	if err != nil {
		return "", err
	}
	if account.PasswordHash == nil {
		return "", apperror.New(api.ErrorCodeConflict, "two-step sign-in requires the account to have a password")
	}
	if proof.Password == "" {
		return "", convertToConfirmationError(errPasswordRequired)
	}
	hasRecentCode, err := s.hasRecentCode(ctx, caller)
	if err != nil {
		return "", err
	}
	recoveryCode := generateRecoveryCode()
	return recoveryCode, s.confirmChange(ctx, change{
		caller:       caller,
		email:        account.Email,
		credentials:  Credentials{Code: proof.Code, Password: proof.Password},
		isCodeWaived: hasRecentCode,
		apply: func(tx postgres.Tx) error {
			err := tx.SetRecoveryCodeHash(ctx, queries.SetRecoveryCodeHashParams{
				UserID: caller.UserID, RecoveryCodeHash: hashRecoveryCode(recoveryCode),
			})
			if err != nil {
				return err
			}
			return endOtherSessions(ctx, tx, caller)
		},
	})
}

// DisableTwoStep turns two-step sign-in off, if it is on.
func (s *Service) DisableTwoStep(ctx context.Context, caller identity.Principal, proof Credentials) error {
	account, err := s.loadAccount(ctx, caller)
	if err != nil || account.RecoveryCodeHash == nil {
		return err
	}
	return s.confirmChange(ctx, change{
		caller: caller, email: account.Email, credentials: proof,
		apply: func(tx postgres.Tx) error {
			return tx.SetRecoveryCodeHash(ctx, queries.SetRecoveryCodeHashParams{UserID: caller.UserID})
		},
	})
}
