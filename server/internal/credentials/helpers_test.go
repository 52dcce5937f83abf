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
	personID  uuid.UUID
	gateway   servertest.Client
	deviceSeq int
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
	f.deviceSeq++
	response := f.gateway.Post("/gateway/events", object{"events": []object{{
		"readerId": "main", "deviceSeq": f.deviceSeq, "at": f.Clock.Now(), "type": "swipe",
		"direction": "in", "credentialKind": kind, "credentialValue": value,
	}}})
	return servertest.DecodeBody[struct {
		Results []struct {
			Result api.AccessResult `json:"result"`
		} `json:"results"`
	}](response).Results[0].Result
}
