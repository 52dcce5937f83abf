package contract_test

import (
	"fmt"
	"maps"
	"net/http"
	"regexp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

var linkTokenPattern = regexp.MustCompile(`\w+$`)

// rowName names a row of a rowSet. A collection's first path segment names its usual row.
type rowName string

// rowSet is every kind of row for one person, at one site, in one organisation.
type rowSet struct {
	*testServer
	// ids holds each row's ID, or the other value by which requests refer to it.
	ids map[rowName]string
	// callers holds a client for each entry of an access list. The host is linked to the person.
	callers map[string]servertest.Client

	org servertest.Organisation
}

func (s *testServer) createRowSet() rowSet {
	return s.createOrganisationRows().withNewSite().withNewPerson()
}

func (s *testServer) createOrganisationRows() rowSet {
	org := s.CreateOrganisation()
	r := rowSet{testServer: s, org: *org, ids: map[rowName]string{"emptySite": org.SiteID.String()}}
	r.callers = map[string]servertest.Client{api.AccessPublic: s.NewClient(""), "admin": org.Admin}

	personWithSharedEmail := object{"site_id": org.CreateSite(object{"name": "Head office"}), "email": buildEmail("example.com")}
	org.CreatePerson(personWithSharedEmail)
	org.CreatePerson(personWithSharedEmail)
	r.sendRequest(org.Admin, http.MethodPut, "/policy", object{"workedTimeMethod": "pairs", "version": 1})
	r.createRow("shifts", "/shifts", object{"name": "Day", "start": "09:00", "end": "17:00", "weekOff": []int{0, 6}})
	r.createRow("unusedShift", "/shifts", object{"name": "Night", "start": "22:00", "end": "06:00"})
	r.createRow("leave-types", "/leave-types", object{"name": "Annual", "yearlyQuota": 20})
	r.createRow("unusedLeaveType", "/leave-types", object{"name": "Study", "yearlyQuota": 5})
	r.ids["access-groups"] = org.CreateAccessGroup(nil).String()
	r.createRow("unusedAccessGroup", "/access-groups", object{"name": "Unused", "doorIds": []any{}, "windows": []any{}})
	for _, fullName := range []string{"Blocked One", "Blocked Two"} {
		r.createRow("block-entries", "/block-entries", object{"fullName": fullName, "reason": "Threatened staff"})
	}
	for _, name := range []rowName{"committedImport", "committedImport", "imports"} {
		preview := sendForm(s.t, org.Admin, http.MethodPost, "/imports/preview", object{"kind": "people", "file": sampleCSV})
		r.ids[name] = servertest.DecodeBody[api.ImportJob](preview).ID.String()
		if name == "committedImport" {
			r.post(org.Admin, "/imports/"+r.ids[name]+"/commit", object{"excludedRows": []int{2}})
		}
	}
	ticket := servertest.DecodeBody[api.WebTicket](org.Admin.Post("/web-tickets", nil)).Ticket
	s.NewClient("").Get("/web/enter?ticket=" + ticket)
	r.post(org.Admin, "/web-tickets", nil)
	r.post(s.NewClient(""), "/auth/login", object{"email": org.Admin.Email, "password": servertest.Password})
	return r
}

// withNewSite adds a site to r's organisation, with an operator and an HR user who have no other.
func (r rowSet) withNewSite() rowSet {
	r.ids, r.callers = maps.Clone(r.ids), maps.Clone(r.callers)
	r.org.SiteID = r.org.CreateSite()
	operator, gateway := r.org.CreateUser(api.RoleOperator), r.org.CreateGateway()
	r.callers["operator"], r.callers["hr"], r.callers[api.AccessGateway] = operator, r.org.CreateUser(api.RoleHR), gateway

	doorID := r.org.CreateDoor("lobby")
	r.ids["sites"], r.ids["doors"] = r.org.SiteID.String(), doorID.String()
	r.ExecuteSQL("INSERT INTO access_group_doors VALUES (?, ?)", r.ids["access-groups"], doorID)
	r.ids["terminalDoor"] = r.org.CreateDoor("terminal", object{"driver": "hikvisionIsapi", "device_address": "127.0.0.1"}).String()
	r.org.CreateDoor("423187757-1", object{"driver": "uhppote", "device_address": "127.0.0.1"})
	r.sendRequest(r.org.Admin, http.MethodPut, "/doors/"+r.ids["terminalDoor"]+"/device-login", object{"username": "admin", "password": "terminal"})
	r.findRow("gateways", "gateways WHERE site_id = ?", r.org.SiteID)
	r.createRow("holidays", "/holidays", object{"siteId": r.org.SiteID, "date": "2027-07-05", "name": "Summer holiday"})

	r.post(gateway, "/gateway/heartbeats", object{"readers": []object{{"readerId": "lobby"}}})
	r.postEvent("2027-03-01 18:50:00", object{"type": "fire"})
	r.findRow("alarms", "alarms WHERE site_id = ?", r.org.SiteID)
	r.createRow("unlock-commands", "/doors/"+r.ids["doors"]+"/unlock", nil)
	r.post(gateway, "/gateway/unlock-commands/claim", object{"driver": "api"})
	r.createRow("pendingUnlock", "/doors/"+r.ids["doors"]+"/unlock", nil)
	r.post(operator, "/sites/"+r.ids["sites"]+"/lockdown", object{"reason": "Intruder"})
	return r
}

// withNewPerson adds a person to r's site. Card numbers repeat in each organisation.
func (r rowSet) withNewPerson() rowSet {
	r.ids, r.callers = maps.Clone(r.ids), maps.Clone(r.callers)
	r.ids["inactivePerson"] = r.org.CreatePerson().String()
	r.post(r.org.Admin, "/people/"+r.ids["inactivePerson"]+"/deactivate", nil)
	r.ids["personWithoutUser"] = r.org.CreatePerson(object{"email": buildEmail("example.com")}).String()
	r.ids["inactiveUser"] = r.org.CreateUser(api.RoleOperator, object{"active": false}).UserID.String()

	cardNumber := fmt.Sprint(1000 + r.CountRows("people WHERE org_id = ?", r.org.ID))
	r.createRow("people", "/people", object{
		"siteId": r.org.SiteID, "employeeCode": cardNumber, "fullName": "Sample Person", "startDate": "2027-02-01",
		"accessGroupId": r.ids["access-groups"], "shiftId": r.ids["shifts"],
	})
	credentialsPath := "/people/" + r.ids["people"] + "/credentials"
	r.createRow("credentials", credentialsPath, object{"kind": "card", "value": cardNumber})
	r.createRow("suspendedCredential", credentialsPath, object{"kind": "biometric", "value": cardNumber})
	r.post(r.org.Admin, "/credentials/"+r.ids["suspendedCredential"]+"/suspend", nil)

	r.addHost()
	r.addAttendance(cardNumber)
	r.addVisitors()
	r.addRollCall()
	r.RunJobs()
	r.findRow("failed-deliveries", "deliveries WHERE org_id = ? AND state = 'failed'", r.org.ID)
	return r
}

func (r rowSet) addHost() {
	host := r.org.CreateUser(api.RoleHost, object{"person_id": r.ids["people"]})
	r.callers["host"], r.ids["users"], r.ids["hostEmail"] = host, host.UserID.String(), host.Email
	r.RegisterPushDevice(host)
	r.sendRequest(host, http.MethodPut, "/me/notification-settings", object{"email": true})
	link := servertest.DecodeBody[api.PasswordLink](r.org.Admin.Post("/users/"+r.ids["users"]+"/password-link", nil))
	r.ids["passwordToken"] = linkTokenPattern.FindString(link.URL)
}

func (r rowSet) addAttendance(cardNumber string) {
	punchTimes := []string{"02-25 09:25", "02-25 18:30", "02-26 09:25", "02-26 18:30", "03-01 09:25"}
	for index, punchTime := range punchTimes {
		r.postEvent("2027-"+punchTime+":00", object{
			"type": "swipe", "direction": []string{"in", "out"}[index%2], "credentialKind": "card", "credentialValue": cardNumber,
		})
	}
	personID, host := r.ids["people"], r.callers["host"]
	r.findRow("punch", "door_events WHERE person_id = ?", personID)
	r.post(r.callers["hr"], "/approval-decisions", object{"kind": "overtime", "outcome": "approved", "ids": []string{personID + "_2027-02-25_65"}})
	r.findRow("overtime-approvals", "overtime_decisions WHERE person_id = ?", personID)
	r.post(host, "/leave-requests", object{"leaveTypeId": r.ids["leave-types"], "from": "2027-03-08", "to": "2027-03-09", "reason": "Trip"})
	r.findRow("leave-requests", "leave_requests WHERE person_id = ?", personID)
	r.post(host, "/punch-corrections", object{"date": "2027-03-01", "time": "17:00", "direction": "out", "reason": "Forgot"})
	r.findRow("punch-corrections", "punch_corrections WHERE person_id = ?", personID)
	r.createRow("approvedLeave", "/leave-requests", object{
		"personId": personID, "leaveTypeId": r.ids["leave-types"], "from": "2027-03-15", "to": "2027-03-15", "reason": "Trip",
	})
	r.createRow("approvedCorrection", "/punch-corrections", object{
		"personId": personID, "date": "2027-02-24", "time": "09:00", "direction": "in", "reason": "Forgot",
	})
}

func (r rowSet) addVisitors() {
	for _, name := range []rowName{"visitorOnSite", "visitors"} {
		visitor := r.createRow(name, "/visitors", object{
			"fullName": "Sample Visitor", "hostPersonId": r.ids["people"], "expectedAt": r.Clock.Now(),
			"email": buildEmail("undeliverable.invalid"),
		})
		r.ids["badgeCode"] = visitor["badgeCode"].(string)
		sendForm(r.t, r.org.Admin, http.MethodPut, "/visitors/"+r.ids[name]+"/photo", object{"file": samplePNG}).RequireStatus(http.StatusOK)
	}
	r.post(r.callers["operator"], "/visitors/"+r.ids["visitorOnSite"]+"/check-in", object{"idConfirmed": true})
	r.findRow("notification", "notifications WHERE user_id = ?", r.ids["users"])
}

func (r rowSet) addRollCall() {
	r.ids["roll-calls"] = uuid.NewString()
	r.sendRequest(r.callers["operator"], http.MethodPut, "/roll-calls/"+r.ids["roll-calls"], object{
		"siteId": r.org.SiteID, "isDrill": true, "startedAt": "2027-03-01T18:55:00-06:00", "endedAt": r.Clock.Now(),
		"marks": []object{{"occupantId": r.ids["people"], "isSafe": true, "atMs": r.Clock.Now().UnixMilli()}},
	})
}

func (r rowSet) postEvent(wallClock string, event object) {
	event["readerId"], event["deviceSeq"], event["at"] = "lobby", 1+r.CountRows("door_events"), servertest.ParseSiteTime(r.t, wallClock)
	r.post(r.callers[api.AccessGateway], "/gateway/events", object{"events": []object{event}})
}

// createRow posts body as the admin, and returns the created entity.
func (r rowSet) createRow(name rowName, path string, body object) object {
	r.t.Helper()
	created := servertest.DecodeBody[object](r.org.Admin.WithHeader("Idempotency-Key", uuid.NewString()).Post(path, body))
	r.ids[name] = created["id"].(string)
	return created
}

// findRow names the newest row of a FROM clause.
func (r rowSet) findRow(name rowName, fromClause string, values ...any) {
	r.t.Helper()
	ids := r.queryStrings(r.t.Context(), "SELECT id FROM "+fromClause+" ORDER BY id DESC", values...)
	require.NotEmpty(r.t, ids, fromClause)
	r.ids[name] = ids[0]
}

func (r rowSet) post(client servertest.Client, path string, body object) {
	r.t.Helper()
	r.sendRequest(client, http.MethodPost, path, body)
}

func (r rowSet) sendRequest(client servertest.Client, method, path string, body object) {
	r.t.Helper()
	response := client.Send(method, path, body)
	require.Less(r.t, response.Status, http.StatusMultipleChoices, "%s %s: %s", method, path, response.Body)
}

// getCaller returns the client for an entry of an access list. Its writes are rolled back.
func (r rowSet) getCaller(access string) servertest.Client {
	return r.callers[access].WithHeader(rollbackHeader, "true")
}

func buildEmail(domain string) string {
	return fmt.Sprintf("user%d@%s", uuid.New().ID(), domain)
}
