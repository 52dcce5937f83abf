package main

import (
	"github.com/spf13/cobra"

	"lintel/server/internal/platform"
	"lintel/server/migrations"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Bring the database schema up to date",
		Args:  cobra.NoArgs,
		RunE: withAdminDependencies(func(command *cobra.Command, deps platform.Dependencies) error {
			if err := migrations.Apply(command.Context(), deps.DB.Pool()); err != nil {
				return err
			}
			command.Println("The database schema is up to date.")
			return nil
		}),
	}
}
