-- name: LockProfile :exec
-- The profile row is the lock, so that a concurrent account deletion waits instead of deadlocking.
SELECT FROM profiles WHERE id = @user_id FOR NO KEY UPDATE;

-- name: GetSyncState :one
SELECT counter, row_count, epoch FROM sync_counters, sync_epoch WHERE user_id = @user_id;

-- name: UpdateSyncCounter :exec
UPDATE sync_counters SET counter = @counter, row_count = @row_count WHERE user_id = @user_id;

-- name: ResetSyncEpoch :exec
UPDATE sync_epoch SET epoch = gen_random_uuid();

-- name: DeleteAllSignInSessions :exec
DELETE FROM sign_in_sessions;

-- name: ListRowVersions :many
-- Here and below, OFFSET 0 keeps the subquery as one index lookup for each key. Given "= ANY" and stale statistics,
-- the planner scans all of the member's rows.
SELECT found.* FROM unnest(@ids::uuid[]) AS keys (id), LATERAL (
    SELECT * FROM row_versions AS by_id WHERE by_id.user_id = @user_id AND by_id.id = keys.id OFFSET 0
) AS found
UNION ALL
SELECT * FROM row_versions AS by_key
WHERE by_key.user_id = @user_id AND by_key.natural_id IS NOT NULL AND by_key.natural_id = ANY(@natural_ids::uuid[]);

-- name: ListChangedRows :many
SELECT table_name, id, counter, is_deleted, free_text_bytes FROM row_versions
WHERE user_id = @user_id AND counter > @after_counter
ORDER BY counter
LIMIT @row_limit;

-- name: UpsertRowVersions :exec
INSERT INTO row_versions (
    user_id, table_name, id, counter, updated_at, utc_offset_seconds, free_text_bytes, is_deleted, natural_id
)
SELECT
    @user_id,
    unnest(@table_names::text[]),
    unnest(@ids::uuid[]),
    unnest(@counters::bigint[]),
    unnest(@updated_ats::timestamptz[]),
    unnest(@utc_offsets_seconds::integer[]),
    unnest(@free_text_bytes::integer[]),
    unnest(@is_deleted::boolean[]),
    nullif(unnest(@natural_ids::uuid[]), '00000000-0000-0000-0000-000000000000')
ON CONFLICT (user_id, id, table_name) DO UPDATE SET
    counter = excluded.counter,
    updated_at = excluded.updated_at,
    utc_offset_seconds = excluded.utc_offset_seconds,
    free_text_bytes = excluded.free_text_bytes,
    is_deleted = excluded.is_deleted,
    natural_id = excluded.natural_id;

-- name: AdvanceRowVersions :exec
-- Gives each row the next counter value without changing its updated_at.
UPDATE row_versions
SET counter = sqlc.arg(previous_counter)::bigint + changed.position, is_deleted = @is_deleted
FROM unnest(@ids::uuid[]) WITH ORDINALITY AS changed (id, position)
WHERE user_id = @user_id AND row_versions.id = changed.id AND table_name = @table_name;

-- name: ListOpResults :many
SELECT found.op_id, found.status, found.error FROM unnest(@op_ids::text[]) AS keys (op_id), LATERAL (
    SELECT * FROM op_results WHERE user_id = @user_id AND op_results.op_id = keys.op_id OFFSET 0
) AS found;

-- name: InsertOpResults :exec
INSERT INTO op_results (user_id, received_at, op_id, status, error)
SELECT @user_id, @received_at, unnest(@op_ids::text[]), unnest(@statuses::text[]), unnest(@errors::jsonb[]);

-- name: DeleteOpResultsBefore :exec
DELETE FROM op_results WHERE received_at < @cutoff;

-- name: RecomputeXPSubtotals :exec
INSERT INTO xp_subtotals (user_id, id_prefix, xp)
SELECT @user_id, id_prefix,
    (SELECT coalesce(sum(quests.xp), 0) FROM quests
        WHERE quests.user_id = @user_id AND quests.id BETWEEN first_id AND last_id AND status = 'done')
    + (SELECT count(*) FROM goal_checks
        WHERE goal_checks.user_id = @user_id AND goal_checks.id BETWEEN first_id AND last_id
    ) * sqlc.arg(xp_per_goal_check)::integer
FROM (
    -- OFFSET 0 makes the bounds plain values, which a row-level policy allows in an index condition.
    SELECT id_prefix,
        rpad(lpad(to_hex(id_prefix::integer), 2, '0'), 32, '0')::uuid AS first_id,
        rpad(lpad(to_hex(id_prefix::integer), 2, '0'), 32, 'f')::uuid AS last_id
    FROM unnest(@id_prefixes::smallint[]) AS stale (id_prefix) OFFSET 0
) AS id_ranges
ON CONFLICT (user_id, id_prefix) DO UPDATE SET xp = excluded.xp;

-- name: RecomputeXP :many
-- Returns the profile's id if its XP changed.
WITH earned AS (SELECT sum(xp_subtotals.xp) AS xp FROM xp_subtotals WHERE xp_subtotals.user_id = @user_id)
UPDATE profiles SET xp = earned.xp FROM earned WHERE profiles.id = @user_id AND profiles.xp <> earned.xp
RETURNING profiles.id;
