-- +goose Up

-- Columns are named after the contract's fields. free_text holds a row's x-encrypted fields as one encrypted JSON
-- object, and updated_at is in row_versions.
--
-- Parent ids have no foreign keys, because a child may sync before its parent. Natural keys are deferrable so that
-- they are checked after a whole batch of rows is written, not after each row.

CREATE TABLE worries (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL,
    tags text[] NOT NULL,
    intensity smallint NOT NULL,
    avatar jsonb NOT NULL,
    status text NOT NULL,
    created_at timestamptz NOT NULL,
    free_text bytea NOT NULL,
    PRIMARY KEY (user_id, id)
);
CALL grant_own_rows('worries');

CREATE TABLE worry_ratings (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL,
    worry_id uuid NOT NULL,
    intensity smallint NOT NULL,
    at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX worry_ratings_by_worry ON worry_ratings (user_id, worry_id);
CALL grant_own_rows('worry_ratings');

CREATE TABLE mood_entries (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL,
    mood smallint NOT NULL,
    worry_id uuid,
    logged_for date NOT NULL,
    created_at timestamptz NOT NULL,
    free_text bytea NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, logged_for) DEFERRABLE
);
CREATE INDEX mood_entries_by_worry ON mood_entries (user_id, worry_id) WHERE worry_id IS NOT NULL;
CALL grant_own_rows('mood_entries');

CREATE TABLE goals (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL,
    area text NOT NULL,
    target_per_week smallint NOT NULL,
    end_date date,
    status text NOT NULL,
    created_at timestamptz NOT NULL,
    free_text bytea NOT NULL,
    PRIMARY KEY (user_id, id)
);
CALL grant_own_rows('goals');

CREATE TABLE goal_checks (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL,
    goal_id uuid NOT NULL,
    day date NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, goal_id, day) DEFERRABLE
);
CALL grant_own_rows('goal_checks');

CREATE TABLE quests (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL,
    day date NOT NULL,
    slot_index smallint NOT NULL,
    template_id uuid NOT NULL,
    status text NOT NULL,
    xp smallint NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, day, slot_index) DEFERRABLE
);
CALL grant_own_rows('quests');

CREATE TABLE journal_entries (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL,
    created_at timestamptz NOT NULL,
    free_text bytea NOT NULL,
    PRIMARY KEY (user_id, id)
);
CALL grant_own_rows('journal_entries');

CREATE TABLE favourites (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL,
    item_id uuid NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, item_id) DEFERRABLE
);
CALL grant_own_rows('favourites');

CREATE TABLE strategy_ratings (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL,
    item_id uuid NOT NULL,
    worry_id uuid,
    is_helpful boolean NOT NULL,
    rated_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX strategy_ratings_by_worry ON strategy_ratings (user_id, worry_id) WHERE worry_id IS NOT NULL;
CALL grant_own_rows('strategy_ratings');

CREATE TABLE safety_plans (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id uuid NOT NULL,
    free_text bytea NOT NULL,
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id) DEFERRABLE
);
CALL grant_own_rows('safety_plans');
