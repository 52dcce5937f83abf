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
	punchesByDate := map[time.Time][]AssignedPunch{}
	var previous, lastIn AssignedPunch
	var date, dayEnd time.Time
	for _, punch := range sortPunches(punches) {
		if !punch.At.Before(dayEnd) {
			date = calendar.GetAttendanceDate(punch.At)
			dayEnd = calendar.getDayEnd(date)
		}
		current := AssignedPunch{Punch: punch, Date: date}
		switch punch.Direction {
		case PunchAlternating:
			current = resolveAlternatingPunch(current, previous)
		case PunchOut:
			closesLastIn := previous.Direction == PunchIn || isRepeatOf(current.Punch, previous.Punch)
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

// sortPunches returns a copy of punches in time order, truncated to the minute.
func sortPunches(punches []Punch) []Punch {
	sorted := slices.Clone(punches)
	slices.SortStableFunc(sorted, func(a, b Punch) int {
		return cmp.Or(a.At.Compare(b.At), cmp.Compare(a.Direction, b.Direction))
	})
	for index := range sorted {
		sorted[index].At = sorted[index].At.Truncate(time.Minute).UTC()
	}
	return sorted
}

// resolveAlternatingPunch starts each day with an in, so that one missed punch cannot reverse the
// directions of the days after it.
func resolveAlternatingPunch(current, previous AssignedPunch) AssignedPunch {
	switch {
	case isRepeatOf(current.Punch, previous.Punch):
		current.IsRepeat, current.Direction, current.Date = true, previous.Direction, previous.Date
	case previous.Direction == PunchIn && previous.Date.Equal(current.Date):
		current.Direction = PunchOut
	default:
		current.Direction = PunchIn
	}
	return current
}

func isRepeatOf(current, previous Punch) bool {
	return current.At.Sub(previous.At) <= repeatTolerance
}
