package sitegateway_test

import (
	"bytes"
	"io"
	"net/http"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/dev/devicesim"
)

const terminalPassword = "terminal-password"

func (s *site) addHikvisionDoor(terminal *devicesim.HikvisionTerminal, overrides object) {
	s.t.Cleanup(terminal.Close)
	doorID := s.CreateDoor("lobby", object{"driver": "hikvisionIsapi", "device_address": terminal.Address()}, overrides)
	s.Admin.Put("/doors/"+doorID.String()+"/device-login", object{"username": devicesim.HikvisionUsername, "password": terminalPassword}).
		RequireStatus(http.StatusNoContent)
}

func TestDoorAddedInTheAppIsDrivenWithoutARestart(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.startGateway()
	terminal := devicesim.StartHikvisionTerminal(terminalPassword, s.Deps.Clock.Now)
	terminal.AddPunch(devicesim.Punch{UserID: "41", Time: s.Deps.Clock.Now()})

	s.addHikvisionDoor(terminal, nil)

	assert.Equal(t, []string{"device granted"}, s.waitForSwipes(1))
}

func TestSpoolHoldsNoDevicePassword(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.addHikvisionDoor(devicesim.StartHikvisionTerminal(terminalPassword, s.Deps.Clock.Now), nil)
	stopGateway := s.startGateway()
	s.link.waitForRequests(snapshotPath)
	stopGateway()

	content, err := os.ReadFile(s.options.SpoolPath)

	require.NoError(t, err)
	assert.True(t, bytes.Contains(content, []byte("hikvisionIsapi")))
	assert.False(t, bytes.Contains(content, []byte(terminalPassword)))
}

func TestHeartbeatReportsARefusedPassword(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	terminal := devicesim.StartHikvisionTerminal("another-password", s.Deps.Clock.Now)
	s.addHikvisionDoor(terminal, nil)

	s.startGateway()

	s.WaitForRows(1, "door_states WHERE fault = 'unauthorised'")
	assert.Equal(t, 1, terminal.CountFailedLogins())
}

func TestEventThatFailsEveryRequestBlocksNoOther(t *testing.T) {
	t.Parallel()
	s := newSite(t)
	s.link.interceptRequests(eventsPath, func(response http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		if bytes.Contains(body, []byte("doorClosed")) {
			response.WriteHeader(http.StatusInternalServerError)
			return
		}
		request.Body = io.NopCloser(bytes.NewReader(body))
		s.link.forwardRequest(response, request)
	})
	for _, reason := range []uint8{devicesim.ReasonExitButton, devicesim.ReasonDoorClosed, devicesim.ReasonExitButton} {
		s.controller.AddRecord(devicesim.ControllerRecord{Reason: reason, DoorNumber: 1})
	}

	s.startGateway()

	s.WaitForRows(2, "door_events WHERE type = 'exitRequest'")
	s.WaitForRows(1, "door_states WHERE rejected_count = 1")
}
