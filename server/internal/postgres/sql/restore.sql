-- name: DeleteAllCodes :exec
DELETE FROM one_time_codes;

-- name: CreateDeletionReceipts :exec
INSERT INTO deletion_receipts (digest) SELECT unnest(@digests::bytea[]) ON CONFLICT DO NOTHING;

-- name: ListUsersWithDeletionReceipt :many
SELECT id FROM profiles WHERE sha256(id::text::bytea) IN (SELECT digest FROM deletion_receipts);
