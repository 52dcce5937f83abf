package contract_test

import (
	"context"
	"errors"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/server"
	"lintel/server/internal/servertest"
)

// rollbackHeader marks a request whose changes are undone, so that each one meets the same rows.
const rollbackHeader = "X-Test-Rollback"

var errRollback = errors.New("rollback requested by " + rollbackHeader)

type testServer struct {
	*servertest.Server
	// beforeRollback runs in the transaction of a marked write, after its handler has succeeded.
	beforeRollback func(ctx context.Context)

	t *testing.T
}

// startServer sets the clock to 19:00 on Monday 1 March 2027.
func startServer(t *testing.T) *testServer {
	t.Parallel()
	s := &testServer{Server: servertest.NewServer(t), beforeRollback: func(context.Context) {}, t: t}
	s.Server.Server = server.New(s.Deps, s.rollBackMarkedWrite)
	s.SetTime("2027-03-01 19:00:00")
	// A query that uses the pool while its transaction is open then times out, as it would under load.
	s.Deps.DB.Pool().SetMaxOpenConns(1)
	return s
}

func (s *testServer) rollBackMarkedWrite(c *fiber.Ctx) error {
	if c.Get(rollbackHeader) == "" || c.Method() == fiber.MethodGet {
		return c.Next()
	}
	err := s.Deps.DB.RunInTransaction(c.UserContext(), func(ctx context.Context) error {
		c.SetUserContext(ctx)
		if err := c.Next(); err != nil {
			return err
		}
		s.beforeRollback(ctx)
		return errRollback
	})
	if errors.Is(err, errRollback) {
		return nil
	}
	return err
}

func (s *testServer) queryStrings(ctx context.Context, query string, values ...any) []string {
	var rows []string
	require.NoError(s.t, s.Deps.DB.WithContext(ctx).Raw(query, values...).Scan(&rows).Error)
	return rows
}

func (s *testServer) listTables(ctx context.Context) []string {
	return s.queryStrings(ctx, "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1")
}

// dumpRows returns every row of every table as text.
func (s *testServer) dumpRows(ctx context.Context) []string {
	var queries []string
	for _, table := range s.listTables(ctx) {
		queries = append(queries, "SELECT concat(tableoid::regclass, stored) FROM "+table+" AS stored")
	}
	return s.queryStrings(ctx, strings.Join(queries, " UNION ALL "))
}
