package main

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"lintel/server/internal/organisations"
	"lintel/server/internal/platform"
)

func newChangeEditionCommand() *cobra.Command {
	var orgIDText string
	var input organisations.EditionInput
	command := &cobra.Command{
		Use:   "change-edition",
		Short: "Change an organisation's edition or deployment, unless its data exceeds the new limits",
		Args:  cobra.NoArgs,
		RunE: withAdminDependencies(func(command *cobra.Command, deps platform.Dependencies) error {
			orgID, err := uuid.Parse(orgIDText)
			if err != nil {
				return fmt.Errorf("--organisation must be an ID from list-organisations, got %q", orgIDText)
			}
			organisation, err := organisations.NewService(deps).ChangeEdition(command.Context(), orgID, input)
			if err != nil {
				return err
			}
			// The running servers pass the update on to their clients.
			deps.Hub.Flush(command.Context())
			command.Printf("%q now has edition %s and deployment %s.\n", organisation.Name, organisation.Edition, organisation.Deployment)
			return nil
		}),
	}
	flags := command.Flags()
	flags.StringVar(&orgIDText, "organisation", "", "the organisation's ID, from list-organisations")
	flags.StringVar(&input.Edition, "edition", "", "small, medium or large")
	flags.StringVar(&input.Deployment, "deployment", "", "clientServer or enterprise")
	command.MarkFlagsOneRequired("edition", "deployment")
	return command
}
