package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"lintel/server/internal/platform/config"
)

func parseWithOverride(name, value string) error {
	environment := map[string]string{
		"DATABASE_URL":        "postgres://localhost/lintel",
		"PUBLIC_URL":          "https://access.example.com",
		"JWT_SECRET":          strings.Repeat("j", 32),
		"CREDENTIAL_HMAC_KEY": strings.Repeat("h", 32),
	}
	environment[name] = value
	_, err := config.Parse(environment)
	return err
}

func TestRequiredSettingsHaveNoDefault(t *testing.T) {
	for _, name := range []string{"DATABASE_URL", "PUBLIC_URL", "JWT_SECRET", "CREDENTIAL_HMAC_KEY"} {
		assert.ErrorContains(t, parseWithOverride(name, ""), name)
	}
}

func TestShortSecretIsRefused(t *testing.T) {
	assert.EqualError(t, parseWithOverride("JWT_SECRET", "short"), "JWT_SECRET must have at least 32 characters, got 5")
}

func TestPublicURLNeedsAScheme(t *testing.T) {
	assert.ErrorContains(t, parseWithOverride("PUBLIC_URL", "access.example.com"), "absolute http or https URL")
}
