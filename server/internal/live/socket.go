package live

import (
	"context"
	"slices"
	"time"

	"github.com/gofiber/contrib/websocket"
	"github.com/gofiber/fiber/v2"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

const (
	// CloseSessionEnded is the close code for a token that is not, or is no longer, valid.
	CloseSessionEnded = 4401

	maxMessageBytes   = 2048
	socketTimeout     = 10 * time.Second
	keepAliveInterval = 25 * time.Second
)

// Authenticator returns the user of a session token.
type Authenticator func(ctx context.Context, token string) (identity.User, error)

type socket struct {
	connection   *websocket.Conn
	hub          *Hub
	authenticate Authenticator
	token        string
}

// NewSocketHandler serves live updates. The token comes in the first message, to keep it out of URLs.
func NewSocketHandler(hub *Hub, authenticate Authenticator) fiber.Handler {
	return websocket.New(func(connection *websocket.Conn) {
		s := socket{connection: connection, hub: hub, authenticate: authenticate}
		closeMessage := websocket.FormatCloseMessage(s.serveClient(), "")
		// The client may already be gone, and the connection closes either way.
		_ = connection.WriteControl(websocket.CloseMessage, closeMessage, time.Now().Add(socketTimeout))
	})
}

// serveClient returns the close code.
func (s *socket) serveClient() int {
	if err := s.readToken(); err != nil {
		return websocket.ClosePolicyViolation
	}
	user, err := s.loadUser()
	if err != nil {
		return getCloseCode(err)
	}
	subscription := s.hub.SubscribeUser(user)
	defer subscription.Close()

	// The client sends nothing after its token, so the next read ends only when it disconnects.
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		_, _, _ = s.connection.ReadMessage()
	}()
	defer func() {
		_ = s.connection.SetReadDeadline(time.Now())
		<-disconnected
	}()
	return s.sendUpdates(subscription, disconnected)
}

func (s *socket) sendUpdates(subscription *Subscription, disconnected <-chan struct{}) int {
	keepAlive := time.NewTicker(keepAliveInterval)
	defer keepAlive.Stop()
	var topics []api.LiveTopic
	for s.writeTopics(topics) == nil {
		if slices.Contains(topics, api.LiveTopicSession) {
			// A client whose session is still valid reconnects, and so gets its new role and sites.
			_, err := s.loadUser()
			return getCloseCode(err)
		}
		select {
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-subscription.Ready:
		case <-keepAlive.C:
			if _, err := s.loadUser(); err != nil {
				return getCloseCode(err)
			}
		}
		topics = subscription.TakeTopics()
	}
	return websocket.CloseTryAgainLater
}

func (s *socket) readToken() error {
	s.connection.SetReadLimit(maxMessageBytes)
	if err := s.connection.SetReadDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := s.connection.ReadJSON(&message); err != nil {
		return err
	}
	s.token = message.Token
	return s.connection.SetReadDeadline(time.Time{})
}

func (s *socket) loadUser() (identity.User, error) {
	ctx, cancel := context.WithTimeout(context.Background(), socketTimeout)
	defer cancel()
	return s.authenticate(ctx, s.token)
}

func (s *socket) writeTopics(topics []api.LiveTopic) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(socketTimeout)); err != nil {
		return err
	}
	return s.connection.WriteJSON(api.LiveMessage{Topics: append([]api.LiveTopic{}, topics...)})
}

func getCloseCode(authenticationError error) int {
	if apperror.HasKind(authenticationError, apperror.KindUnauthenticated) {
		return CloseSessionEnded
	}
	return websocket.CloseTryAgainLater
}
