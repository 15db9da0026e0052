package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
	"fretless/internal/text"
)

// registrationLifetime is how long after its last code an unverified sign-up is kept.
const registrationLifetime = 24 * time.Hour

// Register stores a sign-up and e-mails a sign-in code. For an address that has an account it only e-mails the code.
func (s *Service) Register(ctx context.Context, request api.RegisterRequest) error {
	nickname, err := cleanNickname(request.Nickname)
	if err != nil {
		return err
	}
	request.AgeBand = api.AgeBand(text.Trim(string(request.AgeBand)))
	if !request.AgeBand.Valid() {
		return apperror.NewValidation("age_band", "must be 12-14, 15-17 or 18-25")
	}
	if err := s.deps.ServiceConfig.CheckAgeBand(request.AgeBand); err != nil {
		return err
	}
	email, err := cleanEmail("email", request.Email)
	if err != nil {
		return err
	}
	return s.withAddressLock(ctx, email, func(tx postgres.Tx) error {
		err := tx.UpsertRegistration(ctx, queries.UpsertRegistrationParams{
			Email:     email,
			Nickname:  nickname,
			AgeBand:   string(request.AgeBand),
			ExpiresAt: s.deps.Clock.Now().Add(registrationLifetime),
		})
		if err != nil {
			return err
		}
		return s.issueCode(ctx, tx, codeRequest{email: email, purpose: purposeSignIn, isDeliverable: true})
	})
}

// RequestSignInCode e-mails a code if the address has an account or an unverified sign-up.
func (s *Service) RequestSignInCode(ctx context.Context, rawEmail string) error {
	email, err := cleanEmail("email", rawEmail)
	if err != nil {
		return err
	}
	return s.withAddressLock(ctx, email, func(tx postgres.Tx) error {
		hasAccount, err := tx.HasAccount(ctx, email)
		if err != nil {
			return err
		}
		now := s.deps.Clock.Now()
		registrationCount, err := tx.ExtendRegistration(ctx, queries.ExtendRegistrationParams{
			Email: email, Now: now, ExpiresAt: now.Add(registrationLifetime),
		})
		if err != nil {
			return err
		}
		return s.issueCode(ctx, tx, codeRequest{
			email: email, purpose: purposeSignIn, isDeliverable: hasAccount || registrationCount > 0,
		})
	})
}

// completeRegistration turns the sign-up for a verified address into an account.
func (s *Service) completeRegistration(ctx context.Context, tx postgres.Tx, email string) (*queries.Account, error) {
	registration, err := tx.GetRegistration(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, errInvalidCode
	}
	if err != nil {
		return nil, err
	}
	return createAccount(ctx, tx, email, queries.CreateProfileParams{
		ID:        uuid.New(),
		Role:      string(api.RoleMember),
		Nickname:  registration.Nickname,
		AgeBand:   registration.AgeBand,
		CreatedAt: s.deps.Clock.Now().Truncate(time.Millisecond),
	})
}

func createAccount(
	ctx context.Context, tx postgres.Tx, email string, profile queries.CreateProfileParams,
) (*queries.Account, error) {
	if _, err := tx.CreateProfile(ctx, profile); err != nil {
		return nil, err
	}
	account, err := tx.CreateAccount(ctx, queries.CreateAccountParams{UserID: profile.ID, Email: email})
	if err != nil {
		return nil, err
	}
	return &account, tx.DeleteRegistration(ctx, email)
}
