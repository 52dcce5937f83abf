package rules

import (
	"cmp"
	"slices"
	"time"
)

const (
	// maxPairDuration is how long after an in its out can come and still join that in's day.
	maxPairDuration = 20 * time.Hour
	// repeatTolerance is how soon after a punch another one counts as a repeat of it.
	repeatTolerance = 2 * time.Minute
	// repeatChainMargin covers a run of repeats that crosses the boundary between two days.
	repeatChainMargin = time.Hour
)

// PunchDirection is the direction of a punch.
type PunchDirection string

// The values of PunchDirection. PunchAlternating comes from a terminal that reports no direction.
const (
	PunchIn          PunchDirection = "in"
	PunchOut         PunchDirection = "out"
	PunchAlternating PunchDirection = "alternating"
)

// Punch is a granted perimeter event or an approved correction.
type Punch struct {
	// SourceIndex lets the caller find the record behind an AssignedPunch. The rules ignore it.
	SourceIndex int
	At          time.Time
	Direction   PunchDirection
}

// AssignedPunch is a punch on its attendance day, truncated to the minute and either in or out.
type AssignedPunch struct {
	Punch
	Date time.Time
	// IsRepeat marks an ignored repeat at an alternating terminal.
	IsRepeat bool
}

// AssignPunches returns one person's punches by attendance date, each date's in time order.
func AssignPunches(calendar Calendar, punches []Punch) map[time.Time][]AssignedPunch {
	sorted := slices.SortedStableFunc(slices.Values(punches), func(a, b Punch) int {
		return cmp.Or(a.At.Compare(b.At), cmp.Compare(a.Direction, b.Direction))
	})
	punchesByDate := map[time.Time][]AssignedPunch{}
	var previous, lastIn AssignedPunch
	var date, dayEnd time.Time
	for _, punch := range sorted {
		punch.At = punch.At.Truncate(time.Minute).UTC()
		if !punch.At.Before(dayEnd) {
			date = calendar.GetAttendanceDate(punch.At)
			dayEnd = calendar.getDayEnd(date)
		}
		current := AssignedPunch{Punch: punch, Date: date}
		switch punch.Direction {
		case PunchAlternating:
			current = resolveAlternatingPunch(current, previous)
		case PunchOut:
			closesLastIn := previous.Direction == PunchIn || isRepeatOf(current, previous)
			if closesLastIn && current.At.Sub(lastIn.At) <= maxPairDuration {
				current.Date = lastIn.Date
			}
		}
		punchesByDate[current.Date] = append(punchesByDate[current.Date], current)
		if current.IsRepeat {
			continue
		}
		previous = current
		if current.Direction == PunchIn {
			lastIn = current
		}
	}
	return punchesByDate
}

// resolveAlternatingPunch starts each day with an in, so that one missed punch cannot reverse the
// directions of the days after it.
func resolveAlternatingPunch(current, previous AssignedPunch) AssignedPunch {
	switch {
	case isRepeatOf(current, previous):
		current.IsRepeat, current.Direction, current.Date = true, previous.Direction, previous.Date
	case previous.Direction == PunchIn && previous.Date.Equal(current.Date):
		current.Direction = PunchOut
	default:
		current.Direction = PunchIn
	}
	return current
}

func isRepeatOf(current, previous AssignedPunch) bool {
	return current.At.Sub(previous.At) <= repeatTolerance
}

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

// GetInputInterval returns the time whose punches AssignPunches needs in order to assign those of
// firstDate to lastDate as it would with the person's whole history.
func (c Calendar) GetInputInterval(firstDate, lastDate time.Time) Interval {
	earliestInDate := c.GetAttendanceDate(c.GetDayInterval(firstDate).Start.Add(-maxPairDuration))
	return Interval{
		Start: c.GetDayInterval(earliestInDate).Start.Add(-repeatChainMargin),
		End:   c.getDayEnd(lastDate).Add(maxPairDuration),
	}
}
