package auth

import (
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/platform/identity"
)

// GetSessionUser is AuthenticateUser for a caller that has proved sessionID without its token. It
// does not renew the session.
func (s *Service) GetSessionUser(ctx context.Context, sessionID uuid.UUID) (identity.User, error) {
	row, err := s.loadSessionUser(ctx, sessionID)
	if err != nil {
		return identity.User{}, err
	}
	return row.toIdentity()
}
