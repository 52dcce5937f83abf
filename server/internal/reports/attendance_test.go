package reports_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

// getHostRow relies on Priya Nair sorting after Hannah Okafor.
func getHostRow(office *servertest.Office) api.AttendanceReportRow {
	return getReport[api.AttendanceReportRow](office.Admin, "attendance"+firstWeek).Items[1]
}

func approveLeave(office *servertest.Office, fromDate, toDate string, overrides ...object) {
	office.ApproveItems(api.ApprovalKindLeave, office.RequestLeave(office.Host, fromDate, toDate, overrides...).ID)
}

// recordWeek gives the host a late day with approved overtime, a short day, an incomplete day, a day
// of leave and an absence.
func recordWeek(office *servertest.Office) {
	approveLeave(office, "03-04", "03-04")
	office.PostPunches(office.Host, "in 03-01 09:25, out 03-01 18:30, in 03-02 09:00, out 03-02 16:30, in 03-03 09:00")
	overtime := servertest.DecodeBody[api.OvertimeApprovalList](office.HR.Get("/overtime-approvals")).Items[0]
	office.ApproveItems(api.ApprovalKindOvertime, overtime.ID)
	office.SetTime("2027-03-08 08:00:00")
}

func TestAttendanceRowSumsAPersonsDays(t *testing.T) {
	office := servertest.NewOffice(t)
	recordWeek(office)

	row := getHostRow(office)

	assert.Equal(t, api.AttendanceReportRow{
		PersonID: office.Host.PersonID, PersonName: "Priya Nair", EmployeeCode: row.EmployeeCode, SiteName: row.SiteName,
		PresentDays: 2, IncompleteDays: 1, LeaveDays: 1, AbsentDays: 1, WeekOffDays: 2, LateDays: 1,
		WorkedMin: 995, LateMin: 15, EarlyMin: 30, OvertimeMin: 35, ApprovedOvertimeMin: 35,
		LeaveByType: []api.ReportLeave{{LeaveTypeName: "Annual", Days: 1}},
	}, row)
}

func TestPayrollFileHasEachDaysFigures(t *testing.T) {
	office := servertest.NewOffice(t)
	recordWeek(office)

	rows := exportCSV(t, office.HR.Client, "attendance-days"+firstWeek)

	require.Len(t, rows, 14)
	assert.Subset(t, rows[7], map[string]string{
		"Name": "Priya Nair", "Date": "2027-03-01", "Status": "Present", "First in": "2027-03-01 09:25:00",
		"Last out": "2027-03-01 18:30:00", "Worked minutes": "545", "Late minutes": "15", "Overtime approval": "Approved",
	})
	assert.Subset(t, rows[10], map[string]string{"Date": "2027-03-04", "Status": "Leave", "Leave days": "1.0", "Leave type": "Annual"})
}

func TestAbsenceWithHalfADayOfLeaveIsHalfADayAbsent(t *testing.T) {
	office := servertest.NewOffice(t)
	approveLeave(office, "03-02", "03-02", object{"halfDay": "firstHalf"})
	office.SetTime("2027-03-08 08:00:00")

	row := getHostRow(office)

	assert.Equal(t, []float64{4.5, 0.5}, []float64{row.AbsentDays, row.LeaveDays})
}

func TestTwoHalfDaysCountUnderTheirOwnLeaveTypes(t *testing.T) {
	office := servertest.NewOffice(t)
	approveLeave(office, "03-02", "03-02", object{"halfDay": "firstHalf"})
	approveLeave(office, "03-02", "03-02", object{"halfDay": "secondHalf", "leaveTypeId": office.CreateLeaveType("Sick", 10)})

	assert.Equal(t, []api.ReportLeave{{LeaveTypeName: "Annual", Days: 0.5}, {LeaveTypeName: "Sick", Days: 0.5}},
		getHostRow(office).LeaveByType)
}

func TestLeaveCountsOnlyWorkingDaysInsideTheRange(t *testing.T) {
	office := servertest.NewOffice(t)
	approveLeave(office, "03-05", "03-09")

	assert.Equal(t, []api.ReportLeave{{LeaveTypeName: "Annual", Days: 1}}, getHostRow(office).LeaveByType)
}

func TestDeletedLeaveTypeKeepsItsColumnWhereItWasTaken(t *testing.T) {
	office := servertest.NewOffice(t)
	approveLeave(office, "03-02", "03-03")
	office.SetTime("2027-03-20 08:00:00")
	office.Admin.Delete("/leave-types/" + office.LeaveTypeID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, "2.0", exportCSV(t, office.Admin, "attendance"+firstWeek)[1]["Leave: Annual"])
	assert.NotContains(t, exportCSV(t, office.Admin, "attendance?from=2027-03-08&to=2027-03-14")[1], "Leave: Annual")
}

