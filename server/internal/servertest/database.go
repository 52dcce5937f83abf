package servertest

import (
	"cmp"
	"context"
	"database/sql"
	_ "embed"
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devdb"
	"lintel/server/migrations"
)

//go:embed reset.sql
var resetSQL string

// testDatabase serves one test at a time. It is emptied between tests and kept between runs, because
// creating and dropping a database takes longer than most tests do.
type testDatabase struct {
	name      string
	serverURL *url.URL
	// connection has serverURL's role. It is nil until the first reset.
	connection *pgx.Conn
}

// acquireDatabase returns the URL of a migrated database without rows, which is t's until t ends.
func acquireDatabase(t testing.TB) string {
	t.Helper()
	acquired := databases.acquire(t)
	migrationsHash, err := migrator{}.Hash()
	require.NoError(t, err)
	if !acquired.tryReset(t.Context(), migrationsHash) {
		acquired.recreate(t, migrationsHash)
	}

	databaseURL := acquired.getURL()
	databaseURL.User = url.UserPassword(pgtestdb.DefaultRoleUsername, pgtestdb.DefaultRolePassword)
	if _, isBenchmark := t.(*testing.B); !isBenchmark {
		parameters := databaseURL.Query()
		parameters.Set("options", "--synchronous_commit=off")
		databaseURL.RawQuery = parameters.Encode()
	}
	t.Logf("database=%s", acquired.name)
	return databaseURL.String()
}

func (d *testDatabase) getURL() *url.URL {
	return devdb.ReplaceDatabaseName(d.serverURL, d.name)
}

// tryReset reports false when the database is missing, or would differ from a new one without its rows.
func (d *testDatabase) tryReset(ctx context.Context, migrationsHash string) (isReset bool) {
	var err error
	if d.connection == nil {
		if d.connection, err = pgx.Connect(ctx, d.getURL().String()); err != nil {
			return false
		}
	}
	err = d.connection.QueryRow(ctx, "SELECT servertest.try_reset($1)", migrationsHash).Scan(&isReset)
	return err == nil && isReset
}

func (d *testDatabase) recreate(t testing.TB, migrationsHash string) {
	t.Helper()
	ctx := t.Context()
	if d.connection != nil {
		require.NoError(t, d.connection.Close(ctx))
	}
	require.NoError(t, devdb.DropDatabase(ctx, d.getURL()))
	require.NoError(t, devdb.RenameDatabase(ctx, cloneTemplate(t, d.serverURL), d.name))

	var err error
	d.connection, err = pgx.Connect(ctx, d.getURL().String())
	require.NoError(t, err)
	_, err = d.connection.Exec(ctx, resetSQL)
	require.NoError(t, err)
	_, err = d.connection.Exec(ctx, "INSERT INTO servertest.schema_state VALUES ($1)", migrationsHash)
	require.NoError(t, err)
}

// cloneTemplate returns the URL of a new, migrated database that outlives t.
func cloneTemplate(t testing.TB, serverURL *url.URL) *url.URL {
	t.Helper()
	password, _ := serverURL.User.Password()
	clone := pgtestdb.Custom(withoutCleanup{t}, pgtestdb.Config{
		DriverName: "pgx",
		Host:       serverURL.Hostname(),
		Port:       cmp.Or(serverURL.Port(), "5432"),
		User:       serverURL.User.Username(),
		Password:   password,
		Database:   "postgres",
		Options:    serverURL.RawQuery,
	}, migrator{})
	return devdb.ReplaceDatabaseName(serverURL, clone.Database)
}

// withoutCleanup keeps pgtestdb from dropping its database when the test ends.
type withoutCleanup struct {
	testing.TB
}

func (withoutCleanup) Cleanup(func()) {}

// migrator builds the template database that pgtestdb clones.
type migrator struct{}

func (migrator) Hash() (string, error) {
	hash := common.NewRecursiveHash(common.Field("resetSQL", resetSQL))
	err := hash.AddDirs(migrations.Files, "*.sql", ".")
	return hash.String(), err
}

func (migrator) Migrate(ctx context.Context, pool *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, pool)
}
