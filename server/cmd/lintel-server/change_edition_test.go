package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/servertest"
)

func TestListOrganisationsPrintsTheID(t *testing.T) {
	org := servertest.NewServer(t).CreateOrganisation(servertest.Object{"name": "Acme"})
	t.Setenv("DATABASE_URL", org.Deps.Config.Database.URL)
	var output strings.Builder
	command := newRootCommand()
	command.SetOut(&output)
	command.SetArgs([]string{"list-organisations"})

	require.NoError(t, command.ExecuteContext(t.Context()))

	require.Regexp(t, org.ID.String()+` +large +enterprise +"Acme"`, output.String())
}

func TestChangeEditionAppliesBothFlags(t *testing.T) {
	org := servertest.NewOrganisation(t)

	require.NoError(t, runCommand(t, org.Server, "", "change-edition", "--organisation", org.ID.String(),
		"--edition", "small", "--deployment", "clientServer"))

	require.Equal(t, 1, org.CountRows("organisations WHERE edition = 'small' AND deployment = 'clientServer'"))
}

func TestChangeEditionRefusesAnUnknownEdition(t *testing.T) {
	org := servertest.NewOrganisation(t)

	err := runCommand(t, org.Server, "", "change-edition", "--organisation", org.ID.String(), "--edition", "huge")

	require.ErrorContains(t, err, "small, medium, large")
}
