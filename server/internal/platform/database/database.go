// Package database opens PostgreSQL through GORM and carries transactions in a context, so that
// services of different features can take part in one transaction.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"maps"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"lintel/server/internal/platform/config"
)

const (
	connectTimeout  = 5 * time.Second
	createBatchSize = 1000
)

func init() {
	// Scan formats each statement with its parameters for the log, even when the log is discarded.
	gormlogger.RecorderParamsFilter = func(context.Context, string, ...any) (string, []any) { return "", nil }
}

// PostgreSQL ends a transaction that has been idle this long. An instance that loses power or its
// network would otherwise keep its row locks for hours. A report export may idle for a minute.
const (
	generalIdleTimeout  = "75s"
	priorityIdleTimeout = "5s"
)

// DB holds the general connection pool and the one that WithPriority selects.
type DB struct {
	general    pool
	priority   pool
	connConfig *pgx.ConnConfig
}

type pool struct {
	orm         *gorm.DB
	connections *sql.DB
}

// Open connects to PostgreSQL and checks that it answers.
func Open(ctx context.Context, cfg config.Database) (*DB, error) {
	connConfig, err := pgx.ParseConfig(cfg.URL)
	if err != nil {
		// The parse error can quote the password.
		return nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database")
	}
	connConfig.ConnectTimeout = connectTimeout
	connConfig.RuntimeParams["timezone"] = "UTC"
	// JIT compilation takes longer than any query of this server runs.
	connConfig.RuntimeParams["jit"] = "off"
	connConfig.RuntimeParams["idle_in_transaction_session_timeout"] = generalIdleTimeout

	general, err := openPool(connConfig, cfg.MaxConnections)
	if err != nil {
		return nil, err
	}
	priorityConfig := connConfig.Copy()
	maps.Copy(priorityConfig.RuntimeParams, IndexLookupSettings)
	priorityConfig.RuntimeParams["idle_in_transaction_session_timeout"] = priorityIdleTimeout
	priority, err := openPool(priorityConfig, cfg.MaxPriorityConnections)
	if err != nil {
		return nil, errors.Join(err, general.connections.Close())
	}
	db := &DB{general: general, priority: priority, connConfig: connConfig}
	if err := general.connections.PingContext(ctx); err != nil {
		db.Close()
		return nil, fmt.Errorf("set DATABASE_URL to a reachable PostgreSQL database: %w", err)
	}
	return db, nil
}

// openPool makes no connection until the first query.
func openPool(connConfig *pgx.ConnConfig, maxConnections int) (pool, error) {
	connections := stdlib.OpenDB(*connConfig, stdlib.OptionAfterConnect(registerUUIDEncoder))
	connections.SetMaxOpenConns(maxConnections)
	connections.SetMaxIdleConns(maxConnections)
	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: connections}), &gorm.Config{
		CreateBatchSize:        createBatchSize,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// GORM's log would hold parameter values such as card numbers. Callers log returned errors.
		Logger: gormlogger.Discard,
	})
	if err != nil {
		return pool{}, errors.Join(fmt.Errorf("open GORM: %w", err), connections.Close())
	}
	return pool{orm: orm, connections: connections}, nil
}

// Pool returns the general pool, for migrations and health checks.
func (db *DB) Pool() *sql.DB {
	return db.general.connections
}

// OpenConnection opens a connection outside the pool, for LISTEN.
func (db *DB) OpenConnection(ctx context.Context) (*pgx.Conn, error) {
	return pgx.ConnectConfig(ctx, db.connConfig)
}

// Close closes both pools.
func (db *DB) Close() {
	if err := errors.Join(db.general.connections.Close(), db.priority.connections.Close()); err != nil {
		slog.Warn("close database pool", "error", err)
	}
}
