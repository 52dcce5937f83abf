package rules

import "time"

// ScheduleFunc returns one person's schedule for a date.
type ScheduleFunc func(date time.Time) DaySchedule

// Calendar divides one person's time into attendance days. It is not safe for concurrent use.
type Calendar struct {
	GetSchedule ScheduleFunc
	// dayEndsByDate is a cache: one punch needs the same few boundaries dozens of times.
	dayEndsByDate map[time.Time]time.Time
}

// NewCalendar returns the Calendar of getSchedule, whose results must not change.
func NewCalendar(getSchedule ScheduleFunc) Calendar {
	return Calendar{GetSchedule: getSchedule, dayEndsByDate: map[time.Time]time.Time{}}
}

// GetDayInterval returns the time that belongs to the attendance day of date.
func (c Calendar) GetDayInterval(date time.Time) Interval {
	return Interval{Start: c.getDayEnd(date.Add(-dateStep)), End: c.getDayEnd(date)}
}

// GetAttendanceDate returns the date whose day interval contains instant.
func (c Calendar) GetAttendanceDate(instant time.Time) time.Time {
	// A day ends less than 3 days after its date starts in UTC, whatever its zone and shift.
	date := instant.UTC().Truncate(dateStep).Add(-2 * dateStep)
	for !instant.Before(c.getDayEnd(date)) {
		date = date.Add(dateStep)
	}
	return date
}

func (c Calendar) getDayEnd(date time.Time) time.Time {
	dayEnd, isCached := c.dayEndsByDate[date]
	if !isCached {
		dayEnd = c.computeDayEnd(date)
		c.dayEndsByDate[date] = dayEnd
	}
	return dayEnd
}

// computeDayEnd returns the middle of the off-duty interval that follows date's shift. A change to a
// later shift does not move it, so a day never takes punches from the date of the change.
func (c Calendar) computeDayEnd(date time.Time) time.Time {
	schedule, nextDate := c.GetSchedule(date), date.Add(dateStep)
	if schedule.Shift == nil {
		return ResolveWallClock(nextDate, 0, schedule.Location)
	}
	nextStart := ResolveWallClock(nextDate, schedule.Shift.StartMinute, schedule.Location)
	if next := c.GetSchedule(nextDate); next.Shift != nil && next.getShiftStart().Before(nextStart) {
		nextStart = next.getShiftStart()
	}
	return Interval{Start: schedule.getShiftEnd(), End: nextStart}.getMidpoint()
}
