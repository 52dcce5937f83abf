package accesscheck_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

// fixture is a card holder who may open one door on Mondays from 09:00 to 17:00.
type fixture struct {
	*servertest.Organisation
	doorID   uuid.UUID
	personID uuid.UUID
}

func newFixture(t *testing.T, doorOverrides ...object) fixture {
	t.Helper()
	org := servertest.NewOrganisation(t)
	doorID := org.CreateDoor("main", doorOverrides...)
	groupID := org.CreateAccessGroup([]uuid.UUID{doorID}, object{"windows": `[{"day":1,"from":"09:00","to":"17:00"}]`})
	personID := org.CreatePerson(object{"access_group_id": groupID})
	org.CreateCard(personID, "42")
	return fixture{Organisation: org, doorID: doorID, personID: personID}
}

func buildPath(personID, doorID uuid.UUID) string {
	return fmt.Sprintf("/access-check?personId=%s&doorId=%s&", personID, doorID)
}

func (f fixture) checkAccess(query string) api.AccessCheck {
	return servertest.DecodeBody[api.AccessCheck](f.Admin.Get(buildPath(f.personID, f.doorID) + query))
}

func (f fixture) postEntry() {
	f.CreateGateway().PostEvents(f.BuildSwipe("main", "42"))
}

func listDenialReasons(check api.AccessCheck) []api.DenialReason {
	var reasons []api.DenialReason
	for _, rule := range check.Rules {
		if !rule.IsPassed {
			reasons = append(reasons, *rule.DenialReason)
		}
	}
	return reasons
}

func TestGrantStoresNothing(t *testing.T) {
	f := newFixture(t, object{"interlock_group": "airlock"})

	check := f.checkAccess("")

	require.Equal(t, api.AccessResultGranted, check.Result)
	for _, rows := range []string{"door_events", "presence_states", "audit_entries", "door_states WHERE reserved_at IS NOT NULL"} {
		require.Zero(t, f.CountRows(rows), rows)
	}
}

func TestDateAndTimeAreThoseOfTheDoorsSite(t *testing.T) {
	f := newFixture(t)
	f.ExecuteSQL("UPDATE sites SET timezone = 'Asia/Tokyo'")

	require.Empty(t, listDenialReasons(f.checkAccess("date=2027-03-08&time=16:59")))
	require.Equal(t, []api.DenialReason{"outsideHours"}, listDenialReasons(f.checkAccess("date=2027-03-08&time=17:00")))
}

func TestEveryFailingRuleIsListed(t *testing.T) {
	f := newFixture(t)
	f.ExecuteSQL("UPDATE credentials SET status = 'suspended'")
	f.ExecuteSQL("UPDATE people SET active = false")
	f.ExecuteSQL("UPDATE sites SET lockdown_at = ?", f.Clock.Now())

	require.Equal(t, []api.DenialReason{"credentialSuspended", "personInactive", "lockdown"}, listDenialReasons(f.checkAccess("")))
}

func TestPersonWithoutACredentialIsUnknownToTheDoor(t *testing.T) {
	f := newFixture(t)
	f.ExecuteSQL("DELETE FROM credentials")

	check := f.checkAccess("")

	require.Equal(t, api.AccessResultUnknownCredential, check.Result)
	require.Equal(t, []api.DenialReason{"unknownCredential"}, listDenialReasons(check))
}

func TestActiveCredentialIsCheckedBeforeARevokedOne(t *testing.T) {
	f := newFixture(t)
	f.CreateCard(f.personID, "41", object{"status": "revoked", "issued_at": "2026-01-01"})

	require.Equal(t, api.AccessResultGranted, f.checkAccess("").Result)
}

func TestHardAntiPassbackAllowsOnlyAnExitAfterAnEntry(t *testing.T) {
	f := newFixture(t, object{"anti_passback": "hard"})
	f.postEntry()

	require.Equal(t, api.AccessResultDeniedAntipassback, f.checkAccess("direction=in").Result)
	require.Equal(t, api.AccessResultGranted, f.checkAccess("direction=out").Result)
}

func TestOpenInterlockPartnerIsNamed(t *testing.T) {
	f := newFixture(t, object{"interlock_group": "airlock"})
	partnerID := f.CreateDoor("inner", object{"name": "Inner door", "interlock_group": "airlock"})
	f.ExecuteSQL("UPDATE door_states SET sensor_state = 'open' WHERE door_id = ?", partnerID)

	check := f.checkAccess("")

	require.Equal(t, api.AccessResultDeniedInterlock, check.Result)
	require.Equal(t, []api.AccessCheckPartner{{DoorName: "Inner door", IsBlocking: true}}, check.InterlockPartners)
}

func TestDoorOrPersonOutsideTheScopeIsNotFound(t *testing.T) {
	f := newFixture(t)
	atOtherSite := object{"site_id": f.CreateSite()}
	operator := f.CreateUser(api.RoleOperator)

	operator.Get(buildPath(f.personID, f.CreateDoor("depot", atOtherSite))).RequireStatus(http.StatusNotFound)
	operator.Get(buildPath(f.CreatePerson(atOtherSite), f.doorID)).RequireStatus(http.StatusNotFound)
	f.CreateOrganisation().Admin.Get(buildPath(f.personID, f.doorID)).RequireStatus(http.StatusNotFound)
}
