package doors

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/devices"
	"lintel/server/internal/live"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/wording"
	"lintel/server/internal/sites"
)

// CreateDoor adds a closed door.
func (s *Service) CreateDoor(ctx context.Context, user identity.User, input api.DoorInput) (api.Door, error) {
	row := door{
		ID: database.ResolveID(input.ID), OrgID: user.OrgID, IsPerimeter: true, Driver: api.DriverAPI,
		DirectionMode: api.DirectionModeReported, State: api.DoorStateClosed, Version: 1, CreatedAt: s.Clock.Now(),
	}
	row.applyInput(input)
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		if err := s.prepareDoor(ctx, user, &row); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Create(&row).Error; err != nil {
			return translateError(err, row.ID)
		}
		if err := s.DB.WithContext(ctx).Exec("INSERT INTO door_states (door_id) VALUES (?)", row.ID).Error; err != nil {
			return fmt.Errorf("insert state door_id=%s: %w", row.ID, err)
		}
		return s.recordChange(ctx, user, row, audit.Change{Action: "created", After: row})
	})
	return row.toAPI(user), err
}

// UpdateDoor edits a door.
func (s *Service) UpdateDoor(ctx context.Context, user identity.User, doorID uuid.UUID, input api.DoorInput) (api.Door, error) {
	var after door
	err := s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		before, err := s.lockDoor(ctx, user, doorID, "NO KEY UPDATE")
		if err != nil {
			return err
		}
		if err := apperror.CheckVersion("door", input.Version, before.Version); err != nil {
			return err
		}
		after = before
		after.applyInput(input)
		after.Version++
		if err := s.prepareDoor(ctx, user, &after); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Select("*").Updates(&after).Error; err != nil {
			return translateError(err, doorID)
		}
		// The door may have left this site.
		s.publishChange(ctx, before)
		return s.recordChange(ctx, user, after, audit.Change{Action: "updated", Before: before, After: after})
	})
	return after.toAPI(user), err
}

// DeleteDoor marks a door that no access group has as deleted. The row stays, so that history keeps
// its name.
func (s *Service) DeleteDoor(ctx context.Context, user identity.User, doorID uuid.UUID) error {
	return s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		// This lock waits for any access group that is being saved with the door.
		row, err := s.lockDoor(ctx, user, doorID, "UPDATE")
		if err != nil {
			return err
		}
		if err := s.requireUnused(ctx, row); err != nil {
			return err
		}
		if err := s.DB.WithContext(ctx).Model(&row).Update("deleted_at", s.Clock.Now()).Error; err != nil {
			return translateError(err, doorID)
		}
		return s.recordChange(ctx, user, row, audit.Change{Action: "deleted", Before: row})
	})
}

// prepareDoor validates row and completes the fields that depend on other rows.
func (s *Service) prepareDoor(ctx context.Context, user identity.User, row *door) error {
	site, err := user.RequireSite(row.SiteID)
	if err != nil {
		return err
	}
	row.SiteName = site.Name
	if err := validateRules(*row); err != nil {
		return err
	}
	if err := sites.NewService(s.Dependencies).RetainSite(ctx, user.OrgID, site.ID); err != nil {
		return err
	}
	return s.normaliseInterlockGroup(ctx, row)
}

func validateRules(row door) error {
	if !row.IsPerimeter && row.AntiPassback != api.AntiPassbackModeOff {
		return apperror.NewFieldError("invalidInput", "antiPassback", "Only a perimeter door can have anti-passback.")
	}
	return devices.ValidateDoorDevice(devices.DoorDevice{
		Driver: row.Driver, ReaderID: row.ReaderID, DeviceAddress: row.DeviceAddress,
		DirectionMode: row.DirectionMode, AntiPassback: row.AntiPassback, InterlockGroup: row.InterlockGroup,
	})
}

func (s *Service) requireUnused(ctx context.Context, row door) error {
	var groupNames []string
	err := s.DB.WithContext(ctx).Table("access_groups").
		Where("id IN (SELECT access_group_id FROM access_group_doors WHERE door_id = ?)", row.ID).
		Order("lower(name)").Pluck("name", &groupNames).Error
	if err != nil {
		return fmt.Errorf("list access groups door_id=%s: %w", row.ID, err)
	}
	if len(groupNames) == 0 {
		return nil
	}
	return apperror.New(apperror.KindConflict, "inUse", fmt.Sprintf("%s can't be deleted while it is in %s: %s.",
		row.Name, wording.FormatCount(len(groupNames), "access group", "access groups"),
		wording.FormatNames(groupNames, len(groupNames))))
}

func (s *Service) lockDoor(ctx context.Context, user identity.User, doorID uuid.UUID, strength string) (door, error) {
	var row door
	err := s.queryDoors(ctx, user.OrgID, user.SiteIDs()).
		Clauses(clause.Locking{Strength: strength, Table: clause.Table{Name: "doors"}}).Take(&row, "id = ?", doorID).Error
	return row, translateError(err, doorID)
}

// recordChange audits change as a change of row, and publishes it.
func (s *Service) recordChange(ctx context.Context, user identity.User, row door, change audit.Change) error {
	s.publishChange(ctx, row)
	change.EntityType, change.EntityID, change.EntityName, change.SiteID = "door", row.ID, row.Name, &row.SiteID
	return audit.NewService(s.Dependencies).RecordChanges(ctx, user, change)
}

// publishChange also sends doorSettings, for clients that ignore the frequent changes of door state.
func (s *Service) publishChange(ctx context.Context, row door) {
	s.Hub.Publish(ctx,
		live.Update{OrgID: row.OrgID, SiteID: row.SiteID, Topic: api.LiveTopicDoors},
		live.Update{OrgID: row.OrgID, SiteID: row.SiteID, Topic: api.LiveTopicDoorSettings})
}
