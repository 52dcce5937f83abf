package leave_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestApprovedHalfDayRemovesThatHalfFromTheShift(t *testing.T) {
	office := servertest.NewOffice(t)
	office.PostPunches(office.Host, "in 03-01 13:00, out 03-01 17:00")

	createApprovedLeave(office, "03-01", "03-01", object{"halfDay": "firstHalf"})

	day := office.GetDayDetail(office.Host, "03-01").Day
	assert.Zero(t, day.LateMin)
	assert.Equal(t, 0.5, day.LeaveDays)
}

func TestRejectionReturnsTheDays(t *testing.T) {
	office := servertest.NewOffice(t)
	request := office.RequestLeave(office.Host, "03-02", "03-04")

	office.HR.PostDecision(api.ApprovalKindLeave, api.ApprovalOutcomeRejected, request.ID).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 20.0, getBalance(office, 2027).RemainingDays)
}

func TestConcurrentApprovalsNeverOverspendALoweredQuota(t *testing.T) {
	office := servertest.NewOffice(t)
	var requests []api.LeaveRequest
	for day := 15; day <= 19; day++ {
		requests = append(requests, office.RequestLeave(office.Host, fmt.Sprint("03-", day), fmt.Sprint("03-", day)))
	}
	setQuota(office, 2)

	responses := servertest.RunConcurrently(len(requests), func(index int) servertest.Response {
		return office.HR.PostDecision(api.ApprovalKindLeave, api.ApprovalOutcomeApproved, requests[index].ID)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 2, http.StatusUnprocessableEntity: 3}, servertest.CountByStatus(responses))
	assert.Equal(t, 2.0, getBalance(office, 2027).ApprovedDays)
}

func TestApprovalChecksOverlapAgain(t *testing.T) {
	office := servertest.NewOffice(t)
	createApprovedLeave(office, "03-02", "03-02")
	request := office.RequestLeave(office.Host, "03-03", "03-03")
	office.ExecuteSQL("UPDATE leave_requests SET from_date = '2027-03-02' WHERE id = ?", request.ID)

	response := office.HR.PostDecision(api.ApprovalKindLeave, api.ApprovalOutcomeApproved, request.ID)

	assert.Equal(t, "leaveOverlap", response.RequireError(http.StatusUnprocessableEntity).Code)
}

func TestCancellingLeaveBeforeItStartsReturnsTheDays(t *testing.T) {
	office := servertest.NewOffice(t)
	request := createApprovedLeave(office, "03-02", "03-04")
	office.SetTime("2027-03-01 23:59:00")

	postCancellation(office.Host, request, "").RequireStatus(http.StatusOK)

	assert.Equal(t, 20.0, getBalance(office, 2027).RemainingDays)
}

func TestNobodyCancelsTheirOwnLeaveOnceItHasStarted(t *testing.T) {
	office := servertest.NewOffice(t)
	request := office.RequestLeave(servertest.Employee{Client: office.Admin}, "03-01", "03-04", object{"personId": office.HR.PersonID})

	refusal := postCancellation(office.HR, request, "I came back").RequireError(http.StatusConflict)

	assert.Equal(t, "alreadyInEffect", refusal.Code)
}

func TestCancellingSomeoneElsesLeaveNeedsANote(t *testing.T) {
	office := servertest.NewOffice(t)
	request := createApprovedLeave(office, "02-25", "02-26")

	assert.Equal(t, "Add a note that says why.", postCancellation(office.HR, request, " ").RequireFieldError("note"))
}

func TestCancellingTakenLeaveRecomputesItsDays(t *testing.T) {
	office := servertest.NewOffice(t)
	office.PostPunches(office.Host, "in 02-26 09:00, out 02-26 17:00")
	request := createApprovedLeave(office, "02-25", "02-26")

	postCancellation(office.HR, request, "She worked after all").RequireStatus(http.StatusOK)

	assert.Equal(t, api.AttendanceStatusAbsent, *office.GetDayDetail(office.Host, "02-25").Day.Status)
	assert.False(t, office.GetDayDetail(office.Host, "02-26").Day.HasPunchesDuringLeave)
}

func TestCancelledRequestCannotBeApproved(t *testing.T) {
	office := servertest.NewOffice(t)
	request := office.RequestLeave(office.Host, "03-02", "03-04")
	postCancellation(office.Host, request, "").RequireStatus(http.StatusOK)

	response := office.HR.PostDecision(api.ApprovalKindLeave, api.ApprovalOutcomeApproved, request.ID)

	assert.Equal(t, "Priya Nair's request has already been cancelled.", response.RequireError(http.StatusConflict).Message)
}
