package reports_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

// getEveryForm requests a report as JSON, as CSV, as a web page and as that page's CSV.
func getEveryForm(client servertest.Client, kind, query string) map[string]servertest.Response {
	browser := client.OpenWebView()
	return map[string]servertest.Response{
		"JSON":    client.Get("/reports/" + kind + query),
		"CSV":     client.Get("/reports/" + kind + query + "&format=csv"),
		"page":    browser.Get("/web/" + kind + query),
		"web CSV": browser.Get("/web/" + kind + ".csv" + query),
	}
}

// insertHistory gives every report a row at siteID that shows name.
func insertHistory(org *servertest.Organisation, siteID uuid.UUID, name string) {
	personID := org.CreatePerson(object{"site_id": siteID, "full_name": name})
	doorID := org.CreateDoor("door", object{"site_id": siteID, "name": name})
	insertSwipe(org, doorID, "2027-03-01T15:00Z", object{"site_id": siteID, "person_id": personID})
	insertAlarm(org, object{"site_id": siteID, "door_id": doorID, "ack_note": name})
	insertVisit(org, personID, object{"site_id": siteID, "full_name": name})
}

func TestTotalsAgreeInTheGridTheAPITheFilesAndTheWebPage(t *testing.T) {
	office := servertest.NewOffice(t)
	office.PostPunches(office.HR, "in 03-01 08:00, out 03-01 17:30")
	recordWeek(office)

	grid := servertest.DecodeBody[api.AttendanceTotals](office.HR.Get("/attendance-totals" + firstWeek))
	figures := mapFigures(getReport[any](office.HR.Client, "attendance"+firstWeek).Summary.Figures)
	people := listAllRows[map[string]any](office.HR.Client, "attendance"+firstWeek+"&limit=1")
	summaryFile := exportCSV(t, office.HR.Client, "attendance"+firstWeek)
	payrollFile := exportCSV(t, office.HR.Client, "attendance-days"+firstWeek)
	page := office.HR.OpenWebView().Get("/web/attendance" + firstWeek)

	for _, total := range []struct {
		expected, inGrid        float64
		key, header             string
		pageLabel, expectedText string
	}{
		{3, float64(grid.Present), "presentDays", "Present days", "Present", "3"},
		{1, float64(grid.Late), "lateDays", "Late days", "Late", "1"},
		{5, float64(grid.Absent), "absentDays", "Absent days", "Absent", "5"},
		{1, grid.LeaveDays, "leaveDays", "Leave days", "Leave", "1"},
		{1565, float64(grid.WorkedMin), "workedMin", "Worked minutes", "Worked", "26h 5m"},
		{95, float64(grid.OvertimeMin), "overtimeMin", "Overtime minutes", "Overtime", "1h 35m"},
		{35, float64(grid.ApprovedOvertimeMin), "approvedOvertimeMin", "Approved overtime minutes", "Approved overtime", "35m"},
	} {
		assert.Equal(t, total.expected, total.inGrid, "grid %s", total.key)
		assert.Equal(t, total.expected, figures[total.key], "summary %s", total.key)
		assert.Equal(t, total.expected, people[0][total.key].(float64)+people[1][total.key].(float64), "rows %s", total.key)
		assert.Equal(t, total.expected, sumColumn(t, summaryFile, total.header), "summary file %s", total.key)
		if _, isDailyColumn := payrollFile[0][total.header]; isDailyColumn {
			assert.Equal(t, total.expected, sumColumn(t, payrollFile, total.header), "payroll file %s", total.key)
		}
		assert.Equal(t, total.expectedText, page.ListTexts("dd")[slices.Index(page.ListTexts("dt"), total.pageLabel)])
	}
}

func TestEachRoleGetsOnlyItsReportsInEveryForm(t *testing.T) {
	org := servertest.NewOrganisation(t)

	for role, allowedKinds := range map[api.Role][]string{
		api.RoleAdmin:    allKinds,
		api.RoleOperator: {"door-events", "alarms", "visitors"},
		api.RoleHR:       {"attendance", "attendance-days", "door-events", "visitors"},
	} {
		user := org.CreateUser(role)
		for _, kind := range allKinds {
			expectedStatus := http.StatusForbidden
			if slices.Contains(allowedKinds, kind) {
				expectedStatus = http.StatusOK
			}
			for form, response := range getEveryForm(user, kind, firstWeek) {
				assert.Equal(t, expectedStatus, response.Status, "%s %s %s", role, kind, form)
			}
		}
	}
}

