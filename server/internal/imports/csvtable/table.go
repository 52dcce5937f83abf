// Package csvtable finds the table in a CSV file as spreadsheets save it. Every value stays text.
package csvtable

import (
	"fmt"
	"slices"
	"strings"

	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/wording"
)

const (
	maxDataRowCount = 5000
	maxColumnCount  = 256
	// maxReadRowCount leaves room for title rows and repeated headers.
	maxReadRowCount = 2*maxDataRowCount + headerSearchRowCount
)

// Table is a header and the rows below it.
type Table struct {
	Header Row
	// ColumnNames are the header's cells, made unique and not blank.
	ColumnNames []string
	Rows        []Row
}

// Parse returns the table in content, or a refusal that names what is wrong with the file.
// encodingLabel is a WHATWG label, or "" for UTF-8.
func Parse(content []byte, encodingLabel string, isKnownHeader func(cell string) bool) (Table, error) {
	text, err := decodeText(content, encodingLabel)
	if err != nil {
		return Table{}, err
	}
	separator, text := selectSeparator(text, isKnownHeader)
	rows, err := readRows(text, separator, maxReadRowCount)
	if err != nil {
		return Table{}, err
	}
	if len(rows) == 0 {
		return Table{}, newRefusal("emptyFile", "This file is empty.")
	}
	headerIndex := findHeaderIndex(rows, isKnownHeader)
	table := Table{Header: rows[headerIndex], Rows: rows[headerIndex+1:]}

	dataRowCount := len(table.Rows) - countMatches(table.Rows, table.IsRepeatedHeader)
	columnCount := table.countColumns()
	switch {
	case dataRowCount > maxDataRowCount || len(rows) == maxReadRowCount:
		return Table{}, newRefusal("tooManyRows",
			"This file has more than %s rows. Split it and import each part.", wording.FormatNumber(maxDataRowCount))
	case columnCount > maxColumnCount:
		return Table{}, newRefusal("tooManyColumns",
			"This file has more than %d columns. Delete the ones you don't need.", maxColumnCount)
	case dataRowCount == 0:
		return Table{}, newRefusal("emptyFile", "This file has no rows under its column names.")
	}
	table.ColumnNames = buildColumnNames(table.Header.Cells[:columnCount])
	return table, nil
}

// IsRepeatedHeader reports whether row repeats the header, as in a paged export or joined files.
func (t Table) IsRepeatedHeader(row Row) bool {
	return slices.EqualFunc(row.Cells[:row.CountColumns()], t.Header.Cells[:t.Header.CountColumns()], strings.EqualFold)
}

// countColumns leaves out the header's trailing columns that are empty in every row.
func (t Table) countColumns() int {
	columnCount := t.Header.CountColumns()
	for _, row := range t.Rows {
		columnCount = max(columnCount, row.CountColumns())
	}
	return min(columnCount, len(t.Header.Cells))
}

func buildColumnNames(headers []string) []string {
	var names []string
	for index, name := range headers {
		if name == "" {
			name = "Column " + formatColumnLetters(index)
		}
		for slices.Contains(names, name) {
			name = fmt.Sprintf("%s (column %s)", name, formatColumnLetters(index))
		}
		names = append(names, name)
	}
	return names
}

// formatColumnLetters returns A for 0, Z for 25 and AA for 26.
func formatColumnLetters(columnIndex int) string {
	const letterCount = 26
	lastLetter := string(rune('A' + columnIndex%letterCount))
	if columnIndex < letterCount {
		return lastLetter
	}
	return formatColumnLetters(columnIndex/letterCount-1) + lastLetter
}

func newRefusal(code, format string, values ...any) error {
	return apperror.New(apperror.KindInvalid, code, fmt.Sprintf(format, values...))
}
