package sitegateway_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"lintel/server/dev/devicesim"
)

func (s *site) requestUnlock(state string) uuid.UUID {
	now := s.Deps.Clock.Now()
	return s.InsertRow("unlock_commands", object{
		"site_id": s.SiteID, "door_id": s.doorIDs[0], "requested_by": s.Admin.UserID,
		"requested_at": now, "expires_at": now.Add(10 * time.Second), "state": state,
	})
}

func TestUnlockReachesTheControllerAndRaisesNoForcedAlarm(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.startGateway()

	s.requestUnlock("pending")
	s.WaitForRows(1, "unlock_commands WHERE state = 'unlocked'")
	s.addRecord(1, devicesim.ReasonDoorOpened)

	s.WaitForRows(1, "door_events WHERE type = 'doorOpened'")
	assert.Equal(t, 1, s.controller.CountUnlocks(1))
	assert.Zero(t, s.CountRows("alarms"))
}

func TestUnlockThatExpiresDuringAnOutageNeverOpensTheDoor(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.requestUnlock("pending")
	s.Clock.Advance(10 * time.Second)

	s.startGateway()
	s.link.waitForRequests(claimPath)

	assert.Zero(t, s.controller.CountUnlocks(1))
}

func TestUnlockThatExpiresInTransitNeverOpensTheDoor(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	commandID := s.requestUnlock("delivered")
	s.link.interceptRequests(claimPath, func(response http.ResponseWriter, _ *http.Request) {
		fmt.Fprintf(response, `{"items":[{"id":%q,"readerId":"%d-1","expiresInMs":0}]}`, commandID, controllerSerial)
	})

	s.startGateway()

	s.WaitForRows(1, "unlock_commands WHERE state = 'failed'")
	assert.Zero(t, s.controller.CountUnlocks(1))
}
