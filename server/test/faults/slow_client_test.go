package faults_test

import (
	"net"
	"net/http"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

// openUnbufferedSocket connects through a pipe, on which the server's next write blocks until the
// client reads. Over TCP, live updates would take hours to fill the kernel's buffers.
func (d *deployment) openUnbufferedSocket() *websocket.Conn {
	clientEnd, serverEnd := net.Pipe()
	d.t.Cleanup(func() { clientEnd.Close() })
	go func() { _ = d.App.Server().ServeConn(serverEnd) }() // A failure shows in Dial.
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	connection, _, err := dialer.Dial("ws://127.0.0.1/live", nil)
	require.NoError(d.t, err)
	require.NoError(d.t, connection.WriteJSON(object{"token": d.Admin.Token}))
	require.NoError(d.t, connection.ReadJSON(&api.LiveMessage{}))
	return connection
}

func TestClientThatNeverReadsDelaysNoOther(t *testing.T) {
	d := createDeployment(t)
	d.createDoor("lobby")
	activeSocket := servertest.OpenSocket(t, d.Listen(), d.Admin.Token)
	stalledSocket := d.openUnbufferedSocket()

	for range 3 {
		events := []object{d.buildSwipe("lobby", "1001", "in")}
		d.gateway.Post("/gateway/events", object{"events": events}).RequireStatus(http.StatusOK)
		require.NoError(t, activeSocket.WaitForTopic(api.LiveTopicDoorEvents))
	}

	// The first write to the stalled client is still pending, so nobody waited for its timeout.
	assert.NoError(t, stalledSocket.ReadJSON(&api.LiveMessage{}))
}
