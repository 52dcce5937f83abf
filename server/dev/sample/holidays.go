package sample

import (
	"slices"
	"time"
)

// Holiday recurs on the same date every year, at both sites.
type Holiday struct {
	Name  string
	Month time.Month
	Day   int
}

// Holidays are the company's holidays.
var Holidays = []Holiday{
	{"New Year's Day", time.January, 1},
	{"Founders' Day", time.April, 16},
	{"Juneteenth", time.June, 19},
	{"Independence Day", time.July, 4},
	{"Veterans Day", time.November, 11},
	{"Christmas Day", time.December, 25},
}

// isOffForHoliday is true for everyone but a few people who keep the sites running.
func (p *Person) isOffForHoliday(date time.Time) bool {
	const coverInterval = 60
	return p.index%coverInterval != coverInterval-1 && IsHoliday(date)
}

// IsHoliday reports whether date is one of Holidays.
func IsHoliday(date time.Time) bool {
	return slices.ContainsFunc(Holidays, func(holiday Holiday) bool {
		return holiday.Month == date.Month() && holiday.Day == date.Day()
	})
}
