-- +goose Up

CREATE TABLE accounts (
    user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    email text NOT NULL UNIQUE,
    password_hash bytea,
    -- Outlives its session, so that the other devices learn of a sign-in that has already logged out.
    last_sign_in_at timestamptz,
    -- Two-step sign-in is on exactly when this is set.
    recovery_code_hash bytea CHECK (recovery_code_hash IS NULL OR password_hash IS NOT NULL)
);

-- A sign-up whose address is not verified yet. It becomes an account at the first login.
CREATE TABLE registrations (
    email text PRIMARY KEY,
    nickname text NOT NULL,
    age_band text NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Revoking a session deletes its row.
CREATE TABLE sign_in_sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    device_name text NOT NULL,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    code_entered_at timestamptz,
    -- A login with the same digest gets this session again, until replay_expires_at.
    replay_digest bytea,
    replay_expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_sessions (user_id);

-- The current code for an address and purpose. Its digits are derived from id and TOKEN_SECRET.
CREATE TABLE one_time_codes (
    id uuid NOT NULL UNIQUE,
    address_digest bytea NOT NULL,
    purpose text NOT NULL,
    -- NULL for a code that is never sent or accepted. It is stored so that a request does the same work for any address.
    recipient text,
    user_id uuid REFERENCES accounts ON DELETE CASCADE,
    wrong_guess_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (address_digest, purpose)
);
CREATE INDEX ON one_time_codes (user_id);

-- Kept for any address, with or without an account, so that a refusal reveals nothing.
CREATE TABLE wrong_guesses (
    address_digest bytea NOT NULL,
    kind text NOT NULL CHECK (kind IN ('code', 'password')),
    guess_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (address_digest, kind)
);

-- The SHA-256 of each deleted user id. It tells a deleted account, whose devices must be wiped, from one that a
-- restored backup lacks, whose devices hold the only copy of the data.
CREATE TABLE deletion_receipts (
    digest bytea PRIMARY KEY
);

-- Only sign-in reads these tables, so fretless_user has no privilege on them, except to recheck its own sessions.
ALTER TABLE accounts ENABLE ROW LEVEL SECURITY;
ALTER TABLE registrations ENABLE ROW LEVEL SECURITY;
ALTER TABLE one_time_codes ENABLE ROW LEVEL SECURITY;
ALTER TABLE wrong_guesses ENABLE ROW LEVEL SECURITY;
ALTER TABLE deletion_receipts ENABLE ROW LEVEL SECURITY;
ALTER TABLE sign_in_sessions ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON sign_in_sessions USING (user_id = current_user_id());
GRANT SELECT (id, user_id, expires_at) ON sign_in_sessions TO fretless_user;
