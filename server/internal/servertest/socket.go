package servertest

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
	"lintel/server/internal/auth"
	"lintel/server/internal/live"
)

const socketReadTimeout = 30 * time.Second

// Socket is a client of the live update WebSocket.
type Socket struct {
	connection *websocket.Conn
}

// OpenSocket connects to the server at baseURL and waits for its ready signal.
func OpenSocket(t testing.TB, baseURL, token string) Socket {
	t.Helper()
	connection, _, err := websocket.DefaultDialer.Dial(strings.Replace(baseURL, "http", "ws", 1)+"/live", nil)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(socketReadTimeout)))
	require.NoError(t, connection.WriteJSON(Object{"token": token}))
	require.NoError(t, connection.ReadJSON(&api.LiveMessage{}))
	return Socket{connection: connection}
}

// WaitForTopic reads until a message names topic. It returns the error if the socket closes first.
func (s Socket) WaitForTopic(topic api.LiveTopic) error {
	for {
		var message api.LiveMessage
		if err := s.connection.ReadJSON(&message); err != nil || slices.Contains(message.Topics, topic) {
			return err
		}
	}
}

// ReadTopicsUntil returns every topic that arrives up to and including a message that names lastTopic.
func (s Socket) ReadTopicsUntil(t testing.TB, lastTopic api.LiveTopic) (topics []api.LiveTopic) {
	t.Helper()
	for !slices.Contains(topics, lastTopic) {
		var message api.LiveMessage
		require.NoError(t, s.connection.ReadJSON(&message))
		topics = append(topics, message.Topics...)
	}
	return topics
}

// SubscribeToUpdates returns what the client's user would receive on a socket at each Hub.Flush.
func (c Client) SubscribeToUpdates() *live.Subscription {
	t, deps := c.server.t, c.server.Deps
	t.Helper()
	user, err := auth.NewService(deps).AuthenticateUser(t.Context(), c.Token)
	require.NoError(t, err)
	subscription := deps.Hub.SubscribeUser(user)
	t.Cleanup(subscription.Close)
	return subscription
}
