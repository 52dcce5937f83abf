package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime/debug"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"lintel/server/internal/platform"
	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/messaging"
	"lintel/server/internal/server"
	"lintel/server/migrations"
)

const (
	defaultGCPercent        = 400
	defaultMemoryLimitBytes = 128 << 20
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and the web reports",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	cfg, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	tuneGarbageCollector()
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: cfg.LogLevel}))
	db, err := database.Open(ctx, cfg.Database)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := migrations.CheckVersion(ctx, db.Pool()); err != nil {
		return err
	}
	deps := platform.NewDependencies(cfg, db, clockwork.NewRealClock(), logger)
	if deps.Senders, err = messaging.NewSenders(cfg, deps.Clock); err != nil {
		return err
	}

	listener, err := net.Listen("tcp", cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("LISTEN_ADDRESS=%s: %w", cfg.ListenAddress, err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return server.New(deps).Run(ctx, listener)
}

// tuneGarbageCollector collects rarely while the heap is small, and more often near a soft limit.
func tuneGarbageCollector() {
	if os.Getenv("GOGC") == "" && os.Getenv("GOMEMLIMIT") == "" {
		debug.SetGCPercent(defaultGCPercent)
		debug.SetMemoryLimit(defaultMemoryLimitBytes)
	}
}
