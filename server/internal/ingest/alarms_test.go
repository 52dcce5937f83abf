package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// buildPassage returns an exit button press, an opening at the same time, and a closing.
func (s *testSite) buildPassage(openedAt, closedAt string) []object {
	return []object{s.buildEvent("exitRequest", openedAt), s.buildEvent("doorOpened", openedAt), s.buildEvent("doorClosed", closedAt)}
}

func (s *testSite) runJobsAt(timeOfDay string) {
	s.setTime(timeOfDay)
	s.RunJobs()
}

func TestOpeningIsForcedAfterFiveSecondsWithoutAGrant(t *testing.T) {
	server := createSite(t).Server
	grantsByName := map[string]func(*testSite){
		"swipe":         func(s *testSite) { s.postEvent(s.buildSwipe("in", "10:00:00")) },
		"exit button":   func(s *testSite) { s.postEvent(s.buildEvent("exitRequest", "10:00:00")) },
		"remote unlock": func(s *testSite) { s.grantRemoteUnlock() },
	}
	for name, grantAccess := range grantsByName {
		for openedAt, expectedState := range map[string]string{"10:00:05": "open", "10:00:06": "forced"} {
			site := createSiteIn(t, server.CreateOrganisation())
			site.setTime("10:00:00")
			grantAccess(site)

			site.postLiveEvent(site.buildEvent("doorOpened", openedAt))

			assert.Equal(t, expectedState, site.getDoorState(), "%s, opened at %s", name, openedAt)
		}
	}
}

func TestOpeningAfterADenialRaisesAForcedAlarm(t *testing.T) {
	site := createSite(t)

	site.gateway.PostEvents(site.buildSwipe("in", "10:00:00", object{"credentialValue": "9999"}), site.buildEvent("doorOpened", "10:00:00"))

	assert.Equal(t, []string{"doorForced"}, site.listAlarmTypes())
}

func TestLateOpeningFindsTheGrantBeforeItsOwnTime(t *testing.T) {
	site := createSite(t)
	site.postEvent(site.buildSwipe("in", "09:00:00"))
	site.gateway.PostEvents(site.buildPassage("09:59:55", "10:00:00")...)

	site.postEvent(site.buildEvent("doorOpened", "09:00:02"))

	assert.Empty(t, site.listAlarmTypes())
	assert.Equal(t, "closed", site.getDoorState())
}

func TestLateClosingLeavesTheDoorOpen(t *testing.T) {
	site := createSite(t)
	site.gateway.PostEvents(site.buildSwipe("in", "10:00:00"), site.buildEvent("doorOpened", "10:00:00"))

	site.postEvent(site.buildEvent("doorClosed", "09:00:00"))

	assert.Equal(t, "open", site.getDoorState())
}

func TestFlaggedSensorEventLeavesTheDoorState(t *testing.T) {
	site := createSite(t)

	site.postEvent(site.buildEvent("doorOpened", "10:00:00", object{"at": "2035-01-01T00:00:00Z"}))

	assert.Equal(t, "closed", site.getDoorState())
	assert.Equal(t, []string{"doorForced"}, site.listAlarmTypes())
}

func TestDoorIsHeldAfter31SecondsAndNotAfter30(t *testing.T) {
	site := createSite(t)
	site.gateway.PostEvents(site.buildSwipe("in", "10:00:00"), site.buildEvent("doorOpened", "10:00:00"))

	site.runJobsAt("10:00:30")
	assert.Empty(t, site.listAlarmTypes())

	site.runJobsAt("10:00:31")
	assert.Equal(t, 1, site.CountRows("alarms WHERE type = 'doorHeld' AND state = 'open'"))
	assert.Equal(t, "held", site.getDoorState())
}

func TestHeldAlarmCannotBeResolvedWithoutANote(t *testing.T) {
	site := createSite(t)
	site.gateway.PostEvents(site.buildPassage("09:59:29", "10:00:00")...)
	alarmID := site.QueryStrings("SELECT id FROM alarms WHERE type = 'doorHeld'")[0]

	site.Admin.Post("/alarms/"+alarmID+"/resolve", object{"note": " "}).RequireFieldError("note")
}

