package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/ratelimit"
	"lintel/server/internal/servertest"
)

func signIn(org *servertest.Organisation, email, password string) servertest.Response {
	return org.NewClient("").Post("/auth/login", api.SignInInput{Email: email, Password: password})
}

func createAdminSession(org *servertest.Organisation) servertest.Client {
	result := servertest.DecodeBody[api.SignInResult](signIn(org, org.Admin.Email, servertest.Password))
	return org.NewClient(result.Token)
}

func exhaustSignInAttempts(org *servertest.Organisation) {
	for range 5 {
		signIn(org, org.Admin.Email, "wrong-password").RequireStatus(http.StatusUnauthorized)
	}
}

func TestSignInReturnsTheUserWithRoleAndSites(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateSite()
	operator := org.CreateUser(api.RoleOperator, servertest.Object{"display_name": "Sam Reyes"})

	result := servertest.DecodeBody[api.SignInResult](signIn(org, operator.Email, servertest.Password))

	assert.Equal(t, api.SessionUser{
		ID: operator.UserID, OrgID: org.ID, Email: operator.Email, DisplayName: "Sam Reyes",
		Role: api.RoleOperator, SiteIDs: []uuid.UUID{org.SiteID},
	}, result.User)
}

func TestSignInIgnoresCaseAndSpacesInTheEmail(t *testing.T) {
	org := servertest.NewOrganisation(t)

	signIn(org, " "+strings.ToUpper(org.Admin.Email)+" ", servertest.Password).RequireStatus(http.StatusOK)
}

func TestUnknownEmailGetsTheSameAnswerAsAWrongPassword(t *testing.T) {
	org := servertest.NewOrganisation(t)

	unknownEmail := signIn(org, "nobody@example.com", servertest.Password).RequireError(http.StatusUnauthorized)
	wrongPassword := signIn(org, org.Admin.Email, "wrong-password").RequireError(http.StatusUnauthorized)

	assert.Equal(t, wrongPassword, unknownEmail)
}

func TestSignInIsThrottledAfterFiveFailures(t *testing.T) {
	org := servertest.NewOrganisation(t)
	exhaustSignInAttempts(org)

	signIn(org, org.Admin.Email, servertest.Password).RequireStatus(http.StatusTooManyRequests)
}

func TestThrottlingEndsWithItsWindow(t *testing.T) {
	org := servertest.NewOrganisation(t)
	exhaustSignInAttempts(org)

	org.Clock.Advance(ratelimit.Window)

	signIn(org, org.Admin.Email, servertest.Password).RequireStatus(http.StatusOK)
}

func TestConcurrentFailuresCannotExceedTheThrottle(t *testing.T) {
	org := servertest.NewOrganisation(t)

	responses := servertest.RunConcurrently(20, func(int) servertest.Response {
		return signIn(org, org.Admin.Email, "wrong-password")
	})

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 5, http.StatusTooManyRequests: 15}, servertest.CountByStatus(responses))
}

func TestSuccessfulSignInsAreNotThrottled(t *testing.T) {
	org := servertest.NewOrganisation(t)

	for range 7 {
		signIn(org, org.Admin.Email, servertest.Password).RequireStatus(http.StatusOK)
	}
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	org := servertest.NewOrganisation(t)
	secondSession := createAdminSession(org)

	secondSession.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	secondSession.Get("/me").RequireStatus(http.StatusUnauthorized)
	org.Admin.Get("/me").RequireStatus(http.StatusOK)
}

func TestIdleSessionExpires(t *testing.T) {
	org := servertest.NewOrganisation(t)
	session := createAdminSession(org)

	org.Clock.Advance(auth.SessionIdleTimeout)

	session.Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestSessionInUseOutlastsTheIdleTimeout(t *testing.T) {
	org := servertest.NewOrganisation(t)
	session := createAdminSession(org)

	for range 3 {
		org.Clock.Advance(auth.SessionIdleTimeout - time.Hour)
		session.Get("/me").RequireStatus(http.StatusOK)
	}
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	org := servertest.NewOrganisation(t)
	otherDeps := org.Deps
	otherDeps.Config.JWTSecret = "another-secret-of-sufficient-length"
	token, err := auth.NewService(otherDeps).CreateSession(t.Context(), org.Admin.UserID)
	require.NoError(t, err)

	org.NewClient(token).Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestProfileGivesEachSitesDateAndOffset(t *testing.T) {
	org := servertest.NewOrganisation(t)
	org.CreateSite(servertest.Object{"timezone": "Asia/Tokyo"})

	profile := servertest.DecodeBody[api.Profile](org.Admin.Get("/me"))

	require.Len(t, profile.Sites, 2)
	assert.Equal(t, "2027-03-02", profile.Sites[1].CurrentDate.String())
	assert.Equal(t, 540, profile.Sites[1].UTCOffsetMin)
}
