package main

import (
	"github.com/spf13/cobra"

	"fretless/internal/postgres"
	"fretless/internal/service"
)

func newMigrateCommand(environment service.Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending database migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			ctx := command.Context()
			return withDatabase(ctx, environment, func(db *postgres.DB) error { return db.Migrate(ctx) })
		},
	}
}
