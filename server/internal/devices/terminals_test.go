package devices_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

const terminalPassword = "terminal-password"

func putDeviceLogin(client servertest.Client, doorID uuid.UUID, password string) servertest.Response {
	return client.WithHeader("Idempotency-Key", uuid.NewString()).
		Put("/doors/"+doorID.String()+"/device-login", object{"username": "lintel", "password": password})
}

func TestGatewayReceivesTheLatestDevicePassword(t *testing.T) {
	s := newControllerSite(t)
	s.ExecuteSQL("UPDATE doors SET driver = 'hikvisionIsapi'")
	putDeviceLogin(s.Admin, s.doorID, "earlier-password").RequireStatus(http.StatusNoContent)

	putDeviceLogin(s.Admin, s.doorID, terminalPassword).RequireStatus(http.StatusNoContent)

	assert.Equal(t, terminalPassword, s.getSnapshot("").Site.Doors[0].DevicePassword)
}

func TestDevicePasswordIsNeitherStoredNorShownInClear(t *testing.T) {
	s := newControllerSite(t)

	putDeviceLogin(s.Admin, s.doorID, terminalPassword).RequireStatus(http.StatusNoContent)

	assert.Zero(t, s.CountRows("device_logins WHERE position(convert_to(?, 'UTF8') IN password_ciphertext) > 0", terminalPassword))
	assert.Zero(t, s.CountRows("audit_entries AS entry WHERE strpos(entry::text, ?) > 0", terminalPassword))
	assert.Zero(t, s.CountRows("idempotency_keys"))
	assert.NotContains(t, string(s.Admin.Get("/device-health").Body), terminalPassword)
}

func TestDeletingADoorDeletesItsDeviceLogin(t *testing.T) {
	s := newControllerSite(t)
	doorID := s.CreateDoor("lobby", object{"driver": "hikvisionIsapi"})
	putDeviceLogin(s.Admin, doorID, terminalPassword).RequireStatus(http.StatusNoContent)

	s.Admin.Delete("/doors/" + doorID.String()).RequireStatus(http.StatusNoContent)

	assert.Zero(t, s.CountRows("device_logins"))
}

func TestAnotherOrganisationsRowsAreNotFound(t *testing.T) {
	s := newControllerSite(t)
	otherAdmin := s.CreateOrganisation().Admin

	putDeviceLogin(otherAdmin, s.doorID, terminalPassword).RequireStatus(http.StatusNotFound)
	otherAdmin.Get("/people/" + s.personID.String() + "/terminals").RequireStatus(http.StatusNotFound)
}

func TestPersonTerminalsAreThoseOfTheirSiteAndAccessGroup(t *testing.T) {
	s := newControllerSite(t)
	annexTerminal := object{"driver": "hikvisionIsapi", "site_id": s.CreateSite()}
	s.CreateDoor("home", object{"driver": "zktecoAdms"})
	s.CreateDoor("unrelated", annexTerminal)
	personID := s.CreatePerson(object{"access_group_id": s.CreateAccessGroup([]uuid.UUID{s.CreateDoor("allowed", annexTerminal)})})

	terminals := servertest.DecodeBody[api.PersonTerminalList](s.Admin.Get("/people/" + personID.String() + "/terminals"))

	var doorNames []string
	for _, terminal := range terminals.Items {
		doorNames = append(doorNames, terminal.DoorName)
	}
	assert.ElementsMatch(t, []string{"Door home", "Door allowed"}, doorNames)
}

func TestDoorThatItsDeviceCannotServeIsRefused(t *testing.T) {
	s := newControllerSite(t)
	for expectedField, door := range map[string]object{
		"readerId":       {"driver": "uhppote", "readerId": "423187757-5", "deviceAddress": "192.0.2.10", "antiPassback": "off"},
		"deviceAddress":  {"driver": "uhppote", "readerId": "423187757-2", "deviceAddress": "255.255.255.255", "antiPassback": "off"},
		"antiPassback":   {"driver": "zktecoAdms", "readerId": "CKJX1", "deviceAddress": "192.0.2.11", "antiPassback": "hard"},
		"interlockGroup": {"driver": "hikvisionIsapi", "readerId": "lobby", "deviceAddress": "192.0.2.12", "antiPassback": "off", "interlockGroup": "Airlock"},
	} {
		door["siteId"], door["name"], door["heldOpenSec"] = s.SiteID, "New door", 30

		s.Admin.Post("/doors", door).RequireFieldError(expectedField)
	}
}
