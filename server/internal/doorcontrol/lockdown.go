package doorcontrol

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lintel/server/internal/api"
	"lintel/server/internal/audit"
	"lintel/server/internal/live"
	"lintel/server/internal/notifications"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
)

// StartLockdown denies entry at a site. A lockdown that is already in force keeps its time and reason.
func (s *Service) StartLockdown(ctx context.Context, user identity.User, siteID uuid.UUID, reason string) (api.SiteLockdown, error) {
	site, err := user.RequireSite(siteID)
	if err != nil {
		return api.SiteLockdown{}, err
	}
	reason = strings.TrimSpace(reason)
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		result := s.DB.WithContext(ctx).Table("sites").Where("id = ? AND lockdown_at IS NULL", siteID).
			Updates(map[string]any{"lockdown_at": s.Clock.Now(), "lockdown_reason": reason, "lockdown_by": user.ID})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		change := buildSiteChange(site, "lockdownStarted")
		change.After = api.LockdownInput{Reason: reason}
		return s.announceChange(ctx, user, change, "Lockdown at "+site.Name)
	})
	if err != nil {
		return api.SiteLockdown{}, fmt.Errorf("start lockdown site_id=%s: %w", siteID, err)
	}
	return s.GetSiteLockdown(ctx, user, siteID)
}

// LiftLockdown does nothing when the site is not in lockdown.
func (s *Service) LiftLockdown(ctx context.Context, user identity.User, siteID uuid.UUID) error {
	site, err := user.RequireSite(siteID)
	if err != nil {
		return err
	}
	err = s.DB.RunInTransaction(ctx, func(ctx context.Context) error {
		result := s.DB.WithContext(ctx).Table("sites").Where("id = ? AND lockdown_at IS NOT NULL", siteID).
			Updates(map[string]any{"lockdown_at": nil, "lockdown_reason": nil, "lockdown_by": nil})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return s.announceChange(ctx, user, buildSiteChange(site, "lockdownLifted"), "Lockdown lifted at "+site.Name)
	})
	if err != nil {
		return fmt.Errorf("lift lockdown site_id=%s: %w", siteID, err)
	}
	return nil
}

func buildSiteChange(site identity.Site, action string) audit.Change {
	return audit.Change{Action: action, EntityType: "site", EntityID: site.ID, EntityName: site.Name, SiteID: &site.ID}
}

// announceChange audits a change of lockdown, and tells the site's other operators and admins.
func (s *Service) announceChange(ctx context.Context, user identity.User, change audit.Change, title string) error {
	siteID := change.EntityID
	if err := audit.NewService(s.Dependencies).RecordChanges(ctx, user, change); err != nil {
		return err
	}
	s.Hub.Publish(ctx, live.Update{OrgID: user.OrgID, SiteID: siteID, Topic: api.LiveTopicSites})
	return notifications.NewService(s.Dependencies).EnqueueNotification(ctx, notifications.Notification{
		OrgID: user.OrgID, Kind: change.Action, ReferenceID: siteID, Priority: notifications.PriorityAlarm,
		Audience: notifications.Audience{Roles: []api.Role{api.RoleAdmin, api.RoleOperator}, SiteID: siteID, ExcludedUserID: user.ID},
		Title:    title, Body: "By " + user.DisplayName, Path: "lockdown?siteId=" + siteID.String(),
	})
}

// ListLockdowns returns the lockdowns in force at user's sites, newest first.
func (s *Service) ListLockdowns(ctx context.Context, user identity.User) (api.LockdownList, error) {
	lockdowns, err := s.findLockdowns(ctx, user, user.SiteIDs()...)
	return api.LockdownList{Items: lockdowns}, err
}

// GetSiteLockdown returns a site's lockdown, if any, and the doors that cannot enforce one.
func (s *Service) GetSiteLockdown(ctx context.Context, user identity.User, siteID uuid.UUID) (api.SiteLockdown, error) {
	var state api.SiteLockdown
	if _, err := user.RequireSite(siteID); err != nil {
		return state, err
	}
	lockdowns, err := s.findLockdowns(ctx, user, siteID)
	if err != nil {
		return state, err
	}
	if len(lockdowns) > 0 {
		state.Lockdown = &lockdowns[0]
	}
	state.UnenforcedDoors, err = s.listUnenforcedDoors(ctx, siteID)
	return state, err
}

func (s *Service) findLockdowns(ctx context.Context, user identity.User, siteIDs ...uuid.UUID) ([]api.Lockdown, error) {
	var lockdowns []api.Lockdown
	err := s.DB.WithContext(ctx).Table("sites").
		Select(`sites.id AS site_id, sites.name AS site_name, lockdown_reason AS reason,
			lockdown_at AS started_at, users.display_name AS started_by_name`).
		Joins("LEFT JOIN users ON users.id = lockdown_by").
		Where("sites.id = ANY(?) AND lockdown_at IS NOT NULL AND deleted_at IS NULL", database.NewArray(siteIDs)).
		Order("lockdown_at DESC, sites.id").Scan(&lockdowns).Error
	if err != nil {
		return nil, fmt.Errorf("list lockdowns user_id=%s: %w", user.ID, err)
	}
	for index, lockdown := range lockdowns {
		lockdowns[index].StartedAt = lockdown.StartedAt.In(user.GetSiteLocation(lockdown.SiteID))
	}
	return lockdowns, nil
}

func (s *Service) listUnenforcedDoors(ctx context.Context, siteID uuid.UUID) ([]api.UnenforcedDoor, error) {
	var siteDoors []struct {
		ID        uuid.UUID
		Name      string
		Driver    api.Driver
		IsOffline bool
	}
	err := s.DB.WithContext(ctx).Table("doors").Select("id, name, driver, is_offline").
		Joins("JOIN door_states ON door_id = id").Where("site_id = ? AND deleted_at IS NULL", siteID).
		Order("name, id").Scan(&siteDoors).Error
	if err != nil {
		return nil, fmt.Errorf("list doors site_id=%s: %w", siteID, err)
	}
	var unenforced []api.UnenforcedDoor
	for _, door := range siteDoors {
		switch {
		case door.Driver.IsStandalone():
			unenforced = append(unenforced, api.UnenforcedDoor{ID: door.ID, Name: door.Name, Cause: api.UnenforcedCauseStandalone})
		case door.IsOffline:
			unenforced = append(unenforced, api.UnenforcedDoor{ID: door.ID, Name: door.Name, Cause: api.UnenforcedCauseOffline})
		}
	}
	return unenforced, nil
}
