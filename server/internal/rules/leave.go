package rules

import "time"

// LeavePeriod is leave on each date from From to To, both included.
type LeavePeriod struct {
	From     time.Time
	To       time.Time
	Coverage LeaveCoverage
}

// Overlaps reports whether both periods cover the same half of some date.
func (p LeavePeriod) Overlaps(other LeavePeriod) bool {
	return !p.From.After(other.To) && !other.From.After(p.To) && p.Coverage&other.Coverage != 0
}

// LeaveDays is a number of days for each calendar year that has any.
type LeaveDays map[int]float64

// Sum returns the days of all years.
func (d LeaveDays) Sum() (total float64) {
	for _, days := range d {
		total += days
	}
	return total
}

// CountLeaveDays returns the days that period takes from each year's quota. Week-offs and holidays
// take none.
func CountLeaveDays(getSchedule ScheduleFunc, period LeavePeriod) LeaveDays {
	daysByYear := LeaveDays{}
	for date := period.From; !date.After(period.To); date = date.Add(dateStep) {
		schedule := getSchedule(date)
		schedule.Leave = period.Coverage
		if days := schedule.countLeaveDays(); days > 0 {
			daysByYear[date.Year()] += days
		}
	}
	return daysByYear
}
