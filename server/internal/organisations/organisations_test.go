package organisations_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestUsageCountsActivePeopleAgainstTheEdition(t *testing.T) {
	org := servertest.NewServer(t).CreateOrganisation(servertest.Object{"edition": "medium"})
	org.CreatePerson()
	org.CreatePerson(servertest.Object{"active": false})
	org.CreateOrganisation().CreatePerson()

	organisation := servertest.DecodeBody[api.Organisation](org.Admin.Get("/organisation"))

	require.Equal(t, api.EditionUsage{Count: 1, Limit: new(5)}, organisation.SiteUsage)
	require.Equal(t, api.EditionUsage{Count: 1, Limit: new(5000)}, organisation.PeopleUsage)
}

func TestLargeEnterpriseHasNoLimits(t *testing.T) {
	org := servertest.NewOrganisation(t)

	organisation := servertest.DecodeBody[api.Organisation](org.Admin.Get("/organisation"))

	require.Nil(t, organisation.SiteUsage.Limit)
	require.Nil(t, organisation.PeopleUsage.Limit)
}

func TestEditWithAnOutdatedVersionIsAConflict(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.Admin.Put("/organisation", api.OrganisationUpdate{Name: "First", Timezone: "UTC", Version: 1}).RequireStatus(http.StatusOK)

	response := org.Admin.Put("/organisation", api.OrganisationUpdate{Name: "Second", Timezone: "UTC", Version: 1})

	require.Equal(t, "editConflict", response.RequireError(http.StatusConflict).Code)
	require.Equal(t, "First", servertest.DecodeBody[api.Organisation](org.Admin.Get("/organisation")).Name)
}

func TestAdminCannotChangeTheEdition(t *testing.T) {
	org := servertest.NewServer(t).CreateOrganisation(servertest.Object{"edition": "small"})

	response := org.Admin.Put("/organisation", servertest.Object{"name": "Acme", "timezone": "UTC", "version": 1, "edition": "large"})

	require.Equal(t, api.EditionSmall, servertest.DecodeBody[api.Organisation](response).Edition)
}

func TestSetupProgressCountsOnlyOwnUsableRecords(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateDoor("R-1")
	org.CreateGateway(servertest.Object{"revoked_at": org.Clock.Now()})
	org.CreateOrganisation().CreatePerson()

	progress := servertest.DecodeBody[api.SetupProgress](org.Admin.Get("/organisation/setup"))

	require.Equal(t, api.SetupProgress{HasSite: true, HasDoor: true}, progress)
}
