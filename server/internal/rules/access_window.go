package rules

import (
	"slices"
	"time"
)

// AccessWindow is a weekly period. From is inclusive and To exclusive, both "HH:mm", and To may be
// "24:00". When To is before From, the window passes midnight and Day is its starting day.
type AccessWindow struct {
	Day  time.Weekday `json:"day"`
	From string       `json:"from"`
	To   string       `json:"to"`
}

// IsWithinWindows reports whether the wall clock of siteTime is inside one of windows.
func IsWithinWindows(windows []AccessWindow, siteTime time.Time) bool {
	// Zero-padded times of day compare correctly as text.
	day, timeOfDay := siteTime.Weekday(), siteTime.Format("15:04")
	return slices.ContainsFunc(windows, func(window AccessWindow) bool {
		if window.From <= window.To {
			return day == window.Day && window.From <= timeOfDay && timeOfDay < window.To
		}
		endingDay := (window.Day + 1) % 7
		return (day == window.Day && window.From <= timeOfDay) || (day == endingDay && timeOfDay < window.To)
	})
}
