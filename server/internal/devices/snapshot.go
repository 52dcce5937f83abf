package devices

import (
	"context"
	"fmt"
	"slices"

	"github.com/go-json-experiment/json"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/identity"
)

// A replacement gateway starts a week before the door's last event, and never before the door was
// added: a used controller's old log would raise old alarms.
const snapshotSiteSQL = `
	SELECT json_build_object(
		'timezone', sites.timezone,
		'lockdownAt', sites.lockdown_at,
		'antiPassbackResetHours', organisations.anti_passback_reset_hours,
		'doors', ARRAY(
			SELECT json_build_object(
				'id', id, 'name', name, 'readerId', reader_id, 'driver', driver,
				'deviceAddress', device_address, 'directionMode', direction_mode,
				'antiPassback', anti_passback, 'interlockGroup', interlock_group,
				'isPerimeter', is_perimeter, 'isOpen', sensor_state <> 'closed',
				'historyStart', greatest(created_at, date_trunc('day', ` + lastEventTimeSQL + `) - interval '7 days'))
			FROM doors JOIN door_states ON door_id = id
			WHERE site_id = sites.id AND deleted_at IS NULL ORDER BY id),
		'accessGroups', ARRAY(
			SELECT json_build_object(
				'id', access_groups.id, 'windows', windows, 'doorIds', array_agg(door_id ORDER BY door_id))
			FROM access_groups
			JOIN access_group_doors ON access_group_id = access_groups.id
			JOIN doors ON doors.id = door_id AND doors.site_id = sites.id
			WHERE access_groups.org_id = sites.org_id
			GROUP BY access_groups.id ORDER BY access_groups.id))::text
	FROM sites JOIN organisations ON organisations.id = sites.org_id
	WHERE sites.id = ?`

// BuildSnapshot returns the gateway's site, and the people who changed since encodedCursor.
func (s *Service) BuildSnapshot(ctx context.Context, gateway identity.Gateway, encodedCursor *string) (api.Snapshot, error) {
	previous, err := decodeSnapshotCursor(encodedCursor)
	if err != nil {
		return api.Snapshot{}, err
	}
	snapshot := api.Snapshot{IsComplete: true}
	if snapshot.Site, err = s.readSnapshotSite(ctx, gateway); err != nil {
		return api.Snapshot{}, err
	}
	hasController := slices.ContainsFunc(snapshot.Site.Doors, func(door api.SnapshotDoor) bool {
		return door.Driver != api.DriverAPI && !door.Driver.IsStandalone()
	})
	if hasController {
		if err := s.addChangedPeople(ctx, gateway, previous, &snapshot); err != nil {
			return api.Snapshot{}, err
		}
	}
	snapshot.ServerTime = s.Clock.Now()
	return snapshot, nil
}

func (s *Service) readSnapshotSite(ctx context.Context, gateway identity.Gateway) (api.SnapshotSite, error) {
	var encodedSite string
	err := s.DB.WithContext(ctx).Raw(snapshotSiteSQL, gateway.SiteID).Scan(&encodedSite).Error
	if err != nil {
		return api.SnapshotSite{}, fmt.Errorf("read snapshot site_id=%s: %w", gateway.SiteID, err)
	}
	var site api.SnapshotSite
	if err := json.Unmarshal([]byte(encodedSite), &site); err != nil {
		return api.SnapshotSite{}, fmt.Errorf("decode snapshot site_id=%s: %w", gateway.SiteID, err)
	}
	return site, s.addDeviceLogins(ctx, site.Doors)
}
