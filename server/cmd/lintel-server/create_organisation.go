package main

import (
	"bufio"
	"errors"

	"github.com/spf13/cobra"

	"lintel/server/internal/organisations"
	"lintel/server/internal/platform"
)

func newCreateOrganisationCommand() *cobra.Command {
	var input organisations.CreateInput
	command := &cobra.Command{
		Use:   "create-organisation",
		Short: "Create an organisation and its first admin, whose password is read from standard input",
		Args:  cobra.NoArgs,
		RunE: withAdminDependencies(func(command *cobra.Command, deps platform.Dependencies) error {
			password, err := readPassword(command)
			if err != nil {
				return err
			}
			input.AdminPassword = password
			orgID, _, err := organisations.NewService(deps).CreateOrganisation(command.Context(), input)
			if err != nil {
				return err
			}
			command.Printf("Created organisation %s. %s can sign in now.\n", orgID, input.AdminEmail)
			return nil
		}),
	}
	flags := command.Flags()
	flags.StringVar(&input.Name, "name", "", "the organisation's name")
	flags.StringVar(&input.Edition, "edition", "", "small, medium or large")
	flags.StringVar(&input.Deployment, "deployment", "", "clientServer or enterprise")
	flags.StringVar(&input.Timezone, "timezone", "", "an IANA time zone, such as America/Chicago")
	flags.StringVar(&input.AdminEmail, "admin-email", "", "the first admin's e-mail address")
	flags.StringVar(&input.AdminName, "admin-name", "", "the first admin's name (optional)")
	return command
}

func readPassword(command *cobra.Command) (string, error) {
	lines := bufio.NewScanner(command.InOrStdin())
	if !lines.Scan() {
		return "", errors.Join(errors.New("expected the password on the first line of standard input"), lines.Err())
	}
	return lines.Text(), nil
}
