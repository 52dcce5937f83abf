package doors

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/textnorm"
)

// ListInterlockGroups returns the groups at siteID, or at all of user's sites when it is nil.
func (s *Service) ListInterlockGroups(ctx context.Context, user identity.User, siteID *uuid.UUID) (api.InterlockGroupList, error) {
	siteIDs, err := user.ResolveSiteFilter(siteID)
	if err != nil {
		return api.InterlockGroupList{}, err
	}
	var rows []door
	err = s.queryDoors(ctx, user.OrgID, siteIDs).Where("interlock_group IS NOT NULL").
		Order("interlock_group, doors.site_id, lower(name)").Find(&rows).Error
	if err != nil {
		return api.InterlockGroupList{}, fmt.Errorf("list interlock groups org_id=%s: %w", user.OrgID, err)
	}

	var groups []api.InterlockGroup
	for index, row := range rows {
		if index == 0 || row.SiteID != rows[index-1].SiteID || *row.InterlockGroup != *rows[index-1].InterlockGroup {
			groups = append(groups, api.InterlockGroup{SiteID: row.SiteID, Name: *row.InterlockGroup})
		}
		group := &groups[len(groups)-1]
		group.Doors = append(group.Doors, row.toName())
	}
	return api.InterlockGroupList{Items: groups}, nil
}

// normaliseInterlockGroup gives row the spelling of its partners. Otherwise "Lab" and "lab" would be
// two groups, and their doors could open together.
func (s *Service) normaliseInterlockGroup(ctx context.Context, row *door) error {
	if row.InterlockGroup == nil {
		return nil
	}
	var groupNames []string
	err := s.DB.WithContext(ctx).Table("doors").Distinct().
		Where("site_id = ? AND id <> ? AND deleted_at IS NULL AND interlock_group IS NOT NULL", row.SiteID, row.ID).
		Pluck("interlock_group", &groupNames).Error
	if err != nil {
		return fmt.Errorf("list interlock groups site_id=%s: %w", row.SiteID, err)
	}
	for _, groupName := range groupNames {
		if textnorm.Fold(groupName) == textnorm.Fold(*row.InterlockGroup) {
			row.InterlockGroup = &groupName
		}
	}
	return nil
}
