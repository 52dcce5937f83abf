package leave_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestBalanceAndAttendanceAgreeAfterAScheduleChange(t *testing.T) {
	server := servertest.NewServer(t)
	addHoliday := func(office *servertest.Office, values object) {
		values["name"] = "Founders' Day"
		office.Admin.Post("/holidays", values).RequireStatus(http.StatusCreated)
	}

	for _, testCase := range []struct {
		name         string
		applyChange  func(office *servertest.Office)
		expectedDays float64
	}{
		{"a new holiday", func(office *servertest.Office) {
			addHoliday(office, object{"siteId": office.SiteID, "date": "2027-03-09"})
		}, 4},
		{"a holiday at another site", func(office *servertest.Office) {
			addHoliday(office, object{"siteId": office.CreateSite(), "date": "2027-03-09"})
		}, 5},
		{"a shift that works Saturdays", func(office *servertest.Office) {
			office.AssignShift(office.Host, office.CreateShift(object{"weekOff": []int{0}}))
		}, 6},
		{"a deactivation", func(office *servertest.Office) {
			office.ExecuteSQL("INSERT INTO inactive_periods VALUES (?, '[2027-03-10,)')", office.Host.PersonID)
		}, 2},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			office := server.CreateOffice()
			createApprovedLeave(office, "03-08", "03-14")

			testCase.applyChange(office)

			totals := servertest.DecodeBody[api.AttendanceTotals](office.Host.Get("/attendance-totals?from=2027-03-01&to=2027-03-31"))
			assert.Equal(t, testCase.expectedDays, totals.LeaveDays)
			assert.Equal(t, testCase.expectedDays, getBalance(office, 2027).ApprovedDays)
		})
	}
}

func TestContextHasTheBalance(t *testing.T) {
	office := servertest.NewOffice(t)
	request := office.RequestLeave(office.Host, "03-08", "03-10")

	result := servertest.DecodeBody[api.LeaveContext](office.HR.Get("/leave-requests/" + request.ID.String() + "/context"))

	assert.Equal(t, 17.0, result.Years[0].Balance.RemainingDays)
}

func TestContextListsTheColleaguesWhoAreAway(t *testing.T) {
	office := servertest.NewOffice(t)
	request := office.RequestLeave(office.Host, "03-08", "03-10")
	office.RequestLeave(office.CreateEmployee(api.RoleHost, "Overlapping"), "03-10", "03-12")
	office.RequestLeave(office.CreateEmployee(api.RoleHost, "Later"), "03-11", "03-12")
	office.RequestLeave(office.CreateEmployee(api.RoleHost, "Elsewhere", object{"site_id": office.CreateSite()}), "03-08", "03-10")

	result := servertest.DecodeBody[api.LeaveContext](office.HR.Get("/leave-requests/" + request.ID.String() + "/context"))

	require.Equal(t, 1, result.OthersAwayCount)
	assert.Equal(t, "Overlapping", result.OthersAway[0].PersonName)
}
