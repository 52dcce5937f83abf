package main

import (
	"github.com/spf13/cobra"

	"lintel/server/migrations"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Bring the database schema up to date",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			deps, err := openAdminDependencies(command.Context())
			if err != nil {
				return err
			}
			defer deps.DB.Close()
			if err := migrations.Apply(command.Context(), deps.DB.Pool()); err != nil {
				return err
			}
			command.Println("The database schema is up to date.")
			return nil
		},
	}
}
