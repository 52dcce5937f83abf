package rules

import "time"

const (
	minutesPerDay = 24 * 60
	// dateStep is the distance between two dates, which are held as midnight UTC.
	dateStep = 24 * time.Hour
)

// Shift is a shift's values on one date. An EndMinute at or before StartMinute is on the next date.
type Shift struct {
	StartMinute      int
	EndMinute        int
	GraceMin         int
	OvertimeAfterMin int
	// WeekOffMask has bit n set when weekday n is off; 0 is Sunday.
	WeekOffMask int
}

// IsWeekOff reports whether date is one of the shift's weekly days off.
func (s Shift) IsWeekOff(date time.Time) bool {
	return s.WeekOffMask&(1<<date.Weekday()) != 0
}

// LeaveCoverage is a bit set of the halves of a day that approved leave covers.
type LeaveCoverage int

// The values of LeaveCoverage.
const (
	LeaveCoverageNone       LeaveCoverage = 0
	LeaveCoverageFirstHalf  LeaveCoverage = 1
	LeaveCoverageSecondHalf LeaveCoverage = 2
	LeaveCoverageFullDay                  = LeaveCoverageFirstHalf | LeaveCoverageSecondHalf
)

// WorkedTimeMethod is an organisation's way to count worked minutes.
type WorkedTimeMethod string

// The values of WorkedTimeMethod.
const (
	WorkedTimeFirstInLastOut WorkedTimeMethod = "firstInLastOut"
	WorkedTimePairs          WorkedTimeMethod = "pairs"
)

// Interval is the time from Start until End.
type Interval struct {
	Start time.Time
	End   time.Time
}

// CountMinutes returns the elapsed minutes, or 0 when End is before Start.
func (i Interval) CountMinutes() int {
	return max(0, int(i.End.Sub(i.Start)/time.Minute))
}

func (i Interval) getMidpoint() time.Time {
	return i.Start.Add(i.End.Sub(i.Start) / 2).Truncate(time.Minute)
}

// DaySchedule is everything but the punches that decides one person's attendance on one date.
type DaySchedule struct {
	Date     time.Time
	Location *time.Location
	// Shift is nil when the person has no shift.
	Shift            *Shift
	IsHoliday        bool
	Leave            LeaveCoverage
	WorkedTimeMethod WorkedTimeMethod
}

// IsDayOff reports whether the date is a holiday or a week-off.
func (d DaySchedule) IsDayOff() bool {
	return d.IsHoliday || (d.Shift != nil && d.Shift.IsWeekOff(d.Date))
}

// FindDutyInterval returns the part of the shift that the person is due to work, if there is one.
func (d DaySchedule) FindDutyInterval() (Interval, bool) {
	if d.Shift == nil || d.IsDayOff() || d.Leave == LeaveCoverageFullDay {
		return Interval{}, false
	}
	duty := Interval{Start: d.getShiftStart(), End: d.getShiftEnd()}
	switch d.Leave {
	case LeaveCoverageFirstHalf:
		duty.Start = duty.getMidpoint()
	case LeaveCoverageSecondHalf:
		duty.End = duty.getMidpoint()
	}
	return duty, true
}

func (d DaySchedule) getShiftStart() time.Time {
	return ResolveWallClock(d.Date, d.Shift.StartMinute, d.Location)
}

func (d DaySchedule) getShiftEnd() time.Time {
	endMinute := d.Shift.EndMinute
	if endMinute <= d.Shift.StartMinute {
		endMinute += minutesPerDay
	}
	return ResolveWallClock(d.Date, endMinute, d.Location)
}

// ResolveWallClock returns the instant at which location's clocks show minuteOfDay on date. A time
// that occurs twice is the first, and a skipped time moves forward with the clocks; time.Date
// leaves both cases unspecified.
func ResolveWallClock(date time.Time, minuteOfDay int, location *time.Location) time.Time {
	wallClock := date.Add(time.Duration(minuteOfDay) * time.Minute)
	previousOffset := getUTCOffset(wallClock.Add(-dateStep), location)
	instant := wallClock.Add(-previousOffset)
	offset := getUTCOffset(instant, location)
	if offset != previousOffset && getUTCOffset(wallClock.Add(-offset), location) == offset {
		return wallClock.Add(-offset)
	}
	return instant
}

func getUTCOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}
