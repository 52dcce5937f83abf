package ingest_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/ingest"
)

var hardAntiPassback = object{"anti_passback": "hard"}

func TestHardAntiPassbackDeniesASecondEntryWithAnyCredential(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.CreateCard(site.personID, "2002")
	site.postLiveEvent(site.buildSwipe("in", "10:00:00"))

	result := site.postLiveEvent(site.buildSwipe("in", "10:05:00", object{"credentialValue": "2002"}))

	assert.Equal(t, api.AccessResultDeniedAntipassback, *result.Result)
	assert.Equal(t, 1, site.CountRows("presence_states WHERE inside AND last_at = ?", site.parseTime("10:00:00")))
}

func TestAntiPassbackIsPerSite(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.postEvent(site.buildSwipe("in", "10:00:00"))
	otherSite := object{"site_id": site.CreateSite()}
	site.createDoor(readerID, hardAntiPassback, otherSite)
	site.gateway = site.CreateGateway(otherSite)

	assert.True(t, site.postEvent(site.buildSwipe("in", "10:00:00")).ShouldUnlock)
}

func TestSoftAntiPassbackGrantsWithAWarning(t *testing.T) {
	site := createSite(t, object{"anti_passback": "soft"})

	results := site.gateway.PostEvents(site.buildSwipe("in", "09:00:00"), site.buildSwipe("in", "10:00:00"))

	assert.True(t, results[1].ShouldUnlock)
	assert.Equal(t, []string{"2"}, site.QueryStrings("SELECT device_seq FROM door_events WHERE warning = 'antiPassback'"))
}

func TestOperatorResetAllowsOneMoreEntry(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.postEvent(site.buildSwipe("in", "09:00:00"))
	resetCount, err := ingest.NewService(site.Deps).ResetAntiPassback(t.Context(), site.ID, site.SiteID, nil)
	require.NoError(t, err)
	require.Equal(t, 1, resetCount)

	assert.True(t, site.postEvent(site.buildSwipe("in", "10:00:00")).ShouldUnlock)
	assert.False(t, site.postEvent(site.buildSwipe("in", "10:00:00")).ShouldUnlock)
}

func TestResetOfOnePersonLeavesTheOthers(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	otherPersonID := site.CreateCardHolder(site.groupID, "2002")
	site.gateway.PostEvents(site.buildSwipe("in", "09:00:00"), site.buildSwipe("in", "09:00:00", object{"credentialValue": "2002"}))

	_, err := ingest.NewService(site.Deps).ResetAntiPassback(t.Context(), site.ID, site.SiteID, &otherPersonID)

	require.NoError(t, err)
	assert.Equal(t, []string{otherPersonID.String()}, site.QueryStrings("SELECT person_id FROM presence_states WHERE is_anti_passback_reset"))
}

func TestTimedResetAllowsEntryOnceDue(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.ExecuteSQL("UPDATE organisations SET anti_passback_reset_hours = 2")
	site.postLiveEvent(site.buildSwipe("in", "10:00:00"))

	assert.False(t, site.postLiveEvent(site.buildSwipe("in", "11:59:59")).ShouldUnlock)
	assert.True(t, site.postLiveEvent(site.buildSwipe("in", "12:00:00")).ShouldUnlock)
}

func TestClockThatRunsAheadDoesNotDefeatAntiPassback(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.postEvent(site.buildSwipe("out", "10:04:00"))
	require.True(t, site.postEvent(site.buildSwipe("in", "10:00:00")).ShouldUnlock)

	assert.False(t, site.postEvent(site.buildSwipe("in", "10:00:00")).ShouldUnlock)
}

func TestLateSwipeIsJudgedAgainstThePresenceAtItsOwnTime(t *testing.T) {
	site := createSite(t, hardAntiPassback)
	site.gateway.PostEvents(site.buildSwipe("in", "07:00:00"), site.buildSwipe("out", "08:00:00"), site.buildSwipe("in", "09:00:00"))

	results := site.gateway.PostEvents(site.buildSwipe("in", "07:30:00"), site.buildSwipe("in", "08:30:00"))

	assert.Equal(t, api.AccessResultDeniedAntipassback, *results[0].Result)
	assert.Equal(t, api.AccessResultGranted, *results[1].Result)
}
