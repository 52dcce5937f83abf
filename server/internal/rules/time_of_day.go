package rules

import (
	"fmt"
	"strconv"
	"strings"
)

// ParseTimeOfDay returns the minutes since midnight of a validated "HH:mm", which can be "24:00".
func ParseTimeOfDay(timeOfDay string) int {
	hourText, minuteText, _ := strings.Cut(timeOfDay, ":")
	hour, _ := strconv.Atoi(hourText)
	minute, _ := strconv.Atoi(minuteText)
	return hour*60 + minute
}

// FormatTimeOfDay is the inverse of ParseTimeOfDay.
func FormatTimeOfDay(minuteOfDay int) string {
	return fmt.Sprintf("%02d:%02d", minuteOfDay/60, minuteOfDay%60)
}
