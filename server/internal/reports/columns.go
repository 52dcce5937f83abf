package reports

import (
	"time"

	"lintel/server/internal/csvexport"
)

// column is one column of a CSV file.
type column[Row any] struct {
	header  string
	getCell func(Row) csvexport.Cell
}

func listHeaders[Row any](columns []column[Row]) []string {
	headers := make([]string, len(columns))
	for index, column := range columns {
		headers[index] = column.header
	}
	return headers
}

func newTextColumn[Row any](header string, getValue func(Row) string) column[Row] {
	return column[Row]{header, func(row Row) csvexport.Cell { return csvexport.Text(getValue(row)) }}
}

func newOptionalTextColumn[Row any](header string, getValue func(Row) *string) column[Row] {
	return column[Row]{header, func(row Row) csvexport.Cell { return csvexport.OptionalText(getValue(row)) }}
}

func newIntegerColumn[Row any](header string, getValue func(Row) int) column[Row] {
	return column[Row]{header, func(row Row) csvexport.Cell { return csvexport.Integer(getValue(row)) }}
}

func newOptionalIntegerColumn[Row any](header string, getValue func(Row) *int) column[Row] {
	return column[Row]{header, func(row Row) csvexport.Cell {
		if value := getValue(row); value != nil {
			return csvexport.Integer(*value)
		}
		return csvexport.Cell{}
	}}
}

func newHalfDayColumn[Row any](header string, getValue func(Row) float64) column[Row] {
	return column[Row]{header, func(row Row) csvexport.Cell { return csvexport.Decimal(getValue(row), 1) }}
}

// newTimeColumn is for values that are already in their site's zone.
func newTimeColumn[Row any](header string, getValue func(Row) *time.Time) column[Row] {
	return column[Row]{header, func(row Row) csvexport.Cell {
		if value := getValue(row); value != nil {
			return csvexport.Timestamp(value, value.Location())
		}
		return csvexport.Cell{}
	}}
}

// newOffsetColumn tells apart sites in different zones, and the hour that repeats when clocks go back.
func newOffsetColumn[Row any](getValue func(Row) time.Time) column[Row] {
	return newTextColumn("Time zone", func(row Row) string { return getValue(row).Format("UTC-07:00") })
}
