package reports

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/csvexport"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/sitetime"
)

// AttendanceDays lists each person's days, in order of name and date.
var AttendanceDays = Report[api.AttendanceDayReportRow]{
	Kind:        api.ReportKindAttendanceDays,
	Title:       "Attendance day by day",
	findRows:    findAttendanceDays,
	summarise:   summariseAttendance,
	listColumns: listAttendanceDayColumns,
}

type attendanceDay struct {
	Row       api.AttendanceDayReportRow `gorm:"embedded"`
	SearchKey string
	SiteDate  time.Time `gorm:"column:date"`
	SiteID    uuid.UUID
	Timezone  string
}

func findAttendanceDays(db *gorm.DB, selection selection, after *sortKey, limit int) ([]keyedRow[api.AttendanceDayReportRow], error) {
	people := queryPeople(db, selection)
	days := db.Table("list_attendance_days(?, ?, ?, ?)",
		database.NewArray(selection.siteIDs), selection.From, selection.To, selection.readAt).Where("person_id = people.id")
	if after != nil {
		people = people.Where("(search_key, id) >= (?, ?)", after.Name, after.ID)
		days = days.Where("person_id <> ? OR date > ?", after.ID, after.At)
	}
	if selection.Status != nil {
		days = days.Where("status = ?", *selection.Status)
		if *selection.Status == api.AttendanceStatusIncomplete {
			// Few people have such a day, and the others' days need not be derived.
			people = people.Where("id IN (?)", queryIncompleteDays(db, selection).Select("person_id"))
		}
	}
	return findRowsByPerson(people, limit, selection.countDays(), func(personIDs []uuid.UUID) ([]keyedRow[api.AttendanceDayReportRow], error) {
		return scanAttendanceDays(queryEachPerson(db, personIDs, days), selection)
	})
}

func queryIncompleteDays(db *gorm.DB, selection selection) *gorm.DB {
	return db.Table("attendance_days").
		Where("site_id = ANY(?) AND date BETWEEN ? AND ?", database.NewArray(selection.siteIDs), selection.From, selection.To).
		Where("get_punched_day_status(incomplete_at, ?) = 'incomplete'", selection.readAt)
}

func scanAttendanceDays(query *gorm.DB, selection selection) ([]keyedRow[api.AttendanceDayReportRow], error) {
	var days []attendanceDay
	err := query.Select(`person_id, days.search_key, days.full_name AS person_name, days.employee_code, date, days.site_id,
		timezone, status, first_in, last_out, worked_min, late_min, early_min, overtime_min, overtime_state,
		approved_overtime_min, leave_days, ` + absentDaysColumn + ` AS absent_days,
		(SELECT name FROM shifts WHERE id = shift_id) AS shift_name,
		CASE WHEN leave_days > 0 THEN (
			SELECT string_agg(DISTINCT name, ', ') FROM leave_requests JOIN leave_types ON leave_types.id = leave_type_id
			WHERE person_id = people.id AND state = 'approved' AND date BETWEEN from_date AND to_date
		) END AS leave_type_name`).Order("date").Scan(&days).Error
	if err != nil {
		return nil, fmt.Errorf("find attendance days: %w", err)
	}

	rows := make([]keyedRow[api.AttendanceDayReportRow], len(days))
	for index, day := range days {
		location, err := sitetime.LoadLocation(day.Timezone)
		if err != nil {
			return nil, err
		}
		row := day.Row
		row.Date, row.SiteName = types.Date{Time: day.SiteDate}, selection.getSite(day.SiteID).Name
		row.FirstIn, row.LastOut = sitetime.ConvertOptional(row.FirstIn, location), sitetime.ConvertOptional(row.LastOut, location)
		rows[index] = keyedRow[api.AttendanceDayReportRow]{sortKey{Name: day.SearchKey, ID: row.PersonID, At: day.SiteDate}, row}
	}
	return rows, nil
}

func listAttendanceDayColumns(*gorm.DB, selection) ([]column[api.AttendanceDayReportRow], error) {
	type row = api.AttendanceDayReportRow
	return []column[row]{
		newTextColumn("Employee code", func(r row) string { return r.EmployeeCode }),
		newTextColumn("Name", func(r row) string { return r.PersonName }),
		newTextColumn("Site", func(r row) string { return r.SiteName }),
		{"Date", func(r row) csvexport.Cell { return csvexport.Date(r.Date.Time) }},
		newTextColumn("Status", func(r row) string { return AttendanceStatusLabels.FormatOptional(r.Status) }),
		newOptionalTextColumn("Shift", func(r row) *string { return r.ShiftName }),
		newTimeColumn("First in", func(r row) *time.Time { return r.FirstIn }),
		newTimeColumn("Last out", func(r row) *time.Time { return r.LastOut }),
		newIntegerColumn("Worked minutes", func(r row) int { return r.WorkedMin }),
		newIntegerColumn("Late minutes", func(r row) int { return r.LateMin }),
		newIntegerColumn("Early minutes", func(r row) int { return r.EarlyMin }),
		newIntegerColumn("Overtime minutes", func(r row) int { return r.OvertimeMin }),
		newIntegerColumn("Approved overtime minutes", func(r row) int { return r.ApprovedOvertimeMin }),
		newTextColumn("Overtime approval", func(r row) string { return OvertimeStateLabels.FormatOptional(r.OvertimeState) }),
		newHalfDayColumn("Absent days", func(r row) float64 { return r.AbsentDays }),
		newHalfDayColumn("Leave days", func(r row) float64 { return r.LeaveDays }),
		newOptionalTextColumn("Leave type", func(r row) *string { return r.LeaveTypeName }),
	}, nil
}
