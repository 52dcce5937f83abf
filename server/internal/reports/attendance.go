package reports

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
)

// Attendance sums each person's days, in order of name.
var Attendance = Report[api.AttendanceReportRow]{
	Kind:        api.ReportKindAttendance,
	Title:       "Attendance summary",
	findRows:    findPersonTotals,
	summarise:   summariseAttendance,
	listColumns: listAttendanceColumns,
}

// absentDaysColumn counts only the other half of a day that has half a day of leave.
const absentDaysColumn = "CASE WHEN status = 'absent' THEN 1 - leave_days ELSE 0 END"

// attendanceTotalColumns serves both the people's rows and the summary, so the two always agree.
const attendanceTotalColumns = `
	count(*) FILTER (WHERE status = 'present') AS present_days,
	count(*) FILTER (WHERE status = 'weekOff') AS week_off_days,
	count(*) FILTER (WHERE status = 'holiday') AS holiday_days,
	count(*) FILTER (WHERE status = 'incomplete') AS incomplete_days,
	count(*) FILTER (WHERE late_min > 0) AS late_days,
	sum(` + absentDaysColumn + `) AS absent_days, sum(leave_days) AS leave_days,
	sum(worked_min) AS worked_min, sum(late_min) AS late_min, sum(early_min) AS early_min,
	sum(overtime_min) AS overtime_min, sum(approved_overtime_min) AS approved_overtime_min`

type personTotals struct {
	Row       api.AttendanceReportRow `gorm:"embedded"`
	SearchKey string
}

func queryAttendanceFigures(db *gorm.DB, selection selection) *gorm.DB {
	return db.Table("list_attendance_figures(?, ?, ?, ?)",
		database.NewArray(selection.siteIDs), selection.From, selection.To, selection.readAt)
}

func findPersonTotals(db *gorm.DB, selection selection, after *sortKey, limit int) ([]keyedRow[api.AttendanceReportRow], error) {
	people := queryPeople(db, selection)
	if after != nil {
		people = people.Where("(search_key, id) > (?, ?)", after.Name, after.ID)
	}
	return findRowsByPerson(people, limit, 1, func(personIDs []uuid.UUID) ([]keyedRow[api.AttendanceReportRow], error) {
		return sumPeople(db, selection, personIDs)
	})
}

// sumPeople groups leave by the type's name, so a deleted type and its replacement share a column.
func sumPeople(db *gorm.DB, selection selection, personIDs []uuid.UUID) ([]keyedRow[api.AttendanceReportRow], error) {
	sums := queryAttendanceFigures(db, selection).Where("person_id = people.id").Group("person_id").
		Select(`person_id, array_agg(DISTINCT site_id) AS site_ids,
			array_agg(date) FILTER (WHERE leave_days > 0) AS leave_dates,` + attendanceTotalColumns)
	var totals []personTotals
	err := queryEachPerson(db, personIDs, sums).Select(`days.*, search_key, full_name AS person_name, employee_code,
		(SELECT string_agg(name, ', ' ORDER BY name) FROM sites WHERE id = ANY (site_ids)) AS site_name,
		(SELECT json_agg(leave) FROM (
			SELECT name AS "leaveTypeName", sum(CASE WHEN half_day IS NULL THEN 1 ELSE 0.5 END) AS days
			FROM leave_requests
			JOIN leave_types ON leave_types.id = leave_type_id
			JOIN unnest(leave_dates) leave_date ON leave_date BETWEEN from_date AND to_date
			WHERE person_id = people.id AND state = 'approved' AND to_date >= ?
			GROUP BY name ORDER BY name
		) leave) AS leave_by_type`, selection.From).Scan(&totals).Error
	if err != nil {
		return nil, fmt.Errorf("sum attendance by person: %w", err)
	}
	rows := make([]keyedRow[api.AttendanceReportRow], len(totals))
	for index, person := range totals {
		rows[index] = keyedRow[api.AttendanceReportRow]{sortKey{Name: person.SearchKey, ID: person.Row.PersonID}, person.Row}
	}
	return rows, nil
}

// listAttendanceColumns puts the leave types last, so that a new type moves no fixed column.
func listAttendanceColumns(db *gorm.DB, selection selection) ([]column[api.AttendanceReportRow], error) {
	var leaveTypeNames []string
	err := db.Table("leave_types").Where("org_id = ?", selection.user.OrgID).
		Where(`deleted_at IS NULL OR id IN (SELECT leave_type_id FROM leave_requests
			WHERE state = 'approved' AND daterange(from_date, to_date, '[]') && daterange(?::date, ?::date, '[]'))`,
			selection.From, selection.To).
		Distinct().Order("name").Pluck("name", &leaveTypeNames).Error
	if err != nil {
		return nil, fmt.Errorf("list leave types: %w", err)
	}

	type row = api.AttendanceReportRow
	columns := []column[row]{
		newTextColumn("Employee code", func(r row) string { return r.EmployeeCode }),
		newTextColumn("Name", func(r row) string { return r.PersonName }),
		newTextColumn("Site", func(r row) string { return r.SiteName }),
		newIntegerColumn("Present days", func(r row) int { return r.PresentDays }),
		newHalfDayColumn("Absent days", func(r row) float64 { return r.AbsentDays }),
		newHalfDayColumn("Leave days", func(r row) float64 { return r.LeaveDays }),
		newIntegerColumn("Week-off days", func(r row) int { return r.WeekOffDays }),
		newIntegerColumn("Holidays", func(r row) int { return r.HolidayDays }),
		newIntegerColumn("Incomplete days", func(r row) int { return r.IncompleteDays }),
		newIntegerColumn("Late days", func(r row) int { return r.LateDays }),
		newIntegerColumn("Worked minutes", func(r row) int { return r.WorkedMin }),
		newIntegerColumn("Late minutes", func(r row) int { return r.LateMin }),
		newIntegerColumn("Early minutes", func(r row) int { return r.EarlyMin }),
		newIntegerColumn("Overtime minutes", func(r row) int { return r.OvertimeMin }),
		newIntegerColumn("Approved overtime minutes", func(r row) int { return r.ApprovedOvertimeMin }),
	}
	for _, name := range leaveTypeNames {
		columns = append(columns, newHalfDayColumn("Leave: "+name, func(r row) float64 { return getLeaveDays(r, name) }))
	}
	return columns, nil
}

func getLeaveDays(row api.AttendanceReportRow, leaveTypeName string) float64 {
	index := slices.IndexFunc(row.LeaveByType, func(leave api.ReportLeave) bool { return leave.LeaveTypeName == leaveTypeName })
	if index < 0 {
		return 0
	}
	return row.LeaveByType[index].Days
}
