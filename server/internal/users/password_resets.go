package users

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/auth"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/secret"
	"lintel/server/internal/ratelimit"
)

// Attempts allowed in one rate limit window.
const (
	maxResetRequestsPerEmail = 3
	maxResetRequestsPerIP    = 50
	maxInvalidTokensPerIP    = 100
)

// minResetDuration hides the extra work that a reset request does for an account that exists.
const minResetDuration = 200 * time.Millisecond

var (
	errInvalidToken = apperror.New(apperror.KindInvalid, "invalidToken", "This link has expired or was already used.")

	userRowLock = clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: "users"}}
)

// account is an active user as found before any sign-in.
type account struct {
	User             user `gorm:"embedded"`
	OrganisationName string
}

// RequestPasswordReset e-mails a link if an active user has email. Earlier links keep working, so
// that a stranger's request cannot cancel them.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) error {
	if !s.notifications.CanSendEmail() {
		return apperror.New(apperror.KindInvalid, "emailUnavailable",
			"This server can't send e-mail. Ask your administrator for a reset link.")
	}
	email = auth.NormaliseEmail(email)
	err := s.rateLimits.CountAttempt(ctx,
		ratelimit.Limit{Key: "passwordReset IP " + identity.GetClientIP(ctx), MaxAttempts: maxResetRequestsPerIP},
		ratelimit.Limit{Key: "passwordReset email " + email, MaxAttempts: maxResetRequestsPerEmail})
	if err != nil {
		return err
	}
	minDurationElapsed := time.After(minResetDuration)
	defer func() { <-minDurationElapsed }()
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		found, err := findAccount(s.queryAccounts(ctx).Clauses(userRowLock).Where("email = ?", email))
		if err != nil || found == nil {
			return err
		}
		_, err = s.issueLinks(ctx, found.OrganisationName, found.User)
		return err
	})
}

// CheckPasswordToken names the account of token, which stays usable.
func (s *Service) CheckPasswordToken(ctx context.Context, token string) (api.PasswordTokenAccount, error) {
	found, err := s.getTokenAccount(ctx, token)
	return api.PasswordTokenAccount{
		Email: found.User.Email, DisplayName: found.User.DisplayName, OrganisationName: found.OrganisationName,
		IsInvitation: found.User.PasswordHash == nil,
	}, err
}

// SetPassword uses an invitation or reset token.
func (s *Service) SetPassword(ctx context.Context, input api.SetPasswordInput) error {
	found, err := s.getTokenAccount(ctx, input.Token)
	if err != nil {
		return err
	}
	passwordHash, err := s.auth.HashPassword("password", input.Password)
	if err != nil {
		return err
	}
	row, action := found.User, "passwordReset"
	if row.PasswordHash == nil {
		action = "invitationAccepted"
	}
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if _, err := s.lockUser(ctx, row.OrgID, row.ID); err != nil {
			return err
		}
		deletion := s.DB.WithContext(ctx).Delete(&passwordToken{}, "token_hash = ?", secret.HashToken(input.Token))
		if deletion.Error != nil {
			return fmt.Errorf("delete password token user_id=%s: %w", row.ID, deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return errInvalidToken
		}
		if err := s.storePassword(ctx, row, passwordHash, uuid.Nil); err != nil {
			return err
		}
		actor := identity.User{ID: row.ID, OrgID: row.OrgID, DisplayName: row.DisplayName}
		return s.recordChange(ctx, actor, row, audit.Change{Action: action})
	})
}

// ResetAdminPassword serves the command line, for an admin whom nobody else can send a link.
func (s *Service) ResetAdminPassword(ctx context.Context, email, password string) error {
	passwordHash, err := s.auth.HashPassword("password", password)
	if err != nil {
		return err
	}
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		found, err := findAccount(s.queryAccounts(ctx).Clauses(userRowLock).Where("email = ? AND role = 'admin'", auth.NormaliseEmail(email)))
		if err != nil {
			return err
		}
		if found == nil {
			return fmt.Errorf("no active admin has email=%q", email)
		}
		if err := s.storePassword(ctx, found.User, passwordHash, uuid.Nil); err != nil {
			return err
		}
		return s.audit.RecordSystemChanges(ctx, found.User.OrgID, audit.Change{
			Action: "passwordReset", EntityType: "user", EntityID: found.User.ID, EntityName: found.User.DisplayName,
		})
	})
}

func (s *Service) getTokenAccount(ctx context.Context, token string) (account, error) {
	limit := ratelimit.Limit{Key: "passwordToken IP " + identity.GetClientIP(ctx), MaxAttempts: maxInvalidTokensPerIP}
	if err := s.rateLimits.CountAttempt(ctx, limit); err != nil {
		return account{}, err
	}
	found, err := findAccount(s.queryAccounts(ctx).Joins("JOIN password_tokens ON user_id = users.id").
		Where("token_hash = ? AND expires_at > ?", secret.HashToken(token), s.Clock.Now()))
	if err != nil {
		return account{}, err
	}
	if found == nil {
		return account{}, errInvalidToken
	}
	return *found, s.rateLimits.RefundAttempt(ctx, limit)
}

func (s *Service) queryAccounts(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Table("users").Select("users.*, organisations.name AS organisation_name").
		Joins("JOIN organisations ON organisations.id = users.org_id").Where("users.active")
}

// findAccount returns nil when query has no row.
func findAccount(query *gorm.DB) (*account, error) {
	var accounts []account
	if err := query.Find(&accounts).Error; err != nil {
		return nil, fmt.Errorf("find account: %w", err)
	}
	if len(accounts) == 0 {
		return nil, nil
	}
	return &accounts[0], nil
}
