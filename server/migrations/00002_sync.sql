-- +goose Up

-- One row. A restore changes the epoch, which invalidates every sync cursor.
CREATE TABLE sync_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;
GRANT SELECT ON sync_epoch TO fretless_user;

-- Gives the unprivileged role full access to the rows of target whose user_id is the current user's.
-- +goose StatementBegin
CREATE PROCEDURE grant_own_rows(target regclass) LANGUAGE plpgsql AS $$
BEGIN
    EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', target);
    EXECUTE format('CREATE POLICY own_rows ON %s USING (user_id = current_user_id())', target);
    EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO fretless_user', target);
END
$$;
-- +goose StatementEnd

-- Written only while the user's profile row is locked.
CREATE TABLE sync_counters (
    user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    counter bigint NOT NULL,
    row_count integer NOT NULL
);
CALL grant_own_rows('sync_counters');

-- The latest version of every synced row, and the tombstone of every deleted one.
CREATE TABLE row_versions (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    counter bigint NOT NULL,
    updated_at timestamptz NOT NULL,
    -- The writer's offset is returned with updated_at, so that a row queued again has the same local date.
    utc_offset_seconds integer NOT NULL DEFAULT 0,
    free_text_bytes integer NOT NULL DEFAULT 0,
    is_deleted boolean NOT NULL DEFAULT false,
    table_name text NOT NULL,
    -- The UUIDv5 of the row's natural key, if the row has one and was written under another id.
    natural_id uuid,
    PRIMARY KEY (user_id, id, table_name)
);
CREATE INDEX row_versions_by_counter ON row_versions (user_id, counter);
CREATE INDEX row_versions_by_natural_id ON row_versions (user_id, natural_id) WHERE natural_id IS NOT NULL;
CALL grant_own_rows('row_versions');

CREATE TABLE op_results (
    user_id uuid NOT NULL,
    received_at timestamptz NOT NULL,
    op_id text COLLATE "C" NOT NULL,
    -- The contract's OpResult.status and OpResult.error.
    status text NOT NULL,
    error jsonb,
    PRIMARY KEY (user_id, op_id)
);
CALL grant_own_rows('op_results');

-- +goose StatementBegin
CREATE FUNCTION start_sync_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO sync_counters (user_id, counter, row_count) VALUES (NEW.id, 1, 1);
    INSERT INTO row_versions (user_id, id, table_name, counter, updated_at)
    VALUES (NEW.id, NEW.id, 'profiles', 1, date_trunc('milliseconds', NEW.created_at));
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER start_sync_history AFTER INSERT ON profiles FOR EACH ROW EXECUTE FUNCTION start_sync_history();

-- Replaces foreign keys on the two tables that every op writes, whose checks would run once for each row. Writers hold
-- the profile's lock, so no row can arrive after this trigger.
-- +goose StatementBegin
CREATE FUNCTION delete_sync_history() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM row_versions WHERE user_id = OLD.id;
    DELETE FROM op_results WHERE user_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER delete_sync_history AFTER DELETE ON profiles FOR EACH ROW EXECUTE FUNCTION delete_sync_history();
