package messaging_test

import (
	"context"
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/messaging"
)

type apnsFixture struct {
	providerServer
	sender *messaging.APNsSender
	clock  *clockwork.FakeClock
	key    *ecdsa.PrivateKey
}

func newAPNsFixture(t *testing.T, status int, responseBody string) apnsFixture {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	provider, clock := startProvider(t, status, responseBody), clockwork.NewFakeClockAt(startTime)
	sender, err := messaging.NewAPNsSender(config.APNs{
		Key: encodePrivateKey(t, key), KeyID: "KEY1", TeamID: "TEAM1", BundleID: "app.lintel.console", URL: provider.URL,
	}, provider.client, clock)
	require.NoError(t, err)
	return apnsFixture{providerServer: provider, sender: sender, clock: clock, key: key}
}

func (f apnsFixture) sendAndGetProviderToken(t *testing.T) string {
	t.Helper()
	require.NoError(t, f.sender.SendPush(t.Context(), firePush))
	return strings.TrimPrefix((<-f.requests).Header.Get("Authorization"), "bearer ")
}

func TestAPNsRequestFollowsTheProtocol(t *testing.T) {
	f := newAPNsFixture(t, http.StatusOK, "")

	require.NoError(t, f.sender.SendPush(t.Context(), firePush))

	request := <-f.requests
	require.Equal(t, "HTTP/2.0 /3/device/device-token", request.Proto+" "+request.URL.Path)
	require.Subset(t, request.Header, http.Header{
		"Apns-Topic": {"app.lintel.console"}, "Apns-Push-Type": {"alert"}, "Apns-Priority": {"10"}, "Apns-Expiration": {"1803920400"},
	})
	require.JSONEq(t, `{
		"aps": {"alert": {"title": "Fire alarm", "body": "Riverside HQ"}, "sound": "default", "interruption-level": "time-sensitive"},
		"body": {"notificationId": "n1", "path": "alarms/1"}}`, request.body)
}

func TestAPNsProviderTokenIsSignedWithTheKey(t *testing.T) {
	f := newAPNsFixture(t, http.StatusOK, "")

	token, err := jwt.Parse(f.sendAndGetProviderToken(t), func(*jwt.Token) (any, error) { return &f.key.PublicKey, nil })

	require.NoError(t, err)
	require.Subset(t, token.Header, map[string]any{"alg": "ES256", "kid": "KEY1"})
	require.Equal(t, jwt.MapClaims{"iss": "TEAM1", "iat": float64(startTime.Unix())}, token.Claims)
}

func TestAPNsProviderTokenIsRenewedBetween20And60Minutes(t *testing.T) {
	f := newAPNsFixture(t, http.StatusOK, "")
	firstToken := f.sendAndGetProviderToken(t)

	f.clock.Advance(20 * time.Minute)
	require.Equal(t, firstToken, f.sendAndGetProviderToken(t))
	f.clock.Advance(39 * time.Minute)
	require.NotEqual(t, firstToken, f.sendAndGetProviderToken(t))
}

func TestAPNsErrorsAreClassified(t *testing.T) {
	cases := []struct {
		status       int
		reason       string
		expectedKind messaging.FailureKind
	}{
		{http.StatusGone, "Unregistered", messaging.FailureUnregistered},
		{http.StatusBadRequest, "BadDeviceToken", messaging.FailurePermanent},
		{http.StatusForbidden, "InvalidProviderToken", messaging.FailurePermanent},
		{http.StatusTooManyRequests, "TooManyRequests", messaging.FailureTemporary},
		{http.StatusServiceUnavailable, "ServiceUnavailable", messaging.FailureTemporary},
	}
	for _, testCase := range cases {
		t.Run(testCase.reason, func(t *testing.T) {
			f := newAPNsFixture(t, testCase.status, `{"reason":"`+testCase.reason+`"}`)

			err := f.sender.SendPush(t.Context(), firePush)

			requireFailureKind(t, testCase.expectedKind, err)
			require.ErrorContains(t, err, testCase.reason)
		})
	}
}

func TestConnectionErrorLeavesOutThePushToken(t *testing.T) {
	f := newAPNsFixture(t, http.StatusOK, "")
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	err := f.sender.SendPush(ctx, firePush)

	requireFailureKind(t, messaging.FailureTemporary, err)
	require.NotContains(t, err.Error(), firePush.Token)
}
