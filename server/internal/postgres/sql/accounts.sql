-- name: LockAddress :exec
SELECT pg_advisory_xact_lock(hashtextextended(@email::text, 0));

-- name: CreateAccount :one
INSERT INTO accounts (user_id, email) VALUES ($1, $2) RETURNING *;

-- name: GetAccount :one
SELECT * FROM accounts WHERE user_id = $1;

-- name: GetAccountByEmail :one
SELECT * FROM accounts WHERE email = $1;

-- name: HasAccount :one
SELECT EXISTS (SELECT FROM accounts WHERE email = $1);

-- name: SetAccountEmail :exec
UPDATE accounts SET email = $2 WHERE user_id = $1;

-- name: SetPasswordHash :exec
UPDATE accounts SET password_hash = $2 WHERE user_id = $1;

-- name: SetRecoveryCodeHash :exec
UPDATE accounts SET recovery_code_hash = $2 WHERE user_id = $1;

-- name: SetRole :exec
UPDATE profiles SET role = $2, nickname = $3 WHERE id = $1;

-- name: DeleteUser :exec
DELETE FROM profiles WHERE id = $1;

-- name: CreateDeletionReceipt :exec
INSERT INTO deletion_receipts (digest) VALUES ($1) ON CONFLICT DO NOTHING;

-- name: HasDeletionReceipt :one
SELECT EXISTS (SELECT FROM deletion_receipts WHERE digest = $1);

-- name: UpsertRegistration :exec
INSERT INTO registrations (email, nickname, age_band, expires_at)
SELECT @email::text, @nickname::text, @age_band::text, @expires_at::timestamptz
WHERE NOT EXISTS (SELECT FROM accounts WHERE email = @email)
ON CONFLICT (email) DO UPDATE
SET nickname = excluded.nickname, age_band = excluded.age_band, expires_at = excluded.expires_at;

-- name: ExtendRegistration :execrows
UPDATE registrations SET expires_at = @expires_at WHERE email = @email AND expires_at > @now;

-- name: GetRegistration :one
SELECT * FROM registrations WHERE email = $1;

-- name: DeleteRegistration :exec
DELETE FROM registrations WHERE email = $1;

-- name: DeleteExpiredSignInRows :exec
WITH expired_registrations AS (DELETE FROM registrations WHERE registrations.expires_at <= @now),
     expired_sessions AS (DELETE FROM sign_in_sessions WHERE sign_in_sessions.expires_at <= @now),
     expired_guesses AS (DELETE FROM wrong_guesses WHERE wrong_guesses.expires_at <= @now)
DELETE FROM one_time_codes WHERE one_time_codes.created_at <= @code_cutoff;
