package users

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
)

// CreateUser adds a user. Without a password, the result holds their invitation.
func (s *Service) CreateUser(ctx context.Context, admin identity.User, input api.UserInput) (api.User, error) {
	row := user{ID: database.ResolveID(input.ID), OrgID: admin.OrgID, Active: true, Version: 1, CreatedAt: s.Clock.Now()}
	if input.Password != nil {
		passwordHash, err := s.auth.HashPassword("password", *input.Password)
		if err != nil {
			return api.User{}, err
		}
		row.PasswordHash = &passwordHash
	}
	fields := api.UserUpdate{
		Email: input.Email, Role: input.Role, PersonID: input.PersonID, Phone: input.Phone,
		DisplayName: optional.GetOrZero(input.DisplayName), SiteIDs: *cmp.Or(input.SiteIDs, &api.UserSiteIDs{}),
	}

	var created api.User
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		organisation, err := s.organisations.LockOrganisation(ctx, admin.OrgID)
		if err != nil {
			return err
		}
		details, err := s.applyFields(ctx, admin, row, fields)
		if err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Create(&details.User).Error; err != nil {
			return translateError(err, row.ID)
		}
		if err := s.replaceSites(ctx, details); err != nil {
			return err
		}
		created = details.toAPI(admin)
		if row.PasswordHash == nil {
			links, err := s.issueLinks(ctx, organisation.Name, details.User)
			if err != nil {
				return err
			}
			created.Invitation = new(s.describeLink(admin, links[0]))
			created.InvitationExpiresAt = &created.Invitation.ExpiresAt
		}
		return s.recordChange(ctx, admin, details.User, audit.Change{Action: "created", After: details.toAuditValues(admin)})
	})
	return created, err
}

// UpdateUser edits a user. A new role or site applies from their next request.
func (s *Service) UpdateUser(ctx context.Context, admin identity.User, userID uuid.UUID, input api.UserUpdate) (api.User, error) {
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		before, err := s.lockForAdmin(ctx, admin, userID)
		if err != nil {
			return err
		}
		if input.Version != before.User.Version {
			return apperror.NewEditConflict("user")
		}
		if input.Role != api.RoleAdmin {
			if err := s.requireOtherAdmin(ctx, before.User); err != nil {
				return err
			}
		}
		if err := checkOwnLinkKept(admin, before.User, input.PersonID); err != nil {
			return err
		}
		after, err := s.applyFields(ctx, admin, before.User, input)
		if err != nil {
			return err
		}
		if err := s.storeEdit(ctx, before, after); err != nil {
			return err
		}
		return s.recordChange(ctx, admin, after.User, audit.Change{
			Action: "updated", Before: before.toAuditValues(admin), After: after.toAuditValues(admin),
		})
	})
	if err != nil {
		return api.User{}, err
	}
	return s.GetUser(ctx, admin, userID)
}

func (s *Service) storeEdit(ctx context.Context, before, after userDetails) error {
	row := after.User
	row.Version++
	err := s.DB.WithContext(ctx).Select("email", "display_name", "search_key", "phone", "role", "person_id", "version").Updates(&row).Error
	if err != nil {
		return translateError(err, row.ID)
	}
	if row.Email != before.User.Email {
		// A link that went to a mistyped address must not work.
		if err := s.revokeLinks(ctx, row.ID); err != nil {
			return err
		}
	}
	if losesAccess(before, after) {
		if err := s.notifications.CancelUserNotifications(ctx, row.ID); err != nil {
			return err
		}
	}
	s.auth.CloseSockets(ctx, row.OrgID, row.ID)
	return s.replaceSites(ctx, after)
}

// losesAccess reports whether an earlier notification could be outside the user's new scope.
func losesAccess(before, after userDetails) bool {
	losesPerson := before.User.PersonID != nil && !after.User.isLinkedTo(*before.User.PersonID)
	losesSite := slices.ContainsFunc(before.SiteIDs, func(siteID uuid.UUID) bool { return !slices.Contains(after.SiteIDs, siteID) })
	return losesPerson || losesSite || before.User.Role != after.User.Role
}

// UpdateOwnPhone sets the number at which caller gets SMS.
func (s *Service) UpdateOwnPhone(ctx context.Context, caller identity.User, phoneText string) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		before, err := s.lockUser(ctx, caller.OrgID, caller.ID)
		if err != nil {
			return err
		}
		row := before.User
		if row.Phone, err = s.normalisePhone(ctx, caller, row, before.SiteIDs, &phoneText); err != nil {
			return err
		}
		row.Version++
		if err := s.DB.WithContext(ctx).Select("phone", "version").Updates(&row).Error; err != nil {
			return translateError(err, row.ID)
		}
		return s.recordChange(ctx, caller, row, audit.Change{
			Action: "updated", Before: map[string]any{"phone": before.User.Phone}, After: map[string]any{"phone": row.Phone},
		})
	})
}
