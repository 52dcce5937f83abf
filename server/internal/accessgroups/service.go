package accessgroups

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
)

// Service manages which doors a group of people may open, and when.
type Service struct {
	platform.Dependencies
}

// NewService returns a Service on deps.
func NewService(deps platform.Dependencies) *Service {
	return &Service{Dependencies: deps}
}

// ListAccessGroups returns a page of the groups of user's organisation.
func (s *Service) ListAccessGroups(ctx context.Context, user identity.User, params api.ListAccessGroupsParams) (api.AccessGroupList, error) {
	request, err := pagination.ParseRequest[pagination.NameKey](params.Limit, params.Cursor)
	if err != nil {
		return api.AccessGroupList{}, err
	}
	var rows []accessGroup
	if err := s.queryGroups(ctx, user).Scopes(pagination.OrderByName(request)).Find(&rows).Error; err != nil {
		return api.AccessGroupList{}, fmt.Errorf("list access groups org_id=%s: %w", user.OrgID, err)
	}
	rows, nextCursor, err := pagination.TrimPage(request, rows, func(row accessGroup) pagination.NameKey {
		return pagination.NameKey{Name: row.Name, ID: row.ID}
	})
	items := make([]api.AccessGroup, len(rows))
	for index, row := range rows {
		items[index] = row.toAPI()
	}
	return api.AccessGroupList{Items: items, NextCursor: nextCursor}, err
}

// GetAccessGroup returns a group of user's organisation.
func (s *Service) GetAccessGroup(ctx context.Context, user identity.User, groupID uuid.UUID) (api.AccessGroup, error) {
	var row accessGroup
	err := s.queryGroups(ctx, user).Take(&row, "id = ?", groupID).Error
	return row.toAPI(), translateError(err, groupID)
}

// queryGroups reads only the doors and members at user's sites, since a group can span sites.
func (s *Service) queryGroups(ctx context.Context, user identity.User) *gorm.DB {
	siteIDs := database.NewArray(user.SiteIDs())
	// NOT IN reads doors once, where a join would read them once per group.
	return s.DB.WithContext(ctx).Table("access_groups").Select(`*,
		(SELECT json_agg(door_id ORDER BY door_id) FROM access_group_doors
			WHERE access_group_id = access_groups.id
				AND door_id NOT IN (SELECT id FROM doors WHERE org_id = ? AND site_id <> ALL(?))) AS door_ids,
		(SELECT count(*) FROM people
			WHERE access_group_id = access_groups.id AND active AND site_id = ANY(?)) AS member_count`,
		user.OrgID, siteIDs, siteIDs).Where("org_id = ?", user.OrgID)
}

func translateError(err error, groupID uuid.UUID) error {
	if database.GetViolatedConstraint(err) == "access_groups_name_key" {
		return apperror.NewFieldError("nameInUse", "name", "Another access group already has this name.")
	}
	return database.TranslateError(err, "access group", groupID)
}
