package users

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
)

// SetActive deactivates or reactivates a user, and changes nothing when they are in that state.
// The version stays, because an edit cannot overwrite this state.
func (s *Service) SetActive(ctx context.Context, admin identity.User, userID uuid.UUID, isActive bool) (api.User, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		current, err := s.lockForAdmin(ctx, admin, userID)
		if err != nil || current.User.Active == isActive {
			return err
		}
		action, prepareChange := "deactivated", s.withdrawAccess
		if isActive {
			action, prepareChange = "reactivated", s.requireActivePerson
		}
		if err := prepareChange(ctx, current.User); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Model(&current.User).Update("active", isActive).Error; err != nil {
			return translateError(err, userID)
		}
		return s.recordChange(ctx, admin, current.User, audit.Change{Action: action})
	})
	if err != nil {
		return api.User{}, err
	}
	return s.GetUser(ctx, admin, userID)
}

func (s *Service) withdrawAccess(ctx context.Context, row user) error {
	if err := s.requireOtherAdmin(ctx, row); err != nil {
		return err
	}
	if err := s.revokeLinks(ctx, row.ID); err != nil {
		return err
	}
	if err := s.notifications.CancelUserNotifications(ctx, row.ID); err != nil {
		return err
	}
	return s.auth.RevokeSessions(ctx, row.OrgID, row.ID, uuid.Nil)
}

func (s *Service) requireActivePerson(ctx context.Context, row user) error {
	if row.PersonID == nil {
		return nil
	}
	person, err := s.getLinkedPerson(ctx, row.OrgID, *row.PersonID)
	if err != nil || person.Active {
		return err
	}
	return apperror.New(apperror.KindConflict, "personInactive",
		person.FullName+" is deactivated in People. Reactivate them there first, or unlink this user.")
}

// requireOtherAdmin refuses to remove the last admin who can sign in: an invitation may never be accepted.
func (s *Service) requireOtherAdmin(ctx context.Context, row user) error {
	if row.Role != api.RoleAdmin || row.getStatus() != api.UserStatusActive {
		return nil
	}
	var otherAdminCount int64
	err := s.DB.WithContext(ctx).Model(&user{}).Where("org_id = ? AND role = 'admin' AND id <> ?", row.OrgID, row.ID).
		Where(conditionsByStatus[api.UserStatusActive]).Count(&otherAdminCount).Error
	if err != nil {
		return fmt.Errorf("count admins org_id=%s: %w", row.OrgID, err)
	}
	if otherAdminCount == 0 {
		return apperror.New(apperror.KindConflict, "lastAdmin",
			row.DisplayName+" is the only administrator who can sign in. Add another administrator first.")
	}
	return nil
}
