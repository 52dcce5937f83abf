package database

import (
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// NoLimit is GORM's value for a query without LIMIT.
const NoLimit = -1

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// NewID returns a time-ordered UUID, which keeps inserts at the end of an index.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}

// ResolveID returns the ID that a client chose for a new row, or a new one.
func ResolveID(clientID *uuid.UUID) uuid.UUID {
	if clientID != nil && *clientID != uuid.Nil {
		return *clientID
	}
	return NewID()
}

// NewNullableID binds id, or NULL for nil. pgx would encode the pointer itself by way of text.
func NewNullableID(id *uuid.UUID) pgtype.UUID {
	if id == nil {
		return pgtype.UUID{}
	}
	return pgtype.UUID{Bytes: *id, Valid: true}
}

// NewArray binds elements as one array parameter, for `= ANY(?)` and `unnest(?::type[])`. GORM
// expands a plain slice into one parameter per element.
func NewArray[Element any](elements []Element) pgtype.Array[Element] {
	return pgtype.Array[Element]{
		Elements: elements,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}},
		Valid:    true,
	}
}

// NewColumnArray binds one value of each row as an array parameter. PostgreSQL reads thousands of
// rows from such arrays several times faster than from JSONRows.
func NewColumnArray[Row, Value any](rows []Row, getValue func(Row) Value) pgtype.Array[Value] {
	values := make([]Value, len(rows))
	for index, row := range rows {
		values[index] = getValue(row)
	}
	return NewArray(values)
}

// BuildContainsPattern returns a LIKE pattern that matches text literally at any position.
func BuildContainsPattern(text string) string {
	return "%" + likeEscaper.Replace(text) + "%"
}
