package users_test

import (
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

const (
	userEmail   = "sam@example.com"
	newPassword = "a-new-test-password"
)

var linkPattern = regexp.MustCompile(`https://lintel\.example\.com/open#set-password\?token=(\w+)`)

func removeEmailSender(deps *platform.Dependencies) {
	deps.Senders.Email = nil
}

func postUser(org *servertest.Organisation, overrides object) servertest.Response {
	body := servertest.MergeObjects(object{"email": userEmail, "role": "operator", "siteIds": []uuid.UUID{org.SiteID}}, overrides)
	return org.Admin.Post("/users", body)
}

func createUser(org *servertest.Organisation, overrides object) api.User {
	return servertest.DecodeBody[api.User](postUser(org, overrides))
}

func getUser(admin servertest.Client, userID uuid.UUID) api.User {
	return servertest.DecodeBody[api.User](admin.Get(buildUserPath(userID)))
}

func putUser(admin servertest.Client, current api.User, overrides object) servertest.Response {
	body := servertest.MergeObjects(object{
		"email": current.Email, "displayName": current.DisplayName, "role": current.Role,
		"siteIds": current.SiteIDs, "version": current.Version,
	}, overrides)
	return admin.Put(buildUserPath(current.ID), body)
}

func buildUserPath(userID uuid.UUID) string {
	return "/users/" + userID.String()
}

func postSignIn(org *servertest.Organisation, email, password string) servertest.Response {
	return org.NewClient("").Post("/auth/login", object{"email": email, "password": password})
}

func postSetPassword(org *servertest.Organisation, token string) servertest.Response {
	return org.NewClient("").Post("/auth/set-password", object{"token": token, "password": newPassword})
}

func extractToken(t *testing.T, text string) string {
	t.Helper()
	match := linkPattern.FindStringSubmatch(text)
	require.NotNil(t, match, "expected a password link in %q", text)
	return match[1]
}
