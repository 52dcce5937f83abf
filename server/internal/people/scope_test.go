package people_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestAnotherOrganisationCannotReachAPerson(t *testing.T) {
	org := servertest.NewOrganisation(t)
	created := createPerson(org, nil)
	other := org.CreateOrganisation()
	path := buildPath(created.ID)

	require.Empty(t, listNames(other.Admin, ""))
	other.Admin.Get(path).RequireStatus(http.StatusNotFound)
	other.Admin.Put(path, buildUpdate(created, object{"siteId": other.SiteID})).RequireStatus(http.StatusNotFound)
	other.Admin.Post(path+"/deactivate", nil).RequireStatus(http.StatusNotFound)
	other.Admin.Post(path+"/reactivate", nil).RequireStatus(http.StatusNotFound)
}

func TestOperatorCannotReachAPersonOfAnotherSite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID := org.CreateSite()
	personID := org.CreatePerson(object{"site_id": siteID})
	org.CreateCard(personID, "770031")
	operator := org.CreateUser(api.RoleOperator)

	require.Empty(t, listNames(operator, "search=770031"))
	require.Empty(t, servertest.DecodeBody[api.PersonSummaryList](operator.Get("/person-summaries")).Items)
	operator.Get("/people?siteId=" + siteID.String()).RequireStatus(http.StatusNotFound)
	operator.Get(buildPath(personID)).RequireStatus(http.StatusNotFound)
}

func TestOperatorSeesNoPresenceAtAnotherSite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID, siteID := org.CreatePerson(), org.CreateSite()
	org.ExecuteSQL("INSERT INTO presence_states (person_id, site_id, inside, last_door_id, last_at) VALUES (?, ?, true, ?, ?)",
		personID, siteID, org.CreateDoor("depot", object{"site_id": siteID}), org.Clock.Now())

	require.Nil(t, getPerson(org.CreateUser(api.RoleOperator), personID).Presence)
}

func TestOperatorLearnsNoShift(t *testing.T) {
	org := servertest.NewOrganisation(t)
	created := createPerson(org, object{"shiftId": org.CreateShift(object{"name": "Days"})})
	operator := org.CreateUser(api.RoleOperator)

	require.NotContains(t, string(operator.Get(buildPath(created.ID)).Body), "shift")
	operator.Get("/people?shiftId=" + created.ShiftID.String()).RequireStatus(http.StatusForbidden)
}

func TestHRLearnsNoCredentialOrAccessGroup(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID := org.CreatePerson(object{"access_group_id": org.CreateAccessGroup(nil)})
	org.CreateCard(personID, "770031")
	hr := org.CreateUser(api.RoleHR)

	found := getPerson(hr, personID)

	require.Nil(t, found.Credentials)
	require.Nil(t, found.AccessGroupName)
	require.Empty(t, listNames(hr, "search=770031"))
	hr.Get("/people?hasAccessGroup=false").RequireStatus(http.StatusForbidden)
	hr.Get("/people?accessGroupId=" + uuid.NewString()).RequireStatus(http.StatusForbidden)
}
