package attendance

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"
	"gorm.io/gorm/schema"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/sitetime"
	"lintel/server/internal/platform/textnorm"
	"lintel/server/internal/platform/validation"
	"lintel/server/internal/rules"
)

// conditionsByFilter serves both the list and the totals, so a total always counts its filter's rows.
// has_punches lets PostgreSQL skip half of list_attendance_figures, and the CASE keeps it from starting
// at every shift assignment in the database.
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
	api.AttendanceFilterNotInYet:           "NOT has_punches AND CASE WHEN status IS NULL THEN shift_id IS NOT NULL END",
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
	condition, dayLimit := "status IS NOT NULL", maxDayCount
	if params.Status != nil && *params.Status == api.AttendanceFilterAll {
		condition = "true"
	} else if params.Status != nil {
		condition, dayLimit = conditionsByFilter[*params.Status], selection.getScanDayLimit(user)
	}
	if err := validation.ValidateDateRange(selection.From, selection.To, dayLimit); err != nil {
		return list, err
	}
	page, err := pagination.ParseRequest[dayKey](params.Limit, params.Cursor)
	if err != nil {
		return list, err
	}
	query, err := s.queryDays(ctx, fullDays, user, selection)
	if err != nil {
		return list, err
	}
	// The organisation's index on people returns them in page order.
	query = filterBySearch(query.Where("org_id = ?", user.OrgID), params.Search)
	if params.Status != nil && *params.Status != api.AttendanceFilterAll && !selection.isOnePerson(user) {
		people, err := s.queryMatchingPeople(ctx, user, selection, condition, page)
		if err != nil {
			return list, err
		}
		query = query.Where("person_id = ANY(ARRAY(?))", filterBySearch(people, params.Search))
	}
	if after := page.After; after != nil {
		// The first condition is the one that the index on people can use.
		query = query.Where(`search_key COLLATE "C" >= ? AND (search_key COLLATE "C", person_id, date) > (?, ?, ?)`,
			after.SearchKey, after.SearchKey, after.PersonID, after.Date)
	}
	var rows []dayRow
	err = query.Select(dayColumns).Where(condition).
		Order(`search_key COLLATE "C", person_id, date`).Limit(page.QueryLimit()).Scan(&rows).Error
	if err != nil {
		return list, fmt.Errorf("list attendance days org_id=%s: %w", user.OrgID, err)
	}
	rows, list.NextCursor, err = pagination.TrimPage(page, rows, func(row dayRow) dayKey { return row.Key })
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

// queryMatchingPeople selects enough people with a day that meets condition to fill page. The planner
// cannot tell how rare a status is on a date, and would otherwise derive the days person by person.
func (s *Service) queryMatchingPeople(
	ctx context.Context, user identity.User, selection Selection, condition string, page pagination.Request[dayKey],
) (*gorm.DB, error) {
	days, err := s.queryDays(ctx, dayFigures, user, selection)
	if err != nil {
		return nil, err
	}
	// IS TRUE makes the subquery run once into a hash table.
	people := s.DB.WithContext(ctx).Table("people").Select("id").
		Where("org_id = ? AND (id IN (?)) IS TRUE", user.OrgID, days.Distinct("person_id").Where(condition))
	if after := page.After; after != nil {
		people = people.Where("(search_key, id) >= (?, ?)", after.SearchKey, after.PersonID)
	}
	// The cursor's own person may have no day left.
	return people.Order("search_key, id").Limit(page.QueryLimit() + 1), nil
}

func filterBySearch(query *gorm.DB, search *string) *gorm.DB {
	if search == nil {
		return query
	}
	return query.Where(`search_key COLLATE "C" LIKE ?`, database.BuildContainsPattern(textnorm.Fold(*search)))
}

// GetTotals counts and sums the selected days.
func (s *Service) GetTotals(ctx context.Context, user identity.User, selection Selection) (totals api.AttendanceTotals, err error) {
	if err := validation.ValidateDateRange(selection.From, selection.To, selection.getScanDayLimit(user)); err != nil {
		return totals, err
	}
	query, err := s.queryDays(ctx, dayFigures, user, selection)
	if err != nil {
		return totals, err
	}
	if err := query.Select(buildTotalColumns()).Scan(&totals).Error; err != nil {
		return totals, fmt.Errorf("sum attendance days org_id=%s: %w", user.OrgID, err)
	}
	return totals, nil
}

func buildTotalColumns() string {
	var columns []string
	for _, filter := range slices.Sorted(maps.Keys(conditionsByFilter)) {
		name := schema.NamingStrategy{}.ColumnName("", string(filter))
		columns = append(columns, fmt.Sprintf("count(*) FILTER (WHERE %s) AS %s", conditionsByFilter[filter], name))
	}
	for _, name := range []string{"leave_days", "worked_min", "late_min", "early_min", "overtime_min", "approved_overtime_min"} {
		columns = append(columns, fmt.Sprintf("coalesce(sum(%[1]s), 0) AS %[1]s", name))
	}
	return strings.Join(columns, ", ")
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
