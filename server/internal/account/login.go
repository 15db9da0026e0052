package account

import (
	"context"
	"errors"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/apperror"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
	"fretless/internal/text"
)

// LoginRequest is a request for a session. IdempotencyKey and DeviceName may be empty.
type LoginRequest struct {
	Email string
	Credentials
	IdempotencyKey string
	DeviceName     string
}

// Session is the result of a login.
type Session struct {
	UserID          uuid.UUID
	Token           string
	RevocationToken string
}

// Login verifies request's credentials and returns a session. The first login of a sign-up creates the account.
func (s *Service) Login(ctx context.Context, request LoginRequest) (Session, error) {
	request, err := cleanLoginRequest(request)
	if err != nil {
		return Session{}, err
	}
	var userID, sessionID uuid.UUID
	err = s.withPasswordCheck(ctx, request.Email, request.Password, func(tx postgres.Tx, account *queries.Account) error {
		if account != nil {
			userID = account.UserID
			if sessionID, err = s.findReplayedSession(ctx, tx, userID, request); err != nil || sessionID != uuid.Nil {
				return err
			}
		}
		userID, sessionID, err = s.startSession(ctx, tx, account, request)
		return err
	})
	if err != nil {
		return Session{}, err
	}
	token, revocationToken, err := s.signer.signTokens(userID, sessionID)
	return Session{UserID: userID, Token: token, RevocationToken: revocationToken}, err
}

func cleanLoginRequest(request LoginRequest) (cleaned LoginRequest, err error) {
	if request.Email, err = cleanEmail("email", request.Email); err != nil {
		return cleaned, err
	}
	if request.Code, err = cleanCode("code", request.Code); err != nil {
		return cleaned, err
	}
	if request.Code == "" && request.Password == "" {
		return cleaned, apperror.NewValidation("code", "or password is required")
	}
	request.DeviceName = cleanDeviceName(request.DeviceName)
	request.IdempotencyKey, err = text.Clean("idempotency_key", request.IdempotencyKey, 0, maxIdempotencyKeyLength)
	return request, err
}

// findReplayedSession returns the id of the session that an identical login created, or uuid.Nil.
func (s *Service) findReplayedSession(
	ctx context.Context, tx postgres.Tx, userID uuid.UUID, request LoginRequest,
) (uuid.UUID, error) {
	if request.IdempotencyKey == "" {
		return uuid.Nil, nil
	}
	// A replay is also a guess at the used code.
	if request.Code != "" {
		if err := s.checkGuessLimit(ctx, tx, request.Email, guessKindCode); err != nil {
			return uuid.Nil, err
		}
	}
	sessionID, err := tx.FindReplayedSignInSession(ctx, queries.FindReplayedSignInSessionParams{
		UserID: userID, ReplayDigest: s.computeReplayDigest(request), Now: s.deps.Clock.Now(),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, nil
	}
	return sessionID, err
}

// computeReplayDigest covers only the presence of the password, which every replay verifies again, because a fast
// digest of the password would weaken its bcrypt hash.
func (s *Service) computeReplayDigest(request LoginRequest) []byte {
	if request.IdempotencyKey == "" {
		return nil
	}
	hasPassword := strconv.FormatBool(request.Password != "")
	return s.signer.computeDigest("replay", request.IdempotencyKey, request.Code, hasPassword, request.RecoveryCode)
}

// startSession checks the credentials other than the password and creates the session. account is nil for a sign-up.
func (s *Service) startSession(
	ctx context.Context, tx postgres.Tx, account *queries.Account, request LoginRequest,
) (userID, sessionID uuid.UUID, err error) {
	now := s.deps.Clock.Now().Truncate(time.Millisecond)
	session := queries.CreateSignInSessionParams{
		ID:              uuid.New(),
		DeviceName:      request.DeviceName,
		Now:             now,
		ReplayDigest:    s.computeReplayDigest(request),
		ReplayExpiresAt: now.Add(codeLifetime),
	}
	if request.Code != "" {
		if session.ReplayExpiresAt, err = s.verifyCode(ctx, tx, request.Email, purposeSignIn, request.Code); err != nil {
			return uuid.Nil, uuid.Nil, err
		}
		// A refusal below rolls this back, so the code can be sent again together with the password.
		if err := s.consumeCode(ctx, tx, request.Email, purposeSignIn); err != nil {
			return uuid.Nil, uuid.Nil, err
		}
		session.CodeEnteredAt = &now
	}
	if account == nil {
		if account, err = s.completeRegistration(ctx, tx, request.Email); err != nil {
			return uuid.Nil, uuid.Nil, err
		}
	}
	if err := checkTwoStep(account, request.Credentials); err != nil {
		return uuid.Nil, uuid.Nil, err
	}
	profile, err := tx.GetProfile(ctx, account.UserID)
	if err != nil {
		return uuid.Nil, uuid.Nil, err
	}
	session.UserID = account.UserID
	session.ExpiresAt = now.Add(getSessionLifetime(profile.Role))
	return session.UserID, session.ID, tx.CreateSignInSession(ctx, session)
}
