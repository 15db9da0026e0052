package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"

	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"fretless/internal/postgres"
	"fretless/internal/service"
)

func newServeCommand(environment service.Environment) *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API until SIGTERM, then drain requests and sockets",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			config, err := service.LoadConfig(environment)
			if err != nil {
				return err
			}
			return serve(command.Context(), config, slog.New(slog.NewJSONHandler(command.ErrOrStderr(), nil)))
		},
	}
}

func serve(ctx context.Context, config service.Config, logger *slog.Logger) error {
	db, err := postgres.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	instance, err := service.New(ctx, config, db, clockwork.NewRealClock(), logger)
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", config.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return instance.Serve(ctx, listener)
}