func TestDayThatHasNotEndedIsNotAbsent(t *testing.T) {
	assert.Zero(t, getHostRow(servertest.NewOffice(t)).AbsentDays)
}

func TestOpenItemsAreThoseOfTheSelectedDates(t *testing.T) {
	office := servertest.NewOffice(t)
	office.RequestLeave(office.Host, "03-05", "03-08")
	office.RequestLeave(office.Host, "03-15", "03-15")
	office.PostPunches(office.Host, "in 03-01 09:00, out 03-01 19:00, in 03-02 09:00, in 03-09 09:00, out 03-09 19:00")
	office.Host.Post("/punch-corrections", object{"date": "2027-03-02", "time": "17:00", "direction": "out", "reason": "Forgot"}).
		RequireStatus(http.StatusCreated)

	openItems := getReport[any](office.HR.Client, "attendance"+firstWeek).Summary.OpenItems

	assert.Equal(t, &api.ReportOpenItems{
		IncompleteDayCount: 1, PendingLeaveCount: 1, PendingOvertimeCount: 1, PendingCorrectionCount: 1,
	}, openItems)
}

func TestOpenItemsLeaveOutOtherSites(t *testing.T) {
	office := servertest.NewOffice(t)
	office.RequestLeave(office.Host, "03-05", "03-05")

	openItems := getReport[any](office.CreateOtherSiteHR().Client, "attendance"+firstWeek).Summary.OpenItems

	assert.Zero(t, *openItems)
}

func TestStatusFilterListsTheIncompleteDays(t *testing.T) {
	office := servertest.NewOffice(t)
	recordWeek(office)

	days := getReport[api.AttendanceDayReportRow](office.Admin, "attendance-days"+firstWeek+"&status=incomplete").Items

	require.Len(t, days, 1)
	assert.Equal(t, "2027-03-03", days[0].Date.String())
}

func TestPagesSkipPeopleWithoutADayInTheRange(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for _, name := range []string{"Ana", "Yuri", "Zoe"} {
		org.CreatePerson(object{"full_name": name})
	}
	for range 7 {
		org.CreatePerson(object{"full_name": "Ben", "start_date": "2027-06-01"})
	}

	var names []string
	for _, row := range listAllRows[api.AttendanceReportRow](org.Admin, "attendance"+firstWeek+"&limit=1") {
		names = append(names, row.PersonName)
	}

	assert.Equal(t, []string{"Ana", "Yuri", "Zoe"}, names)
}

func TestDayPagesContinueInsideAPerson(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.InsertPeople(5)

	expectedDays := getReport[api.AttendanceDayReportRow](org.Admin, "attendance-days"+firstWeek).Items

	require.Len(t, expectedDays, 35)
	assert.Equal(t, expectedDays, listAllRows[api.AttendanceDayReportRow](org.Admin, "attendance-days"+firstWeek+"&limit=4"))
}

func TestStatusFilterFindsADayBeyondTheFirstBatchOfPeople(t *testing.T) {
	office := servertest.NewOffice(t)
	office.InsertPeople(40)
	recordWeek(office)

	days := getReport[api.AttendanceDayReportRow](office.Admin, "attendance-days"+firstWeek+"&status=leave").Items

	require.Len(t, days, 1)
	assert.Equal(t, "2027-03-04", days[0].Date.String())
}

func TestMovedPersonsDaysStayAtTheirFormerSite(t *testing.T) {
	office := servertest.NewOffice(t)
	newSiteID := office.CreateSite(object{"name": "Westgate"})
	office.PostPunches(office.Host, "in 03-01 09:00, out 03-01 17:00")
	office.SetTime("2027-03-03 07:00:00")
	office.Admin.Put("/people/"+office.Host.PersonID.String(), object{
		"siteId": newSiteID, "employeeCode": "P1", "fullName": "Priya Nair", "startDate": "2027-01-01", "version": 1,
	}).RequireStatus(http.StatusOK)

	atFormerSite := getReport[api.AttendanceReportRow](office.HR.Client, "attendance"+firstWeek).Items[1]
	atNewSite := getReport[api.AttendanceReportRow](office.Admin, "attendance"+firstWeek+"&siteId="+newSiteID.String()).Items[0]

	assert.Equal(t, []int{480, 0}, []int{atFormerSite.WorkedMin, atNewSite.WorkedMin})
	assert.Equal(t, atFormerSite.SiteName+", Westgate", getHostRow(office).SiteName)
}

func TestSummaryOfTooManyPersonDaysIsRefused(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.InsertPeople(11_000)

	message := org.Admin.Get("/reports/attendance?from=2027-01-01&to=2027-12-31").RequireFieldError("to")

	assert.Equal(t, "Choose at most 363 days for these 11,000 people, or a smaller site.", message)
}
