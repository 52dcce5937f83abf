package webreports

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/auth"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/secret"
)

const (
	ticketLifetime     = time.Minute
	webSessionLifetime = 12 * time.Hour
)

var (
	errSignedOut     = apperror.New(apperror.KindUnauthenticated, "sessionEnded", "Your session has ended. Sign in again.")
	errTicketExpired = apperror.New(apperror.KindForbidden, "ticketExpired",
		"This link has expired or was already used. Open the report again from the app.")
	errNoReports = apperror.New(apperror.KindForbidden, "forbidden", "Your role has no reports. Use the Lintel app instead.")
)

// Service starts and ends web sessions.
type Service struct {
	platform.Dependencies
	auth *auth.Service
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps, auth: auth.NewService(deps)}
}

type webTicket struct {
	TokenHash []byte
	SessionID uuid.UUID
	ExpiresAt time.Time
}

type webSession struct {
	TokenHash  []byte
	SessionID  uuid.UUID
	IsEmbedded bool
	ExpiresAt  time.Time
}

// viewer is the user of a web session.
type viewer struct {
	identity.User
	OrgName string
	// IsEmbedded is true in the app's web view.
	IsEmbedded bool
}

func (s *Service) createTicket(ctx context.Context, user identity.User) (string, error) {
	ticket := secret.GenerateToken()
	row := webTicket{TokenHash: secret.HashToken(ticket), SessionID: user.SessionID, ExpiresAt: s.Clock.Now().Add(ticketLifetime)}
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return "", fmt.Errorf("create web ticket user_id=%s: %w", user.ID, err)
	}
	return ticket, nil
}

// redeemTicket deletes ticket and returns the token of a new web session.
func (s *Service) redeemTicket(ctx context.Context, ticket string) (string, error) {
	var row webTicket
	result := s.DB.WithContext(ctx).Clauses(clause.Returning{}).
		Where("token_hash = ? AND expires_at > ?", secret.HashToken(ticket), s.Clock.Now()).Delete(&row)
	if result.Error != nil {
		return "", fmt.Errorf("redeem web ticket: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return "", errTicketExpired
	}
	return s.createWebSession(ctx, webSession{SessionID: row.SessionID, IsEmbedded: true})
}

// signIn checks a password under the app's rate limits, and returns the token of a new web session.
func (s *Service) signIn(ctx context.Context, email, password string) (string, error) {
	sessionToken, err := s.auth.SignIn(ctx, email, password)
	if err != nil {
		return "", err
	}
	user, err := s.auth.AuthenticateUser(ctx, sessionToken)
	if err != nil {
		return "", err
	}
	if len(listReadableTabs(user)) == 0 {
		if err := s.auth.SignOut(ctx, user); err != nil {
			return "", err
		}
		return "", errNoReports
	}
	return s.createWebSession(ctx, webSession{SessionID: user.SessionID})
}

func (s *Service) createWebSession(ctx context.Context, row webSession) (string, error) {
	token := secret.GenerateToken()
	row.TokenHash, row.ExpiresAt = secret.HashToken(token), s.Clock.Now().Add(webSessionLifetime)
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return "", fmt.Errorf("create web session: %w", err)
	}
	return token, nil
}

func (s *Service) authenticateViewer(ctx context.Context, token string) (viewer, error) {
	var row webSession
	result := s.DB.WithContext(ctx).Find(&row, "token_hash = ? AND expires_at > ?", secret.HashToken(token), s.Clock.Now())
	if result.Error != nil {
		return viewer{}, fmt.Errorf("load web session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return viewer{}, errSignedOut
	}
	user, err := s.auth.GetSessionUser(ctx, row.SessionID)
	if err != nil {
		return viewer{}, err
	}
	var orgName string
	if err := s.DB.WithContext(ctx).Table("organisations").Where("id = ?", user.OrgID).Pluck("name", &orgName).Error; err != nil {
		return viewer{}, fmt.Errorf("load organisation id=%s: %w", user.OrgID, err)
	}
	return viewer{User: user, OrgName: orgName, IsEmbedded: row.IsEmbedded}, nil
}

// signOut leaves the app signed in when the viewer is embedded in it.
func (s *Service) signOut(ctx context.Context, viewer viewer, token string) error {
	if viewer.IsEmbedded {
		return s.DB.WithContext(ctx).Delete(&webSession{}, "token_hash = ?", secret.HashToken(token)).Error
	}
	return s.auth.SignOut(ctx, viewer.User)
}

// DeleteExpiredTokens is a periodic job.
func (s *Service) DeleteExpiredTokens(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	return errors.Join(db.Delete(&webTicket{}, "expires_at <= ?", now).Error, db.Delete(&webSession{}, "expires_at <= ?", now).Error)
}
