package migrations_test

import (
	"context"
	"database/sql"
	_ "embed"
	"fmt"
	"testing"

	_ "github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devdb"
	"lintel/server/migrations"
)

//go:embed testdata/schedules.sql
var schedulesSQL string

// weekArguments selects each set of sites, read at 14:00 on Thursday in Chicago.
var weekArguments = []string{
	"(ARRAY[build_id('chicago')], '2027-02-26', '2027-03-07', '2027-03-04 20:00Z')",
	"(ARRAY[build_id('tokyo')], '2027-02-26', '2027-03-07', '2027-03-04 20:00Z')",
	"(ARRAY(SELECT id FROM sites), '2027-03-04', '2027-03-04', '2027-03-04 20:00Z')",
}

// createSchedulesDatabase returns a database at schema version 16 with the rows of schedulesSQL.
func createSchedulesDatabase(t *testing.T) *sql.DB {
	serverURL, err := devdb.GetURL()
	require.NoError(t, err)
	databaseURL := devdb.BuildTemporaryURL(serverURL)
	require.NoError(t, devdb.CreateDatabase(t.Context(), databaseURL))
	pool, err := sql.Open("pgx", databaseURL.String())
	require.NoError(t, err)
	t.Cleanup(func() {
		assert.NoError(t, pool.Close())
		assert.NoError(t, devdb.DropDatabase(context.Background(), databaseURL))
	})
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), 16)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), schedulesSQL)
	require.NoError(t, err)
	return pool
}

// dumpRows returns the rows of source, which must have some, as sorted lines.
func dumpRows(t *testing.T, pool *sql.DB, source string) (lines string) {
	t.Helper()
	query := fmt.Sprintf(`SELECT string_agg(item::text, E'\n' ORDER BY item::text) FROM %s AS item`, source)
	require.NoError(t, pool.QueryRowContext(t.Context(), query).Scan(&lines))
	return lines
}

func TestAttendanceOfVersion16ReadsTheSameAfterMigrating(t *testing.T) {
	pool := createSchedulesDatabase(t)
	expectedBySource := map[string]string{}
	for _, arguments := range weekArguments {
		for _, function := range []string{"list_attendance_days", "list_attendance_figures"} {
			expectedBySource[function+arguments] = dumpRows(t, pool, function+arguments)
		}
	}

	require.NoError(t, migrations.Apply(t.Context(), pool))

	for source, expected := range expectedBySource {
		assert.Equal(t, expected, dumpRows(t, pool, source), source)
	}
}

func TestSharedEmailOfVersion16IsRecorded(t *testing.T) {
	pool := createSchedulesDatabase(t)

	require.NoError(t, migrations.Apply(t.Context(), pool))

	assert.Equal(t, "(desk@example.com)", dumpRows(t, pool, "(SELECT email_key FROM repeated_emails)"))
}

func TestGroupedFiguresHoldTheSameDaysAsListedFigures(t *testing.T) {
	pool := createSchedulesDatabase(t)
	require.NoError(t, migrations.Apply(t.Context(), pool))
	const columns = `status, shift_id, worked_min, late_min, early_min, overtime_min, approved_overtime_min,
		has_punches_during_leave, has_punches`

	for _, arguments := range weekArguments {
		expected := dumpRows(t, pool, "(SELECT person_id, leave_days, "+columns+" FROM list_attendance_figures"+arguments+")")
		actual := dumpRows(t, pool, "(SELECT unnest(person_ids), leave_days / day_count, "+columns+
			" FROM (SELECT * FROM list_punched_days"+arguments+" UNION ALL SELECT * FROM group_unpunched_days"+arguments+") days)")

		assert.Equal(t, expected, actual, arguments)
	}
}

func TestStoredPeriodsFollowEachChange(t *testing.T) {
	pool := createSchedulesDatabase(t)
	require.NoError(t, migrations.Apply(t.Context(), pool))

	for _, statement := range []string{
		`INSERT INTO people (id, org_id, site_id, employee_code, full_name, search_key, active, start_date, created_at)
			VALUES (build_id('added'), build_id('org'), build_id('tokyo'), 'added', 'added', 'added', true, '2027-03-01', now())`,
		"UPDATE people SET start_date = '2027-02-01' WHERE id = build_id('added')",
		"UPDATE people SET active = false WHERE id = build_id('added')",
		"DELETE FROM people WHERE id = build_id('added')",
		"UPDATE people SET site_id = build_id('tokyo') WHERE id = build_id('regular')",
		"INSERT INTO past_attendance_settings VALUES (build_id('regular'), '(,2027-03-02)', build_id('chicago'), 'America/Chicago', 'pairs')",
		"UPDATE sites SET timezone = 'Asia/Seoul' WHERE id = build_id('tokyo')",
		"INSERT INTO shift_assignments VALUES (build_id('rotating'), '[2027-03-08,)', build_id('day'))",
		"UPDATE shift_assignments SET dates = '(,2027-04-01)' WHERE dates = '(,)'",
		"DELETE FROM shift_assignments WHERE shift_id = build_id('night')",
		"INSERT INTO inactive_periods VALUES (build_id('moved'), '[2027-03-02,)')",
		"UPDATE inactive_periods SET dates = '[2027-03-04,2027-03-09)' WHERE person_id = build_id('former')",
		"DELETE FROM inactive_periods",
	} {
		_, err := pool.ExecContext(t.Context(), statement)

		require.NoError(t, err)
		require.Equal(t, dumpRows(t, pool, "compute_person_periods(ARRAY(SELECT id FROM people))"), dumpRows(t, pool, "person_periods"), statement)
	}
}
