package people_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func updatePerson(org *servertest.Organisation, current api.Person, overrides object) api.Person {
	return servertest.DecodeBody[api.Person](org.Admin.Put(buildPath(current.ID), buildUpdate(current, overrides)))
}

func TestRenamedPersonIsFoundByTheNewName(t *testing.T) {
	org := servertest.NewOrganisation(t)

	updatePerson(org, createPerson(org, nil), object{"fullName": "Mei Ortega"})

	require.Equal(t, []string{"Mei Ortega"}, listNames(org.Admin, "search=ortega"))
}

func TestEditClearsOmittedDetails(t *testing.T) {
	org := servertest.NewOrganisation(t)
	created := createPerson(org, object{"email": "mei@example.com", "accessGroupId": org.CreateAccessGroup(nil)})

	updated := updatePerson(org, created, nil)

	require.Nil(t, updated.Email)
	require.Nil(t, updated.AccessGroupID)
}

func TestOnlyOneOfConcurrentEditsIsSaved(t *testing.T) {
	org := servertest.NewOrganisation(t)
	created := createPerson(org, nil)

	responses := servertest.RunConcurrently(5, func(int) servertest.Response {
		return org.Admin.Put(buildPath(created.ID), buildUpdate(created, object{"fullName": "Mei Ortega"}))
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, servertest.CountByStatus(responses))
}

func TestEditRefusesAnotherPersonsCode(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreatePerson(object{"employee_code": "007"})
	created := createPerson(org, nil)

	org.Admin.Put(buildPath(created.ID), buildUpdate(created, object{"employeeCode": "007"})).RequireFieldError("employeeCode")
}

func TestEditWithoutShiftChangeKeepsTheShift(t *testing.T) {
	org := servertest.NewOrganisation(t)
	created := createPerson(org, object{"shiftId": org.CreateShift(object{"name": "Days"})})

	require.Equal(t, new("Days"), updatePerson(org, created, nil).ShiftName)
}

func TestShiftChangeLeavesEarlierDays(t *testing.T) {
	org := servertest.NewOrganisation(t)
	created := createPerson(org, object{"shiftId": org.CreateShift(object{"name": "Days"})})
	org.SetTime("2027-03-08 10:00:00")

	updated := updatePerson(org, created, object{"shiftChange": object{"shiftId": org.CreateShift(object{"name": "Nights"})}})

	require.Equal(t, new("Nights"), updated.ShiftName)
	require.Equal(t, 1, org.CountRows("shift_assignments WHERE shift_id = ? AND dates @> date '2027-03-07'", created.ShiftID))
}

func TestEditMovesAPersonToAnotherSite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID := org.CreateSite(object{"name": "Depot", "timezone": "Europe/Berlin"})

	require.Equal(t, "Depot", updatePerson(org, createPerson(org, nil), object{"siteId": siteID}).SiteName)
}

func TestEditDoesNotReactivate(t *testing.T) {
	org := servertest.NewOrganisation(t)
	created := createPerson(org, nil)
	org.Admin.Post(buildPath(created.ID)+"/deactivate", nil).RequireStatus(http.StatusOK)

	require.False(t, updatePerson(org, created, nil).Active)
}

func TestInactivePeriodRunsFromDeactivationToReactivation(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := buildPath(org.CreatePerson())

	org.Admin.Post(path+"/deactivate", nil).RequireStatus(http.StatusOK)
	org.SetTime("2027-03-05 23:30:00")
	org.Admin.Post(path+"/reactivate", nil).RequireStatus(http.StatusOK)

	require.Equal(t, 1, org.CountRows("inactive_periods WHERE dates = '[2027-03-01,2027-03-05)'"))
}

func TestReactivationOnTheSameDayLeavesNoInactivePeriod(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := buildPath(org.CreatePerson())

	org.Admin.Post(path+"/deactivate", nil).RequireStatus(http.StatusOK)
	org.Admin.Post(path+"/reactivate", nil).RequireStatus(http.StatusOK)

	require.Zero(t, org.CountRows("inactive_periods"))
}

func TestRepeatedDeactivationChangesNothing(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := buildPath(org.CreatePerson())

	org.Admin.Post(path+"/deactivate", nil).RequireStatus(http.StatusOK)
	org.Admin.Post(path+"/deactivate", nil).RequireStatus(http.StatusOK)

	require.Equal(t, 1, org.CountRows("audit_entries WHERE action = 'deactivated'"))
}

func TestPersonOfADeletedSiteCannotBeReactivated(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID := org.CreateSite(object{"name": "Depot", "deleted_at": org.Clock.Now()})
	personID := org.CreatePerson(object{"site_id": siteID, "active": false})

	refusal := org.Admin.Post(buildPath(personID)+"/reactivate", nil).RequireError(http.StatusUnprocessableEntity)

	require.Contains(t, refusal.Message, "Depot was deleted")
}
