// Package devdb finds the PostgreSQL server for development and tests, and creates databases on it.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"lintel/server/internal/platform/secret"
)

const (
	defaultURL = "postgres://postgres:postgres@localhost:5432/lintel_dev"
	// invalidCatalogName is PostgreSQL's error code for a database that does not exist.
	invalidCatalogName = "3D000"
	connectTimeout     = 10 * time.Second
)

// GetURL returns DATABASE_URL, or the development default.
func GetURL() (*url.URL, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil {
		return nil, errors.New("set DATABASE_URL to a URL such as " + defaultURL)
	}
	return databaseURL, nil
}

// BuildTemporaryURL returns the URL of a randomly named database on databaseURL's server.
func BuildTemporaryURL(databaseURL *url.URL) *url.URL {
	return ReplaceDatabaseName(databaseURL, "lintel_temporary_"+strings.ToLower(secret.GenerateToken()))
}

// ReplaceDatabaseName returns the URL of another database on databaseURL's server.
func ReplaceDatabaseName(databaseURL *url.URL, databaseName string) *url.URL {
	replaced := *databaseURL
	replaced.Path = "/" + databaseName
	return &replaced
}

// CreateDatabase creates databaseURL's database unless it exists.
func CreateDatabase(ctx context.Context, databaseURL *url.URL) error {
	connection, err := pgx.Connect(ctx, databaseURL.String())
	if err == nil {
		return connection.Close(ctx)
	}
	if postgresError, found := errors.AsType[*pgconn.PgError](err); found && postgresError.Code == invalidCatalogName {
		return executeOnServer(ctx, databaseURL, "CREATE DATABASE "+quoteDatabaseName(databaseURL))
	}
	return newConnectionError(databaseURL, err)
}

// RenameDatabase renames databaseURL's database, which must have no connections.
func RenameDatabase(ctx context.Context, databaseURL *url.URL, newName string) error {
	return executeOnServer(ctx, databaseURL,
		"ALTER DATABASE "+quoteDatabaseName(databaseURL)+" RENAME TO "+pgx.Identifier{newName}.Sanitize())
}

// DropDatabase drops databaseURL's database and ends its connections.
func DropDatabase(ctx context.Context, databaseURL *url.URL) error {
	return executeOnServer(ctx, databaseURL, "DROP DATABASE IF EXISTS "+quoteDatabaseName(databaseURL)+" WITH (FORCE)")
}

// ConnectToServer connects to the maintenance database of databaseURL's server.
func ConnectToServer(ctx context.Context, databaseURL *url.URL) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, ReplaceDatabaseName(databaseURL, "postgres").String())
	if err != nil {
		return nil, newConnectionError(databaseURL, err)
	}
	return connection, nil
}

// newConnectionError fits on one line, where cause has a line for each address that was tried.
func newConnectionError(databaseURL *url.URL, cause error) error {
	if refusal, found := errors.AsType[*pgconn.PgError](cause); found {
		return fmt.Errorf("cannot connect to PostgreSQL at %s: %s; check DATABASE_URL", databaseURL.Redacted(), refusal.Message)
	}
	return fmt.Errorf("cannot connect to PostgreSQL at %s: start it, or set DATABASE_URL", databaseURL.Redacted())
}

func quoteDatabaseName(databaseURL *url.URL) string {
	return pgx.Identifier{strings.TrimPrefix(databaseURL.Path, "/")}.Sanitize()
}

func executeOnServer(ctx context.Context, databaseURL *url.URL, statement string) error {
	connection, err := ConnectToServer(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
