-- +goose Up

CREATE FUNCTION is_counsellor() RETURNS boolean LANGUAGE sql STABLE
    AS $$ SELECT EXISTS (SELECT FROM profiles WHERE id = current_user_id() AND role = 'counsellor') $$;

-- A chat outlives its participants' accounts, so the references do not cascade: chat.Detacher clears them.
CREATE TABLE chat_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    member_id uuid REFERENCES profiles,
    counsellor_id uuid REFERENCES profiles,
    -- Copies of all that each side knows of the other, so that neither needs access to the other's profile.
    member_nickname text,
    member_age_band text,
    counsellor_nickname text,
    state text NOT NULL DEFAULT 'waiting' CHECK (state IN ('waiting', 'active', 'closed')),
    risk_flag boolean NOT NULL DEFAULT false,
    is_member_present boolean NOT NULL DEFAULT true,
    return_reason text,
    close_reason text,
    close_note bytea,
    last_sequence integer NOT NULL DEFAULT 0,
    -- When each side's message rate limit is back at its full burst.
    member_limit_resets_at timestamptz,
    counsellor_limit_resets_at timestamptz,
    opened_at timestamptz NOT NULL,
    accepted_at timestamptz,
    closed_at timestamptz,
    -- Breaks ties in the queue's order.
    arrival_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    -- The session needs a counsellor: it is open, or is flagged and has no close note.
    is_current boolean NOT NULL GENERATED ALWAYS AS (state <> 'closed' OR (risk_flag AND close_note IS NULL)) STORED,
    CHECK (state = 'closed' OR (state = 'active') = (counsellor_id IS NOT NULL)),
    CHECK ((state = 'closed') = (closed_at IS NOT NULL AND close_reason IS NOT NULL))
);

CREATE UNIQUE INDEX chat_sessions_one_open_per_member ON chat_sessions (member_id) WHERE state <> 'closed';
CREATE INDEX chat_sessions_by_member ON chat_sessions (member_id, opened_at);
CREATE INDEX chat_sessions_by_counsellor ON chat_sessions (counsellor_id);
CREATE INDEX chat_sessions_current ON chat_sessions (counsellor_id) WHERE is_current;
CREATE INDEX chat_sessions_by_closed_at ON chat_sessions (closed_at) WHERE closed_at IS NOT NULL;

CREATE TABLE chat_messages (
    session_id uuid NOT NULL REFERENCES chat_sessions ON DELETE CASCADE,
    sequence integer NOT NULL,
    -- Null once the member's account is deleted.
    sender_id uuid,
    sender_role text NOT NULL CHECK (sender_role IN ('member', 'counsellor')),
    client_id text COLLATE "C" NOT NULL,
    body bytea NOT NULL,
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (session_id, sequence),
    UNIQUE (session_id, client_id, sender_role)
);

-- A user's presence lease. It is renewed only for counsellors and for members with an open session.
CREATE TABLE chat_presence (
    user_id uuid PRIMARY KEY REFERENCES profiles ON DELETE CASCADE,
    last_seen_at timestamptz NOT NULL,
    is_available boolean NOT NULL DEFAULT false
);

ALTER TABLE chat_sessions ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_assigned_or_queued ON chat_sessions USING (
    current_user_id() IN (member_id, counsellor_id) OR (counsellor_id IS NULL AND is_current AND is_counsellor())
);
CREATE POLICY started_by_member ON chat_sessions AS RESTRICTIVE FOR INSERT
    WITH CHECK (member_id = current_user_id() AND counsellor_id IS NULL);
GRANT SELECT, INSERT, UPDATE (
    counsellor_id, counsellor_nickname, state, risk_flag, return_reason, close_reason, close_note, last_sequence,
    member_limit_resets_at, counsellor_limit_resets_at, accepted_at, closed_at
) ON chat_sessions TO fretless_user;

ALTER TABLE chat_messages ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_or_assigned ON chat_messages USING (
    (SELECT current_user_id() IN (member_id, counsellor_id) FROM chat_sessions WHERE id = session_id)
);
CREATE POLICY sent_by_user ON chat_messages AS RESTRICTIVE FOR INSERT WITH CHECK (sender_id = current_user_id());
GRANT SELECT, INSERT ON chat_messages TO fretless_user;

ALTER TABLE chat_presence ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_rows ON chat_presence USING (user_id = current_user_id());
GRANT SELECT, INSERT, UPDATE ON chat_presence TO fretless_user;

