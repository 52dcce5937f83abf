package live

import (
	"slices"
	"sync"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
)

// Subscription collects the topics that changed. It holds each topic once, so a reader that falls
// behind costs no memory and delays nobody.
type Subscription struct {
	// Ready receives a value when TakeTopics has something to return.
	Ready chan struct{}

	hub  *Hub
	user identity.User

	mutex  sync.Mutex
	topics []api.LiveTopic
}

// SubscribeUser receives the updates within user's role and sites.
func (h *Hub) SubscribeUser(user identity.User) *Subscription {
	subscription := &Subscription{Ready: make(chan struct{}, 1), hub: h, user: user}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.subscriptions[subscription] = struct{}{}
	return subscription
}

// TakeTopics returns the topics that changed since the previous call.
func (s *Subscription) TakeTopics() []api.LiveTopic {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	topics := s.topics
	s.topics = nil
	return topics
}

// Close ends the subscription.
func (s *Subscription) Close() {
	s.hub.mutex.Lock()
	defer s.hub.mutex.Unlock()
	delete(s.hub.subscriptions, s)
}

func (s *Subscription) addUpdates(updates []Update) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, update := range updates {
		if update.OrgID == s.user.OrgID && !slices.Contains(s.topics, update.Topic) && update.isVisibleTo(s.user) {
			s.topics = append(s.topics, update.Topic)
			sendSignal(s.Ready)
		}
	}
}

// sendSignal does not block when a signal is already waiting in channel.
func sendSignal(channel chan<- struct{}) {
	select {
	case channel <- struct{}{}:
	default:
	}
}
