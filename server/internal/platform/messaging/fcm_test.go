package messaging_test

import (
	"crypto/rand"
	"crypto/rsa"
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/messaging"
)

var generateRSAKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })

func newFCMSender(t *testing.T, provider providerServer) *messaging.FCMSender {
	t.Helper()
	key, err := generateRSAKey()
	require.NoError(t, err)
	serviceAccount := fmt.Sprintf(`{"type":"service_account","project_id":"lintel-test","client_email":"push@example.com",
		"private_key":%q,"token_uri":%q}`, encodePrivateKey(t, key), provider.URL+"/token")
	sender, err := messaging.NewFCMSender(
		config.FCM{ServiceAccount: serviceAccount, URL: provider.URL}, provider.client, clockwork.NewFakeClockAt(startTime))
	require.NoError(t, err)
	return sender
}

func TestFCMRequestFollowsTheProtocol(t *testing.T) {
	provider := startProvider(t, http.StatusOK, `{"name":"projects/lintel-test/messages/1"}`)

	require.NoError(t, newFCMSender(t, provider).SendPush(t.Context(), firePush))

	request := <-provider.requests
	require.Equal(t, "/v1/projects/lintel-test/messages:send", request.URL.Path)
	require.Equal(t, "Bearer access-token", request.Header.Get("Authorization"))
	require.JSONEq(t, `{"message": {
		"token": "device-token",
		"notification": {"title": "Fire alarm", "body": "Riverside HQ"},
		"data": {"body": "{\"notificationId\":\"n1\",\"path\":\"alarms/1\"}"},
		"android": {"priority": "HIGH", "ttl": "3600s", "notification": {"channel_id": "fire", "tag": "n1"}}}}`, request.body)
}

func TestFCMErrorsAreClassified(t *testing.T) {
	cases := []struct {
		status       int
		errorCode    string
		expectedKind messaging.FailureKind
	}{
		{http.StatusNotFound, "UNREGISTERED", messaging.FailureUnregistered},
		{http.StatusNotFound, "", messaging.FailurePermanent},
		{http.StatusBadRequest, "INVALID_ARGUMENT", messaging.FailurePermanent},
		{http.StatusForbidden, "SENDER_ID_MISMATCH", messaging.FailurePermanent},
		{http.StatusTooManyRequests, "QUOTA_EXCEEDED", messaging.FailureTemporary},
		{http.StatusServiceUnavailable, "UNAVAILABLE", messaging.FailureTemporary},
	}
	for _, testCase := range cases {
		t.Run(fmt.Sprint(testCase.status, " ", testCase.errorCode), func(t *testing.T) {
			provider := startProvider(t, testCase.status, fmt.Sprintf(`{"error":{"code":%d,"details":[
				{"@type":"type.googleapis.com/google.firebase.fcm.v1.FcmError","errorCode":%q}]}}`, testCase.status, testCase.errorCode))

			requireFailureKind(t, testCase.expectedKind, newFCMSender(t, provider).SendPush(t.Context(), firePush))
		})
	}
}
