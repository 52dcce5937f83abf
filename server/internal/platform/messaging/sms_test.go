package messaging_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/messaging"
)

func sendSMS(t *testing.T, provider providerServer) error {
	t.Helper()
	sender, err := messaging.NewHTTPSmsSender(config.SMS{URL: provider.URL + "/sms", Authorization: "Bearer sms-key"}, provider.client)
	require.NoError(t, err)
	return sender.SendSMS(t.Context(), messaging.SMS{ID: "d1", To: "+13125550142", Text: `Dana "D" Wu has arrived`})
}

func TestSMSIsPostedAsJSON(t *testing.T) {
	provider := startProvider(t, http.StatusAccepted, "")

	require.NoError(t, sendSMS(t, provider))

	request := <-provider.requests
	require.Equal(t, "Bearer sms-key", request.Header.Get("Authorization"))
	require.JSONEq(t, `{"id": "d1", "to": "+13125550142", "text": "Dana \"D\" Wu has arrived"}`, request.body)
}

func TestSMSErrorsAreClassified(t *testing.T) {
	expectedKindsByStatus := map[int]messaging.FailureKind{
		http.StatusFound:           messaging.FailurePermanent,
		http.StatusBadRequest:      messaging.FailurePermanent,
		http.StatusTooManyRequests: messaging.FailureTemporary,
		http.StatusBadGateway:      messaging.FailureTemporary,
	}
	for status, expectedKind := range expectedKindsByStatus {
		requireFailureKind(t, expectedKind, sendSMS(t, startProvider(t, status, "")))
	}
}
