package credentials_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestRevokedCardIsDeniedOnTheNextSwipe(t *testing.T) {
	f := newFixture(t)
	cardID := f.CreateCard(f.personID, "42")
	require.Equal(t, api.AccessResultGranted, f.postSwipe(api.CredentialKindCard, "42"))

	f.Admin.Post(buildActionPath(cardID, "revoke"), nil).RequireStatus(http.StatusOK)

	require.Equal(t, api.AccessResultDeniedRestricted, f.postSwipe(api.CredentialKindCard, "42"))
}

func TestCardSuspendedByAnOperatorIsDenied(t *testing.T) {
	f := newFixture(t)
	cardID := f.CreateCard(f.personID, "42")

	f.CreateUser(api.RoleOperator).Post(buildActionPath(cardID, "suspend"), nil).RequireStatus(http.StatusOK)

	require.Equal(t, api.AccessResultDeniedRestricted, f.postSwipe(api.CredentialKindCard, "42"))
}

func TestReactivatedCardIsGranted(t *testing.T) {
	f := newFixture(t)
	cardID := f.CreateCard(f.personID, "42", object{"status": "suspended"})

	f.Admin.Post(buildActionPath(cardID, "reactivate"), nil).RequireStatus(http.StatusOK)

	require.Equal(t, api.AccessResultGranted, f.postSwipe(api.CredentialKindCard, "42"))
}

func TestCardOfADeactivatedPersonIsDenied(t *testing.T) {
	f := newFixture(t)
	f.CreateCard(f.personID, "42")

	f.Admin.Post("/people/"+f.personID.String()+"/deactivate", nil).RequireStatus(http.StatusOK)

	require.Equal(t, api.AccessResultDeniedRestricted, f.postSwipe(api.CredentialKindCard, "42"))
}

func TestRevocationIsFinal(t *testing.T) {
	f := newFixture(t)
	cardID := f.CreateCard(f.personID, "42", object{"status": "revoked"})

	f.Admin.Post(buildActionPath(cardID, "reactivate"), nil).RequireStatus(http.StatusConflict)
	f.Admin.Post(buildActionPath(cardID, "suspend"), nil).RequireStatus(http.StatusConflict)
}

func TestConcurrentChangesCannotUndoARevocation(t *testing.T) {
	f := newFixture(t)
	cardID := f.CreateCard(f.personID, "42")
	actions := []string{"suspend", "reactivate", "revoke", "suspend", "reactivate"}

	servertest.RunConcurrently(len(actions), func(index int) servertest.Response {
		return f.Admin.Post(buildActionPath(cardID, actions[index]), nil)
	})

	require.Equal(t, 1, f.CountRows("credentials WHERE status = 'revoked'"))
}

func TestRevokedCardCanBeGivenToSomeoneElse(t *testing.T) {
	f := newFixture(t)
	f.CreateCard(f.CreatePerson(), "42", object{"status": "revoked"})

	f.enrolCredential(object{"kind": "card", "value": "42"})

	require.Equal(t, api.AccessResultGranted, f.postSwipe(api.CredentialKindCard, "42"))
}

func TestCredentialOutsideTheScopeIsNotFound(t *testing.T) {
	f := newFixture(t)
	cardID := f.CreateCard(f.CreatePerson(object{"site_id": f.CreateSite()}), "42")

	f.CreateUser(api.RoleOperator).Post(buildActionPath(cardID, "suspend"), nil).RequireStatus(http.StatusNotFound)
	f.CreateOrganisation().Admin.Post(buildActionPath(cardID, "revoke"), nil).RequireStatus(http.StatusNotFound)
}
