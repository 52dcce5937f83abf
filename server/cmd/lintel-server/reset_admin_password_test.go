package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestResetAdminPasswordEndsALockout(t *testing.T) {
	org := servertest.NewOrganisation(t)
	credentials := servertest.Object{"email": org.Admin.Email, "password": "a-new-test-password"}
	for range 6 {
		org.NewClient("").Post("/auth/login", credentials)
	}

	require.NoError(t, runCommand(t, org.Server, "a-new-test-password\n", "reset-admin-password", "--email", org.Admin.Email))

	org.NewClient("").Post("/auth/login", credentials).RequireStatus(http.StatusOK)
}

func TestResetAdminPasswordRefusesOtherRoles(t *testing.T) {
	org := servertest.NewOrganisation(t)

	err := runCommand(t, org.Server, "a-new-test-password\n", "reset-admin-password", "--email", org.CreateUser(api.RoleHR).Email)

	require.ErrorContains(t, err, "no active admin")
}
