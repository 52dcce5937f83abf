// Command checkdb prints one line and fails when PostgreSQL cannot be reached, so that a test run stops
// before every test reports it.
package main

import (
	"context"
	"fmt"
	"os"

	"lintel/server/dev/devdb"
)

func main() {
	if err := checkConnection(context.Background()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func checkConnection(ctx context.Context) error {
	databaseURL, err := devdb.GetURL()
	if err != nil {
		return err
	}
	connection, err := devdb.ConnectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	return connection.Close(ctx)
}
