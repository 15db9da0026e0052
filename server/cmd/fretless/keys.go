package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"fretless/internal/keyring"
	"fretless/internal/postgres"
	"fretless/internal/rekey"
	"fretless/internal/service"
)

func newKeysCommand(environment service.Environment) *cobra.Command {
	command := newCommandGroup("keys", "Manage the encryption keys")
	command.AddCommand(&cobra.Command{
		Use:   "reencrypt",
		Short: "Encrypt all stored text with the first of ENCRYPTION_KEYS, so that the others can be removed",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			var keys *keyring.Keyring
			if err := service.ReadRequired(environment, "ENCRYPTION_KEYS", &keys, keyring.Parse); err != nil {
				return err
			}
			ctx := command.Context()
			return withMigratedDatabase(ctx, environment, func(db *postgres.DB) error {
				rewrittenCount, err := rekey.Run(ctx, db, keys)
				if err == nil {
					fmt.Fprintf(command.OutOrStdout(), "values re-encrypted: %d; all now use the first key\n", rewrittenCount)
				}
				return err
			})
		},
	})
	return command
}