func TestHostGetsNoReport(t *testing.T) {
	host := servertest.NewOrganisation(t).CreateUser(api.RoleHost)

	for _, kind := range allKinds {
		host.Get("/reports/" + kind + firstWeek).RequireStatus(http.StatusForbidden)
	}
}

func TestHostGetsNoWebTicket(t *testing.T) {
	host := servertest.NewOrganisation(t).CreateUser(api.RoleHost)

	host.Post("/web-tickets", nil).RequireStatus(http.StatusForbidden)
}

func TestEveryFormHasOnlyTheRowsOfTheUsersSites(t *testing.T) {
	org := servertest.NewOrganisation(t)
	otherOrg := org.CreateOrganisation()
	insertHistory(org, org.SiteID, "In scope")
	insertHistory(org, org.CreateSite(object{"name": "Out of scope"}), "Out of scope")
	insertHistory(otherOrg, otherOrg.SiteID, "Out of scope")
	hr, operator := org.CreateUser(api.RoleHR), org.CreateUser(api.RoleOperator)

	for kind, user := range map[string]servertest.Client{
		"attendance": hr, "attendance-days": hr, "door-events": hr, "alarms": operator, "visitors": operator,
	} {
		for form, response := range getEveryForm(user, kind, firstWeek) {
			assert.Contains(t, string(response.Body), "In scope", "%s %s", kind, form)
			assert.NotContains(t, string(response.Body), "Out of scope", "%s %s", kind, form)
		}
	}
}

func TestSiteOutsideTheScopeIsNotFoundInEveryForm(t *testing.T) {
	org := servertest.NewOrganisation(t)
	hr := org.CreateUser(api.RoleHR)

	for _, siteID := range []uuid.UUID{org.CreateSite(), org.CreateOrganisation().SiteID} {
		for form, response := range getEveryForm(hr, "visitors", firstWeek+"&siteId="+siteID.String()) {
			assert.Equal(t, http.StatusNotFound, response.Status, form)
		}
	}
}

func TestVisitorLogTellsHRNothingOfTheBlocklist(t *testing.T) {
	org := servertest.NewOrganisation(t)
	visitID := insertVisit(org, org.CreatePerson(), object{"state": "denied"})
	insertAlarm(org, object{"type": "blocklistHit", "visitor_id": visitID})

	for form, response := range getEveryForm(org.CreateUser(api.RoleHR), "visitors", firstWeek) {
		assert.Contains(t, string(response.Body), "Omar Aziz", form)
		assert.NotRegexp(t, "blocklist|alarm", strings.ToLower(string(response.Body)), form)
	}
}

func TestNamesStayTextInEveryForm(t *testing.T) {
	const name = "=1+1, \"Bo\" O'Neil\n<img src=x>"
	org := servertest.NewOrganisation(t)
	insertHistory(org, org.CreateSite(object{"name": name}), name)

	for kind, field := range map[string]struct{ key, header string }{
		"attendance":      {"personName", "Name"},
		"attendance-days": {"personName", "Name"},
		"door-events":     {"doorName", "Door"},
		"alarms":          {"ackNote", "Acknowledgement note"},
		"visitors":        {"hostName", "Host"},
	} {
		forms := getEveryForm(org.Admin, kind, firstWeek)

		assert.Equal(t, name, servertest.DecodeBody[reportPage[object]](forms["JSON"]).Items[0][field.key], kind)
		assert.Subset(t, parseCSV(t, forms["CSV"].Body)[0], map[string]string{field.header: "'" + name, "Site": "'" + name}, kind)
		assert.Equal(t, forms["CSV"].Body, forms["web CSV"].Body, kind)
		assert.Contains(t, forms["page"].ListTexts("bdi"), name, kind)
		assert.Empty(t, forms["page"].FindElements("img"), kind)
	}
}
