package messaging

import (
	"context"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"

	"lintel/server/internal/platform/config"
)

// APNs refuses a provider token that is renewed within 20 minutes, or is older than 60.
const providerTokenLifetime = 40 * time.Minute

// APNsSender pushes to iOS through the Apple Push Notification service.
type APNsSender struct {
	cfg        config.APNs
	provider   provider
	clock      clockwork.Clock
	signingKey *ecdsa.PrivateKey

	mutex         sync.Mutex
	providerToken string
	tokenIssuedAt time.Time
}

type apnsPayload struct {
	APS struct {
		Alert struct {
			Title string `json:"title"`
			Body  string `json:"body"`
		} `json:"alert"`
		Sound             string `json:"sound"`
		InterruptionLevel string `json:"interruption-level,omitzero"`
	} `json:"aps"`
	// expo-notifications reads the app's data from the key "body".
	Data PushData `json:"body"`
}

// NewAPNsSender checks cfg and returns a sender on client, which must support HTTP/2.
func NewAPNsSender(cfg config.APNs, client *http.Client, clock clockwork.Clock) (*APNsSender, error) {
	if cfg.KeyID == "" || cfg.TeamID == "" || cfg.BundleID == "" {
		return nil, errors.New("APNS_KEY_FILE requires APNS_KEY_ID, APNS_TEAM_ID and APNS_BUNDLE_ID")
	}
	if err := checkURL("APNS_URL", cfg.URL); err != nil {
		return nil, err
	}
	signingKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(cfg.Key))
	if err != nil {
		return nil, fmt.Errorf("APNS_KEY_FILE must be a .p8 signing key: %w", err)
	}
	return &APNsSender{
		cfg: cfg, provider: provider{name: "Apple's push service", client: client}, clock: clock, signingKey: signingKey,
	}, nil
}

// SendPush implements PushSender.
func (s *APNsSender) SendPush(ctx context.Context, push Push) error {
	providerToken, err := s.getProviderToken()
	if err != nil {
		return err
	}
	header := http.Header{
		"Authorization":    {"bearer " + providerToken},
		"Apns-Topic":       {s.cfg.BundleID},
		"Apns-Push-Type":   {"alert"},
		"Apns-Priority":    {"10"},
		"Apns-Expiration":  {strconv.FormatInt(push.ExpiresAt.Unix(), 10)},
		"Apns-Collapse-Id": {push.NotificationID},
	}
	endpoint := strings.TrimRight(s.cfg.URL, "/") + "/3/device/" + url.PathEscape(push.Token)
	response, err := s.provider.postJSON(ctx, endpoint, header, buildAPNsPayload(push))
	if err != nil || response.isSuccess() {
		return err
	}

	var refusal struct {
		Reason string `json:"reason"`
	}
	// A body that is not JSON leaves Reason empty.
	_ = json.Unmarshal(response.body, &refusal)
	sendError := s.provider.newStatusError(response.status, refusal.Reason)
	// BadDeviceToken keeps the token, because it can also mean that APNS_URL is the wrong environment.
	if response.status == http.StatusGone {
		sendError.Kind = FailureUnregistered
	}
	return sendError
}

func buildAPNsPayload(push Push) apnsPayload {
	payload := apnsPayload{Data: push.PushData}
	payload.APS.Alert.Title, payload.APS.Alert.Body = push.Title, push.Body
	payload.APS.Sound = "default"
	if push.Category == PushCategoryFire {
		payload.APS.InterruptionLevel = "time-sensitive"
	}
	return payload
}

func (s *APNsSender) getProviderToken() (string, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	now := s.clock.Now()
	if now.Sub(s.tokenIssuedAt) < providerTokenLifetime {
		return s.providerToken, nil
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{Issuer: s.cfg.TeamID, IssuedAt: jwt.NewNumericDate(now)})
	token.Header["kid"] = s.cfg.KeyID
	signedToken, err := token.SignedString(s.signingKey)
	if err != nil {
		return "", fmt.Errorf("sign APNs provider token: %w", err)
	}
	s.providerToken, s.tokenIssuedAt = signedToken, now
	return signedToken, nil
}
