package servertest

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const (
	waitTimeout  = 2 * time.Minute
	pollInterval = 10 * time.Millisecond
)

// WaitUntil polls condition, and stops the test if it never holds.
func WaitUntil(t testing.TB, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, pollInterval, "waiting until %s", description)
}

// WaitForRows waits until a FROM clause, as for CountRows, has at least minRowCount rows.
func (s *Server) WaitForRows(minRowCount int, fromClause string, values ...any) {
	s.t.Helper()
	WaitUntil(s.t, "rows exist in "+fromClause, func() bool { return s.CountRows(fromClause, values...) >= minRowCount })
}

// LockRows locks every row of table against updates, in a transaction that lasts until release.
func (s *Server) LockRows(table string) (release func()) {
	s.t.Helper()
	transaction, err := s.Deps.DB.Pool().Begin()
	require.NoError(s.t, err)
	release = sync.OnceFunc(func() { require.NoError(s.t, transaction.Rollback()) })
	s.t.Cleanup(release)
	_, err = transaction.Exec("SELECT FROM " + table + " FOR NO KEY UPDATE")
	require.NoError(s.t, err)
	return release
}

// WaitForBlockedQuery returns once a query on the test's database is waiting for a lock.
func (s *Server) WaitForBlockedQuery() {
	s.t.Helper()
	s.WaitForRows(1, "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'")
}
