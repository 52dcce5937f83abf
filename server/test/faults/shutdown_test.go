package faults_test

import (
	"net"
	"net/http"
	"strings"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

// swipeDuringShutdown holds a swipe in the database until server has stopped accepting connections.
func (d *deployment) swipeDuringShutdown(server *instance) (result api.GatewayEventResult) {
	d.createDoor("lobby")
	d.createCardHolder("1001")
	releasePerson := d.LockRows("people")
	var request sync.WaitGroup
	request.Go(func() { result = d.postEvents(server, d.buildSwipe("lobby", "1001", "in"))[0] })
	d.WaitForBlockedQuery()

	server.sendSignal(syscall.SIGTERM)
	servertest.WaitUntil(d.t, "the server refuses connections", func() bool {
		_, err := d.NewClient("").WithBaseURL(server.url).TrySend(http.MethodGet, "/healthz", nil)
		return err != nil
	})
	releasePerson()
	request.Wait()
	return result
}

func TestShutdownFinishesARequestInProgress(t *testing.T) {
	d := createDeployment(t)
	server := d.startInstance()

	result := d.swipeDuringShutdown(server)

	assert.Equal(t, new(api.AccessResultGranted), result.Result)
	assert.NoError(t, server.waitForExit())
}

func TestUpdateDuringShutdownReachesAnotherInstance(t *testing.T) {
	d := createDeployment(t)
	stopping, remaining := d.startInstance(), d.startInstance()
	socket := servertest.OpenSocket(t, remaining.url, d.Admin.Token)

	d.swipeDuringShutdown(stopping)

	assert.NoError(t, socket.WaitForTopic(api.LiveTopicDoorEvents))
}

// A shutdown that waits for a connection until its timeout ends with exit status 1.
func TestShutdownWaitsForNoSocketOrIdleConnection(t *testing.T) {
	d := createDeployment(t)
	server := d.startInstance()
	unusedConnection, err := net.Dial("tcp", strings.TrimPrefix(server.url, "http://"))
	require.NoError(t, err)
	defer unusedConnection.Close()
	d.Admin.WithBaseURL(server.url).Get("/alarms").RequireStatus(http.StatusOK)
	servertest.OpenSocket(t, server.url, d.Admin.Token)

	server.sendSignal(syscall.SIGTERM)

	assert.NoError(t, server.waitForExit())
}
