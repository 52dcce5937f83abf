package auth

import (
	"context"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

const (
	// SessionIdleTimeout ends a session that is not used. A fixed lifetime could end mid-shift.
	SessionIdleTimeout     = 30 * 24 * time.Hour
	sessionRenewalInterval = 24 * time.Hour
)

var errSessionEnded = apperror.New(apperror.KindUnauthenticated, "sessionEnded", "Your session has ended. Sign in again.")

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// CreateSession returns a JWT that names a new session row. Deleting the row revokes the token.
func (s *Service) CreateSession(ctx context.Context, userID uuid.UUID) (string, error) {
	now := s.Clock.Now()
	row := session{ID: uuid.New(), UserID: userID, CreatedAt: now, ExpiresAt: now.Add(SessionIdleTimeout)}
	if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
		return "", fmt.Errorf("create session user_id=%s: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: row.ID.String(), Subject: userID.String(), IssuedAt: jwt.NewNumericDate(now)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte(s.Config.JWTSecret))
}

// AuthenticateUser returns the user of a session token, with their current role and sites.
func (s *Service) AuthenticateUser(ctx context.Context, token string) (identity.User, error) {
	sessionID, err := s.parseSessionID(token)
	if err != nil {
		return identity.User{}, errSessionEnded
	}
	row, err := s.loadSessionUser(ctx, sessionID)
	if err != nil {
		return identity.User{}, err
	}
	if expiresAt := s.Clock.Now().Add(SessionIdleTimeout); expiresAt.Sub(row.ExpiresAt) > sessionRenewalInterval {
		if err := s.DB.WithContext(ctx).Model(&session{ID: sessionID}).Update("expires_at", expiresAt).Error; err != nil {
			return identity.User{}, fmt.Errorf("renew session user_id=%s: %w", row.ID, err)
		}
	}
	return row.toIdentity()
}

// GetSessionUser is AuthenticateUser for a caller that has proved sessionID without its token. It
// does not renew the session.
func (s *Service) GetSessionUser(ctx context.Context, sessionID uuid.UUID) (identity.User, error) {
	row, err := s.loadSessionUser(ctx, sessionID)
	if err != nil {
		return identity.User{}, err
	}
	return row.toIdentity()
}

func (s *Service) parseSessionID(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return []byte(s.Config.JWTSecret), nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}

// SignOut ends the session that user is calling with.
func (s *Service) SignOut(ctx context.Context, user identity.User) error {
	if err := s.DB.WithContext(ctx).Delete(&session{ID: user.SessionID}).Error; err != nil {
		return fmt.Errorf("delete session user_id=%s: %w", user.ID, err)
	}
	s.CloseSockets(ctx, user.OrgID, user.ID)
	return nil
}

// RevokeSessions ends every session of a user except keptSessionID, which may be uuid.Nil.
func (s *Service) RevokeSessions(ctx context.Context, orgID, userID, keptSessionID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Delete(&session{}, "user_id = ? AND id <> ?", userID, keptSessionID).Error; err != nil {
		return fmt.Errorf("delete sessions user_id=%s: %w", userID, err)
	}
	s.CloseSockets(ctx, orgID, userID)
	return nil
}

// CloseSockets makes a user's clients reload their profile and authenticate their sockets again.
func (s *Service) CloseSockets(ctx context.Context, orgID, userID uuid.UUID) {
	s.Hub.Publish(ctx, live.Update{OrgID: orgID, Topic: api.LiveTopicSession, UserID: userID})
}

// DeleteExpiredSessions is a periodic job.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	return s.DB.WithContext(ctx).Delete(&session{}, "expires_at <= ?", s.Clock.Now()).Error
}
