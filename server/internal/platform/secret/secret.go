// Package secret creates random tokens and the hashes under which they are stored.
package secret

import (
	"crypto/rand"
	"crypto/sha256"
)

// GenerateToken returns a URL-safe token of at least 128 random bits.
func GenerateToken() string {
	return rand.Text()
}

// HashToken returns the SHA-256 hash of token. It does not suit passwords or PINs, which can be guessed.
func HashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
