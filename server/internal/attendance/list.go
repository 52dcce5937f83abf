package attendance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/platform/validation"
	"lintel/server/internal/rules"
)

// conditionsByFilter serves both the list and the totals, so a total always counts its filter's rows.
// has_punches lets PostgreSQL skip one of the two sources of queryAllDays.
var conditionsByFilter = map[api.AttendanceFilter]string{
	api.AttendanceFilterPresent:            "has_punches AND status = 'present'",
	api.AttendanceFilterAbsent:             "NOT has_punches AND status = 'absent'",
	api.AttendanceFilterLeave:              "NOT has_punches AND status = 'leave'",
	api.AttendanceFilterWeekOff:            "NOT has_punches AND status = 'weekOff'",
	api.AttendanceFilterHoliday:            "NOT has_punches AND status = 'holiday'",
	api.AttendanceFilterIncomplete:         "has_punches AND status = 'incomplete'",
	api.AttendanceFilterLate:               "late_min > 0",
	api.AttendanceFilterEarly:              "early_min > 0",
	api.AttendanceFilterOvertime:           "overtime_min > 0",
	api.AttendanceFilterNotInYet:           "NOT has_punches AND status IS NULL AND shift_id IS NOT NULL",
	api.AttendanceFilterPunchedDuringLeave: "has_punches_during_leave",
}

type dayKey struct {
	SearchKey string
	PersonID  uuid.UUID
	Date      time.Time
}

// dayRow is a row of list_attendance_days, selected with dayColumns.
type dayRow struct {
	Key                   dayKey `gorm:"embedded"`
	FullName              string
	EmployeeCode          string
	SiteID                uuid.UUID
	Timezone              string
	Status                *api.AttendanceStatus
	ShiftID               *uuid.UUID
	StartMinute           int
	EndMinute             int
	HolidayName           *string
	LeaveDays             float64
	FirstIn               *time.Time
	LastOut               *time.Time
	WorkedMin             int
	LateMin               int
	EarlyMin              int
	OvertimeMin           int
	OvertimeState         *api.OvertimeState
	ApprovedOvertimeMin   int
	IsAtWork              bool
	HasPunchesDuringLeave bool
	IsWeekOff             bool
	HalfDay               api.HalfDay
}

// ListDays returns a page of days, by person's name and then date.
func (s *Service) ListDays(ctx context.Context, user identity.User, params api.ListAttendanceDaysParams) (list api.AttendanceDayList, err error) {
	selection := Selection{From: params.From.Time, To: params.To.Time, PersonID: params.PersonID, SiteID: params.SiteID}
	request := dayRequest{orgID: user.OrgID, condition: "status IS NOT NULL", search: params.Search}
	dayLimit := maxDayCount
	if params.Status != nil && *params.Status == api.AttendanceFilterAll {
		request.condition = "true"
	} else if params.Status != nil {
		request.condition, dayLimit = conditionsByFilter[*params.Status], selection.getScanDayLimit(user)
	}
	if err := validation.ValidateDateRange(selection.From, selection.To, dayLimit); err != nil {
		return list, err
	}
	if request.page, err = pagination.ParseRequest[dayKey](params.Limit, params.Cursor); err != nil {
		return list, err
	}
	if request.days, err = s.resolveSelection(ctx, user, selection); err != nil {
		return list, err
	}
	rows, err := s.findDays(ctx, request)
	if err != nil {
		return list, fmt.Errorf("list attendance days org_id=%s: %w", user.OrgID, err)
	}
	rows, list.NextCursor, err = pagination.TrimPage(request.page, rows, func(row dayRow) dayKey { return row.Key })
	if err != nil {
		return list, err
	}
	list.Items = make([]api.AttendanceDay, len(rows))
	for index, row := range rows {
		if list.Items[index], err = toAttendanceDay(row); err != nil {
			return list, err
		}
	}
	return list, nil
}

func toAttendanceDay(row dayRow) (api.AttendanceDay, error) {
	location, err := sitetime.LoadLocation(row.Timezone)
	if err != nil {
		return api.AttendanceDay{}, err
	}
	day := api.AttendanceDay{
		PersonID: row.Key.PersonID, PersonName: row.FullName, EmployeeCode: row.EmployeeCode, SiteID: row.SiteID,
		Date: types.Date{Time: row.Key.Date}, Status: row.Status, HolidayName: row.HolidayName, LeaveDays: row.LeaveDays,
		FirstIn: sitetime.ConvertOptional(row.FirstIn, location), LastOut: sitetime.ConvertOptional(row.LastOut, location),
		WorkedMin: row.WorkedMin, LateMin: row.LateMin, EarlyMin: row.EarlyMin, OvertimeMin: row.OvertimeMin,
		OvertimeState: row.OvertimeState, ApprovedOvertimeMin: row.ApprovedOvertimeMin,
		IsAtWork: row.IsAtWork, HasPunchesDuringLeave: row.HasPunchesDuringLeave,
	}
	if row.ShiftID != nil {
		day.ShiftStart, day.ShiftEnd = new(rules.FormatTimeOfDay(row.StartMinute)), new(rules.FormatTimeOfDay(row.EndMinute))
		day.DuePart = new(row.getDuePart())
	}
	return day, nil
}
