package csvtable

import (
	"bytes"
	"cmp"
	"strings"

	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/htmlindex"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"lintel/server/internal/platform/apperror"
)

// The first bytes of .xlsx, .ods and .numbers files, and of .xls files.
var (
	zipSignature          = []byte("PK\x03\x04")
	compoundFileSignature = []byte("\xD0\xCF\x11\xE0")
)

var lineEndingReplacer = strings.NewReplacer("\r\r\n", "\n", "\r\n", "\n", "\r", "\n")

// decodeText returns content as text in which every line, including the last, ends with "\n".
func decodeText(content []byte, encodingLabel string) (string, error) {
	if bytes.HasPrefix(content, zipSignature) || bytes.HasPrefix(content, compoundFileSignature) {
		return "", newRefusal("notCsv",
			"This is a workbook, such as an Excel .xlsx file, not a CSV file. Save it as “CSV UTF-8” and choose that file.")
	}
	selected, err := htmlindex.Get(cmp.Or(encodingLabel, "utf-8"))
	if err != nil {
		return "", apperror.NewFieldError("invalidInput", "encoding", "Choose an encoding such as utf-8 or windows-1252.")
	}
	var decoder transform.Transformer = selected.NewDecoder()
	if selected == unicode.UTF8 {
		// The UTF-8 decoder would replace invalid bytes before the validator saw them.
		decoder = transform.Nop
	}
	decoded, _, err := transform.Bytes(transform.Chain(unicode.BOMOverride(decoder), encoding.UTF8Validator), content)
	text := lineEndingReplacer.Replace(string(decoded)) + "\n"
	if firstLine, _, _ := strings.Cut(text, "\n"); err != nil || strings.ContainsRune(firstLine, 0) {
		return "", newRefusal("invalidEncoding",
			"This file isn't %s text. Choose the encoding it was saved in, or save it again as “CSV UTF-8”.",
			strings.ToUpper(cmp.Or(encodingLabel, "utf-8")))
	}
	return text, nil
}
