package main

import (
	"fmt"
	"io"
	"strconv"
	"strings"
	"text/tabwriter"
	"time"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"fretless/internal/chat"
	"fretless/internal/keyring"
	"fretless/internal/postgres"
	"fretless/internal/postgres/queries"
	"fretless/internal/service"
)

const defaultChatListLimit = 50

func newChatsCommand(environment service.Environment) *cobra.Command {
	command := newCommandGroup("chats", "Read chats and close notes, for safeguarding follow-up")
	command.AddCommand(newChatsListCommand(environment), newChatsShowCommand(environment))
	return command
}

func newChatsListCommand(environment service.Environment) *cobra.Command {
	var isFlaggedOnly bool
	var limit uint16
	command := &cobra.Command{
		Use:   "list",
		Short: "List chats, newest first, without their text",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			ctx := command.Context()
			return withMigratedDatabase(ctx, environment, func(db *postgres.DB) error {
				sessions, err := chat.ListSessionsForReview(ctx, db, isFlaggedOnly, int32(limit))
				if err != nil {
					return err
				}
				return printSessions(command.OutOrStdout(), sessions...)
			})
		},
	}
	command.Flags().BoolVar(&isFlaggedOnly, "flagged", false, "list only the chats that have a risk flag")
	command.Flags().Uint16Var(&limit, "limit", defaultChatListLimit, "list at most `COUNT` chats")
	return command
}

func newChatsShowCommand(environment service.Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "show ID",
		Short: "Print the messages and the close note of the chat ID",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			sessionID, err := uuid.Parse(strings.TrimSpace(arguments[0]))
			if err != nil {
				return fmt.Errorf("ID must be a UUID from `fretless chats list`, got %q", arguments[0])
			}
			var keys *keyring.Keyring
			if err := service.ReadRequired(environment, "ENCRYPTION_KEYS", &keys, keyring.Parse); err != nil {
				return err
			}
			ctx := command.Context()
			return withMigratedDatabase(ctx, environment, func(db *postgres.DB) error {
				transcript, err := chat.ReadTranscript(ctx, db, keys, sessionID)
				if err != nil {
					return err
				}
				return printTranscript(command.OutOrStdout(), transcript)
			})
		},
	}
}

func printSessions(output io.Writer, sessions ...queries.ChatSession) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ID\tOPENED\tSTATE\tFLAGGED\tNOTE\tMEMBER\tAGE BAND\tCOUNSELLOR")
	for _, session := range sessions {
		fmt.Fprintf(table, "%s\t%s\t%s\t%t\t%t\t%s\t%s\t%s\n",
			session.ID, session.OpenedAt.UTC().Format(time.RFC3339), session.State, session.RiskFlag, session.CloseNote != nil,
			quoteOptional(session.MemberNickname), quoteOptional(session.MemberAgeBand), quoteOptional(session.CounsellorNickname))
	}
	return table.Flush()
}

// printTranscript quotes users' text, so that it can neither control the terminal nor imitate another line.
func printTranscript(output io.Writer, transcript chat.Transcript) error {
	if err := printSessions(output, transcript.Session); err != nil {
		return err
	}
	fmt.Fprintln(output)
	for _, message := range transcript.Messages {
		fmt.Fprintf(output, "%s %s: %q\n", message.SentAt.Format(time.RFC3339), message.SenderRole, message.Body)
	}
	if transcript.CloseNote != "" {
		fmt.Fprintf(output, "close note: %q\n", transcript.CloseNote)
	}
	return nil
}

func quoteOptional(value *string) string {
	if value == nil {
		return "-"
	}
	return strconv.Quote(*value)
}
