package users_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestDeactivatedUserIsOutOnTheNextRequest(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator := org.CreateUser(api.RoleOperator)
	socket := servertest.OpenSocket(t, org.Listen(), operator.Token)

	org.Admin.Post(buildUserPath(operator.UserID)+"/deactivate", nil).RequireStatus(http.StatusOK)

	operator.Get("/me").RequireStatus(http.StatusUnauthorized)
	postSignIn(org, operator.Email, servertest.Password).RequireStatus(http.StatusUnauthorized)
	require.ErrorContains(t, socket.WaitForTopic(api.LiveTopicAlarms), "close 4401")
}

func TestReactivationRestoresThePasswordButNoSession(t *testing.T) {
	org := servertest.NewOrganisation(t)
	operator := org.CreateUser(api.RoleOperator)
	org.Admin.Post(buildUserPath(operator.UserID)+"/deactivate", nil).RequireStatus(http.StatusOK)

	org.Admin.Post(buildUserPath(operator.UserID)+"/reactivate", nil).RequireStatus(http.StatusOK)

	postSignIn(org, operator.Email, servertest.Password).RequireStatus(http.StatusOK)
	operator.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestDeactivationWithdrawsAnInvitation(t *testing.T) {
	org := servertest.NewOrganisation(t)
	invited := createUser(org, nil)

	org.Admin.Post(buildUserPath(invited.ID)+"/deactivate", nil).RequireStatus(http.StatusOK)
	org.Admin.Post(buildUserPath(invited.ID)+"/reactivate", nil).RequireStatus(http.StatusOK)
	org.RunJobs()

	require.Empty(t, org.Sent.ListEmails())
	postSetPassword(org, extractToken(t, invited.Invitation.URL)).RequireStatus(http.StatusUnprocessableEntity)
}

func TestLastAdminKeepsTheRole(t *testing.T) {
	org := servertest.NewOrganisation(t)

	response := putUser(org.Admin, getUser(org.Admin, org.Admin.UserID), object{"role": "operator"})

	require.Equal(t, "lastAdmin", response.RequireError(http.StatusConflict).Code)
}

func TestInvitedAdminDoesNotReplaceTheLastAdmin(t *testing.T) {
	org := servertest.NewOrganisation(t)
	createUser(org, object{"role": "admin"})

	response := org.Admin.Post(buildUserPath(org.Admin.UserID)+"/deactivate", nil)

	require.Equal(t, "lastAdmin", response.RequireError(http.StatusConflict).Code)
}

func TestOneAdminRemainsAfterConcurrentDeactivations(t *testing.T) {
	org := servertest.NewOrganisation(t)
	admins := []servertest.Client{org.Admin, org.CreateUser(api.RoleAdmin), org.CreateUser(api.RoleAdmin), org.CreateUser(api.RoleAdmin)}

	servertest.RunConcurrently(len(admins), func(index int) servertest.Response {
		return admins[index].Post(buildUserPath(admins[index].UserID)+"/deactivate", nil)
	})

	require.Equal(t, 1, org.CountRows("users WHERE role = 'admin' AND active"))
}

func TestUserOfADeactivatedPersonCannotBeReactivated(t *testing.T) {
	org := servertest.NewOrganisation(t)
	host := org.CreateUser(api.RoleHost, object{"active": false, "person_id": org.CreatePerson(object{"active": false})})

	response := org.Admin.Post(buildUserPath(host.UserID)+"/reactivate", nil)

	require.Equal(t, "personInactive", response.RequireError(http.StatusConflict).Code)
}
