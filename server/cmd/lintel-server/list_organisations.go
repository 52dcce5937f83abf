package main

import (
	"fmt"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"lintel/server/internal/organisations"
	"lintel/server/internal/platform"
)

func newListOrganisationsCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "list-organisations",
		Short: "List each organisation's ID, edition, deployment and name",
		Args:  cobra.NoArgs,
		RunE: withAdminDependencies(func(command *cobra.Command, deps platform.Dependencies) error {
			rows, err := organisations.NewService(deps).ListOrganisations(command.Context())
			if err != nil {
				return err
			}
			table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
			fmt.Fprintln(table, "ID\tEDITION\tDEPLOYMENT\tNAME")
			for _, row := range rows {
				// An organisation's admin chooses the name, so control characters are escaped.
				fmt.Fprintf(table, "%s\t%s\t%s\t%q\n", row.ID, row.Edition, row.Deployment, row.Name)
			}
			return table.Flush()
		}),
	}
}
