package servertest

import "net/http"

// RegisterPushDevice gives client's session an iPhone, and returns its push token.
func (s *Server) RegisterPushDevice(client Client) string {
	s.t.Helper()
	pushToken := buildName("push-token-")
	client.Put("/me/device", Object{"pushToken": pushToken, "platform": "ios", "deviceId": buildName("device-")}).
		RequireStatus(http.StatusNoContent)
	return pushToken
}
