package auth

import (
	"fmt"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"lintel/server/internal/platform/apperror"
)

const (
	minPasswordLength = 8
	// maxPasswordBytes is bcrypt's input limit.
	maxPasswordBytes = 72
)

// HashPassword checks a new password and returns its bcrypt hash. A refusal names fieldName.
func (s *Service) HashPassword(fieldName, password string) (string, error) {
	if utf8.RuneCountInString(strings.TrimSpace(password)) < minPasswordLength {
		return "", apperror.NewFieldError("passwordTooShort", fieldName,
			fmt.Sprintf("Use at least %d characters for the password.", minPasswordLength))
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.NewFieldError("passwordTooLong", fieldName,
			fmt.Sprintf("Use a shorter password: at most %d plain letters, fewer with accents or other scripts.", maxPasswordBytes))
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.Config.PasswordHashCost)
	return string(hash), err
}

// VerifyPassword reports whether password matches passwordHash, which is "" for no account.
func (s *Service) VerifyPassword(passwordHash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == "" {
		// Hashing takes as long as comparing, so the response time does not reveal which accounts exist.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.Config.PasswordHashCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
