package faults_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/servertest"
)

const raceSize = 20

type instancePair [2]*instance

func (d *deployment) startInstancePair(extraEnvironment ...string) instancePair {
	return instancePair{d.startInstance(extraEnvironment...), d.startInstance(extraEnvironment...)}
}

// stop lets the jobs and sends in progress finish, so that counts are final.
func (pair instancePair) stop(t *testing.T) {
	for _, server := range pair {
		server.sendSignal(syscall.SIGTERM)
		require.NoError(t, server.waitForExit())
	}
}

func TestOneCardAtTwoInstancesGetsOneEntry(t *testing.T) {
	d := createDeployment(t)
	d.createDoor("lobby", object{"anti_passback": "hard"})
	d.createCardHolder("1001")
	servers := d.startInstancePair()

	servertest.RunConcurrently(raceSize, func(index int) []api.GatewayEventResult {
		return d.postEvents(servers[index%2], d.buildSwipe("lobby", "1001", "in"))
	})

	assert.Equal(t, 1, d.CountRows("door_events WHERE result = 'granted'"))
	assert.Equal(t, raceSize-1, d.CountRows("door_events WHERE result = 'deniedAntipassback'"))
}

func TestOneInterlockGroupAtTwoInstancesGetsOneGrant(t *testing.T) {
	d := createDeployment(t)
	for index := range raceSize {
		d.createDoor(fmt.Sprint("airlock-", index), object{"interlock_group": "Airlock"})
		d.createCardHolder(fmt.Sprint(1001 + index))
	}
	servers := d.startInstancePair()
	swipedAt := time.Now()

	servertest.RunConcurrently(raceSize, func(index int) []api.GatewayEventResult {
		swipe := d.buildSwipe(fmt.Sprint("airlock-", index), fmt.Sprint(1001+index), "in")
		swipe["at"] = swipedAt
		return d.postEvents(servers[index%2], swipe)
	})

	assert.Equal(t, 1, d.CountRows("door_events WHERE result = 'granted'"))
	assert.Equal(t, raceSize-1, d.CountRows("door_events WHERE result = 'deniedInterlock'"))
}

func TestTwoInstancesRaiseOneAlarmPerOpening(t *testing.T) {
	d := createDeployment(t)
	servers := d.startInstancePair()
	for index := range raceSize {
		d.openNewDoor(servers[index%2], fmt.Sprint("door-", index))
	}

	d.backdateOpenings()
	d.WaitForRows(raceSize, "alarms")
	servers.stop(t)

	assert.Equal(t, raceSize, d.CountRows("alarms"))
	assert.Equal(t, raceSize, d.CountRows("door_states WHERE state = 'held'"))
}

func TestTwoInstancesSendEachNotificationOnce(t *testing.T) {
	d := createDeployment(t)
	var smsCount atomic.Int64
	isReleased := make(chan struct{})
	smsEndpoint := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) {
		smsCount.Add(1)
		select {
		case <-isReleased:
		case <-t.Context().Done():
		}
	}))
	t.Cleanup(smsEndpoint.Close)
	for range raceSize {
		d.createOperatorWithSMS()
	}
	d.createDoor("lobby")
	servers := d.startInstancePair("SMS_URL=" + smsEndpoint.URL)

	d.postEvents(servers[0], d.buildEvent("lobby", "fire"))
	const maxSendsPerInstance = 4
	servertest.WaitUntil(t, "both instances are sending", func() bool { return smsCount.Load() > maxSendsPerInstance })
	close(isReleased)
	d.WaitForRows(raceSize, "deliveries WHERE state = 'sent'")
	servers.stop(t)

	assert.EqualValues(t, raceSize, smsCount.Load())
}

func (d *deployment) createOperatorWithSMS() {
	operator := d.CreateUser(api.RoleOperator, object{"phone": "+13125550100"})
	operator.Put("/me/notification-settings", object{"sms": true}).RequireStatus(http.StatusOK)
}

func TestLiveUpdateCrossesInstances(t *testing.T) {
	d := createDeployment(t)
	d.createDoor("lobby")
	servers := d.startInstancePair()
	socket := servertest.OpenSocket(t, servers[1].url, d.Admin.Token)

	d.postEvents(servers[0], d.buildEvent("lobby", "fire"))

	assert.NoError(t, socket.WaitForTopic(api.LiveTopicAlarms))
}

func TestSignOutClosesASocketOnAnotherInstance(t *testing.T) {
	d := createDeployment(t)
	servers := d.startInstancePair()
	socket := servertest.OpenSocket(t, servers[1].url, d.Admin.Token)

	d.Admin.WithBaseURL(servers[0].url).Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	assert.True(t, websocket.IsCloseError(socket.WaitForTopic(api.LiveTopicAlarms), live.CloseSessionEnded))
}

// To PostgreSQL a stopped process looks like a machine that has lost power: its connections stay open.
func TestFrozenInstanceKeepsNoLock(t *testing.T) {
	d := createDeployment(t)
	d.createDoor("lobby")
	servers := d.startInstancePair()
	releaseDoor := d.LockRows("door_states")
	batch := object{"events": []object{d.buildEvent("lobby", "fire")}}
	go func() {
		_, _ = d.gateway.WithBaseURL(servers[0].url).TrySend(http.MethodPost, "/gateway/events", batch)
	}()
	d.WaitForBlockedQuery()
	servers[0].sendSignal(syscall.SIGSTOP)
	releaseDoor()

	d.gateway.WithBaseURL(servers[1].url).Post("/gateway/events", batch).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, d.CountRows("alarms WHERE type = 'fire'"))
}
