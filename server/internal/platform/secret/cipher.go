package secret

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"fmt"
)

const cipherKeyLength = 32

// NewCipher returns AES-GCM under a key that is derived from serverKey for one purpose. The cipher
// generates its own nonces, so Seal and Open take a nil nonce.
func NewCipher(serverKey, purpose string) (cipher.AEAD, error) {
	key, err := hkdf.Key(sha256.New, []byte(serverKey), nil, purpose, cipherKeyLength)
	if err != nil {
		return nil, fmt.Errorf("derive key purpose=%q: %w", purpose, err)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, err
	}
	return cipher.NewGCMWithRandomNonce(block)
}
