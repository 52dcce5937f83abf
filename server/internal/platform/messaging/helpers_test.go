package messaging_test

import (
	"crypto/x509"
	"encoding/pem"
	"errors"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lintel/server/internal/platform/messaging"
)

var (
	startTime = time.Date(2027, time.March, 1, 16, 0, 0, 0, time.UTC)
	firePush  = messaging.Push{
		PushData: messaging.PushData{NotificationID: "n1", Path: "alarms/1"},
		Token:    "device-token", Title: "Fire alarm", Body: "Riverside HQ",
		Category: messaging.PushCategoryFire, ExpiresAt: startTime.Add(time.Hour),
	}
)

type receivedRequest struct {
	*http.Request
	body string
}

// providerServer is a loopback HTTP/2 server that gives one answer to every message.
type providerServer struct {
	*httptest.Server
	client   *http.Client
	requests chan receivedRequest
}

func startProvider(t *testing.T, status int, responseBody string) providerServer {
	t.Helper()
	requests := make(chan receivedRequest, 10)
	routes := http.NewServeMux()
	routes.HandleFunc("POST /token", func(response http.ResponseWriter, _ *http.Request) {
		_, _ = io.WriteString(response, `{"access_token":"access-token","token_type":"Bearer","expires_in":3600}`)
	})
	routes.HandleFunc("GET /sign-in", func(http.ResponseWriter, *http.Request) {})
	routes.HandleFunc("POST /", func(response http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requests <- receivedRequest{Request: request, body: string(body)}
		response.Header().Set("Location", "/sign-in")
		response.WriteHeader(status)
		_, _ = io.WriteString(response, responseBody)
	})
	server := httptest.NewUnstartedServer(routes)
	server.EnableHTTP2 = true
	server.StartTLS()
	t.Cleanup(server.Close)

	client := messaging.NewHTTPClient()
	client.Transport.(*http.Transport).TLSClientConfig = server.Client().Transport.(*http.Transport).TLSClientConfig
	return providerServer{Server: server, client: client, requests: requests}
}

func encodePrivateKey(t *testing.T, key any) string {
	t.Helper()
	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der}))
}

func requireFailureKind(t *testing.T, expectedKind messaging.FailureKind, err error) {
	t.Helper()
	failure, found := errors.AsType[*messaging.SendError](err)
	require.True(t, found, "expected a SendError, got %v", err)
	require.Equal(t, expectedKind, failure.Kind, "error: %v", err)
}
