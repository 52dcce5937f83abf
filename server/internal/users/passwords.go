package users

import (
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/ratelimit"
)

// maxWrongPasswordsPerSession applies to one rate limit window.
const maxWrongPasswordsPerSession = 5

var errWrongPassword = apperror.NewFieldError("wrongPassword", "currentPassword", "That isn't your current password.")

// ChangePassword keeps the session that caller is using, and ends the others.
func (s *Service) ChangePassword(ctx context.Context, caller identity.User, input api.ChangePasswordInput) error {
	verifiedHash, err := s.verifyCurrentPassword(ctx, caller, input.CurrentPassword)
	if err != nil {
		return err
	}
	passwordHash, err := s.auth.HashPassword("newPassword", input.NewPassword)
	if err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		current, err := s.lockUser(ctx, caller.OrgID, caller.ID)
		if err != nil {
			return err
		}
		if *current.User.PasswordHash != verifiedHash {
			return errWrongPassword
		}
		if err := s.storePassword(ctx, current.User, passwordHash, caller.SessionID); err != nil {
			return err
		}
		return s.recordChange(ctx, caller, current.User, audit.Change{Action: "passwordChanged"})
	})
}

// verifyCurrentPassword returns the stored hash that password matches.
func (s *Service) verifyCurrentPassword(ctx context.Context, caller identity.User, password string) (string, error) {
	limit := ratelimit.Limit{Key: "changePassword session " + caller.SessionID.String(), MaxAttempts: maxWrongPasswordsPerSession}
	if err := s.rateLimits.CountAttempt(ctx, limit); err != nil {
		return "", err
	}
	current, err := s.getDetails(ctx, caller.OrgID, caller.ID)
	if err != nil {
		return "", err
	}
	if !s.auth.VerifyPassword(*current.User.PasswordHash, password) {
		return "", errWrongPassword
	}
	return *current.User.PasswordHash, s.rateLimits.RefundAttempt(ctx, limit)
}

func (s *Service) storePassword(ctx context.Context, row user, passwordHash string, keptSessionID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Model(&user{ID: row.ID}).Update("password_hash", passwordHash).Error; err != nil {
		return translateError(err, row.ID)
	}
	if err := s.revokeLinks(ctx, row.ID); err != nil {
		return err
	}
	return s.auth.RevokeSessions(ctx, row.OrgID, row.ID, keptSessionID)
}
