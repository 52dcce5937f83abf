package rules

import (
	"slices"
	"time"
)

const (
	// missingOutTimeout is how long after shift end a day may wait for its out punch.
	missingOutTimeout = 4 * time.Hour
	// halfDayTolerance is how far a punch may reach into a half day of leave without being flagged.
	halfDayTolerance = time.Hour
)

// AttendanceDay is the stored result for a day that has punches. A zero time means none.
type AttendanceDay struct {
	FirstIn     time.Time `json:",omitzero"`
	LastOut     time.Time `json:",omitzero"`
	WorkedMin   int
	LateMin     int
	EarlyMin    int
	OvertimeMin int
	// IncompleteAt is the instant from which the day reads as incomplete.
	IncompleteAt          time.Time `json:",omitzero"`
	LeaveDays             float64
	HasPunchesDuringLeave bool
}

// ComputeAttendanceDay returns the figures of one day from its punches, which are in time order.
func ComputeAttendanceDay(schedule DaySchedule, punches []AssignedPunch) AttendanceDay {
	summary := summarisePunches(punches)
	day := AttendanceDay{
		FirstIn:               summary.firstIn,
		LastOut:               summary.lastOut,
		WorkedMin:             summary.countWorkedMinutes(schedule.WorkedTimeMethod),
		IncompleteAt:          getIncompleteAt(schedule, summary),
		LeaveDays:             schedule.countLeaveDays(),
		HasPunchesDuringLeave: slices.ContainsFunc(punches, schedule.isDuringLeave),
	}
	if schedule.Shift == nil {
		return day
	}
	duty, hasDuty := schedule.FindDutyInterval()
	if hasDuty && !day.FirstIn.IsZero() {
		day.LateMin = max(0, Interval{Start: duty.Start, End: day.FirstIn}.CountMinutes()-schedule.Shift.GraceMin)
	}
	if summary.endsWithIn || day.LastOut.IsZero() {
		return day
	}
	if hasDuty {
		day.EarlyMin = Interval{Start: day.LastOut, End: duty.End}.CountMinutes()
	}
	day.OvertimeMin = max(0, day.WorkedMin-duty.CountMinutes()-schedule.Shift.OvertimeAfterMin)
	return day
}

type punchSummary struct {
	firstIn time.Time
	lastIn  time.Time
	// lastOut is after firstIn, unless the day has no in.
	lastOut    time.Time
	endsWithIn bool
	pairedMin  int
	// firstUnpairedOut is the first out that neither follows an in nor repeats an out.
	firstUnpairedOut time.Time
}

func summarisePunches(punches []AssignedPunch) punchSummary {
	var summary punchSummary
	var pairStart time.Time
	for _, punch := range punches {
		switch {
		case punch.IsRepeat:
		case punch.Direction == PunchIn:
			if summary.firstIn.IsZero() {
				summary.firstIn, summary.lastOut = punch.At, time.Time{}
			}
			if !summary.endsWithIn {
				pairStart = punch.At
			}
			summary.lastIn, summary.endsWithIn = punch.At, true
		default:
			if summary.endsWithIn {
				summary.pairedMin += Interval{Start: pairStart, End: punch.At}.CountMinutes()
			} else if summary.firstUnpairedOut.IsZero() && punch.At.Sub(summary.lastOut) > repeatTolerance {
				summary.firstUnpairedOut = punch.At
			}
			summary.lastOut, summary.endsWithIn = punch.At, false
		}
	}
	return summary
}

func (s punchSummary) countWorkedMinutes(method WorkedTimeMethod) int {
	switch {
	case method == WorkedTimePairs:
		return s.pairedMin
	case s.firstIn.IsZero() || s.lastOut.IsZero():
		return 0
	default:
		return Interval{Start: s.firstIn, End: s.lastOut}.CountMinutes()
	}
}

func getIncompleteAt(schedule DaySchedule, summary punchSummary) time.Time {
	// Between a first in and a last out, a missing in changes the minutes only when pairs are summed.
	needsEveryIn := summary.firstIn.IsZero() || schedule.WorkedTimeMethod == WorkedTimePairs
	switch {
	case needsEveryIn && !summary.firstUnpairedOut.IsZero():
		return summary.firstUnpairedOut
	case !summary.endsWithIn:
		return time.Time{}
	case schedule.Shift == nil:
		return summary.lastIn.Add(maxPairDuration)
	}
	if duty, hasDuty := schedule.FindDutyInterval(); hasDuty {
		return duty.End.Add(missingOutTimeout)
	}
	return schedule.getShiftEnd().Add(missingOutTimeout)
}

func (d DaySchedule) countLeaveDays() float64 {
	switch {
	case d.Leave == LeaveCoverageNone || d.IsDayOff():
		return 0
	case d.Leave == LeaveCoverageFullDay:
		return 1
	default:
		return 0.5
	}
}

func (d DaySchedule) isDuringLeave(punch AssignedPunch) bool {
	duty, hasDuty := d.FindDutyInterval()
	switch d.Leave {
	case LeaveCoverageFullDay:
		return !d.IsDayOff()
	case LeaveCoverageFirstHalf:
		return hasDuty && duty.Start.Sub(punch.At) > halfDayTolerance
	case LeaveCoverageSecondHalf:
		return hasDuty && punch.At.Sub(duty.End) > halfDayTolerance
	default:
		return false
	}
}
