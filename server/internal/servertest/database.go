package servertest

import (
	"cmp"
	"context"
	"database/sql"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devdb"
	"lintel/server/migrations"
)

// CreateTestDatabase returns the URL of a new, migrated database that is dropped when t passes.
func CreateTestDatabase(t testing.TB) string {
	t.Helper()
	serverURL, err := devdb.GetURL()
	require.NoError(t, err)
	password, _ := serverURL.User.Password()
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      serverURL.Hostname(),
		Port:                      cmp.Or(serverURL.Port(), "5432"),
		User:                      serverURL.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   cmp.Or(serverURL.RawQuery, "sslmode=disable"),
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// migrator builds the template database that pgtestdb clones for each test.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, pool)
}
