package account

import (
	"context"
	"errors"

	"fretless/internal/identity"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

// RequestNewEmailCode e-mails a code to the address that the caller wants to move to, unless it has an account.
func (s *Service) RequestNewEmailCode(ctx context.Context, caller identity.Principal, rawEmail string) error {
	email, err := cleanEmail("email", rawEmail)
	if err != nil {
		return err
	}
	return s.withAddressLock(ctx, email, func(tx postgres.Tx) error {
		hasAccount, err := tx.HasAccount(ctx, email)
		if err != nil {
			return err
		}
		return s.issueCode(ctx, tx, codeRequest{
			email: email, purpose: purposeNewEmail, isDeliverable: !hasAccount, userID: &caller.UserID,
		})
	})
}

// ChangeEmail moves the caller's account to a verified address and ends their other sessions.
func (s *Service) ChangeEmail(
	ctx context.Context, caller identity.Principal, rawEmail, rawCode string, proof Credentials,
) error {
	newEmail, err := cleanEmail("new_email", rawEmail)
	if err != nil {
		return err
	}
	newEmailCode, err := cleanCode("new_email_code", rawCode)
	if err != nil {
		return err
	}
	account, err := s.loadAccount(ctx, caller)
	// The same address is a retry after a lost response, whose codes have been used.
	if err != nil || account.Email == newEmail {
		return err
	}
	return s.confirmChange(ctx, change{
		caller: caller, email: account.Email, credentials: proof,
		apply: func(tx postgres.Tx) error {
			if err := s.verifyNewEmail(ctx, tx, newEmail, newEmailCode); err != nil {
				return err
			}
			for _, email := range []string{account.Email, newEmail} {
				if err := s.deletePendingRows(ctx, tx, email); err != nil {
					return err
				}
			}
			if err := tx.SetAccountEmail(ctx, queries.SetAccountEmailParams{UserID: caller.UserID, Email: newEmail}); err != nil {
				return err
			}
			return endOtherSessions(ctx, tx, caller)
		},
	})
}

func (s *Service) verifyNewEmail(ctx context.Context, tx postgres.Tx, email, code string) error {
	if err := tx.LockAddress(ctx, email); err != nil {
		return err
	}
	_, err := s.verifyCode(ctx, tx, email, purposeNewEmail, code)
	if errors.Is(err, errInvalidCode) {
		return errInvalidNewEmailCode
	}
	if err != nil {
		return err
	}
	// The address may have gained an account since its code was sent.
	hasAccount, err := tx.HasAccount(ctx, email)
	if hasAccount {
		return errInvalidNewEmailCode
	}
	return err
}

// deletePendingRows deletes the codes and the unverified sign-up of email.
func (s *Service) deletePendingRows(ctx context.Context, tx postgres.Tx, email string) error {
	if err := tx.DeleteCodesForAddress(ctx, s.signer.digestAddress(email)); err != nil {
		return err
	}
	return tx.DeleteRegistration(ctx, email)
}
