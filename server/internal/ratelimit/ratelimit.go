// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across server instances.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/secret"
)

// Window is the time from the first counted attempt until a counter starts again.
const Window = 15 * time.Minute

// Limit allows MaxAttempts for Key in one Window.
type Limit struct {
	Key         string
	MaxAttempts int
}

// Service counts attempts.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// CountAttempt refuses an attempt that exceeds one of limits. It is called before the attempt, so
// that concurrent attempts cannot pass a limit together.
func (s *Service) CountAttempt(ctx context.Context, limits ...Limit) error {
	now := s.Clock.Now()
	for _, limit := range limits {
		var attemptCount int
		err := s.DB.WithContext(ctx).Raw(`
			INSERT INTO rate_limit_counters AS counter (attempt_count, key_hash, expires_at)
			VALUES (1, @keyHash, @expiresAt)
			ON CONFLICT (key_hash) DO UPDATE SET
				attempt_count = CASE WHEN counter.expires_at > @now THEN counter.attempt_count + 1 ELSE 1 END,
				expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE excluded.expires_at END
			RETURNING attempt_count`,
			map[string]any{"keyHash": secret.HashToken(limit.Key), "now": now, "expiresAt": now.Add(Window)},
		).Scan(&attemptCount).Error
		if err != nil {
			return fmt.Errorf("count attempt: %w", err)
		}
		if attemptCount > limit.MaxAttempts {
			return apperror.New(apperror.KindRateLimited, "tooManyAttempts",
				"Too many attempts. Wait 15 minutes, then try again.")
		}
	}
	return nil
}

// RefundAttempt undoes CountAttempt, for limits that count only failures.
func (s *Service) RefundAttempt(ctx context.Context, limits ...Limit) error {
	for _, limit := range limits {
		err := s.DB.WithContext(ctx).Exec(`
			UPDATE rate_limit_counters SET attempt_count = greatest(attempt_count - 1, 0) WHERE key_hash = ?`,
			secret.HashToken(limit.Key)).Error
		if err != nil {
			return fmt.Errorf("refund attempt: %w", err)
		}
	}
	return nil
}

// DeleteExpiredCounters is a periodic job.
func (s *Service) DeleteExpiredCounters(ctx context.Context) error {
	return s.DB.WithContext(ctx).Exec("DELETE FROM rate_limit_counters WHERE expires_at <= ?", s.Clock.Now()).Error
}
