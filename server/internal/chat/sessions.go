package chat

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"fretless/internal/api"
	"fretless/internal/identity"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
)

const (
	maxActiveSessions  = 3
	maxStartsPerPeriod = 6
	startLimitPeriod   = time.Hour

	stateWaiting = string(api.ChatStateWaiting)
	stateActive  = string(api.ChatStateActive)
	stateClosed  = string(api.ChatStateClosed)
)

type session = queries.ChatSession

// eventTx is the transaction of one event: it runs as user, whose sign-in session was valid at now.
type eventTx struct {
	postgres.Tx
	user identity.Principal
	now  time.Time
}

// runEventTx does not use the socket's context, so that an event that was received completes even if the socket drops.
func runEventTx[T any](s *Service, user identity.Principal, work func(context.Context, eventTx) (T, error)) (T, error) {
	ctx, cancel := context.WithTimeout(context.Background(), databaseTimeout)
	defer cancel()
	var result T
	err := s.db.WithUserTx(ctx, user.UserID, func(tx postgres.Tx) error {
		now := s.readClock()
		isSignedIn, err := tx.IsSignedIn(ctx, queries.IsSignedInParams{ID: user.SessionID, Now: now})
		if err != nil {
			return err
		}
		if !isSignedIn {
			return errSignedOut
		}
		result, err = work(ctx, eventTx{Tx: tx, user: user, now: now})
		return err
	})
	return result, err
}

// renewPresence also locks the user's lease, which serialises their starts and accepts across sockets.
func (tx eventTx) renewPresence(ctx context.Context) error {
	return tx.RenewOwnChatPresence(ctx, queries.RenewOwnChatPresenceParams{UserID: tx.user.UserID, Now: tx.now})
}

func isParticipant(user identity.Principal, row session) bool {
	participantID := row.MemberID
	if user.Role == api.RoleCounsellor {
		participantID = row.CounsellorID
	}
	return participantID != nil && *participantID == user.UserID
}

// listCurrentSessions returns the sessions that a new socket of user must learn about.
func (s *Service) listCurrentSessions(user identity.Principal) ([]session, error) {
	return runEventTx(s, user, func(ctx context.Context, tx eventTx) ([]session, error) {
		rows, err := tx.ListCurrentChatSessions(ctx, user.UserID)
		if err == nil && (len(rows) > 0 || user.Role == api.RoleCounsellor) {
			err = tx.renewPresence(ctx)
		}
		return rows, err
	})
}

// findSession returns a row that has only its ID if the row-level policies hide the session from user.
func (s *Service) findSession(user identity.Principal, sessionID uuid.UUID) (session, error) {
	return runEventTx(s, user, func(ctx context.Context, tx eventTx) (session, error) {
		row, err := tx.GetChatSession(ctx, sessionID)
		if errors.Is(err, pgx.ErrNoRows) {
			return session{ID: sessionID}, nil
		}
		return row, err
	})
}

// startSession returns the member's open session, creating one if there is none.
func (s *Service) startSession(member identity.Principal) (session, error) {
	return runEventTx(s, member, func(ctx context.Context, tx eventTx) (session, error) {
		if err := tx.renewPresence(ctx); err != nil {
			return session{}, err
		}
		open, err := tx.ListCurrentChatSessions(ctx, member.UserID)
		if err != nil || len(open) > 0 {
			return takeFirst(open, err)
		}
		if !s.config.Schedule.IsOpen(tx.now) {
			return session{}, errServiceClosed
		}
		periodStart := tx.now.Add(-startLimitPeriod)
		recent, err := tx.ListMemberChatSessions(ctx,
			queries.ListMemberChatSessionsParams{MemberID: member.UserID, OpenedAfter: periodStart})
		if err != nil {
			return session{}, err
		}
		if len(recent) >= maxStartsPerPeriod {
			return session{}, newRateLimited(recent[0].OpenedAt.Sub(periodStart))
		}
		return tx.CreateChatSession(ctx, queries.CreateChatSessionParams{MemberID: member.UserID, OpenedAt: tx.now})
	})
}

