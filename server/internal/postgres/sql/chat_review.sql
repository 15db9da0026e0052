-- Queries of the operator's `fretless chats` commands, without the row-level policies.

-- name: ListChatSessionsForReview :many
SELECT * FROM chat_sessions WHERE risk_flag OR NOT @is_flagged_only::boolean
ORDER BY arrival_number DESC LIMIT @max_count;

-- name: ListChatMessagesForReview :many
SELECT sender_role, body, sent_at FROM chat_messages WHERE session_id = @session_id ORDER BY sequence;
