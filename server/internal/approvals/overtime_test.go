package approvals_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

// newOfficeWithOvertime gives the host 35 minutes of overtime on 1 March, and returns their ID.
func newOfficeWithOvertime(t *testing.T) (*servertest.Office, string) {
	office := servertest.NewOffice(t)
	office.PostPunches(office.Host, "in 03-01 09:25, out 03-01 18:30")
	return office, listOvertime(office, api.ApprovalViewPending)[0].ID
}

func listOvertime(office *servertest.Office, view api.ApprovalView) []api.OvertimeApproval {
	return servertest.DecodeBody[api.OvertimeApprovalList](office.HR.Get("/overtime-approvals?view=" + string(view))).Items
}

func cancelDecision(office *servertest.Office, decision api.OvertimeApproval) servertest.Response {
	return office.HR.Post("/overtime-approvals/"+decision.ID+"/cancel", object{"note": "Wrong person"})
}

func TestApprovalMakesTheMinutesPayable(t *testing.T) {
	office, id := newOfficeWithOvertime(t)

	office.ApproveItems(api.ApprovalKindOvertime, id)

	assert.Equal(t, 35, office.GetDayDetail(office.Host, "03-01").Day.ApprovedOvertimeMin)
}

func TestRejectedOvertimeKeepsItsMinutesUnpaid(t *testing.T) {
	office, id := newOfficeWithOvertime(t)

	office.HR.PostDecision(api.ApprovalKindOvertime, rejected, id).RequireStatus(http.StatusNoContent)

	day := office.GetDayDetail(office.Host, "03-01").Day
	assert.Equal(t, []int{35, 0}, []int{day.OvertimeMin, day.ApprovedOvertimeMin})
}

func TestDecisionOnMinutesThatHaveChangedIsRefused(t *testing.T) {
	office, id := newOfficeWithOvertime(t)
	office.PostPunches(office.Host, "in 03-01 08:55")

	refusal := office.HR.PostDecision(api.ApprovalKindOvertime, approved, id).RequireError(http.StatusConflict)

	assert.Equal(t, "Priya Nair's overtime on Mon 1 Mar has changed from 35m to 1h 5m. Review it again.", refusal.Message)
}

func TestDecisionOnOvertimeThatHasGoneIsRefused(t *testing.T) {
	office, id := newOfficeWithOvertime(t)
	office.PostPunches(office.Host, "in 03-01 18:45")

	refusal := office.HR.PostDecision(api.ApprovalKindOvertime, approved, id).RequireError(http.StatusConflict)

	assert.Equal(t, "overtimeChanged", refusal.Code)
}

func TestChangedMinutesSupersedeADecision(t *testing.T) {
	office, id := newOfficeWithOvertime(t)
	office.ApproveItems(api.ApprovalKindOvertime, id)

	office.PostPunches(office.Host, "in 03-01 08:55")

	assert.Equal(t, 65, listOvertime(office, api.ApprovalViewPending)[0].OvertimeMin)
	assert.True(t, *listOvertime(office, api.ApprovalViewDecided)[0].IsSuperseded)
}

func TestCancellingADecisionMakesTheOvertimePendingAgain(t *testing.T) {
	office, id := newOfficeWithOvertime(t)
	office.ApproveItems(api.ApprovalKindOvertime, id)

	cancelDecision(office, listOvertime(office, api.ApprovalViewDecided)[0]).RequireStatus(http.StatusNoContent)

	assert.Zero(t, office.GetDayDetail(office.Host, "03-01").Day.ApprovedOvertimeMin)
	assert.Equal(t, 1, getCounts(office.HR).Overtime)
}

func TestOnlyTheLatestDecisionCanBeCancelled(t *testing.T) {
	office, id := newOfficeWithOvertime(t)
	office.ApproveItems(api.ApprovalKindOvertime, id)
	cancelDecision(office, listOvertime(office, api.ApprovalViewDecided)[0]).RequireStatus(http.StatusNoContent)
	office.ApproveItems(api.ApprovalKindOvertime, id)
	decisions := listOvertime(office, api.ApprovalViewDecided)
	require.Len(t, decisions, 2)

	cancelDecision(office, decisions[1]).RequireStatus(http.StatusConflict)

	assert.True(t, decisions[0].CanCancel)
}
