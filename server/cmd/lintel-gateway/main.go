// Command lintel-gateway connects one site's door controllers and terminals to a Lintel server.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"lintel/server/internal/sitegateway"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "lintel-gateway:", err)
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	command := &cobra.Command{
		Use:   "lintel-gateway",
		Short: "Connects a site's door controllers and terminals to Lintel",
		Long: `Connects a site's door controllers and terminals to Lintel.

Environment:
  SERVER_URL           the Lintel server (required)
  GATEWAY_KEY          the key that the app showed when the gateway was added (required)
  SPOOL_PATH           the file for unsent events and offline rules (default lintel-gateway.spool)
  ADMS_LISTEN_ADDRESS  where ZKTeco and eSSL terminals connect, such as 192.168.1.10:8081`,
		SilenceUsage:  true,
		SilenceErrors: true,
	}
	command.AddCommand(newRunCommand(), newDownloadCommand())
	return command
}

func newRunCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "run",
		Short: "Drive the site's devices until stopped",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			options, err := parseOptions()
			if err != nil {
				return err
			}
			return sitegateway.Run(command.Context(), options)
		},
	}
}

func newDownloadCommand() *cobra.Command {
	var request sitegateway.DownloadRequest
	var exportPath string
	command := &cobra.Command{
		Use:   "download",
		Short: "Send the devices' stored records, or a USB export, to the server",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			options, err := parseOptions()
			if err != nil {
				return err
			}
			if exportPath != "" {
				export, err := os.Open(exportPath)
				if err != nil {
					return err
				}
				defer export.Close()
				request.Export = export
			}
			return sitegateway.Download(command.Context(), options, request, command.OutOrStdout())
		},
	}
	command.Flags().StringVar(&request.ReaderID, "reader", "", "only the device with this reader ID")
	command.Flags().StringVar(&request.SinceDate, "since", "", "first date, YYYY-MM-DD (default: 30 days ago, or the whole file)")
	command.Flags().StringVar(&exportPath, "file", "", "read this attlog.dat for the terminal named by --reader")
	return command
}

func parseOptions() (sitegateway.Options, error) {
	options, err := env.ParseAs[sitegateway.Options]()
	options.Timing = sitegateway.DefaultTiming
	options.Logger = slog.New(slog.NewJSONHandler(os.Stderr, nil))
	return options, err
}
