-- +goose Up

-- The XP of a member's quests and goal checks whose ids start with the byte id_prefix. Each value is recomputed from
-- those rows, while the member's profile row is locked.
CREATE TABLE xp_subtotals (
    user_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    id_prefix smallint NOT NULL CHECK (id_prefix BETWEEN 0 AND 255),
    xp integer NOT NULL,
    PRIMARY KEY (user_id, id_prefix)
);
CALL grant_own_rows('xp_subtotals');
