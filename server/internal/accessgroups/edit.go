package accessgroups

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// CreateAccessGroup adds a group.
func (s *Service) CreateAccessGroup(ctx context.Context, user identity.User, input api.AccessGroupInput) (api.AccessGroup, error) {
	if err := validateWindows(input.Windows); err != nil {
		return api.AccessGroup{}, err
	}
	row := accessGroup{
		ID: database.ResolveID(input.ID), OrgID: user.OrgID, Name: strings.TrimSpace(input.Name),
		Windows: input.Windows, DoorIDs: input.DoorIDs, Version: 1, CreatedAt: s.Clock.Now(),
	}
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
			return translateError(err, row.ID)
		}
		if err := s.replaceDoors(ctx, row); err != nil {
			return err
		}
		after, err := s.loadSnapshot(ctx, row)
		if err != nil {
			return err
		}
		return s.recordChange(ctx, user, row, audit.Change{Action: "created", After: after})
	})
	return row.toAPI(), err
}

// UpdateAccessGroup replaces a group's name, doors and windows.
func (s *Service) UpdateAccessGroup(ctx context.Context, user identity.User, groupID uuid.UUID, input api.AccessGroupInput) (api.AccessGroup, error) {
	if err := validateWindows(input.Windows); err != nil {
		return api.AccessGroup{}, err
	}
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		row, err := s.lockGroup(ctx, user, groupID, "NO KEY UPDATE")
		if err != nil {
			return err
		}
		if err := apperror.CheckVersion("access group", input.Version, row.Version); err != nil {
			return err
		}
		before, err := s.loadSnapshot(ctx, row)
		if err != nil {
			return err
		}
		row.Name, row.Windows, row.DoorIDs = strings.TrimSpace(input.Name), input.Windows, input.DoorIDs
		row.Version++
		if err := s.DB.WithContext(ctx).Select("name", "windows", "version").Updates(&row).Error; err != nil {
			return translateError(err, groupID)
		}
		if err := s.replaceDoors(ctx, row); err != nil {
			return err
		}
		after, err := s.loadSnapshot(ctx, row)
		if err != nil {
			return err
		}
		return s.recordChange(ctx, user, row, audit.Change{Action: "updated", Before: before, After: after})
	})
	if err != nil {
		return api.AccessGroup{}, err
	}
	return s.GetAccessGroup(ctx, user, groupID)
}

func (s *Service) replaceDoors(ctx context.Context, row accessGroup) error {
	if err := s.DB.WithContext(ctx).Exec("DELETE FROM access_group_doors WHERE access_group_id = ?", row.ID).Error; err != nil {
		return fmt.Errorf("delete doors access_group_id=%s: %w", row.ID, err)
	}
	// The lock skips a door that is being deleted, and keeps the others from being deleted.
	result := s.DB.WithContext(ctx).Exec(`
		INSERT INTO access_group_doors (access_group_id, door_id)
		SELECT ?, id FROM doors WHERE org_id = ? AND id = ANY(?) AND deleted_at IS NULL FOR KEY SHARE`,
		row.ID, row.OrgID, database.NewArray(row.DoorIDs))
	if result.Error != nil {
		return fmt.Errorf("insert doors access_group_id=%s: %w", row.ID, result.Error)
	}
	if int(result.RowsAffected) != len(row.DoorIDs) {
		return apperror.NewNotFound("door")
	}
	return nil
}

func (s *Service) lockGroup(ctx context.Context, user identity.User, groupID uuid.UUID, strength string) (accessGroup, error) {
	var row accessGroup
	err := s.DB.WithContext(ctx).Clauses(clause.Locking{Strength: strength}).
		Take(&row, "id = ? AND org_id = ?", groupID, user.OrgID).Error
	return row, translateError(err, groupID)
}

func (s *Service) loadSnapshot(ctx context.Context, row accessGroup) (auditSnapshot, error) {
	snapshot := auditSnapshot{Name: row.Name, Doors: []string{}, Hours: formatWindows(row.Windows)}
	err := s.DB.WithContext(ctx).Raw(`
		SELECT doors.name || ' (' || sites.name || ')'
		FROM access_group_doors
		JOIN doors ON doors.id = door_id
		JOIN sites ON sites.id = doors.site_id
		WHERE access_group_id = ? ORDER BY 1`, row.ID).Scan(&snapshot.Doors).Error
	if err != nil {
		return snapshot, fmt.Errorf("list doors access_group_id=%s: %w", row.ID, err)
	}
	return snapshot, nil
}

// recordChange audits change as a change of row, and publishes it.
func (s *Service) recordChange(ctx context.Context, user identity.User, row accessGroup, change audit.Change) error {
	s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, Topic: api.LiveTopicAccessGroups})
	change.EntityType, change.EntityID, change.EntityName = "accessGroup", row.ID, row.Name
	return audit.NewService(s.Dependencies).RecordChanges(ctx, user, change)
}
