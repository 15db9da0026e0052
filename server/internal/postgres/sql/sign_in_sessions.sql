-- name: CreateSignInSession :exec
WITH updated_account AS (UPDATE accounts SET last_sign_in_at = @now::timestamptz WHERE user_id = @user_id)
INSERT INTO sign_in_sessions
    (id, user_id, device_name, created_at, last_used_at, expires_at, code_entered_at, replay_digest, replay_expires_at)
VALUES (@id, @user_id, @device_name, @now, @now, @expires_at, @code_entered_at, @replay_digest, @replay_expires_at);

-- name: GetSignInSession :one
SELECT sign_in_sessions.user_id, last_used_at, code_entered_at, profiles.role
FROM sign_in_sessions JOIN profiles ON profiles.id = sign_in_sessions.user_id
WHERE sign_in_sessions.id = @id AND expires_at > @now;

-- name: FindReplayedSignInSession :one
SELECT id FROM sign_in_sessions WHERE user_id = @user_id AND replay_digest = @replay_digest AND replay_expires_at > @now;

-- name: ListSignInSessions :many
SELECT id, device_name, created_at, last_used_at FROM sign_in_sessions
WHERE user_id = @user_id AND expires_at > @now ORDER BY created_at DESC, id;

-- name: ExtendSignInSession :exec
UPDATE sign_in_sessions SET last_used_at = $2, expires_at = $3 WHERE id = $1;

-- name: SetCodeEnteredAt :exec
UPDATE sign_in_sessions SET code_entered_at = $2 WHERE id = $1;

-- name: DeleteSignInSession :exec
DELETE FROM sign_in_sessions WHERE id = $1;

-- name: DeleteOwnSignInSession :exec
DELETE FROM sign_in_sessions WHERE id = $1 AND user_id = $2;

-- name: DeleteOtherSignInSessions :exec
DELETE FROM sign_in_sessions WHERE user_id = @user_id AND id <> @kept_id;

-- name: DeleteUserSignInSessions :exec
DELETE FROM sign_in_sessions WHERE user_id = $1;
