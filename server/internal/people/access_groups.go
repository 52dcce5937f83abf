package people

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/organisations"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
)

// groupAssignee is a person as they are before an access group assignment.
type groupAssignee struct {
	ID              uuid.UUID
	SiteID          uuid.UUID
	FullName        string
	AccessGroupID   *uuid.UUID
	AccessGroupName *string
}

// AssignAccessGroup moves people into a group, with an audit entry for each who was not in it.
func (s *Service) AssignAccessGroup(ctx context.Context, admin identity.User, input api.AccessGroupAssignmentInput) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if _, err := organisations.NewService(s.Dependencies).LockOrganisation(ctx, admin.OrgID); err != nil {
			return err
		}
		groupName, err := s.lockAccessGroup(ctx, admin.OrgID, input.AccessGroupID)
		if err != nil {
			return err
		}
		assignees, err := s.lockGroupAssignees(ctx, admin, input.PersonIDs)
		if err != nil {
			return err
		}

		var movedIDs []uuid.UUID
		var changes []audit.Change
		for _, assignee := range assignees {
			if optional.GetOrZero(assignee.AccessGroupID) == input.AccessGroupID {
				continue
			}
			movedIDs = append(movedIDs, assignee.ID)
			changes = append(changes, audit.Change{
				Action: "accessGroupAssigned", EntityType: "person", EntityID: assignee.ID, EntityName: assignee.FullName,
				SiteID: &assignee.SiteID,
				Before: map[string]any{"accessGroup": assignee.AccessGroupName},
				After:  map[string]any{"accessGroup": groupName},
			})
		}
		err = s.DB.WithContext(ctx).Exec("UPDATE people SET access_group_id = ?, version = version + 1 WHERE id = ANY(?)",
			input.AccessGroupID, database.NewArray(movedIDs)).Error
		if err != nil {
			return fmt.Errorf("assign access_group_id=%s person_count=%d: %w", input.AccessGroupID, len(movedIDs), err)
		}
		s.publishChange(ctx, admin.OrgID)
		return audit.NewService(s.Dependencies).RecordChanges(ctx, admin, changes...)
	})
}

// lockAccessGroup returns the group's name, and keeps it from being deleted until ctx's transaction ends.
func (s *Service) lockAccessGroup(ctx context.Context, orgID, groupID uuid.UUID) (string, error) {
	var names []string
	err := s.DB.WithContext(ctx).Raw("SELECT name FROM access_groups WHERE id = ? AND org_id = ? FOR KEY SHARE", groupID, orgID).
		Scan(&names).Error
	if err != nil {
		return "", fmt.Errorf("lock access_group_id=%s: %w", groupID, err)
	}
	if len(names) == 0 {
		return "", apperror.NewNotFound("access group")
	}
	return names[0], nil
}

// lockGroupAssignees refuses personIDs unless every one is within user's scope.
func (s *Service) lockGroupAssignees(ctx context.Context, user identity.User, personIDs []uuid.UUID) ([]groupAssignee, error) {
	var assignees []groupAssignee
	err := s.DB.WithContext(ctx).Raw(`
		SELECT id, site_id, full_name, access_group_id,
			(SELECT name FROM access_groups WHERE id = people.access_group_id) AS access_group_name
		FROM people WHERE org_id = ? AND site_id = ANY(?) AND id = ANY(?)
		ORDER BY id FOR NO KEY UPDATE`,
		user.OrgID, database.NewArray(user.SiteIDs()), database.NewArray(personIDs)).Scan(&assignees).Error
	if err != nil {
		return nil, fmt.Errorf("lock people person_count=%d: %w", len(personIDs), err)
	}
	if len(assignees) != len(personIDs) {
		return nil, apperror.NewNotFound("person")
	}
	return assignees, nil
}
