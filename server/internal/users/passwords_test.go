package users_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func postForgotPassword(org *servertest.Organisation, email string) servertest.Response {
	return org.NewClient("").Post("/auth/forgot-password", object{"email": email})
}

func requestResetToken(t *testing.T, org *servertest.Organisation) string {
	t.Helper()
	postForgotPassword(org, org.Admin.Email).RequireStatus(http.StatusNoContent)
	org.RunJobs()
	return extractToken(t, org.Sent.ListEmails()[0].Text)
}

func putPassword(client servertest.Client, currentPassword string) servertest.Response {
	return client.Put("/me/password", object{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestResetReplacesThePassword(t *testing.T) {
	org := servertest.NewOrganisation(t)

	postSetPassword(org, requestResetToken(t, org)).RequireStatus(http.StatusNoContent)

	postSignIn(org, org.Admin.Email, servertest.Password).RequireStatus(http.StatusUnauthorized)
	postSignIn(org, org.Admin.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestResetEndsEverySession(t *testing.T) {
	org := servertest.NewOrganisation(t)

	postSetPassword(org, requestResetToken(t, org)).RequireStatus(http.StatusNoContent)

	org.Admin.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestResetLinkExpiresAfterAnHour(t *testing.T) {
	org := servertest.NewOrganisation(t)
	token := requestResetToken(t, org)

	org.Clock.Advance(time.Hour)

	postSetPassword(org, token).RequireStatus(http.StatusUnprocessableEntity)
}

func TestResetRequestsAreAnsweredAndThrottledAlikeForEveryAddress(t *testing.T) {
	org := servertest.NewOrganisation(t)
	deactivated := org.CreateUser(api.RoleHost, object{"active": false})

	for _, email := range []string{org.Admin.Email, deactivated.Email, "nobody@example.com"} {
		responses := servertest.RunConcurrently(4, func(int) servertest.Response { return postForgotPassword(org, email) })

		require.Equal(t, map[int]int{http.StatusNoContent: 3, http.StatusTooManyRequests: 1}, servertest.CountByStatus(responses))
	}
	require.Zero(t, org.CountRows("deliveries WHERE address <> ?", org.Admin.Email))
}

func TestResetRequestSaysWhenTheServerHasNoSMTP(t *testing.T) {
	org := servertest.NewOrganisation(t, removeEmailSender)

	response := postForgotPassword(org, org.Admin.Email)

	require.Equal(t, "emailUnavailable", response.RequireError(http.StatusUnprocessableEntity).Code)
}

func TestPasswordChangeEndsOnlyTheOtherSessions(t *testing.T) {
	org := servertest.NewOrganisation(t)
	otherPhone := org.NewClient(servertest.DecodeBody[api.SignInResult](postSignIn(org, org.Admin.Email, servertest.Password)).Token)

	putPassword(org.Admin, servertest.Password).RequireStatus(http.StatusNoContent)

	org.Admin.Get("/me").RequireStatus(http.StatusOK)
	otherPhone.Get("/me").RequireStatus(http.StatusUnauthorized)
	postSignIn(org, org.Admin.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordChangeEndsResetLinks(t *testing.T) {
	org := servertest.NewOrganisation(t)
	token := requestResetToken(t, org)

	putPassword(org.Admin, servertest.Password).RequireStatus(http.StatusNoContent)

	postSetPassword(org, token).RequireStatus(http.StatusUnprocessableEntity)
}

func TestWrongCurrentPasswordsAreThrottled(t *testing.T) {
	org := servertest.NewOrganisation(t)
	for range 5 {
		putPassword(org.Admin, "a-wrong-password").RequireFieldError("currentPassword")
	}

	putPassword(org.Admin, servertest.Password).RequireStatus(http.StatusTooManyRequests)
}
