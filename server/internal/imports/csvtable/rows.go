package csvtable

import (
	"encoding/csv"
	"errors"
	"io"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"lintel/server/internal/csvexport"
)

// maxCellLength exceeds the limit of every field, so a truncated cell is never valid.
const maxCellLength = 300

// textFormulaPattern matches ="007", with which many exports protect leading zeros.
var textFormulaPattern = regexp.MustCompile(`^="([^"]*)"$`)

// Row is a row with at least one value.
type Row struct {
	// Number is what a spreadsheet shows: a blank line is a row, and a line break in a cell is not.
	Number int
	Cells  []string
}

// GetCell returns "" for a columnIndex past the end of the row.
func (r Row) GetCell(columnIndex int) string {
	if columnIndex >= len(r.Cells) {
		return ""
	}
	return r.Cells[columnIndex]
}

// CountColumns returns the number of cells up to the last one that has a value.
func (r Row) CountColumns() int {
	columnCount := len(r.Cells)
	for columnCount > 0 && r.Cells[columnCount-1] == "" {
		columnCount--
	}
	return columnCount
}

// readRows returns at most maxRowCount rows. With an error, it returns the rows before that error.
func readRows(text string, separator rune, maxRowCount int) ([]Row, error) {
	reader := newReader(text, separator)
	reader.LazyQuotes = true
	var rows []Row
	cellLineBreakCount := 0
	for len(rows) < maxRowCount {
		startOffset := reader.InputOffset()
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return rows, err
		}
		lineNumber, _ := reader.FieldPos(0)
		row := Row{Number: lineNumber - cellLineBreakCount}
		if hasUnclosedQuote(text[startOffset:reader.InputOffset()], separator, cells) {
			return rows, newRefusal("unclosedQuote",
				"Row %d has a quote (\") that isn't closed at the end of its cell. Close or remove it, then choose the file again.", row.Number)
		}
		for _, cell := range cells {
			cellLineBreakCount += strings.Count(cell, "\n")
			// One cell past the limit is enough for Parse to refuse the file.
			if len(row.Cells) <= maxColumnCount {
				row.Cells = append(row.Cells, normaliseCell(cell))
			}
		}
		if row.CountColumns() > 0 {
			rows = append(rows, row)
		}
	}
	return rows, nil
}

func newReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	// With tabs, trimming would also consume the separators of empty cells.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}

// hasUnclosedQuote parses one record again without LazyQuotes. That option accepts
// Robert "Bob" Lee, but it also lets an unclosed quote consume the rows that follow.
func hasUnclosedQuote(recordText string, separator rune, cells []string) bool {
	if !strings.Contains(recordText, `"`) {
		return false
	}
	_, err := newReader(recordText, separator).Read()
	if errors.Is(err, csv.ErrBareQuote) {
		return slices.ContainsFunc(cells, func(cell string) bool { return strings.Contains(cell, "\n") })
	}
	return err != nil
}

func normaliseCell(cell string) string {
	if match := textFormulaPattern.FindStringSubmatch(cell); match != nil {
		cell = match[1]
	}
	cell = norm.NFC.String(strings.Map(replaceWhiteSpace, strings.TrimFunc(csvexport.UnescapeText(cell), isPadding)))
	if len(cell) > maxCellLength {
		if characters := []rune(cell); len(characters) > maxCellLength {
			return string(characters[:maxCellLength]) + "…"
		}
	}
	return cell
}

// replaceWhiteSpace turns a line break, tab or no-break space into a space.
func replaceWhiteSpace(character rune) rune {
	if unicode.IsSpace(character) {
		return ' '
	}
	return character
}

// isPadding includes the zero-width and direction marks that copied text carries.
func isPadding(character rune) bool {
	return character == 0 || unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}
