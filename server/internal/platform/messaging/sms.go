package messaging

import (
	"context"
	"net/http"

	"lintel/server/internal/platform/config"
)

// HTTPSmsSender posts each SMS as JSON to the endpoint that the operator configures.
type HTTPSmsSender struct {
	cfg      config.SMS
	provider provider
}

// NewHTTPSmsSender checks cfg and returns a sender on client.
func NewHTTPSmsSender(cfg config.SMS, client *http.Client) (*HTTPSmsSender, error) {
	if err := checkURL("SMS_URL", cfg.URL); err != nil {
		return nil, err
	}
	return &HTTPSmsSender{cfg: cfg, provider: provider{name: "The SMS service", client: client}}, nil
}

// SendSMS implements SmsSender.
func (s *HTTPSmsSender) SendSMS(ctx context.Context, sms SMS) error {
	header := http.Header{}
	if s.cfg.Authorization != "" {
		header.Set("Authorization", s.cfg.Authorization)
	}
	response, err := s.provider.postJSON(ctx, s.cfg.URL, header, sms)
	if err != nil || response.isSuccess() {
		return err
	}
	return s.provider.newStatusError(response.status, "")
}
