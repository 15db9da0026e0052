-- Queries that run as a member or a counsellor, under the row-level policies.

-- name: IsSignedIn :one
SELECT EXISTS (SELECT FROM sign_in_sessions WHERE id = @id AND expires_at > @now);

-- name: GetChatSession :one
SELECT * FROM chat_sessions WHERE id = @id;

-- name: LockChatSession :one
SELECT * FROM chat_sessions WHERE id = @id FOR NO KEY UPDATE;

-- name: ListCurrentChatSessions :many
SELECT * FROM chat_sessions
WHERE (member_id = @user_id::uuid AND state <> 'closed') OR (counsellor_id = @user_id::uuid AND is_current)
ORDER BY opened_at, arrival_number;

-- name: ListMemberChatSessions :many
SELECT * FROM chat_sessions WHERE member_id = @member_id::uuid AND opened_at > @opened_after
ORDER BY opened_at, arrival_number;

-- name: CountActiveChatSessions :one
SELECT count(*) FROM chat_sessions WHERE counsellor_id = @counsellor_id::uuid AND is_current AND state = 'active';

-- name: CreateChatSession :one
INSERT INTO chat_sessions (member_id, member_nickname, member_age_band, opened_at)
SELECT profiles.id, nickname, age_band, @opened_at FROM profiles WHERE profiles.id = @member_id
RETURNING *;

-- name: AssignChatSession :one
UPDATE chat_sessions SET
    counsellor_id = @counsellor_id::uuid,
    counsellor_nickname = (SELECT nickname FROM profiles WHERE profiles.id = @counsellor_id::uuid),
    state = CASE WHEN state = 'waiting' THEN 'active' ELSE state END,
    return_reason = NULL,
    accepted_at = coalesce(accepted_at, @now::timestamptz)
WHERE chat_sessions.id = @id
RETURNING *;

-- name: ReturnChatSessionsToWaiting :many
UPDATE chat_sessions
SET state = 'waiting', counsellor_id = NULL, counsellor_nickname = NULL, return_reason = @reason::text
WHERE id = ANY (@ids::uuid[]) AND state = 'active'
RETURNING *;

-- name: SetChatRiskFlag :one
UPDATE chat_sessions SET risk_flag = @risk_flag WHERE id = @id RETURNING *;

-- A session that is already closed keeps its reason and time, and its note unless a new one is given.
-- name: CloseChatSessions :many
UPDATE chat_sessions SET
    state = 'closed',
    return_reason = NULL,
    close_reason = coalesce(close_reason, @reason::text),
    closed_at = coalesce(closed_at, @now::timestamptz),
    close_note = coalesce(sqlc.narg(close_note), close_note)
WHERE id = ANY (@ids::uuid[])
RETURNING *;

-- name: ListChatMessagesOfMember :many
SELECT session_id, sender_role, body, sent_at FROM chat_messages
WHERE session_id = ANY (ARRAY(SELECT id FROM chat_sessions WHERE member_id = @member_id::uuid))
ORDER BY session_id, sequence;

-- name: RenewOwnChatPresence :exec
INSERT INTO chat_presence (user_id, last_seen_at) VALUES (@user_id, @now)
ON CONFLICT (user_id) DO UPDATE SET last_seen_at = excluded.last_seen_at;

-- name: SetChatAvailability :exec
UPDATE chat_presence SET is_available = @is_available, last_seen_at = @now WHERE user_id = @user_id;

-- name: NotifyChat :exec
SELECT notify_chat(@kind::text, @session_id::uuid, 0, @user_ids::uuid[]);
