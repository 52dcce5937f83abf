package csvtable

import (
	"regexp"
	"slices"
)

const (
	// headerSearchRowCount is how many rows from the top can hold the header.
	headerSearchRowCount = 50
	// minKnownHeaderCount is 2 because one value, such as a site called Office, can look like a header.
	minKnownHeaderCount = 2
	minColumnCount      = 3
)

var (
	separators           = []rune{',', ';', '\t'}
	separatorLinePattern = regexp.MustCompile(`^(?i)"?sep=([,;\t|])"?[,; \t]*\n`)
)

// selectSeparator returns the separator, and text without the sep= line that Excel hides. Without
// that line, it is the separator that reveals most known headers or, failing that, splits most rows.
func selectSeparator(text string, isKnownHeader func(string) bool) (rune, string) {
	if match := separatorLinePattern.FindStringSubmatch(text); match != nil {
		return rune(match[1][0]), text[len(match[0]):]
	}
	var bestSeparator rune
	var bestScore []int
	for _, separator := range separators {
		// A wrong separator causes quote errors. Those of the right one recur when all rows are read.
		rows, _ := readRows(text, separator, headerSearchRowCount)
		_, knownHeaderCount := findKnownHeader(rows, isKnownHeader)
		splitRowCount := countMatches(rows, func(row Row) bool { return len(row.Cells) >= minColumnCount })
		if score := []int{knownHeaderCount, splitRowCount}; slices.Compare(score, bestScore) > 0 {
			bestSeparator, bestScore = separator, score
		}
	}
	return bestSeparator, text
}

// findHeaderIndex passes over title rows. When no row has known headers, the header is the first
// row that is about as wide as the table. rows is not empty.
func findHeaderIndex(rows []Row, isKnownHeader func(string) bool) int {
	rows = rows[:min(len(rows), headerSearchRowCount)]
	if index, knownHeaderCount := findKnownHeader(rows, isKnownHeader); knownHeaderCount > 0 {
		return index
	}
	maxValueCount := 0
	for _, row := range rows {
		maxValueCount = max(maxValueCount, countValues(row))
	}
	// One column may have no header.
	minValueCount := max(maxValueCount-1, min(maxValueCount, minColumnCount))
	return slices.IndexFunc(rows, func(row Row) bool { return countValues(row) >= minValueCount })
}

// findKnownHeader returns the first row with the most known headers, or a count of 0.
func findKnownHeader(rows []Row, isKnownHeader func(string) bool) (rowIndex, knownHeaderCount int) {
	for index, row := range rows {
		if count := countMatches(row.Cells, isKnownHeader); count >= minKnownHeaderCount && count > knownHeaderCount {
			rowIndex, knownHeaderCount = index, count
		}
	}
	return rowIndex, knownHeaderCount
}

func countValues(row Row) int {
	return countMatches(row.Cells, func(cell string) bool { return cell != "" })
}

func countMatches[Item any](items []Item, isMatch func(Item) bool) (matchCount int) {
	for _, item := range items {
		if isMatch(item) {
			matchCount++
		}
	}
	return matchCount
}
