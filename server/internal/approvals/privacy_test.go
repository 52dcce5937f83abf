package approvals_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/servertest"
)

// requireHostIsUnreachable tries, as caller, every operation that names the host or their requests.
func requireHostIsUnreachable(t *testing.T, office *servertest.Office, caller servertest.Employee, ids map[api.ApprovalKind]string) {
	t.Helper()
	person := "?personId=" + office.Host.PersonID.String()
	note := object{"note": "Mistake"}
	for _, response := range []servertest.Response{
		caller.Get("/leave-requests" + person),
		caller.Get("/leave-balances" + person),
		caller.Get("/leave-preview" + person + "&from=2027-03-02&to=2027-03-02&leaveTypeId=" + office.LeaveTypeID.String()),
		caller.Get("/punch-corrections" + person),
		caller.Get("/punch-correction-preview" + person + "&date=2027-02-26&direction=in&time=08:00"),
		office.PostLeave(caller, "03-09", "03-09", object{"personId": office.Host.PersonID}),
		caller.Post("/punch-corrections", object{
			"personId": office.Host.PersonID, "date": "2027-02-26", "direction": "in", "time": "08:00", "reason": "No card",
		}),
		caller.Post("/leave-requests/"+ids[api.ApprovalKindLeave]+"/cancel", note),
		caller.Post("/punch-corrections/"+ids[api.ApprovalKindCorrection]+"/cancel", note),
	} {
		response.RequireStatus(http.StatusNotFound)
	}
	assert.Empty(t, servertest.DecodeBody[itemPage](caller.Get("/leave-requests")).Items)
	assert.Empty(t, servertest.DecodeBody[itemPage](caller.Get("/punch-corrections")).Items)
}

func TestHostReachesNobodyElsesRequests(t *testing.T) {
	office := servertest.NewOffice(t)
	ids := createPendingItems(office, office.Host)

	for _, caller := range []servertest.Employee{office.CreateEmployee(api.RoleHost, "Colleague"), {Client: office.CreateUser(api.RoleHost)}} {
		requireHostIsUnreachable(t, office, caller, ids)
		for _, path := range listPathsByKind {
			caller.Get(path + "?view=pending").RequireStatus(http.StatusForbidden)
			caller.Get(path + "?view=decided").RequireStatus(http.StatusForbidden)
		}
	}
}

func TestApproverReachesNoPendingItemOfAnotherSiteOrOrganisation(t *testing.T) {
	office := servertest.NewOffice(t)
	ids := createPendingItems(office, office.Host)

	for _, caller := range []servertest.Employee{office.CreateOtherSiteHR(), {Client: office.CreateOrganisation().Admin}} {
		requireHostIsUnreachable(t, office, caller, ids)
		caller.Get("/leave-requests/" + ids[api.ApprovalKindLeave] + "/context").RequireStatus(http.StatusNotFound)
		caller.Get("/punch-corrections/" + ids[api.ApprovalKindCorrection] + "/effect").RequireStatus(http.StatusNotFound)
		for kind, id := range ids {
			caller.PostDecision(kind, approved, id).RequireStatus(http.StatusNotFound)
			assert.Empty(t, listItems(caller, kind, api.ApprovalViewPending), kind)
		}
		assert.Zero(t, getCounts(caller))
	}
}

func TestApproverReachesNoDecisionOfAnotherSiteOrOrganisation(t *testing.T) {
	office := servertest.NewOffice(t)
	callers := []servertest.Employee{office.CreateOtherSiteHR(), {Client: office.CreateOrganisation().Admin}}

	for kind, id := range createPendingItems(office, office.Host) {
		office.ApproveItems(kind, id)
		cancelPath := listPathsByKind[kind] + "/" + listItems(office.HR, kind, api.ApprovalViewDecided)[0].ID + "/cancel"
		for _, caller := range callers {
			assert.Empty(t, listItems(caller, kind, api.ApprovalViewDecided), kind)
			caller.Post(cancelPath, object{"note": "Mistake"}).RequireStatus(http.StatusNotFound)
		}
	}
}

// readEverything returns operator's answer to every GET operation, asked about the host and today.
func readEverything(office *servertest.Office, operator servertest.Employee) map[string]string {
	personID := office.Host.PersonID.String()
	pathParameters := strings.NewReplacer(":id", personID, ":date", "2027-03-01")
	query := "?from=2027-03-01&to=2027-03-01&siteId=" + office.SiteID.String() + "&personId=" + personID
	bodies := map[string]string{}
	for _, operation := range api.Operations {
		if operation.Method == http.MethodGet {
			bodies[operation.Path] = string(operator.Get(pathParameters.Replace(operation.Path) + query).Body)
		}
	}
	return bodies
}

func TestLeaveChangesNothingThatAnOperatorCanRead(t *testing.T) {
	office := servertest.NewOffice(t)
	operator := office.CreateEmployee(api.RoleOperator, "Sam Reyes")
	office.PostPunches(office.Host, "in 03-01 13:30")
	bodiesBefore := readEverything(office, operator)
	require.Contains(t, bodiesBefore["/late-arrivals"], "Priya Nair")

	office.ApproveItems(api.ApprovalKindLeave, office.RequestLeave(office.Host, "03-01", "03-01", object{"halfDay": "firstHalf"}).ID)
	office.RequestLeave(office.HR, "03-01", "03-02", object{"personId": operator.PersonID})

	assert.Equal(t, bodiesBefore, readEverything(office, operator))
	assert.Zero(t, office.CountRows("notifications WHERE user_id = ?", operator.UserID))
}

func TestLeaveSendsNoLiveTopicToAnOperator(t *testing.T) {
	office := servertest.NewOffice(t)
	operator := office.CreateEmployee(api.RoleOperator, "Sam Reyes")
	office.Deps.Hub.Flush(t.Context())
	socket := servertest.OpenSocket(t, office.Listen(), operator.Token)

	office.CreateLeaveType("Sick", 10)
	office.ApproveItems(api.ApprovalKindLeave, office.RequestLeave(office.Host, "03-01", "03-01").ID)
	office.RequestLeave(office.HR, "03-01", "03-01", object{"personId": operator.PersonID})
	office.Deps.Hub.Publish(t.Context(), live.Update{OrgID: office.ID, Topic: api.LiveTopicAlarms})

	assert.Equal(t, []api.LiveTopic{api.LiveTopicAlarms}, socket.ReadTopicsUntil(t, api.LiveTopicAlarms))
}

func TestApproverWhoBecomesAnOperatorLosesUnseenLeaveNotifications(t *testing.T) {
	office := servertest.NewOffice(t)
	office.RequestLeave(office.Host, "03-02", "03-02")

	office.Admin.Put("/users/"+office.HR.UserID.String(), object{
		"email": office.HR.Email, "role": api.RoleOperator, "siteIds": []any{office.SiteID}, "displayName": "Hannah", "version": 1,
	}).RequireStatus(http.StatusOK)

	session := servertest.DecodeBody[object](office.NewClient("").Post("/auth/login", object{"email": office.HR.Email, "password": servertest.Password}))
	operator := office.NewClient(session["token"].(string))
	assert.Empty(t, servertest.DecodeBody[api.NotificationList](operator.Get("/me/notifications")).Items)
}
