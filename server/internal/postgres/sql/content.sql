-- name: LockContentDocuments :exec
-- This mode blocks other imports but not readers.
LOCK TABLE content_documents IN EXCLUSIVE MODE;

-- name: ListContentVersions :many
SELECT slug, version FROM content_documents WHERE kind = $1 ORDER BY slug;

-- name: UpsertContentDocument :exec
INSERT INTO content_documents (kind, id, slug, version, document) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (kind, id) DO UPDATE SET version = excluded.version, document = excluded.document;

-- name: DeleteContentDocuments :exec
DELETE FROM content_documents WHERE kind = @kind AND slug = ANY (@slugs::text[]);

-- name: ListMediaURLs :many
SELECT (document ->> 'media_url')::text FROM content_documents WHERE document ->> 'media_url' IS NOT NULL;

-- name: ListContentItemSummaries :one
SELECT coalesce(jsonb_agg(
    CASE document ->> 'type'
        WHEN 'strategy' THEN document
        ELSE document - ARRAY['body_md', 'captions', 'questions', 'results']
    END || jsonb_build_object('version', version) ORDER BY slug
), '[]')::jsonb
FROM content_documents WHERE kind = 'item';

-- name: GetContentItem :one
SELECT (document || jsonb_build_object('version', version))::jsonb FROM content_documents WHERE kind = 'item' AND id = $1;

-- name: ListQuestTemplates :one
SELECT coalesce(jsonb_agg(document ORDER BY slug), '[]')::jsonb FROM content_documents WHERE kind = 'quest_template';
