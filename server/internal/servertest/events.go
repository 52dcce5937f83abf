package servertest

import (
	"github.com/stretchr/testify/require"

	"lintel/server/internal/api"
)

// BuildSwipe returns the gateway event of a card that is presented for entry now.
func (s *Server) BuildSwipe(readerID, cardNumber string, overrides ...Object) Object {
	return MergeObjects(Object{
		"readerId": readerID, "deviceSeq": s.lastDeviceSeq.Add(1), "at": s.Clock.Now(), "type": "swipe",
		"direction": "in", "credentialKind": "card", "credentialValue": cardNumber,
	}, overrides...)
}

// PostEvents sends one batch as a gateway, and returns a result for each of events.
func (c Client) PostEvents(events ...Object) []api.GatewayEventResult {
	c.server.t.Helper()
	results := DecodeBody[api.GatewayEventResults](c.Post("/gateway/events", Object{"events": events})).Results
	require.Len(c.server.t, results, len(events))
	return results
}
