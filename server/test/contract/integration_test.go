package contract_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/servertest"
)

// integration makes the calls that gateways and other systems depend on. It spells out each name and
// uses no generated type, so that a change to openapi.yaml cannot silently break them.
type integration struct {
	*servertest.Organisation
	t                   *testing.T
	sendsOptionalFields bool

	siteID, personID     any
	admin, host, gateway servertest.Client
}

func TestIntegrationCallsKeepTheirFields(t *testing.T) {
	t.Parallel()
	for name, sendsOptionalFields := range map[string]bool{"required fields": false, "every field": true} {
		t.Run(name, func(t *testing.T) {
			i := &integration{Organisation: startServer(t).CreateOrganisation(), t: t, sendsOptionalFields: sendsOptionalFields}

			i.NewClient("").Get("/healthz").RequireStatus(http.StatusOK)
			i.admin = i.signIn(i.Admin.Email)
			i.setUpSite()
			i.addUsers()
			i.postEvents()
			i.requestLeave()
			i.importPeople()
			i.checkInVisitors()
			i.readReports()
			i.lockDownSite()
		})
	}
}

func (i *integration) signIn(email string) servertest.Client {
	session := i.post(i.NewClient(""), "/auth/login", object{"email": email, "password": servertest.Password}, nil)
	i.assertHasFields(session["user"], "id", "orgId", "role", "siteIds")
	return i.NewClient(session["token"].(string))
}

func (i *integration) setUpSite() {
	i.siteID = i.createEntity(i.admin, "/sites", object{"name": "Riverside", "lat": 41.88, "lng": -87.63},
		object{"timezone": "America/Chicago", "countryCode": "US"})["id"]
	door := i.createEntity(i.admin, "/doors",
		object{"siteId": i.siteID, "name": "Lobby", "readerId": "R1", "heldOpenSec": 30, "antiPassback": "hard"},
		object{"interlockGroup": "Airlock", "isPerimeter": true, "driver": "api", "directionMode": "reported"})
	i.createEntity(i.admin, "/doors",
		object{"siteId": i.siteID, "name": "Canteen", "readerId": "CKJX2200417", "heldOpenSec": 30, "antiPassback": "off"},
		object{"driver": "zktecoAdms", "deviceAddress": "127.0.0.1", "directionMode": "alternate"})
	group := i.createEntity(i.admin, "/access-groups",
		object{"name": "Staff", "doorIds": []any{door["id"]}, "windows": []object{{"day": 1, "from": "08:00", "to": "20:00"}}}, nil)
	shift := i.createEntity(i.admin, "/shifts",
		object{"name": "Day", "start": "09:00", "end": "17:00", "graceMin": 10, "overtimeAfterMin": 30, "weekOff": []int{0, 6}}, nil)
	i.personID = i.createEntity(i.admin, "/people", object{"siteId": i.siteID, "employeeCode": "E1", "fullName": "Priya Nair"},
		object{"accessGroupId": group["id"], "shiftId": shift["id"], "startDate": "2027-02-01"})["id"]
	credentialsPath := fmt.Sprintf("/people/%s/credentials", i.personID)
	i.createEntity(i.admin, credentialsPath, object{"kind": "card", "value": "1001"}, nil)
	i.createEntity(i.admin, credentialsPath, object{"kind": "pin"}, nil)
	i.gateway = i.NewClient(i.createEntity(i.admin, "/gateways", object{"siteId": i.siteID, "name": "Main"}, nil)["gatewayKey"].(string))
}

func (i *integration) addUsers() {
	i.createEntity(i.admin, "/users", object{"email": "invited@example.com", "role": "operator", "siteIds": []any{i.siteID}}, nil)
	i.createEntity(i.admin, "/users", object{"email": "unlinked@example.com", "role": "host", "siteIds": []any{i.siteID}}, nil)
	i.post(i.admin, "/users", object{
		"email": "host@example.com", "role": "host", "siteIds": []any{i.siteID}, "personId": i.personID, "password": servertest.Password,
	}, nil)
	i.host = i.signIn("host@example.com")
}

func (i *integration) postEvents() {
	var events []object
	for index, eventType := range []string{"swipe", "doorOpened", "doorClosed", "exitRequest", "fire", "tamper"} {
		events = append(events, i.buildBody(
			object{"readerId": "R1", "deviceSeq": index + 1, "at": "2027-03-01T09:25:00-06:00", "type": eventType}, object{"sequenceEpoch": 1}))
	}
	maps.Copy(events[0], i.buildBody(object{"direction": "in", "credentialKind": "card", "credentialValue": "1001"}, object{"result": "granted"}))

	results := i.post(i.gateway, "/gateway/events", object{"events": events}, nil)["results"].([]any)
	require.Len(i.t, results, len(events))
	i.assertHasFields(results[0], "result")
	for index, result := range results {
		i.assertHasValues(result, object{"deviceSeq": index + 1, "isDuplicate": false, "shouldUnlock": false})
		assert.NotContains(i.t, result, "error")
	}
	i.assertHasFields(i.post(i.gateway, "/gateway/heartbeats", object{}, object{"readers": []object{{"readerId": "R1"}}}), "serverTime", "readers")
}

