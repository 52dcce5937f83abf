package database

import (
	"database/sql/driver"

	"github.com/go-json-experiment/json"
)

// JSONRows binds structs as one parameter for jsonb_to_recordset or jsonb_populate_recordset. Their
// json tags name the columns. The statement, and so its cached plan, is the same for any number of rows.
type JSONRows[Row any] []Row

// Value implements driver.Valuer.
func (rows JSONRows[Row]) Value() (driver.Value, error) {
	return json.Marshal([]Row(rows))
}
