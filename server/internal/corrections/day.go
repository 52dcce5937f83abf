package corrections

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/attendance"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/rules"
)

// day is an attendance day as it stands before a correction.
type day struct {
	attendance.PunchHistory
	date time.Time
}

// buildCorrection returns the punches that input adds and removes, or why they do not fit the day.
func (d day) buildCorrection(input api.PunchCorrectionInput, now time.Time) (correction, *apperror.Error) {
	row := correction{Date: d.date, ReplacedEventID: input.ReplacedPunchID}
	switch {
	case input.Time == nil && (input.ReplacedPunchID == nil || input.Direction != nil):
		return row, apperror.NewFieldError("invalidInput", "time", "Choose the time of the punch.")
	case input.Time != nil && input.Direction == nil:
		return row, apperror.NewFieldError("invalidInput", "direction", "Choose in or out.")
	}
	if input.ReplacedPunchID != nil {
		replaced, found := d.findPunch(*input.ReplacedPunchID)
		if !found {
			return row, newMissingPunchError()
		}
		row.ReplacedAt, row.ReplacedDirection = &replaced.At, new(api.Direction(replaced.Direction))
	}
	if input.Time != nil {
		added, found := rules.ResolveCorrectedPunch(d.Calendar, d.listKeptPunches(row), d.date,
			rules.ParseTimeOfDay(*input.Time), rules.PunchDirection(*input.Direction))
		if !found {
			return row, newOtherDayError()
		}
		if added.At.After(now) {
			return row, apperror.NewFieldError("invalidInput", "time", "That time hasn't come yet.")
		}
		row.At, row.Direction = &added.At, input.Direction
	}
	return row, d.findRefusal(row)
}

// findRefusal returns why row does not fit the day, whose punches can change while row is pending.
func (d day) findRefusal(row correction) *apperror.Error {
	if row.ReplacedEventID != nil {
		if _, found := d.findPunch(*row.ReplacedEventID); !found {
			return newMissingPunchError()
		}
	}
	if row.At == nil {
		return nil
	}
	kept, added := d.listKeptPunches(row), row.getAddedPunch()
	if !rules.JoinsAttendanceDay(d.Calendar, kept, d.date, added) {
		return newOtherDayError()
	}
	for _, punch := range d.assignPunches(kept) {
		if punch.At.Equal(added.At) && punch.Direction == added.Direction {
			return apperror.NewFieldError("duplicatePunch", "time", "The day already has this punch.")
		}
	}
	return nil
}

func (d day) buildEffect(row correction, refusal *apperror.Error) api.CorrectionEffect {
	effect := api.CorrectionEffect{Before: d.computeFigures(d.Punches)}
	if refusal != nil {
		effect.Refusal = &refusal.Message
		return effect
	}
	punches := d.listKeptPunches(row)
	if row.At != nil {
		punches = append(punches, row.getAddedPunch())
	}
	effect.After = new(d.computeFigures(punches))
	return effect
}

func (d day) computeFigures(punches []rules.Punch) api.CorrectionFigures {
	schedule := d.Calendar.GetSchedule(d.date)
	computed := rules.ComputeAttendanceDay(schedule, d.assignPunches(punches))
	figures := api.CorrectionFigures{
		WorkedMin: computed.WorkedMin, LateMin: computed.LateMin, EarlyMin: computed.EarlyMin, OvertimeMin: computed.OvertimeMin,
	}
	if !computed.FirstIn.IsZero() {
		figures.FirstIn = new(computed.FirstIn.In(schedule.Location))
	}
	if !computed.LastOut.IsZero() {
		figures.LastOut = new(computed.LastOut.In(schedule.Location))
	}
	return figures
}

func (d day) assignPunches(punches []rules.Punch) []rules.AssignedPunch {
	return rules.AssignPunches(d.Calendar, punches)[d.date]
}

func (d day) findPunch(punchID uuid.UUID) (rules.AssignedPunch, bool) {
	for _, punch := range d.assignPunches(d.Punches) {
		if d.SourceIDs[punch.SourceIndex] == punchID {
			return punch, true
		}
	}
	return rules.AssignedPunch{}, false
}

func (d day) listKeptPunches(row correction) []rules.Punch {
	return slices.DeleteFunc(slices.Clone(d.Punches), func(punch rules.Punch) bool {
		return row.ReplacedEventID != nil && d.SourceIDs[punch.SourceIndex] == *row.ReplacedEventID
	})
}

func (c correction) getAddedPunch() rules.Punch {
	return rules.Punch{At: *c.At, Direction: rules.PunchDirection(*c.Direction)}
}

func newMissingPunchError() *apperror.Error {
	return apperror.NewFieldError("punchNotFound", "replacedPunchId", "That punch no longer counts for this day.")
}

func newOtherDayError() *apperror.Error {
	return apperror.NewFieldError("invalidInput", "time", "That punch would count for another day. Correct that day first.")
}
