package reports

import (
	"fmt"
	"slices"

	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/wording"
)

// maxSummedDayCount bounds people times dates, so that a summary ends within a request's deadline.
const maxSummedDayCount = 4_000_000

// parallelSummarySettings lets PostgreSQL divide a few thousand people between its workers. By default
// it judges the work by the size of the people table, although each row is joined to every date.
// The workers' hash tables are in shared memory, and work_mem keeps them within a container's 64 MB.
const parallelSummarySettings = "SET LOCAL min_parallel_table_scan_size = '256kB'; SET LOCAL work_mem = '4MB'"

var (
	presentDays    = measure{key: "presentDays", label: "Present", aggregate: buildSum("present_days"), tone: api.ReportToneSuccess}
	absentDays     = measure{key: "absentDays", label: "Absent", aggregate: buildSum("absent_days"), tone: api.ReportToneDanger}
	leaveDays      = measure{key: "leaveDays", label: "Leave", aggregate: buildSum("leave_days"), tone: api.ReportToneViolet}
	incompleteDays = measure{label: "Incomplete", aggregate: buildSum("incomplete_days"), tone: api.ReportToneInfo}

	attendanceSummary = summaryDefinition{
		chartSubject: "Attendance",
		figures: []measure{
			presentDays,
			{key: "lateDays", label: "Late", aggregate: buildSum("late_days"), tone: api.ReportToneAccent},
			absentDays,
			leaveDays,
			{key: "workedMin", label: "Worked", aggregate: buildSum("worked_min"), unit: api.ReportUnitMinutes},
			{key: "lateAndEarlyMin", label: "Late or left early", aggregate: buildSum("late_min + early_min"), unit: api.ReportUnitMinutes},
			{key: "overtimeMin", label: "Overtime", aggregate: buildSum("overtime_min"), unit: api.ReportUnitMinutes},
			{key: "approvedOvertimeMin", label: "Approved overtime", aggregate: buildSum("approved_overtime_min"), unit: api.ReportUnitMinutes},
		},
		series: []measure{presentDays, incompleteDays, leaveDays, absentDays},
	}
)

func summariseAttendance(db *gorm.DB, selection selection) (api.ReportSummary, error) {
	if err := checkSummarySize(db, selection); err != nil {
		return api.ReportSummary{}, err
	}
	if err := db.Exec(parallelSummarySettings).Error; err != nil {
		return api.ReportSummary{}, fmt.Errorf("enable parallel summary: %w", err)
	}
	axis := buildDateAxis(selection.Filter)
	facts := queryAttendanceFigures(db, selection).Group("site_id, date").
		Select("site_id, width_bucket(date, ?::date[]) - 1 AS bar_index,"+attendanceTotalColumns, database.NewArray(axis.listStartDates()))
	summary, err := attendanceSummary.summarise(db, selection, axis, facts)
	if err != nil {
		return summary, err
	}
	if summary.OpenItems, err = countPendingApprovals(db, selection); err != nil {
		return summary, err
	}
	summary.OpenItems.IncompleteDayCount = countIncompleteDays(summary.Chart)
	return summary, nil
}

func countIncompleteDays(chart api.ReportChart) int {
	seriesIndex := slices.Index(attendanceSummary.series, incompleteDays)
	dayCount := 0
	for _, bar := range chart.Bars {
		dayCount += int(bar.Values[seriesIndex])
	}
	return dayCount
}

func checkSummarySize(db *gorm.DB, selection selection) error {
	var personCount int64
	if err := queryPeople(db, selection).Count(&personCount).Error; err != nil {
		return fmt.Errorf("count people: %w", err)
	}
	if int(personCount)*selection.countDays() <= maxSummedDayCount {
		return nil
	}
	return apperror.NewFieldError("reportTooLarge", "to", fmt.Sprintf("Choose at most %s for these %s people, or a smaller site.",
		wording.FormatCount(maxSummedDayCount/int(personCount), "day", "days"), wording.FormatNumber(int(personCount))))
}

// countPendingApprovals counts a request at the site that its person belonged to on its date.
func countPendingApprovals(db *gorm.DB, selection selection) (*api.ReportOpenItems, error) {
	var openItems api.ReportOpenItems
	err := db.Raw(`
		SELECT * FROM (
			SELECT count(*) AS pending_overtime_count FROM attendance_days
			WHERE site_id = ANY(@siteIDs) AND date >= @from AND date <= @to AND overtime_state = 'pending'
		) days, (
			SELECT count(*) FILTER (WHERE is_leave) AS pending_leave_count,
				count(*) FILTER (WHERE NOT is_leave) AS pending_correction_count
			FROM (
				SELECT true AS is_leave, person_id, greatest(from_date, @from) AS date FROM leave_requests
				WHERE org_id = @orgID AND to_date >= @from AND from_date <= @to AND state = 'pending'
				UNION ALL
				SELECT false, person_id, date FROM punch_corrections
				WHERE org_id = @orgID AND date >= @from AND date <= @to AND state = 'pending'
			) request
			JOIN people ON people.id = request.person_id
			LEFT JOIN past_attendance_settings past ON past.person_id = people.id AND past.dates @> request.date
			WHERE coalesce(past.site_id, people.site_id) = ANY(@siteIDs)
		) requests`, map[string]any{
		"orgID": selection.user.OrgID, "siteIDs": database.NewArray(selection.siteIDs),
		"from": selection.From, "to": selection.To,
	}).Scan(&openItems).Error
	if err != nil {
		return nil, fmt.Errorf("count pending approvals: %w", err)
	}
	return &openItems, nil
}
