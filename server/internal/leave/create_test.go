package leave_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestRequestBeyondTheQuotaIsRefused(t *testing.T) {
	office := servertest.NewOffice(t)
	setQuota(office, 2)

	refusal := office.PostLeave(office.Host, "03-01", "03-03").RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, "quotaExceeded", refusal.Code)
	assert.Equal(t, "You have 2 days left of the 2027 quota for Annual, and this request needs 3 days.", refusal.Message)
}

func TestWeekendTakesNoQuota(t *testing.T) {
	office := servertest.NewOffice(t)
	setQuota(office, 2)

	request := office.RequestLeave(office.Host, "03-05", "03-08")

	assert.Equal(t, 2.0, request.Days)
	assert.Equal(t, api.ApprovalStatePending, request.State)
}

func TestPersonWithoutAShiftHasNoWeekOff(t *testing.T) {
	office := servertest.NewOffice(t)

	request := office.RequestLeave(office.HR, "03-05", "03-08", object{"personId": office.CreatePerson()})

	assert.Equal(t, 4.0, request.Days)
}

func TestPendingAndApprovedDaysBothUseTheQuota(t *testing.T) {
	office := servertest.NewOffice(t)
	createApprovedLeave(office, "03-02", "03-04")
	office.RequestLeave(office.Host, "03-09", "03-09", object{"halfDay": "firstHalf"})
	office.RequestLeave(office.Host, "03-10", "03-10", object{"leaveTypeId": office.CreateLeaveType("Sick", 10)})

	balance := getBalance(office, 2027)

	assert.Equal(t, []float64{3, 0.5, 16.5}, []float64{balance.ApprovedDays, balance.PendingDays, balance.RemainingDays})
}

func TestLeaveOverNewYearTakesDaysFromEachYear(t *testing.T) {
	office := servertest.NewOffice(t)
	setQuota(office, 2)

	office.RequestLeave(office.Host, "12-30", "", object{"to": "2028-01-04"})

	assert.Equal(t, 2.0, getBalance(office, 2027).PendingDays)
	assert.Equal(t, 2.0, getBalance(office, 2028).PendingDays)
}

func TestOverlappingRequestIsRefusedWhateverItsType(t *testing.T) {
	office := servertest.NewOffice(t)
	createApprovedLeave(office, "03-02", "03-04")

	response := office.PostLeave(office.Host, "03-04", "03-05", object{"leaveTypeId": office.CreateLeaveType("Sick", 10)})

	assert.Equal(t, "You have approved leave for Tue 2 Mar to Thu 4 Mar already.", response.RequireFieldError("to"))
}

func TestTwoHalvesOfOneDateMakeADayOfLeave(t *testing.T) {
	office := servertest.NewOffice(t)

	createApprovedLeave(office, "03-02", "03-02", object{"halfDay": "firstHalf"})
	createApprovedLeave(office, "03-02", "03-02", object{"halfDay": "secondHalf"})

	assert.Equal(t, api.AttendanceStatusLeave, *office.GetDayDetail(office.Host, "03-02").Day.Status)
}

func TestInvalidDatesAreRefused(t *testing.T) {
	office := servertest.NewOffice(t)

	for expectedMessage, overrides := range map[string]object{
		"The last day can't be before the first.":              {"to": "2027-03-01"},
		"Choose at most 366 days.":                             {"to": "2028-03-02"},
		"Choose dates within the next 10 years.":               {"from": "2040-03-01", "to": "2040-03-01"},
		"Leave can't begin before the start date, 1 Jan 2027.": {"from": "2026-12-31"},
		"A half day must start and end on the same date.":      {"halfDay": "firstHalf"},
		"You have no working days on these dates.":             {"from": "2027-03-06", "to": "2027-03-07"},
	} {
		refusal := office.PostLeave(office.Host, "03-02", "03-03", overrides).RequireError(http.StatusUnprocessableEntity)
		assert.Equal(t, expectedMessage, refusal.Message)
	}
}

func TestUserWithoutAPersonCannotAskForLeave(t *testing.T) {
	office := servertest.NewOffice(t)
	unlinked := servertest.Employee{Client: office.CreateUser(api.RoleHost)}

	refusal := office.PostLeave(unlinked, "03-02", "03-02").RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, "noLinkedPerson", refusal.Code)
}

func TestPreviewGivesTheDaysAndTheRefusalWithoutStoringThem(t *testing.T) {
	office := servertest.NewOffice(t)
	setQuota(office, 2)

	preview := servertest.DecodeBody[api.LeavePreview](
		office.Host.Get("/leave-preview?from=2027-03-01&to=2027-03-03&leaveTypeId=" + office.LeaveTypeID.String()))

	assert.Equal(t, 3.0, preview.Days)
	require.NotNil(t, preview.Refusal)
	assert.Contains(t, *preview.Refusal, "You have 2 days left")
	assert.Zero(t, office.CountRows("leave_requests"))
}

func TestLeaveThatHRRecordsForSomeoneElseIsApproved(t *testing.T) {
	office := servertest.NewOffice(t)

	request := office.RequestLeave(office.HR, "02-26", "02-26", object{"personId": office.Host.PersonID})

	assert.Equal(t, "Hannah Okafor", request.Decision.UserName)
	assert.Equal(t, api.AttendanceStatusLeave, *office.GetDayDetail(office.Host, "02-26").Day.Status)
}

func TestLeaveThatHRRecordsForThemselvesStaysPending(t *testing.T) {
	office := servertest.NewOffice(t)

	request := office.RequestLeave(office.HR, "03-02", "03-02", object{"personId": office.HR.PersonID})

	assert.Equal(t, api.ApprovalStatePending, request.State)
}

func TestConcurrentRequestsNeverOverspendTheQuota(t *testing.T) {
	office := servertest.NewOffice(t)
	setQuota(office, 2)

	responses := servertest.RunConcurrently(5, func(index int) servertest.Response {
		date := fmt.Sprint("03-", 15+index)
		return office.PostLeave(office.Host, date, date)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusUnprocessableEntity: 3}, servertest.CountByStatus(responses))
}

func TestConcurrentRequestsNeverOverlap(t *testing.T) {
	office := servertest.NewOffice(t)

	responses := servertest.RunConcurrently(6, func(int) servertest.Response { return office.PostLeave(office.Host, "03-15", "03-16") })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 5}, servertest.CountByStatus(responses))
}
