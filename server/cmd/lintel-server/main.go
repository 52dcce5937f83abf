// Command lintel-server serves Lintel's API and web reports, and administers its database.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/spf13/cobra"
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
