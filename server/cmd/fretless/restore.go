package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"fretless/internal/datasync"
	"fretless/internal/postgres"
	"fretless/internal/service"
)

func newFinishRestoreCommand(environment service.Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "finish-restore",
		Short: "After restoring a backup: sign everyone out, and make devices upload what the backup lacks",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return withDatabase(command.Context(), environment, func(db *postgres.DB) error {
				if err := datasync.FinishRestore(command.Context(), db); err != nil {
					return err
				}
				fmt.Fprintln(command.OutOrStdout(), "Changed the sync epoch and ended all sign-in sessions.")
				return nil
			})
		},
	}
}
