package rules

import (
	"slices"
	"time"
)

// ResolveCorrectedPunch returns the punch at minuteOfDay that joins the attendance day of date when
// it is added to punches. It can fall on the calendar date before or after. Where two fit, as for an
// out shortly after midnight, it is the later one, which follows the day's in.
func ResolveCorrectedPunch(
	calendar Calendar, punches []Punch, date time.Time, minuteOfDay int, direction PunchDirection,
) (Punch, bool) {
	for _, dayOffset := range []int{1, 0, -1} {
		at := ResolveWallClock(date.AddDate(0, 0, dayOffset), minuteOfDay, calendar.GetSchedule(date).Location)
		if punch := (Punch{At: at, Direction: direction}); JoinsAttendanceDay(calendar, punches, date, punch) {
			return punch, true
		}
	}
	return Punch{}, false
}

// JoinsAttendanceDay reports whether added would be assigned to date if it were one of punches.
func JoinsAttendanceDay(calendar Calendar, punches []Punch, date time.Time, added Punch) bool {
	added.SourceIndex = -1
	dayPunches := AssignPunches(calendar, append(slices.Clone(punches), added))[date]
	return slices.ContainsFunc(dayPunches, func(punch AssignedPunch) bool { return punch.SourceIndex == added.SourceIndex })
}
