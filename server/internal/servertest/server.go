// Package servertest runs the whole server in a test, on a database of its own and a fake clock.
//
// Packages already run side by side, so a test calls t.Parallel only if it waits on real time.
package servertest

import (
	"context"
	"io"
	"log/slog"
	"net"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"lintel/server/dev/fakesenders"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/server"
)

// Timezone is the zone of test organisations and sites.
const Timezone = "America/Chicago"

// Server is a server under test. Its clock starts on Monday 1 March 2027 at 10:00 site time.
type Server struct {
	*server.Server
	Deps  platform.Dependencies
	Clock *clockwork.FakeClock
	// Sent holds the e-mails, text messages and pushes that have gone out.
	Sent *fakesenders.Recorder

	t             testing.TB
	lastDeviceSeq atomic.Int64
}

// Option changes the dependencies before the server is built.
type Option func(*platform.Dependencies)

// NewServer returns a server with no organisation. It runs no job until RunJobs or Listen.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	cfg, err := config.Parse(map[string]string{
		"DATABASE_URL":                      acquireDatabase(t),
		"DATABASE_MAX_CONNECTIONS":          strconv.Itoa(maxPoolConnections),
		"DATABASE_MAX_PRIORITY_CONNECTIONS": strconv.Itoa(maxPoolConnections),
		"PUBLIC_URL":                        "https://lintel.example.com",
		"JWT_SECRET":                        "test-only-session-signing-secret",
		"CREDENTIAL_HMAC_KEY":               "test-only-credential-hmac-secret",
	})
	require.NoError(t, err)
	cfg.PasswordHashCost = bcrypt.MinCost
	db, err := database.Open(t.Context(), cfg.Database)
	require.NoError(t, err)
	t.Cleanup(db.Close)

	clock := clockwork.NewFakeClockAt(ParseSiteTime(t, "2027-03-01 10:00:00"))
	logger := slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
	deps := platform.NewDependencies(cfg, db, clock, logger)
	recorder := fakesenders.NewRecorder(io.Discard)
	deps.Senders = recorder.FillSenders(deps.Senders)
	for _, applyOption := range options {
		applyOption(&deps)
	}
	return &Server{Server: server.New(deps), Deps: deps, Clock: clock, Sent: recorder, t: t}
}

// ParseSiteTime parses a wall-clock time such as "2027-03-01 09:25:00" in Timezone.
func ParseSiteTime(t testing.TB, wallClock string) time.Time {
	t.Helper()
	location, err := sitetime.LoadLocation(Timezone)
	require.NoError(t, err)
	instant, err := time.ParseInLocation(time.DateTime, wallClock, location)
	require.NoError(t, err)
	return instant
}

// SetTime moves the clock to a wall-clock time in Timezone.
func (s *Server) SetTime(wallClock string) {
	s.t.Helper()
	s.Clock.Advance(s.Clock.Until(ParseSiteTime(s.t, wallClock)))
}

// RunJobs runs each periodic job once, and sends the notifications that are due.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.RunJobsOnce(s.t.Context()))
}

// Listen serves on a loopback port, with jobs and live updates, and returns the base URL.
func (s *Server) Listen() string {
	s.t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error)
	go func() { result <- s.Run(ctx, listener) }()
	s.t.Cleanup(func() {
		cancel()
		require.NoError(s.t, <-result)
	})
	return "http://" + listener.Addr().String()
}

// ExecuteSQL runs a statement with ? placeholders.
func (s *Server) ExecuteSQL(statement string, values ...any) {
	s.t.Helper()
	require.NoError(s.t, s.Deps.DB.WithContext(s.t.Context()).Exec(statement, values...).Error)
}

// CountRows counts the rows of a FROM clause such as "alarms WHERE type = ?".
func (s *Server) CountRows(fromClause string, values ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Deps.DB.WithContext(s.t.Context()).
		Raw("SELECT count(*) FROM "+fromClause, values...).Scan(&rowCount).Error)
	return rowCount
}

// QueryStrings returns the only column of query.
func (s *Server) QueryStrings(query string, values ...any) []string {
	s.t.Helper()
	var rows []string
	require.NoError(s.t, s.Deps.DB.WithContext(s.t.Context()).Raw(query, values...).Scan(&rows).Error)
	return rows
}
