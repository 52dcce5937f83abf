package sites_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func buildInput(name string) api.SiteInput {
	return api.SiteInput{Name: name, Lat: 41.88, Lng: -87.63, Version: new(1)}
}

func TestNewSiteTakesTheOrganisationsTimezone(t *testing.T) {
	org := servertest.NewServer(t).CreateOrganisation(servertest.Object{"timezone": "Asia/Kolkata"})

	response := org.Admin.Post("/sites", servertest.Object{"name": " Null Island ", "lat": 0, "lng": 0})

	response.RequireStatus(http.StatusCreated)
	site := servertest.DecodeBody[api.Site](response)
	require.Equal(t, "Null Island", site.Name)
	require.Equal(t, "Asia/Kolkata", site.Timezone)
}

func TestSiteNameIsUniqueWithoutLetterCase(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateSite(servertest.Object{"name": "Depot"})

	org.Admin.Post("/sites", buildInput("DEPOT")).RequireFieldError("name")
}

func TestSiteLimitHoldsUnderConcurrentCreates(t *testing.T) {
	server := servertest.NewServer(t)
	for _, testCase := range []struct {
		edition, deployment string
		expectedSiteCount   int
		expectedMessage     string
	}{
		{"small", "enterprise", 1, "The small edition allows 1 site"},
		{"medium", "enterprise", 5, "The medium edition allows 5 sites"},
		{"large", "clientServer", 1, "A client-server deployment allows 1 site"},
		{"large", "enterprise", 10, ""},
	} {
		org := server.CreateOrganisation(servertest.Object{"edition": testCase.edition, "deployment": testCase.deployment})
		org.Admin.Delete("/sites/" + org.SiteID.String()).RequireStatus(http.StatusNoContent)

		responses := servertest.RunConcurrently(10, func(index int) servertest.Response {
			return org.Admin.Post("/sites", buildInput(fmt.Sprint("Depot ", index)))
		})

		require.Equal(t, testCase.expectedSiteCount, servertest.CountByStatus(responses)[http.StatusCreated], testCase)
		for _, response := range responses {
			if response.Status != http.StatusCreated {
				require.Contains(t, response.RequireError(http.StatusUnprocessableEntity).Message, testCase.expectedMessage)
			}
		}
	}
}

func TestOnlyOneOfConcurrentEditsIsSaved(t *testing.T) {
	org := servertest.NewOrganisation(t)

	responses := servertest.RunConcurrently(5, func(index int) servertest.Response {
		return org.Admin.Put("/sites/"+org.SiteID.String(), buildInput(fmt.Sprint("Depot ", index)))
	})

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 4}, servertest.CountByStatus(responses))
}

func TestEditWithoutVersionIsRefused(t *testing.T) {
	org := servertest.NewOrganisation(t)

	org.Admin.Put("/sites/"+org.SiteID.String(), api.SiteInput{Name: "Depot"}).RequireFieldError("version")
}

func TestEditIsAuditedWithBothNames(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteID := org.CreateSite(servertest.Object{"name": "Depot"})

	org.Admin.Put("/sites/"+siteID.String(), buildInput("Warehouse")).RequireStatus(http.StatusOK)

	require.Equal(t, 1, org.CountRows(
		"audit_entries WHERE entity_id = ? AND before->>'name' = 'Depot' AND after->>'name' = 'Warehouse'", siteID))
}

func TestDeleteNamesWhatUsesTheSite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateDoor("A")
	org.CreateDoor("B")
	org.CreateGateway()
	org.CreatePerson()
	org.CreateUser(api.RoleOperator)

	refusal := org.Admin.Delete("/sites/" + org.SiteID.String()).RequireError(http.StatusConflict)

	require.Contains(t, refusal.Message, "2 doors, 1 gateway, 1 active person and 1 assigned user")
}

func TestDeletedSiteLeavesTheList(t *testing.T) {
	org := servertest.NewOrganisation(t)

	org.Admin.Delete("/sites/" + org.SiteID.String()).RequireStatus(http.StatusNoContent)

	require.Empty(t, servertest.DecodeBody[api.SiteList](org.Admin.Get("/sites")).Items)
}

func TestAdminSeesCountsOfDoorsAndActivePeople(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateDoor("A")
	org.CreatePerson()
	org.CreatePerson(servertest.Object{"active": false})

	site := servertest.DecodeBody[api.Site](org.Admin.Get("/sites/" + org.SiteID.String()))

	require.Equal(t, new(1), site.DoorCount)
	require.Equal(t, new(1), site.PeopleCount)
}

func TestHostListsOwnSitesWithoutCounts(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateSite()

	page := servertest.DecodeBody[api.SiteList](org.CreateUser(api.RoleHost).Get("/sites"))

	require.Len(t, page.Items, 1)
	require.Equal(t, org.SiteID, page.Items[0].ID)
	require.Nil(t, page.Items[0].PeopleCount)
}

func TestSiteOutsideTheScopeIsNotFound(t *testing.T) {
	org := servertest.NewOrganisation(t)
	path := "/sites/" + org.CreateSite().String()
	otherAdmin := org.CreateOrganisation().Admin

	org.CreateUser(api.RoleOperator).Get(path).RequireStatus(http.StatusNotFound)
	otherAdmin.Get(path).RequireStatus(http.StatusNotFound)
	otherAdmin.Put(path, buildInput("Depot")).RequireStatus(http.StatusNotFound)
	otherAdmin.Delete(path).RequireStatus(http.StatusNotFound)
}
