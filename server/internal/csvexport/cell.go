package csvexport

import (
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"
)

// formulaCharacters start a formula. Spreadsheets in East Asian locales accept the full-width forms.
const formulaCharacters = "=+-@＝＋－＠"

var (
	// convertiblePattern matches text that a spreadsheet reads as a number, a date or a time:
	// 007, 12E3, +1 312 555 0100, 3-14, MAR01.
	convertiblePattern = regexp.MustCompile(`(?i)^(\+?\d[\d .,:/()e-]*|(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[ /-]?\d+)$`)
	// losslessIntegerPattern matches the integers that Excel displays digit for digit.
	losslessIntegerPattern = regexp.MustCompile(`^(0|[1-9]\d{0,10})$`)
)

// Cell is one encoded value. The zero Cell is empty.
type Cell struct {
	value string
}

// Text returns a cell that stays text. A value that a spreadsheet would convert gets a leading
// tab, which is invisible and which other programs trim. A value that it would evaluate gets a
// leading apostrophe, which no program trims.
func Text(value string) Cell {
	if convertiblePattern.MatchString(value) && !losslessIntegerPattern.MatchString(value) {
		return Cell{"\t" + value}
	}
	if startsLikeFormula(value) {
		return Cell{"'" + value}
	}
	return Cell{value}
}

// OptionalText is Text, or an empty cell for nil.
func OptionalText(value *string) Cell {
	if value == nil {
		return Cell{}
	}
	return Text(*value)
}

// Integer returns a numeric cell.
func Integer[T ~int | ~int32 | ~int64](value T) Cell {
	return Cell{strconv.FormatInt(int64(value), 10)}
}

// Decimal returns a numeric cell with fractionDigitCount digits after the point.
func Decimal(value float64, fractionDigitCount int) Cell {
	return Cell{strconv.FormatFloat(value, 'f', fractionDigitCount, 64)}
}

// Date returns a date cell, such as 2027-03-01.
func Date(value time.Time) Cell {
	return Cell{value.Format(time.DateOnly)}
}

// Timestamp returns the wall-clock time in location, such as 2027-03-01 09:25:00, or an empty
// cell for nil. It has no UTC offset because Excel reads a value with one as text.
func Timestamp(value *time.Time, location *time.Location) Cell {
	if value == nil {
		return Cell{}
	}
	return Cell{value.In(location).Format(time.DateTime)}
}

// UnescapeText removes the apostrophe that Text adds, so that an exported file can be imported.
func UnescapeText(value string) string {
	if unescaped, hasApostrophe := strings.CutPrefix(value, "'"); hasApostrophe && startsLikeFormula(unescaped) {
		return unescaped
	}
	return value
}

func startsLikeFormula(value string) bool {
	first, _ := utf8.DecodeRuneInString(strings.TrimLeftFunc(value, isInvisible))
	return strings.ContainsRune(formulaCharacters, first)
}

func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || !unicode.IsGraphic(character)
}
