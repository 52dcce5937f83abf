package rules

import (
	"slices"
	"time"
)

// repeatChainMargin covers a run of repeats that crosses the boundary between two days.
const repeatChainMargin = time.Hour

// GetAffectedDates returns the first and last day that can change when punches within changed are
// added or removed. A punch can take an out from an earlier day, reverse the alternating punches
// after it, and so gain or lose an out on a later day.
func (c Calendar) GetAffectedDates(changed Interval) (firstDate, lastDate time.Time) {
	lastReversedDate := c.GetAttendanceDate(changed.End.Add(repeatChainMargin))
	return c.GetAttendanceDate(changed.Start.Add(-maxPairDuration)),
		c.GetAttendanceDate(c.getDayEnd(lastReversedDate).Add(maxPairDuration))
}

// GetFirstOpenDate returns the first day that a punch at or after instant can belong to. It narrows
// GetAffectedDates once the punches are known: a punch joins an earlier day only as the out of that
// day's in, or as a repeat.
func (c Calendar) GetFirstOpenDate(punchesByDate map[time.Time][]AssignedPunch, instant time.Time) time.Time {
	instant = instant.Truncate(time.Minute)
	isOpen := func(punch AssignedPunch) bool {
		age := instant.Sub(punch.At)
		return age <= repeatTolerance || (punch.Direction == PunchIn && age <= maxPairDuration)
	}
	firstDate := c.GetAttendanceDate(instant)
	for date, punches := range punchesByDate {
		if date.Before(firstDate) && slices.ContainsFunc(punches, isOpen) {
			firstDate = date
		}
	}
	return firstDate
}

// IsIndependentOfEarlierDays reports whether the punches from date on are assigned alike whatever came
// before, and so add nothing to an earlier day. That holds unless the first of them is an out or can
// be a repeat. punches must include those since GetIndependentInputStart.
func (c Calendar) IsIndependentOfEarlierDays(date time.Time, punches []Punch) bool {
	dayStart := c.GetDayInterval(date).Start
	if c.GetAttendanceDate(dayStart).Before(date) {
		// After a move to a zone far to the east, an earlier day can overlap this one.
		return false
	}
	sorted := sortPunches(punches)
	firstIndex := slices.IndexFunc(sorted, func(punch Punch) bool { return !punch.At.Before(dayStart) })
	if firstIndex < 0 {
		return true
	}
	first := sorted[firstIndex]
	if first.Direction == PunchAlternating {
		return firstIndex == 0 || !isRepeatOf(first, sorted[firstIndex-1])
	}
	return first.Direction == PunchIn
}

// GetIndependentInputStart replaces the start of GetInputInterval for a first date that is independent
// of earlier days.
func (c Calendar) GetIndependentInputStart(firstDate time.Time) time.Time {
	return c.GetDayInterval(firstDate).Start.Add(-repeatTolerance)
}

// GetInputInterval returns the time whose punches AssignPunches needs in order to assign those of
// firstDate to lastDate as it would with the person's whole history.
func (c Calendar) GetInputInterval(firstDate, lastDate time.Time) Interval {
	earliestInDate := c.GetAttendanceDate(c.GetDayInterval(firstDate).Start.Add(-maxPairDuration))
	return Interval{
		Start: c.GetDayInterval(earliestInDate).Start.Add(-repeatChainMargin),
		End:   c.getDayEnd(lastDate).Add(maxPairDuration),
	}
}
