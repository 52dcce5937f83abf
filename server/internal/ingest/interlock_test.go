package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/ingest"
)

var (
	airlockGroup = object{"interlock_group": "Airlock"}
	atPartner    = object{"readerId": "R2"}
)

func createAirlockSite(t *testing.T) *testSite {
	site := createSite(t, airlockGroup)
	site.createDoor("R2", airlockGroup)
	return site
}

func (s *testSite) swipeAtPartner(timeOfDay string) api.AccessResult {
	return *s.postLiveEvent(s.buildSwipe("in", timeOfDay, atPartner)).Result
}

func (s *testSite) grantRemoteUnlock() bool {
	isGranted, err := ingest.NewService(s.Deps).GrantRemoteUnlock(s.t.Context(), s.SiteID, s.doorID)
	require.NoError(s.t, err)
	return isGranted
}

func TestInterlockDeniesWhileThePartnerIsOpen(t *testing.T) {
	site := createAirlockSite(t)
	site.gateway.PostEvents(site.buildSwipe("in", "10:00:00"), site.buildEvent("doorOpened", "10:00:00"))

	assert.Equal(t, api.AccessResultDeniedInterlock, site.swipeAtPartner("10:00:20"))
}

func TestGrantReservesTheGroupForFiveSeconds(t *testing.T) {
	site := createAirlockSite(t)
	site.postEvent(site.buildSwipe("in", "10:00:00"))

	assert.Equal(t, api.AccessResultDeniedInterlock, site.swipeAtPartner("10:00:01"))
	assert.Equal(t, api.AccessResultGranted, site.swipeAtPartner("10:00:06"))
}

func TestClosingEndsTheReservation(t *testing.T) {
	site := createAirlockSite(t)
	site.postLiveEvent(site.buildSwipe("in", "10:00:00"))
	site.postLiveEvent(site.buildEvent("doorOpened", "10:00:01"))
	site.postLiveEvent(site.buildEvent("doorClosed", "10:00:02"))

	assert.Equal(t, api.AccessResultGranted, site.swipeAtPartner("10:00:03"))
}

func TestDelayedLiveSwipeRespectsANewerReservation(t *testing.T) {
	site := createAirlockSite(t)
	site.postEvent(site.buildSwipe("in", "10:00:00"))

	assert.False(t, site.postEvent(site.buildSwipe("in", "09:59:52", atPartner)).ShouldUnlock)
}

func TestOfflinePartnerIsNotClosed(t *testing.T) {
	site := createAirlockSite(t)
	site.postHeartbeat(object{"readerId": readerID})
	site.setTime("10:02:00")
	site.RunJobs()

	assert.Equal(t, api.AccessResultDeniedInterlock, site.swipeAtPartner("10:02:00"))
}

func TestInterlockIgnoresDeletedDoorsAndOtherSites(t *testing.T) {
	site := createAirlockSite(t)
	otherDoorID := site.createDoor("R3", airlockGroup, object{"site_id": site.CreateSite()})
	site.ExecuteSQL("UPDATE door_states SET sensor_state = 'open' WHERE door_id IN (?, ?)", site.doorID, otherDoorID)
	site.ExecuteSQL("UPDATE doors SET deleted_at = created_at WHERE id = ?", site.doorID)

	assert.Equal(t, api.AccessResultGranted, site.swipeAtPartner("10:00:00"))
}

func TestLateSwipeIsJudgedAgainstThePartnerAtItsOwnTime(t *testing.T) {
	site := createAirlockSite(t)
	site.gateway.PostEvents(
		site.buildSwipe("in", "09:00:00"), site.buildEvent("doorOpened", "09:00:03"), site.buildEvent("doorClosed", "09:00:20"),
		site.buildSwipe("in", "10:00:00"), site.buildEvent("doorOpened", "10:00:00"))

	for timeOfDay, expected := range map[string]api.AccessResult{
		"09:00:01": api.AccessResultDeniedInterlock,
		"09:00:10": api.AccessResultDeniedInterlock,
		"09:00:21": api.AccessResultGranted,
	} {
		assert.Equal(t, expected, *site.postEvent(site.buildSwipe("in", timeOfDay, atPartner)).Result, timeOfDay)
	}
}

func TestDelayedUnlockReservesTheGroupFromItsArrival(t *testing.T) {
	site := createAirlockSite(t)

	require.True(t, site.postEvent(site.buildSwipe("in", "09:59:52")).ShouldUnlock)

	assert.Equal(t, api.AccessResultDeniedInterlock, site.swipeAtPartner("10:00:04"))
}

func TestRemoteUnlockReservesTheGroup(t *testing.T) {
	site := createAirlockSite(t)

	require.True(t, site.grantRemoteUnlock())

	assert.Equal(t, api.AccessResultDeniedInterlock, site.swipeAtPartner("10:00:01"))
}

func TestRemoteUnlockIsRefusedWhileThePartnerIsReserved(t *testing.T) {
	site := createAirlockSite(t)
	site.swipeAtPartner("10:00:00")

	assert.False(t, site.grantRemoteUnlock())
}
