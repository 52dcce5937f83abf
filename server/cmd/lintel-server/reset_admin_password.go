package main

import (
	"github.com/spf13/cobra"

	"lintel/server/internal/platform"
	"lintel/server/internal/users"
)

func newResetAdminPasswordCommand() *cobra.Command {
	var email string
	command := &cobra.Command{
		Use:   "reset-admin-password",
		Short: "Give a locked-out admin the password that is read from standard input",
		Args:  cobra.NoArgs,
		RunE: withAdminDependencies(func(command *cobra.Command, deps platform.Dependencies) error {
			password, err := readPassword(command)
			if err != nil {
				return err
			}
			if err := users.NewService(deps).ResetAdminPassword(command.Context(), email, password); err != nil {
				return err
			}
			command.Printf("%s can sign in with the new password. Their other sessions have ended.\n", email)
			return nil
		}),
	}
	command.Flags().StringVar(&email, "email", "", "the admin's e-mail address")
	cobra.CheckErr(command.MarkFlagRequired("email"))
	return command
}
