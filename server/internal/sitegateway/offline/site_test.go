package offline_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/rules"
	"lintel/server/internal/sitegateway/device"
	"lintel/server/internal/sitegateway/offline"
)

var (
	// Monday 10:00 in Chicago.
	now                       = time.Date(2027, 3, 1, 16, 0, 0, 0, time.UTC)
	outerID, innerID, groupID = uuid.New(), uuid.New(), uuid.New()
	holderID                  = uuid.New()
)

type fixture struct {
	*offline.Site
	t        *testing.T
	snapshot api.SnapshotSite
}

// newFixture has two doors like template, open on Monday 09:00–17:00 to the holder of card 7.
func newFixture(t *testing.T, template api.SnapshotDoor) fixture {
	template.DirectionMode, template.IsPerimeter = api.DirectionModeReported, true
	outer, inner := template, template
	outer.ID, inner.ID = outerID, innerID
	f := fixture{offline.NewSite(), t, api.SnapshotSite{
		Timezone: "America/Chicago",
		Doors:    []api.SnapshotDoor{outer, inner},
		AccessGroups: []api.SnapshotAccessGroup{{
			ID: groupID, DoorIDs: []uuid.UUID{outerID, innerID}, Windows: []api.AccessWindow{{Day: 1, From: "09:00", To: "17:00"}},
		}},
	}}
	f.applyPeople(buildPerson(holderID, "active", nil))
	return f
}

func buildPerson(id uuid.UUID, cardStatus string, presence *api.SnapshotPresence) api.SnapshotPerson {
	return api.SnapshotPerson{
		ID: id, Active: true, AccessGroupID: &groupID, Presence: presence,
		Credentials: []api.SnapshotCredential{{Kind: api.CredentialKindCard, MatchKey: "7", Status: cardStatus}},
	}
}

func buildEntry(doorID uuid.UUID, at time.Time) device.Event {
	return device.Event{
		DoorID: doorID.String(), At: at, Type: device.EventSwipe, Direction: device.DirectionIn,
		CredentialKind: device.CredentialCard, CredentialValue: "007", Result: device.ResultGranted,
	}
}

func (f fixture) applyPeople(people ...api.SnapshotPerson) {
	require.NoError(f.t, f.ApplySnapshot(api.Snapshot{Site: f.snapshot, People: people}))
}

func (f fixture) decideEntry(at time.Time) rules.DenialReason {
	return f.DecideSwipe(buildEntry(outerID, at), func(string) bool { return true }).DenialReason
}

func TestWindowsUseSiteTime(t *testing.T) {
	f := newFixture(t, api.SnapshotDoor{})

	assert.Empty(t, f.decideEntry(now.Add(6*time.Hour)))
	assert.Equal(t, rules.DenialOutsideHours, f.decideEntry(now.Add(-2*time.Hour)))
}

func TestReissuedCardBelongsToItsNewHolder(t *testing.T) {
	f := newFixture(t, api.SnapshotDoor{})

	f.applyPeople(buildPerson(holderID, "revoked", nil), buildPerson(uuid.New(), "active", nil))

	assert.Empty(t, f.decideEntry(now))
}

func TestCompleteSnapshotDropsEveryoneElse(t *testing.T) {
	f := newFixture(t, api.SnapshotDoor{})

	require.NoError(t, f.ApplySnapshot(api.Snapshot{Site: f.snapshot, IsComplete: true}))

	assert.Equal(t, rules.DenialUnknownCredential, f.decideEntry(now))
}

func TestOlderServerPresenceDoesNotUndoALocalPassage(t *testing.T) {
	f := newFixture(t, api.SnapshotDoor{AntiPassback: api.AntiPassbackModeHard})
	f.ApplyEvents(now, buildEntry(outerID, now))

	f.applyPeople(buildPerson(holderID, "active", &api.SnapshotPresence{LastAt: now.Add(-time.Hour)}))

	assert.Equal(t, rules.DenialAlreadyInside, f.decideEntry(now))
}

func TestOperatorResetAllowsAnotherEntry(t *testing.T) {
	f := newFixture(t, api.SnapshotDoor{AntiPassback: api.AntiPassbackModeHard})
	f.ApplyEvents(now, buildEntry(outerID, now.Add(500*time.Nanosecond)))

	f.applyPeople(buildPerson(holderID, "active", &api.SnapshotPresence{Inside: true, LastAt: now, IsAntiPassbackReset: true}))

	assert.Empty(t, f.decideEntry(now))
}

func TestFlaggedEventChangesNoPresence(t *testing.T) {
	f := newFixture(t, api.SnapshotDoor{AntiPassback: api.AntiPassbackModeHard})

	f.ApplyEvents(now, buildEntry(outerID, now.AddDate(1, 0, 0)))

	assert.Empty(t, f.decideEntry(now))
}

func TestInterlock(t *testing.T) {
	grant := buildEntry(innerID, now)
	opening := device.Event{DoorID: innerID.String(), At: now, Type: device.EventDoorOpened}
	closing := device.Event{DoorID: innerID.String(), At: now, Type: device.EventDoorClosed}
	cases := map[string]struct {
		partnerEvents []device.Event
		delay         time.Duration
		expected      rules.DenialReason
	}{
		"partner just granted": {[]device.Event{grant}, time.Second, rules.DenialPartnerDoorOpen},
		"partner never opened": {[]device.Event{grant}, 6 * time.Second, ""},
		"partner still open":   {[]device.Event{grant, opening}, time.Minute, rules.DenialPartnerDoorOpen},
		"partner closed again": {[]device.Event{grant, opening, closing}, time.Second, ""},
	}
	for name, testCase := range cases {
		f := newFixture(t, api.SnapshotDoor{InterlockGroup: new("Airlock")})

		f.ApplyEvents(now, testCase.partnerEvents...)

		assert.Equal(t, testCase.expected, f.decideEntry(now.Add(testCase.delay)), name)
	}
}

func TestOfflinePartnerCountsAsOpen(t *testing.T) {
	f := newFixture(t, api.SnapshotDoor{InterlockGroup: new("Airlock")})

	decision := f.DecideSwipe(buildEntry(outerID, now), func(doorID string) bool { return doorID != innerID.String() })

	assert.Equal(t, rules.AccessDeniedInterlock, decision.Result)
}
