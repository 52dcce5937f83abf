package users

import (
	"context"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/auth"
	"lintel/server/internal/live"
	"lintel/server/internal/notifications"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/ratelimit"
)

// Service manages user accounts, invitations and passwords.
type Service struct {
	platform.Dependencies
	audit         *audit.Service
	auth          *auth.Service
	notifications *notifications.Service
	organisations *organisations.Service
	rateLimits    *ratelimit.Service
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{
		Dependencies:  deps,
		audit:         audit.NewService(deps),
		auth:          auth.NewService(deps),
		notifications: notifications.NewService(deps),
		organisations: organisations.NewService(deps),
		rateLimits:    ratelimit.NewService(deps),
	}
}

// lockForAdmin locks the organisation first, which serialises the changes to its set of admins.
func (s *Service) lockForAdmin(ctx context.Context, admin identity.User, userID uuid.UUID) (userDetails, error) {
	if _, err := s.organisations.LockOrganisation(ctx, admin.OrgID); err != nil {
		return userDetails{}, err
	}
	return s.lockUser(ctx, admin.OrgID, userID)
}

func (s *Service) lockUser(ctx context.Context, orgID, userID uuid.UUID) (userDetails, error) {
	err := s.DB.WithContext(ctx).Exec("SELECT FROM users WHERE id = ? AND org_id = ? FOR NO KEY UPDATE", userID, orgID).Error
	if err != nil {
		return userDetails{}, translateError(err, userID)
	}
	return s.getDetails(ctx, orgID, userID)
}

// recordChange audits change as actor's change of row, and publishes it.
func (s *Service) recordChange(ctx context.Context, actor identity.User, row user, change audit.Change) error {
	s.publishChange(ctx, row.OrgID)
	change.EntityType, change.EntityID, change.EntityName = "user", row.ID, row.DisplayName
	return s.audit.RecordChanges(ctx, actor, change)
}

func (s *Service) publishChange(ctx context.Context, orgID uuid.UUID) {
	s.Hub.Publish(ctx, live.Update{OrgID: orgID, Topic: api.LiveTopicUsers})
}

func translateError(err error, userID uuid.UUID) error {
	switch database.GetViolatedConstraint(err) {
	case "users_email_key":
		return apperror.NewFieldError("emailInUse", "email", "A user with this e-mail address already exists.")
	case "users_person_id_key":
		return apperror.NewFieldError("personInUse", "personId", "This person is already linked to another user.")
	default:
		return database.TranslateError(err, "user", userID)
	}
}
