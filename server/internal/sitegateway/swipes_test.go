package sitegateway_test

import (
	"io"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devicesim"
)

func TestServerGrantUnlocksTheDoorWithoutAForcedAlarm(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.startGateway()

	require.True(t, s.swipeCard(1, entryReader))
	s.addRecord(1, devicesim.ReasonDoorOpened)

	s.WaitForRows(1, "door_events WHERE type = 'doorOpened'")
	assert.Equal(t, []string{"server granted"}, s.waitForSwipes(1))
	assert.Zero(t, s.CountRows("alarms"))
}

func TestServerDenialLeavesTheDoorLocked(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.ExecuteSQL("UPDATE credentials SET status = 'suspended'")
	s.startGateway()

	assert.False(t, s.swipeCard(1, entryReader))
	assert.Equal(t, []string{"server deniedRestricted credentialSuspended"}, s.waitForSwipes(1))
}

func TestGatewayDecidesAfterTheDecisionTimeout(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.options.Timing.DecisionTimeout = 10 * time.Millisecond
	s.link.interceptRequests(eventsPath, func(_ http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		<-request.Context().Done()
	})
	s.startGateway()

	assert.True(t, s.swipeCard(1, entryReader))
}

func TestFailedUnlockReplacesTheServerGrant(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.startGateway()
	s.link.interceptRequests(eventsPath, func(response http.ResponseWriter, request *http.Request) {
		s.controller.SetDisconnected(true)
		s.link.forwardRequest(response, request)
	})

	s.controller.Swipe(1, cardNumber, entryReader)

	s.WaitForRows(1, "door_events WHERE denial_reason = 'notUnlocked'")
	assert.Zero(t, s.CountRows("presence_states WHERE inside"))
}

func TestOfflineDecisionsAreUploadedLater(t *testing.T) {
	t.Parallel()
	s := newSite(t, object{"anti_passback": "hard"})
	s.startGateway()
	s.goOffline()
	require.True(t, s.swipeCard(1, entryReader))
	require.False(t, s.swipeCard(2, entryReader))
	require.True(t, s.swipeCard(1, exitReader))

	s.link.isDown.Store(false)

	assert.Equal(t, []string{"gateway granted", "gateway deniedAntipassback alreadyInside", "gateway granted"}, s.waitForSwipes(3))
}

func TestOfflineAntiPassbackHoldsAcrossARestart(t *testing.T) {
	t.Parallel()
	s := newSite(t, object{"anti_passback": "hard"})
	stopGateway := s.startGateway()
	s.goOffline()
	require.True(t, s.swipeCard(1, entryReader))

	stopGateway()
	s.startGateway()

	assert.False(t, s.swipeCard(1, entryReader))
}

func TestRevocationReachesTheOfflineRules(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.startGateway()

	s.ExecuteSQL("UPDATE credentials SET status = 'revoked'")
	s.goOffline()

	assert.False(t, s.swipeCard(1, entryReader))
}

func TestLockdownHoldsOfflineAcrossARestartAndAllowsExit(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	stopGateway := s.startGateway()
	s.ExecuteSQL("UPDATE sites SET lockdown_at = ?, lockdown_reason = 'Intruder'", s.Deps.Clock.Now())
	s.goOffline()

	stopGateway()
	s.startGateway()

	assert.False(t, s.swipeCard(1, entryReader))
	assert.True(t, s.swipeCard(1, exitReader))
}
