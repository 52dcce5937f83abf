package attendance

import "lintel/server/internal/api"

// dayColumns adds the inputs of getDuePart to the columns of list_attendance_days.
const dayColumns = `*,
	(SELECT week_off_mask & (1 << extract(dow FROM list_attendance_days.date)::integer) <> 0
		FROM shift_versions
		WHERE shift_id = list_attendance_days.shift_id AND dates @> list_attendance_days.date) AS is_week_off,
	CASE WHEN leave_days = 0.5 THEN (
		SELECT half_day FROM leave_requests
		WHERE person_id = list_attendance_days.person_id AND from_date = list_attendance_days.date AND state = 'approved')
	END AS half_day`

// getDuePart returns the part of the row's shift that days off and leave do not cover.
func (r dayRow) getDuePart() api.ShiftPart {
	switch {
	case r.IsWeekOff || r.HolidayName != nil || r.LeaveDays == 1:
		return api.ShiftPartNone
	case r.HalfDay == api.HalfDayFirstHalf:
		return api.ShiftPartSecondHalf
	case r.HalfDay == api.HalfDaySecondHalf:
		return api.ShiftPartFirstHalf
	default:
		return api.ShiftPartWhole
	}
}
