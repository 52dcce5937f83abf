// Command lintel-server serves Lintel's API and web reports, and administers its database.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"lintel/server/internal/platform"
	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/database"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		// The database driver's errors span several lines.
		fmt.Fprintln(os.Stderr, "lintel-server:", strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:           "lintel-server",
		Short:         "Door access, alarms, time attendance and visitors",
		SilenceUsage:  true,
		SilenceErrors: true,
	}
	command.AddCommand(
		newMigrateCommand(),
		newServeCommand(),
		newCreateOrganisationCommand(),
		newListOrganisationsCommand(),
		newChangeEditionCommand(),
		newResetAdminPasswordCommand(),
	)
	return command
}

// openAdminDependencies serves the subcommands that need only DATABASE_URL. The caller closes DB.
func openAdminDependencies(ctx context.Context) (platform.Dependencies, error) {
	databaseConfig, err := env.ParseAs[config.Database]()
	if err != nil {
		return platform.Dependencies{}, err
	}
	db, err := database.Open(ctx, databaseConfig)
	if err != nil {
		return platform.Dependencies{}, err
	}
	cfg := config.Config{Database: databaseConfig, PasswordHashCost: config.PasswordHashCost}
	return platform.NewDependencies(cfg, db, clockwork.NewRealClock(), slog.Default()), nil
}
