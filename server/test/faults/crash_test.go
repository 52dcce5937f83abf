package faults_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

const faultCount = 4

func TestKilledServerLosesAndDoublesNoAcknowledgedEvent(t *testing.T) {
	d := createDeployment(t)
	load := d.startLoad(d.startInstance())

	for range faultCount {
		load.waitForProgress()
		load.target.Load().kill()
		load.target.Store(d.startInstance())
	}
	load.stop()

	load.assertEachEventAppliedOnce()
}

func TestDroppedConnectionsLoseAndDoubleNoAcknowledgedEvent(t *testing.T) {
	d := createDeployment(t)
	server := d.startInstance()
	load := d.startLoad(server)

	for range faultCount {
		load.waitForProgress()
		d.dropConnections(server)
	}
	load.stop()

	load.assertEachEventAppliedOnce()
}

func TestDoorOpenedBeforeAKillRaisesItsHeldAlarm(t *testing.T) {
	d := createDeployment(t)
	server := d.startInstance()
	d.openNewDoor(server, "lobby")

	server.kill()
	d.backdateOpenings()
	d.startInstance()

	d.WaitForRows(1, "alarms WHERE type = 'doorHeld'")
}

func TestHeldAlarmIsRaisedAfterDroppedConnections(t *testing.T) {
	d := createDeployment(t)
	server := d.startInstance()
	d.openNewDoor(server, "lobby")

	d.dropConnections(server)
	d.backdateOpenings()

	d.WaitForRows(1, "alarms WHERE type = 'doorHeld'")
}

func TestUpdateDuringDroppedConnectionsReachesTheSocket(t *testing.T) {
	d := createDeployment(t)
	d.createDoor("lobby")
	writer, reader := d.startInstance(), d.startInstance()
	socket := servertest.OpenSocket(t, reader.url, d.Admin.Token)

	d.dropConnections(reader)
	d.postEvents(writer, d.buildEvent("lobby", "fire"))

	assert.NoError(t, socket.WaitForTopic(api.LiveTopicAlarms))
}

func TestLiveUpdatesResumeAfterDroppedConnections(t *testing.T) {
	d := createDeployment(t)
	d.createDoor("lobby")
	writer, reader := d.startInstance(), d.startInstance()
	socket := servertest.OpenSocket(t, reader.url, d.Admin.Token)
	d.dropConnections(reader)
	// An instance that has reconnected sends every topic once.
	require.NoError(t, socket.WaitForTopic(api.LiveTopicAlarms))

	d.postEvents(writer, d.buildEvent("lobby", "fire"))

	assert.NoError(t, socket.WaitForTopic(api.LiveTopicAlarms))
}
