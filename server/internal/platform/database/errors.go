package database

import (
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"lintel/server/internal/platform/apperror"
)

// TranslateError turns the error of a statement on one row into a refusal if the row is missing, and
// otherwise names the row in it. entityName is in the user's words.
func TranslateError(err error, entityName string, id uuid.UUID) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.NewNotFound(entityName)
	default:
		return fmt.Errorf("query %s id=%s: %w", entityName, id, err)
	}
}

// GetViolatedConstraint returns the name of the constraint or unique index that caused err, or "".
// GORM's own error translation stays off because it discards this name.
func GetViolatedConstraint(err error) string {
	if postgresError, found := errors.AsType[*pgconn.PgError](err); found {
		return postgresError.ConstraintName
	}
	return ""
}

// IsDuplicateID reports whether err comes from inserting a client-chosen ID that is already in use.
func IsDuplicateID(err error) bool {
	return strings.HasSuffix(GetViolatedConstraint(err), "_pkey")
}
