package messaging_test

import (
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"lintel/server/internal/platform/config"
	"lintel/server/internal/platform/messaging"
)

func TestSendersAreOffUntilConfigured(t *testing.T) {
	senders, err := messaging.NewSenders(config.Config{}, clockwork.NewFakeClock())

	require.NoError(t, err)
	require.Zero(t, senders)
}

func TestInvalidSettingsNameTheirVariable(t *testing.T) {
	configsByVariable := map[string]config.Config{
		"SMTP_FROM":                {SMTP: config.SMTP{Host: "127.0.0.1"}},
		"SMTP_SECURITY":            {SMTP: config.SMTP{Host: "127.0.0.1", From: "lintel@example.com", Security: "ssl"}},
		"SMS_URL":                  {SMS: config.SMS{URL: "not a URL"}},
		"APNS_KEY_ID":              {APNs: config.APNs{Key: "key"}},
		"FCM_SERVICE_ACCOUNT_FILE": {FCM: config.FCM{ServiceAccount: "{}", URL: "https://127.0.0.1"}},
	}
	for variableName, cfg := range configsByVariable {
		_, err := messaging.NewSenders(cfg, clockwork.NewFakeClock())

		require.ErrorContains(t, err, variableName)
	}
}
