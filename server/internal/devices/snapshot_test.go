package devices_test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

const controllerReaderID = "423187757-1"

// controllerSite has one controller door and one person whose card, number 7, opens it.
type controllerSite struct {
	*servertest.Organisation
	gateway  servertest.Client
	doorID   uuid.UUID
	personID uuid.UUID
}

func newControllerSite(t *testing.T) controllerSite {
	return buildControllerSite(servertest.NewOrganisation(t))
}

func buildControllerSite(org *servertest.Organisation) controllerSite {
	s := controllerSite{Organisation: org, gateway: org.CreateGateway()}
	s.doorID = org.CreateDoor(controllerReaderID, object{"driver": "uhppote", "device_address": "192.0.2.10"})
	s.personID = org.CreatePerson(object{"access_group_id": org.CreateAccessGroup([]uuid.UUID{s.doorID})})
	org.CreateCard(s.personID, "007")
	return s
}

func (s controllerSite) getSnapshot(cursor string) api.Snapshot {
	return servertest.DecodeBody[api.Snapshot](s.gateway.Get("/gateway/snapshot?cursor=" + cursor))
}

func (s controllerSite) postEntry(at time.Time) {
	s.gateway.PostEvents(s.BuildSwipe(controllerReaderID, "7", object{"at": at}))
}

func TestSnapshotHoldsNoPIN(t *testing.T) {
	s := newControllerSite(t)
	s.CreateCard(s.personID, "pin-hmac", object{"kind": "pin", "value": nil})

	people := s.getSnapshot("").People

	assert.Equal(t, []api.SnapshotCredential{{Kind: "card", MatchKey: "7", Status: "active"}}, people[0].Credentials)
}

func TestSnapshotHoldsNothingOfAnotherSiteOrOrganisation(t *testing.T) {
	s := newControllerSite(t)
	buildControllerSite(s.CreateOrganisation())
	s.CreateAccessGroup([]uuid.UUID{s.CreateDoor("annex", object{"site_id": s.CreateSite()})})

	snapshot := s.getSnapshot("")

	assert.Len(t, snapshot.Site.Doors, 1)
	assert.Len(t, snapshot.Site.AccessGroups, 1)
	assert.Len(t, snapshot.People, 1)
}

func TestSiteWithoutAControllerGetsNoCardNumbers(t *testing.T) {
	s := newControllerSite(t)

	s.ExecuteSQL("UPDATE doors SET driver = 'zktecoAdms'")

	assert.Empty(t, s.getSnapshot("").People)
}

func TestCursorReturnsOnlyThePeopleWhoChanged(t *testing.T) {
	s := newControllerSite(t)
	s.CreateCard(s.CreatePerson(), "8")
	cursor := *s.getSnapshot("").Cursor

	s.ExecuteSQL("UPDATE people SET active = false WHERE id = ?", s.personID)

	changes := s.getSnapshot(cursor)
	require.Len(t, changes.People, 1)
	assert.False(t, changes.People[0].Active)
	assert.Empty(t, s.getSnapshot(*changes.Cursor).People)
}

func TestChangeThatCommitsAfterALaterOneIsNotMissed(t *testing.T) {
	s := newControllerSite(t)
	var cursor string

	require.NoError(t, s.Deps.DB.RunInTransaction(t.Context(), func(ctx context.Context) error {
		err := s.Deps.DB.WithContext(ctx).Exec("UPDATE credentials SET status = 'revoked'").Error
		s.CreateCard(s.CreatePerson(), "8")
		cursor = *s.getSnapshot("").Cursor
		return err
	}))

	people := s.getSnapshot(cursor).People
	require.Len(t, people, 1)
	assert.Equal(t, "revoked", people[0].Credentials[0].Status)
}

func TestCursorReturnsNewPresence(t *testing.T) {
	s := newControllerSite(t)
	cursor := *s.getSnapshot("").Cursor

	s.postEntry(s.Clock.Now())

	assert.True(t, s.getSnapshot(cursor).People[0].Presence.Inside)
}

func TestCursorReturnsAnAntiPassbackReset(t *testing.T) {
	s := newControllerSite(t)
	s.postEntry(s.Clock.Now().Add(-time.Hour))
	cursor := *s.getSnapshot("").Cursor

	s.ExecuteSQL("UPDATE presence_states SET is_anti_passback_reset = true")

	assert.True(t, s.getSnapshot(cursor).People[0].Presence.IsAntiPassbackReset)
}

func TestMalformedCursorIsRefused(t *testing.T) {
	s := newControllerSite(t)

	s.gateway.Get("/gateway/snapshot?cursor=abc").RequireFieldError("cursor")
}

func BenchmarkSnapshotOf50000People(b *testing.B) {
	s := buildControllerSite(servertest.NewOrganisation(b))
	s.InsertPeople(50_000)
	s.ExecuteSQL(`INSERT INTO credentials (id, org_id, person_id, kind, value, match_key, status, issued_at)
		SELECT gen_random_uuid(), org_id, id, 'card', employee_code, employee_code, 'active', created_at FROM people`)
	s.ExecuteSQL("ANALYZE")

	for name, cursor := range map[string]string{"complete": "", "unchanged": *s.getSnapshot("").Cursor} {
		b.Run(name, func(b *testing.B) {
			var response servertest.Response
			for b.Loop() {
				response = s.gateway.Get("/gateway/snapshot?cursor=" + cursor)
				response.RequireStatus(http.StatusOK)
			}
			b.ReportMetric(float64(len(response.Body)), "bytes")
		})
	}
}
