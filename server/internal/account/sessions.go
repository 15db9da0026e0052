package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/identity"
	"fretless/internal/postgres/queries"
)

const (
	memberSessionLifetime     = 90 * 24 * time.Hour
	counsellorSessionLifetime = 12 * time.Hour
	// extensionInterval keeps the app's frequent polls from each writing to the database.
	extensionInterval = time.Minute
)

var (
	errUnauthorized   = apperror.New(api.ErrorCodeUnauthorized, "the token is invalid, expired or revoked")
	errAccountDeleted = apperror.New(api.ErrorCodeAccountDeleted, "the account has been deleted")
)

func getSessionLifetime(role string) time.Duration {
	if api.Role(role) == api.RoleCounsellor {
		return counsellorSessionLifetime
	}
	return memberSessionLifetime
}

// Authenticate returns the caller that token names, and extends the session.
func (s *Service) Authenticate(ctx context.Context, token string) (identity.Principal, error) {
	sessionID, subject, err := s.signer.parseToken(token, audienceSession)
	if err != nil {
		return identity.Principal{}, errUnauthorized
	}
	now := s.deps.Clock.Now().Truncate(time.Millisecond)
	session, err := s.store.GetSignInSession(ctx, queries.GetSignInSessionParams{ID: sessionID, Now: now})
	if errors.Is(err, pgx.ErrNoRows) {
		if err := s.checkNotDeleted(ctx, subject); err != nil {
			return identity.Principal{}, err
		}
		return identity.Principal{}, errUnauthorized
	}
	if err == nil && now.Sub(session.LastUsedAt) >= extensionInterval {
		err = s.store.ExtendSignInSession(ctx, queries.ExtendSignInSessionParams{
			ID: sessionID, LastUsedAt: now, ExpiresAt: now.Add(getSessionLifetime(session.Role)),
		})
	}
	if err != nil {
		return identity.Principal{}, err
	}
	return identity.Principal{UserID: session.UserID, SessionID: sessionID, Role: api.Role(session.Role)}, nil
}

// checkNotDeleted returns errAccountDeleted if userID has a deletion receipt.
func (s *Service) checkNotDeleted(ctx context.Context, userID string) error {
	isDeleted, err := s.store.HasDeletionReceipt(ctx, computeDeletionReceipt(userID))
	if err == nil && isDeleted {
		return errAccountDeleted
	}
	return err
}

// Logout revokes the session that token names. token may be a revocation token, and the session may be gone already.
// It reports a deleted account, so that a signed-out device that still holds the account's rows can wipe them.
func (s *Service) Logout(ctx context.Context, token string) error {
	sessionID, subject, err := s.signer.parseToken(token, audienceSession, audienceRevocation)
	if err != nil {
		return errUnauthorized
	}
	if err := s.store.DeleteSignInSession(ctx, sessionID); err != nil {
		return err
	}
	return s.checkNotDeleted(ctx, subject)
}

// ListDevices returns the caller's sessions, newest first, and the time of the account's last login.
func (s *Service) ListDevices(ctx context.Context, caller identity.Principal) (api.DeviceList, error) {
	account, err := s.loadAccount(ctx, caller)
	if err != nil {
		return api.DeviceList{}, err
	}
	sessions, err := s.store.ListSignInSessions(ctx, queries.ListSignInSessionsParams{
		UserID: caller.UserID, Now: s.deps.Clock.Now(),
	})
	devices := make([]api.Device, len(sessions))
	for index, session := range sessions {
		devices[index] = api.Device{
			ID:         session.ID,
			Name:       session.DeviceName,
			IsCurrent:  session.ID == caller.SessionID,
			CreatedAt:  session.CreatedAt.UTC(),
			LastUsedAt: session.LastUsedAt.UTC(),
		}
	}
	list := api.DeviceList{Items: devices}
	if account.LastSignInAt != nil {
		list.LastSignInAt = account.LastSignInAt.UTC()
	}
	// A login can commit between the two reads.
	if len(devices) > 0 && devices[0].CreatedAt.After(list.LastSignInAt) {
		list.LastSignInAt = devices[0].CreatedAt
	}
	return list, err
}

// RevokeDevice ends sessionID if it belongs to the caller.
func (s *Service) RevokeDevice(ctx context.Context, caller identity.Principal, sessionID uuid.UUID) error {
	return s.store.DeleteOwnSignInSession(ctx, queries.DeleteOwnSignInSessionParams{ID: sessionID, UserID: caller.UserID})
}
