package account

import (
	"context"
	"crypto/sha256"
	"encoding/hex"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/identity"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

// DeleteAccount deletes everything that the caller owns.
func (s *Service) DeleteAccount(ctx context.Context, caller identity.Principal) error {
	account, err := s.loadAccount(ctx, caller)
	if err != nil {
		return err
	}
	err = s.withAddressLock(ctx, account.Email, func(tx postgres.Tx) error { return s.deleteAccountRows(ctx, tx, &account) })
	if err == nil {
		s.logDeletion(ctx, account.UserID)
	}
	return err
}

// RequestDeletionCode e-mails the code for DeleteAccountByEmail, if the address has an account.
func (s *Service) RequestDeletionCode(ctx context.Context, rawEmail string) error {
	email, err := cleanEmail("email", rawEmail)
	if err != nil {
		return err
	}
	return s.withAddressLock(ctx, email, func(tx postgres.Tx) error {
		hasAccount, err := tx.HasAccount(ctx, email)
		if err != nil {
			return err
		}
		return s.issueCode(ctx, tx, codeRequest{email: email, purpose: purposeDeletion, isDeliverable: hasAccount})
	})
}

// DeleteAccountByEmail is DeleteAccount for a member who has no session. It needs a code, and with two-step sign-in
// the password or the recovery code too.
func (s *Service) DeleteAccountByEmail(ctx context.Context, rawEmail string, proof Credentials) error {
	email, err := cleanEmail("email", rawEmail)
	if err != nil {
		return err
	}
	if proof.Code, err = cleanCode("code", proof.Code); err != nil {
		return err
	}
	if proof.Code == "" {
		return errCodeRequired
	}
	var userID uuid.UUID
	err = s.withPasswordCheck(ctx, email, proof.Password, func(tx postgres.Tx, account *queries.Account) error {
		if _, err := s.verifyCode(ctx, tx, email, purposeDeletion, proof.Code); err != nil {
			return err
		}
		if account == nil {
			return errInvalidCode
		}
		if err := checkTwoStep(account, proof); err != nil {
			return err
		}
		profile, err := tx.GetProfile(ctx, account.UserID)
		if err != nil {
			return err
		}
		if api.Role(profile.Role) != api.RoleMember {
			return apperror.New(api.ErrorCodeForbidden, "deleting an account requires the member role")
		}
		userID = account.UserID
		return s.deleteAccountRows(ctx, tx, account)
	})
	if err == nil {
		s.logDeletion(ctx, userID)
	}
	return err
}

func (s *Service) deleteAccountRows(ctx context.Context, tx postgres.Tx, account *queries.Account) error {
	if err := s.deletePendingRows(ctx, tx, account.Email); err != nil {
		return err
	}
	return deleteUser(ctx, tx, account.UserID, s.deps.EndChats)
}

func deleteUser(ctx context.Context, tx postgres.Tx, userID uuid.UUID, endChats EndChatsFunc) error {
	if err := endChats(ctx, tx.Tx, userID); err != nil {
		return err
	}
	if err := tx.DeleteUser(ctx, userID); err != nil {
		return err
	}
	return tx.CreateDeletionReceipt(ctx, computeDeletionReceipt(userID.String()))
}

// logDeletion records the receipt outside the database, so that it can be reapplied after a backup is restored.
func (s *Service) logDeletion(ctx context.Context, userID uuid.UUID) {
	receipt := hex.EncodeToString(computeDeletionReceipt(userID.String()))
	s.deps.Logger.InfoContext(ctx, "account deleted", "deletion_receipt", receipt)
}

func computeDeletionReceipt(userID string) []byte {
	digest := sha256.Sum256([]byte(userID))
	return digest[:]
}
