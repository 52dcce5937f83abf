package doorcontrol_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

func (s testSite) startLockdown(reason string) api.SiteLockdown {
	return servertest.DecodeBody[api.SiteLockdown](s.operator.Post(s.path+"/lockdown", object{"reason": reason}))
}

func TestLockdownDeniesEntryAndAllowsExit(t *testing.T) {
	s := newTestSite(t)
	s.CreateCardHolder(s.groupID, "1001")

	s.startLockdown("Intruder")

	assert.Equal(t, api.AccessResultDeniedRestricted, s.swipeCard("1001", "in"))
	assert.Equal(t, api.AccessResultGranted, s.swipeCard("1001", "out"))
}

func TestLiftedLockdownAllowsEntry(t *testing.T) {
	s := newTestSite(t)
	s.CreateCardHolder(s.groupID, "1001")
	s.startLockdown("Intruder")

	s.operator.Delete(s.path + "/lockdown").RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.AccessResultGranted, s.swipeCard("1001", "in"))
}

func TestLockdownNeedsAReason(t *testing.T) {
	s := newTestSite(t)

	s.operator.Post(s.path+"/lockdown", object{"reason": " "}).RequireFieldError("reason")
}

func TestSecondLockdownKeepsTheFirstReason(t *testing.T) {
	s := newTestSite(t)
	s.startLockdown("Intruder")

	assert.Equal(t, "Intruder", s.startLockdown("Storm").Lockdown.Reason)
}

func TestLockdownIsPushedToTheOtherSecurityUsers(t *testing.T) {
	s := newTestSite(t)
	adminToken := s.RegisterPushDevice(s.Admin)
	s.RegisterPushDevice(s.operator)
	s.RegisterPushDevice(s.CreateUser(api.RoleHR))

	s.startLockdown("Intruder")
	s.RunJobs()

	pushes := s.Sent.ListPushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, adminToken, pushes[0].Token)
}

func TestLockdownListsTheDoorsThatCannotEnforceIt(t *testing.T) {
	s := newTestSite(t)
	gateID := s.CreateDoor("gate")
	s.ExecuteSQL("UPDATE door_states SET is_offline = true WHERE door_id = ?", gateID)
	terminalID := s.CreateDoor("terminal", object{"driver": "zktecoAdms"})

	assert.Equal(t, []api.UnenforcedDoor{
		{ID: gateID, Name: "Door gate", Cause: api.UnenforcedCauseOffline},
		{ID: terminalID, Name: "Door terminal", Cause: api.UnenforcedCauseStandalone},
	}, s.startLockdown("Intruder").UnenforcedDoors)
}
