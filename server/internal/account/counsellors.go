package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

// AddCounsellor gives the address the counsellor role and nickname, and creates its account if it has none.
func AddCounsellor(ctx context.Context, db *postgres.DB, rawEmail, rawNickname string, now time.Time) error {
	nickname, err := cleanNickname(rawNickname)
	if err != nil {
		return err
	}
	return withProfile(ctx, db, rawEmail, func(tx postgres.Tx, email string, profile *queries.Profile) error {
		if profile == nil {
			_, err := createAccount(ctx, tx, email, queries.CreateProfileParams{
				ID:        uuid.New(),
				Role:      string(api.RoleCounsellor),
				Nickname:  nickname,
				AgeBand:   string(api.AgeBandN1825),
				CreatedAt: now.Truncate(time.Millisecond),
			})
			return err
		}
		// A mistyped address must not give a child access to other members' chats.
		if api.Role(profile.Role) == api.RoleMember && api.AgeBand(profile.AgeBand) != api.AgeBandN1825 {
			return fmt.Errorf("the address belongs to a member in age band %s", profile.AgeBand)
		}
		return setRole(ctx, tx, profile, api.RoleCounsellor, nickname)
	})
}

// RemoveCounsellor turns a counsellor's account into a member's, which they can then delete.
func RemoveCounsellor(ctx context.Context, db *postgres.DB, rawEmail string, endChats EndChatsFunc) error {
	return withProfile(ctx, db, rawEmail, func(tx postgres.Tx, _ string, profile *queries.Profile) error {
		if profile == nil || api.Role(profile.Role) != api.RoleCounsellor {
			return errors.New("no counsellor has this address")
		}
		if err := endChats(ctx, tx.Tx, profile.ID); err != nil {
			return err
		}
		return setRole(ctx, tx, profile, api.RoleMember, profile.Nickname)
	})
}

// withProfile runs work under the address's lock, with the profile of its account or nil.
func withProfile(
	ctx context.Context, db *postgres.DB, rawEmail string, work func(postgres.Tx, string, *queries.Profile) error,
) error {
	email, err := cleanEmail("email", rawEmail)
	if err != nil {
		return err
	}
	return db.WithSystemTx(ctx, func(tx postgres.Tx) error {
		if err := tx.LockAddress(ctx, email); err != nil {
			return err
		}
		account, isFound, err := findAccount(ctx, tx, email)
		if err != nil {
			return err
		}
		if !isFound {
			return work(tx, email, nil)
		}
		profile, err := tx.GetProfile(ctx, account.UserID)
		if err != nil {
			return err
		}
		return work(tx, email, &profile)
	})
}

// setRole ends the user's sessions if the role changes, because their lifetime and the app's screens depend on it.
func setRole(ctx context.Context, tx postgres.Tx, profile *queries.Profile, role api.Role, nickname string) error {
	err := tx.SetRole(ctx, queries.SetRoleParams{ID: profile.ID, Role: string(role), Nickname: nickname})
	if err != nil || api.Role(profile.Role) == role {
		return err
	}
	return tx.DeleteUserSignInSessions(ctx, profile.ID)
}
