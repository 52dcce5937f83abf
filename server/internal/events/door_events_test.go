package events_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

func createEvent(org *servertest.Organisation, doorID uuid.UUID, overrides ...object) uuid.UUID {
	return org.InsertRow("door_events", object{
		"site_id": org.SiteID, "door_id": doorID, "device_seq": org.CountRows("door_events"), "type": "swipe",
		"at": org.Clock.Now(), "received_at": org.Clock.Now(), "direction": "in", "result": "granted",
	}, overrides...)
}

func listEvents(client servertest.Client, query string) api.DoorEventList {
	return servertest.DecodeBody[api.DoorEventList](client.Get("/door-events?" + query))
}

// collectEventIDs follows nextCursor to the last page.
func collectEventIDs(client servertest.Client, query string) []uuid.UUID {
	var eventIDs []uuid.UUID
	for _, event := range servertest.ListAllItems[api.DoorEvent](client, "/door-events?"+query) {
		eventIDs = append(eventIDs, event.ID)
	}
	return eventIDs
}

func TestDoorEventFilters(t *testing.T) {
	org := servertest.NewOrganisation(t)
	tokyoSiteID := org.CreateSite(object{"timezone": "Asia/Tokyo"})
	frontDoorID, labDoorID := org.CreateDoor("front"), org.CreateDoor("lab")
	personID := org.CreatePerson()

	org.SetTime("2027-02-28 23:59:59")
	yesterday := createEvent(org, frontDoorID, object{"person_id": personID})
	todayInTokyo := createEvent(org, org.CreateDoor("tokyo", object{"site_id": tokyoSiteID}), object{"site_id": tokyoSiteID})
	org.SetTime("2027-03-01 00:00:00")
	restricted := createEvent(org, labDoorID, object{"person_id": personID, "result": "deniedRestricted"})
	unknown := createEvent(org, frontDoorID, object{"result": "unknownCredential"})
	createEvent(org, frontDoorID, object{"type": "doorOpened", "result": nil})

	for _, testCase := range []struct {
		name        string
		query       string
		expectedIDs []uuid.UUID
	}{
		{"none gives every swipe, newest first", "", []uuid.UUID{unknown, restricted, todayInTokyo, yesterday}},
		{"site", "siteId=" + tokyoSiteID.String(), []uuid.UUID{todayInTokyo}},
		{"door", "doorId=" + frontDoorID.String(), []uuid.UUID{unknown, yesterday}},
		{"person", "personId=" + personID.String(), []uuid.UUID{restricted, yesterday}},
		{"one result", "result=deniedRestricted", []uuid.UUID{restricted}},
		{"several results", "result=granted&result=unknownCredential", []uuid.UUID{unknown, todayInTokyo, yesterday}},
		{"a repeated result", "result=deniedRestricted&result=deniedRestricted", []uuid.UUID{restricted}},
		{"first date, in each site's zone", "from=2027-03-01", []uuid.UUID{unknown, restricted, todayInTokyo}},
		{"last date, in each site's zone", "to=2027-02-28", []uuid.UUID{yesterday}},
		{"until is inclusive", "until=2027-02-28T23:59:59-06:00", []uuid.UUID{todayInTokyo, yesterday}},
		{"person, door and result", fmt.Sprintf("personId=%s&doorId=%s&result=granted", personID, frontDoorID), []uuid.UUID{yesterday}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedIDs, collectEventIDs(org.Admin, testCase.query))
			assert.Equal(t, testCase.expectedIDs, collectEventIDs(org.Admin, testCase.query+"&limit=1"))
		})
	}

	t.Run("reversed dates are refused", func(*testing.T) {
		org.Admin.Get("/door-events?from=2027-03-02&to=2027-03-01").RequireFieldError("to")
	})

	t.Run("an unknown result is refused", func(*testing.T) {
		org.Admin.Get("/door-events?result=maybe").RequireFieldError("result[0]")
	})
}

