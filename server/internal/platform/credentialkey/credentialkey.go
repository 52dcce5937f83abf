// Package credentialkey derives the key under which a credential is stored and looked up.
package credentialkey

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"strings"

	"lintel/server/internal/api"
)

// Build returns the match key of a credential value. Only a PIN uses hmacKey.
func Build(kind api.CredentialKind, value, hmacKey string) string {
	value = strings.TrimSpace(value)
	switch kind {
	case api.CredentialKindCard:
		return normaliseCardNumber(value)
	case api.CredentialKindPIN:
		mac := hmac.New(sha256.New, []byte(hmacKey))
		mac.Write([]byte(value))
		return hex.EncodeToString(mac.Sum(nil))
	default:
		return value
	}
}

// normaliseCardNumber removes letter case and leading zeros, which many readers drop.
func normaliseCardNumber(cardNumber string) string {
	normalised := strings.TrimLeft(strings.ToUpper(cardNumber), "0")
	if normalised == "" && cardNumber != "" {
		return "0"
	}
	return normalised
}
