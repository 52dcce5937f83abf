package doorcontrol_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func (s testSite) requestUnlock() (commandID string) {
	return servertest.DecodeBody[api.UnlockCommand](s.operator.Post("/doors/"+s.doorID.String()+"/unlock", nil)).ID.String()
}

func (s testSite) claimUnlocks() []api.ClaimedUnlock {
	return servertest.DecodeBody[api.ClaimedUnlockList](s.gateway.Post("/gateway/unlock-commands/claim", object{"driver": "api"})).Items
}

func (s testSite) getUnlockState(commandID string) api.UnlockState {
	return servertest.DecodeBody[api.UnlockCommand](s.operator.Get("/unlock-commands/" + commandID)).State
}

func TestUnlockShowsTheGatewaysOutcome(t *testing.T) {
	s := newTestSite(t)
	for isUnlocked, expectedState := range map[bool]api.UnlockState{true: api.UnlockStateUnlocked, false: api.UnlockStateFailed} {
		commandID := s.requestUnlock()
		s.claimUnlocks()

		s.gateway.Put("/gateway/unlock-commands/"+commandID+"/outcome", object{"isUnlocked": isUnlocked})

		assert.Equal(t, expectedState, s.getUnlockState(commandID))
	}
}

func TestUndeliveredUnlockExpiresAfterTenSeconds(t *testing.T) {
	s := newTestSite(t)
	commandID := s.requestUnlock()

	s.Clock.Advance(9 * time.Second)
	assert.Equal(t, api.UnlockStatePending, s.getUnlockState(commandID))
	s.Clock.Advance(time.Second)

	assert.Equal(t, api.UnlockStateExpired, s.getUnlockState(commandID))
	assert.Empty(t, s.claimUnlocks())
}

func TestDeliveredUnlockWithoutAnOutcomeIsUnconfirmed(t *testing.T) {
	s := newTestSite(t)
	commandID := s.requestUnlock()
	s.claimUnlocks()

	s.Clock.Advance(16 * time.Second)

	assert.Equal(t, api.UnlockStateUnconfirmed, s.getUnlockState(commandID))
}

func TestUnlockIsDeniedWhileAnInterlockPartnerIsOpen(t *testing.T) {
	s := newTestSite(t)
	s.ExecuteSQL("UPDATE door_states SET sensor_state = 'open' WHERE door_id = ?", s.CreateDoor("partner"))
	s.ExecuteSQL("UPDATE doors SET interlock_group = 'Airlock'")

	commandID := s.requestUnlock()

	assert.Empty(t, s.claimUnlocks())
	assert.Equal(t, api.UnlockStateDeniedInterlock, s.getUnlockState(commandID))
}

func TestStandaloneTerminalCannotBeUnlocked(t *testing.T) {
	s := newTestSite(t)
	terminalID := s.CreateDoor("terminal", object{"driver": "zktecoAdms"})

	refusal := s.operator.Post("/doors/"+terminalID.String()+"/unlock", nil).RequireError(http.StatusUnprocessableEntity)

	assert.Equal(t, "standaloneDevice", refusal.Code)
}

func TestUnlockIsDeliveredDuringALockdown(t *testing.T) {
	s := newTestSite(t)
	s.startLockdown("Intruder")

	s.requestUnlock()

	assert.Len(t, s.claimUnlocks(), 1)
}
