package main

import (
	"fmt"
	"os"

	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"fretless/internal/account"
	"fretless/internal/chat"
	"fretless/internal/datasync"
	"fretless/internal/postgres"
	"fretless/internal/service"
)

func newFinishRestoreCommand(environment service.Environment) *cobra.Command {
	var deletionsPath string
	command := &cobra.Command{
		Use:   "finish-restore",
		Short: "After restoring a backup: sign everyone out, and make devices upload what the backup lacks",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			ctx, output := command.Context(), command.OutOrStdout()
			return withMigratedDatabase(ctx, environment, func(db *postgres.DB) error {
				if err := datasync.FinishRestore(ctx, db); err != nil {
					return err
				}
				fmt.Fprintln(output, "Changed the sync epoch and ended all sign-in sessions.")
				if deletionsPath == "" {
					fmt.Fprintln(output, "Accounts deleted since the backup exist again: run this again with --deletions.")
					return nil
				}
				receipts, err := readReceiptFile(deletionsPath)
				if err != nil {
					return fmt.Errorf("--deletions: %w", err)
				}
				detacher := chat.Detacher{Clock: clockwork.NewRealClock()}
				deletedCount, err := account.ReapplyDeletions(ctx, db, receipts, detacher.EndChats)
				if err == nil {
					fmt.Fprintf(output, "Deletion receipts read: %d. Accounts deleted: %d.\n", len(receipts), deletedCount)
				}
				return err
			})
		},
	}
	command.Flags().StringVar(&deletionsPath, "deletions", "",
		"delete the accounts named in `FILE`: the server's logs since the backup, or one deletion receipt a line")
	return command
}

func readReceiptFile(path string) ([][]byte, error) {
	file, err := os.Open(path)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	return account.ReadDeletionReceipts(file)
}
