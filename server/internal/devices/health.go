package devices

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lintel/server/internal/api"
	"lintel/server/internal/platform/database"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/pagination"
	"lintel/server/internal/platform/sitetime"
)

const (
	maxHealthyDriftSec = 60
	// maxHealthyBacklog allows for the events that were in flight when the heartbeat was sent.
	maxHealthyBacklog  = 20
	flaggedEventPeriod = 7 * 24 * time.Hour
)

// lastEventTimeSQL reads swipes and other events separately, as each has its own index.
const lastEventTimeSQL = `greatest(
	(SELECT max(at) FROM door_events WHERE door_id = doors.id AND type = 'swipe'),
	(SELECT max(at) FROM door_events WHERE door_id = doors.id AND type <> 'swipe'))`

// OFFSET 0 keeps the planner from repeating the subquery for each use of last_event_at.
const deviceHealthSQL = `
	SELECT doors.id, doors.name, site_id, driver, username, fault, last_heartbeat_at, last_event_at,
		clock_drift_sec, backlog_count, rejected_count, flagged_count, to_json(warnings) AS warnings,
		CASE
			WHEN is_offline OR fault IS NOT NULL OR health_reported_at IS DISTINCT FROM last_heartbeat_at
				OR coalesce(last_heartbeat_at, last_event_at) IS NULL THEN 'offline'
			WHEN cardinality(warnings) > 0 THEN 'warning'
			ELSE 'healthy'
		END AS condition
	FROM doors
	JOIN door_states ON door_states.door_id = doors.id
	LEFT JOIN device_logins ON device_logins.door_id = doors.id,
	LATERAL (SELECT ` + lastEventTimeSQL + ` AS last_event_at OFFSET 0) AS last_event,
	LATERAL (
		SELECT count(*) AS flagged_count FROM door_events
		WHERE door_id = doors.id AND clock_flag IS NOT NULL AND received_at >= ?
	) AS flagged,
	LATERAL (
		SELECT array_remove(ARRAY[
			CASE WHEN rejected_count > 0 THEN 'rejectedRecords' END,
			CASE WHEN abs(clock_drift_sec) > ? THEN 'clockDrift' END,
			CASE WHEN flagged_count > 0 THEN 'flaggedEvents' END,
			CASE WHEN backlog_count > ? THEN 'backlog' END,
			CASE WHEN health_reported_at IS NULL AND last_event_at IS NOT NULL THEN 'noHeartbeat' END
		], NULL) AS warnings
	) AS checks
	WHERE site_id = ANY(?) AND deleted_at IS NULL`

type healthRow struct {
	ID              uuid.UUID
	Name            string
	SiteID          uuid.UUID
	Driver          api.Driver
	Username        *string
	Condition       api.DeviceCondition
	Warnings        []api.DeviceWarning `gorm:"serializer:json"`
	Fault           *api.DeviceFault
	LastHeartbeatAt *time.Time
	LastEventAt     *time.Time
	ClockDriftSec   *int
	BacklogCount    int
	RejectedCount   int
	FlaggedCount    int
}

// ListDeviceHealth returns a page of readers. Its counts ignore the condition filter.
func (s *Service) ListDeviceHealth(ctx context.Context, user identity.User, params api.ListDeviceHealthParams) (api.DeviceHealthList, error) {
	siteIDs, err := user.ResolveSiteFilter(params.SiteID)
	if err != nil {
		return api.DeviceHealthList{}, err
	}
	request, err := pagination.ParseRequest[pagination.NameKey](params.Limit, params.Cursor)
	if err != nil {
		return api.DeviceHealthList{}, err
	}
	readers := s.DB.WithContext(ctx).Table("(?) AS readers", gorm.Expr(deviceHealthSQL,
		s.Clock.Now().Add(-flaggedEventPeriod), maxHealthyDriftSec, maxHealthyBacklog, database.NewArray(siteIDs)))
	if params.DoorID != nil {
		readers = readers.Where("id = ?", *params.DoorID)
	}
	readers = readers.Session(&gorm.Session{})

	var list api.DeviceHealthList
	err = readers.Select(`count(*) FILTER (WHERE condition = 'healthy'), count(*) FILTER (WHERE condition = 'warning'),
		count(*) FILTER (WHERE condition = 'offline')`).Row().Scan(&list.HealthyCount, &list.WarningCount, &list.OfflineCount)
	if err != nil {
		return api.DeviceHealthList{}, fmt.Errorf("count readers by condition org_id=%s: %w", user.OrgID, err)
	}
	if params.Condition != nil {
		readers = readers.Where("condition = ?", *params.Condition)
	}
	var rows []healthRow
	if err := readers.Scopes(pagination.OrderByName(request)).Find(&rows).Error; err != nil {
		return api.DeviceHealthList{}, fmt.Errorf("list device health org_id=%s: %w", user.OrgID, err)
	}
	rows, list.NextCursor, err = pagination.TrimPage(request, rows, func(row healthRow) pagination.NameKey {
		return pagination.NameKey{Name: row.Name, ID: row.ID}
	})
	for _, row := range rows {
		list.Items = append(list.Items, row.toAPI(user))
	}
	return list, err
}

func (r healthRow) toAPI(user identity.User) api.DeviceHealth {
	location := user.GetSiteLocation(r.SiteID)
	health := api.DeviceHealth{
		DoorID: r.ID, DoorName: r.Name, Driver: r.Driver,
		Condition: r.Condition, Warnings: r.Warnings, Fault: r.Fault, ClockDriftSec: r.ClockDriftSec,
		BacklogCount: r.BacklogCount, RejectedCount: r.RejectedCount, FlaggedCount: r.FlaggedCount,
		LastHeartbeatAt: sitetime.ConvertOptional(r.LastHeartbeatAt, location),
		LastEventAt:     sitetime.ConvertOptional(r.LastEventAt, location),
	}
	if user.HasRole(api.RoleAdmin) {
		health.DeviceUsername = r.Username
	}
	return health
}
