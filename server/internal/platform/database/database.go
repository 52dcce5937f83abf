// Package database opens PostgreSQL through GORM and carries transactions in a context, so that
// services of different features can take part in one transaction.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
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

// DB is a connection pool.
type DB struct {
	orm        *gorm.DB
	pool       *sql.DB
	connConfig *pgx.ConnConfig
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

	pool := stdlib.OpenDB(*connConfig)
	pool.SetMaxOpenConns(cfg.MaxConnections)
	pool.SetMaxIdleConns(cfg.MaxConnections)
	if err := pool.PingContext(ctx); err != nil {
		return nil, errors.Join(fmt.Errorf("set DATABASE_URL to a reachable PostgreSQL database: %w", err), pool.Close())
	}
	orm, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		CreateBatchSize:        createBatchSize,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
		// GORM's log would hold parameter values such as card numbers. Callers log returned errors.
		Logger: gormlogger.Discard,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open GORM: %w", err), pool.Close())
	}
	return &DB{orm: orm, pool: pool, connConfig: connConfig}, nil
}

// Pool returns the underlying pool, for migrations and health checks.
func (db *DB) Pool() *sql.DB {
	return db.pool
}

// OpenConnection opens a connection outside the pool, for LISTEN.
func (db *DB) OpenConnection(ctx context.Context) (*pgx.Conn, error) {
	return pgx.ConnectConfig(ctx, db.connConfig)
}

// Close closes the pool.
func (db *DB) Close() {
	if err := db.pool.Close(); err != nil {
		slog.Warn("close database pool", "error", err)
	}
}
