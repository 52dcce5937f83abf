package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// transientCodePrefixes are the SQLSTATE classes and codes that no request is at fault for.
var transientCodePrefixes = []string{
	"08",    // connection_exception
	"25006", // read_only_sql_transaction, during a failover
	"25P03", // idle_in_transaction_session_timeout
	"40",    // transaction_rollback
	"53",    // insufficient_resources
	"57",    // operator_intervention
}

var connectionErrors = []error{context.DeadlineExceeded, driver.ErrBadConn, io.ErrUnexpectedEOF, pgconn.ErrConnClosed}

// IsUnavailable reports whether err means that the database could not answer, so that the same request
// may succeed later.
func IsUnavailable(err error) bool {
	if _, found := errors.AsType[*pgconn.ConnectError](err); found {
		return true
	}
	if postgresError, found := errors.AsType[*pgconn.PgError](err); found {
		return slices.ContainsFunc(transientCodePrefixes, func(prefix string) bool {
			return strings.HasPrefix(postgresError.Code, prefix)
		})
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