func (i *integration) requestLeave() {
	leaveType := i.createEntity(i.admin, "/leave-types", object{"name": "Annual", "yearlyQuota": 20}, nil)
	request := i.createEntity(i.host, "/leave-requests",
		object{"leaveTypeId": leaveType["id"], "from": "2027-03-08", "to": "2027-03-09", "reason": "Trip"}, nil)
	i.assertHasValues(request, object{"personId": i.personID, "days": 2, "state": "pending"})
}

func (i *integration) importPeople() {
	form := i.buildBody(object{"kind": "people", "file": "employeeCode,fullName,siteName\nE2,Tom Berg,Riverside\nE2,Noor Haddad,Riverside\n"},
		object{"encoding": "utf-8", "columnMapping": `{"employeeCode": "employeeCode", "fullName": "fullName", "siteName": "siteName"}`})
	job := servertest.DecodeBody[object](sendForm(i.t, i.admin, http.MethodPost, "/imports/preview", form))
	i.assertHasValues(job, object{"kind": "people", "fileName": "upload", "total": 2, "state": "previewed"})

	job = i.post(i.admin, fmt.Sprintf("/imports/%s/commit", job["id"]), object{}, nil)
	i.assertHasValues(job, object{"imported": 1, "skipped": 0, "failed": 1, "state": "committed"})
	i.assertHasFields(job["errors"].([]any)[0], "row", "message")
}

func (i *integration) checkInVisitors() {
	entry := i.createEntity(i.admin, "/block-entries", object{"fullName": "Rex Stone", "reason": "Theft"}, object{"phone": "+13125550100"})
	i.assertHasFields(entry, "addedBy")
	checkIn := func(fullName, phone string) servertest.Response {
		visitor := i.createEntity(i.admin, "/visitors",
			object{"siteId": i.siteID, "fullName": fullName, "hostPersonId": i.personID, "purpose": "Audit", "expectedAt": "2027-03-01T19:00:00-06:00"},
			object{"company": "Northwind", "phone": phone, "email": "visitor@example.com"})
		i.assertHasFields(visitor, "badgeCode", "state")
		return i.admin.Post(fmt.Sprintf("/visitors/%s/check-in", visitor["id"]), i.buildBody(object{"idConfirmed": true}, object{"overrideNote": "Known"}))
	}

	i.assertHasValues(servertest.DecodeBody[object](checkIn("Dana Wu", "+13125550101")), object{"state": "onSite"})
	assert.NotEmpty(i.t, checkIn("Rex Stone", "+13125550100").RequireError(http.StatusUnprocessableEntity).Message)
}

func (i *integration) readReports() {
	dates := object{"from": "2027-03-01", "to": "2027-03-01"}
	days := i.admin.Get("/attendance-days?" + encodeQuery(i.buildBody(dates, object{"personId": i.personID, "siteId": i.siteID})))
	i.assertHasFields(servertest.DecodeBody[object](days), "items", "nextCursor")
	for _, kind := range []string{"attendance", "door-events", "alarms", "visitors"} {
		report := i.admin.Get("/reports/" + kind + "?" + encodeQuery(i.buildBody(dates, object{"siteId": i.siteID, "format": "csv"})))
		if i.sendsOptionalFields {
			assert.Contains(i.t, report.Header.Get("Content-Type"), "text/csv")
		} else {
			i.assertHasFields(servertest.DecodeBody[object](report), "items", "nextCursor")
		}
	}
}

func (i *integration) lockDownSite() {
	path := fmt.Sprintf("/sites/%s/lockdown", i.siteID)
	i.post(i.admin, path, object{"reason": "Intruder"}, nil)
	i.admin.Delete(path).RequireStatus(http.StatusNoContent)
}

func (i *integration) buildBody(required, optional object) object {
	body := maps.Clone(required)
	if i.sendsOptionalFields {
		maps.Copy(body, optional)
	}
	return body
}

func (i *integration) post(client servertest.Client, path string, required, optional object) object {
	i.t.Helper()
	return servertest.DecodeBody[object](client.Post(path, i.buildBody(required, optional)))
}

// createEntity checks that the created entity has each value that was sent, and the client's id if any.
func (i *integration) createEntity(client servertest.Client, path string, required, optional object) object {
	i.t.Helper()
	body := i.buildBody(i.buildBody(required, optional), object{"id": uuid.New()})
	entity := i.post(client, path, body, nil)
	i.assertHasValues(entity, body)
	return entity
}

func (i *integration) assertHasFields(actual any, names ...string) {
	i.t.Helper()
	assert.Subset(i.t, actual, names)
}

func (i *integration) assertHasValues(actual any, expected object) {
	i.t.Helper()
	encoded, err := json.Marshal(expected)
	require.NoError(i.t, err)
	var decoded object
	require.NoError(i.t, json.Unmarshal(encoded, &decoded))
	assert.Subset(i.t, actual, decoded)
}
