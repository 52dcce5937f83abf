package reports

import (
	"cmp"
	"fmt"
	"time"

	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/sitetime"
)

// Visitors lists visits by their check-in, or else their expected time, newest first.
var Visitors = Report[api.VisitorReportRow]{
	Kind:        api.ReportKindVisitors,
	Title:       "Visitor log",
	findRows:    findVisits,
	summarise:   summariseVisits,
	listColumns: listVisitColumns,
}

const visitDurationColumn = "floor(extract(epoch FROM check_out_at - check_in_at) / 60)::bigint AS duration_min"

var (
	visitTable = historyTable{name: "visitors", timeColumn: "coalesce(check_in_at, expected_at)", condition: "true"}

	checkedInVisits = measure{key: "checkedIn", label: "Checked in", aggregate: buildCount("state IN ('onSite', 'checkedOut')"), tone: api.ReportToneSuccess}
	expectedVisits  = measure{key: "expected", label: "Expected", aggregate: buildCount("state = 'expected'"), tone: api.ReportToneInfo}
	noShowVisits    = measure{key: "noShow", label: "No-shows", aggregate: buildCount("state = 'noShow'"), tone: api.ReportToneAccent}
	deniedVisits    = measure{key: "denied", label: "Denied", aggregate: buildCount("state = 'denied'"), tone: api.ReportToneDanger}

	visitSummary = summaryDefinition{
		chartSubject: "Visits",
		figures: []measure{
			{key: "visits", label: "Visits", aggregate: "count(state)"},
			checkedInVisits, expectedVisits, noShowVisits, deniedVisits,
			{key: "averageDurationMin", label: "Average stay", aggregate: "round(avg(duration_min))", unit: api.ReportUnitMinutes},
		},
		series: []measure{
			checkedInVisits, expectedVisits, noShowVisits, deniedVisits,
			{label: "Cancelled", aggregate: buildCount("state = 'cancelled'"), tone: api.ReportToneNeutral},
		},
	}
)

func findVisits(db *gorm.DB, selection selection, after *sortKey, limit int) ([]keyedRow[api.VisitorReportRow], error) {
	var visits []api.VisitorReportRow
	err := visitTable.queryPage(db, selection, after, limit).
		Select(`id, site_id, full_name, company, phone, email, purpose, state, expected_at, check_in_at, check_out_at,
			(SELECT full_name FROM people WHERE id = host_person_id) AS host_name,` + visitDurationColumn).
		Scan(&visits).Error
	if err != nil {
		return nil, fmt.Errorf("find visits: %w", err)
	}
	rows := make([]keyedRow[api.VisitorReportRow], len(visits))
	for index, visit := range visits {
		site := selection.getSite(visit.SiteID)
		visit.SiteName, visit.ExpectedAt = site.Name, visit.ExpectedAt.In(site.Location)
		visit.CheckInAt = sitetime.ConvertOptional(visit.CheckInAt, site.Location)
		visit.CheckOutAt = sitetime.ConvertOptional(visit.CheckOutAt, site.Location)
		key := sortKey{At: *cmp.Or(visit.CheckInAt, &visit.ExpectedAt), ID: visit.ID}
		rows[index] = keyedRow[api.VisitorReportRow]{key, visit}
	}
	return rows, nil
}

func summariseVisits(db *gorm.DB, selection selection) (api.ReportSummary, error) {
	axis := buildTimeAxis(selection.Filter)
	facts := visitTable.queryFacts(db, selection, axis, "state, "+visitDurationColumn)
	return visitSummary.summarise(db, selection, axis, facts)
}

func listVisitColumns(*gorm.DB, selection) ([]column[api.VisitorReportRow], error) {
	type row = api.VisitorReportRow
	return []column[row]{
		newTextColumn("Name", func(r row) string { return r.FullName }),
		newOptionalTextColumn("Company", func(r row) *string { return r.Company }),
		newOptionalTextColumn("Phone", func(r row) *string { return r.Phone }),
		newOptionalTextColumn("E-mail", func(r row) *string { return r.Email }),
		newTextColumn("Site", func(r row) string { return r.SiteName }),
		newTextColumn("Host", func(r row) string { return r.HostName }),
		newTextColumn("Purpose", func(r row) string { return r.Purpose }),
		newTextColumn("State", func(r row) string { return VisitorStateLabels.Format(r.State) }),
		newTimeColumn("Expected", func(r row) *time.Time { return new(r.ExpectedAt) }),
		newTimeColumn("Checked in", func(r row) *time.Time { return r.CheckInAt }),
		newTimeColumn("Checked out", func(r row) *time.Time { return r.CheckOutAt }),
		newOffsetColumn(func(r row) time.Time { return *cmp.Or(r.CheckInAt, &r.ExpectedAt) }),
		newOptionalIntegerColumn("Minutes on site", func(r row) *int { return r.DurationMin }),
	}, nil
}
