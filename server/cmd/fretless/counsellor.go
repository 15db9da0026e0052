package main

import (
	"errors"
	"fmt"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"fretless/internal/account"
	"fretless/internal/chat"
	"fretless/internal/postgres"
	"fretless/internal/service"
)

func newCounsellorCommand(environment service.Environment) *cobra.Command {
	command := newCommandGroup("counsellor", "Give or take away the counsellor role")
	command.AddCommand(newCounsellorAddCommand(environment), newCounsellorRemoveCommand(environment))
	return command
}

func newCounsellorAddCommand(environment service.Environment) *cobra.Command {
	var email, nickname string
	command := &cobra.Command{
		Use:   "add --email EMAIL --nickname NICKNAME",
		Short: "Make EMAIL a counsellor, creating its account if it has none",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			ctx := command.Context()
			return withMigratedDatabase(ctx, environment, func(db *postgres.DB) error {
				if err := account.AddCounsellor(ctx, db, email, nickname, time.Now()); err != nil {
					return err
				}
				fmt.Fprintln(command.OutOrStdout(), "added: the counsellor can now sign in to the app with an e-mailed code")
				return nil
			})
		},
	}
	command.Flags().StringVar(&email, "email", "", "the address that the counsellor signs in with")
	command.Flags().StringVar(&nickname, "nickname", "", "the name that members see")
	cobra.CheckErr(errors.Join(command.MarkFlagRequired("email"), command.MarkFlagRequired("nickname")))
	return command
}

func newCounsellorRemoveCommand(environment service.Environment) *cobra.Command {
	var email string
	command := &cobra.Command{
		Use:   "remove --email EMAIL",
		Short: "Take the role from EMAIL and end its sessions",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			ctx := command.Context()
			return withMigratedDatabase(ctx, environment, func(db *postgres.DB) error {
				detacher := chat.Detacher{Clock: clockwork.NewRealClock()}
				if err := account.RemoveCounsellor(ctx, db, email, detacher.EndChats); err != nil {
					return err
				}
				fmt.Fprintln(command.OutOrStdout(), "removed: the account is now a member's, and is signed out")
				return nil
			})
		},
	}
	command.Flags().StringVar(&email, "email", "", "the address that the counsellor signs in with")
	cobra.CheckErr(command.MarkFlagRequired("email"))
	return command
}
