package auth

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
	"lintel/server/internal/ratelimit"
)

// Failed sign-ins allowed in one rate limit window. The lowest limit is per account and IP address,
// so that a few guesses from elsewhere do not lock a guard out.
const (
	maxFailuresPerAccountAndIP = 5
	maxFailuresPerAccount      = 50
	maxFailuresPerIP           = 200
)

var errBadCredentials = apperror.New(apperror.KindUnauthenticated, "badCredentials", "That e-mail and password don't match.")

// Service signs users in and authenticates users and gateways.
type Service struct {
	platform.Dependencies
	rateLimits *ratelimit.Service
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps, rateLimits: ratelimit.NewService(deps)}
}

// NormaliseEmail returns the form in which a user's e-mail address is stored.
func NormaliseEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// BuildSearchKey returns the text by which a user is searched and sorted.
func BuildSearchKey(displayName, email string) string {
	return textnorm.Fold(displayName + " " + email)
}

// SignIn checks a password and returns the token of a new session.
func (s *Service) SignIn(ctx context.Context, email, password string) (string, error) {
	email = NormaliseEmail(email)
	var account struct {
		ID           uuid.UUID
		PasswordHash string
	}
	err := s.DB.WithContext(ctx).Table("users").Select("id, password_hash").
		Where("email = ? AND active", email).Scan(&account).Error
	if err != nil {
		return "", fmt.Errorf("load account: %w", err)
	}

	// With the hash in the key, setting a new password ends a lockout.
	accountKey, clientIP := email+" "+account.PasswordHash, identity.GetClientIP(ctx)
	limits := []ratelimit.Limit{
		{Key: "signIn accountAndIP " + clientIP + " " + accountKey, MaxAttempts: maxFailuresPerAccountAndIP},
		{Key: "signIn account " + accountKey, MaxAttempts: maxFailuresPerAccount},
		{Key: "signIn IP " + clientIP, MaxAttempts: maxFailuresPerIP},
	}
	if err := s.rateLimits.CountAttempt(ctx, limits...); err != nil {
		return "", err
	}
	if !s.VerifyPassword(account.PasswordHash, password) {
		return "", errBadCredentials
	}
	if err := s.rateLimits.RefundAttempt(ctx, limits...); err != nil {
		return "", err
	}
	return s.createSessionIfUnchanged(ctx, account.ID, account.PasswordHash)
}

// createSessionIfUnchanged keeps a sign-in from outliving a password change or deactivation that
// committed while the password was being verified.
func (s *Service) createSessionIfUnchanged(ctx context.Context, userID uuid.UUID, passwordHash string) (string, error) {
	var token string
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) (err error) {
		lock := s.DB.WithContext(ctx).Exec("SELECT FROM users WHERE id = ? AND password_hash = ? AND active FOR SHARE", userID, passwordHash)
		if lock.Error != nil {
			return fmt.Errorf("lock user_id=%s: %w", userID, lock.Error)
		}
		if lock.RowsAffected == 0 {
			return errBadCredentials
		}
		token, err = s.CreateSession(ctx, userID)
		return err
	})
	return token, err
}
