package main

import (
	"fmt"
	"io"
	"os"

	"github.com/spf13/cobra"

	"fretless/internal/content"
	"fretless/internal/postgres"
	"fretless/internal/service"
)

func newContentCommand(environment service.Environment) *cobra.Command {
	command := newCommandGroup("content", "Manage the library and the quest templates")
	command.AddCommand(newContentImportCommand(environment))
	return command
}

func newContentImportCommand(environment service.Environment) *cobra.Command {
	var isDryRun bool
	command := &cobra.Command{
		Use:   "import DIRECTORY",
		Short: "Make the library and the quest templates match DIRECTORY, withdrawing whatever it lacks",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			ctx, directory := command.Context(), arguments[0]
			if _, err := os.ReadDir(directory); err != nil {
				return fmt.Errorf("DIRECTORY: %w", err)
			}
			var mediaDirectory string
			if err := service.ReadRequired(environment, "MEDIA_DIRECTORY", &mediaDirectory, service.ParseString); err != nil {
				return err
			}
			return withMigratedDatabase(ctx, environment, func(db *postgres.DB) error {
				report, err := content.NewService(db, mediaDirectory).Import(ctx, os.DirFS(directory), isDryRun)
				if err == nil {
					printImportReport(command.OutOrStdout(), report, isDryRun)
				}
				return err
			})
		},
	}
	command.Flags().BoolVar(&isDryRun, "dry-run", false, "validate and report the changes without writing them")
	return command
}

func printImportReport(output io.Writer, report content.ImportReport, isDryRun bool) {
	printChanges(output, "items", report.Items)
	printChanges(output, "quest templates", report.QuestTemplates)
	if isDryRun {
		fmt.Fprintln(output, "dry run: nothing was changed")
	}
}

func printChanges(output io.Writer, kind string, changes content.Changes) {
	fmt.Fprintf(output, "%s: %d added, %d updated, %d withdrawn, %d unchanged\n",
		kind, len(changes.Added), len(changes.Updated), len(changes.Withdrawn), changes.UnchangedCount)
	for _, slug := range changes.Updated {
		fmt.Fprintln(output, "  updated:", slug)
	}
	for _, slug := range changes.Withdrawn {
		fmt.Fprintln(output, "  withdrawn:", slug)
	}
}