-- Tells every instance, on commit, which users have something to read. chat.parseNotification reads the payload.
CREATE FUNCTION notify_chat(kind text, session_id uuid, sequence integer, user_ids uuid[]) RETURNS void LANGUAGE sql
    AS $$ SELECT pg_notify('chat', kind || ' ' || session_id::text || ' ' || sequence::text || ' ' || array_to_string(user_ids, ' ')) $$;

-- +goose StatementBegin
CREATE FUNCTION notify_chat_session_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM notify_chat('session', NEW.id, NEW.last_sequence,
        ARRAY[coalesce(NEW.member_id, OLD.member_id), NEW.counsellor_id, nullif(OLD.counsellor_id, NEW.counsellor_id)]);
    RETURN NULL;
END
$$;
-- +goose StatementEnd

CREATE TRIGGER notify_change
    AFTER INSERT OR UPDATE OF state, counsellor_id, risk_flag, is_member_present, close_note ON chat_sessions
    FOR EACH ROW EXECUTE FUNCTION notify_chat_session_change();

-- Checks, numbers, stores and announces the current user's message in one statement, under the row-level policies.
-- The outcome is stored, duplicate, signed_out, not_participant, closed or rate_limited. stored_body is set only for
-- a duplicate. Each message uses up message_cost of a burst that lasts burst_period.
-- +goose StatementBegin
CREATE FUNCTION append_chat_message(
    sign_in_session_id uuid, chat_session_id uuid, new_client_id text, new_body bytea, received_at timestamptz,
    message_cost interval, burst_period interval,
    OUT outcome text, OUT stored_sequence integer, OUT stored_body bytea, OUT stored_at timestamptz
) LANGUAGE plpgsql AS $$
DECLARE
    sender uuid := current_user_id();
    session chat_sessions;
    is_member boolean;
    new_sender_role text;
    limit_resets_at timestamptz;
BEGIN
    stored_sequence := 0;
    stored_at := received_at;
    IF NOT EXISTS (SELECT FROM sign_in_sessions WHERE id = sign_in_session_id AND expires_at > received_at) THEN
        outcome := 'signed_out';
        RETURN;
    END IF;

    SELECT * INTO session FROM chat_sessions
    WHERE id = chat_session_id AND sender IN (member_id, counsellor_id) FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        outcome := 'not_participant';
        RETURN;
    END IF;
    is_member := sender IS NOT DISTINCT FROM session.member_id;
    new_sender_role := CASE WHEN is_member THEN 'member' ELSE 'counsellor' END;
    limit_resets_at := message_cost + greatest(received_at,
        CASE WHEN is_member THEN session.member_limit_resets_at ELSE session.counsellor_limit_resets_at END);

    IF session.state = 'closed' THEN
        outcome := 'closed';
    ELSIF limit_resets_at > received_at + burst_period THEN
        outcome := 'rate_limited';
    ELSE
        INSERT INTO chat_messages (session_id, sequence, sender_id, sender_role, client_id, body, sent_at)
        VALUES (session.id, session.last_sequence + 1, sender, new_sender_role, new_client_id, new_body, received_at)
        ON CONFLICT (session_id, client_id, sender_role) DO NOTHING;
        IF FOUND THEN
            outcome := 'stored';
            stored_sequence := session.last_sequence + 1;
            UPDATE chat_sessions SET
                last_sequence = stored_sequence,
                member_limit_resets_at = CASE WHEN is_member THEN limit_resets_at ELSE member_limit_resets_at END,
                counsellor_limit_resets_at = CASE WHEN is_member THEN counsellor_limit_resets_at ELSE limit_resets_at END
            WHERE id = session.id;
            PERFORM notify_chat('message', session.id, stored_sequence, ARRAY[session.member_id, session.counsellor_id]);
            RETURN;
        END IF;
    END IF;

    -- A message that is already stored is acknowledged again, even if a new one would be refused.
    IF EXISTS (
        SELECT FROM chat_messages WHERE session_id = session.id AND client_id = new_client_id AND sender_role = new_sender_role
    ) THEN
        SELECT 'duplicate', sequence, body, sent_at INTO outcome, stored_sequence, stored_body, stored_at
        FROM chat_messages WHERE session_id = session.id AND client_id = new_client_id AND sender_role = new_sender_role;
    END IF;
END
$$;
-- +goose StatementEnd
