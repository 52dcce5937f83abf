package credentials_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestCardIsStoredAsTyped(t *testing.T) {
	f := newFixture(t)

	card := f.enrolCredential(object{"kind": "card", "value": "00aB12"})

	require.Equal(t, new("00aB12"), card.Value)
}

func TestCardMatchesWithoutLeadingZeros(t *testing.T) {
	f := newFixture(t)

	f.enrolCredential(object{"kind": "card", "value": "00aB12"})

	require.Equal(t, api.AccessResultGranted, f.postSwipe(api.CredentialKindCard, "AB12"))
}

func TestTemplateReferenceMayEqualACardNumber(t *testing.T) {
	f := newFixture(t)
	f.CreateCard(f.CreatePerson(), "42")

	f.enrolCredential(object{"kind": "biometric", "value": "42"})

	require.Equal(t, api.AccessResultGranted, f.postSwipe(api.CredentialKindBiometric, "42"))
}

func TestBlankCardNumberIsRefused(t *testing.T) {
	f := newFixture(t)

	f.Admin.Post(buildEnrolPath(f.personID), object{"kind": "card", "value": "  "}).RequireFieldError("value")
}

func TestDuplicateCardNamesItsHolder(t *testing.T) {
	f := newFixture(t)
	f.CreateCard(f.personID, "0042")

	response := f.Admin.Post(buildEnrolPath(f.CreatePerson()), object{"kind": "card", "value": "42"})

	require.Equal(t, "This card number already belongs to Mei Kato.", response.RequireFieldError("value"))
}

func TestConcurrentEnrolmentsGiveACardToOnePerson(t *testing.T) {
	f := newFixture(t)
	personIDs := []uuid.UUID{f.CreatePerson(), f.CreatePerson(), f.CreatePerson(), f.CreatePerson()}

	responses := servertest.RunConcurrently(len(personIDs), func(index int) servertest.Response {
		return f.Admin.Post(buildEnrolPath(personIDs[index]), object{"kind": "card", "value": "42"})
	})

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 3}, servertest.CountByStatus(responses))
}

func TestReplayedCardEnrolmentGetsTheFirstResponse(t *testing.T) {
	f := newFixture(t)
	client := f.Admin.WithHeader("Idempotency-Key", "enrol-card")

	first := client.Post(buildEnrolPath(f.personID), object{"kind": "card", "value": "42"})
	replayed := client.Post(buildEnrolPath(f.personID), object{"kind": "card", "value": "42"})

	replayed.RequireStatus(http.StatusCreated)
	require.JSONEq(t, string(first.Body), string(replayed.Body))
}

func TestAnotherOrganisationCannotEnrol(t *testing.T) {
	f := newFixture(t)

	response := f.CreateOrganisation().Admin.Post(buildEnrolPath(f.personID), object{"kind": "card", "value": "42"})

	response.RequireStatus(http.StatusNotFound)
}
