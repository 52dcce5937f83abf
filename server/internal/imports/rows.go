package imports

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"lintel/server/internal/api"
	"lintel/server/internal/credentials"
	"lintel/server/internal/imports/csvtable"
)

var (
	// roundedNumberPattern matches 1.23457E+13 and 1E+15, but not the hexadecimal card number 1E15.
	roundedNumberPattern = regexp.MustCompile(`^\d([.,]\d+[eE]\+?|[eE]\+)\d+$`)
	// formattedNumberPattern matches 12345.0 and 12,345, which no reader reports.
	formattedNumberPattern = regexp.MustCompile(`^(\d+[.,]00?|\d{1,3}([.,' ]\d{3})+([.,]00?)?)$`)

	numericFields = []api.ImportField{api.ImportFieldEmployeeCode, api.ImportFieldPhone, api.ImportFieldCardNumber, api.ImportFieldValue}
	// readerFields must equal what a reader reports.
	readerFields = []api.ImportField{api.ImportFieldCardNumber, api.ImportFieldValue}
)

// parseRows returns upload's rows with the errors that need no database to find.
func parseRows(upload Upload) ([]importRow, error) {
	table, err := csvtable.Parse(upload.Content, upload.Encoding, isKnownHeader)
	if err != nil {
		return nil, err
	}
	columns, err := resolveMapping(upload, table)
	if err != nil {
		return nil, err
	}
	fields := listFields(upload.Kind)
	rows := make([]importRow, len(table.Rows))
	for index, source := range table.Rows {
		row := &rows[index]
		row.Row, row.Values = source.Number, api.ImportTextByField{}
		if table.IsRepeatedHeader(source) {
			row.IsRepeatedHeader = true
			continue
		}
		for _, field := range fields {
			if value := columns.getValue(source, field); value != "" {
				row.Values[field] = value
			}
		}
		row.CellError = describeCellError(upload.Kind, row.Values)
		if source.CountColumns() > len(table.ColumnNames) {
			row.CellError = "This row has more cells than there are columns. Put quotes around a value that contains the separator."
		}
		if upload.Kind == api.ImportKindCredentials {
			redactPossiblePIN(row.Values)
		}
	}
	return rows, nil
}

// redactPossiblePIN keeps a value only beside a kind that is known not to be secret. It removes the
// kind too, which holds the value when the two columns are swapped.
func redactPossiblePIN(values api.ImportTextByField) {
	if getCredentialKind(values) == "" {
		delete(values, api.ImportFieldKind)
		delete(values, api.ImportFieldValue)
	}
}

// getCredentialKind returns "" unless the kind can be imported.
func getCredentialKind(values api.ImportTextByField) api.CredentialKind {
	return credentialKindsByKey[buildKey(values[api.ImportFieldKind])]
}

// describeCellError returns "" when every cell is readable.
func describeCellError(kind api.ImportKind, values api.ImportTextByField) string {
	// The kind comes first, because later messages quote the value.
	if kind == api.ImportKindCredentials && getCredentialKind(values) == "" {
		if isPINLabel(values[api.ImportFieldKind]) {
			return credentials.SuppliedPINMessage
		}
		return "The kind must be “card” or “biometric”."
	}
	for _, field := range listFields(kind) {
		switch value, label := values[field], getLabel(field); {
		case value == "" && slices.Contains(requiredFieldsByKind[kind], field):
			return label + " is missing."
		case strings.ContainsRune(value, unicode.ReplacementChar):
			return label + " has a character that was lost in the wrong encoding."
		case strings.ContainsFunc(value, unicode.IsControl):
			return label + " contains an invisible control character. Type it again."
		case slices.Contains(numericFields, field) && roundedNumberPattern.MatchString(value):
			return fmt.Sprintf("%s %s was rounded by a spreadsheet. Format the column as text and enter it again.", label, value)
		case slices.Contains(readerFields, field) && formattedNumberPattern.MatchString(value):
			return fmt.Sprintf("%s %s was reformatted by a spreadsheet. Enter it without separators or decimals.", label, value)
		case slices.Contains(readerFields, field) && strings.ContainsFunc(value, isNonASCIIDigit):
			return fmt.Sprintf("%s %s has digits that no reader reports. Use 0 to 9.", label, value)
		}
	}
	return ""
}

func isNonASCIIDigit(character rune) bool {
	return character > unicode.MaxASCII && unicode.IsDigit(character)
}
