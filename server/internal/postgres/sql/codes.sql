-- name: GetCode :one
SELECT * FROM one_time_codes WHERE address_digest = $1 AND purpose = $2;

-- name: GetCodeByID :one
SELECT * FROM one_time_codes WHERE id = $1;

-- name: ReplaceCode :execrows
INSERT INTO one_time_codes AS stored (id, address_digest, purpose, recipient, user_id, created_at)
VALUES (@id, @address_digest, @purpose, @recipient, @user_id, @created_at)
ON CONFLICT (address_digest, purpose) DO UPDATE
SET id = excluded.id, recipient = excluded.recipient, user_id = excluded.user_id, created_at = excluded.created_at,
    wrong_guess_count = 0
WHERE stored.created_at <= @resend_cutoff::timestamptz
   OR stored.wrong_guess_count >= @max_wrong_guess_count::integer
   OR stored.recipient IS DISTINCT FROM excluded.recipient;

-- name: IncrementCodeWrongGuesses :exec
UPDATE one_time_codes SET wrong_guess_count = wrong_guess_count + 1 WHERE address_digest = $1 AND purpose = $2;

-- name: DeleteCode :exec
DELETE FROM one_time_codes WHERE address_digest = $1 AND purpose = $2;

-- name: DeleteCodesForAddress :exec
DELETE FROM one_time_codes WHERE address_digest = $1;

-- name: CountWrongGuesses :one
SELECT coalesce(max(guess_count), 0)::integer FROM wrong_guesses
WHERE address_digest = @address_digest AND kind = @kind AND expires_at > @now;

-- name: IncrementWrongGuesses :exec
INSERT INTO wrong_guesses AS stored (address_digest, kind, guess_count, expires_at)
VALUES (@address_digest, @kind, 1, @expires_at)
ON CONFLICT (address_digest, kind) DO UPDATE
SET guess_count = CASE WHEN stored.expires_at > @now::timestamptz THEN stored.guess_count + 1 ELSE 1 END,
    expires_at = CASE WHEN stored.expires_at > @now::timestamptz THEN stored.expires_at ELSE excluded.expires_at END;

-- name: DecrementWrongGuesses :exec
UPDATE wrong_guesses SET guess_count = guess_count - 1 WHERE address_digest = $1 AND kind = $2 AND guess_count > 0;
