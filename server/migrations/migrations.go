// Package migrations holds the database schema. A released migration file is never edited.
package migrations

import (
	"context"
	"database/sql"
	"embed"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

// Files are the SQL migrations, in goose's format.
//
//go:embed *.sql
var Files embed.FS

// Apply runs the pending migrations. Concurrent callers wait for each other.
func Apply(ctx context.Context, pool *sql.DB) error {
	provider, err := newProvider(pool)
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckVersion returns an error when the database has pending migrations.
func CheckVersion(ctx context.Context, pool *sql.DB) error {
	provider, err := newProvider(pool)
	if err != nil {
		return err
	}
	currentVersion, expectedVersion, err := provider.GetVersions(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if currentVersion < expectedVersion {
		return fmt.Errorf("schema version is %d, expected %d: run `lintel-server migrate`",
			currentVersion, expectedVersion)
	}
	return nil
}

func newProvider(pool *sql.DB) (*goose.Provider, error) {
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	return goose.NewProvider(goose.DialectPostgres, pool, Files, goose.WithSessionLocker(locker))
}
