// Package migrations embeds the forward-only SQL migrations. Each runs in its own transaction.
package migrations

import "embed"

// Files holds the migrations in goose's format.
//
//go:embed *.sql
var Files embed.FS