func (s *Service) acceptSession(counsellor identity.Principal, sessionID uuid.UUID) (session, error) {
	return runEventTx(s, counsellor, func(ctx context.Context, tx eventTx) (session, error) {
		if err := tx.renewPresence(ctx); err != nil {
			return session{}, err
		}
		// The policies hide a session that another counsellor has, including one taken while this waited for the lock.
		row, err := tx.LockChatSession(ctx, sessionID)
		if errors.Is(err, pgx.ErrNoRows) {
			return session{}, errAlreadyTaken
		}
		if err != nil || isParticipant(counsellor, row) {
			return row, err
		}
		// A counsellor who was once a member can also see the sessions that they started.
		if row.MemberID != nil && *row.MemberID == counsellor.UserID {
			return session{}, errAlreadyTaken
		}
		activeCount, err := tx.CountActiveChatSessions(ctx, counsellor.UserID)
		if err != nil {
			return session{}, err
		}
		if row.State == stateWaiting && activeCount >= maxActiveSessions {
			return session{}, errAtCapacity
		}
		return tx.AssignChatSession(ctx,
			queries.AssignChatSessionParams{ID: sessionID, CounsellorID: counsellor.UserID, Now: tx.now})
	})
}

// changeSession locks a session of which user is a participant, and passes it to change.
func (s *Service) changeSession(
	user identity.Principal, sessionID uuid.UUID, change func(context.Context, eventTx, session) (session, error),
) (session, error) {
	return runEventTx(s, user, func(ctx context.Context, tx eventTx) (session, error) {
		row, err := tx.LockChatSession(ctx, sessionID)
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return session{}, err
		}
		if !isParticipant(user, row) {
			return session{}, refuseNonParticipant(user)
		}
		return change(ctx, tx, row)
	})
}

func (s *Service) endSession(member identity.Principal, sessionID uuid.UUID) (session, error) {
	return s.changeSession(member, sessionID, func(ctx context.Context, tx eventTx, _ session) (session, error) {
		return takeFirst(tx.CloseChatSessions(ctx, queries.CloseChatSessionsParams{
			Ids: []uuid.UUID{sessionID}, Reason: string(api.ChatCloseReasonMemberEnded), Now: tx.now,
		}))
	})
}

func (s *Service) closeSession(counsellor identity.Principal, sessionID uuid.UUID, note string) (session, error) {
	return s.changeSession(counsellor, sessionID, func(ctx context.Context, tx eventTx, row session) (session, error) {
		params := queries.CloseChatSessionsParams{
			Ids: []uuid.UUID{sessionID}, Reason: string(api.ChatCloseReasonCounsellorClosed), Now: tx.now,
		}
		if note != "" {
			params.CloseNote = s.keys.Encrypt([]byte(note), sessionID[:])
		} else if row.RiskFlag && row.CloseNote == nil {
			return session{}, errNoteRequired
		}
		return takeFirst(tx.CloseChatSessions(ctx, params))
	})
}

func (s *Service) requeueSession(counsellor identity.Principal, sessionID uuid.UUID) (session, error) {
	return s.changeSession(counsellor, sessionID, func(ctx context.Context, tx eventTx, row session) (session, error) {
		if row.State == stateClosed {
			return session{}, errSessionClosed
		}
		return takeFirst(tx.ReturnChatSessionsToWaiting(ctx, queries.ReturnChatSessionsToWaitingParams{
			Ids: []uuid.UUID{sessionID}, Reason: string(api.ChatReturnReasonHandedBack),
		}))
	})
}

func (s *Service) setRiskFlag(counsellor identity.Principal, sessionID uuid.UUID, isFlagged bool) (session, error) {
	return s.changeSession(counsellor, sessionID, func(ctx context.Context, tx eventTx, _ session) (session, error) {
		return tx.SetChatRiskFlag(ctx, queries.SetChatRiskFlagParams{ID: sessionID, RiskFlag: isFlagged})
	})
}

func (s *Service) setAvailability(counsellor identity.Principal, isAvailable bool) error {
	_, err := runEventTx(s, counsellor, func(ctx context.Context, tx eventTx) (struct{}, error) {
		err := tx.SetChatAvailability(ctx,
			queries.SetChatAvailabilityParams{UserID: counsellor.UserID, IsAvailable: isAvailable, Now: tx.now})
		if err == nil {
			err = notifyUserChange(ctx, tx.Queries, counsellor.UserID)
		}
		return struct{}{}, err
	})
	return err
}

func takeFirst(rows []session, err error) (session, error) {
	if err != nil {
		return session{}, err
	}
	return rows[0], nil
}
