// Package csvexport streams CSV files that spreadsheets open without altering or evaluating a cell.
package csvexport

import (
	"encoding/csv"
	"fmt"
	"io"
	"mime"
)

// ContentType is the media type of a Writer's output.
const ContentType = "text/csv; charset=utf-8"

// byteOrderMark makes Excel decode the file as UTF-8 instead of the system code page.
const byteOrderMark = "\uFEFF"

// Writer writes rows through a fixed-size buffer.
type Writer struct {
	csv    *csv.Writer
	record []string
}

// NewWriter starts a file with its header row. The caller must call Flush after the last row.
func NewWriter(output io.Writer, headers ...string) (*Writer, error) {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return nil, fmt.Errorf("write byte order mark: %w", err)
	}
	writer := &Writer{csv: csv.NewWriter(output)}
	writer.csv.UseCRLF = true

	cells := make([]Cell, len(headers))
	for index, header := range headers {
		cells[index] = Text(header)
	}
	return writer, writer.WriteRow(cells...)
}

// WriteRow writes one row.
func (w *Writer) WriteRow(cells ...Cell) error {
	w.record = w.record[:0]
	for _, cell := range cells {
		w.record = append(w.record, cell.value)
	}
	if err := w.csv.Write(w.record); err != nil {
		return fmt.Errorf("write CSV row: %w", err)
	}
	return nil
}

// Flush writes the buffered rows to the output.
func (w *Writer) Flush() error {
	w.csv.Flush()
	if err := w.csv.Error(); err != nil {
		return fmt.Errorf("flush CSV rows: %w", err)
	}
	return nil
}

// FormatContentDisposition returns the header value that downloads a response as fileName.
func FormatContentDisposition(fileName string) string {
	return mime.FormatMediaType("attachment", map[string]string{"filename": fileName})
}
