package main

import (
	"io"
	"net/http"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func runCommand(t *testing.T, server *servertest.Server, input string, args ...string) error {
	t.Setenv("DATABASE_URL", server.Deps.Config.Database.URL)
	command := newRootCommand()
	command.SetIn(strings.NewReader(input))
	command.SetOut(io.Discard)
	command.SetArgs(args)
	return command.ExecuteContext(t.Context())
}

func runCreateOrganisation(t *testing.T, server *servertest.Server, input, timezone string) error {
	return runCommand(t, server, input, "create-organisation", "--name", "Acme", "--edition", "small",
		"--deployment", "clientServer", "--timezone", timezone, "--admin-email", "admin@example.com")
}

func TestCreatedAdminCanSignIn(t *testing.T) {
	server := servertest.NewServer(t)

	require.NoError(t, runCreateOrganisation(t, server, "a long password\r\n", "Europe/Berlin"))

	server.NewClient("").Post("/auth/login", api.SignInInput{Email: "admin@example.com", Password: "a long password"}).
		RequireStatus(http.StatusOK)
}

func TestCreateOrganisationRefusesAnUnknownTimezone(t *testing.T) {
	assert.ErrorContains(t, runCreateOrganisation(t, servertest.NewServer(t), "a long password\n", "Berlin"), "timezone")
}

func TestCreateOrganisationRefusesAShortPassword(t *testing.T) {
	assert.ErrorContains(t, runCreateOrganisation(t, servertest.NewServer(t), "short\n", "UTC"), "at least 8 characters")
}

func TestMigrateKeepsTheDataOfACurrentDatabase(t *testing.T) {
	org := servertest.NewOrganisation(t)

	require.NoError(t, runCommand(t, org.Server, "", "migrate"))

	org.Admin.Get("/me").RequireStatus(http.StatusOK)
}

func TestProductionBinariesLinkNoDevelopmentPackage(t *testing.T) {
	packages, err := exec.Command("go", "list", "-deps", "lintel/server/cmd/...").Output()
	require.NoError(t, err)

	assert.NotRegexp(t, `(?m)^lintel/server/(dev|internal/servertest|internal/rapidtest)(/|$)`, string(packages))
}
