// Package wording formats counts, lists, durations and dates for the messages that users read.
package wording

import (
	"fmt"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// MaxNames is how many names FormatNames spells out.
const MaxNames = 3

// FormatNumber returns text such as "5,000".
func FormatNumber(number int) string {
	return message.NewPrinter(language.English).Sprint(number)
}

// FormatCount returns text such as "1 person" or "5,000 people".
func FormatCount(count int, singular, plural string) string {
	if count == 1 {
		return "1 " + singular
	}
	return FormatNumber(count) + " " + plural
}

// FormatList returns text such as "a, b and c".
func FormatList(items []string) string {
	if len(items) < 2 {
		return strings.Join(items, "")
	}
	lastIndex := len(items) - 1
	return strings.Join(items[:lastIndex], ", ") + " and " + items[lastIndex]
}

// FormatNames lists the first names of totalCount, such as "Ana, Ben, Cai and 12 others".
func FormatNames(names []string, totalCount int) string {
	if totalCount <= MaxNames {
		return FormatList(names)
	}
	return strings.Join(names[:MaxNames], ", ") + " and " + FormatCount(totalCount-MaxNames, "other", "others")
}

// FormatMinutes returns text such as "35m", "2h" or "1h 5m".
func FormatMinutes(totalMinutes int) string {
	hours, minutes := totalMinutes/60, totalMinutes%60
	switch {
	case hours == 0:
		return fmt.Sprintf("%dm", minutes)
	case minutes == 0:
		return FormatNumber(hours) + "h"
	default:
		return fmt.Sprintf("%sh %dm", FormatNumber(hours), minutes)
	}
}

// FormatDate returns text such as "Mon 1 Mar".
func FormatDate(date time.Time) string {
	return date.Format("Mon 2 Jan")
}
