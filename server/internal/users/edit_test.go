package users_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/notifications"
	"lintel/server/internal/servertest"
)

func listNames(admin servertest.Client, query string) []string {
	var names []string
	for _, user := range servertest.DecodeBody[api.UserList](admin.Get("/users?" + query)).Items {
		names = append(names, user.DisplayName)
	}
	return names
}

func TestUserCreatedWithAPasswordCanSignIn(t *testing.T) {
	org := servertest.NewOrganisation(t)

	created := createUser(org, object{"email": "Sam@Example.com", "password": newPassword})

	require.Nil(t, created.Invitation)
	result := servertest.DecodeBody[api.SignInResult](postSignIn(org, userEmail, newPassword))
	require.Equal(t, []uuid.UUID{org.SiteID}, result.User.SiteIDs)
}

func TestLinkedPersonSuppliesTheDefaultNameAndSite(t *testing.T) {
	org := servertest.NewOrganisation(t)

	created := createUser(org, object{"personId": org.CreatePerson(object{"full_name": "Sam Reyes"}), "siteIds": []any{}})

	require.Equal(t, "Sam Reyes", created.DisplayName)
	require.Equal(t, []uuid.UUID{org.SiteID}, getUser(org.Admin, created.ID).SiteIDs)
}

func TestInvalidFieldsAreNamed(t *testing.T) {
	org := servertest.NewOrganisation(t)
	linkedPersonID := org.CreatePerson()
	org.CreateUser(api.RoleHost, object{"person_id": linkedPersonID})
	cases := []struct {
		field string
		value any
	}{
		{"email", org.Admin.Email},
		{"email", "sam"},
		{"password", "short"},
		{"phone", "12"},
		{"personId", linkedPersonID},
		{"personId", org.CreatePerson(object{"active": false})},
	}

	for _, invalid := range cases {
		postUser(org, object{invalid.field: invalid.value}).RequireFieldError(invalid.field)
	}

	require.Zero(t, org.CountRows("users WHERE email = ?", userEmail))
}

func TestRowsOfAnotherOrganisationAreNotFound(t *testing.T) {
	org := servertest.NewOrganisation(t)
	other := org.CreateOrganisation()
	otherUser := createUser(other, object{"email": "other@example.com"})
	path := buildUserPath(otherUser.ID)

	responses := []servertest.Response{
		org.Admin.Get(path),
		putUser(org.Admin, otherUser, nil),
		org.Admin.Post(path+"/deactivate", nil),
		org.Admin.Post(path+"/reactivate", nil),
		org.Admin.Post(path+"/password-link", nil),
		postUser(org, object{"siteIds": []any{other.SiteID}}),
		postUser(org, object{"personId": other.CreatePerson()}),
		org.Admin.Get("/host-candidates?siteId=" + other.SiteID.String()),
	}

	require.Equal(t, map[int]int{http.StatusNotFound: len(responses)}, servertest.CountByStatus(responses))
	require.Empty(t, listNames(org.Admin, "search=other"))
}

func TestSearchIgnoresAccentsAndCase(t *testing.T) {
	org := servertest.NewOrganisation(t)
	createUser(org, object{"displayName": "José Álvarez"})

	require.Equal(t, []string{"José Álvarez"}, listNames(org.Admin, "search=ALVAREZ+jose"))
}

func TestListFiltersAndPagesByName(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for _, name := range []string{"cai", "Ana", "Ben"} {
		createUser(org, object{"displayName": name, "email": name + "@example.com"})
	}
	const query = "status=invited&role=operator&limit=2"

	cursor := servertest.DecodeBody[api.UserList](org.Admin.Get("/users?" + query)).NextCursor

	require.Equal(t, []string{"Ana", "Ben"}, listNames(org.Admin, query))
	require.Equal(t, []string{"cai"}, listNames(org.Admin, query+"&cursor="+*cursor))
}

func TestRoleChangeAppliesToTheNextRequest(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator := org.CreateUser(api.RoleOperator)

	putUser(org.Admin, getUser(org.Admin, operator.UserID), object{"role": "hr"}).RequireStatus(http.StatusOK)

	operator.Get("/alarms").RequireStatus(http.StatusForbidden)
}

func TestRoleChangeClosesTheUsersSocket(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator := org.CreateUser(api.RoleOperator)
	socket := servertest.OpenSocket(t, org.Listen(), operator.Token)

	putUser(org.Admin, getUser(org.Admin, operator.UserID), object{"role": "hr"}).RequireStatus(http.StatusOK)

	require.ErrorContains(t, socket.WaitForTopic(api.LiveTopicAlarms), "close 1013")
}

func TestRoleChangeWithdrawsUnshownPopUps(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator := org.CreateUser(api.RoleOperator)
	require.NoError(t, notifications.NewService(org.Deps).EnqueueNotification(t.Context(), notifications.Notification{
		OrgID: org.ID, Title: "Door forced", Audience: notifications.Audience{UserIDs: []uuid.UUID{operator.UserID}},
	}))

	putUser(org.Admin, getUser(org.Admin, operator.UserID), object{"role": "hr"}).RequireStatus(http.StatusOK)

	require.Empty(t, servertest.DecodeBody[api.NotificationList](operator.Get("/me/notifications")).Items)
}

func TestEditReplacesSites(t *testing.T) {
	org := servertest.NewOrganisation(t)
	siteIDs := []uuid.UUID{org.CreateSite()}

	updated := servertest.DecodeBody[api.User](putUser(org.Admin, createUser(org, nil), object{"siteIds": siteIDs}))

	require.Equal(t, siteIDs, updated.SiteIDs)
}

func TestConcurrentEditsConflict(t *testing.T) {
	org := servertest.NewOrganisation(t)
	current := createUser(org, nil)

	responses := servertest.RunConcurrently(3, func(int) servertest.Response { return putUser(org.Admin, current, object{"role": "hr"}) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 2}, servertest.CountByStatus(responses))
}

func TestEditIsAudited(t *testing.T) {
	org := servertest.NewOrganisation(t)

	putUser(org.Admin, createUser(org, nil), object{"role": "hr"}).RequireStatus(http.StatusOK)

	require.Equal(t, 1, org.CountRows("audit_entries WHERE before->>'role' = 'Security operator' AND after->>'role' = 'HR officer'"))
}

func TestOwnPhoneIsReadInTheCountryOfTheUsersSite(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateSite(object{"country_code": "GB"})
	host := org.CreateUser(api.RoleHost)

	host.Put("/me/phone", object{"phone": "(312) 555-0142"}).RequireStatus(http.StatusNoContent)

	require.Equal(t, "+1 312-555-0142", *getUser(org.Admin, host.UserID).Phone)
}

func TestPhoneNeedsACountryCodeWhenSitesAreInSeveralCountries(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateSite(object{"country_code": "GB"})

	message := org.Admin.Put("/me/phone", object{"phone": "312 555 0142"}).RequireFieldError("phone")

	require.Contains(t, message, "country code")
}
