package accessgroups

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"lintel/server/internal/audit"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/wording"
)

// DeleteAccessGroup deletes a group that has no members.
func (s *Service) DeleteAccessGroup(ctx context.Context, user identity.User, groupID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// This lock waits for the foreign key checks of people who are being added to the group.
		row, err := s.lockGroup(ctx, user, groupID, "UPDATE")
		if err != nil {
			return err
		}
		if err := s.requireUnused(ctx, row); err != nil {
			return err
		}
		before, err := s.loadSnapshot(ctx, row)
		if err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Delete(&row).Error; err != nil {
			return translateError(err, groupID)
		}
		return s.recordChange(ctx, user, row, audit.Change{Action: "deleted", Before: before})
	})
}

// requireUnused counts deactivated members too, because reactivation restores their access.
func (s *Service) requireUnused(ctx context.Context, row accessGroup) error {
	var members []struct {
		FullName   string
		Active     bool
		TotalCount int
	}
	err := s.DB.WithContext(ctx).Table("people").Select("full_name, active, count(*) OVER () AS total_count").
		Where("access_group_id = ?", row.ID).Order("active DESC, search_key").Limit(wording.MaxNames).Find(&members).Error
	if err != nil {
		return fmt.Errorf("list members access_group_id=%s: %w", row.ID, err)
	}
	if len(members) == 0 {
		return nil
	}
	names := make([]string, len(members))
	for index, member := range members {
		names[index] = member.FullName
		if !member.Active {
			names[index] += " (deactivated)"
		}
	}
	memberCount := members[0].TotalCount
	return apperror.New(apperror.KindConflict, "inUse", fmt.Sprintf("%s can't be deleted while it has %s: %s.",
		row.Name, wording.FormatCount(memberCount, "person", "people"), wording.FormatNames(names, memberCount)))
}