func TestDoorEventFields(t *testing.T) {
	server := servertest.NewServer(t)

	t.Run("a denial has its names, reason and site time", func(t *testing.T) {
		org := server.CreateOrganisation()
		createEvent(org, org.CreateDoor("R1", object{"name": "Server room"}), object{
			"person_id": org.CreatePerson(object{"full_name": "Tomás Ortega"}),
			"result":    "deniedRestricted", "denial_reason": "outsideHours",
		})

		event := listEvents(org.Admin, "").Items[0]

		assert.Equal(t, "Server room", event.DoorName)
		assert.Equal(t, new("Tomás Ortega"), event.PersonName)
		assert.Equal(t, new(api.DenialReasonOutsideHours), event.DenialReason)
		assert.Equal(t, "2027-03-01T10:00:00-06:00", event.At.Format(time.RFC3339))
	})

	t.Run("only an admin gets an unknown card's number", func(t *testing.T) {
		org := server.CreateOrganisation()
		createEvent(org, org.CreateDoor("R1"), object{"result": "unknownCredential", "credential_value": "0042"})

		assert.Equal(t, new("0042"), listEvents(org.Admin, "").Items[0].CredentialValue)
		assert.Nil(t, listEvents(org.CreateUser(api.RoleOperator), "").Items[0].CredentialValue)
		assert.Nil(t, listEvents(org.CreateUser(api.RoleHR), "").Items[0].CredentialValue)
	})

	t.Run("a person from another site is only named", func(t *testing.T) {
		org := server.CreateOrganisation()
		personID := org.CreatePerson(object{"site_id": org.CreateSite(), "full_name": "Mei Kato"})
		createEvent(org, org.CreateDoor("R1"), object{"person_id": personID})

		event := listEvents(org.CreateUser(api.RoleOperator), "").Items[0]

		assert.Equal(t, new("Mei Kato"), event.PersonName)
		assert.Nil(t, event.EmployeeCode)
		assert.Nil(t, event.PersonSiteID)
	})
}

func TestDoorEventScope(t *testing.T) {
	org := servertest.NewOrganisation(t)
	otherSiteID := org.CreateSite()
	doorID, otherSiteDoorID := org.CreateDoor("R1"), org.CreateDoor("R2", object{"site_id": otherSiteID})
	hostPersonID, colleagueID := org.CreatePerson(), org.CreatePerson()
	host := org.CreateUser(api.RoleHost, object{"person_id": hostPersonID})
	ownPunch := createEvent(org, doorID, object{"person_id": hostPersonID, "is_punch": true})
	createEvent(org, doorID, object{"person_id": hostPersonID, "result": "deniedRestricted"})
	colleaguePunch := createEvent(org, doorID, object{"person_id": colleagueID, "is_punch": true})
	createEvent(org, otherSiteDoorID, object{"person_id": colleagueID, "site_id": otherSiteID})

	t.Run("a host gets only their own punches", func(t *testing.T) {
		assert.Equal(t, []uuid.UUID{ownPunch}, collectEventIDs(host, ""))
	})

	t.Run("a host cannot ask for a colleague", func(t *testing.T) {
		assert.Equal(t, http.StatusNotFound, host.Get("/door-events?personId="+colleagueID.String()).Status)
	})

	t.Run("a host with no person gets nothing", func(t *testing.T) {
		assert.Empty(t, collectEventIDs(org.CreateUser(api.RoleHost), ""))
	})

	t.Run("an operator gets nothing from another site", func(t *testing.T) {
		operator := org.CreateUser(api.RoleOperator)

		assert.Equal(t, []uuid.UUID{colleaguePunch}, collectEventIDs(operator, "personId="+colleagueID.String()))
		assert.Equal(t, http.StatusNotFound, operator.Get("/door-events?siteId="+otherSiteID.String()).Status)
		assert.Equal(t, http.StatusNotFound, operator.Get("/door-events?doorId="+otherSiteDoorID.String()).Status)
	})

	t.Run("another organisation gets nothing", func(t *testing.T) {
		otherAdmin := org.CreateOrganisation().Admin

		assert.Empty(t, collectEventIDs(otherAdmin, ""))
		assert.Equal(t, http.StatusNotFound, otherAdmin.Get("/door-events?doorId="+doorID.String()).Status)
		assert.Equal(t, http.StatusNotFound, otherAdmin.Get("/door-events?personId="+colleagueID.String()).Status)
	})
}
