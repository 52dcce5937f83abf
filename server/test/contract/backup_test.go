package contract_test

import (
	"context"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devdb"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/server"
)

func runCommand(t *testing.T, name string, arguments ...string) {
	output, err := exec.CommandContext(t.Context(), name, arguments...).CombinedOutput()
	require.NoError(t, err, "%s, which comes with PostgreSQL, must be on PATH: %s", name, output)
}

// switchToRestoredBackup runs the commands of docs/deployment.md, and serves the restored database.
func (s *testServer) switchToRestoredBackup() {
	serverURL, err := devdb.GetURL()
	require.NoError(s.t, err)
	restoredURL, dumpPath := devdb.BuildTemporaryURL(serverURL), filepath.Join(s.t.TempDir(), "lintel.dump")
	require.NoError(s.t, devdb.CreateDatabase(s.t.Context(), restoredURL))
	s.t.Cleanup(func() { assert.NoError(s.t, devdb.DropDatabase(context.Background(), restoredURL)) })

	runCommand(s.t, "pg_dump", "--format=custom", "--file="+dumpPath, s.Deps.Config.Database.URL)
	runCommand(s.t, "pg_restore", "--no-owner", "--dbname="+restoredURL.String(), dumpPath)

	s.Deps.DB.Close()
	s.Deps.Config.Database.URL = restoredURL.String()
	s.Deps.DB, err = database.Open(s.t.Context(), s.Deps.Config.Database)
	require.NoError(s.t, err)
	s.t.Cleanup(s.Deps.DB.Close)
	s.Server.Server = server.New(s.Deps)
}

func TestRestoredBackupGivesTheSameReportsListsAndPhotos(t *testing.T) {
	rows := startServer(t).createRowSet()
	reads := boundaries["organisation"].listReads(rows)

	assertSameResponses(t, reads, rows.switchToRestoredBackup)
}
