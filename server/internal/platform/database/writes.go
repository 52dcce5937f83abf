package database

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm/clause"
)

// Write is an INSERT, UPDATE or DELETE with its parameters.
type Write = clause.Expr

// AppendWrite adds statement, whose one parameter is rows, unless there are no rows.
func AppendWrite[Row any](writes []Write, statement string, rows []Row) []Write {
	if len(rows) == 0 {
		return writes
	}
	return append(writes, Write{SQL: statement, Vars: []any{JSONRows[Row](rows)}})
}

// ExecuteWrites sends writes as one statement, which saves a round trip for each. They run in no
// defined order and do not see each other's changes, so no two may touch the same row.
func (db *DB) ExecuteWrites(ctx context.Context, writes []Write) error {
	if len(writes) == 0 {
		return nil
	}
	var cteClauses []string
	var parameters []any
	for index, write := range writes {
		cteClauses = append(cteClauses, fmt.Sprintf("write_%d AS (%s)", index, write.SQL))
		parameters = slices.Concat(parameters, write.Vars)
	}
	return db.WithContext(ctx).Exec("WITH "+strings.Join(cteClauses, ", ")+" SELECT", parameters...).Error
}
