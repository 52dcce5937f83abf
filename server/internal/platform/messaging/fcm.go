package messaging

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"github.com/go-json-experiment/json"
	"github.com/golang-jwt/jwt/v5"
	"github.com/jonboulle/clockwork"
	"golang.org/x/oauth2"
	oauthjwt "golang.org/x/oauth2/jwt"

	"lintel/server/internal/platform/config"
)

const fcmScope = "https://www.googleapis.com/auth/cloud-platform"

// FCMSender pushes to Android through Firebase Cloud Messaging's HTTP v1 API.
type FCMSender struct {
	endpoint     string
	provider     provider
	clock        clockwork.Clock
	accessTokens oauth2.TokenSource
}

type serviceAccount struct {
	ProjectID    string `json:"project_id"`
	ClientEmail  string `json:"client_email"`
	PrivateKey   string `json:"private_key"`
	PrivateKeyID string `json:"private_key_id"`
	TokenURI     string `json:"token_uri"`
}

// NewFCMSender checks cfg and returns a sender on client.
func NewFCMSender(cfg config.FCM, client *http.Client, clock clockwork.Clock) (*FCMSender, error) {
	if err := checkURL("FCM_URL", cfg.URL); err != nil {
		return nil, err
	}
	var account serviceAccount
	err := json.Unmarshal([]byte(cfg.ServiceAccount), &account)
	if err != nil || account.ProjectID == "" || account.ClientEmail == "" || account.TokenURI == "" {
		return nil, errors.New("FCM_SERVICE_ACCOUNT_FILE must be a JSON key with project_id, client_email and token_uri")
	}
	if _, err := jwt.ParseRSAPrivateKeyFromPEM([]byte(account.PrivateKey)); err != nil {
		return nil, fmt.Errorf("parse private_key of FCM_SERVICE_ACCOUNT_FILE: %w", err)
	}
	credentials := oauthjwt.Config{
		Email:        account.ClientEmail,
		PrivateKey:   []byte(account.PrivateKey),
		PrivateKeyID: account.PrivateKeyID,
		Scopes:       []string{fcmScope},
		TokenURL:     account.TokenURI,
	}
	return &FCMSender{
		endpoint:     strings.TrimRight(cfg.URL, "/") + "/v1/projects/" + url.PathEscape(account.ProjectID) + "/messages:send",
		provider:     provider{name: "Google's push service", client: client},
		clock:        clock,
		accessTokens: credentials.TokenSource(context.WithValue(context.Background(), oauth2.HTTPClient, client)),
	}, nil
}

// SendPush implements PushSender.
func (s *FCMSender) SendPush(ctx context.Context, push Push) error {
	accessToken, err := s.accessTokens.Token()
	if err != nil {
		return &SendError{Summary: "The server couldn't sign in to Google's push service.", Cause: err}
	}
	payload, err := s.buildPayload(push)
	if err != nil {
		return err
	}
	response, err := s.provider.postJSON(ctx, s.endpoint, http.Header{"Authorization": {"Bearer " + accessToken.AccessToken}}, payload)
	if err != nil || response.isSuccess() {
		return err
	}
	errorCode := parseFCMErrorCode(response.body)
	sendError := s.provider.newStatusError(response.status, errorCode)
	// A 404 alone can mean a wrong project, and INVALID_ARGUMENT a bad payload.
	if errorCode == "UNREGISTERED" {
		sendError.Kind = FailureUnregistered
	}
	return sendError
}

func (s *FCMSender) buildPayload(push Push) (map[string]any, error) {
	data, err := json.Marshal(push.PushData)
	if err != nil {
		return nil, fmt.Errorf("encode push data: %w", err)
	}
	return map[string]any{"message": map[string]any{
		"token":        push.Token,
		"notification": map[string]any{"title": push.Title, "body": push.Body},
		// expo-notifications reads the app's data from the key "body", as a JSON string.
		"data": map[string]any{"body": string(data)},
		"android": map[string]any{
			"priority":     "HIGH",
			"ttl":          fmt.Sprintf("%.0fs", max(0, s.clock.Until(push.ExpiresAt).Seconds())),
			"notification": map[string]any{"channel_id": push.Category, "tag": push.NotificationID},
		},
	}}, nil
}

// parseFCMErrorCode returns "" for a body without an FCM error code.
func parseFCMErrorCode(body []byte) string {
	var refusal struct {
		Error struct {
			Details []struct {
				ErrorCode string `json:"errorCode"`
			} `json:"details"`
		} `json:"error"`
	}
	if json.Unmarshal(body, &refusal) != nil {
		return ""
	}
	for _, detail := range refusal.Error.Details {
		if detail.ErrorCode != "" {
			return detail.ErrorCode
		}
	}
	return ""
}
