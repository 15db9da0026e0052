// Package service wires the features into one running instance. The command and the black-box tests share it.
package service

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/errgroup"

	"fretless/internal/account"
	"fretless/internal/chat"
	"fretless/internal/content"
	"fretless/internal/datasync"
	"fretless/internal/httpapi"
	"fretless/internal/jobs"
	"fretless/internal/mail"
	"fretless/internal/postgres"
)

const (
	readHeaderTimeout = 10 * time.Second
	// readTimeout allows for a full sync request on a weak connection.
	readTimeout  = 2 * time.Minute
	idleTimeout  = 2 * time.Minute
	drainTimeout = 20 * time.Second
)

// Service is one server instance.
type Service struct {
	handler http.Handler
	logger  *slog.Logger
	// workers run beside the HTTP server. Each blocks until its context is cancelled, drains, and returns nil.
	workers []func(context.Context) error
}

// New builds the features on db.
func New(ctx context.Context, config Config, db *postgres.DB, clock clockwork.Clock, logger *slog.Logger) (*Service, error) {
	if err := db.CheckMigrations(ctx); err != nil {
		return nil, err
	}
	rows, err := datasync.NewService(db, config.Keyring, clock, config.Counselling)
	if err != nil {
		return nil, err
	}
	jobRunner, err := jobs.NewRunner(db.Pool, logger)
	if err != nil {
		return nil, err
	}
	jobRunner.AddPeriodic("delete_expired_op_results", 24*time.Hour, rows.DeleteExpiredOpResults)
	mailSender, err := mail.NewSender(config.SMTPURL, config.MailFrom)
	if err != nil {
		return nil, err
	}
	accounts := account.NewService(account.Dependencies{
		DB:               db,
		Clock:            clock,
		Logger:           logger,
		Jobs:             jobRunner,
		Mail:             mailSender,
		ServiceConfig:    config.Counselling,
		TokenSecret:      config.TokenSecret,
		PasswordHashCost: config.PasswordHashCost,
		EndChats:         chat.Detacher{Clock: clock}.EndChats,
	})
	chats := chat.NewService(db, config.Keyring, config.Counselling, clock, logger)
	chats.RegisterJobs(jobRunner)
	handlers := &httpapi.Handlers{
		DB:             db,
		Clock:          clock,
		Logger:         logger,
		ServiceConfig:  config.Counselling,
		Accounts:       accounts,
		Chat:           chats,
		Content:        content.NewService(db, config.MediaDirectory),
		Rows:           rows,
		TrustedProxies: config.TrustedProxies,
		AllowedOrigins: config.AllowedOrigins,
	}
	workers := []func(context.Context) error{jobRunner.Run, chats.Run}
	return &Service{handler: httpapi.NewRouter(handlers), logger: logger, workers: workers}, nil
}

// Serve handles requests on listener until ctx is cancelled or a worker fails, then drains requests and workers.
func (s *Service) Serve(ctx context.Context, listener net.Listener) error {
	server := &http.Server{
		Handler:           s.handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		IdleTimeout:       idleTimeout,
		ErrorLog:          slog.NewLogLogger(s.logger.Handler(), slog.LevelWarn),
	}
	group, ctx := errgroup.WithContext(ctx)
	for _, worker := range s.workers {
		group.Go(func() error { return worker(ctx) })
	}
	group.Go(func() error {
		if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		drainContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
		defer cancel()
		if err := server.Shutdown(drainContext); err != nil {
			s.logger.Warn("closing connections that outlasted the drain timeout", "error", err)
			return server.Close()
		}
		return nil
	})
	return group.Wait()
}
