-- +goose Up

-- fretless_user is the unprivileged role that row-level policies apply to. A role is cluster-wide, so the migration
-- of another database may be creating or granting it concurrently.
-- +goose StatementBegin
DO $$
BEGIN
    BEGIN
        IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'fretless_user') THEN
            CREATE ROLE fretless_user NOLOGIN;
        END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END;
    BEGIN
        IF NOT pg_has_role('fretless_user', 'USAGE') THEN
            GRANT fretless_user TO CURRENT_USER;
        END IF;
    EXCEPTION WHEN unique_violation THEN NULL;
    END;
END
$$;
-- +goose StatementEnd

-- An unset setting reads as '' on a reused connection, and as NULL on a new one.
CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE
    AS $$ SELECT nullif(current_setting('fretless.user_id', true), '')::uuid $$;

-- The root of a user's data: deleting a profile cascades to everything that the user owns.
CREATE TABLE profiles (
    id uuid PRIMARY KEY,
    -- Gives profiles the (user_id, id) key of the other synced tables.
    user_id uuid NOT NULL GENERATED ALWAYS AS (id) STORED,
    role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'counsellor')),
    nickname text NOT NULL,
    age_band text NOT NULL,
    stage text,
    stage_assessed_at timestamptz,
    reminder_time text,
    xp integer NOT NULL DEFAULT 0,
    level integer NOT NULL GENERATED ALWAYS AS (xp / 100 + 1) STORED,
    created_at timestamptz NOT NULL DEFAULT now()
);

ALTER TABLE profiles ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON profiles USING (id = current_user_id());
GRANT SELECT, UPDATE (nickname, age_band, stage, stage_assessed_at, reminder_time, xp) ON profiles TO fretless_user;
