package credentials_test

import (
	"testing"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

// fixture is a person who may open one door at any time.
type fixture struct {
	*servertest.Organisation
	personID uuid.UUID
	gateway  servertest.Client
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	org := servertest.NewOrganisation(t)
	groupID := org.CreateAccessGroup([]uuid.UUID{org.CreateDoor("main")})
	personID := org.CreatePerson(object{"full_name": "Mei Kato", "access_group_id": groupID})
	return &fixture{Organisation: org, personID: personID, gateway: org.CreateGateway()}
}

func buildEnrolPath(personID uuid.UUID) string {
	return "/people/" + personID.String() + "/credentials"
}

func buildActionPath(credentialID uuid.UUID, action string) string {
	return "/credentials/" + credentialID.String() + "/" + action
}

func (f *fixture) enrolCredential(input object) api.PersonCredential {
	return servertest.DecodeBody[api.PersonCredential](f.Admin.Post(buildEnrolPath(f.personID), input))
}

func (f *fixture) postSwipe(kind api.CredentialKind, value string) api.AccessResult {
	return *f.gateway.PostEvents(f.BuildSwipe("main", value, object{"credentialKind": kind}))[0].Result
}
