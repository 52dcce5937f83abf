package database

import (
	"database/sql/driver"
	"fmt"

	"github.com/go-json-experiment/json"
)

// JSONRows binds structs as one parameter for json_to_recordset and its relatives. Their
// json tags name the columns. The statement, and so its cached plan, is the same for any number of rows.
type JSONRows[Row any] []Row

// Value implements driver.Valuer.
func (rows JSONRows[Row]) Value() (driver.Value, error) {
	return json.Marshal([]Row(rows))
}

// Scan implements sql.Scanner, for a json column that holds an array.
func (rows *JSONRows[Row]) Scan(source any) error {
	document, isBytes := source.([]byte)
	if !isBytes {
		return fmt.Errorf("source must be []byte, got %T", source)
	}
	return json.Unmarshal(document, (*[]Row)(rows))
}