func TestOneOpeningRaisesOneHeldAlarm(t *testing.T) {
	site := createSite(t)
	site.gateway.PostEvents(site.buildSwipe("in", "10:00:00"), site.buildEvent("doorOpened", "10:00:00"))
	site.runJobsAt("10:01:00")

	site.postEvent(site.buildEvent("doorOpened", "10:01:00"))
	site.runJobsAt("10:02:00")
	site.postEvent(site.buildEvent("doorClosed", "10:02:00"))

	assert.Equal(t, []string{"doorHeld"}, site.QueryStrings("SELECT type FROM alarms WHERE state = 'open'"))
	assert.Equal(t, "closed", site.getDoorState())
}

func TestForcedDoorThatStaysOpenIsAlsoHeld(t *testing.T) {
	site := createSite(t)
	site.postEvent(site.buildEvent("doorOpened", "09:59:29"))

	site.RunJobs()

	assert.Equal(t, []string{"doorForced", "doorHeld"}, site.listAlarmTypes())
	assert.Equal(t, "forced", site.getDoorState())
}

func TestBacklogRaisesAHeldAlarmOnlyForItsLongOpening(t *testing.T) {
	site := createSite(t)

	site.gateway.PostEvents(append(site.buildPassage("08:00:00", "08:00:30"), site.buildPassage("09:00:00", "09:00:31")...)...)

	assert.Equal(t, []string{"doorHeld"}, site.listAlarmTypes())
	assert.Equal(t, 1, site.CountRows("alarms WHERE raised_at = ?", site.parseTime("09:00:30")))
}

func TestOvertakenBacklogRaisesAHeldAlarmAcrossBatches(t *testing.T) {
	site := createSite(t)
	site.gateway.PostEvents(site.buildPassage("09:59:55", "10:00:00")...)

	for _, event := range site.buildPassage("09:00:00", "09:05:00") {
		site.postEvent(event)
	}

	assert.Equal(t, []string{"doorHeld"}, site.listAlarmTypes())
}

func TestBacklogThatIsSplitAfterAnOpeningRaisesNoHeldAlarm(t *testing.T) {
	site := createSite(t)
	passage := site.buildPassage("09:00:00", "09:00:04")

	site.gateway.PostEvents(passage[:2]...)
	site.runJobsAt("10:00:01")
	site.gateway.PostEvents(passage[2:]...)
	site.runJobsAt("10:00:10")

	assert.Empty(t, site.listAlarmTypes())
}

func TestTamperRaisesAnAlarm(t *testing.T) {
	site := createSite(t)

	site.postEvent(site.buildEvent("tamper", "10:00:00"))

	assert.Equal(t, []string{"tamper"}, site.listAlarmTypes())
}

func TestFireFromAWrongClockIsRaisedNow(t *testing.T) {
	server := createSite(t).Server
	for _, at := range []string{"0001-01-01T00:00:00Z", "2000-01-01T00:00:00Z", "2027-03-01T10:04:00-06:00", "2255-01-01T00:00:00Z"} {
		site := createSiteIn(t, server.CreateOrganisation())

		site.postEvent(site.buildEvent("fire", "10:00:00", object{"at": at}))

		assert.Equal(t, 1, site.CountRows("alarms WHERE type = 'fire' AND door_id = ? AND raised_at = ?", site.doorID, site.Clock.Now()), at)
	}
}

func TestFireAfterAnAcknowledgedFireRaisesANewAlarm(t *testing.T) {
	site := createSite(t)
	site.postEvent(site.buildEvent("fire", "09:00:00"))
	require.Len(t, site.QueryStrings("UPDATE alarms SET state = 'acknowledged' RETURNING id"), 1)

	site.postEvent(site.buildEvent("fire", "10:00:00"))

	assert.Equal(t, 1, site.CountRows("alarms WHERE type = 'fire' AND state = 'open'"))
}
