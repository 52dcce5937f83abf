package users_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestDeactivatingAPersonSignsTheirUserOut(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID := org.CreatePerson()
	host := org.CreateUser(api.RoleHost, object{"person_id": personID})

	org.Admin.Post("/people/"+personID.String()+"/deactivate", nil).RequireStatus(http.StatusOK)

	host.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestPersonOfTheLastAdminCannotBeDeactivated(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID := org.CreatePerson()
	putUser(org.Admin, getUser(org.Admin, org.Admin.UserID), object{"personId": personID}).RequireStatus(http.StatusOK)

	response := org.Admin.Post("/people/"+personID.String()+"/deactivate", nil)

	require.Equal(t, "lastAdmin", response.RequireError(http.StatusConflict).Code)
}

func TestOnlyAHostGainsTheSiteThatTheirPersonMovesTo(t *testing.T) {
	org := servertest.NewOrganisation(t)
	newSiteID := org.CreateSite()

	for role, expectedSiteCount := range map[api.Role]int{api.RoleHost: 2, api.RoleOperator: 1} {
		personID := org.CreatePerson()
		linked := org.CreateUser(role, object{"person_id": personID})

		org.Admin.Put("/people/"+personID.String(), object{
			"siteId": newSiteID, "employeeCode": role, "fullName": "Sam Reyes", "startDate": "2027-01-01", "version": 1,
		}).RequireStatus(http.StatusOK)

		require.Len(t, getUser(org.Admin, linked.UserID).SiteIDs, expectedSiteCount, role)
	}
}

func TestAdminCannotLeaveTheirOwnPerson(t *testing.T) {
	org := servertest.NewOrganisation(t)
	admin := org.CreateUser(api.RoleAdmin, object{"person_id": org.CreatePerson()})

	for _, newPersonID := range []any{nil, org.CreatePerson()} {
		response := putUser(admin, getUser(admin, admin.UserID), object{"personId": newPersonID})

		require.Equal(t, "ownLinkedPerson", response.RequireError(http.StatusUnprocessableEntity).Code)
	}
}

func TestLinkedAdminEditsTheirOtherFields(t *testing.T) {
	org := servertest.NewOrganisation(t)
	personID := org.CreatePerson()
	admin := org.CreateUser(api.RoleAdmin, object{"person_id": personID})

	response := putUser(admin, getUser(admin, admin.UserID), object{"personId": personID, "displayName": "Dana Cole"})

	require.Equal(t, "Dana Cole", servertest.DecodeBody[api.User](response).DisplayName)
}

func TestAnotherAdminUnlinksAnAdmin(t *testing.T) {
	org := servertest.NewOrganisation(t)
	linkedAdmin := org.CreateUser(api.RoleAdmin, object{"person_id": org.CreatePerson()})

	response := putUser(org.Admin, getUser(org.Admin, linkedAdmin.UserID), object{"personId": nil})

	require.Nil(t, servertest.DecodeBody[api.User](response).PersonID)
}
