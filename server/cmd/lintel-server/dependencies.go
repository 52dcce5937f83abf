package main

import (
	"log/slog"

	"github.com/caarlos0/env/v11"
	"github.com/jonboulle/clockwork"
	"github.com/spf13/cobra"

	"lintel/server/internal/platform"
	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/database"
)

// withAdminDependencies returns the RunE of a subcommand that needs only DATABASE_URL. The database
// is open while run executes.
func withAdminDependencies(run func(*cobra.Command, platform.Dependencies) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, _ []string) error {
		databaseConfig, err := env.ParseAs[config.Database]()
		if err != nil {
			return err
		}
		db, err := database.Open(command.Context(), databaseConfig)
		if err != nil {
			return err
		}
		defer db.Close()
		cfg := config.Config{Database: databaseConfig, PasswordHashCost: config.PasswordHashCost}
		return run(command, platform.NewDependencies(cfg, db, clockwork.NewRealClock(), slog.Default()))
	}
}
