package doors

import (
	"context"
	"fmt"

	"lintel/server/internal/platform/textnorm"
)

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
