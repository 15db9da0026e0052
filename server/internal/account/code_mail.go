package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"fretless/internal/mail"
)

// With these values the attempts outlast codeLifetime, after which there is nothing to send.
const (
	maxSendAttempts   = 40
	maxSendRetryDelay = 20 * time.Second
)

// Someone else may read the inbox, so the wording says nothing about feelings or counselling.
const (
	codeSubject    = "Your Fretless code"
	codeBodyFormat = `Your code is %s

Enter it to %s. It works once, for the next 10 minutes.

Keep it to yourself. If you didn't ask for it, you can ignore this e-mail.
`
)

var actionByPurpose = map[string]string{
	purposeSignIn:       "sign in",
	purposeConfirmation: "confirm a change to your account",
	purposeNewEmail:     "confirm this e-mail address",
	purposeDeletion:     "delete your account",
}

type sendCodeArgs struct {
	CodeID uuid.UUID `json:"code_id"`
}

func (sendCodeArgs) Kind() string { return "send_code" }

func (sendCodeArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{MaxAttempts: maxSendAttempts}
}

type sendCodeWorker struct {
	river.WorkerDefaults[sendCodeArgs]
	service *Service
}

// NextRetry replaces River's default backoff, whose later delays are longer than a code lives.
func (*sendCodeWorker) NextRetry(job *river.Job[sendCodeArgs]) time.Time {
	return time.Now().Add(min(time.Duration(job.Attempt)*time.Second, maxSendRetryDelay))
}

// Work sends the code, unless it has been used, replaced or invalidated since the job was queued.
func (w *sendCodeWorker) Work(ctx context.Context, job *river.Job[sendCodeArgs]) error {
	code, err := w.service.store.GetCodeByID(ctx, job.Args.CodeID)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return err
	}
	if !w.service.isCodeUsable(code) {
		return nil
	}
	return w.service.deps.Mail.Send(ctx, mail.Message{
		To:      *code.Recipient,
		Subject: codeSubject,
		Body:    fmt.Sprintf(codeBodyFormat, w.service.signer.deriveCode(code.ID), actionByPurpose[code.Purpose]),
	})
}
