-- Queries that the instance runs for all users at once, without the row-level policies. None reads a message.

-- name: ListChatQueue :many
SELECT id, member_id, state, member_nickname, member_age_band, opened_at, risk_flag, is_member_present
FROM chat_sessions WHERE is_current AND counsellor_id IS NULL
ORDER BY opened_at, arrival_number;

-- name: GetChatCapacity :one
WITH available AS (
    SELECT user_id FROM chat_presence WHERE is_available AND last_seen_at > @present_after
), recent AS (
    SELECT closed_at - accepted_at AS duration FROM chat_sessions
    WHERE closed_at IS NOT NULL AND closed_at > accepted_at AND close_reason <> 'member_away'
    ORDER BY closed_at DESC LIMIT 50
)
SELECT
    ARRAY(SELECT user_id FROM available)::uuid[] AS available_counsellor_ids,
    (SELECT count(*) FROM chat_sessions
        WHERE is_current AND state = 'active' AND counsellor_id IN (SELECT user_id FROM available)) AS active_count,
    (SELECT count(*) FROM chat_sessions WHERE is_current AND counsellor_id IS NULL AND state = 'waiting') AS waiting_count,
    (SELECT count(*) FROM recent) AS recent_count,
    (SELECT coalesce(extract(epoch FROM sum(duration)), 0) FROM recent)::float8 AS recent_total_seconds;

-- Renews the leases of the users of those sign-in sessions that are valid, and returns the other sign-in sessions.
-- A locked lease is being renewed by someone else.
-- name: RenewChatPresence :many
WITH signed_in AS (
    SELECT id, user_id FROM sign_in_sessions WHERE id = ANY (@sign_in_session_ids::uuid[]) AND expires_at > @now
), renewed AS (
    UPDATE chat_presence SET last_seen_at = @now WHERE user_id IN (
        SELECT lease.user_id FROM chat_presence lease
        WHERE lease.user_id = ANY (ARRAY(SELECT user_id FROM signed_in)) AND (
            (SELECT role = 'counsellor' FROM profiles WHERE profiles.id = lease.user_id)
            OR (SELECT true FROM chat_sessions WHERE member_id = lease.user_id AND state <> 'closed')
        )
        FOR NO KEY UPDATE OF lease SKIP LOCKED
    )
)
SELECT unnest(@sign_in_session_ids::uuid[])::uuid AS id EXCEPT SELECT id FROM signed_in;

-- The next three skip locked sessions, so that instances never wait for each other. The next sweep finds them again.

-- name: LockChatSessionsOfAbsentCounsellors :many
SELECT id FROM chat_sessions
WHERE is_current AND state = 'active'
    AND (SELECT last_seen_at FROM chat_presence WHERE user_id = counsellor_id) <= @present_after::timestamptz
FOR NO KEY UPDATE SKIP LOCKED;

-- name: LockAbandonedChatSessions :many
SELECT id FROM chat_sessions
WHERE state <> 'closed' AND NOT risk_flag AND NOT is_member_present
    AND (SELECT last_seen_at FROM chat_presence WHERE user_id = member_id) <= @last_seen_before::timestamptz
FOR NO KEY UPDATE SKIP LOCKED;

-- name: UpdateChatMemberPresence :exec
UPDATE chat_sessions SET is_member_present = NOT is_member_present WHERE id = ANY (ARRAY(
    SELECT stale.id FROM chat_sessions stale
    WHERE stale.state <> 'closed' AND stale.is_member_present
        <> (SELECT last_seen_at > @present_after FROM chat_presence WHERE user_id = stale.member_id)
    FOR NO KEY UPDATE SKIP LOCKED
));

-- name: DeleteExpiredChatSessions :execrows
DELETE FROM chat_sessions WHERE id = ANY (ARRAY(
    SELECT expired.id FROM chat_sessions expired WHERE expired.closed_at <= @closed_before::timestamptz LIMIT @max_count
));

-- name: DeleteChatPresence :exec
DELETE FROM chat_presence WHERE user_id = @user_id;

-- The lock makes a concurrent start or accept wait, and then fail on its foreign key.
-- name: LockChatParticipant :exec
SELECT FROM profiles WHERE id = @id FOR UPDATE;

-- name: LockChatSessionsOfMember :many
SELECT id FROM chat_sessions WHERE member_id = @member_id::uuid ORDER BY id FOR NO KEY UPDATE;

-- name: LockChatSessionsOfCounsellor :many
SELECT id FROM chat_sessions WHERE counsellor_id = @counsellor_id::uuid ORDER BY id FOR NO KEY UPDATE;

-- name: DetachChatMember :exec
WITH detached_messages AS (
    UPDATE chat_messages SET sender_id = NULL WHERE session_id = ANY (@ids::uuid[]) AND sender_role = 'member'
)
UPDATE chat_sessions SET member_id = NULL, member_nickname = NULL, member_age_band = NULL, is_member_present = false
WHERE id = ANY (@ids::uuid[]);

-- name: DetachChatCounsellor :exec
UPDATE chat_sessions SET counsellor_id = NULL, counsellor_nickname = NULL WHERE counsellor_id = @counsellor_id::uuid;
