-- name: CreateProfile :one
INSERT INTO profiles (id, role, nickname, age_band, created_at) VALUES ($1, $2, $3, $4, $5) RETURNING *;

-- name: GetProfile :one
SELECT * FROM profiles WHERE id = $1;
