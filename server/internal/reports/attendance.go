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

type person struct {
	ID           uuid.UUID
	SearchKey    string
	FullName     string
	EmployeeCode string
}

func queryAttendanceFigures(db *gorm.DB, selection selection) *gorm.DB {
	return db.Table("list_attendance_figures(?, ?, ?, ?) AS days",
		database.NewArray(selection.siteIDs), selection.From, selection.To, selection.readAt)
}

// queryPeople selects everyone who can have a day in the selection.
func queryPeople(db *gorm.DB, selection selection) *gorm.DB {
	siteIDs := database.NewArray(selection.siteIDs)
	return db.Table("people").Where("org_id = ?", selection.user.OrgID).Where(`site_id = ANY(?) OR id IN (
		SELECT person_id FROM past_attendance_settings WHERE site_id = ANY(?) AND upper(dates) > ?)`,
		siteIDs, siteIDs, selection.From)
}

// findPersonTotals sums only the days of the next people by name. Some of them, such as former
// employees, have no day in the selection, so it can take several batches to reach limit.
func findPersonTotals(db *gorm.DB, selection selection, after *sortKey, limit int) ([]keyedRow[api.AttendanceReportRow], error) {
	var rows []keyedRow[api.AttendanceReportRow]
	for batchSize := limit; len(rows) < limit; batchSize = min(2*batchSize, exportBatchSize) {
		query := queryPeople(db, selection).Select("id, search_key, full_name, employee_code")
		if after != nil {
			query = query.Where("(search_key, id) > (?, ?)", after.Name, after.ID)
		}
		var people []person
		if err := query.Order("search_key, id").Limit(batchSize).Scan(&people).Error; err != nil {
			return nil, fmt.Errorf("find people: %w", err)
		}
		batch, err := sumPeople(db, selection, people)
		if err != nil {
			return nil, err
		}
		rows = append(rows, batch...)
		if len(people) < batchSize {
			break
		}
		last := people[len(people)-1]
		after = &sortKey{Name: last.SearchKey, ID: last.ID}
	}
	return rows[:min(limit, len(rows))], nil
}

// sumPeople returns a row for each of people who has a day in the selection.
func sumPeople(db *gorm.DB, selection selection, people []person) ([]keyedRow[api.AttendanceReportRow], error) {
	personIDs := make([]uuid.UUID, len(people))
	for index, person := range people {
		personIDs[index] = person.ID
	}
	var totals []api.AttendanceReportRow
	err := queryAttendanceFigures(db, selection).
		Select(`person_id, (SELECT string_agg(name, ', ' ORDER BY name) FROM sites
			WHERE id = ANY (array_agg(DISTINCT days.site_id))) AS site_name,`+attendanceTotalColumns).
		Where("person_id = ANY(?)", database.NewArray(personIDs)).Group("person_id").Scan(&totals).Error
	if err != nil {
		return nil, fmt.Errorf("sum attendance by person: %w", err)
	}
	leaveByPersonID, err := sumLeaveByType(db, selection, totals)
	if err != nil {
		return nil, err
	}
	totalsByPersonID := make(map[uuid.UUID]api.AttendanceReportRow, len(totals))
	for _, row := range totals {
		totalsByPersonID[row.PersonID] = row
	}

	var rows []keyedRow[api.AttendanceReportRow]
	for _, person := range people {
		if row, found := totalsByPersonID[person.ID]; found {
			row.PersonName, row.EmployeeCode, row.LeaveByType = person.FullName, person.EmployeeCode, leaveByPersonID[person.ID]
			rows = append(rows, keyedRow[api.AttendanceReportRow]{sortKey{Name: person.SearchKey, ID: person.ID}, row})
		}
	}
	return rows, nil
}

// sumLeaveByType groups by name, so a deleted type and its replacement share a column.
func sumLeaveByType(db *gorm.DB, selection selection, totals []api.AttendanceReportRow) (map[uuid.UUID][]api.ReportLeave, error) {
	var personIDs []uuid.UUID
	for _, row := range totals {
		if row.LeaveDays > 0 {
			personIDs = append(personIDs, row.PersonID)
		}
	}
	if len(personIDs) == 0 {
		return nil, nil
	}
	var sums []struct {
		PersonID uuid.UUID
		api.ReportLeave
	}
	err := queryAttendanceFigures(db, selection).
		Select(`days.person_id, leave_types.name AS leave_type_name,
			sum(CASE WHEN half_day IS NULL THEN 1 ELSE 0.5 END) AS days`).
		Joins(`JOIN leave_requests request ON request.person_id = days.person_id AND request.state = 'approved'
			AND date BETWEEN from_date AND to_date AND to_date >= ? AND from_date <= ?`, selection.From, selection.To).
		Joins("JOIN leave_types ON leave_types.id = leave_type_id").
		Where("leave_days > 0 AND days.person_id = ANY(?)", database.NewArray(personIDs)).
		Group("days.person_id, leave_types.name").Order("leave_types.name").Scan(&sums).Error
	if err != nil {
		return nil, fmt.Errorf("sum leave by type: %w", err)
	}
	leaveByPersonID := map[uuid.UUID][]api.ReportLeave{}
	for _, sum := range sums {
		leaveByPersonID[sum.PersonID] = append(leaveByPersonID[sum.PersonID], sum.ReportLeave)
	}
	return leaveByPersonID, nil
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
