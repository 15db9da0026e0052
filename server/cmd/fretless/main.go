// Command fretless runs the Fretless server and its operator tasks.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/spf13/cobra"

	"fretless/internal/postgres"
	"fretless/internal/service"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	// After the first signal, a second one ends the process without draining.
	context.AfterFunc(ctx, stop)
	if err := newRootCommand(os.Getenv).ExecuteContext(ctx); err != nil {
		fmt.Fprintln(os.Stderr, "fretless:", err)
		os.Exit(1)
	}
}

func newRootCommand(environment service.Environment) *cobra.Command {
	root := &cobra.Command{
		Use:               "fretless",
		Short:             "The Fretless server. Settings come from environment variables.",
		SilenceErrors:     true,
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	root.AddCommand(
		newChatsCommand(environment),
		newContentCommand(environment),
		newCounsellorCommand(environment),
		newKeysCommand(environment),
		newMigrateCommand(environment),
		newServeCommand(environment),
		newFinishRestoreCommand(environment),
	)
	return root
}

// newCommandGroup returns a command that only holds subcommands. By default cobra exits with status 0 when such a
// command gets a missing or mistyped subcommand, which a script would take for success.
func newCommandGroup(name, description string) *cobra.Command {
	return &cobra.Command{
		Use:   name,
		Short: description,
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return fmt.Errorf("a subcommand is required: see `%s --help`", command.CommandPath())
		},
	}
}

// withDatabase runs work on a connection pool for DATABASE_URL.
func withDatabase(ctx context.Context, environment service.Environment, work func(*postgres.DB) error) error {
	var databaseURL string
	if err := service.ReadRequired(environment, "DATABASE_URL", &databaseURL, service.ParseString); err != nil {
		return err
	}
	db, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	return work(db)
}

// withMigratedDatabase is withDatabase for a command that needs the current schema.
func withMigratedDatabase(ctx context.Context, environment service.Environment, work func(*postgres.DB) error) error {
	return withDatabase(ctx, environment, func(db *postgres.DB) error {
		if err := db.CheckMigrations(ctx); err != nil {
			return err
		}
		return work(db)
	})
}
