// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength = 32
	// PasswordHashCost is the bcrypt cost of a production server.
	PasswordHashCost = 12
)

// Database holds the settings that every subcommand needs.
type Database struct {
	URL            string `env:"DATABASE_URL,notEmpty"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"24"`
	// MaxPriorityConnections are reserved for door events, in addition to MaxConnections.
	MaxPriorityConnections int `env:"DATABASE_MAX_PRIORITY_CONNECTIONS" envDefault:"16"`
}

// Config holds the settings of a serving instance.
type Config struct {
	Database          Database
	SMTP              SMTP
	SMS               SMS
	APNs              APNs
	FCM               FCM
	ListenAddress     string     `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL         string     `env:"PUBLIC_URL,notEmpty"`
	JWTSecret         string     `env:"JWT_SECRET,notEmpty"`
	CredentialHMACKey string     `env:"CREDENTIAL_HMAC_KEY,notEmpty"`
	TrustedProxies    []string   `env:"TRUSTED_PROXIES"`
	LogLevel          slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	PasswordHashCost  int
}

// Parse builds and checks a Config from environment variables by name.
func Parse(environment map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	secrets := map[string]string{"JWT_SECRET": cfg.JWTSecret, "CREDENTIAL_HMAC_KEY": cfg.CredentialHMACKey}
	for name, value := range secrets {
		if len(value) < minSecretLength {
			return Config{}, fmt.Errorf("%s must have at least %d characters, got %d", name, minSecretLength, len(value))
		}
	}
	publicURL, err := url.Parse(cfg.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "http" && publicURL.Scheme != "https") {
		return Config{}, fmt.Errorf("PUBLIC_URL must be an absolute http or https URL, got %q", cfg.PublicURL)
	}
	cfg.PublicURL = strings.TrimRight(cfg.PublicURL, "/")
	cfg.PasswordHashCost = PasswordHashCost
	return cfg, nil
}
