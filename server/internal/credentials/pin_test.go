package credentials_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func TestGeneratedPINOpensTheDoor(t *testing.T) {
	f := newFixture(t)

	pin := *f.enrolCredential(object{"kind": "pin"}).PIN

	require.Regexp(t, `^[1-9]\d{8}$`, pin)
	require.Equal(t, api.AccessResultGranted, f.postSwipe(api.CredentialKindPIN, pin))
}

func TestSuppliedPINIsRefused(t *testing.T) {
	f := newFixture(t)

	f.Admin.Post(buildEnrolPath(f.personID), object{"kind": "pin", "value": "123456789"}).RequireFieldError("value")
}

func TestNewPINRevokesThePreviousOne(t *testing.T) {
	f := newFixture(t)
	previousPIN := *f.enrolCredential(object{"kind": "pin"}).PIN

	f.enrolCredential(object{"kind": "pin"})

	require.Equal(t, api.AccessResultDeniedRestricted, f.postSwipe(api.CredentialKindPIN, previousPIN))
}

func TestPINIsNeverStored(t *testing.T) {
	f := newFixture(t)
	f.Admin = f.Admin.WithHeader("Idempotency-Key", "generate-pin")

	pin := *f.enrolCredential(object{"kind": "pin"}).PIN

	require.Zero(t, f.CountRows("credentials WHERE strpos(credentials::text, ?) > 0", pin))
	require.Zero(t, f.CountRows("audit_entries WHERE strpos(audit_entries::text, ?) > 0", pin))
	require.Zero(t, f.CountRows("idempotency_keys WHERE strpos(convert_from(response_body, 'UTF8'), ?) > 0", pin))
}

func TestListedPINHasNoValue(t *testing.T) {
	f := newFixture(t)
	f.enrolCredential(object{"kind": "pin"})

	listed := (*servertest.DecodeBody[api.Person](f.Admin.Get("/people/" + f.personID.String())).Credentials)[0]

	require.Nil(t, listed.Value)
	require.Nil(t, listed.PIN)
}

func TestReplayedPINRequestGetsTheCredentialWithoutThePIN(t *testing.T) {
	f := newFixture(t)
	f.Admin = f.Admin.WithHeader("Idempotency-Key", "generate-pin")

	first := f.enrolCredential(object{"kind": "pin"})
	replayed := f.enrolCredential(object{"kind": "pin"})

	require.Equal(t, first.ID, replayed.ID)
	require.Nil(t, replayed.PIN)
}
