package approvals_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestCountsLeaveOutTheApproversOwnItems(t *testing.T) {
	office := servertest.NewOffice(t)
	createPendingItems(office, office.Host)
	createPendingItems(office, office.HR)

	assert.Equal(t, api.ApprovalCounts{Leave: 1, Overtime: 1, Correction: 1}, getCounts(office.HR))
	assert.Equal(t, api.ApprovalCounts{Leave: 2, Overtime: 2, Correction: 2}, getCounts(servertest.Employee{Client: office.Admin}))
}

func TestPendingItemsAreOldestFirstAndDecisionsLatestFirst(t *testing.T) {
	office := servertest.NewOffice(t)
	for _, name := range []string{"First", "Second", "Third"} {
		createPendingItems(office, office.CreateEmployee(api.RoleHost, name))
	}

	for kind := range listPathsByKind {
		pending := listItems(office.HR, kind, api.ApprovalViewPending)
		require.Equal(t, []string{"First", "Second", "Third"}, listNames(pending), kind)

		office.ApproveItems(kind, pending[0].ID, pending[1].ID, pending[2].ID)

		assert.Equal(t, []string{"Third", "Second", "First"}, listNames(listItems(office.HR, kind, api.ApprovalViewDecided)), kind)
	}
	assert.Zero(t, getCounts(office.HR))
}

func TestDecisionKeepsItsAuthorAndNote(t *testing.T) {
	office := servertest.NewOffice(t)

	for kind, id := range createPendingItems(office, office.Host) {
		office.HR.Post("/approval-decisions", object{"kind": kind, "ids": []string{id}, "outcome": rejected, "note": " Not agreed "}).
			RequireStatus(http.StatusNoContent)

		decided := listItems(office.HR, kind, api.ApprovalViewDecided)[0]
		assert.Equal(t, api.ApprovalStateRejected, decided.State, kind)
		assert.Equal(t, "Hannah Okafor", decided.Decision.UserName, kind)
		assert.Equal(t, "Not agreed", *decided.Decision.Note, kind)
	}
}

func TestNobodyDecidesTheirOwnItem(t *testing.T) {
	office := servertest.NewOffice(t)

	for kind, id := range createPendingItems(office, office.HR) {
		assert.Equal(t, "ownRequest", office.HR.PostDecision(kind, approved, id).RequireError(http.StatusForbidden).Code, kind)
	}
}

func TestUnlinkingALoginDoesNotAllowApprovingItsRequest(t *testing.T) {
	office := servertest.NewOffice(t)
	request := office.RequestLeave(office.HR, "03-02", "03-02")
	office.ExecuteSQL("UPDATE users SET person_id = NULL WHERE id = ?", office.HR.UserID)

	office.HR.PostDecision(api.ApprovalKindLeave, approved, request.ID).RequireStatus(http.StatusForbidden)
}

func TestOneRefusedItemLeavesTheOthersUndecided(t *testing.T) {
	office := servertest.NewOffice(t)
	hostIDs, ownIDs := createPendingItems(office, office.Host), createPendingItems(office, office.HR)

	for kind := range hostIDs {
		office.HR.PostDecision(kind, approved, hostIDs[kind], ownIDs[kind]).RequireStatus(http.StatusForbidden)
	}

	assert.Equal(t, api.ApprovalCounts{Leave: 1, Overtime: 1, Correction: 1}, getCounts(office.HR))
}

func TestOfConcurrentOppositeDecisionsOneStands(t *testing.T) {
	office := servertest.NewOffice(t)

	for kind, id := range createPendingItems(office, office.Host) {
		responses := servertest.RunConcurrently(4, func(index int) servertest.Response {
			return office.HR.PostDecision(kind, []api.ApprovalOutcome{approved, rejected}[index%2], id)
		})

		assert.Equal(t, map[int]int{http.StatusNoContent: 2, http.StatusConflict: 2}, servertest.CountByStatus(responses), kind)
	}
	assert.Equal(t, 3, office.CountRows("audit_entries WHERE action IN ('approved', 'rejected')"))
}

func TestMalformedIDIsNotFound(t *testing.T) {
	office := servertest.NewOffice(t)

	for kind := range listPathsByKind {
		office.HR.PostDecision(kind, approved, "not_an_id").RequireStatus(http.StatusNotFound)
	}
}

func TestRequestNotifiesTheApproversWithoutItsTypeOrReason(t *testing.T) {
	office := servertest.NewOffice(t)
	token := office.RegisterPushDevice(office.HR.Client)
	office.RegisterPushDevice(office.CreateOtherSiteHR().Client)

	office.RequestLeave(office.Host, "03-02", "03-03")
	office.RunJobs()

	pushes := office.Sent.ListPushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, []string{token, "Priya Nair requested leave", "Tue 2 Mar to Wed 3 Mar, 2 days", "approvals?kind=leave"},
		[]string{pushes[0].Token, pushes[0].Title, pushes[0].Body, pushes[0].Path})
}

func TestDecisionNotifiesThePerson(t *testing.T) {
	office := servertest.NewOffice(t)
	office.RegisterPushDevice(office.Host.Client)

	for kind, id := range createPendingItems(office, office.Host) {
		office.ApproveItems(kind, id)
	}
	office.RunJobs()

	var titles []string
	for _, push := range office.Sent.ListPushes() {
		titles = append(titles, push.Title)
	}
	assert.ElementsMatch(t, []string{"Leave approved", "Punch correction approved", "Overtime approved"}, titles)
}

func TestDecisionReachesThePersonsOpenApp(t *testing.T) {
	office := servertest.NewOffice(t)
	request := office.RequestLeave(office.Host, "03-02", "03-03")
	office.Deps.Hub.Flush(t.Context())
	socket := servertest.OpenSocket(t, office.Listen(), office.Host.Token)

	office.ApproveItems(api.ApprovalKindLeave, request.ID)

	assert.NoError(t, socket.WaitForTopic(api.LiveTopicApprovals))
}
