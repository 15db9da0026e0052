-- +goose Up

-- Library items and quest templates are imported and read whole, and searched on the device, so each is stored as its
-- API representation. Members' rows refer to them without a foreign key, since those rows outlive a withdrawal.
CREATE TABLE content_documents (
    kind text NOT NULL CHECK (kind IN ('item', 'quest_template')),
    id uuid NOT NULL,
    slug text NOT NULL,
    version text NOT NULL,
    document jsonb NOT NULL,
    PRIMARY KEY (kind, id)
);

ALTER TABLE content_documents ENABLE ROW LEVEL SECURITY;
CREATE POLICY read_all ON content_documents FOR SELECT USING (true);
GRANT SELECT ON content_documents TO fretless_user;
